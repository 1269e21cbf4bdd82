// Slips among tuplets, ties over a jump, clefs and octave lines, mended by hand; and carrying on after a restart.
import { placedCarriers, spannersOf } from '../packages/notation/src/model';
import { start, stop, textOf } from '../packages/notation/test/support/shorthand';
import { throughSheet } from './support/copyist';
import { inEditor, openScore, savedMusic, savedScore, tapMeasure } from './support/editor';
import { exportAs, openExportSheet } from './support/exporting';
import { draftTexts } from './support/files';
import { expect, test } from './support/test';

test('three equal triplets become a quarter and an eighth, and a quadruplet follows', async ({ page }) => {
  const hand = await openScore(page, '(3:4 C5 D5 E5) F5:8 | |', {
    marks: { 1: { meter: { num: 3, den: 8 } } },
  });
  await hand.tap('cursor-prev', 'cursor-prev', 'delete', 'cursor-prev', 'cursor-prev', 'duration-quarter');
  await hand.tap('cursor-end', 'duration-quarter', 'dots-1', 'tuplet');
  await page.getByTestId('tuplet-4').tap();
  await hand.enter(1, 1, -1, -1);
  expect(await savedMusic(page)).toBe('(3:4 C5*2 D5) F5:8 | (4:4. G5 A5 G5 F5)');
});

test('a wrong note that is tied into both endings is mended once, and exports both ties', async ({
  page,
}) => {
  const marks = { 2: { ending: [1], repeatEnd: 2 }, 3: { ending: [2] } };
  const hand = await openScore(page, '| | |', { marks });
  await hand.tap('duration-half');
  await hand.enter(1, 1);
  await hand.tap('tie');
  await hand.enter(2);
  await hand.tap('tie');
  await tapMeasure(page, 1, 0.75);
  await hand.enter(1);
  await openExportSheet(page);
  const xml = (await exportAs(page, 'musicxml')).bytes.toString();
  expect(
    [...xml.matchAll(/<step>(\w)|<tied type="(\w+)/g)].map(([, step, tie]) => step ?? tie).join(' '),
  ).toBe('C E start E stop F E stop');
});

test('notes after a clef and under an 8va are corrected by their steps on the staff', async ({ page }) => {
  const events = {
    2: { marks: [{ kind: 'clef', clef: 'bass' }] },
    3: { marks: [{ kind: 'clef', clef: 'treble' }], spannerEnds: [start('octaveUp')] },
    4: { spannerEnds: [stop('octaveUp')] },
  };
  const hand = await openScore(page, 'C5:4 E3:4 F6:4 G6:4 |', { events });
  await hand.tap('cursor-prev');
  await hand.enter(1);
  await hand.tap('cursor-prev', 'cursor-prev');
  await hand.enter(-1);
  await hand.tap('cursor-end');
  await hand.enter(0);
  expect(await savedMusic(page)).toBe('C5:4 D3:4 F6:4 A6:4 | A5:4');
});

test('a held grace note is previewed at its pitch, smaller than a note', async ({ page }) => {
  const hand = await openScore(page, 'C5:4');
  const preview = () => page.getByTestId('staff-preview').locator('path').last().boundingBox();
  await hand.hold();
  const note = await preview();
  await hand.interrupt();
  await hand.tap('marks');
  await throughSheet(page, 'mark-more', ['more-grace-before', true]);
  await hand.hold();
  const grace = await preview();
  expect([grace.height < note.height, grace.x < note.x]).toEqual([true, true]);
  await hand.dragTo(2);
  await expect.poll(async () => (await preview()).y).toBeLessThan(grace.y);
});

test('after a restart, the length, the locks and an open 8va carry on', async ({ page }) => {
  let hand = await openScore(page);
  await hand.tap('marks', 'duration-eighth');
  await hand.doubleTap('accidental--1');
  await hand.enter(0);
  await throughSheet(page, 'mark-more', ['more-octaveUp', true]);
  await hand.doubleTap('mark-staccato');
  await hand.enter(3);
  await expect.poll(async () => (await draftTexts(page))[0]).toContain('staccato');
  await page.reload();
  await page.getByTestId('resume-draft').tap();
  hand = await inEditor(page);
  await hand.tap('marks');
  await hand.enter(3);
  await page.getByTestId('mark-octaveUp').tap();

  const score = await savedScore(page);
  expect(textOf(score)).toMatch(/^Bb5:8 Eb6:8 Ab6:8 \|/);
  expect(placedCarriers(score.measures[0]).map(({ carrier }) => carrier.marks?.[0].kind)).toEqual([
    undefined,
    'staccato',
    'staccato',
  ]);
  expect(spannersOf(score.measures)).toHaveLength(1);
});
