// A measure's settings, repeats and jumps. What the file puts inside a measure moves to the nearer barline.
import {
  DEFAULT_SETTINGS,
  meterTicks,
  sameSetting,
  SETTING_NAMES,
  type Clef,
  type Measure,
  type Settings,
} from '../../model';
import type { Writable } from '../xml';
import type { Losses, LossKind } from './losses';
import { EPSILON, type Change, type SourceMeasure, type StartMarks, type Structure } from './sourceMeasure';

type Marks = Partial<StartMarks>;

/** What is reported when two different marks of one kind reach the same barline. */
const CLASH: Partial<Record<keyof StartMarks, LossKind>> = {
  tempoBpm: 'tempo',
  rehearsalMark: 'rehearsalMark',
  startSign: 'jump',
};

function merge(marks: Marks, { marks: added }: Change, losses: Losses): Marks {
  for (const name of Object.keys(added) as (keyof StartMarks)[]) {
    if (CLASH[name] && name in marks && marks[name] !== added[name]) losses.add(CLASH[name]);
  }
  return { ...marks, ...added };
}

/** Each kind of mark comes from the imported part, or else from the first other part that has it. */
function combine(own: Structure, others: readonly Structure[]): Structure {
  return others.reduce((known, other) => {
    const kinds = new Set(known.changes.flatMap(({ marks }) => Object.keys(marks)));
    const added = other.changes.filter(({ marks }) => !kinds.has(Object.keys(marks)[0]!));
    return {
      ...other,
      ...known,
      changes: known.changes.concat(added),
      endSigns: known.endSigns.length > 0 ? known.endSigns : other.endSigns,
      losses: new Set([...known.losses, ...other.losses]),
    };
  }, own);
}

/** Takes the measures in order: `meterTicksOf` for each, and then `frameOf`. */
export class StructureReader {
  private settings: Settings;
  private statedTicks: number | undefined = meterTicks(DEFAULT_SETTINGS.meter);
  private ending: readonly number[] | undefined;
  private carried: Marks = {};

  constructor(firstClef: Clef) {
    this.settings = { ...DEFAULT_SETTINGS, clef: firstClef };
  }

  /** A measure without its notes. `ticks` is its length. */
  frameOf(source: SourceMeasure, others: readonly Structure[], ticks: number): Writable<Measure> {
    const { losses } = source;
    const structure = combine(source.structure, others);
    structure.losses.forEach((kind) => losses.add(kind));
    const marks = this.marksAtStart([...source.changes, ...structure.changes], ticks, losses);
    const before = this.settings;
    const frame: Writable<Measure> = { settings: this.settingsWith(marks), items: [] };
    for (const name of SETTING_NAMES) {
      if (!sameSetting(name, before, frame.settings)) frame.stated = { ...frame.stated, [name]: true };
    }

    const signs = new Set([marks.startSign ?? [], structure.endSigns].flat());
    const [navigation] = signs;
    if (signs.size > 1 || (marks.startSign && structure.endSigns.length > 0)) losses.add('jump');
    this.ending = marks.ending ?? this.ending;
    if (marks.rehearsalMark) frame.rehearsalMark = marks.rehearsalMark;
    if (navigation) frame.signs = [{ kind: navigation }];
    if (ticks > 0 && ticks !== meterTicks(frame.settings.meter)) frame.actualTicks = ticks;
    if (marks.repeatStart) frame.repeatStart = true;
    if (structure.repeatEnd) frame.repeatEnd = structure.repeatEnd;
    if (this.ending) frame.ending = this.ending;
    if (structure.endingStops || structure.repeatEnd) this.ending = undefined;
    return frame;
  }

  /** How long the file's time signature makes the measure. Undefined in free time. */
  meterTicksOf({ changes }: SourceMeasure): number | undefined {
    const stated = changes.findLast(({ onset, marks }) => marks.meter && onset < EPSILON)?.marks.meter;
    const meter = stated ?? this.carried.meter;
    if (meter) this.statedTicks = meter.ticks;
    return this.statedTicks;
  }

  private marksAtStart(changes: Change[], ticks: number, losses: Losses): Marks {
    let here: Marks = {};
    let next: Marks = {};
    for (const change of changes.sort((a, b) => a.onset - b.onset || 0)) {
      const { onset, marks } = change;
      const isInside = onset > EPSILON && onset < ticks - EPSILON;
      if (isInside) losses.add(marks.clef ? 'clefMoved' : 'markMoved');
      if (onset < EPSILON || (onset < ticks / 2 && !marks.meter)) here = merge(here, change, losses);
      else next = merge(next, change, losses);
    }
    const marks = merge(this.carried, { onset: 0, marks: here }, losses);
    this.carried = next;
    return marks;
  }

  /** Measures without a change share one object. */
  private settingsWith({ meter, key, tempoBpm, clef }: Marks): Settings {
    const before = this.settings;
    const after: Settings = {
      meter: meter?.shown ?? before.meter,
      key: key ?? before.key,
      tempo: tempoBpm ? { ...before.tempo, perMinute: tempoBpm } : before.tempo,
      clef: clef ?? before.clef,
    };
    const names = Object.keys(after) as (keyof Settings)[];
    if (!names.every((name) => sameSetting(name, before, after))) this.settings = after;
    return this.settings;
  }
}
