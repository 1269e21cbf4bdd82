// All the scores as one zip, and such a zip back into the library.
import { archiveWriter, checkArchiveSize, type ArchivedFile } from '@shafu/notation/formats/archive';
import { readMusil } from '@shafu/notation/formats/musil';
import { decodeXml } from '@shafu/notation/formats/xml';
import dayjs from 'dayjs';
import { shareFile } from '../../platform/sharing';
import { inSlices } from '../../platform/slices';
import { scoreStore } from '../../platform/storage';
import { scoreNamer, titleInName } from '../../platform/storage/fileNames';
import { identicalFinder, utf8 } from '../../platform/storage/scoreFiles';
import { storageText } from '../../strings/storage';
import { clearToast, showToast } from '../dialogs';
import { causeOf, inOrder, showFailure } from '../fileTasks';
import { fileOfDraft, leftoverDrafts } from '../session/recovery';
import { saveOpenScore } from '../session/saving';
import { refreshLibrary, searchLibrary } from './listing';

/** A draft stands in for the file that it is newer than. Nothing is written, so this works on a full disk. */
async function zipLibrary(): Promise<Uint8Array> {
  const files = await scoreStore.list();
  const drafted = new Map<string, Uint8Array>();
  const freeName = scoreNamer(files.map(({ name }) => name));
  for (const draft of await leftoverDrafts()) {
    const home = await fileOfDraft(draft);
    if (home && !home.unsaved) continue;
    const name = home && !drafted.has(home.file.name) ? home.file.name : freeName(draft.title);
    drafted.set(name, utf8(draft.text));
  }
  const sizes = new Map(files.map(({ name, size }) => [name, size]));
  for (const [name, bytes] of drafted) sizes.set(name, bytes.length);
  checkArchiveSize([...sizes.values()]);

  const zip = archiveWriter();
  await inSlices(sizes.keys(), async (name) => {
    const bytes = drafted.get(name) ?? (await scoreStore.readBytes(name));
    if (bytes) zip.add({ name, bytes });
  });
  return zip.finish();
}

let isZipping = false;

export async function exportLibrary(): Promise<void> {
  if (isZipping) return;
  isZipping = true;
  try {
    if (!(await saveOpenScore())) return;
    showToast('info', storageText.zipping);
    const content = await inOrder(zipLibrary);
    clearToast();
    const name = storageText.zipName(dayjs().format('YYYY-MM-DD'));
    await shareFile({ name, mimeType: 'application/zip', content });
  } catch (error) {
    showFailure(storageText.cannotZip, error);
  } finally {
    isZipping = false;
  }
}

function refusalOf({ name, bytes }: ArchivedFile): string | null {
  try {
    readMusil(decodeXml(bytes));
    return null;
  } catch (error) {
    return storageText.refusedFile(name, causeOf(error));
  }
}

/** Replaces nothing, and skips what the library has. So one that was cut off can simply be run again. */
export async function importArchive(scores: Iterable<ArchivedFile>): Promise<void> {
  let [added, present] = [0, 0];
  const refusals: string[] = [];
  showToast('info', storageText.unzipping);
  await inOrder(async () => {
    const files = await scoreStore.list();
    const freeName = scoreNamer(files.map(({ name }) => name));
    const findIdentical = identicalFinder(files);
    await inSlices(scores, async (score) => {
      if (await findIdentical(score.bytes)) return void present++;
      const refusal = refusalOf(score);
      if (refusal) return void refusals.push(refusal);
      await scoreStore.write(freeName(titleInName(score.name)), score.bytes);
      added++;
    });
  }).finally(() => {
    searchLibrary('');
    return refreshLibrary();
  });
  const kind = refusals.length > 0 ? 'warning' : 'success';
  showToast(kind, storageText.unzipped(added), storageText.unzippedDetail(present, refusals));
}
