// Stating and removing a change of meter, key, tempo or clef. `carryForward` derives the measures between.
import {
  clefAtEnd,
  DEFAULT_SETTINGS,
  instrumentOf,
  patched,
  sameSetting,
  SETTING_NAMES,
  type Measure,
  type Score,
  type SettingName,
  type Settings,
} from '../../model';
import { withoutClefMarks } from './clefLayout';

/** The measures from `first` through `last`. */
export interface MeasureRange {
  readonly first: number;
  readonly last: number;
}

/** What would be in force at `index` if that measure stated nothing. */
export function inheritedSettings({ measures, instrumentId }: Score, index: number): Settings {
  const previous = measures[index - 1];
  if (!previous) return { ...DEFAULT_SETTINGS, clef: instrumentOf(instrumentId).defaultClef };
  return patched(previous.settings, { clef: clefAtEnd(previous) });
}

function withSetting(measure: Measure, name: SettingName, source: Settings): Measure {
  const { settings } = measure;
  return sameSetting(name, settings, source)
    ? measure
    : { ...measure, settings: { ...settings, [name]: source[name] } };
}

/** The measure, stating the value that `source` has for the setting. */
export function stating(measure: Measure, name: SettingName, source: Settings): Measure {
  return patched(withSetting(measure, name, source), {
    stated: patched(measure.stated ?? {}, { [name]: true }),
  });
}

export function notStating(measure: Measure, name: SettingName): Measure {
  if (!measure.stated?.[name]) return measure;
  const stated = patched(measure.stated, { [name]: undefined });
  return patched(measure, { stated: Object.keys(stated).length > 0 ? stated : undefined });
}

export interface Statement {
  readonly name: SettingName;
  readonly wanted: Settings;
  readonly inherited: Settings;
  /** Stated although it equals the inherited value, which otherwise removes the change. */
  readonly restated: boolean;
}

/** After a range, what was in force resumes. Removing a range's change removes the one that closed it too. */
function resuming(next: Measure, { name, wanted }: Statement, removesChange: boolean): Measure {
  if (sameSetting(name, next.settings, wanted)) return removesChange ? notStating(next, name) : next;
  if (next.stated?.[name]) return next;
  // A metric modulation relates to the tempo before it, which is another one here.
  return stating(next, name, {
    ...next.settings,
    tempo: patched(next.settings.tempo, { formerBeat: undefined }),
  });
}

/** In an edit's own copy. One measure sets a value until the next change; a wider range sets only itself. */
export function applyStatement(
  measures: Measure[],
  { first, last }: MeasureRange,
  statement: Statement,
): void {
  const { name, wanted, inherited, restated } = statement;
  const opening = measures[first]!;
  const states = first === 0 || restated || !sameSetting(name, wanted, inherited);
  if (first === 0) measures[first] = withSetting(opening, name, wanted);
  else measures[first] = states ? stating(opening, name, wanted) : notStating(opening, name);
  if (last === first) return;
  for (let index = first; index <= last; index++) {
    if (index > first) measures[index] = notStating(measures[index]!, name);
    if (name === 'clef') measures[index] = withoutClefMarks(measures[index]!);
  }
  const next = measures[last + 1];
  const removesChange = !states && !sameSetting(name, opening.settings, wanted);
  if (next) measures[last + 1] = resuming(next, statement, removesChange);
}

/**
 * In an edit's own copy, gives the measures from `first` these values, after which the old one resumes. A measure
 * states the setting where it now changes, and where it restated it before.
 */
export function setOver<Name extends SettingName>(
  measures: Measure[],
  first: number,
  name: Name,
  values: readonly Settings[Name][],
): void {
  const end = Math.min(first + values.length, measures.length - 1);
  let formerly = measures[first - 1]?.settings;
  for (let index = first; index <= end; index++) {
    const [previous, measure] = [measures[index - 1], measures[index]!];
    const wanted = { ...measure.settings, [name]: values[index - first] ?? measure.settings[name] };
    const restated = measure.stated?.[name] && formerly && sameSetting(name, formerly, measure.settings);
    const states = previous && (restated || !sameSetting(name, previous.settings, wanted));
    formerly = measure.settings;
    // Measures without a change share their settings, which keeps comparisons quick.
    const shares = previous && SETTING_NAMES.every((own) => sameSetting(own, previous.settings, wanted));
    const set = shares
      ? patched(measure, { settings: previous.settings })
      : withSetting(measure, name, wanted);
    measures[index] = states ? stating(set, name, wanted) : notStating(set, name);
  }
}
