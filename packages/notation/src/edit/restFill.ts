// Filling what a measure lacks with rests.
import { isFull, restsFilling, type Cursor, type Measure } from '../model';
import { caretAt, entryPoint, measureAt, tupletAt } from './cursor';
import { enterRest } from './entry';
import { onsetOf } from './events';
import { enterMeasureRests } from './measureRests';
import type { EditResult, EditState } from './state';

const firstSlot = ({ items }: Measure, item: number): number => {
  const group = items[item];
  return group?.kind === 'tuplet' ? group.members.findIndex(({ kind }) => kind === 'slot') : -1;
};

/** Where the rests would begin: at the caret, or after the notes of a selected one's measure. Nowhere in a full one. */
export function restFillPoint(state: EditState): Cursor | undefined {
  const at = entryPoint(state);
  const measure = measureAt(state.score.measures, at.measure);
  const member = at.member === undefined ? -1 : firstSlot(measure, at.item);
  if (member >= 0) return caretAt({ ...at, member });
  if (isFull(measure)) return undefined;
  return at.selected || at.member !== undefined
    ? caretAt({ measure: at.measure, item: measure.items.length })
    : at;
}

/** An unfinished tuplet is filled first. A blank measure takes a measure of rest, unless it is irregular. */
export function fillWithRests(state: EditState): EditResult {
  const at = restFillPoint(state);
  if (!at) return state;
  let result: EditResult = { score: state.score, cursor: at };
  if (at.member !== undefined) {
    const { value } = tupletAt(state.score.measures, at)!;
    while (firstSlot(result.score.measures[at.measure]!, at.item) >= 0) result = enterRest(result, value);
  }
  const { measures } = result.score;
  const measure = measureAt(measures, at.measure);
  if (measure.items.length === 0 && !measure.actualTicks) return enterMeasureRests(result, 1);
  const onset = onsetOf(measure, at.member === undefined ? at.item : at.item + 1);
  return restsFilling(measure, measures[at.measure - 1], onset).reduce(
    (before, value) => enterRest(before, value),
    result,
  );
}
