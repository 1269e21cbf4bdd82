// Entering whole measures at once: pasting, repeating the previous measure, and measures of rest.
import {
  filledTicks,
  isFull,
  measureNumber,
  measureTicks,
  newEventId,
  patched,
  Refusal,
  repairSpanners,
  type Item,
  type Measure,
  type Score,
} from '../model';
import { EDIT_TEXT } from '../strings/edit';
import { caretAt, measureAt, pastBarline, startOfMeasure } from './cursor';
import { resultOf } from './flow';
import { openMeasures, withTieNotice } from './structure/measures';
import { atHome } from './reflow';
import { holdsEvents } from './shortMeasure';
import { type EditResult, type EditState } from './state';
import { cutTieAfter } from './ties';

/** Copied measures. Only their notes and rests are pasted, at concert pitch. */
export type Clip = readonly Measure[];

export function copyMeasures({ measures }: Score, first: number, count: number): Clip {
  const clip = measures.slice(first, first + count).map(atHome);
  cutTieAfter(clip, clip.length - 1);
  repairSpanners(clip);
  return clip;
}

function freshCopy(item: Item): Item {
  const renewed = <Part extends object>(part: Part): Part =>
    patched(part as Item, { extras: undefined, ...('id' in part && { id: newEventId() }) }) as Part;
  return renewed(item.kind === 'tuplet' ? { ...item, members: item.members.map(renewed) } : item);
}

type IsFree = (measure: Measure, offset: number) => boolean;

const isEmpty: IsFree = ({ items }) => items.length === 0;

/** The cursor's measure if it is free or the caret is at its start, or else the one after. */
function firstTarget({ score, cursor }: EditState, isFree: IsFree): number {
  const atStart = !cursor.selected && cursor.item === 0 && !cursor.member;
  return atStart || isFree(measureAt(score.measures, cursor.measure), 0)
    ? cursor.measure
    : cursor.measure + 1;
}

type Content = (target: Measure, offset: number) => readonly Item[];

/** Fills the measures that are free, and inserts new ones for the remainder: nothing is overwritten. */
function enterMeasures(state: EditState, count: number, isFree: IsFree, content: Content): EditResult {
  const first = firstTarget(state, isFree);
  const measures = state.score.measures.map(atHome);
  let free = 0;
  while (free < count && measures[first + free] && isFree(measures[first + free]!, free)) free++;
  const tieCut = free < count && openMeasures(measures, first + free, count - free);
  for (let offset = 0; offset < count; offset++) {
    const target = measures[first + offset]!;
    measures[first + offset] = { ...target, items: content(target, offset) };
  }
  repairSpanners(measures);
  const last = first + count - 1;
  const caret = pastBarline(measures, caretAt({ measure: last, item: measures[last]!.items.length }));
  return withTieNotice(resultOf(state.score, measures, caret), tieCut);
}

export function pasteMeasures(state: EditState, clip: Clip): EditResult {
  if (clip.length === 0) return state;
  const isFree: IsFree = (measure, offset) =>
    measure.items.length === 0 || (!holdsEvents(measure) && holdsEvents(clip[offset]));
  return enterMeasures(state, clip.length, isFree, (target, offset) => {
    const source = clip[offset]!;
    const fits = isFull(source)
      ? filledTicks(source) === measureTicks(target)
      : filledTicks(source) <= measureTicks(target);
    if (holdsEvents(source) && !fits) {
      throw new Refusal(
        EDIT_TEXT.meterDiffers(measureNumber(state.score.measures, firstTarget(state, isFree) + offset)),
      );
    }
    return source.items.map(freshCopy);
  });
}

export function repeatPreviousMeasure(state: EditState): EditResult {
  const { score } = state;
  const target = firstTarget(state, (measure) => !holdsEvents(measure));
  if (!score.measures[target - 1]?.items.length) throw new Refusal(EDIT_TEXT.nothingToRepeat);
  return pasteMeasures({ score, cursor: startOfMeasure(target) }, copyMeasures(score, target - 1, 1));
}

export function enterMeasureRests(state: EditState, count: number): EditResult {
  return enterMeasures(state, count, isEmpty, () => [{ kind: 'measureRest', id: newEventId() }]);
}
