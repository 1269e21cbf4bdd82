// Measures laid out in time as they are played, in ticks for MIDI and in seconds for sound.
import { measureTicks, QUARTER_TICKS, quartersPerMinute, type Measure } from '../model';

/** Exact: inside a tuplet, `tick` can be a fraction. */
export interface Moment {
  readonly tick: number;
  readonly seconds: number;
}

export interface Period {
  readonly start: Moment;
  readonly end: Moment;
}

/** One playing of a measure. */
export interface PlayedMeasure extends Period {
  readonly index: number;
  readonly measure: Measure;
  /** The repeats, skipped endings and jumps so far. Measures with the same count are played straight through. */
  readonly leaps: number;
}

export const BEGINNING: Moment = { tick: 0, seconds: 0 };

/** Tuplet times that are closer than this differ only by rounding. */
export const TICK_ERROR = 0.001;

export function momentIn(
  { measure, start }: Pick<PlayedMeasure, 'measure' | 'start'>,
  ticks: number,
): Moment {
  const seconds = (ticks * 60) / (QUARTER_TICKS * quartersPerMinute(measure.settings.tempo));
  return { tick: start.tick + ticks, seconds: start.seconds + seconds };
}

/** `share` is 0 at the start and 1 at the end. */
export function momentWithin({ start, end }: Period, share: number): Moment {
  if (share === 1) return end;
  return {
    tick: start.tick + share * (end.tick - start.tick),
    seconds: start.seconds + share * (end.seconds - start.seconds),
  };
}

export const secondsOf = ({ start, end }: Period): number => end.seconds - start.seconds;
export const ticksOf = ({ start, end }: Period): number => end.tick - start.tick;

/** Short and empty measures last their full length. */
export function timelineOf(measures: readonly Measure[], order: readonly number[]): PlayedMeasure[] {
  let end = BEGINNING;
  let leaps = 0;
  return order.map((index, step) => {
    const [measure, start] = [measures[index]!, end];
    end = momentIn({ measure, start }, measureTicks(measure));
    if (step > 0 && index !== order[step - 1]! + 1) leaps++;
    return { index, measure, start, end, leaps };
  });
}
