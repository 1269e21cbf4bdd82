// The rules for meter, key, tempo, clef and length, which New Score and Measure Settings share.
import {
  CLEFS,
  DURATION_BASES,
  LIMITS,
  meterTicks,
  PLAIN_VALUES,
  printedBeats,
  symbolFor,
  valueTicks,
  type DurationBase,
  type Meter,
  type NoteValue,
  type Range,
} from '@shafu/notation/model';
import { z, type ZodType } from 'zod';
import { integerSchema, orBlank } from '../../stores/fieldRules';

/** The option that stands for no mark, or no change. */
export const NONE = 'none';

/** A list's value until the user chooses one. Meanwhile it shows what suits the other fields. */
export const UNCHOSEN = '';

export function numbersIn({ min, max }: Range): number[] {
  return Array.from({ length: max - min + 1 }, (_, index) => min + index);
}

/** A list offers only numbers that are allowed. */
export const listedNumber = z.string().transform(Number);

export const settingsShape = {
  timeNum: integerSchema(LIMITS.meterNum),
  timeDen: listedNumber,
  key: listedNumber,
  clef: z.enum(CLEFS),
};

export type SettingsValues = z.input<z.ZodObject<typeof settingsShape>> & {
  timeSymbol: boolean;
  beat: string;
  tempo: string;
  lengthUnit: DurationBase | typeof UNCHOSEN;
  lengthCount: string;
};

type MeterValues = Pick<SettingsValues, 'timeNum' | 'timeDen' | 'timeSymbol'>;

export function meterValues({ num, den, symbol }: Meter): MeterValues {
  return { timeNum: String(num), timeDen: String(den), timeSymbol: symbol !== undefined };
}

/** A numerator that is not valid yet counts as 1. */
export function typedMeter({ timeNum, timeDen, timeSymbol }: MeterValues): Meter {
  const meter = { num: settingsShape.timeNum.safeParse(timeNum).data ?? 1, den: Number(timeDen) };
  const symbol = timeSymbol && symbolFor(meter);
  return symbol ? { ...meter, symbol } : meter;
}

/** "quarter", "dottedQuarter". */
export function beatOption({ base, dots }: NoteValue): string {
  return dots === 0
    ? base
    : `${dots === 1 ? 'dotted' : 'doubleDotted'}${base[0]!.toUpperCase()}${base.slice(1)}`;
}

const EVERY_BEAT = printedBeats(
  ...PLAIN_VALUES.flatMap(({ base }) => ([0, 1, 2] as const).map((dots) => ({ base, dots }))),
);

export function chosenBeat(option: string): NoteValue | undefined {
  return EVERY_BEAT.find((beat) => beatOption(beat) === option);
}

export const tempoSchema = integerSchema(LIMITS.tempo);

export const unitTicks = (base: DurationBase): number => valueTicks({ base, dots: 0 });

/** The meter's own note value, or the longest shorter one that counts `ticks` exactly. */
export function usualLengthUnit(meter: Meter, ticks = 0): DurationBase {
  const longest = meterTicks({ ...meter, num: 1 });
  return DURATION_BASES.find((base) => unitTicks(base) <= longest && ticks % unitTicks(base) === 0)!;
}

export function typedLengthUnit(values: MeterValues & Pick<SettingsValues, 'lengthUnit'>): DurationBase {
  return values.lengthUnit || usualLengthUnit(typedMeter(values));
}

/** From a count of `unit` to ticks, or null for a blank. */
export function lengthSchema(unit: DurationBase): ZodType<number | null, string> {
  const ticks = unitTicks(unit);
  const counts = { min: 1, max: Math.floor(LIMITS.actualTicks.max / ticks) };
  return orBlank(integerSchema(counts).transform((count) => count * ticks));
}
