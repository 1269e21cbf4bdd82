// Touches, the caret and the selection, in a system's own points.
import { comparePositions, type Cursor, type Position } from '../model';
import { BOX_REACH } from './drawing';
import { drawColumn, engravingOf } from './engraving';
import type { Figure } from './figures';
import type { Box } from './glyphs';
import type { Column, SpacedMeasure } from './line';
import { drawRestBar, drawRestCount, spanOf } from './multiRests';
import { boxOf, mergedPath, type Projection } from './paths';
import { boundsRound, Plate, STAFF_EDGE, type Bounds } from './plate';
import { LEAD_IN } from './spacing';
import type { System } from './system';

export interface Overlay {
  readonly path: string;
  /** Holds everything that is drawn. It may reach beyond the system's height. */
  readonly box: Box;
}

/** Half of a 44 pt target. */
const TOUCH_REACH = 22;
const CARET_WIDTH = 2;
/** In staff spaces. */
const LEAST_SHARE = 1.2;

/** Every touch within the system's height counts, so only `x` matters. */
export function hitTest(system: System, x: number): Cursor {
  const { bars, projection } = engravingOf(system);
  const at = (x - projection.x) / projection.space;
  const bar = bars.find(({ right }) => at < right) ?? bars.at(-1)!;
  const measure = bar.index;
  const last = bar.columns.at(-1);
  if (bar.measure.restCount) return { measure, item: 0, selected: true };
  const reach =
    !bar.closes || last?.placed.event.kind === 'measureRest' ? Infinity : TOUCH_REACH / projection.space;
  if (!last || at > Math.min(last.centre + reach, bar.freeX ?? Infinity)) {
    return { measure, item: bar.measure.items.length, selected: false };
  }
  const { item, member, grace } = bar.columns.reduce((nearest, column) =>
    Math.abs(column.centre - at) < Math.abs(nearest.centre - at) ? column : nearest,
  ).placed;
  return {
    measure,
    item,
    ...(member !== undefined && { member }),
    ...(grace !== undefined && { grace }),
    selected: true,
  };
}

/** Whether a figure of the position's measure comes before it. A caret stands ahead of its note's grace notes. */
export function precedes({ item, member, grace }: Figure, at: Position, selected: boolean): boolean {
  const target = { ...at, member: at.member ?? 0, grace: at.grace ?? (selected ? 0 : -Infinity) };
  return comparePositions({ measure: at.measure, item, member: member ?? 0, grace }, target) < 0;
}

/**
 * The position's measure, and the index of its column, which is one past the last at the measure's end. Every
 * place in a multi-measure rest has its one column.
 */
export function locate(
  system: System,
  at: Position,
  selected: boolean,
): { bar: SpacedMeasure; index: number } {
  const { bars } = engravingOf(system);
  const bar = bars.findLast(({ index }) => index <= at.measure) ?? bars[0]!;
  if (bar.measure.restCount) return { bar, index: 0 };
  const index = bar.columns.findIndex(({ placed }) => !precedes(placed, at, selected));
  return { bar, index: index < 0 ? bar.columns.length : index };
}

/** The x that lies `passed` measures along a multi-measure rest. */
function xInRest({ measure, columns }: SpacedMeasure, passed: number): number {
  const { x, right } = columns[0]!;
  return x + ((right - x) * passed) / spanOf(measure);
}

/** A measure's share of its multi-measure rest, widened so that it can be seen. */
export function shareOfRest(bar: SpacedMeasure, measure: number): { left: number; right: number } {
  const { x, right } = bar.columns[0]!;
  const count = spanOf(bar.measure);
  const width = Math.max(LEAST_SHARE, (right - x) / count);
  const left = x + ((right - x - width) * (measure - bar.index)) / (count - 1);
  return { left, right: left + width };
}

function caretInRest(bar: SpacedMeasure, { measure, item }: Position): number {
  const passed = measure - bar.index + Math.min(item, 1);
  return xInRest(bar, passed) + (passed === 0 ? -0.5 : passed === spanOf(bar.measure) ? 0.5 : 0);
}

/** Where the next note goes if there is room for it there, without moving any other. */
export function vacantX(bar: SpacedMeasure, index: number): number | undefined {
  const column = bar.columns[index];
  if (column?.placed.event.kind === 'measureRest') return bar.left + bar.opening.width + LEAD_IN;
  return column ? undefined : bar.freeX;
}

/** A caret without a `member` stands before the whole tuplet, and not in its first slot. */
export function slotAt({ columns }: SpacedMeasure, index: number, { member }: Position): Column | undefined {
  return member !== undefined && columns[index]?.placed.event.kind === 'slot' ? columns[index] : undefined;
}

export function caretX(bar: SpacedMeasure, index: number): number {
  const vacant = vacantX(bar, index);
  if (vacant !== undefined) return vacant - 0.4;
  const from = bar.columns[index - 1]?.right ?? bar.left + bar.opening.width;
  const to = bar.columns[index]?.left ?? bar.right - bar.closing.width;
  return Math.max((from + to) / 2, to - 1.2);
}

export function caretBox(system: System, cursor: Position): Box {
  const { projection } = engravingOf(system);
  const { bar, index } = locate(system, cursor, false);
  const half = CARET_WIDTH / 2 / projection.space;
  const slot = slotAt(bar, index, cursor);
  const x = bar.measure.restCount ? caretInRest(bar, cursor) : slot ? slot.x - 0.35 : caretX(bar, index);
  return boxOf({ left: x - half, top: -BOX_REACH, right: x + half, bottom: BOX_REACH }, projection);
}

/** The bounds of what is on the plate and of the staff behind it, with a little air. */
export function boundsOf({ obstacles }: Plate): Bounds {
  const air = 0.3;
  const { left, top, right, bottom } = boundsRound(obstacles);
  return {
    left: left - air,
    top: Math.min(-STAFF_EDGE, top) - air,
    right: right + air,
    bottom: Math.max(STAFF_EDGE, bottom) + air,
  };
}

export function overlayOf(plate: Plate, projection: Projection): Overlay {
  return { path: mergedPath(plate.shapes, projection), box: boxOf(boundsOf(plate), projection) };
}

/** The own ink of one event or grace note, without its beam or marks. A measure in a long rest has its share. */
export function drawEvent(system: System, position: Position): Overlay | undefined {
  const { beamYs, projection } = engravingOf(system);
  const { bar, index } = locate(system, position, true);
  const column = bar.columns[index];
  if (!column) return undefined;
  const plate = new Plate();
  if (bar.measure.restCount) {
    const { left, right } = shareOfRest(bar, position.measure);
    drawRestBar(plate, left, right);
    drawRestCount(plate, column.centre, bar.measure.restCount);
  } else drawColumn(plate, column, beamYs.get(column));
  return overlayOf(plate, projection);
}
