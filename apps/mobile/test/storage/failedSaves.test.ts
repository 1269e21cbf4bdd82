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

  describe('a disk with room for only a part of a file', () => {
    test('keeps the old score whole, and the draft', async () => {
      app.mark('new');
      await pass(2000);
      phone.disk.freeBytes = 200;
      expect(await app.saveOpenScore()).toBe(false);
      expect([phone.library['A.musil'], app.toast.detail]).toEqual([
        musil('A'),
        expect.stringContaining('空き容量'),
      ]);
      phone.mendDisk();
      app = await phone.launch();
      await app.resumeDraft();
      expect(app.shownMark).toBe('new');
    });

    test.each([
      ['renaming', () => app.renameScore('B.musil', 'Z')],
      ['duplicating', () => app.duplicateScore('B.musil')],
      ['a shared file', () => phone.openUrl(phone.offer(musil('C')))],
    ])('leaves no cut file after %s, and says why', async (_, act) => {
      phone.disk.freeBytes = 200;
      await act();
      expect(phone.library).toEqual({ 'A.musil': musil('A'), 'B.musil': musil('B') });
      expect(app.toast.detail).toContain('空き容量');
    });

    test('shares no cut export', async () => {
      const { shareFile } = app.load('platform/sharing');
      const file = { name: 'A.mid', mimeType: 'audio/midi', content: new Uint8Array(300) };
      phone.disk.freeBytes = 200;
      await expect(shareFile(file)).rejects.toThrow();
      phone.mendDisk();
      await shareFile(file);
      expect(phone.sharedOut.map(({ bytes }) => bytes.length)).toEqual([300]);
    });
  });

  test('a write that fails on a disk with room does not blame free space', async () => {
    phone.disk.beforeChange = () => {
      throw new Error('Input/output error');
    };
    app.mark('new');
    await pass(2000);
    await app.openScoreFile('B.musil');
    void app.leaveEditor();
    await pass();
    expect(app.toasts).toHaveLength(2);
    expect(JSON.stringify([app.toasts, app.dialog.message])).not.toContain('空き容量');
    expect(app.dialog.message).toContain('アプリを閉じると編集内容は失われます');
  });

  describe('a score that the format cannot hold', () => {
    beforeEach(async () => {
      app.mark('good');
      await pass(2000);
      app.mark('far too long');
      await pass(2000);
    });

    test('is told its real cause, and the undo that it is pointed to saves', async () => {
      expect(app.toast.detail).toMatch(/1小節目：練習番号.*元に戻す/);
      expect(app.toast.detail).not.toContain('空き容量');
      app.undo();
      await pass(2000);
      expect([app.session.saveFailed, marksIn(phone.library)['A.musil']]).toEqual([false, 'good']);
    });

    test('is promised no draft on leaving, and what was saved before can be resumed', async () => {
      void app.leaveEditor();
      await pass();
      expect(app.dialog).toMatchObject({ destructive: true, message: expect.stringContaining('失われます') });
      expect(app.dialog.message + app.dialog.confirmLabel).not.toMatch(/再開できます|下書きを残/);
      await app.answer(true);
      await app.resumeDraft();
      expect(app.shownMark).toBe('good');
    });
  });
});
