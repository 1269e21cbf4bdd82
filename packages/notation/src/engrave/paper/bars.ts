// The bars that are drawn, with their exact widths in staff spaces. Lines break only between them.
import type { Measure } from '../../model';
import { planOf } from '../columns';
import { NOTHING_OPEN } from '../breaking';
import { mayHaveLabels, openingLabels, rowWidth } from '../measureLabels';
import { drawnMeasures, spanOf } from '../multiRests';
import { gapWidth } from '../spacing';
import { changeSigns, courtesyWidth, measureClosing, systemOpening } from '../staffSigns';
import type { LineFormat, Neighbourhood } from '../system';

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
  /** Of its rehearsal mark, signs and tempo, which may run on over the bars that follow. */
  readonly labels: number;
}

/** Gives a quarter note about 3.6 spaces. */
const NATURAL_STRETCH = 1.12;
const CLOSEST_STRETCH = 0.7;
/** The most that the first note of a line stands further in, for half a tie or slur. */
const ARRIVAL = 1.4;

export function* barsOf(measures: readonly Measure[], format: LineFormat): Generator<Bar> {
  const { transposition } = format;
  const drawn = drawnMeasures(measures, 0, measures.length, format);
  const whole: Neighbourhood = {
    measures: drawn,
    previous: undefined,
    next: undefined,
    slice: undefined,
    format,
    carriedIn: NOTHING_OPEN,
  };
  let end = 0;
  for (const [offset, measure] of drawn.entries()) {
    const first = end;
    end += spanOf(measure);
    const [previous, next] = [measures[first - 1], measures[end]];
    const { opening, leadIn, gaps, closing } = planOf(whole, measure, offset);
    const widthAt = (stretch: number): number =>
      gaps.reduce((sum, gap) => sum + gapWidth(gap, stretch), opening.width + leadIn + closing.width);
    yield {
      first,
      end,
      least: widthAt(CLOSEST_STRETCH),
      natural: widthAt(NATURAL_STRETCH),
      toOpen: systemOpening(measure, previous, transposition).width - opening.width + ARRIVAL,
      toClose:
        measureClosing(measure, next, true).width -
        closing.width +
        courtesyWidth(changeSigns(next, measure, transposition)),
      labels: mayHaveLabels(measure, previous) ? rowWidth(openingLabels(measure, previous, Infinity)) : 0,
    };
  }
}
