// Slurs are pairs of flags on notes. These functions keep every start paired with a stop.
import { patched, type Measure, type Note, type Position, type ScoreEvent } from '../../model';
import { findNote, mapEvents, patchEvent } from '../events';

export const hasSlurEnd = (note: Note): boolean => note.slurStart === true || note.slurStop === true;

/**
 * Call before the events from `first` to `last` stop being notes. A slur that reaches in from outside
 * retreats to the nearest surviving note, and goes when only one note is left under it.
 */
export function retreatSlurs(
  measures: Measure[],
  going: readonly (ScoreEvent | undefined)[],
  first: Position,
  last: Position,
): void {
  const ends = going.filter((event): event is Note => event?.kind === 'note' && hasSlurEnd(event));
  const before = ends[0]?.slurStop && findNote(measures, first, -1);
  if (before) {
    patchEvent(measures, before.at, before.note.slurStart ? { slurStart: undefined } : { slurStop: true });
  }
  const after = ends.at(-1)?.slurStart && findNote(measures, last, 1);
  if (after) {
    patchEvent(measures, after.at, after.note.slurStop ? { slurStop: undefined } : { slurStart: true });
  }
}

/** Drops each stop without a start, each start inside a slur, and a start that nothing stops. */
export function repairSlurs(measures: Measure[]): void {
  let open = false as boolean;
  const pair = <Event extends ScoreEvent>(event: Event): Event => {
    if (event.kind !== 'note' || !hasSlurEnd(event)) return event;
    const slurStop = open ? event.slurStop : undefined;
    const slurStart = !open || slurStop ? event.slurStart : undefined;
    open = slurStart ?? (open && !slurStop);
    return patched<Note>(event, { slurStart, slurStop }) as Event;
  };
  measures.forEach((measure, index) => (measures[index] = mapEvents(measure, pair)));
  const dangling = open && findNote(measures, { measure: measures.length, item: 0 }, -1, hasSlurEnd);
  if (dangling) patchEvent(measures, dangling.at, { slurStart: undefined });
}
