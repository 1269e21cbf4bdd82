// Takes the second half of a double tap whose first half opened or closed something, so that it reaches nothing.
// In a browser nothing slides, so it covers only the place that was tapped, and the rest answers at once.
import { dragSurfaceRef } from '../../platform/dragSurface.web';
import { SHIELD_MS } from './shieldTime';

const REACH = 32;

let lastLift: PointerEvent | undefined;
window.addEventListener('pointerup', (event) => (lastLift = event), true);

/** It goes straight into the page, because it must lie over every modal before the next event. */
export function raiseTapShield(): void {
  if (!lastLift) return;
  const shield = document.createElement('div');
  shield.dataset.testid = 'tap-shield';
  Object.assign(shield.style, {
    position: 'fixed',
    zIndex: 2 ** 31 - 1,
    left: `${lastLift.clientX - REACH}px`,
    top: `${lastLift.clientY - REACH}px`,
    width: `${2 * REACH}px`,
    height: `${2 * REACH}px`,
    borderRadius: '50%',
  });
  // A touch that began on it must not end as a click on what is beneath.
  dragSurfaceRef(shield);
  document.body.append(shield);
  requestAnimationFrame(() => setTimeout(() => shield.remove(), SHIELD_MS));
}

export function TapShield(): null {
  return null;
}
