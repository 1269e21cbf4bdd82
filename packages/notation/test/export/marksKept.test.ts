// Real wind parts go through import, save, reopening and export. MARKS_REPORT=1 prints the figures and each loss.
import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { writeMusicXml } from '../../src/formats/musicxml';
import { finish, importPart, openMusicXml } from '../../src/formats/musicxml-import';
import { readMusil, writeMusil } from '../../src/formats/musil';
import { musicXmlText } from '../support/musicXmlNotes';
import { hasSharedData, sharedPath } from '../support/sharedData';
import { marksMissing, printedMarksOf } from './readers/printedMarks';
import { schemaErrors } from './readers/schema';
import { all, parseXml, sum, textIn } from './readers/xml';

/** General MIDI's brass, reeds and pipes. A part with words under many of its notes is a singer's. */
const isWind = (listing, part) =>
  Number(textIn(listing, 'midi-program')) >= 57 &&
  Number(textIn(listing, 'midi-program')) <= 80 &&
  all(part, 'lyric').length < all(part, 'pitch').length / 4;
const isOneLine = (part) =>
  all(part, 'chord').length === 0 &&
  new Set(all(part, 'voice').map(({ textContent }) => textContent)).size <= 1;
/** These follow from the notes, so counting them would flatter the share of marks. */
const isOfTheNotes = ({ tokens }) => /^(tied|tuplet|accidental) /.test(tokens[0]);

function windPartsIn(name) {
  const text = musicXmlText(readFileSync(sharedPath('real-scores', name)));
  if (!/<midi-program>(5[7-9]|[67]\d|80)</.test(text)) return [];
  const document = parseXml(text);
  const listings = all(document, 'score-part');
  const file = finish(openMusicXml(text));
  return all(document, 'part').flatMap((part, index) => {
    if (!isWind(listings[index], part) || !isOneLine(part)) return [];
    const xml = writeMusicXml(readMusil(writeMusil(finish(importPart(file, index, name)).score)));
    const [source, copy] = [part, all(parseXml(xml), 'part')[0]].map(printedMarksOf);
    const lost = marksMissing(source, copy);
    const moved = marksMissing(source, copy, ({ measure, beat }) => `${measure} ${beat.toFixed(2)}`);
    return {
      label: `${name}, part ${index + 1}`,
      xml,
      source,
      lost,
      moved,
      added: marksMissing(copy, source),
    };
  });
}

test.skipIf(!hasSharedData)(
  'real wind parts keep their printed marks, each in its measure, in valid files',
  async () => {
    const parts = readdirSync(sharedPath('real-scores'))
      .filter((name) => /\.(mxl|xml|musicxml)$/.test(name))
      .flatMap(windPartsIn);
    const count = (list, test = () => true) => sum(parts.map((part) => part[list].filter(test).length));
    const marks = (list) => count(list, (mark) => !isOfTheNotes(mark));
    const whole = parts.filter(({ lost }) => lost.length === 0).length;
    if (process.env.MARKS_REPORT) {
      const lines = (list) =>
        parts.flatMap((part) =>
          part[list].map(
            ({ measure, beat, tokens }) =>
              `${list}: ${part.label}, measure index ${measure}, beat ${beat}: ${tokens}`,
          ),
        );
      const figures = ['source', 'lost', 'moved', 'added'].map(
        (list) =>
          `${list}: ${marks(list)} marks, and ${count(list, isOfTheNotes)} ties, tuplets and accidentals`,
      );
      console.info(
        [
          ...['lost', 'moved', 'added'].flatMap(lines),
          ...figures,
          `whole: ${whole} of ${parts.length} parts`,
        ].join('\n'),
      );
    }

    expect(parts.length).toBeGreaterThan(70);
    expect(whole / parts.length).toBeGreaterThanOrEqual(0.95);
    expect(1 - marks('lost') / marks('source')).toBeGreaterThanOrEqual(0.998);
    expect(await schemaErrors(parts.map(({ xml }) => xml))).toEqual([]);
  },
  300_000,
);
