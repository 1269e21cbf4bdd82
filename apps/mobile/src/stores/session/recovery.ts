// Drafts that outlived their editor: after a crash, or after leaving with a failed save.
import { readMusil } from '@shafu/notation/formats/musil';
import { Refusal, type Score } from '@shafu/notation/model';
import { abandonedDrafts, removeDraft, type Draft } from '../../platform/storage/drafts';
import { findIdentical, isUnchanged, utf8, type FileVersion } from '../../platform/storage/scoreFiles';
import { storageText } from '../../strings/storage';
import { showToast } from '../dialogs';
import { coalesced } from '../turns';
import { storeWork } from './scores';
import { current, useSessionStore } from './state';

export const leftoverDrafts = (): Promise<Draft[]> => abandonedDrafts(current.session?.draftId);

export const refreshResumableDraft = coalesced(async () => {
  const [draft] = await leftoverDrafts().catch(() => []);
  useSessionStore.setState({ draft: draft ? { title: draft.title, savedAt: draft.savedAt } : null });
});

/** A damaged draft is reported and removed, so that it never replaces or blocks a good file. */
export async function scoreOfDraft(draft: Draft): Promise<Score | null> {
  try {
    return readMusil(draft.text);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    showToast('warning', storageText.draftDamaged, storageText.draftDamagedDetail);
    await removeDraft(draft.id);
    return null;
  }
}

/** The file that a draft belongs to as things now stand, or null if that has changed or gone. */
export async function fileOfDraft(draft: Draft): Promise<{ file: FileVersion; unsaved: boolean } | null> {
  if (await isUnchanged(draft.file)) return draft;
  const file = await findIdentical(utf8(draft.text), draft.file.name);
  return file && { file, unsaved: false };
}

export async function draftsOfFile(name: string): Promise<Draft[]> {
  const drafts = await leftoverDrafts();
  const homes = await Promise.all(drafts.map(fileOfDraft));
  return drafts.filter((_, index) => homes[index]?.file.name === name);
}

export async function saveDraftIntoFile(draft: Draft): Promise<void> {
  if (!(await scoreOfDraft(draft))) return;
  await storeWork(draft);
  await removeDraft(draft.id);
}
