// One note or rest: head, ledger lines, accidental, dots, stem and flag. `x` is the left edge of the head.
import { flagCount, type Alter, type DurationBase, type NoteValue, type StemDirection } from '../model';
import { ACCIDENTAL_GLYPHS, REST_GLYPHS, type GlyphName } from './glyphs';
import { GLYPHS } from './glyphs.generated';
import { ABOVE, BELOW, STAFF_EDGE, type Sheet, type Side } from './sheet';

export interface NoteLook {
  /** Staff steps above the middle line. */
  readonly step: number;
  readonly accidental: Alter | undefined;
  readonly stem: StemDirection;
}

export const STEM_THICKNESS = 0.12;
export const STEM_LENGTH = 3.5;
export const HEAD_WIDTH = GLYPHS.noteheadBlack.right;
/** The farthest step from the middle line that needs no ledger line. */
export const STAFF_STEPS = 2 * STAFF_EDGE + 1;
const LEDGER_THICKNESS = 0.16;
export const LEDGER_OVERHANG = 0.32;
const ACCIDENTAL_GAP = 0.2;
const FLAG_WIDTH = 1.05;
const DOT_GAP = 0.35;
const DOT_PITCH = 0.65;
const FLAGS = ['flag8th', 'flag16th', 'flag32nd', 'flag64th', 'flag128th'] as const;

export const headY = ({ step }: NoteLook): number => -step / 2;
export const stemSide = ({ stem }: NoteLook): Side => (stem === 'up' ? ABOVE : BELOW);
export const headSide = ({ stem }: NoteLook): Side => (stem === 'up' ? BELOW : ABOVE);

function headGlyph(base: DurationBase): GlyphName {
  if (base === 'whole') return 'noteheadWhole';
  return base === 'half' ? 'noteheadHalf' : 'noteheadBlack';
}

/** The width of the head, or of the rest if there is no `note`. */
export function bodyWidth(note: NoteLook | undefined, { base }: NoteValue): number {
  return GLYPHS[note ? headGlyph(base) : REST_GLYPHS[base]].right;
}

export function stemLeft(note: NoteLook, x: number): number {
  return note.stem === 'up' ? x + HEAD_WIDTH - STEM_THICKNESS : x;
}

const overhang = ({ step }: NoteLook): number => (Math.abs(step) > STAFF_STEPS ? LEDGER_OVERHANG : 0);

export function widthBefore(note: NoteLook | undefined): number {
  if (!note) return 0;
  if (note.accidental === undefined) return overhang(note);
  return overhang(note) + ACCIDENTAL_GAP + GLYPHS[ACCIDENTAL_GLYPHS[note.accidental]].right;
}

const hasUpFlag = (note: NoteLook | undefined, value: NoteValue, beamed: boolean): boolean =>
  note?.stem === 'up' && !beamed && flagCount(value.base) > 0;

/** A dot that moves up off a line would meet an up-stem's flag, and so stands beyond it. */
function dotsOffset(note: NoteLook | undefined, value: NoteValue, beamed: boolean): number {
  const meetsFlag = hasUpFlag(note, value, beamed) && note!.step % 2 === 0;
  return bodyWidth(note, value) + (meetsFlag ? FLAG_WIDTH + 0.15 : DOT_GAP);
}

export function widthAfter(note: NoteLook | undefined, value: NoteValue, beamed: boolean): number {
  const beside = hasUpFlag(note, value, beamed) ? FLAG_WIDTH : note ? overhang(note) : 0;
  const dots = value.dots && dotsOffset(note, value, beamed) + (value.dots - 1) * DOT_PITCH + 0.4;
  return Math.max(bodyWidth(note, value) + beside, dots);
}

function drawDots(sheet: Sheet, left: number, y: number, { dots }: NoteValue): void {
  for (let dot = 0; dot < dots; dot++) sheet.glyph('dot', 'augmentationDot', left + dot * DOT_PITCH, y);
}

export function drawRest(sheet: Sheet, x: number, value: NoteValue): void {
  sheet.glyph('rest', REST_GLYPHS[value.base], x, value.base === 'whole' ? -1 : 0);
  drawDots(sheet, x + dotsOffset(undefined, value, false), -0.5, value);
}

/** An unbeamed stem is an octave long, and reaches at least the middle line. Returns where it ends. */
function drawFlag(sheet: Sheet, x: number, note: NoteLook, flags: number): number {
  const side = stemSide(note);
  // A flag on a down-stem curls back under the head, and needs a little more room.
  const length = STEM_LENGTH + (flags > 0 && side === BELOW ? 0.25 : 0);
  const tip = side * Math.max(side * headY(note) + length, 0);
  if (flags === 0) return tip;
  const flag = `${FLAGS[flags - 1]!}${side === ABOVE ? 'Up' : 'Down'}` as const;
  sheet.glyph('flag', flag, stemLeft(note, x), tip);
  return tip + GLYPHS[flag].stemY;
}

/** `beamY` is where the stem meets its beam, if it has one. */
export function drawNote(sheet: Sheet, x: number, note: NoteLook, value: NoteValue, beamY?: number): void {
  const y = headY(note);
  sheet.glyph('head', headGlyph(value.base), x, y);
  const right = x + bodyWidth(note, value) + LEDGER_OVERHANG;
  for (let line = STAFF_EDGE + 1; line <= Math.abs(y); line++) {
    const top = Math.sign(y) * line - LEDGER_THICKNESS / 2;
    sheet.rectangle('ledger', x - LEDGER_OVERHANG, top, right, top + LEDGER_THICKNESS);
  }
  if (note.accidental !== undefined) {
    sheet.glyph('accidental', ACCIDENTAL_GLYPHS[note.accidental], x - widthBefore(note), y);
  }
  drawDots(sheet, x + dotsOffset(note, value, beamY !== undefined), note.step % 2 === 0 ? y - 0.5 : y, value);
  if (value.base === 'whole') return;
  const tip = beamY ?? drawFlag(sheet, x, note, flagCount(value.base));
  const left = stemLeft(note, x);
  sheet.rectangle('stem', left, y - stemSide(note) * GLYPHS.noteheadBlack.stemY, left + STEM_THICKNESS, tip);
}

/** A dashed frame inside the staff, for time that is not filled. */
export function drawGap(sheet: Sheet, left: number, right: number, halfHeight: number): void {
  const line = 0.14;
  const dashes = Math.max(2, Math.round((right - left + 0.35) / 0.85));
  const dash = (right - left - 0.35 * (dashes - 1)) / dashes;
  for (const y of [-halfHeight, halfHeight]) {
    for (let index = 0; index < dashes; index++) {
      const x = left + index * (dash + 0.35);
      sheet.rectangle('gap', x, y - line / 2, x + dash, y + line / 2);
    }
  }
  for (const x of [left, right - line]) {
    for (let y = -halfHeight; y < halfHeight; y++) {
      sheet.rectangle(
        'gap',
        x,
        y + (y === -halfHeight ? 0 : 0.2),
        x + line,
        y + (y + 1 === halfHeight ? 1 : 0.8),
      );
    }
  }
}
