// Chromium reads a quick drag as a fling even where nothing scrolls, and spends the next tap on stopping it.
const claim = (event: Event): void => event.preventDefault();

export function dragSurfaceRef(element: HTMLElement | null): void {
  element?.addEventListener('touchstart', claim, { passive: false });
}
