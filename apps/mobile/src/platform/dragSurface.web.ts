// Chromium reads a quick drag as a fling even where nothing scrolls, and spends the next tap on stopping it.
const claim = (event: Event): void => event.preventDefault();

/** Gestures go by pointer events. React and its responders would only spend time on the touch that doubles each move. */
const hide = (event: Event): void => event.stopPropagation();

export function dragSurfaceRef(element: HTMLElement | null): void {
  element?.addEventListener('touchstart', claim, { passive: false });
  element?.addEventListener('touchmove', hide, { passive: true });
}
