// The browser's stores, on IndexedDB. Each change is one transaction, so it happens whole or not at all.
import { decodeXml } from '@shafu/notation/formats/xml';
import { createStore, promisifyRequest } from 'idb-keyval';
import { isInUse } from '../slices';
import type { PrivateStore, ScoreStore, StoredFile } from './contract';
import { withLastWrites } from './lastWrites';

// Keys are `['score', name]`, `['listing', name]` (so that `list` reads no score) and `['private', key, piece]`.
const database = createStore('shafu-pad', 'files');
const startingWith = (...prefix: string[]): IDBKeyRange => IDBKeyRange.bound(prefix, [...prefix, []]);

function request<T>(ask: (store: IDBObjectStore) => IDBRequest<T>): Promise<T> {
  return database('readonly', (store) => promisifyRequest(ask(store)));
}

function change(apply: (store: IDBObjectStore) => void): Promise<void> {
  return database('readwrite', (store) => {
    try {
      apply(store);
    } catch (error) {
      // The requests made so far would otherwise be committed.
      store.transaction.abort();
      throw error;
    }
    return promisifyRequest<void>(store.transaction);
  });
}

function deleteScore(store: IDBObjectStore, name: string): void {
  store.delete(['score', name]);
  store.delete(['listing', name]);
}

export const scoreStore: ScoreStore = {
  list: () => request((store) => store.getAll(startingWith('listing'))),
  async read(name) {
    const bytes = await scoreStore.readBytes(name);
    if (!bytes) throw new Error(`No file is named ${name}`);
    return decodeXml(bytes);
  },
  readBytes: async (name) => (await request((store) => store.get(['score', name]))) ?? null,
  write: (name, content) =>
    change((store) => {
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      store.put(bytes, ['score', name]);
      store.put({ name, size: bytes.length, modifiedAt: Date.now() } satisfies StoredFile, ['listing', name]);
    }),
  remove: (name) => change((store) => deleteScore(store, name)),
  rename: (from, to) =>
    change((store) => {
      const bytes = store.get(['score', from]);
      const listing = store.get(['listing', from]);
      listing.onsuccess = () => {
        if (!listing.result) return store.transaction.abort();
        // `add` aborts the transaction if the name is taken.
        store.add(bytes.result, ['score', to]);
        store.add({ ...listing.result, name: to }, ['listing', to]);
        deleteScore(store, from);
      };
    }),
};

/** Storing a long draft in one go would hold up the pad. */
const PIECE_LENGTH = 100_000;

/** A page that is closing gets no more tasks, and aborts any transaction that it has not committed. */
function after(earlier: IDBRequest, next: () => void): void {
  if (isInUse()) earlier.onsuccess = next;
  else next();
}

function putPieces(store: IDBObjectStore, key: string, text: string, start: number): void {
  const end = start + PIECE_LENGTH;
  const stored = store.put(text.slice(start, end), ['private', key, start]);
  if (end >= text.length) store.transaction.commit();
  else after(stored, () => putPieces(store, key, text, end));
}

export const privateStore: PrivateStore = withLastWrites({
  async keys() {
    const keys = await request((store) => store.getAllKeys(startingWith('private')));
    return [...new Set((keys as [kind: string, key: string, piece: number][]).map(([, key]) => key))];
  },
  async read(key) {
    const pieces = await request<string[]>((store) => store.getAll(startingWith('private', key)));
    return pieces.length > 0 ? pieces.join('') : null;
  },
  write: (key, text) =>
    change((store) => {
      const cleared = store.delete(startingWith('private', key));
      // Making a long text has taken enough of this task.
      if (text.length > PIECE_LENGTH) after(cleared, () => putPieces(store, key, text, 0));
      else putPieces(store, key, text, 0);
    }),
  remove: (key) => change((store) => store.delete(startingWith('private', key))),
});
