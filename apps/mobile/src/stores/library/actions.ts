// Renaming, duplicating and deleting scores. Each takes in the edits that a draft still holds for that file.
import { writeMusil } from '@shafu/notation/formats/musil';
import { LIMITS, storableText, type Score } from '@shafu/notation/model';
import { scoreStore } from '../../platform/storage';
import { removeDraft, storeUnstoredDrafts } from '../../platform/storage/drafts';
import { addScoreFile, nameAfterTitle, utf8 } from '../../platform/storage/scoreFiles';
import { storageText } from '../../strings/storage';
import { draftsOfFile, refreshResumableDraft, saveDraftIntoFile } from '../session/recovery';
import { asEdited, asNew, readScoreFile } from '../session/scores';
import { attempt } from '../turns';
import { refreshLibrary } from './listing';

async function changeLibrary(failureTitle: string, change: () => Promise<unknown>): Promise<boolean> {
  const changed = await attempt(failureTitle, () => change().then(() => true));
  await Promise.all([refreshLibrary(), refreshResumableDraft()]);
  return changed;
}

async function latestScore(name: string): Promise<Score> {
  for (const draft of await draftsOfFile(name)) await saveDraftIntoFile(draft);
  return (await readScoreFile(name)).score;
}

export function renameScore(name: string, title: string): Promise<boolean> {
  return changeLibrary(storageText.cannotRename, async () => {
    const score = await latestScore(name);
    if (score.title === title) return;
    await scoreStore.write(name, utf8(writeMusil(asEdited({ ...score, title: storableText(title) }))));
    await nameAfterTitle(name, title);
  });
}

export function duplicateScore(name: string): Promise<boolean> {
  return changeLibrary(storageText.cannotDuplicate, async () => {
    const score = await latestScore(name);
    const room = LIMITS.titleLength.max - storageText.copySuffix.length;
    const title = [...score.title].slice(0, room).join('') + storageText.copySuffix;
    await addScoreFile(title, utf8(writeMusil(asNew({ ...score, title }))));
  });
}

/** Works on a full disk, and gives the room to any draft that had none. */
export function deleteScore(name: string): Promise<boolean> {
  return changeLibrary(storageText.cannotDelete, async () => {
    const drafts = await draftsOfFile(name);
    await scoreStore.remove(name);
    for (const { id } of drafts) await removeDraft(id);
    await storeUnstoredDrafts();
  });
}
