// Measures of rest. Each is a measure to itself, wherever a slip has left the caret.
import {
  measureTicks,
  newEventId,
  sameValue,
  WHOLE_TICKS,
  type Measure,
  type MeasureRest,
  type NoteValue,
  type Position,
} from '../model';
import { insertBlankMeasures, insertOverflowMeasure } from './blankMeasures';
import { entryPoint, selecting, startOfMeasure } from './cursor';
import { isMeasureOfRest, onsetOf } from './events';
import { resultOf, withGap } from './flow';
import { atHome, reflow, rehomeFrom } from './reflow';
import type { EditResult, EditState } from './state';
import { repairTies } from './ties';

export const isWhole = (value: NoteValue): boolean => sameValue(value, { base: 'whole', dots: 0 });

/** A whole rest that opens a measure is a measure of rest in any meter, and so is one that does not fit. */
export function restFillsMeasure(measure: Measure, item: number, value: NoteValue): boolean {
  return isWhole(value) && (item === 0 || onsetOf(measure, item) + WHOLE_TICKS > measureTicks(measure));
}

export const newMeasureRest = (): MeasureRest => ({ kind: 'measureRest', id: newEventId() });

/** Moves the items from `at` on into the next measure, and pushes what stands there. */
function pushToNextMeasure(measures: Measure[], { measure: index, item }: Position): void {
  const { items } = (measures[index] = atHome(measures[index]!));
  if (item === items.length) return;
  rehomeFrom(measures, index + 1);
  measures[index] = { ...measures[index], items: items.slice(0, item) };
  const next = index + 1;
  if (!measures[next] || isMeasureOfRest(measures[next])) insertOverflowMeasure(measures, next);
  measures[next] = { ...measures[next]!, items: [...items.slice(item), ...measures[next]!.items] };
  repairTies(measures, next, reflow(measures, { from: next }).last);
}

/** Fills the blank measures from `first`, and inserts new ones for the remainder. */
function placeRests(measures: Measure[], first: number, rests: readonly MeasureRest[]): void {
  let blank = 0;
  while (blank < rests.length && measures[first + blank]?.items.length === 0) blank++;
  insertBlankMeasures(measures, first + blank, rests.length - blank);
  rests.forEach((rest, offset) => {
    measures[first + offset] = { ...atHome(measures[first + offset]!), items: [rest] };
  });
  rehomeFrom(measures, first + rests.length);
  repairTies(measures, first, first + rests.length);
}

/** Puts measures of rest between two items. What comes before keeps its measure, and what follows is pushed. */
function restsAt(measures: Measure[], at: Position, rests: readonly MeasureRest[]): number {
  if (at.item > 0) pushToNextMeasure(measures, at);
  const first = at.item > 0 ? at.measure + 1 : at.measure;
  placeRests(measures, first, rests);
  return first;
}

/** Enters them at the caret, or after the measure of the selected note or of the group that the caret is in. */
export function enterMeasureRests(state: EditState, count: number): EditResult {
  const measures = state.score.measures.slice();
  const caret = entryPoint(state);
  const atCaret = !state.cursor.selected && caret.member === undefined;
  const at = atCaret ? caret : { measure: caret.measure, item: measures[caret.measure]!.items.length };
  const first = restsAt(measures, at, Array.from({ length: count }, newMeasureRest));
  return withGap(resultOf(state.score, measures, startOfMeasure(first + count)), first - 1, first - 1);
}

/** The result of making a measure of rest of the rest that was taken out at `at`. */
export function asMeasureOfRest(
  { score }: EditState,
  measures: Measure[],
  at: Position,
  rest: MeasureRest,
): EditResult {
  if (at.item === 0) pushToNextMeasure(measures, at);
  const first = restsAt(measures, at, [rest]);
  return withGap(resultOf(score, measures, selecting({ measure: first, item: 0 })), first - 1, first + 1);
}
