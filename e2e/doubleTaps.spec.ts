// A double tap does one thing: its second half neither repeats the first nor reaches what the first uncovered.
import { writeMusil } from '../packages/notation/src/formats/musil';
import { scoreOf } from '../packages/notation/test/support/shorthand';
import { openScore, savedMusic } from './support/editor';
import { launchWithFiles } from './support/files';
import { expect, test } from './support/test';
import { hands } from './support/touch';

test('on an accidental, it locks without altering the selected note, and unlocks without arming', async ({
  page,
}) => {
  const hand = await openScore(page, 'B4:4');
  await hand.tap('cursor-prev');
  await hand.doubleTap('accidental--1');
  await expect(page.getByTestId('undo')).toBeDisabled();
  await hand.tap('cursor-end');
  await hand.enter(0);
  await hand.doubleTap('accidental--1');
  await hand.enter(0);
  expect(await savedMusic(page)).toBe('B4:4 Bb4:4 B4:4');
});

test('it is timed by the touches, and not by when a stalled page hears of them', async ({ page }) => {
  const hand = await openScore(page);
  const flat = await hand.centre('accidental--1');
  await page.evaluate(() => {
    const stall = () => {
      for (const until = performance.now() + 600; performance.now() < until;);
    };
    window.addEventListener('pointerup', stall, { once: true });
  });
  await hand.tapAt(flat, [0, 150]);
  await hand.enter(0, 0);
  await hand.tapAt(flat, [0, 400, 800]);
  await hand.enter(0);
  expect(await savedMusic(page)).toBe('Bb4:4 Bb4:4 B4:4');
});

test.describe('in landscape, where sheets, dialogs and menus lie over the pad and the staff', () => {
  test.use({ viewport: { width: 568, height: 320 } });

  /** Taps a control twice, at a fraction of its width, and waits until it has gone. */
  async function doubleTapOn(page, testID, fraction = 0.5) {
    const control = page.getByTestId(testID);
    await control.tap({ trial: true });
    const { x, y, width, height } = await control.boundingBox();
    await (await hands(page)).tapAt({ x: x + width * fraction, y: y + height / 2 }, [0, 120]);
    await expect(control).toHaveCount(0);
  }

  test('on a row of a sheet, it enters no note', async ({ page }) => {
    const hand = await openScore(page, '|');
    await hand.tap('tuplet');
    await doubleTapOn(page, 'tuplet-3', 0.08);
    expect(await savedMusic(page)).toBe('(3:4 _ _ _)');
  });

  test("on a sheet's close button, it does not leave the editor", async ({ page }) => {
    await openScore(page, '|');
    await page.getByTestId('jump').tap();
    await doubleTapOn(page, 'sheet-close');
    await expect(page.getByTestId('pad')).toBeVisible();
  });

  test("on a dialog's button, it presses no key", async ({ page }) => {
    const hand = await openScore(page, 'C4:1 |');
    await hand.longPress('rest', page.getByRole('textbox'));
    await page.getByRole('textbox').fill('1');
    await doubleTapOn(page, 'dialog-confirm');
    await hand.enter(1);
    expect(await savedMusic(page)).toBe('C4:1 | R | D4:4');
  });

  test('on an item of a menu, it does not press what the item opens', async ({ page }) => {
    await openScore(page, '|');
    await page.getByTestId('song-menu').tap();
    await doubleTapOn(page, 'menu-settings');
    // The pad's sound and the suggestions are on from the start.
    await expect(page.getByRole('switch', { checked: true })).toHaveCount(2);
    await expect(page.getByTestId('sheet-close')).toHaveCount(1);
  });

  test('on a dialog over the Library, it opens no score', async ({ page }) => {
    await launchWithFiles(
      page,
      Object.fromEntries([...'abcd'].map((name) => [`${name}.musil`, writeMusil(scoreOf('C4:1'))])),
    );
    await page.getByTestId('library-row').first().click({ delay: 700 });
    await doubleTapOn(page, 'dialog-cancel');
    await page.getByTestId('library-settings').tap();
    await expect(page.getByTestId('pad')).toHaveCount(0);
  });
});
