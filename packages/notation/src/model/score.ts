// The score: one editable line of music, immutable, with every pitch and key at concert pitch.
import type { NoteValue } from './duration';
import type { Pitch } from './pitch';

export const CLEFS = ['treble', 'bass', 'alto', 'tenor'] as const;
export type Clef = (typeof CLEFS)[number];

export const NAVIGATION_MARKS = ['segno', 'coda', 'dc', 'ds', 'fine'] as const;
export type NavigationMark = (typeof NAVIGATION_MARKS)[number];

export const ARTICULATIONS = ['staccato', 'accent', 'tenuto', 'marcato'] as const;
export type Articulation = (typeof ARTICULATIONS)[number];

export const DYNAMICS = ['ppp', 'pp', 'p', 'mp', 'mf', 'f', 'ff', 'fff', 'sf', 'sfz', 'fp'] as const;

export type StemDirection = 'up' | 'down';

/** Source text that the app does not understand, written back as it came. */
export interface Extras {
  /** Unknown attributes, each with its leading white space. */
  readonly attributes?: string;
  /** Unknown content inside the element, ahead of its first known child. */
  readonly inside?: string;
  /** Unknown content between the element and its next known sibling. */
  readonly after?: string;
}

export interface EventMarks {
  readonly dynamic?: string;
  readonly fermata?: true;
}

export interface Note extends EventMarks {
  readonly kind: 'note';
  readonly id: string;
  readonly pitch: Pitch;
  /** Tied to the next note, which is a note of its own. */
  readonly tie?: true;
  readonly stemDir?: StemDirection;
  readonly slurStart?: true;
  readonly slurStop?: true;
  /** In the order of `ARTICULATIONS`, and never empty. */
  readonly articulations?: readonly Articulation[];
  readonly extras?: Extras;
}

export interface Rest extends EventMarks {
  readonly kind: 'rest';
  readonly id: string;
  readonly extras?: Extras;
}

/** A tuplet member that is not filled yet. It sounds as a rest. */
export interface Slot {
  readonly kind: 'slot';
  readonly extras?: Extras;
}

/** A stretch of an item that re-flow has pushed past its home measure. */
export interface Drift {
  readonly ticks: number;
  readonly measures: number;
}

export interface Movable {
  /** Covers the item from its start; whatever is left over is at home. Never saved. */
  readonly drift?: readonly Drift[];
}

export interface Timed extends Movable {
  readonly value: NoteValue;
  /** The next item is the remainder of this one, cut by a barline. Never set together with `tie`. */
  readonly split?: true;
}

export type TimedNote = Note & Timed;
export type TimedRest = Rest & Timed;

/** Alone in its measure, and as long as it. */
export interface MeasureRest extends EventMarks {
  readonly kind: 'measureRest';
  readonly id: string;
  readonly extras?: Extras;
}

export type Member = Note | Rest | Slot;

/** Equal members that together last `value`. */
export interface Tuplet extends Movable {
  readonly kind: 'tuplet';
  readonly id: string;
  readonly value: NoteValue;
  readonly members: readonly Member[];
  readonly extras?: Extras;
}

/** What a measure holds. Each lasts a whole number of ticks, so time stays exact without fractions. */
export type Item = TimedNote | TimedRest | MeasureRest | Tuplet;

/** What the cursor can select. */
export type ScoreEvent = Note | Rest | MeasureRest | Slot;

export interface Meter {
  readonly num: number;
  readonly den: number;
}

export interface Key {
  /** The concert key, −7…7. */
  readonly fifths: number;
  /** The key that was typed, kept only when it is the enharmonic of the computed one. */
  readonly writtenFifths?: number;
}

/** What is in force in a measure. A change is a difference from the measure before. */
export interface Settings {
  readonly meter: Meter;
  readonly key: Key;
  /** Quarter notes a minute. */
  readonly tempoBpm: number;
  readonly clef: Clef;
}

export interface Measure {
  readonly settings: Settings;
  readonly items: readonly Item[];
  readonly rehearsalMark?: string;
  readonly navigation?: NavigationMark;
  /** The length of a pickup or other irregular measure. */
  readonly actualTicks?: number;
  readonly repeatStart?: true;
  /** How many times the passage that ends here is played. */
  readonly repeatEnd?: number;
  /** The passes that play this measure, ascending. */
  readonly ending?: readonly number[];
  /** The measure of the other parts that sounds with this one. Absent if there is none. */
  readonly alignsWith?: number;
  /** Appended by a push, and removed again when it empties. Never saved. */
  readonly appended?: true;
  /** The measure rest that gave way to pushed notes, and returns when they leave. Never saved. */
  readonly displacedRest?: MeasureRest;
  readonly extras?: Extras;
}

export interface Score {
  readonly id?: string;
  readonly title: string;
  readonly createdAt?: string;
  readonly modifiedAt?: string;
  readonly instrumentId: string;
  /** The first voice of the first part. Never empty. */
  readonly measures: readonly Measure[];
  /** The rest of the file that the score came from. Only the native format's code looks inside. */
  readonly sourceExtras?: { readonly hasOtherVoices: boolean };
}
