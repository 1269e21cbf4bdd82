// 「前と同じ」: entering the previous measure again.
import { filledTicks, isFull, measureNumber, measureTicks, Refusal, type Measure } from '../model';
import { EDIT_TEXT } from '../strings/edit';
import { copyMeasures, freshItems, openSpannersFor, under, withoutDirections } from './clip';
import { caretAt, measureAt, pastBarline, selecting } from './cursor';
import { holdsEvents, isMeasureOfRest } from './events';
import { resultOf } from './flow';
import { selectedMeasureRest } from './opening';
import { atHome, rehomeFrom } from './reflow';
import { type EditResult, type EditState } from './state';
import { openMeasures, withTieNotice } from './structure/measures';
import { vacate } from './vacate';

/** The cursor's measure if it is blank, is a selected rest or has the caret at its start; or else the next. */
function firstTarget(state: EditState): number {
  const { score, cursor } = state;
  const atStart = !cursor.selected && cursor.item === 0 && !cursor.member;
  const isBlank = measureAt(score.measures, cursor.measure).items.length === 0;
  return atStart || isBlank || selectedMeasureRest(state) ? cursor.measure : cursor.measure + 1;
}

function fits(source: Measure, target: Measure): boolean {
  const spare = measureTicks(target) - filledTicks(source);
  return !holdsEvents(source) || (isFull(source) ? spare === 0 : spare >= 0);
}

/** Fills a blank measure or a selected measure of rest, or else inserts one. */
export function repeatPreviousMeasure(state: EditState): EditResult {
  const index = firstTarget(state);
  if (!state.score.measures[index - 1]?.items.length) throw new Refusal(EDIT_TEXT.nothingToRepeat);
  const clip = withoutDirections(copyMeasures(state.score, index - 1, 1));
  const measures = state.score.measures.slice();
  const start = { measure: index, item: 0 };
  const overRest = selectedMeasureRest(state) !== undefined;
  const isFree = measures[index]?.items.length === 0 || (overRest && holdsEvents(clip[0]));
  rehomeFrom(measures, isFree ? index + 1 : index);
  if (isFree) vacate(measures, start, start);
  const tieCut = !isFree && openMeasures(measures, index, 1);
  const [source] = under(openSpannersFor(measures, start, clip), clip);
  if (!fits(source!, measures[index]!))
    throw new Refusal(EDIT_TEXT.meterDiffers(measureNumber(measures, index)));
  const items = freshItems(source!);
  measures[index] = { ...atHome(measures[index]!), items };
  const caret = pastBarline(measures, caretAt({ measure: index, item: items.length }));
  const runsOn = overRest && caret.measure > index && isMeasureOfRest(measures[caret.measure]);
  return withTieNotice(resultOf(state.score, measures, runsOn ? selecting(caret) : caret), tieCut);
}
