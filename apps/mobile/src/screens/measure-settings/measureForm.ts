// The Measure Settings form: what it shows for a measure, its rules, and the edit that it amounts to.
import {
  measureAt,
  setMeasure,
  startOfMeasure,
  type Edit,
  type EditState,
  type MeasureChanges,
} from '@shafu/notation/edit';
import {
  statesSetting,
  CLEFS,
  DURATION_BASES,
  instrumentOf,
  LIMITS,
  measureNumber,
  meterTicks,
  DEFAULT_SETTINGS,
  valueTicks,
  writtenFifths,
  type DurationBase,
  type Measure,
  type Range,
} from '@shafu/notation/model';
import { z, type ZodType } from 'zod';
import {
  listedNumber,
  settingsShape,
  tempoSchema,
  type SettingsValues,
} from '../../components/form/settingsRules';
import { integerSchema, orBlank, textSchema } from '../../stores/fieldRules';

/** The option that stands for no mark, or no change. */
export const NONE = 'none';
export const NAVIGATION_MARKS = ['segno', 'coda', 'toCoda', 'fine', 'dc', 'ds'] as const;

export interface MeasureValues extends Omit<SettingsValues, 'clef'> {
  clef: SettingsValues['clef'] | typeof NONE;
  notesFollow: boolean;
  rehearsalMark: string;
  navigation: (typeof NAVIGATION_MARKS)[number] | typeof NONE;
  repeatStart: boolean;
  repeatEnd: string;
  ending: string;
  lengthUnit: DurationBase;
  lengthCount: string;
}

/** The fields that say which measures an action concerns, and set nothing themselves. */
export interface ScopeValues {
  rangeEnd: string;
  insertCount: string;
}

const unitTicks = (base: DurationBase): number => valueTicks({ base, dots: 0 });

/** The meter's own note value, or the longest shorter one that counts the length exactly. */
function lengthUnitOf({ actualTicks = 0, settings: { meter } }: Measure): DurationBase {
  const longest = meterTicks({ ...meter, num: 1 });
  return DURATION_BASES.find((base) => unitTicks(base) <= longest && actualTicks % unitTicks(base) === 0)!;
}

/** The printed numbers that the range may end on. */
export function rangeLimits({ score: { measures }, cursor }: EditState): Range {
  return {
    min: measureNumber(measures, cursor.measure),
    max: measureNumber(measures, Math.max(cursor.measure, measures.length - 1)),
  };
}

/** How many measures are selected, or undefined while the typed end is not a valid one. */
export function rangeCountOf(state: EditState, rangeEnd: string): number | undefined {
  const limits = rangeLimits(state);
  const end = integerSchema(limits).safeParse(rangeEnd).data;
  return end === undefined ? undefined : end - limits.min + 1;
}

/** The closing repeat is that of the range's last measure; all else is its first's. */
export function measureValues({ score, cursor }: EditState, rangeCount = 1): MeasureValues {
  const measure = measureAt(score.measures, cursor.measure);
  const { meter, key, tempo, clef } = measure.settings;
  const previous = score.measures[cursor.measure - 1];
  const lengthUnit = lengthUnitOf(measure);
  return {
    timeNum: String(meter.num),
    timeDen: String(meter.den),
    key: String(writtenFifths(key, instrumentOf(score.instrumentId))),
    clef: statesSetting('clef', measure, previous) ? clef : NONE,
    beat: 'quarter',
    tempo: statesSetting('tempo', measure, previous) ? String(tempo.perMinute) : '',
    notesFollow: false,
    rehearsalMark: measure.rehearsalMark ?? '',
    navigation: measure.signs?.[0]?.kind ?? NONE,
    repeatStart: measure.repeatStart ?? false,
    repeatEnd: String(measureAt(score.measures, cursor.measure + rangeCount - 1).repeatEnd ?? NONE),
    ending: measure.ending?.join(',') ?? NONE,
    lengthUnit,
    lengthCount: measure.actualTicks ? String(measure.actualTicks / unitTicks(lengthUnit)) : '',
  };
}

function orNone<Output>(schema: ZodType<Output, string>): ZodType<Output | null, string> {
  return z
    .string()
    .transform((option) => (option === NONE ? null : option))
    .pipe(schema.nullable());
}

function lengthSchema(unit: DurationBase): ZodType<number, string> {
  const ticks = unitTicks(unit);
  return integerSchema({ min: 1, max: Math.floor(LIMITS.actualTicks.max / ticks) }).transform(
    (count) => count * ticks,
  );
}

export type CheckedMeasure = Required<MeasureChanges>;

export function measureSchema(
  state: EditState,
  { beat, lengthUnit }: MeasureValues,
): ZodType<CheckedMeasure, MeasureValues> {
  const isFirst = state.cursor.measure === 0;
  return z
    .object({
      ...settingsShape,
      clef: z.enum([...CLEFS, NONE]),
      tempo: isFirst ? tempoSchema(beat) : orBlank(tempoSchema(beat)),
      notesFollow: z.boolean(),
      rehearsalMark: textSchema(LIMITS.rehearsalMarkLength),
      navigation: z.enum([...NAVIGATION_MARKS, NONE]),
      repeatStart: z.boolean(),
      repeatEnd: orNone(listedNumber),
      ending: orNone(z.string().transform((passes) => passes.split(',').map(Number))),
      lengthUnit: z.enum(DURATION_BASES),
      lengthCount: orBlank(lengthSchema(lengthUnit)),
    })
    .transform((checked) => ({
      meter: { num: checked.timeNum, den: checked.timeDen },
      writtenFifths: checked.key,
      tempo: checked.tempo === null ? null : { ...DEFAULT_SETTINGS.tempo, perMinute: checked.tempo },
      clef: checked.clef === NONE ? null : checked.clef,
      notesFollow: checked.notesFollow,
      actualTicks: checked.lengthCount,
      rehearsalMark: checked.rehearsalMark,
      signs: checked.navigation === NONE ? [] : [{ kind: checked.navigation }],
      repeatStart: checked.repeatStart,
      repeatEnd: checked.repeatEnd,
      ending: checked.ending,
    }));
}

/** What the user has changed. Whatever they left alone is absent, so that it stays exactly as it is. */
export function changesOf(state: EditState, checked: CheckedMeasure, rangeCount: number): MeasureChanges {
  const shown = measureValues(state, rangeCount);
  // A file may hold what the form would refuse; the user has then had to change it.
  const before: MeasureChanges = measureSchema(state, shown).safeParse(shown).data ?? {};
  const changed = Object.entries(checked).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name as keyof MeasureChanges]),
  );
  // Widening the range carries the first measure's ending over it.
  const spreadEnding = rangeCount > 1 && checked.ending && { ending: checked.ending };
  return { ...spreadEnding, ...Object.fromEntries(changed) };
}

export function editOf({ repeatEnd, ...changes }: MeasureChanges, rangeCount: number): Edit {
  return (state) => {
    const last = startOfMeasure(state.cursor.measure + rangeCount - 1);
    // The repeat goes on first, so that a change of meter carries it to the run's new end.
    const { score } = repeatEnd === undefined ? state : setMeasure({ ...state, cursor: last }, { repeatEnd });
    return setMeasure({ score, cursor: state.cursor }, changes, rangeCount);
  };
}
