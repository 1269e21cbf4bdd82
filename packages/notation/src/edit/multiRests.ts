// Changing how long a multi-measure rest is, and choosing which of its measures to write into.
import { continuesRest, multiRestAt, patched, type Marked, type Measure, type MeasureRun } from '../model';
import { selecting } from './cursor';
import { resultOf } from './flow';
import { newMeasureRest } from './measureRests';
import { atHome } from './reflow';
import type { EditResult, EditState } from './state';
import { marksAround } from './structure/barlineMarks';
import { deleteMeasures, openMeasures } from './structure/measures';

export function selectedMultiRest({ score, cursor }: EditState): MeasureRun | undefined {
  return cursor.selected ? multiRestAt(score.measures, cursor.measure) : undefined;
}

const isBlankAfterRest = (measures: readonly Measure[], index: number): boolean =>
  measures[index]?.items.length === 0 && continuesRest(measures, index, 'finished');

/** What closed the rest at `from`, such as a repeat sign, closes it at `to`. */
function moveClosing(measures: Measure[], from: number, to: number): void {
  const [giver, taker] = [measures[from]!, measures[to]!];
  measures[from] = patched(giver, marksAround(giver, taker));
  measures[to] = patched(taker, marksAround(taker, giver));
}

/** Blank measures that follow are filled first, as on entry, and the remainder is inserted. */
function lengthened(measures: Measure[], end: number, added: number): Measure[] {
  let filled = end;
  while (filled < end + added && isBlankAfterRest(measures, filled)) filled++;
  const { ending } = measures[end - 1]!;
  if (filled < end + added) {
    openMeasures(measures, filled, end + added - filled);
    moveClosing(measures, filled - 1, end + added - 1);
  }
  for (let index = end; index < end + added; index++)
    measures[index] = patched(measures[index]!, { items: [newMeasureRest()], ending });
  return measures;
}

/** Where nothing is entered after the rest, its measures are left blank. Otherwise the music moves up. */
function shortened(
  { score }: EditState,
  measures: Measure[],
  end: number,
  removed: number,
): readonly Measure[] {
  const from = end - removed;
  if (isBlankAfterRest(measures, end))
    return measures.map((measure, index) =>
      index >= from && index < end ? { ...measure, items: [] } : measure,
    );
  moveClosing(measures, end - 1, from - 1);
  const cursor = selecting({ measure: from, item: 0 });
  return deleteMeasures({ score: { ...score, measures }, cursor }, removed).score.measures;
}

/** Makes the selected multi-measure rest `count` measures long. */
export function resizeMultiRest(state: EditState, count: number): EditResult {
  const rest = selectedMultiRest(state);
  const added = rest ? count - (rest.end - rest.first) : 0;
  if (!rest || added === 0) return state;
  const measures = state.score.measures.map(atHome);
  const resized =
    added > 0 ? lengthened(measures, rest.end, added) : shortened(state, measures, rest.end, -added);
  return resultOf(state.score, resized, selecting({ measure: rest.first, item: 0 }));
}

/** Selects one measure of a multi-measure rest. Its rest becomes a measure rest, so that entry writes over it. */
export function selectRestMeasure({ score }: EditState, index: number): EditResult {
  const measure = score.measures[index]!;
  const cursor = selecting({ measure: index, item: 0 });
  if (measure.items[0]?.kind === 'measureRest') return { score, cursor };
  const measures = score.measures.map(atHome);
  const { marks } = measure.items[0] as Marked;
  measures[index] = { ...measures[index]!, items: [patched(newMeasureRest(), { marks })] };
  return resultOf(score, measures, cursor);
}
