// Entering notes, rests and tied notes at the caret.
import {
  eventAt,
  filledTicks,
  measureTicks,
  newEventId,
  patched,
  Refusal,
  valueOfTicks,
  valueTicks,
  type Cursor,
  type Item,
  type Measure,
  type Note,
  type NoteValue,
  type Rest,
} from '../model';
import { EDIT_TEXT } from '../strings/edit';
import { caretAfter, caretAt, entryPoint, measureAt, startOfMeasure, tupletAt } from './cursor';
import { adjacentEvent, holdsEvents, patchEvent, spliceItems } from './events';
import { flowedResult, resultOf } from './flow';
import { enterMeasureRests, restFillsMeasure } from './measureRests';
import {
  cursorAfterEntry,
  inPlaceOfRest,
  openedAt,
  openFollowingRests,
  selectedMeasureRest,
} from './opening';
import type { TypedPitch } from './pad';
import { type EditResult, type EditState } from './state';
import { noteJumpingTo } from './tiedIn';
import { fillSlot } from './tuplets';

/** Every length is a whole number of 128ths. */
export function checkValue(value: NoteValue): void {
  if (!valueOfTicks(valueTicks(value))) throw new Refusal(EDIT_TEXT.valueTooFine);
}

/** The fields of a note with that pitch. */
export function pitchFields({ ownAccidental, ...pitch }: TypedPitch): Pick<Note, 'pitch' | 'ownAccidental'> {
  return { pitch, ownAccidental };
}

function insertItem(
  state: EditState,
  measures: Measure[],
  at: Cursor,
  event: Note | Rest,
  value: NoteValue,
): EditResult {
  checkValue(value);
  const rest = selectedMeasureRest(state);
  const entered = rest ? inPlaceOfRest(event, valueTicks(value), rest, measures[at.measure]!) : event;
  const item: Item = { ...entered, value };
  spliceItems(measures, at, 0, item);
  const measure = measures[at.measure]!;
  if (at.item === measure.items.length - 1) {
    openFollowingRests(measures, at.measure, filledTicks(measure) - measureTicks(measure));
  }
  return flowedResult(state.score, measures, { from: at.measure, follow: item, entering: true }, (first) =>
    cursorAfterEntry(measures, at.measure, caretAfter(measures, first)),
  );
}

interface Entry {
  readonly event: Note | Rest;
  readonly value: NoteValue;
  /** The value that it is drawn as inside a tuplet, if not that of the slot. */
  readonly memberValue: NoteValue | undefined;
  readonly tiedFromPrevious?: boolean;
}

function enterEvent(state: EditState, { event, value, memberValue, tiedFromPrevious }: Entry): EditResult {
  const at = caretAt(entryPoint(state));
  const measures = openedAt(state, at);
  if (tiedFromPrevious) patchEvent(measures, adjacentEvent(measures, at, -1)!, { tie: true });
  return tupletAt(measures, at)
    ? fillSlot(state.score, measures, at, event, memberValue)
    : insertItem(state, measures, at, event, value);
}

function newNote(concert: TypedPitch): Note {
  const { pitch, ownAccidental } = pitchFields(concert);
  return patched<Note>({ kind: 'note', id: newEventId(), pitch }, { ownAccidental });
}

export function enterNote(
  state: EditState,
  concert: TypedPitch,
  value: NoteValue,
  memberValue?: NoteValue,
): EditResult {
  return enterEvent(state, { event: newNote(concert), value, memberValue });
}

export function enterRest(state: EditState, value: NoteValue, memberValue?: NoteValue): EditResult {
  const at = entryPoint(state);
  const measure = measureAt(state.score.measures, at.measure);
  const overRest = selectedMeasureRest(state) !== undefined;
  // A longer measure can open with an ordinary whole rest: in front of its notes, or over its measure of rest.
  const isOrdinary =
    at.item === 0 && measureTicks(measure) > valueTicks(value) && (overRest || holdsEvents(measure));
  if (at.member === undefined && restFillsMeasure(measure, at.item, value) && !isOrdinary) {
    if (overRest) return resultOf(state.score, state.score.measures, startOfMeasure(at.measure + 1));
    return enterMeasureRests({ score: state.score, cursor: caretAt(at) }, 1);
  }
  return enterEvent(state, { event: { kind: 'rest', id: newEventId() }, value, memberValue });
}

/** The note that a tied note at the cursor would continue: at a later ending or a coda, the one before the jump. */
export function tieSource(state: EditState): Note | undefined {
  const { measures } = state.score;
  const at = entryPoint(state);
  const before = adjacentEvent(measures, at, -1);
  const previous = noteJumpingTo(measures, at) ?? (before && eventAt(measures, before));
  return previous?.kind === 'note' ? previous : undefined;
}

/** Enters the previous pitch again, tied to it. */
export function enterTiedNote(state: EditState, value: NoteValue, memberValue?: NoteValue): EditResult {
  const source = tieSource(state);
  if (!source) throw new Refusal(EDIT_TEXT.nothingToTieFrom);
  const note = newNote({ ...source.pitch, ownAccidental: source.ownAccidental });
  const overJump = noteJumpingTo(state.score.measures, entryPoint(state)) !== undefined;
  const event: Note = overJump ? { ...note, tiedIn: true } : note;
  return enterEvent(state, { event, value, memberValue, tiedFromPrevious: !overJump });
}
