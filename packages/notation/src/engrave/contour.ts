// The rough outline of a measure, for the size estimate. It takes the notes one beamed group at a time, and
// keeps only how far they reach. Heights are in staff spaces above the middle line.
import type { StemDirection } from '../model';
import { STAFF_EDGE } from './plate';

/** How far things reach from the middle line. */
export interface Reach {
  readonly above: number;
  readonly below: number;
}

const BRACKET = 1.7;

export class Contour {
  above = STAFF_EDGE;
  below = STAFF_EDGE;
  /** Where a slur that runs in from an earlier measure would have to begin. */
  aboveUnslurred = STAFF_EDGE;
  belowUnslurred = 0;
  /** Of the groups that have a dynamic, words or a hairpin. */
  aboveDirected = STAFF_EDGE;
  belowDirected = STAFF_EDGE;

  private high = -Infinity;
  private low = Infinity;
  /** With the accidentals, ties and marks by the heads. */
  private headsAbove = 0;
  private headsBelow = 0;
  private stem = 0;
  private over = 0;
  private arcs = 0;
  private turned: StemDirection | undefined = undefined;
  private bracketed = false;
  private directed = false;

  addHead(height: number, around: number, byHead: number): void {
    this.high = Math.max(this.high, height);
    this.low = Math.min(this.low, height);
    this.headsAbove = Math.max(this.headsAbove, Math.max(STAFF_EDGE, height + around) + byHead);
    this.headsBelow = Math.max(this.headsBelow, Math.max(STAFF_EDGE, around - height) + byHead);
  }

  /** For what has no head or stem. */
  addInk(above: number, below: number): void {
    this.headsAbove = Math.max(this.headsAbove, above);
    this.headsBelow = Math.max(this.headsBelow, below);
    this.high = this.low = 0;
    this.stem = Math.max(this.stem, below);
  }

  addStem(length: number, turned: StemDirection | undefined, inTuplet: boolean): void {
    this.stem = Math.max(this.stem, length);
    this.turned ??= turned;
    this.bracketed ||= inTuplet;
  }

  addMarks(over: number, arcs: number, directed: boolean): void {
    this.over = Math.max(this.over, over);
    this.arcs = Math.max(this.arcs, arcs);
    this.directed ||= directed;
  }

  endGroup(): void {
    const { high, low, turned, arcs } = this;
    const up = turned ? turned === 'up' : !(high + low >= 0);
    const stems = Math.max(STAFF_EDGE, (up ? high : -low) + this.stem) + (this.bracketed ? BRACKET : 0);
    const top = (up ? stems : this.headsAbove) + this.over;
    // A slur goes below only where no stem does.
    const bottom = up ? this.headsBelow + arcs : stems;
    this.above = Math.max(this.above, top + arcs);
    this.below = Math.max(this.below, bottom);
    this.aboveUnslurred = Math.max(this.aboveUnslurred, top);
    if (up) this.belowUnslurred = Math.max(this.belowUnslurred, this.headsBelow);
    if (this.directed) {
      this.aboveDirected = Math.max(this.aboveDirected, top + arcs);
      this.belowDirected = Math.max(this.belowDirected, bottom);
    }
    this.high = -Infinity;
    this.low = Infinity;
    this.headsAbove = this.headsBelow = this.stem = this.over = this.arcs = 0;
    this.turned = undefined;
    this.bracketed = this.directed = false;
  }
}
