// What must outlive an event that goes: spanners over it, and a change of clef ahead of it.
import {
  changeCarrier,
  comparePositions,
  excludes,
  markList,
  placedCarriers,
  retreatSpanners,
  type Carrier,
  type Mark,
  type Measure,
  type Position,
} from '../model';

export const isClefMark = ({ kind }: Mark): boolean => kind === 'clef' || kind === 'shelvedClef';

const setsSameClef = (a: Mark, b: Mark): boolean =>
  a.kind === 'shelvedClef' && b.kind === 'shelvedClef' ? a.instrumentId === b.instrumentId : excludes(a, b);

/** The carrier with the clefs of `earlier` carriers, except where it or a later one of them changes clef again. */
export function withClefsOf<Heir extends Carrier>(heir: Heir, earlier: readonly Carrier[]): Heir {
  const clefs = earlier.flatMap(({ marks = [] }) => marks.filter(isClefMark));
  if (clefs.length === 0) return heir;
  const marks = [...(heir.marks ?? [])];
  for (const clef of clefs.reverse()) if (!marks.some((own) => setsSameClef(own, clef))) marks.push(clef);
  return { ...heir, marks: markList(marks) };
}

/** Call before the events from `first` to `last` are deleted. */
export function vacate(measures: Measure[], first: Position, last: Position): void {
  retreatSpanners(measures, first, last, 'deleted');
  const going: Carrier[] = [];
  for (let measure = first.measure; measure < measures.length; measure++) {
    for (const { carrier, place } of placedCarriers(measures[measure]!)) {
      const event = { measure, item: place.item, member: place.member };
      if (comparePositions(event, last) > 0) {
        return changeCarrier(measures, { measure, ...place }, (heir) => withClefsOf(heir, going));
      }
      if (comparePositions(event, first) >= 0) going.push(carrier);
    }
    if (measure >= last.measure && !going.some(({ marks }) => marks?.some(isClefMark))) return;
  }
}
