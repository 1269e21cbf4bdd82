// The slurs that have both ends. A deleted measure can take one end from another part's slur.
import { placedEvents, type Measure, type Note } from '../../model';

export interface Slurs {
  readonly starts: ReadonlySet<Note>;
  readonly stops: ReadonlySet<Note>;
}

export function completeSlurs(measures: readonly Measure[]): Slurs {
  const starts = new Set<Note>();
  const stops = new Set<Note>();
  let open: Note | undefined;
  for (const measure of measures) {
    for (const { event } of placedEvents(measure)) {
      if (event.kind !== 'note') continue;
      if (event.slurStop && open) {
        starts.add(open);
        stops.add(event);
        open = undefined;
      }
      if (event.slurStart) open = event;
    }
  }
  return { starts, stops };
}
