// What the status line offers to mend: a gap, or an accidental that the page would have kept.
import {
  droppedAccidental,
  focusOf,
  gapNear,
  hasGap,
  keepAccidental,
  newlyDropped,
  type DroppedAccidental,
  type EditState,
} from '@shafu/notation/edit';
import { diatonicOf, type Pitch } from '@shafu/notation/model';
import { create } from 'zustand';
import { applyEdit, useEditorStore } from './document';

/** The short measure that the last edit left, or else the one at the cursor. */
export function offeredGap({ score, cursor, gap } = useEditorStore.getState()): number | undefined {
  if (!score) return undefined;
  return gap !== undefined && hasGap(score.measures, gap) ? gap : gapNear({ score, cursor });
}

export const useDroppedStore = create<{ dropped: DroppedAccidental | undefined }>(() => ({
  dropped: undefined,
}));

/** The offer outlasts the next few notes, because the user's eyes are on the paper. */
let watched: { measure: number; id: string } | undefined;

function refreshOffer(): void {
  const { score } = useEditorStore.getState();
  const dropped = score && watched ? droppedAccidental(score, watched.measure, watched.id) : undefined;
  if (dropped || useDroppedStore.getState().dropped) useDroppedStore.setState({ dropped });
}

/** Call after an edit that put a note on the staff position of `written`. */
export function offerDroppedAccidental(before: EditState, written: Pitch): void {
  const { measure } = focusOf(before);
  const id = newlyDropped(before.score, useEditorStore.getState().score!, measure, diatonicOf(written));
  if (id !== undefined) watched = { measure, id };
  else if (watched?.measure !== measure) watched = undefined;
  refreshOffer();
}

export function keepDroppedAccidental(): void {
  const { dropped } = useDroppedStore.getState();
  if (dropped) applyEdit((state) => keepAccidental(state, dropped));
}

useEditorStore.subscribe(({ loads, cursor }, before) => {
  if (!watched) return;
  const measuresOn = cursor.measure - watched.measure;
  if (loads !== before.loads || measuresOn < 0 || measuresOn > 1) watched = undefined;
  refreshOffer();
});
