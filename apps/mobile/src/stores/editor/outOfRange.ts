// The notes outside the instrument's range, counted while that is news: in a selection, or after a change of instrument.
import {
  nextOutOfRange,
  rangeReport,
  selecting,
  shiftPassage,
  wholePiece,
  type RangeReport,
} from '@shafu/notation/edit';
import type { Score } from '@shafu/notation/model';
import { create } from 'zustand';
import { applyEdit, editState, moveCursor, useEditorStore } from './document';
import { useHoldStore } from './entry';
import { selectedPassage, useDraggingStore } from './selecting';

export const useRangeStore = create<{ report: RangeReport | undefined }>(() => ({ report: undefined }));

/** From a change of instrument until all is in range or notes are entered again, which must not pay for the count. */
let watchesPiece = false;
const offeredOn = new WeakSet<Score>();

function refresh(): void {
  if (useDraggingStore.getState()) return;
  const { score, passage } = useEditorStore.getState();
  const counted = score && (passage ?? watchesPiece) ? rangeReport(score, passage) : undefined;
  const report = counted?.outside ? counted : undefined;
  if (!passage && !report) watchesPiece = false;
  if (score && !passage && report) offeredOn.add(score);
  if (report ?? useRangeStore.getState().report) useRangeStore.setState({ report });
}

export function takeFittingOctave(): void {
  const fix = useRangeStore.getState().report?.fix;
  const passage = selectedPassage();
  if (!fix) return;
  applyEdit((state) => ({
    ...shiftPassage(state, passage ?? wholePiece(state.score.measures), fix.octaves),
    passage,
  }));
}

/** Selects the next such note after the cursor, or else the first. */
export function showNextOutside(): void {
  const state = editState();
  const next = state && nextOutOfRange(state.score, state.cursor, selectedPassage());
  if (next) moveCursor(selecting(next));
}

useEditorStore.subscribe(({ score, passage, loads }, before) => {
  if (score === before.score && passage === before.passage) return;
  if (loads !== before.loads) watchesPiece = false;
  else if (score?.instrumentId !== before.score?.instrumentId) watchesPiece = true;
  // Undoing the shift brings the offer back.
  else if (score && score !== before.score && offeredOn.has(score)) watchesPiece = true;
  refresh();
});

useDraggingStore.subscribe(refresh);

useHoldStore.subscribe(({ hold }) => {
  if (!watchesPiece || !hold || hold.corrects) return;
  watchesPiece = false;
  refresh();
});
