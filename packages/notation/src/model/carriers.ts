// Reading and rewriting whatever can have marks: notes, rests and grace notes, in the order that they are played.
import { patched, sameElements } from './patch';
import { eventAt, type Position } from './position';
import type { Carrier, Grace, Measure, Note, ScoreEvent } from './score';

export type PlaceInMeasure = Omit<Position, 'measure'>;

export interface PlacedCarrier {
  readonly carrier: Carrier;
  readonly place: PlaceInMeasure;
}

export function graceOf({ gracesBefore, gracesAfter }: Note, grace: number): Grace | undefined {
  return grace < 0 ? gracesBefore?.at(grace) : gracesAfter?.[grace - 1];
}

export function carrierAt(measures: readonly Measure[], at: Position): Carrier | undefined {
  const event = eventAt(measures, at);
  if (at.grace === undefined) return event?.kind === 'slot' ? undefined : event;
  return event?.kind === 'note' ? graceOf(event, at.grace) : undefined;
}

type Change = <Changed extends Carrier>(carrier: Changed, place: PlaceInMeasure) => Changed;

function mapList<Element>(
  list: readonly Element[],
  change: (element: Element, index: number) => Element,
): readonly Element[] {
  const changed = list.map(change);
  return sameElements(changed, list) ? list : changed;
}

function mapEvent<Event extends ScoreEvent>(event: Event, place: PlaceInMeasure, change: Change): Event {
  if (event.kind === 'slot') return event;
  const { gracesBefore: before, gracesAfter: after } = event as Note;
  if (!before && !after) return change(event as Carrier, place) as Event;
  const mapGraces = (graces: readonly Grace[], first: number): readonly Grace[] =>
    mapList(graces, (grace, index) => change(grace, { ...place, grace: first + index }));
  const gracesBefore = before && mapGraces(before, -before.length);
  const note = change(event as Note, place);
  const gracesAfter = after && mapGraces(after, 1);
  // A change to the note may have replaced its grace notes, and then stands.
  return patched(note, {
    ...(note.gracesBefore === before && { gracesBefore }),
    ...(note.gracesAfter === after && { gracesAfter }),
  }) as Event;
}

/** Whatever `change` returns as it came is shared with the original, and so is a measure without a change. */
export function mapCarriers(measure: Measure, change: Change): Measure {
  const items = mapList(measure.items, (event, item) => {
    if (event.kind !== 'tuplet') return mapEvent(event, { item }, change);
    const members = mapList(event.members, (inner, member) => mapEvent(inner, { item, member }, change));
    return patched(event, { members });
  });
  return patched(measure, { items });
}

export function placedCarriers(measure: Measure): PlacedCarrier[] {
  const placed: PlacedCarrier[] = [];
  function add(event: ScoreEvent, place: PlaceInMeasure): void {
    if (event.kind === 'slot') return;
    const { gracesBefore: before, gracesAfter: after } = event as Note;
    before?.forEach((carrier, index) =>
      placed.push({ carrier, place: { ...place, grace: index - before.length } }),
    );
    placed.push({ carrier: event, place });
    after?.forEach((carrier, index) => placed.push({ carrier, place: { ...place, grace: index + 1 } }));
  }
  measure.items.forEach((event, item) => {
    if (event.kind !== 'tuplet') add(event, { item });
    else event.members.forEach((inner, member) => add(inner, { item, member }));
  });
  return placed;
}

/** It builds nothing, so it suits a pass over a whole score. */
export function someCarrier({ items }: Measure, test: (carrier: Carrier) => boolean): boolean {
  for (const item of items) {
    if (item.kind === 'tuplet' ? item.members.some((own) => someInEvent(own, test)) : someInEvent(item, test))
      return true;
  }
  return false;
}

function someInEvent(event: ScoreEvent, test: (carrier: Carrier) => boolean): boolean {
  if (event.kind === 'slot') return false;
  const { gracesBefore, gracesAfter } = event as Note;
  return test(event) || !!gracesBefore?.some(test) || !!gracesAfter?.some(test);
}

export function samePlace(a: PlaceInMeasure, b: PlaceInMeasure): boolean {
  return a.item === b.item && a.member === b.member && a.grace === b.grace;
}

/** Rewrites one carrier in an edit's own copy of the measures. */
export function changeCarrier(
  measures: Measure[],
  at: Position,
  change: (carrier: Carrier) => Carrier,
): void {
  measures[at.measure] = mapCarriers(measures[at.measure]!, (carrier, place) =>
    samePlace(place, at) ? (change(carrier) as typeof carrier) : carrier,
  );
}
