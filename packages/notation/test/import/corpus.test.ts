import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { readMusil, writeMusil } from '../../src/formats/musil';
import { writeMusicXml } from '../../src/formats/musicxml';
import { measureNumbers, signFace } from '../../src/model';
import { playingOrder } from '../../src/perform';
import { music, refusalOf } from '../musil/support';
import { musicXmlText, readMusicXmlParts } from '../support/musicXmlNotes';
import { hasSharedData, sharedPath } from '../support/sharedData';
import { differencesOf } from './differences';
import { readSource } from './sourceReader';
import { importOne, openShared, sharedScoresIn } from './support';

/** Imports, saves, reopens and exports every part, and lists the differences that its report does not name. */
function untoldDifferences(folder, name) {
  const file = openShared(folder, name);
  const source = readSource(musicXmlText(readFileSync(sharedPath(folder, name))));
  expect(file.parts).toHaveLength(source.parts.length);
  return file.parts.flatMap((_, index) => {
    const { score, losses } = importOne(file, index);
    const saved = music(readMusil(writeMusil(score)));
    expect(saved).toEqual(score);
    const copy = readSource(writeMusicXml(saved));
    const numbers = measureNumbers(score.measures);
    const isTold = ({ measure, named, reach = 0 }) =>
      losses.some(({ kind, measures }) => {
        if (!named.includes(kind)) return false;
        const near = numbers.slice(Math.max(0, measure - reach), measure + 1);
        return measure === undefined || measures.length === 0 || near.some((one) => measures.includes(one));
      });
    const playsAsExported = playingOrder(score.measures).join() === copy.order.join();
    return [
      ...differencesOf(source, index, copy),
      playsAsExported ? [] : { what: 'the order played', named: ['repeat'] },
    ]
      .flat()
      .filter((difference) => !isTold(difference))
      .map(({ measure, what }) => `part ${index + 1}, measure index ${measure}: ${what}`);
  });
}

const partNamed = (name, partName) => {
  const file = openShared('real-scores', name);
  return importOne(
    file,
    file.parts.findIndex((part) => part.name === partName),
  ).score;
};

describe.skipIf(!hasSharedData)('real scores', () => {
  it.each(sharedScoresIn('real-scores'))('every part of %s differs only as its report says', (name) => {
    expect(untoldDifferences('real-scores', name)).toEqual([]);
  });

  it('keeps every onset and length of a solo part to the tick', () => {
    const name = 'clarinet-weber-concertino.mxl';
    const [source] = readMusicXmlParts(musicXmlText(readFileSync(sharedPath('real-scores', name))));
    const { score } = importOne(openShared('real-scores', name), 0);
    expect(readMusicXmlParts(writeMusicXml(score))).toEqual([source]);
  });

  it('finds the instruments of an orchestra', () => {
    const file = openShared('real-scores', 'orch-beethoven-sym8-3.mxl');
    const found = new Set(file.parts.map((_, index) => importOne(file, index).score.instrumentId));
    expect([...found].join(' ')).toBe(
      'flute oboe clarinet-bb bassoon horn-f trumpet-f timpani violin viola cello contrabass',
    );
  });

  it('gives a horn the tempo, endings and jumps that only the flute states', () => {
    const file = openShared('real-scores', 'orch-beethoven-sym8-3.mxl');
    const [flute, horn] = [0, 8].map((index) => importOne(file, index).score.measures);
    expect(horn[0]).toMatchObject({ actualTicks: 480, settings: { tempo: { perMinute: 126 } } });
    expect([horn[10].ending, horn[46].signs[0].kind, horn[82].signs[0].kind]).toEqual([[1], 'fine', 'dc']);
    expect(playingOrder(horn)).toEqual(playingOrder(flute));
  });

  it("gives Haydn's horn its Adagio and Allegro, and prints no tempo that the score only plays", () => {
    const { measures } = partNamed('orch-haydn-sym104-1.mxl', 'D Horn 1');
    expect(measures.flatMap(({ tempoHeading }) => tempoHeading ?? [])).toEqual(['Adagio', 'Allegro']);
    expect(measures[0].settings.tempo).toMatchObject({ perMinute: 71, unprinted: true });
  });

  it("prints the words and numbers of Brahms's viola", () => {
    const { measures } = partNamed('quartet-brahms-op51-1.mxl', 'Viola');
    const words = measures.flatMap(({ signs = [] }) => signs.flatMap((sign) => signFace(sign).before ?? []));
    expect(words).toEqual(['Fine', 'Allegretto D.C.']);
    const numbers = measureNumbers(measures).filter((_, index) => measures[index].rehearsalMark === 'C');
    expect(numbers).toContain(173);
  });
});

describe.skipIf(!hasSharedData)('the MusicXML test suite', () => {
  const MALFORMED = '32ad-Notations5.musicxml';

  it.each(sharedScoresIn('musicxml-suite').filter((name) => name !== MALFORMED))(
    '%s differs only as its report says',
    (name) => {
      expect(untoldDifferences('musicxml-suite', name)).toEqual([]);
    },
  );

  it('refuses the one file that is not well-formed, with its line', () => {
    expect(refusalOf(() => openShared('musicxml-suite', MALFORMED))).toContain('141行目');
  });
});
