// The start of the current day, read again whenever the app returns to the front.
import dayjs from 'dayjs';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function onReturning(notify: () => void): () => void {
  const subscription = AppState.addEventListener('change', notify);
  return () => subscription.remove();
}

export function useToday(): number {
  return useSyncExternalStore(onReturning, () => dayjs().startOf('day').valueOf());
}
