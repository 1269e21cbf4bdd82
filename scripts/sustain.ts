// Rebuilds a recorded note from its harmonics, so that it is exactly in tune, speaks at once, and loops without a seam.
// A SoundFont's own notes drift by tens of cents and swell slowly, which would mislead someone checking a copy.
import { loopOf, RECORDING_FRAMES, SAMPLE_RATE, type SamplePitch } from '@shafu/notation/perform';

/** Leaves room to speed up by five semitones without aliasing. */
const HIGHEST_HERTZ = 8000;
/** The harmonics are measured this often. */
const HOP_FRAMES = 64;
/** They are averaged over this many hops to either side, once the attack is over. */
const SMOOTHING_HOPS = 4;
/** A phone's speaker gives little below this, so a low note must be carried by its higher harmonics. */
const SPEAKER_HERTZ = 300;
const TURN = 2 * Math.PI;

export interface Shape {
  /** The loudness at a time before the loop, which keeps the last. */
  level(seconds: number): number;
  /** How far the loop moves on through the recording before it turns back, in seconds. */
  readonly sway: number;
}

/** The strength of the harmonic that turns `step` radians a frame, by Goertzel's recurrence. */
function strengthIn(frames: Float32Array, step: number): number {
  const feedback = 2 * Math.cos(step);
  let last = 0;
  let before = 0;
  for (const value of frames) {
    const next = value + feedback * last - before;
    before = last;
    last = next;
  }
  return Math.hypot(last - before * Math.cos(step), before * Math.sin(step));
}

/** For each hop, the strength of each harmonic. */
function spectraOf(sound: Float32Array, period: number, harmonics: number): number[][] {
  const width = Math.round(period * Math.max(2, Math.round(HOP_FRAMES / period)));
  const measured = Array.from({ length: RECORDING_FRAMES / HOP_FRAMES }, (_, hop) => {
    const windowed = sound
      .subarray(hop * HOP_FRAMES, hop * HOP_FRAMES + width)
      .map((value, frame) => value * (1 - Math.cos((TURN * frame) / width)));
    return Array.from({ length: harmonics }, (__, index) =>
      strengthIn(windowed, (TURN * (index + 1)) / period),
    );
  });
  return measured.map((own, hop) => {
    const reach = Math.min(hop, SMOOTHING_HOPS);
    const near = measured.slice(hop - reach, hop + reach + 1);
    return own.map((_, index) => Math.hypot(...near.map((spectrum) => spectrum[index]!)));
  });
}

/** The harmonics' shares of a note of `hertz`. Their squares add up to 1. */
function voiced([fundamental, ...overtones]: number[], hertz: number): number[] {
  // A note whose fundamental is weak can be taken for the octave above.
  const strengths = [Math.max(fundamental!, 0.8 * Math.max(...overtones)), ...overtones].map(
    (strength, index) => strength / (1 + (SPEAKER_HERTZ / (hertz * (index + 1))) ** 2),
  );
  const total = Math.hypot(...strengths);
  if (!(total > 0)) throw new Error('The recording falls silent');
  return strengths.map((strength) => strength / total);
}

/** A note at `SAMPLE_RATE`, from its first sound. */
export interface Recording {
  readonly sound: Float32Array;
  readonly midi: number;
}

/** The recording's tone colour at `pitch`. The result's RMS follows the shape's level. */
export function sustained(
  { sound, midi }: Recording,
  pitch: SamplePitch,
  { level, sway }: Shape,
): Float32Array {
  const loop = loopOf(pitch);
  const period = loop.frames / loop.periods;
  const loopStart = RECORDING_FRAMES - loop.frames;
  const recordedPeriod = period * 2 ** ((pitch - midi) / 12);
  const harmonics = Math.floor((HIGHEST_HERTZ * Math.min(period, recordedPeriod)) / SAMPLE_RATE);
  const spectra = spectraOf(sound, recordedPeriod, harmonics).map((spectrum) =>
    voiced(spectrum, SAMPLE_RATE / period),
  );
  return Float32Array.from({ length: RECORDING_FRAMES }, (_, frame) => {
    const lead = Math.min(frame, loopStart);
    const swayed = (sway * SAMPLE_RATE * (1 - Math.cos((TURN * (frame - lead)) / loop.frames))) / 2;
    const place = (lead + swayed) / HOP_FRAMES;
    const [before, after] = [spectra[Math.floor(place)]!, spectra[Math.floor(place) + 1]!];
    let value = 0;
    before.forEach((share, index) => {
      // Phases that grow with the square keep the harmonics from piling up into a peak.
      const phase = (TURN * (index + 1) * frame) / period + (Math.PI * index ** 2) / Math.min(harmonics, 23);
      value += (share + (after[index]! - share) * (place % 1)) * Math.sin(phase);
    });
    return Math.SQRT2 * value * level(lead / SAMPLE_RATE);
  });
}
