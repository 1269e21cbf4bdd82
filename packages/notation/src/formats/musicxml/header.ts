// What comes before the parts: the title, the credits and the part list.
import { CREDITS, type Credits, type Score } from '../../model';
import { midiChannelOf, type Part } from '../ensemble';
import { escapeXml } from '../xml';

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

const CREDIT_PLACES: Record<
  'title' | keyof Credits,
  [type: string, x: number, y: number, justify: string, size: number]
> = {
  title: ['title', 600, 1617, 'center', 22],
  subtitle: ['subtitle', 600, 1557, 'center', 14],
  composer: ['composer', 1120, 1517, 'right', 11],
  arranger: ['arranger', 1120, 1487, 'right', 11],
  partName: ['part name', 80, 1517, 'left', 12],
};

function creditsXml(score: Score): string[] {
  if (!CREDITS.some((name) => score[name])) return [];
  const credits = (['title', ...CREDITS] as const).map((name) => {
    const [type, x, y, justify, size] = CREDIT_PLACES[name];
    const text = escapeXml(score[name] ?? '');
    const place = `default-x="${x}" default-y="${y}" justify="${justify}" valign="top" font-size="${size}"`;
    return (
      text &&
      `  <credit page="1"><credit-type>${type}</credit-type><credit-words ${place}>${text}</credit-words></credit>`
    );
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
