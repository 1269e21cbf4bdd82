// Redraws a font's contour with fewer segments. Bravura rounds every corner with curves of its own, which the
// editor's staff is too small to show, and each of them is parsed again for every symbol on the staff.
export type Point = readonly [x: number, y: number];
/** A line's two ends, or a cubic's four points. */
export type Segment = readonly Point[];

const SAMPLES = 12;
const FINE_SAMPLES = 200;
const REFINEMENTS = 12;

const weightsAt = (t: number): number[] => [(1 - t) ** 3, 3 * t * (1 - t) ** 2, 3 * t * t * (1 - t), t ** 3];
const distance = (a: Point, b: Point): number => Math.hypot(a[0] - b[0], a[1] - b[1]);
const byAxis = (valueOn: (axis: 0 | 1) => number): Point => [valueOn(0), valueOn(1)];

function pointsAlong(segment: Segment, count: number): Point[] {
  return Array.from({ length: count + 1 }, (_, step) => {
    const t = step / count;
    const weights = segment.length === 2 ? [1 - t, t] : weightsAt(t);
    return byAxis((axis) => segment.reduce((sum, point, index) => sum + weights[index]! * point[axis], 0));
  });
}

/** For each sample, how far along the segment its nearest point is, and how far off. */
function nearestOn(segment: Segment, samples: readonly Point[]): { t: number; error: number }[] {
  const points = pointsAlong(segment, FINE_SAMPLES * (segment.length === 2 ? 4 : 1));
  return samples.map((sample) => {
    const distances = points.map((point) => distance(point, sample));
    const error = Math.min(...distances);
    return { t: distances.indexOf(error) / (points.length - 1), error };
  });
}

/** The least-squares cubic between the first and last samples, if each lies at its `ts`. */
function cubicThrough(samples: readonly Point[], ts: readonly number[]): Segment {
  const [start, end] = [samples[0]!, samples.at(-1)!];
  const rows = ts.map(weightsAt);
  const total = (term: (weights: number[], index: number) => number): number =>
    rows.reduce((sum, weights, index) => sum + term(weights, index), 0);
  const [aa, ab, bb] = [total((w) => w[1]! ** 2), total((w) => w[1]! * w[2]!), total((w) => w[2]! ** 2)];
  const pull = (control: 1 | 2, axis: 0 | 1): number =>
    total((w, index) => w[control]! * (samples[index]![axis] - w[0]! * start[axis] - w[3]! * end[axis]));
  const determinant = aa * bb - ab * ab;
  return [
    start,
    byAxis((axis) => (bb * pull(1, axis) - ab * pull(2, axis)) / determinant),
    byAxis((axis) => (aa * pull(2, axis) - ab * pull(1, axis)) / determinant),
    end,
  ];
}

/** One segment that stays within `tolerance` of all these, if there is one. */
function joined(segments: readonly Segment[], tolerance: number): Segment | undefined {
  const samples = segments.flatMap((segment) => pointsAlong(segment, SAMPLES));
  const line = [samples[0]!, samples.at(-1)!];
  if (nearestOn(line, samples).every(({ error }) => error <= tolerance)) return line;
  if (segments.length === 1) return segments[0];
  let length = 0;
  let ts = samples
    .map((sample, index) => (length += distance(sample, samples[index - 1] ?? sample)))
    .map((at) => at / length);
  const outline = segments.flatMap((segment) => pointsAlong(segment, FINE_SAMPLES));
  const isOnOutline = (point: Point): boolean => outline.some((near) => distance(near, point) <= tolerance);
  for (let round = 0; round < REFINEMENTS; round++) {
    const cubic = cubicThrough(samples, ts);
    const nearest = nearestOn(cubic, samples);
    if (
      nearest.every(({ error }) => error <= tolerance) &&
      pointsAlong(cubic, 4 * SAMPLES).every(isOnOutline)
    )
      return cubic;
    ts = nearest.map(({ t }) => t);
  }
  return undefined;
}

const pointCount = (segments: readonly Segment[]): number =>
  segments.reduce((sum, { length }) => sum + length - 1, 0);

/** The contour with the fewest points, of those that join neighbouring segments. */
export function simplified(contour: readonly Segment[], tolerance: number): Segment[] {
  const best: Segment[][] = [[]];
  for (let end = 1; end <= contour.length; end++) {
    for (let start = end - 1; start >= 0; start--) {
      const segment = joined(contour.slice(start, end), tolerance);
      if (!segment) break;
      const candidate = [...best[start]!, segment];
      if (!best[end] || pointCount(candidate) < pointCount(best[end]!)) best[end] = candidate;
    }
  }
  return best[contour.length]!;
}
