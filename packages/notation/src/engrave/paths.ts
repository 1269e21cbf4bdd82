// Turns shapes into SVG path text, in points.
import type { Box, GlyphName } from './glyphs';
import { GLYPHS, UNITS_PER_SPACE } from './glyphs.generated';
import { STAFF_EDGE, type Bounds, type Ink, type Shape } from './plate';

/** Where a plate lies in its system: the points in a staff space, and the place of its origin. */
export interface Projection {
  readonly space: number;
  readonly x: number;
  readonly y: number;
}

const STAFF_LINE_THICKNESS = 0.12;

export const rounded = (points: number): number => Math.round(points * 100) / 100;

const outlinesBySize = new Map<number, Partial<Record<GlyphName, string>>>();

function outlineAt(name: GlyphName, space: number): string {
  let outlines = outlinesBySize.get(space);
  if (!outlines) outlinesBySize.set(space, (outlines = {}));
  return (outlines[name] ??= GLYPHS[name].outline
    .replace(/-?\d+/g, (units) => String(rounded((Number(units) * space) / UNITS_PER_SPACE)))
    .replace(/ -/g, '-')
    .replace(/(\D)0\./g, '$1.'));
}

export function boxOf({ left, top, right, bottom }: Bounds, { space, x, y }: Projection): Box {
  return {
    x: rounded(x + left * space),
    y: rounded(y + top * space),
    width: rounded((right - left) * space),
    height: rounded((bottom - top) * space),
  };
}

export function shapePath(shape: Shape, projection: Projection): string {
  const { space, x, y } = projection;
  if (shape.kind === 'glyph') {
    const outline = outlineAt(shape.name, space * shape.scale);
    return `M${rounded(x + shape.x * space)} ${rounded(y + shape.y * space)}${outline}`;
  }
  if (shape.kind === 'rectangle') {
    const box = boxOf(shape.bounds, projection);
    return `M${box.x} ${box.y}v${box.height}h${box.width}v-${box.height}z`;
  }
  const { points } = shape;
  let path = '';
  for (let index = 0; index < points.length; index += 2) {
    const command = index === 0 ? 'M' : index === 2 && shape.kind === 'curve' ? 'C' : ' ';
    path += `${command}${rounded(x + points[index]! * space)} ${rounded(y + points[index + 1]! * space)}`;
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
