// What re-flow remembers, so that pushed music can come back. None of it is saved.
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
  /** Appended by a push, and removed again when it empties. */
  readonly appended?: true;
}
