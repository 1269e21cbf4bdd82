import { dropFile, launchWithFiles, savedFiles, savedText } from './support/files';
import { fillIn, musil, startNewScore } from './support/sheets';
import { expect, test } from './support/test';

const daysAgo = (days) => new Date(Date.now() - days * 86_400_000).toISOString();
const rows = (page) => page.getByTestId('library-row');

const THREE_SCORES = {
  'a.musil': musil({ title: 'マーチ', instrumentId: 'tuba', modifiedAt: '2020-04-21T12:00:00Z' }),
  'b.musil': musil({ title: 'ワルツ', instrumentId: 'alto-sax', modifiedAt: daysAgo(0), measures: ['', ''] }),
  'c.musil': musil({ title: 'コラール', modifiedAt: daysAgo(1) }),
};

test.use({ timezoneId: 'Asia/Tokyo' });

async function holdAndDrag(page, row, { holdUntil = undefined, dx = 0 }) {
  const { x, y, width, height } = await row.boundingBox();
  const touch = await page.context().newCDPSession(page);
  const at = (moved) => [{ x: x + width * 0.7 + moved, y: y + height / 2 }];
  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
  await holdUntil?.waitFor();
  for (let step = 1; dx && step <= 8; step++) {
    await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at((dx * step) / 8) });
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('acceptance 1: a new score shows its 8 empty measures, and the library lists it', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('まだ楽譜がありません')).toBeVisible();
  await startNewScore(page);
  await fillIn(page, { 'new-title': 'Etude', 'new-time-num': 4, 'new-time-den': 4, 'new-measures': 8 });
  await page.getByTestId('new-create').tap();
  await expect(page.getByTestId(/^measure-\d+$/)).toHaveCount(8);
  await page.getByTestId('back').tap();
  await expect(rows(page)).toHaveText([/Etude.*8小節/]);
  expect(await savedText(page, 'Etude.musil')).not.toMatch(/<note|<rest/);
});

test('scores are listed newest first under their days, and found by title or instrument', async ({
  page,
}) => {
  await launchWithFiles(page, THREE_SCORES);
  await expect(rows(page)).toHaveText([/ワルツアルトサクソフォーン2小節/, /コラール/, /マーチ.*4\/21 21:00/]);
  await expect(page.getByRole('heading')).toHaveText(['写譜パッド', '今日', '昨日', '2020年4月21日']);
  await fillIn(page, { 'library-search': 'まーち' });
  await expect(rows(page)).toHaveText([/マーチ/]);
  await fillIn(page, { 'library-search': 'サックス' });
  await expect(rows(page)).toHaveText([/ワルツ/]);
  await fillIn(page, { 'library-search': 'ポルカ' });
  await expect(page.getByText('見つかりませんでした')).toBeVisible();
});

test('a file just brought in is first, whatever was searched, and rows that are alike are told apart', async ({
  page,
}) => {
  const part = (name) =>
    musil({ title: '交響曲'.repeat(30), instrumentId: 'violin', modifiedAt: '2001-01-01T00:00:00Z' })
      .replace('version="1"', 'version="2"')
      .replace('</title>', `</title><header partName="${name}"/>`);
  await launchWithFiles(page, {
    ...THREE_SCORES,
    'copy.musil': THREE_SCORES['c.musil'],
    'v1.musil': part('Violin 1'),
  });
  await fillIn(page, { 'library-search': 'ワルツ' });
  await dropFile(page, 'v2.musil', part('Violin 2'));
  await page.getByTestId('back').tap();
  await expect(rows(page)).toHaveText([
    /Violin 2/,
    /ワルツ/,
    /コラールc\.musil/,
    /コラールcopy\.musil/,
    /マーチ/,
    /Violin 1/,
  ]);
});

