// WebKit drops the IndexedDB writes of a page that is closing. So whatever a hidden page writes is also put into
// localStorage, which is synchronous, and stands in for the record until a change to that is known to have finished.
import { isInUse } from '../slices';
import type { PrivateStore } from './contract';

const PREFIX = 'last-write:';

function keepCopy(key: string, text: string): void {
  try {
    localStorage.setItem(PREFIX + key, text);
  } catch {
    // It holds only a few megabytes. An older copy must not hide the record.
    localStorage.removeItem(PREFIX + key);
  }
}

async function dropCopyAfter(key: string, change: Promise<void>): Promise<void> {
  const copy = localStorage.getItem(PREFIX + key);
  await change;
  if (localStorage.getItem(PREFIX + key) === copy) localStorage.removeItem(PREFIX + key);
}

export function withLastWrites(store: PrivateStore): PrivateStore {
  return {
    async keys() {
      const copied = Object.keys(localStorage).flatMap((name) =>
        name.startsWith(PREFIX) ? name.slice(PREFIX.length) : [],
      );
      return [...new Set([...copied, ...(await store.keys())])];
    },
    read: async (key) => localStorage.getItem(PREFIX + key) ?? store.read(key),
    async write(key, text) {
      if (!isInUse()) keepCopy(key, text);
      await dropCopyAfter(key, store.write(key, text));
    },
    remove: async (key) => dropCopyAfter(key, store.remove(key)),
  };
}
