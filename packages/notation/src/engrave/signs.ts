// The signs round a measure's notes. A new clef stands before the barline, a new key or meter after it,
// and a change at the start of a system is announced at the end of the one before.
import {
  barlineAfter,
  diatonicAt,
  MIDDLE_LINE,
  sameMeter,
  writtenFifths,
  type Clef,
  type Measure,
  type Meter,
  type Transposition,
} from '../model';
import { CLEF_GLYPHS, digitGlyphs, glyphRow, type GlyphName } from './glyphs';
import { GLYPHS } from './glyphs.generated';
import { STAFF_EDGE, type Sheet } from './sheet';
import { isExtra } from './system';

type Part = { readonly x: number } & (
  { readonly glyph: GlyphName; readonly y: number } | { readonly thickness: number }
);

/** A row of signs. Each adder leaves the gap that its sign needs in front. */
export class Signs {
  readonly parts: Part[] = [];
  width = 0;

  add(gap: number, glyph: GlyphName, ...ys: number[]): this {
    for (const y of ys) this.parts.push({ x: this.width + gap, glyph, y });
    this.width += gap + GLYPHS[glyph].right;
    return this;
  }

  addLine(gap: number, thickness: number): this {
    this.parts.push({ x: this.width + gap, thickness });
    this.width += gap + thickness;
    return this;
  }

  draw(sheet: Sheet, left: number): void {
    for (const part of this.parts) {
      const x = left + part.x;
      if ('glyph' in part) sheet.glyph('sign', part.glyph, x, part.y);
      else sheet.rectangle('barline', x, -STAFF_EDGE - 0.06, x + part.thickness, STAFF_EDGE + 0.06);
    }
  }
}

const THIN = 0.16;
const THICK = 0.5;
const LINE_GAP = 0.4;
const DOT_GAP = 0.25;
const SIGN_GAP = 0.8;

const NO_SIGNS = new Signs();
const PLAIN_BARLINE = new Signs().addLine(0, THIN);

/** The line that each clef's glyph names. */
const CLEF_LINE: Record<Clef, number> = {
  treble: diatonicAt('G', 4),
  bass: diatonicAt('F', 3),
  alto: diatonicAt('C', 4),
  tenor: diatonicAt('C', 4),
};
const clefY = (clef: Clef): number => (MIDDLE_LINE[clef] - CLEF_LINE[clef]) / 2;

/** Staff steps above the middle line, in the order in which the signs are written. */
const KEY_STEPS: Record<Clef, { sharps: readonly number[]; flats: readonly number[] }> = {
  treble: { sharps: [4, 1, 5, 2, -1, 3, 0], flats: [0, 3, -1, 2, -2, 1, -3] },
  bass: { sharps: [2, -1, 3, 0, -3, 1, -2], flats: [-2, 1, -3, 0, -4, -1, -5] },
  alto: { sharps: [3, 0, 4, 1, -2, 2, -1], flats: [-1, 2, -2, 1, -3, 0, -4] },
  tenor: { sharps: [-2, 2, -1, 3, 0, 4, 1], flats: [1, 4, 0, 3, -1, 2, -2] },
};

/** Naturals first cancel whatever `before` had and `fifths` has not. */
function addKey(signs: Signs, clef: Clef, fifths: number, before: number): void {
  const addRun = (key: number, from: number, glyph: GlyphName, gap: number): void => {
    const steps = KEY_STEPS[clef][key > 0 ? 'sharps' : 'flats'];
    for (let index = from; index < Math.abs(key); index++) {
      signs.add(index === from ? SIGN_GAP : gap, glyph, -steps[index]! / 2);
    }
  };
  addRun(before, before * fifths > 0 ? Math.abs(fifths) : 0, 'accidentalNatural', 0.25);
  addRun(fifths, 0, fifths > 0 ? 'accidentalSharp' : 'accidentalFlat', 0.06);
}

