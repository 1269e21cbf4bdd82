// Scrolling that follows the cursor, the held note and the sounding note.
import { focusOf, type EditState } from '@shafu/notation/edit';
import type { Layout } from '@shafu/notation/engrave';
import type { Position } from '@shafu/notation/model';
import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { useHoldStore } from '../../../stores/editor/entry';
import { followed, usePlaybackStore } from '../../../stores/playback';
import type { Viewport } from './viewport';

export function useFollowing(viewport: Viewport, state: EditState, layout: Layout, height: number): void {
  const reveal = useEffectEvent((at: Position) => viewport.reveal(at, height));
  const revealEntry = useEffectEvent(() => reveal(focusOf(state)));

  useLayoutEffect(
    () => reveal(followed(usePlaybackStore.getState()) ?? state.cursor),
    [state.cursor, layout, height],
  );

  useEffect(
    () => useHoldStore.subscribe(({ hold }, before) => void (hold && !before.hold && revealEntry())),
    [],
  );
  useEffect(() => usePlaybackStore.subscribe(({ sounding }) => void (sounding && reveal(sounding))), []);
}
