// Long loops that leave room for touches and drawing.
import { AppState } from 'react-native';

const SLICE_MS = 12;

export const isInUse = (): boolean => AppState.currentState === 'active';

/** Lets waiting touches and frames through. Timers stall in the background, where none are waiting. */
export async function breathe(): Promise<void> {
  if (isInUse()) await new Promise((resume) => setTimeout(resume));
}

/** A generator that does its own work needs no `visit`. */
export async function inSlices<T>(
  items: Iterable<T>,
  visit?: (item: T) => void | Promise<void>,
): Promise<void> {
  let sliceStart = Date.now();
  for (const item of items) {
    await visit?.(item);
    if (Date.now() - sliceStart < SLICE_MS) continue;
    await breathe();
    sliceStart = Date.now();
  }
}
