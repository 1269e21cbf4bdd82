// Marks and stems, on the selected or last-entered note.
import {
  carrierAt,
  changeCarrier,
  markRule,
  nonEmpty,
  patched,
  Refusal,
  withMark,
  type Mark,
  type Note,
  type StemDirection,
} from '../../model';
import { MARKS_TEXT } from '../../strings/marks';
import { patchEvent, piecesAt } from '../events';
import { resultOf } from '../flow';
import type { EditResult, EditState } from '../state';
import { requireTarget } from './target';

export function toggleMark(state: EditState, mark: Mark): EditResult {
  const measures = state.score.measures.slice();
  const { piece, onRest } = markRule(mark.kind);
  const at = piecesAt(measures, requireTarget(state)).at(piece === 'last' ? -1 : 0)!;
  if (!onRest && carrierAt(measures, at)!.kind !== 'note') throw new Refusal(MARKS_TEXT.needsNote);
  changeCarrier(measures, at, (carrier) => {
    const old = carrier.marks ?? [];
    const others = old.filter((own) => JSON.stringify(own) !== JSON.stringify(mark));
    return patched(carrier, { marks: others.length < old.length ? nonEmpty(others) : withMark(old, mark) });
  });
  return resultOf(state.score, measures, state.cursor);
}

export function toggleStem(state: EditState, direction: StemDirection): EditResult {
  const measures = state.score.measures.slice();
  const first = requireTarget(state);
  const note = carrierAt(measures, first) as Note;
  if (note.kind !== 'note') throw new Refusal(MARKS_TEXT.needsNote);
  const stemDir = note.stemDir === direction ? undefined : direction;
  for (const at of piecesAt(measures, first)) patchEvent(measures, at, { stemDir });
  return resultOf(state.score, measures, state.cursor);
}
