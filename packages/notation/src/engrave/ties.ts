// A tie curves away from the stem of its first note. At a system's end it is drawn in two halves.
import { tiesOnward } from '../model';
import { drawArc } from './arcs';
import type { Column } from './columns';
import { headSide, headY, stemSide } from './notes';
import { clamp, STAFF_EDGE, type Sheet, type Side } from './sheet';

/** Where a tie or slur that crosses a system's edge begins and ends. */
export interface Edges {
  readonly left: number;
  readonly right: number;
}

const FROM_CENTRE = 0.25;

function drawTie(sheet: Sheet, side: Side, y: number, left: number, right: number): void {
  const height = side * y + 0.68;
  let bow = clamp(0.2 * (right - left), 0.45, 1);
  // A crown that lies along a staff line is hard to see, so it goes just beyond.
  const crown = height + 0.75 * bow + 0.1;
  const line = Math.round(crown);
  if (line <= STAFF_EDGE && Math.abs(crown - line) < 0.25) bow += (line + 0.25 - crown) / 0.75;
  drawArc(sheet, 'tie', { side, left, right, leftHeight: height, rightHeight: height, bow });
}

export function drawTies(sheet: Sheet, columns: readonly Column[], edges: Edges, tiedIn: boolean): void {
  const first = columns[0];
  if (tiedIn && first?.placed.note) {
    const { note } = first.placed;
    drawTie(sheet, headSide(note), headY(note), edges.left, first.centre - FROM_CENTRE);
  }
  columns.forEach(({ placed: { event, note }, centre }, index) => {
    if (!note || !tiesOnward(event)) return;
    const side = headSide(note);
    const next = columns[index + 1];
    let right = next ? next.centre - FROM_CENTRE : edges.right;
    if (next?.placed.note && next.placed.value.base !== 'whole' && stemSide(next.placed.note) === side) {
      right = Math.min(right, next.placed.note.stem === 'down' ? next.x - 0.2 : right);
    }
    drawTie(sheet, side, headY(note), centre + FROM_CENTRE, right);
  });
}
