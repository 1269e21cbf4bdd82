// Keeps the screen on. A browser drops the lock whenever the page is hidden, so it is taken again on each return.
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { keepAwake } from '../../platform/audio/keepAwake';

function watchAppState(changed: () => void): () => void {
  const subscription = AppState.addEventListener('change', changed);
  return () => subscription.remove();
}

export function useStayingAwake(): void {
  const hidden = useSyncExternalStore(watchAppState, () => AppState.currentState === 'background');
  useEffect(() => (hidden ? undefined : keepAwake()), [hidden]);
}
