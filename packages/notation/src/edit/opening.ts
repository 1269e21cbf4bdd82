// Making room for what is entered. A caret inserts; only a selected measure of rest is written over.
import {
  eventAt,
  fitCarried,
  isFull,
  isSplit,
  measureTicks,
  patched,
  type Cursor,
  type Marked,
  type Measure,
  type MeasureRest,
  type Note,
  type Position,
  type Rest,
} from '../model';
import { insertOverflowMeasure } from './blankMeasures';
import { measureAt, pastBarline, selectedEvent, selecting } from './cursor';
import { adjacentEvent, isMeasureOfRest, patchEvent } from './events';
import type { EditState } from './state';

export function selectedMeasureRest(state: EditState): MeasureRest | undefined {
  const event = selectedEvent(state);
  return event?.kind === 'measureRest' ? event : undefined;
}

/** A copy of the measures in which the one at `at` is real and ready to take an item. */
export function openedAt(state: EditState, at: Position): Measure[] {
  const measures = state.score.measures.slice();
  const measure = (measures[at.measure] = measureAt(measures, at.measure));
  if (selectedMeasureRest(state)) measures[at.measure] = { ...measure, items: [], replacedRest: {} };
  else if (isMeasureOfRest(measure)) insertOverflowMeasure(measures, at.measure);
  // Entering into a short measure's gap parts the two pieces around it.
  const before = adjacentEvent(measures, at, -1);
  const previous = before && eventAt(measures, before);
  if (before && isSplit(previous)) {
    patchEvent(measures, before, { split: undefined, tie: previous?.kind === 'note' || undefined });
  }
  return measures;
}

/** The event, which lasts `ticks`, with what the rest of `measure` carried. */
export function inPlaceOfRest<Event extends Note | Rest>(
  event: Event,
  ticks: number,
  rest: Marked & Pick<Rest, 'extras'>,
  measure: Measure,
): Event {
  const { marks, spannerEnds, extras } = rest;
  const carried = { marks, spannerEnds, extras, ...fitCarried(rest, measureTicks(measure), ticks) };
  return patched<Note | Rest>(event, carried) as Event;
}

/**
 * Writing over rests runs on through the rests that follow. Opens each that `ticks` more would spill into,
 * unless it has marks, which would be lost.
 */
export function openFollowingRests(measures: Measure[], index: number, ticks: number): void {
  if (!measures[index]!.replacedRest) return;
  for (let next = index + 1; ticks > 0 && isMeasureOfRest(measures[next]); next++) {
    const { marks, spannerEnds, extras } = measures[next]!.items[0] as MeasureRest;
    if (marks ?? spannerEnds ?? extras) return;
    measures[next] = { ...measures[next]!, items: [], replacedRest: {} };
    ticks -= measureTicks(measures[next]!);
  }
}

/** Where entry goes on from `caret`, after an entry that began in measure `from`. */
export function cursorAfterEntry(measures: Measure[], from: number, caret: Cursor): Cursor {
  const next = pastBarline(measures, caret);
  const runsOn =
    next !== caret && measures[caret.measure]!.replacedRest && isMeasureOfRest(measures[next.measure]);
  for (let index = from; index <= caret.measure && caret.member === undefined; index++) {
    const measure = measures[index]!;
    if (isFull(measure)) measures[index] = patched(measure, { replacedRest: undefined });
  }
  return runsOn ? selecting(next) : next;
}
