// The rough outline of a measure's notes, for the size estimate: how far each reaches above and below the staff.
import type { StemDirection } from '../model';
import { STAFF_EDGE } from './plate';

/** How far things reach from the middle line. */
export interface Reach {
  readonly above: number;
  readonly below: number;
}

export interface RoughNote {
  /** With the measure at its closest. */
  readonly x: number;
  /** Concert staff steps above the middle line. A rest has none. */
  readonly step: number | undefined;
  /** Its length, and its direction if that does not follow from the pitch. */
  readonly stem: number;
  readonly turned: StemDirection | undefined;
  /** It probably shares a beam with the note before. */
  readonly joined: boolean;
  readonly inTuplet: boolean;
  /** How far its head reaches with any accidental or tie, and the room of its own marks. */
  readonly head: number;
  readonly byHead: number;
  readonly over: number;
  /** The slurs that the measure has started over it, less those that it has ended before it. */
  readonly arcs: number;
}

const BRACKET = 1.7;
/** A beam is set a little beyond its stems, to meet a staff line. */
const BEAM_PLAY = 0.25;

/**
 * The reach of the notes between `left` and `right`. `moved` is the steps from concert to written pitch, and
 * `arcs` the depth of the slurs that run into the measure.
 */
export function reachOfNotes(
  notes: readonly RoughNote[],
  moved: number,
  arcs: number,
  left: number,
  right: number,
): Reach {
  // A rest counts as a low note, which with its stem stays on the staff.
  const heightOf = ({ step }: RoughNote): number => (step === undefined ? -1.25 : (step + moved) / 2);
  let [above, below] = [STAFF_EDGE, STAFF_EDGE];
  for (let first = 0, end = 0; first < notes.length; first = end) {
    let [high, low, stem, turned] = [-Infinity, Infinity, 0, undefined as StemDirection | undefined];
    do {
      const note = notes[end++]!;
      high = Math.max(high, heightOf(note));
      low = Math.min(low, heightOf(note));
      stem = Math.max(stem, note.stem);
      turned ??= note.turned;
    } while (notes[end]?.joined);
    const up = turned ? turned === 'up' : high + low < 0;
    const tip = Math.max(STAFF_EDGE, (up ? high : -low) + stem + (end - first > 1 ? BEAM_PLAY : 0));
    for (let index = first; index < end; index++) {
      const note = notes[index]!;
      if (note.x < left || note.x > right) continue;
      const slurs = arcs + note.arcs;
      const stems = tip + (note.inTuplet ? BRACKET : 0);
      const head = Math.max(STAFF_EDGE, (up ? -1 : 1) * heightOf(note) + note.head) + note.byHead;
      // A slur goes below only where no stem does.
      above = Math.max(above, (up ? stems : head) + slurs + note.over);
      below = Math.max(below, up ? head + slurs : stems);
    }
  }
  return { above, below };
}
