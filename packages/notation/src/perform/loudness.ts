// Dynamics and accents as MIDI velocities.
import { markOf, type Note, type ScoreEvent } from '../model';

const LEVELS = new Map(
  Object.entries({ ppp: 20, pp: 33, p: 49, mp: 64, mf: 80, f: 96, ff: 112, fff: 126, fp: 49 }),
);
/** These strike one note; what follows it is at the level above, or at the one before. */
const STRIKES = new Map(Object.entries({ sf: 112, sfz: 112, fp: 96 }));
const ACCENT = 16;

export const MAX_VELOCITY = 127;
export const OPENING_LEVEL = LEVELS.get('mf')!;

/** The level that holds from an event on. Text that is not a known dynamic changes nothing. */
export function levelSetBy(event: ScoreEvent): number | undefined {
  return LEVELS.get(markOf(event, 'dynamic')?.text ?? '');
}

export function velocityOf(note: Note, level: number): number {
  const strike = STRIKES.get(markOf(note, 'dynamic')?.text ?? '');
  const accented = strike !== undefined || markOf(note, 'accent') || markOf(note, 'marcato');
  return Math.min(MAX_VELOCITY, Math.max(strike ?? 0, level + (accented ? ACCENT : 0)));
}
