// Tuplet groups: a group is made empty, and then filled.
import {
  LIMITS,
  measureTicks,
  newEventId,
  patched,
  Refusal,
  retreatSpanners,
  tupletRatio,
  valueOfTicks,
  valueTicks,
  type Cursor,
  type Measure,
  type MeasureRest,
  type Note,
  type NoteValue,
  type Position,
  type Rest,
  type Score,
  type Tuplet,
} from '../model';
import { EDIT_TEXT } from '../strings/edit';
import { caretAt, entryPoint, measureAt, selecting, tupletAt } from './cursor';
import { onsetOf, putEvent, spliceItems } from './events';
import { flowedResult, resultOf } from './flow';
import { newMeasureRest } from './measureRests';
import { isUntouched, memberIndex, memberTicks, nextSlot, withNewMember } from './members';
import { cursorAfterEntry, inPlaceOfRest, openedAt, selectedMeasureRest } from './opening';
import type { EditResult, EditState } from './state';
import { repairTies } from './ties';

/** A dotted value already divides into 3 and 6, and takes duplets and quadruplets instead. */
export function tupletCountsFor({ dots }: NoteValue): readonly number[] {
  return [[3, 5, 6, 7], [2, 4, 5, 7], []][dots]!;
}

/** The larger groups of cadenzas and runs: every count that does not divide the value evenly. */
export function largeTupletCountsFor(value: NoteValue): readonly number[] {
  const counts = Array.from({ length: LIMITS.tupletCount.max - 7 }, (_, index) => 8 + index);
  return value.dots === 2 ? [] : counts.filter((count) => tupletRatio(count, value).normal !== count);
}

export const isTupletOffered = (count: number, value: NoteValue): boolean =>
  tupletCountsFor(value).includes(count) || largeTupletCountsFor(value).includes(count);

/** Why a group of this length cannot start at the cursor, if it cannot. */
export function tupletObstacle(state: EditState, value: NoteValue): string | undefined {
  const at = entryPoint(state);
  if (at.member !== undefined) return EDIT_TEXT.tupletInsideTuplet;
  if (tupletCountsFor(value).length === 0) return EDIT_TEXT.tupletNotOffered;
  if (!valueOfTicks(valueTicks(value))) return EDIT_TEXT.valueTooFine;
  const measure = measureAt(state.score.measures, at.measure);
  const fits = onsetOf(measure, at.item) + valueTicks(value) <= measureTicks(measure);
  return fits ? undefined : EDIT_TEXT.tupletCrossesBarline;
}

/** Creates an empty group that lasts `value`, and puts the caret in its first slot. */
export function enterTuplet(state: EditState, count: number, value: NoteValue): EditResult {
  const obstacle = tupletObstacle(state, value);
  if (obstacle) throw new Refusal(obstacle);
  if (!isTupletOffered(count, value)) throw new Refusal(EDIT_TEXT.tupletNotOffered);
  const at = entryPoint(state);
  const rest = selectedMeasureRest(state);
  // Slots carry nothing, so the spanners of a replaced rest retreat, and its marks wait for the first member.
  const cleared = state.score.measures.slice();
  if (rest) retreatSpanners(cleared, at, at, 'deleted');
  const measures = openedAt({ ...state, score: { ...state.score, measures: cleared } }, at);
  if (rest) {
    measures[at.measure] = { ...measures[at.measure]!, replacedRest: { marks: rest.marks } };
  } else if (at.measure === state.score.measures.length) {
    measures[at.measure] = { ...measures[at.measure]!, appended: true };
  }
  const members = Array.from({ length: count }, () => ({ kind: 'slot' }) as const);
  const group: Tuplet = { kind: 'tuplet', id: newEventId(), value, members };
  spliceItems(measures, at, 0, group);
  return flowedResult(state.score, measures, { from: at.measure, follow: group, entering: true }, (entered) =>
    caretAt({ ...entered, member: 0 }),
  );
}

/** Enters `event` into the group at `at` of an edit's own copy of the measures. */
export function fillSlot(
  score: Score,
  measures: Measure[],
  at: Cursor,
  event: Note | Rest,
  value: NoteValue | undefined,
): EditResult {
  const measure = measures[at.measure]!;
  const tuplet = withNewMember(tupletAt(measures, at)!, at.member!, event, value);
  const member = memberIndex(tuplet, event.id);
  spliceItems(measures, at, 1, tuplet);
  if (measure.replacedRest?.marks) {
    const entered = tuplet.members[member] as Note | Rest;
    const rest = { marks: measure.replacedRest.marks, extras: entered.extras };
    putEvent(measures, { ...at, member }, inPlaceOfRest(entered, memberTicks(tuplet, member), rest, measure));
    measures[at.measure] = { ...measures[at.measure]!, replacedRest: {} };
  }
  repairTies(measures, at.measure, at.measure);
  const slot = nextSlot(tuplet, member);
  const caret = caretAt(
    slot === undefined ? { measure: at.measure, item: at.item + 1 } : { ...at, member: slot },
  );
  return resultOf(score, measures, cursorAfterEntry(measures, at.measure, caret));
}

/** Removes the group at `at`. If it had taken the place of a measure of rest, that comes back. */
export function removeTuplet({ score }: EditState, at: Position): EditResult {
  const measures = score.measures.slice();
  const measure = measures[at.measure]!;
  if (measure.replacedRest && measure.items.length === 1) {
    const rest = patched<MeasureRest>(newMeasureRest(), { marks: measure.replacedRest.marks });
    measures[at.measure] = patched(measure, { items: [rest], replacedRest: undefined });
    return resultOf(score, measures, selecting({ measure: at.measure, item: 0 }));
  }
  spliceItems(measures, at, 1);
  return flowedResult(score, measures, { from: at.measure }, () =>
    caretAt({ measure: at.measure, item: at.item }),
  );
}

/** Removes the group that the caret is in, if nothing has been entered into it. */
export function removeUntouchedTuplet(state: EditState): EditResult {
  return isUntouched(tupletAt(state.score.measures, state.cursor))
    ? removeTuplet(state, state.cursor)
    : state;
}
