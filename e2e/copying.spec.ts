import { readFileSync } from 'node:fs';
import { finish, importPart, openMusicXml } from '../packages/notation/src/formats/musicxml-import';
import { musicXmlText, readMusicXmlParts } from '../packages/notation/test/support/musicXmlNotes';
import { hasSharedData, sharedPath } from '../packages/notation/test/support/sharedData';
import { startCopying, throughSheet } from './support/copyist';
import { eventCount } from './support/copyistPage';
import { printedMarks, unmatchedMarks, withoutTempoMarksOf } from './support/copyistProof';
import { savedScore } from './support/editor';
import { exportAs, openExportSheet } from './support/exporting';
import { expect, test } from './support/test';

test.skip(!hasSharedData, 'needs the real scores');
test.describe.configure({ timeout: 600_000 });

const WEBER = { name: 'the Weber clarinet solo', file: 'clarinet-weber-concertino', part: 0 };
const BEETHOVEN = { file: 'orch-beethoven-sym8-3', measures: 41 };

/** The source nudges its dynamics and hairpins off their notes, by up to this many quarter notes. */
const SLACK = 0.5;

/** The importer only reads the page for the copyist. What is right comes from an independent reader. */
function printed({ file, part, measures }) {
  const xml = musicXmlText(readFileSync(sharedPath('real-scores', `${file}.mxl`)));
  const { score } = finish(importPart(finish(openMusicXml(xml)), part, file));
  return {
    score,
    source: {
      ...readMusicXmlParts(xml)[part],
      marks: printedMarks(xml, part, measures),
      topPart: part > 0 ? printedMarks(xml, 0, measures) : [],
    },
  };
}

async function expectExportToMatch(page, source, measures) {
  await openExportSheet(page);
  const xml = (await exportAs(page, 'musicxml')).bytes.toString();
  const [copy] = readMusicXmlParts(xml);
  const lengths = source.measureTicks.slice(0, measures);
  const end = lengths.reduce((sum, ticks) => sum + ticks);
  expect(copy.measureTicks).toEqual(lengths);
  expect(copy.notes).toEqual(
    source.notes
      .filter(({ onset }) => onset < end)
      .map((note) => ({ ...note, ticks: Math.min(note.ticks, end - note.onset) })),
  );
  const marks = withoutTempoMarksOf(source.topPart, printedMarks(xml, 0, measures), source.marks);
  expect(unmatchedMarks(source.marks, marks, SLACK)).toEqual({
    missing: [],
    extra: [],
  });
}

for (const piece of [
  { ...WEBER, measures: 90, mostTouches: 2.4 },
  { ...BEETHOVEN, name: "horn 1 of Beethoven's 8th", part: 8, mostTouches: 1.5 },
  { ...BEETHOVEN, name: "bassoon 1 of Beethoven's 8th", part: 6, mostTouches: 1.85 },
]) {
  test(`${piece.measures} measures of ${piece.name} are copied by touch`, async ({ page }) => {
    const { score, source } = printed(piece);
    const copyist = await startCopying(page, score);
    await copyist.copy(0, piece.measures);
    const events = eventCount(score.measures.slice(0, piece.measures));
    console.log(
      `${piece.name}: ${events} notes and rests, ${(copyist.touches / events).toFixed(2)} touches each`,
    );
    expect(copyist.touches / events).toBeLessThanOrEqual(piece.mostTouches);
    await expectExportToMatch(page, source, piece.measures);
    const form = ({ measures }) =>
      measures
        .slice(0, piece.measures)
        .map(({ repeatStart, repeatEnd, ending }) => [repeatStart, repeatEnd, ending]);
    expect(form(await savedScore(page))).toEqual(form(score));
  });
}

test('the Weber solo comes out right after a missed key, a wrong length, a skipped bar and the wrong instrument', async ({
  page,
}) => {
  const { score, source } = printed({ ...WEBER, measures: 41 });
  // The plan cannot foresee what is suggested from music with slips in it.
  const mistakes = { 'new-instrument': 'flute', 'new-key': 0 };
  const copyist = await startCopying(page, score, mistakes, { lock: true, restKey: true });
  const { hand } = copyist;
  const fill = (opener, fields, button) =>
    throughSheet(page, opener, ...Object.entries(fields), [button, true]);
  const goTo = (number) => fill('jump', { 'jump-number': number }, 'jump-go');

  await copyist.copy(0, 20);
  await goTo(1);
  await fill('measure-settings', { 'measure-key': -1, 'measure-notes-follow': true }, 'measure-apply');
  await hand.tap('cursor-end');

  const [first, ...others] = score.measures[20].items;
  const tooLong = {
    ...score.measures[20],
    items: [{ ...first, value: { base: 'quarter', dots: 1 } }, ...others],
  };
  await copyist.copy(20, 24, (page) => page.with(20, tooLong));
  await goTo(21);
  await hand.tap('cursor-next', 'dots-1');
  await page.getByTestId('close-gap').tap();
  await hand.tap('cursor-end');

  await copyist.copy(24, 28);
  await copyist.copy(29, 32);
  await goTo(29);
  await fill('measure-settings', {}, 'insert-before');
  copyist.continueAfter(27);
  await copyist.copy(28, 29);
  await hand.tap('cursor-end');
  copyist.continueAfter(31);

  await copyist.copy(32, 41);
  await fill('instrument', { 'instrument-correct': true }, 'instrument-clarinet-bb');
  await expectExportToMatch(page, source, 41);
});
