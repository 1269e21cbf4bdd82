// A page's notation as PDF operators. Each symbol is defined once in the file, and drawn by its name.
import type { GlyphName } from '../../engrave';
import { GLYPHS, UNITS_PER_SPACE } from '../../engrave/glyphs.generated';
import type { PlacedSystem } from '../../engrave/paper';
import type { Bounds, Shape } from '../../engrave/plate';

/** A thousandth of a staff space or of a point is finer than any printer. */
export const figure = (value: number): number => Math.round(value * 1000) / 1000;

/** Viewers keep strokes even at low resolution, where thin filled boxes come out in two weights. */
function rule({ left, top, right, bottom }: Bounds): string {
  const [width, height] = [right - left, bottom - top];
  const [x, y] = [figure(left + width / 2), figure(top + height / 2)];
  return width > height
    ? `${figure(height)} w ${figure(left)} ${y} m ${figure(right)} ${y} l S\n`
    : `${figure(width)} w ${x} ${figure(top)} m ${x} ${figure(bottom)} l S\n`;
}

function outline(points: readonly number[], pointsInStep: number, operator: string): string {
  const numbers = points.map(figure);
  let path = `${numbers[0]} ${numbers[1]} m`;
  for (let index = 2; index < numbers.length; index += 2 * pointsInStep)
    path += ` ${numbers.slice(index, index + 2 * pointsInStep).join(' ')} ${operator}`;
  return `${path} f\n`;
}

function shapeOperators(shape: Shape): string {
  if (shape.kind === 'rectangle') return rule(shape.bounds);
  if (shape.kind !== 'glyph')
    return shape.kind === 'curve' ? outline(shape.points, 3, 'c') : outline(shape.points, 1, 'l');
  const scale = figure(shape.scale);
  return `q ${scale} 0 0 ${scale} ${figure(shape.x)} ${figure(shape.y)} cm /${shape.name} Do Q\n`;
}

/** The system is drawn in its own staff spaces, with y pointing down. */
export function systemOperators({ shapes, projection }: PlacedSystem, pageHeight: number): string {
  const space = projection.space.toFixed(5);
  const place = `${space} 0 0 -${space} ${figure(projection.x)} ${figure(pageHeight - projection.y)} cm`;
  return `q ${place}\n${shapes.map(shapeOperators).join('')}Q\n`;
}

/** A symbol as a form: its operators in font units, and the entries that scale it to staff spaces. */
export function glyphForm(name: GlyphName): { operators: string; BBox: number[]; Matrix: number[] } {
  const { left, top, right, bottom, outline: relative } = GLYPHS[name];
  let operators = '';
  let [pen, start] = [
    [0, 0],
    [0, 0],
  ];
  for (const [, command, numbers] of relative.matchAll(/([mlcz])([^mlcz]*)/g)) {
    if (command === 'z') {
      pen = start;
      operators += 'h\n';
      continue;
    }
    const from = pen;
    const points = numbers!.split(' ').map((number, index) => Number(number) + from[index % 2]!);
    pen = points.slice(-2);
    if (command === 'm') start = pen;
    operators += `${points.join(' ')} ${command}\n`;
  }
  return {
    operators: `${operators}f`,
    // A form is clipped to its box, which must leave the edges' smoothing whole.
    BBox: [left - 1, top - 1, right + 1, bottom + 1].map((edge) => Math.round(edge * UNITS_PER_SPACE)),
    Matrix: [1 / UNITS_PER_SPACE, 0, 0, 1 / UNITS_PER_SPACE, 0, 0],
  };
}
