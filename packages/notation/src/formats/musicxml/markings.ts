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

interface TimedDirection extends Direction {
  readonly offset: number;
  /** It follows the <note>, and counts back from its end. */
  readonly isLate: boolean;
  readonly isWords?: boolean;
}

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

/** Some programs ignore <offset>, so what stands inside a note is written at the edge where it does least harm. */
export function markingsOf(
  { marks = [], spannerEnds: ends = [] }: Marked,
  ticks: number,
  written: Pitch | undefined,
  part: PartContext,
): Markings {
  if (marks.length + ends.length === 0) return UNMARKED;
  const notations: Notation[] = [];
  const directions: TimedDirection[] = [];

  for (const mark of marks) {
    const [element, offset] = [writtenMark(mark, written), offsetOf(mark)];
    const isLate = mark.kind === 'dynamic' && offset > 0 && offset >= ticks / 2;
    if (element?.in === 'direction')
      directions.push({ ...element, offset, isLate, isWords: mark.kind === 'words' });
    else if (element) notations.push(element);
  }
  // Spanners get their numbers in the order of the file.
  for (const isLate of [false, true]) {
    for (const end of ends.filter((own, index) => stopsLate(own, index, ends) === isLate)) {
      const [element, offset] = [part.spanner(end), end.offset ?? (isLate ? ticks : 0)];
      if (element?.in !== 'direction') notations.push(...(element ? [element] : []));
      else if (end.kind === 'dashes' && end.edge === 'start')
        addDashes(directions, { ...element, offset, isLate });
      else directions.push({ ...element, offset, isLate });
    }
  }

  directions.sort((a, b) => a.offset - b.offset);
  const directionsXml = (late: boolean): string[] =>
    directions
      .filter(({ isLate }) => isLate === late)
      .map(({ placement, printed, offset }) => {
        const divisions = part.inDivisions(late ? offset - ticks : offset);
        return direction(placement, printed, divisions ? `<offset sound="yes">${divisions}</offset>` : '');
      });
  const xmlIn = (holder: Notation['in']): string =>
    notations.reduce((xml, notation) => (notation.in === holder ? xml + notation.xml : xml), '');
  return {
    before: [wrapped('attributes', xmlIn('attributes')), ...directionsXml(false)],
    inside: xmlIn('notations') + HOLDERS.map((holder) => wrapped(holder, xmlIn(holder))).join(''),
    after: directionsXml(true),
  };
}
