// Taking the score out of the editor: saved, or with the user told what is kept.
import { storageText } from '../../strings/storage';
import { confirm } from '../dialogs';
import { unloadEditor } from '../editor';
import { causeOf, inOrder } from '../fileTasks';
import { editorGone } from './editorPresence';
import { replaceSession, setSessionAside } from './opening';
import { flushDraft, saveSession, UnwritableScore } from './saving';

async function leaveUnsaved(error: unknown): Promise<boolean> {
  const drafted = await flushDraft();
  const undrafted =
    error instanceof UnwritableScore ? storageText.leaveUnwritable : storageText.leaveWithoutDraft;
  const leave = await confirm({
    title: storageText.cannotSave,
    message: causeOf(error) + (drafted ? storageText.leaveWithDraft : undrafted),
    confirmLabel: drafted ? storageText.leave : storageText.leaveAnyway,
    cancelLabel: storageText.stay,
    destructive: !drafted,
  });
  if (leave) await setSessionAside();
  return leave;
}

async function saveAndLeave(): Promise<boolean> {
  try {
    await inOrder(async () => {
      await saveSession();
      await replaceSession(unloadEditor);
    });
  } catch (error) {
    return leaveUnsaved(error);
  }
  editorGone();
  return true;
}

let leaving = false;

/** Saves and closes the editor's score. False means stay: the user chose to, or an earlier call is still leaving. */
export async function leaveEditor(): Promise<boolean> {
  if (leaving) return false;
  leaving = true;
  return saveAndLeave().finally(() => (leaving = false));
}
