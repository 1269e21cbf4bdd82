import { expect, test } from 'vitest';
import { ensembleOf } from '../../src/formats/ensemble';
import { writeMidi } from '../../src/formats/midi';
import { musicXmlEnsembleOf, writeMusicXml } from '../../src/formats/musicxml';
import { readMusil, writeMusil } from '../../src/formats/musil';
import { emptyMeasures } from '../../src/model';
import { eventsOf, notesOf, readMidi } from './readers/midi';
import { all, parseXml, textIn } from './readers/xml';
import { meter, openFile } from './support';

const MIDI = { C: 60, D: 62, E: 64, F: 65, G: 67 };
const note = (step, more = '') =>
  `<note concertMidi="${MIDI[step]}" spellingStep="${step}" durationBase="whole" ${more}/>`;
const bars = (steps) => [...steps].map((step) => `<measure>${note(step)}</measure>`).join('');
const fileOf = (...voices) =>
  readMusil(
    `<musil version="1"><title>合奏</title>${voices.map((voice) => `<part instrumentId="flute"><voice>${voice}</voice></part>`).join('')}</musil>`,
  );
const edited = (score, change) => ({ ...score, measures: change(score.measures) });

/** Each part's measures as letters, with "-" for a rest. MusicXML and MIDI must agree on them. */
function exported(score) {
  const written = all(parseXml(writeMusicXml(score)), 'part').map((part) =>
    all(part, 'measure').map((measure) => textIn(measure, 'step') ?? '-'),
  );
  const sounded = readMidi(writeMidi(score)).tracks.slice(1).map(notesOf);
  expect(sounded).toEqual(
    written.map((steps) =>
      steps.flatMap((step, bar) => (step === '-' ? [] : [[MIDI[step], 1920 * bar, 1920 * (bar + 1)]])),
    ),
  );
  return written.map((steps) => steps.join(''));
}

test('a second voice and a second part are exported, each with its instrument and its own channel', () => {
  const score = openFile('good-two-parts-crlf');
  const tracks = readMidi(writeMidi(score)).tracks.slice(1);
  expect(tracks.map((track) => notesOf(track).map(([pitch]) => pitch))).toEqual([
    [72, 74, 76, 77],
    [60],
    [48, 43, 41],
  ]);
  expect(tracks.flatMap((track) => eventsOf(track, 'programChange'))).toMatchObject([
    { channel: 0, programNumber: 73 },
    { channel: 1, programNumber: 73 },
    { channel: 2, programNumber: 42 },
  ]);
  expect(all(parseXml(writeMusicXml(score)), 'sign').map(({ textContent }) => textContent)).toEqual([
    'G',
    'G',
    'F',
  ]);
});

test('other parts rest under inserted measures, and lose deleted ones', () => {
  const score = edited(fileOf(bars('CDE'), bars('EFG')), ([first, , third]) => [
    ...emptyMeasures(first.settings, 1),
    first,
    third,
  ]);
  expect(exported(score)).toEqual(['-CE', '-EG']);
});

test("what other parts hold beyond the edited voice's original end comes last, also after a save", () => {
  const score = edited(fileOf(bars('CD'), bars('EFG'), bars('CCDE'), bars('G')), ([first]) => [
    first,
    ...emptyMeasures(first.settings, 1),
  ]);
  expect(exported(score)).toEqual(['C---', 'E-G-', 'C-DE', 'G---']);
  expect(exported(readMusil(writeMusil(score)))).toEqual(exported(score));
});

test("a deleted measure cuts another part's tie and slur", () => {
  const other = `<measure>${note('G', 'tie="true" slur="start"')}</measure><measure>${note('G', 'slur="stop"')}</measure>${bars('G')}`;
  const score = edited(fileOf(bars('CDE'), other), ([first, , third]) => [first, third]);
  expect(exported(score)).toEqual(['CE', 'GG']);
  expect(writeMusicXml(score)).not.toMatch(/<tie|<slur/);
});