function addMeter(signs: Signs, { num, den }: Meter): void {
  const rows = [num, den].map((number) => digitGlyphs('timeSig', number));
  const width = Math.max(...rows.map((row) => glyphRow(row).box.width));
  rows.forEach((row, lower) => {
    const { offsets, box } = glyphRow(row);
    const left = signs.width + SIGN_GAP + (width - box.width) / 2 - box.x;
    row.forEach((glyph, index) => signs.parts.push({ x: left + offsets[index]!, glyph, y: lower ? 1 : -1 }));
  });
  signs.width += SIGN_GAP + width;
}

function addRepeatStart(signs: Signs, gap: number): Signs {
  return signs.addLine(gap, THICK).addLine(LINE_GAP, THIN).add(DOT_GAP, 'repeatDot', -0.5, 0.5);
}

const fifthsOf = (measure: Measure, transposition: Transposition): number =>
  writtenFifths(measure.settings.key, transposition);

/** The new key and meter of `measure`, after the barline or as a courtesy at the end of a system. */
export function changeSigns(
  measure: Measure | undefined,
  previous: Measure,
  transposition: Transposition,
): Signs {
  if (!measure || measure.settings === previous.settings) return NO_SIGNS;
  const signs = new Signs();
  const fifths = fifthsOf(measure, transposition);
  const before = fifthsOf(previous, transposition);
  if (fifths !== before) addKey(signs, measure.settings.clef, fifths, before);
  if (!sameMeter(measure.settings.meter, previous.settings.meter)) addMeter(signs, measure.settings.meter);
  return signs;
}

/** What stands before the notes of a system's first measure. */
export function systemOpening(
  measure: Measure,
  previous: Measure | undefined,
  transposition: Transposition,
): Signs {
  const { clef, meter } = measure.settings;
  const signs = new Signs().add(0.6, CLEF_GLYPHS[clef], clefY(clef));
  addKey(signs, clef, fifthsOf(measure, transposition), 0);
  if (!previous || !sameMeter(meter, previous.settings.meter)) addMeter(signs, meter);
  return measure.repeatStart ? addRepeatStart(signs, SIGN_GAP) : signs;
}

/** What stands before the notes of any other measure. */
export function measureOpening(measure: Measure, previous: Measure, transposition: Transposition): Signs {
  const changes = changeSigns(measure, previous, transposition);
  if (!measure.repeatStart) return changes;
  if (changes.width > 0) return addRepeatStart(changes, SIGN_GAP);
  // The thick line covers the barline before it, and two repeats share one.
  return addRepeatStart(new Signs(), previous.repeatEnd ? -THICK : -THIN);
}

/** The next measure's clef, and the barline: double at a new key or a jump, and final after the last measure. */
export function measureClosing(
  measure: Measure,
  next: Measure | undefined,
  transposition: Transposition,
): Signs {
  const final = next ? isExtra(next) : !isExtra(measure);
  const stops = barlineAfter(measure, next) === 'double';
  if (!final && !stops && !measure.repeatEnd && (!next || next.settings === measure.settings))
    return PLAIN_BARLINE;
  const signs = new Signs();
  const clef = next?.settings.clef;
  if (clef && clef !== measure.settings.clef) {
    signs.add(0, `${CLEF_GLYPHS[clef]}Change`, clefY(clef));
    signs.width += 0.5;
  }
  if (measure.repeatEnd) signs.add(0, 'repeatDot', -0.5, 0.5);
  signs.addLine(measure.repeatEnd ? DOT_GAP : 0, THIN);
  if (final || measure.repeatEnd) return signs.addLine(LINE_GAP, THICK);
  const newKey = next && fifthsOf(next, transposition) !== fifthsOf(measure, transposition);
  return newKey || stops ? signs.addLine(LINE_GAP, THIN) : signs;
}

/** The room that courtesy signs take, with the open staff after them. */
export function courtesyWidth(courtesy: Signs): number {
  return courtesy.width > 0 ? courtesy.width + 0.5 : 0;
}
