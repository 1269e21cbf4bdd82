// Which part of the page is drawn, and scrolling that follows the cursor and the sounding note.
import { entryPoint, type EditState } from '@shafu/notation/edit';
import type { Layout } from '@shafu/notation/engrave';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';
import { scrollAtOnce } from '../../../platform/scrolling';
import { useHoldStore } from '../../../stores/editor/entry';
import { usePlaybackStore } from '../../../stores/playback';
import { placeOf } from './placement';

/** The drawn part moves in steps of this many points, so that most scroll events draw nothing. */
const STEP = 120;
/** Kept in sight above and below the cursor's system, for a preview that goes beyond it. */
export const LEDGER_ROOM = 32;

interface Viewport {
  scrollRef: RefObject<ScrollView | null>;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  /** The part of the page to draw, with a margin at each end. */
  from: number;
  to: number;
}

/** `inset` is the height of what stands above the first system. */
export function useViewport(layout: Layout, state: EditState, height: number, inset: number): Viewport {
  const scrollRef = useRef<ScrollView>(null);
  const offset = useRef(0);
  const [step, setStep] = useState(0);

  const track = (y: number): void => {
    offset.current = y;
    setStep(Math.floor(y / STEP));
  };

  const reveal = useEffectEvent((measure: number): void => {
    const { system, top } = placeOf(layout, measure);
    const start = top + inset;
    const spare = height - system.height;
    const margin = Math.min(LEDGER_ROOM, spare / 2);
    const above = start - offset.current;
    if (above >= Math.min(margin, start) && above <= spare - margin) return;
    // The line before stays in sight if there is room for both.
    const lead = Math.max(spare / 2, Math.min(system.height, spare - margin));
    const y = Math.max(0, Math.min(start - lead, layout.height + inset + LEDGER_ROOM - height));
    scrollAtOnce(scrollRef, y);
    track(y);
  });
  const revealEntry = useEffectEvent(() =>
    reveal((state.cursor.selected ? state.cursor : entryPoint(state)).measure),
  );

  useLayoutEffect(() => reveal(state.cursor.measure), [state.cursor, layout, height]);

  useEffect(
    () => useHoldStore.subscribe(({ hold }, before) => void (hold && !before.hold && revealEntry())),
    [],
  );
  useEffect(
    () => usePlaybackStore.subscribe(({ sounding }) => void (sounding && reveal(sounding.measure))),
    [],
  );

  return {
    scrollRef,
    onScroll: ({ nativeEvent }) => track(nativeEvent.contentOffset.y),
    from: (step - 1) * STEP - inset,
    to: (step + 2) * STEP + height - inset,
  };
}
