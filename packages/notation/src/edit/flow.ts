// The last steps of every edit that changes lengths: re-flow, mend ties, and say how far notes moved.
import { carryForward, measureNumber, type Cursor, type Measure, type Position, type Score } from '../model';
import { EDIT_TEXT } from '../strings/edit';
import { validCursor } from './cursor';
import { reflow, type ReflowOutcome, type ReflowRequest } from './reflow';
import { withMeasures, type EditResult } from './state';
import { repairTies } from './ties';

export function resultOf(score: Score, measures: readonly Measure[], cursor: Cursor): EditResult {
  const carried = measures.slice();
  carryForward(carried);
  const edited = withMeasures(score, carried);
  return { score: edited, cursor: validCursor(edited, cursor) };
}

export function flowedResult(
  score: Score,
  measures: Measure[],
  request: ReflowRequest,
  cursorAfter: (followed: Position) => Cursor,
  flow: (measures: Measure[], request: ReflowRequest) => ReflowOutcome = reflow,
): EditResult {
  const { first, last, farthest, followed } = flow(measures, request);
  repairTies(measures, first, last);
  return withReachNotice(resultOf(score, measures, cursorAfter(followed!)), request.from, farthest);
}

/** Says how far notes moved, when that is beyond the measure after `from`. */
export function withReachNotice(result: EditResult, from: number, farthest: number): EditResult {
  if (farthest <= from + 1) return result;
  return { ...result, notice: EDIT_TEXT.movedAsFarAs(measureNumber(result.score.measures, farthest)) };
}
