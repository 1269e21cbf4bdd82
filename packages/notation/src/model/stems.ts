// A stem points towards the middle line, and down from it. Beamed notes follow the one that lies farthest out.
import type { StemDirection } from './score';

/** `steps` are the staff steps above the middle line of one note, or of all the notes under one beam. */
export function automaticStem(steps: readonly number[]): StemDirection {
  const balance = Math.max(...steps) + Math.min(...steps) || steps.reduce((sum, step) => sum + step, 0);
  return balance < 0 ? 'up' : 'down';
}
