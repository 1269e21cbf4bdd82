// Lines that belong to the notes under them: a trill's wave, an octave line and a glissando.
import { clamp, markOf, type Marked } from '../../model';
import { MARK_GLYPHS, type GlyphName } from '../glyphs';
import { GLYPHS } from '../glyphs.generated';
import { baselineBeyond, glyphLabel, inRow } from '../labels';
import type { Column } from '../line';
import { headY } from '../noteSizes';
import { ABOVE, STAFF_EDGE, type Side } from '../plate';
import { piecesBetween } from './directionRows';
import { drawDashes, LINE_THICKNESS } from './hairpins';
import { figuresUnder } from './neighbours';
import type { Scene, Segment } from './scene';
import { ornamentLabel, SYMBOL_GAP } from './symbols';

const WAVE = GLYPHS.wiggleTrill;
const OCTAVE_SCALE = 0.85;
const HOOK = 0.9;
const HEAD_GAP = 0.25;

/** Such a note's "tr" is drawn with the line, at one height. */
export function leadsTrillLine({ placed }: Column): boolean {
  const ends = (placed.event as Marked).spannerEnds ?? [];
  return ends.some(({ kind, edge, offset }) => kind === 'trillLine' && edge === 'start' && !offset);
}

export function drawTrillLine({ plate, columns }: Scene, segment: Segment): void {
  const column = segment.start.offset ? undefined : columns[segment.from ?? -1];
  const trill = column && markOf(column.placed.event, 'trill');
  const sign = trill && ornamentLabel(column, MARK_GLYPHS.trill, trill);
  const left = sign ? column.centre - sign.width / 2 : segment.left;
  const waveLeft = sign ? left + sign.width + 0.2 : left;
  const waves = Math.max(1, Math.floor((segment.right - waveLeft - 0.3) / WAVE.advance));
  const wave = glyphLabel(Array<GlyphName>(waves).fill('wiggleTrill'));
  const reach = plate.reach(ABOVE, left, waveLeft + wave.width);
  const y = -(reach + SYMBOL_GAP + (sign?.descent ?? 0));
  sign?.draw(plate, left, y);
  wave.draw(plate, waveLeft, y);
}

/** It ends at its last note with a hook towards the staff, and resumes on a new line with its sign in brackets. */
export function drawOctaveLine(
  scene: Scene,
  segment: Segment,
  names: readonly GlyphName[],
  side: Side,
): void {
  const { plate, columns, width } = scene;
  const bare = glyphLabel(names, OCTAVE_SCALE);
  const bracket = (name: GlyphName): ReturnType<typeof glyphLabel> => glyphLabel([name], OCTAVE_SCALE, 0.75);
  const sign =
    segment.from === undefined
      ? inRow([bracket('accidentalParensLeft'), bare, bracket('accidentalParensRight')], 0.05)
      : bare;
  const last = columns[segment.to ?? -1];
  const left = clamp(segment.left - 0.3, 0, width - sign.width - 0.6);
  const lineLeft = left + sign.width + 0.2;
  const right = Math.max(last ? Math.min(last.right + 0.4, segment.right) : segment.right, lineLeft + 0.4);
  const y = side * baselineBeyond(sign, side, plate.reach(side, left, right) + SYMBOL_GAP);
  const lineY = y - (side === ABOVE ? 1.25 : 0.3);
  plate.asOne('mark', () => {
    sign.draw(plate, left, y);
    drawDashes(plate, { left: lineLeft, right }, lineY);
    if (last) plate.rectangle('mark', right - LINE_THICKNESS, lineY, right, lineY - side * HOOK);
  });
}

/** A straight line from head to head, which stops short of whatever stands between them. */
export function drawGlissando(scene: Scene, segment: Segment): void {
  const { plate, columns } = scene;
  const [first, last] = [columns[segment.from ?? -1], columns[segment.to ?? -1]];
  const notes = figuresUnder(scene, segment) ?? [first?.placed, last?.placed];
  const [startY = 0, stopY = 0] = [notes[0], notes.at(-1)].map(
    (figure) => figure?.note && headY(figure.note),
  );
  // Where a line ends, it has gone half of the way.
  const halfway = clamp((startY + stopY) / 2, -STAFF_EDGE - 2, STAFF_EDGE + 2);
  const [left, leftY] = first ? [first.centre, startY] : [segment.left, halfway];
  const [right, rightY] = last ? [last.centre, stopY] : [segment.right, halfway];
  const yAt = (x: number): number => leftY + ((rightY - leftY) * (x - left)) / (right - left);
  const signs = plate.obstacles.filter(({ role }) => role === 'sign' || role === 'gap');
  for (let index = segment.from ?? -1; index < (segment.to ?? columns.length); index++) {
    const from = (columns[index]?.right ?? left) + HEAD_GAP;
    const to = (columns[index + 1]?.left ?? right) - HEAD_GAP;
    for (const piece of piecesBetween({ left: from, right: to }, signs, 0.4)) {
      plate.band('glissando', piece.left, yAt(piece.left), piece.right, yAt(piece.right), 0.16);
    }
  }
}
