// Gaps: measures that are not full although music comes after them.
import { isFull, lastMeasureWithMusic, type Measure, type Score } from '../model';
import { selectedPositions } from './cursor';
import type { EditState } from './state';

export function hasGap(measures: readonly Measure[], index: number): boolean {
  const measure = measures[index];
  if (!measure || isFull(measure)) return false;
  return Boolean(measures[index + 1]?.items.length) || lastMeasureWithMusic(measures) > index;
}

export function firstGap(measures: readonly Measure[], from: number, through: number): number | undefined {
  for (let index = Math.max(0, from); index <= through; index++) if (hasGap(measures, index)) return index;
  return undefined;
}

/** Every measure with a gap. Blank measures in a row count as one. */
export function shortMeasures({ measures }: Score): number[] {
  const isBlank = (index: number): boolean => measures[index]?.items.length === 0;
  const last = lastMeasureWithMusic(measures);
  return [...measures.keys()].filter(
    (index) => index < last && !isFull(measures[index]!) && !(isBlank(index) && isBlank(index - 1)),
  );
}

/** The gap to offer repairs for: in the cursor's measure or its note's, or just behind a caret at a barline. */
export function gapNear(state: EditState): number | undefined {
  const { score, cursor } = state;
  const atBarline = !cursor.selected && cursor.item === 0 && cursor.member === undefined;
  return [
    cursor.measure,
    ...selectedPositions(state).map(({ measure }) => measure),
    ...(atBarline ? [cursor.measure - 1] : []),
  ].find((index) => hasGap(score.measures, index));
}
