// The suggested rest of the measure. It is worked out only once an edit has been drawn.
import {
  enterSuggestion,
  MusicMemory,
  suggest,
  suggestionPoint,
  type Suggestion,
} from '@shafu/notation/edit';
import type { Score } from '@shafu/notation/model';
import { create } from 'zustand';
import { useSettingsStore } from '../settings';
import { editState, useEditorStore } from './document';
import { useEntryStore } from './entry';
import { finishMeasure } from './finishing';
import { useMarksStore } from './marksPending';

/** A long score that has just been opened is taken in by this many measures a frame. */
const MEASURES_A_FRAME = 50;

const memory = new MusicMemory();

/** It holds for `score` only. The next edit leaves it here for a frame, so that its key does not blink. */
export const useSuggestionStore = create<{ suggestion?: Suggestion; score?: Score }>(() => ({}));

const wanted = (): boolean =>
  useSettingsStore.getState().suggestions &&
  !useMarksStore.getState().grace &&
  !useEditorStore.getState().passage;

function currentSuggestion(): Suggestion | undefined {
  const state = editState();
  if (!state || !wanted()) return undefined;
  const { open, locked } = useMarksStore.getState();
  const suggestion = suggest(memory, { ...state, open }, locked);
  return useEntryStore.getState().tieWaits && !suggestion?.tied ? undefined : suggestion;
}

export function pressSuggestion(): void {
  const suggestion = currentSuggestion();
  if (suggestion) finishMeasure((state) => enterSuggestion(state, suggestion), suggestion.first);
}

/** Keeps the store up to date until the function that it gives is called. */
export function watchForSuggestions(): () => void {
  let frame: number | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function refresh(): void {
    frame = undefined;
    const state = editState();
    const at = state && wanted() && suggestionPoint(state);
    const ready = !at || memory.learn(state.score.measures, at.measure, MEASURES_A_FRAME);
    const suggestion = ready ? currentSuggestion() : undefined;
    if (suggestion || useSuggestionStore.getState().suggestion)
      useSuggestionStore.setState({ suggestion, score: state?.score });
    if (!ready) afterFrame();
  }

  function afterFrame(): void {
    frame ??= requestAnimationFrame(() => void (timer = setTimeout(refresh)));
  }

  const stops = [useEditorStore, useEntryStore, useMarksStore, useSettingsStore].map((store) =>
    store.subscribe(afterFrame),
  );
  afterFrame();
  return () => {
    stops.forEach((stop) => stop());
    if (frame !== undefined) cancelAnimationFrame(frame);
    clearTimeout(timer);
    useSuggestionStore.setState({ suggestion: undefined, score: undefined });
  };
}
