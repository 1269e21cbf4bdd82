// The crescent that ties and slurs share. Heights are distances from the middle line towards the arc's side.
import { clamp } from '../model';
import { outerEdge, type Obstacle, type Plate, type Role, type Side } from './plate';

export interface Arc {
  readonly side: Side;
  readonly left: number;
  readonly right: number;
  readonly leftHeight: number;
  readonly rightHeight: number;
  /** How far the control points stand off the chord. The crown is at three quarters of it. */
  readonly bow: number;
}

/** Control points nearer the ends than a third give the full shoulders of an engraved slur. */
const SHOULDER = 0.24;
const END_THICKNESS = 0.07;
const CONTROL_THICKNESS = 0.3;
const CLEARANCE = 0.35;

const shareAt = (t: number): number =>
  3 * t * (1 - t) * (SHOULDER * (1 - t) + (1 - SHOULDER) * t) + t * t * t;

/** The part of `bow` by which the arc stands off its chord, at `share` of the way along. */
function bowAt(share: number): number {
  let t = share;
  for (let round = 0; round < 3; round++) t += share - shareAt(t);
  return 3 * t * (1 - t);
}

export function drawArc(
  plate: Plate,
  role: Role,
  { side, left, right, leftHeight, rightHeight, bow }: Arc,
): void {
  const [length, rise] = [right - left, rightHeight - leftHeight];
  const xAt = (share: number): number => left + length * share;
  const yAt = (share: number, offset: number): number => side * (leftHeight + rise * share + offset);
  const points: number[] = [];
  const add = (share: number, offset: number): void => void points.push(xAt(share), yAt(share, offset));
  const addEdge = (from: 0 | 1, outer: boolean): void => {
    const end = outer ? END_THICKNESS : 0;
    const control = outer ? bow + CONTROL_THICKNESS : bow;
    add(from, end);
    add(Math.abs(from - SHOULDER), control);
    add(1 - Math.abs(from - SHOULDER), control);
    add(1 - from, end);
  };
  // Along the lower edge, straight across the tip, and back along the upper one.
  addEdge(0, side > 0);
  add(1, side > 0 ? END_THICKNESS : 0);
  add(1, side < 0 ? END_THICKNESS : 0);
  addEdge(1, side < 0);
  plate.shapes.push({ kind: 'curve', ink: plate.ink, points });

  // The slices are finest at the ends, where the arc is steepest and nearest to the notes.
  const slices = 2 * Math.ceil(Math.min(length, 30) / 2) + 4;
  let [x, y] = [left, yAt(0, 0.04)];
  for (let slice = 1; slice <= slices; slice++) {
    const along = slice / slices;
    const t = along * along * (3 - 2 * along);
    const share = shareAt(t);
    const nextX = xAt(share);
    const nextY = yAt(share, 0.04 + 3 * t * (1 - t) * (bow + 0.08));
    plate.occupySlice(role, x, y, nextX, nextY, 0.1);
    x = nextX;
    y = nextY;
  }
}

/** Bows the arc until it clears everything under it, and lifts its ends when bowing is not enough. */
export function drawArcOver(
  plate: Plate,
  role: Role,
  ends: Omit<Arc, 'bow'>,
  obstacles: readonly Obstacle[] = plate.obstacles,
): void {
  const { side, left, right } = ends;
  let { leftHeight, rightHeight } = ends;
  const length = right - left;
  const points: { share: number; height: number }[] = [];
  for (const obstacle of obstacles) {
    if (obstacle.right <= left || obstacle.left >= right || obstacle.role === 'barline') continue;
    if (obstacle.role === 'gap') continue;
    for (const x of [obstacle.left, obstacle.right]) {
      const share = clamp((x - left) / length, 0, 1);
      const nearEnd = Math.min(share, 1 - share) * length < 0.7;
      points.push({ share, height: outerEdge(obstacle, side) + (nearEnd ? 0.15 : CLEARANCE) });
    }
  }
  const aboveChord = (share: number, height: number): number =>
    height - leftHeight - (rightHeight - leftHeight) * share;

  let bow = Math.min(0.45 + 0.13 * length, 2);
  const fullest = Math.min(0.5 + 0.24 * length, 3.4);
  for (const { share, height } of points) {
    // Bowing does little for what lies next to an end.
    if (share > 0.16 && share < 0.84) bow = clamp(aboveChord(share, height) / bowAt(share), bow, fullest);
  }
  for (const { share, height } of points) {
    const lacking = aboveChord(share, height) - bow * bowAt(share);
    if (lacking <= 0) continue;
    if (share < 0.3) leftHeight += lacking / (1 - share);
    else if (share > 0.7) rightHeight += lacking / share;
    else {
      leftHeight += lacking;
      rightHeight += lacking;
    }
  }
  drawArc(plate, role, { side, left, right, leftHeight, rightHeight, bow });
}
