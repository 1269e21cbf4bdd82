// Where the cursor can stand, and how taps and arrows move it.
import {
  comparePositions,
  eventAt,
  isFull,
  isSplit,
  lastMeasureWithMusic,
  LIMITS,
  type Cursor,
  type Measure,
  type Position,
  type Score,
  type ScoreEvent,
  type Tuplet,
} from '../model';
import { adjacentEvent, eventPositions, piecesAt, type Direction } from './events';
import type { EditState } from './state';

type Measures = readonly Measure[];

function cursorAt({ measure, item, member }: Position, selected: boolean): Cursor {
  return member === undefined ? { measure, item, selected } : { measure, item, member, selected };
}

export const caretAt = (at: Position): Cursor => cursorAt(at, false);
export const selecting = (at: Position): Cursor => cursorAt(at, true);
export const startOfMeasure = (measure: number): Cursor => caretAt({ measure, item: 0 });

/** Whether the faint extra measure follows the last one. */
export function hasExtraMeasure({ measures }: Pick<Score, 'measures'>): boolean {
  return measures.length < LIMITS.measures.max && isFull(measures.at(-1)!);
}

/** The measure at `index`; past the end, the faint extra one. */
export function measureAt(measures: Measures, index: number): Measure {
  return measures[index] ?? { settings: measures.at(-1)!.settings, items: [] };
}

export function selectedEvent({ score, cursor }: EditState): ScoreEvent | undefined {
  return cursor.selected ? eventAt(score.measures, cursor) : undefined;
}

/** Every piece of the selected note or rest. */
export function selectedPositions({ score, cursor }: EditState): Position[] {
  return cursor.selected ? piecesAt(score.measures, cursor) : [];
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
  const event = eventAt(measures, at);
  return cursorAt(at, cursor.selected && event !== undefined && event.kind !== 'slot');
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

function continuesPiece(measures: Measures, at: Position): boolean {
  const before = adjacentEvent(measures, at, -1);
  return before !== undefined && isSplit(eventAt(measures, before));
}

/** Where the next note will go: never between the pieces of one note, nor into a measure without room. */
export function entryPoint({ score: { measures }, cursor }: EditState): Cursor {
  if (measures[cursor.measure]?.items[0]?.kind === 'measureRest') return startOfMeasure(cursor.measure);
  if (cursor.selected) return selecting(piecesAt(measures, cursor)[0]!);
  const tuplet = tupletAt(measures, cursor);
  if (tuplet) {
    const standsBefore = cursor.member === 0 && tuplet.members.every(({ kind }) => kind !== 'slot');
    return standsBefore ? caretAt({ measure: cursor.measure, item: cursor.item }) : cursor;
  }
  const caret = pastBarline(measures, cursor);
  if (eventAt(measures, caret) && continuesPiece(measures, caret)) {
    return pastBarline(measures, caretAfter(measures, caret));
  }
  return measures[caret.measure]?.items[0]?.kind === 'measureRest' ? startOfMeasure(caret.measure) : caret;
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

/** A tap selects an event; a second tap on it puts the caret after it. */
export function cursorAfterTap(state: EditState, tapped: Cursor): Cursor {
  const again = tapped.selected && selectedPositions(state).some((at) => comparePositions(at, tapped) === 0);
  return validCursor(state.score, again ? caretAfter(state.score.measures, tapped) : tapped);
}

function stopsIn(measures: Measures, measure: number): Cursor[] {
  if (measure === measures.length) return hasExtraMeasure({ measures }) ? [startOfMeasure(measure)] : [];
  const stops: Cursor[] = [];
  for (const at of eventPositions(measures, measure)) {
    if (continuesPiece(measures, at)) continue;
    const isSlot = eventAt(measures, at)!.kind === 'slot';
    if (at.member === 0) stops.push(caretAt({ measure, item: at.item }));
    if (at.member !== 0 || isSlot) stops.push(caretAt(at));
    if (!isSlot) stops.push(selecting(at));
  }
  const whole = measures[measure]!;
  if (!isFull(whole)) stops.push(caretAt({ measure, item: whole.items.length }));
  return stops;
}

/** One arrow press: every event and every gap between two is a stop. */
export function steppedCursor(state: EditState, direction: Direction): Cursor {
  const { measures } = state.score;
  const from = state.cursor.selected ? selecting(selectedPositions(state)[0]!) : state.cursor;
  const isBeyond = (stop: Cursor): boolean =>
    direction * (comparePositions(stop, from) || Number(stop.selected) - Number(from.selected)) > 0;
  for (let measure = from.measure; measure >= 0 && measure <= measures.length; measure += direction) {
    const stops = stopsIn(measures, measure);
    const stop = direction === 1 ? stops.find(isBeyond) : stops.findLast(isBeyond);
    if (stop) return stop;
  }
  return state.cursor;
}
