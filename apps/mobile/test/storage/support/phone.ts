// A phone on which the app's stores and platform code are launched, killed and launched again.
import './withoutNodeBuffer';
import { createHash, randomUUID } from 'node:crypto';
import { join } from 'node:path';
import appConfig from '../../../app.config';
import { Disk, uriOf } from './disk';

export const PHONES = ['ios', 'android'];

const SOURCE = join(__dirname, '../../../src');
const FILE_SYSTEM_MODULE = join(require.resolve('expo-file-system'), '../ExpoFileSystem');

/** These keep no state that matters, and loading them for every launch would take most of the time. */
const LOADED_ONCE = [
  ...['model', 'edit', 'engrave'].map((folder) => `@shafu/notation/${folder}`),
  ...['xml', 'musil', 'detect', 'archive', 'musicxml-import'].map(
    (format) => `@shafu/notation/formats/${format}`,
  ),
  'zod',
  'zustand',
  'dayjs',
].map((name) => [name, jest.requireActual(name)]);

/** Lets `ms` pass, and all the work that is ready finish. */
export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

function asyncStorage(items, checkAlive) {
  const methods = {
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => void items.set(key, value),
    removeItem: (key) => void items.delete(key),
    getAllKeys: () => [...items.keys()],
    multiGet: (keys) => keys.map((key) => [key, items.get(key) ?? null]),
  };
  const guarded =
    (method) =>
    async (...args) => (checkAlive(), method(...args));
  return Object.fromEntries(Object.entries(methods).map(([name, method]) => [name, guarded(method)]));
}

export class Phone {
  preferences = new Map();
  /** What the document picker returns next. */
  picked = null;
  /** What the share sheet was given, as `{ name, bytes }`. */
  sharedOut = [];
  private run = null;
  /** On Android, the intent that started the app's task. Recents starts the activity with it again. */
  private taskIntent = { url: null, sent: [] };
  private sent = [];
  private shares = 0;

  constructor(os, files = {}) {
    this.os = os;
    this.disk = new Disk(os);
    for (const [name, content] of Object.entries(files)) this.putScore(name, content);
  }

  putScore(name, content) {
    this.disk.put(`${this.disk.documents}/${name}`, content);
  }

  /** The documents folder, as `{ name: text }`. */
  get library() {
    const files = Object.entries(this.disk.contentsOf(this.disk.documents));
    return Object.fromEntries(files.map(([name, bytes]) => [name, bytes.toString()]));
  }

  get draftPaths() {
    return [...this.disk.files.keys()].filter((path) => path.includes('/records/draft-'));
  }

  fillDisk() {
    this.disk.freeBytes = 0;
    this.disk.beforeChange = (kind) => {
      if (kind === 'write' || kind === 'create') throw new Error('No space left on device');
    };
  }

  mendDisk() {
    this.disk.freeBytes = 2 ** 35;
    this.disk.beforeChange = () => {};
  }

  /** Without warning: no event fires, and nothing more reaches the disk. */
  kill() {
    this.run = null;
    jest.clearAllTimers();
  }

  async setAppState(state) {
    this.run.appState.currentState = state;
    for (const listener of this.run.appStateListeners) listener(state);
    await pass();
  }

  /** Another app offers a file, and the URL that the system gives for it is returned. Android has two ways. */
  offer(content, action = 'VIEW', number = ++this.shares) {
    if (this.os === 'ios') {
      const path = `${this.disk.documents}/Inbox/共有 ${number}.musil`;
      this.disk.put(path, content);
      return uriOf(`/private${path}`);
    }
    const uri = `content://viewer.provider/files/${number}`;
    this.disk.put(uri, content);
    if (action === 'VIEW') return uri;
    // expo-sharing keeps the intent, and swaps its own URL in.
    this.sent = [{ value: uri, shareType: 'file', mimeType: 'application/octet-stream' }];
    return 'shafupad://expo-sharing';
  }

  async openUrl(url) {
    this.run.linkingUrl = url;
    for (const listener of this.run.urlListeners) listener({ url });
    await pass();
  }

  /** Android has destroyed the activity but not the process, and starts another. */
  async startActivity(url) {
    await this.setAppState('background');
    this.createActivity(this.run, url);
    await this.setAppState('active');
  }

  /** React Native reads the activity's intent whenever it is asked. expo-linking notes each new one, until cleared. */
  private createActivity(run, url) {
    this.taskIntent = { url, sent: this.sent };
    run.initialUrl = url;
    run.linkingUrl = url ?? run.linkingUrl;
  }

  /** The URL that an activity started from Recents gets. The app's plugin, which is Kotlin, is taken on trust. */
  urlFromRecents() {
    if (appConfig.plugins.includes('./plugins/withSingleDelivery')) return null;
    this.sent = this.taskIntent.sent;
    return this.taskIntent.url;
  }

  choose(name, content) {
    const path = `${this.disk.cache}/DocumentPicker/${randomUUID()}`;
    this.disk.put(path, content);
    this.picked = { name, uri: uriOf(path) };
  }

