// A system once it is spaced: where each measure, note and rest stands along the line, in staff spaces.
import type { Figure } from './figures';
import type { DrawnMeasure } from './multiRests';
import type { StaffSigns } from './staffSigns';

export interface Column {
  readonly placed: Figure;
  /** The left edge and the middle of the head or rest. */
  readonly x: number;
  readonly centre: number;
  /** The edges of all its ink: a clef ahead of it, and its accidental, dots and flag. */
  readonly left: number;
  readonly right: number;
  /** Where its time begins, which is `x` but for a measure rest, and where the next ink or the barline is. */
  readonly onsetX: number;
  readonly until: number;
}

export interface SpacedMeasure {
  readonly measure: DrawnMeasure;
  /** Its place in the score. */
  readonly index: number;
  /** Of the whole measure, while `columns` are only those on this line. */
  readonly figures: readonly Figure[];
  readonly columns: readonly Column[];
  /** Whether it begins and ends on this line. */
  readonly opens: boolean;
  readonly closes: boolean;
  /** From barline to barline. */
  readonly left: number;
  readonly right: number;
  readonly opening: StaffSigns;
  readonly closing: StaffSigns;
  /** The second half of a tie opens the measure. */
  readonly tieResumes: boolean;
  /** Where the next note would go, if the measure has room. */
  readonly freeX: number | undefined;
}

export interface Line {
  readonly bars: readonly SpacedMeasure[];
  readonly courtesy: StaffSigns;
  /** More than the width that was asked for if the music cannot fit, and less on a short last system. */
  readonly width: number;
}

/** Where the moment `offset` ticks into a note or rest lies. */
export function xAtOffset({ placed, onsetX, until }: Column, offset: number): number {
  return offset > 0 && placed.ticks > 0
    ? onsetX + (until - onsetX) * Math.min(1, offset / placed.ticks)
    : onsetX;
}
