import { listenTo } from './support/audio';
import { openScore, savedMusic, savedScore, tapMeasure } from './support/editor';
import { expect, test } from './support/test';

let sound;
test.beforeEach(async ({ page }) => {
  sound = await listenTo(page);
});

/** The samples load in the background, and a pitch asked for before then is silent. */
async function untilAudible(hand) {
  await expect(async () => {
    await hand.hold();
    await hand.interrupt();
    expect(await sound.previewed()).not.toEqual([]);
  }).toPass();
  await sound.clear();
}

test('acceptance check 2: a drag previews and sounds each step, and the lift enters the note', async ({
  page,
}) => {
  const hand = await openScore(page);
  await untilAudible(hand);
  const caretBefore = await page.getByTestId('staff-caret').boundingBox();
  await hand.hold();
  await expect(page.getByTestId('pad-pitch')).toHaveText('シ 4');
  await hand.dragTo(1);
  await hand.dragTo(2);
  await expect(page.getByTestId('pad-pitch')).toHaveText('レ 5');
  await expect(page.getByTestId('staff-preview')).toBeVisible();
  await hand.lift();
  await expect(page.getByTestId('staff-preview')).toHaveCount(0);
  expect((await page.getByTestId('staff-caret').boundingBox()).x).toBeGreaterThan(caretBefore.x);
  expect(await sound.previewed()).toEqual([71, 72, 74]);
  expect(await savedMusic(page)).toBe('D5:4');
});

test('acceptance check 3: another finger sets 8th, dot and sharp while the pad is held', async ({ page }) => {
  const hand = await openScore(page);
  await untilAudible(hand);
  await hand.hold();
  await hand.dragTo(1);
  await hand.tap('duration-eighth', 'dots-1', 'accidental-1');
  await hand.lift();
  expect(await sound.previewed()).toEqual([71, 72, 73]);
  await hand.enter(0);
  expect(await savedMusic(page)).toBe('C#5:8. C5:8');
});

test('acceptance check 4: a double tap locks flat, and a single tap unlocks it', async ({ page }) => {
  const hand = await openScore(page);
  await hand.doubleTap('accidental--1');
  await expect(page.getByTestId('accidental--1-badge')).toBeVisible();
  await hand.enter(0, -1, -1);
  await hand.tap('accidental--1');
  await expect(page.getByTestId('accidental--1-badge')).toHaveCount(0);
  await hand.enter(0);
  expect(await savedMusic(page)).toBe('Bb4:4 Ab4:4 Gb4:4 G4:4');
});

test("acceptance check 5: a clarinet's written D sounds and is stored as C, and a flute shows C", async ({
  page,
}) => {
  const hand = await openScore(page, '|', {
    instrumentId: 'clarinet-bb',
    marks: { 1: { key: { fifths: -2 } } },
  });
  await untilAudible(hand);
  await hand.enter(2);
  expect((await sound.previewed()).at(-1)).toBe(72);
  await hand.tap('cursor-prev');
  await expect(page.getByTestId('status')).toContainText('レ（');
  await page.getByTestId('instrument').tap();
  await page.getByTestId('instrument-flute').tap();
  await expect(page.getByTestId('status')).toContainText('ド（');
  const score = await savedScore(page);
  expect([score.instrumentId, score.measures[0].items[0].pitch]).toEqual([
    'flute',
    { midi: 72, step: 'C', alter: 0 },
  ]);
});

test('acceptance check 6: a triplet of three notes fills exactly one beat', async ({ page }) => {
  const hand = await openScore(page);
  await hand.tap('tuplet');
  await page.getByTestId('tuplet-3').tap();
  await expect(page.getByTestId('duration-eighth')).toHaveAttribute('aria-pressed', 'true');
  await hand.enter(0, 1, 1, 1, 1, 1, 1);
  expect(await savedMusic(page)).toBe('(3:4 B4 C5 D5) E5:4 F5:4 G5:4 | A5:4');
});

for (const [key, music] of [
  ['duration-half', 'C4:2 D4:4 E4:4 | F4:4'],
  ['dots-1', 'C4:4. D4:4 E4:4 F4:8+ | F4:8'],
]) {
  test(`acceptance check 7: ${key} on the first of four quarters re-flows to ${music}`, async ({ page }) => {
    const hand = await openScore(page, 'C4:4 D4:4 E4:4 F4:4 |');
    await tapMeasure(page, 1, 0.4);
    await expect(page.getByTestId('staff-selection')).toBeVisible();
    while (!(await page.getByTestId('status').textContent()).startsWith('ド')) await hand.tap('cursor-prev');
    await hand.tap(key);
    expect(await savedMusic(page)).toBe(music);
  });
}

