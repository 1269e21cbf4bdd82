// Sharing what a note carries between the two pieces that a barline cuts it into, and gathering it again.
import type { Inside, Mark } from './markKinds';
import { excludes, markList, markRule, nonEmpty, offsetOf, withMark } from './marks';
import { patched, sameElements, type Patch } from './patch';
import type { Note } from './score';
import { endsInOrder, spannerRule, type SpannerEnd } from './spannerKinds';
import { sameSpanner } from './spanners';

/** A rest's share is the same, without the grace notes and the tie. */
export type Carried = Pick<Note, 'marks' | 'spannerEnds' | 'gracesBefore' | 'gracesAfter' | 'tiedIn'>;

/** An onset needs no offset, except for a stop, which would otherwise mean the event's end. */
function movedBy<Placed extends Mark | SpannerEnd>(placed: Placed, ticks: number): Placed {
  const offset = ((placed as Inside).offset ?? 0) + ticks;
  const isStop = 'edge' in placed && placed.edge === 'stop';
  return patched(placed as Inside, { offset: offset === 0 && !isStop ? undefined : offset }) as Placed;
}

const stopsAtEnd = ({ edge, offset }: SpannerEnd): boolean => edge === 'stop' && offset === undefined;

/** Patches for the first piece, which lasts `ticks`, and for the second. */
export function cutCarried(whole: Carried, ticks: number): [Patch<Carried>, Patch<Carried>] {
  const { marks = [], spannerEnds: ends = [] } = whole;
  const isLate = (mark: Mark): boolean => markRule(mark.kind).piece === 'last' || offsetOf(mark) >= ticks;
  const lateMarks = marks.filter((mark) => isLate(mark) || markRule(mark.kind).piece === 'every');
  const endIsLate = (end: SpannerEnd, index: number): boolean => {
    if (!stopsAtEnd(end)) return (end.offset ?? 0) >= ticks;
    // Where one slur meets the next, both stay on the attack, or they would overlap.
    return !ends.some((next, after) => after > index && sameSpanner(next, end) && (next.offset ?? 0) < ticks);
  };
  return [
    {
      marks: nonEmpty(marks.filter((mark) => !isLate(mark))),
      spannerEnds: nonEmpty(endsInOrder(ends.filter((end, index) => !endIsLate(end, index)))),
      gracesAfter: undefined,
    },
    {
      marks: nonEmpty(lateMarks.map((mark) => (offsetOf(mark) > 0 ? movedBy(mark, -ticks) : mark))),
      spannerEnds: nonEmpty(
        endsInOrder(ends.filter(endIsLate).map((end) => (stopsAtEnd(end) ? end : movedBy(end, -ticks)))),
      ),
      gracesBefore: undefined,
      tiedIn: undefined,
    },
  ];
}

function joinedEnds(head: Carried, tail: Carried, ticks: number): readonly SpannerEnd[] | undefined {
  const keepsItsMoment = (end: SpannerEnd): boolean => spannerRule(end.kind).onRest && !stopsAtEnd(end);
  const late = (tail.spannerEnds ?? []).map((end) => (keepsItsMoment(end) ? movedBy(end, ticks) : end));
  const early = (head.spannerEnds ?? []).map((end, index, own) => {
    const meetsNext = own.slice(index + 1).some((next) => sameSpanner(next, end));
    return spannerRule(end.kind).onRest && stopsAtEnd(end) && !meetsNext ? movedBy(end, ticks) : end;
  });
  const ends: SpannerEnd[] = [];
  for (const end of [...early, ...late]) {
    // A slur from one piece to the other has nothing left to span.
    const start = ends.findIndex((other) => other.edge === 'start' && sameSpanner(other, end));
    if (start >= 0 && end.edge === 'stop' && !spannerRule(end.kind).onOneEvent) ends.splice(start, 1);
    else ends.push(end);
  }
  return sameElements(ends, head.spannerEnds ?? []) ? head.spannerEnds : nonEmpty(endsInOrder(ends));
}

/** A patch for the first piece, which lasts `ticks`, that gives it what both carry. */
export function joinCarried(head: Carried, tail: Carried, ticks: number): Patch<Carried> {
  const early = head.marks ?? [];
  const late = (tail.marks ?? [])
    .map((mark) => (mark.kind === 'dynamic' || mark.kind === 'words' ? movedBy(mark, ticks) : mark))
    .filter((mark) => !early.some((other) => excludes(other, mark)));
  return {
    marks: late.length > 0 ? markList([...early, ...late]) : head.marks,
    spannerEnds: joinedEnds(head, tail, ticks),
    gracesAfter: tail.gracesAfter ?? head.gracesAfter,
  };
}

/** A patch for a note or rest whose length changes from `ticks` to `shorter`: what stood inside it stays inside. */
export function fitCarried({ marks, spannerEnds }: Carried, ticks: number, shorter: number): Patch<Carried> {
  const offsets = [...(marks ?? []), ...(spannerEnds ?? [])].map((placed) => (placed as Inside).offset ?? 0);
  if (offsets.every((offset) => offset < shorter)) return {};
  const scaled = <Placed extends Mark | SpannerEnd>(placed: Placed): Placed => {
    const { offset } = placed as Inside;
    return offset ? { ...placed, offset: Math.max(1, Math.floor((offset * shorter) / ticks)) } : placed;
  };
  return {
    marks: marks?.map(scaled).reduce<readonly Mark[]>(withMark, []),
    spannerEnds: spannerEnds && endsInOrder(spannerEnds.map(scaled)),
  };
}
