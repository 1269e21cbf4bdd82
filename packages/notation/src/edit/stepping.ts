// The arrow keys: from note to note, and from gap to gap.
import {
  comparePositions,
  continuesRest,
  eventAt,
  isFull,
  placedCarriers,
  type Cursor,
  type Measure,
  type Position,
} from '../model';
import {
  caretAt,
  continuesPiece,
  entryPoint,
  hasExtraMeasure,
  sameCursor,
  selectedPositions,
  selecting,
  startOfMeasure,
} from './cursor';
import { eventPositions, type Direction } from './events';
import type { EditState } from './state';

type Measures = readonly Measure[];
type Stops = (measures: Measures, measure: number) => Cursor[];

/** A caret stands ahead of its note's grace notes too. */
function compareCursors(a: Cursor, b: Cursor): number {
  const place = (cursor: Cursor): Position =>
    cursor.selected ? cursor : { ...cursor, grace: Number.MIN_SAFE_INTEGER };
  return comparePositions(place(a), place(b));
}

/** The carets where music is still to be written: empty slots, and the end of a measure that is not full. */
const openingsIn: Stops = (measures, measure) => {
  const whole = measures[measure]!;
  const slots = eventPositions(measures, measure).filter((at) => eventAt(measures, at)!.kind === 'slot');
  return [...slots, ...(isFull(whole) ? [] : [{ measure, item: whole.items.length }])].map(caretAt);
};

const notesIn: Stops = (measures, measure) =>
  placedCarriers(measures[measure]!)
    .map(({ place }) => selecting({ measure, ...place }))
    .filter((at) => at.grace !== undefined || !continuesPiece(measures, at));

/** The gap ahead of a tuplet's first member is outside the group. */
const gapsIn: Stops = (measures, measure) =>
  eventPositions(measures, measure)
    .filter((at) => !continuesPiece(measures, at))
    .map((at) => caretAt(at.member === 0 ? { measure, item: at.item } : at));

/** A multi-measure rest has one stop, at its start. */
function allStops(measures: Measures, measure: number, stopsIn: Stops): Cursor[] {
  if (!measures[measure]) return [startOfMeasure(measure)];
  if (continuesRest(measures, measure, 'copying')) return [];
  const stops = [...stopsIn(measures, measure), ...openingsIn(measures, measure)].sort(compareCursors);
  return continuesRest(measures, measure + 1, 'copying') ? stops.slice(0, 1) : stops;
}

function nextStop(state: EditState, direction: Direction, stopsIn: Stops): Cursor {
  const { measures } = state.score;
  const from = state.cursor.selected ? selecting(selectedPositions(state)[0]!) : state.cursor;
  // The end of a full measure and the start of the next are one gap.
  const twin = from.selected ? from : entryPoint(state);
  const isBeyond = (stop: Cursor): boolean =>
    direction * compareCursors(stop, from) > 0 && !(stopsIn === gapsIn && sameCursor(stop, twin));
  const last = measures.length - Number(!hasExtraMeasure({ measures }));
  for (let measure = from.measure; measure >= 0 && measure <= last; measure += direction) {
    const stops = allStops(measures, measure, stopsIn);
    const stop = direction === 1 ? stops.find(isBeyond) : stops.findLast(isBeyond);
    if (stop) return stop;
  }
  return state.cursor;
}

/** Selects the next note, rest or grace note. Where music is missing on the way, the caret stops there. */
export function steppedCursor(state: EditState, direction: Direction): Cursor {
  return nextStop(state, direction, notesIn);
}

/** The caret in the next gap: from a selected note, the one just before or after it. */
export function steppedCaret(state: EditState, direction: Direction): Cursor {
  return nextStop(state, direction, gapsIn);
}
