// Playback on a phone. expo-audio cannot schedule, so each chunk becomes a WAV file at the end of a playlist.
import { encodeWav } from '@shafu/notation/formats/wav';
import { SAMPLE_RATE } from '@shafu/notation/perform';
import { createAudioPlaylist, type AudioPlaylist, type AudioPlaylistStatus } from 'expo-audio';
import { File } from 'expo-file-system';
import { emptiedCacheFolder } from '../cacheFolder';
import { writeWhole } from '../writeWhole';
import { setAudioMode } from './audioMode';
import { quietly } from './quietly';
import type { SoundStream } from './types';

const FOLDER = 'playback';
const STATUS_INTERVAL_MS = 40;

export async function openStream(): Promise<SoundStream> {
  const folder = emptiedCacheFolder(FOLDER);
  await setAudioMode('playback');
  /** The chunks that have not been heard to their end, by their index in the playlist. */
  const queued = new Map<number, { file: File; start: number }>();
  let playlist: AudioPlaylist | undefined;
  let subscription: { remove(): void } | undefined;
  let chunks = 0;
  let appended = 0;
  let heard = 0;
  let finished = 0;
  let held = false;

  function follow(status: AudioPlaylistStatus): void {
    const { currentIndex, currentTime, didJustFinish, playing, isBuffering } = status;
    const current = queued.get(currentIndex);
    if (!current) return;
    // iOS follows the finish with a status whose time is 0.
    if (didJustFinish) finished = appended;
    heard = Math.max(finished, current.start + currentTime);
    held = heard > finished && !playing && !isBuffering;
    // Only the file goes. On iOS, removing a played track rebuilds the queue and restarts the current one.
    for (const [index, { file }] of queued) {
      if (index >= currentIndex) break;
      queued.delete(index);
      quietly(() => file.delete());
    }
  }

  function start(uri: string): void {
    playlist = createAudioPlaylist({ sources: [{ uri }], updateInterval: STATUS_INTERVAL_MS });
    subscription = playlist.addListener('playlistStatusUpdate', follow);
    playlist.play();
  }

  return {
    append(chunk) {
      const file = new File(folder, `${chunks}.wav`);
      writeWhole(file, encodeWav(chunk));
      queued.set(chunks++, { file, start: appended });
      appended += chunk.length / SAMPLE_RATE;
      if (playlist) playlist.add({ uri: file.uri });
      else start(file.uri);
    },
    seconds: () => heard,
    isHeld: () => held,
    close() {
      quietly(() => setAudioMode('entry'));
      if (!playlist) return;
      subscription?.remove();
      playlist.pause();
      // A playlist that is only paused starts again when the app returns to the foreground.
      playlist.destroy();
      playlist.release();
      emptiedCacheFolder(FOLDER);
    },
  };
}
