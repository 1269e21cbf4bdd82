// Spelled pitches, and their place on the staff and in a key.
import type { Clef } from './clef';

export const STEPS = ['C', 'D', 'E', 'F', 'G', 'A', 'B'] as const;
export type Step = (typeof STEPS)[number];
export type Alter = -2 | -1 | 0 | 1 | 2;

export interface Pitch {
  readonly midi: number;
  readonly step: Step;
  readonly alter: Alter;
}

const STEP_SEMITONES = [0, 2, 4, 5, 7, 9, 11] as const;
const STEP_INDEX: Record<Step, number> = { C: 0, D: 1, E: 2, F: 3, G: 4, A: 5, B: 6 };
/** Each step's place in the order of sharps, F C G D A E B. */
const SHARP_ORDER = [1, 3, 5, 0, 2, 4, 6] as const;

const stepIndexOf = (diatonic: number): number => ((diatonic % 7) + 7) % 7;

function naturalMidi(diatonic: number): number {
  return 12 * (Math.floor(diatonic / 7) + 1) + STEP_SEMITONES[stepIndexOf(diatonic)]!;
}

/** The scientific octave of the spelled pitch: B♯3 sounds as C4. */
export function octaveOf({ midi, alter }: Pitch): number {
  return Math.floor((midi - alter) / 12) - 1;
}

/** Staff steps above C0, whatever the accidental. */
export function diatonicOf(pitch: Pitch): number {
  return 7 * octaveOf(pitch) + STEP_INDEX[pitch.step];
}

export function diatonicAt(step: Step, octave: number): number {
  return 7 * octave + STEP_INDEX[step];
}

export function pitchAt(diatonic: number, alter: Alter): Pitch {
  return { midi: naturalMidi(diatonic) + alter, step: STEPS[stepIndexOf(diatonic)]!, alter };
}

/** Spells `midi` on the given staff step, or on the nearest one that needs no triple accidental. */
export function spell(midi: number, diatonic: number): Pitch {
  const alter = midi - naturalMidi(diatonic);
  return Math.abs(alter) > 2 ? spell(midi, diatonic + Math.sign(alter)) : pitchAt(diatonic, alter as Alter);
}

export function spellingAgrees({ midi, step, alter }: Pitch): boolean {
  return (midi - alter + 12) % 12 === STEP_SEMITONES[STEP_INDEX[step]];
}

/** The accidental that a key signature gives to a staff step. */
export function keyAlter(fifths: number, diatonic: number): Alter {
  const order = SHARP_ORDER[stepIndexOf(diatonic)]!;
  if (order < fifths) return 1;
  return 6 - order < -fifths ? -1 : 0;
}

export const MIDDLE_LINE: Record<Clef, number> = {
  treble: diatonicAt('B', 4),
  bass: diatonicAt('D', 3),
  alto: diatonicAt('C', 4),
  tenor: diatonicAt('A', 3),
};
