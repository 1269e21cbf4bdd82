// Walking from event to event, and rewriting events in an edit's own copy of the measures.
import {
  eventAt,
  filledTicks,
  isSplit,
  patched,
  type Item,
  type Measure,
  type Member,
  type Note,
  type Patch,
  type Position,
  type ScoreEvent,
} from '../model';

type Measures = readonly Measure[];
export type Direction = 1 | -1;

/** The positions of a measure's events, with tuplets opened up. */
export function eventPositions(measures: Measures, measure: number): Position[] {
  return measures[measure]!.items.flatMap((event, item): Position[] =>
    event.kind === 'tuplet'
      ? event.members.map((_, member) => ({ measure, item, member }))
      : [{ measure, item }],
  );
}

function enter(measures: Measures, measure: number, item: number, from: Direction): Position | undefined {
  const found = measures[measure]?.items[item];
  if (found?.kind !== 'tuplet') return found && { measure, item };
  return { measure, item, member: from === 1 ? 0 : found.members.length - 1 };
}

function edgeOf(measures: Measures, measure: number, from: Direction): Position | undefined {
  return enter(measures, measure, from === 1 ? 0 : (measures[measure]?.items.length ?? 0) - 1, from);
}

/** The event next to `at`, across one barline at most. From a caret, −1 gives the event before it. */
export function adjacentEvent(measures: Measures, at: Position, direction: Direction): Position | undefined {
  if (at.member !== undefined) {
    const sibling = { measure: at.measure, item: at.item, member: at.member + direction };
    if (eventAt(measures, sibling)) return sibling;
  }
  return (
    enter(measures, at.measure, at.item + direction, direction) ??
    edgeOf(measures, at.measure + direction, direction)
  );
}

export interface FoundNote {
  readonly at: Position;
  readonly note: Note;
}

/** The nearest note on one side of `from` that `accepts`, past rests and empty measures. */
export function findNote(
  measures: Measures,
  from: Position,
  direction: Direction,
  accepts: (note: Note) => boolean = () => true,
): FoundNote | undefined {
  for (let at: Position | undefined = from; at;) {
    let measure: number = at.measure + direction;
    at = adjacentEvent(measures, at, direction);
    while (!at && measures[(measure += direction)]) at = edgeOf(measures, measure, direction);
    const note = at && eventAt(measures, at);
    if (at && note?.kind === 'note' && accepts(note)) return { at, note };
  }
  return undefined;
}

/** The events joined to the one at `at`, in order; `joinsNext` says whether an event is joined to its follower. */
export function chainAt(
  measures: Measures,
  at: Position,
  joinsNext: (event: ScoreEvent | undefined) => boolean,
): Position[] {
  const { measure, item, member } = at;
  const chain: Position[] = [member === undefined ? { measure, item } : { measure, item, member }];
  for (;;) {
    const before = adjacentEvent(measures, chain[0]!, -1);
    if (!before || !joinsNext(eventAt(measures, before))) break;
    chain.unshift(before);
  }
  for (;;) {
    const last = chain.at(-1)!;
    const after = joinsNext(eventAt(measures, last)) && adjacentEvent(measures, last, 1);
    if (!after) return chain;
    chain.push(after);
  }
}

/** The pieces that barlines have cut one note or rest into. */
export function piecesAt(measures: Measures, at: Position): Position[] {
  return chainAt(measures, at, isSplit);
}

export function spliceItems(measures: Measure[], at: Position, removed: number, ...added: Item[]): void {
  const measure = measures[at.measure]!;
  const items = measure.items.slice();
  items.splice(at.item, removed, ...added);
  measures[at.measure] = { ...measure, items };
}

export function putEvent(measures: Measure[], at: Position, event: ScoreEvent): void {
  if (event === eventAt(measures, at)) return;
  const item = measures[at.measure]!.items[at.item]!;
  if (item.kind !== 'tuplet') return spliceItems(measures, at, 1, event as Item);
  const members = item.members.map((old, member) => (member === at.member ? (event as Member) : old));
  spliceItems(measures, at, 1, { ...item, members });
}

export type EventPatch = Patch<Omit<Note, 'kind'> & { kind: 'note' | 'rest'; split: true }>;

export function patchEvent(measures: Measure[], at: Position, changes: EventPatch): void {
  putEvent(measures, at, patched(eventAt(measures, at)!, changes as Patch<ScoreEvent>));
}

export function isMeasureOfRest(measure: Measure | undefined): boolean {
  return measure?.items[0]?.kind === 'measureRest';
}

/** Whether the measure has notes or rests with lengths of their own. */
export function holdsEvents(measure: Measure | undefined): boolean {
  return measure !== undefined && measure.items.length > 0 && !isMeasureOfRest(measure);
}

/** The time from the start of its measure to the item. */
export function onsetOf(measure: Measure, item: number): number {
  return filledTicks({ ...measure, items: measure.items.slice(0, item) });
}
