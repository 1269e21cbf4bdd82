// A score as sound: the edited line, from the top to the end of its last measure.
import { Refusal, type Score } from '../../model';
import {
  createMixer,
  playingOrder,
  RECORDING_FRAMES,
  SAMPLE_PITCHES,
  SAMPLE_RATE,
  timelineOf,
  tonesOf,
  type Samples,
} from '../../perform';
import { PERFORM_TEXT } from '../../strings/perform';
import { decodeWav, encodeWav } from './pcm';

export { encodeWav };

const MAX_MINUTES = 180;

/** A family's recordings, from its bundled file. */
export function readSamples(file: Uint8Array): Samples {
  const sound = decodeWav(file);
  if (sound.length !== SAMPLE_PITCHES.length * RECORDING_FRAMES) throw new Error('Not a file of samples');
  return Object.fromEntries(
    SAMPLE_PITCHES.map((pitch, index) => [
      pitch,
      sound.subarray(index * RECORDING_FRAMES, (index + 1) * RECORDING_FRAMES),
    ]),
  ) as Samples;
}

export function writeWav({ measures }: Score, samples: Samples): Uint8Array {
  const timeline = timelineOf(measures, playingOrder(measures));
  const seconds = timeline.at(-1)?.end.seconds ?? 0;
  if (seconds > MAX_MINUTES * 60) throw new Refusal(PERFORM_TEXT.tooLongForWav(MAX_MINUTES));
  return encodeWav(createMixer(tonesOf(timeline), samples)(Math.round(seconds * SAMPLE_RATE)));
}
