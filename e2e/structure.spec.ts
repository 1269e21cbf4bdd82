// Laying out a piece's form, and correcting its meter, key, clef or instrument by hand.
import { barsInMidi, barsInMusicXml, barsInMusil } from '../packages/notation/test/export/readers/metronome';
import { notesOf, readMidi } from '../packages/notation/test/export/readers/midi';
import { all, parseXml } from '../packages/notation/test/export/readers/xml';
import { scoreOf, tempo, textOf } from '../packages/notation/test/support/shorthand';
import { openScore, savedMusic, savedScore } from './support/editor';
import { exportAs, openExportSheet } from './support/exporting';
import { editMeasure, fillIn, openMeasureSheet, openOnlyScore } from './support/sheets';
import { expect, test } from './support/test';

const each = ({ measures }, read) => measures.map(read);

async function chooseInstrument(page, id, fields = {}) {
  await page.getByTestId('instrument').tap();
  await fillIn(page, fields);
  await page.getByTestId(`instrument-${id}`).tap();
}

async function exported(page, format) {
  await openExportSheet(page);
  return (await exportAs(page, format)).bytes;
}

test('a march with two D.S. and two codas keeps its form when its meter, key and instrument are corrected', async ({
  page,
}) => {
  const pitches = ['C5', 'D5', 'E5', 'F5', 'G5', 'A5', 'B5', 'C6'];
  const music = pitches.flatMap((name) => [`${name}:2`, 'r:2']).join(' | ');
  await openScore(page, music, { marks: { 1: { meter: { num: 2, den: 4 } } } });

  const numbered = (option, number, row = 'measure-navigation') => ({
    [row]: option,
    [`${row}-number`]: number,
  });
  const dalSegno = (number) => ({ ...numbered('ds-coda', number), 'measure-navigation-coda-number': number });
  await editMeasure(page, 3, {
    'measure-range-end': 4,
    ...numbered('segno', 1),
    ...numbered('toCoda', 1, 'measure-navigation-2'),
  });
  await editMeasure(page, 6, dalSegno(1));
  await editMeasure(page, 7, numbered('coda', 1));
  await editMeasure(page, 9, {
    ...numbered('segno', 2),
    'measure-key': -1,
    'measure-tempo-beat': 'half',
    'measure-tempo': 100,
    'measure-rehearsal': 'Trio',
  });
  await editMeasure(page, 12, numbered('toCoda', 2));
  await editMeasure(page, 14, dalSegno(2));
  await editMeasure(page, 15, numbered('coda', 2));

  await editMeasure(page, 1, {
    'measure-time-den': 2,
    'measure-time-symbol': true,
    'measure-tempo': 112,
    'measure-tempo-heading': 'Marcia',
  });
  await editMeasure(page, 1, { 'measure-key': -1, 'measure-notes-follow': true });
  await editMeasure(page, 1, { 'measure-key': 1, 'measure-notes-follow': true });
  await chooseInstrument(page, 'clarinet-bb', { 'instrument-correct': true });

  const words = [
    'Marcia',
    'To Coda 1',
    'D.S. 1 al Coda 1',
    'Coda 1',
    'To Coda 2',
    'D.S. 2 al Coda 2',
    'Coda 2',
  ];
  for (const word of words)
    await expect(page.getByTestId('staff').getByText(word, { exact: true })).toHaveCount(1);
  const [musil, xml, midi] = [
    await exported(page, 'musil'),
    await exported(page, 'musicxml'),
    await exported(page, 'midi'),
  ];
  const printed = all(parseXml(xml.toString()), 'words').map(({ textContent }) => textContent.trim());
  expect(printed).toEqual(expect.arrayContaining(words));

  const order = [1, 2, 3, 2, 4, 5, 6, 7, 5, 6, 8];
  const sounding = [70, 72, 74, 76, 77, 79, 81, 82];
  expect(
    readMidi(midi)
      .tracks.flatMap(notesOf)
      .map(([pitch]) => pitch),
  ).toEqual(order.map((bar) => sounding[bar - 1]));
  const expected = order.map((bar) => ['2/2', bar < 5 ? 224 : 200, bar === 5 ? 'Trio' : undefined]);
  for (const bars of [barsInMusil(musil.toString()), barsInMusicXml(xml.toString()), barsInMidi(midi)]) {
    expect(bars.map((bar) => [bar.meter, Math.round(bar.tempo), bar.mark])).toEqual(expected);
  }
});

