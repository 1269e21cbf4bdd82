// Many native files as one zip, written and read a little at a time.
import { unzipSync, Zip, ZipDeflate, type UnzipFileInfo } from 'fflate';
import { Refusal } from '../../model';
import { archiveStrings } from '../../strings/archive';
import { checkXmlSize } from '../xml';

export interface ArchivedFile {
  readonly name: string;
  readonly bytes: Uint8Array;
}

const MAX_SCORES = 10_000;
const MAX_UNPACKED_MEGABYTES = 500;
/** Each batch walks the zip's whole directory, and is in memory at once. */
const BATCH_BYTES = 2 ** 21;

/** Throws a Refusal if scores of these sizes are too much for one zip. */
export function checkArchiveSize(sizes: readonly number[]): void {
  if (sizes.length > MAX_SCORES) throw new Refusal(archiveStrings.tooMany(MAX_SCORES));
  if (sizes.reduce((sum, size) => sum + size, 0) > MAX_UNPACKED_MEGABYTES * 2 ** 20)
    throw new Refusal(archiveStrings.tooLarge(MAX_UNPACKED_MEGABYTES));
}

/** `finish` refuses a zip that would be too large to import. */
export function archiveWriter(): { add(file: ArchivedFile): void; finish(): Uint8Array } {
  const chunks: Uint8Array[] = [];
  let length = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
    length += chunk.length;
  });
  return {
    add({ name, bytes }) {
      const entry = new ZipDeflate(name);
      zip.add(entry);
      entry.push(bytes, true);
    },
    finish() {
      zip.end();
      checkXmlSize(length);
      const whole = new Uint8Array(length);
      chunks.reduce((offset, chunk) => (whole.set(chunk, offset), offset + chunk.length), 0);
      return whole;
    },
  };
}

const baseName = (path: string): string => path.replace(/^.*[/\\]/s, '');

/** macOS adds a hidden twin of each file that it zips. */
const isScore = ({ name }: UnzipFileInfo): boolean => /^[^.].*\.musil$/is.test(baseName(name));

/** An entry that is not compressed unpacks to its packed size, whatever it states. */
const sizeOf = ({ size, originalSize }: UnzipFileInfo): number => Math.max(size, originalSize);

/** Empty for what is no zip. */
function directoryOf(archive: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  if (archive[0] !== 0x50 || archive[1] !== 0x4b) return entries;
  try {
    unzipSync(archive, { filter: (entry) => (entries.push(entry), false) });
    return entries;
  } catch {
    throw new Refusal(archiveStrings.broken);
  }
}

function unzipped(archive: Uint8Array, paths: ReadonlySet<string>): ArchivedFile[] {
  try {
    const files = unzipSync(archive, { filter: ({ name }) => paths.has(name) });
    return Object.entries(files).map(([path, bytes]) => ({ name: baseName(path), bytes }));
  } catch {
    throw new Refusal(archiveStrings.broken);
  }
}

function* inBatches(archive: Uint8Array, scores: readonly UnzipFileInfo[]): Generator<ArchivedFile> {
  let paths = new Set<string>();
  let size = 0;
  for (const score of scores) {
    paths.add(score.name);
    size += sizeOf(score);
    if (size < BATCH_BYTES && score !== scores.at(-1)) continue;
    yield* unzipped(archive, paths);
    [paths, size] = [new Set(), 0];
  }
}

/** The native files in a zip, from any of its folders. Null for another file, or a zip that has none. */
export function archivedScores(archive: Uint8Array): Iterable<ArchivedFile> | null {
  const scores = directoryOf(archive).filter(isScore);
  const sizes = scores.map(sizeOf);
  checkArchiveSize(sizes);
  sizes.forEach(checkXmlSize);
  return scores.length > 0 ? inBatches(archive, scores) : null;
}
