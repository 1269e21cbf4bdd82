// The metronome: where a measure's beats fall, how strong each is, and the count before an entry.
import {
  beatAround,
  beatTicks,
  isCompound,
  measureTicks,
  meterTicks,
  upbeatTicks,
  valueTicks,
  WHOLE_TICKS,
  type Measure,
  type Meter,
  type Settings,
} from '../model';
import { BEGINNING, momentIn, TICK_ERROR, type PlayedMeasure } from './timeline';

export type Accent = 'bar' | 'group' | 'beat';

export interface Click {
  readonly seconds: number;
  readonly accent: Accent;
}

/** The meter's beat, unless the tempo counts the parts of a dotted one, as ♪ = 96 does in 6/8. */
function pulseOf({ meter, tempo }: Settings): number {
  const unit = WHOLE_TICKS / meter.den;
  return valueTicks(tempo.beat) === unit && !tempo.tiedBeat ? unit : beatTicks(meter);
}

function opensGroup(tick: number, meter: Meter, pulse: number): boolean {
  if (isCompound(meter) && pulse < beatTicks(meter)) return tick % beatTicks(meter) === 0;
  if (!isCompound(meter) && meter.den > 4) return beatAround(tick, meter).start === tick;
  return tick === meterTicks(meter) / 2 && tick > pulse;
}

/** The beats from tick `from` of a bar up to `to`, which may be in a later bar, in seconds since `from`. */
function beatsBetween(measure: Measure, from: number, to: number): Click[] {
  const { meter } = measure.settings;
  const pulse = pulseOf(measure.settings);
  const clicks: Click[] = [];
  for (let tick = Math.ceil(from / pulse) * pulse; tick < to - TICK_ERROR; tick += pulse) {
    const inBar = tick % meterTicks(meter);
    clicks.push({
      seconds: momentIn({ measure, start: BEGINNING }, tick - from).seconds,
      accent: inBar === 0 ? 'bar' : opensGroup(inBar, meter, pulse) ? 'group' : 'beat',
    });
  }
  return clicks;
}

/** A pickup has the last beats of a bar. */
export function* clicksOf(
  measures: readonly Measure[],
  timeline: readonly PlayedMeasure[],
): Generator<Click> {
  for (const { index, measure, start } of timeline) {
    const from = upbeatTicks(measure, measures[index - 1]);
    for (const { seconds, accent } of beatsBetween(measure, from, from + measureTicks(measure)))
      yield { seconds: start.seconds + seconds, accent };
  }
}

/** A whole bar, and then the beats that come before an entry `onset` ticks into the measure. */
export function countInTo(
  measures: readonly Measure[],
  index: number,
  onset: number,
): { clicks: Click[]; seconds: number } {
  const measure = measures[index]!;
  const bar = meterTicks(measure.settings.meter);
  const ticks = bar + ((upbeatTicks(measure, measures[index - 1]) + onset) % bar);
  return {
    clicks: beatsBetween(measure, 0, ticks),
    seconds: momentIn({ measure, start: BEGINNING }, ticks).seconds,
  };
}
