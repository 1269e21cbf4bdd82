// The signs round a measure's notes. A new clef stands before the barline, a new key or meter after it,
// and a change at the start of a system is announced at the end of the one before.
import {
  barlineAfter,
  diatonicAt,
  MIDDLE_LINE,
  statesSetting,
  writtenFifths,
  type Clef,
  type Measure,
  type Meter,
  type Transposition,
} from '../model';
import { CLEF_GLYPHS, digitGlyphs, glyphRow, type GlyphName } from './glyphs';
import { GLYPHS } from './glyphs.generated';
import { STAFF_EDGE, type Plate } from './plate';
import { isExtra } from './system';

/** The top and bottom of each stretch of ink in a barline. */
type Strokes = readonly (readonly [number, number])[];

const SOLID: Strokes = [[-STAFF_EDGE - 0.06, STAFF_EDGE + 0.06]];
const DASHES: Strokes = [-1.5, -0.5, 0.5, 1.5].map((space) => [space - 0.28, space + 0.28]);

type Part = { readonly x: number } & (
  | { readonly glyph: GlyphName; readonly y: number }
  | { readonly thickness: number; readonly strokes: Strokes }
);

/** A row of signs. Each adder leaves the gap that its sign needs in front. */
export class StaffSigns {
  readonly parts: Part[] = [];
  width = 0;

  add(gap: number, glyph: GlyphName, ...ys: number[]): this {
    for (const y of ys) this.parts.push({ x: this.width + gap, glyph, y });
    this.width += gap + GLYPHS[glyph].right;
    return this;
  }

  addLine(gap: number, thickness: number, strokes = SOLID): this {
    this.parts.push({ x: this.width + gap, thickness, strokes });
    this.width += gap + thickness;
    return this;
  }

  draw(plate: Plate, left: number): void {
    for (const part of this.parts) {
      const x = left + part.x;
      if ('glyph' in part) plate.glyph('sign', part.glyph, x, part.y);
      else
        for (const [top, bottom] of part.strokes)
          plate.rectangle('barline', x, top, x + part.thickness, bottom);
    }
  }
}

const THIN = 0.16;
const THICK = 0.5;
const LINE_GAP = 0.4;
const DOT_GAP = 0.25;
const SIGN_GAP = 0.8;

export const NO_SIGNS = new StaffSigns();
const PLAIN_BARLINE = new StaffSigns().addLine(0, THIN);

/** The line that each clef's glyph names. */
const CLEF_LINE: Record<Clef, number> = {
  treble: diatonicAt('G', 4),
  bass: diatonicAt('F', 3),
  alto: diatonicAt('C', 4),
  tenor: diatonicAt('C', 4),
};
export const clefY = (clef: Clef): number => (MIDDLE_LINE[clef] - CLEF_LINE[clef]) / 2;

/** Staff steps above the middle line, in the order in which the signs are written. */
const KEY_STEPS: Record<Clef, { sharps: readonly number[]; flats: readonly number[] }> = {
  treble: { sharps: [4, 1, 5, 2, -1, 3, 0], flats: [0, 3, -1, 2, -2, 1, -3] },
  bass: { sharps: [2, -1, 3, 0, -3, 1, -2], flats: [-2, 1, -3, 0, -4, -1, -5] },
  alto: { sharps: [3, 0, 4, 1, -2, 2, -1], flats: [-1, 2, -2, 1, -3, 0, -4] },
  tenor: { sharps: [-2, 2, -1, 3, 0, 4, 1], flats: [1, 4, 0, 3, -1, 2, -2] },
};

/** Naturals first cancel whatever `before` had and `fifths` has not. */
function addKey(signs: StaffSigns, clef: Clef, fifths: number, before: number): void {
  const addRun = (key: number, from: number, glyph: GlyphName, gap: number): void => {
    const steps = KEY_STEPS[clef][key > 0 ? 'sharps' : 'flats'];
    for (let index = from; index < Math.abs(key); index++) {
      signs.add(index === from ? SIGN_GAP : gap, glyph, -steps[index]! / 2);
    }
  };
  addRun(before, before * fifths > 0 ? Math.abs(fifths) : 0, 'accidentalNatural', 0.25);
  addRun(fifths, 0, fifths > 0 ? 'accidentalSharp' : 'accidentalFlat', 0.06);
}

