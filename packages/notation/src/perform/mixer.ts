// Turns tones into sound, a stretch at a time. The line is single, so each tone is over before the next.
import { MAX_VELOCITY } from './dynamics';
import { SAMPLE_RATE, sampleFor, type Samples } from './samples';
import { velocityWithin, type Tone } from './tones';

/** A breath between notes keeps repeated ones apart, and the fade before it avoids a click. */
const BREATH_FRAMES = 0.004 * SAMPLE_RATE;
const FADE_FRAMES = 0.02 * SAMPLE_RATE;
/** A swell's gain is renewed this often, which is too often to hear. */
const SWELL_FRAMES = 32;

const gainOf = (velocity: number): number => (velocity / MAX_VELOCITY) ** 1.5;

/** Writes the part of `tone` that falls in `out`, which starts at frame `offset`. */
function sound(tone: Tone, samples: Samples, out: Int16Array, offset: number): void {
  const { pitch, rate } = sampleFor(tone.midi);
  const recording = samples[pitch];
  const start = Math.round(tone.start.seconds * SAMPLE_RATE);
  const written = (tone.end.seconds - tone.start.seconds) * SAMPLE_RATE;
  const held = tone.held < 1 ? written * tone.held : written - Math.min(BREATH_FRAMES, written / 8);
  const length = Math.floor(Math.min(held, (recording.length - 1) / rate));
  const fade = Math.min(FADE_FRAMES, length / 4);
  let gain = gainOf(tone.velocity);

  const stop = Math.min(length, offset + out.length - start);
  const first = Math.max(0, offset - start);
  for (let frame = first; frame < stop; frame++) {
    if (tone.swell && (frame === first || frame % SWELL_FRAMES === 0))
      gain = gainOf(velocityWithin(tone.swell, (frame - (frame % SWELL_FRAMES)) / written));
    const place = frame * rate;
    const whole = place | 0;
    const before = recording[whole]!;
    const value = (before + (recording[whole + 1]! - before) * (place - whole)) * gain;
    const left = length - frame;
    out[start - offset + frame] = left < fade ? (value * left) / fade : value;
  }
}

/** Each call of the result gives the next `frames` of mono sound. How it is cut up does not change it. */
export function createMixer(
  tones: Iterator<Tone>,
  samples: Samples,
): (frames: number) => Int16Array<ArrayBuffer> {
  let offset = 0;
  let pending = tones.next();
  return (frames) => {
    const out = new Int16Array(frames);
    for (; !pending.done; pending = tones.next()) {
      sound(pending.value, samples, out, offset);
      if (pending.value.end.seconds * SAMPLE_RATE > offset + frames) break;
    }
    offset += frames;
    return out;
  };
}
