// An accidental holds for its staff position until the barline. A tied continuation shows none and sets none.
import { diatonicOf, keyAlter, type Alter, type Pitch } from './pitch';

/**
 * Returns a reader to call with each written note of a measure in turn. It gives the sign that the note shows.
 * `tiedFrom` is the written note that is tied to this one.
 */
export function accidentalReader(fifths: number): (written: Pitch, tiedFrom?: Pitch) => Alter | undefined {
  // After an altered note is tied over the barline, the next one on its position is in doubt and gets a sign.
  const inForce = new Map<number, Alter | 'in doubt'>();
  return (written, tiedFrom) => {
    const diatonic = diatonicOf(written);
    if (written.alter === (inForce.get(diatonic) ?? keyAlter(fifths, diatonic))) return undefined;
    const continues = tiedFrom?.midi === written.midi && tiedFrom.step === written.step;
    inForce.set(diatonic, continues ? 'in doubt' : written.alter);
    return continues ? undefined : written.alter;
  };
}
