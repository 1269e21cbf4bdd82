// Scores on their way from and to files.
import { Refusal, type Score } from '@shafu/notation/model';
import dayjs from 'dayjs';
import { scoreStore } from '../../platform/storage';
import { contentHash, newUuid } from '../../platform/storage/identity';
import { saveWork, type FileVersion, type Work } from '../../platform/storage/scoreFiles';
import { storageText } from '../../strings/storage';
import { showToast } from '../dialogs';
import { revealInLibrary } from '../library/listing';
import { scoreIn } from './readAhead';

export type Identity = Required<Pick<Score, 'id' | 'createdAt'>>;

/** A file may come without these, and gains them on its first save. */
export function identityOf({ id, createdAt }: Partial<Identity>): Identity {
  return { id: id ?? newUuid(), createdAt: createdAt ?? dayjs().toISOString() };
}

export function asEdited(score: Score, editedAt: number = Date.now()): Score {
  return { ...score, ...identityOf(score), modifiedAt: dayjs(editedAt).toISOString() };
}

export function asNew(score: Score): Score {
  return asEdited({ ...score, ...identityOf({}) });
}

export async function readScoreFile(name: string): Promise<{ score: Score; file: FileVersion }> {
  const bytes = await scoreStore.readBytes(name);
  if (!bytes) throw new Refusal(storageText.fileMissing);
  const hash = await contentHash(bytes);
  return { score: scoreIn(bytes, hash), file: { name, hash } };
}

/** Saves work, and tells the user if it had to go under a new name. */
export async function storeWork(work: Work): Promise<FileVersion> {
  const { file, copied } = await saveWork(work);
  if (!copied) return file;
  revealInLibrary(file.name);
  showToast('warning', storageText.savedAsCopy, storageText.savedAsCopyDetail(file.name));
  return file;
}
