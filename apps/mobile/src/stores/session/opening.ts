// Putting scores into the editor, never at the cost of what was there.
import { startOfMeasure } from '@shafu/notation/edit';
import { readMusil, writeMusil } from '@shafu/notation/formats/musil';
import { storableText, type Cursor, type Score } from '@shafu/notation/model';
import { newDraftId, removeDraft } from '../../platform/storage/drafts';
import { fileTitleOf } from '../../platform/storage/fileNames';
import { claimDraft } from '../../platform/storage/instances';
import { addScoreFile, utf8, type FileVersion } from '../../platform/storage/scoreFiles';
import { storageText } from '../../strings/storage';
import { loadIntoEditor, retitle, unloadEditor, useEditorStore } from '../editor';
import { restoreEntry } from '../editor/kept';
import { refreshLibrary, revealInLibrary } from '../library/listing';
import { dismissRefusedFiles, showRefusedFiles } from '../refusedFiles';
import { goTo } from '../routing';
import { attempt, explanationOf, inOrder, showFailure } from '../fileTasks';
import { cancelQuestions } from '../typedInput';
import { editorGone } from './editorPresence';
import { fileOfDraft, leftoverDrafts, refreshResumableDraft, saveDraftIntoFile } from './recovery';
import { flushDraft, saveOpenScore, saveSession, showSaveFailure, watchEdits } from './saving';
import { asNew, identityOf, readScoreFile } from './scores';
import { openSession, setOpenSession, useSessionStore } from './state';

interface Opening {
  readonly score: Score;
  readonly file: FileVersion;
  /** Where copying left off, unless given. */
  readonly cursor?: Cursor;
  readonly resumed?: { readonly id: string; readonly unsaved: boolean; readonly entry: unknown };
}

/** Ends the open session at once, before anything is awaited. */
async function endSession(draft: 'keep' | 'remove'): Promise<void> {
  const session = openSession();
  setOpenSession(null);
  useSessionStore.setState({ fileName: null, unsaved: false, saveFailed: false });
  if (draft === 'remove' && session) await removeDraft(session.draftId);
  await session?.releaseDraft();
}

/** Saves until no edit has slipped in meanwhile, then hands the editor to `next` in the same breath. */
export async function replaceSession(next: () => void): Promise<void> {
  while (useSessionStore.getState().unsaved) await saveSession();
  const ended = endSession('remove');
  next();
  await ended;
}

/** Closes the editor's score without saving it. Its draft stays, for the resume banner. */
export async function setSessionAside(): Promise<void> {
  await inOrder(async () => {
    await flushDraft();
    await endSession('keep');
    unloadEditor();
  });
  editorGone();
  await refreshResumableDraft();
}

async function beginSession({ score, file, cursor, resumed }: Opening): Promise<void> {
  watchEdits();
  const draftId = resumed?.id ?? newDraftId();
  const releaseDraft = await claimDraft(draftId);
  const unsaved = resumed?.unsaved ?? false;
  try {
    await replaceSession(() => {
      loadIntoEditor(score, cursor);
      if (resumed) restoreEntry(resumed.entry);
      setOpenSession({
        draftId,
        releaseDraft,
        identity: identityOf(score),
        file,
        fileTitle: fileTitleOf(score),
        savedScore: unsaved ? null : score,
        editedAt: resumed ? Date.parse(score.modifiedAt ?? '') || Date.now() : null,
      });
      useSessionStore.setState({ fileName: file.name, unsaved });
    });
  } catch (error) {
    await releaseDraft();
    throw error;
  }
  cancelQuestions();
  dismissRefusedFiles();
  goTo('Editor');
}

/** Saves the open score and every leftover draft. On false the user has been told, and nothing else may open. */
export async function secureWork(): Promise<boolean> {
  try {
    await saveSession();
    for (const draft of await leftoverDrafts()) {
      await saveDraftIntoFile(draft);
      void refreshLibrary();
    }
    return true;
  } catch (error) {
    showSaveFailure(storageText.workNotSaved, error, storageText.otherFileWaits);
    return false;
  }
}

async function open(
  report: (error: unknown) => void,
  prepare: () => Promise<Opening | false>,
): Promise<boolean> {
  const opened = await attempt(async () => {
    const opening = await prepare();
    if (opening) await beginSession(opening);
    return opening !== false;
  }, report);
  // The row that was tapped may be out of date.
  if (!opened) void refreshLibrary();
  await refreshResumableDraft();
  return opened;
}

export function openScoreFile(name: string): Promise<boolean> {
  const report = (error: unknown): void => showRefusedFiles([{ name, cause: explanationOf(error) }]);
  return open(report, async () => (await secureWork()) && readScoreFile(name));
}

export function openNewScore(blank: Score): Promise<boolean> {
  const report = (error: unknown): void => showFailure(storageText.cannotCreate, error);
  return open(report, async () => {
    if (!(await secureWork())) return false;
    const score = asNew(blank);
    const file = await addScoreFile(fileTitleOf(score), utf8(writeMusil(score)));
    revealInLibrary(file.name);
    return { score, file, cursor: startOfMeasure(0) };
  });
}

/** Writes nothing, so it works on a full disk. */
export function resumeDraft(): Promise<boolean> {
  const report = (error: unknown): void => showFailure(storageText.cannotResume, error);
  return open(report, async () => {
    const [draft] = await leftoverDrafts();
    if (!draft) return false;
    const score = readMusil(draft.text);
    const { file, unsaved } = (await fileOfDraft(draft)) ?? { file: draft.file, unsaved: true };
    return { score, file, cursor: draft.cursor, resumed: { id: draft.id, unsaved, entry: draft.entry } };
  });
}

export async function renameOpenScore(title: string): Promise<boolean> {
  if (title !== useEditorStore.getState().score?.title) retitle(storableText(title));
  return saveOpenScore();
}
