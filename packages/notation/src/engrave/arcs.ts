// The crescent that ties and slurs share. Heights are distances from the middle line towards the arc's side.
import type { Role, Sheet, Side } from './sheet';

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

const shareAt = (t: number): number =>
  3 * t * (1 - t) * (SHOULDER * (1 - t) + (1 - SHOULDER) * t) + t * t * t;

/** The part of `bow` by which the arc stands off its chord, at `share` of the way along. */
export function bowAt(share: number): number {
  let t = share;
  for (let round = 0; round < 3; round++) t += share - shareAt(t);
  return 3 * t * (1 - t);
}

export function drawArc(
  sheet: Sheet,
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
  sheet.shapes.push({ kind: 'curve', ink: sheet.ink, points: [...lower, ...tip, ...upper] });
  // The slices are finest at the ends, where the arc is steepest and nearest to the notes.
  sheet.occupyAlong(role, 2 * Math.ceil(Math.min(right - left, 30) / 2) + 4, 0.1, (along) => {
    const t = along * along * (3 - 2 * along);
    return pointAt(shareAt(t), 0.04 + 3 * t * (1 - t) * (bow + 0.08));
  });
}
