// The Library's rows. An index remembers each file's summary, so only files that have changed are parsed.
import { summarizeMusil } from '@shafu/notation/formats/musil';
import dayjs from 'dayjs';
import { create } from 'zustand';
import { inSlices } from '../../platform/slices';
import { privateStore, scoreStore } from '../../platform/storage';
import { stampOf, type StoredFile } from '../../platform/storage/contract';
import { titleInName } from '../../platform/storage/fileNames';
import { storageText } from '../../strings/storage';
import { refreshMirror } from '../mirror';
import { coalesced, showFailure } from '../fileTasks';
import { decodeIndex, encodeIndex, INDEX_KEY, type LibraryEntry } from './entries';

interface LibraryState {
  /** Newest first. */
  readonly entries: readonly LibraryEntry[];
  /** True until there are rows to show, or the library is known to be empty. */
  readonly loading: boolean;
  readonly query: string;
}

export const useLibraryStore = create<LibraryState>(() => ({ entries: [], loading: true, query: '' }));

export function searchLibrary(query: string): void {
  useLibraryStore.setState({ query });
}

/** When each file was brought in, until the index has it. A file from outside states an older date of its own. */
const arrivals = new Map<string, string>();

const FIRST_SCREEN_ROWS = 12;

async function summarize(file: StoredFile): Promise<LibraryEntry> {
  const listed = {
    name: file.name,
    stamp: stampOf(file),
    title: titleInName(file.name),
    modifiedAt: dayjs(file.modifiedAt).toISOString(),
  };
  try {
    const { modifiedAt, ...summary } = summarizeMusil(await scoreStore.read(file.name));
    const stated = dayjs(modifiedAt ?? null);
    // A date in the future would keep its row above everything new.
    const isCredible = stated.isValid() && !stated.isAfter(dayjs());
    return {
      ...listed,
      ...summary,
      modifiedAt: isCredible ? stated.toISOString() : listed.modifiedAt,
      readable: true,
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
  const arrived = new Map(arrivals);
  const entries: LibraryEntry[] = [];
  const changed: StoredFile[] = [];
  for (const file of await scoreStore.list()) {
    const entry = shown.get(file.name);
    // An unreadable file is tried again: the fault may have been the device's.
    if (entry?.readable && entry.stamp === stampOf(file) && !arrived.has(file.name)) entries.push(entry);
    else changed.push(file);
  }
  if (changed.length === 0 && entries.length === shown.size && shown.size > 0) return;

  changed.sort((a, b) => b.modifiedAt - a.modifiedAt);
  await inSlices(changed, async (file) => {
    const entry = await summarize(file);
    const arrivedAt = arrived.get(file.name) ?? '';
    entries.push(arrivedAt > entry.modifiedAt ? { ...entry, modifiedAt: arrivedAt } : entry);
    if (arrivals.get(file.name) === arrivedAt) arrivals.delete(file.name);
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

/** Puts a score that was just made, named or brought in at the top, where no search hides it. */
export function revealInLibrary(name: string): void {
  arrivals.set(name, dayjs().toISOString());
  searchLibrary('');
  void refreshLibrary();
}
