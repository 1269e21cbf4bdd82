// Android's documents folder is private, so the library is copied into a folder that the user picks.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File } from 'expo-file-system';
import { scoreStore } from '.';
import { inSlices } from '../slices';
import { stampOf, type StoredFile } from './contract';

/** A file that the app made in the folder. Nothing else there is ever touched. */
interface Copy {
  readonly uri: string;
  readonly md5: string | null;
  /** The stamp of the library's file when it was copied. */
  readonly stamp: string;
}

const FOLDER_KEY = 'mirror-folder';
const DECLINED_KEY = 'mirror-declined';
/** Copies are recorded by folder, so picking an earlier folder again finds its copies. */
const copyKey = (folder: string, name: string): string => `mirror-copy\n${folder}\n${name}`;

export async function isMirrorDeclined(): Promise<boolean> {
  return (await AsyncStorage.getItem(DECLINED_KEY)) !== null;
}

export function declineMirror(): Promise<void> {
  return AsyncStorage.setItem(DECLINED_KEY, 'true');
}

export async function mirrorFolderName(): Promise<string | null> {
  const folder = await AsyncStorage.getItem(FOLDER_KEY);
  // A folder at the top of a volume is named like `primary:Scores`.
  return folder && new Directory(folder).name.replace(/^[^:]*:(?=.)/, '');
}

/** Resolves to false if the user backs out, which the picker reports by rejecting. */
export async function pickMirrorFolder(): Promise<boolean> {
  const folder = await Directory.pickDirectoryAsync().catch(() => null);
  if (folder) await AsyncStorage.setItem(FOLDER_KEY, folder.uri);
  return folder !== null;
}

/** A copy that another app has changed is now the user's file, and stays. */
function discard(copy: Copy): void {
  const file = new File(copy.uri);
  if (file.exists && file.md5 === copy.md5) file.delete();
}

/** The system numbers the new file if the name is taken. */
function createCopy(folder: string, stored: StoredFile, bytes: Uint8Array): Copy {
  // With any other type, the system would add that type's extension.
  const file = new Directory(folder).createFile(stored.name, 'application/octet-stream');
  try {
    file.write(bytes);
  } catch (error) {
    file.delete();
    throw error;
  }
  return { uri: file.uri, md5: file.md5, stamp: stampOf(stored) };
}

async function copyInto(folder: string, stored: StoredFile, outdated: Copy | undefined): Promise<void> {
  const bytes = await scoreStore.readBytes(stored.name);
  if (!bytes) return;
  let copy = createCopy(folder, stored, bytes);
  try {
    if (!outdated) return;
    // Here a file can be neither renamed nor safely overwritten, so a numbered copy stands in while its name is freed.
    const standIn = copy;
    discard(outdated);
    copy = createCopy(folder, stored, bytes);
    discard(standIn);
  } finally {
    await AsyncStorage.setItem(copyKey(folder, stored.name), JSON.stringify(copy));
  }
}

/** Brings the folder in step with the library. Whatever fails is still out of step, and is tried next time. */
export async function updateMirror(library: readonly StoredFile[]): Promise<void> {
  const folder = await AsyncStorage.getItem(FOLDER_KEY);
  if (!folder) return;
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(copyKey(folder, '')));
  const records = await AsyncStorage.multiGet(keys);
  const copies = new Map(records.map(([key, json]) => [key, JSON.parse(json!) as Copy]));

  await inSlices(library, async (stored) => {
    const key = copyKey(folder, stored.name);
    const copy = copies.get(key);
    copies.delete(key);
    if (copy?.stamp !== stampOf(stored)) await copyInto(folder, stored, copy);
  });
  for (const [key, orphan] of copies) {
    discard(orphan);
    await AsyncStorage.removeItem(key);
  }
}
