// Playing the open score: from the cursor or round a loop, with the listener's click and speed.
import { selecting, type EditState } from '@shafu/notation/edit';
import { eventAt, Refusal, type Position, type Score } from '@shafu/notation/model';
import { renditionFrom, sounds, type PlayedRange, type Rendition } from '@shafu/notation/perform';
import { create } from 'zustand';
import { audio } from '../platform/audio';
import { playbackText } from '../strings/playback';
import { showToast } from './dialogs';
import { editState, moveCursor, useEditorStore } from './editor';
import { useSettingsStore } from './settings';

export const SPEED = { min: 50, max: 150, step: 5, usual: 100 };

/** These last while one score is open. The click and the count-in are settings. */
interface Practice {
  /** In percent of the score's tempo. */
  readonly speed: number;
  readonly loops: boolean;
}

interface PlaybackState extends Practice {
  readonly playing: boolean;
  /** The note or rest that is heard. In an empty measure it is item 0, which does not exist. */
  readonly sounding: Position | null;
  /** The last note heard before Stop. It is offered until the selection or the score changes. */
  readonly stoppedAt: Position | null;
}

const PLAIN: Practice = { speed: SPEED.usual, loops: false };
const STOPPED = { playing: false, sounding: null, stoppedAt: null };

export const usePlaybackStore = create<PlaybackState>(() => ({ ...STOPPED, ...PLAIN }));

/** Where the eye should be: the music that sounds, or the note that Stop offers. */
export const followed = ({ sounding, stoppedAt }: PlaybackState): Position | null => sounding ?? stoppedAt;

export function setPractice(changes: Partial<Practice>): void {
  usePlaybackStore.setState(changes);
}

/** What a loop runs over: the selected passage, or else the cursor's measure. */
export function loopRange({ score, cursor }: EditState): PlayedRange {
  const { passage } = useEditorStore.getState();
  if (passage) return { from: passage.first, to: passage.last };
  const measure = Math.min(cursor.measure, score.measures.length - 1);
  return { from: { measure, item: 0 }, to: { measure, item: Infinity } };
}

export function stopPlayback(): void {
  if (usePlaybackStore.getState().playing) audio.stop();
}

export function selectStoppedNote(): void {
  const { stoppedAt } = usePlaybackStore.getState();
  if (stoppedAt) moveCursor(selecting(stoppedAt));
}

function play({ measures, instrumentId }: Score, rendition: Rendition): void {
  let lastNote: Position | null = null;
  usePlaybackStore.setState({ ...STOPPED, playing: true });
  audio.playScore(rendition, instrumentId, {
    onPosition(sounding) {
      if (sounding === usePlaybackStore.getState().sounding) return;
      const event = eventAt(measures, sounding);
      if (event && sounds(event)) lastNote = sounding;
      usePlaybackStore.setState({ sounding });
    },
    onEnd(reason) {
      const isUnchanged = useEditorStore.getState().score?.measures === measures;
      const wasCut = reason === 'stopped' || reason === 'interrupted';
      usePlaybackStore.setState({ ...STOPPED, stoppedAt: wasCut && isUnchanged ? lastNote : null });
      if (reason === 'failed') showToast('warning', playbackText.failed, playbackText.noAudio);
    },
  });
}

/** The score need not be the editor's. */
export function togglePlaybackOf(score: Score, from: Position, loop?: PlayedRange): void {
  const { playing, speed } = usePlaybackStore.getState();
  if (playing) return stopPlayback();
  const { click, countIn } = useSettingsStore.getState();
  try {
    const rendition = renditionFrom(score.measures, from, {
      click,
      countIn,
      speed: speed / SPEED.usual,
      loop,
    });
    if (rendition) play(score, rendition);
    else showToast('info', playbackText.noNotes, loop && playbackText.emptyLoop);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    showToast('error', playbackText.failed, error.message);
  }
}

export function togglePlayback(): void {
  const state = editState();
  const { loops } = usePlaybackStore.getState();
  const { passage } = useEditorStore.getState();
  if (state)
    togglePlaybackOf(state.score, passage?.first ?? state.cursor, loops ? loopRange(state) : undefined);
}

useEditorStore.subscribe(({ score, cursor, passage, loads }, before) => {
  if (score !== before.score) stopPlayback();
  if (loads !== before.loads) setPractice(PLAIN);
  const movedOn = score !== before.score || cursor !== before.cursor || passage !== before.passage;
  if (movedOn && usePlaybackStore.getState().stoppedAt) usePlaybackStore.setState({ stoppedAt: null });
});
