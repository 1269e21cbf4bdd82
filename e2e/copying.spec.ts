import { readFileSync } from 'node:fs';
import { finish, importPart, openMusicXml } from '../packages/notation/src/formats/musicxml-import';
import { musicXmlText, readMusicXmlParts } from '../packages/notation/test/support/musicXmlNotes';
import { hasSharedData, sharedPath } from '../packages/notation/test/support/sharedData';
import { startCopying } from './support/copyist';
import { savedScore } from './support/editor';
import { exportAs, openExportSheet } from './support/exporting';
import { expect, test } from './support/test';

test.skip(!hasSharedData, 'needs the real scores');
test.describe.configure({ timeout: 600_000 });

const WEBER = { name: 'the Weber clarinet solo', file: 'clarinet-weber-concertino', part: 0 };
const BEETHOVEN = { file: 'orch-beethoven-sym8-3', measures: 41 };

/** The importer only reads the page for the copyist. What is right comes from an independent reader. */
function printed({ file, part, measures }) {
  const xml = musicXmlText(readFileSync(sharedPath('real-scores', `${file}.mxl`)));
  const { score } = finish(importPart(finish(openMusicXml(xml)), part, file));
  return {
    score: { ...score, measures: score.measures.slice(0, measures) },
    source: readMusicXmlParts(xml)[part],
  };
}

async function expectExportToMatch(page, source, measures) {
  await openExportSheet(page);
  const [copy] = readMusicXmlParts((await exportAs(page, 'musicxml')).bytes.toString());
  const lengths = source.measureTicks.slice(0, measures);
  const end = lengths.reduce((sum, ticks) => sum + ticks);
  expect(copy.measureTicks).toEqual(lengths);
  expect(copy.notes).toEqual(
    source.notes
      .filter(({ onset }) => onset < end)
      .map((note) => ({ ...note, ticks: Math.min(note.ticks, end - note.onset) })),
  );
}

for (const piece of [
  { ...WEBER, measures: 90, mostTouches: 1.65 },
  { ...WEBER, measures: 40, mostTouches: 1.9 },
  { ...BEETHOVEN, name: "horn 1 of Beethoven's 8th", part: 8, mostTouches: 1.45 },
  { ...BEETHOVEN, name: "bassoon 1 of Beethoven's 8th", part: 6, mostTouches: 1.4 },
]) {
  test(`${piece.measures} measures of ${piece.name} are copied by touch`, async ({ page }) => {
    const { score, source } = printed(piece);
    const copyist = await startCopying(page, score);
    await copyist.copy(0, piece.measures);
    console.log(
      `${piece.name}: ${copyist.eventCount()} notes and rests, ${copyist.touchesPerEvent().toFixed(2)} touches each`,
    );
    expect(copyist.touchesPerEvent()).toBeLessThanOrEqual(piece.mostTouches);
    await expectExportToMatch(page, source, piece.measures);
    const form = ({ measures }) =>
      measures.map(({ repeatStart, repeatEnd, ending }) => [repeatStart, repeatEnd, ending]);
    expect(form(await savedScore(page))).toEqual(form(score));
  });
}

test('the Weber solo comes out right after a missed key, a wrong length, a skipped bar and the wrong instrument', async ({
  page,
}) => {
  const { score, source } = printed({ ...WEBER, measures: 40 });
  const copyist = await startCopying(page, score, { 'new-instrument': 'flute', 'new-key': 0 });
  const { hand, throughSheet } = copyist;
  const goTo = (number) => throughSheet('jump', { 'jump-number': number }, 'jump-go');

  await copyist.copy(0, 20);
  await goTo(1);
  await throughSheet(
    'measure-settings',
    { 'measure-key': -1, 'measure-notes-follow': true },
    'measure-apply',
  );
  await hand.tap('cursor-end');

  const [first, ...others] = score.measures[20].items;
  const tooLong = {
    ...score.measures[20],
    items: [{ ...first, value: { base: 'quarter', dots: 1 } }, ...others],
  };
  await copyist.copy(20, 24, score.measures.with(20, tooLong));
  await goTo(21);
  await hand.tap('cursor-next', 'dots-1');
  await page.getByTestId('close-gap').tap();
  await hand.tap('cursor-end');

  await copyist.copy(24, 28);
  await copyist.copy(29, 32);
  await goTo(29);
  await throughSheet('measure-settings', {}, 'insert-before');
  copyist.continueAfter(score.measures[27]);
  await copyist.copy(28, 29);
  await hand.tap('cursor-end');
  copyist.continueAfter(score.measures[31]);

  await copyist.copy(32, 40);
  await throughSheet('instrument', { 'instrument-correct': true }, 'instrument-clarinet-bb');
  await expectExportToMatch(page, source, 40);
});
