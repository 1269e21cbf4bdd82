// All scores as one zip, and back.
import { pass, Phone, PHONES } from './support/phone';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { marksIn, musil } from './support/scores';

jest.useFakeTimers();

const zipOf = (files) =>
  zipSync(Object.fromEntries(Object.entries(files).map(([name, text]) => [name, strToU8(text)])), {
    level: 0,
  });

async function importInto(phone, zip) {
  const app = await phone.launch();
  phone.choose('scores.zip', zip);
  await app.importFromPicker();
  await pass();
  return app;
}

describe.each(PHONES)('on %s', (os) => {
  test('a new phone gets every score as it was, with the edits that only a draft held', async () => {
    const old = new Phone(os, { 'A.musil': musil('A'), 'がく (2).musil': `\uFEFF${musil('がく')}\r\n` });
    const crashed = await old.launch();
    await crashed.openScoreFile('A.musil');
    crashed.mark('draft');
    await crashed.flushDraft();
    await (await old.launch()).exportLibrary();

    const phone = new Phone(os);
    const app = await importInto(phone, old.sharedOut[0].bytes);
    expect(marksIn(phone.library)).toEqual({ 'A.musil': 'draft', 'がく (2).musil': 'old' });
    expect(phone.library['がく (2).musil']).toBe(old.library['がく (2).musil']);
    expect([app.screen, app.rows.length]).toEqual(['Library', 2]);
  });

  test('nothing is replaced or doubled, and a damaged score keeps no other out', async () => {
    const phone = new Phone(os, { 'A.musil': musil('A', 'new'), 'B.musil': musil('B') });
    const zip = zipOf({
      'bad.musil': '<musil',
      'a.musil': musil('A'),
      'other name.musil': musil('B'),
      '../band/C[1].musil': musil('C'),
      '__MACOSX/._a.musil': 'x',
      'notes.txt': 'x',
    });
    const { toast } = await importInto(phone, zip);
    expect(toast.title).toBe('2件の楽譜を読み込みました');
    expect(toast.detail).toMatch(/^1件は、すでに.*\n1件は開けません。\n「bad.musil」/);
    expect((await importInto(phone, zip)).toast.title).toBe('新しい楽譜はありませんでした');
    expect(marksIn(phone.library)).toEqual({
      'A.musil': 'new',
      'a (2).musil': 'old',
      'B.musil': 'old',
      'C_1_.musil': 'old',
    });
  });
});

test('a file that does not open is in the zip too', async () => {
  const phone = new Phone('ios', { 'later.musil': '<musil version="9"/>' });
  await (await phone.launch()).exportLibrary();
  expect(Object.keys(unzipSync(phone.sharedOut[0].bytes))).toEqual(['later.musil']);
});

function statingSize(megabytes, count) {
  const zip = Buffer.from(
    zipOf(Object.fromEntries(Array.from({ length: count }, (_, n) => [`${n}.musil`, 'x']))),
  );
  for (let at = 0; (at = zip.indexOf('PK\x01\x02', at + 1)) > 0;)
    zip.writeUInt32LE(megabytes * 2 ** 20, at + 24);
  return zip;
}

test.each([
  ['is cut off', () => zipOf({ 'A.musil': musil('A') }).subarray(0, 100), '壊れて'],
  ['holds a score of 51 MB', () => statingSize(51, 1), '50'],
  ['holds 550 MB', () => statingSize(50, 11), '合計500MB'],
])('a zip that %s is refused with its cause', async (_, zip, cause) => {
  const phone = new Phone('android');
  expect((await importInto(phone, zip())).toast.detail).toContain(cause);
  expect(phone.library).toEqual({});
});
