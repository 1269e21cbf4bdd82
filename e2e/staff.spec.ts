import { grace } from '../packages/notation/test/support/shorthand';
import { openScore, savedScore, tapMeasure } from './support/editor';
import { expect, test } from './support/test';

const overlaps = (a, b) => a.y < b.y + b.height && b.y < a.y + a.height;

test('a dense measure goes on over two lines, and a note on the second can be chosen and deleted', async ({
  page,
}) => {
  const hand = await openScore(page, `${'C5:32 '.repeat(16)} ${'E5:32 '.repeat(16)} |`);
  const second = page.getByTestId('measure-1-continued');
  await second.tap();
  const selection = await page.getByTestId('staff-selection').boundingBox();
  expect(overlaps(selection, await second.boundingBox())).toBe(true);
  await hand.tap('delete');
  const steps = (await savedScore(page)).measures[0].items.map((item) => item.pitch?.step).join('');
  expect(steps).toBe('C'.repeat(16) + 'E'.repeat(15));
});

test('a grace note is chosen by touch and deleted alone', async ({ page }) => {
  const hand = await openScore(page, 'C5:1 | C5:1 | |', { events: { 2: { gracesBefore: [grace('D5')] } } });
  await tapMeasure(page, 2, 0.1);
  await expect(page.getByTestId('staff-selection')).toHaveCount(1);
  await hand.tap('delete');
  const [note] = (await savedScore(page)).measures[1].items;
  expect([note.kind, note.gracesBefore]).toEqual(['note', undefined]);
});
