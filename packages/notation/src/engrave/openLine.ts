// A line that has one end and waits for the other. It runs as far as the cursor, and is left open there.
import type { Position, SpannerEnd } from '../model';
import { engravingOf } from './engraving';
import type { Column } from './line';
import { drawDirections } from './marks/directions';
import type { Scene } from './marks/scene';
import { segmentsOf } from './marks/segments';
import { SPANNER_TABLE } from './marks/spannerTable';
import { locate, overlayOf, type Overlay } from './overlay';
import { Plate } from './plate';
import type { System } from './system';

/** How far it runs on past its last note, and its least length, in staff spaces. */
const RUN_ON = 1.2;
const LEAST_LENGTH = 4.5;

/** The part of it on one system. An end that lies on another system is left out. */
export function drawOpenLine(
  system: System,
  line: Pick<SpannerEnd, 'kind' | 'placement'>,
  ends: { readonly first?: Position; readonly last?: Position },
): Overlay | undefined {
  const { bars, projection, width, plate: real } = engravingOf(system);
  const columnOf = (at: Position | undefined): Column | undefined => {
    const found = at && locate(system, at, true);
    return found?.bar.columns[found.index];
  };
  const [first, last] = [columnOf(ends.first), columnOf(ends.last)];
  const all = bars.flatMap(({ columns }) => columns);
  const columns = last ? all.slice(0, all.indexOf(last) + 1) : all;
  const start: SpannerEnd = { ...line, edge: 'start', lane: 1 };
  const whole = segmentsOf([start], bars, [])[0]!;
  const left = first?.x ?? whole.left;
  const right = last ? Math.min(width, Math.max(last.right + RUN_ON, left + LEAST_LENGTH)) : whole.right;
  const from = first?.placed.note ? columns.indexOf(first) : undefined;

  const plate = new Plate();
  // A slur stays by its notes, inside the words and the tempo that are there already.
  const beneath = real.obstacles.filter(({ role }) => line.kind !== 'slur' || role !== 'mark');
  plate.obstacles.push(...beneath);
  const scene: Scene = {
    plate,
    system: { ...system, next: undefined },
    bars,
    columns,
    width,
    texts: [],
    lines: [],
  };
  SPANNER_TABLE[line.kind].draw(scene, { ...whole, from, left, right });
  drawDirections(scene);
  plate.obstacles.splice(0, beneath.length);
  return plate.obstacles.length > 0 ? overlayOf(plate, projection) : undefined;
}
