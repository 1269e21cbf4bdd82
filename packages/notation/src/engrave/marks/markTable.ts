// How each kind of mark on a note or rest is drawn, and the room that it takes.
import type { Auxiliaries, Mark, MarkKind, MarkOf } from '../../model';
import { MARK_GLYPHS, type GlyphName } from '../glyphs';
import { GLYPHS } from '../glyphs.generated';
import { glyphLabel } from '../labels';
import type { Column } from '../line';
import { HEAD_WIDTH } from '../noteSizes';
import { ABOVE, BELOW, STAFF_EDGE, type Side } from '../plate';
import { leadsTrillLine } from './lines';
import type { Layer, Room, Scene } from './scene';
import {
  drawAfter,
  drawBeside,
  drawClef,
  drawInSpace,
  drawOutside,
  drawTremolo,
  ornamentLabel,
  sideOfHead,
  smallClef,
  SYMBOL_GAP,
} from './symbols';
import { addDynamic, addWords, dynamicRoom, wordsRoom } from './texts';

export interface MarkEngraving<Own> {
  readonly layer: Layer;
  readonly room: (mark: Own) => Room;
  /** Absent if the mark only changes how its note is drawn. */
  readonly draw?: (scene: Scene, column: Column, mark: Own) => void;
}

type AnyMark = MarkEngraving<unknown>;

const always = (room: Room) => (): Room => room;
const depthOf = (name: GlyphName): number => GLYPHS[name].bottom - GLYPHS[name].top + SYMBOL_GAP;

/** What a wide symbol adds to its note, so that the next note's can stand beside it. */
const beyondHead = (name: GlyphName): number => Math.max(0, GLYPHS[name].right - HEAD_WIDTH - 0.2);

const inSpace = (name: GlyphName): AnyMark => ({
  layer: 'articulation',
  room: always({ byHead: 0.8 }),
  draw: (scene, column) => drawInSpace(scene, column, name),
});

/** Outside the staff, on the side of the head. */
const byHead = (above: GlyphName, below = above): AnyMark => ({
  layer: 'articulation',
  room: always({ byHead: depthOf(above), after: beyondHead(above) }),
  draw(scene, column) {
    const side = sideOfHead(column);
    drawOutside(scene, glyphLabel([side === ABOVE ? above : below], column.placed.size), column.centre, side);
  },
});

const overNote = (name: GlyphName, layer: Layer): AnyMark => ({
  layer,
  room: always({ above: depthOf(name), after: beyondHead(name) }),
  draw: (scene, { placed, centre }) => drawOutside(scene, glyphLabel([name], placed.size), centre, ABOVE),
});

const ORNAMENT_SIGN_DEPTH = 1.9;

const ornament = (name: GlyphName): MarkEngraving<Auxiliaries & { readonly delayed?: true }> => ({
  layer: 'ornament',
  room: ({ semitonesAbove, semitonesBelow, delayed }) => ({
    above:
      depthOf(name) +
      ORNAMENT_SIGN_DEPTH * (Number(semitonesAbove !== undefined) + Number(semitonesBelow !== undefined)),
    after: delayed ? GLYPHS[name].right : beyondHead(name),
  }),
  draw(scene, column, mark) {
    if (name === MARK_GLYPHS.trill && leadsTrillLine(column)) return;
    const centre = mark.delayed ? (column.right + column.until) / 2 : column.centre;
    drawOutside(scene, ornamentLabel(column, name, mark), centre, ABOVE);
  },
});

const afterNote = (name: GlyphName, least: number): AnyMark => ({
  layer: 'articulation',
  room: always({ after: GLYPHS[name].right + 0.6 }),
  draw: (scene, column) => drawAfter(scene, column, name, 0.45, least),
});

/** A slide into the note or out of it, which lies above or below the head. */
const slide = (name: GlyphName, edge: 'before' | 'after', side: Side): AnyMark => ({
  layer: 'note',
  room: always({
    [edge]: GLYPHS[name].right + SYMBOL_GAP,
    [side === ABOVE ? 'above' : 'below']: depthOf(name),
  }),
  draw: (scene, column) => drawBeside(scene, column, name, edge, side),
});

const inTheNote = (room: Room): AnyMark => ({ layer: 'note', room: always(room) });

const MARK_TABLE: { readonly [Kind in MarkKind]: MarkEngraving<MarkOf<Kind>> } = {
  staccato: inSpace(MARK_GLYPHS.staccato),
  staccatissimo: byHead(MARK_GLYPHS.staccatissimo, 'articStaccatissimoBelow'),
  spiccato: byHead(MARK_GLYPHS.spiccato, 'articStaccatissimoStrokeBelow'),
  portato: byHead(MARK_GLYPHS.portato, 'articTenutoStaccatoBelow'),
  accent: { ...byHead(MARK_GLYPHS.accent), layer: 'accent' },
  tenuto: inSpace(MARK_GLYPHS.tenuto),
  marcato: overNote(MARK_GLYPHS.marcato, 'accent'),
  softAccent: { ...byHead(MARK_GLYPHS.softAccent), layer: 'accent' },
  stopped: overNote(MARK_GLYPHS.stopped, 'ornament'),
  open: overNote(MARK_GLYPHS.open, 'ornament'),
  harmonic: overNote(MARK_GLYPHS.harmonic, 'ornament'),
  scoop: slide(MARK_GLYPHS.scoop, 'before', BELOW),
  plop: slide(MARK_GLYPHS.plop, 'before', ABOVE),
  doit: slide(MARK_GLYPHS.doit, 'after', ABOVE),
  fall: slide(MARK_GLYPHS.fall, 'after', BELOW),
  upBow: overNote(MARK_GLYPHS.upBow, 'ornament'),
  downBow: overNote(MARK_GLYPHS.downBow, 'ornament'),
  trill: ornament(MARK_GLYPHS.trill),
  turn: ornament(MARK_GLYPHS.turn),
  invertedTurn: ornament(MARK_GLYPHS.invertedTurn),
  mordent: ornament(MARK_GLYPHS.mordent),
  invertedMordent: ornament(MARK_GLYPHS.invertedMordent),
  tremolo: { layer: 'note', room: always({ before: 0.3, after: 0.3 }), draw: drawTremolo },
  fermata: overNote(MARK_GLYPHS.fermata, 'pause'),
  breath: afterNote(MARK_GLYPHS.breath, STAFF_EDGE),
  caesura: afterNote(MARK_GLYPHS.caesura, 0.6),
  courtesy: inTheNote({}),
  cue: inTheNote({}),
  dynamic: { layer: 'direction', room: dynamicRoom, draw: addDynamic },
  words: { layer: 'direction', room: wordsRoom, draw: addWords },
  clef: {
    layer: 'note',
    room: ({ clef }) => ({ before: GLYPHS[smallClef(clef)].right + 0.8 }),
    draw: (scene, column, { clef }) => drawClef(scene, column, clef),
  },
  shelvedClef: inTheNote({}),
};

export function markEngraving({ kind }: Mark): MarkEngraving<Mark> {
  return MARK_TABLE[kind] as MarkEngraving<Mark>;
}

export const markRoom = (mark: Mark): Room => markEngraving(mark).room(mark);
