// Lengths in MusicXML: divisions that make every duration whole, and the rests that fill a short measure.
import {
  beatTicks,
  PLAIN_VALUES,
  filledTicks,
  isCompound,
  measureTicks,
  offsetOf,
  itemTicks,
  type Marked,
  tupletCount,
  QUARTER_TICKS,
  upbeatTicks,
  valueOfTicks,
  valueTicks,
  type Measure,
  type NoteValue,
} from '../../model';

/** Makes any member's units a whole number. */
const UNIT_PARTS = 512;

const gcd = (a: number, b: number): number => (b === 0 ? a : gcd(b, a % b));

/** The fewest divisions of a quarter note that measure everything in the part. */
export function divisionsOf(measures: readonly Measure[]): number {
  let divisions = 1;
  function include(ticks: number, count: number): void {
    const needed = (QUARTER_TICKS * count) / gcd(QUARTER_TICKS * count, ticks);
    divisions *= needed / gcd(needed, divisions);
  }
  function includeEvent({ marks, spannerEnds }: Marked, ticks: number, count: number): void {
    include(ticks, count);
    marks?.forEach((mark) => include(offsetOf(mark), 1));
    spannerEnds?.forEach(({ offset = 0 }) => include(offset, 1));
  }
  for (const measure of measures) {
    include(measureTicks(measure), 1);
    for (const item of measure.items) {
      const ticks = itemTicks(item, measure);
      if (item.kind !== 'tuplet') includeEvent(item, ticks, 1);
      else
        for (const member of item.members)
          includeEvent(
            member as Marked,
            ticks * (member.units ?? 1) * UNIT_PARTS,
            tupletCount(item) * UNIT_PARTS,
          );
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
