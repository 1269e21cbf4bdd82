// The browser's stores, on IndexedDB. Each change is one transaction, so it happens whole or not at all.
import { decodeXml } from '@shafu/notation/formats/xml';
import { createStore, del, delMany, get, promisifyRequest } from 'idb-keyval';
import type { PrivateStore, ScoreStore, StoredFile } from './contract';

const database = createStore('shafu-pad', 'files');

/** Keys are `[kind, name]`. A score's listing is apart from its bytes, so that `list` reads no score. */
const everyKey = (kind: 'listing' | 'private'): IDBKeyRange => IDBKeyRange.bound([kind], [kind, []]);

function put(entries: [IDBValidKey, unknown][]): Promise<void> {
  return database('readwrite', (store) => {
    for (const [key, value] of entries) store.put(value, key);
    // Without this, a page that is closing would abort the transaction.
    store.transaction.commit();
    return promisifyRequest<void>(store.transaction);
  });
}

export const scoreStore: ScoreStore = {
  list: () => database('readonly', (store) => promisifyRequest(store.getAll(everyKey('listing')))),
  async read(name) {
    const bytes = await scoreStore.readBytes(name);
    if (!bytes) throw new Error(`No file is named ${name}`);
    return decodeXml(bytes);
  },
  readBytes: async (name) => (await get<Uint8Array>(['score', name], database)) ?? null,
  write(name, content) {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    const listing: StoredFile = { name, size: bytes.length, modifiedAt: Date.now() };
    return put([
      [['score', name], bytes],
      [['listing', name], listing],
    ]);
  },
  remove: (name) =>
    delMany(
      [
        ['score', name],
        ['listing', name],
      ],
      database,
    ),
  rename: (from, to) =>
    database('readwrite', (store) => {
      const bytes = store.get(['score', from]);
      const listing = store.get(['listing', from]);
      listing.onsuccess = () => {
        if (!listing.result) return store.transaction.abort();
        // `add` aborts the transaction if the name is taken.
        store.add(bytes.result, ['score', to]);
        store.add({ ...listing.result, name: to }, ['listing', to]);
        store.delete(['score', from]);
        store.delete(['listing', from]);
      };
      return promisifyRequest<void>(store.transaction);
    }),
};

export const privateStore: PrivateStore = {
  async keys() {
    const keys = await database('readonly', (store) =>
      promisifyRequest(store.getAllKeys(everyKey('private'))),
    );
    return (keys as [kind: string, key: string][]).map(([, key]) => key);
  },
  read: async (key) => (await get<string>(['private', key], database)) ?? null,
  write: (key, text) => put([[['private', key], text]]),
  remove: (key) => del(['private', key], database),
};
