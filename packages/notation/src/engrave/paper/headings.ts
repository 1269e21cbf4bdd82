// What stands above the music: the title and credits on the first page, and a running head on the others.
import { clamp, CONCERT_INSTRUMENT, instrumentOf, type Score } from '../../model';
import type { TextRun } from '../plate';
import { TEXT_ASCENT, textWidth, wrapText } from '../text';
import { letteringOf, type Lettering } from './lettering';
import type { PaperSheet } from './sheet';

export interface Heading {
  readonly texts: readonly Lettering[];
  /** Where the music may begin. */
  readonly bottom: number;
}

interface Style extends Pick<TextRun, 'size' | 'weight' | 'anchor'> {
  /** Long text is made smaller down to this size, and then wrapped. */
  readonly leastSize: number;
}

const TITLE: Style = { size: 20, leastSize: 14, weight: 600, anchor: 'middle' };
const SUBTITLE: Style = { size: 12, leastSize: 10, weight: 400, anchor: 'middle' };
const PART_NAME: Style = { size: 12, leastSize: 10, weight: 600, anchor: 'start' };
const AUTHOR: Style = { size: 10, leastSize: 8, weight: 400, anchor: 'end' };
const RUNNING_HEAD: Style = { size: 9, leastSize: 7, weight: 400, anchor: 'middle' };
const PAGE_NUMBER: Style = { size: 10, leastSize: 10, weight: 600, anchor: 'end' };

const LINE_PITCH = 1.35;
/** The bold serif, against the width that `textWidth` gives. */
const WIDEST_FACE = 1.08;
const BLOCK_GAP = 4;
const PAGE_NUMBER_ROOM = 36;
/** A credit with more lines than this has them joined, so that it cannot push the music off the page. */
const MOST_TYPED_LINES = 4;

/** In as few lines as fit, with no short one at the end. */
function evenlyWrapped(text: string, size: number, width: number): string[] {
  const lines = wrapText(text, size, width);
  const even = wrapText(text, size, Math.min(width, textWidth(text, size) / lines.length + 3 * size));
  return even.length === lines.length ? even : lines;
}

/** Lines of text under one another, from `top` down. */
function stacked(
  texts: readonly (string | undefined)[],
  style: Style,
  x: number,
  top: number,
  room: number,
): Heading {
  const { weight, anchor } = style;
  const measure = room / WIDEST_FACE;
  const lines: Lettering[] = [];
  for (const typed of texts) {
    if (!typed?.trim()) continue;
    const typedLines = typed.trim().split(/\s*\n\s*/);
    for (const line of typedLines.length > MOST_TYPED_LINES ? [typedLines.join(' ')] : typedLines) {
      const size = clamp(Math.floor((2 * measure) / textWidth(line, 1)) / 2, style.leastSize, style.size);
      for (const text of evenlyWrapped(line, size, measure)) {
        lines.push({
          ...letteringOf({ text, x, y: top + TEXT_ASCENT * size, size, weight, anchor }),
          narrowing: 1,
          room,
        });
        top += LINE_PITCH * size;
      }
    }
  }
  return { texts: lines, bottom: top };
}

function together(...blocks: Heading[]): Heading {
  return {
    texts: blocks.flatMap(({ texts }) => texts),
    bottom: Math.max(...blocks.map(({ bottom }) => bottom)) + BLOCK_GAP,
  };
}

/** The name that was given, or else the instrument's. A score at concert pitch has none of its own. */
export function printedPartName({
  partName,
  instrumentId,
}: Pick<Score, 'partName' | 'instrumentId'>): string | undefined {
  const instrument = instrumentOf(instrumentId);
  return partName ?? (instrument === CONCERT_INSTRUMENT ? undefined : instrument.nameJa);
}

export function titleHeading(score: Score, { width, left, top, right }: PaperSheet): Heading {
  const room = right - left;
  const title = stacked([score.title], TITLE, width / 2, top, room);
  const subtitle = stacked([score.subtitle], SUBTITLE, width / 2, title.bottom, room);
  const below = subtitle.bottom + 2 * BLOCK_GAP;
  return together(
    title,
    subtitle,
    stacked([printedPartName(score)], PART_NAME, left, below, 0.47 * room),
    stacked([score.composer, score.arranger], AUTHOR, right, below, 0.47 * room),
  );
}

/** Equally high on every page. */
export function runningHeading(score: Score, { width, left, top, right }: PaperSheet, page: number): Heading {
  const names = [score.title, printedPartName(score)]
    .filter(Boolean)
    .join(' – ')
    .replace(/\s*\n\s*/g, ' ');
  return together(
    stacked([names], RUNNING_HEAD, width / 2, top, right - left - 2 * PAGE_NUMBER_ROOM),
    stacked([String(page)], PAGE_NUMBER, right, top, PAGE_NUMBER_ROOM),
  );
}
