import { openScore, savedMusic, tapMeasure } from './support/editor';
import { expect, test } from './support/test';

const IN_THREE = { marks: { 1: { meter: { num: 3, den: 4 } } } };

async function fixFirstNoteOf(page, hand, measure) {
  await tapMeasure(page, measure, 0.05);
  await hand.tap('duration-quarter');
  await page.getByTestId('close-gap').tap();
}

test('a slip before a whole rest in 3/4 is repaired with one key and one press', async ({ page }) => {
  const hand = await openScore(page, 'C4:4 D4:4 E4:4 | | | | |', IN_THREE);
  await hand.tap('duration-half');
  await hand.enter(1);
  await hand.tap('duration-quarter');
  await hand.enter(-1, -1);
  await hand.tap('duration-whole', 'rest', 'duration-quarter');
  await hand.enter(3, 1, 1);
  await fixFirstNoteOf(page, hand, 2);
  expect(await savedMusic(page)).toBe('C4:4 D4:4 E4:4 | F4:4 E4:4 D4:4 | R | G4:4 A4:4 B4:4');
});

test('a slip before a long-pressed rest leaves no blank measure', async ({ page }) => {
  const hand = await openScore(page, 'C4:2 D4:4 E4:4 | F4:4 | | | |');
  await hand.longPress('rest', page.getByRole('textbox'));
  await page.getByRole('textbox').fill('2');
  await page.getByTestId('dialog-confirm').tap();
  await expect(page.getByTestId('dialog-confirm')).toHaveCount(0);
  await hand.tap('duration-whole');
  await hand.enter(1);
  await fixFirstNoteOf(page, hand, 1);
  expect(await savedMusic(page)).toBe('C4:4 D4:4 E4:4 F4:4 | R | R | G4:1');
});

test('a note entered in front of a measure of rest moves it', async ({ page }) => {
  const hand = await openScore(page, 'C4:1 | R | G4:1');
  await tapMeasure(page, 1, 0.05);
  await tapMeasure(page, 1, 0.05);
  await hand.tap('duration-whole');
  await hand.enter(1);
  expect(await savedMusic(page)).toBe('C4:1 | D4:1 | R | G4:1');
});

test('notes are written over a tapped measure of rest, and on into the next', async ({ page }) => {
  const hand = await openScore(page, 'D4:2. | R | R | C4:2.', IN_THREE);
  await tapMeasure(page, 2);
  await hand.tap('duration-quarter');
  await hand.enter(1, 1, 1, 1);
  expect(await savedMusic(page)).toBe('D4:2. | E4:4 F4:4 G4:4 | A4:4 | C4:2.');
});
