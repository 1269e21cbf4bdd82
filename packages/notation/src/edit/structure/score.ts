// Whole scores: making a new one, and normalizing one that came from a file.
import {
  carryForward,
  emptyMeasures,
  filledTicks,
  instrumentOf,
  keyFromWritten,
  measureTicks,
  repairSpanners,
  storableText,
  withEndsInOrder,
  type Clef,
  type Meter,
  type Score,
  type Tempo,
} from '../../model';
import { atHome, reflow } from '../reflow';
import { withMeasures } from '../state';
import { repairTiesIn } from '../tiedIn';
import { repairTies } from '../ties';

export interface NewScore {
  readonly title: string;
  readonly instrumentId: string;
  readonly clef: Clef;
  readonly meter: Meter;
  readonly writtenFifths: number;
  readonly tempo: Tempo;
  /** Not counting the pickup. */
  readonly measureCount: number;
  readonly pickupTicks?: number | null;
}

export function createScore(fields: NewScore): Score {
  const { title, instrumentId, clef, meter, writtenFifths, tempo, measureCount, pickupTicks } = fields;
  const key = keyFromWritten(writtenFifths, instrumentOf(instrumentId));
  const measures = emptyMeasures({ meter, key, tempo, clef }, measureCount);
  if (pickupTicks) measures.unshift({ ...measures[0]!, actualTicks: pickupTicks });
  return { title: storableText(title), instrumentId, measures };
}

/** Drops ties and spanners that lead nowhere, re-flows overfull measures, and leaves every event at home. */
export function normalizeScore(score: Score): Score {
  const measures = score.measures.slice();
  repairTies(measures, 0, measures.length);
  repairSpanners(measures);
  for (let index = 0; index < measures.length; index++) {
    const measure = measures[index]!;
    if (filledTicks(measure) > measureTicks(measure)) index = reflow(measures, { from: index }).last;
  }
  carryForward(measures);
  repairTiesIn(measures, 0, measures.length);
  return withMeasures(
    score,
    measures.map((measure) => withEndsInOrder(atHome(measure))),
  );
}
