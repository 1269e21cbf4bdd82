// The web build as an installed app: without a network, and through a new release.
import { readdirSync } from 'node:fs';
import { test as base } from '@playwright/test';
import { parseMidi } from 'midi-file';
import { writeMusil } from '../packages/notation/src/formats/musil';
import { scoreOf } from '../packages/notation/test/support/shorthand';
import { listenTo } from './support/audio';
import { inEditor, leaveEditor, savedMusic } from './support/editor';
import { exportAs, openExportSheet } from './support/exporting';
import { dropFile } from './support/files';
import { host } from './support/hosting';
import { fillIn, startNewScore } from './support/sheets';
import { expect } from './support/test';
import { complaintsOf } from './support/watching';

const test = base.extend({
  serviceWorkers: 'allow',
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the fixtures used from this pattern.
  site: async ({}, provide, testInfo) => {
    const site = await host(testInfo.outputPath('site'));
    await provide(site);
    site.goDown();
  },
});

/** Opens the site, and waits until Settings says that it no longer needs the network. */
async function visit(page, url) {
  await page.goto(url);
  await page.getByTestId('library-settings').tap();
  await expect(page.getByTestId('settings-offline')).toContainText('通信がなくても使えます', {
    timeout: 60_000,
  });
}

const comeBack = (page) => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

test('after one visit to the Library, it starts, sounds and exports with the server gone', async ({
  context,
  page: first,
  site,
}) => {
  await visit(first, site.url);
  const devTools = await context.newCDPSession(first);
  await devTools.send('Network.clearBrowserCache');
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  await first.close();
  site.goDown();

  const page = await context.newPage();
  const complaints = complaintsOf(page);
  const sound = await listenTo(page);
  await page.goto(`${site.url}?from=home-screen`);
  await startNewScore(page);
  await fillIn(page, { 'new-title': '山の上', 'new-instrument': 'flute' });
  await page.getByTestId('new-create').tap();
  const hand = await inEditor(page);
  await page.waitForLoadState('networkidle');
  await hand.enter(1);
  await hand.enter(1);
  await expect.poll(async () => (await sound.previewed()).at(-1)).toBe(74);

  await openExportSheet(page);
  const { tracks } = parseMidi((await exportAs(page, 'midi')).bytes);
  expect(tracks.flat().flatMap((event) => (event.type === 'noteOn' ? event.noteNumber : []))).toEqual([
    72, 74,
  ]);

  await openExportSheet(page);
  expect((await exportAs(page, 'pdf')).bytes.toString('latin1')).toMatch(/^%PDF-[^]*%%EOF/);

  // The samples of every other instrument, and whatever else loads later.
  const files = readdirSync('apps/mobile/dist', { recursive: true }).filter(
    (name) => /\.(wav|ttf|js)$/.test(name) && name !== 'sw.js',
  );
  await page.evaluate((names) => Promise.all(names.map((name) => fetch(name))), files);
  expect(complaints).toEqual([]);
});

test('a new release waits for a tap in the Library, and no tab loses a note', async ({
  context,
  page,
  site,
}) => {
  await visit(page, site.url);
  await dropFile(page, 'a.musil', writeMusil(scoreOf('C5:4')));
  const hand = await inEditor(page);
  await hand.enter(1);

  site.publish(2);
  await comeBack(page);
  const second = await context.newPage();
  await second.goto(site.url);
  await second.getByTestId('update-offer').tap();
  await second.waitForFunction('window.release === 2');
  await expect(second.getByTestId('library-row')).toBeVisible();
  await expect(second.getByTestId('update-offer')).toBeHidden();
  await second.close();

  await hand.enter(1);
  await leaveEditor(page);
  expect(await page.evaluate('window.release')).toBeUndefined();
  site.goDown();
  await page.getByTestId('update-offer').tap();
  await page.waitForFunction('window.release === 2');
  await page.getByTestId('library-row').tap();
  await inEditor(page);
  expect(await savedMusic(page)).toBe('C5:4 D5:4 E5:4');
});

test('a release that is not asked for comes with the next launch, and the draft resumes in it', async ({
  context,
  page,
  site,
}) => {
  await visit(page, site.url);
  await dropFile(page, 'a.musil', writeMusil(scoreOf('C5:4')));
  await (await inEditor(page)).enter(1);
  site.publish(2);
  await comeBack(page);
  await expect(page.getByTestId('update-offer')).toBeAttached();
  await page.goto('about:blank');

  const next = await context.newPage();
  // The browser changes over a moment after the last tab has gone.
  await expect(async () => {
    await next.goto('about:blank');
    await next.waitForTimeout(500);
    await next.goto(site.url);
    expect(await next.evaluate('window.release')).toBe(2);
  }).toPass();
  await next.getByTestId('resume-draft').tap();
  await inEditor(next);
  expect(await savedMusic(next)).toBe('C5:4 D5:4');
});
