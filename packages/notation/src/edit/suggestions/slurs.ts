// The model's slurs, as they fall on the finished measure. One that the user has opened ends where the model's does.
import {
  comparePositions,
  carrierAt,
  mapCarriers,
  nonEmpty,
  patched,
  samePlace,
  spannerEndsIn,
  type Carrier,
  type Measure,
  type PlaceInMeasure,
  type Position,
  type SpannerEnd,
} from '../../model';
import type { OpenLine } from '../marks';

export interface SuggestedSlur {
  readonly from: Position | OpenLine;
  /** Without it, the slur runs over the barline and is left open. */
  readonly to: Position | undefined;
}

interface ModelSlur {
  from?: PlaceInMeasure;
  to?: PlaceInMeasure;
}

export const isOpenLine = (from: Position | OpenLine): from is OpenLine => 'line' in from;

/** The measure with no spanner ends but those of `slurs`, of which one may lack its partner. */
export function withOnlySlurs(finished: Measure, slurs: readonly SuggestedSlur[]): Measure {
  return mapCarriers(finished, (carrier, place) => {
    const standsHere = (end: Position | OpenLine | undefined): boolean =>
      end !== undefined && (isOpenLine(end) ? end.from === carrier.id : samePlace(end, place));
    const ends = slurs.flatMap(({ from, to }, index): SpannerEnd[] => {
      const edge = standsHere(from) ? 'start' : standsHere(to) ? 'stop' : undefined;
      return edge ? [{ kind: 'slur', edge, lane: index + 1 }] : [];
    });
    return patched<Carrier>(carrier, { spannerEnds: nonEmpty(ends) }) as typeof carrier;
  });
}

/** Outermost first. An end in another measure is absent. */
function slursIn(model: Measure): ModelSlur[] {
  const slurs: ModelSlur[] = [];
  const byLane = new Map<number, ModelSlur>();
  for (const { end, place } of spannerEndsIn(model)) {
    if (end.kind !== 'slur') continue;
    if (end.edge === 'start') byLane.set(end.lane, slurs[slurs.push({ from: place }) - 1]!);
    else {
      const started = byLane.get(end.lane);
      byLane.delete(end.lane);
      if (started) started.to = place;
      else slurs.unshift({ to: place });
    }
  }
  return slurs;
}

/** The new notes of the `finished` measure begin at `first`. */
export function suggestedSlurs(
  finished: Measure,
  model: Measure,
  first: Position,
  open: readonly OpenLine[],
): SuggestedSlur[] {
  const at = (place?: PlaceInMeasure): Position | undefined => place && { measure: first.measure, ...place };
  const isNew = (place: Position): boolean => comparePositions(place, { ...first, grace: -Infinity }) >= 0;
  const isFree = (place: Position): boolean => {
    const carrier = carrierAt([finished], { ...place, measure: 0 });
    return (
      carrier !== undefined &&
      !carrier.spannerEnds?.some(({ kind, edge }) => kind === 'slur' && edge === 'start')
    );
  };
  const opened = open.filter(({ line }) => line === 'slur');
  return slursIn(model).flatMap((slur): SuggestedSlur[] => {
    const [from, to] = [at(slur.from), at(slur.to)];
    if (to && !isNew(to)) return [];
    if (from && isNew(from)) return [{ from, to }];
    const own = opened.shift();
    if (own) return to ? [{ from: own, to }] : [];
    return from && isFree(from) ? [{ from, to }] : [];
  });
}
