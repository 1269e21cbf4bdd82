// What a mark is put on, and the places around it.
import {
  carrierAt,
  comparePositions,
  eventAt,
  placedCarriers,
  Refusal,
  tiesOnward,
  type Carrier,
  type Cursor,
  type Measure,
  type Note,
  type Position,
} from '../../model';
import { MARKS_TEXT } from '../../strings/marks';
import { caretAfter, selectedEvent } from '../cursor';
import { adjacentEvent, piecesAt, type Direction } from '../events';
import type { EditState } from '../state';

type Measures = readonly Measure[];

/** A grace note, or every piece of a note or rest. */
export function carrierPieces(measures: Measures, at: Position): Position[] {
  const { measure, item, member, grace } = at;
  if (grace === undefined) return piecesAt(measures, at);
  return [member === undefined ? { measure, item, grace } : { measure, item, member, grace }];
}

/** The selected note, rest or grace note, or else the note or rest before the caret. */
export function markTarget({ score: { measures }, cursor }: EditState): Position | undefined {
  let at = cursor.selected ? cursor : adjacentEvent(measures, cursor, -1);
  while (at && eventAt(measures, at)!.kind === 'slot') at = adjacentEvent(measures, at, -1);
  return at && carrierPieces(measures, at)[0];
}

export function requireTarget(state: EditState): Position {
  const at = markTarget(state);
  if (!at) throw new Refusal(MARKS_TEXT.nothingToMark);
  return at;
}

/** The caret from which marks still go to the selected note. */
export function caretAfterTarget({ score, cursor }: EditState): Cursor {
  return cursor.selected ? caretAfter(score.measures, cursor) : cursor;
}

export function isPitched(carrier: Carrier | undefined): boolean {
  return carrier?.kind === 'note' || carrier?.kind === 'grace';
}

/** Whether an edit left a new note as the target: not a rest, a corrected note or the end of a tie. */
export function isNewAttack(before: EditState, after: EditState): boolean {
  const { measures } = after.score;
  const at = markTarget(after);
  if (!at || carrierAt(measures, at)!.kind !== 'note' || selectedEvent(before)?.kind === 'note') return false;
  const previous = adjacentEvent(measures, at, -1);
  return !tiesOnward(previous && eventAt(measures, previous));
}

/** From the first grace note before a note to the last one after it. */
export function withItsGraces(measures: Measures, at: Position): [first: Position, last: Position] {
  const pieces = carrierPieces(measures, at);
  const [first, last] = [pieces[0]!, pieces.at(-1)!];
  const before = (carrierAt(measures, first) as Note).gracesBefore?.length;
  const after = (carrierAt(measures, last) as Note).gracesAfter?.length;
  return [before ? { ...first, grace: -before } : first, after ? { ...last, grace: after } : last];
}

/** The nearest note, rest or grace note on one side of `from` that `accepts`. */
export function nextCarrier(
  measures: Measures,
  from: Position,
  direction: Direction,
  accepts: (carrier: Carrier) => boolean = () => true,
): Position | undefined {
  for (let measure = from.measure; measures[measure]; measure += direction) {
    const placed = placedCarriers(measures[measure]!);
    for (const { carrier, place } of direction > 0 ? placed : placed.reverse()) {
      const at = { measure, ...place };
      if (direction * comparePositions(at, from) > 0 && accepts(carrier)) return at;
    }
  }
  return undefined;
}

/** Searches outwards from the cursor, so that the cost is that of the distance. */
export function carrierWithId({ score: { measures }, cursor }: EditState, id: string): Position | undefined {
  for (let distance = 0; distance <= measures.length; distance++) {
    for (const measure of [cursor.measure - distance, cursor.measure + distance + 1]) {
      const found =
        measures[measure] && placedCarriers(measures[measure]).find((own) => own.carrier.id === id);
      if (found) return carrierPieces(measures, { measure, ...found.place })[0];
    }
  }
  return undefined;
}
