// What the Play button plays: the timeline from the cursor on, and the place in the score at each moment.
import {
  comparePositions,
  markOf,
  measureTicks,
  placedEvents,
  type Measure,
  type Position,
  type ScoreEvent,
} from '../model';
import { playingOrder } from './playingOrder';
import {
  BEGINNING,
  momentIn,
  TICK_ERROR,
  ticksOf,
  timelineOf,
  type Moment,
  type PlayedMeasure,
} from './timeline';
import { tonesOf, velocityWithin, type SwellPoint, type Tone } from './tones';

/** Seconds count from the cursor. It can be played once. */
export interface Rendition {
  readonly seconds: number;
  readonly tones: Iterator<Tone>;
  /** Never goes back, and gives the same object for as long as an event lasts. */
  positionAt(seconds: number): Position;
}

const TOP: Position = { measure: 0, item: 0 };

const sounds = (event: ScoreEvent): boolean => event.kind === 'note' && !markOf(event, 'cue');

function hasSound({ items }: Measure): boolean {
  return items.some((item) => (item.kind === 'tuplet' ? item.members.some(sounds) : sounds(item)));
}

function* placesOf(timeline: readonly PlayedMeasure[]): Generator<{ seconds: number; position: Position }> {
  for (const played of timeline) {
    const placed = placedEvents(played.measure);
    if (placed.length === 0)
      yield { seconds: played.start.seconds, position: { measure: played.index, item: 0 } };
    for (const { onset, item, member } of placed) {
      const position = { measure: played.index, item, ...(member !== undefined && { member }) };
      yield { seconds: momentIn(played, onset).seconds, position };
    }
  }
}

/** What is left of a tone that began before the beginning. */
function remainderOf(tone: Tone): Tone {
  if (!tone.swell) return { ...tone, start: BEGINNING };
  const missed = -tone.start.tick / ticksOf(tone);
  const velocity = Math.round(velocityWithin(tone.swell, missed));
  const later = tone.swell
    .filter(([share]) => share > missed)
    .map(([share, level]): SwellPoint => [(share - missed) / (1 - missed), level]);
  return { ...tone, start: BEGINNING, velocity, swell: [[0, velocity], ...later] };
}

function* countedFrom(origin: Moment, tones: Iterable<Tone>): Generator<Tone> {
  const since = ({ tick, seconds }: Moment): Moment => ({
    tick: tick - origin.tick,
    seconds: seconds - origin.seconds,
  });
  for (const whole of tones) {
    const tone = { ...whole, start: since(whole.start), end: since(whole.end) };
    if (tone.end.tick > TICK_ERROR) yield tone.start.tick < 0 ? remainderOf(tone) : tone;
  }
}

function startingAt(
  measures: readonly Measure[],
  order: readonly number[],
  from: Position,
): Rendition | undefined {
  const measure = measures[from.measure];
  if (!measure) return undefined;
  // A measure that the marks never reach can still be checked by ear, straight through.
  const timeline = timelineOf(measures, order.includes(from.measure) ? order : [...measures.keys()]);
  const first = timeline.findIndex(({ index }) => index === from.measure);
  const last = timeline.findLastIndex((played) => hasSound(played.measure));
  const ahead = placedEvents(measure).filter(
    ({ item, member }) =>
      comparePositions({ measure: from.measure, item, member, grace: from.grace }, from) >= 0,
  );
  if (last <= first && !ahead.some(({ event }) => sounds(event))) return undefined;

  const isCaretAtEnd = ahead.length === 0 && measure.items.length > 0;
  const origin = momentIn(timeline[first]!, isCaretAtEnd ? measureTicks(measure) : (ahead[0]?.onset ?? 0));
  const places = placesOf(timeline.slice(first, last + 1));
  let upcoming = places.next();
  let position = from;
  return {
    seconds: timeline[last]!.end.seconds - origin.seconds,
    tones: countedFrom(origin, tonesOf(timeline, first)),
    positionAt(now) {
      for (; !upcoming.done && upcoming.value.seconds - origin.seconds <= now; upcoming = places.next())
        position = upcoming.value.position;
      return position;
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
