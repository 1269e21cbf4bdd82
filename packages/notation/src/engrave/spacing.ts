// Spacing by duration. Each event has a spring that grows with the square root of its length, and a rod: the
// least room in which it clears its neighbour. A system stretches all its springs alike until it is justified.
import { QUARTER_TICKS } from '../model';

export interface Gap {
  readonly spring: number;
  readonly rod: number;
}

const QUARTER_SPRING = 3.2;
/** Between the signs that open a measure and its first note. */
export const LEAD_IN = 1.1;
export const NOTE_CLEARANCE = 0.32;
export const TIE_ROD = 2.7;
export const MEASURE_REST_GAP: Gap = { spring: 6, rod: 3.5 };

export function springOf(ticks: number): number {
  return QUARTER_SPRING * Math.sqrt(ticks / QUARTER_TICKS);
}

/** Unfilled time is as wide as the quarter notes that would fill it, so that entering them moves nothing. */
export function freeGap(ticks: number): Gap {
  return { spring: Math.max(springOf(ticks), (QUARTER_SPRING * ticks) / QUARTER_TICKS), rod: 2.6 };
}

export function gapWidth({ spring, rod }: Gap, stretch: number): number {
  return Math.max(rod, spring * stretch);
}

/** The stretch at which `gaps` fill `width`, or 0 if their rods alone do. */
export function stretchToFill(gaps: readonly Gap[], width: number): number {
  let stretch = Infinity;
  for (;;) {
    let springs = 0;
    let room = width;
    for (const { spring, rod } of gaps) {
      if (spring * stretch >= rod) springs += spring;
      else room -= rod;
    }
    if (springs === 0) return 0;
    if (room / springs >= stretch) return stretch;
    stretch = room / springs;
  }
}
