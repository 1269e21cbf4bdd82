// Inserting and deleting measures. Marks and settings live on their measures, so they move with them.
import {
  carryForward,
  measureNumber,
  patched,
  Refusal,
  retreatSpanners,
  sameEnding,
  type Measure,
  type Score,
} from '../../model';
import { signName, STRUCTURE_TEXT } from '../../strings/structure';
import { insertBlankMeasures } from '../blankMeasures';
import { startOfMeasure } from '../cursor';
import { resultOf } from '../flow';
import { atHome } from '../reflow';
import type { EditResult, EditState } from '../state';
import { cutTieAfter } from '../ties';
import { inheritedHeading, inheriting } from './inheritance';

export function withTieNotice(result: EditResult, tieCut: boolean): EditResult {
  return tieCut ? { ...result, notice: STRUCTURE_TEXT.tieCut } : result;
}

/** New first measures take over how the piece begins. Marks stay with their music. */
function handOverOpening(measures: Measure[], formerFirst: number): void {
  const { shelvedClefs, tempoHeading, number } = measures[formerFirst]!;
  const handedOver = { shelvedClefs: undefined, tempoHeading: undefined, number: undefined };
  measures[0] = patched(measures[0]!, { shelvedClefs, tempoHeading, number });
  measures[formerFirst] = patched(measures[formerFirst]!, handedOver);
}

/** Inserts into an edit's own copy of the measures, and tells whether that cut a tie. */
export function openMeasures(measures: Measure[], index: number, count: number): boolean {
  const tieCut = cutTieAfter(measures, index - 1);
  insertBlankMeasures(measures, index, count);
  if (index === 0) handOverOpening(measures, count);
  carryForward(measures, index, index + count);
  return tieCut;
}

/** Inserts before the cursor's measure, or after the range of `rangeCount` measures that starts there. */
export function insertMeasures(
  { score, cursor }: EditState,
  side: 'before' | 'after',
  count: number,
  rangeCount = 1,
): EditResult {
  const measures = score.measures.map(atHome);
  const index = Math.min(cursor.measure + (side === 'after' ? rangeCount : 0), measures.length);
  const tieCut = openMeasures(measures, index, count);
  return withTieNotice(resultOf(score, measures, startOfMeasure(index)), tieCut);
}

/** Removes from an edit's own copy of the measures, and tells whether that cut a tie. */
export function removeMeasures(
  measures: Measure[],
  first: number,
  count: number,
  instrumentId: string,
): boolean {
  const going = measures.slice(first, first + count);
  const last = first + going.length - 1;
  retreatSpanners(
    measures,
    { measure: first, item: 0 },
    { measure: last, item: going.at(-1)!.items.length },
    'deleted',
  );
  const tiesCut = [cutTieAfter(measures, first - 1), cutTieAfter(measures, last)];
  const next = measures[last + 1];
  if (next) measures[last + 1] = inheriting(measures[first - 1], going, next, instrumentId);
  measures.splice(first, going.length);
  return tiesCut.includes(true);
}

/** Deletes `count` measures from the cursor's. */
export function deleteMeasures(state: EditState, count: number): EditResult {
  const { score, cursor } = state;
  const first = cursor.measure;
  const measures = score.measures.map(atHome);
  if (first >= measures.length) return state;
  if (first === 0 && count >= measures.length) throw new Refusal(STRUCTURE_TEXT.lastMeasure);
  const tieCut = removeMeasures(measures, first, count, score.instrumentId);
  const caret = startOfMeasure(Math.min(first, measures.length - 1));
  return withTieNotice(resultOf(score, measures, caret), tieCut);
}

/** The marks that deleting these measures would drop, named for the warning. */
export function marksDroppedWith({ measures }: Score, first: number, count: number): string[] {
  const outside = [measures[first - 1], measures[first + count]];
  const going = measures.slice(first, first + count);
  const keepsHeading = inheritedHeading(going, measures[first + count]);
  return going.flatMap((measure, offset) => {
    const {
      rehearsalMark,
      tempoHeading,
      signs = [],
      repeatStart,
      repeatEnd,
      barlineFermata,
      ending,
    } = measure;
    const sharesEnding = (other: Measure | undefined): boolean => sameEnding(other, measure);
    const endingGoes = !sharesEnding(measures[first + offset - 1]) && !outside.some(sharesEnding);
    return [
      rehearsalMark && STRUCTURE_TEXT.rehearsalMark(rehearsalMark),
      tempoHeading && measure !== keepsHeading && STRUCTURE_TEXT.tempoHeading(tempoHeading),
      ...signs.map(signName),
      repeatStart && STRUCTURE_TEXT.repeatStart,
      repeatEnd && STRUCTURE_TEXT.repeatEnd,
      barlineFermata && STRUCTURE_TEXT.barlineFermata,
      ending && endingGoes && STRUCTURE_TEXT.ending(ending),
    ]
      .filter((name): name is string => Boolean(name))
      .map((name) => STRUCTURE_TEXT.markIn(measureNumber(measures, first + offset), name));
  });
}
