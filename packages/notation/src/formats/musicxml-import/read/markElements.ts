// The MusicXML elements that each kind of mark and spanner is read from.
import { MARK_GLYPHS } from '../../../engrave/glyphs';
import { MARK_KINDS, SPANNER_KINDS, type MarkKind, type SpannerKind } from '../../../model';
import type { XmlElement } from '../../xml';
import type { SourceEnd } from '../sourceMeasure';

/** Elements under <notations>. A kind without any says where it comes from instead. */
const MARK_ELEMENTS: Record<MarkKind, readonly string[] | 'note' | 'direction' | 'attributes' | 'nowhere'> = {
  staccato: ['staccato'],
  staccatissimo: ['staccatissimo'],
  spiccato: ['spiccato'],
  portato: ['detached-legato'],
  accent: ['accent'],
  tenuto: ['tenuto'],
  marcato: ['strong-accent'],
  softAccent: ['soft-accent'],
  stopped: ['stopped'],
  open: ['open', 'open-string'],
  harmonic: ['harmonic'],
  scoop: ['scoop'],
  plop: ['plop'],
  doit: ['doit'],
  fall: ['falloff'],
  upBow: ['up-bow'],
  downBow: ['down-bow'],
  trill: ['trill-mark'],
  turn: ['turn', 'delayed-turn'],
  invertedTurn: ['inverted-turn', 'delayed-inverted-turn'],
  mordent: ['mordent'],
  invertedMordent: ['inverted-mordent'],
  tremolo: ['tremolo'],
  fermata: ['fermata'],
  breath: ['breath-mark'],
  caesura: ['caesura'],
  courtesy: 'note',
  cue: 'note',
  dynamic: 'direction',
  words: 'direction',
  clef: 'attributes',
  shelvedClef: 'nowhere',
};

const MARK_OF_ELEMENT: ReadonlyMap<string, MarkKind> = new Map(
  MARK_KINDS.flatMap((kind) => {
    const names = MARK_ELEMENTS[kind];
    return typeof names === 'string' ? [] : names.map((name) => [name, kind] as const);
  }),
);

const eitherSide = (glyph = ''): string => glyph.replace(/(?:Above|Below)$/, '');

const MARK_OF_GLYPH: ReadonlyMap<string, MarkKind> = new Map(
  [...MARK_OF_ELEMENT.values()].map((kind) => [eitherSide(MARK_GLYPHS[kind]), kind]),
);

/** MuseScore 4 writes many a trill and mordent as an <other-articulation> that only names its glyph. */
export function markKindOf({ name, attributes }: XmlElement): MarkKind | undefined {
  return name.startsWith('other-')
    ? MARK_OF_GLYPH.get(eitherSide(attributes.smufl))
    : MARK_OF_ELEMENT.get(name);
}

interface SpannerElement {
  readonly names: readonly string[];
  /** The `type` of the element that starts it. */
  readonly type: string;
  readonly isWide?: boolean;
}

/** An 8va is a shift "down": that is where its notes are drawn. */
const SPANNER_ELEMENTS: Record<SpannerKind, SpannerElement> = {
  slur: { names: ['slur'], type: 'start' },
  glissando: { names: ['glissando', 'slide'], type: 'start' },
  trillLine: { names: ['wavy-line'], type: 'start' },
  crescendo: { names: ['wedge'], type: 'crescendo' },
  diminuendo: { names: ['wedge'], type: 'diminuendo' },
  dashes: { names: ['dashes', 'bracket'], type: 'start' },
  octaveUp: { names: ['octave-shift'], type: 'down' },
  octaveDown: { names: ['octave-shift'], type: 'up' },
  twoOctavesUp: { names: ['octave-shift'], type: 'down', isWide: true },
  twoOctavesDown: { names: ['octave-shift'], type: 'up', isWide: true },
};

export const SPANNER_NAMES: ReadonlySet<string> = new Set(
  SPANNER_KINDS.flatMap((kind) => SPANNER_ELEMENTS[kind].names),
);

/** Undefined for the element that only continues a spanner on a new line. */
export function readEnd({ name, attributes }: XmlElement): SourceEnd | undefined {
  const pair = `${name} ${attributes.number ?? 1}`;
  if (attributes.type === 'stop') return { pair };
  const starts = SPANNER_KINDS.find((kind) => {
    const { names, type, isWide = false } = SPANNER_ELEMENTS[kind];
    return type === attributes.type && names.includes(name) && isWide === Number(attributes.size) > 8;
  });
  return starts && { pair, starts };
}
