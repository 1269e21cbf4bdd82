// Writing scores so that nothing is overwritten by surprise.
import { scoreStore } from '.';
import type { StoredFile } from './contract';
import { freeScoreName, nameKey } from './fileNames';
import { contentHash } from './identity';

/** A file as it was when last read or written. Ids inside files are not unique, so the hash tells them apart. */
export interface FileVersion {
  readonly name: string;
  readonly hash: string;
}

/** A score as edited, and the file that it grew from. */
export interface Work {
  readonly file: FileVersion;
  readonly title: string;
  readonly text: string;
  /** Whether it differs from that file. */
  readonly unsaved: boolean;
}

export const utf8 = (text: string): Uint8Array => new TextEncoder().encode(text);

export async function isUnchanged({ name, hash }: FileVersion): Promise<boolean> {
  const bytes = await scoreStore.readBytes(name);
  return bytes !== null && (await contentHash(bytes)) === hash;
}

/** Finds the first of `files` that holds exactly some bytes. However often it is asked, it reads a file once at most. */
export function identicalFinder(
  files: readonly StoredFile[],
): (bytes: Uint8Array) => Promise<FileVersion | null> {
  const unreadBySize = new Map<number, string[]>(files.map(({ size }) => [size, []]));
  for (const { name, size } of files) unreadBySize.get(size)!.push(name);
  const nameByHash = new Map<string, string>();
  return async (bytes) => {
    const unread = unreadBySize.get(bytes.length);
    if (!unread) return null;
    const hash = await contentHash(bytes);
    while (!nameByHash.has(hash)) {
      const name = unread.shift();
      if (name === undefined) return null;
      const stored = await scoreStore.readBytes(name);
      if (stored) nameByHash.set(await contentHash(stored), name);
    }
    return { name: nameByHash.get(hash)!, hash };
  };
}

/** A file that holds exactly these bytes, `preferredName` before any other. */
export async function findIdentical(bytes: Uint8Array, preferredName?: string): Promise<FileVersion | null> {
  const rank = ({ name }: StoredFile): number => (name === preferredName ? 0 : 1);
  return identicalFinder((await scoreStore.list()).sort((a, b) => rank(a) - rank(b)))(bytes);
}

async function takenNames(): Promise<string[]> {
  return (await scoreStore.list()).map(({ name }) => name);
}

async function writeVersion(name: string, bytes: Uint8Array): Promise<FileVersion> {
  const hash = await contentHash(bytes);
  await scoreStore.write(name, bytes);
  return { name, hash };
}

export async function addScoreFile(title: string, bytes: Uint8Array): Promise<FileVersion> {
  return writeVersion(freeScoreName(title, await takenNames()), bytes);
}

/** Writes work into its own file. If that has changed or gone, the work becomes a copy beside it. */
export async function saveWork(work: Work): Promise<{ file: FileVersion; copied: boolean }> {
  if (await isUnchanged(work.file)) {
    const file = work.unsaved ? await writeVersion(work.file.name, utf8(work.text)) : work.file;
    return { file, copied: false };
  }
  // A save that was cut off just before the draft was told of it has already stored these bytes.
  const bytes = utf8(work.text);
  const identical = await findIdentical(bytes, work.file.name);
  return { file: identical ?? (await addScoreFile(work.title, bytes)), copied: !identical };
}

/** Names a file after its title, and returns the name. The title is inside the file, so failing loses nothing. */
export async function nameAfterTitle(name: string, title: string): Promise<string> {
  try {
    const others = (await takenNames()).filter((taken) => taken !== name);
    const wanted = freeScoreName(title, others);
    if (nameKey(wanted) === nameKey(name)) return name;
    await scoreStore.rename(name, wanted);
    return wanted;
  } catch {
    return name;
  }
}
