import { IDBFactory, IDBKeyRange } from 'fake-indexeddb';
import { MemoryScoreStore } from './support/MemoryScoreStore';
import { Phone } from './support/phone';

function webStorage() {
  const items = Object.create({
    getItem: (key) => items[key] ?? null,
    setItem: (key, value) => (items[key] = value),
    removeItem: (key) => delete items[key],
  });
  return items;
}

function inBrowser() {
  jest.resetModules();
  jest.doMock('react-native', () => ({ AppState: { currentState: 'active' } }));
  Object.assign(globalThis, { indexedDB: new IDBFactory(), IDBKeyRange, localStorage: webStorage() });
  return jest.requireActual('../../src/platform/storage/index.web');
}
const onPhone = (os) => () => new Phone(os).boot().load('platform/storage');

describe.each([
  ['expo-file-system on iOS', onPhone('ios')],
  ['expo-file-system on Android', onPhone('android')],
  ['IndexedDB', inBrowser],
  ['memory', () => ({ scoreStore: new MemoryScoreStore() })],
])('the ScoreStore on %s', (_, createStores) => {
  let store;
  const names = async () => (await store.list()).map(({ name }) => name).sort();
  beforeEach(() => {
    store = createStores().scoreStore;
  });

  test('starts empty, and has no file to read', async () => {
    expect(await store.list()).toEqual([]);
    expect(await store.readBytes('a.musil')).toBeNull();
    await expect(store.read('a.musil')).rejects.toBeDefined();
  });

  test('gives back text exactly, and lists its size in UTF-8', async () => {
    const text = '\uFEFF<a>がく譜🎼\r\n</a>';
    await store.write('がく譜 (2).musil', text);
    expect(await store.read('がく譜 (2).musil')).toBe(text);
    expect(await store.list()).toEqual([
      { name: 'がく譜 (2).musil', size: Buffer.byteLength(text), modifiedAt: expect.any(Number) },
    ]);
  });

  test('gives back bytes exactly, and reads them in their own encoding', async () => {
    const bytes = Buffer.from('\uFEFF<a>譜</a>', 'utf16le');
    await store.write('a.musil', Uint8Array.from(bytes));
    expect(Buffer.from(await store.readBytes('a.musil'))).toEqual(bytes);
    expect(await store.read('a.musil')).toBe('<a>譜</a>');
  });

  test('replaces a long file by a short one, leaving nothing of it', async () => {
    await store.write('a.musil', 'a long text');
    await store.write('a.musil', 'short');
    expect(await store.read('a.musil')).toBe('short');
    expect(await names()).toEqual(['a.musil']);
  });

  test('removes only the named file, and a missing one without complaint', async () => {
    await store.write('a.musil', 'a');
    await store.write('b.musil', 'b');
    await store.remove('a.musil');
    await store.remove('a.musil');
    expect(await names()).toEqual(['b.musil']);
    expect(await store.readBytes('a.musil')).toBeNull();
  });

  test('renames a file', async () => {
    await store.write('a.musil', 'a');
    await store.rename('a.musil', 'b.musil');
    expect(await names()).toEqual(['b.musil']);
    expect(await store.read('b.musil')).toBe('a');
    expect(await store.readBytes('a.musil')).toBeNull();
  });

  test('renames neither onto another file nor from a missing one', async () => {
    await store.write('a.musil', 'a');
    await store.write('b.musil', 'b');
    await expect(store.rename('a.musil', 'b.musil')).rejects.toBeDefined();
    await expect(store.rename('c.musil', 'd.musil')).rejects.toBeDefined();
    expect(await names()).toEqual(['a.musil', 'b.musil']);
    expect([await store.read('a.musil'), await store.read('b.musil')]).toEqual(['a', 'b']);
  });
});

test.each([
  ['a phone', onPhone('ios')],
  ['IndexedDB', inBrowser],
])(
  'the private store on %s keeps long texts whole, in the order they were written',
  async (_, createStores) => {
    const { privateStore, scoreStore } = createStores();
    const long = `a${'🎼'.repeat(300_000)}`;
    await Promise.all([
      privateStore.write('a', long),
      privateStore.write('a', 'short'),
      privateStore.write('ab', long),
    ]);
    expect([await privateStore.keys(), await scoreStore.list()]).toEqual([['a', 'ab'], []]);
    expect([await privateStore.read('a'), (await privateStore.read('ab')) === long]).toEqual(['short', true]);
    await privateStore.remove('a');
    expect([await privateStore.keys(), await privateStore.read('a')]).toEqual([['ab'], null]);
  },
);

test('a write that a closing page never finished is read at the next launch, until a later one replaces it', async () => {
  const { privateStore } = inBrowser();
  const { withLastWrites } = jest.requireActual('../../src/platform/storage/lastWrites');
  const { AppState } = jest.requireMock('react-native');
  AppState.currentState = 'background';
  for (const key of ['a', 'b'])
    void withLastWrites({ write: () => new Promise(() => {}) }).write(key, 'last');

  AppState.currentState = 'active';
  expect([await privateStore.keys(), await privateStore.read('a')]).toEqual([['a', 'b'], 'last']);
  await Promise.all([privateStore.write('a', 'later'), privateStore.remove('b')]);
  expect([await privateStore.keys(), await privateStore.read('a')]).toEqual([['a'], 'later']);
});
