// Words, and the dashed line that carries on from them.
import { comparePositions, offsetOf, type Spanner } from '../../model';
import type { EditResult, EditState } from '../state';
import { changeMark, removeMark, type PlacedMark } from './marks';
import { changeSpanner, removeSpanner } from './spanners';
import { spannersAcross } from './spannerSearch';

function dashesFrom({ score }: EditState, { at, mark }: PlacedMark): Spanner | undefined {
  if (mark.kind !== 'words') return undefined;
  return spannersAcross(score.measures, at, at).find(
    ({ start: { at: from, end } }) =>
      end.kind === 'dashes' &&
      comparePositions(from, at) === 0 &&
      (end.offset ?? 0) === offsetOf(mark) &&
      (end.placement ?? 'below') === mark.placement,
  );
}

/** Removes any mark. Words take their dashed line with them. */
export function removeWithDashes(state: EditState, placed: PlacedMark): EditResult {
  const dashes = dashesFrom(state, placed);
  return removeMark(dashes ? removeSpanner(state, dashes) : state, placed);
}

/** Changes any mark. Words that move take their dashed line along. */
export function changeWithDashes(state: EditState, old: PlacedMark, changed: PlacedMark): EditResult {
  const dashes = dashesFrom(state, old);
  const { at, mark } = changed;
  const moved =
    dashes && mark.kind === 'words'
      ? changeSpanner(state, dashes, { start: { at, offset: mark.offset }, placement: mark.placement })
      : state;
  return changeMark(moved, old, changed);
}
