// Correcting what is selected: its pitch, whether it is a note or a rest, and its tie.
import {
  diatonicOf,
  enteredRange,
  eventAt,
  instrumentOf,
  marksForRest,
  patched,
  pitchAt,
  Refusal,
  retreatSpanners,
  within,
  type Alter,
  type Grace,
  type Note,
  type Rest,
} from '../model';
import { EDIT_TEXT } from '../strings/edit';
import { selectedCarrier, selectedPositions } from './cursor';
import { pitchFields } from './entry';
import { adjacentEvent, patchEvent, putEvent } from './events';
import { resultOf } from './flow';
import { selectedValue, setLength } from './length';
import { changeGrace } from './marks/graces';
import { isWhole } from './measureRests';
import { selectedNote, selectedWrittenPitch, typedPitch, type TypedPitch } from './pad';
import { type EditResult, type EditState } from './state';
import { canTieIn, chainsOfOnePitch } from './tiedIn';
import { continuesPitch, repairTies } from './ties';
import { withClefsOf } from './vacate';

/** Re-pitches the selected note with its whole tied chain, or turns the selected rest into a note. */
export function setPitch(state: EditState, concert: TypedPitch): EditResult {
  const carrier = selectedCarrier(state);
  if (!carrier || carrier.kind === 'measureRest') return state;
  const fields = pitchFields(concert);
  if (carrier.kind !== 'rest' && carrier.pitch.midi === concert.midi && carrier.pitch.step === concert.step) {
    if (carrier.ownAccidental === fields.ownAccidental) return state;
  }
  if (carrier.kind === 'grace') return changeGrace(state, state.cursor, fields);
  const measures = state.score.measures.slice();
  const chains =
    carrier.kind === 'note' ? chainsOfOnePitch(measures, state.cursor) : [selectedPositions(state)];
  for (const at of chains.flat()) patchEvent(measures, at, { kind: 'note', ...fields });
  for (const chain of chains) repairTies(measures, chain[0]!.measure, chain.at(-1)!.measure);
  return resultOf(state.score, measures, state.cursor);
}

function setPitchInRange(state: EditState, concert: TypedPitch): EditResult {
  if (!within(concert.midi, enteredRange(instrumentOf(state.score.instrumentId))))
    throw new Refusal(EDIT_TEXT.outOfRange);
  return setPitch(state, concert);
}

export function setAccidental(state: EditState, alter: Alter): EditResult {
  const written = selectedWrittenPitch(state);
  return written ? setPitchInRange(state, typedPitch(state, pitchAt(diatonicOf(written), alter))) : state;
}

export function shiftOctave(state: EditState, octaves: number): EditResult {
  const note = selectedNote(state);
  if (!note) return state;
  const { pitch, ownAccidental } = note;
  return setPitchInRange(state, { ...pitch, midi: pitch.midi + 12 * octaves, ownAccidental });
}

export function silenced(note: Note): Rest {
  const { gracesBefore = [], gracesAfter = [] } = note;
  const rest = patched(note, {
    pitch: undefined,
    ownAccidental: undefined,
    tie: undefined,
    tiedIn: undefined,
    stemDir: undefined,
    gracesBefore: undefined,
    gracesAfter: undefined,
    marks: marksForRest(note.marks),
  });
  return withClefsOf<Rest>({ ...rest, kind: 'rest' }, [...gracesBefore, ...gracesAfter]);
}

/** A whole note becomes what a whole rest entered in its place would be. */
export function turnIntoRest(state: EditState): EditResult {
  const kind = selectedCarrier(state)?.kind;
  if (kind === 'grace') throw new Refusal(EDIT_TEXT.graceIsNoRest);
  if (kind !== 'note') return state;
  const measures = state.score.measures.slice();
  const pieces = selectedPositions(state);
  retreatSpanners(measures, pieces[0]!, pieces.at(-1)!, 'rests');
  for (const at of pieces) putEvent(measures, at, silenced(eventAt(measures, at) as Note));
  repairTies(measures, pieces[0]!.measure, pieces.at(-1)!.measure);
  const result = resultOf(state.score, measures, state.cursor);
  const value = selectedValue(result)!;
  return isWhole(value) ? setLength(result, value) : result;
}

function toggleGraceTie(state: EditState, grace: Grace): EditResult {
  const result = changeGrace(state, state.cursor, { tie: grace.tie ? undefined : true });
  const tied = (selectedCarrier(result) as Grace).tie;
  if (tied === grace.tie) throw new Refusal(EDIT_TEXT.nothingToTieTo);
  return result;
}

/**
 * Ties the selected note to a next note of the same pitch, or unties it. The first note of a later ending or a coda
 * can also be tied from before the jump; where both are possible, presses go through onward, both, in and none.
 */
export function toggleTie(state: EditState): EditResult {
  const selected = selectedNote(state);
  if (!selected) throw new Refusal(EDIT_TEXT.restIsNotTied);
  if (selected.kind === 'grace') return toggleGraceTie(state, selected);
  const measures = state.score.measures.slice();
  const pieces = selectedPositions(state);
  const [first, last] = [pieces[0]!, pieces.at(-1)!];
  const [head, tail] = [eventAt(measures, first) as Note, eventAt(measures, last) as Note];
  const next = adjacentEvent(measures, last, 1);
  const onward = continuesPitch(tail, next && eventAt(measures, next));
  const inward = canTieIn(measures, first, head);
  if (!onward && !inward) throw new Refusal(EDIT_TEXT.nothingToTieTo);
  if (onward && (!inward || head.tiedIn === tail.tie)) {
    patchEvent(measures, last, { tie: tail.tie ? undefined : true });
  } else patchEvent(measures, first, { tiedIn: head.tiedIn ? undefined : true });
  return resultOf(state.score, measures, state.cursor);
}
