// The keys for lengths, rests, ties and whole measures. Each acts on the selected note, or else on the next one.
import {
  corrects,
  deleteEvent,
  enterMeasureRests,
  enterRest,
  enterTiedNote,
  removeUntouchedTuplet,
  repeatPreviousMeasure,
  setLength,
  toggleTie,
  turnIntoRest,
  type Edit,
} from '@shafu/notation/edit';
import type { Dots, DurationBase, NoteValue } from '@shafu/notation/model';
import { applyEdit, editState } from './document';
import { enter, entersTuplet, useShownValueStore } from './entering';
import { changeEntry, disarm, isHeld, useEntryStore, useHoldStore } from './entry';
import { chooseGrace, deleteArmedGrace, isGraceArmed } from './marksGraces';
import { updateHold } from './pad';
import { endRunBetweenGroups } from './tuplets';

function isCorrecting(): boolean {
  const state = editState();
  return state !== null && corrects(state);
}

/** At once, or at the lift if the pad is held. */
function resizeSelected(changes: Partial<NoteValue>): void {
  const value = { ...useShownValueStore.getState(), ...changes };
  if (isHeld()) updateHold({ correctedValue: value });
  else applyEdit((state) => setLength(state, value));
}

/** Durations and dots are chosen apart from each other, so the order of the two keys never matters. */
export function pressDuration(base: DurationBase): void {
  if (isGraceArmed()) return chooseGrace({ base });
  if (isCorrecting()) return resizeSelected({ base });
  endRunBetweenGroups();
  const state = editState();
  changeEntry(state && entersTuplet(state) ? { memberBase: base } : { base });
}

export function pressDots(dots: Dots): void {
  // Grace notes are entered without dots, and an unlit dot must not wait for the note after them.
  if (isGraceArmed()) return;
  const toggled = (old: Dots): Dots => (old === dots ? 0 : dots);
  if (isCorrecting()) return resizeSelected({ dots: toggled(useShownValueStore.getState().dots) });
  endRunBetweenGroups();
  changeEntry({ dots: toggled(useEntryStore.getState().dots) });
}

export function pressRest(): void {
  const { hold } = useHoldStore.getState();
  if (hold) updateHold({ asRest: !hold.asRest });
  else if (isCorrecting()) applyEdit(turnIntoRest);
  else enter(enterRest);
}

export function pressTie(): void {
  const { hold } = useHoldStore.getState();
  if (hold) updateHold({ tied: !hold.tied });
  else if (isCorrecting()) applyEdit(toggleTie);
  else enter(enterTiedNote);
}

export function pressDelete(): void {
  if (isGraceArmed()) deleteArmedGrace();
  else applyEdit(deleteEvent);
}

/** Ends a run of tuplets in the same undo step, so that no empty group is left behind. */
function enterMeasures(edit: Edit): void {
  const running = useEntryStore.getState().tupletRun !== undefined;
  const afterRun: Edit = (state) => edit(running ? removeUntouchedTuplet(state) : state);
  if (!applyEdit(afterRun)) return;
  disarm();
  changeEntry({ tupletRun: undefined });
}

export const pressRepeatMeasure = (): void => enterMeasures(repeatPreviousMeasure);

export const enterRestMeasures = (count: number): void =>
  enterMeasures((state) => enterMeasureRests(state, count));
