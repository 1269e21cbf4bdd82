// Drafts that outlived their editor: after a crash, or after leaving with a failed save.
import { readMusil } from '@shafu/notation/formats/musil';
import { shareFile } from '../../platform/sharing';
import {
  abandonedDrafts,
  removeDraft,
  type Draft,
  type UnreadableDraft,
} from '../../platform/storage/drafts';
import { safeFileName, SCORE_EXTENSION } from '../../platform/storage/fileNames';
import { findIdentical, isUnchanged, utf8, type FileVersion } from '../../platform/storage/scoreFiles';
import { storageText } from '../../strings/storage';
import { coalesced, showFailure } from '../fileTasks';
import { storeWork } from './scores';
import { openSession, useSessionStore, useUnreadableDraftStore } from './state';

/** By draft: whether the text that was last tried opens. */
const tried = new Map<string, { readonly savedAt: string; readonly opens: boolean }>();

function opens(text: string): boolean {
  try {
    readMusil(text);
    return true;
  } catch {
    return false;
  }
}

function isReadable(draft: Draft | UnreadableDraft): draft is Draft {
  if (!draft.file) return false;
  const { id, savedAt, text } = draft;
  if (tried.get(id)?.savedAt !== savedAt) tried.set(id, { savedAt, opens: opens(text) });
  return tried.get(id)!.opens;
}

/** Those that open. Any other stays as it is, and neither replaces nor blocks a good file. */
export async function leftoverDrafts(): Promise<Draft[]> {
  return (await abandonedDrafts(openSession()?.draftId)).filter(isReadable);
}

export const refreshResumableDraft = coalesced(async () => {
  const drafts: (Draft | UnreadableDraft)[] = await abandonedDrafts(openSession()?.draftId).catch(() => []);
  const [draft] = drafts.filter(isReadable);
  const unreadable = drafts.filter((other) => !isReadable(other));
  useUnreadableDraftStore.setState({ drafts: unreadable });
  useSessionStore.setState({ draft: draft ? { title: draft.title, savedAt: draft.savedAt } : null });
});

/** The draft stays: the system does not say whether anything was sent. */
export async function shareUnreadableDraft({ title, text }: UnreadableDraft): Promise<void> {
  const name = safeFileName(storageText.draftFileTitle(title), SCORE_EXTENSION);
  await shareFile({ name, mimeType: 'application/octet-stream', content: text }).catch((error: unknown) =>
    showFailure(storageText.cannotShare, error),
  );
}

export async function deleteUnreadableDraft({ id }: UnreadableDraft): Promise<void> {
  await removeDraft(id);
  await refreshResumableDraft();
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
  await storeWork(draft);
  await removeDraft(draft.id);
}
