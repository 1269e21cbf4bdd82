// The length of the selected note or rest: reading it and changing it.
import {
  eventAt,
  fitCarried,
  measureTicks,
  patched,
  valueOfTicks,
  valueTicks,
  type Measure,
  type MeasureRest,
  type Note,
  type NoteValue,
  type Position,
  type Rest,
  type TimedNote,
  type TimedRest,
} from '../model';
import { focusOf, selectedCarrier, selectedPositions, selecting, tupletAt } from './cursor';
import { checkValue } from './entry';
import { patchEvent, spliceItems } from './events';
import { flowedResult, resultOf } from './flow';
import { changeGrace } from './marks/graces';
import { asMeasureOfRest, isWhole, restFillsMeasure } from './measureRests';
import { memberIndex, memberTicks, memberValueAt, newMemberValue, withMemberValue } from './members';
import { join, lifted, type MovingItem } from './movingItem';
import type { EditResult, EditState } from './state';
import { repairTies } from './ties';

const timedAt = (measures: readonly Measure[], at: Position): TimedNote | TimedRest =>
  eventAt(measures, at) as TimedNote | TimedRest;

/** The length of what is selected, with all its pieces. A measure of rest has none. */
export function selectedValue(state: EditState): NoteValue | undefined {
  const { measures } = state.score;
  const carrier = selectedCarrier(state);
  if (!carrier || carrier.kind === 'measureRest') return undefined;
  if (carrier.kind === 'grace') return carrier.value;
  const tuplet = tupletAt(measures, state.cursor);
  if (tuplet) return memberValueAt(tuplet, state.cursor.member!);
  const values = selectedPositions(state).map((at) => timedAt(measures, at).value);
  return valueOfTicks(values.reduce((sum, value) => sum + valueTicks(value), 0)) ?? values[0];
}

/** How the held note is drawn: like what it corrects, as the tuplet's next member, or as `pending`. */
export function previewValue(state: EditState, pending: NoteValue, memberValue?: NoteValue): NoteValue {
  const at = focusOf(state);
  const tuplet = tupletAt(state.score.measures, at);
  if (!at.selected) return tuplet ? newMemberValue(tuplet, at.member!, memberValue) : pending;
  return (selectedCarrier(state) as Partial<TimedNote>).value ?? selectedValue(state) ?? pending;
}

function setMemberLength(state: EditState, value: NoteValue): EditResult {
  const { score, cursor } = state;
  const measures = score.measures.slice();
  const old = tupletAt(measures, cursor)!;
  if (valueTicks(memberValueAt(old, cursor.member!)!) === valueTicks(value)) return state;
  const event = eventAt(measures, cursor) as Note | Rest;
  const tuplet = withMemberValue(old, cursor.member!, value);
  const at = { ...cursor, member: memberIndex(tuplet, event.id) };
  spliceItems(measures, at, 1, tuplet);
  patchEvent(
    measures,
    at,
    fitCarried(event, memberTicks(old, cursor.member!), memberTicks(tuplet, at.member)),
  );
  repairTies(measures, at.measure, at.measure);
  return resultOf(score, measures, at);
}

/** The selected note or rest in one piece. */
function gathered(state: EditState): MovingItem {
  const { measures } = state.score;
  const event = selectedCarrier(state)!;
  if (event.kind !== 'measureRest') {
    return selectedPositions(state)
      .map((at) => lifted(timedAt(measures, at), at.measure))
      .reduce(join);
  }
  const ticks = measureTicks(measures[state.cursor.measure]!);
  return { item: { ...event, kind: 'rest', value: { base: 'whole', dots: 0 } }, ticks, homes: [] };
}

export function setLength(state: EditState, value: NoteValue): EditResult {
  const carrier = selectedCarrier(state);
  if (!carrier || (carrier.kind === 'measureRest' && isWhole(value))) return state;
  checkValue(value);
  if (carrier.kind === 'grace') return changeGrace(state, state.cursor, { value });
  if (state.cursor.member !== undefined) return setMemberLength(state, value);

  const { item, ticks } = gathered(state);
  const whole = item as TimedNote | TimedRest;
  const measures = state.score.measures.slice();
  const pieces = selectedPositions(state);
  const head = pieces[0]!;
  const changed = { from: head.measure, through: pieces.at(-1)!.measure };
  const fillsMeasure = whole.kind === 'rest' && restFillsMeasure(measures[head.measure]!, head.item, value);
  if (!fillsMeasure && carrier.kind !== 'measureRest' && ticks === valueTicks(value)) return state;
  for (const at of pieces.reverse()) spliceItems(measures, at, 1);

  if (fillsMeasure) {
    const { id, marks, spannerEnds, extras } = whole;
    const fitted = fitCarried(whole, ticks, measureTicks(measures[head.measure]!));
    const rest = patched<MeasureRest>({ kind: 'measureRest', id }, { marks, spannerEnds, extras, ...fitted });
    return asMeasureOfRest(state, measures, head, rest);
  }
  // The note keeps the home of its start, whatever its new length.
  const pushedBy = whole.drift?.[0]?.measures;
  const drift = pushedBy ? [{ ticks: valueTicks(value), measures: pushedBy }] : undefined;
  const resized = patched(whole, { ...fitCarried(whole, ticks, valueTicks(value)), value, drift });
  spliceItems(measures, head, 0, resized);
  return flowedResult(state.score, measures, { ...changed, follow: resized }, selecting);
}
