// The last steps of every edit: mend what depends on the changed measures, and say what happened out of sight.
import { carryForward, measureNumber, type Cursor, type Measure, type Position, type Score } from '../model';
import { EDIT_TEXT } from '../strings/edit';
import { validCursor } from './cursor';
import { firstGap } from './gaps';
import { reflow, type ReflowRequest } from './reflow';
import { changedRange, withMeasures, type EditResult } from './state';
import { repairTiesIn, takesPartInJump } from './tiedIn';
import { repairTies } from './ties';

export function resultOf(score: Score, edited: readonly Measure[], cursor: Cursor): EditResult {
  const measures = edited.slice();
  const [first, last] = changedRange(score.measures, measures);
  carryForward(measures, first, last);
  // Only a change beside an ending or at a sign can reach a tie that is farther on.
  const old = score.measures.slice(first, last + 2 + score.measures.length - measures.length);
  const reachesFar = old.some(takesPartInJump) || measures.slice(first, last + 2).some(takesPartInJump);
  repairTiesIn(measures, first, reachesFar ? measures.length : last);
  const result = withMeasures(score, measures);
  return { score: result, cursor: validCursor(result, cursor) };
}

/** Names the first gap in the measures `from` to `through`. */
export function withGap(result: EditResult, from: number, through: number): EditResult {
  const gap = firstGap(result.score.measures, from, through);
  return gap === undefined ? result : { ...result, gap };
}

/** The result of an edit that changed lengths. */
export function flowedResult(
  score: Score,
  measures: Measure[],
  request: ReflowRequest,
  cursorAfter: (followed: Position) => Cursor,
): EditResult {
  const { first, last, farthest, followed } = reflow(measures, request);
  repairTies(measures, first, last);
  const result = resultOf(score, measures, cursorAfter(followed!));
  return withReachNotice(withGap(result, first, last), request.from, farthest);
}

/** Says how far notes moved, when that is beyond the measure after `from`. */
export function withReachNotice(result: EditResult, from: number, farthest: number): EditResult {
  if (farthest <= from + 1) return result;
  return { ...result, notice: EDIT_TEXT.movedAsFarAs(measureNumber(result.score.measures, farthest)) };
}
