// The gesture of a button in the Editor. No Pressable fires while the pad is held, and in a browser it waits for a click.
import { useEffect, useMemo, useState } from 'react';
import { Gesture, type ComposedGesture, type TapGesture } from 'react-native-gesture-handler';
import { createKeyTouches, type KeyActions, type KeyTouches } from './keyTouches';
import { createTapPairs } from './tapPairs';

/** A thumb may rest on a key for as long as it likes. */
const LONGEST_TAP_MS = 600_000;
const TAP_SLOP = 24;

export function useKeyGesture(
  actions: KeyActions,
  testID: string,
  pairsTaps = false,
): { gesture: TapGesture | ComposedGesture; touches: KeyTouches } {
  const [touches] = useState(() => createKeyTouches(actions));
  useEffect(() => touches.update(actions));
  useEffect(() => touches.ended, [touches]);
  const gesture = useMemo(() => {
    const pairs = pairsTaps ? createTapPairs() : undefined;
    const tap = Gesture.Tap()
      .withTestId(testID)
      .runOnJS(true)
      .maxDuration(LONGEST_TAP_MS)
      .maxDistance(TAP_SLOP)
      .onBegin(() => touches.down(pairs?.isSecond() ?? false))
      .onStart(touches.tapped)
      .onFinalize(touches.ended);
    return pairs?.watching(tap, testID) ?? tap;
  }, [touches, testID, pairsTaps]);
  return { gesture, touches };
}
