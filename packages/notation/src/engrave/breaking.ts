// Breaks a run of measures into systems. Each takes as many as fit, so an edit never moves an earlier line's start.
import { isFull, measureNumbers, spannerEndsIn, type Measure } from '../model';
import { estimateOf, type Estimate } from './estimate';
import { mayHaveLabels, reservedForLabels } from './measureLabels';
import { drawnMeasureAt, spanOf, type DrawnMeasure } from './multiRests';
import type { Reach } from './plate';
import { slicesOf } from './slices';
import { changeSigns, courtesyWidth, measureClosing, measureOpening, systemOpening } from './staffSigns';
import {
  frameOf,
  isAheadOf,
  lineWidth,
  openThrough,
  type Carry,
  type Cut,
  type LineFormat,
  type Slice,
  type System,
} from './system';

export interface Run {
  readonly first: number;
  readonly end: number;
  readonly carriedIn: Carry;
  /** The last measure of the score that has music, held within one of the run's ends. */
  readonly lastMusic: number;
}

/** What a row of labels, or an ending's bracket, adds to a measure's height. */
const LABEL_ROW = 2.8;
/** For the clef, and for air between systems. */
const LEAST_REACH = 4.5;
const HEIGHT_PLAY = 0.4;
/** Ahead of a line's first note, and the least for unfilled time. */
const LINE_LEAD = 1.8;
const FREE_ROD = 2.6;
/** A measure that is estimated at this share of a line is measured exactly. */
const NEARLY_FULL = 0.8;

/** A drawn measure with its place in the score, and its widths at its closest. */
interface Bar {
  readonly measure: DrawnMeasure;
  readonly estimate: Estimate;
  /** Of the key, meter or repeat sign after its first barline, and of the rest. */
  readonly opening: number;
  readonly width: number;
  readonly first: number;
  readonly end: number;
}

function barsOf(measures: readonly Measure[], run: Run, { transposition, onPaper }: LineFormat): Bar[] {
  const bars: Bar[] = [];
  for (let first = run.first; first < run.end;) {
    const measure = drawnMeasureAt(measures, first, onPaper);
    const previous = measures[first - 1];
    const end = first + spanOf(measure);
    const estimate = estimateOf(measure, transposition);
    const inner = Math.max(estimate.width, reservedForLabels(measure, previous));
    const opening = previous ? measureOpening(measure, previous, transposition).width : 0;
    const width = inner + measureClosing(measure, measures[end]).width;
    bars.push({ first, end, measure, estimate, opening, width });
    first = end;
  }
  return bars;
}

/** The index in `bars` of each system's first, and then their number. */
function breaksOf(measures: readonly Measure[], bars: readonly Bar[], format: LineFormat): number[] {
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
    const evensOut = (at: number): boolean => total(start, at) > total(at + 1) && total(at) <= full;
    while (evensOut(breaks[last]! - 1)) breaks[last]!--;
  }
  return breaks;
}

/** The lines of a system that has one measure, if that is too wide for one. */
function slicedIfTooWide(whole: System, width: number): System[] {
  const { format, previous, next, carriedIn, carriedOut } = whole;
  const measure = whole.measures[0]!;
  const signs =
    systemOpening(measure, previous, format.transposition).width +
    measureClosing(measure, next, true).width +
    courtesyWidth(changeSigns(next, measure, format.transposition));
  const room = lineWidth(format) - signs - LINE_LEAD - (isFull(measure) ? 0 : FREE_ROD);
  const slices = width < NEARLY_FULL * room ? undefined : slicesOf(measure, format.transposition, room);
  const carryAt = (cut: Cut): Carry => {
    if (cut.item === measure.items.length) return carriedOut;
    const ends = spannerEndsIn(measure).flatMap(({ end, place }) => (isAheadOf(place, cut) ? end : []));
    return { open: openThrough(carriedIn.open, ends), number: carriedIn.number };
  };
  const lineOf = (slice: Slice, line: number): System => ({
    ...whole,
    key: line > 0 ? `${whole.key}:${slice.from.item}.${slice.from.member}` : whole.key,
    slice,
    carriedIn: carryAt(slice.from),
    carriedOut: carryAt(slice.end),
  });
  return slices?.map(lineOf) ?? [whole];
}

function guessedReach(measures: readonly Measure[], line: readonly Bar[]): Reach {
  let [above, below] = [LEAST_REACH, LEAST_REACH];
  for (const { first, measure, estimate } of line) {
    const rows = Number(mayHaveLabels(measure, measures[first - 1])) + Number(!!measure.ending);
    above = Math.max(above, estimate.above + rows * LABEL_ROW);
    below = Math.max(below, estimate.below);
  }
  return { above: above + HEIGHT_PLAY, below: below + HEIGHT_PLAY };
}

/** The run's printed numbers, counted on from the one that it is handed. */
function numbersOf(measures: readonly Measure[], { first, end, carriedIn }: Run): number[] {
  if (first === 0) return measureNumbers(measures.slice(0, end));
  const { settings, items } = measures[first - 1]!;
  return measureNumbers([{ settings, items, number: carriedIn.number }, ...measures.slice(first, end)]).slice(
    1,
  );
}

/** `chosen` are breaks that were decided elsewhere: each system's first measure, and then the run's end. */
export function breakRun(
  measures: readonly Measure[],
  run: Run,
  format: LineFormat,
  chosen?: readonly number[],
): System[] {
  const bars = barsOf(measures, run, format);
  const allNumbers = numbersOf(measures, run);
  const breaks =
    chosen?.map((measure) => bars.findLastIndex(({ first }) => first < measure) + 1) ??
    breaksOf(measures, bars, format);
  const systems: System[] = [];
  let { carriedIn } = run;
  for (let line = 1; line < breaks.length; line++) {
    const own = bars.slice(breaks[line - 1], breaks[line]);
    const [first, end] = [own[0]!.first, own.at(-1)!.end];
    const numbers = allNumbers.slice(first - run.first, end - run.first);
    const previous = measures[first - 1];
    let { open } = carriedIn;
    for (const { estimate } of own) open = openThrough(open, estimate.ends);
    const { height, middleLine } = frameOf(guessedReach(measures, own), format);
    const system: System = {
      key: String(first),
      first,
      count: end - first,
      slice: undefined,
      height,
      middleLine,
      fitted: false,
      format,
      measures: own.map(({ measure }) => measure),
      numbers,
      previous,
      next: measures[end],
      carriedIn,
      carriedOut: { open, number: numbers.at(-1)! },
      shortBeforeMusic: run.lastMusic >= end && own.some(({ estimate }) => estimate.short),
    };
    if (own.length > 1) systems.push(system);
    else systems.push(...slicedIfTooWide(system, own[0]!.width));
    carriedIn = system.carriedOut;
  }
  return systems;
}
