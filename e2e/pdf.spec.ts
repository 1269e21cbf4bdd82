import { checked, hasReaders, infoOf, textsOf } from '../packages/notation/test/paper/readers';
import { openScore, savedScore } from './support/editor';
import { downloadFrom, exportAs, openExportSheet } from './support/exporting';
import { dropFile } from './support/files';
import { editMeasure, fillIn } from './support/sheets';
import { expect, test } from './support/test';

test.skip(!hasReaders, 'Needs qpdf and poppler');

const music = (count) => Array(count).fill('G4:8 A4:8 B4:4 C5:4 B4:4').join('|');

async function previewedPages(page) {
  const title = page.getByText(/^プレビュー（\d+ページ）/);
  return Number(/\d+/.exec(await title.innerText())[0]);
}

test('the preview follows the paper and staff size, and the PDF has its pages', async ({ page }) => {
  await openScore(page, music(150), { title: '𠮷野の桜' });
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));
  const scripts = () => requests.filter((url) => url.endsWith('.js'));
  await openExportSheet(page);
  await page.getByTestId('export-pdf').tap();
  await expect(page.getByTestId('preview-page-1')).toContainText('𠮷野の桜');
  expect(await previewedPages(page)).toBe(2);

  await fillIn(page, { 'export-paper': 'B5', 'export-staff-size': 'large' });
  await expect.poll(() => previewedPages(page)).toBeGreaterThan(2);
  const pages = await previewedPages(page);
  expect(scripts()).toEqual([]);

  const { name, bytes } = await downloadFrom(page, page.getByTestId('export-run'));
  expect(scripts()).toHaveLength(1);
  expect(name).toBe('𠮷野の桜.pdf');
  expect(checked(bytes)).toContain('No syntax or stream encoding errors');
  expect(infoOf(bytes)).toContain('515.906 x 728.504');
  expect(textsOf(bytes).map((text) => text.includes('𠮷野の桜'))).toEqual(Array(pages).fill(true));
});

test('credits and a page break reach the PDF, and come back from MusicXML', async ({ page }) => {
  await openScore(page, music(8));
  await editMeasure(page, 5, { 'measure-more': true, 'measure-break': 'page' });
  await openExportSheet(page);
  await page.getByTestId('export-pdf').tap();
  await page.getByTestId('export-credits').tap();
  const credits = {
    title: '春の歌',
    subtitle: '無言歌集より',
    composer: 'Mendelssohn',
    arranger: '山田 編曲',
    partName: '1st Flute',
  };
  await fillIn(
    page,
    Object.fromEntries(Object.entries(credits).map(([name, text]) => [`credits-${name}`, text])),
  );
  await page.getByTestId('credits-apply').tap();
  await expect(page.getByTestId('preview-page-1')).toContainText('Mendelssohn');

  const [first, second] = textsOf((await exportAs(page, 'pdf')).bytes);
  for (const text of Object.values(credits)) expect(first).toContain(text);
  expect(second).toMatch(/^春の歌 – 1st Flute\s+2\s+5\s*$/);

  await openExportSheet(page);
  await dropFile(page, 'again.musicxml', String((await exportAs(page, 'musicxml')).bytes));
  await page.getByTestId('import-create').tap();
  await openExportSheet(page);
  expect(textsOf((await exportAs(page, 'pdf')).bytes)).toEqual([first, second]);
});

test('the credits are checked, can be cleared, and are undone in one step', async ({ page }) => {
  await openScore(page, music(2), { composer: 'Weber', partName: 'Oboe' });
  await page.getByTestId('song-menu').tap();
  await page.getByTestId('menu-credits').tap();
  await fillIn(page, { 'credits-title': ' ', 'credits-composer': '', 'credits-subtitle': 'あ'.repeat(81) });
  await page.getByTestId('credits-apply').tap();
  await expect(page.getByTestId('credits-sheet').getByRole('alert')).toHaveCount(2);
  await fillIn(page, { 'credits-title': '練習曲', 'credits-subtitle': '第1番' });
  await page.getByTestId('credits-apply').tap();
  await expect(page.getByTestId('credits-sheet')).toBeHidden();

  await openExportSheet(page);
  const [text] = textsOf((await exportAs(page, 'pdf')).bytes);
  expect([text.includes('第1番'), text.includes('Weber')]).toEqual([true, false]);
  await page.getByTestId('undo').tap();
  const { subtitle, composer, partName } = await savedScore(page);
  expect([subtitle, composer, partName]).toEqual([undefined, 'Weber', 'Oboe']);
});

test('a character that no font has is named after the export', async ({ page }) => {
  await openScore(page, music(2), { title: 'ファンファーレ🎺' });
  await openExportSheet(page);
  expect(textsOf((await exportAs(page, 'pdf')).bytes)[0]).toContain('ファンファーレ□');
  await expect(page.getByTestId('toast')).toContainText('「🎺」はフォントにない');
});

test('a long export shows its progress, and gives no file once cancelled', async ({ page }) => {
  await openScore(page, music(10_000));
  const downloads = [];
  page.on('download', (download) => downloads.push(download.suggestedFilename()));
  await openExportSheet(page);
  await page.getByTestId('export-pdf').tap();
  await page.getByTestId('export-run').tap();
  await expect(page.getByTestId('export-progress')).toBeVisible();
  await page.getByTestId('export-cancel').tap();
  await expect(page.getByTestId('export-run')).toBeEnabled();
  await expect(page.getByTestId('toast')).toBeHidden();
  await exportAs(page, 'midi');
  expect(downloads).toEqual(['練習曲.mid']);
});
