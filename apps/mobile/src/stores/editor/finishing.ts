// Finishing the measure at the caret in one tap: with rests, or with any other edit.
import {
  fillWithRests,
  removeUntouchedTuplet,
  restFillPoint,
  type EditResult,
  type Marking,
} from '@shafu/notation/edit';
import type { Position } from '@shafu/notation/model';
import { editState } from './document';
import { changeEntry, disarm, useEntryStore } from './entry';
import { applyWithMarks } from './marksPending';
import { cancelHold } from './pad';

/** One undo step. Marks that wait go on what it enters `first`, and a run of tuplets ends. */
export function finishMeasure(edit: (state: Marking) => EditResult, first: Position): void {
  cancelHold();
  if (!applyWithMarks(edit, first)) return;
  disarm();
  changeEntry({ tupletRun: undefined });
}

export function pressRestFill(): void {
  const state = editState();
  const ready = state && useEntryStore.getState().tupletRun ? removeUntouchedTuplet(state) : state;
  const first = ready && restFillPoint(ready);
  if (first) finishMeasure(() => fillWithRests(ready), first);
}
