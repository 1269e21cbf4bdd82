// Dynamics, hairpins and words share a baseline along the line. Only a run of them that far-off notes push well
// beyond it takes one of its own.
import { baselineBeyond } from '../labels';
import { ABOVE, BELOW, STAFF_EDGE, type Plate, type Side } from '../plate';
import { arrangeDirections, type Direction } from './directionRows';
import type { Scene } from './scene';

const CLEARANCE = 0.45;
const USUAL_BASELINE = { [ABOVE]: STAFF_EDGE + 1.1, [BELOW]: STAFF_EDGE + 2.3 } as const;
/** How far a direction may be taken from its own place to keep to the others' baseline. */
const PLAY = 2.6;
/** Directions that are nearer to each other than this always stay level. */
const RUN_GAP = 2.5;

function runsOf(directions: readonly Direction[]): Direction[][] {
  const runs: Direction[][] = [];
  let right = -Infinity;
  for (const direction of [...directions].sort((a, b) => a.left - b.left)) {
    if (direction.left > right + RUN_GAP) runs.push([]);
    runs.at(-1)!.push(direction);
    right = Math.max(right, direction.right);
  }
  return runs;
}

function drawRow(plate: Plate, side: Side, directions: readonly Direction[], outer: boolean): void {
  const needed = (direction: Direction): number => {
    const reach = plate.reach(side, direction.left - 0.3, direction.right + 0.3);
    return Math.max(USUAL_BASELINE[side], baselineBeyond(direction, side, reach + CLEARANCE));
  };
  const runs = runsOf(directions);
  const own = runs.map((run) => Math.max(...run.map(needed)));
  const nearest = Math.min(...own);
  const shared = Math.max(...own.filter((baseline) => baseline <= nearest + PLAY));
  runs.forEach((run, index) => {
    const baseline = Math.max(shared, own[index]!);
    // Only in the outer row can two lie over each other, and then the later goes farther out.
    for (const direction of run)
      direction.draw(plate, side * (outer ? Math.max(baseline, needed(direction)) : baseline));
  });
}

export function drawDirections({ plate, texts, lines, width }: Scene): void {
  if (texts.length + lines.length === 0) return;
  for (const side of [BELOW, ABOVE] as const) {
    const onSide = (direction: { side: Side }): boolean => direction.side === side;
    const directions = arrangeDirections(texts.filter(onSide), lines.filter(onSide), width);
    for (const outer of [false, true]) {
      drawRow(
        plate,
        side,
        directions.filter((direction) => direction.outer === outer),
        outer,
      );
    }
  }
}
