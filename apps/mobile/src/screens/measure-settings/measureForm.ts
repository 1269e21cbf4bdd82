// The Measure Settings form's rules, and the changes that its values amount to.
import { measureAt, type EditState, type MeasureChanges } from '@shafu/notation/edit';
import {
  BARLINES,
  BREAKS,
  CLEFS,
  LIMITS,
  retypedTempo,
  SETTING_NAMES,
  type Sign,
  type Tempo,
} from '@shafu/notation/model';
import { z, type ZodType } from 'zod';
import {
  lengthSchema,
  listedNumber,
  NONE,
  settingsShape,
  tempoSchema,
  typedLengthUnit,
  typedMeter,
} from '../../components/form/settingsRules';
import { integerSchema, orBlank, textSchema } from '../../stores/fieldRules';
import { measureValues, statesAtCursor, typedBeat, type MeasureValues } from './measureValues';

export type CheckedMeasure = Required<MeasureChanges>;

/** The field of `MeasureChanges` that holds each setting. */
const SETTING_FIELDS = { meter: 'meter', key: 'writtenFifths', tempo: 'tempo', clef: 'clef' } as const;

function orNone<Output>(schema: ZodType<Output, string>): ZodType<Output | null, string> {
  return z
    .string()
    .transform((option) => (option === NONE ? null : option))
    .pipe(schema.nullable());
}

/** A number that was left alone stays exactly as it is, though it may be one that cannot be typed. */
export function typedTempoSchema(state: EditState, values: MeasureValues): ZodType<Tempo | null, string> {
  const { score, cursor } = state;
  const old = statesAtCursor(state, 'tempo')
    ? measureAt(score.measures, cursor.measure).settings.tempo
    : undefined;
  const isUntouched = old !== undefined && values.tempo === measureValues(state).tempo;
  const number: ZodType<number, string> = isUntouched
    ? z.string().transform(() => old.perMinute)
    : tempoSchema;
  const tempo = number.transform((perMinute) =>
    retypedTempo(old, {
      beat: typedBeat(state, values),
      perMinute,
      ...(!values.tempoPrinted && { unprinted: true }),
    }),
  );
  return cursor.measure === 0 ? tempo : orBlank(tempo);
}

export function measureSchema(state: EditState, values: MeasureValues): ZodType<CheckedMeasure> {
  return z
    .object({
      ...settingsShape,
      clef: orNone(z.enum(CLEFS)),
      tempo: typedTempoSchema(state, values),
      tempoHeading: textSchema(LIMITS.headingLength),
      rehearsalMark: textSchema(LIMITS.rehearsalMarkLength),
      repeatEnd: orNone(listedNumber),
      ending: orNone(z.string().transform((passes) => passes.split(',').map(Number))),
      notesFollow: z.boolean(),
      repeatStart: z.boolean(),
      barlineFermata: z.boolean(),
      uncounted: z.boolean(),
      signs: z.custom<readonly Sign[]>(),
      lengthCount: lengthSchema(typedLengthUnit(values)),
      number: orBlank(integerSchema(LIMITS.measureNumber)),
      barline: orNone(z.enum(BARLINES)),
      breakBefore: orNone(z.enum(BREAKS)),
    })
    .transform(({ timeNum: num, timeDen: den, key, lengthCount, ...checked }) => ({
      ...checked,
      meter: { ...typedMeter(values), num, den },
      writtenFifths: key,
      actualTicks: lengthCount,
      restate: SETTING_NAMES.filter((name) => values.restate[name]),
    }));
}

/** What the user has changed. Whatever they left alone is absent, so that it stays exactly as it is. */
export function changesOf(state: EditState, checked: CheckedMeasure, rangeCount: number): MeasureChanges {
  const shown = measureValues(state, rangeCount);
  // A file may hold what the form would refuse; the user has then had to change it.
  const before: MeasureChanges = measureSchema(state, shown).safeParse(shown).data ?? {};
  const { restate, ...fields } = checked;
  const switched = SETTING_NAMES.filter((name) => restate.includes(name) !== shown.restate[name]);
  const changed = Object.entries(fields).filter(
    ([field, value]) =>
      switched.some((name) => SETTING_FIELDS[name] === field) ||
      JSON.stringify(value) !== JSON.stringify(before[field as keyof MeasureChanges]),
  );
  return changed.length > 0 ? { ...Object.fromEntries(changed), restate } : {};
}
