// The marks and spanner ends of one event: in the attributes of version 1 where they fit, and else in elements.
import {
  MARK_KINDS,
  markList,
  SPANNER_KINDS,
  type Carrier,
  type Mark,
  type Marked,
  type SpannerEnd,
} from '../../model';
import type { Attributes, Outline, Writable } from '../xml';
import type { Reading } from './extras';
import { fieldElement, needed, oneOf, readFields, type Fields } from './fields';
import { MARK_FIELDS, SPANNER_FIELDS, SPANNER_WORDS } from './markFields';
import { attribute, NO_MARKUP, type Markup } from './tags';
import { flag, subset } from './values';

const ARTICULATIONS = ['staccato', 'accent', 'tenuto', 'marcato'] as const;
const SLUR_EDGES = ['stop', 'start'] as const;
const SLUR_VALUES = ['start', 'stop', 'stop start'];

const markKind = needed(oneOf(MARK_KINDS));
const FIELDS_BY_KIND = new Map(
  MARK_KINDS.map((kind) => [kind, { kind: markKind, ...MARK_FIELDS[kind] } as Fields<Mark>]),
);

export function readMarkAttributes(event: Writable<Marked>, attributes: Attributes, isNote: boolean): void {
  const slur = isNote && subset(attributes, 'slur', SLUR_EDGES);
  const articulations = isNote && subset(attributes, 'articulations', ARTICULATIONS);
  const fermata = flag(attributes, 'fermata');
  if (slur) event.spannerEnds = slur.map((edge) => ({ kind: 'slur', edge, lane: 1 }));
  if (!articulations && !fermata && !attributes.dynamic) return;
  const marks: Mark[] = articulations ? articulations.map((kind) => ({ kind })) : [];
  if (fermata) marks.push({ kind: 'fermata' });
  if (attributes.dynamic) marks.push({ kind: 'dynamic', text: attributes.dynamic });
  event.marks = markList(marks);
}

function readSpannerEnd(element: Outline, reading: Reading): SpannerEnd {
  const read = readFields(element, SPANNER_FIELDS, reading);
  return { lane: 1, ...read, kind: SPANNER_KINDS.find((kind) => SPANNER_WORDS[kind] === read.kind)! };
}

export function readMarkElements(event: Writable<Marked>, added: readonly Outline[], reading: Reading): void {
  const marks = added
    .filter(({ name }) => name === 'mark')
    .map((element) =>
      readFields(element, FIELDS_BY_KIND.get(markKind(element.attributes, 'kind'))!, reading),
    );
  const ends = added
    .filter(({ name }) => name === 'spanner')
    .map((element) => readSpannerEnd(element, reading));
  if (marks.length > 0) event.marks = markList([...(event.marks ?? []), ...marks]);
  if (ends.length > 0) event.spannerEnds = [...(event.spannerEnds ?? []), ...ends];
}

/** The ends keep their order, so they go into the attribute all together or not at all. */
function slurValue(ends: readonly SpannerEnd[]): string | undefined {
  const arePlain = ends.every(
    (end) => end.kind === 'slur' && end.lane === 1 && end.offset === undefined && !end.placement,
  );
  const value = ends.map(({ edge }) => edge).join(' ');
  return arePlain && SLUR_VALUES.includes(value) ? value : undefined;
}

function spannerElement(end: SpannerEnd, line: string): string {
  const lane = end.lane === 1 ? undefined : end.lane;
  return fieldElement('spanner', SPANNER_FIELDS, { ...end, kind: SPANNER_WORDS[end.kind], lane }, line);
}

export function writeMarks(carrier: Carrier, line: string): Markup {
  if (!carrier.marks && !carrier.spannerEnds) return NO_MARKUP;
  const { kind, marks = [], spannerEnds = [] } = carrier;
  const slur = kind === 'note' ? slurValue(spannerEnds) : undefined;
  const articulations = new Set<string>();
  let dynamic: string | undefined;
  let fermata = false;
  let added = '';
  for (const mark of marks) {
    const isPlainDynamic =
      mark.kind === 'dynamic' && !(mark.before || mark.after || mark.placement || mark.offset || mark.copies);
    if (kind === 'note' && ARTICULATIONS.some((name) => name === mark.kind)) articulations.add(mark.kind);
    else if (kind !== 'grace' && mark.kind === 'fermata') fermata = true;
    else if (kind !== 'grace' && isPlainDynamic && !dynamic) dynamic = mark.text;
    else added += fieldElement('mark', FIELDS_BY_KIND.get(mark.kind)!, mark, line);
  }
  if (!slur) for (const end of spannerEnds) added += spannerElement(end, line);
  const attributes =
    attribute('slur', slur) +
    attribute('articulations', [...articulations].join(' ')) +
    attribute('dynamic', dynamic) +
    attribute('fermata', fermata);
  return { attributes, added };
}