  /** Starts a process, with this phone's disk, preferences and shared files behind the native modules. */
  start(initialUrl = null) {
    this.kill();
    const run = {
      linkingUrl: null,
      appState: { currentState: 'active' },
      appStateListeners: [],
      urlListeners: [],
      screens: ['Library'],
    };
    this.run = run;
    this.createActivity(run, initialUrl);
    const checkAlive = () => {
      if (this.run !== run) throw new Error('This process was killed');
    };
    run.appState.addEventListener = (_, listener) => run.appStateListeners.push(listener);
    jest.doMock(FILE_SYSTEM_MODULE, () => this.disk.nativeModule(checkAlive));
    jest.doMock('@react-native-async-storage/async-storage', () =>
      asyncStorage(this.preferences, checkAlive),
    );
    jest.doMock('expo-crypto', () => ({
      CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
      digest: async (_, bytes) => Uint8Array.from(createHash('sha256').update(bytes).digest()).buffer,
      randomUUID,
    }));
    jest.doMock('expo-linking', () => ({
      getInitialURL: async () => run.initialUrl,
      getLinkingURL: () => run.linkingUrl,
      clearInitialURL: () => (run.linkingUrl = null),
      addEventListener: (_, listener) => run.urlListeners.push(listener),
    }));
    jest.doMock('expo-sharing', () => ({
      getSharedPayloads: () => {
        if (this.os === 'ios') throw new Error('The app has no share extension, and so no app group');
        return this.sent;
      },
      clearSharedPayloads: () => (this.sent = []),
      shareAsync: async (uri) => {
        const path = decodeURIComponent(new URL(uri).pathname).normalize('NFC');
        const name = path.split('/').at(-1);
        this.sharedOut.push({ name, bytes: this.disk.contentsOf(path.slice(0, -name.length - 1))[name] });
      },
    }));
    jest.doMock('expo-document-picker', () => ({
      getDocumentAsync: async () => ({ canceled: !this.picked, assets: this.picked && [this.picked] }),
    }));
    return run;
  }

  /** Loads the app's modules afresh, without its screens. */
  boot({ initialUrl = null, editorLoadsAtOnce = true, scoreStore = null } = {}) {
    const load = (path) => jest.requireActual(join(SOURCE, path));

    jest.resetModules();
    const run = this.start(initialUrl);
    for (const [name, loaded] of LOADED_ONCE) jest.doMock(name, () => loaded);
    jest.doMock('react-native', () => ({ Platform: { OS: this.os }, AppState: run.appState }));
    jest.doMock('expo-modules-core', () => ({}));
    jest.doMock(join(SOURCE, 'stores/routing'), () => ({
      goTo: (screen) => {
        const mounts = screen === 'Editor' && !run.screens.includes('Editor');
        if (screen === 'Library' || screen === 'Editor') run.screens = [...new Set(['Library', screen])];
        else run.screens.push(screen);
        if (mounts && editorLoadsAtOnce) load('stores/session').editorReady();
      },
      goBack: () => run.screens.pop(),
    }));
    if (scoreStore) load('platform/storage').scoreStore = scoreStore;
    return { load, run };
  }

  async launch(options?) {
    const { load, run } = this.boot(options);
    const app = Object.assign(userOf(load, run), { load });
    await app.startApp();
    await pass();
    return app;
  }
}

/** The stores' functions, with what a user would see and do. */
function userOf(load, run) {
  const app = Object.assign(
    { toasts: [] },
    ...['session', 'library', 'importing', 'mirror', 'editor', 'dialogs'].map((store) =>
      load(`stores/${store}`),
    ),
  );
  app.useDialogStore.subscribe(
    ({ toast }, before) => toast && toast !== before.toast && app.toasts.push(toast),
  );
  const { leaveEditor } = app;
  Object.assign(app, {
    /** Marks the first measure, so that a version can be told by its text. */
    mark: (rehearsalMark) =>
      app.applyEdit(({ score, cursor }) => {
        const [first, ...rest] = score.measures;
        return { score: { ...score, measures: [{ ...first, rehearsalMark }, ...rest] }, cursor };
      }),
    async leaveEditor() {
      const left = await leaveEditor();
      if (left) run.screens = ['Library'];
      await pass();
      return left;
    },
    async answer(confirmed) {
      await pass();
      app.dialog.answer(confirmed ? '' : null);
      await pass();
    },
  });
  const views = {
    screen: () => run.screens.at(-1),
    score: () => app.useEditorStore.getState().score,
    shownMark: () => app.score.measures[0].rehearsalMark,
    session: () => app.useSessionStore.getState(),
    rows: () => app.useLibraryStore.getState().entries,
    toast: () => app.useDialogStore.getState().toast,
    dialog: () => app.useDialogStore.getState().dialogs[0],
  };
  for (const [name, get] of Object.entries(views)) Object.defineProperty(app, name, { get });
  return app;
}
