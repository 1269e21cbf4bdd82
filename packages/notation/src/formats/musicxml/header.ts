// What comes before the parts: the title, the credits and the part list.
import { CREDITS, type Credits, type Score } from '../../model';
import { midiChannelOf, type Part } from '../ensemble';
import { escapeXml } from '../xml';
import { wrapped } from './markup';

/** Declares that accidentals, beams and stems are as written, so that a reader does not choose its own. */
const ENCODING = `    <encoding>
      <software>Shafu Pad</software>
      <supports element="accidental" type="yes"/>
      <supports element="beam" type="yes"/>
      <supports element="stem" type="yes"/>
    </encoding>`;

/** A4, in tenths of a staff space. Programs tell one credit from another by its place on the page. */
const PAGE = `  <defaults>
    <scaling><millimeters>7</millimeters><tenths>40</tenths></scaling>
    <page-layout><page-height>1697</page-height><page-width>1200</page-width><page-margins type="both"><left-margin>80</left-margin><right-margin>80</right-margin><top-margin>80</top-margin><bottom-margin>80</bottom-margin></page-margins></page-layout>
  </defaults>`;

type CreditName = 'title' | keyof Credits;

const CREDIT_TYPES: Record<CreditName, [type: string, size: number]> = {
  title: ['title', 22],
  subtitle: ['subtitle', 14],
  composer: ['composer', 11],
  arranger: ['arranger', 11],
  partName: ['part name', 12],
};

/** Lines at one place share a <credit>, or MuseScore 3 draws one over the other. */
const CREDIT_BLOCKS: readonly [lines: CreditName[], x: number, y: number, justify: string][] = [
  [['title', 'subtitle'], 600, 1617, 'center'],
  [['composer', 'arranger'], 1120, 1517, 'right'],
  [['partName'], 80, 1517, 'left'],
];

function creditsXml(score: Score): string[] {
  if (!CREDITS.some((name) => score[name])) return [];
  const credits = CREDIT_BLOCKS.map(([names, x, y, justify]) => {
    const lines = names.filter((name) => score[name]);
    const types = lines.map((name) => wrapped('credit-type', CREDIT_TYPES[name][0]));
    const texts = lines.map((name, line) => {
      const place = line === 0 ? ` default-x="${x}" default-y="${y}" justify="${justify}" valign="top"` : '';
      const text = escapeXml(score[name]! + (line < lines.length - 1 ? '\n' : ''));
      return `<credit-words${place} font-size="${CREDIT_TYPES[name][1]}">${text}</credit-words>`;
    });
    return lines.length > 0 ? `  <credit page="1">${[...types, ...texts].join('')}</credit>` : '';
  });
  return [PAGE, ...credits];
}

export const partId = (index: number): string => `P${index + 1}`;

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

export function headerXml(score: Score, parts: readonly Part[]): string[] {
  const creators = (['composer', 'arranger'] as const).map(
    (type) => score[type] && `    <creator type="${type}">${escapeXml(score[type])}</creator>`,
  );
  return [
    `  <work><work-title>${escapeXml(score.title)}</work-title></work>`,
    '  <identification>',
    ...creators,
    ENCODING,
    '  </identification>',
    ...creditsXml(score),
    '  <part-list>',
    ...parts.map(scorePart),
    '  </part-list>',
  ].filter((line): line is string => Boolean(line));
}
