import { readFileSync } from 'node:fs';
import { readMusil, writeMusil } from '../packages/notation/src/formats/musil';
import { scoreOf, textOf } from '../packages/notation/test/support/shorthand';
import { inEditor, leaveEditor, openScore, savedMusic, tapMeasure } from './support/editor';
import {
  draftTexts,
  dropFile,
  launchWithFiles,
  pickFile,
  savedFiles,
  writeDraftRecord,
  writeFiles,
} from './support/files';
import { fillIn, startNewScore } from './support/sheets';
import { expect, test } from './support/test';

const sample = (name) => readFileSync(`packages/notation/test/musil/files/${name}.musil`);
const musicOf = (text) => textOf(readMusil(text.toString())).replace(/[ |]+$/, '');
const fileOf = (title, music) => writeMusil(scoreOf(music, { title }));
const drafted = async (page) => (await draftTexts(page)).map(musicOf);

async function library(page) {
  return Object.fromEntries(
    Object.entries(await savedFiles(page)).map(([name, bytes]) => [name, musicOf(bytes)]),
  );
}

async function newTab(page) {
  const tab = await page.context().newPage();
  await tab.goto('/');
  return tab;
}

/** Ends the page's process, so that no event fires, and launches the app again. */
async function killAndRelaunch(page) {
  const crashed = page.waitForEvent('crash');
  (await page.context().newCDPSession(page)).send('Page.crash').catch(() => {});
  await crashed;
  return newTab(page);
}

async function resume(page) {
  await page.getByTestId('resume-draft').tap();
  return inEditor(page);
}

test('acceptance 10: editing an imported two-part file changes no byte outside its first voice', async ({
  page,
}) => {
  const original = sample('good-two-parts-crlf');
  await page.goto('/');
  await pickFile(page, 'duet.musil', original);
  const hands = await inEditor(page);
  await tapMeasure(page, 2, 0.15);
  await hands.enter(2);
  await leaveEditor(page);

  const saved = (await savedFiles(page))['Duet.musil'];
  expect(musicOf(saved)).toBe('C5:4 D5:4 | G5:2 | F5:2');
  expect(saved.subarray(saved.indexOf('</voice>'))).toEqual(original.subarray(original.indexOf('</voice>')));
  const head = (bytes) =>
    bytes.toString('latin1', 0, bytes.indexOf('<measure')).replace(/modifiedAt="[^"]*"/, '');
  expect(head(saved)).toBe(head(original));
  for (const unknown of ['width="007"', 'fingering="1"', '<breath/>', '<lyric>ら&#x266D;</lyric>']) {
    expect(saved.toString()).toContain(unknown);
  }
});

test('acceptance 11: killed 3 s after the last edit, the app offers the edits and the cursor again', async ({
  page,
}) => {
  const hands = await openScore(page);
  await hands.enter(0, 1, 1);
  await hands.tap('cursor-prev', 'cursor-prev');
  await page.waitForTimeout(3000);
  const relaunched = await killAndRelaunch(page);
  expect(await library(relaunched)).toEqual({ '練習曲.musil': '' });

  await (await resume(relaunched)).tap('rest');
  expect(await savedMusic(relaunched)).toBe('B4:4 r:4 D5:4');
  await expect(relaunched.getByTestId('resume-draft')).toHaveCount(0);
  expect(await draftTexts(relaunched)).toEqual([]);
});

test('acceptance 11: killed in the middle of unbroken entry, the app has the notes up to its last draft', async ({
  page,
}) => {
  const hands = await openScore(page);
  const noteCount = (music = '') => music.match(/B4:4/g)?.length ?? 0;
  let kept = 0;
  for (let entered = 0; kept === 0 && entered < 150; entered++) {
    await hands.enter(0);
    await page.waitForTimeout(100);
    kept = noteCount((await drafted(page))[0]);
  }
  await hands.hold();
  const relaunched = await killAndRelaunch(page);
  await resume(relaunched);
  expect(kept).toBeGreaterThan(0);
  expect(noteCount(await savedMusic(relaunched))).toBeGreaterThanOrEqual(kept);
});

for (const [how, relaunch] of Object.entries({
  'a reload': async (page) => (await page.reload(), page),
  'closing the tab': async (page) => (
    await page.close({ runBeforeUnload: true }),
    await closed(page),
    newTab(page)
  ),
})) {
  test(`acceptance 11: ${how} straight after an edit loses nothing, and makes no second file`, async ({
    page,
  }) => {
    await (await openScore(page)).enter(0, 1);
    const relaunched = await relaunch(page);
    await (await resume(relaunched)).enter(1);
    expect(await savedMusic(relaunched)).toBe('B4:4 C5:4 D5:4');
  });
}

