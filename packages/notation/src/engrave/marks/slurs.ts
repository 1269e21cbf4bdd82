// A slur goes below notes whose stems all point up, and otherwise above. One that joins grace notes to their
// own note goes below, from head to head. A slur clears any that lie inside it.
import { drawArcOver } from '../arcs';
import { isGrace, type Figure } from '../figures';
import type { Column } from '../line';
import { headY, stemLeft, stemSide } from '../noteSizes';
import { ABOVE, BELOW, outerEdge, Plate, type Obstacle, type Side } from '../plate';
import { figuresUnder } from './neighbours';
import type { Scene, Segment } from './scene';

const END_CLEARANCE = 0.4;
const OPEN_END_LENGTH = 6;
const MAX_SLOPE = 0.5;

interface End {
  readonly x: number;
  readonly height: number;
}

/** An end stands over the head, or over the stem if that is on the slur's side. `inward` points along the slur. */
function endAt(
  obstacles: readonly Obstacle[],
  { placed, x, centre }: Column,
  side: Side,
  inward: 1 | -1,
): End {
  const note = placed.note!;
  const atStem = stemSide(note) === side && placed.value.base !== 'whole';
  const endX = (atStem ? stemLeft(placed, x) + 0.06 : centre) + inward * 0.12;
  let height = side * headY(note);
  for (const obstacle of obstacles) {
    if (obstacle.right <= x || obstacle.left >= 2 * centre - x) continue;
    // A slur that only meets this one at the note lies wholly on the other side of the end.
    const isBeside = obstacle.role === 'slur' && (inward > 0 ? obstacle.right < endX : obstacle.left > endX);
    if (!isBeside) height = Math.max(height, outerEdge(obstacle, side));
  }
  return { x: endX, height: height + END_CLEARANCE * placed.size };
}

/** Beside the head, short of a stem that points down. */
function endBesideHead({ placed, x, centre }: Column, inward: 1 | -1): End {
  return { x: inward < 0 ? x - 0.2 : centre + 0.12, height: headY(placed.note!) + 0.75 };
}

function isOrnamental(figures: readonly Figure[]): boolean {
  const notes = figures.filter((figure) => !isGrace(figure)).length;
  return notes === 0 || (notes === 1 && isGrace(figures[0]!));
}

function drawOver(
  plate: Plate,
  scene: Scene,
  segment: Segment,
  side: Side,
  ornamental: boolean,
  obstacles: readonly Obstacle[],
): void {
  const { columns } = scene;
  const endOn = (index: number | undefined, inward: 1 | -1): End | undefined => {
    const column = columns[index ?? -1];
    if (!column?.placed.note) return undefined;
    return ornamental && column.placed.note.stem === 'down'
      ? endBesideHead(column, inward)
      : endAt(obstacles, column, side, inward);
  };
  const [start, stop] = [endOn(segment.from, 1), endOn(segment.to, -1)];
  const left = start?.x ?? segment.left;
  const right = stop?.x ?? segment.right;
  if (right <= left) return;
  // An open end stays up, clear of the staff and of the notes near it, to show that the slur goes on.
  const near = Math.min(right - left, OPEN_END_LENGTH);
  const openHeight = (from: number): number =>
    Math.max(scene.plate.reach(side, from, from + near) + 0.6, ((start ?? stop)?.height ?? 0) - 1);
  const steepest = MAX_SLOPE * (right - left) + (ornamental ? 1.5 : 0.5);
  const wantedRight = stop?.height ?? openHeight(right - near);
  const leftHeight = Math.max(start?.height ?? openHeight(left), wantedRight - steepest);
  const rightHeight = Math.max(wantedRight, leftHeight - steepest);
  drawArcOver(plate, 'slur', { side, left, right, leftHeight, rightHeight }, obstacles);
}

const isBeyondHeads = ({ role }: Obstacle): boolean => role === 'beam' || role === 'tuplet';
const overlap = (a: Obstacle, b: Obstacle): boolean =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

export function drawSlur(scene: Scene, segment: Segment): void {
  const { plate } = scene;
  const figures = figuresUnder(scene, segment);
  if (!figures || !isOrnamental(figures)) {
    const side = figures?.every(({ note }) => note?.stem !== 'down') ? BELOW : ABOVE;
    return drawOver(plate, scene, segment, side, false, plate.obstacles);
  }
  // A grace note's slur stays by the heads, inside its note's beam and bracket, if there is room for it there.
  const inner = plate.obstacles.filter((obstacle) => !isBeyondHeads(obstacle));
  const trial = new Plate();
  drawOver(trial, scene, segment, BELOW, true, inner);
  const blocked = plate.obstacles.some(
    (outer) => isBeyondHeads(outer) && trial.obstacles.some((own) => overlap(own, outer)),
  );
  drawOver(plate, scene, segment, BELOW, true, blocked ? plate.obstacles : inner);
}
