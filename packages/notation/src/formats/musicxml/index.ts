// Writes a score as MusicXML 4.0, at written pitch, with the other parts in step.
import { Refusal, type Score } from '../../model';
import { ENSEMBLE_TEXT } from '../../strings/ensemble';
import { ensembleOf, type Ensemble, type Part } from '../ensemble';
import { headerXml, partId } from './header';
import { measuresXml } from './part';
import { structureOf } from './structure';

const HEAD = `<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE score-partwise PUBLIC "-//Recordare//DTD MusicXML 4.0 Partwise//EN" "http://www.musicxml.org/dtds/partwise.dtd">
<score-partwise version="4.0">`;

// MusicXML spells out every measure of every part, so a small file could ask for more than a phone can hold.
const MAX_MEASURES_WITH_EMPTY_PARTS = 200_000;
const MAX_MEASURES = 500_000;

const isEmpty = ({ music }: Part, index: number): boolean =>
  index > 0 && [...music.values()].every(({ items }) => items.length === 0);

/** The parts that the file will hold, and a sentence about any others. */
export function musicXmlEnsembleOf(score: Score): Ensemble {
  const ensemble = ensembleOf(score);
  const empty = ensemble.parts.filter(isEmpty).length;
  if (empty === 0 || ensemble.parts.length * ensemble.measures.length <= MAX_MEASURES_WITH_EMPTY_PARTS)
    return ensemble;
  return {
    measures: ensemble.measures,
    parts: ensemble.parts.filter((part, index) => !isEmpty(part, index)),
    leftOut: [...ensemble.leftOut, ENSEMBLE_TEXT.emptyPartsLeftOut(empty)],
  };
}

export function writeMusicXml(score: Score): string {
  const { measures, parts } = musicXmlEnsembleOf(score);
  if (parts.length * measures.length > MAX_MEASURES)
    throw new Refusal(ENSEMBLE_TEXT.tooLargeForMusicXml(MAX_MEASURES));
  const structure = structureOf(measures, parts);
  return [
    HEAD,
    ...headerXml(score, parts),
    ...parts.flatMap((part, index) => [
      `  <part id="${partId(index)}">`,
      measuresXml(part, measures, structure, index === 0).join('\n'),
      '  </part>',
    ]),
    '</score-partwise>\n',
  ].join('\n');
}
