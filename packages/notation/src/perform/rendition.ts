// What the Play button plays: the timeline from the cursor on, and the place in the score at each moment.
import {
  comparePositions,
  measureTicks,
  placedEvents,
  type ScoreEvent,
  type Measure,
  type Position,
} from '../model';
import { levelSetBy } from './loudness';
import { playingOrder } from './playingOrder';
import { barsOf, BEGINNING, momentIn, tonesOf, type Bar, type Tone } from './timeline';

/** Seconds count from the cursor. It can be played once. */
export interface Rendition {
  readonly seconds: number;
  readonly tones: Iterator<Tone>;
  /** Never goes back, and gives the same object for as long as an event lasts. */
  positionAt(seconds: number): Position;
}

const TOP: Position = { measure: 0, item: 0 };

function hasEvent({ items }: Measure, test: (event: ScoreEvent) => boolean): boolean {
  return items.some((item) => (item.kind === 'tuplet' ? item.members.some(test) : test(item)));
}

const isNote = ({ kind }: ScoreEvent): boolean => kind === 'note';
const setsLevel = (event: ScoreEvent): boolean => levelSetBy(event) !== undefined;

function levelAfter(measures: readonly Measure[], played: readonly number[]): number | undefined {
  const marked = played.findLast((index) => hasEvent(measures[index]!, setsLevel));
  if (marked === undefined) return undefined;
  return levelSetBy(placedEvents(measures[marked]!).findLast(({ event }) => setsLevel(event))!.event);
}

function* cuesOf(bars: Iterable<Bar>): Generator<{ seconds: number; position: Position }> {
  for (const bar of bars) {
    const placed = placedEvents(bar.measure);
    if (placed.length === 0) yield { seconds: bar.start.seconds, position: { measure: bar.index, item: 0 } };
    for (const { onset, item, member } of placed) {
      const position = { measure: bar.index, item, ...(member !== undefined && { member }) };
      yield { seconds: momentIn(bar, onset).seconds, position };
    }
  }
}

function* soundingAfterZero(tones: Iterable<Tone>): Generator<Tone> {
  for (const tone of tones) {
    // Half a tick absorbs the rounding of tuplet times.
    if (tone.end.tick > 0.5) yield tone.start.tick < 0 ? { ...tone, start: BEGINNING } : tone;
  }
}

function startingAt(
  measures: readonly Measure[],
  order: readonly number[],
  from: Position,
): Rendition | undefined {
  const measure = measures[from.measure];
  if (!measure) return undefined;
  const reached = order.indexOf(from.measure);
  // A measure that the marks never reach can still be checked by ear, straight through.
  const onward = reached < 0 ? [...measures.keys()].slice(from.measure) : order.slice(reached);
  const played = onward.slice(0, onward.findLastIndex((index) => hasEvent(measures[index]!, isNote)) + 1);
  const ahead = placedEvents(measure).filter(
    ({ item, member }) => comparePositions({ measure: from.measure, item, member }, from) >= 0,
  );
  const isCaretAtEnd = ahead.length === 0 && measure.items.length > 0;
  if (played.length <= 1 && !ahead.some(({ event }) => isNote(event))) return undefined;

  const skipped = momentIn(
    { measure, start: BEGINNING },
    isCaretAtEnd ? measureTicks(measure) : (ahead[0]?.onset ?? 0),
  );
  const bars = () => barsOf(measures, played, { tick: -skipped.tick, seconds: -skipped.seconds });
  let seconds = 0;
  for (const bar of bars()) seconds = bar.end.seconds;

  const cues = cuesOf(bars());
  let upcoming = cues.next();
  let current = from;
  return {
    seconds,
    tones: soundingAfterZero(tonesOf(bars(), levelAfter(measures, order.slice(0, Math.max(0, reached))))),
    positionAt(now) {
      for (; !upcoming.done && upcoming.value.seconds <= now; upcoming = cues.next())
        current = upcoming.value.position;
      return current;
    },
  };
}

/**
 * Plays to the last measure that has a note. With no note after the cursor, which is where entry leaves it,
 * it starts at the top; with no note at all, there is nothing to play.
 */
export function renditionFrom(measures: readonly Measure[], cursor: Position): Rendition | undefined {
  const order = playingOrder(measures);
  return startingAt(measures, order, cursor) ?? startingAt(measures, order, TOP);
}
