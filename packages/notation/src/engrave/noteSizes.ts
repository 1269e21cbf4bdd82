// The measurements of one note or rest, which spacing and drawing share. `x` is the left edge of the head.
import { flagCount, type Alter, type DurationBase, type NoteValue, type StemDirection } from '../model';
import { ACCIDENTAL_GLYPHS, glyphRow, REST_GLYPHS, type GlyphName } from './glyphs';
import { GLYPHS } from './glyphs.generated';
import { ABOVE, BELOW, STAFF_EDGE, type Side } from './plate';

export interface NoteLook {
  /** Staff steps above the middle line. */
  readonly step: number;
  readonly accidental: Alter | undefined;
  readonly bracketed: boolean;
  readonly stem: StemDirection;
}

export interface Look {
  /** Absent for a rest. */
  readonly note: NoteLook | undefined;
  readonly value: NoteValue;
  /** 1, or less for a cue or a grace note. */
  readonly size: number;
  readonly beamed: boolean;
  readonly slash: boolean;
  /** Of a tremolo. */
  readonly strokes: number;
}

export const CUE_SIZE = 0.74;
export const GRACE_SIZE = 0.66;
export const STEM_THICKNESS = 0.12;
export const STEM_LENGTH = 3.5;
export const HEAD_WIDTH = GLYPHS.noteheadBlack.right;
/** The farthest step from the middle line that needs no ledger line. */
export const STAFF_STEPS = 2 * STAFF_EDGE + 1;
export const LEDGER_OVERHANG = 0.32;
export const DOT_PITCH = 0.65;
/** From the head to a tremolo's first stroke, and from one stroke or beam to the next. */
export const STROKES_START = 1.4;
export const BEAM_PITCH = 0.75;
const ACCIDENTAL_GAP = 0.2;
const FLAG_WIDTH = 1.05;
const DOT_GAP = 0.35;

export const headY = ({ step }: NoteLook): number => -step / 2;
export const stemSide = ({ stem }: NoteLook): Side => (stem === 'up' ? ABOVE : BELOW);
export const headSide = ({ stem }: NoteLook): Side => (stem === 'up' ? BELOW : ABOVE);

export function headGlyph(base: DurationBase): GlyphName {
  if (base === 'whole') return 'noteheadWhole';
  return base === 'half' ? 'noteheadHalf' : 'noteheadBlack';
}

/** The width of the head or rest. */
export function bodyWidth({ note, value, size }: Look): number {
  return GLYPHS[note ? headGlyph(value.base) : REST_GLYPHS[value.base]].right * size;
}

export function stemLeft({ note, size }: Look, x: number): number {
  return note!.stem === 'up' ? x + (HEAD_WIDTH - STEM_THICKNESS) * size : x;
}

/** From the head to the outer edge of `beams` beams, at full size. */
export function beamedStemLength(beams: number, strokes: number): number {
  return Math.max(
    3.25,
    2.2 + BEAM_PITCH * beams,
    strokes && STROKES_START + 0.3 + BEAM_PITCH * (beams + strokes),
  );
}

/** An unbeamed stem is an octave long, or as long as its tremolo needs. */
export function freeStemLength(flags: number, strokes: number): number {
  return Math.max(STEM_LENGTH, strokes && STROKES_START + BEAM_PITCH * strokes + (flags > 0 ? 2 : 0.3));
}

export function accidentalGlyphs({ accidental, bracketed }: NoteLook): GlyphName[] {
  const sign = ACCIDENTAL_GLYPHS[accidental!];
  return bracketed ? ['accidentalParensLeft', sign, 'accidentalParensRight'] : [sign];
}

const overhang = ({ step }: NoteLook): number => (Math.abs(step) > STAFF_STEPS ? LEDGER_OVERHANG : 0);

export function widthBefore({ note, size }: Look): number {
  if (!note) return 0;
  const sign =
    note.accidental === undefined ? 0 : ACCIDENTAL_GAP + glyphRow(accidentalGlyphs(note)).box.width;
  return (overhang(note) + sign) * size;
}

const hasUpFlag = ({ note, value, beamed }: Look): boolean =>
  note?.stem === 'up' && !beamed && flagCount(value.base) > 0;

/** A dot that moves up off a line would meet an up-stem's flag, and so stands beyond it. */
export function dotsOffset(look: Look): number {
  const meetsFlag = hasUpFlag(look) && (look.note!.step % 2 === 0 || look.size < 1);
  return bodyWidth(look) + (meetsFlag ? FLAG_WIDTH + 0.15 : DOT_GAP) * look.size;
}

export function widthAfter(look: Look): number {
  const { note, value, size } = look;
  const beside = hasUpFlag(look) || look.slash ? FLAG_WIDTH : note ? overhang(note) : 0;
  const dots = value.dots && dotsOffset(look) + ((value.dots - 1) * DOT_PITCH + 0.4) * size;
  return Math.max(bodyWidth(look) + beside * size, dots);
}
