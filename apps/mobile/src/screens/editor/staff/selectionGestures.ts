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

interface Point {
  readonly x: number;
  readonly y: number;
}

/** Where in the layout a drag begins, and what to do with each place that it reaches. */
interface Drag {
  readonly from: Point;
  readonly reach: (place: Cursor) => void;
}

/** How far to scroll for a finger at `y` in the view, which has come there by `moved`. */
function edgeScroll(y: number, moved: number, height: number): number {
  if (Math.abs(moved) <= TAP_SLOP) return 0;
  const past = moved > 0 ? Math.max(0, y + EDGE - height) : Math.min(0, y - EDGE);
  return Math.max(-FASTEST, Math.min(past / 2, FASTEST));
}

/** Follows the finger, also while the view scrolls beneath it. */
function startDrag(
  viewport: Viewport,
  { from, reach }: Drag,
): { moveBy: (by: Point) => void; end: () => void } {
  const startInView = from.y - viewport.shown().top;
  let moved: Point | undefined;
  const update = ({ x, y }: Point): void =>
    reach(viewport.placeAt(from.x + x, viewport.shown().top + startInView + y));
  const timer = setInterval(() => {
    // The other hand can end the selection, and a handle then goes without a last event.
    if (!selectedPassage()) return end();
    const distance = moved ? edgeScroll(startInView + moved.y, moved.y, viewport.shown().height) : 0;
    if (distance === 0) return;
    viewport.scrollBy(distance);
    update(moved!);
  }, FRAME_MS);
  function end(): void {
    clearInterval(timer);
    holdScrolling(false);
    useDraggingStore.setState(false);
  }
  return {
    end,
    moveBy(by) {
      // A finger that only rests must not move what it has selected.
      if (selectedPassage() && (moved ?? Math.hypot(by.x, by.y) > TAP_SLOP / 2)) update((moved = by));
    },
  };
}

function selectingDrag(viewport: Viewport, pan: PanGesture, begin: (touch: Point) => Drag): PanGesture {
  let drag: ReturnType<typeof startDrag> | undefined;
  // A handle moves with the finger, so distances are read off the screen.
  let origin: Point;
  return pan
    .runOnJS(true)
    .shouldCancelWhenOutside(false)
    .onStart(({ x, y, absoluteX, absoluteY }) => {
      useDraggingStore.setState(true);
      holdScrolling(true);
      origin = { x: absoluteX, y: absoluteY };
      drag = startDrag(viewport, begin({ x, y }));
    })
    .onUpdate(({ absoluteX, absoluteY }) =>
      drag?.moveBy({ x: absoluteX - origin.x, y: absoluteY - origin.y }),
    )
    .onFinalize(() => {
      drag?.end();
      drag = undefined;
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
