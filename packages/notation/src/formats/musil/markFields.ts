// What a file holds for each kind of mark and spanner. The compiler names a kind or a field that is missing.
import { CLEFS, type MarkKind, type MarkOf, type SpannerEnd, type SpannerKind } from '../../model';
import { needed, oneOf, present, text, type Fields } from './fields';
import { integer } from './values';

const AUXILIARIES = { semitonesAbove: integer, semitonesBelow: integer };
const TURN = { ...AUXILIARIES, delayed: present };
const DIRECTION = { offset: integer, copies: integer };
const CLEF = { clef: needed(oneOf(CLEFS)) };

export const MARK_FIELDS: { readonly [Kind in MarkKind]: Fields<Omit<MarkOf<Kind>, 'kind'>> } = {
  staccato: {},
  staccatissimo: {},
  spiccato: {},
  portato: {},
  accent: {},
  tenuto: {},
  marcato: {},
  softAccent: {},
  stopped: {},
  open: {},
  harmonic: {},
  scoop: {},
  plop: {},
  doit: {},
  fall: {},
  upBow: {},
  downBow: {},
  trill: AUXILIARIES,
  turn: TURN,
  invertedTurn: TURN,
  mordent: AUXILIARIES,
  invertedMordent: AUXILIARIES,
  tremolo: { strokes: needed(integer) },
  fermata: {},
  breath: {},
  caesura: {},
  courtesy: { brackets: present },
  cue: {},
  dynamic: { text: needed(text), before: text, after: text, placement: oneOf(['above']), ...DIRECTION },
  words: { text: needed(text), placement: needed(oneOf(['above', 'below'])), ...DIRECTION },
  clef: CLEF,
  shelvedClef: { ...CLEF, instrumentId: needed(text) },
};

export const SPANNER_WORDS: Record<SpannerKind, string> = {
  slur: 'slur',
  glissando: 'glissando',
  trillLine: 'trillLine',
  crescendo: 'crescendo',
  diminuendo: 'diminuendo',
  dashes: 'dashes',
  octaveUp: '8va',
  octaveDown: '8vb',
  twoOctavesUp: '15ma',
  twoOctavesDown: '15mb',
};

export const SPANNER_FIELDS: Fields<Omit<SpannerEnd, 'kind' | 'lane'> & { kind: string; lane?: number }> = {
  kind: needed(oneOf(Object.values(SPANNER_WORDS))),
  edge: needed(oneOf(['start', 'stop'])),
  lane: integer,
  offset: integer,
  placement: oneOf(['above']),
};
