// A change of meter: re-bars each run of music, up to the next change of meter.
import {
  lastMeasureWithMusic,
  measureNumber,
  patched,
  sameEnding,
  sameMeter,
  SIGN_EDGES,
  tieSoundsInto,
  type Measure,
  type Meter,
} from '../../model';
import { pour } from '../reflow';
import { endOfRun, holdsEvents, withLength } from '../shortMeasure';
import { checkMeasureCount } from '../state';
import { cutTieAfter } from '../ties';

type EndMarks = Pick<Measure, 'signs' | 'repeatEnd'>;

function endMarksOf(measure: Measure): EndMarks | undefined {
  const { signs, repeatEnd } = measure;
  const atEnd = signs?.some(({ kind }) => SIGN_EDGES[kind] === 'end');
  if (!atEnd && !repeatEnd) return undefined;
  return { ...(atEnd && { signs }), ...(repeatEnd && { repeatEnd }) };
}

interface Run {
  /** The run's measures, then the empty ones that it may grow into. */
  readonly measures: Measure[];
  /** The end-of-measure marks that must stay after the run's last note, and the measure that has them. */
  readonly closing?: { readonly index: number; readonly marks: EndMarks };
}

function runWithRoom(section: readonly Measure[], first: number, last: number): Run {
  const measures = section.slice(first, last + 1);
  let closing: Run['closing'];
  for (let index = last; ; index++) {
    const marks = endMarksOf(section[index]!);
    if (marks) closing = { index: index - first, marks };
    const next = section[index + 1];
    if (!next || next.items.length > 0) break;
    // Closing marks never pass another part of the form; new measures go in before it instead.
    const opensOwnPart =
      next.signs || next.repeatStart || next.repeatEnd || !sameEnding(next, section[index]);
    if (closing && opensOwnPart) break;
    measures.push(next);
  }
  return { measures, closing };
}

function moveClosingMarks({ measures, closing }: Run, to: number): void {
  if (!closing || closing.index >= to) return;
  const { index, marks } = closing;
  const cleared = { repeatEnd: undefined, ...(marks.signs && { signs: undefined }) };
  measures[index] = patched(measures[index]!, cleared);
  measures[to] = { ...measures[to]!, ...marks };
}

export interface Rebarred {
  readonly measures: Measure[];
  readonly tieCut: boolean;
  /** The last measure that notes were laid into. */
  readonly farthest: number;
}

/** `firstTicks` is the irregular length, if any, that the first measure has in the new meter. */
export function changeMeter(
  measures: readonly Measure[],
  from: number,
  meter: Meter,
  firstTicks: number | undefined,
): Rebarred {
  const old = measures[from]!.settings.meter;
  let end = from;
  while (end < measures.length && sameMeter(measures[end]!.settings.meter, old)) end++;
  const before = measures.slice(from, end);
  const section = before.map((measure, index) =>
    withLength(
      { ...measure, settings: { ...measure.settings, meter } },
      index === 0 ? firstTicks : measure.actualTicks,
    ),
  );
  const result = measures.slice(0, from);
  const runEnds: number[] = [];

  for (let first = 0; first < section.length;) {
    if (!holdsEvents(section[first])) {
      result.push(section[first++]!);
      continue;
    }
    const last = endOfRun(before, first);
    const run = runWithRoom(section, first, last);
    const available = run.measures.length;
    const numberOf = (index: number): number => measureNumber(measures, from + first + index);
    pour(run.measures, { from: 0, through: last - first, numberOf });
    for (let added = available; added < run.measures.length; added++) {
      run.measures[added] = patched(run.measures[added]!, { ending: run.measures[added - 1]!.ending });
    }
    const newLast = lastMeasureWithMusic(run.measures);
    moveClosingMarks(run, newLast);
    runEnds.push(result.length + newLast);
    for (const measure of run.measures) result.push(measure);
    first += available;
    checkMeasureCount(result.length);
  }

  const rebarred = result.concat(measures.slice(end));
  let tieCut = false;
  for (const last of runEnds) {
    const next = rebarred[last + 1];
    if (next && !tieSoundsInto(rebarred[last]!, next)) tieCut = cutTieAfter(rebarred, last) || tieCut;
  }
  return { measures: rebarred, tieCut, farthest: runEnds.at(-1) ?? from };
}
