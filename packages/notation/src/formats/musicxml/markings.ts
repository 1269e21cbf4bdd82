// Sorts the marks and spanner ends of one note or rest into what goes before, inside and after its <note>.
import { offsetOf, sameSpanner, type Marked, type Pitch, type SpannerEnd } from '../../model';
import { writtenMark, type Direction, type Holder, type Notation } from './marks';
import { direction, wrapped } from './markup';
import { isDirection, type SpannerWriter } from './spanners';

export interface Markings {
  readonly before: readonly string[];
  /** For <notations>. */
  readonly inside: string;
  readonly after: readonly string[];
}

export interface PartContext {
  readonly spanner: SpannerWriter;
  readonly inDivisions: (ticks: number) => number;
}

type TimedDirection = Direction & { readonly offset: number; readonly isWords?: boolean };

const UNMARKED: Markings = { before: [], inside: '', after: [] };
const HOLDERS: readonly Holder[] = ['ornaments', 'technical', 'articulations'];

export function markingsOf(
  { marks, spannerEnds }: Marked,
  written: Pitch | undefined,
  part: PartContext,
): Markings {
  if (!marks && !spannerEnds) return UNMARKED;
  const notations: Notation[] = [];
  const directions: TimedDirection[] = [];
  const after: string[] = [];

  for (const mark of marks ?? []) {
    const element = writtenMark(mark, written);
    if (element?.in === 'direction')
      directions.push({ ...element, offset: offsetOf(mark), isWords: mark.kind === 'words' });
    else if (element) notations.push(element);
  }

  // Numbers are handed out in the order of the file, where a stop at the event's end follows the <note>.
  const closesLate = ({ kind, edge, offset }: SpannerEnd): boolean =>
    edge === 'stop' && offset === undefined && isDirection(kind);
  const ends = spannerEnds ?? [];
  const isLate = (end: SpannerEnd, index: number): boolean =>
    closesLate(end) && !ends.slice(index + 1).some((next) => sameSpanner(next, end));
  for (const end of ends.filter((own, index) => !isLate(own, index))) {
    const element = part.spanner(end);
    if (element?.in !== 'direction') {
      if (element) notations.push(element);
      continue;
    }
    const offset = end.offset ?? 0;
    // A dashed line shares the <direction> of the words that it carries on from.
    const leads = (own: TimedDirection): boolean =>
      own.isWords === true && own.offset === offset && own.placement === element.placement;
    const led = end.kind === 'dashes' && end.edge === 'start' ? directions.findLastIndex(leads) : -1;
    if (led < 0) directions.push({ ...element, offset });
    else directions[led] = { ...element, offset, printed: [...directions[led]!.printed, ...element.printed] };
  }
  for (const end of ends.filter(isLate)) {
    const element = part.spanner(end);
    if (element?.in === 'direction') after.push(direction(element.placement, element.printed));
  }

  const xmlIn = (holder: Notation['in']): string =>
    notations.reduce((xml, notation) => (notation.in === holder ? xml + notation.xml : xml), '');
  const timed = directions
    .sort((a, b) => a.offset - b.offset)
    .map(({ placement, printed, offset }) =>
      direction(placement, printed, offset ? `<offset sound="yes">${part.inDivisions(offset)}</offset>` : ''),
    );
  return {
    before: [wrapped('attributes', xmlIn('attributes')), ...timed],
    inside: xmlIn('notations') + HOLDERS.map((holder) => wrapped(holder, xmlIn(holder))).join(''),
    after,
  };
}
