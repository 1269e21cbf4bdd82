// Folders on a phone for files that are needed only for a moment.
import { Directory, Paths } from 'expo-file-system';

/** Deletes whatever the last use, or a crash, left there. */
export function emptiedCacheFolder(name: string): Directory {
  const folder = new Directory(Paths.cache, name);
  folder.create({ idempotent: true });
  for (const entry of folder.list()) entry.delete();
  return folder;
}
