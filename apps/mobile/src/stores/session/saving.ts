// Autosave, and writing the open score to its file.
import { writeMusil } from '@shafu/notation/formats/musil';
import type { Measure, Score } from '@shafu/notation/model';
import dayjs from 'dayjs';
import debounce from 'lodash.debounce';
import { breathe, inSlices } from '../../platform/slices';
import { removeDraft, writeDraft, type Draft } from '../../platform/storage/drafts';
import { nameAfterTitle } from '../../platform/storage/scoreFiles';
import { storageText } from '../../strings/storage';
import { useEditorStore } from '../editor';
import { refreshLibrary } from '../library/listing';
import { attempt, inTurn, showFailure } from '../turns';
import { asEdited, storeWork } from './scores';
import { current, useSessionStore, type Session } from './state';

const AUTOSAVE_MS = 2000;

/** The editor as it stands, or null if there is nothing to keep. */
function snapshot(session: Session | null): Draft | null {
  const { score, cursor } = useEditorStore.getState();
  if (!score || !session || session.editedAt === null) return null;
  return {
    id: session.draftId,
    file: session.file,
    title: score.title,
    text: writeMusil(asEdited({ ...score, ...session.identity }, session.editedAt)),
    unsaved: score !== session.savedScore,
    cursor,
    savedAt: dayjs().toISOString(),
  };
}

/** Writes the draft now. It waits for no turn, because the app may be about to stop. */
export async function flushDraft(): Promise<boolean> {
  try {
    const draft = snapshot(current.session);
    if (draft) await writeDraft(draft);
    return true;
  } catch {
    return false;
  }
}

/** Writes the open score to its file, or throws. The caller holds the turn. */
export async function saveSession(): Promise<void> {
  const { session } = current;
  const { score } = useEditorStore.getState();
  if (!session || !score) return;
  try {
    const work = snapshot(session);
    if (!work) return;
    // The draft goes first: if the save is cut off at its very end, the draft matches the new file.
    await writeDraft(work).catch(() => {});
    session.file = await storeWork(work);
  } catch (error) {
    useSessionStore.setState({ saveFailed: true });
    throw error;
  }
  session.savedScore = score;
  if (score.title !== session.fileTitle) {
    session.file = { ...session.file, name: await nameAfterTitle(session.file.name, score.title) };
    session.fileTitle = score.title;
  }
  // A draft that cannot be brought up to date would later be taken for another version.
  if (!(await flushDraft())) await removeDraft(session.draftId);
  const unsaved = useEditorStore.getState().score !== score;
  useSessionStore.setState({ fileName: session.file.name, unsaved, saveFailed: false });
  void refreshLibrary();
}

export function saveOpenScore(): Promise<boolean> {
  return attempt(storageText.cannotSave, () => saveSession().then(() => true), storageText.willRetry);
}

const MEASURES_AT_ONCE = 40;
const alreadyWritten = new WeakSet<Measure>();

/** The writer caches each measure's text. Filling that cache a little at a time keeps autosave a short task. */
async function writeAhead(score: Score): Promise<void> {
  const unwritten = score.measures.filter((measure) => !alreadyWritten.has(measure));
  const batches: Measure[][] = [];
  while (unwritten.length > MEASURES_AT_ONCE) batches.push(unwritten.splice(-MEASURES_AT_ONCE));
  await inSlices(batches, (measures) => {
    writeMusil({ ...score, measures });
    for (const measure of measures) alreadyWritten.add(measure);
  });
  // The last slice and the write would make one long task.
  if (batches.length > 0) await breathe();
}

async function autosave(): Promise<void> {
  const { score } = useEditorStore.getState();
  // A score that cannot be written fails again just below, where it is reported.
  if (score) await writeAhead(score).catch(() => {});
  const { saveFailed } = useSessionStore.getState();
  if (!saveFailed && (await flushDraft())) return;
  // The file is the other safe place. While saving keeps failing, the editor shows it without a toast each time.
  await inTurn(saveSession).catch((error: unknown) => {
    if (!saveFailed) showFailure(storageText.cannotSave, error, storageText.willRetry);
  });
}

const autosaveSoon = debounce(autosave, AUTOSAVE_MS, { maxWait: AUTOSAVE_MS });

/** All that an edit costs here is a few comparisons and a timer. */
export function watchEdits(): void {
  useEditorStore.subscribe(({ score, cursor }, before) => {
    const { session } = current;
    if (!session) return;
    if (score !== before.score) {
      session.editedAt = Date.now();
      const unsaved = score !== session.savedScore;
      if (unsaved !== useSessionStore.getState().unsaved) useSessionStore.setState({ unsaved });
    } else if (cursor === before.cursor || session.editedAt === null) {
      return;
    }
    void autosaveSoon();
  });
}
