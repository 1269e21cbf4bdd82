// One measure of one part, as the file has it: every voice, with times in ticks from the barline.
import type {
  Barline,
  Clef,
  Jump,
  Key,
  Mark,
  Meter,
  NoteValue,
  Opening,
  Pitch,
  SignKind,
  SpannerKind,
  StemDirection,
  Tempo,
} from '../../model';
import type { Losses } from './losses';

/** Times inside tuplets are fractions of a tick, and are equal when they are this close. */
export const EPSILON = 1e-4;

export function isSameTime(a: number, b: number): boolean {
  return Math.abs(a - b) < EPSILON;
}

export const byOnset = (a: At, b: At): number => a.onset - b.onset || 0;

/** The closing barline is at `Infinity`. */
export interface At {
  readonly onset: number;
}

/** Starts the `pair` of a line that comes from another part. */
export const BORROWED = 'borrowed ';

export interface SourceEnd {
  /** The two ends of a spanner have the same. */
  readonly pair: string;
  /** Absent on a stop. */
  readonly starts?: SpannerKind;
  readonly placement?: 'above';
}

export interface SourceNote extends At {
  readonly voice: string;
  readonly isOnFirstStaff: boolean;
  /** By the file's durations, which are often rounded. So is the onset. */
  readonly duration: number;
  /** By the note's type, dots and tuplet ratio. */
  readonly written: number | undefined;
  readonly ratio: { readonly actual: number; readonly normal: number } | undefined;
  /** Concert. Absent for a rest. */
  readonly pitch: Pitch | undefined;
  readonly role: 'played' | 'cue' | 'hidden';
  readonly isMeasureRest: boolean;
  readonly grace:
    { readonly value: NoteValue; readonly slash: boolean; readonly trails: boolean } | undefined;
  readonly stem: StemDirection | undefined;
  /** Whether a beam joins it to the next note. */
  readonly beamedOn: boolean;
  readonly losses: Losses;
  showsAccidental: boolean;
  tie: boolean;
  tiedIn: boolean;
  marks: Mark[];
  ends: SourceEnd[];
  /** Tuplet brackets opened, less those closed. */
  brackets: number;
  gracesBefore?: readonly SourceNote[];
  gracesAfter?: readonly SourceNote[];
}

/** A mark or a spanner's end that the file places by time, and not on a note. */
export interface Direction extends At {
  readonly mark?: Mark;
  readonly end?: SourceEnd;
  /** The onset is where it was dragged to on the page, which is only near the moment that is meant. */
  readonly isRough?: boolean;
  /** Among grace notes, where time alone cannot say which note is meant. */
  carrier?: SourceNote;
}

export interface StatedMeter {
  /** Absent when the app has no way to show it. */
  readonly shown: Meter | undefined;
  /** Absent in free time. */
  readonly ticks: number | undefined;
}

/** A metronome mark, a tempo for playback, or both. */
export interface SourceTempo {
  readonly isPrinted: boolean;
  readonly beat?: NoteValue;
  readonly tiedBeat?: NoteValue;
  readonly formerBeat?: NoteValue;
  readonly brackets?: Tempo['brackets'];
  /** What follows the equals sign, such as "c. 120". */
  readonly number?: string;
  /** Quarters a minute. */
  readonly played?: number;
}

/** What the app keeps at a measure's start, while a file can put it anywhere. */
export interface StartMarks {
  readonly meter: StatedMeter;
  readonly key: Key;
  readonly clef: Clef;
  readonly tempo: SourceTempo;
  readonly tempoHeading: string;
  readonly rehearsalMark: string;
  readonly repeatStart: true;
  readonly ending: readonly number[];
}

export interface EndMarks {
  readonly repeatEnd: { readonly times: number; readonly afterJump: boolean };
  readonly endingStops: true;
  readonly barline: Barline;
  readonly barlineFermata: true;
}

/** Each holds one mark. */
export interface Change<Marks = StartMarks> extends At {
  readonly marks: Partial<Marks>;
  /** As for a direction. */
  carrier?: SourceNote;
}

/** What a sign's words and symbols say. */
export interface SignReading extends Pick<Jump, 'number' | 'until' | 'codaNumber'> {
  readonly kind: SignKind;
  readonly repeats?: boolean;
}

export interface SourceSign extends At, SignReading {
  /** Absent if only playback has the sign. */
  readonly text?: string;
  /** What playback pairs it by. Absent if it is only printed. */
  readonly id?: string;
  /** The times through its measure on which it is obeyed. */
  readonly times?: readonly number[];
  readonly isOnBarline?: boolean;
}

/** What holds for every part, though files often state it in the top one only. */
export interface Shared {
  changes: Change[];
  closings: Change<EndMarks>[];
  signs: SourceSign[];
  directions: Direction[];
  readonly losses: Losses;
}

export interface SourceMeasure {
  /** As the file numbers it: "12", "12a", "X1". */
  readonly label: string | undefined;
  readonly isImplicit: boolean;
  notes: SourceNote[];
  readonly directions: Direction[];
  /** Of meter, key and clef. */
  readonly changes: Change[];
  readonly shared: Shared;
  readonly losses: Losses;
  /** Where its longest voice ends. */
  extent: number;
  /** How long the other parts show it to be, where this one is short. */
  extentElsewhere: number;
  /** How long the time signature makes it. Absent in free time. */
  meterTicks: number | undefined;
  /** The largest error that rounding a duration can cause. */
  ticksPerDivision: number;
  breakBefore?: Opening['breakBefore'];
  /** From here on, a sign repeats this many measures. 0 ends that. */
  repeatsMeasures?: number;
  /** A rest of this many measures starts here. */
  restMeasures?: number;
}

export function blankMeasure(label: string | undefined, isImplicit: boolean): SourceMeasure {
  return {
    label,
    isImplicit,
    notes: [],
    directions: [],
    changes: [],
    shared: { changes: [], closings: [], signs: [], directions: [], losses: new Set() },
    losses: new Set(),
    extent: 0,
    extentElsewhere: 0,
    meterTicks: undefined,
    ticksPerDivision: 0,
  };
}

/** The number that a label starts with. */
export function labelNumber({ label = '' }: Pick<SourceMeasure, 'label'>): number | undefined {
  return /^\d{1,5}(?!\d)/.test(label) ? parseInt(label, 10) : undefined;
}
