// What every edit takes and returns.
import { LIMITS, Refusal, type Cursor, type Measure, type Score } from '../model';
import { EDIT_TEXT } from '../strings/edit';

export interface EditState {
  readonly score: Score;
  readonly cursor: Cursor;
}

/** An edit that changes nothing returns the same `score`. One that cannot be made throws a `Refusal`. */
export interface EditResult extends EditState {
  /** A side effect that the user may not see, for the status line. */
  readonly notice?: string;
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

export function sameElements<T>(a: readonly T[], b: readonly T[]): boolean {
  if (a.length !== b.length) return false;
  for (let index = 0; index < a.length; index++) if (a[index] !== b[index]) return false;
  return true;
}

export type Patch<T> = { readonly [Field in keyof T]?: T[Field] | undefined };

/** A copy with `changes`, in which `undefined` removes a field; or `source` itself if nothing differs. */
export function patched<T extends object>(source: T, changes: Patch<T>): T {
  let copy: T | undefined;
  let removes = false;
  for (const field in changes) {
    if (changes[field] === source[field]) continue;
    copy ??= { ...source };
    copy[field] = changes[field]!;
    removes ||= changes[field] === undefined;
  }
  if (!copy || !removes) return copy ?? source;
  // Rebuilding keeps the object compact, which `delete` would not.
  const kept = {} as T;
  for (const field in copy) if (copy[field] !== undefined) kept[field] = copy[field];
  return kept;
}
