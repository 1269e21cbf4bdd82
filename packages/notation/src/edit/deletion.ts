// The Delete button.
import { eventAt } from '../model';
import { caretAt, entryPoint, startOfMeasure, tupletAt } from './cursor';
import { adjacentEvent, piecesAt, spliceItems } from './events';
import { flowedResult, resultOf } from './flow';
import { removeGrace } from './marks/graces';
import { isUntouched, withoutMember } from './members';
import type { EditResult, EditState } from './state';
import { repairTies } from './ties';
import { removeTuplet } from './tuplets';
import { vacate } from './vacate';

/** Removes the selected event, or else the one before the caret. A tuplet member leaves a slot in its group. */
export function deleteEvent(state: EditState): EditResult {
  const { score, cursor } = state;
  if (cursor.grace !== undefined) return removeGrace(state, cursor);
  const measures = score.measures.slice();
  if (isUntouched(tupletAt(measures, cursor))) return removeTuplet(state, cursor);

  const target = cursor.selected ? cursor : adjacentEvent(measures, cursor, -1);
  if (!target)
    return { score, cursor: cursor.measure > 0 ? startOfMeasure(cursor.measure - 1) : entryPoint(state) };
  if (isUntouched(tupletAt(measures, target))) return removeTuplet(state, target);
  if (eventAt(measures, target)!.kind === 'slot') return { score, cursor: caretAt(target) };

  const pieces = piecesAt(measures, target);
  const [first, last] = [pieces[0]!, pieces.at(-1)!];
  vacate(measures, first, last);
  const tuplet = tupletAt(measures, target);
  if (tuplet) {
    spliceItems(measures, target, 1, withoutMember(tuplet, target.member!));
    repairTies(measures, target.measure, target.measure);
    return resultOf(score, measures, caretAt(target));
  }
  for (const at of pieces.reverse()) spliceItems(measures, at, 1);
  return flowedResult(score, measures, { from: first.measure, through: last.measure }, () => caretAt(first));
}
