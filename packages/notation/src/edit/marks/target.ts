// What a mark is put on: the selected note, rest or grace note, or else the one before the caret.
import { eventAt, Refusal, type Position } from '../../model';
import { MARKS_TEXT } from '../../strings/marks';
import { adjacentEvent, piecesAt } from '../events';
import type { EditState } from '../state';

export function markTarget({ score: { measures }, cursor }: EditState): Position | undefined {
  if (cursor.selected && cursor.grace !== undefined) return { ...piecesAt(measures, cursor)[0]!, ...cursor };
  let at = cursor.selected ? cursor : adjacentEvent(measures, cursor, -1);
  while (at && eventAt(measures, at)!.kind === 'slot') at = adjacentEvent(measures, at, -1);
  return at && piecesAt(measures, at)[0];
}

export function requireTarget(state: EditState): Position {
  const at = markTarget(state);
  if (!at) throw new Refusal(MARKS_TEXT.nothingToMark);
  return at;
}
