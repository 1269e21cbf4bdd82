// The pad's sound in the browser.
import { previewOf, SAMPLE_PITCHES, sampleFor, type Samples } from '@shafu/notation/perform';
import { quietly } from './quietly';
import type { Previewer } from './types';
import { audioContext, fadeOut, openOutput, toAudioBuffer } from './webAudio';

const OPENING_MS = 300;

export function createPreviewer(samples: Samples): Previewer {
  const buffers = new Map(SAMPLE_PITCHES.map((pitch) => [pitch, toAudioBuffer(previewOf(samples[pitch]))]));
  // Opening the context takes several frames, so it is done after the staff is drawn and before the first touch.
  setTimeout(() => quietly(audioContext), OPENING_MS);
  let sounding: GainNode | undefined;

  function silence(): void {
    if (sounding) fadeOut(sounding);
    sounding = undefined;
  }

  return {
    play(midi) {
      const { pitch, rate } = sampleFor(midi);
      const context = audioContext();
      if (!context) return;
      silence();
      sounding = openOutput(context);
      const source = new AudioBufferSourceNode(context, { buffer: buffers.get(pitch), playbackRate: rate });
      source.connect(sounding);
      source.start();
    },
    silence,
    release: silence,
  };
}
