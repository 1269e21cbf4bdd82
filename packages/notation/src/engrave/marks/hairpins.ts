// Hairpins and dashed lines. Both lie at the height of the middle of the small letters on their baseline.
import { offsetOf, sameSpanner, type Marked, type SpannerEnd } from '../../model';
import type { Column } from '../line';
import type { Plate } from '../plate';
import { eventAfter } from '../system';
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

/** Whether a line reaches no farther than the onset of `event`, where it stops or meets its dynamic. */
function stopsOnArrival({ marks, spannerEnds }: Marked, start: SpannerEnd): boolean {
  const stop = spannerEnds?.find((end) => end.edge === 'stop' && sameSpanner(end, start));
  const hasGoal = marks?.some(
    (mark) => mark.kind === 'dynamic' && !offsetOf(mark) && sideOf(mark) === sideOf(start),
  );
  return !!stop && (stop.offset === undefined ? !!hasGoal : stop.offset === 0);
}

/** Such a line has ended with the system before, and leaves no stub on this one. */
function isOverAlready({ columns }: Scene, { start, from, to }: Segment): boolean {
  return from === undefined && to === 0 && stopsOnArrival(columns[0]!.placed.event as Marked, start);
}

export function addHairpin(scene: Scene, segment: Segment, opens: boolean): void {
  const { start, from, to, left, right } = segment;
  if (isOverAlready(scene, segment)) return;
  const starts = from !== undefined;
  const stops = to !== undefined || stopsOnArrival(eventAfter(scene.system) ?? {}, start);
  const narrow = (opens ? starts : stops) ? 0 : AT_BREAK.narrow;
  const wide = (opens ? stops : starts) ? 1 : AT_BREAK.wide;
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
  if (isOverAlready(scene, segment)) return;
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
