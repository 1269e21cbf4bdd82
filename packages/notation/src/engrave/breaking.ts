// Makes the systems of a run of measures, and keeps those of an earlier run that an edit has not reached.
import { measureNumbers, openAfter, type Measure } from '../model';
import { breaksOf, sizedMeasureAt, type SizedMeasure } from './lineBreaks';
import { mayHaveLabels } from './measureLabels';
import type { Reach } from './plate';
import { slicedIfTooWide } from './slices';
import { drawsAlike, frameOf, sameCarry, type Carry, type LineFormat, type System } from './system';

export const NOTHING_OPEN: Carry = { open: [], number: 0 };

export interface Run {
  readonly first: number;
  readonly end: number;
  readonly carriedIn: Carry;
  /** The last measure of the score that has music, held within one of the run's ends. */
  readonly lastMusic: number;
}

export interface BrokenRun {
  readonly run: Run;
  readonly sized: readonly SizedMeasure[];
  readonly systems: readonly System[];
}

/** A run as it was before an edit, with the measures that it was made from. */
interface Earlier extends BrokenRun {
  readonly measures: readonly Measure[];
}

/** What a row of labels, or an ending's bracket, adds to a measure's height. */
const LABEL_ROW = 2.8;
/** For the clef, and for air between systems. */
const LEAST_REACH = 4.5;
const HEIGHT_PLAY = 0.4;

function guessedReach(measures: readonly Measure[], line: readonly SizedMeasure[]): Reach {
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

export function carriedThrough(
  measures: readonly Measure[],
  run: Run,
  numbers = numbersOf(measures, run),
): Carry {
  let { open } = run.carriedIn;
  for (let index = run.first; index < run.end; index++) open = openAfter(open, measures[index]!);
  return { open, number: numbers[numbers.length - 1]! };
}

/** A run that is one line. It has several systems only if it is one measure, and too wide. */
export function systemsOfLine(
  measures: readonly Measure[],
  run: Run,
  format: LineFormat,
  line = sizedRun(measures, run, format),
): System[] {
  const { first, end, carriedIn, lastMusic } = run;
  const numbers = numbersOf(measures, run);
  const { height, middleLine } = frameOf(guessedReach(measures, line), format);
  const system: System = {
    key: String(first),
    first,
    count: end - first,
    slice: undefined,
    height,
    middleLine,
    fitted: false,
    format,
    measures: line.map(({ measure }) => measure),
    numbers,
    previous: measures[first - 1],
    next: measures[end],
    carriedIn,
    carriedOut: carriedThrough(measures, run, numbers),
    shortBeforeMusic: lastMusic >= end && line.some(({ estimate }) => estimate.short),
  };
  return line.length > 1 ? [system] : slicedIfTooWide(system, line[0]!.width);
}

/** Whether those measures are as they were, and the one at each side of them. */
function isUntouched(measures: readonly Measure[], earlier: Earlier, first: number, end: number): boolean {
  for (let index = Math.max(0, first - 1); index <= end; index++) {
    if (measures[index] !== earlier.measures[index]) return false;
  }
  return true;
}

function sizedRun(
  measures: readonly Measure[],
  run: Run,
  format: LineFormat,
  earlier?: Earlier,
): SizedMeasure[] {
  const sized: SizedMeasure[] = [];
  for (let first = run.first; first < run.end; first = sized[sized.length - 1]!.end) {
    const old = earlier?.sized[sized.length];
    const kept = old?.first === first && isUntouched(measures, earlier!, first, old.end);
    sized.push(kept ? old : sizedMeasureAt(measures, first, format));
  }
  return sized;
}

function inPlaceOf(old: System | undefined, system: System): System {
  if (old && drawsAlike(old, system)) return old;
  // The best guess at a changed system's height is the one that it had, and then no other has to move.
  return old?.fitted ? { ...system, height: old.height, middleLine: old.middleLine } : system;
}

export function brokenRun(
  measures: readonly Measure[],
  run: Run,
  format: LineFormat,
  earlier?: Earlier,
): BrokenRun {
  const sized = sizedRun(measures, run, format, earlier);
  const breaks = breaksOf(measures, sized, format);
  const { lastMusic } = run;
  const systems: System[] = [];
  let { carriedIn } = run;
  for (let line = 1; line < breaks.length; line++) {
    const [{ first }, { end }] = [sized[breaks[line - 1]!]!, sized[breaks[line]! - 1]!];
    const old = earlier?.systems.filter((system) => system.first === first) ?? [];
    const kept =
      old[0]?.count === end - first &&
      earlier!.run.lastMusic === lastMusic &&
      isUntouched(measures, earlier!, first, end) &&
      sameCarry(old[0].carriedIn, carriedIn);
    if (kept) systems.push(...old);
    else {
      const own = sized.slice(breaks[line - 1], breaks[line]);
      for (const system of systemsOfLine(measures, { first, end, carriedIn, lastMusic }, format, own))
        systems.push(
          inPlaceOf(
            old.find(({ key }) => key === system.key),
            system,
          ),
        );
    }
    carriedIn = systems[systems.length - 1]!.carriedOut;
  }
  return { run, sized, systems };
}
