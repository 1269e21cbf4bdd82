import { scoreOf } from '../packages/notation/test/support/shorthand';
import { openScore } from './support/editor';
import { expect, test } from './support/test';

/** Slurs, dynamics and high notes, so that systems differ from their guessed heights. */
function busyScore(times = 60) {
  const bars = ['G3:8 C4:8 E4:8 G4:8 C5:8 E5:8 G5:8 C6:8', 'E6:4 C6:4 G5:2', 'C5:2 D5:2'];
  const events = Object.fromEntries(
    Array.from({ length: 60 }, (_, index) => [13 * index + 9, { marks: [{ kind: 'dynamic', text: 'p' }] }]),
  );
  return scoreOf(Array(times).fill(bars.join('|')).join('|'), { events });
}

/** The middle of each line's staff, from the top of the view, by its first measure. */
const linesInView = (page) =>
  page.getByTestId('staff').evaluate((staff) => {
    const view = staff.getBoundingClientRect();
    const lines = new Map();
    for (const measure of staff.querySelectorAll('[data-testid^="measure-"]')) {
      const { top, bottom } = measure.getBoundingClientRect();
      if (top >= view.top && bottom <= view.bottom && !lines.has(top)) lines.set(top, measure.dataset.testid);
    }
    return Object.fromEntries([...lines].map(([top, id]) => [id, top - view.top]));
  });

test('scrolling back through a long part moves the music by just that much, with three lines in view', async ({
  page,
}) => {
  const hand = await openScore(page, busyScore());
  await hand.tap('marks');
  await expect(page.getByTestId('mark-slur')).toBeVisible();
  const scrollUp = (by) => page.getByTestId('staff').evaluate((staff, step) => (staff.scrollTop -= step), by);
  await scrollUp(100);
  for (let step = 0; step < 16; step++) {
    const before = await linesInView(page);
    expect(Object.keys(before).length).toBeGreaterThanOrEqual(3);
    await scrollUp(90);
    // Every fourth time, the view comes to rest.
    await page.waitForTimeout(step % 4 === 3 ? 500 : 50);
    const [id, top] = Object.entries(before)[0];
    expect((await linesInView(page))[id]).toBeCloseTo(top + 90, -0.5);
  }
  await scrollUp(1e6);
  await expect(page.getByTestId('measure-1')).toBeInViewport();
});

test('the music stays still while the rest of a long part is laid out', async ({ page }) => {
  await openScore(page, busyScore(200));
  const opened = await linesInView(page);
  await page.waitForTimeout(1500);
  expect(await linesInView(page)).toEqual(opened);
  await expect(page.getByTestId('staff-caret')).toBeInViewport();
});