const closed = (page) => expect.poll(() => page.isClosed()).toBe(true);

test('acceptance 11: a 2,000-measure draft is whole after autosave, and after a reload straight after an edit', async ({
  page,
}) => {
  const long = Array(2000).fill('C5:4 D5:4 E5:4 B4:4').join(' | ');
  const hands = await openScore(page, long);
  await hands.enter(0);
  await expect.poll(() => drafted(page)).toEqual([`${long} | B4:4`]);
  await hands.enter(1);
  await page.reload();
  await resume(page);
  expect(await savedMusic(page)).toBe(`${long} | B4:4 C5:4`);
});

test('acceptance 12: a file shared after a crash opens in the editor, and the crashed score has its edits', async ({
  page,
}) => {
  await (await openScore(page)).enter(0);
  await expect.poll(() => drafted(page)).toEqual(['B4:4']);
  const relaunched = await killAndRelaunch(page);
  await dropFile(relaunched, 'shared.musil', fileOf('共有', 'C5:2'));
  await (await inEditor(relaunched)).enter(0);
  await leaveEditor(relaunched);
  expect(await library(relaunched)).toEqual({ '練習曲.musil': 'B4:4', '共有.musil': 'C5:2 C5:4' });
});

test('a file dropped over a sheet closes it, and opens after the open score is saved', async ({ page }) => {
  const hands = await openScore(page);
  await hands.enter(0);
  await page.getByTestId('instrument').tap();
  await dropFile(page, 'shared.musil', fileOf('共有', 'C5:2'));
  await expect(page.getByTestId('sheet-close')).toHaveCount(0);
  await expect(page.getByTestId('measure-2')).toHaveCount(0);
  await hands.enter(0);
  await leaveEditor(page);
  expect(await library(page)).toEqual({ '練習曲.musil': 'B4:4', '共有.musil': 'C5:2 C5:4' });
});

const QUESTIONS = {
  title: async (page) => {
    await page.getByTestId('song-menu').tap();
    await page.getByTestId('menu-rename').tap();
  },
  rests: (page, hands) => hands.longPress('rest', page.getByRole('textbox')),
};

for (const [answer, ask, expected] of [
  ['a new title', QUESTIONS.title, { '3.musil': '' }],
  ['a count of rests', QUESTIONS.rests, { '練習曲.musil': 'R | R | R' }],
]) {
  test(`a file waits while ${answer} is typed, which goes to the score that asked`, async ({ page }) => {
    await ask(page, await openScore(page));
    await page.getByRole('textbox').fill('3');
    await dropFile(page, 'shared.musil', fileOf('共有', 'C5:2'));
    await expect(page.getByTestId('toast')).toContainText('「shared.musil」を開きます');
    await page.getByTestId('dialog-confirm').tap();
    await expect(page.getByTestId('staff')).toContainText('共有');
    await leaveEditor(page);
    expect(await library(page)).toEqual({ ...expected, '共有.musil': 'C5:2' });
  });
}

test('a file waits for a sheet with typed values, and opens once that score is made', async ({ page }) => {
  await page.goto('/');
  await startNewScore(page);
  await fillIn(page, { 'new-title': '入力中' });
  await dropFile(page, 'shared.musil', fileOf('共有', 'C5:2'));
  await expect(page.getByTestId('toast')).toContainText('「shared.musil」を開きます');
  await expect(page.getByTestId('new-title')).toHaveValue('入力中');
  await page.getByTestId('toast').tap();
  await page.getByTestId('new-create').tap();
  await expect(page.getByTestId('staff')).toContainText('共有');
  expect(await library(page)).toEqual({ '入力中.musil': '', '共有.musil': 'C5:2' });
});

test('a question about deleting goes when a shared file opens its score', async ({ page }) => {
  const text = fileOf('共有', 'C5:2');
  await launchWithFiles(page, { '共有.musil': text });
  await page.getByTestId('library-row-menu').tap();
  await page.getByTestId('choice-delete').tap();
  await expect(page.getByTestId('dialog-confirm')).toBeVisible();
  await dropFile(page, 'shared.musil', text);
  await expect(page.getByTestId('staff')).toContainText('共有');
  await expect(page.getByTestId('dialog')).toHaveCount(0);
  expect(await library(page)).toEqual({ '共有.musil': 'C5:2' });
});