test('a swipe deletes a score only after confirmation', async ({ page }) => {
  await launchWithFiles(page, THREE_SCORES);
  await holdAndDrag(page, rows(page).nth(0), { dx: -160 });
  // Chromium takes the first tap after a fling as stopping it, so these are clicks.
  await page.getByTestId('dialog-cancel').click();
  await holdAndDrag(page, rows(page).nth(1), { dx: -160 });
  await expect(page.getByTestId('dialog')).toContainText('「コラール」を削除しますか？');
  await page.getByTestId('dialog-confirm').click();
  await expect(rows(page)).toHaveCount(2);
  expect(Object.keys(await savedFiles(page))).toEqual(['a.musil', 'b.musil']);
});

test('a long press renames, and the row’s button duplicates', async ({ page }) => {
  await launchWithFiles(page, { 'a.musil': musil({}) });
  await holdAndDrag(page, rows(page), { holdUntil: page.getByTestId('dialog') });
  await page.getByTestId('choice-rename').tap();
  await fillIn(page, { 'dialog-input': '' });
  await page.getByTestId('dialog-confirm').tap();
  await expect(page.getByText('曲名を入力してください')).toBeVisible();
  await fillIn(page, { 'dialog-input': '序曲' });
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: '「序曲」の操作' }).click();
  await page.getByTestId('choice-duplicate').click();
  await expect(rows(page)).toHaveText([/序曲 のコピー/, /序曲/]);
});

test('an unreadable file is listed as such beside the others, and can be deleted', async ({ page }) => {
  await launchWithFiles(page, { 'broken.musil': '<musil', 'a.musil': THREE_SCORES['a.musil'] });
  await expect(rows(page)).toHaveText([/broken開けないファイル/, /マーチ/]);
  await rows(page).first().tap();
  await expect(page.getByTestId('toast')).toContainText('このファイルは開けません');
  await page.getByTestId('toast').tap();
  await page.getByTestId('library-row-menu').first().tap();
  await expect(page.getByTestId(/^choice-/)).toHaveText(['削除']);
  await page.getByTestId('choice-delete').tap();
  await page.getByTestId('dialog-confirm').tap();
  await expect(rows(page)).toHaveText([/マーチ/]);
});

test('a library of 1,000 scores draws only the rows near the screen', async ({ page }) => {
  const files = Array.from({ length: 1000 }, (_, index) => [
    `${index}.musil`,
    musil({ title: `第${index}番` }),
  ]);
  await launchWithFiles(page, Object.fromEntries(files));
  await fillIn(page, { 'library-search': '第999番' });
  await expect(rows(page)).toHaveCount(1);
  await page.getByRole('button', { name: '検索をクリア' }).tap();
  await expect(rows(page).nth(5)).toBeVisible();
  expect(await rows(page).count()).toBeLessThan(80);
});

test('settings outlive a relaunch, and new scores start on the remembered instrument', async ({ page }) => {
  await page.goto('/');
  await page.getByTestId('library-settings').tap();
  await fillIn(page, {
    'settings-audio-preview': true,
    'settings-accidentals-last': true,
    'settings-theme': 'dark',
    'settings-instrument': 'viola',
  });
  await page.reload();
  await page.getByTestId('library-settings').tap();
  await expect(page.getByTestId('settings-audio-preview')).not.toBeChecked();
  await expect(page.getByTestId('settings-accidentals-last')).toBeChecked();
  await expect(page.getByText('データは収集しません')).toHaveCSS('color', 'rgb(255, 255, 255)');
  await page.getByTestId('sheet-close').tap();
  await startNewScore(page);
  await expect(page.getByTestId('new-instrument')).toHaveValue('viola');
  await expect(page.getByTestId('new-clef')).toHaveValue('alto');
});

test('licences can be read in the app', async ({ page }) => {
  await page.goto('/');
  await page.getByTestId('library-settings').tap();
  await page.getByTestId('settings-licenses').tap();
  await page.getByRole('button', { name: 'Bravura' }).tap();
  await expect(page.getByText('SIL OPEN FONT LICENSE')).toBeVisible();
});
