// Creating a tuplet, and ending a run of them.
import { corrects, enterTuplet, removeUntouchedTuplet, selectedValue } from '@shafu/notation/edit';
import type { NoteValue } from '@shafu/notation/model';
import { applyEdit, editState } from './document';
import { entersTuplet } from './entering';
import { changeEntry, keepingKeysArmed, pendingValue, useEntryStore } from './entry';

/** A new group lasts as long as the lit keys say, and they show the selected note's length if there is one. */
export function tupletValue(): NoteValue {
  const state = editState();
  return (state && corrects(state) ? selectedValue(state) : undefined) ?? pendingValue();
}

/** With `keepGoing`, group follows group. */
export function createTuplet(count: number, keepGoing: boolean): boolean {
  const value = tupletValue();
  if (!keepingKeysArmed(() => applyEdit((state) => enterTuplet(state, count, value)))) return false;
  changeEntry({ dots: 0, tupletRun: keepGoing ? { count, value, begun: false } : undefined });
  return true;
}

export function endTupletRun(): void {
  changeEntry({ tupletRun: undefined });
  keepingKeysArmed(() => applyEdit(removeUntouchedTuplet));
}

/** Between two groups a length key ends the run. Inside one, it is for the next member. */
export function endRunBetweenGroups(): void {
  const state = editState();
  if (!state || corrects(state) || !useEntryStore.getState().tupletRun?.begun) return;
  if (!entersTuplet(state) || removeUntouchedTuplet(state).score !== state.score) endTupletRun();
}
