// Places the marks of measures above the staff. Endings lie nearest; labels stand in a row, just clear of the rest.
import { clamp, isFull, sameEnding } from '../model';
import { MARK_GLYPHS } from './glyphs';
import { glyphLabel, inRow, type Label } from './labels';
import type { SpacedMeasure } from './line';
import { drawOutside } from './marks/symbols';
import {
  closingLabels,
  FRAME_LINE,
  LABEL_GAP,
  mayHaveLabels,
  openingLabels,
  rowWidth,
} from './measureLabels';
import { ABOVE, STAFF_EDGE, type Plate } from './plate';
import { measureNear, type System } from './system';
import { textWidth } from './text';

const LABEL_CLEARANCE = 0.5;
const ENDING_HEIGHT = 2;
const NUMBER_SIZE = 1.4;

/** Over a measure that is still being filled, marks leave room for stems, so that entry does not move them. */
const leastReach = ({ measure }: SpacedMeasure): number => STAFF_EDGE + (isFull(measure) ? 0.5 : 2.7);

/** Labels that fit in `rowRoom` together share a baseline. `wanted` gives a label's left edge from its width. */
function drawLabels(
  plate: Plate,
  bar: SpacedMeasure,
  labels: readonly Label[],
  wanted: (width: number) => number,
  lineWidth: number,
  rowRoom = lineWidth,
): void {
  const rows = labels.length > 1 && rowWidth(labels) <= rowRoom ? [inRow(labels, LABEL_GAP)] : labels;
  for (const row of rows) {
    const left = clamp(wanted(row.width), 0, lineWidth - row.width);
    const reach = plate.reach(ABOVE, left - 0.2, left + row.width + 0.2, leastReach(bar));
    row.draw(plate, left, -reach - LABEL_CLEARANCE - row.descent);
  }
}

/** The left edge for marks: the barline, or the end of the clef and key at the start of a system. */
const markStart = ({ left, opening }: SpacedMeasure): number => (left === 0 ? opening.width : left);

/** "1.", "1, 2." or "1–4." */
function endingLabel(passes: readonly number[]): string {
  const unbroken = passes.length > 2 && passes.at(-1)! - passes[0]! === passes.length - 1;
  return `${unbroken ? `${passes[0]}–${passes.at(-1)}` : passes.join(', ')}.`;
}

/** The brackets of a system share one height. One is closed where a repeat sign turns back. */
function drawEndings(plate: Plate, bars: readonly SpacedMeasure[], system: System): void {
  const inEnding = bars.filter(({ measure }) => measure.ending);
  if (inEnding.length === 0) return;
  const reach = Math.max(
    ...inEnding.map((bar) => plate.reach(ABOVE, markStart(bar), bar.right, leastReach(bar))),
  );
  const bottom = -reach - 0.4;
  const top = bottom - ENDING_HEIGHT;
  bars.forEach((bar, offset) => {
    const { measure } = bar;
    if (!measure.ending) return;
    const begins = bar.opens && !sameEnding(measure, measureNear(system, offset - 1));
    const ends = bar.closes && !sameEnding(measure, measureNear(system, offset + 1));
    const left = markStart(bar) + (begins ? 0.1 : 0);
    const right = bar.right - (ends ? 0.35 : 0);
    plate.rectangle('mark', left, top, right, top + FRAME_LINE);
    if (ends && measure.repeatEnd)
      plate.rectangle('mark', right - FRAME_LINE, top + FRAME_LINE, right, bottom);
    if (!begins) return;
    plate.rectangle('mark', left, top + FRAME_LINE, left + FRAME_LINE, bottom);
    const text = endingLabel(measure.ending);
    const size = Math.min(1.6, (right - left - 0.8) / textWidth(text, 1));
    plate.text({ text, x: left + 0.5, y: bottom - 0.4, size, weight: 600, anchor: 'start' });
  });
}

/** Every system has one but the first of a piece that starts at its beginning. A measure that goes on has brackets. */
export function drawSystemNumber(plate: Plate, { opens, index }: SpacedMeasure, number: number): void {
  if (opens && index === 0 && number <= 1) return;
  const text = opens ? String(number) : `(${number})`;
  const y = -plate.reach(ABOVE, 0, textWidth(text, NUMBER_SIZE), STAFF_EDGE + 0.6) - 0.35;
  plate.text({ text, x: 0, y, size: NUMBER_SIZE, weight: 400, anchor: 'start' });
}

export function drawMeasureMarks(
  plate: Plate,
  bars: readonly SpacedMeasure[],
  system: System,
  width: number,
): void {
  for (const { measure, closes, right } of bars) {
    if (!closes || !measure.barlineFermata) continue;
    drawOutside({ plate, width }, glyphLabel([MARK_GLYPHS.fermata]), right - 0.3, ABOVE);
  }
  drawEndings(plate, bars, system);
  bars.forEach((bar, offset) => {
    const previous = measureNear(system, offset - 1);
    if (!mayHaveLabels(bar.measure, previous)) return;
    // Paper has the height to stack labels, so that a long tempo never drags a rehearsal mark off its measure.
    const rowRoom = system.format.onPaper ? width - markStart(bar) : width;
    if (bar.opens)
      drawLabels(
        plate,
        bar,
        openingLabels(bar.measure, previous, width),
        () => markStart(bar),
        width,
        rowRoom,
      );
    if (bar.closes)
      drawLabels(plate, bar, closingLabels(bar.measure, width), (own) => bar.right - 0.3 - own, width);
  });
}
