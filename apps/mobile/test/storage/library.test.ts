import { PICKED_FOLDER } from './support/disk';
import { pass, Phone, PHONES } from './support/phone';
import { marksIn, musil } from './support/scores';

jest.useFakeTimers();

const dated = (title, day) => musil(title, 'old', `id="same" modifiedAt="2027-01-0${day}T09:00:00+09:00"`);

describe.each(PHONES)('the library on %s', (os) => {
  test('lists scores newest first, and an unreadable file as such', async () => {
    const phone = new Phone(os, {
      'a.musil': dated('古い', 1),
      'b.musil': dated('新しい', 2),
      'こわれた.musil': '<musil',
      'notes.txt': 'not a score',
    });
    expect((await phone.launch()).rows).toMatchObject([
      { name: 'こわれた.musil', title: 'こわれた', readable: false },
      { name: 'b.musil', title: '新しい', instrumentId: 'flute', measureCount: 2, readable: true },
      { name: 'a.musil', title: '古い', modifiedAt: '2027-01-01T00:00:00.000Z' },
    ]);
  });

  test('of 1,000 scores reads only the changed ones at the next launch', async () => {
    const files = Array.from({ length: 1000 }, (_, index) => [`${index}.musil`, musil(`曲${index}`)]);
    const phone = new Phone(os, Object.fromEntries(files));
    await phone.launch();
    phone.putScore('7.musil', musil('変更'));
    phone.disk.delete(`${phone.disk.documents}/8.musil`);
    phone.disk.reads = [];
    const { rows } = await phone.launch();
    expect(phone.disk.reads.filter((path) => path.endsWith('.musil'))).toEqual([
      `${phone.disk.documents}/7.musil`,
    ]);
    expect([rows.length, rows[0].title]).toEqual([999, '変更']);
  });

  test('does without a damaged index, and sees files added while it was away', async () => {
    const phone = new Phone(os, { 'A.musil': musil('A') });
    await phone.launch();
    phone.disk.put(
      [...phone.disk.files.keys()].find((path) => path.includes('library-index')),
      '[{"name":',
    );
    const app = await phone.launch();
    phone.putScore('B.musil', musil('B'));
    await phone.setAppState('active');
    expect(app.rows.map(({ title }) => title)).toEqual(['B', 'A']);
  });

  test('saves, lists and reopens odd titles as typed', async () => {
    const titles = [
      '../a',
      'a/b:c?[1]|',
      '<&">',
      '007',
      '🎼'.repeat(80),
      'Etude',
      'ETUDE',
      'がぎぐ',
      '100%^',
    ];
    const phone = new Phone(os, { 'A.musil': musil('A') });
    let app = await phone.launch();
    await app.openScoreFile('A.musil');
    const { measures } = app.score;
    for (const title of titles) {
      await app.openNewScore({ title, instrumentId: 'flute', measures });
      app.mark('new');
    }
    await app.leaveEditor();

    app = await phone.launch();
    expect(app.rows.map(({ title }) => title).sort()).toEqual([...titles, 'A'].sort());
    for (const { name, title } of app.rows) {
      await app.openScoreFile(name);
      expect([app.score.title, app.shownMark]).toEqual([title, title === 'A' ? 'old' : 'new']);
    }
  });

  describe('with a draft left for one file', () => {
    let phone, app;
    beforeEach(async () => {
      phone = new Phone(os, { 'A.musil': musil('A'), 'B.musil': musil('B') });
      app = await phone.launch();
      await app.openScoreFile('A.musil');
      app.mark('new');
      await pass(2000);
      app = await phone.launch();
    });

    test('renames the score with its edits', async () => {
      await app.renameScore('A.musil', 'Z');
      expect(marksIn(phone.library)).toEqual({ 'Z.musil': 'new', 'B.musil': 'old' });
      expect([app.rows.map(({ title }) => title).sort(), app.session.draft]).toEqual([['B', 'Z'], null]);
    });

    test('duplicates the score with its edits, under a new id', async () => {
      await app.duplicateScore('A.musil');
      expect(marksIn(phone.library)).toEqual({
        'A.musil': 'new',
        'A のコピー.musil': 'new',
        'B.musil': 'old',
      });
      expect(phone.library['A のコピー.musil']).not.toContain('id="same"');
    });

    test('deletes the draft with its score, for good', async () => {
      await app.deleteScore('A.musil');
      expect(app.session.draft).toBeNull();
      await (await phone.launch()).openScoreFile('B.musil');
      expect(Object.keys(phone.library)).toEqual(['B.musil']);
    });

    test('keeps the draft when another score, or another version under its name, is deleted', async () => {
      phone.putScore('A.musil', musil('A', 'theirs'));
      await app.deleteScore('A.musil');
      await app.deleteScore('B.musil');
      await app.resumeDraft();
      expect(app.shownMark).toBe('new');
    });
  });
});

