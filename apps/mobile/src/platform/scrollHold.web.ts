// A browser reads `touch-action` only as the finger lands, so a drag that is claimed later must cancel each move.
let isHeld = false;

function claim(event: Event): void {
  if (isHeld && event.cancelable) event.preventDefault();
}

/**
 * The element under the finger is removed when a drag scrolls it far out of view. Its touch events then no longer
 * bubble and its pointer is released, so the first are heard on it, and the second is given to the view that stays.
 */
export function holdableRef(element: HTMLElement | null): void {
  element?.addEventListener('touchmove', claim, { passive: false });
  element?.addEventListener('pointerdown', ({ target, pointerId }) => {
    const touched = target as HTMLElement;
    const hasOwnDrag = getComputedStyle(touched).touchAction === 'none';
    if (hasOwnDrag) return;
    touched.addEventListener('touchmove', claim, { passive: false });
    // Gesture-handler captures the pointer for the touched element as the event bubbles, so this comes after it.
    document.addEventListener('pointerdown', () => element.setPointerCapture(pointerId), { once: true });
  });
}

export function holdScrolling(held: boolean): void {
  isHeld = held;
}
