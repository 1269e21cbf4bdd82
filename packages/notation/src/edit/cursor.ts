// Where the cursor can stand, and how a tap moves it.
import {
  carrierAt,
  comparePositions,
  eventAt,
  isFull,
  isSplit,
  lastMeasureWithMusic,
  LIMITS,
  multiRestAt,
  type Carrier,
  type Cursor,
  type Measure,
  type Position,
  type Score,
  type ScoreEvent,
  type Tuplet,
} from '../model';
import { adjacentEvent, piecesAt } from './events';
import type { EditState } from './state';

type Measures = readonly Measure[];

function cursorAt({ measure, item, member }: Position, selected: boolean): Cursor {
  return member === undefined ? { measure, item, selected } : { measure, item, member, selected };
}

export const caretAt = (at: Position): Cursor => cursorAt(at, false);
export const selecting = (at: Position): Cursor =>
  at.grace === undefined ? cursorAt(at, true) : { ...cursorAt(at, true), grace: at.grace };
export const startOfMeasure = (measure: number): Cursor => caretAt({ measure, item: 0 });

/** Whether the faint extra measure follows the last one. */
export function hasExtraMeasure({ measures }: Pick<Score, 'measures'>): boolean {
  return measures.length < LIMITS.measures.max && isFull(measures.at(-1)!);
}

/** The measure at `index`; past the end, the faint extra one. */
export function measureAt(measures: Measures, index: number): Measure {
  return measures[index] ?? { settings: measures.at(-1)!.settings, items: [] };
}

export function sameCursor(a: Cursor, b: Cursor): boolean {
  return a.selected === b.selected && comparePositions(a, b) === 0;
}

/** With a grace note selected, it gives the note that has it. */
export function selectedEvent({ score, cursor }: EditState): ScoreEvent | undefined {
  return cursor.selected ? eventAt(score.measures, cursor) : undefined;
}

export function selectedCarrier({ score, cursor }: EditState): Carrier | undefined {
  return cursor.selected ? carrierAt(score.measures, cursor) : undefined;
}

/** Whether the pad and keys change what is selected. A measure of rest is written into instead. */
export function corrects(state: EditState): boolean {
  const carrier = selectedCarrier(state);
  return carrier !== undefined && carrier.kind !== 'measureRest';
}

/** Every piece of the selected note or rest. */
export function selectedPositions({ score, cursor }: EditState): Position[] {
  if (!cursor.selected) return [];
  return cursor.grace === undefined ? piecesAt(score.measures, cursor) : [cursor];
}

export function tupletAt(measures: Measures, at: Position): Tuplet | undefined {
  const item = at.member === undefined ? undefined : measures[at.measure]?.items[at.item];
  return item?.kind === 'tuplet' ? item : undefined;
}

/** The nearest place to `cursor` that the score has. */
export function validCursor(score: Score, cursor: Cursor): Cursor {
  const { measures } = score;
  if (cursor.measure >= measures.length) {
    if (hasExtraMeasure(score)) return startOfMeasure(measures.length);
    return caretAt({ measure: measures.length - 1, item: measures.at(-1)!.items.length });
  }
  const measure = Math.max(0, cursor.measure);
  const item = Math.max(0, Math.min(cursor.item, measures[measure]!.items.length));
  const at = { measure, item, member: tupletAt(measures, cursor)?.members[cursor.member!] && cursor.member };
  if (!cursor.selected || !carrierAt(measures, at)) return caretAt(at);
  const grace = { ...at, grace: cursor.grace };
  return selecting(carrierAt(measures, grace) ? grace : at);
}

/** The caret just after the event at `at` and all its pieces. */
export function caretAfter(measures: Measures, at: Position): Cursor {
  const { measure, item, member } = piecesAt(measures, at).at(-1)!;
  const staysInside = member !== undefined && member + 1 < tupletAt(measures, at)!.members.length;
  return caretAt(staysInside ? { measure, item, member: member + 1 } : { measure, item: item + 1 });
}