describe("Android's visible folder", () => {
  let phone, app;
  const mirrored = () => marksIn(phone.disk.contentsOf(PICKED_FOLDER));
  async function edit(name, mark) {
    await app.openScoreFile(name);
    app.mark(mark);
    return app.leaveEditor();
  }
  beforeEach(async () => {
    phone = new Phone('android', { 'A.musil': musil('A'), 'B.musil': musil('B') });
    app = await phone.launch();
  });

  const isOffered = () => app.useMirrorStore.getState().undecided;
  async function answerOffer(answer) {
    void app.offerMirror();
    app.dialog.answer(answer);
    await pass();
  }

  test('stays on offer, with no question, until it is declined for good', async () => {
    await edit('A.musil', 'one');
    expect([app.dialog, isOffered()]).toEqual([undefined, true]);
    await answerOffer(null);
    app = await phone.launch();
    expect(isOffered()).toBe(true);
    await answerOffer('decline');
    expect(isOffered()).toBe(false);
    app = await phone.launch();
    expect(isOffered()).toBe(false);
  });

  test('is offered to those who put it off in release 1, and never on iOS', async () => {
    phone.preferences.set('mirror-offered', 'true');
    app = await phone.launch();
    expect(isOffered()).toBe(true);
    app = await new Phone('ios', { 'A.musil': musil('A') }).launch();
    expect(app.useMirrorStore.getState()).toMatchObject({ applies: false, undecided: false });
  });

  test('gets every score once picked, and follows saves, renames and deletions', async () => {
    await edit('A.musil', 'a longer');
    await answerOffer('pick');
    expect([app.useMirrorStore.getState().folderName, isOffered()]).toEqual(['Scores', false]);
    expect(mirrored()).toEqual({ 'A.musil': 'a longer', 'B.musil': 'old' });
    app = await phone.launch();
    await edit('A.musil', 'x');
    expect(mirrored()).toEqual({ 'A.musil': 'x', 'B.musil': 'old' });
    await app.renameScore('A.musil', 'Z');
    await app.deleteScore('B.musil');
    await pass();
    expect(mirrored()).toEqual({ 'Z.musil': 'x' });
  });

  test("never touches the user's own files, or a copy that another app changed", async () => {
    phone.disk.put(`${PICKED_FOLDER}/A.musil`, musil('A', 'mine'));
    await app.chooseMirrorFolder();
    phone.disk.put(`${PICKED_FOLDER}/B.musil`, musil('B', 'theirs'));
    await edit('A.musil', 'new');
    await app.deleteScore('A.musil');
    await app.deleteScore('B.musil');
    await pass();
    expect(mirrored()).toEqual({ 'A.musil': 'mine', 'B.musil': 'theirs' });
  });

  test('reports a failure without failing the save, keeps the old copy, and catches up', async () => {
    await app.chooseMirrorFolder();
    phone.disk.beforeChange = (kind, path) => {
      if (kind === 'write' && path.startsWith('content://')) throw new Error('No space left on device');
    };
    expect(await edit('A.musil', 'new')).toBe(true);
    expect(app.toasts).toEqual([expect.objectContaining({ title: 'フォルダにコピーできませんでした' })]);
    expect(mirrored()).toEqual({ 'A.musil': 'old', 'B.musil': 'old' });
    phone.mendDisk();
    await phone.launch();
    expect(mirrored()).toEqual({ 'A.musil': 'new', 'B.musil': 'old' });
  });

  test('stays unset when the picker is cancelled', async () => {
    phone.disk.folderToPick = null;
    await app.chooseMirrorFolder();
    expect([app.useMirrorStore.getState().folderName, app.toasts, isOffered()]).toEqual([null, [], true]);
  });
});
