import { createServer } from 'node:http';
import { once } from 'node:events';
import sirv from 'sirv';
import { writeMusil } from '../packages/notation/src/formats/musil';
import { scoreOf } from '../packages/notation/test/support/shorthand';
import { inEditor, savedMusic } from './support/editor';
import { dropFile } from './support/files';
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
