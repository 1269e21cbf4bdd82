import { MemoryScoreStore } from './support/MemoryScoreStore';
import { pass, Phone, PHONES } from './support/phone';
import { marksIn, musil } from './support/scores';

jest.useFakeTimers();

describe.each(PHONES)('on %s', (os) => {
  let phone, app;
  beforeEach(async () => {
    phone = new Phone(os, { 'A.musil': musil('A'), 'B.musil': musil('B') });
    app = await phone.launch();
    await app.openScoreFile('A.musil');
  });

  async function editAndCrash() {
    app.mark('new');
    await pass(2000);
    phone.kill();
  }

  describe('saving', () => {
    test('a new score is written when it is created, under a name that is free', async () => {
      await app.openNewScore({ title: 'a', instrumentId: 'flute', measures: app.score.measures });
      expect(Object.keys(phone.library).sort()).toEqual(['A.musil', 'B.musil', 'a (2).musil']);
      expect(phone.library['a (2).musil']).toMatch(/ id="[-\w]{36}" createdAt=".+" modifiedAt=".+"/);
      await pass();
      expect([app.screen, app.rows.length]).toEqual(['Editor', 3]);
    });

    test('a file that was opened and not edited is not rewritten', async () => {
      app.moveCursor({ measure: 0, item: 1, selected: true });
      await pass(5000);
      await phone.setAppState('background');
      expect(phone.draftPaths).toEqual([]);
      await app.leaveEditor();
      expect(phone.library['A.musil']).toBe(musil('A'));
    });

    test('an edit that was undone does not rewrite the file', async () => {
      app.mark('new');
      await pass(2000);
      app.undo();
      expect(app.session.unsaved).toBe(false);
      await app.leaveEditor();
      expect(phone.library['A.musil']).toBe(musil('A'));
    });

    test('leaving the editor saves, removes the draft and updates the library', async () => {
      app.mark('new');
      await pass(2000);
      expect(app.session).toMatchObject({ fileName: 'A.musil', unsaved: true, draft: null });
      expect(await app.leaveEditor()).toBe(true);
      await pass(5000);
      expect(marksIn(phone.library)).toEqual({ 'A.musil': 'new', 'B.musil': 'old' });
      expect(phone.draftPaths).toEqual([]);
      expect(app.session).toEqual({ fileName: null, unsaved: false, saveFailed: false, draft: null });
      expect(app.rows.find(({ name }) => name === 'A.musil').modifiedAt).toBe(
        /modifiedAt="(.+?)"/.exec(phone.library['A.musil'])[1],
      );
    });

    test('opening another score saves the open one first', async () => {
      app.mark('new');
      await app.openScoreFile('B.musil');
      expect(marksIn(phone.library)).toEqual({ 'A.musil': 'new', 'B.musil': 'old' });
      expect(app.score.title).toBe('B');
    });

    test('an edit made while the file is being written is saved too', async () => {
      app.mark('first');
      phone.disk.beforeChange = (kind, path) => {
        if (!path.endsWith('writing-score/unfinished')) return;
        phone.mendDisk();
        app.mark('late');
      };
      await app.leaveEditor();
      expect(marksIn(phone.library)).toEqual({ 'A.musil': 'late', 'B.musil': 'old' });
    });

    test('renaming the open score renames its file, and later edits go there', async () => {
      await app.renameOpenScore('b');
      app.mark('new');
      await app.leaveEditor();
      expect(marksIn(phone.library)).toEqual({ 'b (2).musil': 'new', 'B.musil': 'old' });
      expect(phone.library['b (2).musil']).toContain('<title>b</title>');
    });
  });

  describe('the draft', () => {
    test('is written 2 s after an edit, and unbroken entry does not put that off', async () => {
      for (let edit = 1; edit <= 19; edit++) {
        app.mark(`e${edit}`);
        await pass(100);
      }
      expect(phone.draftPaths).toEqual([]);
      await pass(100);
      app = await phone.launch();
      await app.resumeDraft();
      expect(app.shownMark).toBe('e19');
    });

    test('is kept out of the documents folder and the cache', async () => {
      await editAndCrash();
      expect(Object.keys(phone.library)).toEqual(['A.musil', 'B.musil']);
      expect(phone.draftPaths).toEqual([expect.stringMatching(/Application Support\/|files\/work\//)]);
    });

    test.each([[[]], [['inactive']], [['inactive', 'background']]])(
      'check 11: is offered and restores the edits and cursor after a kill that follows %j',
      async (states) => {
        const cursor = { measure: 0, item: 1, selected: true };
        app.mark('new');
        app.moveCursor(cursor);
        if (states.length === 0) await pass(3000);
        for (const state of states) await phone.setAppState(state);
        expect(marksIn(phone.library)['A.musil']).toBe(states.includes('background') ? 'new' : 'old');

        app = await phone.launch();
        expect(app.session.draft).toMatchObject({ title: 'A' });
        await app.resumeDraft();
        expect([app.screen, app.shownMark, app.session.draft]).toEqual(['Editor', 'new', null]);
        expect(app.useEditorStore.getState().cursor).toEqual(cursor);
        app.mark('newer');
        await app.leaveEditor();
        expect(marksIn(phone.library)).toEqual({ 'A.musil': 'newer', 'B.musil': 'old' });
        expect(app.toasts).toEqual([]);
      },
    );

    test('is found without its pointer', async () => {
      await editAndCrash();
      expect(phone.draftPaths[0]).toContain(phone.preferences.get('draft-pointer'));
      phone.preferences.clear();
      app = await phone.launch();
      await app.resumeDraft();
      expect(app.shownMark).toBe('new');
    });

    test('reaches only its own file when two files have one id', async () => {
      await editAndCrash();
      app = await phone.launch();
      await app.openScoreFile('B.musil');
      expect([app.shownMark, app.session.draft]).toEqual(['old', null]);
      expect(marksIn(phone.library)).toEqual({ 'A.musil': 'new', 'B.musil': 'old' });
    });

    test('brings back the length and the lock, also when they changed after the last note', async () => {
      const entry = () => app.load('stores/editor/entry');
      app.mark('new');
      await pass(2000);
      entry().changeEntry({ base: '16th', lockedAccidental: -1 });
      await pass(2000);
      app = await phone.launch();
      await app.resumeDraft();
      expect(entry().useEntryStore.getState()).toMatchObject({ base: '16th', lockedAccidental: -1 });
    });
  });

  describe('a file changed from outside', () => {
    const both = { 'A.musil': 'theirs', 'A (2).musil': 'new', 'B.musil': 'old' };
    const changeOutside = () => phone.putScore('A.musil', musil('A', 'theirs'));

    test('while open: both versions survive, and the user is told', async () => {
      app.mark('first');
      changeOutside();
      await app.saveOpenScore();
      app.mark('new');
      await app.leaveEditor();
      expect(marksIn(phone.library)).toEqual(both);
      expect(app.toasts).toEqual([
        expect.objectContaining({ detail: expect.stringContaining('A (2).musil') }),
      ]);
    });

    test('while the app is in the background: both versions survive', async () => {
      app.mark('new');
      await phone.setAppState('background');
      changeOutside();
      await phone.setAppState('active');
      await app.leaveEditor();
      expect(marksIn(phone.library)).toEqual(both);
    });

    test.each(['resumeDraft', 'openScoreFile'])(
      'between a crash and %s: both versions survive',
      async (open) => {
        await editAndCrash();
        changeOutside();
        app = await phone.launch();
        await app[open]('A.musil');
        expect(app.shownMark).toBe(open === 'resumeDraft' ? 'new' : 'theirs');
        await app.leaveEditor();
        expect(marksIn(phone.library)).toEqual(both);
      },
    );

    test('by being deleted: the work is saved again', async () => {
      app.mark('new');
      phone.disk.delete(`${phone.disk.documents}/A.musil`);
      await app.leaveEditor();
      expect(marksIn(phone.library)).toEqual({ 'A.musil': 'new', 'B.musil': 'old' });
    });
  });

  describe('on a full disk', () => {
    beforeEach(async () => {
      phone.fillDisk();
      app.mark('new');
      await pass(2000);
    });

    test('one message appears, the edits stay, and the next edit retries', async () => {
      app.mark('newer');
      await pass(2000);
      expect(app.toasts).toEqual([expect.objectContaining({ kind: 'error', title: '保存できませんでした' })]);
      expect([app.session.saveFailed, app.shownMark]).toEqual([true, 'newer']);
      phone.mendDisk();
      app.mark('newest');
      await pass(2000);
      expect(app.session).toMatchObject({ saveFailed: false, unsaved: false });
      expect(marksIn(phone.library)['A.musil']).toBe('newest');
    });

    test('leaving asks first, once for a double tap, and the user can stay', async () => {
      const leaving = Promise.all([app.leaveEditor(), app.leaveEditor()]);
      await app.answer(false);
      expect([await leaving, app.shownMark, app.dialog]).toEqual([[false, false], 'new', undefined]);
    });

    test.each([
      ['a score is deleted', () => app.deleteScore('B.musil')],
      ['the app is put away', () => phone.setAppState('inactive')],
    ])('a draft left in memory is stored once there is room and %s', async (_, act) => {
      void app.leaveEditor();
      await app.answer(true);
      phone.mendDisk();
      await act();
      app = await phone.launch();
      await app.resumeDraft();
      expect(app.shownMark).toBe('new');
    });

    test('the user can leave knowingly, delete a score to make room, and resume', async () => {
      const leaving = app.leaveEditor();
      await pass();
      expect(app.dialog.message).toContain('アプリを閉じると編集内容は失われます');
      await app.answer(true);
      expect(await leaving).toBe(true);
      expect(await app.openScoreFile('B.musil')).toBe(false);
      expect(await app.deleteScore('B.musil')).toBe(true);
      await app.resumeDraft();
      expect(app.shownMark).toBe('new');
      phone.mendDisk();
      await app.leaveEditor();
      expect(marksIn(phone.library)).toEqual({ 'A.musil': 'new' });
    });
  });
});

test('when only the score store fails, leaving keeps a draft that outlives the app', async () => {
  const phone = new Phone('ios');
  const scoreStore = new MemoryScoreStore();
  await scoreStore.write('A.musil', musil('A'));
  let app = await phone.launch({ scoreStore });
  await app.openScoreFile('A.musil');
  scoreStore.writeError = new Error('No space left on device');
  app.mark('new');
  const leaving = app.leaveEditor();
  await pass();
  expect(app.dialog.message).toContain('下書きとして残り');
  await app.answer(true);
  await leaving;

  scoreStore.writeError = null;
  app = await phone.launch({ scoreStore });
  await app.openScoreFile('A.musil');
  expect(await scoreStore.read('A.musil')).toContain('rehearsalMark="new"');
});
