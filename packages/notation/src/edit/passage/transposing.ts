// Transposing a passage by an interval or to a key, with or without its key signatures.
import {
  diatonicOf,
  fifthsMoved,
  instrumentOf,
  patched,
  sameKey,
  spell,
  usableFifths,
  writtenFifths,
  type Instrument,
  type Key,
  type Measure,
  type Pitch,
  type Score,
  type Transposition,
} from '../../model';
import type { EditResult, EditState } from '../state';
import { setOver } from '../structure/statements';
import { isWholeMeasures, type Passage } from './passage';
import { movedNotes } from './pitches';

export interface Transposing extends Transposition {
  /** The key signatures move too. That takes whole measures. */
  readonly withKeys: boolean;
  /** The written key that the passage is to open in, where that was chosen by name. */
  readonly opensIn?: number;
}

export function writtenKeyAt({ measures, instrumentId }: Score, measure: number): number {
  return writtenFifths(measures[measure]!.settings.key, instrumentOf(instrumentId));
}

/** The interval, smaller than an octave, that leads up or down from one key to another. */
export function intervalBetweenKeys(from: number, to: number, direction: 1 | -1): Transposition {
  const fifths = to - from;
  const semitones = direction * ((((direction * 7 * fifths) % 12) + 12) % 12);
  return { transposeSemitones: semitones || 0, transposeSteps: (7 * semitones - fifths) / 12 || 0 };
}

function movedKey(key: Key, moved: number, instrument: Instrument): Key {
  const fifths = usableFifths(key.fifths + moved);
  const written = writtenFifths(key, instrument) + moved;
  const isUsual = Math.abs(written) > 7 || written === writtenFifths({ fifths }, instrument);
  return isUsual ? { fifths } : { fifths, writtenFifths: written };
}

/** A key past seven sharps or flats is spelled the other way, and remembers its own spelling for the way back. */
function transposedKey(
  { measures, instrumentId }: Score,
  { first }: Passage,
  { settings: { key }, formerKey }: Measure,
  how: Transposing,
): { key: Key; formerKey: Key | undefined } {
  const [instrument, moved] = [instrumentOf(instrumentId), fifthsMoved(how)];
  const opener = measures[first.measure]!;
  const isNamed =
    how.opensIn !== undefined &&
    sameKey(key, opener.settings.key) &&
    sameKey(formerKey ?? key, opener.formerKey ?? key);
  const returns =
    formerKey &&
    (formerKey.fifths - key.fifths - moved) % 12 === 0 &&
    (!isNamed || writtenFifths(formerKey, instrument) === how.opensIn);
  if (returns) return { key: formerKey, formerKey: undefined };
  const next = movedKey(key, moved, instrument);
  return { key: next, formerKey: sameKey(movedKey(next, -moved, instrument), key) ? undefined : key };
}

/** The written key that the passage would open in. */
export function transposedOpeningKey(score: Score, passage: Passage, how: Transposing): number {
  const { key } = transposedKey(score, passage, score.measures[passage.first.measure]!, how);
  return writtenFifths(key, instrumentOf(score.instrumentId));
}

/** By the pitch that stands in for one with a triple accidental: the pitch that it was transposed from. */
const origins = new WeakMap<Pitch, Pitch>();

function respelled(old: Pitch, midi: number, diatonic: number): Pitch {
  const origin = origins.get(old);
  if (origin?.midi === midi) return origin;
  const pitch = spell(midi, diatonic);
  const isUnchanged = midi === old.midi && pitch.step === old.step;
  if (diatonicOf(pitch) !== diatonic) origins.set(isUnchanged ? old : pitch, old);
  return pitch;
}

export function transposePassage(state: EditState, passage: Passage, how: Transposing): EditResult {
  const { score } = state;
  const measures = score.measures.slice();
  const moved = fifthsMoved(how);
  const range = { first: passage.first.measure, last: passage.last.measure };
  const movesKeys = how.withKeys && moved !== 0 && isWholeMeasures(measures, passage);
  if (movesKeys) {
    const keys = measures
      .slice(range.first, range.last + 1)
      .map((measure) => transposedKey(score, passage, measure, how));
    keys.forEach(({ formerKey }, offset) => {
      measures[range.first + offset] = patched(measures[range.first + offset]!, { formerKey });
    });
    setOver(
      measures,
      range.first,
      'key',
      keys.map(({ key }) => key),
    );
  }
  /** Notes are respelled with their key. One that is tied out of the range goes with the key that it left. */
  const respelling = (measure: number): number => {
    const own = Math.min(Math.max(measure, range.first), range.last);
    const [old, now] = [score.measures[own]!.settings.key, measures[own]!.settings.key];
    return movesKeys ? (old.fifths + moved - now.fifths) / 12 : 0;
  };
  return movedNotes(
    state,
    passage,
    (pitch, measure) =>
      respelled(
        pitch,
        pitch.midi + how.transposeSemitones,
        diatonicOf(pitch) + how.transposeSteps + respelling(measure),
      ),
    measures,
  );
}
