// Symbols on one note or rest: articulations by the head, ornaments and pauses above, strokes on the stem.
import { clamp, ornamentSigns, type Alter, type Auxiliaries, type Clef } from '../../model';
import { ACCIDENTAL_GLYPHS, CLEF_GLYPHS, tremoloGlyph, type GlyphName } from '../glyphs';
import { GLYPHS } from '../glyphs.generated';
import { baselineBeyond, glyphLabel, heightOf, inStack, type Label } from '../labels';
import type { Column } from '../line';
import {
  BEAM_PITCH,
  headSide,
  headY,
  STEM_THICKNESS,
  stemLeft,
  stemSide,
  STROKES_START,
  widthBefore,
} from '../noteSizes';
import { ABOVE, STAFF_EDGE, type Side } from '../plate';
import { clefY } from '../staffSigns';
import type { Scene } from './scene';

export const SYMBOL_GAP = 0.4;
const ORNAMENT_SIGN_SCALE = 0.62;

/** Centres a label on `centre`, just clear of what is there and no nearer than `least`. */
export function drawOutside(
  { plate, width }: Pick<Scene, 'plate' | 'width'>,
  label: Label,
  centre: number,
  side: Side,
  least = STAFF_EDGE,
): void {
  const left = clamp(centre - label.width / 2, 0, width + 0.9 - label.width);
  // It looks a little farther than it is wide, so that it also clears a stem.
  const spare = Math.max(0.05, 0.6 - label.width / 2);
  const reach = plate.reach(side, left - spare, left + label.width + spare, least);
  label.draw(plate, left, side * baselineBeyond(label, side, reach + SYMBOL_GAP));
}

export const sideOfHead = ({ placed: { note } }: Column): Side => (note ? headSide(note) : ABOVE);

/** A dot or a dash goes in the nearest free space of the staff. */
export function drawInSpace({ plate }: Scene, column: Column, name: GlyphName): void {
  const { placed, centre } = column;
  const side = sideOfHead(column);
  const label = glyphLabel([name], placed.size);
  const half = label.width / 2;
  const nearest = plate.reach(side, centre - half, centre + half, side * headY(placed.note!)) + 0.45;
  const height = nearest < STAFF_EDGE + 0.5 ? Math.ceil(nearest - 0.5) + 0.5 : nearest;
  label.draw(plate, centre - half, side * height + heightOf(label) / 2);
}

/** An ornament with the accidentals of its upper and lower notes. */
export function ornamentLabel({ placed }: Column, name: GlyphName, auxiliaries: Auxiliaries): Label {
  const { above, below } = ornamentSigns(placed.note!.written, auxiliaries);
  const sign = (alter: Alter | undefined): Label | false =>
    alter !== undefined && glyphLabel([ACCIDENTAL_GLYPHS[alter]], ORNAMENT_SIGN_SCALE);
  return inStack([sign(above), glyphLabel([name], Math.max(0.8, placed.size)), sign(below)], 0.2, 0.5);
}

export function drawTremolo({ plate }: Scene, { placed, x, centre }: Column): void {
  const { note, value, size, strokes } = placed;
  const middle = value.base === 'whole' ? centre : stemLeft(placed, x) + (STEM_THICKNESS * size) / 2;
  const y = headY(note!) + stemSide(note!) * (STROKES_START + (BEAM_PITCH * strokes) / 2) * size;
  plate.glyph('tremolo', tremoloGlyph(strokes), middle, y, size);
}

/** A breath mark or caesura stands just ahead of what follows its note. `least` lets it dip into the staff. */
export function drawAfter(
  scene: Scene,
  { until }: Column,
  name: GlyphName,
  back: number,
  least: number,
): void {
  drawOutside(scene, glyphLabel([name]), until - back - GLYPHS[name].right / 2, ABOVE, least);
}

/** Level with the head, and clear of its accidental, dots and ledger lines. */
export function drawBeside(
  { plate }: Scene,
  { placed, x, right }: Column,
  name: GlyphName,
  edge: 'before' | 'after',
  side: Side,
): void {
  const left =
    edge === 'after' ? right + SYMBOL_GAP : x - widthBefore(placed) - SYMBOL_GAP - GLYPHS[name].right;
  plate.glyph('sign', name, left, headY(placed.note!) + side * 0.2);
}

export const smallClef = (clef: Clef): GlyphName => `${CLEF_GLYPHS[clef]}Change`;

export function drawClef({ plate }: Scene, { left }: Column, clef: Clef): void {
  plate.glyph('sign', smallClef(clef), left + 0.2, clefY(clef));
}
