// Pasting notes that begin or end inside a measure. They go in as if they were entered, and push what follows.
import {
  filledTicks,
  isFull,
  isSplit,
  measureTicks,
  meterTicks,
  Refusal,
  type Item,
  type Measure,
  type Position,
  type Score,
} from '../../model';
import { PASSAGE_TEXT } from '../../strings/passage';
import { insertBlankMeasures } from '../blankMeasures';
import { eventPositions, isMeasureOfRest, onsetOf, piecesAt, spliceItems } from '../events';
import { writeOut } from '../movingItem';
import { atHome, packMeasures, reflow } from '../reflow';
import { repairTies } from '../ties';
import { layMeasures, resize } from './laying';
import type { Passage } from './passage';

interface Opening {
  /** Where the notes go, and the last measure that was emptied for them. */
  readonly at: Position;
  readonly through: number;
  /** How far into its measure the first note was copied from. */
  readonly onset: number;
}

/** Away from its barlines, a measure of rest is rests of its length. */
function timedItems(measure: Measure): readonly Item[] {
  const [rest] = measure.items;
  if (rest?.kind !== 'measureRest') return measure.items;
  const items: Item[] = [];
  const item = { ...rest, kind: 'rest', value: { base: 'whole', dots: 0 } } as const;
  writeOut({ item, ticks: measureTicks(measure), homes: [] }, 0, false, items);
  return items;
}

/** On the beat that they were copied from, the notes keep their barlines, and so their meters and measures of rest. */
function keepingBarlines(
  score: Score,
  measures: Measure[],
  { at, through }: Opening,
  sources: Measure[],
): number {
  const own = measures[at.measure]!.items;
  const tail = through === at.measure ? own.slice(at.item) : measures[through]!.items;
  const [first, last] = [sources[0]!, sources.at(-1)!];
  const laid = [
    { ...first, items: [...own.slice(0, at.item), ...first.items] },
    ...sources.slice(1, -1),
    tail.length > 0 ? { ...last, items: [...timedItems(last), ...tail] } : last,
  ];
  for (let index = at.measure; index <= through; index++)
    measures[index] = { ...measures[index]!, items: [] };
  while (through - at.measure + 1 < laid.length && measures[through + 1]?.items.length === 0) through++;
  resize(score, measures, at.measure, through - at.measure + 1, laid.length);
  layMeasures(measures, at.measure, laid);
  return reflow(measures, { from: at.measure + laid.length - 1 }).farthest;
}

/** Whole measures' worth gets measures of its own, so the music after it moves by less than one. */
function flowing(measures: Measure[], { at, through }: Opening, items: readonly Item[]): number {
  spliceItems(measures, at, 0, ...items);
  const own = measures.slice(at.measure, through + 1);
  let excess = own.reduce((sum, measure) => sum + filledTicks(measure) - measureTicks(measure), 0);
  while (excess > 0 && measures[through + 1]?.items.length === 0)
    excess -= measureTicks(measures[++through]!);
  const added = Math.max(0, Math.floor(excess / meterTicks(measures[through]!.settings.meter)));
  insertBlankMeasures(measures, through + 1, added);
  return packMeasures(measures, { from: at.measure, through: through + added }).farthest;
}

/** The place of the item with this id, or of the last piece that barlines have cut from it. */
function placeOf(measures: readonly Measure[], from: number, { id }: Item, edge: 0 | -1): Position {
  for (let measure = from; ; measure++) {
    const item = measures[measure]!.items.findIndex((own) => own.id === id);
    if (item < 0) continue;
    const at = eventPositions(measures, measure)
      .filter((own) => own.item === item)
      .at(edge)!;
    return piecesAt(measures, at).at(edge)!;
  }
}

/** In an edit's own copy of the measures. */
export function pourNotes(
  score: Score,
  measures: Measure[],
  opening: Opening,
  sources: Measure[],
): { pasted: Passage; farthest: number } {
  let { at, through } = opening;
  const own = measures[at.measure]!;
  if (at.item === own.items.length && isFull(own) && through === at.measure)
    at = { measure: ++through, item: 0 };
  if (!measures[at.measure] || isMeasureOfRest(measures[at.measure]))
    insertBlankMeasures(measures, at.measure, 1);
  for (let index = at.measure; index <= through; index++) measures[index] = atHome(measures[index]!);
  const target = measures[at.measure]!;
  const onBeat =
    sources.length > 1 &&
    onsetOf(target, at.item) === opening.onset &&
    measureTicks(target) === measureTicks(sources[0]!);
  const items = sources.flatMap((source) => (onBeat ? source.items : timedItems(source)));
  const [first] = items;
  if (!first) throw new Refusal(PASSAGE_TEXT.nothingToCopy);
  const farthest = onBeat
    ? keepingBarlines(score, measures, { ...opening, at, through }, sources)
    : flowing(measures, { ...opening, at, through }, items);
  repairTies(measures, at.measure, Math.max(farthest, through));
  // Pieces of one note that now meet are joined under the first one's id.
  const closer = items[items.slice(0, -1).findLastIndex((item) => !isSplit(item)) + 1]!;
  const pasted = {
    first: placeOf(measures, at.measure, first, 0),
    last: placeOf(measures, at.measure, closer, -1),
  };
  return { pasted, farthest };
}
