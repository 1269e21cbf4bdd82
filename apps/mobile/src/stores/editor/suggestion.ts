// The suggested rest of the measure. It is worked out in the pause after an edit, so that no touch waits for it.
import {
  enterSuggestion,
  MusicMemory,
  suggest,
  suggestionPoint,
  type Suggestion,
} from '@shafu/notation/edit';
import type { Score } from '@shafu/notation/model';
import debounce from 'lodash.debounce';
import { create } from 'zustand';
import { useSettingsStore } from '../settings';
import { editState, useEditorStore } from './document';
import { isHeld, useEntryStore, useHoldStore } from './entry';
import { finishMeasure } from './finishing';
import { useMarksStore } from './marksPending';

/** Long enough for an edit to be drawn, and too short to be seen. */
const PAUSE_MS = 50;
/** A long score that has just been opened is taken in by this many measures a pause. */
const MEASURES_AT_ONCE = 60;

const memory = new MusicMemory();

/** It holds for `score` only. The next edit leaves it here for a moment, so that its key does not blink. */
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
  const refreshAtPause = debounce(() => {
    if (isHeld()) return;
    const state = editState();
    const at = state && wanted() && suggestionPoint(state);
    const ready = !at || memory.learn(state.score.measures, at.measure, MEASURES_AT_ONCE);
    const suggestion = ready ? currentSuggestion() : undefined;
    if (suggestion || useSuggestionStore.getState().suggestion)
      useSuggestionStore.setState({ suggestion, score: state?.score });
    if (!ready) refreshAtPause();
  }, PAUSE_MS);

  const stops = [useEditorStore, useEntryStore, useHoldStore, useMarksStore, useSettingsStore].map((store) =>
    store.subscribe(() => refreshAtPause()),
  );
  refreshAtPause();
  return () => {
    stops.forEach((stop) => stop());
    refreshAtPause.cancel();
    useSuggestionStore.setState({ suggestion: undefined, score: undefined });
  };
}
