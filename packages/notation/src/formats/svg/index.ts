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
const STAFF_SPACE = 7;
const TITLE_SIZE = 20;
const PART_NAME_SIZE = 11;
const SYSTEM_GAP = 2 * STAFF_SPACE;
/** Each staff has at least this much of the page on either side of its middle line. */
const LEAST_REACH = 4 * STAFF_SPACE;

function textElement({ text, x, y, size, weight, italic, anchor, ink }: TextRun): string {
  const style = `font-size="${size}" font-weight="${weight}" text-anchor="${anchor}" fill="${COLOURS[ink]}"`;
  const lean = italic ? ` transform="${italicTransform(y)}"` : '';
  return `<text x="${x}" y="${y}" ${style}${lean}>${escapeXml(text)}</text>\n`;
}

function systemElements({ paths, texts }: SystemDrawing): string {
  const inked = Object.entries(paths).filter(([, path]) => path);
  return (
    inked.map(([ink, path]) => `<path fill="${COLOURS[ink as Ink]}" d="${path}"/>\n`).join('') +
    texts.map(textElement).join('')
  );
}

function svgDocument(width: number, height: number, content: string): string {
  const size = `width="${width}" height="${height}"`;
  const font = `font-family="'Noto Sans JP', 'Noto Sans CJK JP', Arial, sans-serif"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="0 0 ${width} ${height}" ${font}>
<rect ${size} fill="#fff"/>
${content}</svg>
`;
}

/** One system, exactly as the editor shows it. */
export function writeSystemSvg(system: System): string {
  return svgDocument(system.format.width, system.height, systemElements(drawSystem(system)));
}

/** The whole score on one long page, under its title and the name of its instrument. */
export function writeSvg(score: Score, { width = 800 }: { width?: number } = {}): string {
  const size = Math.floor(Math.min(TITLE_SIZE, (width - 2 * STAFF_SPACE) / textWidth(score.title, 1)));
  let y = 2 * TITLE_SIZE;
  let content = textElement({
    text: score.title,
    x: width / 2,
    y,
    size,
    weight: 600,
    anchor: 'middle',
    ink: 'ink',
  });
  const instrument = instrumentOf(score.instrumentId);
  if (instrument !== CONCERT_INSTRUMENT) {
    y += 2 * PART_NAME_SIZE;
    const text = instrument.nameJa;
    content += textElement({
      text,
      x: STAFF_SPACE,
      y,
      size: PART_NAME_SIZE,
      weight: 400,
      anchor: 'start',
      ink: 'ink',
    });
  }
  for (const system of layoutForPrint(score, { width, staffSpace: STAFF_SPACE })) {
    const printed = printSystem(system);
    const shift = Math.round(y + SYSTEM_GAP - Math.min(printed.top, printed.middleLine - LEAST_REACH));
    content += `<g transform="translate(0 ${shift})">\n${systemElements(printed)}</g>\n`;
    y = shift + Math.max(printed.bottom, printed.middleLine + LEAST_REACH);
  }
  return svgDocument(width, Math.ceil(y + SYSTEM_GAP), content);
}
