// Engraves one system as a row of passes, from the notes outwards, and fits it into the room that it was given.
import { isShort } from '../model';
import { drawBeams } from './beams';
import { spaceSystem, type Bar, type Column, type Line } from './columns';
import { drawArticulations, drawDynamics, drawFermatas } from './eventMarks';
import { drawMeasureMarks } from './measureMarks';
import { drawGap, drawNote, drawRest } from './notes';
import type { Placement } from './paths';
import { ABOVE, BELOW, clamp, Sheet } from './sheet';
import { drawSlur, findSlurs, type Slur } from './slurs';
import { isExtra, type Page, type System } from './system';
import { drawTies } from './ties';
import { drawTupletBracket } from './tuplets';

export interface Engraving extends Line {
  readonly sheet: Sheet;
  /** The y at which each beamed note's stem ends. */
  readonly beamYs: ReadonlyMap<Column, number>;
  /** How far the ink reaches from the middle line, in staff spaces. */
  readonly above: number;
  readonly below: number;
  readonly placement: Placement;
}

/** Kept free at each side of a system, and at its top and bottom, in staff spaces. */
const SIDE_MARGIN = 1;
const END_MARGIN = 0.2;
/** Sizes go down in steps, so that few sets of outlines are ever scaled. */
const SHRINK_STEP = 0.96;

export function lineWidth({ width, staffSpace }: Page, space = staffSpace): number {
  return (width - 2 * SIDE_MARGIN * staffSpace) / space;
}

export function drawColumn(sheet: Sheet, { placed, x, right }: Column, beamY: number | undefined): void {
  if (placed.note) drawNote(sheet, x, placed.note, placed.value, beamY);
  else if (placed.event.kind === 'slot') drawGap(sheet, x - 0.1, Math.max(right, x + 1.3), 0.5);
  else drawRest(sheet, x, placed.value);
}

function drawEvents(sheet: Sheet, columns: readonly Column[]): Map<Column, number> {
  const beamYs = new Map<Column, number>();
  let begin = 0;
  columns.forEach(({ placed }, index) => {
    if (placed.note?.beams[0] === 'begin') begin = index;
    if (placed.note?.beams[0] !== 'end') return;
    const group = columns.slice(begin, index + 1);
    drawBeams(sheet, group).forEach((y, member) => beamYs.set(group[member]!, y));
  });
  for (const column of columns) {
    const ink = column.placed.event.kind === 'slot' ? 'staff' : 'ink';
    sheet.inInk(ink, () => drawColumn(sheet, column, beamYs.get(column)));
  }
  return beamYs;
}

function drawFrames(sheet: Sheet, bars: readonly Bar[], system: System): void {
  const lastWithMusic = system.shortBeforeMusic
    ? Infinity
    : bars.findLastIndex(({ columns }) => columns.length > 0);
  bars.forEach(({ measure, left, right, opening, closing, freeX }, offset) => {
    sheet.inInk(isExtra(measure) ? 'faint' : 'ink', () => {
      opening.draw(sheet, left);
      closing.draw(sheet, right - closing.width);
    });
    if (offset < lastWithMusic && isShort(measure)) {
      sheet.inInk('warning', () => drawGap(sheet, freeX!, right - closing.width - 0.6, 1.5));
    }
  });
}

/** A slur that passes over a whole tuplet goes outside its bracket; one that ends within it goes inside. */
function drawSpans(sheet: Sheet, columns: readonly Column[], bars: readonly Bar[], system: System): void {
  drawTies(sheet, bars);
  for (const column of columns) drawArticulations(sheet, column);
  const slurs = findSlurs(columns, system);
  const outerBrackets: Column[][] = [];
  columns.forEach(({ placed: { tuplet, member } }, first) => {
    if (!tuplet || member !== 0) return;
    const members = columns.slice(first, first + tuplet.members.length);
    const last = first + members.length - 1;
    const endsWithin = ({ from = -1, to = Infinity }: Slur): boolean =>
      from <= last && to >= first && (from > first || to < last || to - from === last - first);
    if (slurs.some(endsWithin)) outerBrackets.push(members);
    else drawTupletBracket(sheet, members);
  });
  for (const slur of slurs) drawSlur(sheet, slur, columns, bars, system);
  for (const members of outerBrackets) drawTupletBracket(sheet, members);
}

/** Engraves at the largest size, up to the page's, at which the system fits its width and `height` points. */
export function engraveWithin(system: System, height: number): Engraving {
  const { page } = system;
  let space = page.staffSpace;
  const shrink = (factor: number): void => {
    const wanted = space * factor;
    while (space > wanted) space *= SHRINK_STEP;
  };
  for (;;) {
    const width = lineWidth(page, space);
    const line = spaceSystem(system, width);
    if (line.width > width + 1e-6) {
      shrink(width / line.width);
      continue;
    }
    const sheet = new Sheet();
    const columns = line.bars.flatMap((bar) => bar.columns);
    drawFrames(sheet, line.bars, system);
    line.courtesy.draw(sheet, line.bars.at(-1)!.right);
    const beamYs = drawEvents(sheet, columns);
    drawSpans(sheet, columns, line.bars, system);
    drawFermatas(sheet, columns);
    drawDynamics(sheet, columns, width);
    drawMeasureMarks(sheet, line.bars, system, width);

    const above = sheet.reach(ABOVE, -Infinity, Infinity) + END_MARGIN;
    const below = sheet.reach(BELOW, -Infinity, Infinity) + END_MARGIN;
    if ((above + below) * space > height) {
      shrink(height / ((above + below) * space));
      continue;
    }
    const y = clamp(system.middleLine, above * space, height - below * space);
    return {
      ...line,
      sheet,
      beamYs,
      above,
      below,
      placement: { space, x: SIDE_MARGIN * page.staffSpace, y },
    };
  }
}

const engravings = new WeakMap<System, Engraving>();

export function engravingOf(system: System): Engraving {
  if (!engravings.has(system)) engravings.set(system, engraveWithin(system, system.height));
  return engravings.get(system)!;
}
