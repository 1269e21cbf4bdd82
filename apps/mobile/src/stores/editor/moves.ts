// Moving the cursor by the keys, and from the Jump sheet.
import {
  arrivalAt,
  caretAt,
  endOfMusic,
  selectedNote,
  steppedCaret,
  steppedCursor,
} from '@shafu/notation/edit';
import { editState, moveCursor } from './document';
import { sound } from './pad';
import { extendTo, selectedPassage } from './selecting';

/** Selects the next note and sounds it, so that a copy can be checked by ear with one key. */
export function stepCursor(direction: 1 | -1): void {
  const state = editState();
  if (!state) return;
  const cursor = steppedCursor(state, direction);
  moveCursor(cursor);
  const note = selectedNote({ score: state.score, cursor });
  if (note) sound(note.pitch.midi);
}

export function stepToGap(direction: 1 | -1): void {
  const state = editState();
  if (state) moveCursor(steppedCaret(state, direction));
}

export function goToEnd(): void {
  const state = editState();
  if (state) moveCursor(endOfMusic(state.score));
}

/** With a passage selected, going to a measure extends it that far. */
export function goToMeasure(measure: number): void {
  const state = editState();
  if (selectedPassage()) extendTo(measure);
  else if (state) moveCursor(arrivalAt(state.score, measure));
}

/** To the end of a short measure, where its missing beats go. */
export function goToGap(measure: number): void {
  const state = editState();
  if (state) moveCursor(caretAt({ measure, item: state.score.measures[measure]!.items.length }));
}
