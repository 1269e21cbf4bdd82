// Playing the open score from the cursor.
import { Refusal, type Position } from '@shafu/notation/model';
import { renditionFrom, type Rendition } from '@shafu/notation/perform';
import { create } from 'zustand';
import { audio } from '../platform/audio';
import { playbackText } from '../strings/playback';
import { showToast } from './dialogs';
import { useEditorStore } from './editor';

interface PlaybackState {
  readonly playing: boolean;
  /** The note or rest that is heard. In an empty measure it is item 0, which does not exist. */
  readonly sounding: Position | null;
}

const STOPPED: PlaybackState = { playing: false, sounding: null };

export const usePlaybackStore = create<PlaybackState>(() => STOPPED);

export function stopPlayback(): void {
  if (usePlaybackStore.getState().playing) audio.stop();
}

function play(rendition: Rendition): void {
  const stopWatching = useEditorStore.subscribe(({ score }, before) => {
    if (score !== before.score) stopPlayback();
  });
  usePlaybackStore.setState({ playing: true });
  audio.playScore(rendition, {
    onPosition(sounding) {
      if (sounding !== usePlaybackStore.getState().sounding) usePlaybackStore.setState({ sounding });
    },
    onEnd(reason) {
      stopWatching();
      usePlaybackStore.setState(STOPPED);
      if (reason === 'failed') showToast('warning', playbackText.failed, playbackText.noAudio);
    },
  });
}

export function togglePlayback(): void {
  if (usePlaybackStore.getState().playing) return stopPlayback();
  const { score, cursor } = useEditorStore.getState();
  try {
    const rendition = score && renditionFrom(score.measures, cursor);
    if (rendition) play(rendition);
    else showToast('info', playbackText.noNotes);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    showToast('error', playbackText.failed, error.message);
  }
}
