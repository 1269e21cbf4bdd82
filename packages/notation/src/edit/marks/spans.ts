// Writing a spanner's two ends into the measures: on which pieces, in which lane and in which order.
import {
  canAnchor,
  carrierAt,
  changeEnds,
  comparePositions,
  LIMITS,
  momentOfEnd,
  patched,
  Refusal,
  removeAnchor,
  spannerRule,
  type Anchor,
  type Measure,
  type Placement,
  type Position,
  type Spanner,
  type SpannerEnd,
  type SpannerKind,
} from '../../model';
import { MARKS_TEXT } from '../../strings/marks';
import type { Point } from './moments';
import { spannersAcross } from './spannerSearch';
import { carrierPieces, withItsGraces } from './target';

type Measures = readonly Measure[];

/** Without an offset, it runs from the onset of `start` to the end of `stop`. */
export interface Span {
  readonly kind: SpannerKind;
  readonly start: Point;
  readonly stop: Point;
  readonly placement?: Placement;
}

export function spanOf({ start, stop }: Spanner): Span {
  const pointOf = ({ at, end: { offset } }: Anchor): Point => ({ at, offset });
  return { kind: start.end.kind, start: pointOf(start), stop: pointOf(stop), placement: start.end.placement };
}

function putAnchor(measures: Measure[], { at, end }: Anchor): void {
  changeEnds(measures, at, (ends) => {
    const moment = momentOfEnd(end);
    const index = moment < 0 ? 0 : ends.findLastIndex((own) => momentOfEnd(own) <= moment) + 1;
    return [...ends.slice(0, index), end, ...ends.slice(index)];
  });
}

export function takeSpanner(measures: Measure[], { start, stop }: Spanner): void {
  removeAnchor(measures, start);
  removeAnchor(measures, stop);
}

export const runsForward = ({ start, stop }: Span): boolean =>
  (comparePositions(stop.at, start.at) || (stop.offset ?? Infinity) - (start.offset ?? 0)) > 0;

const standsAt = ({ at, end }: Anchor, point: Point): boolean =>
  comparePositions(at, point.at) === 0 && end.offset === point.offset;

export function requireAnchor(measures: Measures, at: Position, kind: SpannerKind): void {
  if (!canAnchor(carrierAt(measures, at)!, kind)) throw new Refusal(MARKS_TEXT.needsNote);
}

/** Puts the ends on the pieces that hold them. An octave line takes in its notes' grace notes. */
export function settled(measures: Measures, span: Span): Span {
  const { kind, start, stop } = span;
  const { onOneEvent, octaves } = spannerRule(kind);
  for (const { at } of [start, stop]) requireAnchor(measures, at, kind);
  const pieces = carrierPieces(measures, stop.at);
  if (!onOneEvent && pieces.some((piece) => comparePositions(piece, start.at) === 0)) {
    throw new Refusal(MARKS_TEXT.needsTwoNotes);
  }
  const last = octaves ? withItsGraces(measures, stop.at)[1] : pieces.at(-1)!;
  const result = {
    ...span,
    start: octaves ? { at: withItsGraces(measures, start.at)[0] } : start,
    stop: stop.offset === undefined ? { at: last } : stop,
  };
  if (!runsForward(result)) throw new Refusal(MARKS_TEXT.endBeforeStart);
  return result;
}

/** One slur may start where another stops, in the same lane. */
function freeLane(others: readonly Spanner[], { kind, start, stop }: Span): number {
  const onlyMeets = (other: Spanner): boolean =>
    !spannerRule(kind).onOneEvent &&
    (comparePositions(other.stop.at, start.at) === 0 || comparePositions(other.start.at, stop.at) === 0);
  const taken = others.filter((other) => other.start.end.kind === kind && !onlyMeets(other));
  let lane = 1;
  while (taken.some((other) => other.start.end.lane === lane)) lane++;
  if (lane > LIMITS.spannerLane.max) throw new Refusal(MARKS_TEXT.tooManyLanes);
  return lane;
}

/** In an edit's own copy of the measures. It replaces its double, and an octave line those that it overlaps. */
export function putSpanner(measures: Measure[], wanted: Span): Spanner {
  const span = settled(measures, wanted);
  const { kind, start, stop, placement } = span;
  const isOctaveLine = (own: SpannerKind): boolean => spannerRule(own).octaves !== undefined;
  const isReplaced = (other: Spanner): boolean =>
    isOctaveLine(kind)
      ? isOctaveLine(other.start.end.kind)
      : other.start.end.kind === kind && standsAt(other.start, start) && standsAt(other.stop, stop);
  const others = spannersAcross(measures, start.at, stop.at);
  for (const other of others.filter(isReplaced)) takeSpanner(measures, other);
  const lane = freeLane(
    others.filter((other) => !isReplaced(other)),
    span,
  );
  const first = {
    offset: start.offset || undefined,
    placement: placement === 'above' ? placement : undefined,
  };
  const spanner: Spanner = {
    start: { at: start.at, end: patched<SpannerEnd>({ kind, edge: 'start', lane }, first) },
    stop: { at: stop.at, end: patched<SpannerEnd>({ kind, edge: 'stop', lane }, { offset: stop.offset }) },
  };
  putAnchor(measures, spanner.start);
  putAnchor(measures, spanner.stop);
  return spanner;
}
