// The two repairs for a gap: closing it, and accepting the measure's length.
import {
  filledTicks,
  isFull,
  isShort,
  measureNumber,
  measureTicks,
  meterTicks,
  patched,
  Refusal,
  valueTicks,
  type Cursor,
  type Measure,
} from '../model';
import { EDIT_TEXT } from '../strings/edit';
import { removeBlankMeasure } from './blankMeasures';
import { startOfMeasure } from './cursor';
import { holdsEvents } from './events';
import { resultOf, withGap, withReachNotice } from './flow';
import { gapNear, hasGap } from './gaps';
import { atHome, packMeasures, rehomeFrom } from './reflow';
import { type EditResult, type EditState } from './state';
import { repairTies } from './ties';

/** The last measure of the continuous music that starts at `first`: full measures and one closing short one. */
function endOfRun(measures: readonly Measure[], first: number): number {
  let last = first;
  while (isFull(measures[last]!) && holdsEvents(measures[last + 1])) last++;
  return last;
}

const isEmpty = (measure: Measure | undefined): boolean => measure?.items.length === 0;

/** A pickup or other irregular measure was made on purpose, so it is filled and never removed. */
const isBlank = (measure: Measure | undefined): boolean => isEmpty(measure) && !measure!.actualTicks;

/** A group is never cut, so one that is longer than the gap holds back everything behind it. */
function canPullInto(measures: readonly Measure[], index: number): boolean {
  const [measure, next] = [measures[index]!, measures[index + 1]];
  if (isFull(measure) || !holdsEvents(next)) return false;
  const first = next!.items[0]!;
  return first.kind !== 'tuplet' || filledTicks(measure) + valueTicks(first.value) <= measureTicks(measure);
}

export function canCloseGap(state: EditState, index = gapNear(state)): boolean {
  const { measures } = state.score;
  if (index === undefined || !hasGap(measures, index)) return false;
  return isBlank(measures[index]) || isBlank(measures[index + 1]) || canPullInto(measures, index);
}

function removeBlanks(measures: Measure[], index: number): void {
  while (isBlank(measures[index])) {
    if (removeBlankMeasure(measures, index)) continue;
    throw new Refusal(EDIT_TEXT.blankHasMarks(measureNumber(measures, index)));
  }
  rehomeFrom(measures, index);
}

/** Packs the measures, and gives the last that still holds music. Those emptied in front of more music go. */
function pullForward(measures: Measure[], from: number, through: number): number {
  rehomeFrom(measures, through + 1);
  const closesUp = Boolean(measures[through + 1]?.items.length);
  let { last } = packMeasures(measures, { from, through });
  while (last > from && isEmpty(measures[last])) last--;
  if (closesUp) removeBlanks(measures, last + 1);
  return last;
}

/** Short and blank measures in a row are one gap. Gives the measure that is left with its remainder. */
function gatherGap(measures: Measure[], first: number): number {
  let last = first;
  while (hasGap(measures, last)) {
    removeBlanks(measures, last + 1);
    if (isFull(measures[last + 1]!)) break;
    last++;
  }
  return last > first ? pullForward(measures, first, last) : first;
}

/** The cursor stays where its music has not moved. */
function cursorAfterClosing(cursor: Cursor, gap: number, removed: number, farthest: number): Cursor {
  if (cursor.measure <= gap) return cursor;
  if (cursor.measure - removed > farthest) return { ...cursor, measure: cursor.measure - removed };
  return startOfMeasure(Math.max(gap, cursor.measure - removed));
}

/** Pulls the following music forward to new homes, as far as the next gap or measure of rest. */
export function closeGap(state: EditState, index = gapNear(state)): EditResult {
  if (index === undefined || !canCloseGap(state, index)) return state;
  const { score, cursor } = state;
  const measures = score.measures.slice();
  let last = index;
  if (isBlank(measures[index])) removeBlanks(measures, index);
  else {
    last = gatherGap(measures, index);
    if (canPullInto(measures, last)) last = pullForward(measures, last, endOfRun(measures, last + 1));
  }
  repairTies(measures, index, last);
  const removed = score.measures.length - measures.length;
  const result = resultOf(score, measures, cursorAfterClosing(cursor, index, removed, last));
  return withReachNotice(withGap(result, index, last), index, last);
}

export function canAcceptLength(state: EditState, index = gapNear(state)): boolean {
  const measure = state.score.measures[index ?? -1];
  return measure !== undefined && isShort(measure);
}

/** Makes a short measure an irregular one, as long as what it holds. */
export function acceptLength(state: EditState, index = gapNear(state) ?? state.cursor.measure): EditResult {
  if (!canAcceptLength(state, index)) return state;
  const measures = state.score.measures.map(atHome);
  measures[index] = withLength(measures[index]!, filledTicks(measures[index]!));
  return resultOf(state.score, measures, state.cursor);
}

/** A length that equals the time signature's is no irregularity. */
export function withLength(measure: Measure, ticks: number | undefined): Measure {
  return patched(measure, { actualTicks: ticks === meterTicks(measure.settings.meter) ? undefined : ticks });
}
