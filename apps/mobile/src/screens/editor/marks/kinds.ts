// How each kind of mark and line is entered and changed. A kind that is missing here does not compile.
import type { Press } from '@shafu/notation/edit';
import {
  CLEFS,
  MARK_KINDS,
  SPANNER_KINDS,
  type Mark,
  type MarkKind,
  type MarkOf,
  type SpannerKind,
  type StemDirection,
} from '@shafu/notation/model';
import { pressName, type marksText } from '../../../strings/marks';
import { glyphFace, type Face } from '../panel/faces';
import { lineFace, markFace } from './markFaces';

export type Group = keyof typeof marksText.groups;

/** What the sheet lets the user change in a mark that is already there. */
export type Detail =
  | 'text'
  | 'before'
  | 'after'
  | 'placement'
  | 'moment'
  | 'signAbove'
  | 'signBelow'
  | 'delayed'
  | 'strokes'
  | 'brackets';

interface KindEntry<Kind extends MarkKind> {
  readonly group: Group;
  /** One key for each, by the end of its `testID`. Without them, the kind has one key of its own name. */
  readonly variants?: Readonly<Record<string, MarkOf<Kind>>>;
  readonly details?: readonly Detail[];
  /** A double tap puts it on every new note. */
  readonly locks?: true;
}

const DYNAMICS = 'pp p mp mf f ff sf ppp fff sfz fz fp sfp sff sffz rf rfz sfpp pppp ffff'.split(' ');
const ARTICULATION = { group: 'articulations', locks: true } as const;
const TURN = { group: 'ornaments', details: ['signAbove', 'signBelow', 'delayed'] } as const;

export const MARK_ENTRIES: { readonly [Kind in MarkKind]: KindEntry<Kind> } = {
  staccato: ARTICULATION,
  staccatissimo: ARTICULATION,
  spiccato: ARTICULATION,
  portato: ARTICULATION,
  accent: ARTICULATION,
  tenuto: ARTICULATION,
  marcato: ARTICULATION,
  softAccent: ARTICULATION,
  stopped: ARTICULATION,
  open: ARTICULATION,
  harmonic: ARTICULATION,
  scoop: { group: 'ornaments' },
  plop: { group: 'ornaments' },
  doit: { group: 'ornaments' },
  fall: { group: 'ornaments' },
  upBow: ARTICULATION,
  downBow: ARTICULATION,
  trill: { group: 'ornaments', details: ['signAbove'] },
  turn: TURN,
  invertedTurn: TURN,
  mordent: { group: 'ornaments', details: ['signBelow'] },
  invertedMordent: { group: 'ornaments', details: ['signAbove'] },
  tremolo: {
    group: 'ornaments',
    variants: Object.fromEntries(
      [1, 2, 3].map((strokes) => [`tremolo-${strokes}`, { kind: 'tremolo', strokes }]),
    ),
    details: ['strokes'],
  },
  fermata: { group: 'others' },
  breath: { group: 'others' },
  caesura: { group: 'others' },
  courtesy: {
    group: 'others',
    variants: { courtesy: { kind: 'courtesy' }, 'courtesy-brackets': { kind: 'courtesy', brackets: true } },
    details: ['brackets'],
  },
  cue: { group: 'others', locks: true },
  dynamic: {
    group: 'dynamics',
    variants: Object.fromEntries(DYNAMICS.map((text) => [text, { kind: 'dynamic', text }])),
    details: ['text', 'before', 'after', 'placement', 'moment'],
  },
  words: {
    group: 'dynamics',
    variants: {
      cresc: { kind: 'words', text: 'cresc.', placement: 'below' },
      dim: { kind: 'words', text: 'dim.', placement: 'below' },
    },
    details: ['text', 'placement', 'moment'],
  },
  clef: {
    group: 'clefs',
    variants: Object.fromEntries(CLEFS.map((clef) => [`clef-${clef}`, { kind: 'clef', clef }])),
  },
  shelvedClef: { group: 'clefs', variants: {} },
};

/** Every line's ends can be moved. One that is `free` also has a placement, and ends inside notes. */
export const LINE_ENTRIES: Record<SpannerKind, { readonly group: Group; readonly free?: true }> = {
  slur: { group: 'lines' },
  glissando: { group: 'lines' },
  trillLine: { group: 'lines' },
  crescendo: { group: 'lines', free: true },
  diminuendo: { group: 'lines', free: true },
  dashes: { group: 'lines', free: true },
  octaveUp: { group: 'octaves' },
  octaveDown: { group: 'octaves' },
  twoOctavesUp: { group: 'octaves' },
  twoOctavesDown: { group: 'octaves' },
};

export interface MarkKeySpec {
  readonly id: string;
  readonly group: Group;
  readonly press: Press;
  readonly label: string;
  readonly face: Face;
  /** The mark that a double tap locks. */
  readonly lock?: Mark;
}

const keyOf = (id: string, group: Group, press: Press, face: Face): MarkKeySpec => ({
  id,
  group,
  press,
  face,
  label: pressName(press),
});

function keysOfKind(kind: MarkKind): MarkKeySpec[] {
  const { group, variants = { [kind]: { kind } }, locks } = MARK_ENTRIES[kind];
  return Object.entries(variants as Record<string, Mark>).map(([id, mark]) => ({
    ...keyOf(id, group, { mark }, markFace(mark)),
    lock: locks && mark,
  }));
}

const stemKey = (stem: StemDirection): MarkKeySpec =>
  keyOf(
    `stem-${stem}`,
    'others',
    { stem },
    glyphFace(stem === 'up' ? 'noteQuarterUp' : 'noteQuarterDown', 6.5),
  );

export const MARK_KEYS: readonly MarkKeySpec[] = [
  ...MARK_KINDS.flatMap(keysOfKind),
  ...SPANNER_KINDS.map((line) => keyOf(line, LINE_ENTRIES[line].group, { line }, lineFace(line))),
  stemKey('up'),
  stemKey('down'),
];

export function markKey(id: string): MarkKeySpec {
  return MARK_KEYS.find((key) => key.id === id)!;
}
