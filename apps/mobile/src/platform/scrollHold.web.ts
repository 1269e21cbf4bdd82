// A browser reads `touch-action` only as the finger lands, so a drag that is claimed later must cancel each move.
let isHeld = false;

function claim(event: Event): void {
  if (isHeld && event.cancelable) event.preventDefault();
}

export function holdableRef(element: HTMLElement | null): void {
  element?.addEventListener('touchmove', claim, { passive: false });
}

export function holdScrolling(held: boolean): void {
  isHeld = held;
}
