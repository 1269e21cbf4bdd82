// The notes that the instrument cannot play, and the octave in which it could.
import {
  enteredRange,
  instrumentOf,
  isSplit,
  placedCarriers,
  playableRange,
  within,
  type Measure,
  type PlaceInMeasure,
  type Position,
  type Range,
  type Score,
} from '../../model';
import { holds, wholePiece, type Passage } from './passage';
import { withTiedNotes } from './pitches';

interface Sounded {
  readonly midi: number;
  readonly place: PlaceInMeasure;
  /** A note that barlines have cut counts once, by its last piece. */
  readonly counts: boolean;
}

const soundedByItems = new WeakMap<Measure['items'], readonly Sounded[]>();

function soundedIn(measure: Measure): readonly Sounded[] {
  let sounded = soundedByItems.get(measure.items);
  if (!sounded) {
    sounded = placedCarriers(measure).flatMap(({ carrier, place }) =>
      'pitch' in carrier
        ? [{ midi: carrier.pitch.midi, place, counts: carrier.kind === 'grace' || !isSplit(carrier) }]
        : [],
    );
    soundedByItems.set(measure.items, sounded);
  }
  return sounded;
}

export function placesOutOfRange(measure: Measure, range: Range): PlaceInMeasure[] {
  return soundedIn(measure).flatMap(({ midi, place }) => (within(midi, range) ? [] : [place]));
}

export interface RangeReport {
  /** In order. */
  readonly outside: readonly Position[];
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
  const moving = withTiedNotes(measures, passage);
  const { first, last } = moving;
  const outside: Position[] = [];
  const notesByMidi = new Map<number, number>();
  for (let measure = first.measure; measure <= last.measure; measure++) {
    const isInner = measure > first.measure && measure < last.measure;
    for (const { midi, place, counts } of soundedIn(measures[measure]!)) {
      if (!counts || !(isInner || holds(moving, { measure, ...place }))) continue;
      notesByMidi.set(midi, (notesByMidi.get(midi) ?? 0) + 1);
      if (!within(midi, range)) outside.push({ measure, ...place });
    }
  }
  let fix: RangeReport['fix'];
  for (const octaves of SHIFTS) {
    const misses = (limits: Range): number =>
      [...notesByMidi].reduce(
        (sum, [midi, count]) => (within(midi + 12 * octaves, limits) ? sum : sum + count),
        0,
      );
    const remaining = misses(range);
    if (remaining < (fix?.remaining ?? outside.length) && misses(enteredRange(instrument)) === 0)
      fix = { octaves, remaining };
  }
  return { outside, fix };
}
