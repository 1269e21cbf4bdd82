// Correcting the selected note or rest: its pitch, its length and its tie.
import {
  diatonicOf,
  eventAt,
  itemTicks,
  LIMITS,
  marksForRest,
  patched,
  retreatSpanners,
  pitchAt,
  Refusal,
  tiesOnward,
  tupletRatio,
  valueOfTicks,
  valueTicks,
  within,
  type Alter,
  type Item,
  type Note,
  type NoteValue,
  type Pitch,
  type TimedRest,
} from '../model';
import { EDIT_TEXT } from '../strings/edit';
import { entryPoint, selectedEvent, selectedPositions, selecting } from './cursor';
import { isWhole } from './entry';
import { adjacentEvent, chainAt, patchEvent, spliceItems } from './events';
import { flowedResult, resultOf } from './flow';
import { concertIn, selectedWrittenPitch } from './pad';
import { type EditResult, type EditState } from './state';
import { join, stretchOf, type MovingItem } from './stretch';
import { continuesPitch, repairTies } from './ties';

const itemAt = ({ score }: EditState, at: { measure: number; item: number }): Item =>
  score.measures[at.measure]!.items[at.item]!;

/** The length of the selected note or rest with all its pieces. Tuplet members have none of their own. */
export function selectedValue(state: EditState): NoteValue | undefined {
  if (!state.cursor.selected || state.cursor.member !== undefined) return undefined;
  const pieces = selectedPositions(state);
  const first = itemAt(state, pieces[0]!);
  if (first.kind === 'measureRest') return { base: 'whole', dots: 0 };
  const { measures } = state.score;
  const ticks = pieces.reduce((sum, at) => sum + itemTicks(itemAt(state, at), measures[at.measure]!), 0);
  return valueOfTicks(ticks) ?? first.value;
}

/** How the held note is drawn: like the tuplet's members, like the event that it corrects, or as `pending`. */
export function previewValue(state: EditState, pending: NoteValue): NoteValue {
  const at = state.cursor.selected ? state.cursor : entryPoint(state);
  const item = state.score.measures[at.measure]?.items[at.item];
  if (item?.kind === 'tuplet' && at.member !== undefined)
    return tupletRatio(item.members.length, item.value).memberValue;
  return at.selected && item && 'value' in item ? item.value : pending;
}

/** Re-pitches the selected note with its whole tied chain, or turns the selected rest into a note. */
export function setPitch(state: EditState, concert: Pitch): EditResult {
  const event = selectedEvent(state);
  if (!event || event.kind === 'measureRest') return state;
  const isNote = event.kind === 'note';
  if (isNote && event.pitch.midi === concert.midi && event.pitch.step === concert.step) return state;
  const measures = state.score.measures.slice();
  for (const at of isNote ? chainAt(measures, state.cursor, tiesOnward) : selectedPositions(state)) {
    patchEvent(measures, at, { kind: 'note', pitch: concert });
  }
  return resultOf(state.score, measures, state.cursor);
}

function respell(state: EditState, change: (written: Pitch) => Pitch): EditResult {
  const written = selectedWrittenPitch(state);
  if (!written) return state;
  const concert = concertIn(state.score, entryPoint(state).measure, change(written));
  if (!within(concert.midi, LIMITS.enteredMidi)) throw new Refusal(EDIT_TEXT.outOfRange);
  return setPitch(state, concert);
}

export function setAccidental(state: EditState, alter: Alter): EditResult {
  return respell(state, (written) => pitchAt(diatonicOf(written), alter));
}

export function shiftOctave(state: EditState, octaves: number): EditResult {
  return respell(state, (written) => ({ ...written, midi: written.midi + 12 * octaves }));
}

export function turnIntoRest(state: EditState): EditResult {
  if (selectedEvent(state)?.kind !== 'note') return state;
  const measures = state.score.measures.slice();
  const pieces = selectedPositions(state);
  retreatSpanners(measures, pieces[0]!, pieces.at(-1)!, 'rests');
  for (const at of pieces) {
    patchEvent(measures, at, {
      kind: 'rest',
      pitch: undefined,
      tie: undefined,
      stemDir: undefined,
      tiedIn: undefined,
      ownAccidental: undefined,
      gracesBefore: undefined,
      gracesAfter: undefined,
      marks: marksForRest((eventAt(measures, at) as Note).marks),
    });
  }
  repairTies(measures, pieces[0]!.measure, pieces.at(-1)!.measure);
  return resultOf(state.score, measures, state.cursor);
}

export function setLength(state: EditState, value: NoteValue): EditResult {
  if (!state.cursor.selected) return state;
  if (state.cursor.member !== undefined) throw new Refusal(EDIT_TEXT.tupletMemberLength);
  const measures = state.score.measures.slice();
  const pieces = selectedPositions(state);
  const head = pieces[0]!;
  const old = pieces.map((at) => itemAt(state, at));
  const first = old[0]!;
  const oldTicks = old.reduce((sum, item) => sum + itemTicks(item, measures[head.measure]!), 0);
  if (first.kind === 'measureRest' ? isWhole(value) : oldTicks === valueTicks(value)) return state;

  const whole =
    first.kind === 'measureRest'
      ? { ...first, kind: 'rest' }
      : (old as MovingItem[]).map((item) => stretchOf(item, 0)).reduce(join).item;
  // The note keeps the home of its start, whatever its new length.
  const pushedBy = (first as TimedRest).drift?.[0]?.measures;
  const drift = pushedBy ? [{ ticks: valueTicks(value), measures: pushedBy }] : undefined;
  const resized = patched(whole as MovingItem, { value, drift });
  for (const at of pieces.slice(1).reverse()) spliceItems(measures, at, 1);
  spliceItems(measures, head, 1, resized);
  const request = { from: head.measure, through: pieces.at(-1)!.measure, follow: resized };
  return flowedResult(state.score, measures, request, selecting);
}

/** Ties the selected note to a next note of the same pitch, or unties it. */
export function toggleTie(state: EditState): EditResult {
  if (selectedEvent(state)?.kind !== 'note') throw new Refusal(EDIT_TEXT.markNeedsNote);
  const measures = state.score.measures.slice();
  const at = selectedPositions(state).at(-1)!;
  const note = eventAt(measures, at) as Note;
  const next = adjacentEvent(measures, at, 1);
  if (!continuesPitch(note, next && eventAt(measures, next))) throw new Refusal(EDIT_TEXT.nothingToTieTo);
  patchEvent(measures, at, { tie: note.tie ? undefined : true });
  return resultOf(state.score, measures, state.cursor);
}
