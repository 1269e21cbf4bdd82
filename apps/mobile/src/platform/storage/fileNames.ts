// File names made from titles: safe on every platform, and never one that is taken.
import { storableText, type Score } from '@shafu/notation/model';

export const SCORE_EXTENSION = '.musil';

// What file systems forbid, what Android's URI parser rejects, and controls that reorder the shown name.
const UNSAFE = /[\\/:*?"<>|[\]^{}`#%\t\n\r\u007F-\u009F\u202A-\u202E\u2066-\u2069]/g;
/** Leaves room within the usual 255 for a number and any extension. */
const MAX_STEM_BYTES = 200;
const UNTITLED = '無題';

/** iOS stores names decomposed, which is longer. */
const byteLength = (text: string): number => new TextEncoder().encode(text.normalize('NFD')).length;

function shortened(text: string, maxBytes: number): string {
  let kept = '';
  let bytes = 0;
  for (const character of text) {
    bytes += byteLength(character);
    if (bytes > maxBytes) break;
    kept += character;
  }
  return kept;
}

/** What a score's files are named after. A long title gives way to the part's name, which tells the parts apart. */
export function fileTitleOf({ title, partName }: Pick<Score, 'title' | 'partName'>): string {
  if (!partName) return title;
  const part = `（${shortened(partName, MAX_STEM_BYTES / 2)}）`;
  return shortened(title, MAX_STEM_BYTES - byteLength(part)) + part;
}

/** `extension` includes its dot. */
export function safeFileName(title: string, extension: string): string {
  const cleaned = storableText(title).normalize('NFC').replace(UNSAFE, '_');
  const stem = shortened(cleaned.replace(/^[.\s]+/, ''), MAX_STEM_BYTES).replace(/[.\s]+$/, '');
  return (stem || UNTITLED) + extension;
}

/** Equal for names that some file system takes as one. */
export function nameKey(name: string): string {
  return name.normalize('NFC').toUpperCase().toLowerCase();
}

export function isScoreName(name: string): boolean {
  return !name.startsWith('.') && name.toLowerCase().endsWith(SCORE_EXTENSION);
}

export const titleInName = (name: string): string => name.slice(0, -SCORE_EXTENSION.length);

/** Gives each title a name that is not taken, and that it has not given before. */
export function scoreNamer(taken: readonly string[]): (title: string) => string {
  const keys = new Set(taken.map(nameKey));
  return (title) => {
    const stem = safeFileName(title, '');
    let name = stem + SCORE_EXTENSION;
    for (let number = 2; keys.has(nameKey(name)); number++) name = `${stem} (${number})${SCORE_EXTENSION}`;
    keys.add(nameKey(name));
    return name;
  };
}

export const freeScoreName = (title: string, taken: readonly string[]): string => scoreNamer(taken)(title);
