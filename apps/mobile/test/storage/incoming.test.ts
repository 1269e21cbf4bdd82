import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { uriOf } from './support/disk';
import { pass, Phone, PHONES } from './support/phone';
import { marksIn, musil } from './support/scores';

jest.useFakeTimers();

const SAMPLES = join(__dirname, '../../../../packages/notation/test/musil/files');
const sample = (name) => readFileSync(join(SAMPLES, name));
const samples = (prefix) => readdirSync(SAMPLES).filter((name) => name.startsWith(prefix));

describe.each([
  ['ios', 'open in'],
  ['android', 'VIEW'],
  ['android', 'SEND'],
])('a file shared on %s by %s', (os, action) => {
  let phone;
  const offer = (content) => phone.offer(content, action);
  async function editingA() {
    const app = await phone.launch();
    await app.openScoreFile('A.musil');
    app.mark('new');
    return app;
  }
  beforeEach(() => {
    phone = new Phone(os, { 'A.musil': musil('A') });
  });

  test('check 12: on a cold launch it opens only after the editor has loaded', async () => {
    const app = await phone.launch({ initialUrl: offer(musil('B')), editorLoadsAtOnce: false });
    await pass(10_000);
    expect([app.screen, app.score]).toEqual(['Editor', null]);
    app.editorReady();
    await pass();
    expect(app.score.title).toBe('B');
    expect(phone.library).toEqual({ 'A.musil': musil('A'), 'B.musil': musil('B') });
    expect(phone.disk.contentsOf(`${phone.disk.documents}/Inbox`)).toEqual({});
  });

  test('opens once when it is both the initial URL and an event', async () => {
    const url = offer(musil('B'));
    const app = await phone.launch({ initialUrl: url, editorLoadsAtOnce: false });
    const loaded = [];
    app.useEditorStore.subscribe(({ score }, before) => score !== before.score && loaded.push(score.title));
    await phone.openUrl(url);
    app.editorReady();
    await pass();
    expect([loaded, app.toasts]).toEqual([['B'], []]);
  });

  test('while editing, it opens after the open score is saved', async () => {
    const app = await editingA();
    await phone.openUrl(offer(musil('B')));
    expect(app.score.title).toBe('B');
    expect(marksIn(phone.library)).toEqual({ 'A.musil': 'new', 'B.musil': 'old' });
  });

  test('after a crash it opens, and the crashed score has its edits', async () => {
    await editingA();
    await pass(2000);
    const app = await phone.launch({ initialUrl: offer(musil('B')) });
    expect([app.score.title, app.session.draft]).toEqual(['B', null]);
    expect(marksIn(phone.library)).toEqual({ 'A.musil': 'new', 'B.musil': 'old' });
  });

  test('waits while the open score cannot be saved, and opens when it can', async () => {
    const app = await editingA();
    phone.fillDisk();
    await phone.openUrl(offer(musil('B')));
    expect([app.score.title, app.toasts.at(-1).kind]).toEqual(['A', 'error']);
    phone.mendDisk();
    app.mark('newer');
    await pass(2000);
    expect(app.score.title).toBe('B');
    expect(marksIn(phone.library)).toEqual({ 'A.musil': 'newer', 'B.musil': 'old' });
  });

  test('opens the identical file in the library, and goes beside one that only shares its name', async () => {
    const app = await phone.launch({ initialUrl: offer(musil('A')) });
    expect([app.session.fileName, Object.keys(phone.library)]).toEqual(['A.musil', ['A.musil']]);
    await phone.openUrl(offer(musil('A', 'two')));
    expect(marksIn(phone.library)).toEqual({ 'A.musil': 'old', 'A (2).musil': 'two' });
  });

  test('several open in order, and a bad one among them stops nothing', async () => {
    const app = await phone.launch({ initialUrl: offer(musil('B')), editorLoadsAtOnce: false });
    await phone.openUrl(offer('<musil'));
    await phone.openUrl(offer(musil('C')));
    app.editorReady();
    await pass();
    expect([app.score.title, app.toasts.length]).toEqual(['C', 1]);
    expect(Object.keys(phone.library)).toEqual(['A.musil', 'B.musil', 'C.musil']);
  });

  test('one past 50 MB is refused without being read', async () => {
    const app = await phone.launch();
    phone.disk.reads = [];
    await phone.openUrl(offer(Buffer.alloc(50 * 1024 * 1024 + 1)));
    expect([app.toasts[0].detail, phone.disk.reads]).toEqual([expect.stringContaining('50'), []]);
  });
});

