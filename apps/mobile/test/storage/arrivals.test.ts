import { z } from 'zod';
import { duet } from './support/musicXml';
import { pass, Phone, PHONES } from './support/phone';
import { marksIn, musil } from './support/scores';

jest.useFakeTimers({ now: new Date('2030-01-01') });

const dated = (title, year) => musil(title, 'old', `modifiedAt="${year}-01-01T00:00:00Z"`);
const PDF = '%PDF-1.7\n\xE2\xE3';
const PNG = Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex');
const MIDI = Buffer.from('4d546864000000060001000101e0', 'hex');

describe.each(PHONES)('on %s', (os) => {
  let phone, app;
  const titles = () => app.rows.map(({ title }) => title);
  /** As a picker or a drop gives several. */
  async function bring(files) {
    for (const [name, content] of Object.entries(files)) {
      const bytes = Uint8Array.from(Buffer.from(content));
      void app
        .load('stores/incoming')
        .receiveFile({ name, size: () => bytes.length, bytes: async () => bytes, release() {} });
    }
    await pass(1000);
  }
  beforeEach(async () => {
    phone = new Phone(os, { 'A.musil': dated('A', 2029) });
    app = await phone.launch();
  });

  describe('a file that arrives', () => {
    test.each([
      ['a native file', musil('B'), 'Editor'],
      ['a MusicXML file', duet(), 'Import'],
    ])('as %s waits for an edited sheet, and says so', async (_, content, screen) => {
      const closeSheet = app.load('stores/typedInput').holdTypedInput();
      await bring({ 'b.xml': content });
      expect([app.screen, app.toast.detail]).toEqual([
        'Library',
        expect.stringContaining('閉じると、「b.xml」'),
      ]);
      closeSheet();
      await pass();
      expect([app.screen, app.toast]).toEqual([screen, null]);
    });

    test('waits for a title that is being typed, which is then given to its own score', async () => {
      await app.openScoreFile('A.musil');
      const question = { title: '', label: '', initial: '', schema: z.string() };
      void app.askAboutOpenScore(question).then(app.renameOpenScore);
      await bring({ 'b.musil': musil('B') });
      app.dialog.answer('Z');
      await pass();
      expect([app.score.title, Object.keys(phone.library).sort()]).toEqual(['B', ['B.musil', 'Z.musil']]);
    });

    test('behind the Import sheet says that it waits', async () => {
      await bring({ 'a.xml': duet() });
      await bring({ 'b.musil': musil('B') });
      expect([app.screen, app.toast.detail]).toEqual(['Import', expect.stringContaining('b.musil')]);
    });
  });

  describe('a question about deleting', () => {
    test.each([
      ['the same score is shared', () => bring({ 'a.musil': dated('A', 2029) })],
      ['the Import sheet opens', () => bring({ 'a.xml': duet() })],
      ['a row that was tapped opens', () => app.openScoreFile('A.musil')],
    ])('is cancelled when %s', async (_, leave) => {
      const answer = app.confirm({ title: '削除しますか？', confirmLabel: '削除' });
      await leave();
      expect([app.dialog, await answer]).toEqual([undefined, false]);
    });

    test('that is answered just as its score opens deletes nothing', async () => {
      expect(await Promise.all([app.openScoreFile('A.musil'), app.deleteScore('A.musil')])).toEqual([
        true,
        false,
      ]);
      expect(marksIn(phone.library)).toEqual({ 'A.musil': 'old' });
    });
  });

  describe('refusals', () => {
    test('name each file with its own cause, in one message', async () => {
      await bring({ 'a.pdf': PDF, 'b.png': PNG, 'c.mid': MIDI });
      expect(app.toast.detail.split('\n')).toEqual(
        [/a\.pdf.*PDF/, /b\.png.*(画像|写真)/, /c\.mid.*MIDI/].map((cause) => expect.stringMatching(cause)),
      );
      expect(app.toast.detail).not.toContain('UTF-8');
    });

    test('say that a file cut inside a character is cut', async () => {
      await bring({ 'a.musil': Buffer.from('<musil><title>曲').subarray(0, -1) });
      expect(app.toast.detail).toMatch(/a\.musil.*切れて/);
    });

    test('that come one by one add up, and those with no room follow', async () => {
      for (const name of 'abcd') await bring({ [`${name}.musil`]: '<musil' });
      expect(app.toast.detail).toMatch(/a\.musil.*\n.*b\.musil.*\n.*c\.musil/);
      app.clearToast();
      expect(app.toast.detail).toMatch(/^「d\.musil」.*切れて/);
    });

    test('are still told when a good file came with them', async () => {
      await bring({ 'a.pdf': PDF, 'b.musil': musil('B') });
      expect([app.score.title, app.toast.detail]).toEqual(['B', expect.stringContaining('a.pdf')]);
    });

    test.each([
      ['a good file', () => bring({ 'b.musil': musil('B') })],
      ['the Import sheet', () => bring({ 'b.xml': duet() })],
      ['a score of the library', () => app.openScoreFile('A.musil')],
    ])('do not linger over %s', async (_, open) => {
      await bring({ 'a.pdf': PDF, 'b.pdf': PDF, 'c.pdf': PDF, 'd.pdf': PDF });
      await open();
      expect(app.toast).toBeNull();
    });
  });

  describe('a score that was just brought in sorts first, also after a restart', () => {
    test.each([
      ['though its own date is old', {}],
      ['though the library held it already', { 'B.musil': dated('B', 2001) }],
      ['above one that is dated in the future', { 'C.musil': dated('C', 2099) }],
    ])('%s', async (_, files) => {
      for (const [name, text] of Object.entries(files)) phone.putScore(name, text);
      await phone.setAppState('active');
      await bring({ 'b.musil': dated('B', 2001) });
      expect(titles()[0]).toBe('B');
      app = await phone.launch();
      expect([titles()[0], phone.library['B.musil']]).toEqual(['B', dated('B', 2001)]);
    });
  });

  test.each([
    [
      'made',
      () =>
        app.openNewScore({
          title: 'B',
          instrumentId: 'flute',
          measures: [
            { settings: app.load('../../../packages/notation/src/model').DEFAULT_SETTINGS, items: [] },
          ],
        }),
    ],
    ['brought in', () => bring({ 'b.musil': musil('B') })],
    ['renamed', () => app.renameScore('A.musil', 'B')],
    ['duplicated', () => app.duplicateScore('A.musil')],
  ])('a search does not hide a score that was just %s', async (_, make) => {
    app.searchLibrary('A');
    await make();
    expect(app.useLibraryStore.getState().query).toBe('');
  });

  test.each(['', '  ', '\u3000', '\u200B'])('the title %j shows as 無題', async (title) => {
    await bring({ 'b.musil': musil(title) });
    expect([app.score.title, titles()[0], app.session.fileName]).toEqual(['無題', '無題', '無題.musil']);
  });
});
