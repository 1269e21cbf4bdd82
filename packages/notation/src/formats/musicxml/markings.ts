// Sorts the marks and spanner ends of one note or rest into what goes before, inside and after its <note>.
import { offsetOf, sameSpanner, type Marked, type Pitch, type SpannerEnd } from '../../model';
import { writtenMark, type Direction, type Holder } from './marks';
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

interface TimedDirection extends Omit<Direction, 'in'> {
  readonly offset: number;
  /** It follows the <note>, and counts back from its end. */
  readonly isLate: boolean;
  readonly isWords?: boolean;
}

const NONE: readonly never[] = [];
const UNMARKED: Markings = { before: [], inside: '', after: [] };
const HOLDERS: readonly Holder[] = ['ornaments', 'technical', 'articulations'];

/** A stop follows its note, unless its lane is taken again on that note. */
function stopsLate(end: SpannerEnd, index: number, ends: readonly SpannerEnd[]): boolean {
  if (end.edge === 'start' || end.offset === 0 || !isDirection(end.kind)) return false;
  return !ends.slice(index + 1).some((next) => sameSpanner(next, end));
}

/** A dashed line shares the <direction> of the words that it carries on from. */
function addDashes(directions: TimedDirection[], dashes: TimedDirection): void {
  const words = directions.findLast(
    ({ isWords, offset, placement }) => isWords && offset === dashes.offset && placement === dashes.placement,
  );
  if (words)
    directions[directions.indexOf(words)] = { ...dashes, printed: [...words.printed, ...dashes.printed] };
  else directions.push(dashes);
}

function directionXml(
  { placement, printed, offset, isLate }: TimedDirection,
  ticks: number,
  part: PartContext,
): string {
  const divisions = part.inDivisions(isLate ? offset - ticks : offset);
  return direction(placement, printed, divisions ? `<offset sound="yes">${divisions}</offset>` : '');
}

/** Some programs ignore <offset>, so what stands inside a note is written at the edge where it does least harm. */
export function markingsOf(
  { marks = NONE, spannerEnds: ends = NONE }: Marked,
  ticks: number,
  written: Pitch | undefined,
  part: PartContext,
): Markings {
  if (marks.length + ends.length === 0) return UNMARKED;
  const xml = { attributes: '', notations: '', ornaments: '', technical: '', articulations: '' };
  const directions: TimedDirection[] = [];

  for (const mark of marks) {
    const element = writtenMark(mark, written);
    if (element?.in === 'direction') {
      const offset = offsetOf(mark);
      const isLate = mark.kind === 'dynamic' && offset > 0 && offset >= ticks / 2;
      const { placement, printed } = element;
      for (let left = (('copies' in mark) && mark.copies) || 1; left > 0; left--)
        directions.push({ placement, printed, offset, isLate, isWords: mark.kind === 'words' });
    } else if (element) xml[element.in] += element.xml;
  }
  // Spanners get their numbers in the order of the file.
  for (const isLate of [false, true]) {
    for (const [index, end] of ends.entries()) {
      const element = stopsLate(end, index, ends) === isLate ? part.spanner(end) : undefined;
      if (element?.in === 'direction') {
        const offset = end.offset ?? (isLate ? ticks : 0);
        const timed = { placement: element.placement, printed: element.printed, offset, isLate };
        if (end.kind === 'dashes' && end.edge === 'start') addDashes(directions, timed);
        else directions.push(timed);
      } else if (element) xml[element.in] += element.xml;
    }
  }

  const before = xml.attributes ? [wrapped('attributes', xml.attributes)] : [];
  const after: string[] = [];
  for (const timed of directions.sort((a, b) => a.offset - b.offset))
    (timed.isLate ? after : before).push(directionXml(timed, ticks, part));
  for (const holder of HOLDERS) xml.notations += wrapped(holder, xml[holder]);
  return { before, inside: xml.notations, after };
}