test('refusals stay together with their names, and go when a good file opens', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByTestId('empty-new')).toBeVisible();
  for (const name of ['bad-meter', 'bad-truncated']) await dropFile(page, `${name}.musil`, sample(name));
  await expect(page.getByTestId('toast')).toContainText(/bad-meter.*拍子.*bad-truncated.*切れて/s);
  await dropFile(page, 'good.musil', fileOf('共有', 'C5:2'));
  await expect(page.getByTestId('staff')).toContainText('共有');
  await expect(page.getByTestId('toast')).toHaveCount(0, { timeout: 1500 });
});

test('a draft that does not open is kept, and can be shared out from the Library', async ({ page }) => {
  const cut = fileOf('序曲', 'C5:2').slice(0, -30);
  await page.goto('/metadata.json');
  await writeDraftRecord(page, `{"version":9,"title":"序曲"}\n${cut}`);
  await page.goto('/');
  await page.getByTestId('unreadable-draft').tap();
  const download = page.waitForEvent('download');
  await page.getByTestId('choice-share').tap();
  expect(readFileSync(await (await download).path(), 'utf8')).toBe(cut);
  expect(await draftTexts(page)).toEqual([cut]);
});

test('a malformed file is refused with its cause, and the library is unchanged', async ({ page }) => {
  await page.goto('/');
  await pickFile(page, 'bad.musil', sample('bad-meter'));
  await expect(page.getByTestId('toast')).toContainText(/このファイルは開けません.*小節目/s);
  expect(await savedFiles(page)).toEqual({});
});

test('a file changed from outside while open is kept beside the edits', async ({ page }) => {
  await (await openScore(page, '|', { title: '練習曲' })).enter(0);
  await writeFiles(page, { '練習曲.musil': fileOf('練習曲', 'C5:2') });
  await leaveEditor(page);
  await expect(page.getByTestId('toast')).toContainText('練習曲 (2).musil');
  expect(await library(page)).toEqual({ '練習曲.musil': 'C5:2', '練習曲 (2).musil': 'B4:4' });
});

test("two tabs on one score keep both versions, and neither takes the other's draft", async ({ page }) => {
  await (await openScore(page, '|', { title: '練習曲' })).enter(0);
  await expect.poll(() => drafted(page)).toEqual(['B4:4']);
  const second = await newTab(page);
  await second.getByTestId('library-row').tap();
  await (await inEditor(second)).enter(2);
  await leaveEditor(second);
  await expect(second.getByTestId('resume-draft')).toHaveCount(0);
  expect(await drafted(second)).toEqual(['B4:4']);
  await leaveEditor(page);
  expect(await library(page)).toEqual({ '練習曲.musil': 'D5:4', '練習曲 (2).musil': 'B4:4' });
});

test('on a full disk the user is told, is asked before leaving, and loses nothing', async ({ page }) => {
  const hands = await openScore(page);
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    window.diskIsFull = true;
    IDBObjectStore.prototype.put = function (...args) {
      if (window.diskIsFull) throw new DOMException('The disk is full', 'QuotaExceededError');
      return put.apply(this, args);
    };
  });
  await hands.enter(0);
  await expect(page.getByTestId('toast')).toContainText(/保存できませんでした.*空き容量/s);
  await page.getByTestId('toast').tap();
  await page.getByTestId('back').tap();
  await page.getByTestId('dialog-cancel').tap();
  await expect(page.getByTestId('dialog')).toHaveCount(0);
  await hands.enter(1);
  await page.getByTestId('back').tap();
  await page.getByTestId('dialog-confirm').tap();

  await resume(page);
  await page.evaluate(() => (window.diskIsFull = false));
  await hands.enter(1);
  expect(await savedMusic(page)).toBe('B4:4 C5:4 D5:4');
});

test('odd titles save, list and reopen as typed', async ({ page }) => {
  const titles = ['../a', 'a/b:c?[1]|', '<&">', '007', '🎼'.repeat(80), 'Etude', 'ETUDE'];
  await page.goto('/');
  for (const title of titles) {
    await page.getByTestId('library-menu').tap();
    await page.getByTestId('library-new').tap();
    await page.getByTestId('new-title').fill(title);
    await page.getByTestId('new-create').tap();
    await inEditor(page);
    await leaveEditor(page);
  }
  await page.reload();
  for (const title of titles) {
    await page.getByTestId('library-row').getByText(title, { exact: true }).tap();
    await page.getByTestId('song-menu').tap();
    await page.getByTestId('menu-rename').tap();
    await expect(page.getByTestId('dialog-input')).toHaveValue(title);
    await page.getByTestId('dialog-cancel').tap();
    await leaveEditor(page);
  }
  expect(Object.keys(await savedFiles(page))).toHaveLength(titles.length);
});
