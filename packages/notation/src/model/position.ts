// Places in a score, and the events at them.
import type { NoteValue } from './duration';
import { isFull, itemTicks } from './measure';
import type { Item, Measure, Member, ScoreEvent, Tuplet } from './score';
import { drawnMemberValue, tupletCount, tupletRatio } from './tuplet';

/** An item of a measure, or a member of the tuplet that is that item. All count from 0. */
export interface Position {
  readonly measure: number;
  readonly item: number;
  readonly member?: number;
  /** One of that note's grace notes: −1 is the last before it, and 1 the first after it. */
  readonly grace?: number;
}

/**
 * Either the event at the position is selected, or the caret stands before it. A caret's `item` may be one
 * past the last, and its `measure` may be the faint extra one that follows a full last measure.
 */
export interface Cursor extends Position {
  readonly selected: boolean;
}

export function comparePositions(a: Position, b: Position): number {
  return (
    a.measure - b.measure ||
    a.item - b.item ||
    (a.member ?? -1) - (b.member ?? -1) ||
    (a.grace ?? 0) - (b.grace ?? 0)
  );
}

/** At a grace note's position, it gives the note that has it. */
export function eventAt(measures: readonly Measure[], at: Position): ScoreEvent | undefined {
  const item = measures[at.measure]?.items[at.item];
  return item?.kind === 'tuplet' ? item.members[at.member ?? -1] : item;
}

/** An event with its place and time in a measure. Inside a tuplet, times can be fractions of a tick. */
export interface PlacedEvent {
  readonly event: ScoreEvent;
  readonly item: number;
  readonly member?: number;
  readonly tuplet?: Tuplet;
  readonly onset: number;
  readonly ticks: number;
  /** The value as it is drawn. A measure rest is drawn as a whole rest. */
  readonly value: NoteValue;
}

const WHOLE: NoteValue = { base: 'whole', dots: 0 };

/** A measure's events in order, with tuplets opened up. */
export function placedEvents(measure: Measure): PlacedEvent[] {
  const placed: PlacedEvent[] = [];
  let start = 0;
  measure.items.forEach((event, item) => {
    const ticks = itemTicks(event, measure);
    if (event.kind === 'tuplet') {
      const count = tupletCount(event);
      const ratio = tupletRatio(count, event.value);
      let passed = 0;
      event.members.forEach((inner, member) => {
        const { units = 1 } = inner;
        const onset = start + (ticks * passed) / count;
        const value = drawnMemberValue(ratio, inner)!;
        placed.push({
          event: inner,
          item,
          member,
          tuplet: event,
          onset,
          ticks: (ticks * units) / count,
          value,
        });
        passed += units;
      });
    } else {
      placed.push({ event, item, onset: start, ticks, value: 'value' in event ? event.value : WHOLE });
    }
    start += ticks;
  });
  return placed;
}

export function firstEventOf(item: Item | undefined): ScoreEvent | undefined {
  return item?.kind === 'tuplet' ? item.members[0] : item;
}

export function lastEventOf(item: Item | undefined): ScoreEvent | undefined {
  return item?.kind === 'tuplet' ? item.members.at(-1) : item;
}

export function isSplit(event: Item | Member | undefined): boolean {
  return event !== undefined && 'split' in event && event.split === true;
}

/** Whether a note carries a tie, by the user's hand or because a barline cut it. */
export function tiesOnward(event: ScoreEvent | undefined): boolean {
  return event?.kind === 'note' && (event.tie === true || isSplit(event));
}

/** Whether the last note of `from` sounds on into `to`. A tie over a short measure's gap does not. */
export function tieSoundsInto(from: Measure, to: Measure): boolean {
  const last = lastEventOf(from.items.at(-1));
  const first = firstEventOf(to.items[0]);
  return (
    last?.kind === 'note' &&
    first?.kind === 'note' &&
    tiesOnward(last) &&
    last.pitch.midi === first.pitch.midi &&
    isFull(from)
  );
}
