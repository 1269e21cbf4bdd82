// A tie curves away from the stem of its first note. It is drawn in two halves where a system ends, or where
// other signs than a plain barline stand between its notes.
import { clamp, markOf, tiesOnward, type MarkKind } from '../model';
import { drawArc, drawArcOver } from './arcs';
import { isGrace } from './figures';
import type { Column, SpacedMeasure } from './line';
import { headSide, headY, LEDGER_OVERHANG, widthBefore } from './noteSizes';
import { BELOW, STAFF_EDGE, type Plate, type Side } from './plate';

const FROM_CENTRE = 0.3;
const FROM_SIGN = 0.2;
const LINE_CLEARANCE = 0.25;

const heightAt = ({ placed }: Column, side: Side): number => side * headY(placed.note!) + 0.68 * placed.size;

/** `obstructed` says that grace notes, a clef or a slide stand between the two notes, for the tie to go round. */
function drawTie(plate: Plate, column: Column, left: number, right: number, obstructed: boolean): void {
  const side = headSide(column.placed.note!);
  const height = heightAt(column, side);
  if (obstructed)
    return drawArcOver(plate, 'tie', { side, left, right, leftHeight: height, rightHeight: height });
  let bow = clamp(0.16 * (right - left), 0.45, 0.9);
  // A crown that lies along a staff line is hard to see, so it goes just short of the line, or else just beyond.
  const crown = height + 0.75 * bow + 0.12;
  const line = Math.round(crown);
  if (line <= STAFF_EDGE && Math.abs(crown - line) < LINE_CLEARANCE) {
    const short = bow + (line - LINE_CLEARANCE - crown) / 0.75;
    bow = short > 0.4 ? short : bow + (line + LINE_CLEARANCE - crown) / 0.75;
  }
  drawArc(plate, 'tie', { side, left, right, leftHeight: height, rightHeight: height, bow });
}

/** On the staff's side of a far note, a tie keeps clear of the ledger lines. */
function fromCentre({ placed: { note }, x, centre }: Column, side: Side): number {
  return note && side * headY(note) < -STAFF_EDGE - 1 ? centre - x + LEDGER_OVERHANG + 0.05 : FROM_CENTRE;
}

/** A tie stops short of an accidental or a stem in its way. */
function arrivalAt(column: Column, side: Side): number {
  const { note, value } = column.placed;
  if (note?.accidental !== undefined) return column.x - widthBefore(column.placed) - FROM_SIGN;
  const meetsStem = side === BELOW && note?.stem === 'down' && value.base !== 'whole';
  return Math.min(column.centre - fromCentre(column, side), meetsStem ? column.x - FROM_SIGN : Infinity);
}

const isMain = ({ placed }: Column): boolean => !isGrace(placed);
const BEFORE_HEAD: readonly MarkKind[] = ['clef', 'scoop', 'plop'];
const AFTER_HEAD: readonly MarkKind[] = ['doit', 'fall'];
const hasAny = ({ placed }: Column, kinds: readonly MarkKind[]): boolean =>
  kinds.some((kind) => markOf(placed.event, kind));

function drawResumedTie(plate: Plate, { columns, left, opening }: SpacedMeasure): void {
  const first = columns.find(isMain);
  if (!first?.placed.note) return;
  const right = arrivalAt(first, headSide(first.placed.note));
  drawTie(
    plate,
    first,
    left + opening.width + FROM_SIGN,
    right,
    first !== columns[0] || hasAny(first, BEFORE_HEAD),
  );
}

export function drawTies(plate: Plate, bars: readonly SpacedMeasure[]): void {
  bars.forEach((bar, offset) => {
    if (bar.tieResumes) drawResumedTie(plate, bar);
    const nextBar = bars[offset + 1];
    bar.columns.forEach((column, index) => {
      const { event, note } = column.placed;
      if (!note || !(event.kind === 'grace' ? event.tie : tiesOnward(event))) return;
      const side = headSide(note);
      const following = bar.columns
        .slice(index + 1)
        .concat(!nextBar || nextBar.tieResumes ? [] : nextBar.columns);
      const next = isMain(column) ? following.find(isMain) : following[0];
      const right = next ? arrivalAt(next, side) : bar.right - bar.closing.width - FROM_SIGN;
      const obstructed =
        next !== following[0] || hasAny(column, AFTER_HEAD) || (!!next && hasAny(next, BEFORE_HEAD));
      const left = column.centre + fromCentre(column, side);
      const arrival = next?.placed.note;
      if (!arrival || arrival.step === note.step) return drawTie(plate, column, left, right, obstructed);
      // A clef, an octave line or a new spelling has moved the second note, so the tie slopes to it.
      const [leftHeight, rightHeight] = [heightAt(column, side), heightAt(next, side)];
      drawArcOver(plate, 'tie', { side, left, right, leftHeight, rightHeight });
    });
  });
}
