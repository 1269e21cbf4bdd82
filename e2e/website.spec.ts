import { createServer } from 'node:http';
import { once } from 'node:events';
import sirv from 'sirv';
import { writeMusil } from '../packages/notation/src/formats/musil';
import { scoreOf } from '../packages/notation/test/support/shorthand';
import { inEditor, openScore, savedMusic } from './support/editor';
import { downloadFrom, openExportSheet } from './support/exporting';
import { dropFile, launchWithFiles, pickFile, savedFiles, writeFiles } from './support/files';
import { expect, test } from './support/test';

test('the web build runs from a sub-folder, without what browsers keep for HTTPS', async ({ page }) => {
  const folder = '/band/tools';
  const serve = sirv('apps/mobile/dist');
  const server = createServer((request, response) => {
    if (!request.url.startsWith(`${folder}/`)) return response.writeHead(404).end();
    request.url = request.url.slice(folder.length);
    serve(request, response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const missing = [];
  page.on('response', (response) => response.status() >= 400 && missing.push(response.url()));
  await page.addInitScript(() => {
    delete Navigator.prototype.locks;
    delete Navigator.prototype.serviceWorker;
    delete Navigator.prototype.storage;
    delete Crypto.prototype.subtle;
    delete Crypto.prototype.randomUUID;
  });

  try {
    await page.goto(`http://127.0.0.1:${server.address().port}${folder}/`);
    await expect(page.locator('html')).toHaveAttribute('lang', 'ja');
    await dropFile(page, 'a.musil', writeMusil(scoreOf('C5:2')));
    await (await inEditor(page)).enter(1);
    expect(await savedMusic(page)).toBe('C5:2 D5:4');
    expect(missing).toEqual([]);
  } finally {
    server.close().closeAllConnections();
  }
});

const TWO_SCORES = {
  '海.musil': writeMusil({ ...scoreOf('C5:2'), title: '海' }),
  '山.musil': writeMusil({ ...scoreOf('E5:2'), title: '山' }),
};

test('the Library shows its rows while the fonts are still on their way', async ({ page }) => {
  await page.route('**/*.ttf', () => {});
  await page.goto('/metadata.json');
  await writeFiles(page, TWO_SCORES);
  await page.goto('/', { waitUntil: 'commit' });
  await expect(page.getByTestId('library-row')).toHaveCount(2);
});

test('where storage may be deleted, the Library offers a zip, which another browser takes back', async ({
  page,
  browser,
}) => {
  await launchWithFiles(page, TWO_SCORES);
  await page.getByTestId('storage-at-risk').tap();
  const zip = await downloadFrom(page, page.getByTestId('dialog-confirm'));
  expect(zip.name).toMatch(/^写譜パッドの楽譜 [\d-]+\.zip$/);

  const other = await (await browser.newContext()).newPage();
  await other.goto('/');
  await expect(other.getByTestId('empty-new')).toBeVisible();
  await expect(other.getByTestId('storage-at-risk')).toBeHidden();
  await pickFile(other, zip.name, zip.bytes);
  await expect(other.getByTestId('toast')).toContainText('2件の楽譜を読み込みました');
  await expect(other.getByTestId('library-row')).toHaveCount(2);
  expect(await savedFiles(other)).toEqual(await savedFiles(page));
  await other.context().close();
});

test('the notice goes once the browser grants the request to keep storage', async ({ page }) => {
  await page.addInitScript(() => {
    StorageManager.prototype.persist = () => new Promise((answer) => (window.answer = answer));
  });
  await launchWithFiles(page, TWO_SCORES);
  await expect(page.getByTestId('storage-at-risk')).toBeVisible();
  await page.evaluate('window.answer(true)');
  await expect(page.getByTestId('storage-at-risk')).toBeHidden();
});

test("a file goes to the system's sheet, and is downloaded only if the sheet refuses it", async ({
  page,
}) => {
  // As in Chrome on Android, `canShare` agrees to files that `share` then refuses.
  await page.addInitScript(() => {
    window.offered = [];
    navigator.canShare = () => true;
    navigator.share = async ({ files: [{ name }] }) => {
      window.offered.push(name);
      if (window.refusal) throw new DOMException('', window.refusal);
    };
  });
  const downloads = [];
  page.on('download', (download) => downloads.push(download.suggestedFilename()));
  await openScore(page, 'C5:1');
  for (const [format, refusal] of [
    ['musil', ''],
    ['musicxml', 'AbortError'],
    ['midi', 'NotAllowedError'],
  ]) {
    await page.evaluate((name) => (window.refusal = name), refusal);
    await openExportSheet(page);
    await page.getByTestId(`export-${format}`).tap();
    await page.getByTestId('export-run').tap();
    await expect(page.getByTestId('export-sheet')).toBeHidden();
  }
  await expect.poll(() => downloads).toEqual([expect.stringMatching(/\.mid$/)]);
  expect(await page.evaluate('window.offered')).toHaveLength(3);
});
