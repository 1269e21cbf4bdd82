// The score: one editable line of music, immutable, with every pitch and key at concert pitch.
import type { Clef } from './clef';
import type { Movable, Pushable } from './drift';
import type { NoteValue } from './duration';
import type { Mark } from './markKinds';
import type { Pitch } from './pitch';
import type { Sign } from './signs';
import type { SpannerEnd } from './spannerKinds';
import type { Tempo } from './tempo';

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

/** Neither list is ever empty. */
export interface Marked {
  readonly marks?: readonly Mark[];
  readonly spannerEnds?: readonly SpannerEnd[];
}

export interface Pitched {
  readonly id: string;
  readonly pitch: Pitch;
  /** The accidental is the note's own although the key gives the same, so it does not follow a new key. */
  readonly ownAccidental?: true;
  /** Tied to the next note, which is a note of its own. */
  readonly tie?: true;
}

/** It takes no time from the measure. */
export interface Grace extends Pitched, Marked {
  readonly kind: 'grace';
  readonly value: NoteValue;
  readonly slash?: true;
}

export interface Note extends Pitched, Marked {
  readonly kind: 'note';
  /** Opens a later ending or a coda, and is tied from the note that is played before it. */
  readonly tiedIn?: true;
  readonly stemDir?: StemDirection;
  readonly gracesBefore?: readonly Grace[];
  readonly gracesAfter?: readonly Grace[];
  readonly extras?: Extras;
}

export interface Rest extends Marked {
  readonly kind: 'rest';
  readonly id: string;
  readonly extras?: Extras;
}

/** A tuplet member that is not filled yet. It sounds as a rest. */
export interface Slot {
  readonly kind: 'slot';
  readonly extras?: Extras;
}

export interface Timed extends Movable {
  readonly value: NoteValue;
  /** The next item is the remainder of this one, cut by a barline. Never set together with `tie`. */
  readonly split?: true;
}

export type TimedNote = Note & Timed;
export type TimedRest = Rest & Timed;

/** Alone in its measure, and as long as it. */
export interface MeasureRest extends Marked, Movable {
  readonly kind: 'measureRest';
  readonly id: string;
  readonly extras?: Extras;
}

export type Member = (Note | Rest | Slot) & {
  /** How many of the group's equal parts it lasts, if not one: 2 and 0.5 for ♩ and 𝅘𝅥𝅯 among triplet eighths. */
  readonly units?: number;
};

/** Members that together last `value`. Their units add up to the group's number. */
export interface Tuplet extends Movable {
  readonly kind: 'tuplet';
  readonly id: string;
  readonly value: NoteValue;
  readonly members: readonly Member[];
  readonly extras?: Extras;
}

/** What a measure holds. Each lasts a whole number of ticks, so time stays exact without fractions. */
export type Item = TimedNote | TimedRest | MeasureRest | Tuplet;

/** What takes time, and what the cursor can select besides a grace note. */
export type ScoreEvent = Note | Rest | MeasureRest | Slot;

/** What can have marks. */
export type Carrier = Note | Rest | MeasureRest | Grace;

export interface Meter {
  readonly num: number;
  readonly den: number;
  /** C for 4/4, or ¢ for 2/2. */
  readonly symbol?: 'common' | 'cut';
}

export interface Key {
  /** The concert key, −7…7. */
  readonly fifths: number;
  /** The key that was typed, kept only when it is the enharmonic of the computed one. */
  readonly writtenFifths?: number;
}

/** What is in force at a measure's start, so that layout can begin anywhere. `carryForward` keeps it true. */
export interface Settings {
  readonly meter: Meter;
  readonly key: Key;
  readonly tempo: Tempo;
  readonly clef: Clef;
}

export type SettingName = keyof Settings;

export const BARLINES = ['single', 'double', 'final', 'dashed', 'hidden'] as const;
export type Barline = (typeof BARLINES)[number];

export const BREAKS = ['line', 'page'] as const;

/** What stands on the barline that opens a measure. */
export interface Opening {
  /** The settings that change here, or are stated again. Absent on the first measure, which states them all. */
  readonly stated?: { readonly [Name in SettingName]?: true };
  /** By instrument id: the clef that this measure states for an instrument that is not the present one. */
  readonly shelvedClefs?: Readonly<Record<string, Clef>>;
  /** "Allegro". It needs no change of tempo beside it. */
  readonly tempoHeading?: string;
  readonly rehearsalMark?: string;
  readonly repeatStart?: true;
  /** The printed number, where counting does not simply go on. */
  readonly number?: number;
  /** On paper, the measure starts a new line or page. */
  readonly breakBefore?: (typeof BREAKS)[number];
}

/** What stands on the barline that closes a measure. */
export interface Closing {
  /** How many times the passage that ends here is played. */
  readonly repeatEnd?: number;
  /** Absent where `barlineAfter` decides. */
  readonly barline?: Barline;
  readonly barlineFermata?: true;
}

export interface Measure extends Opening, Closing, Pushable {
  readonly settings: Settings;
  readonly items: readonly Item[];
  /** As `signList` gives them, with one jump at most. `SIGN_EDGES` says on which barline each stands. */
  readonly signs?: readonly Sign[];
  /** The length of a pickup or other irregular measure. */
  readonly actualTicks?: number;
  /** It shares the number of the measure before. */
  readonly uncounted?: true;
  /** The passes that play this measure, ascending. */
  readonly ending?: readonly number[];
  /** The octaves of an octave line that runs in from the measure before. `carryForward` sets it. Never saved. */
  readonly openOctaves?: number;
  /** The measure of the other parts that sounds with this one. Absent if there is none. */
  readonly alignsWith?: number;
  readonly extras?: Extras;
}

/** What the first page prints besides the title. */
export const CREDITS = ['subtitle', 'composer', 'arranger', 'partName'] as const;
export type Credits = { readonly [Name in (typeof CREDITS)[number]]?: string };

export interface Score extends Credits {
  readonly id?: string;
  readonly title: string;
  readonly createdAt?: string;
  readonly modifiedAt?: string;
  readonly instrumentId: string;
  /** The first voice of the first part. Never empty. */
  readonly measures: readonly Measure[];
  /** The rest of the file that the score came from. Only the native format's code looks further inside. */
  readonly sourceExtras?: {
    readonly hasOtherVoices: boolean;
    /** How many measures the edited voice had when `alignsWith` was first given. */
    readonly originalEnd?: number;
  };
}
