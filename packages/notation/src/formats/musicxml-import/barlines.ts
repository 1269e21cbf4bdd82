// A barline is stored only where the app would draw another by itself, so that the rest follow later edits.
import { usualBarline } from '../../model';
import type { Frame } from './structure';

export function keepUnusualBarlines(frames: readonly Frame[]): void {
  frames.forEach((frame, index) => {
    const next = frames[index + 1];
    const printed = frame.barline ?? (next ? 'single' : 'final');
    // A repeat sign takes the barline's place, unless a line of its own closes the section before it.
    const isKept = printed !== usualBarline(frame, next) || (next?.repeatStart && printed !== 'single');
    if (isKept && !frame.repeatEnd) frame.barline = printed;
    else if (frame.barline) delete frame.barline;
  });
}
