// Turns shapes into SVG path text, in points.
import type { Box } from './glyphs';
import { gridFor } from './grid';
import { STAFF_EDGE, type Bounds, type Ink, type Shape } from './plate';

/** Where a plate lies in its system: the points in a staff space, and the place of its origin. */
export interface Projection {
  readonly space: number;
  readonly x: number;
  readonly y: number;
}

const STAFF_LINE_THICKNESS = 0.12;

export const rounded = (points: number): number => Math.round(points * 100) / 100;

export function boxOf({ left, top, right, bottom }: Bounds, { space, x, y }: Projection): Box {
  return {
    x: rounded(x + left * space),
    y: rounded(y + top * space),
    width: rounded((right - left) * space),
    height: rounded((bottom - top) * space),
  };
}

export function shapePath(shape: Shape, { space, x, y }: Projection): string {
  const grid = gridFor(space);
  if (shape.kind === 'glyph') {
    const outline = grid.outline(shape.name, space * shape.scale);
    return grid.move(x + shape.x * space) + grid.spaced(y + shape.y * space) + outline;
  }
  if (shape.kind === 'rectangle') {
    const { left, top, right, bottom } = shape.bounds;
    const height = (bottom - top) * space;
    const corner = grid.move(x + left * space) + grid.spaced(y + top * space);
    return corner + grid.down(height) + grid.text((right - left) * space) + grid.up(height);
  }
  const { points } = shape;
  let path = '';
  for (let index = 0; index < points.length; index += 2) {
    const across = x + points[index]! * space;
    if (index === 0) path = grid.move(across);
    else path += index === 2 && shape.kind === 'curve' ? `C${grid.text(across)}` : grid.spaced(across);
    path += grid.spaced(y + points[index + 1]! * space);
  }
  return `${path}z`;
}

export function mergedPath(shapes: readonly Shape[], projection: Projection): string {
  let path = '';
  for (const shape of shapes) path += shapePath(shape, projection);
  return path;
}

export function staffLines(ink: Ink, left: number, right: number): Shape[] {
  const lines: Shape[] = [];
  for (let y = -STAFF_EDGE; y <= STAFF_EDGE; y++) {
    const top = y - STAFF_LINE_THICKNESS / 2;
    lines.push({ kind: 'rectangle', ink, bounds: { left, top, right, bottom: top + STAFF_LINE_THICKNESS } });
  }
  return lines;
}
