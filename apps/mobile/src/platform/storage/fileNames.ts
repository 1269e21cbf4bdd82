// File names made from titles: safe on every platform, and never one that is taken.
import { storableText } from '@shafu/notation/model';

export const SCORE_EXTENSION = '.musil';

// What file systems forbid, what Android's URI parser rejects, and controls that reorder the shown name.
const UNSAFE = /[\\/:*?"<>|[\]^{}`#%\t\n\r\u007F-\u009F\u202A-\u202E\u2066-\u2069]/g;
/** Leaves room within the usual 255 for a number and any extension. */
const MAX_STEM_BYTES = 200;
const UNTITLED = '無題';

function shortened(text: string): string {
  let kept = '';
  let bytes = 0;
  for (const character of text) {
    // iOS stores names decomposed, which is longer.
    bytes += new TextEncoder().encode(character.normalize('NFD')).length;
    if (bytes > MAX_STEM_BYTES) break;
    kept += character;
  }
  return kept;
}

/** `extension` includes its dot. */
export function safeFileName(title: string, extension: string): string {
  const cleaned = storableText(title).normalize('NFC').replace(UNSAFE, '_');
  const stem = shortened(cleaned.replace(/^[.\s]+/, '')).replace(/[.\s]+$/, '');
  return (stem || UNTITLED) + extension;
}

/** Equal for names that some file system takes as one. */
export function nameKey(name: string): string {
  return name.normalize('NFC').toUpperCase().toLowerCase();
}

export function isScoreName(name: string): boolean {
  return !name.startsWith('.') && name.toLowerCase().endsWith(SCORE_EXTENSION);
}

export function freeScoreName(title: string, taken: readonly string[]): string {
  const keys = new Set(taken.map(nameKey));
  let name = safeFileName(title, SCORE_EXTENSION);
  for (let number = 2; keys.has(nameKey(name)); number++) {
    name = safeFileName(title, ` (${number})${SCORE_EXTENSION}`);
  }
  return name;
}
