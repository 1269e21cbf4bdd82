// A tie curves away from the stem of its first note. It is drawn in two halves where a system ends, or where
// other signs than a plain barline stand between its notes.
import { tiesOnward } from '../model';
import { drawArc } from './arcs';
import type { Bar, Column } from './columns';
import { headSide, headY, LEDGER_OVERHANG } from './notes';
import { BELOW, clamp, STAFF_EDGE, type Sheet, type Side } from './sheet';

const FROM_CENTRE = 0.3;
const FROM_SIGN = 0.2;
const LINE_CLEARANCE = 0.25;

function drawTie(sheet: Sheet, side: Side, y: number, left: number, right: number): void {
  const height = side * y + 0.68;
  let bow = clamp(0.16 * (right - left), 0.45, 0.9);
  // A crown that lies along a staff line is hard to see, so it goes just short of the line, or else just beyond.
  const crown = height + 0.75 * bow + 0.12;
  const line = Math.round(crown);
  if (line <= STAFF_EDGE && Math.abs(crown - line) < LINE_CLEARANCE) {
    const short = bow + (line - LINE_CLEARANCE - crown) / 0.75;
    bow = short > 0.4 ? short : bow + (line + LINE_CLEARANCE - crown) / 0.75;
  }
  drawArc(sheet, 'tie', { side, left, right, leftHeight: height, rightHeight: height, bow });
}

/** On the staff's side of a far note, a tie keeps clear of the ledger lines. */
function fromCentre({ placed: { note }, x, centre }: Column, side: Side): number {
  return note && side * headY(note) < -STAFF_EDGE - 1 ? centre - x + LEDGER_OVERHANG + 0.05 : FROM_CENTRE;
}

/** A tie stops short of an accidental or a stem in its way. */
function arrivalAt(column: Column, side: Side): number {
  const { note, value } = column.placed;
  if (note?.accidental !== undefined) return column.left - FROM_SIGN;
  const meetsStem = side === BELOW && note?.stem === 'down' && value.base !== 'whole';
  return Math.min(column.centre - fromCentre(column, side), meetsStem ? column.x - FROM_SIGN : Infinity);
}

export function drawTies(sheet: Sheet, bars: readonly Bar[]): void {
  bars.forEach((bar, offset) => {
    const first = bar.columns[0];
    if (bar.tieResumes && first?.placed.note) {
      const side = headSide(first.placed.note);
      drawTie(
        sheet,
        side,
        headY(first.placed.note),
        bar.left + bar.opening.width + FROM_SIGN,
        arrivalAt(first, side),
      );
    }
    const nextBar = bars[offset + 1];
    bar.columns.forEach((column, index) => {
      const { event, note } = column.placed;
      if (!note || !tiesOnward(event)) return;
      const side = headSide(note);
      const next = bar.columns[index + 1] ?? (nextBar?.tieResumes ? undefined : nextBar?.columns[0]);
      const right = next ? arrivalAt(next, side) : bar.right - bar.closing.width - FROM_SIGN;
      drawTie(sheet, side, headY(note), column.centre + fromCentre(column, side), right);
    });
  });
}
