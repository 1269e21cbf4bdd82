// The moments inside a held note or rest at which a dynamic, words or a hairpin's end can stand.
import {
  beatTicks,
  isCompound,
  placedEvents,
  type Inside,
  type Measure,
  type PlacedEvent,
  type Position,
} from '../../model';
import { carrierPieces } from './target';

type Measures = readonly Measure[];

/** A carrier, or a moment inside it. A note that barlines cut counts the `offset` from the piece at `at`. */
export interface Point extends Inside {
  readonly at: Position;
}

function placedAt(measures: Measures, { measure, item, member }: Position): PlacedEvent {
  return placedEvents(measures[measure]!).find((own) => own.item === item && own.member === member)!;
}

/** The beat of its measure, counted from 1. */
export function beatOf(measures: Measures, { at, offset = 0 }: Point): number {
  return 1 + (placedAt(measures, at).onset + offset) / beatTicks(measures[at.measure]!.settings.meter);
}

/** The onset, and each division of the beat after it. A short note is divided in four. */
export function momentsIn(measures: Measures, at: Position): Required<Point>[] {
  return carrierPieces(measures, at).flatMap((piece) => {
    if (piece.grace !== undefined) return { at: piece, offset: 0 };
    const { meter } = measures[piece.measure]!.settings;
    const { ticks } = placedAt(measures, piece);
    const divisions = (ticks * (isCompound(meter) ? 3 : 2)) / beatTicks(meter);
    const count = divisions > 2 ? Math.round(divisions) : 4;
    return Array.from({ length: count }, (_, index) => ({
      at: piece,
      offset: Math.floor((index * ticks) / count),
    }));
  });
}

/** Halfway through all the pieces of a note or rest. */
export function middleOf(measures: Measures, at: Position): Required<Point> {
  const pieces = carrierPieces(measures, at);
  const lengths = pieces.map((piece) => placedAt(measures, piece).ticks);
  let offset = lengths.reduce((sum, ticks) => sum + ticks) / 2;
  let index = 0;
  while (offset >= lengths[index]!) offset -= lengths[index++]!;
  return { at: pieces[index]!, offset: Math.floor(offset) };
}
