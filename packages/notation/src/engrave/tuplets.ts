// A tuplet's bracket stands outside the staff on the side of its stems, with the number in a gap at its middle.
import { clamp, tupletCount } from '../model';
import type { Column } from './line';
import { digitGlyphs, glyphRow } from './glyphs';
import { ABOVE, BELOW, outerEdge, STAFF_EDGE, type Plate } from './plate';

const LINE = 0.11;
const HOOK = 0.6;
const NUMBER_SCALE = 0.85;
const CLEARANCE = 0.95;
const MAX_SLOPE = 0.16;

/** One beam that joins just these notes shows the group as well as a bracket does. */
function isOneBeam(members: readonly Column[]): boolean {
  return members.every(({ placed }, index) => {
    const wanted = index === 0 ? 'begin' : index === members.length - 1 ? 'end' : 'continue';
    return placed.note?.beams[0] === wanted;
  });
}

/** `onPaper` leaves the bracket off a beamed group. The editor keeps it, to show where the group ends. */
export function drawTuplet(plate: Plate, members: readonly Column[], onPaper: boolean): void {
  const count = (stem: string): number => members.filter(({ placed }) => placed.note?.stem === stem).length;
  const side = count('down') > count('up') ? BELOW : ABOVE;
  const first = members[0]!;
  const last = members.at(-1)!;
  const left = first.x - 0.1;
  const right = 2 * last.centre - last.x + 0.1;
  const rise = plate.reach(side, last.x, right) - plate.reach(side, left, 2 * first.centre - left);
  const slope =
    first.placed.note && last.placed.note ? clamp(rise / (right - left), -MAX_SLOPE, MAX_SLOPE) : 0;

  let start = STAFF_EDGE - Math.min(0, slope * (right - left));
  for (const obstacle of plate.obstacles) {
    if (obstacle.right <= left || obstacle.left >= right) continue;
    const nearest = clamp(slope > 0 ? obstacle.left : obstacle.right, left, right);
    start = Math.max(start, outerEdge(obstacle, side) - slope * (nearest - left));
  }
  const yAt = (x: number): number => side * (start + CLEARANCE + slope * (x - left));

  const digits = digitGlyphs('tuplet', tupletCount(first.placed.tuplet!));
  const { box } = glyphRow(digits);
  const bare = onPaper && isOneBeam(members);
  const middle = (left + right) / 2 - (bare ? side * (first.centre - first.x) : 0);
  const half = (box.width * NUMBER_SCALE) / 2;
  plate.glyphs('tuplet', digits, middle - half, yAt(middle) + (box.height * NUMBER_SCALE) / 2, NUMBER_SCALE);
  if (bare) return;
  for (const [from, to] of [
    [left, middle - half - 0.3],
    [middle + half + 0.3, right],
  ] as const) {
    if (to > from) plate.band('tuplet', from, yAt(from), to, yAt(to), LINE);
  }
  const hook = (x: number): void => plate.rectangle('tuplet', x, yAt(x), x + LINE, yAt(x) - side * HOOK);
  if (first.placed.member === 0) hook(left);
  if (last.placed.member === last.placed.tuplet!.members.length - 1) hook(right - LINE);
}
