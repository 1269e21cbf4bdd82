// The staff's touches. A drag scrolls, unless it begins with a long press or on a handle; then it selects.
import { cursorAfterTap, type PassageEnd } from '@shafu/notation/edit';
import type { Cursor } from '@shafu/notation/model';
import { Gesture, type ComposedGesture, type PanGesture } from 'react-native-gesture-handler';
import { tick } from '../../../platform/haptics';
import { holdScrolling } from '../../../platform/scrollHold';
import { editState, moveCursor } from '../../../stores/editor';
import {
  extendByTap,
  moveEnd,
  selectedPassage,
  selectTouched,
  useDraggingStore,
} from '../../../stores/editor/selecting';
import type { Viewport } from './viewport';

const TAP_SLOP = 12;
const LONG_PRESS_MS = 450;
/** A finger this near the top or bottom of the view scrolls it, faster the farther it goes. */
const EDGE = 28;
const FRAME_MS = 32;
const FASTEST = 48;

/** The view must not jump under the finger. */
export const isSelectingByDrag = (): boolean => useDraggingStore.getState();

interface Point {
  readonly x: number;
  readonly y: number;
}

/** Calls `reach` with the place under a point that moves with the finger, also while the view scrolls beneath it. */
function selectingDrag(
  viewport: Viewport,
  pan: PanGesture,
  begin: (touch: Point) => { from: Point; reach: (place: Cursor) => void },
): PanGesture {
  let follow: ((finger: Point) => void) | undefined;
  let timer: ReturnType<typeof setInterval> | undefined;
  return pan
    .runOnJS(true)
    .shouldCancelWhenOutside(false)
    .onStart(({ x, y, absoluteX, absoluteY }) => {
      useDraggingStore.setState(true);
      holdScrolling(true);
      const { from, reach } = begin({ x, y });
      const startInView = from.y - viewport.shown().top;
      let moved: Point | undefined;
      const update = (): void =>
        moved && reach(viewport.placeAt(from.x + moved.x, viewport.shown().top + startInView + moved.y));
      follow = (finger) => {
        const by = { x: finger.x - absoluteX, y: finger.y - absoluteY };
        // A finger that only rests must not move what it has selected.
        if (moved ?? Math.hypot(by.x, by.y) > TAP_SLOP / 2) moved = by;
        update();
      };
      timer = setInterval(() => {
        if (!moved) return;
        const inView = startInView + moved.y;
        const past =
          moved.y > TAP_SLOP
            ? Math.max(0, inView + EDGE - viewport.shown().height)
            : moved.y < -TAP_SLOP
              ? Math.min(0, inView - EDGE)
              : 0;
        if (past === 0) return;
        viewport.scrollBy(Math.max(-FASTEST, Math.min(past / 2, FASTEST)));
        update();
      }, FRAME_MS);
    })
    .onUpdate(({ absoluteX, absoluteY }) => follow?.({ x: absoluteX, y: absoluteY }))
    .onFinalize(() => {
      if (!follow) return;
      follow = undefined;
      clearInterval(timer);
      holdScrolling(false);
      useDraggingStore.setState(false);
    });
}

export function staffGesture(viewport: Viewport): ComposedGesture {
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(TAP_SLOP)
    .onStart(({ x, y }) => {
      const [state, place] = [editState(), viewport.placeAt(x, y)];
      if (state && !extendByTap(place.measure)) moveCursor(cursorAfterTap(state, place));
    });
  const press = Gesture.Pan().withTestId('staff-press').activateAfterLongPress(LONG_PRESS_MS);
  return Gesture.Race(
    selectingDrag(viewport, press, (from) => {
      const { measure } = viewport.placeAt(from.x, from.y);
      selectTouched(measure);
      tick();
      return { from, reach: (place) => selectTouched(measure, place.measure) };
    }),
    tap,
  );
}

export function handleGesture(viewport: Viewport, end: PassageEnd): PanGesture {
  const pan = Gesture.Pan().withTestId(`passage-handle-${end}`).minDistance(0);
  return selectingDrag(viewport, pan, () => ({
    from: viewport.pointOf(selectedPassage()![end]),
    reach: (place) => moveEnd(end, place),
  }));
}
