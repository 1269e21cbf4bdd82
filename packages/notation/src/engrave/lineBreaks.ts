// Where a run of measures breaks into lines. Each takes as many as fit, so an edit never moves an earlier line's start.
import type { Measure } from '../model';
import { estimateOf, type Estimate } from './estimate';
import { reservedForLabels } from './measureLabels';
import { drawnMeasureAt, spanOf, type DrawnMeasure } from './multiRests';
import { changeSigns, courtesyWidth, measureClosing, measureOpening, systemOpening } from './staffSigns';
import { lineWidth, type LineFormat } from './system';

/** A drawn measure with its place in the score, and its widths at its closest. */
export interface SizedMeasure {
  readonly measure: DrawnMeasure;
  readonly first: number;
  readonly end: number;
  readonly estimate: Estimate;
  /** Of the key, meter or repeat sign after its first barline, and of the rest. */
  readonly opening: number;
  readonly width: number;
}

export function sizedMeasureAt(
  measures: readonly Measure[],
  first: number,
  { transposition, onPaper }: LineFormat,
): SizedMeasure {
  const measure = drawnMeasureAt(measures, first, onPaper);
  const previous = measures[first - 1];
  const end = first + spanOf(measure);
  const estimate = estimateOf(measure, transposition);
  const inner = Math.max(estimate.width, reservedForLabels(measure, previous));
  const opening = previous ? measureOpening(measure, previous, transposition).width : 0;
  return {
    measure,
    first,
    end,
    estimate,
    opening,
    width: inner + measureClosing(measure, measures[end]).width,
  };
}

/** The index in `bars` of each system's first, and then their number. */
export function breaksOf(
  measures: readonly Measure[],
  bars: readonly SizedMeasure[],
  format: LineFormat,
): number[] {
  const { transposition } = format;
  const room = lineWidth(format);

  const breaks = [0];
  for (let start = 0; start < bars.length;) {
    const first = bars[start]!;
    let filled = systemOpening(first.measure, measures[first.first - 1], transposition).width + first.width;
    for (start++; start < bars.length; start++) {
      const { measure, end, opening, width } = bars[start]!;
      filled += opening + width;
      if (filled + courtesyWidth(changeSigns(measures[end], measure, transposition)) > room) break;
    }
    breaks.push(start);
  }

  // A run that ends in mid-score must not leave a thin last line, which therefore takes from the one before.
  const last = breaks.length - 2;
  if (bars.at(-1)!.end < measures.length && last > 0) {
    const total = (from: number, to?: number): number =>
      bars.slice(from, to).reduce((sum, { width }) => sum + width, 0);
    const start = breaks[last - 1]!;
    const full = total(start, breaks[last]!);
    const evensOut = (at: number): boolean =>
      at - start > 1 && total(start, at) > total(at + 1) && total(at) <= full;
    while (evensOut(breaks[last]! - 1)) breaks[last]!--;
  }
  return breaks;
}
