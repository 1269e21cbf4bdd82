// Puts what the file places by time on the note or rest that sounds then. Nothing leaves its measure.
import {
  excludes,
  GRID_TICKS,
  LIMITS,
  offsetOf,
  QUARTER_TICKS,
  type Mark,
  type MarkOf,
} from '../../../model';
import { exactTime, type Line } from '../line';
import { isReduced } from '../losses';
import { EPSILON, type Direction, type SourceEnd, type SourceMeasure } from '../sourceMeasure';
import { addMarks, type Spot } from './spots';

/** A spanner's end at its event. `time` orders those of one event, and is `Infinity` at its end. */
export interface FoundEnd {
  readonly end: SourceEnd;
  readonly time: number;
  readonly offset?: number;
}

const SIXTEENTH = QUARTER_TICKS / 4;

/** What was dragged on the page means the note that it stands nearest, or else the nearest 16th. */
function momentOf({ onset, isRough }: Direction, line: Line): number {
  const time = exactTime(line, onset);
  if (!isRough) return time;
  const nearest = line.sounds.reduce(
    (best, { end }) => (Math.abs(end - time) < Math.abs(best - time) ? end : best),
    0,
  );
  return Math.abs(nearest - time) <= 2 * SIXTEENTH ? nearest : Math.round(time / SIXTEENTH) * SIXTEENTH;
}

/** Whole ticks, and before the event's end: what stands at the barline goes just ahead of it. */
function offsetIn({ onset, end }: Spot, time: number): number {
  const last = Math.ceil(end - onset - EPSILON) - 1;
  const ticks = time > end - EPSILON ? end - onset - Math.min(SIXTEENTH, (end - onset) / 2) : time - onset;
  return Math.max(0, Math.min(last, Math.round(ticks)));
}

type Text = MarkOf<'dynamic' | 'words'>;

const isText = (mark: Mark): mark is Text => mark.kind === 'dynamic' || mark.kind === 'words';

function printsAlike(a: Text, b: Text): boolean {
  if (a.text !== b.text || a.offset !== b.offset) return false;
  if (a.kind === 'dynamic' && b.kind === 'dynamic') return a.before === b.before && a.after === b.after;
  return a.kind === b.kind;
}

/** Two players on a staff may each have been given the mark. On one line, the file simply has it again. */
function addCopy({ event, losses }: Spot, twin: Text): void {
  const copies = (twin.copies ?? 1) + 1;
  if (isReduced(losses) || copies > LIMITS.markCopies.max) losses.add('twinMarks');
  else event.marks = event.marks!.map((mark) => (mark === twin ? { ...twin, copies } : mark));
}

function addTimedMark(spot: Spot, mark: Mark, offset: number): void {
  const placed = offset > 0 ? { ...mark, offset } : mark;
  const marks = spot.event.marks ?? [];
  const twin =
    isText(placed) && marks.find((other): other is Text => isText(other) && printsAlike(other, placed));
  // One line may have the same words both above and below it.
  if (twin && (twin.kind === 'dynamic' || twin.placement === placed.placement || isReduced(spot.losses)))
    return addCopy(spot, twin);
  if (!marks.some((other) => excludes(other, placed))) return addMarks(spot.event, [placed]);
  // Two dynamics at one moment, as in "sf p", are read one after the other.
  const later = offsetOf(placed) + Math.min(SIXTEENTH, Math.floor((spot.end - spot.onset - offset) / 2));
  if (mark.kind === 'dynamic' && later - offset >= GRID_TICKS) addTimedMark(spot, mark, later);
  else spot.losses.add('rivalMarks');
}

/** Adds the marks, and gives each spanner's end to `found`. */
export function placeDirections(
  source: SourceMeasure,
  line: Line,
  spots: readonly Spot[],
  found: (spot: Spot, end: FoundEnd) => void,
): void {
  const directions = [...source.shared.directions, ...source.directions];
  if (directions.length === 0) return;
  const timed = spots.filter(({ event }) => event.kind !== 'grace');
  if (timed.length === 0) return void source.losses.add('markOnRest');

  for (const direction of directions) {
    const { mark, end, carrier } = direction;
    const time = momentOf(direction, line);
    const named = carrier && spots.find((spot) => spot.source === carrier);
    const sounding = timed.find((spot) => spot.end > time + EPSILON) ?? timed.at(-1)!;
    const isOctaveLine = end?.pair.includes('octave');
    if (mark?.kind === 'clef' || (isOctaveLine && end?.starts)) {
      // These change how notes are read, so they start at an onset, ahead of its grace notes.
      const next = timed.find(({ onset }) => onset > time - EPSILON);
      const main = mark || time > line.ticks - EPSILON ? next : sounding;
      const first =
        named ??
        (main && spots[spots.indexOf(main) - (main.isFirst ? (main.source?.gracesBefore?.length ?? 0) : 0)]);
      if (mark) addTimedMark(first ?? sounding, mark, 0);
      else found(first ?? sounding, { end: end!, time: first ? 0 : Infinity });
    } else if (mark) addTimedMark(named ?? sounding, mark, named ? 0 : offsetIn(sounding, time));
    else if (named) found(named, { end: end!, time: end!.starts ? 0 : Infinity });
    else if (end!.starts) {
      const offset = offsetIn(sounding, time);
      found(sounding, { end: end!, time: offset, offset: offset || undefined });
    } else {
      const ending = timed.find((spot) => spot.end > time - EPSILON) ?? sounding;
      const isAtEnd = time > ending.end - EPSILON || (isOctaveLine && time > EPSILON);
      const offset = isAtEnd ? undefined : offsetIn(ending, time);
      const first = offset === 0 && isOctaveLine ? spots[0]! : ending;
      found(first, { end: end!, time: offset ?? Infinity, offset });
    }
  }
}
