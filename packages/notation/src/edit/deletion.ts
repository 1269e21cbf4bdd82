// The Delete button.
import { eventAt, retreatSpanners, type Measure, type Position, type Tuplet } from '../model';
import { caretAt, entryPoint, startOfMeasure, tupletAt } from './cursor';
import { adjacentEvent, piecesAt, putEvent, spliceItems } from './events';
import { flowedResult, resultOf } from './flow';
import type { EditResult, EditState } from './state';
import { repairTies } from './ties';

const isUntouched = (tuplet: Tuplet | undefined): boolean =>
  tuplet?.members.every(({ kind }) => kind === 'slot') ?? false;

function removeItems(state: EditState, measures: Measure[], places: readonly Position[]): EditResult {
  for (const at of [...places].reverse()) spliceItems(measures, at, 1);
  const { measure, item } = places[0]!;
  return flowedResult(state.score, measures, { from: measure, through: places.at(-1)!.measure }, () =>
    caretAt({ measure, item }),
  );
}

/** Removes the group that the caret is in, if nothing has been entered into it. */
export function removeUntouchedTuplet(state: EditState): EditResult {
  const { measures } = state.score;
  if (!isUntouched(tupletAt(measures, state.cursor))) return state;
  return removeItems(state, measures.slice(), [state.cursor]);
}

/** Removes the selected event, or else the one before the caret. A tuplet member leaves its slot. */
export function deleteEvent(state: EditState): EditResult {
  const { score, cursor } = state;
  const measures = score.measures.slice();
  if (isUntouched(tupletAt(measures, cursor))) return removeItems(state, measures, [cursor]);

  const target = cursor.selected ? cursor : adjacentEvent(measures, cursor, -1);
  if (!target)
    return { score, cursor: cursor.measure > 0 ? startOfMeasure(cursor.measure - 1) : entryPoint(state) };
  if (isUntouched(tupletAt(measures, target))) return removeItems(state, measures, [target]);

  const pieces = piecesAt(measures, target);
  const events = pieces.map((at) => eventAt(measures, at));
  retreatSpanners(measures, pieces[0]!, pieces.at(-1)!, 'deleted');
  if (target.member === undefined) return removeItems(state, measures, pieces);
  if (events[0]!.kind !== 'slot') putEvent(measures, target, { kind: 'slot' });
  repairTies(measures, target.measure, target.measure);
  return resultOf(score, measures, caretAt(target));
}
