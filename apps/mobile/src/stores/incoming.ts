// Files from outside, opened one at a time in the order they came.
import { archivedScores } from '@shafu/notation/formats/archive';
import { detectFile } from '@shafu/notation/formats/detect';
import { readMusil } from '@shafu/notation/formats/musil';
import { checkXmlSize, decodeXml } from '@shafu/notation/formats/xml';
import { Refusal } from '@shafu/notation/model';
import { listenForFiles } from '../platform/incoming';
import type { IncomingFile } from '../platform/incoming/contract';
import { fileTitleOf } from '../platform/storage/fileNames';
import { addScoreFile, findIdentical } from '../platform/storage/scoreFiles';
import { storageText } from '../strings/storage';
import { clearToast, showToast, useDialogStore } from './dialogs';
import { useEditorStore } from './editor';
import { coalesced, explanationOf, inOrder } from './fileTasks';
import { importMusicXml } from './importing/musicXml';
import { importArchive } from './library/archive';
import { revealInLibrary } from './library/listing';
import { dismissRefusedFiles, showRefusedFiles, type RefusedFile } from './refusedFiles';
import { goTo } from './routing';
import { bringUpEditor, editorGone } from './session/editorPresence';
import { openScoreFile, secureWork } from './session/opening';
import { useSessionStore } from './session/state';
import { cancelQuestions, hasTypedInput, onTypedInputGone } from './typedInput';

interface Arrival {
  readonly file: IncomingFile;
  readonly content: Promise<Uint8Array | Refusal>;
}

const waiting: Arrival[] = [];
/** Told once the files that came with them are dealt with, since opening one clears the message. */
const refused: RefusedFile[] = [];
let isImporting = false;

async function readWithinLimit(file: IncomingFile): Promise<Uint8Array | Refusal> {
  try {
    checkXmlSize(file.size());
    return await file.bytes();
  } catch (error) {
    return error instanceof Refusal ? error : new Refusal(storageText.cannotRead);
  }
}

function sayThatItWaits({ name }: IncomingFile): void {
  showToast('info', storageText.fileWaits, storageText.fileWaitsDetail(name));
}

/** The library's name for the file, or null while earlier work cannot be saved. */
async function addToLibrary(file: IncomingFile, title: string, bytes: Uint8Array): Promise<string | null> {
  // Saved first: a score with edits is no longer the same as the file that it was imported from.
  if (!(await secureWork())) return null;
  return file.nameInLibrary ?? ((await findIdentical(bytes)) ?? (await addScoreFile(title, bytes))).name;
}

async function showImportSheet(text: string, { name }: IncomingFile): Promise<void> {
  cancelQuestions();
  dismissRefusedFiles();
  showRefusedFiles(refused.splice(0));
  isImporting = true;
  await importMusicXml(text, name).finally(() => (isImporting = false));
}

/** False if the file must go on waiting. */
async function openArrival(file: IncomingFile, bytes: Uint8Array): Promise<boolean> {
  const archived = archivedScores(bytes);
  if (archived) return importArchive(archived).then(() => true);
  const { format, text } = detectFile(bytes);
  // Read from the bytes that are kept, so that a native file inside an .mxl is refused and not stored.
  const score = format === 'musil' && readMusil(decodeXml(bytes));
  if (hasTypedInput()) {
    sayThatItWaits(file);
    return false;
  }
  if (useDialogStore.getState().toast?.title === storageText.fileWaits) clearToast();
  if (!score) return showImportSheet(text, file).then(() => true);
  const name = await inOrder(() => addToLibrary(file, fileTitleOf(score), bytes));
  if (name === null) return false;
  revealInLibrary(name);
  cancelQuestions();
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
      const content = await next.content;
      if (content instanceof Refusal) throw content;
      if (!(await openArrival(next.file, content))) return;
    } catch (error) {
      refused.push({ name: next.file.name, cause: explanationOf(error) });
    }
    waiting.shift();
    next.file.release();
  }
  showRefusedFiles(refused.splice(0));
});

export function receiveFile(file: IncomingFile): Promise<void> {
  // Read at once: the right to read a shared file may not outlast the wait.
  waiting.push({ file, content: readWithinLimit(file) });
  if (isImporting) sayThatItWaits(file);
  return openWaitingFiles();
}

export function watchIncomingFiles(): void {
  listenForFiles((file) => void receiveFile(file));
  onTypedInputGone(() => void openWaitingFiles());
  useSessionStore.subscribe((now, before) => {
    const savedAtLast = before.saveFailed && !now.saveFailed && now.fileName !== null;
    const draftDealtWith = before.draft !== null && now.draft === null;
    if (savedAtLast || draftDealtWith) void openWaitingFiles();
  });
}
