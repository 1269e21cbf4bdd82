// Renaming, duplicating and deleting scores. Each takes in the edits that a draft still holds for that file.
import { writeMusil } from '@shafu/notation/formats/musil';
import { LIMITS, Refusal, storableText, type Score } from '@shafu/notation/model';
import { scoreStore } from '../../platform/storage';
import { removeDraft, storeUnstoredDrafts } from '../../platform/storage/drafts';
import { fileTitleOf } from '../../platform/storage/fileNames';
import { addScoreFile, nameAfterTitle, utf8 } from '../../platform/storage/scoreFiles';
import { storageText } from '../../strings/storage';
import { draftsOfFile, refreshResumableDraft, saveDraftIntoFile } from '../session/recovery';
import { asEdited, asNew, readScoreFile } from '../session/scores';
import { openSession } from '../session/state';
import { attempt, showFailure } from '../fileTasks';
import { refreshLibrary, revealInLibrary } from './listing';

async function changeScore(
  name: string,
  failureTitle: string,
  change: () => Promise<void>,
): Promise<boolean> {
  const changed = await attempt(
    async () => {
      // The score may have opened while this waited for its place in the order.
      if (openSession()?.file.name === name) throw new Refusal(storageText.scoreIsOpen);
      await change();
      return true;
    },
    (error) => showFailure(failureTitle, error),
  );
  await Promise.all([refreshLibrary(), refreshResumableDraft()]);
  return changed;
}

async function latestScore(name: string): Promise<Score> {
  for (const draft of await draftsOfFile(name)) await saveDraftIntoFile(draft);
  return (await readScoreFile(name)).score;
}

export function renameScore(name: string, title: string): Promise<boolean> {
  return changeScore(name, storageText.cannotRename, async () => {
    const score = await latestScore(name);
    if (score.title === title) return;
    await scoreStore.write(name, utf8(writeMusil(asEdited({ ...score, title: storableText(title) }))));
    revealInLibrary(await nameAfterTitle(name, fileTitleOf({ ...score, title })));
  });
}

export function duplicateScore(name: string): Promise<boolean> {
  return changeScore(name, storageText.cannotDuplicate, async () => {
    const score = await latestScore(name);
    const room = LIMITS.titleLength.max - storageText.copySuffix.length;
    const title = [...score.title].slice(0, room).join('') + storageText.copySuffix;
    const copy = asNew({ ...score, title });
    revealInLibrary((await addScoreFile(fileTitleOf(copy), utf8(writeMusil(copy)))).name);
  });
}

/** Works on a full disk, and gives the room to any draft that had none. */
export function deleteScore(name: string): Promise<boolean> {
  return changeScore(name, storageText.cannotDelete, async () => {
    const drafts = await draftsOfFile(name);
    await scoreStore.remove(name);
    for (const { id } of drafts) await removeDraft(id);
    await storeUnstoredDrafts();
  });
}
