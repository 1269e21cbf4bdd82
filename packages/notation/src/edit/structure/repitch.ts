// Rewrites the stored pitches of a score, and keeps tied notes together.
import {
  enteredRange,
  firstEventOf,
  mapCarriers,
  measureNumber,
  patched,
  someCarrier,
  Refusal,
  tiesOnward,
  within,
  writableRange,
  type Instrument,
  type PlaceInMeasure,
  type Grace,
  type Marked,
  type Measure,
  type Note,
  type Patch,
  type Pitch,
  type Pitched,
} from '../../model';
import { STRUCTURE_TEXT } from '../../strings/structure';
import { noteJumpingTo } from '../tiedIn';

export type Repitched = Patch<Pitched & Marked> & Pick<Pitched, 'pitch'>;
export type NoteReader = (note: Note | Grace, place: PlaceInMeasure) => Repitched;

/** A note that is tied from `source` takes only a spelling from its own reading. */
function heldPitch(own: Pitch, read: Pitch, source: Pitch): Pitch {
  return [read, own].find(({ midi }) => midi === source.midi) ?? source;
}

/** In an edit's own copy. A tied chain follows its first note, also into a measure that has no reader. */
export function repitch(
  measures: Measure[],
  instrument: Instrument,
  readerFor: (measure: number) => NoteReader | undefined,
): void {
  const range = enteredRange(instrument);
  /** By the pitch that a tie held: the one that it holds now. */
  const openTies = new Map<number, Pitch>();
  let next = readerFor(0);
  for (let index = 0; index < measures.length; index++) {
    const read = next;
    next = index + 1 < measures.length ? readerFor(index + 1) : undefined;
    const opener = firstEventOf(measures[index]!.items[0]);
    if (!read && !next && openTies.size === 0 && !(opener?.kind === 'note' && opener.tiedIn)) continue;
    measures[index] = mapCarriers(measures[index]!, (carrier, place) => {
      if (carrier.kind !== 'note' && carrier.kind !== 'grace') return carrier;
      const old = carrier.pitch;
      const jumpsIn = carrier.kind === 'note' && carrier.tiedIn;
      const source = jumpsIn
        ? noteJumpingTo(measures, { measure: index, ...place })?.pitch
        : openTies.get(old.midi);
      const own = read?.(carrier, place) ?? { pitch: old };
      const changes = source ? { pitch: heldPitch(old, own.pitch, source) } : own;
      const pitch = changes.pitch.midi === old.midi && changes.pitch.step === old.step ? old : changes.pitch;
      if (pitch.midi !== old.midi && !within(pitch.midi, range)) {
        throw new Refusal(STRUCTURE_TEXT.outOfRangeIn(measureNumber(measures, index)));
      }
      if (carrier.kind === 'note' ? tiesOnward(carrier) : carrier.tie) openTies.set(old.midi, pitch);
      else openTies.delete(old.midi);
      return patched<Pitched & Marked>(carrier, { ...changes, pitch }) as typeof carrier;
    });
  }
}

/** Refuses music with a note too low or too high to be written for the instrument. */
export function requireWritable(
  measures: readonly Measure[],
  instrument: Instrument,
  reason: (measure: number) => string,
): void {
  const range = writableRange(instrument);
  const index = measures.findIndex((measure) =>
    someCarrier(measure, (carrier) => 'pitch' in carrier && !within(carrier.pitch.midi, range)),
  );
  if (index >= 0) throw new Refusal(reason(measureNumber(measures, index)));
}
