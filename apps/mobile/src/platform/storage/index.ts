// The phone's stores: scores in the documents folder, everything else where no file browser shows it.
import { decodeXml } from '@shafu/notation/formats/xml';
import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { inSlices } from '../slices';
import type { PrivateStore, ScoreStore, StoredFile } from './contract';
import { isScoreName } from './fileNames';
import { SafeFolder } from './SafeFolder';

// iOS shows the whole documents folder in Files, and may empty the cache. Android's documents folder is private.
const hidden =
  Platform.OS === 'ios'
    ? new Directory(Paths.document.parentDirectory, 'Library', 'Application Support', 'Work')
    : new Directory(Paths.document, 'work');

const scores = new SafeFolder(Paths.document, new Directory(hidden, 'writing-score'));
const records = new SafeFolder(new Directory(hidden, 'records'), new Directory(hidden, 'writing-record'));

export const scoreStore: ScoreStore = {
  async list() {
    const listed: StoredFile[] = [];
    await inSlices(scores.files(), (file) => {
      // iOS lists names decomposed, and finds a file by either form.
      const name = file.name.normalize('NFC');
      if (!isScoreName(name)) return;
      const { exists, size, modificationTime } = file.info();
      if (exists) listed.push({ name, size: size ?? 0, modifiedAt: modificationTime ?? 0 });
    });
    return listed;
  },
  read: async (name) => decodeXml(scores.file(name).bytesSync()),
  async readBytes(name) {
    const file = scores.file(name);
    return file.exists ? file.bytesSync() : null;
  },
  write: async (name, content) => scores.write(name, content),
  remove: async (name) => scores.remove(name),
  rename: async (from, to) => scores.file(from).moveSync(scores.file(to)),
};

export const privateStore: PrivateStore = {
  keys: async () => records.files().map((file) => file.name),
  async read(key) {
    const file = records.file(key);
    return file.exists ? new TextDecoder().decode(file.bytesSync()) : null;
  },
  write: async (key, text) => records.write(key, text),
  remove: async (key) => records.remove(key),
};
