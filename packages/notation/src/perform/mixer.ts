// Turns tones and clicks into sound, a stretch at a time. The line is single, so each tone is over before the next.
import type { Accent, Click } from './clicks';
import { MAX_VELOCITY } from './dynamics';
import { loopOf, SAMPLE_RATE, sampleFor, type Samples } from './samples';
import { velocityWithin, type Tone } from './tones';

/** A breath between notes keeps repeated ones apart, and the fade before it avoids a click. */
const BREATH_FRAMES = 0.004 * SAMPLE_RATE;
const FADE_FRAMES = 0.02 * SAMPLE_RATE;
/** A swell's gain is renewed this often, which is too often to hear. */
const SWELL_FRAMES = 32;

const CLICK_FRAMES = Math.round(0.03 * SAMPLE_RATE);
/** The stronger beat is higher and louder. The loudest note leaves room for any of them. */
const CLICK_SOUNDS: Record<Accent, { hertz: number; peak: number }> = {
  bar: { hertz: 2000, peak: 11_000 },
  group: { hertz: 1500, peak: 9000 },
  beat: { hertz: 1200, peak: 7000 },
};

const gainOf = (velocity: number): number => (velocity / MAX_VELOCITY) ** 1.5;

/** Writes the part of `tone` that falls in `out`, which starts at frame `offset`. */
function sound(tone: Tone, samples: Samples, out: Int16Array, offset: number): void {
  const { pitch, rate } = sampleFor(tone.midi);
  const recording = samples[pitch];
  const start = Math.round(tone.start.seconds * SAMPLE_RATE);
  const written = (tone.end.seconds - tone.start.seconds) * SAMPLE_RATE;
  const held = tone.held < 1 ? written * tone.held : written - Math.min(BREATH_FRAMES, written / 8);
  const length = Math.floor(held);
  const loop = loopOf(pitch).frames;
  const loopStart = recording.length - loop;
  const fade = Math.min(FADE_FRAMES, length / 4);
  let gain = gainOf(tone.velocity);

  const stop = Math.min(length, offset + out.length - start);
  const first = Math.max(0, offset - start);
  for (let frame = first; frame < stop; frame++) {
    if (tone.swell && (frame === first || frame % SWELL_FRAMES === 0))
      gain = gainOf(velocityWithin(tone.swell, (frame - (frame % SWELL_FRAMES)) / written));
    const run = frame * rate;
    const place = run < recording.length ? run : loopStart + ((run - loopStart) % loop);
    const whole = place | 0;
    const before = recording[whole]!;
    const after = recording[whole + 1 < recording.length ? whole + 1 : loopStart]!;
    const value = (before + (after - before) * (place - whole)) * gain;
    const left = length - frame;
    out[start - offset + frame] = left < fade ? (value * left) / fade : value;
  }
}

/** Adds the part of a click that falls in `out`. */
function strike({ seconds, accent }: Click, out: Int16Array, offset: number): void {
  const { hertz, peak } = CLICK_SOUNDS[accent];
  const start = Math.round(seconds * SAMPLE_RATE) - offset;
  for (let frame = Math.max(0, -start); frame < Math.min(CLICK_FRAMES, out.length - start); frame++)
    out[start + frame]! +=
      peak * (1 - frame / CLICK_FRAMES) ** 3 * Math.sin((2 * Math.PI * hertz * frame) / SAMPLE_RATE);
}

/** Each call of the result gives the next `frames` of mono sound. How it is cut up does not change it. */
export function createMixer(
  tones: Iterator<Tone>,
  samples: Samples,
  clicks: Iterator<Click> = [].values(),
): (frames: number) => Int16Array<ArrayBuffer> {
  let offset = 0;
  let tone = tones.next();
  let click = clicks.next();
  return (frames) => {
    const out = new Int16Array(frames);
    for (; !tone.done; tone = tones.next()) {
      sound(tone.value, samples, out, offset);
      if (tone.value.end.seconds * SAMPLE_RATE > offset + frames) break;
    }
    for (; !click.done; click = clicks.next()) {
      strike(click.value, out, offset);
      if (click.value.seconds * SAMPLE_RATE + CLICK_FRAMES > offset + frames) break;
    }
    offset += frames;
    return out;
  };
}
