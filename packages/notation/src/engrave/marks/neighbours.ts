// The notes under a spanner that a line break cuts. Each of its lines must come to the same view of it, so they
// look no farther than all of them can see: two measures side by side.
import { sameSpanner, type Marked, type SpannerEnd } from '../../model';
import { figuresOf, type Figure } from '../figures';
import type { Scene, Segment } from './scene';

/** From its first note to its last, or nothing if it is cut and spans more than two measures. */
export function figuresUnder(
  { system, bars, columns }: Scene,
  { start, from, to }: Segment,
): Figure[] | undefined {
  if (from !== undefined && to !== undefined) return columns.slice(from, to + 1).map(({ placed }) => placed);
  const { previous, next, format } = system;
  const rows = [
    from === undefined && previous ? figuresOf(previous, undefined, format.transposition) : [],
    ...bars.map(({ figures }) => figures),
    to === undefined && next ? figuresOf(next, undefined, format.transposition) : [],
  ];
  const all = rows.flat();
  const has = ({ event }: Figure, edge: SpannerEnd['edge']): boolean =>
    !!(event as Marked).spannerEnds?.some((end) => end.edge === edge && sameSpanner(end, start));
  const lineStart = columns[0] ? all.indexOf(columns[0].placed) : rows[0]!.length;
  const first =
    from === undefined
      ? all.findLastIndex((figure, index) => index < lineStart && has(figure, 'start'))
      : lineStart + from;
  const last = all.findIndex((figure, index) => index > first && has(figure, 'stop'));
  const rowOf = (index: number): number => rows.findIndex((row) => row.includes(all[index]!));
  return first >= 0 && last >= 0 && rowOf(last) - rowOf(first) < 2 ? all.slice(first, last + 1) : undefined;
}
