// Turns touches on the pad into steps. It follows one finger's absolute position, and ignores any other.
import type { GestureTouchEvent, TouchData } from 'react-native-gesture-handler';
import { beginHold, cancelHold, commitHold, stepHold } from '../../../stores/editor/pad';
import { finishKeyPresses } from '../panel/keyTouches';

export const STEP_HEIGHT = 24;
/** How far past the halfway point a finger must go, so that a trembling one does not flicker between two notes. */
const HYSTERESIS = 3;

export function stepsAfter(travel: number, steps: number): number {
  const stays = Math.abs(travel - steps * STEP_HEIGHT) <= STEP_HEIGHT / 2 + HYSTERESIS;
  return stays ? steps : Math.round(travel / STEP_HEIGHT);
}

interface Finger {
  readonly id: number;
  readonly downY: number;
  /** The pad's corner on the screen. */
  readonly left: number;
  readonly top: number;
  steps: number;
}

export interface PadTouches {
  resize: (size: { width: number; height: number }) => void;
  down: (event: GestureTouchEvent) => void;
  move: (event: GestureTouchEvent) => void;
  up: (event: GestureTouchEvent) => void;
  cancelled: (event: GestureTouchEvent) => void;
  cancel: () => void;
}

export function createPadTouches(): PadTouches {
  let size = { width: 0, height: 0 };
  let finger: Finger | undefined;
  const isOurs = ({ id }: { id: number }): boolean => id === finger?.id;
  const hasLeft = ({ left, top }: Finger, { absoluteX: x, absoluteY: y }: TouchData): boolean =>
    x < left || y < top || x > left + size.width || y > top + size.height;
  const cancel = (): void => {
    finger = undefined;
    cancelHold();
  };

  return {
    cancel,
    cancelled: ({ changedTouches }) => void (changedTouches.some(isOurs) && cancel()),
    resize: (measured) => void (measured.width > 0 && (size = measured)),
    down: ({ changedTouches, allTouches }) => {
      const [touch] = changedTouches;
      if (!touch || (allTouches.some(isOurs) && !isOurs(touch))) return;
      const { id, x, y, absoluteX, absoluteY } = touch;
      finger = { id, downY: absoluteY, left: absoluteX - x, top: absoluteY - y, steps: 0 };
      finishKeyPresses();
      beginHold();
    },
    move: ({ allTouches }) => {
      const touch = allTouches.find(isOurs);
      if (!finger || !touch) return;
      if (hasLeft(finger, touch)) return cancel();
      const moved = stepsAfter(finger.downY - touch.absoluteY, finger.steps) - finger.steps;
      finger.steps += moved;
      if (moved !== 0) stepHold(moved);
    },
    up: ({ changedTouches }) => {
      const touch = changedTouches.find(isOurs);
      if (!finger || !touch) return;
      // In a browser, the move that crosses the edge is not reported.
      if (hasLeft(finger, touch)) return cancel();
      finger = undefined;
      commitHold();
    },
  };
}
