// Autosave, and writing the open score to its file.
import { writeMusil } from '@shafu/notation/formats/musil';
import { Refusal, type Measure, type Score } from '@shafu/notation/model';
import dayjs from 'dayjs';
import debounce from 'lodash.debounce';
import { breathe, inSlices } from '../../platform/slices';
import { removeDraft, writeDraft, type Draft } from '../../platform/storage/drafts';
import { fileTitleOf } from '../../platform/storage/fileNames';
import { nameAfterTitle } from '../../platform/storage/scoreFiles';
import { storageText } from '../../strings/storage';
import { showToast } from '../dialogs';
import { useEditorStore } from '../editor';
import { keptEntry, keptState, onKeptEntryChange } from '../editor/kept';
import { refreshLibrary, revealInLibrary } from '../library/listing';
import { attempt, explanationOf, inOrder } from '../fileTasks';
import { asEdited, storeWork } from './scores';
import { openSession, useSessionStore, type Session } from './state';

const AUTOSAVE_MS = 2000;

/** The fault is in the score and not in the device, so not even a draft can be made of it. */
export class UnwritableScore extends Refusal {}

function textOf(score: Score): string {
  try {
    return writeMusil(score);
  } catch (error) {
    throw new UnwritableScore(error instanceof Refusal ? error.message : storageText.unexpected);
  }
}

/** `advice` is for a failure of the device. */
export function showSaveFailure(title: string, error: unknown, advice: string): void {
  const recovery = error instanceof UnwritableScore ? storageText.undoToSave : '';
  showToast('error', title, explanationOf(error, advice) + recovery);
}

const showCannotSave = (error: unknown): void =>
  showSaveFailure(storageText.cannotSave, error, storageText.willRetry);

/** The editor as it stands, or null if there is nothing to keep. */
function snapshot(session: Session | null): Draft | null {
  const kept = keptState();
  if (!kept || !session || session.editedAt === null) return null;
  return {
    id: session.draftId,
    file: session.file,
    title: fileTitleOf(kept.score),
    text: textOf(asEdited({ ...kept.score, ...session.identity }, session.editedAt)),
    unsaved: useEditorStore.getState().score !== session.savedScore,
    cursor: kept.cursor,
    entry: keptEntry(),
    savedAt: dayjs().toISOString(),
  };
}

/** Writes the draft now. It waits for no other task, because the app may be about to stop. */
export async function flushDraft(): Promise<boolean> {
  try {
    const draft = snapshot(openSession());
    if (draft) await writeDraft(draft);
    return true;
  } catch {
    return false;
  }
}

/** Writes the open score to its file, or throws. Call it within `inOrder`. */
export async function saveSession(): Promise<void> {
  const session = openSession();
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
  const fileTitle = fileTitleOf(score);
  if (fileTitle !== session.fileTitle) {
    session.file = { ...session.file, name: await nameAfterTitle(session.file.name, fileTitle) };
    session.fileTitle = fileTitle;
    revealInLibrary(session.file.name);
  }
  // A draft that cannot be brought up to date would later be taken for another version.
  if (!(await flushDraft())) await removeDraft(session.draftId);
  const unsaved = useEditorStore.getState().score !== score;
  useSessionStore.setState({ fileName: session.file.name, unsaved, saveFailed: false });
  void refreshLibrary();
}

export function saveOpenScore(): Promise<boolean> {
  return attempt(() => saveSession().then(() => true), showCannotSave);
}

const MEASURES_AT_ONCE = 10;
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
  await inOrder(saveSession).catch((error: unknown) => {
    if (!saveFailed) showCannotSave(error);
  });
}

const autosaveSoon = debounce(autosave, AUTOSAVE_MS, { maxWait: AUTOSAVE_MS });

let watching = false;

/** All that an edit costs here is a few comparisons and a timer. */
export function watchEdits(): void {
  if (watching) return;
  watching = true;
  onKeptEntryChange(() => {
    if (openSession()?.editedAt) void autosaveSoon();
  });
  useEditorStore.subscribe(({ score, cursor }, before) => {
    const session = openSession();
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
