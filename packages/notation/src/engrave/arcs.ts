// The crescent that ties and slurs share. Heights are distances from the middle line towards the arc's side.
import { clamp, outerEdge, type Obstacle, type Plate, type Role, type Side } from './plate';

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
  const pointAt = (share: number, offset: number): [number, number] => [
    left + (right - left) * share,
    side * (leftHeight + (rightHeight - leftHeight) * share + offset),
  ];
  const edge = (from: 0 | 1, outer: boolean): number[] => {
    const end = outer ? END_THICKNESS : 0;
    const control = outer ? bow + CONTROL_THICKNESS : bow;
    return [
      ...pointAt(from, end),
      ...pointAt(Math.abs(from - SHOULDER), control),
      ...pointAt(1 - Math.abs(from - SHOULDER), control),
      ...pointAt(1 - from, end),
    ];
  };
  const lower = edge(0, side > 0);
  const upper = edge(1, side < 0);
  const tip = [...lower.slice(-2), ...upper.slice(0, 2)];
  plate.shapes.push({ kind: 'curve', ink: plate.ink, points: [...lower, ...tip, ...upper] });
  // The slices are finest at the ends, where the arc is steepest and nearest to the notes.
  plate.occupyAlong(role, 2 * Math.ceil(Math.min(right - left, 30) / 2) + 4, 0.1, (along) => {
    const t = along * along * (3 - 2 * along);
    return pointAt(shareAt(t), 0.04 + 3 * t * (1 - t) * (bow + 0.08));
  });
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
