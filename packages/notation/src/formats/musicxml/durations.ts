// Lengths in MusicXML: divisions that make every duration whole, and the rests that fill a short measure.
import {
  beatTicks,
  PLAIN_VALUES,
  filledTicks,
  isCompound,
  measureTicks,
  offsetOf,
  placedEvents,
  tupletCount,
  QUARTER_TICKS,
  upbeatTicks,
  valueOfTicks,
  valueTicks,
  type Measure,
  type NoteValue,
} from '../../model';

const gcd = (a: number, b: number): number => (b === 0 ? a : gcd(b, a % b));

/** The fewest divisions of a quarter note that measure everything in the part. */
export function divisionsOf(measures: readonly Measure[]): number {
  let divisions = 1;
  function include(ticks: number, count: number): void {
    const needed = (QUARTER_TICKS * count) / gcd(QUARTER_TICKS * count, ticks);
    divisions *= needed / gcd(needed, divisions);
  }
  for (const measure of measures) {
    include(measureTicks(measure), 1);
    for (const { event, tuplet, ticks } of placedEvents(measure)) {
      const count = tuplet ? tupletCount(tuplet) : 1;
      include(Math.round(ticks * count), count);
      if (event.kind === 'slot') continue;
      for (const mark of event.marks ?? []) include(offsetOf(mark), 1);
      for (const { offset = 0 } of event.spannerEnds ?? []) include(offset, 1);
    }
  }
  return divisions;
}

/** Each rest starts on a multiple of its own length, so that the beats stay visible. */
export function paddingOf(measure: Measure, previous: Measure | undefined): NoteValue[] {
  const { meter } = measure.settings;
  const upbeat = upbeatTicks(measure, previous);
  const end = upbeat + measureTicks(measure);
  const rests: NoteValue[] = [];
  for (let time = upbeat + filledTicks(measure); time < end; time += valueTicks(rests.at(-1)!)) {
    const fits = (value: NoteValue | undefined): value is NoteValue =>
      value !== undefined && time % valueTicks(value) === 0 && time + valueTicks(value) <= end;
    const beat = beatTicks(meter);
    const candidates = isCompound(meter)
      ? [valueOfTicks(beat), ...PLAIN_VALUES.filter((value) => valueTicks(value) <= beat / 3)]
      : PLAIN_VALUES;
    rests.push(candidates.find(fits)!);
  }
  return rests;
}
