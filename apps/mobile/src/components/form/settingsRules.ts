// The rules for meter, key, tempo and clef, which New Score and Measure Settings share.
import { CLEFS, LIMITS, QUARTER_TICKS, valueTicks, type NoteValue, type Range } from '@shafu/notation/model';
import { z, type ZodType } from 'zod';
import { integerSchema } from '../../stores/fieldRules';

export const BEATS = {
  quarter: { base: 'quarter', dots: 0 },
  dottedQuarter: { base: 'quarter', dots: 1 },
  eighth: { base: 'eighth', dots: 0 },
  half: { base: 'half', dots: 0 },
  dottedHalf: { base: 'half', dots: 1 },
} as const satisfies Record<string, NoteValue>;

export type Beat = keyof typeof BEATS;

/** The beats that a part in this meter may print its tempo in. */
export function printedBeats(timeDen: string): Beat[] {
  if (timeDen === '8') return ['quarter', 'dottedQuarter', 'eighth'];
  return timeDen === '2' ? ['quarter', 'half', 'dottedHalf'] : ['quarter'];
}

/** From beats a minute as printed, to the quarter notes a minute that are stored. */
export function tempoSchema(beat: Beat): ZodType<number, string> {
  const quarters = valueTicks(BEATS[beat]) / QUARTER_TICKS;
  const { min, max } = LIMITS.tempo;
  return integerSchema({ min: Math.ceil(min / quarters), max: Math.floor(max / quarters) }).transform(
    (printed) => Math.round(printed * quarters),
  );
}

export function numbersIn({ min, max }: Range): number[] {
  return Array.from({ length: max - min + 1 }, (_, index) => min + index);
}

/** A list offers only numbers that are allowed. */
export const listedNumber = z.string().transform(Number);

export const settingsShape = {
  timeNum: integerSchema(LIMITS.meterNum),
  timeDen: listedNumber,
  key: listedNumber,
  beat: z.custom<Beat>(),
  clef: z.enum(CLEFS),
};

export type SettingsValues = z.input<z.ZodObject<typeof settingsShape>> & { tempo: string };
