// The Library's rows. An index remembers each file's summary, so only files that have changed are parsed.
import { summarizeMusil } from '@shafu/notation/formats/musil';
import dayjs from 'dayjs';
import { create } from 'zustand';
import { inSlices } from '../../platform/slices';
import { privateStore, scoreStore } from '../../platform/storage';
import { stampOf, type StoredFile } from '../../platform/storage/contract';
import { SCORE_EXTENSION } from '../../platform/storage/fileNames';
import { storageText } from '../../strings/storage';
import { refreshMirror } from '../mirror';
import { coalesced, showFailure } from '../turns';
import { decodeIndex, encodeIndex, INDEX_KEY, type LibraryEntry } from './entries';

interface LibraryState {
  /** Newest first. */
  readonly entries: readonly LibraryEntry[];
  /** True until there are rows to show, or the library is known to be empty. */
  readonly loading: boolean;
}

export const useLibraryStore = create<LibraryState>(() => ({ entries: [], loading: true }));

const FIRST_SCREEN_ROWS = 12;

async function summarize(file: StoredFile): Promise<LibraryEntry> {
  const listed = {
    name: file.name,
    stamp: stampOf(file),
    title: file.name.slice(0, -SCORE_EXTENSION.length),
    modifiedAt: dayjs(file.modifiedAt).toISOString(),
  };
  try {
    const { title, instrumentId, measureCount, modifiedAt } = summarizeMusil(
      await scoreStore.read(file.name),
    );
    const stated = dayjs(modifiedAt ?? null);
    return {
      ...listed,
      title: title || listed.title,
      modifiedAt: stated.isValid() ? stated.toISOString() : listed.modifiedAt,
      readable: true,
      instrumentId,
      measureCount,
    };
  } catch {
    return { ...listed, readable: false };
  }
}

function show(entries: readonly LibraryEntry[]): void {
  const order = (a: string, b: string): number => (a < b ? -1 : Number(a > b));
  const sorted = [...entries].sort((a, b) => order(b.modifiedAt, a.modifiedAt) || order(a.name, b.name));
  useLibraryStore.setState({ entries: sorted, loading: false });
}

async function readFolder(): Promise<void> {
  if (useLibraryStore.getState().loading) {
    const indexed = decodeIndex(await privateStore.read(INDEX_KEY).catch(() => null));
    if (indexed.length > 0) show(indexed);
  }
  const shown = new Map(useLibraryStore.getState().entries.map((entry) => [entry.name, entry]));
  const entries: LibraryEntry[] = [];
  const changed: StoredFile[] = [];
  for (const file of await scoreStore.list()) {
    const entry = shown.get(file.name);
    // An unreadable file is tried again: the fault may have been the device's.
    if (entry?.readable && entry.stamp === stampOf(file)) entries.push(entry);
    else changed.push(file);
  }
  if (changed.length === 0 && entries.length === shown.size && shown.size > 0) return;

  changed.sort((a, b) => b.modifiedAt - a.modifiedAt);
  await inSlices(changed, async (file) => {
    entries.push(await summarize(file));
    if (shown.size === 0 && entries.length === FIRST_SCREEN_ROWS) show(entries);
  });
  show(entries);
  // Without the index the next launch is slower, and no worse.
  await privateStore.write(INDEX_KEY, encodeIndex(entries)).catch(() => {});
}

export const refreshLibrary = coalesced(async () => {
  try {
    await readFolder();
  } catch (error) {
    useLibraryStore.setState({ loading: false });
    showFailure(storageText.cannotList, error, storageText.restart);
  }
  void refreshMirror();
});
