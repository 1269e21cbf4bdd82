// Gives each run of grace notes to the note that it leads into, or else to the one that it follows.
import { LIMITS } from '../../../model';
import type { Losses } from '../losses';
import type { SourceNote } from '../sourceMeasure';

function limited(graces: readonly SourceNote[], losses: Losses): readonly SourceNote[] | undefined {
  const kept = graces.filter(({ pitch, role }) => pitch && role !== 'hidden').slice(0, LIMITS.graceNotes.max);
  if (kept.length < graces.length) losses.add('grace');
  return kept.length > 0 ? kept : undefined;
}

/** A slur from the note before that ends among them marks the close of a trill. */
function countTrailing(graces: readonly SourceNote[], previous: SourceNote, isOwnExport: boolean): number {
  if (isOwnExport) return 1 + graces.findLastIndex(({ grace }) => grace?.trails);
  const isStopped = (pair: string, { ends }: SourceNote): boolean =>
    ends.some((end) => !end.starts && end.pair === pair);
  const slurs = previous.ends.filter(({ starts }) => starts === 'slur');
  return 1 + graces.findIndex((grace) => slurs.some(({ pair }) => isStopped(pair, grace)));
}

/** Returns the grace notes that neither neighbour can take. */
export function shareGraces(
  graces: readonly SourceNote[],
  previous: SourceNote | undefined,
  next: SourceNote | undefined,
  isOwnExport: boolean,
): SourceNote[] {
  let trailing = 0;
  if (previous?.pitch && previous.voice === graces[0]!.voice) {
    trailing = next?.pitch ? countTrailing(graces, previous, isOwnExport) : graces.length;
    previous.gracesAfter = limited(graces.slice(0, trailing), previous.losses);
  }
  if (!next?.pitch) return graces.slice(trailing);
  next.gracesBefore = limited(graces.slice(trailing), next.losses);
  return [];
}
