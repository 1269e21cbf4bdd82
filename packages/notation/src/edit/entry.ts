// Entering notes, rests, tied notes and tuplet groups at the caret. Entry inserts; it never overwrites.
import {
  eventAt,
  isSplit,
  itemTicks,
  measureTicks,
  newEventId,
  patched,
  Refusal,
  valueTicks,
  type Cursor,
  type Item,
  type Measure,
  type Note,
  type NoteValue,
  type Pitch,
  type Rest,
  type Tuplet,
} from '../model';
import { EDIT_TEXT } from '../strings/edit';
import { caretAfter, caretAt, entryPoint, measureAt, pastBarline, startOfMeasure, tupletAt } from './cursor';
import { adjacentEvent, patchEvent, spliceItems } from './events';
import { flowedResult, resultOf } from './flow';
import { type EditResult, type EditState } from './state';
import { repairTies } from './ties';

/** A copy of the measures in which the one at `at` is real and ready to take an item. */
function openedAt({ score }: EditState, at: Cursor): Measure[] {
  const measures = score.measures.slice();
  const measure = measureAt(measures, at.measure);
  const givesWay = measure.items[0]?.kind === 'measureRest';
  measures[at.measure] = patched(measure, { items: givesWay ? [] : measure.items });
  // Entering into a short measure's gap parts the two pieces around it.
  const before = adjacentEvent(measures, at, -1);
  const previous = before && eventAt(measures, before);
  if (before && isSplit(previous)) {
    patchEvent(measures, before, { split: undefined, tie: previous?.kind === 'note' || undefined });
  }
  return measures;
}

function fillSlot(state: EditState, measures: Measure[], at: Cursor, event: Note | Rest): EditResult {
  const tuplet = tupletAt(measures, at)!;
  const members = tuplet.members.slice();
  const slotAfter = (first: number): number =>
    members.findIndex(({ kind }, member) => member >= first && kind === 'slot');
  const slot = slotAfter(at.member!);
  if (slot < 0) throw new Refusal(EDIT_TEXT.tupletFull);
  const [used] = members.splice(slot, 1);
  members.splice(at.member!, 0, patched(event, { extras: used!.extras }));
  spliceItems(measures, at, 1, { ...tuplet, members });
  repairTies(measures, at.measure, at.measure);
  const member = slotAfter(at.member!);
  const afterGroup = pastBarline(measures, caretAt({ measure: at.measure, item: at.item + 1 }));
  return resultOf(state.score, measures, member < 0 ? afterGroup : { ...at, member });
}

function enterEvent(state: EditState, event: Note | Rest, value: NoteValue, tied = false): EditResult {
  const at = caretAt(entryPoint(state));
  const measures = openedAt(state, at);
  if (tied) patchEvent(measures, adjacentEvent(measures, at, -1)!, { tie: true });
  if (at.member !== undefined) return fillSlot(state, measures, at, event);

  const fillsMeasure = event.kind === 'rest' && isWhole(value) && measures[at.measure]!.items.length === 0;
  if (fillsMeasure) {
    spliceItems(measures, at, 0, { kind: 'measureRest', id: event.id });
    return resultOf(state.score, measures, startOfMeasure(at.measure + 1));
  }
  const item: Item = { ...event, value };
  spliceItems(measures, at, 0, item);
  return flowedResult(state.score, measures, { from: at.measure, follow: item, entering: true }, (entered) =>
    pastBarline(measures, caretAfter(measures, entered)),
  );
}

export function isWhole({ base, dots }: NoteValue): boolean {
  return base === 'whole' && dots === 0;
}

export function enterNote(state: EditState, concert: Pitch, value: NoteValue): EditResult {
  return enterEvent(state, { kind: 'note', id: newEventId(), pitch: concert }, value);
}

export function enterRest(state: EditState, value: NoteValue): EditResult {
  return enterEvent(state, { kind: 'rest', id: newEventId() }, value);
}

/** Enters the previous pitch again, tied to it. */
export function enterTiedNote(state: EditState, value: NoteValue): EditResult {
  const { measures } = state.score;
  const before = adjacentEvent(measures, entryPoint(state), -1);
  const previous = before && eventAt(measures, before);
  if (previous?.kind !== 'note') throw new Refusal(EDIT_TEXT.nothingToTieFrom);
  return enterEvent(state, { kind: 'note', id: newEventId(), pitch: previous.pitch }, value, true);
}

export const TUPLET_COUNTS = [3, 5, 6, 7] as const;

/** A dotted value already divides into 3 and 6, so it takes only 5 and 7. */
export function tupletCountsFor({ dots }: NoteValue): readonly number[] {
  return [TUPLET_COUNTS, [5, 7], []][dots]!;
}

/** Why a group of this length cannot start at the cursor, if it cannot. */
export function tupletObstacle(state: EditState, value: NoteValue): string | undefined {
  const at = entryPoint(state);
  if (at.member !== undefined) return EDIT_TEXT.tupletInsideTuplet;
  if (tupletCountsFor(value).length === 0) return EDIT_TEXT.tupletNotOffered;
  const measure = measureAt(state.score.measures, at.measure);
  const onset = measure.items.slice(0, at.item).reduce((sum, item) => sum + itemTicks(item, measure), 0);
  return onset + valueTicks(value) > measureTicks(measure) ? EDIT_TEXT.tupletCrossesBarline : undefined;
}

/** Creates an empty group that lasts `value`, and puts the caret in its first slot. */
export function enterTuplet(state: EditState, count: number, value: NoteValue): EditResult {
  const obstacle = tupletObstacle(state, value);
  if (obstacle) throw new Refusal(obstacle);
  if (!tupletCountsFor(value).includes(count)) throw new Refusal(EDIT_TEXT.tupletNotOffered);
  const at = entryPoint(state);
  const measures = openedAt(state, at);
  // A group that is removed untouched should leave the measure as it found it.
  if (!state.score.measures[at.measure]) measures[at.measure] = { ...measures[at.measure]!, appended: true };
  const members = Array.from({ length: count }, () => ({ kind: 'slot' }) as const);
  const group: Tuplet = { kind: 'tuplet', id: newEventId(), value, members };
  spliceItems(measures, at, 0, group);
  return flowedResult(state.score, measures, { from: at.measure, follow: group, entering: true }, (entered) =>
    caretAt({ ...entered, member: 0 }),
  );
}

/** For a run of tuplets: opens the next group once the caret has left the last. */
export function continueTuplets(result: EditResult, count: number, value: NoteValue): EditResult {
  if (result.cursor.member !== undefined || result.cursor.selected) return result;
  if (tupletObstacle(result, value)) return { ...result, notice: EDIT_TEXT.tupletRunEnded };
  return enterTuplet(result, count, value);
}
