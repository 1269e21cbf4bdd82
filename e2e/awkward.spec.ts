// Sequences that nobody plans: overlapping fingers, double taps, turning the phone, and the faint extra measure.
import { readFileSync } from 'node:fs';
import { inEditor, leaveEditor, openScore, savedMusic, savedScore, tapMeasure } from './support/editor';
import { launchWithFiles, savedFiles, savedText } from './support/files';
import { editMeasure, fillIn, openOnlyScore, startNewScore } from './support/sheets';
import { expect, test } from './support/test';
import { hands } from './support/touch';
import { complaintsOf } from './support/watching';

let complaints;
test.beforeEach(({ page }) => void (complaints = complaintsOf(page)));
test.afterEach(() => expect(complaints).toEqual([]));

const shown = (page, testID) => page.getByTestId(testID).filter({ visible: true });

test('a key that is still down when the pad is touched acts first', async ({ page }) => {
  const hand = await openScore(page, 'G4:4 |');
  const rest = await hand.centre('rest');
  await hand.centre('pad');
  // Sent without waiting, so that a busy machine cannot make it a long press.
  await Promise.all([hand.touch(1, rest), hand.hold()]);
  await hand.raise(1);
  await hand.dragTo(1);
  await hand.lift();
  expect(await savedMusic(page)).toBe('G4:4 r:4 A4:4');
});

test('turning the phone drops a held note, and keeps the music, the cursor and the history', async ({
  page,
}) => {
  let hand = await openScore(page, 'G4:4 |');
  await hand.enter(1);
  await hand.hold();
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(page.getByTestId('staff-preview')).toHaveCount(0);
  await hand.lift();
  hand = await hands(page);
  await hand.tap('undo');
  await hand.enter(-2);
  expect(await savedMusic(page)).toBe('G4:4 E4:4');
});

test('in landscape, the tap that opens the Tuplet sheet does not also press the row under it', async ({
  page,
}) => {
  await page.setViewportSize({ width: 844, height: 390 });
  const hand = await openScore(page, '|');
  await hand.tap('tuplet');
  await page.getByTestId('tuplet-3').tap();
  expect(await savedMusic(page)).toBe('(3:4 _ _ _)');
});

test('a double tap opens a sheet once, and makes one score or one edit', async ({ page }) => {
  await page.goto('/');
  await startNewScore(page);
  await fillIn(page, { 'new-title': '練習曲', 'new-measures': 2 });
  await (await hands(page)).doubleTap('new-create');
  await expect(page.getByTestId('staff')).toBeVisible();
  const hand = await hands(page);
  for (const opener of ['tuplet', 'jump', 'instrument']) {
    await hand.doubleTap(opener);
    await shown(page, 'sheet-close').tap();
    await expect(page.getByTestId('sheet-close')).toHaveCount(0);
  }
  await hand.tap('measure-settings');
  await page.getByTestId('insert-before').scrollIntoViewIfNeeded();
  await hand.doubleTap('insert-before');
  await expect(page.getByTestId('insert-before')).toHaveCount(0);
  const { measures } = await savedScore(page);
  expect(measures.map(({ items }) => items)).toEqual([[], [], []]);
});

test('a double tap on a tuplet makes one group, and enters nothing in the editor behind', async ({
  page,
}) => {
  const hand = await openScore(page, '|');
  await hand.tap('tuplet');
  await hand.doubleTap('tuplet-7');
  await expect(page.getByTestId('tuplet-7')).toHaveCount(0);
  await hand.enter(0);
  await expect(page.getByTestId('toast')).toHaveCount(0);
  expect(await savedMusic(page)).toBe('(7:4 B4 _ _ _ _ _ _)');
});

test('the faint extra measure stays unreal through every sheet, until something is put there', async ({
  page,
}) => {
  const hand = await openScore(page, 'C4:1');
  for (const opener of ['tuplet', 'jump', 'instrument']) {
    await hand.tap(opener);
    await shown(page, 'sheet-close').tap();
  }
  await hand.tap('cursor-next', 'duration-half', 'measure-settings');
  for (const row of ['insert-after', 'select-measures', 'delete-measures'])
    await expect(page.getByTestId(row)).toBeDisabled();
  await page.getByTestId('measure-apply').tap();
  await expect(page.getByTestId('undo')).toBeDisabled();
  await page.getByTestId('measure-settings').tap();
  await fillIn(page, { 'measure-time-num': 2, 'measure-repeat-end': 2 });
  await page.getByTestId('measure-apply').tap();
  await expect(page.getByTestId('pad')).toBeVisible();
  await hand.tap('tie', 'repeat-measure', 'rest');
  expect(await savedMusic(page)).toBe('C4:1~ | C4:2 | C4:2 | r:2');
});

test('every kind of edit of a two-part file leaves the bytes after its first voice', async ({ page }) => {
  const source = readFileSync('packages/notation/test/musil/files/good-two-parts-crlf.musil', 'utf8');
  const afterVoice = (text) => text.slice(text.indexOf('</voice>'));
  await launchWithFiles(page, { 'duet.musil': source });
  await openOnlyScore(page);
  const hand = await inEditor(page);
  await hand.tap('repeat-measure');
  await expect(page.getByTestId('status')).toContainText('ほかのパートはそのままです');
  await tapMeasure(page, 1, 0.05);
  await hand.enter(1);
  await hand.tap('duration-whole', 'delete');
  await editMeasure(page, 1, { 'measure-time-num': 3, 'measure-key': -2, 'measure-length': 1 });
  await editMeasure(page, 2, {}, 'insert-before');
  await page.getByTestId('instrument').tap();
  await page.getByTestId('instrument-alto-sax').tap();
  await leaveEditor(page);
  const saved = await savedText(page);
  expect(saved).toContain('instrumentId="alto-sax"');
  expect(afterVoice(saved)).toBe(afterVoice(source));
  expect(Object.keys(await savedFiles(page))).toEqual(['duet.musil']);
});
