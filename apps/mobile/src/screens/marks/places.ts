// Places in the music, in words and as the options of a list.
import { beatOf, momentsIn, type Point } from '@shafu/notation/edit';
import { comparePositions, measureNumber, type Measure } from '@shafu/notation/model';
import { marksText } from '../../strings/marks';

type Measures = readonly Measure[];

export function placeName(measures: Measures, point: Point): string {
  const place = marksText.place(
    measureNumber(measures, point.at.measure),
    marksText.beat(beatOf(measures, point)),
  );
  return point.at.grace === undefined ? place : marksText.onGrace(place);
}

/** The measure is named only for a note that crosses a barline. */
export function momentNames(measures: Measures, moments: readonly Point[]): string[] {
  const crosses = moments[0]!.at.measure !== moments.at(-1)!.at.measure;
  return moments.map((point) =>
    crosses ? placeName(measures, point) : marksText.beat(beatOf(measures, point)),
  );
}

const compare = (a: Point, b: Point): number =>
  comparePositions(a.at, b.at) || (a.offset ?? 0) - (b.offset ?? 0);

/** The moments of a note, with a file's own among them if it lies between two. */
export function momentsAround(measures: Measures, point: Point): { moments: Point[]; index: number } {
  const others = momentsIn(measures, point.at).filter((moment) => compare(moment, point) !== 0);
  const moments = [...others, point].sort(compare);
  return { moments, index: moments.indexOf(point) };
}
