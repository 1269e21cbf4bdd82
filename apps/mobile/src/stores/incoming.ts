// Files from outside, opened one at a time in the order they came.
import { detectFile } from '@shafu/notation/formats/detect';
import { readMusil } from '@shafu/notation/formats/musil';
import { checkXmlSize, decodeXml } from '@shafu/notation/formats/xml';
import { listenForFiles } from '../platform/incoming';
import type { IncomingFile } from '../platform/incoming/contract';
import { addScoreFile, findIdentical } from '../platform/storage/scoreFiles';
import { storageText } from '../strings/storage';
import { useEditorStore } from './editor';
import { importMusicXml } from './importing/musicXml';
import { refreshLibrary } from './library/listing';
import { goTo } from './routing';
import { bringUpEditor, editorGone } from './session/editorPresence';
import { openScoreFile, secureWork } from './session/opening';
import { useSessionStore } from './session/state';
import { coalesced, inTurn, showFailure } from './turns';

interface Arrival {
  readonly file: IncomingFile;
  /** Null if it could not be read, which the user has been told. */
  readonly bytes: Promise<Uint8Array | null>;
}

const waiting: Arrival[] = [];

async function readWithinLimit(file: IncomingFile): Promise<Uint8Array | null> {
  try {
    checkXmlSize(file.size());
    return await file.bytes();
  } catch (error) {
    showFailure(storageText.cannotOpen, error, storageText.cannotRead);
    return null;
  }
}

/** The library's name for these bytes, or null while earlier work cannot be saved. */
async function addToLibrary(title: string, bytes: Uint8Array): Promise<string | null> {
  // Looked for first, as saving a draft may change the very file that was shared.
  const identical = await findIdentical(bytes);
  if (!(await secureWork())) return null;
  return (identical ?? (await addScoreFile(title, bytes))).name;
}

/** False if the file must go on waiting. */
async function openArrival(fileName: string, bytes: Uint8Array): Promise<boolean> {
  const { format, text } = detectFile(bytes);
  if (format === 'musicxml') return importMusicXml(text, fileName).then(() => true);
  // Read from the bytes that are kept, so that a zipped native file is refused and not stored.
  const { title } = readMusil(decodeXml(bytes));
  const name = await inTurn(() => addToLibrary(title, bytes));
  if (name === null) return false;
  void refreshLibrary();
  await bringUpEditor();
  if (!(await openScoreFile(name)) && !useEditorStore.getState().score) {
    editorGone();
    goTo('Library');
  }
  return true;
}

export const openWaitingFiles = coalesced(async () => {
  for (let next = waiting[0]; next; next = waiting[0]) {
    try {
      const bytes = await next.bytes;
      if (bytes && !(await openArrival(next.file.name, bytes))) return;
    } catch (error) {
      showFailure(storageText.cannotOpen, error);
    }
    waiting.shift();
    next.file.release();
  }
});

export function receiveFile(file: IncomingFile): Promise<void> {
  // Read at once: the right to read a shared file may not outlast the wait.
  waiting.push({ file, bytes: readWithinLimit(file) });
  return openWaitingFiles();
}

export function watchIncomingFiles(): void {
  listenForFiles((file) => void receiveFile(file));
  useSessionStore.subscribe((now, before) => {
    const savedAtLast = before.saveFailed && !now.saveFailed && now.fileName !== null;
    const draftDealtWith = before.draft !== null && now.draft === null;
    if (savedAtLast || draftDealtWith) void openWaitingFiles();
  });
}
