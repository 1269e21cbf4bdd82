// The bars that are drawn, with their exact widths in staff spaces. Lines break only between them.
import type { Measure } from '../../model';
import { planOf } from '../columns';
import { NOTHING_OPEN } from '../layout';
import { gapWidth } from '../spacing';
import { changeSigns, courtesyWidth, measureClosing, systemOpening } from '../staffSigns';
import type { LineFormat, System } from '../system';

export interface Bar {
  /** Its measures. */
  readonly first: number;
  readonly end: number;
  /** In mid-line: at its closest, and at the spacing that reads best. */
  readonly least: number;
  readonly natural: number;
  /** What it takes besides when it is the first or the last of a line. */
  readonly toOpen: number;
  readonly toClose: number;
}

/** Gives a quarter note about 3.6 spaces. */
const NATURAL_STRETCH = 1.12;
const CLOSEST_STRETCH = 0.8;
/** The most that the first note of a line stands further in, for half a tie or slur. */
const ARRIVAL = 1.4;

export function* barsOf(measures: readonly Measure[], format: LineFormat): Generator<Bar> {
  const { transposition } = format;
  const whole = { measures, format, count: Infinity, carriedIn: NOTHING_OPEN } as unknown as System;
  for (let first = 0; first < measures.length; first++) {
    const end = first + 1;
    const [measure, last, next] = [measures[first]!, measures[end - 1]!, measures[end]];
    const { opening, leadIn, gaps, closing } = planOf(whole, measure, first);
    const widthAt = (stretch: number): number =>
      gaps.reduce((sum, gap) => sum + gapWidth(gap, stretch), opening.width + leadIn + closing.width);
    yield {
      first,
      end,
      least: widthAt(CLOSEST_STRETCH),
      natural: widthAt(NATURAL_STRETCH),
      toOpen: systemOpening(measure, measures[first - 1], transposition).width - opening.width + ARRIVAL,
      toClose:
        measureClosing(last, next, true).width -
        closing.width +
        courtesyWidth(changeSigns(next, last, transposition)),
    };
  }
}
