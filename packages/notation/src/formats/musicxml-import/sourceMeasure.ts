// One measure of one part, as the file has it: every voice, with times in ticks from the barline.
import type { Clef, Key, Meter, MarkKind, SignKind, Pitch, StemDirection, Transposition } from '../../model';
import type { Losses } from './losses';

/** Times inside tuplets are fractions of a tick, and are equal when they are this close. */
export const EPSILON = 1e-4;

export function isSameTime(a: number, b: number): boolean {
  return Math.abs(a - b) < EPSILON;
}

export interface SlurEnd {
  readonly type: 'start' | 'stop';
  readonly number: string;
}

export interface SourceNote {
  readonly voice: string;
  /** By the file's durations, which are often rounded. */
  readonly onset: number;
  readonly duration: number;
  /** By the note's type, dots and tuplet ratio. */
  readonly written: number | undefined;
  readonly ratio: { readonly actual: number; readonly normal: number } | undefined;
  /** Concert. Absent for a rest. */
  readonly pitch: Pitch | undefined;
  readonly isMeasureRest: boolean;
  readonly stem: StemDirection | undefined;
  /** Whether a beam joins it to the next note. */
  readonly beamedOn: boolean;
  readonly losses: Losses;
  tie: boolean;
  fermata: boolean;
  articulations: MarkKind[];
  slurs: SlurEnd[];
  /** Tuplet brackets opened, less those closed. */
  brackets: number;
}

/** What the app keeps at a measure's start, while a file can put it anywhere. */
export interface StartMarks {
  readonly meter: StatedMeter;
  readonly key: Key;
  readonly clef: Clef;
  readonly tempoBpm: number;
  readonly rehearsalMark: string;
  readonly startSign: 'segno' | 'coda';
  readonly repeatStart: true;
  readonly ending: readonly number[];
}

export interface StatedMeter {
  /** Absent when the app has no way to show it. */
  readonly shown: Meter | undefined;
  /** Absent in free time. */
  readonly ticks: number | undefined;
}

export interface Change {
  readonly onset: number;
  readonly marks: Partial<StartMarks>;
}

/** What holds for every part, though files often state it in the top one only. */
export interface Structure {
  readonly changes: Change[];
  readonly endSigns: SignKind[];
  readonly losses: Losses;
  repeatEnd?: number;
  endingStops?: true;
}

export interface Dynamic {
  readonly text: string;
  readonly onset: number;
  /** How far from `onset` it is printed. Finale places a dynamic on a later note this way. */
  readonly offset: number;
}

export interface SourceMeasure {
  readonly notes: SourceNote[];
  readonly dynamics: Dynamic[];
  /** Of meter, key and clef. */
  readonly changes: Change[];
  readonly structure: Structure;
  readonly losses: Losses;
  /** Where its longest voice ends. */
  extent: number;
  /** The largest error that rounding a duration can cause. */
  ticksPerDivision: number;
}

/** What carries on from measure to measure while a part is read. */
export interface PartState {
  ticksPerDivision: number | undefined;
  writtenFifths: number;
  transposition: Transposition;
  /** The transposition of the first pitched note. */
  firstTransposition?: Transposition;
}

export function newPartState(): PartState {
  const transposition = { transposeSemitones: 0, transposeSteps: 0 };
  return { ticksPerDivision: undefined, writtenFifths: 0, transposition };
}
