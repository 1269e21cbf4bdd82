import { start, stop } from '../packages/notation/test/support/shorthand';
import { openScore, savedMusic, savedScore } from './support/editor';
import { expect, test } from './support/test';

const STACCATO = { marks: [{ kind: 'staccato' }] };
const FIGURE = 'C5:8 D5:8 E5:16 F5:16 G5:16 A5:16 G5:4 E5:4';
const MARKED = {
  events: {
    1: { spannerEnds: [start('slur')] },
    6: { spannerEnds: [stop('slur')] },
    7: STACCATO,
    8: STACCATO,
  },
};

async function changeSettings(page, change) {
  await page.getByTestId('song-menu').tap();
  await page.getByTestId('menu-settings').tap();
  await change();
  await page.getByTestId('sheet-close').tap();
  await expect(page.getByTestId('sheet-close')).toHaveCount(0);
}

const boxesOf = (page, ...testIds) => Promise.all(testIds.map((id) => page.getByTestId(id).boundingBox()));

test('a figure is suggested a step higher, and one tap enters it with its marks', async ({ page }) => {
  const hand = await openScore(page, `${FIGURE} | | |`, MARKED);
  await expect(page.getByTestId('staff-suggestion')).toBeVisible();
  const controls = ['suggestion', 'fill-rests', 'jump', 'pad', 'rest'];
  const places = await boxesOf(page, ...controls);

  await hand.tap('duration-eighth');
  await hand.hold();
  await expect(page.getByTestId('staff-suggestion')).toHaveCount(0);
  await hand.dragTo(-1);
  await hand.lift();
  await expect(page.getByTestId('suggestion')).toHaveAccessibleName(/^候補を入力：ミ 5、ファ 5、ソ 5/);
  await page.getByTestId('suggestion').tap();
  await expect(page.getByTestId('duration-eighth')).toHaveAttribute('aria-pressed', 'true');

  await hand.tap('duration-16th', 'rest');
  await expect(page.getByTestId('suggestion')).toBeDisabled();
  expect(await boxesOf(page, ...controls)).toEqual(places);
  await hand.tap('undo', 'undo', 'redo');
  const { items } = (await savedScore(page)).measures[1];
  expect(items.map(({ pitch }) => pitch.step).join('')).toBe('DEFGABAF');
  expect(items.map(({ spannerEnds = [], marks = [] }) => [...spannerEnds, ...marks][0]?.kind ?? '')).toEqual([
    'slur',
    '',
    '',
    '',
    '',
    'slur',
    'staccato',
    'staccato',
  ]);
});

test('suggestions can be turned off, and the rest key still fills the measure', async ({ page }) => {
  const hand = await openScore(page, `${FIGURE} | C5:8 | |`);
  await changeSettings(page, () => page.getByTestId('settings-suggestions').tap());
  await expect(page.getByTestId('suggestion')).toHaveCount(0);
  await expect(page.getByTestId('staff-suggestion')).toHaveCount(0);
  await page.getByTestId('fill-rests').tap();
  await hand.tap('fill-rests');
  expect(await savedMusic(page)).toBe(`${FIGURE} | C5:8 r:8 r:4 r:2 | R`);
});

test('notes are named in German on the pad, in the status line and in keys', async ({ page }) => {
  const hand = await openScore(page, 'Bb4:4 | |');
  await changeSettings(page, () => page.getByTestId('settings-note-names').selectOption('german'));
  await page.getByTestId('cursor-prev').tap();
  await expect(page.getByTestId('status')).toHaveText('B（4分音符）を選択中');
  await hand.hold();
  await hand.tap('accidental-0');
  await expect(page.getByTestId('pad-pitch')).toHaveText('H 4');
  await hand.lift();
  await page.getByTestId('measure-settings').tap();
  await expect(page.getByTestId('measure-key')).toContainText('♭3 Es dur・c moll');
});

for (const [width, height] of [
  [320, 568],
  [568, 320],
  [390, 844],
  [1024, 768],
]) {
  test(`at ${width}×${height} the pad goes on either side, clear of the edge`, async ({ page }) => {
    await page.setViewportSize({ width, height });
    const run = 'C5:16 D5:16 E5:16 F#5:16 '.repeat(4);
    await openScore(page, `${run}| C5:16 | |`, MARKED);
    await page.getByTestId('marks').tap();
    expect((await page.getByTestId('pad').boundingBox()).x).toBeGreaterThanOrEqual(24);
    await changeSettings(page, () => page.getByTestId('settings-pad-on-right').tap());

    const [pad, ...others] = await boxesOf(
      page,
      'pad',
      'delete',
      'mark-more',
      'jump',
      'fill-rests',
      'suggestion',
    );
    expect(width - pad.x - pad.width).toBe(24);
    expect(others[0].x + others[0].width).toBeLessThan(pad.x);
    for (const box of others) {
      expect(
        Math.min(box.x, box.y, width - box.x - box.width, height - box.y - box.height),
      ).toBeGreaterThanOrEqual(0);
      expect(Math.min(box.width, box.height)).toBeGreaterThanOrEqual(44);
    }
    await page.getByTestId('cursor-prev').tap();
    await page.getByTestId('cursor-end').tap();
    await page.getByTestId('suggestion').tap();
    expect(await savedMusic(page)).toBe(`${run}| ${run.trim()}`);
  });
}
