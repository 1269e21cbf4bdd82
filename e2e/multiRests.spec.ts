import { readFileSync } from 'node:fs';
import { hasSharedData, sharedPath } from '../packages/notation/test/support/sharedData';
import { textOf } from '../packages/notation/test/support/shorthand';
import { inEditor, openScore, savedMusic, savedScore, tapMeasure } from './support/editor';
import { pickFile } from './support/files';
import { expect, test } from './support/test';

async function answer(page, chip, number) {
  await page.getByTestId(chip).tap();
  await page.getByTestId('dialog-input').fill(String(number));
  await page.getByTestId('dialog-confirm').tap();
  await expect(page.getByTestId('dialog-input')).toHaveCount(0);
}

const restAt = (page, position) => expect(page.getByTestId(`measure-${position}`));
const restLabel = (first, last) => new RegExp(`^${first}小節から${last}小節まで`);

async function openRealPart(page, name) {
  await page.goto('/');
  await pickFile(page, name, readFileSync(sharedPath('real-scores', name)));
  await page.getByTestId('import-create').tap();
  return inEditor(page);
}

test('rests join as they are entered, and the staff stays where it is', async ({ page }) => {
  const hand = await openScore(page, 'C5:1 | | | | | | |');
  const { y } = await page.getByTestId('measure-1').boundingBox();
  await hand.tap('duration-whole', 'rest', 'rest', 'rest');
  await restAt(page, 2).toHaveAttribute('aria-label', restLabel(2, 4));
  await restAt(page, 6).toBeVisible();
  expect((await page.getByTestId('measure-1').boundingBox()).y).toBe(y);
  await hand.enter(0);
  expect(await savedMusic(page)).toBe('C5:1 | R | R | R | C5:1');
});

test('a long rest of a real part is recounted, written into and undone', async ({ page }) => {
  test.skip(!hasSharedData);
  const hand = await openRealPart(page, 'clarinet-part-multirests.musicxml');
  await hand.tap('cursor-end');
  // The second movement counts from 1 again.
  await restAt(page, 22).toHaveAttribute('aria-label', restLabel(1, 24));
  await tapMeasure(page, 22);
  await answer(page, 'rest-count', 20);
  await restAt(page, 22).toHaveAttribute('aria-label', restLabel(1, 20));
  await page.getByTestId('undo').tap();
  await restAt(page, 22).toHaveAttribute('aria-label', restLabel(1, 24));

  await answer(page, 'rest-measure', 9);
  await expect(page.getByTestId('jump')).toContainText('9');
  await hand.tap('duration-quarter');
  await hand.hold();
  await hand.lift();
  await restAt(page, 22).toHaveAttribute('aria-label', restLabel(1, 8));
  await restAt(page, 31).toHaveAttribute('aria-label', restLabel(10, 24));
  await page.getByTestId('undo').tap();
  await restAt(page, 22).toHaveAttribute('aria-label', restLabel(1, 24));
  await page.getByTestId('redo').tap();

  const bars = textOf(await savedScore(page)).split(' | ');
  expect(bars).toHaveLength(178);
  expect(bars.slice(28, 31)).toEqual(['R', expect.stringMatching(/^[A-G]\S+:4$/), 'R']);
});
