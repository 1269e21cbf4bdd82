// The rests that fill free time in a measure. None hides a beat that the meter stresses.
import { beatAround, upbeatTicks } from './beaming';
import { valueOfTicks, WHOLE_TICKS, type NoteValue } from './duration';
import { filledTicks, measureTicks, meterTicks } from './measure';
import type { Measure, Meter } from './score';

/** The lengths that a stretch of the meter divides into. Beats are grouped as beamed eighths would be. */
function partsOf(ticks: number, meter: Meter): number[] {
  const unit = WHOLE_TICKS / meter.den;
  const units = ticks / unit;
  if (units === 3) return [unit, unit, unit];
  if (units <= 1 || (ticks !== meterTicks(meter) ? units % 2 === 0 : [2, 4, 8, 12, 16].includes(units)))
    return [ticks / 2, ticks / 2];
  const parts: number[] = [];
  const eighth = WHOLE_TICKS / 8;
  for (let time = 0; time < units * eighth;) {
    const { end } = beatAround(time, { num: meter.num, den: 8 });
    parts.push(((end - time) / eighth) * unit);
    time = end;
  }
  return parts;
}

/** As many ticks as the measure lacks, from `onset`: by default the end of its notes. */
export function restsFilling(
  measure: Measure,
  previous: Measure | undefined,
  onset = filledTicks(measure),
): NoteValue[] {
  const { meter } = measure.settings;
  const from = upbeatTicks(measure, previous) + onset;
  const to = from + measureTicks(measure) - filledTicks(measure);
  const rests: NoteValue[] = [];
  function fill(start: number, ticks: number): void {
    if (start >= to || start + ticks <= from) return;
    const value = start >= from && start + ticks <= to ? valueOfTicks(ticks) : undefined;
    // A whole rest would be read as a measure of rest in a measure of its own length.
    if (value && value.dots < 2 && ticks !== meterTicks(meter)) return void rests.push(value);
    for (const part of partsOf(ticks, meter)) fill((start += part) - part, part);
  }
  for (let bar = 0; bar < to; bar += meterTicks(meter)) fill(bar, meterTicks(meter));
  return rests;
}
