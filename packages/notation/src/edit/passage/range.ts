// The notes that the instrument cannot play, and the octave in which it could.
import {
  comparePositions,
  enteredRange,
  instrumentOf,
  isSplit,
  placedCarriers,
  playableRange,
  someCarrier,
  within,
  type Carrier,
  type Measure,
  type PlaceInMeasure,
  type Position,
  type Range,
  type Score,
} from '../../model';
import { carriersOf, holds, wholePiece, type Passage } from './passage';
import { withTiedNotes } from './pitches';

const isOutside = (carrier: Carrier, range: Range): boolean =>
  'pitch' in carrier && !within(carrier.pitch.midi, range);

/** A note that barlines have cut counts once, by its last piece. */
const counts = (carrier: Carrier): boolean => carrier.kind === 'grace' || !isSplit(carrier);

export function placesOutOfRange(measure: Measure, range: Range): PlaceInMeasure[] {
  if (!someCarrier(measure, (carrier) => isOutside(carrier, range))) return [];
  return placedCarriers(measure).flatMap(({ carrier, place }) => (isOutside(carrier, range) ? place : []));
}

/** The first such note after `from`, or else the first of all. */
export function nextOutOfRange(
  { measures, instrumentId }: Score,
  from: Position,
  passage: Passage = wholePiece(measures),
): Position | undefined {
  const range = playableRange(instrumentOf(instrumentId));
  let first: Position | undefined;
  for (const { carrier, at } of carriersOf(measures, withTiedNotes(measures, passage))) {
    if (!isOutside(carrier, range) || !counts(carrier)) continue;
    if (comparePositions(at, from) > 0) return at;
    first ??= at;
  }
  return first;
}

/** How many notes there are of each pitch. */
function notesByMidi(measures: readonly Measure[], passage: Passage): Map<number, number> {
  const notes = new Map<number, number>();
  /** Never true, so `someCarrier` visits every note, and lists none. */
  function add(carrier: Carrier): false {
    if ('pitch' in carrier && counts(carrier))
      notes.set(carrier.pitch.midi, (notes.get(carrier.pitch.midi) ?? 0) + 1);
    return false;
  }
  const { first, last } = passage;
  for (let measure = first.measure; measure <= last.measure; measure++) {
    if (measure > first.measure && measure < last.measure) someCarrier(measures[measure]!, add);
    else
      for (const { carrier, place } of placedCarriers(measures[measure]!))
        if (holds(passage, { measure, ...place })) add(carrier);
  }
  return notes;
}

export interface RangeReport {
  /** How many notes. */
  readonly outside: number;
  /** The nearest shift that leaves the fewest notes outside, if it is better than none. */
  readonly fix?: { readonly octaves: number; readonly remaining: number };
}

const SHIFTS = [-1, 1, -2, 2, -3, 3, -4, 4];

/** It counts the notes that a shift of the passage would move. */
export function rangeReport(
  { measures, instrumentId }: Score,
  passage: Passage = wholePiece(measures),
): RangeReport {
  const instrument = instrumentOf(instrumentId);
  const range = playableRange(instrument);
  const notes = [...notesByMidi(measures, withTiedNotes(measures, passage))];
  const misses = (limits: Range, octaves: number): number =>
    notes.reduce((sum, [midi, count]) => (within(midi + 12 * octaves, limits) ? sum : sum + count), 0);
  const outside = misses(range, 0);
  let fix: RangeReport['fix'];
  for (const octaves of SHIFTS) {
    const remaining = misses(range, octaves);
    if (remaining < (fix?.remaining ?? outside) && misses(enteredRange(instrument), octaves) === 0)
      fix = { octaves, remaining };
  }
  return { outside, fix };
}
