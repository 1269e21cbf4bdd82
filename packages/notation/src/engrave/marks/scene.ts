// What a row of the two tables of marks is given to draw with, and what it says about the room that it needs.
import type { SpannerEnd } from '../../model';
import type { Label } from '../labels';
import type { Column, SpacedMeasure } from '../line';
import type { Plate, Side } from '../plate';
import type { System } from '../system';

/** The first has fixed places, and comes ahead of the notes. The rest go outwards, each clear of those before it. */
export const LAYERS = [
  'note',
  'articulation',
  'accent',
  'slur',
  'ornament',
  'pause',
  'octave',
  'direction',
] as const;
export type Layer = (typeof LAYERS)[number];

/** A dynamic or words, which wait until the whole line's are known. */
export interface DirectionText {
  readonly side: Side;
  readonly column: Column;
  /** The x of its moment. Texts of one moment follow each other. */
  readonly at: number;
  readonly left: number;
  readonly label: Label;
  /** Words give way to dynamics and hairpins. */
  readonly isWords: boolean;
}

export interface Extent {
  readonly left: number;
  readonly right: number;
}

/** A hairpin or dashed line, which is broken round the texts in its way. */
export interface DirectionLine extends Extent, Pick<Label, 'ascent' | 'descent'> {
  readonly side: Side;
  readonly from: Column | undefined;
  /** The event at whose end it stops. A dynamic on that event is its goal, and it stops there. */
  readonly through: Column | undefined;
  readonly followsWords: boolean;
  readonly draw: (plate: Plate, pieces: readonly Extent[], baseline: number) => void;
}

export interface Scene {
  readonly plate: Plate;
  readonly system: System;
  readonly bars: readonly SpacedMeasure[];
  readonly columns: readonly Column[];
  /** Of a full line. */
  readonly width: number;
  readonly texts: DirectionText[];
  readonly lines: DirectionLine[];
}

/** The part of a spanner that lies on one line. An end that lies on another line is absent. */
export interface Segment extends Extent {
  readonly start: SpannerEnd;
  readonly stop: SpannerEnd | undefined;
  /** Indices of the line's columns. */
  readonly from: number | undefined;
  readonly to: number | undefined;
}

/** In staff spaces. Spacing and the size estimate both read it. */
export interface Room {
  /** Along the line, ahead of the note and after it. */
  readonly before?: number;
  readonly after?: number;
  /** Outwards on the side of the head, inside any slur. */
  readonly byHead?: number;
  readonly arc?: number;
  /** Outwards, beyond any slur. */
  readonly above?: number;
  readonly below?: number;
  /** Its place among the directions. Spacing keeps `width` free for it, unless it is words. */
  readonly direction?: {
    readonly side: Side;
    readonly width: number;
    readonly isWords: boolean;
    /** How many lines of text it has, if it is not wrapped. */
    readonly lines?: number;
  };
}