function addMeter(signs: StaffSigns, { num, den, symbol }: Meter): void {
  if (symbol) return void signs.add(SIGN_GAP, symbol === 'cut' ? 'timeSigCutCommon' : 'timeSigCommon', 0);
  const rows = [num, den].map((number) => digitGlyphs('timeSig', number));
  const width = Math.max(...rows.map((row) => glyphRow(row).box.width));
  rows.forEach((row, lower) => {
    const { offsets, box } = glyphRow(row);
    const left = signs.width + SIGN_GAP + (width - box.width) / 2 - box.x;
    row.forEach((glyph, index) => signs.parts.push({ x: left + offsets[index]!, glyph, y: lower ? 1 : -1 }));
  });
  signs.width += SIGN_GAP + width;
}

function addRepeatStart(signs: StaffSigns, gap: number): StaffSigns {
  return signs.addLine(gap, THICK).addLine(LINE_GAP, THIN).add(DOT_GAP, 'repeatDot', -0.5, 0.5);
}

const fifthsOf = (measure: Measure, transposition: Transposition): number =>
  writtenFifths(measure.settings.key, transposition);

/** The key and meter that `measure` states, after the barline or as a courtesy at the end of a system. */
export function changeSigns(
  measure: Measure | undefined,
  previous: Measure,
  transposition: Transposition,
): StaffSigns {
  if (!measure?.stated) return NO_SIGNS;
  const signs = new StaffSigns();
  const { clef, meter } = measure.settings;
  if (measure.stated.key)
    addKey(signs, clef, fifthsOf(measure, transposition), fifthsOf(previous, transposition));
  if (measure.stated.meter) addMeter(signs, meter);
  return signs;
}

/** What every system starts with. */
export function clefAndKey(measure: Measure, clef: Clef, transposition: Transposition): StaffSigns {
  const signs = new StaffSigns().add(0.6, CLEF_GLYPHS[clef], clefY(clef));
  addKey(signs, clef, fifthsOf(measure, transposition), 0);
  return signs;
}

/** What stands before the notes of a system's first measure. */
export function systemOpening(
  measure: Measure,
  previous: Measure | undefined,
  transposition: Transposition,
): StaffSigns {
  const { clef, meter } = measure.settings;
  const signs = clefAndKey(measure, clef, transposition);
  if (statesSetting('meter', measure, previous)) addMeter(signs, meter);
  return measure.repeatStart ? addRepeatStart(signs, SIGN_GAP) : signs;
}

/** What stands before the notes of any other measure. */
export function measureOpening(
  measure: Measure,
  previous: Measure,
  transposition: Transposition,
): StaffSigns {
  const changes = changeSigns(measure, previous, transposition);
  if (!measure.repeatStart) return changes;
  if (changes.width > 0) return addRepeatStart(changes, SIGN_GAP);
  // The thick line covers the barline before it, and two repeats share one.
  return addRepeatStart(new StaffSigns(), previous.repeatEnd ? -THICK : -THIN);
}

/** The clef that the next measure states, and the barline. A repeat that starts next on the line replaces it. */
export function measureClosing(measure: Measure, next: Measure | undefined, endsLine = false): StaffSigns {
  if (isExtra(measure)) return PLAIN_BARLINE;
  const replaced = !endsLine && next?.repeatStart && !next.stated?.key && !next.stated?.meter;
  const barline = replaced ? 'single' : barlineAfter(measure, next && !isExtra(next) ? next : undefined);
  const clef = next?.stated?.clef && next.settings.clef;
  if (barline === 'single' && !measure.repeatEnd && !clef) return PLAIN_BARLINE;
  const signs = new StaffSigns();
  if (clef) {
    signs.add(0, `${CLEF_GLYPHS[clef]}Change`, clefY(clef));
    signs.width += 0.5;
  }
  if (measure.repeatEnd) signs.add(0, 'repeatDot', -0.5, 0.5);
  else if (barline === 'dashed' || barline === 'hidden')
    return signs.addLine(0, THIN, barline === 'dashed' ? DASHES : []);
  signs.addLine(measure.repeatEnd ? DOT_GAP : 0, THIN);
  if (barline === 'final' || measure.repeatEnd) return signs.addLine(LINE_GAP, THICK);
  return barline === 'double' ? signs.addLine(LINE_GAP, THIN) : signs;
}

/** The room that courtesy signs take, with the open staff after them. */
export function courtesyWidth(courtesy: StaffSigns): number {
  return courtesy.width > 0 ? courtesy.width + 0.5 : 0;
}
