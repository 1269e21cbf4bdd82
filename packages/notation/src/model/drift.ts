// What entry and re-flow remember, so that a slip can be taken back. None of it is saved.
import type { Mark } from './markKinds';

/** A part of an item that re-flow has pushed past its home measure. */
export interface Drift {
  readonly ticks: number;
  readonly measures: number;
}

export interface Movable {
  /** Covers the item from its start; whatever is left over is at home. */
  readonly drift?: readonly Drift[];
}

export interface Pushable {
  /** The key before a transposition had to respell it, which transposing back restores. */
  readonly formerKey?: { readonly fifths: number; readonly writtenFifths?: number };
  /** Added to take what overflowed, and removed again when it empties. */
  readonly appended?: true;
  /** Entry is writing over this measure's rest, and has not filled it yet. `marks` wait for the first event. */
  readonly replacedRest?: { readonly marks?: readonly Mark[] };
}
