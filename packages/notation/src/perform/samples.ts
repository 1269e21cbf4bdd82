// The bundled recordings: a family for each kind of instrument, and in each a few pitches that serve every note.
import { instrumentOf, middleLineOf, pitchAt } from '../model';

export const SAMPLE_RATE = 22_050;

/** By how an instrument's MusicXML sound begins. The first that fits is taken. */
const FAMILY_SOUNDS = {
  flute: /^wind\.flutes/,
  clarinet: /^wind\.reed\.(clarinet|basset)/,
  saxophone: /^wind\.reed\.saxophone/,
  'double-reed': /^wind\.reed/,
  'high-brass': /^brass\.(trumpet|cornet|flugelhorn)/,
  'low-brass': /^brass/,
  strings: /^strings/,
  piano: /^/,
};

export type Family = keyof typeof FAMILY_SOUNDS;
export const FAMILIES = Object.keys(FAMILY_SOUNDS) as Family[];

export function familyOf(instrumentId: string): Family {
  const { musicXmlSound } = instrumentOf(instrumentId);
  return FAMILIES.find((family) => FAMILY_SOUNDS[family].test(musicXmlSound))!;
}

/** No note of the pad's range is more than five semitones from one of these. */
export const SAMPLE_PITCHES = [26, 37, 48, 59, 70, 81, 92, 103] as const;
export type SamplePitch = (typeof SAMPLE_PITCHES)[number];

/** A family's file holds its recordings one after another, each this long. */
export const RECORDING_FRAMES = Math.round(1.6 * SAMPLE_RATE);
const LOOP_SECONDS = 0.8;

/** One family. Mono, at `SAMPLE_RATE`. */
export type Samples = Readonly<Record<SamplePitch, Int16Array>>;

/** The end of a recording, which repeats for as long as a note lasts. It is a whole number of periods. */
export function loopOf(pitch: SamplePitch): { periods: number; frames: number } {
  const hertz = 440 * 2 ** ((pitch - 69) / 12);
  const periods = Math.round(LOOP_SECONDS * hertz);
  return { periods, frames: Math.round((periods * SAMPLE_RATE) / hertz) };
}

/** The nearest recording, and the speed at which it sounds as `midi`. */
export function sampleFor(midi: number): { pitch: SamplePitch; rate: number } {
  const pitch = SAMPLE_PITCHES.reduce((a, b) => (Math.abs(b - midi) < Math.abs(a - midi) ? b : a));
  return { pitch, rate: 2 ** ((midi - pitch) / 12) };
}

/** The recordings for the middle of an instrument's staff, and for above and below it. */
export function usualSamples(instrumentId: string): SamplePitch[] {
  const { defaultClef, transposeSemitones } = instrumentOf(instrumentId);
  const middle = pitchAt(middleLineOf({ clef: defaultClef, octaves: 0 }), 0).midi - transposeSemitones;
  return SAMPLE_PITCHES.slice()
    .sort((a, b) => Math.abs(a - middle) - Math.abs(b - middle))
    .slice(0, 3);
}

const PREVIEW_FRAMES = Math.round(0.6 * SAMPLE_RATE);

/** What the pad plays of a recording. It dies away by itself, as a phone cannot fade a player. */
export function previewOf(recording: Int16Array): Int16Array {
  const sound = recording.slice(0, PREVIEW_FRAMES);
  const fade = PREVIEW_FRAMES / 2;
  for (let left = 0; left < fade; left++) sound[sound.length - 1 - left]! *= left / fade;
  return sound;
}
