// Every kind of mark that runs from one note to another, and how its two ends are stored.
import type { Inside, Placement } from './markKinds';
import { sameElements } from './patch';

export interface SpannerRule {
  /** Whether an end may stand on a rest. */
  readonly onRest: boolean;
  /** Whether both ends may stand on one event. */
  readonly onOneEvent: boolean;
  /** The octaves by which the notes under it are higher than they are drawn. Such lines never overlap. */
  readonly octaves?: number;
}

const BETWEEN_NOTES = { onRest: false, onOneEvent: false } as const;
const OVER_TIME = { onRest: true, onOneEvent: true } as const;

export const SPANNER_RULES = {
  slur: BETWEEN_NOTES,
  glissando: BETWEEN_NOTES,
  trillLine: { onRest: false, onOneEvent: true },
  crescendo: OVER_TIME,
  diminuendo: OVER_TIME,
  /** Carries on from the words on its first event. */
  dashes: OVER_TIME,
  octaveUp: { ...OVER_TIME, octaves: 1 },
  octaveDown: { ...OVER_TIME, octaves: -1 },
  twoOctavesUp: { ...OVER_TIME, octaves: 2 },
  twoOctavesDown: { ...OVER_TIME, octaves: -2 },
} as const satisfies Record<string, SpannerRule>;

export type SpannerKind = keyof typeof SPANNER_RULES;
export const SPANNER_KINDS = Object.keys(SPANNER_RULES) as readonly SpannerKind[];

export function spannerRule(kind: SpannerKind): SpannerRule {
  return SPANNER_RULES[kind];
}

/**
 * A start pairs with the next stop of its kind and lane. Without an `offset`, a start stands at its event's
 * onset and a stop at its event's end. An event lists its ends in the order that they happen.
 */
export interface SpannerEnd extends Inside {
  readonly kind: SpannerKind;
  readonly edge: 'start' | 'stop';
  /** From 1. Spanners of one kind that overlap have different lanes. */
  readonly lane: number;
  /** On the start of a hairpin or dashed line, which is otherwise below the staff. */
  readonly placement?: Extract<Placement, 'above'>;
}

/** One slur stops on the attack from which the next starts. */
export const momentOfEnd = ({ kind, edge, offset }: SpannerEnd): number =>
  offset ?? (edge === 'start' ? 0 : spannerRule(kind).onOneEvent ? Infinity : -1);

/** Octave lines never overlap, so they all share one track. */
const trackOf = ({ kind, lane }: SpannerEnd): string =>
  spannerRule(kind).octaves ? 'octaves' : `${kind} ${lane}`;

/** The one order in which an event stores these ends: by moment, stops first, then by kind and lane. A lane keeps its own. */
export function endsInOrder(ends: readonly SpannerEnd[]): readonly SpannerEnd[] {
  if (ends.length < 2) return ends;
  const left = [...ends];
  const onTrack = (end: SpannerEnd): SpannerEnd[] => left.filter((own) => trackOf(own) === trackOf(end));
  const moment = (end: SpannerEnd): number => Math.min(...onTrack(end).map(momentOfEnd));
  const compare = (a: SpannerEnd, b: SpannerEnd): number =>
    moment(a) - moment(b) ||
    Number(a.edge === 'start') - Number(b.edge === 'start') ||
    SPANNER_KINDS.indexOf(a.kind) - SPANNER_KINDS.indexOf(b.kind) ||
    a.lane - b.lane;
  const ordered = ends.map(() => {
    const [next] = left.filter((end) => onTrack(end)[0] === end).sort(compare);
    return left.splice(left.indexOf(next!), 1)[0]!;
  });
  return sameElements(ordered, ends) ? ends : ordered;
}