test('iOS: a file opened in place is never deleted, and an unreadable one points to Import', async () => {
  const phone = new Phone('ios');
  const path = '/var/mobile/iCloud/Inbox/B.musil';
  phone.disk.put(path, musil('B'));
  const app = await phone.launch({ initialUrl: uriOf(path) });
  expect([app.score.title, phone.disk.files.has(path)]).toEqual(['B', true]);
  await phone.openUrl(uriOf('/var/mobile/Other/locked.musil'));
  expect(app.toasts).toEqual([expect.objectContaining({ detail: expect.stringContaining('読み込む') })]);
});

describe.each(PHONES)('Import on %s', (os) => {
  async function importing(content) {
    const phone = new Phone(os);
    const app = await phone.launch();
    if (content !== null) phone.choose('picked.musil', content);
    await app.importFromPicker();
    await pass();
    return { phone, app, stored: () => Object.values(phone.disk.contentsOf(phone.disk.documents)) };
  }

  test.each(samples('good-'))(
    'copies and opens %s, also with a BOM, other line ends or in UTF-16',
    async (name) => {
      const text = sample(name).toString();
      const variants = [
        sample(name),
        Buffer.from(`\uFEFF${text}`),
        Buffer.from(text.replace(/\r?\n/g, '\r')),
        Buffer.from(`\uFEFF${text.replace('UTF-8', 'UTF-16')}`, 'utf16le'),
      ];
      for (const bytes of variants) {
        const { phone, app, stored } = await importing(bytes);
        expect([app.screen, app.toasts.filter(({ kind }) => kind === 'error'), stored()]).toEqual([
          'Editor',
          [],
          [bytes],
        ]);
        expect(phone.disk.contentsOf(`${phone.disk.cache}/DocumentPicker`)).toEqual({});
        app.mark('new');
        await app.leaveEditor();
        expect(Object.values(marksIn(phone.library))).toEqual(['new']);
      }
    },
  );

  test.each(samples('bad-'))('refuses %s with its cause, and leaves the library unchanged', async (name) => {
    const { app, stored } = await importing(sample(name));
    expect([app.screen, stored()]).toEqual(['Library', []]);
    expect(app.toasts).toEqual([
      { kind: 'error', title: 'このファイルは開けません', detail: expect.not.stringContaining('空き容量') },
    ]);
  });

  test('does nothing when the picker is cancelled', async () => {
    const { app } = await importing(null);
    expect([app.screen, app.toasts]).toEqual(['Library', []]);
  });

  test('check 10: other parts keep their bytes through an edit, a crash, a rename and a duplicate', async () => {
    const original = sample('good-two-parts-crlf.musil').toString();
    const otherParts = original.slice(original.indexOf('</voice>'));
    const { phone, app } = await importing(original);
    app.mark('new');
    await pass(2000);
    const relaunched = await phone.launch();
    await relaunched.resumeDraft();
    await relaunched.leaveEditor();
    await relaunched.renameScore('Duet.musil', 'Z');
    await relaunched.duplicateScore('Z.musil');
    expect(marksIn(phone.library)).toEqual({ 'Z.musil': 'new', 'Z のコピー.musil': 'new' });
    for (const text of Object.values(phone.library)) expect(text.slice(-otherParts.length)).toBe(otherParts);
  });
});
