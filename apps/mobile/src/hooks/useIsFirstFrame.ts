// Lets a screen show what matters at once. The rest follows in slices that hold up no touch.
import { useDeferredValue } from 'react';

export function useIsFirstFrame(): boolean {
  return useDeferredValue(false, true);
}
