// The notes that the instrument cannot play, and the octave in which it could.
import {
  enteredRange,
  instrumentOf,
  placedCarriers,
  playableRange,
  within,
  type Measure,
  type Position,
  type Range,
  type Score,
} from '../../model';
import { continuesPiece } from '../cursor';
import { carriersOf, wholePiece, type Passage } from './passage';
import { withTiedNotes } from './pitches';

const spans = new WeakMap<Measure['items'], Range>();

/** The lowest and highest pitch of a measure, which clear most measures at a glance. */
function spanOf(measure: Measure): Range {
  let span = spans.get(measure.items);
  if (!span) {
    const pitches = placedCarriers(measure).flatMap(({ carrier }) =>
      'pitch' in carrier ? carrier.pitch.midi : [],
    );
    spans.set(measure.items, (span = { min: Math.min(...pitches), max: Math.max(...pitches) }));
  }
  return span;
}

export function placesOutOfRange(measure: Measure, range: Range): Omit<Position, 'measure'>[] {
  const { min, max } = spanOf(measure);
  if (min >= range.min && max <= range.max) return [];
  return placedCarriers(measure).flatMap(({ carrier, place }) =>
    'pitch' in carrier && !within(carrier.pitch.midi, range) ? [place] : [],
  );
}

export interface RangeReport {
  /** In order. A note that barlines have cut counts once. */
  readonly outside: readonly Position[];
  /** The nearest shift that leaves the fewest notes outside, if it is better than none. */
  readonly fix?: { readonly octaves: number; readonly remaining: number };
}

const SHIFTS = [-1, 1, -2, 2, -3, 3, -4, 4];

export function rangeReport(
  { measures, instrumentId }: Score,
  passage: Passage = wholePiece(measures),
): RangeReport {
  const instrument = instrumentOf(instrumentId);
  const range = playableRange(instrument);
  const pitchesIn = (own: Passage): { midi: number; at: Position }[] =>
    [...carriersOf(measures, own)].flatMap(({ carrier, at }) =>
      'pitch' in carrier && (at.grace !== undefined || !continuesPiece(measures, at))
        ? [{ midi: carrier.pitch.midi, at }]
        : [],
    );
  const notes = pitchesIn(withTiedNotes(measures, passage));
  const outside = notes.filter(({ midi }) => !within(midi, range)).map(({ at }) => at);
  let fix: RangeReport['fix'];
  for (const octaves of outside.length > 0 ? SHIFTS : []) {
    const misses = (limits: Range): number =>
      notes.filter(({ midi }) => !within(midi + 12 * octaves, limits)).length;
    const remaining = misses(range);
    if (remaining < (fix?.remaining ?? outside.length) && misses(enteredRange(instrument)) === 0)
      fix = { octaves, remaining };
  }
  return { outside, fix };
}
