// The pad's sound on a phone: a player for each recording that is in use.
import { encodeWav } from '@shafu/notation/formats/wav';
import { previewOf, SAMPLE_RATE, sampleFor, type SamplePitch, type Samples } from '@shafu/notation/perform';
import { File } from 'expo-file-system';
import { emptiedCacheFolder } from '../cacheFolder';
import { writeWhole } from '../writeWhole';
import { setAudioMode } from './audioMode';
import { quietly } from './quietly';
import type { Previewer } from './types';
import { createVoice, type Voice } from './voice';

const SILENT_FRAMES = SAMPLE_RATE / 10;
/** Making a player waits for Android's main thread, so they are made one at a time, once the screen is drawn. */
const LOADING_GAP_MS = 150;

export function createPreviewer(samples: Samples, likely: readonly SamplePitch[]): Previewer {
  quietly(() => setAudioMode('entry'));
  const folder = emptiedCacheFolder('previews');
  const voices = new Map<SamplePitch, Voice>();
  let sounding: Voice | undefined;

  function voiceFor(pitch: SamplePitch): Voice {
    if (!voices.has(pitch)) {
      const note = previewOf(samples[pitch]);
      const sound = new Int16Array(note.length + SILENT_FRAMES);
      sound.set(note);
      const file = new File(folder, `${pitch}.wav`);
      writeWhole(file, encodeWav(sound));
      voices.set(pitch, createVoice(file.uri, (note.length + SILENT_FRAMES / 2) / SAMPLE_RATE));
    }
    return voices.get(pitch)!;
  }

  const loading = likely.map((pitch, turn) =>
    setTimeout(() => quietly(() => voiceFor(pitch)), (turn + 1) * LOADING_GAP_MS),
  );

  function silence(): void {
    sounding?.hush();
    sounding = undefined;
  }

  return {
    play(midi) {
      const { pitch, rate } = sampleFor(midi);
      if (sounding !== voices.get(pitch)) silence();
      sounding = voiceFor(pitch);
      sounding.sound(rate);
    },
    silence,
    interrupted: () => voices.forEach((voice) => voice.interrupted()),
    release() {
      loading.forEach(clearTimeout);
      quietly(silence);
      voices.forEach((voice) => voice.release());
    },
  };
}
