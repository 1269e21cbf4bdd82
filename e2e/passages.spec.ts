import { readFileSync } from 'node:fs';
import { musicXmlText, readMusicXmlParts } from '../packages/notation/test/support/musicXmlNotes';
import { hasSharedData, sharedPath } from '../packages/notation/test/support/sharedData';
import { inEditor, openScore, savedMusic, savedScore, tapMeasure } from './support/editor';
import { exportAs, openExportSheet } from './support/exporting';
import { pickFile } from './support/files';
import { fillIn } from './support/sheets';
import { expect, test } from './support/test';

const FINGER = 1;
const LONG = Array(120).fill('C5:4 D5:4 E5:4 F5:4').join(' | ');

async function middleOf(page, testId) {
  const { x, y, width, height } = await page.getByTestId(testId).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function slide(hand, from, to) {
  for (let step = 1; step <= 8; step++) {
    await hand.move(FINGER, {
      x: from.x + ((to.x - from.x) * step) / 8,
      y: from.y + ((to.y - from.y) * step) / 8,
    });
  }
}

/** Leaves the finger down. */
async function pressOn(page, hand, position) {
  const point = await middleOf(page, `measure-${position}`);
  await hand.touch(FINGER, point);
  await expect(page.getByTestId(`measure-${position}`)).toHaveAttribute('aria-label', /選択中/);
  return point;
}

async function selectMeasure(page, hand, position) {
  await pressOn(page, hand, position);
  await hand.raise(FINGER);
}

async function jumpTo(page, number) {
  await page.getByTestId('jump').tap();
  await fillIn(page, { 'jump-number': number });
  await page.getByTestId('jump-go').tap();
  await expect(page.getByTestId('pad')).toBeVisible();
}

const scrollTop = (page) => page.getByTestId('staff').evaluate((staff) => staff.scrollTop);
const status = (page) => page.getByTestId('status');

test('the oboe solo of the Pastoral goes to alto sax and down an octave in four touches', async ({
  page,
}) => {
  test.skip(!hasSharedData);
  const bytes = readFileSync(sharedPath('real-scores', 'orch-beethoven-sym6-3.mxl'));
  await page.goto('/');
  await pickFile(page, 'pastoral.mxl', bytes);
  await page.getByTestId('import-part-3').tap();
  await page.getByTestId('import-create').tap();
  const hand = await inEditor(page);
  // The file counts its upbeat as bar 1, so bars 91–122 of the printed score are its 92–123.
  const [first, last] = [92, 123];
  await jumpTo(page, first);
  const closing = page.getByTestId(`measure-${last}`);

  // One: press on the solo and drag to its end, which scrolls into view while the finger waits at the edge.
  const staff = await page.getByTestId('staff').boundingBox();
  const from = await pressOn(page, hand, first);
  await slide(hand, from, { x: from.x, y: staff.y + staff.height / 2 });
  await expect(async () => {
    const box = (await closing.count()) > 0 ? await closing.boundingBox() : undefined;
    const [top, bottom] = [staff.y + 40, staff.y + staff.height - 40];
    const y = box && box.y + box.height / 2;
    if (y > top && y < bottom) await hand.move(FINGER, { x: box.x + box.width / 2, y });
    else {
      const reached = Number(/(\d+)小節/.exec(await status(page).textContent())[1]);
      const isPast = box ? y <= top : reached > last;
      await hand.move(FINGER, { x: from.x, y: isPast ? top - 32 : bottom + 32 });
      await page.waitForTimeout(200);
      await hand.move(FINGER, { x: from.x, y: (top + bottom) / 2 });
    }
    await expect(status(page)).toHaveText('92〜123小節目を選択中', { timeout: 200 });
    expect(y > top && y < bottom).toBe(true);
  }).toPass({ intervals: [0], timeout: 60_000 });
  await hand.raise(FINGER);
  await expect(status(page)).toHaveText('92〜123小節目を選択中');
  // Two and three: the instrument.
  await page.getByTestId('instrument').tap();
  await page.getByTestId('instrument-alto-sax').tap();
  await expect(status(page)).toContainText(/92〜123小節目を選択中。音域外の音が\d+個/);
  await expect(page.getByTestId('staff-out-of-range').first()).toBeVisible();
  await expect(page.getByTestId('range-fit')).toHaveText('1オクターブ下げる');
  // Four.
  await page.getByTestId('range-fit').tap();
  await expect(status(page)).toHaveText('92〜123小節目を選択中');

  await page.waitForTimeout(500);
  await openExportSheet(page);
  const exported = (await exportAs(page, 'musicxml')).bytes.toString();
  const source = readMusicXmlParts(musicXmlText(bytes))[2].notes;
  const inSolo = ({ measure }) => measure + 1 >= first && measure + 1 <= last;
  const { notes } = readMusicXmlParts(exported)[0];
  expect(source.filter(inSolo).length).toBeGreaterThan(60);
  expect(notes.map(({ measure, midi }) => [measure, midi])).toEqual(
    source.map((note) => [note.measure, note.midi - (inSolo(note) ? 12 : 0)]),
  );
  expect(exported).toContain('<chromatic>-9</chromatic>');
});

test('a drag scrolls, unless it begins with a long press', async ({ page }) => {
  const hand = await openScore(page, LONG);
  await jumpTo(page, 60);
  const from = await middleOf(page, 'measure-60');
  const before = await scrollTop(page);
  await pressOn(page, hand, 60);
  await slide(hand, from, await middleOf(page, 'measure-57'));
  await hand.raise(FINGER);
  await expect(status(page)).toHaveText('57〜60小節目を選択中');
  expect(await scrollTop(page)).toBe(before);

  // Sent without waiting, so that a busy machine cannot slow the drag into a long press.
  const start = await middleOf(page, 'measure-58');
  await Promise.all([
    hand.touch(FINGER, start),
    ...[20, 60, 120].map((down) => hand.move(FINGER, { ...start, y: start.y + down })),
  ]);
  await hand.raise(FINGER);
  await expect.poll(() => scrollTop(page)).toBeLessThan(before);
  await expect(status(page)).toHaveText('57〜60小節目を選択中');
});

test('the ends move to single notes by handle and by key, and each action is one undo step', async ({
  page,
}) => {
  const hand = await openScore(page, 'C5:4 D5:4 E5:4 F5:4 | G5:4 A5:4 B5:4 C6:4 | |');
  await selectMeasure(page, hand, 1);
  await tapMeasure(page, 2);
  await expect(status(page)).toHaveText('1〜2小節目を選択中');
  const handle = await middleOf(page, 'passage-handle-last');
  const { width } = await page.getByTestId('measure-2').boundingBox();
  await hand.touch(FINGER, handle);
  await slide(hand, handle, { ...handle, x: handle.x - width / 2 });
  await hand.raise(FINGER);
  await expect(status(page)).toHaveText('1〜2小節目の一部を選択中');
  await hand.tap('passage-first-next', 'octave-down', 'mark-slur', 'mark-staccato', 'rest');
  await page.getByTestId('undo').tap();
  await expect(page.getByTestId('mark-slur')).toHaveAttribute('aria-pressed', 'true');
  // The pad ends the selection, and entry goes on where it was.
  await hand.enter(0);
  await expect(page.getByTestId('staff-passage')).toHaveCount(0);
  expect(await savedMusic(page)).toBe('C5:4 D4:4 E4:4 F4:4 | G4:4 A4:4 B5:4 C6:4 | C6:4');
});

test('paste names its three places, and a transposition takes the key along', async ({ page }) => {
  const hand = await openScore(page, 'C5:1 | D5:1 | E5:1', { marks: { 3: { rehearsalMark: 'A' } } });
  await selectMeasure(page, hand, 1);
  await hand.tap('passage-copy');
  await selectMeasure(page, hand, 3);
  await hand.tap('passage-paste');
  for (const name of ['3小節目と置き換える', '3小節目の後ろに入れる'])
    await expect(page.getByRole('button', { name })).toBeVisible();
  await page.getByRole('button', { name: '3小節目の前に入れる' }).tap();
  await page.waitForTimeout(500);
  await hand.tap('passage-transpose');
  await expect(page.getByTestId('transpose-result')).toContainText('♯2');
  await page.getByTestId('transpose-apply').tap();
  await expect(status(page)).toHaveText('3小節目を選択中');
  const { measures } = await savedScore(page);
  expect(
    measures.map(({ items, settings, rehearsalMark }) => [
      items[0].pitch.midi,
      settings.key.fifths,
      rehearsalMark,
    ]),
  ).toEqual([
    [72, 0, undefined],
    [74, 0, undefined],
    [74, 2, 'A'],
    [76, 0, undefined],
  ]);
});

test('after a change of instrument the status line counts the notes out of range, and one tap fits them', async ({
  page,
}) => {
  await openScore(page, 'C#5:2 D6:2 | E6:1', { instrumentId: 'flute' });
  await expect(page.getByTestId('staff-out-of-range')).toHaveCount(0);
  await page.getByTestId('instrument').tap();
  await page.getByTestId('instrument-trumpet-c').tap();
  await expect(status(page)).toHaveText('音域外の音が2個あります。');
  await page.getByTestId('range-fit').tap();
  await expect(page.getByTestId('staff-out-of-range')).toHaveCount(0);
  await page.waitForTimeout(500);
  await tapMeasure(page, 1, 0.4);
  await page.getByTestId('respell-note').tap();
  expect(await savedMusic(page)).toBe('Db4:2 D5:2 | E5:1');
});
