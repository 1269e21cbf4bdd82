// Pairs the ends of slurs, hairpins and lines, gives each pair a lane, and writes the ends on their events.
import {
  canAnchor,
  endsInOrder,
  LIMITS,
  spannerRule,
  type SpannerEnd,
  type SpannerKind,
} from '../../../model';
import { isReduced } from '../losses';
import { BORROWED } from '../sourceMeasure';
import type { FoundEnd } from './directions';
import type { Spot } from './spots';

/** `spot` is an index, and `turn` orders the ends of one event. */
interface Anchor extends FoundEnd {
  readonly spot: number;
  readonly turn: number;
}

interface Pair {
  readonly kind: SpannerKind;
  readonly start: Anchor;
  readonly stop: Anchor;
  lane?: number;
}

/** Some programs number a slur inside another alike. A start that is older than this has lost its stop instead. */
const MEASURES_OF_AN_OUTER_SPANNER = 4;

/** The ends that a note has. Its stops go on its last piece, unless the next spanner starts from it. */
function endsOfNote({ source, isFirst, isLast }: Spot): FoundEnd[] {
  const ends = source?.ends ?? [];
  const isEarly = (pair: string): boolean => ends.some((end) => end.starts && end.pair === pair);
  // A trill's line runs to the end of its last note, while a slur stops on its last note's attack.
  const timeOf = (pair: string): number => (!isEarly(pair) && pair.startsWith('wavy-line') ? Infinity : 0);
  return ends
    .filter(({ pair }) => (isEarly(pair) ? isFirst : isLast))
    .map((end) => ({ end, time: timeOf(end.pair) }));
}

function pairEnds(spots: readonly Spot[], found: ReadonlyMap<Spot, FoundEnd[]>): Pair[] {
  const pairs: Pair[] = [];
  const open = new Map<string, Anchor[]>();
  /** By `pair`, a stop that found nothing open. */
  const early = new Map<string, Anchor>();
  let turn = 0;

  function closeAlone(start: Anchor): void {
    const kind = start.end.starts!;
    const { onOneEvent, octaves } = spannerRule(kind);
    spots[start.spot]!.losses.add(onOneEvent ? 'looseLine' : 'slur');
    if (onOneEvent && !octaves)
      pairs.push({ kind, start, stop: { ...start, offset: undefined, turn: start.turn + 0.5 } });
  }

  function take(one: FoundEnd, spot: number): void {
    const { pair, starts } = one.end;
    const anchor = { ...one, spot, turn: turn++ };
    const started = open.get(pair) ?? [];
    const isStale = (start: Anchor): boolean =>
      spots[spot]!.measure - spots[start.spot]!.measure > MEASURES_OF_AN_OUTER_SPANNER;
    // MuseScore writes a line of no length with its stop first. Left open, it would run on to another's stop.
    const stop = early.get(pair);
    early.delete(pair);
    if (starts && stop?.time === Infinity && stop.spot === spot - 1 && one.time === 0) closeAlone(anchor);
    else if (starts) {
      while (started[0] && (started.length >= LIMITS.spannerLane.max || isStale(started[0])))
        closeAlone(started.shift()!);
      open.set(pair, [...started, anchor]);
    } else if (started.length > 0)
      pairs.push({ kind: started.at(-1)!.end.starts!, start: started.pop()!, stop: anchor });
    else if (!pair.startsWith(BORROWED)) {
      early.set(pair, anchor);
      spots[spot]!.losses.add(pair.startsWith('slur') ? 'slur' : 'looseLine');
    }
  }

  spots.forEach((spot, index) => {
    if (!spot.source?.ends.length && !found.has(spot)) return;
    const ends = [...endsOfNote(spot), ...(found.get(spot) ?? [])];
    // At one moment, what is open stops before anything starts.
    const closing = new Map<string, number>();
    const ranks = ends.map(({ end: { starts, pair }, time }) => {
      if (starts) return 1;
      const closed = closing.get(pair) ?? 0;
      closing.set(pair, closed + 1);
      return time > 0 || closed < (open.get(pair)?.length ?? 0) ? 0 : 2;
    });
    const order = ends
      .map((_, place) => place)
      .sort((a, b) => ends[a]!.time - ends[b]!.time || ranks[a]! - ranks[b]!);
    for (const place of order) take(ends[place]!, index);
  });
  for (const started of open.values()) started.forEach(closeAlone);
  return pairs;
}

