// Finding the spanners that lie over a note or a passage.
import {
  comparePositions,
  partnerOf,
  sameSpanner,
  spannerEndsIn,
  type Measure,
  type PlacedEnd,
  type Position,
  type Spanner,
  type SpannerEnd,
  type SpannerKind,
} from '../../model';
import { carrierPieces, withItsGraces } from './target';

type Measures = readonly Measure[];

/** Removes the start that `stop` pairs with, and tells whether it was there. */
function takeStart(starts: SpannerEnd[], stop: SpannerEnd): boolean {
  const index = starts.findIndex((start) => sameSpanner(start, stop));
  if (index >= 0) starts.splice(index, 1);
  return index >= 0;
}

const crossingByItems = new WeakMap<Measure['items'], readonly PlacedEnd[]>();

/** The ends whose partners are in other measures. Most measures have none, which keeps a long search quick. */
function crossingEnds(measure: Measure): readonly PlacedEnd[] {
  let crossing = crossingByItems.get(measure.items);
  if (!crossing) {
    crossing = spannerEndsIn(measure).filter(({ end }, index, all) => {
      const others = end.edge === 'start' ? all.slice(index + 1) : all.slice(0, index);
      return !others.some((other) => sameSpanner(other.end, end));
    });
    crossingByItems.set(measure.items, crossing);
  }
  return crossing;
}

/**
 * Those that touch anything from `first` to `last`, innermost first. They are found by their stops, so the end of
 * the music, where copying goes on, costs nothing. `reach` limits how many measures further on a stop is sought.
 */
export function spannersAcross(
  measures: Measures,
  first: Position,
  last: Position,
  reach = Infinity,
): Spanner[] {
  const found: Spanner[] = [];
  const later: SpannerEnd[] = [];
  for (let measure = first.measure; measures[measure] && measure <= last.measure + reach; measure++) {
    const isBeyond = measure > last.measure;
    for (const { end, place } of (isBeyond ? crossingEnds : spannerEndsIn)(measures[measure]!)) {
      if (end.edge === 'start') {
        if (isBeyond || comparePositions({ measure, ...place }, last) > 0) later.push(end);
      } else if (!takeStart(later, end)) {
        const stop = { end, at: { measure, ...place } };
        if (comparePositions(stop.at, first) >= 0) found.push({ start: partnerOf(measures, stop)!, stop });
      }
    }
  }
  return found.sort((a, b) => comparePositions(b.start.at, a.start.at));
}

/** Those over a note, its grace notes included. */
export function spannersOver(measures: Measures, at: Position): Spanner[] {
  return spannersAcross(measures, ...withItsGraces(measures, at));
}

/** The keys ask after every edit, so the search has a bound. A longer line is still in its note's list. */
const KEY_REACH = 64;

/** The innermost one of a kind that starts on a note or runs on over it. One that only ends there leaves it free. */
export function spannerFrom(measures: Measures, at: Position, kind: SpannerKind): Spanner | undefined {
  const pieces = carrierPieces(measures, at);
  const [first, last] = [pieces[0]!, pieces.at(-1)!];
  return spannersAcross(measures, first, last, KEY_REACH).find(
    ({ start, stop }) =>
      start.end.kind === kind &&
      (comparePositions(start.at, first) >= 0 || comparePositions(stop.at, last) > 0),
  );
}
