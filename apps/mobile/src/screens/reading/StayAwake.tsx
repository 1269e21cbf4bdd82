// Keeps the screen on. A browser drops the lock whenever the page is hidden, so it is taken again on each return.
import { useKeepAwake } from 'expo-keep-awake';
import { useSyncExternalStore, type ReactElement } from 'react';
import { AppState } from 'react-native';

function watchAppState(changed: () => void): () => void {
  const subscription = AppState.addEventListener('change', changed);
  return () => subscription.remove();
}

function Lock(): null {
  // Giving back a lock that the browser refused is an error.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function StayAwake(): ReactElement | null {
  const hidden = useSyncExternalStore(watchAppState, () => AppState.currentState === 'background');
  return hidden ? null : <Lock />;
}
