// Hairpins and dashed lines. Both lie at the height of the middle of the small letters on their baseline.
import type { Column } from '../line';
import type { Plate } from '../plate';
import type { Extent, Scene, Segment } from './scene';
import { sideOf } from './texts';

export const LINE_THICKNESS = 0.13;
const ABOVE_BASELINE = 0.5;
const HALF_MOUTH = 0.6;
/** The share of its mouth that a hairpin shows where it leaves a line, and where it resumes. */
const AT_BREAK = { narrow: 0.35, wide: 0.75 } as const;
const DASH = 0.6;
const DASH_PITCH = 1.3;

export function drawDashes(plate: Plate, { left, right }: Extent, y: number): void {
  const count = Math.max(1, Math.round((right - left - DASH) / DASH_PITCH) + 1);
  const pitch = count > 1 ? (right - left - DASH) / (count - 1) : 0;
  for (let dash = 0; dash < count; dash++) {
    const end = right - dash * pitch;
    plate.rectangle('mark', Math.max(left, end - DASH), y - LINE_THICKNESS / 2, end, y + LINE_THICKNESS / 2);
  }
}

const columnAt = ({ columns }: Scene, index: number | undefined): Column | undefined => columns[index ?? -1];

function lastUnder(scene: Scene, { stop, from, to }: Segment): Column | undefined {
  return stop?.offset === undefined && from !== to ? columnAt(scene, to) : undefined;
}

export function addHairpin(scene: Scene, segment: Segment, opens: boolean): void {
  const { start, from, to, left, right } = segment;
  const [tipIsHere, mouthIsHere] = opens ? [from, to] : [to, from];
  const narrow = tipIsHere === undefined ? AT_BREAK.narrow : 0;
  const wide = mouthIsHere === undefined ? AT_BREAK.wide : 1;
  const [first, last] = opens ? [narrow, wide] : [wide, narrow];
  scene.lines.push({
    side: sideOf(start),
    left,
    right,
    ascent: ABOVE_BASELINE + HALF_MOUTH + LINE_THICKNESS / 2,
    descent: HALF_MOUTH + LINE_THICKNESS / 2 - ABOVE_BASELINE,
    from: columnAt(scene, from),
    through: lastUnder(scene, segment),
    followsWords: false,
    draw(plate, pieces, baseline) {
      const begin = pieces[0]!.left;
      const length = pieces.at(-1)!.right - begin;
      // A short hairpin with a full mouth would read as an accent.
      const mouth = Math.min(HALF_MOUTH, 0.25 + 0.1 * length);
      const yAt = (x: number, arm: number): number =>
        baseline - ABOVE_BASELINE + arm * mouth * (first + ((last - first) * (x - begin)) / length);
      for (const piece of pieces) {
        plate.asOne('mark', () => {
          for (const arm of [-1, 1]) {
            plate.band(
              'mark',
              piece.left,
              yAt(piece.left, arm),
              piece.right,
              yAt(piece.right, arm),
              LINE_THICKNESS,
            );
          }
        });
      }
    },
  });
}

export function addDashes(scene: Scene, segment: Segment): void {
  const { start, from, left, right } = segment;
  scene.lines.push({
    side: sideOf(start),
    left,
    right,
    ascent: ABOVE_BASELINE + LINE_THICKNESS,
    descent: 0,
    from: columnAt(scene, from),
    through: lastUnder(scene, segment),
    followsWords: true,
    draw(plate, pieces, baseline) {
      for (const piece of pieces)
        plate.asOne('mark', () => drawDashes(plate, piece, baseline - ABOVE_BASELINE));
    },
  });
}
