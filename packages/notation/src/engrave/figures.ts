// A measure's notes, rests and grace notes in one row, each with the size that it is drawn at.
import {
  markOf,
  notatedEvents,
  type Carrier,
  type Measure,
  type NotatedEvent,
  type NotatedGrace,
  type NotatedNote,
  type PlaceInMeasure,
  type Register,
  type Slot,
  type Transposition,
  type Tuplet,
} from '../model';
import type { DrawnMeasure } from './multiRests';
import { CUE_SIZE, GRACE_SIZE, type Look } from './noteSizes';

export interface Figure extends Look, PlaceInMeasure {
  readonly event: Carrier | Slot;
  readonly note: NotatedNote | undefined;
  readonly register: Register;
  /** A grace note has its note's onset and tuplet, and no length. */
  readonly onset: number;
  readonly ticks: number;
  readonly tuplet: Tuplet | undefined;
  /** Of a multi-measure rest. */
  readonly restCount: number | undefined;
}

function figureOf(
  own: NotatedEvent | NotatedGrace,
  { item, member, onset, ticks, tuplet }: NotatedEvent,
  restCount?: number,
): Figure {
  const { event, note, value, register } = own;
  const grace = 'grace' in own ? own.grace : undefined;
  return {
    event,
    note,
    value,
    register,
    item,
    member,
    grace,
    onset,
    ticks: grace === undefined ? ticks : 0,
    tuplet,
    restCount,
    size: grace !== undefined ? GRACE_SIZE : markOf(event, 'cue') ? CUE_SIZE : 1,
    beamed: !!note?.beams.length,
    slash: event.kind === 'grace' && event.slash === true && (note!.beams[0] ?? 'begin') === 'begin',
    strokes: markOf(event, 'tremolo')?.strokes ?? 0,
  };
}

export function figuresOf(
  measure: DrawnMeasure,
  previous: Measure | undefined,
  transposition: Transposition,
): Figure[] {
  const figures: Figure[] = [];
  for (const notated of notatedEvents(measure, previous, transposition)) {
    for (const grace of notated.gracesBefore) figures.push(figureOf(grace, notated));
    figures.push(figureOf(notated, notated, measure.restCount));
    for (const grace of notated.gracesAfter) figures.push(figureOf(grace, notated));
  }
  return figures;
}

export const isGrace = ({ grace }: Figure): boolean => grace !== undefined;
