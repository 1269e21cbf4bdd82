// In a browser gesture-handler's timers stall with the page, but the event that it is handling has its own time.
import type { TapPairs } from './tapPairs';

const DOUBLE_TAP_MS = 300;

export function createTapPairs(): TapPairs {
  let firstTime = -Infinity;
  return {
    isSecond: () => {
      const time = window.event!.timeStamp;
      const second = time - firstTime <= DOUBLE_TAP_MS;
      firstTime = second ? -Infinity : time;
      return second;
    },
    watching: (tap) => tap,
  };
}
