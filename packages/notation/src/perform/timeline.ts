// A line of music laid out in time, in ticks for MIDI and in seconds for sound. It is produced as it is read.
import {
  markOf,
  quartersPerMinute,
  measureTicks,
  placedEvents,
  QUARTER_TICKS,
  tieSoundsInto,
  tiesOnward,
  type Measure,
} from '../model';
import { levelSetBy, OPENING_LEVEL, velocityOf } from './loudness';

/** Exact: inside a tuplet, `tick` can be a fraction. */
export interface Moment {
  readonly tick: number;
  readonly seconds: number;
}

/** One playing of a measure. */
export interface Bar {
  readonly index: number;
  readonly measure: Measure;
  readonly start: Moment;
  readonly end: Moment;
}

/** One sound: tied notes are a single tone. */
export interface Tone {
  readonly midi: number;
  readonly velocity: number;
  readonly staccato: boolean;
  readonly start: Moment;
  readonly end: Moment;
}

export const BEGINNING: Moment = { tick: 0, seconds: 0 };

export function momentIn({ measure, start }: Pick<Bar, 'measure' | 'start'>, ticks: number): Moment {
  const seconds = (ticks * 60) / (QUARTER_TICKS * quartersPerMinute(measure.settings.tempo));
  return { tick: start.tick + ticks, seconds: start.seconds + seconds };
}

/** Short and empty measures last their full length. */
export function* barsOf(
  measures: readonly Measure[],
  order: readonly number[],
  start = BEGINNING,
): Generator<Bar> {
  for (const index of order) {
    const measure = measures[index]!;
    const end = momentIn({ measure, start }, measureTicks(measure));
    yield { index, measure, start, end };
    start = end;
  }
}

export function* tonesOf(bars: Iterable<Bar>, level = OPENING_LEVEL): Generator<Tone> {
  let held: Tone | undefined;
  let previous: Bar | undefined;
  for (const bar of bars) {
    let tied = previous?.index === bar.index - 1 && tieSoundsInto(previous.measure, bar.measure);
    for (const { event, onset, ticks } of placedEvents(bar.measure)) {
      level = levelSetBy(event) ?? level;
      if (event.kind === 'note') {
        const { midi } = event.pitch;
        const end = momentIn(bar, onset + ticks);
        if (tied && held?.midi === midi) {
          held = { ...held, end, staccato: false };
        } else {
          if (held) yield held;
          const staccato = !!markOf(event, 'staccato');
          held = { midi, velocity: velocityOf(event, level), staccato, start: momentIn(bar, onset), end };
        }
      }
      tied = tiesOnward(event);
    }
    previous = bar;
  }
  if (held) yield held;
}
