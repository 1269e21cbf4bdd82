// Putting scores into the editor and taking them out, never at the cost of what was there.
import { startOfMeasure } from '@shafu/notation/edit';
import { writeMusil } from '@shafu/notation/formats/musil';
import { storableText, type Cursor, type Score } from '@shafu/notation/model';
import { newDraftId, removeDraft } from '../../platform/storage/drafts';
import { claimDraft } from '../../platform/storage/instances';
import { addScoreFile, utf8, type FileVersion } from '../../platform/storage/scoreFiles';
import { storageText } from '../../strings/storage';
import { confirm } from '../dialogs';
import { loadIntoEditor, retitle, unloadEditor, useEditorStore } from '../editor';
import { refreshLibrary } from '../library/listing';
import { offerMirrorOnce } from '../mirror';
import { goTo } from '../routing';
import { attempt, inTurn, showFailure } from '../turns';
import { editorGone } from './editorPresence';
import {
  fileOfDraft,
  leftoverDrafts,
  refreshResumableDraft,
  saveDraftIntoFile,
  scoreOfDraft,
} from './recovery';
import { flushDraft, saveOpenScore, saveSession } from './saving';
import { asNew, identityOf, readScoreFile } from './scores';
import { current, useSessionStore } from './state';

interface Opening {
  readonly score: Score;
  readonly file: FileVersion;
  /** Where copying left off, unless given. */
  readonly cursor?: Cursor;
  readonly resumed?: { readonly id: string; readonly unsaved: boolean };
}

/** Ends the open session at once, before anything is awaited. */
async function endSession(draft: 'keep' | 'remove'): Promise<void> {
  const { session } = current;
  current.session = null;
  useSessionStore.setState({ fileName: null, unsaved: false, saveFailed: false });
  if (draft === 'remove' && session) await removeDraft(session.draftId);
  await session?.releaseDraft();
}

/** Saves until no edit has slipped in meanwhile, then hands the editor to `next` in the same breath. */
async function replaceSession(next: () => void): Promise<void> {
  while (useSessionStore.getState().unsaved) await saveSession();
  const ended = endSession('remove');
  next();
  await ended;
}

async function beginSession({ score, file, cursor, resumed }: Opening): Promise<void> {
  const draftId = resumed?.id ?? newDraftId();
  const releaseDraft = await claimDraft(draftId);
  const unsaved = resumed?.unsaved ?? false;
  try {
    await replaceSession(() => {
      loadIntoEditor(score, cursor);
      current.session = {
        draftId,
        releaseDraft,
        identity: identityOf(score),
        file,
        fileTitle: score.title,
        savedScore: unsaved ? null : score,
        editedAt: resumed ? Date.parse(score.modifiedAt ?? '') || Date.now() : null,
      };
      useSessionStore.setState({ fileName: file.name, unsaved });
    });
  } catch (error) {
    await releaseDraft();
    throw error;
  }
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
    showFailure(storageText.workNotSaved, error, storageText.otherFileWaits);
    return false;
  }
}

async function open(failureTitle: string, prepare: () => Promise<Opening | false>): Promise<boolean> {
  const opened = await attempt(failureTitle, async () => {
    const opening = await prepare();
    if (opening) await beginSession(opening);
    return opening !== false;
  });
  // The row that was tapped may be out of date.
  if (!opened) void refreshLibrary();
  await refreshResumableDraft();
  return opened;
}

export function openScoreFile(name: string): Promise<boolean> {
  return open(storageText.cannotOpen, async () => (await secureWork()) && readScoreFile(name));
}

export function openNewScore(blank: Score): Promise<boolean> {
  return open(storageText.cannotCreate, async () => {
    if (!(await secureWork())) return false;
    const score = asNew(blank);
    const file = await addScoreFile(score.title, utf8(writeMusil(score)));
    void refreshLibrary();
    return { score, file, cursor: startOfMeasure(0) };
  });
}

/** Writes nothing, so it works on a full disk. */
export function resumeDraft(): Promise<boolean> {
  return open(storageText.cannotResume, async () => {
    const [draft] = await leftoverDrafts();
    if (!draft) return false;
    const score = await scoreOfDraft(draft);
    if (!score) return readScoreFile(draft.file.name);
    const { file, unsaved } = (await fileOfDraft(draft)) ?? { file: draft.file, unsaved: true };
    return { score, file, cursor: draft.cursor, resumed: { id: draft.id, unsaved } };
  });
}

export async function renameOpenScore(title: string): Promise<boolean> {
  if (title !== useEditorStore.getState().score?.title) retitle(storableText(title));
  return saveOpenScore();
}

async function leaveUnsaved(): Promise<boolean> {
  const drafted = await flushDraft();
  const leave = await confirm({
    title: storageText.cannotSave,
    message: drafted ? storageText.leaveWithDraft : storageText.leaveWithoutDraft,
    confirmLabel: storageText.leave,
    cancelLabel: storageText.stay,
    destructive: !drafted,
  });
  if (leave) await setSessionAside();
  return leave;
}

/** Closes the editor's score without saving it. Its draft stays, for the resume banner. */
export async function setSessionAside(): Promise<void> {
  await inTurn(async () => {
    await flushDraft();
    await endSession('keep');
    unloadEditor();
  });
  editorGone();
  await refreshResumableDraft();
}

async function saveAndLeave(): Promise<boolean> {
  try {
    await inTurn(async () => {
      await saveSession();
      await replaceSession(unloadEditor);
    });
  } catch {
    return leaveUnsaved();
  }
  editorGone();
  void offerMirrorOnce();
  return true;
}

let leaving = false;

/** Saves and closes the editor's score. False means stay: the user chose to, or an earlier call is still leaving. */
export async function leaveEditor(): Promise<boolean> {
  if (leaving) return false;
  leaving = true;
  return saveAndLeave().finally(() => (leaving = false));
}
