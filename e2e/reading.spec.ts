// The reading view, from the Library and from the song menu.
import { writeMusil } from '../packages/notation/src/formats/musil';
import { scoreOf } from '../packages/notation/test/support/shorthand';
import { openScore, savedMusic } from './support/editor';
import { draftTexts, launchWithFiles, savedFiles } from './support/files';
import { musil } from './support/sheets';
import { expect, test } from './support/test';

const BUSY = 'C4:8 D4:8 E4:8 F4:8 G4:8 A4:8 B4:8 C5:8';
const etude = (measures) => writeMusil(scoreOf(Array(measures).fill(BUSY).join(' | ')));

async function readFromLibrary(page) {
  await page.getByTestId('library-row-menu').tap();
  await page.getByTestId('choice-read').tap();
  await expect(page.getByTestId('reading-line').first()).toBeVisible();
  await expect(page.getByTestId('tap-shield')).toHaveCount(0);
}

/** As the page is named to a screen reader. */
async function shown(page) {
  const label = await page.getByTestId('reading-jump').getAttribute('aria-label');
  const [pages, number, first, last = first] = label.match(/\d+/g).map(Number);
  return { pages, number, first, last };
}

async function jumpTo(page, number) {
  await page.getByTestId('reading-jump').tap();
  await page.getByRole('textbox', { name: '小節番号' }).fill(`${number}`);
  await page.getByTestId('dialog-confirm').tap();
}

test('taps turn through every measure and back, and no file changes', async ({ page }) => {
  await launchWithFiles(page, { 'etude.musil': etude(40) });
  const before = await savedFiles(page);
  await readFromLibrary(page);
  const seen = [await shown(page)];
  while (seen.length < seen[0].pages) {
    await page.touchscreen.tap(200, 400);
    await expect(page.getByTestId('reading-jump')).toHaveText(`${seen.length + 1}/${seen[0].pages}`);
    seen.push(await shown(page));
  }
  expect(seen.length).toBeGreaterThan(2);
  expect(seen.map(({ first }) => first)).toEqual([1, ...seen.slice(0, -1).map(({ last }) => last + 1)]);
  expect(seen.at(-1).last).toBe(40);

  await page.touchscreen.tap(300, 400);
  await page.touchscreen.tap(60, 400);
  await expect.poll(() => shown(page)).toEqual(seen.at(-2));
  await page.getByTestId('reading-close').tap();
  await expect(page.getByTestId('library-row')).toBeVisible();
  expect([await savedFiles(page), await draftTexts(page)]).toEqual([before, []]);
});

test('the place outlasts a change of size and a rotation, and the size a restart', async ({ page }) => {
  await launchWithFiles(page, { 'etude.musil': etude(2000) });
  await readFromLibrary(page);
  const usual = await shown(page);
  await jumpTo(page, 1500);
  const showsPlace = async ({ pages }) => {
    await expect.poll(async () => (await shown(page)).pages).not.toBe(pages);
    const now = await shown(page);
    expect([now.first <= 1500, now.last >= 1500]).toEqual([true, true]);
    return now;
  };
  await page.getByTestId('reading-smaller').tap();
  const small = await showsPlace(usual);
  expect(small.pages).toBeLessThan(usual.pages);
  await page.setViewportSize({ width: 844, height: 390 });
  const wide = await showsPlace(small);
  await page.setViewportSize({ width: 390, height: 844 });
  expect(await showsPlace(wide)).toEqual(small);

  await page.reload();
  await readFromLibrary(page);
  expect((await shown(page)).pages).toBe(small.pages);
});

test('Play turns the pages, and back again for a repeat', async ({ page }) => {
  const measures = Array(14).fill('');
  measures[0] = 'tempoBpm="300"';
  measures[13] = 'repeatEnd="2"';
  await page.setViewportSize({ width: 390, height: 300 });
  await launchWithFiles(page, { 'march.musil': musil({ measures }) });
  await readFromLibrary(page);
  for (let step = 0; step < 3; step++) await page.getByTestId('reading-larger').tap();
  await jumpTo(page, 14);
  const { pages } = await shown(page);
  await page.getByTestId('reading-play').tap();
  for (const number of [1, 2]) {
    await expect(page.getByTestId('reading-jump')).toHaveText(`${number}/${pages}`);
    await expect(page.getByTestId('reading-sounding')).toBeInViewport();
  }
  await page.getByTestId('reading-play').tap();
  await expect(page.getByTestId('reading-sounding')).toHaveCount(0);
});

test('from the song menu it holds the screen awake, and entry then carries on', async ({ page }) => {
  // As a browser does, this drops every lock when the page is hidden.
  await page.addInitScript(() => {
    const locks = (window.locks = new Set());
    navigator.wakeLock.request = async () => {
      const lock = { release: () => locks.delete(lock) };
      locks.add(lock);
      return lock;
    };
    window.showPage = (visibilityState) => {
      if (visibilityState === 'hidden') locks.clear();
      Object.defineProperty(document, 'visibilityState', { value: visibilityState, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    };
  });
  const locks = () => page.evaluate(() => window.locks.size);
  const hands = await openScore(page);
  await hands.enter(1);
  await page.getByTestId('song-menu').tap();
  await page.getByTestId('menu-reading').tap();
  await expect.poll(locks).toBe(1);
  for (const state of ['hidden', 'visible']) await page.evaluate((to) => window.showPage(to), state);
  await expect.poll(locks).toBe(1);

  await hands.enter(3);
  await page.getByTestId('reading-close').tap();
  await expect.poll(locks).toBe(0);
  await expect(page.getByTestId('tap-shield')).toHaveCount(0);
  await hands.enter(1);
  expect(await savedMusic(page)).toBe('C5:4 D5:4');
});
