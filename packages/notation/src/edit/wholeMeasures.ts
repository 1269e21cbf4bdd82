// Entering whole measures at once: pasting, and repeating the previous measure.
import {
  filledTicks,
  isFull,
  measureNumber,
  measureTicks,
  openAfter,
  Refusal,
  type Measure,
  type SpannerEnd,
} from '../model';
import { EDIT_TEXT } from '../strings/edit';
import { copyMeasures, freshItems, under, withoutDirections, type Clip } from './clip';
import { caretAt, measureAt, pastBarline, selecting } from './cursor';
import { holdsEvents, isMeasureOfRest } from './events';
import { resultOf } from './flow';
import { selectedMeasureRest } from './opening';
import { atHome } from './reflow';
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

/** Fills blank measures, and the rests that start at a selected one. The remainder is inserted. */
export function pasteMeasures(state: EditState, clip: Clip): EditResult {
  if (clip.length === 0) return state;
  const first = firstTarget(state);
  const measures = state.score.measures.map(atHome);
  const overRests = selectedMeasureRest(state) !== undefined;
  const isFree = (measure: Measure | undefined, source: Measure): boolean =>
    measure?.items.length === 0 || (overRests && isMeasureOfRest(measure) && holdsEvents(source));
  let free = 0;
  while (free < clip.length && isFree(measures[first + free], clip[free]!)) free++;
  if (free > 0) vacate(measures, { measure: first, item: 0 }, { measure: first + free - 1, item: 0 });
  const tieCut = free < clip.length && openMeasures(measures, first + free, clip.length - free);
  const open = measures.slice(0, first).reduce<readonly SpannerEnd[]>(openAfter, []);
  under(open, clip).forEach((source, offset) => {
    const target = measures[first + offset]!;
    if (!fits(source, target))
      throw new Refusal(EDIT_TEXT.meterDiffers(measureNumber(measures, first + offset)));
    measures[first + offset] = { ...target, items: freshItems(source) };
  });
  const last = first + clip.length - 1;
  const caret = pastBarline(measures, caretAt({ measure: last, item: measures[last]!.items.length }));
  const runsOn = overRests && caret.measure > last && isMeasureOfRest(measures[caret.measure]);
  return withTieNotice(resultOf(state.score, measures, runsOn ? selecting(caret) : caret), tieCut);
}

export function repeatPreviousMeasure(state: EditState): EditResult {
  const previous = firstTarget(state) - 1;
  if (!state.score.measures[previous]?.items.length) throw new Refusal(EDIT_TEXT.nothingToRepeat);
  return pasteMeasures(state, withoutDirections(copyMeasures(state.score, previous, 1)));
}
