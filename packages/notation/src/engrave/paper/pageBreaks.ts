// Page breaks for the whole piece at once: few pages, evenly filled, that turn where the player rests.
// Given several lines to choose from at each place, it also moves line breaks to bring a rest to a page's end.
import type { LineCandidate } from './lineBreaks';

export interface TallLine extends LineCandidate {
  /** With its share of the space between systems. */
  readonly height: number;
}

/** Places are numbered from 0, where the music starts, to `places`, where it ends. */
export interface PageProblem {
  readonly places: number;
  readonly linesFrom: (place: number) => readonly TallLine[];
  /** From 0 to 1. */
  readonly easeOfTurn: (place: number) => number;
  readonly mustTurn: (place: number) => boolean;
  readonly firstRoom: number;
  readonly laterRoom: number;
}

/** On the scale of a line's cost. A page costs more than the turns that it could mend. */
const PAGE = 140;
const HARD_TURN = 45;
/** Times the square of the share that is left empty. */
const EMPTY_PAGE = 160;
/** A page that the user cuts short is hardly spread out. */
const EMPTY_CUT_PAGE = 40;

/** The cheapest way that is known to a place, with a given number of lines on the page so far. */
interface Route {
  readonly place: number;
  readonly cost: number;
  readonly lines: number;
  readonly room: number;
  readonly used: number;
  readonly previous: Route | undefined;
}

const emptiness = ({ room, used }: Route): number => Math.max(0, 1 - used / room) ** 2;

function cheapest(
  routes: readonly Route[],
  costOf: (route: Route) => number,
): { route: Route; cost: number } {
  return routes.map((route) => ({ route, cost: costOf(route) })).reduce((a, b) => (b.cost < a.cost ? b : a));
}

/** Yields each place as it passes. For each page, gives the places at which its lines start, and its end. */
export function* cheapestPages(problem: PageProblem): Generator<number, number[][], void> {
  const { places, firstRoom, laterRoom } = problem;
  const start: Route = { place: 0, cost: 0, lines: 0, room: firstRoom, used: 0, previous: undefined };
  const arriving = new Map<number, Route[]>([[0, [start]]]);
  const takeRoutes = (place: number): Route[] => {
    const routes = arriving.get(place)?.filter(Boolean) ?? [];
    arriving.delete(place);
    return routes;
  };

  for (let place = 0; place < places; place++) {
    let routes = takeRoutes(place);
    if (routes.length === 0) continue;
    if (place > 0) {
      const forced = problem.mustTurn(place);
      const { route, cost } = cheapest(
        routes,
        (full) => full.cost + (forced ? EMPTY_CUT_PAGE : EMPTY_PAGE) * emptiness(full),
      );
      const turn = PAGE + HARD_TURN * (1 - problem.easeOfTurn(place));
      const turned = { place, cost: cost + turn, lines: 0, room: laterRoom, used: 0, previous: route };
      routes = forced ? [turned] : [turned, ...routes];
    }
    for (const line of problem.linesFrom(place)) {
      if (!arriving.has(line.end)) arriving.set(line.end, []);
      const known = arriving.get(line.end)!;
      for (const previous of routes) {
        const [lines, used, cost] = [
          previous.lines + 1,
          previous.used + line.height,
          previous.cost + line.cost,
        ];
        // A line that is higher than any page still gets one to itself.
        if ((lines > 1 && used > previous.room) || cost >= (known[lines]?.cost ?? Infinity)) continue;
        known[lines] = { place: line.end, cost, lines, room: previous.room, used, previous };
      }
    }
    yield place;
  }

  // A piece that fits on one page is not spread out to fill it.
  const isFirstPage = (route: Route): boolean =>
    route.lines > 0 ? isFirstPage(route.previous!) : route === start;
  const last = cheapest(
    takeRoutes(places),
    (route) => route.cost + (isFirstPage(route) ? 0 : EMPTY_PAGE * emptiness(route)),
  );
  const pages: number[][] = [[]];
  for (let route: Route | undefined = last.route; route; route = route.previous) {
    pages.at(-1)!.unshift(route.place);
    if (route.lines === 0 && route.previous) pages.push([]);
  }
  return pages.reverse();
}
