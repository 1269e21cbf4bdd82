// A passage: the music between two places, and how its ends move.
import {
  comparePositions,
  eventAt,
  placedCarriers,
  type Carrier,
  type Measure,
  type Position,
} from '../../model';
import { eventPositions, piecesAt, type Direction } from '../events';

type Measures = readonly Measure[];

/** Both ends are included, with their grace notes. An end in an empty measure is its item 0. */
export interface Passage {
  readonly first: Position;
  readonly last: Position;
}

export type PassageEnd = keyof Passage;

function placesIn(measures: Measures, measure: number): Position[] {
  const places = eventPositions(measures, measure);
  return places.length > 0 ? places : [{ measure, item: 0 }];
}

/** Whole measures, given in either order. */
export function passageOfMeasures(measures: Measures, from: number, to = from): Passage {
  const real = (index: number): number => Math.min(index, measures.length - 1);
  return {
    first: placesIn(measures, real(Math.min(from, to)))[0]!,
    last: placesIn(measures, real(Math.max(from, to))).at(-1)!,
  };
}

export const wholePiece = (measures: Measures): Passage => passageOfMeasures(measures, 0, measures.length);

export const samePassage = (a: Passage, b: Passage): boolean =>
  comparePositions(a.first, b.first) === 0 && comparePositions(a.last, b.last) === 0;

export function isWholeMeasures(measures: Measures, passage: Passage): boolean {
  return samePassage(passage, passageOfMeasures(measures, passage.first.measure, passage.last.measure));
}

export const measureCountOf = ({ first, last }: Passage): number => last.measure - first.measure + 1;

export function holds({ first, last }: Passage, { measure, item, member }: Position): boolean {
  const at = { measure, item, member };
  return comparePositions(first, at) <= 0 && comparePositions(at, last) <= 0;
}

export interface HeldCarrier {
  readonly carrier: Carrier;
  readonly at: Position;
}

/** Its notes, rests and grace notes, in order. */
export function* carriersOf(measures: Measures, passage: Passage): Generator<HeldCarrier> {
  for (let measure = passage.first.measure; measure <= passage.last.measure; measure++) {
    for (const { carrier, place } of placedCarriers(measures[measure]!)) {
      const at = { measure, ...place };
      if (holds(passage, at)) yield { carrier, at };
    }
  }
}

/** The passage with one end on the note at `wanted`, or as near as the other end allows. */
export function withEndAt(measures: Measures, passage: Passage, end: PassageEnd, wanted: Position): Passage {
  const places = placesIn(measures, Math.min(wanted.measure, measures.length - 1));
  const place = places.find((own) => comparePositions(own, { ...wanted, grace: 0 }) >= 0) ?? places.at(-1)!;
  const other = passage[end === 'first' ? 'last' : 'first'];
  const passes = comparePositions(place, other) * (end === 'first' ? 1 : -1) > 0;
  const at = passes ? other : place;
  const pieces = eventAt(measures, at) ? piecesAt(measures, at) : [at];
  return { ...passage, [end]: pieces.at(end === 'first' ? 0 : -1)! };
}

/** The passage with one end a note farther on or back. An empty measure counts as one note. */
export function withEndStepped(
  measures: Measures,
  passage: Passage,
  end: PassageEnd,
  direction: Direction,
): Passage {
  const own = passage[end];
  const from = (eventAt(measures, own) ? piecesAt(measures, own) : [own]).at(direction > 0 ? -1 : 0)!;
  const near = [from.measure - 1, from.measure, from.measure + 1]
    .filter((measure) => measures[measure])
    .flatMap((measure) => placesIn(measures, measure));
  const next = near[near.findIndex((place) => comparePositions(place, from) === 0) + direction];
  return next ? withEndAt(measures, passage, end, next) : passage;
}

/** After a tap on the measures `from` to `to`: the passage grows to take them in, or else ends with them. */
export function reaching(measures: Measures, passage: Passage, from: number, to = from): Passage {
  const { first, last } = passageOfMeasures(measures, from, to);
  return from < passage.first.measure ? { ...passage, first } : { ...passage, last };
}
