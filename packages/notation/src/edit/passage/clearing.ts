// Turning a passage into rests, and deleting it.
import {
  eventAt,
  isFull,
  isSplit,
  markList,
  patched,
  placedCarriers,
  Refusal,
  retreatSpanners,
  tiesOnward,
  type Carrier,
  type Marked,
  type Measure,
  type MeasureRest,
  type Note,
  type Position,
  type Rest,
} from '../../model';
import { PASSAGE_TEXT } from '../../strings/passage';
import { silenced } from '../correction';
import { caretAt, startOfMeasure, tupletAt } from '../cursor';
import { adjacentEvent, eventPositions, isMeasureOfRest, patchEvent, putEvent, spliceItems } from '../events';
import { flowedResult } from '../flow';
import { newMeasureRest } from '../measureRests';
import { atHome, rehomeFrom } from '../reflow';
import type { EditResult, EditState } from '../state';
import { deleteMeasures } from '../structure';
import { isClefMark, vacate } from '../vacate';
import { holds, isWholeMeasures, measureCountOf, passageOfMeasures, type Passage } from './passage';
import { passageResult } from './result';

/** A group is never cut, so what takes time away or adds it needs all of one or none. */
export function requireWholeGroups(measures: readonly Measure[], { first, last }: Passage): void {
  const group = tupletAt(measures, last);
  if (first.member || (group && last.member! < group.members.length - 1))
    throw new Refusal(PASSAGE_TEXT.cutsTuplet);
}

/** Parts the event before `at` from it, and tells whether that cut a tie. */
export function untieBefore(measures: Measure[], at: Position): boolean {
  const before = adjacentEvent(measures, at, -1);
  const event = before && eventAt(measures, before);
  if (!before || !(tiesOnward(event) || isSplit(event))) return false;
  patchEvent(measures, before, { tie: undefined, split: undefined });
  return tiesOnward(event);
}

/** A measure that held notes and now holds only rests is a measure of rest, unless a mark stands inside it. */
function merged(measure: Measure): Measure {
  const [opener, ...later] = placedCarriers(measure).map(({ carrier }) => carrier);
  const isPlain = ({ marks, extras }: Marked & Pick<Rest, 'extras'>): boolean => !marks && !extras;
  if (!opener || !later.every(isPlain)) return measure;
  const rest = patched<MeasureRest>(newMeasureRest(), {
    marks: opener.marks,
    extras: (opener as Rest).extras,
  });
  return { ...measure, items: [rest] };
}

/** What a rest keeps of its note: clefs, and words and pauses, which hold in silence too. A cut leaves only clefs. */
function quiet(event: Carrier, isCut: boolean): Carrier {
  const rest = event.kind === 'note' ? silenced(event as Note) : event;
  const kept = rest.marks?.filter(
    (mark) => isClefMark(mark) || (!isCut && (event.kind !== 'note' || mark.kind !== 'dynamic')),
  );
  return kept?.length === rest.marks?.length ? rest : patched(rest, { marks: markList(kept!) });
}

export function silencePassage(state: EditState, passage: Passage, isCut = false): EditResult {
  const measures = state.score.measures.slice();
  const { first, last } = passage;
  retreatSpanners(measures, first, last, 'deleted');
  untieBefore(measures, first);
  rehomeFrom(measures, last.measure + 1);
  for (let index = first.measure; index <= last.measure; index++) {
    const places = eventPositions(measures, index);
    const held = places.filter((at) => holds(passage, at));
    const hadNotes = held.some((at) => eventAt(measures, at)!.kind === 'note');
    measures[index] = atHome(measures[index]!);
    for (const at of held) {
      const event = eventAt(measures, at)!;
      if (event.kind === 'slot') continue;
      putEvent(measures, at, quiet(event, isCut) as Note);
      patchEvent(measures, at, { split: undefined });
    }
    const measure = measures[index]!;
    if (hadNotes && held.length === places.length && isFull(measure)) measures[index] = merged(measure);
  }
  const whole = passageOfMeasures(measures, first.measure, last.measure);
  return passageResult(state, measures, {
    first: isMeasureOfRest(measures[first.measure]) ? whole.first : first,
    last: isMeasureOfRest(measures[last.measure]) ? whole.last : last,
  });
}

/** Takes the passage's items out of an edit's own copy, and leaves their measures. */
export function removeItems(measures: Measure[], { first, last }: Passage): boolean {
  vacate(measures, first, last);
  const tieCut = untieBefore(measures, first);
  for (let measure = last.measure; measure >= first.measure; measure--) {
    const from = measure === first.measure ? first.item : 0;
    const end = measure === last.measure ? last.item + 1 : measures[measure]!.items.length;
    spliceItems(measures, { measure, item: from }, end - from);
  }
  return tieCut;
}

/** Whole measures go. Notes go as they do one by one, and leave a gap. */
export function deletePassage(state: EditState, passage: Passage): EditResult {
  const { score } = state;
  const { first, last } = passage;
  const measures = score.measures.slice();
  if (isWholeMeasures(measures, passage) && measureCountOf(passage) < measures.length) {
    return deleteMeasures({ score, cursor: startOfMeasure(first.measure) }, measureCountOf(passage));
  }
  requireWholeGroups(measures, passage);
  removeItems(measures, passage);
  const caret = caretAt({ measure: first.measure, item: first.item });
  return flowedResult(score, measures, { from: first.measure, through: last.measure }, () => caret);
}
