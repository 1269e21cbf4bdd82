// One note or rest: head, ledger lines, accidental, dots, stem and flag. `x` is the left edge of the head.
import { flagCount } from '../model';
import { REST_GLYPHS } from './glyphs';
import { GLYPHS } from './glyphs.generated';
import {
  accidentalGlyphs,
  bodyWidth,
  DOT_PITCH,
  dotsOffset,
  freeStemLength,
  GRACE_SIZE,
  headGlyph,
  headY,
  LEDGER_OVERHANG,
  STEM_THICKNESS,
  stemLeft,
  stemSide,
  widthBefore,
  type Look,
} from './noteSizes';
import { ABOVE, BELOW, STAFF_EDGE, type Plate } from './plate';

const LEDGER_THICKNESS = 0.16;
const FLAGS = ['flag8th', 'flag16th', 'flag32nd', 'flag64th', 'flag128th'] as const;

function drawDots(plate: Plate, x: number, y: number, look: Look): void {
  for (let dot = 0; dot < look.value.dots; dot++) {
    plate.glyph('dot', 'augmentationDot', x + dotsOffset(look) + dot * DOT_PITCH * look.size, y, look.size);
  }
}

/** An unbeamed stem reaches at least the middle line, unless it is a grace note's. Returns where it ends. */
function drawFlag(plate: Plate, x: number, look: Look): number {
  const { note, value, size, strokes } = look;
  const flags = flagCount(value.base);
  const side = stemSide(note!);
  // A flag on a down-stem curls back under the head, and needs a little more room.
  const length = (freeStemLength(flags, strokes) + (flags > 0 && side === BELOW ? 0.25 : 0)) * size;
  const tip = side * Math.max(side * headY(note!) + length, size === GRACE_SIZE ? -STAFF_EDGE : 0);
  if (flags === 0) return tip;
  const flag = `${FLAGS[flags - 1]!}${side === ABOVE ? 'Up' : 'Down'}` as const;
  plate.glyph('flag', flag, stemLeft(look, x), tip, size);
  return tip + GLYPHS[flag].stemY * size;
}

function drawStem(plate: Plate, x: number, look: Look, beamY: number | undefined): void {
  const { note, size, slash } = look;
  const tip = beamY ?? drawFlag(plate, x, look);
  const left = stemLeft(look, x);
  const root = headY(note!) - stemSide(note!) * GLYPHS.noteheadBlack.stemY * size;
  plate.rectangle('stem', left, root, left + STEM_THICKNESS * size, tip);
  if (slash) plate.band('slash', left - 0.45, tip + 1.5, left + 0.8, tip + 0.45, 0.13);
}

/** `beamY` is where the stem meets its beam, if it has one. */
export function drawNoteOrRest(plate: Plate, x: number, look: Look, beamY?: number): void {
  const { note, value, size } = look;
  if (!note) {
    plate.glyph('rest', REST_GLYPHS[value.base], x, value.base === 'whole' ? -1 : 0, size);
    return drawDots(plate, x, -0.5, look);
  }
  const y = headY(note);
  plate.glyph('head', headGlyph(value.base), x, y, size);
  const overhang = LEDGER_OVERHANG * size;
  for (let line = STAFF_EDGE + 1; line <= Math.abs(y); line++) {
    const top = Math.sign(y) * line - LEDGER_THICKNESS / 2;
    plate.rectangle('ledger', x - overhang, top, x + bodyWidth(look) + overhang, top + LEDGER_THICKNESS);
  }
  if (note.accidental !== undefined) {
    plate.glyphs('accidental', accidentalGlyphs(note), x - widthBefore(look), y, size);
  }
  drawDots(plate, x, note.step % 2 === 0 ? y - 0.5 : y, look);
  if (value.base !== 'whole') drawStem(plate, x, look, beamY);
}

/** A dashed frame inside the staff, for time that is not filled. */
export function drawGap(plate: Plate, left: number, right: number, halfHeight: number): void {
  const line = 0.14;
  const dashes = Math.max(2, Math.round((right - left + 0.35) / 0.85));
  const dash = (right - left - 0.35 * (dashes - 1)) / dashes;
  for (const y of [-halfHeight, halfHeight]) {
    for (let index = 0; index < dashes; index++) {
      const x = left + index * (dash + 0.35);
      plate.rectangle('gap', x, y - line / 2, x + dash, y + line / 2);
    }
  }
  for (const x of [left, right - line]) {
    for (let y = -halfHeight; y < halfHeight; y++) {
      plate.rectangle(
        'gap',
        x,
        y + (y === -halfHeight ? 0 : 0.2),
        x + line,
        y + (y + 1 === halfHeight ? 1 : 0.8),
      );
    }
  }
}
