// What every edit takes and returns.
import { LIMITS, Refusal, sameElements, type Cursor, type Measure, type Score } from '../model';
import { EDIT_TEXT } from '../strings/edit';

export interface EditState {
  readonly score: Score;
  readonly cursor: Cursor;
}

/** An edit that changes nothing returns the same `score`. One that cannot be made throws a `Refusal`. */
export interface EditResult extends EditState {
  /** A side effect that the user may not see, for the status line. */
  readonly notice?: string;
  /** The measure in which the edit left a gap, which need not be the cursor's. */
  readonly gap?: number;
}

export type Edit = (state: EditState) => EditResult;

export function checkMeasureCount(count: number): void {
  if (count > LIMITS.measures.max) throw new Refusal(EDIT_TEXT.tooManyMeasures);
}

/** The score with its edited copy of the measures, or the score itself if none of them changed. */
export function withMeasures(score: Score, measures: readonly Measure[]): Score {
  checkMeasureCount(measures.length);
  return sameElements(measures, score.measures) ? score : { ...score, measures };
}
