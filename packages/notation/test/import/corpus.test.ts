import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { detectFile } from '../../src/formats/detect';
import { readMusil, writeMusil } from '../../src/formats/musil';
import { writeMusicXml } from '../../src/formats/musicxml';
import { finish, importPart, openMusicXml } from '../../src/formats/musicxml-import';
import { measureNumber } from '../../src/model';
import { playingOrder } from '../../src/perform';
import { music, refusalOf } from '../musil/support';
import { musicXmlText, readMusicXmlParts } from '../support/musicXmlNotes';
import { hasSharedData, sharedPath } from '../support/sharedData';

const scoresIn = (folder) =>
  hasSharedData ? readdirSync(sharedPath(folder)).filter((name) => /xml$|mxl$/.test(name)) : [];
const open = (folder, name) => finish(openMusicXml(detectFile(readFileSync(sharedPath(folder, name))).text));
const importOne = (file, index) => finish(importPart(file, index, ''));

/** Onsets from each barline, with the length of every measure that was not said to be padded. */
function byMeasure({ notes, measureTicks }, isPadded) {
  let end = 0;
  const starts = measureTicks.map((ticks) => (end += ticks) - ticks);
  return {
    notes: notes.map((note) => ({ ...note, onset: Number((note.onset - starts[note.measure]).toFixed(2)) })),
    lengths: measureTicks.map((ticks, measure) => (isPadded(measure) ? 'padded' : ticks)),
  };
}

/** Imports every part, and compares those whose sound was not said to change with the source. */
function expectSameSound(folder, name, excuses = []) {
  const file = open(folder, name);
  const source = readMusicXmlParts(musicXmlText(readFileSync(sharedPath(folder, name))));
  expect(file.parts).toHaveLength(source.length);
  source.forEach((expected, index) => {
    const { score, losses } = importOne(file, index);
    const saved = music(readMusil(writeMusil(score)));
    expect(saved).toEqual(score);
    const [exported] = readMusicXmlParts(writeMusicXml(saved));
    if (losses.some(({ kind }) => excuses.includes(kind))) return;
    const padded = losses.find(({ kind }) => kind === 'padded')?.measures ?? [];
    const isPadded = (measure) => padded.includes(measureNumber(score.measures, measure));
    expect(byMeasure(exported, isPadded), `part ${index + 1}`).toEqual(byMeasure(expected, isPadded));
  });
}

describe.skipIf(!hasSharedData)('real scores', () => {
  it.each(scoresIn('real-scores'))(
    'every part of %s exports with the same pitches, onsets and lengths',
    (name) => {
      expectSameSound('real-scores', name);
    },
  );

  it('finds the instruments of an orchestra', () => {
    const file = open('real-scores', 'orch-beethoven-sym8-3.mxl');
    const found = new Set(file.parts.map((_, index) => importOne(file, index).score.instrumentId));
    expect([...found].join(' ')).toBe(
      'flute oboe clarinet-bb bassoon horn-f trumpet-f timpani violin viola cello contrabass',
    );
  });

  it('gives a horn the tempo, endings and jumps that only the flute states', () => {
    const file = open('real-scores', 'orch-beethoven-sym8-3.mxl');
    const [flute, horn] = [0, 8].map((index) => importOne(file, index).score.measures);
    expect(horn[0]).toMatchObject({ actualTicks: 480, settings: { tempoBpm: flute[0].settings.tempoBpm } });
    expect([horn[10].ending, horn[46].navigation, horn[82].navigation]).toEqual([[1], 'fine', 'dc']);
    expect(playingOrder(horn)).toEqual(playingOrder(flute));
  });
});

describe.skipIf(!hasSharedData)('the MusicXML test suite', () => {
  const MALFORMED = '32ad-Notations5.musicxml';

  it.each(scoresIn('musicxml-suite').filter((name) => name !== MALFORMED))(
    '%s imports, and sounds the same unless the user is told',
    (name) => expectSameSound('musicxml-suite', name, ['microtone', 'rhythmRounded', 'lengthDisagrees']),
  );

  it('refuses the one file that is not well-formed, with its line', () => {
    expect(refusalOf(() => open('musicxml-suite', MALFORMED))).toContain('141行目');
  });
});
