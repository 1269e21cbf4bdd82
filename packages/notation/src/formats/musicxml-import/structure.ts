// A measure's settings, repeats and barlines. What the app keeps only at a barline moves to the nearer one.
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
import type { Line } from './line';
import type { Losses, LossKind } from './losses';
import { byOnset, EPSILON, type Change, type SourceMeasure, type StartMarks } from './sourceMeasure';
import { joinTempos, spellOutInnerTempos, tempoOf } from './tempos';

/** A measure that is still being filled in. */
export type Frame = Writable<Measure>;

type Marks = Partial<StartMarks>;

const MOVED: Record<keyof StartMarks, LossKind> = {
  meter: 'settingMoved',
  key: 'settingMoved',
  clef: 'settingMoved',
  tempo: 'tempoMoved',
  tempoHeading: 'tempoMoved',
  rehearsalMark: 'rehearsalMark',
  repeatStart: 'repeatMoved',
  ending: 'repeatMoved',
};

function merge(marks: Marks, added: Marks, losses: Losses): Marks {
  if (marks.rehearsalMark && added.rehearsalMark && marks.rehearsalMark !== added.rehearsalMark)
    losses.add('rehearsalMark');
  if (marks.tempo && added.tempo)
    return { ...marks, ...added, tempo: joinTempos(marks.tempo, added.tempo, losses) };
  return { ...marks, ...added };
}

/** Takes the measures in order. */
export class StructureReader {
  readonly frames: Frame[] = [];
  private settings: Settings;
  private ending: readonly number[] | undefined;
  private carried: Marks = {};
  private statedBefore: Marks = {};

  constructor(
    firstClef: Clef,
    private readonly isOwnExport: boolean,
  ) {
    this.settings = {
      ...DEFAULT_SETTINGS,
      clef: firstClef,
      tempo: { ...DEFAULT_SETTINGS.tempo, unprinted: true },
    };
  }

  /** Adds a measure without its notes. A clef inside it joins the source's directions. */
  add(source: SourceMeasure, line: Line): Frame {
    const { losses, shared } = source;
    spellOutInnerTempos(source);
    shared.losses.forEach((kind) => losses.add(kind));
    const previous = this.frames.at(-1);
    if (previous) this.close(previous, source, line, true);

    const isInnerClef = ({ onset, marks, carrier }: Change): boolean =>
      marks.clef !== undefined &&
      (carrier !== undefined ||
        (onset > EPSILON && source.notes.some((note) => note.onset > onset - EPSILON)));
    const marks = this.marksAtStart(
      [...source.changes.filter((change) => !isInnerClef(change)), ...shared.changes],
      line.ticks,
      source,
    );
    const frame = this.frameWith(marks, source);
    for (const {
      onset,
      carrier,
      marks: { clef },
    } of source.changes.filter(isInnerClef).sort(byOnset)) {
      if (clef !== this.settings.clef || this.isOwnExport)
        source.directions.push({ onset, carrier, mark: { kind: 'clef', clef: clef! } });
      this.settings = { ...this.settings, clef: clef! };
    }

    // A last ending that nothing closes ends, at the latest, where the next repeat starts.
    const endsOpenEnding = marks.repeatStart && !this.isOwnExport;
    this.ending = marks.ending ?? (endsOpenEnding ? undefined : this.ending);
    if (marks.tempoHeading) frame.tempoHeading = marks.tempoHeading;
    if (marks.rehearsalMark) frame.rehearsalMark = marks.rehearsalMark;
    if (marks.repeatStart) frame.repeatStart = true;
    if (this.ending) frame.ending = this.ending;
    if (line.ticks > 0 && line.ticks !== meterTicks(frame.settings.meter)) frame.actualTicks = line.ticks;
    // Another program's breaks suit its own page, and those of a score do not suit a part.
    if (this.isOwnExport && source.breakBefore) frame.breakBefore = source.breakBefore;
    this.close(frame, source, line, false);
    this.frames.push(frame);
    return frame;
  }

  /** What stands on a measure's left barline closes the one before. */
  private close(frame: Frame, { shared, losses }: SourceMeasure, { ticks }: Line, isLeft: boolean): void {
    for (const { onset, marks } of shared.closings) {
      if (onset < EPSILON !== isLeft) continue;
      if (!isLeft && onset < ticks - EPSILON) losses.add(marks.barline ? 'barline' : 'repeatMoved');
      if (marks.endingStops && !frame.ending) losses.add('repeat');
      if (marks.repeatEnd) frame.repeatEnd = marks.repeatEnd.times;
      if (marks.barline) frame.barline = marks.barline;
      if (marks.barlineFermata) frame.barlineFermata = true;
      if (marks.repeatEnd || marks.endingStops) this.ending = undefined;
    }
  }

  private marksAtStart(changes: Change[], ticks: number, { losses, notes }: SourceMeasure): Marks {
    const isSilent = !notes.some(({ pitch }) => pitch);
    let here: Marks = {};
    let next: Marks = {};
    for (const { onset, marks } of changes.sort(byOnset)) {
      const name = Object.keys(marks)[0] as keyof StartMarks;
      const isInside = onset > EPSILON && onset < ticks - EPSILON;
      if (isInside) losses.add(MOVED[name]);
      // A clef must not reach back over a note, nor a meter over any time.
      const isEarly =
        name === 'clef' ? isSilent : name === 'rehearsalMark' || (name !== 'meter' && onset < ticks / 2);
      const movesBack = isInside && isEarly && !here[name];
      if (onset <= EPSILON || movesBack) here = merge(here, marks, losses);
      else next = merge(next, marks, losses);
    }
    // A tempo that is stated here ends one that came too late in the measure before.
    const marks = merge(
      here.tempo && !this.carried.tempo?.isPrinted ? { ...this.carried, tempo: undefined } : this.carried,
      here,
      losses,
    );
    this.carried = next;
    return marks;
  }

  /** Measures without a change share one object of settings. */
  private frameWith(marks: Marks, { losses, breakBefore }: SourceMeasure): Frame {
    const before = this.settings;
    const meter = marks.meter?.shown ?? before.meter;
    const tempo = marks.tempo && tempoOf(marks.tempo, before.tempo, meter, losses);
    const after: Settings = {
      meter,
      key: marks.key ?? before.key,
      tempo: tempo ?? before.tempo,
      clef: marks.clef ?? before.clef,
    };
    const frame: Frame = { settings: before, items: [] };
    for (const name of SETTING_NAMES) {
      // Some programs repeat the settings on every line or measure, which is no statement of the page's.
      const isRestated =
        name === 'tempo'
          ? tempo && (this.isOwnExport || !tempo.unprinted)
          : marks[name] &&
            (this.isOwnExport || (name === 'meter' && !breakBefore && !this.statedBefore.meter));
      const differs = !sameSetting(name, before, after);
      if (differs) frame.settings = this.settings = after;
      if (differs || isRestated) frame.stated = { ...frame.stated, [name]: true };
    }
    this.statedBefore = marks;
    return frame;
  }
}
