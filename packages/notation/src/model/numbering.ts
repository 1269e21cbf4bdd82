// The numbers that measures are printed with, and that every message names them by.
import { measureTicks, meterTicks } from './measure';
import type { Measure } from './score';

/** An irregular first measure is a pickup, and is not counted unless it is given a number. */
function isCounted(measure: Measure, index: number): boolean {
  return !measure.uncounted && (index > 0 || measureTicks(measure) === meterTicks(measure.settings.meter));
}

/** `index` may be that of the extra measure after the last. */
export function measureNumber(measures: readonly Measure[], index: number): number {
  let counted = Math.max(0, index + 1 - measures.length);
  for (let earlier = index - counted; earlier >= 0; earlier--) {
    const measure = measures[earlier]!;
    if (measure.number !== undefined) return measure.number + counted;
    if (isCounted(measure, earlier)) counted++;
  }
  return counted;
}

/** Every measure's number, in one pass. */
export function measureNumbers(measures: readonly Measure[]): number[] {
  let number = 0;
  return measures.map(
    (measure, index) => (number = measure.number ?? number + Number(isCounted(measure, index))),
  );
}
