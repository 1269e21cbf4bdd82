import { placedCarriers, spannersOf } from '../packages/notation/src/model';
import { pitchText } from '../packages/notation/test/support/shorthand';
import { throughSheet } from './support/copyist';
import { openScore, savedScore } from './support/editor';
import { expect, test } from './support/test';

const COMMON = 'slur staccato accent tenuto marcato crescendo diminuendo words more pp p mp mf f ff sf'.split(
  ' ',
);

const carriersOf = ({ measures }) => measures.flatMap(placedCarriers).map(({ carrier }) => carrier);
const marksOf = (score) =>
  carriersOf(score).map(({ marks = [] }) =>
    marks.map((mark) => mark.text ?? mark.clef ?? mark.kind).join(' '),
  );
const pitchesOf = (score) =>
  carriersOf(score)
    .map(({ pitch }) => (pitch ? pitchText(pitch) : 'r'))
    .join(' ');
const linesOf = ({ measures }) =>
  spannersOf(measures).map(({ start, stop }) => `${start.end.kind} ${start.at.item + 1}-${stop.at.item + 1}`);

async function withMarksOpen(page, music?, options?) {
  const hand = await openScore(page, music, options);
  await hand.tap('marks');
  const more = (...actions) =>
    throughSheet(
      page,
      'mark-more',
      ...actions.map((action) => (Array.isArray(action) ? action : [action, true])),
    );
  return { hand, more };
}

for (const [width, height] of [
  [320, 568],
  [390, 844],
  [844, 390],
  [820, 1180],
]) {
  test(`at ${width}×${height} every common mark is in reach, and opening them moves no control`, async ({
    page,
  }) => {
    await page.setViewportSize({ width, height });
    const hand = await openScore(page);
    const boxOf = (id) => page.getByTestId(id).boundingBox();
    const [pad, rest, staff] = await Promise.all(['pad', 'rest', 'staff'].map(boxOf));
    await hand.tap('marks');
    for (const id of COMMON) {
      await expect(page.getByTestId(`mark-${id}`)).toBeInViewport({ ratio: 1 });
      const key = await boxOf(`mark-${id}`);
      expect(Math.min(key.width, key.height)).toBeGreaterThanOrEqual(44);
    }
    expect(await Promise.all(['pad', 'rest'].map(boxOf))).toEqual([pad, rest]);
    if (width === 820) expect(await boxOf('staff')).toEqual(staff);
  });
}

test('three systems stay in view with the marks open', async ({ page }) => {
  await withMarksOpen(page, `${'C5:4 D5:4 E5:4 F5:4 |'.repeat(2)}${' |'.repeat(16)}`);
  const staff = await page.getByTestId('staff').boundingBox();
  const boxes = await Promise.all(
    (await page.getByTestId(/^measure-\d+$/).all()).map((measure) => measure.boundingBox()),
  );
  const whole = boxes.filter(({ y, height }) => y >= staff.y - 1 && y + height <= staff.y + staff.height + 1);
  expect(new Set(whole.map(({ y }) => y)).size).toBeGreaterThanOrEqual(3);
});

test('marks pressed while the pad is held go on that note, and one undo takes it all back', async ({
  page,
}) => {
  const { hand } = await withMarksOpen(page);
  await hand.hold();
  await hand.tap('mark-slur', 'mark-p', 'mark-crescendo');
  await hand.lift();
  await hand.enter(1);
  await hand.hold();
  await hand.tap('mark-slur', 'mark-accent', 'mark-f');
  await hand.lift();
  await hand.hold();
  await hand.tap('mark-sf', 'mark-tenuto');
  await hand.lift();
  await page.getByTestId('undo').tap();
  const score = await savedScore(page);
  expect(marksOf(score)).toEqual(['p', '', 'accent f']);
  expect(linesOf(score)).toEqual(['crescendo 1-2', 'slur 1-3']);
});

test('a double tap locks staccato for new notes, without the marks open', async ({ page }) => {
  const hand = await openScore(page);
  await hand.enter(0);
  await hand.doubleTap('mark-staccato');
  await expect(page.getByTestId('mark-staccato-badge')).toBeVisible();
  await hand.enter(1);
  await hand.tap('tie', 'rest');
  await hand.enter(1);
  await hand.tap('mark-staccato');
  await hand.enter(1);
  for (const step of [1, 1]) {
    await hand.enter(step);
    await hand.tap('mark-staccato');
  }
  expect(
    marksOf(await savedScore(page))
      .map(Boolean)
      .map(Number)
      .join(''),
  ).toBe('01001011');
});