/** Moves the ends to where the kind allows them. Undefined if nothing is left between them. */
function anchored({ kind, start, stop }: Pair, spots: readonly Spot[]): Pair | undefined {
  const { onOneEvent, octaves } = spannerRule(kind);
  let [first, last] = [start.spot, stop.spot];
  if (octaves && start.time === Infinity) first++;
  if (octaves && stop.offset === 0) last--;
  while (first <= last && !canAnchor(spots[first]!.event, kind)) first++;
  while (first <= last && !canAnchor(spots[last]!.event, kind)) last--;
  const isLost = first > last || (first === last && !onOneEvent);
  if (isLost || (!octaves && (first > start.spot || last < stop.spot))) {
    spots[start.spot]!.losses.add(onOneEvent ? 'looseLine' : 'slur');
  }
  if (isLost) return undefined;
  const hasNoLength = octaves || (first === last && (stop.offset ?? Infinity) <= (start.offset ?? 0));
  return {
    kind,
    start: { ...start, spot: first },
    stop: { ...stop, spot: last, offset: hasNoLength ? undefined : stop.offset },
  };
}

/** Each note of a chord may have its own slur, and each voice its own hairpin. One line needs one. */
function withoutTwins(pairs: readonly Pair[], spots: readonly Spot[]): Pair[] {
  const keyOf = ({ kind, start, stop }: Pair): string =>
    isReduced(spots[start.spot]!.losses)
      ? [kind, start.spot, start.offset, stop.spot, stop.offset].join()
      : String(start.turn);
  return [...new Map(pairs.map((pair) => [keyOf(pair), pair])).values()];
}

export function addSpanners(spots: readonly Spot[], found: ReadonlyMap<Spot, FoundEnd[]>): void {
  const pairs = withoutTwins(
    pairEnds(spots, found).flatMap((pair) => anchored(pair, spots) ?? []),
    spots,
  );
  const ends = pairs
    .flatMap((pair) => [pair.start, pair.stop].map((anchor) => ({ pair, anchor })))
    .sort((a, b) => a.anchor.spot - b.anchor.spot || a.anchor.turn - b.anchor.turn);
  const running = new Set<Pair>();
  for (const { pair, anchor } of ends) {
    const { kind } = pair;
    const { event, losses } = spots[anchor.spot]!;
    const edge = anchor === pair.start ? 'start' : 'stop';
    if (edge === 'start') {
      const others = [...running];
      let lane = 1;
      while (others.some((other) => other.kind === kind && other.lane === lane)) lane++;
      const overlapsOctaveLine =
        spannerRule(kind).octaves && others.some((other) => spannerRule(other.kind).octaves);
      if (overlapsOctaveLine || lane > LIMITS.spannerLane.max) {
        losses.add(overlapsOctaveLine ? 'octaveLine' : 'looseLine');
        continue;
      }
      pair.lane = lane;
      running.add(pair);
    } else if (!running.delete(pair)) continue;
    const { offset } = anchor;
    const placement = edge === 'start' && anchor.end.placement;
    const end: SpannerEnd = {
      kind,
      edge,
      lane: pair.lane!,
      ...(offset !== undefined && { offset }),
      ...(placement && { placement }),
    };
    event.spannerEnds = [...(event.spannerEnds ?? []), end];
  }
  for (const { event } of spots) if (event.spannerEnds) event.spannerEnds = endsInOrder(event.spannerEnds);
}
