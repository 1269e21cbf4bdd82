// Keeps a stream a few seconds ahead of what is heard, and reports the place in the score.
import type { Position } from '@shafu/notation/model';
import { createMixer, SAMPLE_RATE, type Rendition, type Samples } from '@shafu/notation/perform';
import type { SoundStream } from './types';

export const STEP_MS = 30;
/** The first chunk is short so that sound starts at once; later ones are longer, for fewer joins. */
const FIRST_CHUNK_FRAMES = SAMPLE_RATE;
const CHUNK_FRAMES = 2 * SAMPLE_RATE;
const AHEAD_FRAMES = 4 * SAMPLE_RATE;
/** A player that a call or an unplugged headset has paused says nothing: its time just stands still. */
const STALLED_STEPS = 3000 / STEP_MS;

/** The result is called every `STEP_MS`. It mixes one chunk at most, and gives the sounding place or, at the end, nothing. */
export function createFeed(
  rendition: Rendition,
  samples: Samples,
  stream: SoundStream,
): () => Position | undefined {
  const mix = createMixer(rendition.tones, samples);
  const total = Math.ceil(rendition.seconds * SAMPLE_RATE);
  let mixed = 0;
  let lastHeard = 0;
  let stillSteps = 0;

  return () => {
    const heard = stream.seconds();
    stillSteps = heard === lastHeard ? stillSteps + 1 : 0;
    lastHeard = heard;
    if (heard >= rendition.seconds - 1 / SAMPLE_RATE || stillSteps > STALLED_STEPS) return undefined;
    if (mixed < total && mixed < heard * SAMPLE_RATE + AHEAD_FRAMES) {
      const frames = Math.min(mixed === 0 ? FIRST_CHUNK_FRAMES : CHUNK_FRAMES, total - mixed);
      stream.append(mix(frames));
      mixed += frames;
    }
    return rendition.positionAt(heard);
  };
}
