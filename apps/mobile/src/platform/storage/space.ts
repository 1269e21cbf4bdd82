// Whether a failure came from a lack of space. A phone's errors have no code for that, so the disk is asked.
import { Paths } from 'expo-file-system';

/** The largest score that the app takes, and a little more. */
const AMPLE_BYTES = 64 * 2 ** 20;

export function isOutOfSpace(_error: unknown): boolean {
  return Paths.availableDiskSpace < AMPLE_BYTES;
}
