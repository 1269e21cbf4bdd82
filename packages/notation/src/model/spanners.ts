// Pairs, retreats and repairs every spanner. Its ends stay on events, so whatever is cached by measure holds.
import { changeCarrier, mapCarriers, placedCarriers, samePlace, type PlaceInMeasure } from './carriers';
import { nonEmpty } from './marks';
import { patched } from './patch';
import { comparePositions, type Position } from './position';
import type { Carrier, Item, Marked, Measure, Member } from './score';
import { endsInOrder, spannerRule, type SpannerEnd, type SpannerKind } from './spannerKinds';

export interface PlacedEnd {
  readonly end: SpannerEnd;
  readonly place: PlaceInMeasure;
}

export interface Anchor {
  readonly end: SpannerEnd;
  readonly at: Position;
}

export interface Spanner {
  readonly start: Anchor;
  readonly stop: Anchor;
}

export function sameSpanner(a: SpannerEnd, b: SpannerEnd): boolean {
  return a.kind === b.kind && a.lane === b.lane;
}

const endsByItems = new WeakMap<Measure['items'], readonly PlacedEnd[]>();

const NO_ENDS: readonly PlacedEnd[] = [];

const holdsEnds = (event: object): boolean => 'spannerEnds' in event;

function holdsEndsWithin(item: Item | Member): boolean {
  if (item.kind === 'tuplet') return item.members.some((own) => holdsEnds(own) || holdsEndsWithin(own));
  return item.kind === 'note' && !!(item.gracesBefore?.some(holdsEnds) || item.gracesAfter?.some(holdsEnds));
}

function collectEnds(measure: Measure): readonly PlacedEnd[] {
  const ends: PlacedEnd[] = [];
  const collect = (carrier: Marked, place: PlaceInMeasure): void =>
    carrier.spannerEnds?.forEach((end) => ends.push({ end, place }));
  // Opening a score comes here for every measure, and few need the whole walk.
  if (measure.items.some(holdsEndsWithin)) {
    for (const { carrier, place } of placedCarriers(measure)) collect(carrier, place);
  } else measure.items.forEach((event, item) => holdsEnds(event) && collect(event as Marked, { item }));
  return ends.length > 0 ? ends : NO_ENDS;
}

/** In the order that they happen. */
export function spannerEndsIn(measure: Measure): readonly PlacedEnd[] {
  let ends = endsByItems.get(measure.items);
  if (!ends) endsByItems.set(measure.items, (ends = collectEnds(measure)));
  return ends;
}

function anchorsIn(measures: readonly Measure[], measure: number): Anchor[] {
  return spannerEndsIn(measures[measure]!).map(({ end, place }) => ({ end, at: { measure, ...place } }));
}

/** The starts that are still open after `ends`. */
export function openThrough(open: readonly SpannerEnd[], ends: readonly PlacedEnd[]): readonly SpannerEnd[] {
  for (const { end } of ends) {
    open = end.edge === 'start' ? [...open, end] : open.filter((start) => !sameSpanner(start, end));
  }
  return open;
}

/** The starts that run on past a measure, given those that ran into it. */
export function openAfter(open: readonly SpannerEnd[], measure: Measure): readonly SpannerEnd[] {
  return openThrough(open, spannerEndsIn(measure));
}

function pair(measures: readonly Measure[]): { spanners: Spanner[]; loose: Anchor[] } {
  const spanners: Spanner[] = [];
  const loose: Anchor[] = [];
  const open: Anchor[] = [];
  for (let measure = 0; measure < measures.length; measure++) {
    for (const anchor of anchorsIn(measures, measure)) {
      const started = open.findIndex(({ end }) => sameSpanner(end, anchor.end));
      const isStart = anchor.end.edge === 'start';
      if (isStart && started < 0) open.push(anchor);
      else if (!isStart && started >= 0) spanners.push({ start: open.splice(started, 1)[0]!, stop: anchor });
      else loose.push(anchor);
    }
  }
  return { spanners, loose: [...loose, ...open] };
}

/** In the order of their stops. */
export function spannersOf(measures: readonly Measure[]): Spanner[] {
  return pair(measures).spanners;
}

const isAnchor = (a: Anchor, b: Anchor): boolean => a.end === b.end && samePlace(a.at, b.at);

