// Breaks a layout into pages of a screen's height, which turn at rests as printed ones do. Only a page that is
// read is engraved, so a long piece is ready at once.
import type { Position } from '../../model';
import { fittedSystem } from '../fitting';
import { systemOfMeasure } from '../galleyLines';
import type { Layout } from '../layout';
import { cutAsPlace, opensHere, type System } from '../system';
import { cheapestPages } from './pageBreaks';
import { easeOfTurn } from './pageTurns';

export interface ScreenPage {
  /** The index in the layout of its first system. */
  readonly firstSystem: number;
  readonly start: Position;
  /** In points. */
  readonly lines: readonly { readonly system: System; readonly top: number }[];
}

/** The most that is added between two systems to fill a page, in staff spaces. */
const WIDEST_GAP = 4;

/** Systems that are given less height than they need are engraved smaller. */
function linesOf(guessed: readonly System[], room: number, staffSpace: number): ScreenPage['lines'] {
  const exact = guessed.map(fittedSystem);
  const share = room / exact.reduce((sum, { height }) => sum + height, 0);
  const systems =
    share < 1 ? exact.map((system) => ({ ...system, height: Math.floor(system.height * share) })) : exact;
  const spare = systems.reduce((left, { height }) => left - height, room);
  const gap = Math.floor(Math.min(spare / systems.length, WIDEST_GAP * staffSpace));
  let bottom = -Math.ceil(gap / 2);
  return systems.map((system) => ({ system, top: (bottom += gap + system.height) - system.height }));
}

function pageOf(layout: Layout, firstSystem: number, end: number, room: number): ScreenPage {
  const { first, slice, measures } = layout.systems[firstSystem]!;
  let lines: ScreenPage['lines'] | undefined;
  return {
    firstSystem,
    start: { measure: first, item: 0, ...(slice && cutAsPlace(measures[0]!, slice.from)) },
    get lines() {
      return (lines ??= linesOf(layout.systems.slice(firstSystem, end), room, layout.format.staffSpace));
    },
  };
}

export function screenPages(layout: Layout, room: number): ScreenPage[] {
  const { systems, measures } = layout;
  const search = cheapestPages({
    places: systems.length,
    linesFrom: (place) => [{ end: place + 1, cost: 0, height: systems[place]!.height }],
    easeOfTurn: (place) => (opensHere(systems[place]!) ? easeOfTurn(measures, systems[place]!.first) : 0),
    mustTurn: () => false,
    firstRoom: room,
    laterRoom: room,
  });
  let step = search.next();
  while (!step.done) step = search.next();
  return step.value.map((places) => pageOf(layout, places[0]!, places.at(-1)!, room));
}

/** The index of the page that shows a position. */
export function screenPageOf(layout: Layout, pages: readonly ScreenPage[], at: Position): number {
  const system = systemOfMeasure(layout, at.measure, at.item, at.member);
  return pages.findLastIndex(({ firstSystem }) => firstSystem <= system);
}
