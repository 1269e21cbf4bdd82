// Engraves one system as a row of passes, from the notes outwards, and fits it into the room that it was given.
import { clamp, isShort } from '../model';
import { drawBeams } from './beams';
import { spaceSystem } from './columns';
import { isGrace } from './figures';
import type { Column, Line, SpacedMeasure } from './line';
import { drawMarks } from './marks';
import { drawMeasureMarks, drawSystemNumber } from './measureMarks';
import { drawMultiRest, drawRestNumbers } from './multiRests';
import { drawGap, drawNoteOrRest } from './notes';
import type { Projection } from './paths';
import { ABOVE, BELOW, Plate } from './plate';
import { isExtra, lineWidth, SIDE_MARGIN, type System } from './system';

export interface Engraving extends Line {
  readonly plate: Plate;
  /** The y at which each beamed note's stem ends. */
  readonly beamYs: ReadonlyMap<Column, number>;
  /** How far the ink reaches from the middle line, in staff spaces. */
  readonly above: number;
  readonly below: number;
  readonly projection: Projection;
}

/** Kept free at the top and bottom of a system, in staff spaces. */
const END_MARGIN = 0.2;
/** Sizes go down in steps, so that few sets of outlines are ever scaled. */
const SHRINK_STEP = 0.96;

export function drawColumn(plate: Plate, { placed, x, right }: Column, beamY: number | undefined): void {
  if (placed.event.kind === 'slot') drawGap(plate, x - 0.1, Math.max(right, x + 1.3), 0.5);
  else if (placed.restCount) drawMultiRest(plate, x, right, placed.restCount);
  else drawNoteOrRest(plate, x, placed, beamY);
}

export function drawEvents(plate: Plate, columns: readonly Column[], beamYs: Map<Column, number>): void {
  for (const graces of [true, false]) {
    const own = columns.filter(({ placed }) => isGrace(placed) === graces);
    if (own.length > 0) drawBeams(plate, own, beamYs);
    for (const column of own) {
      const ink = column.placed.event.kind === 'slot' ? 'staff' : 'ink';
      plate.inInk(ink, () => drawColumn(plate, column, beamYs.get(column)));
    }
  }
}

function drawFrames(plate: Plate, bars: readonly SpacedMeasure[], system: System): void {
  const lastWithMusic = system.shortBeforeMusic
    ? Infinity
    : bars.findLastIndex(({ columns }) => columns.length > 0);
  bars.forEach(({ measure, index, columns, left, right, opening, closing, freeX }, offset) => {
    plate.inInk(isExtra(measure) ? 'faint' : 'ink', () => {
      opening.draw(plate, left);
      closing.draw(plate, right - closing.width);
    });
    if (measure.restCount && !system.format.onPaper)
      drawRestNumbers(plate, columns[0]!.centre, system.numbers[index - system.first]!, measure.restCount);
    if (freeX !== undefined && !system.format.onPaper && offset < lastWithMusic && isShort(measure)) {
      plate.inInk('warning', () => drawGap(plate, freeX, right - closing.width - 0.6, 1.5));
    }
  });
}

/** Engraves at the largest size, up to the usual one, at which the system fits its width and `height` points. */
function engraveWithin(system: System, height: number): Engraving {
  const { format } = system;
  let space = format.staffSpace;
  const shrink = (factor: number): void => {
    const wanted = space * factor;
    while (space > wanted) space *= SHRINK_STEP;
  };
  for (;;) {
    const width = lineWidth(format, space);
    const line = spaceSystem(system, width);
    if (line.width > width + 1e-6) {
      shrink(width / line.width);
      continue;
    }
    const plate = new Plate();
    const columns = line.bars.flatMap((bar) => bar.columns);
    drawFrames(plate, line.bars, system);
    line.courtesy.draw(plate, line.bars.at(-1)!.right);
    const beamYs = new Map<Column, number>();
    drawSystemNumber(plate, line.bars[0]!, system.numbers[0]!);
    drawMarks({ plate, system, bars: line.bars, columns, width }, () => drawEvents(plate, columns, beamYs));
    drawMeasureMarks(plate, line.bars, system, width);

    const above = plate.reach(ABOVE, -Infinity, Infinity) + END_MARGIN;
    const below = plate.reach(BELOW, -Infinity, Infinity) + END_MARGIN;
    if ((above + below) * space > height) {
      shrink(height / ((above + below) * space));
      continue;
    }
    const y = clamp(system.middleLine, above * space, height - below * space);
    return {
      ...line,
      plate,
      beamYs,
      above,
      below,
      projection: { space, x: SIDE_MARGIN * format.staffSpace, y },
    };
  }
}

const engravings = new WeakMap<System, Engraving>();

/** With all the height that it wants. */
export function engraveAtFullHeight(system: System): Engraving {
  return engraveWithin(system, Infinity);
}

/** Saves engraving a system again that was found to fit its height. */
export function keepEngraving(system: System, engraving: Engraving): void {
  const { above, below, projection } = engraving;
  const y = clamp(system.middleLine, above * projection.space, system.height - below * projection.space);
  engravings.set(system, { ...engraving, projection: { ...projection, y } });
}

export function engravingOf(system: System): Engraving {
  if (!engravings.has(system)) engravings.set(system, engraveWithin(system, system.height));
  return engravings.get(system)!;
}
