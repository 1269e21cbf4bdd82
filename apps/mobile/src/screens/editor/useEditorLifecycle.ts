// What the Editor does on arriving and leaving: readies sound, takes waiting files, and saves before it goes.
import { useFocusEffect, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useDeferredValue, useEffect } from 'react';
import { audio } from '../../platform/audio';
import { useEditorStore } from '../../stores/editor';
import { cancelHold } from '../../stores/editor/pad';
import { watchForSuggestions } from '../../stores/editor/suggestion';
import { stopPlayback } from '../../stores/playback';
import { editorReady, leaveEditor } from '../../stores/session';

export function useEditorLifecycle(): void {
  const open = useEditorStore(({ score }) => score !== null);

  useEffect(() => {
    editorReady();
    return () => audio.release();
  }, []);

  useEffect(() => watchForSuggestions(), []);

  // A new instrument is shown before its sounds are fetched.
  const instrumentId = useDeferredValue(useEditorStore(({ score }) => score?.instrumentId));
  useEffect(() => {
    if (instrumentId !== undefined) audio.prepare(instrumentId);
  }, [instrumentId]);

  useFocusEffect(
    useCallback(
      () => () => {
        cancelHold();
        stopPlayback();
      },
      [],
    ),
  );

  // The back button, Android's included, leaves only once the score is saved or the user has been asked.
  const navigation = useNavigation();
  usePreventRemove(open, ({ data }) => {
    void leaveEditor().then((left) => left && navigation.dispatch(data.action));
  });
}
