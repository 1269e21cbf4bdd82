// A system as the staff view draws it: a few filled paths, text, and the measures' boxes, all in points.
import { engraveAtFullHeight, engravingOf, type Engraving } from './engraving';
import type { Box } from './glyphs';
import { spanOf } from './multiRests';
import { boxOf, rounded, shapePath, staffLines } from './paths';
import { STAFF_EDGE, type Ink, type TextRun } from './plate';
import { isExtra, type System } from './system';

export interface MeasureBox extends Box {
  readonly index: number;
  /** More than one for a multi-measure rest. */
  readonly count: number;
  /** As it is printed. */
  readonly number: number;
  readonly extra: boolean;
  /** The measure began on the line before. */
  readonly continued: boolean;
}

export interface SystemDrawing {
  /** One path for each ink, to be filled in this order. An unused ink has an empty one. */
  readonly paths: Readonly<Record<Ink, string>>;
  readonly texts: readonly TextRun[];
  /** From barline to barline, and a little higher than the staff. */
  readonly measures: readonly MeasureBox[];
}

/** How far measure boxes and the caret reach from the middle line. */
export const BOX_REACH = STAFF_EDGE + 1.25;

function drawingOf({ plate, bars, width, projection }: Engraving, { first, numbers }: System): SystemDrawing {
  const last = bars.at(-1)!;
  const inkedWidth = isExtra(last.measure) ? last.left : width;
  const paths = { staff: '', faint: '', warning: '', ink: '' };
  const lines = [
    ...(inkedWidth > 0 ? staffLines('staff', 0, inkedWidth) : []),
    ...(inkedWidth < width ? staffLines('faint', inkedWidth, width) : []),
  ];
  for (const shape of lines.concat(plate.shapes)) paths[shape.ink] += shapePath(shape, projection);
  const { space, x, y } = projection;
  return {
    paths,
    texts: plate.texts.map((run) => ({
      ...run,
      x: rounded(x + run.x * space),
      y: rounded(y + run.y * space),
      size: rounded(run.size * space),
    })),
    measures: bars.map(({ measure, index, opens, left, right }) => ({
      index,
      count: spanOf(measure),
      number: numbers[index - first]!,
      continued: !opens,
      extra: isExtra(measure),
      ...boxOf({ left, top: -BOX_REACH, right, bottom: BOX_REACH }, projection),
    })),
  };
}

const drawings = new WeakMap<System, SystemDrawing>();

export function drawSystem(system: System): SystemDrawing {
  if (!drawings.has(system)) drawings.set(system, drawingOf(engravingOf(system), system));
  return drawings.get(system)!;
}

/** The box that a measure is drawn in, if the system has it. */
export function measureBox(system: System, measure: number): MeasureBox | undefined {
  return drawSystem(system).measures.find(({ index, count }) => measure >= index && measure < index + count);
}

export interface PrintedSystem extends SystemDrawing {
  /** In the system's own points: its ink lies between `top` and `bottom`. */
  readonly top: number;
  readonly middleLine: number;
  readonly bottom: number;
}

/** For print, where a system takes just the height that it needs. */
export function printSystem(system: System): PrintedSystem {
  const engraving = engraveAtFullHeight(system);
  const { above, below, projection } = engraving;
  return {
    ...drawingOf(engraving, system),
    middleLine: projection.y,
    top: projection.y - above * projection.space,
    bottom: projection.y + below * projection.space,
  };
}
