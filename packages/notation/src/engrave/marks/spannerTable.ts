// How each kind of spanner is drawn on one line, and the room that it takes.
import { spannerRule, type SpannerEnd, type SpannerKind } from '../../model';
import { SPANNER_GLYPHS } from '../glyphs';
import { ABOVE, BELOW } from '../plate';
import { addDashes, addHairpin } from './hairpins';
import { drawGlissando, drawOctaveLine, drawTrillLine } from './lines';
import type { Layer, Room, Scene, Segment } from './scene';
import { drawSlur } from './slurs';
import { sideOf } from './texts';

export interface SpannerEngraving {
  readonly layer: Layer;
  /** `after` counts at its start, and the rest for as long as it runs. */
  readonly room: (start: SpannerEnd) => Room;
  readonly draw: (scene: Scene, segment: Segment) => void;
}

const SLUR_ROOM: Room = { arc: 1.5 };
const LEAST_HAIRPIN = 2.4;
const OCTAVE_LINE_DEPTH = 2.2;

const hairpin = (opens: boolean): SpannerEngraving => ({
  layer: 'direction',
  room: (start) => ({ direction: { side: sideOf(start), width: LEAST_HAIRPIN, isWords: false } }),
  draw: (scene, segment) => addHairpin(scene, segment, opens),
});

function octaveLine(kind: SpannerKind): SpannerEngraving {
  const side = spannerRule(kind).octaves! > 0 ? ABOVE : BELOW;
  return {
    layer: 'octave',
    room: () => (side === ABOVE ? { above: OCTAVE_LINE_DEPTH } : { below: OCTAVE_LINE_DEPTH }),
    draw: (scene, segment) => drawOctaveLine(scene, segment, SPANNER_GLYPHS[kind], side),
  };
}

export const SPANNER_TABLE: Record<SpannerKind, SpannerEngraving> = {
  slur: { layer: 'slur', room: () => SLUR_ROOM, draw: drawSlur },
  glissando: { layer: 'note', room: () => ({ after: 2.4 }), draw: drawGlissando },
  trillLine: { layer: 'ornament', room: () => ({ above: 1, after: 2 }), draw: drawTrillLine },
  crescendo: hairpin(true),
  diminuendo: hairpin(false),
  dashes: {
    layer: 'direction',
    room: (start) => ({ direction: { side: sideOf(start), width: 0, isWords: true } }),
    draw: addDashes,
  },
  octaveUp: octaveLine('octaveUp'),
  octaveDown: octaveLine('octaveDown'),
  twoOctavesUp: octaveLine('twoOctavesUp'),
  twoOctavesDown: octaveLine('twoOctavesDown'),
};

export const spannerRoom = (start: SpannerEnd): Room => SPANNER_TABLE[start.kind].room(start);
