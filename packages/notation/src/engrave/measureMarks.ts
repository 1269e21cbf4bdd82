// Marks above the staff. Endings lie nearest; the others stand in a row, each just clear of what is under it.
import { statesSetting, sameEnding, SIGN_EDGES, signFace, type Measure } from '../model';
import type { Bar } from './columns';
import type { GlyphName } from './glyphs';
import { GLYPHS } from './glyphs.generated';
import { ABOVE, clamp, STAFF_EDGE, type Sheet } from './sheet';
import { measureAt, type System } from './system';
import { TEXT_DESCENT, textWidth } from './text';

interface Mark {
  readonly width: number;
  readonly draw: (sheet: Sheet, left: number, bottom: number) => void;
}

const LINE = 0.13;
const MARK_GAP = 0.7;
const CLEARANCE = 0.5;
const WORDS_SIZE = 1.7;
const REHEARSAL_SIZE = 1.9;
const NUMBER_SIZE = 1.4;
export const REHEARSAL_HEIGHT = 2.6;
export const ENDING_HEIGHT = 2;

/** `lift` raises the words to the middle of a symbol beside them. */
function words(text: string, anchor: 'start' | 'end' = 'start', lift = 0): Mark {
  const width = textWidth(text, WORDS_SIZE);
  return {
    width,
    draw: (sheet, left, bottom) => {
      const x = anchor === 'end' ? left + width : left;
      sheet.text({
        text,
        x,
        y: bottom - lift - TEXT_DESCENT * WORDS_SIZE,
        size: WORDS_SIZE,
        weight: 600,
        anchor,
      });
    },
  };
}

function symbol(name: GlyphName, scale: number): Mark {
  const glyph = GLYPHS[name];
  return {
    width: glyph.right * scale,
    draw: (sheet, left, bottom) => sheet.glyph('mark', name, left, bottom - glyph.bottom * scale, scale),
  };
}

function joined(first: Mark, second: Mark): Mark {
  const offset = first.width + 0.4;
  return {
    width: offset + second.width,
    draw: (sheet, left, bottom) => {
      first.draw(sheet, left, bottom);
      second.draw(sheet, left + offset, bottom);
    },
  };
}

function boxed(text: string): Mark {
  const width = Math.max(REHEARSAL_HEIGHT, textWidth(text, REHEARSAL_SIZE) + 1);
  return {
    width,
    draw: (sheet, left, bottom) => {
      const top = bottom - REHEARSAL_HEIGHT;
      for (const x of [left, left + width - LINE]) sheet.rectangle('mark', x, top, x + LINE, bottom);
      for (const y of [top, bottom - LINE])
        sheet.rectangle('mark', left + LINE, y, left + width - LINE, y + LINE);
      const x = left + width / 2;
      sheet.text({ text, x, y: bottom - 0.6, size: REHEARSAL_SIZE, weight: 600, anchor: 'middle' });
    },
  };
}

function signMarks({ signs = [] }: Measure, edge: 'start' | 'end'): Mark[] {
  return signs
    .filter(({ kind }) => SIGN_EDGES[kind] === edge)
    .map((sign) => {
      const face = signFace(sign);
      const text = words(face.before ?? face.after ?? '');
      return face.symbol ? joined(symbol(face.symbol, 0.7), text) : text;
    });
}

function openingMarks(measure: Measure, previous: Measure | undefined): Mark[] {
  const marks = signMarks(measure, 'start');
  if (measure.rehearsalMark) marks.unshift(boxed(measure.rehearsalMark));
  if (statesSetting('tempo', measure, previous)) {
    marks.push(joined(symbol('noteQuarterUp', 0.62), words(`= ${measure.settings.tempo.perMinute}`)));
  }
  return marks;
}

function closingMarks(measure: Measure): Mark[] {
  const marks = signMarks(measure, 'end');
  if (measure.repeatEnd && measure.repeatEnd > 2) marks.push(words(`×${measure.repeatEnd}`, 'end'));
  return marks;
}

export function marksWidth(measure: Measure, previous: Measure | undefined): number {
  const marks = [...openingMarks(measure, previous), ...closingMarks(measure)];
  return marks.reduce((sum, { width }) => sum + width + MARK_GAP, 0);
}

function drawAbove(sheet: Sheet, mark: Mark, wanted: number, lineWidth: number): void {
  const left = clamp(wanted, 0, lineWidth - mark.width);
  const reach = sheet.reach(ABOVE, left - 0.2, left + mark.width + 0.2, STAFF_EDGE + 0.5);
  mark.draw(sheet, left, -reach - CLEARANCE);
}

/** The left edge for marks: the barline, or the end of the clef and key at the start of a system. */
const markStart = ({ left, opening }: Bar): number => (left === 0 ? opening.width : left);

/** "1.", "1, 2." or "1–4." */
function endingLabel(passes: readonly number[]): string {
  const unbroken = passes.length > 2 && passes.at(-1)! - passes[0]! === passes.length - 1;
  return `${unbroken ? `${passes[0]}–${passes.at(-1)}` : passes.join(', ')}.`;
}

/** The brackets of a system share one height. One is closed where a repeat sign turns back. */
function drawEndings(sheet: Sheet, bars: readonly Bar[], system: System): void {
  const inEnding = bars.filter(({ measure }) => measure.ending);
  if (inEnding.length === 0) return;
  const reach = Math.max(
    ...inEnding.map((bar) => sheet.reach(ABOVE, markStart(bar), bar.right, STAFF_EDGE + 0.5)),
  );
  const bottom = -reach - 0.4;
  const top = bottom - ENDING_HEIGHT;
  bars.forEach((bar, offset) => {
    const { measure } = bar;
    if (!measure.ending) return;
    const begins = !sameEnding(measure, measureAt(system, offset - 1));
    const ends = !sameEnding(measure, measureAt(system, offset + 1));
    const left = markStart(bar) + (begins ? 0.1 : 0);
    const right = bar.right - (ends ? 0.35 : 0);
    sheet.rectangle('mark', left, top, right, top + LINE);
    if (ends && measure.repeatEnd) sheet.rectangle('mark', right - LINE, top + LINE, right, bottom);
    if (!begins) return;
    sheet.rectangle('mark', left, top + LINE, left + LINE, bottom);
    const text = endingLabel(measure.ending);
    const size = Math.min(1.6, (right - left - 0.8) / textWidth(text, 1));
    sheet.text({ text, x: left + 0.5, y: bottom - 0.25, size, weight: 600, anchor: 'start' });
  });
}

export function drawMeasureMarks(
  sheet: Sheet,
  bars: readonly Bar[],
  system: System,
  lineWidth: number,
): void {
  if (system.first > 0) {
    const text = String(system.first + system.page.firstNumber);
    const y = -sheet.reach(ABOVE, 0, textWidth(text, NUMBER_SIZE), STAFF_EDGE + 0.6) - 0.35;
    sheet.text({ text, x: 0, y, size: NUMBER_SIZE, weight: 400, anchor: 'start' });
  }
  drawEndings(sheet, bars, system);
  bars.forEach((bar, offset) => {
    let x = markStart(bar);
    for (const mark of openingMarks(bar.measure, measureAt(system, offset - 1))) {
      drawAbove(sheet, mark, x, lineWidth);
      x += mark.width + MARK_GAP;
    }
    x = bar.right - 0.3;
    for (const mark of closingMarks(bar.measure)) {
      drawAbove(sheet, mark, x - mark.width, lineWidth);
      x -= mark.width + MARK_GAP;
    }
  });
}
