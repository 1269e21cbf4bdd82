// Writes a score as MusicXML 4.0, at written pitch, with the other parts in step.
import type { Score } from '../../model';
import { ensembleOf, midiChannelOf, type Part } from '../ensemble';
import { escapeXml } from '../xml';
import { measuresXml } from './part';
import { structureOf } from './structure';

const HEAD = `<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE score-partwise PUBLIC "-//Recordare//DTD MusicXML 4.0 Partwise//EN" "http://www.musicxml.org/dtds/partwise.dtd">
<score-partwise version="4.0">`;

/** Declares that accidentals, beams and stems are as written, so that a reader does not choose its own. */
const IDENTIFICATION = `  <identification>
    <encoding>
      <software>Shafu Pad</software>
      <supports element="accidental" type="yes"/>
      <supports element="beam" type="yes"/>
      <supports element="stem" type="yes"/>
    </encoding>
  </identification>`;

const partId = (index: number): string => `P${index + 1}`;

function scorePart({ name, instrument }: Part, index: number): string {
  const id = partId(index);
  const { port, channel } = midiChannelOf(index);
  return `    <score-part id="${id}">
      <part-name>${escapeXml(name)}</part-name>
      <score-instrument id="${id}-I1"><instrument-name>${instrument.nameJa}</instrument-name><instrument-sound>${instrument.musicXmlSound}</instrument-sound></score-instrument>
      <midi-device id="${id}-I1" port="${port + 1}"/>
      <midi-instrument id="${id}-I1"><midi-channel>${channel + 1}</midi-channel><midi-program>${instrument.midiProgram + 1}</midi-program></midi-instrument>
    </score-part>`;
}

export function writeMusicXml(score: Score): string {
  const { parts } = ensembleOf(score);
  const structure = structureOf(parts[0].measures);
  return [
    HEAD,
    `  <work><work-title>${escapeXml(score.title)}</work-title></work>`,
    IDENTIFICATION,
    '  <part-list>',
    parts.map(scorePart),
    '  </part-list>',
    parts.flatMap((part, index) => [
      `  <part id="${partId(index)}">`,
      measuresXml(part, structure, index === 0).join('\n'),
      '  </part>',
    ]),
    '</score-partwise>\n',
  ]
    .flat()
    .join('\n');
}
