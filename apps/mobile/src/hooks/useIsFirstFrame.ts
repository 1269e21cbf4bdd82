// Lets a long sheet show its top at once. What lies out of sight follows in slices that hold up no touch.
import { useDeferredValue } from 'react';

export function useIsFirstFrame(): boolean {
  return useDeferredValue(false, true);
}
