// The shapes that several MusicXML elements share.
import type { Clef, Placement } from '../../model';
import { escapeXml } from '../xml';

/** Nothing, when there is no content. */
export function wrapped(name: string, content: string): string {
  return content && `<${name}>${content}</${name}>`;
}

/** What is printed, from left to right, and then any <offset> and <sound>. Empty entries are skipped. */
export function direction(
  placement: Placement,
  printed: readonly (string | undefined)[],
  tail = '',
  attributes = '',
): string {
  let types = '';
  for (const type of printed) types += wrapped('direction-type', type ?? '');
  return `<direction placement="${placement}"${attributes}>${types}${tail}</direction>`;
}

export function words(text: string | undefined, font = ''): string {
  return text ? `<words${font && ` ${font}`}>${escapeXml(text)}</words>` : '';
}

const CLEF_SIGNS: Record<Clef, string> = {
  treble: '<sign>G</sign><line>2</line>',
  bass: '<sign>F</sign><line>4</line>',
  alto: '<sign>C</sign><line>3</line>',
  tenor: '<sign>C</sign><line>4</line>',
};

export const clefXml = (clef: Clef): string => wrapped('clef', CLEF_SIGNS[clef]);

const ACCIDENTALS = ['flat-flat', 'flat', 'natural', 'sharp', 'double-sharp'];

export const accidentalName = (alter: number): string => ACCIDENTALS[alter + 2]!;
