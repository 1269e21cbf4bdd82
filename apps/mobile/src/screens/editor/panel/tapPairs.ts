// Tells whether a tap is the second of a double tap, however late JavaScript hears of the two.
// Gesture-handler's events carry no time, so a native recogniser keeps it: a pair is open until that one finishes.
import { Gesture, type ComposedGesture, type TapGesture } from 'react-native-gesture-handler';

/** For the first tap, and again for the pause after it. */
const HALF_MS = 250;

export interface TapPairs {
  /** Call once at each touch. */
  isSecond: () => boolean;
  watching: (tap: TapGesture, testID: string) => TapGesture | ComposedGesture;
}

export function createTapPairs(): TapPairs {
  let open = false;
  return {
    isSecond: () => {
      const second = open;
      open = !second;
      return second;
    },
    watching: (tap, testID) =>
      Gesture.Simultaneous(
        tap,
        Gesture.Tap()
          .withTestId(`${testID}-pair`)
          .runOnJS(true)
          .numberOfTaps(2)
          .maxDuration(HALF_MS)
          .maxDelay(HALF_MS)
          .onFinalize(() => void (open = false)),
      ),
  };
}
