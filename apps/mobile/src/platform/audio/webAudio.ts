// The browser's audio context. expo-audio's web player cannot join chunks, and leaves interrupted plays unhandled.
import { SAMPLE_RATE } from '@shafu/notation/perform';
import { quietly } from './quietly';

const FULL_SCALE = 32_768;
const FADE_SECONDS = 0.005;

let context: AudioContext | undefined;

/** There is none until the page has been touched: browsers allow no sound before that. */
export function audioContext(): AudioContext | undefined {
  if (!navigator.userActivation.hasBeenActive) return undefined;
  // At the samples' own rate, chunks join on a frame and the seam cannot be heard.
  const current = (context ??= new AudioContext({ sampleRate: SAMPLE_RATE }));
  if (current.state !== 'running') quietly(() => current.resume());
  return current;
}

export function toAudioBuffer(sound: Int16Array): AudioBuffer {
  const buffer = new AudioBuffer({ length: sound.length, sampleRate: SAMPLE_RATE });
  const channel = buffer.getChannelData(0);
  for (let frame = 0; frame < sound.length; frame++) channel[frame] = sound[frame]! / FULL_SCALE;
  return buffer;
}

export function openOutput(target: AudioContext): GainNode {
  const output = new GainNode(target);
  output.connect(target.destination);
  return output;
}

/** Cutting a sound off at once would click. */
export function fadeOut(output: GainNode): void {
  output.gain.setTargetAtTime(0, output.context.currentTime, FADE_SECONDS);
}
