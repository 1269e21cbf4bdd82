// Creating a tuplet, and ending a run of them.
import {
  afterRemoval,
  carrierWithId,
  corrects,
  enterTuplet,
  removeUntouchedTuplet,
  selectedCarrier,
  selectedValue,
  selecting,
  tupletAt,
  validCursor,
  type Edit,
} from '@shafu/notation/edit';
import type { Cursor, NoteValue } from '@shafu/notation/model';
import { applyEdit, editState, useEditorStore } from './document';
import { entersTuplet } from './entering';
import { changeEntry, keepingKeysArmed, pendingValue, useEntryStore } from './entry';

/** A new group lasts as long as the lit keys say, and they show the selected note's length if there is one. */
export function tupletValue(): NoteValue {
  const state = editState();
  return (state && corrects(state) ? selectedValue(state) : undefined) ?? pendingValue();
}

/** A run was on at the editor's last change. The store itself forgets the run as soon as the cursor leaves. */
let wasRunning = false;

/** With `keepGoing`, group follows group. */
export function createTuplet(count: number, keepGoing: boolean): boolean {
  const value = tupletValue();
  if (!keepingKeysArmed(() => applyEdit((state) => enterTuplet(state, count, value)))) return false;
  changeEntry({ dots: 0, tupletRun: keepGoing ? { count, value, begun: false } : undefined });
  wasRunning = keepGoing;
  return true;
}

export function endTupletRun(): void {
  changeEntry({ tupletRun: undefined });
  wasRunning = false;
  keepingKeysArmed(() => applyEdit(removeUntouchedTuplet));
}

/** Between two groups a length key ends the run. Inside one, it is for the next member. */
export function endRunBetweenGroups(): void {
  const state = editState();
  if (!state || corrects(state) || !useEntryStore.getState().tupletRun?.begun) return;
  if (!entersTuplet(state) || removeUntouchedTuplet(state).score !== state.score) endTupletRun();
}

/** Removes the group at `left` if it is empty, and keeps the cursor on what it has moved to. */
function leaving(left: Cursor): Edit {
  return (state) => {
    const { score } = removeUntouchedTuplet({ score: state.score, cursor: left });
    if (score === state.score) return state;
    const selected = selectedCarrier(state);
    const at = selected && carrierWithId({ score, cursor: left }, selected.id);
    return { score, cursor: at ? selecting(at) : validCursor(score, afterRemoval(state.cursor, left)) };
  };
}

// A run leaves no empty group behind when the cursor goes elsewhere.
useEditorStore.subscribe(({ score, cursor }, before) => {
  const ran = wasRunning;
  wasRunning = useEntryStore.getState().tupletRun !== undefined;
  if (!ran || !score || score !== before.score) return;
  const left = tupletAt(score.measures, before.cursor);
  if (left && left !== tupletAt(score.measures, cursor)) applyEdit(leaving(before.cursor));
});
