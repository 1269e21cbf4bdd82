// An accidental holds for its staff position until the barline. A tied continuation shows none and sets none.
import type { Auxiliaries } from './markKinds';
import { diatonicOf, keyAlter, spell, type Alter, type Pitch } from './pitch';

/** `middleLine` is the step on the middle line, which a clef or an octave line can move within the measure. */
export type AccidentalReader = (written: Pitch, tiedFrom?: Pitch, middleLine?: number) => Alter | undefined;

/**
 * Returns a reader to call with each written note of a measure in turn. It gives the sign that the note shows.
 * `tiedFrom` is the written note that is tied to this one.
 */
export function accidentalReader(fifths: number): AccidentalReader {
  // After an altered note is tied over the barline, the next one on its position is in doubt and gets a sign.
  const inForce = new Map<number, Alter | 'in doubt'>();
  let lastMiddleLine: number | undefined;
  return (written, tiedFrom, middleLine) => {
    if (middleLine !== lastMiddleLine) {
      // So is every altered pitch once the staff reads differently, and the octave that takes its place.
      const moved = middleLine! - lastMiddleLine!;
      for (const altered of [...inForce.keys()]) {
        inForce.set(altered, 'in doubt');
        if (moved % 7 === 0) inForce.set(altered + moved, 'in doubt');
      }
      lastMiddleLine = middleLine;
    }
    const diatonic = diatonicOf(written);
    if (written.alter === (inForce.get(diatonic) ?? keyAlter(fifths, diatonic))) return undefined;
    const continues = tiedFrom?.midi === written.midi && tiedFrom.step === written.step;
    inForce.set(diatonic, continues ? 'in doubt' : written.alter);
    return continues ? undefined : written.alter;
  };
}

export interface OrnamentSigns {
  readonly above: Alter | undefined;
  readonly below: Alter | undefined;
}

/** The small accidentals that are printed with an ornament on a written note. */
export function ornamentSigns(
  written: Pitch,
  { semitonesAbove, semitonesBelow }: Auxiliaries,
): OrnamentSigns {
  const signOf = (semitones: number | undefined, direction: number): Alter | undefined =>
    semitones === undefined
      ? undefined
      : spell(written.midi + direction * semitones, diatonicOf(written) + direction).alter;
  return { above: signOf(semitonesAbove, 1), below: signOf(semitonesBelow, -1) };
}
