// Slips of the fingers, and the repairs that the editor offers for them.
import { grace } from '../packages/notation/test/support/shorthand';
import { openScore, savedMusic, savedScore, tapMeasure } from './support/editor';
import { expect, test } from './support/test';
import { hands } from './support/touch';

test('a tapped measure of rest takes the notes that follow', async ({ page }) => {
  const hand = await openScore(page, 'D4:1 | R | C5:1');
  await tapMeasure(page, 2);
  await hand.tap('duration-quarter');
  await hand.enter(1, 1, 1);
  expect(await savedMusic(page)).toBe('D4:1 | E4:4 F4:4 G4:4 | C5:1');
});

test('a length that cannot be saved is refused, and later entry is kept', async ({ page }) => {
  const hand = await openScore(page);
  await hand.tap('duration-64th');
  await hand.enter(0);
  await hand.tap('cursor-prev', 'dots-2');
  await expect(page.getByTestId('toast')).toBeVisible();
  await hand.tap('cursor-end');
  await hand.enter(1);
  expect(await savedMusic(page)).toBe('B4:64 C5:64');
});

test('keys armed for a new note do not reach one that is selected and heard', async ({ page }) => {
  const hand = await openScore(page, 'E5:1 |');
  await hand.tap('accidental-1', 'octave-up');
  await tapMeasure(page, 1, 0.05);
  await hand.enter(0);
  await expect(page.getByTestId('undo')).toBeDisabled();
  await hand.tap('cursor-end');
  await hand.hold();
  await hand.tap('accidental-1', 'dots-1');
  await hand.interrupt();
  await hand.enter(0);
  expect(await savedMusic(page)).toBe('E5:1 | E5:4');
});

test('Tie under a second finger ties the held note', async ({ page }) => {
  const hand = await openScore(page, 'F#4:4');
  await hand.hold();
  await hand.tap('tie');
  await hand.lift();
  expect(await savedMusic(page)).toBe('F#4:4~ F#4:4');
});

test('a dot survives the duration key on a selected note', async ({ page }) => {
  const hand = await openScore(page, 'C5:4');
  await hand.tap('cursor-prev', 'dots-1', 'duration-eighth');
  expect(await savedMusic(page)).toBe('C5:8.');
});

test('one press goes to the next note, and a gap key lets a missing one in', async ({ page }) => {
  const hand = await openScore(page, 'C4:2. D4:4+ | D4:4 F4:4');
  await tapMeasure(page, 1, 0.05);
  await hand.tap('cursor-next');
  await expect(page.getByTestId('status')).toHaveText('レ（2分音符）を選択中');
  await hand.tap('cursor-next');
  await expect(page.getByTestId('status')).toHaveText('ファ（4分音符）を選択中');
  await hand.tap('gap-prev');
  await hand.enter(1);
  expect(await savedMusic(page)).toBe('C4:2. D4:4+ | D4:4 E4:4 F4:4');
});

test('a grace note is reached by the arrows and corrected on the pad', async ({ page }) => {
  const hand = await openScore(page, 'C5:4', { events: { 1: { gracesBefore: [grace('B4')] } } });
  await hand.tap('cursor-prev', 'cursor-prev');
  await expect(page.getByTestId('status')).toHaveText('シ（装飾音）を選択中');
  await hand.enter(2);
  const [note] = (await savedScore(page)).measures[0].items;
  expect([note.pitch.midi, note.gracesBefore[0].pitch.midi]).toEqual([72, 74]);
});

test('a duplet, and a triplet of a quarter and an eighth', async ({ page }) => {
  const hand = await openScore(page);
  await hand.tap('dots-1', 'tuplet');
  await page.getByTestId('tuplet-2').tap();
  await hand.enter(0, 1);
  await hand.tap('tuplet');
  await page.getByTestId('tuplet-3').tap();
  await hand.tap('duration-quarter');
  await hand.enter(1, 1, 1);
  expect(await savedMusic(page)).toBe('(2:4. B4 C5) (3:4 D5*2 E5) F5:4');
});

test('a dropped accidental is offered back without stopping entry, with a way to the setting', async ({
  page,
}) => {
  const hand = await openScore(page, 'F#4:4');
  await hand.enter(0, 1);
  await expect(page.getByTestId('keep-accidental')).toHaveText('ファ♯にする');
  await page.getByTestId('keep-accidental-setting').tap();
  await expect(page.getByText('臨時記号を小節線まで保つ', { exact: true })).toBeVisible();
  await page.getByTestId('sheet-close').tap();
  await page.getByTestId('keep-accidental').tap();
  await hand.enter(1);
  expect(await savedMusic(page)).toBe('F#4:4 F#4:4 G4:4 A4:4');
});

test('after a drag past the top, the first step back moves the note', async ({ page }) => {
  const hand = await openScore(page, 'A7:4');
  await hand.hold(6);
  await hand.dragTo(6);
  await hand.dragTo(5);
  await hand.lift();
  expect(await savedMusic(page)).toBe('A7:4 B7:4');
});

for (const viewport of [
  { width: 568, height: 320 },
  { width: 320, height: 568 },
]) {
  test(`at ${viewport.width}×${viewport.height}, a gap in the next measure is offered and nothing is cut off`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    const hand = await openScore(page, 'C4:2. D4:4+ | D4:4 E4:2. | F4:2', { marks: { 1: { number: 120 } } });
    await hand.tap('cursor-prev', 'cursor-prev', 'cursor-prev', 'duration-quarter');
    await expect(page.getByTestId('status')).toContainText('121小節目');
    for (const testID of ['jump', 'status', 'close-gap', 'accept-length', 'pad', 'accidental--2', 'play']) {
      const control = page.getByTestId(testID);
      await expect(control).toBeInViewport({ ratio: 0.99 });
      const isCut = (root) =>
        [root, ...root.querySelectorAll('[dir]')].some(
          (text) => text.scrollWidth > text.clientWidth + 1 || text.scrollHeight > text.clientHeight + 4,
        );
      if (testID !== 'pad') expect([testID, await control.evaluate(isCut)]).toEqual([testID, false]);
    }
    await (await hands(page)).doubleTap('close-gap');
    expect(await savedMusic(page)).toBe('C4:2. D4:4 | E4:2. F4:4+ | F4:4');
  });
}

test('Jump goes by printed numbers, asks when one repeats, and lists short measures', async ({ page }) => {
  const marks = { 1: { number: 91 }, 4: { number: 1 }, 5: { number: 91 } };
  const hand = await openScore(page, 'C4:1 | D4:2 | E4:1 | F4:1 | G4:1', { marks });
  const ask = async (number) => {
    await page.getByTestId('jump-number').fill(number);
    await page.getByTestId('jump-go').tap();
  };
  await page.getByTestId('jump').tap();
  await ask('50');
  await expect(page.getByText('この番号の小節はありません')).toBeVisible();
  await ask('91');
  await page.getByTestId('jump-alike').last().tap();
  await hand.tap('cursor-next');
  await expect(page.getByTestId('status')).toContainText('ソ');
  await page.getByTestId('jump').tap();
  await page.getByTestId('jump-short').tap();
  await expect(page.getByTestId('jump')).toHaveText('92小節目');
  await hand.tap('duration-half');
  await hand.enter(0);
  expect(await savedMusic(page)).toBe('C4:1 | D4:2 D4:2 | E4:1 | F4:1 | G4:1');
});