test("other parts follow the edited voice's repeats and tempo", () => {
  const score = edited(
    fileOf(bars('CD'), bars('EF').replace('<measure', '<measure tempoBpm="60"')),
    ([first, second]) => [{ ...first, repeatEnd: 2 }, second],
  );
  expect(notesOf(readMidi(writeMidi(score)).tracks[2]).map(([pitch]) => pitch)).toEqual([64, 64, 65]);
  const document = parseXml(writeMusicXml(score));
  expect(all(document, 'repeat')).toHaveLength(2);
  expect(all(document, 'per-minute').map(({ textContent }) => textContent)).toEqual(['120']);
});

test.each([
  [
    'meter',
    (measure) => ({ ...measure, settings: { ...measure.settings, ...meter(2, 2) } }),
    /パート2.*2小節目の拍子/,
  ],
  ['length', (measure) => ({ ...measure, items: [], actualTicks: 480 }), /パート2.*2小節目の長さ/],
])(
  'a part whose %s now differs is left out and named, and one that rests there is kept',
  (_, change, message) => {
    const score = edited(fileOf(bars('CD'), bars('EFG'), `${bars('G')}<measure/>`), ([first, second]) => [
      first,
      change(second),
    ]);
    expect(ensembleOf(score).leftOut).toEqual([expect.stringMatching(message)]);
    expect(exported(score).slice(1)).toEqual(['G-']);
  },
);

test('a part with chords is left out and named', () => {
  const score = fileOf(bars('C'), `<measure><chord>${note('E')}${note('G')}</chord></measure>`);
  expect(ensembleOf(score).leftOut).toEqual([expect.stringContaining('パート2')]);
  expect(exported(score)).toEqual(['C']);
});

test('no part of a large band is put on the drum channel, or shares a channel', () => {
  const tracks = readMidi(writeMidi(fileOf(...Array(20).fill(bars('C'))))).tracks.slice(1);
  const outputs = tracks.map(
    (track) => `${eventsOf(track, 'portPrefix')[0]?.port ?? 0}:${eventsOf(track, 'noteOn')[0].channel}`,
  );
  expect(new Set(outputs).size).toBe(20);
  expect(outputs.filter((output) => output.endsWith(':9'))).toEqual([]);
});

test('an empty part keeps its staff, unless there are so many that MusicXML would be huge', () => {
  expect(exported(fileOf(bars('CD'), '<measure/>'))).toEqual(['CD', '--']);
  const band = fileOf(bars('C'.repeat(600)), ...Array(40).fill('<measure/>'));
  expect(musicXmlEnsembleOf(band).parts).toHaveLength(41);
  const score = fileOf(bars('C'.repeat(2000)), ...Array(100).fill('<measure/>'), bars('E'));
  expect(musicXmlEnsembleOf(score).leftOut).toEqual([expect.stringContaining('100パート')]);
  expect(writeMusicXml(score).match(/<part /g)).toHaveLength(2);
  expect(readMidi(writeMidi(score)).tracks).toHaveLength(103);
});

test('MusicXML of more than half a million measures is refused, and MIDI is still written', () => {
  const score = fileOf('<measure/>'.repeat(5000), ...Array(100).fill(bars('E')));
  expect(() => writeMusicXml(score)).toThrow(/50万/);
  expect(notesOf(readMidi(writeMidi(score)).tracks.at(-1))).toEqual([[64, 0, 1920]]);
});

test('another part keeps its key and clef under inserted measures, and gets those of a deleted one', () => {
  const other = bars('EFG').replace(/(<measure>.*?)<measure>/, '$1<measure keyFifths="-1" clef="alto">');
  const score = edited(fileOf(bars('CDE'), other), ([first, , third]) => [
    first,
    third,
    ...emptyMeasures(first.settings, 1),
  ]);
  const measures = all(all(parseXml(writeMusicXml(score)), 'part')[1], 'measure');
  expect(measures.map((measure) => [textIn(measure, 'fifths'), textIn(measure, 'sign')].join())).toEqual([
    '0,G',
    '-1,C',
    ',',
  ]);
});

test('a part in 4/4 stays in step with one that is printed in C', () => {
  const score = edited(fileOf(bars('C'), bars('E')), ([first]) => [
    { ...first, settings: { ...first.settings, meter: { num: 4, den: 4, symbol: 'common' } } },
  ]);
  expect(exported(score)).toEqual(['C', 'E']);
});
