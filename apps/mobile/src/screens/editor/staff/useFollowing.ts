// Scrolling that follows the selection's ends, the held note and the sounding note.
import { focusOf, type EditState, type Passage } from '@shafu/notation/edit';
import { comparePositions, type Cursor, type Position } from '@shafu/notation/model';
import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { useEditorStore } from '../../../stores/editor';
import { useHoldStore } from '../../../stores/editor/entry';
import { useDraggingStore } from '../../../stores/editor/selecting';
import { usePlaybackStore } from '../../../stores/playback';
import type { Viewport } from './viewport';

/** The cursor waits out of sight during a selection, and the view does not go back to it until it moves. */
export function useFollowedCursor(cursor: Cursor, hasPassage: boolean): Cursor | undefined {
  const [waiting, setWaiting] = useState<Cursor>();
  if (hasPassage && waiting !== cursor) setWaiting(cursor);
  return hasPassage || waiting === cursor ? undefined : cursor;
}

/** The one end that a key or the Jump sheet has moved. */
function movedEnd(now: Passage | undefined, before: Passage | undefined): Position | undefined {
  if (!now || !before || useDraggingStore.getState()) return undefined;
  const moved = (['first', 'last'] as const).filter((end) => comparePositions(now[end], before[end]) !== 0);
  return moved.length === 1 ? now[moved[0]!] : undefined;
}

export function useFollowing(viewport: Viewport, state: EditState): void {
  const reveal = useEffectEvent((at: Position | undefined) => at && viewport.reveal(at));
  const revealEntry = useEffectEvent(() => reveal(focusOf(state)));

  // Undo can bring back a selection that is far from the view.
  const revealPassage = useEffectEvent(() => {
    const { passage } = useEditorStore.getState();
    if (!passage) return;
    const { top, height } = viewport.shown();
    const [first, last] = [viewport.pointOf(passage.first).y, viewport.pointOf(passage.last).y];
    if (last < top || first > top + height) reveal(passage.first);
  });
  useLayoutEffect(() => revealPassage(), [state.score]);

  useEffect(
    () =>
      useEditorStore.subscribe(({ score, passage }, before) => {
        if (score === before.score) reveal(movedEnd(passage, before.passage));
      }),
    [],
  );

  useEffect(
    () => useHoldStore.subscribe(({ hold }, before) => void (hold && !before.hold && revealEntry())),
    [],
  );
  useEffect(() => usePlaybackStore.subscribe(({ sounding }) => void (sounding && reveal(sounding))), []);
}