/** At the end of a full measure, the caret goes on to the next. */
export function pastBarline(measures: Measures, caret: Cursor): Cursor {
  const measure = measures[caret.measure];
  const atEnd = measure !== undefined && caret.item === measure.items.length && isFull(measure);
  return atEnd ? startOfMeasure(caret.measure + 1) : caret;
}

export function continuesPiece(measures: Measures, at: Position): boolean {
  const before = adjacentEvent(measures, at, -1);
  return before !== undefined && isSplit(eventAt(measures, before));
}

/** Where the next note will go: never between the pieces of one note, nor into a measure without room. */
export function entryPoint({ score: { measures }, cursor }: EditState): Cursor {
  if (cursor.selected) {
    const isMeasureRest = eventAt(measures, cursor)?.kind === 'measureRest';
    return isMeasureRest ? startOfMeasure(cursor.measure) : selecting(piecesAt(measures, cursor)[0]!);
  }
  const tuplet = tupletAt(measures, cursor);
  if (tuplet) {
    const standsBefore = cursor.member === 0 && tuplet.members.every(({ kind }) => kind !== 'slot');
    return standsBefore ? caretAt({ measure: cursor.measure, item: cursor.item }) : cursor;
  }
  const caret = pastBarline(measures, cursor);
  const isInsideNote = eventAt(measures, caret) && continuesPiece(measures, caret);
  return isInsideNote ? pastBarline(measures, caretAfter(measures, caret)) : caret;
}

/** Where the pad acts: on what is selected, or else where the next note will go. */
export function focusOf(state: EditState): Cursor {
  return state.cursor.selected ? state.cursor : entryPoint(state);
}

export function isInOrAfterTuplet({ score: { measures }, cursor }: EditState): boolean {
  if (cursor.member !== undefined) return true;
  return !cursor.selected && adjacentEvent(measures, cursor, -1)?.member !== undefined;
}

/** Where copying goes on: after the last event, or in the first empty slot of a closing tuplet. */
export function endOfMusic(score: Score): Cursor {
  const { measures } = score;
  const measure = lastMeasureWithMusic(measures);
  if (measure < 0) return startOfMeasure(0);
  const { items } = measures[measure]!;
  const last = items.at(-1)!;
  const member = last.kind === 'tuplet' ? last.members.findIndex(({ kind }) => kind === 'slot') : -1;
  if (member >= 0) return caretAt({ measure, item: items.length - 1, member });
  return validCursor(score, pastBarline(measures, caretAt({ measure, item: items.length })));
}

/** The cursor on going to a measure. A measure of rest is selected, so that notes can be written into it. */
export function arrivalAt({ measures }: Score, measure: number): Cursor {
  return cursorAt({ measure, item: 0 }, measures[measure]?.items[0]?.kind === 'measureRest');
}

/** Where a cursor stands after the item at `removed` has gone from its measure. */
export function afterRemoval(cursor: Cursor, removed: Position): Cursor {
  const follows = cursor.measure === removed.measure && cursor.item > removed.item;
  return follows ? { ...cursor, item: cursor.item - 1 } : cursor;
}

/** A tap selects an event; a second tap on it puts the caret after it. A multi-measure rest counts as one. */
export function cursorAfterTap(state: EditState, tapped: Cursor): Cursor {
  const rest = multiRestAt(state.score.measures, tapped.measure);
  const { measure, selected } = state.cursor;
  if (rest && selected && measure >= rest.first && measure < rest.end) {
    const last = rest.end - 1;
    return caretAt({ measure: last, item: state.score.measures[last]!.items.length });
  }
  const again = tapped.selected && selectedPositions(state).some((at) => comparePositions(at, tapped) === 0);
  if (!again) return validCursor(state.score, tapped);
  const leadsIn = (tapped.grace ?? 0) < 0;
  return validCursor(state.score, leadsIn ? caretAt(tapped) : caretAfter(state.score.measures, tapped));
}
