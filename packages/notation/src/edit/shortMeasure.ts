// The two repairs for a short measure that has music after it.
import {
  filledTicks,
  isFull,
  isShort,
  lastEventOf,
  lastMeasureWithMusic,
  measureTicks,
  meterTicks,
  patched,
  tiesOnward,
  valueTicks,
  type Measure,
} from '../model';
import { flowedResult, resultOf } from './flow';
import { atHome, pour } from './reflow';
import { type EditResult, type EditState } from './state';

export function holdsEvents(measure: Measure | undefined): measure is Measure {
  return measure !== undefined && measure.items.length > 0 && measure.items[0]!.kind !== 'measureRest';
}

/** The last measure of the continuous music that starts at `first`: full measures and one closing short one. */
export function endOfRun(measures: readonly Measure[], first: number, limit = measures.length): number {
  let last = first;
  while (last + 1 < limit && isFull(measures[last]!) && holdsEvents(measures[last + 1])) last++;
  return last;
}

export function isInMarkedShortMeasure({ score: { measures }, cursor }: EditState): boolean {
  const measure = measures[cursor.measure];
  if (!measure || !isShort(measure)) return false;
  return holdsEvents(measures[cursor.measure + 1]) || lastMeasureWithMusic(measures) > cursor.measure;
}

const gapIn = (measure: Measure): number => measureTicks(measure) - filledTicks(measure);

export function canCloseGap({ score: { measures }, cursor }: EditState): boolean {
  const [measure, next] = [measures[cursor.measure]!, measures[cursor.measure + 1]];
  if (!holdsEvents(next) || !isShort(measure)) return false;
  // A group is never cut, so one that is longer than the gap holds back everything behind it.
  const first = next.items[0]!;
  return first.kind !== 'tuplet' || valueTicks(first.value) <= gapIn(measure);
}

/** Pulls the following music forward to new homes, as far as the next short or empty measure. */
export function closeGap(state: EditState): EditResult {
  if (!canCloseGap(state)) return state;
  const { score, cursor } = state;
  const measures = score.measures.slice();
  let through = endOfRun(measures, cursor.measure + 1);
  // Emptying a short measure would part its last note from the one that it is tied to.
  for (
    let gap = gapIn(measures[cursor.measure]!);
    tiesOnward(lastEventOf(measures[through]!.items.at(-1)));
  ) {
    if (filledTicks(measures[through]!) > gap) break;
    gap += gapIn(measures[through]!);
    through = endOfRun(measures, through + 1);
  }
  return flowedResult(
    score,
    measures,
    { from: cursor.measure },
    () => cursor,
    (draft) => pour(draft, { from: cursor.measure, through }),
  );
}

/** Makes the cursor's short measure an irregular one, as long as what it holds. */
export function acceptLength(state: EditState): EditResult {
  const { score, cursor } = state;
  const measures = score.measures.map(atHome);
  const measure = measures[cursor.measure];
  if (!measure || !isShort(measure)) return state;
  measures[cursor.measure] = withLength(measure, filledTicks(measure));
  return resultOf(score, measures, cursor);
}

/** A length that equals the time signature's is no irregularity. */
export function withLength(measure: Measure, ticks: number | undefined): Measure {
  return patched(measure, { actualTicks: ticks === meterTicks(measure.settings.meter) ? undefined : ticks });
}
