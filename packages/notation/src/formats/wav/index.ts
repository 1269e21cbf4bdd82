// A score as sound: the edited line, from the top to the end of its last measure.
import { Refusal, type Score } from '../../model';
import {
  createMixer,
  playingOrder,
  SAMPLE_PITCHES,
  SAMPLE_RATE,
  timelineOf,
  tonesOf,
  type SamplePitch,
  type Samples,
} from '../../perform';
import { PERFORM_TEXT } from '../../strings/perform';
import { decodeWav, encodeWav } from './pcm';

export { encodeWav };

const MAX_MINUTES = 180;

export async function readSamples(readFile: (pitch: SamplePitch) => Promise<Uint8Array>): Promise<Samples> {
  const entries = SAMPLE_PITCHES.map(async (pitch) => [pitch, decodeWav(await readFile(pitch))]);
  return Object.fromEntries(await Promise.all(entries));
}

export function writeWav({ measures }: Score, samples: Samples): Uint8Array {
  const timeline = timelineOf(measures, playingOrder(measures));
  const seconds = timeline.at(-1)?.end.seconds ?? 0;
  if (seconds > MAX_MINUTES * 60) throw new Refusal(PERFORM_TEXT.tooLongForWav(MAX_MINUTES));
  return encodeWav(createMixer(tonesOf(timeline), samples)(Math.round(seconds * SAMPLE_RATE)));
}
