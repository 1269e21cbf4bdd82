// Lengths in MusicXML: divisions that make every duration whole.
import {
  measureTicks,
  offsetOf,
  itemTicks,
  type Marked,
  tupletCount,
  QUARTER_TICKS,
  type Measure,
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
