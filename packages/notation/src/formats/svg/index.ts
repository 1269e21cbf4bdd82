// A score, or one system of it, as an SVG picture.
import {
  drawSystem,
  italicTransform,
  layoutForPrint,
  printSystem,
  textWidth,
  type Ink,
  type System,
  type SystemDrawing,
  type TextRun,
} from '../../engrave';
import { CONCERT_INSTRUMENT, instrumentOf, type Score } from '../../model';
import { escapeXml } from '../xml';

const COLOURS: Record<Ink, string> = { staff: '#444', faint: '#aaa', warning: '#f90', ink: '#000' };
/** In the order that they are filled. */
const INKS = Object.keys(COLOURS) as Ink[];
const STAFF_SPACE = 7;
const TITLE_SIZE = 20;
const PART_NAME_SIZE = 11;
const SYSTEM_GAP = 2 * STAFF_SPACE;
/** Each staff has at least this much of the page on either side of its middle line. */
const LEAST_REACH = 4 * STAFF_SPACE;

const FONT = `font-family="'Noto Sans JP', 'Noto Sans CJK JP', Arial, sans-serif"`;

/** SVG's own defaults are left unsaid, since parsing the markup costs as much as engraving it. */
const fillOf = (ink: Ink): string => (ink === 'ink' ? '' : ` fill="${COLOURS[ink]}"`);

function textElement({ text, x, y, size, weight, italic, anchor, ink }: TextRun): string {
  const bold = weight === 400 ? '' : ` font-weight="${weight}"`;
  const anchored = anchor === 'start' ? '' : ` text-anchor="${anchor}"`;
  const lean = italic ? ` transform="${italicTransform(y)}"` : '';
  return `<text x="${x}" y="${y}" font-size="${size}"${bold}${anchored}${fillOf(ink)}${lean}>${escapeXml(text)}</text>`;
}

function systemElements({ paths, texts }: SystemDrawing, separator: string): string {
  let elements = '';
  for (const ink of INKS) if (paths[ink]) elements += `<path${fillOf(ink)} d="${paths[ink]}"/>${separator}`;
  for (const text of texts) elements += textElement(text) + separator;
  return elements;
}

const startTag = (width: number, height: number): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}" ${FONT}>`;

function svgDocument(width: number, height: number, content: string): string {
  return `${startTag(width, height)}\n<rect width="${width}" height="${height}" fill="#fff"/>\n${content}</svg>\n`;
}

/** One system, exactly as the editor shows it: without a ground of its own. */
export function writeSystemSvg(system: System): string {
  return `${startTag(system.format.width, system.height)}${systemElements(drawSystem(system), '')}</svg>`;
}

/** The whole score on one long page, under its title and the name of its instrument. */
export function writeSvg(score: Score, { width = 800 }: { width?: number } = {}): string {
  const size = Math.floor(Math.min(TITLE_SIZE, (width - 2 * STAFF_SPACE) / textWidth(score.title, 1)));
  let y = 2 * TITLE_SIZE;
  let content =
    textElement({
      text: score.title,
      x: width / 2,
      y,
      size,
      weight: 600,
      anchor: 'middle',
      ink: 'ink',
    }) + '\n';
  const instrument = instrumentOf(score.instrumentId);
  if (instrument !== CONCERT_INSTRUMENT) {
    y += 2 * PART_NAME_SIZE;
    const text = instrument.nameJa;
    content +=
      textElement({
        text,
        x: STAFF_SPACE,
        y,
        size: PART_NAME_SIZE,
        weight: 400,
        anchor: 'start',
        ink: 'ink',
      }) + '\n';
  }
  for (const system of layoutForPrint(score, { width, staffSpace: STAFF_SPACE })) {
    const printed = printSystem(system);
    const shift = Math.round(y + SYSTEM_GAP - Math.min(printed.top, printed.middleLine - LEAST_REACH));
    content += `<g transform="translate(0 ${shift})">\n${systemElements(printed, '\n')}</g>\n`;
    y = shift + Math.max(printed.bottom, printed.middleLine + LEAST_REACH);
  }
  return svgDocument(width, Math.ceil(y + SYSTEM_GAP), content);
}
