// Between concert pitch, which is stored, and written pitch, which is shown and typed.
import { diatonicOf, spell, type Pitch } from './pitch';
import type { Key } from './score';

/** Written minus concert. */
export interface Transposition {
  readonly transposeSemitones: number;
  readonly transposeSteps: number;
}

const ENHARMONIC_FIFTHS = 12;

export function fifthsMoved({ transposeSemitones, transposeSteps }: Transposition): number {
  return 7 * transposeSemitones - 12 * transposeSteps;
}

/** A key past ±7 becomes its enharmonic. */
export function usableFifths(fifths: number): number {
  return Math.abs(fifths) > 7 ? usableFifths(fifths - Math.sign(fifths) * ENHARMONIC_FIFTHS) : fifths;
}

export function writtenFifths(key: Key, transposition: Transposition): number {
  const computed = usableFifths(key.fifths + fifthsMoved(transposition));
  const typed = key.writtenFifths;
  return typed !== undefined && (typed - computed) % ENHARMONIC_FIFTHS === 0 ? typed : computed;
}

/** The key to store so that `written` is the key shown. */
export function keyFromWritten(written: number, transposition: Transposition): Key {
  const fifths = usableFifths(written - fifthsMoved(transposition));
  return writtenFifths({ fifths }, transposition) === written
    ? { fifths }
    : { fifths, writtenFifths: written };
}

/** The staff steps that notes move when a key is respelled as its enharmonic: 1 from C♯ major to D♭. Else 0. */
export function enharmonicSteps(fromFifths: number, toFifths: number): number {
  return Math.abs(fromFifths - toFifths) === ENHARMONIC_FIFTHS ? Math.sign(fromFifths) : 0;
}

/** The key to store when `written` is typed over `old`. Respelling a transposed part leaves its concert key. */
export function retypedKey(old: Key, written: number, transposition: Transposition): Key {
  const shown = writtenFifths(old, transposition);
  if (shown === written) return old;
  if (enharmonicSteps(shown, written) === 0 || fifthsMoved(transposition) === 0) {
    return keyFromWritten(written, transposition);
  }
  const { fifths } = old;
  return writtenFifths({ fifths }, transposition) === written
    ? { fifths }
    : { fifths, writtenFifths: written };
}

/** The staff steps between concert and written notes. A key shown as its enharmonic respells its notes. */
export function stepsMoved(key: Key, transposition: Transposition): number {
  const exact = key.fifths + fifthsMoved(transposition);
  return transposition.transposeSteps + (exact - writtenFifths(key, transposition)) / ENHARMONIC_FIFTHS;
}

export function toWritten(concert: Pitch, key: Key, transposition: Transposition): Pitch {
  return spell(
    concert.midi + transposition.transposeSemitones,
    diatonicOf(concert) + stepsMoved(key, transposition),
  );
}

export function toConcert(written: Pitch, key: Key, transposition: Transposition): Pitch {
  return spell(
    written.midi - transposition.transposeSemitones,
    diatonicOf(written) - stepsMoved(key, transposition),
  );
}
