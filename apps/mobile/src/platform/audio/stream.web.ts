// Playback in the browser: each chunk is scheduled for the frame on which the last one ends.
import { SAMPLE_RATE } from '@shafu/notation/perform';
import type { SoundStream } from './types';
import { audioContext, fadeOut, openOutput, toAudioBuffer } from './webAudio';

/** Time for the first chunk to reach the audio thread. */
const LEAD_SECONDS = 0.05;

export async function openStream(): Promise<SoundStream> {
  const context = audioContext();
  if (!context) throw new Error('The browser allows no sound yet');
  const output = openOutput(context);
  let firstFrame: number | undefined;
  let frames = 0;
  return {
    append(chunk) {
      const source = new AudioBufferSourceNode(context, { buffer: toAudioBuffer(chunk) });
      source.connect(output);
      firstFrame ??= Math.ceil((context.currentTime + LEAD_SECONDS) * SAMPLE_RATE);
      const when = (firstFrame + frames) / SAMPLE_RATE;
      // A chunk that comes late skips what it has missed, or it would sound over the next.
      source.start(when, Math.max(0, context.currentTime - when));
      frames += chunk.length;
    },
    seconds: () =>
      firstFrame === undefined ? 0 : Math.max(0, context.currentTime - firstFrame / SAMPLE_RATE),
    isHeld: () => context.state !== 'running',
    close: () => fadeOut(output),
  };
}
