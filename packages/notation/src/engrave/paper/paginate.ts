// Lays a part out on pages. Lines are first broken for even spacing alone and engraved, which shows how high each
// bar is. They are then broken again together with the pages, and last the pages are settled by exact heights.
import type { Measure, Score } from '../../model';
import type { Reach } from '../plate';
import { formatOf } from '../lineFormat';
import { lineWidth, SIDE_MARGIN } from '../system';
import { barsOf, type Bar } from './bars';
import { runningHeading, titleHeading } from './headings';
import { cheapestLines, lineChoices, type LineCandidate } from './lineBreaks';
import { cheapestPages, type PageProblem, type TallLine } from './pageBreaks';
import { lineEngraver, type EngravedLine } from './printedLines';
import { sheetOf, type PageSetup, type PaperSheet } from './sheet';
import { heightOf, roomUnder, stackPage, type Page } from './stacking';
import { easeOfTurn } from './pageTurns';

export interface Pagination {
  readonly sheet: PaperSheet;
  readonly pages: readonly Page[];
}

/** A line that is broken anew may come out a little higher than its bars were. In staff spaces. */
const HEIGHT_PLAY = 0.35;

/** Gathers `items`, and yields a share that runs from `from` to `to` over `count` of them. */
function* gathered<Item>(
  items: Iterable<Item>,
  count: number,
  from: number,
  to: number,
): Generator<number, Item[], void> {
  const all: Item[] = [];
  for (const item of items) yield from + ((to - from) * all.push(item)) / count;
  return all;
}

function* pagesOf(problem: PageProblem, from: number, to: number): Generator<number, number[][], void> {
  const search = cheapestPages(problem);
  for (;;) {
    const step = search.next();
    if (step.done) return step.value;
    yield from + ((to - from) * step.value) / problem.places;
  }
}

/** A bar that goes on over several systems counts as one that is as high as they all. */
function barReaches(lines: readonly EngravedLine[]): Reach[] {
  return lines.flatMap(({ systems }) => {
    if (systems.length === 1) return systems[0]!.reaches;
    const half = systems.reduce((sum, system) => sum + heightOf(system), 0) / 2;
    return { above: half, below: half };
  });
}

function withHeights(
  choices: readonly LineCandidate[],
  start: number,
  reaches: readonly Reach[],
): TallLine[] {
  let [bar, above, below] = [start, 0, 0];
  return choices.map(({ end, cost }) => {
    for (; bar < end; bar++) {
      above = Math.max(above, reaches[bar]!.above);
      below = Math.max(below, reaches[bar]!.below);
    }
    return { end, cost, height: heightOf({ above, below }) + HEIGHT_PLAY };
  });
}

/** Yields the share done, from 0 to 1. `ease` rates a page turn ahead of a measure. */
export function* paginate(
  score: Score,
  setup: PageSetup,
  ease: (measures: readonly Measure[], index: number) => number = easeOfTurn,
): Generator<number, Pagination, void> {
  const { measures } = score;
  const sheet = sheetOf(setup);
  const { staffSpace } = sheet;
  const format = formatOf(
    score,
    { width: sheet.right - sheet.left + 2 * SIDE_MARGIN * staffSpace, staffSpace },
    true,
  );
  const title = titleHeading(score, sheet);
  const rooms = {
    firstRoom: roomUnder(title, sheet),
    laterRoom: roomUnder(runningHeading(score, sheet, 2), sheet),
  };
  const startsPage = ({ first }: Pick<Bar, 'first'>): boolean => measures[first]!.breakBefore === 'page';

  const bars = yield* gathered(barsOf(measures, format), measures.length, 0, 0.15);
  const choices = bars.map((_, start) => lineChoices(measures, bars, start, lineWidth(format)));
  const engrave = lineEngraver(measures, bars, format);
  const evenBreaks = cheapestLines(choices);
  const reaches = barReaches(yield* gathered(engrave(evenBreaks), evenBreaks.length, 0.15, 0.6));

  const planned = yield* pagesOf(
    {
      ...rooms,
      places: bars.length,
      linesFrom: (start) => withHeights(choices[start]!, start, reaches),
      easeOfTurn: (place) => ease(measures, bars[place]!.first),
      mustTurn: (place) => startsPage(bars[place]!),
    },
    0.6,
    0.65,
  );
  const breaks = [...new Set(planned.flat())];
  const systems = (yield* gathered(engrave(breaks), breaks.length, 0.65, 0.98)).flatMap(
    (line) => line.systems,
  );

  const settled = yield* pagesOf(
    {
      ...rooms,
      places: systems.length,
      linesFrom: (place) => [{ end: place + 1, cost: 0, height: heightOf(systems[place]!) }],
      easeOfTurn: (place) => (systems[place]!.opens ? ease(measures, systems[place]!.first) : 0),
      mustTurn: (place) => systems[place]!.opens && startsPage(systems[place]!),
    },
    0.98,
    1,
  );
  const pages = settled.map((places, index) =>
    stackPage(
      systems.slice(places[0], places.at(-1)),
      index === 0 ? title : runningHeading(score, sheet, index + 1),
      sheet,
    ),
  );
  return { sheet, pages };
}
