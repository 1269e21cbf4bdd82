// What the Play button plays: an excerpt of the timeline at the listener's pace, and the place in the score at each moment.
import { placedEvents, type Measure, type Position } from '../model';
import { clicksOf, countInTo, type Click } from './clicks';
import { excerptFrom, excerptOver, type PlayedRange, type Excerpt } from './excerpt';
import { momentIn, secondsOf, TICK_ERROR, ticksOf, type Moment, type Period } from './timeline';
import { tonesOf, velocityWithin, type SwellPoint, type Tone } from './tones';

export interface PlayOptions {
  readonly click?: boolean;
  readonly countIn?: boolean;
  /** 1 is the score's own tempo. */
  readonly speed?: number;
  /** Played over and over, in place of the music from the cursor on. */
  readonly loop?: PlayedRange;
}

/** Seconds count from the first sound. It can be played once. */
export interface Rendition {
  /** Infinite for a loop. */
  readonly seconds: number;
  readonly tones: Iterator<Tone>;
  readonly clicks: Iterator<Click>;
  /** Never goes back in time, and gives the same object for as long as an event lasts. */
  positionAt(seconds: number): Position;
}

interface Place {
  readonly seconds: number;
  readonly position: Position;
}

/** Times that are closer than this differ only by rounding. */
const SECONDS_ERROR = 1e-6;

function* placesOf({ timeline, first, last }: Excerpt): Generator<Place> {
  for (const played of timeline.slice(first, last + 1)) {
    const placed = placedEvents(played.measure);
    if (placed.length === 0)
      yield { seconds: played.start.seconds, position: { measure: played.index, item: 0 } };
    for (const { onset, item, member } of placed) {
      const position = { measure: played.index, item, ...(member !== undefined && { member }) };
      yield { seconds: momentIn(played, onset).seconds, position };
    }
  }
}

function* within<T extends { seconds: number }>({ start, end }: Period, points: Iterable<T>): Generator<T> {
  for (const point of points) {
    if (point.seconds > end.seconds - SECONDS_ERROR) return;
    if (point.seconds > start.seconds - SECONDS_ERROR) yield point;
  }
}

/** The part of a tone that lies between `start` and `end`. */
function partOf(tone: Tone, start: Moment, end: Moment): Tone {
  const { swell } = tone;
  if (!swell || (start === tone.start && end === tone.end)) return { ...tone, start, end };
  const [from, to] = [start, end].map(({ tick }) => (tick - tone.start.tick) / ticksOf(tone)) as [
    number,
    number,
  ];
  const inside = swell
    .filter(([share]) => share > from && share < to)
    .map(([share, level]): SwellPoint => [(share - from) / (to - from), level]);
  const velocity = Math.round(velocityWithin(swell, from));
  return { ...tone, start, end, velocity, swell: [[0, velocity], ...inside, [1, velocityWithin(swell, to)]] };
}

function* tonesWithin({ timeline, first, start, end }: Excerpt): Generator<Tone> {
  for (const tone of tonesOf(timeline, first)) {
    if (tone.start.tick > end.tick - TICK_ERROR) return;
    if (tone.end.tick > start.tick + TICK_ERROR)
      yield partOf(
        tone,
        tone.start.tick < start.tick ? start : tone.start,
        tone.end.tick > end.tick ? end : tone.end,
      );
  }
}

/** Each thing with its pass, from 0. A loop works its things out once, as they are first needed. */
function* passesOf<T>(things: Iterable<T>, loops: boolean): Generator<[T, number]> {
  const kept: T[] = [];
  for (const thing of things) {
    if (loops) kept.push(thing);
    yield [thing, 0];
  }
  for (let pass = 1; kept.length > 0; pass++) for (const thing of kept) yield [thing, pass];
}

/** Undefined if nothing would be heard. */
export function renditionFrom(
  measures: readonly Measure[],
  cursor: Position,
  { click = false, countIn = false, speed = 1, loop }: PlayOptions = {},
): Rendition | undefined {
  const excerpt = loop ? excerptOver(measures, loop) : excerptFrom(measures, cursor, click);
  if (!excerpt || (loop && !click && tonesWithin(excerpt).next().done)) return undefined;
  const { timeline, first, last, start, onset } = excerpt;
  const loops = loop !== undefined;
  const count = countIn ? countInTo(measures, timeline[first]!.index, onset) : { clicks: [], seconds: 0 };

  const heardAt = (seconds: number, pass: number): number =>
    (count.seconds + seconds - start.seconds + pass * secondsOf(excerpt)) / speed;
  const momentAt = ({ tick, seconds }: Moment, pass: number): Moment => ({
    tick: tick - start.tick + pass * ticksOf(excerpt),
    seconds: heardAt(seconds, pass),
  });

  function* tones(played: Iterable<Tone>): Generator<Tone> {
    for (const [tone, pass] of passesOf(played, loops))
      yield { ...tone, start: momentAt(tone.start, pass), end: momentAt(tone.end, pass) };
  }

  function* clicks(beats: Iterable<Click>): Generator<Click> {
    for (const { seconds, accent } of count.clicks) yield { seconds: seconds / speed, accent };
    for (const [{ seconds, accent }, pass] of passesOf(beats, loops))
      yield { seconds: heardAt(seconds, pass), accent };
  }

  const places = passesOf(within(excerpt, placesOf(excerpt)), loops);
  let upcoming = places.next();
  let { position } = (upcoming.value as [Place, number])[0];
  return {
    seconds: loops ? Infinity : heardAt(excerpt.end.seconds, 0),
    tones: tones(tonesWithin(excerpt)),
    clicks: clicks(within(excerpt, clicksOf(measures, click ? timeline.slice(first, last + 1) : []))),
    positionAt(now) {
      for (; !upcoming.done; upcoming = places.next()) {
        const [place, pass] = upcoming.value;
        if (heardAt(place.seconds, pass) > now) break;
        position = place.position;
      }
      return position;
    },
  };
}
