// Re-flow: a measure that holds too much passes the excess on, and what was pushed comes back when room opens.
//
// Each item has a home, the measure that it was entered in, and never moves ahead of it. A measure of rest is
// never entered: the excess gets a new measure in front of it. In 4/4, with ' for a pushed item:
//
//   C D E F | G:1 | R                          C becomes a half
//   C:2 D E | F' G:2.~ | G' | R                F and a beat of G are pushed, the beat into a new measure
//   C D E F | G:1 | R                          C is a quarter again: both come home, and the new measure goes
//   C E F | G:1 | R                            D is deleted: G is at home, so a gap stays
import {
  isFull,
  isSplit,
  measureNumber,
  measureTicks,
  patched,
  Refusal,
  sameElements,
  type Item,
  type Measure,
  type Position,
} from '../model';
import { EDIT_TEXT } from '../strings/edit';
import { insertOverflowMeasure, removeBlankMeasure } from './blankMeasures';
import { isMeasureOfRest } from './events';
import { join, writeOut, type MovingItem } from './movingItem';
import { startsWithPushed, Waiting, type Following } from './waiting';

export interface ReflowRequest extends Following {
  /** The measures whose items or length the edit changed. */
  readonly from: number;
  readonly through?: number;
  /** Names a measure in a refusal, when `measures` is an excerpt. */
  readonly numberOf?: (index: number) => number;
}

export interface ReflowOutcome {
  /** The measures that were looked at. */
  readonly first: number;
  readonly last: number;
  /** The farthest measure that notes moved into or out of. */
  readonly farthest: number;
  readonly followed?: Position;
}

/** A pushed tuplet leaves room behind it, which an edit in a later measure can let music back into. */
function firstWithRoom(measures: readonly Measure[], from: number): number {
  let first = from;
  while (first > 0 && startsWithPushed(measures[first]) && !isFull(measures[first - 1]!)) first--;
  return first;
}

/** Takes waiting music until the measure is full, joining the pieces of a note that meet in it. */
function fillMeasure(waiting: Waiting, index: number, ticks: number): { items: Item[]; followed?: number } {
  const items: Item[] = [];
  let followed: number | undefined;
  let room = ticks;
  let open: MovingItem | undefined;
  for (let next; room > 0 && (next = waiting.take(room, index)); room -= next.ticks) {
    if (open && isSplit(open.item)) {
      open = join(open, next);
      continue;
    }
    if (open) writeOut(open, index, false, items);
    if (next === waiting.followed) followed = items.length;
    open = next;
  }
  if (open) writeOut(open, index, room === 0 && items.length > 0, items);
  return { items, followed };
}

/** Removes the emptied overflow measures that end at `last`, and gives the new last. */
function dropEmptiedOverflow(measures: Measure[], last: number): number {
  for (; measures[last]?.appended && measures[last]!.items.length === 0; last--) {
    if (last === measures.length - 1) measures.pop();
    else if (!isMeasureOfRest(measures[last + 1]) || !removeBlankMeasure(measures, last)) break;
  }
  return last;
}

/** Re-flows an edit's own copy of the measures in place, and stops at the first measure that nothing reaches. */
export function reflow(measures: Measure[], request: ReflowRequest): ReflowOutcome {
  const { from, through = from, numberOf = (index) => measureNumber(measures, index) } = request;
  const first = firstWithRoom(measures, from);
  const waiting = new Waiting(measures, first, through, request);
  let followed: Position | undefined;
  let farthest = from;
  let index = first;
  for (; index <= waiting.through || index < waiting.nextToLift || !waiting.isEmpty; index++) {
    if (isMeasureOfRest(measures[index]) && waiting.isEmpty) {
      waiting.nextToLift++;
      continue;
    }
    if (isMeasureOfRest(measures[index]) || index === measures.length) {
      insertOverflowMeasure(measures, index);
      if (index <= waiting.through) waiting.through++;
    }
    if (index === waiting.nextToLift) waiting.lift();
    const measure = measures[index]!;
    const filled = fillMeasure(waiting, index, measureTicks(measure));
    if (filled.items.length === 0 && waiting.isDueIn(index)) {
      throw new Refusal(EDIT_TEXT.tupletLongerThanMeasure(numberOf(index)));
    }
    if (filled.followed !== undefined) followed = { measure: index, item: filled.followed };
    if (sameElements(filled.items, measure.items)) continue;
    measures[index] = { ...measure, items: filled.items };
    farthest = Math.max(farthest, index);
  }
  const last = dropEmptiedOverflow(measures, index - 1);
  return { first, last, farthest: Math.min(farthest, last), followed };
}

/** Makes every event's present measure its home. */
export function atHome(measure: Measure): Measure {
  if (!measure.items.some(({ drift }) => drift) && !measure.appended && !measure.replacedRest) return measure;
  const items = measure.items.map((item) => patched(item, { drift: undefined }));
  return patched(measure, { items, appended: undefined, replacedRest: undefined });
}

/** Makes the music that was pushed into `index` and beyond stay there, before measures come or go ahead of it. */
export function rehomeFrom(measures: Measure[], index: number): void {
  for (; startsWithPushed(measures[index]); index++) measures[index] = atHome(measures[index]!);
}

/** Lays the music of measures `from` to `through` end to end, from the start of `from`, in new homes. */
export function packMeasures(
  measures: Measure[],
  request: ReflowRequest & { readonly through: number },
): ReflowOutcome {
  const { from, through } = request;
  const items = measures.slice(from, through + 1).flatMap((measure) => atHome(measure).items);
  for (let index = from; index <= through; index++) {
    measures[index] = { ...measures[index]!, items: index === from ? items : [] };
  }
  const outcome = reflow(measures, request);
  for (let index = from; index <= outcome.last; index++) measures[index] = atHome(measures[index]!);
  return outcome;
}