test('a Trio keeps its key and tempo while the opening comes to equal them, across a save', async ({
  page,
}) => {
  const marks = { 5: { key: { fifths: -2 }, tempo: tempo(100) } };
  await openScore(page, 'E5:1 | E5:1 | E5:1 | E5:1 | Eb5:1', { marks });
  await editMeasure(page, 1, { 'measure-key': -2, 'measure-notes-follow': true, 'measure-tempo': 100 });
  await savedScore(page);
  await openOnlyScore(page);
  await editMeasure(page, 1, { 'measure-key': -1, 'measure-notes-follow': true, 'measure-tempo': 120 });
  const score = await savedScore(page);
  expect(textOf(score)).toBe('E5:1 | E5:1 | E5:1 | E5:1 | Eb5:1');
  expect(score.measures[4].settings).toMatchObject(marks[5]);
});

test('a bassoon part reads treble throughout on a sax, and returns whole after a save', async ({ page }) => {
  const marks = { 1: { clef: 'bass' }, 3: { clef: 'treble' }, 5: { clef: 'bass' } };
  const clefs = (score) => each(score, ({ settings }) => settings.clef);
  const bassoon = scoreOf('C3:1 | C3:1 | C5:1 | C5:1 | C3:1', { instrumentId: 'bassoon', marks });
  await openScore(page, bassoon);
  await chooseInstrument(page, 'alto-sax');
  expect(clefs(await savedScore(page))).toEqual(Array(5).fill('treble'));
  await openOnlyScore(page);
  await chooseInstrument(page, 'bassoon');
  expect((await savedScore(page)).measures).toEqual(bassoon.measures);
});

test('five flats respell a trumpet part in concert B major', async ({ page }) => {
  await openScore(page, 'B4:2 D#5:2', { instrumentId: 'trumpet-bb', marks: { 1: { key: { fifths: 5 } } } });
  await editMeasure(page, 1, { 'measure-key': -5, 'measure-notes-follow': true });
  const written = all(parseXml((await exported(page, 'musicxml')).toString()), 'pitch');
  expect(written.map(({ textContent }) => textContent.replace(/\s/g, ''))).toEqual(['D-15', 'F5']);
});

test('a natural that was typed in C major stays when the missed key is put in', async ({ page }) => {
  const hands = await openScore(page, '|');
  await hands.enter(4);
  await page.getByTestId('accidental-0').tap();
  await hands.enter(0);
  await editMeasure(page, 1, { 'measure-key': 1, 'measure-notes-follow': true });
  expect(await savedMusic(page)).toBe('F#5:4 F5:4');
});

test('2/4 set to 4/4 keeps the repeat, the mark and the tempo with their notes', async ({ page }) => {
  const third = { repeatStart: true, rehearsalMark: 'A', tempo: tempo(90) };
  const marks = { 1: { meter: { num: 2, den: 4 } }, 3: third, 6: { repeatEnd: 2 } };
  await openScore(page, 'C5:2 | D5:2 | E5:2 | F5:2 | G5:2 | A5:2 | B5:2 | C6:2', { marks });
  await editMeasure(page, 1, { 'measure-time-num': 4 });
  expect((await savedScore(page)).measures).toMatchObject([
    {},
    { repeatStart: true, rehearsalMark: 'A', settings: { tempo: third.tempo } },
    { repeatEnd: 2 },
    {},
  ]);
});

test('a range takes only the fields that were changed, and only as far as its end', async ({ page }) => {
  await openScore(page, '| | | | | |', { marks: { 4: { ending: [1], repeatEnd: 2 }, 5: { ending: [2] } } });
  await editMeasure(page, 4, { 'measure-range-end': 6, 'measure-tempo': 60, 'measure-clef': 'alto' });
  await openMeasureSheet(page, 7);
  await expect(page.getByTestId('measure-tempo')).toHaveValue('120');
  await page.getByTestId('sheet-close').tap();
  expect(
    each(await savedScore(page), ({ settings, ending }) => [settings.clef, ending?.[0]]).slice(2),
  ).toEqual([
    ['treble', undefined],
    ['alto', 1],
    ['alto', 2],
    ['alto', undefined],
    ['treble', undefined],
  ]);
});
