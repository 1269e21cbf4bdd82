// What every edit takes and returns.
import {
  checkMeasure,
  LIMITS,
  Refusal,
  type Cursor,
  type Measure,
  type Position,
  type Score,
} from '../model';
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
  /** What is selected after an edit of a passage. Any other edit ends the selection. */
  readonly passage?: { readonly first: Position; readonly last: Position };
}

export type Edit = (state: EditState) => EditResult;

export function checkMeasureCount(count: number): void {
  if (count > LIMITS.measures.max) throw new Refusal(EDIT_TEXT.tooManyMeasures);
}

/** The first and last of `measures` outside the start and end that they share with `old`. */
export function changedRange(old: readonly Measure[], measures: readonly Measure[]): [number, number] {
  let first = 0;
  while (first < measures.length && measures[first] === old[first]) first++;
  let last = measures.length - 1;
  while (last >= first && measures[last] === old[last + old.length - measures.length]) last--;
  return [first, last];
}

/**
 * The score with its edited copy of the measures, or the score itself if none of them changed. The changed ones pass
 * the file writer's check here, so no edit can make a score that cannot be saved.
 */
export function withMeasures(score: Score, measures: readonly Measure[]): Score {
  checkMeasureCount(measures.length);
  const [first, last] = changedRange(score.measures, measures);
  if (first > last && measures.length === score.measures.length) return score;
  for (let index = first; index <= last; index++) {
    if (measures[index] !== score.measures[index]) checkMeasure(measures[index]!);
  }
  return { ...score, measures };
}
