// Copied measures, and the fresh notes that are pasted from them.
import {
  LIMITS,
  mapCarriers,
  newEventId,
  nonEmpty,
  patched,
  repairSpanners,
  spannerRule,
  type Carrier,
  type Item,
  type Mark,
  type Measure,
  type Score,
  type SpannerEnd,
} from '../model';
import { atHome } from './reflow';
import { cutTieAfter } from './ties';
import { isClefMark } from './vacate';

/** Copied measures. Only their notes and rests are pasted, at concert pitch. */
export type Clip = readonly Measure[];

function keeping(
  clip: Clip,
  keepsMark: (mark: Mark) => boolean,
  keptEnd: (end: SpannerEnd) => SpannerEnd[],
): Measure[] {
  return clip.map((measure) =>
    mapCarriers(
      measure,
      (carrier) =>
        patched<Carrier>(carrier, {
          marks: carrier.marks && nonEmpty(carrier.marks.filter(keepsMark)),
          spannerEnds: carrier.spannerEnds && nonEmpty(carrier.spannerEnds.flatMap(keptEnd)),
        }) as typeof carrier,
    ),
  );
}

/** Clefs belong to their place, and a tie or spanner that leaves the range is not copied. */
export function copyMeasures({ measures }: Score, first: number, count: number): Clip {
  const copied = measures.slice(first, first + count).map(atHome);
  const clip = keeping(
    copied,
    (mark) => !isClefMark(mark),
    (end) => [end],
  );
  cutTieAfter(clip, clip.length - 1);
  repairSpanners(clip);
  return clip;
}

const SAID_ONCE: readonly (Mark | SpannerEnd)['kind'][] = [
  'dynamic',
  'words',
  'fermata',
  'breath',
  'caesura',
  'crescendo',
  'diminuendo',
  'dashes',
];

/** What a repeated measure repeats: the notes and how they are attacked, but no direction or pause. */
export function withoutDirections(clip: Clip): Clip {
  const repeats = ({ kind }: Mark | SpannerEnd): boolean => !SAID_ONCE.includes(kind);
  return keeping(clip, repeats, (end) => (repeats(end) ? [end] : []));
}

/** The clip as it can stand under the `open` spanners: its own take other lanes, and no octave line nests. */
export function under(open: readonly SpannerEnd[], clip: Clip): Clip {
  const isOctaveLine = ({ kind }: SpannerEnd): boolean => spannerRule(kind).octaves !== undefined;
  const lanes = Array.from({ length: LIMITS.spannerLane.max }, (_, index) => index + 1);
  const moved = (end: SpannerEnd): SpannerEnd[] => {
    if (isOctaveLine(end) && open.some(isOctaveLine)) return [];
    const free = lanes.filter(
      (lane) => !open.some((other) => other.kind === end.kind && other.lane === lane),
    );
    const lane = free[end.lane - 1];
    return lane === undefined ? [] : [{ ...end, lane }];
  };
  return keeping(clip, () => true, moved);
}

/** The measure's items with new ids, and without what belongs to the file that they came from. */
export function freshItems(measure: Measure): Item[] {
  const bare = <Part extends object>(part: Part): Part =>
    patched(part as Item, { extras: undefined }) as Part;
  return mapCarriers(measure, (carrier) => ({ ...bare(carrier), id: newEventId() })).items.map((item) =>
    item.kind === 'tuplet' ? { ...bare(item), id: newEventId(), members: item.members.map(bare) } : item,
  );
}
