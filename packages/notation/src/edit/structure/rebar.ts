// Re-bars music whose measures have changed in length. A barline that carries anything keeps the note after it.
//
//   2/4   C | D |:A E | F | G | A :| B | C      becomes      4/4   C D |:A E F | G A :| B C
//
// The music between two such barlines is one passage, and is packed into as many measures as it needs.
import {
  filledTicks,
  isFull,
  isShort,
  lastMeasureWithMusic,
  measureNumber,
  measureTicks,
  patched,
  valueTicks,
  type Measure,
  type Score,
} from '../../model';
import { holdsEvents } from '../events';
import { joinExtras } from '../movingItem';
import { packMeasures } from '../reflow';
import { checkMeasureCount } from '../state';
import { carriesAnything, marksAround } from './barlineMarks';

/** A tuplet is never cut, so the gap before one that did not fit is no break in the music. */
function runsOn(measure: Measure, next: Measure): boolean {
  if (!holdsEvents(measure) || !holdsEvents(next)) return false;
  const opener = next.items[0]!;
  const gap = measureTicks(measure) - filledTicks(measure);
  return gap <= 0 || (opener.kind === 'tuplet' && valueTicks(opener.value) > gap);
}

export interface Rebarring {
  /** The measures as they were, index for index. */
  readonly before: readonly Measure[];
  /** The same measures with their new settings, lengths and marks. */
  readonly after: readonly Measure[];
  readonly source: Score['sourceExtras'];
}

/** An irregular measure keeps its own music, unless its own length is what changes. */
function endOfPassage({ before, after }: Rebarring, first: number): number {
  const keepsLength = (index: number): boolean =>
    after[index]!.actualTicks !== undefined && after[index]!.actualTicks === before[index]!.actualTicks;
  let last = first;
  while (
    last + 1 < after.length &&
    runsOn(before[last]!, before[last + 1]!) &&
    !keepsLength(last) &&
    !keepsLength(last + 1) &&
    !carriesAnything(after[last]!, after[last + 1]!)
  ) {
    last++;
  }
  return last;
}

/** The passage's notes, end to end, in bare measures. */
function packed({ before, after }: Rebarring, first: number, last: number): Measure[] {
  const bare = after
    .slice(first, last + 1)
    .map(({ settings, items, actualTicks }) => patched<Measure>({ settings, items }, { actualTicks }));
  packMeasures(bare, {
    from: 0,
    through: last - first,
    numberOf: (index) => measureNumber(before, first) + index,
  });
  return bare.slice(0, lastMeasureWithMusic(bare) + 1);
}

/** The measures of the other parts that follow the passage's last, and that no other measure sounds with. */
function freePartners({ after, source }: Rebarring, last: number): { from: number; end: number } {
  const taken = after[last]!.alignsWith;
  if (taken === undefined) return { from: 0, end: 0 };
  let next = last + 1;
  while (after[next] && after[next]!.alignsWith === undefined) next++;
  return { from: taken + 1, end: after[next]?.alignsWith ?? source?.originalEnd ?? 0 };
}

/** Gives the bare measures what the passage carried: marks at its two ends, and the rest measure for measure. */
function dressed(rebarring: Rebarring, first: number, last: number, bare: readonly Measure[]): Measure[] {
  const old = rebarring.after.slice(first, last + 1);
  const free = freePartners(rebarring, last);
  return bare.map((measure, index) => {
    const isLast = index === bare.length - 1;
    const partner = free.from + index - old.length;
    const extras = old.slice(index, isLast ? undefined : index + 1).map((own) => own.extras);
    return patched(measure, {
      ...marksAround(index === 0 ? old[0] : undefined, isLast ? old.at(-1) : undefined),
      ending: old[0]!.ending,
      alignsWith: old[index] ? old[index].alignsWith : partner < free.end ? partner : undefined,
      extras: extras.length > 1 ? extras.reduce(joinExtras) : extras[0],
    });
  });
}

/** Room that is added to one measure is left open, unless the music after it then comes out in whole measures. */
function leavesRoom({ before, after }: Rebarring, first: number, bare: readonly Measure[]): boolean {
  const [was, is] = [before[first]!, after[first]!];
  const onlyLonger = was.settings.meter === is.settings.meter && measureTicks(is) > measureTicks(was);
  return onlyLonger && !isFull(bare.at(-1)!);
}

export interface Rebarred {
  readonly measures: Measure[];
  /** The last measure that notes were laid into. */
  readonly farthest: number;
  /** The first measure that re-barring left short, with music after it. */
  readonly gap?: number;
}

export function rebar(rebarring: Rebarring): Rebarred {
  const { before, after } = rebarring;
  const lastWithMusic = lastMeasureWithMusic(after);
  const measures: Measure[] = [];
  let farthest = 0;
  let gap: number | undefined;
  for (let first = 0; first < after.length; first++) {
    const measure = after[first]!;
    if (!holdsEvents(measure) || measureTicks(measure) === measureTicks(before[first]!)) {
      measures.push(measure);
      continue;
    }
    const last = endOfPassage(rebarring, first);
    const bare = packed(rebarring, first, last);
    const staysPut = leavesRoom(rebarring, first, bare);
    for (const laid of staysPut ? [measure] : dressed(rebarring, first, last, bare)) measures.push(laid);
    checkMeasureCount(measures.length);
    if (!staysPut) first = last;
    farthest = measures.length - 1;
    if (isShort(measures[farthest]!) && first < lastWithMusic) gap ??= farthest;
  }
  return { measures, farthest, gap };
}
