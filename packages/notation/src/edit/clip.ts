// Copied measures, and the fresh notes that are pasted from them.
import {
  endsInOrder,
  LIMITS,
  mapCarriers,
  newEventId,
  nonEmpty,
  patched,
  registerAt,
  repairSpanners,
  sameSpanner,
  spannerEndsIn,
  spannerRule,
  type Carrier,
  type Item,
  type Mark,
  type Measure,
  type Position,
  type Score,
  type SpannerEnd,
} from '../model';
import { atHome } from './reflow';
import { cutTieAfter } from './ties';
import { isClefMark } from './vacate';

type Measures = readonly Measure[];

function keeping(
  clip: Measures,
  keepsMark: (mark: Mark) => boolean,
  keptEnd: (end: SpannerEnd) => SpannerEnd[],
): Measure[] {
  return clip.map((measure) =>
    mapCarriers(
      measure,
      (carrier) =>
        patched<Carrier>(carrier, {
          marks: carrier.marks && nonEmpty(carrier.marks.filter(keepsMark)),
          spannerEnds: carrier.spannerEnds && nonEmpty(endsInOrder(carrier.spannerEnds.flatMap(keptEnd))),
        }) as typeof carrier,
    ),
  );
}

/** Clefs belong to their place, and a tie or spanner that leaves the range is not copied. */
export function selfContained(copied: Measures): Measures {
  const clip = keeping(
    copied.map(atHome),
    (mark) => !isClefMark(mark),
    (end) => [end],
  );
  cutTieAfter(clip, clip.length - 1);
  repairSpanners(clip);
  return clip;
}

export function copyMeasures({ measures }: Score, first: number, count: number): Measures {
  return selfContained(measures.slice(first, first + count));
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

export const isSaidOnce = ({ kind }: Mark | SpannerEnd): boolean => SAID_ONCE.includes(kind);

/** What a repeated measure repeats: the notes and how they are attacked, but no direction or pause. */
export function withoutDirections(clip: Measures): Measures {
  const repeats = (own: Mark | SpannerEnd): boolean => !isSaidOnce(own);
  return keeping(clip, repeats, (end) => (repeats(end) ? [end] : []));
}

const isOctaveLine = ({ kind }: SpannerEnd): boolean => spannerRule(kind).octaves !== undefined;

/** The nearest end in a lane, on either side of the caret, tells whether a spanner runs over it. */
function isLaneTaken(measures: Measures, caret: Position, lane: SpannerEnd): boolean {
  const endsIn = (measure: number, side: number): SpannerEnd[] =>
    spannerEndsIn(measures[measure]!)
      .filter(({ place }) => measure !== caret.measure || place.item < caret.item === side < 0)
      .flatMap(({ end }) => (sameSpanner(end, lane) ? [end] : []));
  for (
    let distance = 0;
    measures[caret.measure - distance] && measures[caret.measure + distance];
    distance++
  ) {
    const before = endsIn(caret.measure - distance, -1).at(-1);
    if (before) return before.edge === 'start';
    const [after] = endsIn(caret.measure + distance, 1);
    if (after) return after.edge === 'stop';
  }
  return false;
}

/** The spanners over a caret that are in the way of the clip's. Only the lanes that it needs are looked at. */
export function openSpannersFor(measures: Measures, caret: Position, clip: Measures): SpannerEnd[] {
  const lanesNeeded = new Map<SpannerEnd['kind'], number>();
  for (const { end } of clip.flatMap(spannerEndsIn))
    lanesNeeded.set(end.kind, Math.max(end.lane, lanesNeeded.get(end.kind) ?? 0));
  const open: SpannerEnd[] = [];
  for (const [kind, needed] of lanesNeeded) {
    for (let lane = 1, free = 0; free < needed; lane++) {
      const start: SpannerEnd = { kind, edge: 'start', lane };
      if (isLaneTaken(measures, caret, start)) open.push(start);
      else free++;
    }
  }
  const measure = measures[caret.measure];
  const underOctaves = measure && registerAt(measure, { item: caret.item, selected: false }).octaves !== 0;
  return underOctaves ? [...open, { kind: 'octaveUp', edge: 'start', lane: 1 }] : open;
}

/** The clip as it can stand under the `open` spanners: its own take other lanes, and no octave line nests. */
export function under(open: readonly SpannerEnd[], clip: Measures): Measures {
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
