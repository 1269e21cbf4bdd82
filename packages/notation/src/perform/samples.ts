// The bundled piano recordings: which pitches they are, and which one serves a note.
export const SAMPLE_RATE = 22_050;

/** No note of the pad's range is more than five semitones from one of these. */
export const SAMPLE_PITCHES = [26, 37, 48, 59, 70, 81, 92, 103] as const;
export type SamplePitch = (typeof SAMPLE_PITCHES)[number];

/** Mono, at `SAMPLE_RATE`. */
export type Samples = Readonly<Record<SamplePitch, Int16Array>>;

/** The nearest recording, and the speed at which it sounds as `midi`. */
export function sampleFor(midi: number): { pitch: SamplePitch; rate: number } {
  const pitch = SAMPLE_PITCHES.reduce((a, b) => (Math.abs(b - midi) < Math.abs(a - midi) ? b : a));
  return { pitch, rate: 2 ** ((midi - pitch) / 12) };
}
