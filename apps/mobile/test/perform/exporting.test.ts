import { measureList } from '../../src/strings/exporting';
import { pass, PHONES } from '../storage/support/phone';
import { musil } from '../storage/support/scores';
import { launchWithSound } from './launch';

jest.useFakeTimers();

describe.each(PHONES)('on %s', (os) => {
  let phone, shares, app, toast;
  beforeEach(async () => {
    ({ phone, shares, app, toast } = await launchWithSound(os, { 'A.musil': musil('A') }));
    await app.openScoreFile('A.musil');
  });

  const edit = (change) =>
    app.applyEdit(({ score, cursor }) => ({ score: { ...score, ...change(score) }, cursor }));
  const mark = () =>
    edit(({ measures }) => ({ measures: measures.with(0, { ...measures[0], rehearsalMark: 'サビ' }) }));

  async function exportAs(format) {
    const result = app.exportCurrentScore(format);
    await pass();
    shares.at(-1)?.close();
    return result;
  }

  test.each([
    ['musil', 'A.musil', 'application/octet-stream', '<musil'],
    ['musicxml', 'A.musicxml', 'application/vnd.recordare.musicxml+xml', '<score-partwise'],
    ['midi', 'A.mid', 'audio/midi', 'MThd'],
  ])('%s is saved first, then offered under the title', async (format, name, mimeType, signature) => {
    mark();
    expect(await exportAs(format)).toBe(true);
    expect(phone.library['A.musil']).toContain('サビ');
    expect(shares).toHaveLength(1);
    expect([shares[0].name, shares[0].options]).toEqual([name, os === 'android' ? { mimeType } : {}]);
    expect(shares[0].bytes.toString()).toContain(signature);
    expect(shares[0].bytes.toString()).toContain('サビ');
  });

  test("Share sends the library's file byte for byte", async () => {
    void app.shareCurrentScore();
    await pass();
    expect(shares[0].bytes.toString()).toBe(musil('A'));
  });

  test('a title that is no file name is made safe, and only the last export is kept', async () => {
    await exportAs('musicxml');
    edit(() => ({ title: '../a/b:c?[1]| 🎺' }));
    await exportAs('midi');
    expect(Object.keys(phone.disk.contentsOf(`${phone.disk.cache}/export`))).toEqual(['_a_b_c__1__ 🎺.mid']);
  });

  test('work that cannot be saved to the library can still be exported', async () => {
    mark();
    phone.disk.beforeChange = (_, path) => {
      if (!path.startsWith(phone.disk.cache)) throw new Error('Read-only');
    };
    expect(await exportAs('musil')).toBe(true);
    expect(phone.library['A.musil']).not.toContain('サビ');
    expect(shares[0].bytes.toString()).toContain('サビ');
  });

  test('a file that cannot be written is reported, is not offered, and can be tried again', async () => {
    phone.fillDisk();
    expect(await exportAs('midi')).toBe(false);
    expect([shares, toast().title]).toEqual([[], '書き出せませんでした']);
    phone.mendDisk();
    expect(await exportAs('midi')).toBe(true);
  });

  test('a second tap while the share sheet is open does nothing', async () => {
    void app.shareCurrentScore();
    void app.shareCurrentScore();
    await pass();
    expect(shares).toHaveLength(1);
  });
});

test('a warning names measures in ranges, and counts them when there are many', () => {
  expect(measureList([0, 2, 3, 4])).toBe('0、2〜4小節目');
  expect(measureList([1, 3, 5, 7, 9, 11, 13, 14])).toBe('1、3、5、7、9、11小節目など、計8小節');
});
