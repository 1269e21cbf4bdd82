// Which part of the page is drawn, and scrolling that follows the cursor and the sounding note.
import { entryPoint, type EditState } from '@shafu/notation/edit';
import type { Layout } from '@shafu/notation/engrave';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';
import { useHoldStore } from '../../../stores/editor/entry';
import { usePlaybackStore } from '../../../stores/playback';
import { placeOf } from './placement';

/** The drawn part moves in steps of this many points, so that most scroll events draw nothing. */
const STEP = 120;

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
    if (start >= offset.current && start + system.height <= offset.current + height) return;
    // The line before stays in sight if there is room for both.
    const lead = Math.min(system.height, Math.max((height - system.height) / 2, height - 2 * system.height));
    const y = Math.max(
      0,
      Math.min(top === 0 && lead >= inset ? 0 : start - lead, layout.height + inset - height),
    );
    scrollRef.current?.scrollTo({ y, animated: false });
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