/** The spanner's other end. The search costs no more than the spanner is long. */
export function partnerOf(measures: readonly Measure[], anchor: Anchor): Anchor | undefined {
  const direction = anchor.end.edge === 'start' ? 1 : -1;
  for (let measure = anchor.at.measure; measures[measure]; measure += direction) {
    const anchors = anchorsIn(measures, measure);
    if (direction < 0) anchors.reverse();
    const from = measure === anchor.at.measure ? anchors.findIndex((own) => isAnchor(own, anchor)) + 1 : 0;
    const partner = anchors.slice(from).find(({ end }) => sameSpanner(end, anchor.end));
    if (partner) return partner;
  }
  return undefined;
}

export function changeEnds(
  measures: Measure[],
  at: Position,
  change: (ends: readonly SpannerEnd[]) => readonly SpannerEnd[],
): void {
  changeCarrier(measures, at, (carrier) =>
    patched(carrier, { spannerEnds: nonEmpty(endsInOrder(change(carrier.spannerEnds ?? []))) }),
  );
}

export function removeAnchor(measures: Measure[], { at, end }: Anchor): void {
  changeEnds(measures, at, (ends) => ends.filter((other) => other !== end));
}

/** Drops each stop without a start, each start in a lane that is taken, and each start that nothing stops. */
export function repairSpanners(measures: Measure[]): void {
  for (const anchor of pair(measures).loose) removeAnchor(measures, anchor);
}

/** Files list the ends on one event in any order. */
export function withEndsInOrder(measure: Measure): Measure {
  const ends = spannerEndsIn(measure);
  if (!ends.some(({ place }, index) => index > 0 && samePlace(place, ends[index - 1]!.place))) return measure;
  return mapCarriers(measure, (carrier) =>
    carrier.spannerEnds
      ? (patched<Carrier>(carrier, { spannerEnds: endsInOrder(carrier.spannerEnds) }) as typeof carrier)
      : carrier,
  );
}

export function canAnchor(carrier: Carrier, kind: SpannerKind): boolean {
  return spannerRule(kind).onRest || carrier.kind === 'note' || carrier.kind === 'grace';
}

/** Moves an end towards its partner, to the nearest carrier that `stays`. */
function retreat(measures: Measure[], anchor: Anchor, stays: (at: Position) => boolean): void {
  const partner = partnerOf(measures, anchor);
  removeAnchor(measures, anchor);
  if (!partner) return;
  const direction = anchor.end.edge === 'start' ? 1 : -1;
  const end = patched(anchor.end, { offset: undefined });
  for (let measure = anchor.at.measure; measure !== partner.at.measure + direction; measure += direction) {
    const carriers = placedCarriers(measures[measure]!);
    for (const { carrier, place } of direction > 0 ? carriers : carriers.reverse()) {
      const at = { measure, ...place };
      const toPartner = direction * comparePositions(partner.at, at);
      const isBetween = direction * comparePositions(at, anchor.at) > 0 && toPartner >= 0;
      if (!isBetween || !stays(at) || !canAnchor(carrier, end.kind)) continue;
      if (toPartner > 0)
        return changeEnds(measures, at, (ends) => (direction > 0 ? [...ends, end] : [end, ...ends]));
      if (!spannerRule(end.kind).onOneEvent) break;
      // A stop at the onset would leave the spanner no length.
      const kept = partner.end.offset === 0 ? patched(partner.end, { offset: undefined }) : partner.end;
      const both = direction > 0 ? [end, kept] : [kept, end];
      return changeEnds(measures, at, (ends) => ends.flatMap((own) => (own === partner.end ? both : own)));
    }
  }
  removeAnchor(measures, partner);
}

/**
 * Call before the carriers from `first` to `last` go, or become rests. Each end that they cannot keep retreats
 * to the nearest carrier under its spanner, and the spanner goes when too little of it is left. A position
 * without `grace` takes in its note's grace notes.
 */
export function retreatSpanners(
  measures: Measure[],
  first: Position,
  last: Position,
  fate: 'deleted' | 'rests',
): void {
  const [from, through] = [
    { grace: -Infinity, ...first },
    { grace: Infinity, ...last },
  ];
  const stays = (at: Position): boolean =>
    comparePositions(at, from) < 0 || comparePositions(at, through) > 0;
  const goes = ({ at, end }: Anchor): boolean =>
    !stays(at) && (fate === 'deleted' || at.grace !== undefined || !spannerRule(end.kind).onRest);
  for (let measure = first.measure; measure <= last.measure; measure++) {
    for (let anchor; (anchor = anchorsIn(measures, measure).find(goes));) {
      const { end } = anchor;
      retreat(measures, anchor, (at) => !goes({ at, end }));
    }
  }
}