test('a long press starts a slur inside another, and a slur is forgotten with its deleted first note', async ({
  page,
}) => {
  const hand = await openScore(page);
  await hand.enter(0);
  await hand.tap('mark-slur', 'delete');
  await expect(page.getByTestId('mark-slur')).toHaveAttribute('aria-pressed', 'false');
  await hand.enter(0);
  await hand.tap('mark-slur');
  await hand.enter(1);
  await hand.longPress('mark-slur', page.getByText('スラー：終わりの音でもう1回（あと2本）'));
  for (const step of [1, 1]) {
    await hand.enter(step);
    await hand.tap('mark-slur');
  }
  expect(linesOf(await savedScore(page))).toEqual(['slur 2-3', 'slur 1-4']);
});

test('words are typed or picked, remembered, and carried on by a dashed line', async ({ page }) => {
  const { hand } = await withMarksOpen(page);
  await hand.enter(0);
  await page.getByTestId('mark-words').tap();
  await page.getByTestId('words-add').tap();
  await expect(page.getByRole('alert')).toHaveText('文字を入力してください');
  await page.getByTestId('sheet-close').tap();
  await throughSheet(page, 'mark-words', ['words-text', 'ミュート <a>'], ['words-add', true]);
  await throughSheet(page, 'mark-words', ['words-dashes', true], ['words-preset-cresc.', true]);
  await hand.enter(1, 1);
  await page.getByTestId('mark-dashes').tap();
  await throughSheet(page, 'mark-words', ['words-placement', 'below'], ['words-recent-ミュート <a>', true]);
  const score = await savedScore(page);
  expect(
    carriersOf(score).flatMap(({ marks = [] }) => marks.map(({ text, placement }) => `${text} ${placement}`)),
  ).toEqual(['ミュート <a> above', 'cresc. below', 'ミュート <a> below']);
  expect(linesOf(score)).toEqual(['dashes 1-3']);
});

test("a note's marks are found again, changed and removed, each as one undo step", async ({ page }) => {
  const { hand, more } = await withMarksOpen(page, 'C5:2 E5:2 |');
  await hand.tap('mark-f', 'mark-accent', 'mark-diminuendo', 'mark-diminuendo');
  await more('more-trill');
  await more(
    'change-dynamic',
    'detail-before',
    ['dialog-input', 'più'],
    'dialog-confirm',
    ['detail-moment', 1],
    'detail-done',
  );
  await more(['more-moment', 3], 'more-p');
  await more(
    'change-trill',
    ['detail-sign-above', 1],
    'detail-back',
    'change-diminuendo',
    'detail-start-earlier',
    'detail-done',
  );
  await more('remove-accent', 'remove-trill', 'sheet-close');
  await page.getByTestId('undo').tap();
  const score = await savedScore(page);
  expect(carriersOf(score)[1].marks).toEqual([
    { kind: 'trill', semitonesAbove: 2 },
    { kind: 'dynamic', text: 'f', before: 'più', offset: 240 },
    { kind: 'dynamic', text: 'p', offset: 720 },
  ]);
  expect(linesOf(score)).toEqual(['diminuendo 1-2']);
});

test('grace notes are entered on the pad, corrected and slurred, and plain entry goes on', async ({
  page,
}) => {
  const { hand, more } = await withMarksOpen(page);
  await hand.enter(1);
  await more('more-grace-before');
  await hand.enter(-2, 3);
  await hand.tap('delete');
  await hand.hold();
  await hand.dragTo(1);
  await hand.tap('accidental--1');
  await hand.lift();
  for (const id of ['grace-slur', 'grace-done']) await page.getByTestId(id).tap();
  await hand.enter(1);
  await more('more-grace-before');
  await hand.enter(1);
  const score = await savedScore(page);
  expect(pitchesOf(score)).toBe('A4 Bb4 C5 E5 D5');
  expect(carriersOf(score).map(({ value, slash }) => value.base + (slash ? '/' : ''))).toEqual([
    '16th',
    '16th',
    'quarter',
    'eighth/',
    'quarter',
  ]);
  expect(spannersOf(score.measures)).toMatchObject([
    { start: { at: { grace: -2 } }, stop: { at: { item: 0 } } },
  ]);
});

test('notes under an 8va and after a clef are typed as they are printed', async ({ page }) => {
  const { hand, more } = await withMarksOpen(page);
  await hand.enter(1);
  await more('more-octaveUp');
  await hand.enter(1);
  await page.getByTestId('mark-octaveUp').tap();
  await hand.enter(1);
  await more('more-clef-bass');
  await hand.enter(1, 1);
  const score = await savedScore(page);
  expect(pitchesOf(score)).toBe('C6 D6 E5 E3 F3');
  expect(marksOf(score)[3]).toBe('bass');
});

test('a line shows on the staff from its first tap, on every system that it has reached', async ({
  page,
}) => {
  const hand = await openScore(page, 'C5:1 | | | | | | |');
  const open = page.getByTestId('staff-open-line');
  await hand.tap('mark-slur');
  await expect(open).toHaveCount(1);
  await hand.tap('duration-eighth');
  await hand.enter(...Array(20).fill(0));
  await expect(open.nth(1)).toBeVisible();
  await hand.tap('mark-slur');
  await expect(open).toHaveCount(0);
});
