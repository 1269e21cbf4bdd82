// Finding the spanners that lie over a note or a passage.
import {
  anchorsIn,
  comparePositions,
  partnerOf,
  sameSpanner,
  spannerEndsIn,
  type Measure,
  type Position,
  type Spanner,
  type SpannerEnd,
  type SpannerKind,
} from '../../model';
import { carrierPieces, withItsGraces } from './target';

type Measures = readonly Measure[];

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
  let later: SpannerEnd[] = [];
  for (let measure = first.measure; measures[measure] && measure <= last.measure + reach; measure++) {
    if (spannerEndsIn(measures[measure]!).length === 0) continue;
    for (const anchor of anchorsIn(measures, measure)) {
      const { end, at } = anchor;
      if (end.edge === 'start') {
        if (comparePositions(at, last) > 0) later.push(end);
      } else if (later.some((start) => sameSpanner(start, end))) {
        later = later.filter((start) => !sameSpanner(start, end));
      } else if (comparePositions(at, first) >= 0) {
        found.push({ start: partnerOf(measures, anchor)!, stop: anchor });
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
