// Which excerpt of the timeline Play plays: from the cursor on, or a chosen range.
import {
  comparePositions,
  markOf,
  measureTicks,
  placedEvents,
  type Measure,
  type PlacedEvent,
  type Position,
  type ScoreEvent,
} from '../model';
import { playingOrder } from './playingOrder';
import { momentIn, timelineOf, type Period, type PlayedMeasure } from './timeline';

/** Both ends are included. An `item` past a measure's last stands for its barline. */
export interface PlayedRange {
  readonly from: Position;
  readonly to: Position;
}

export interface Excerpt extends Period {
  readonly timeline: readonly PlayedMeasure[];
  /** The steps of the timeline in which it starts and ends. */
  readonly first: number;
  readonly last: number;
  /** The ticks from the barline to its start. */
  readonly onset: number;
}

type IsHeard = (event: ScoreEvent) => boolean;

const TOP: Position = { measure: 0, item: 0 };

export const sounds: IsHeard = (event) => event.kind === 'note' && !markOf(event, 'cue');

function holds({ items }: Measure, isHeard: IsHeard): boolean {
  return items.some((item) => (item.kind === 'tuplet' ? item.members.some(isHeard) : isHeard(item)));
}

function eventsFrom(measure: Measure, from: Position): PlacedEvent[] {
  return placedEvents(measure).filter(
    ({ item, member }) => comparePositions({ ...from, item, member }, from) >= 0,
  );
}

function startingAt(
  measures: readonly Measure[],
  order: readonly number[],
  from: Position,
  isHeard: IsHeard,
): Excerpt | undefined {
  const measure = measures[from.measure];
  if (!measure) return undefined;
  // A measure that the marks never reach can still be checked by ear, straight through.
  const timeline = timelineOf(measures, order.includes(from.measure) ? order : [...measures.keys()]);
  const first = timeline.findIndex(({ index }) => index === from.measure);
  const last = timeline.findLastIndex((played) => holds(played.measure, isHeard));
  const ahead = eventsFrom(measure, from);
  if (last <= first && !ahead.some(({ event }) => isHeard(event))) return undefined;

  const isCaretAtEnd = ahead.length === 0 && measure.items.length > 0;
  const onset = isCaretAtEnd ? measureTicks(measure) : (ahead[0]?.onset ?? 0);
  return { timeline, first, last, onset, start: momentIn(timeline[first]!, onset), end: timeline[last]!.end };
}

/**
 * To the last measure that has a note or, with a click, a rest. With none after the cursor, which is where
 * entry leaves it, it starts at the top.
 */
export function excerptFrom(
  measures: readonly Measure[],
  cursor: Position,
  clicks: boolean,
): Excerpt | undefined {
  const order = playingOrder(measures);
  const isHeard = clicks ? () => true : sounds;
  return startingAt(measures, order, cursor, isHeard) ?? startingAt(measures, order, TOP, isHeard);
}

/** As it is written, without repeats or jumps. */
export function excerptOver(measures: readonly Measure[], { from, to }: PlayedRange): Excerpt | undefined {
  const timeline = timelineOf(measures, [...measures.keys()]);
  const [first, last] = [from.measure, Math.min(to.measure, measures.length - 1)];
  if (first > last) return undefined;
  const onset = eventsFrom(measures[first]!, from)[0]?.onset ?? 0;
  const beyond = placedEvents(measures[last]!).find(
    ({ item, member }) =>
      comparePositions({ measure: last, item, member }, { ...to, member: to.member ?? Infinity, grace: 0 }) >
      0,
  );
  const end = beyond ? momentIn(timeline[last]!, beyond.onset) : timeline[last]!.end;
  const start = momentIn(timeline[first]!, onset);
  return start.tick < end.tick ? { timeline, first, last, onset, start, end } : undefined;
}
