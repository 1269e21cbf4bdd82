// Breaks a layout into pages of a screen's height, which turn at rests as printed ones do. Nothing is engraved,
// so a long piece is ready at once.
import type { Position } from '../../model';
import { systemOfMeasure, type Layout } from '../layout';
import type { System } from '../system';
import { cheapestPages } from './pageBreaks';
import { easeOfTurn } from './turns';

export interface ScreenPage {
  /** The index in the layout of its first system. */
  readonly firstSystem: number;
  readonly start: Position;
  /** In points. */
  readonly lines: readonly { readonly system: System; readonly top: number }[];
}

/** The most that is added between two systems to fill a page, in staff spaces. */
const WIDEST_GAP = 4;

function pageOf(layout: Layout, firstSystem: number, end: number, room: number): ScreenPage {
  // A system that is given less height than it needs is engraved smaller.
  const systems = layout.systems
    .slice(firstSystem, end)
    .map((system) => (system.height > room ? { ...system, height: Math.floor(room) } : system));
  const spare = systems.reduce((left, { height }) => left - height, room);
  const gap = Math.floor(Math.min(spare / systems.length, WIDEST_GAP * layout.format.staffSpace));
  let bottom = -Math.ceil(gap / 2);
  const { first, slice } = systems[0]!;
  return {
    firstSystem,
    start: { measure: first, item: slice?.from ?? 0 },
    lines: systems.map((system) => ({ system, top: (bottom += gap + system.height) - system.height })),
  };
}

export function screenPages(layout: Layout, room: number): ScreenPage[] {
  const { systems, measures } = layout;
  const search = cheapestPages({
    places: systems.length,
    linesFrom: (place) => [{ end: place + 1, cost: 0, height: systems[place]!.height }],
    easeOfTurn: (place) => (systems[place]!.slice?.from ? 0 : easeOfTurn(measures, systems[place]!.first)),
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
  const system = systemOfMeasure(layout, at.measure, at.item);
  return pages.findLastIndex(({ firstSystem }) => firstSystem <= system);
}
