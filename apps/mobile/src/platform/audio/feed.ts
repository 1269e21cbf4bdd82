// Keeps a stream a few seconds ahead of what is heard, and reports the place in the score.
import type { Position } from '@shafu/notation/model';
import { createMixer, SAMPLE_RATE, type Rendition, type Samples } from '@shafu/notation/perform';
import type { SoundStream } from './types';

export const STEP_MS = 30;
/** The first chunk is short so that sound starts at once; later ones are longer, for fewer joins. */
const FIRST_CHUNK_FRAMES = SAMPLE_RATE;
const CHUNK_FRAMES = 2 * SAMPLE_RATE;
const AHEAD_FRAMES = 4 * SAMPLE_RATE;
/** How long time may stand still before playback ends. A player can call itself paused between two chunks. */
const HELD_STEPS = 300 / STEP_MS;
const STALLED_STEPS = 3000 / STEP_MS;

/** The result is called every `STEP_MS`. It mixes one chunk at most, and gives the sounding place, or why there is none. */
export function createFeed(
  rendition: Rendition,
  samples: Samples,
  stream: SoundStream,
): () => Position | 'finished' | 'interrupted' {
  const mix = createMixer(rendition.tones, samples, rendition.clicks);
  const total = Math.ceil(rendition.seconds * SAMPLE_RATE);
  let mixed = 0;
  let lastHeard = 0;
  let stillSteps = 0;

  return () => {
    const heard = stream.seconds();
    stillSteps = heard === lastHeard ? stillSteps + 1 : 0;
    lastHeard = heard;
    if (heard >= rendition.seconds - 1 / SAMPLE_RATE) return 'finished';
    if (stillSteps > (heard > 0 && stream.isHeld() ? HELD_STEPS : STALLED_STEPS)) return 'interrupted';
    if (mixed < total && mixed < heard * SAMPLE_RATE + AHEAD_FRAMES) {
      const frames = Math.min(mixed === 0 ? FIRST_CHUNK_FRAMES : CHUNK_FRAMES, total - mixed);
      stream.append(mix(frames));
      mixed += frames;
    }
    return rendition.positionAt(heard);
  };
}
