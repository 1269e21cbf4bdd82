// Writing a file on a phone so that a cut-off result never passes for a whole one.
import type { File } from 'expo-file-system';

/** On a nearly full disk Android stores some of the bytes and reports nothing. Text is written whole, or throws. */
export function writeWhole(file: File, content: string | Uint8Array): void {
  file.write(content);
  if (typeof content !== 'string' && file.size !== content.length) {
    throw new Error(`Only ${file.size} of ${content.length} bytes were written`);
  }
}
