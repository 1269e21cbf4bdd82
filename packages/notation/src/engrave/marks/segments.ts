// Cuts every spanner down to the part of it that lies on one line.
import { sameSpanner, type Marked, type SpannerEnd } from '../../model';
import { xAtOffset, type Column, type SpacedMeasure } from '../line';
import type { Segment } from './scene';

/** Kept between a spanner and the signs at the ends of the line, or the ink that follows it. */
const END_GAP = 0.4;

function coincide(a: Segment, b: Segment): boolean {
  const sameKind = a.start.kind === b.start.kind && a.start.placement === b.start.placement;
  return sameKind && a.from === b.from && a.to === b.to && a.left === b.left && a.right === b.right;
}

/** `carriedIn` are the starts that run into the line. The shortest come first, and so lie nearest the notes. */
export function segmentsOf(
  carriedIn: readonly SpannerEnd[],
  bars: readonly SpacedMeasure[],
  columns: readonly Column[],
): Segment[] {
  const last = bars.at(-1)!;
  const lineStart = bars[0]!.opening.width + END_GAP;
  const lineEnd = last.right - Math.max(END_GAP, last.closing.width);
  const open = carriedIn.map((start) => ({ start, from: undefined as number | undefined, left: lineStart }));
  const segments: Segment[] = [];
  columns.forEach((column, index) => {
    for (const end of (column.placed.event as Marked).spannerEnds ?? []) {
      const x = xAtOffset(column, end.offset ?? (end.edge === 'start' ? 0 : Infinity));
      const started = open.findIndex(({ start }) => sameSpanner(start, end));
      if (end.edge === 'start') open.push({ start: end, from: index, left: x });
      else if (started >= 0) {
        const { start, from, left } = open.splice(started, 1)[0]!;
        const right = Math.max(x - END_GAP, end.offset === undefined ? column.right : left);
        segments.push({ start, stop: end, from, to: index, left, right });
      }
    }
  });
  for (const { start, from, left } of open) {
    segments.push({ start, stop: undefined, from, to: undefined, left, right: Math.max(left, lineEnd) });
  }
  // Two players' parts that were merged can have the same spanner twice.
  const distinct = segments.filter(
    (segment, index) => segments.findIndex((other) => coincide(segment, other)) === index,
  );
  return distinct.sort((a, b) => a.right - a.left - (b.right - b.left));
}