test('dragging off the pad, or an interruption, enters nothing', async ({ page }) => {
  const hand = await openScore(page);
  await hand.hold();
  await hand.dragTo(2);
  for (const key of ['duration-whole', 'duration-half']) await hand.move(0, await hand.centre(key));
  await expect(page.getByTestId('staff-preview')).toHaveCount(0);
  await hand.move(0, await hand.centre('pad'));
  await hand.lift();
  await hand.hold();
  await hand.move(0, await hand.centre('rest'));
  await hand.lift();
  await hand.hold();
  await hand.interrupt();
  await hand.enter(-1);
  expect(await savedMusic(page)).toBe('A4:4');
});

test('a touch without movement repeats the step, and a second finger on the pad is ignored', async ({
  page,
}) => {
  const hand = await openScore(page);
  await hand.enter(3, 0);
  const { x, y } = await hand.centre('pad');
  await hand.hold();
  await hand.touch(2, { x: x + 20, y: y + 60 });
  await hand.move(2, { x: x + 20, y: y + 130 });
  await hand.dragTo(1);
  await hand.raise(2);
  await hand.dragTo(2);
  await hand.lift();
  expect(await savedMusic(page)).toBe('E5:4 E5:4 G5:4');
});

test('a modifier touched an instant before the lift counts, even if its finger lifts later', async ({
  page,
}) => {
  const hand = await openScore(page);
  const sharp = await hand.centre('accidental-1');
  await hand.hold();
  await hand.dragTo(1);
  await Promise.all([hand.touch(1, sharp), hand.lift(), hand.raise(1)]);
  await hand.enter(1);
  expect(await savedMusic(page)).toBe('C#5:4 D5:4');
});

test('the pad stops at MIDI 108 and 21, and sounds nothing beyond', async ({ page }) => {
  const hand = await openScore(page, 'A7:4 |');
  await untilAudible(hand);
  await hand.hold(6);
  for (let step = 1; step <= 6; step++) await hand.dragTo(step);
  await hand.lift();
  expect(await sound.previewed()).toHaveLength(3);
  await hand.tap(...Array(7).fill('octave-down'));
  await hand.enter(-6);
  expect(await savedMusic(page)).toBe('A7:4 C8:4 A0:4');
});

test('200 notes at 8 a second are all entered', async ({ page }) => {
  const hand = await openScore(page);
  await hand.tap('duration-eighth');
  const { x, y } = await hand.centre('pad');
  // The touches keep their own pace, whether or not the app has dealt with the last one.
  const sent = [];
  for (let note = 0; note < 200; note++) {
    sent.push(hand.touch(0, { x, y }), hand.move(0, { x, y: y + (note % 2 ? 24 : -24) }), hand.raise(0));
    await new Promise((resolve) => setTimeout(resolve, 125));
  }
  await Promise.all(sent);
  await expect(page.getByTestId('staff-caret')).toBeInViewport();
  expect(await savedMusic(page)).toBe(Array(25).fill(Array(4).fill('C5:8 B4:8').join(' ')).join(' | '));
});

test('the pad is 13 steps high or more, and every key is 44 pt or more', async ({ page }) => {
  const hand = await openScore(page);
  expect((await hand.box('pad')).height).toBeGreaterThanOrEqual(13 * 24);
  for (const size of [
    { width: 390, height: 844 },
    { width: 360, height: 640 },
    { width: 640, height: 360 },
    { width: 820, height: 1180 },
  ]) {
    await page.setViewportSize(size);
    await expect(async () => {
      const boxes = await page
        .getByRole('button')
        .evaluateAll((keys) => keys.map((key) => key.getBoundingClientRect().toJSON()));
      expect(boxes.length).toBeGreaterThan(30);
      const fits = ({ width, height, left, right, bottom }) =>
        Math.min(width, height) >= 43.9 && left >= 0 && right <= size.width && bottom <= size.height;
      expect(boxes.filter((box) => !fits(box))).toEqual([]);
    }).toPass();
  }
});

test.describe('in a desktop browser', () => {
  test('the mouse and the keyboard work the pad and the panel', async ({ page }) => {
    const hand = await openScore(page);
    const { x, y } = await hand.centre('pad');
    await page.getByTestId('duration-eighth').click();
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x, y - 48, { steps: 4 });
    await page.mouse.up();
    await page.getByTestId('dots-1').press('Enter');
    for (const key of ['ArrowDown', 'ArrowDown', 'ArrowDown', 'Enter'])
      await page.getByTestId('pad').press(key);
    expect(await savedMusic(page)).toBe('D5:8 A4:8.');
  });
});

test('Undo answers the other hand while a note is held, and that note takes the freed place', async ({
  page,
}) => {
  const hand = await openScore(page);
  await hand.enter(0, 1);
  await hand.hold();
  await hand.dragTo(1);
  await hand.tap('undo');
  await hand.lift();
  expect(await savedMusic(page)).toBe('B4:4 D5:4');
});
