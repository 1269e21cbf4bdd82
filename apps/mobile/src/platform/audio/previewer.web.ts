// The pad's sound in the browser.
import { readSamples } from '@shafu/notation/formats/wav';
import { SAMPLE_PITCHES, sampleFor, type SamplePitch } from '@shafu/notation/perform';
import { quietly } from './quietly';
import { readAsset } from './readAsset';
import { PREVIEW_FILES } from './sampleFiles';
import type { Previewer } from './types';
import { audioContext, fadeOut, openOutput, toAudioBuffer } from './webAudio';

const buffers = new Map<SamplePitch, AudioBuffer>();

async function loadBuffers(): Promise<void> {
  const samples = await readSamples((pitch) => readAsset(PREVIEW_FILES[pitch]));
  for (const pitch of SAMPLE_PITCHES) buffers.set(pitch, toAudioBuffer(samples[pitch]));
}

export function createPreviewer(): Previewer {
  if (buffers.size === 0) quietly(loadBuffers);
  // Opening the context takes longer than a frame, so it is not left to the first touch.
  quietly(audioContext);
  let sounding: GainNode | undefined;

  function silence(): void {
    if (sounding) fadeOut(sounding);
    sounding = undefined;
  }

  return {
    play(midi) {
      const { pitch, rate } = sampleFor(midi);
      const buffer = buffers.get(pitch);
      const context = audioContext();
      if (!buffer || !context) return;
      silence();
      sounding = openOutput(context);
      const source = new AudioBufferSourceNode(context, { buffer, playbackRate: rate });
      source.connect(sounding);
      source.start();
    },
    silence,
    release: silence,
  };
}
