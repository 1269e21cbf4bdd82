// The app's files in the browser: seeding and reading them in IndexedDB, and handing the page a file.
import { expect } from '@playwright/test';

const base64 = (content) => Buffer.from(content).toString('base64');

/** Runs in the page. Keys start with `[kind, name]`, as in platform/storage/index.web.ts. */
async function transact({ puts = [], draft = '', kind }) {
  const done = (request) =>
    new Promise<any>((resolve, reject) => {
      request.onsuccess = request.oncomplete = () => resolve(request.result);
      request.onerror = () => reject(request.error);
    });
  const opening = indexedDB.open('shafu-pad');
  opening.onupgradeneeded = () => opening.result.createObjectStore('files');
  const database = await done(opening);
  const store = database.transaction('files', 'readwrite').objectStore('files');
  for (const { name, data, modifiedAt } of puts) {
    const bytes = Uint8Array.from(atob(data), (character) => character.charCodeAt(0));
    store.put(bytes, ['score', name]);
    store.put({ name, size: bytes.length, modifiedAt }, ['listing', name]);
  }
  if (draft) store.put(draft, ['private', 'draft-seeded', 0]);
  const range = IDBKeyRange.bound([kind], [kind, []]);
  const [keys, values] = [store.getAllKeys(range), store.getAll(range)];
  await done(store.transaction);
  database.close();
  return keys.result.map(([, name], index) => {
    const value = values.result[index];
    return [
      name,
      typeof value === 'string' ? value : Array.from(value, (b: number) => String.fromCharCode(b)).join(''),
    ];
  });
}

/** Writes `{ name: text or bytes }` into the library behind the app's back. The page must be on the site. */
export async function writeFiles(page, files) {
  const puts = Object.entries(files).map(([name, content]) => ({
    name,
    data: base64(content),
    modifiedAt: Date.now(),
  }));
  await page.evaluate(transact, { puts, kind: 'none' });
}

export async function writeDraftRecord(page, draft) {
  await page.evaluate(transact, { draft, kind: 'none' });
}

/** Launches the app with these files in its library. */
export async function launchWithFiles(page, files) {
  await page.goto('/metadata.json');
  await writeFiles(page, files);
  await page.goto('/');
}

/** The library, as `{ name: Buffer }`. */
export async function savedFiles(page) {
  const entries = await page.evaluate(transact, { kind: 'score' });
  return Object.fromEntries(entries.map(([name, binary]) => [name, Buffer.from(binary, 'latin1')]));
}

/** The text of the named file, or of the library's only one. */
export async function savedText(page, name?) {
  const files = await savedFiles(page);
  if (name) expect(Object.keys(files)).toContain(name);
  else expect(Object.keys(files)).toHaveLength(1);
  return (name ? files[name] : Object.values(files)[0]).toString('utf8');
}

/** The .musil text of each draft. */
export async function draftTexts(page) {
  const entries = await page.evaluate(transact, { kind: 'private' });
  const drafts = new Map();
  for (const [key, piece] of entries)
    if (key.startsWith('draft-')) drafts.set(key, (drafts.get(key) ?? '') + piece);
  return [...drafts.values()].map((text) => text.slice(text.indexOf('\n') + 1));
}

/** Drops a file on the page, which is how a file is shared into the app in a browser. */
export async function dropFile(page, name, content) {
  const dataTransfer = await page.evaluateHandle(
    ([fileName, data]) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([Uint8Array.from(atob(data), (c) => c.charCodeAt(0))], fileName));
      return transfer;
    },
    [name, base64(content)],
  );
  await page.dispatchEvent('body', 'drop', { dataTransfer });
}

/** Imports a file from the Library's menu, through the browser's file picker. */
export async function pickFile(page, name, content) {
  await page.getByTestId('library-menu').tap();
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId('library-import').first().tap();
  await (
    await chooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}
