// A system: one line of music, with everything that its picture depends on.
import {
  clamp,
  clefAtEnd,
  eventAt,
  firstEventOf,
  lastEventOf,
  patched,
  sameEnding,
  sameSetting,
  sameSpanner,
  SETTING_NAMES,
  tiesOnward,
  type Clef,
  type Marked,
  type Measure,
  type PlaceInMeasure,
  type Settings,
  type SpannerEnd,
  type Transposition,
} from '../model';
import type { DrawnMeasure } from './multiRests';
import type { Reach } from './plate';

/** What all the systems of a layout share. */
export interface LineFormat {
  readonly width: number;
  readonly staffSpace: number;
  readonly transposition: Transposition;
  /** For a finished part, where a beamed tuplet has no bracket and a blank measure is a rest. */
  readonly onPaper: boolean;
}

/** What earlier measures hand on. */
export interface Carry {
  /** The starts of the spanners that run on. */
  readonly open: readonly SpannerEnd[];
  /** The printed number of the last measure that has ended. */
  readonly number: number;
}

/** A place in a measure, ahead of an item or of a tuplet's member. */
export interface Cut {
  readonly item: number;
  readonly member: number;
}

/** What one line shows of a measure that is too wide for any. */
export interface Slice {
  readonly from: Cut;
  readonly end: Cut;
}

export function isAheadOf({ item, member = 0 }: PlaceInMeasure, cut: Cut): boolean {
  return item < cut.item || (item === cut.item && member < cut.member);
}

export interface System {
  /** Stays the same while the system starts at the same place. */
  readonly key: string;
  /** The score's measures that it shows. */
  readonly first: number;
  readonly count: number;
  /** A system with a slice has that one measure alone. */
  readonly slice: Slice | undefined;
  /** In points, as is `middleLine`, which is where the staff goes unless its marks need it elsewhere. */
  readonly height: number;
  readonly middleLine: number;
  /** Those two are exact, and no longer guesses. */
  readonly fitted: boolean;
  readonly format: LineFormat;
  /** As they are drawn, so a multi-measure rest is one. */
  readonly measures: readonly DrawnMeasure[];
  /** The printed number of each of the score's measures. */
  readonly numbers: readonly number[];
  readonly previous: Measure | undefined;
  readonly next: Measure | undefined;
  readonly carriedIn: Carry;
  readonly carriedOut: Carry;
  /** The system has a short measure, and a later system has music. */
  readonly shortBeforeMusic: boolean;
}

/** As much of a system as its spacing depends on. */
export type Neighbourhood = Pick<System, 'measures' | 'previous' | 'next' | 'slice' | 'format' | 'carriedIn'>;

/** Kept free at each side of a system, in staff spaces. */
export const SIDE_MARGIN = 1;

/** In staff spaces of `space` points. */
export function lineWidth({ width, staffSpace }: LineFormat, space = staffSpace): number {
  return (width - 2 * SIDE_MARGIN * staffSpace) / space;
}

/** Room for two ledger lines and the stems on each side, so that entering ordinary notes does not move the staff. */
const USUAL_REACH = 5.6;

/** The height of a system whose ink reaches so far, and the place of its staff. */
export function frameOf(
  { above, below }: Reach,
  { staffSpace }: LineFormat,
): Pick<System, 'height' | 'middleLine'> {
  const height = Math.max(2 * USUAL_REACH, above + below);
  return {
    height: Math.ceil(height * staffSpace),
    middleLine: Math.round(clamp(USUAL_REACH, above, height - below) * staffSpace),
  };
}

/** Whether a place in one of the system's measures lies on this line. */
export const isOnLine = ({ slice }: Neighbourhood, place: PlaceInMeasure): boolean =>
  !slice || (!isAheadOf(place, slice.from) && isAheadOf(place, slice.end));

export const opensHere = ({ slice }: Neighbourhood): boolean =>
  !slice || slice.from.item + slice.from.member === 0;
export const closesHere = ({ slice, measures }: Neighbourhood): boolean =>
  !slice || slice.end.item === measures[0]!.items.length;

const extraMeasures = new WeakMap<Settings, Partial<Record<Clef, Measure>>>();
const NO_ITEMS: Measure['items'] = [];

/** The faint measure in which the caret stands after a full last one. */
export function extraMeasureAfter(last: Measure): Measure {
  if (!extraMeasures.has(last.settings)) extraMeasures.set(last.settings, {});
  const clef = clefAtEnd(last);
  return (extraMeasures.get(last.settings)![clef] ??= {
    settings: patched(last.settings, { clef }),
    items: NO_ITEMS,
  });
}

export function isExtra(measure: Measure): boolean {
  return measure.items === NO_ITEMS;
}

/** The measure at `offset` from the system's first, which may be a neighbour's. */
export function measureNear(
  { measures, previous, next }: Neighbourhood,
  offset: number,
): Measure | undefined {
  return offset < 0 ? previous : (measures[offset] ?? next);
}

/** A cut as the model names places, where only a tuplet has members. */
export function cutAsPlace({ items }: Measure, { item, member }: Cut): PlaceInMeasure {
  return items[item]?.kind === 'tuplet' ? { item, member } : { item };
}

/** The marks of the event that opens the next line. */
export function eventAfter(system: System): Marked | undefined {
  if (closesHere(system)) return firstEventOf(system.next?.items[0]) as Marked | undefined;
  return eventAt(system.measures, {
    measure: 0,
    ...cutAsPlace(system.measures[0]!, system.slice!.end),
  }) as Marked;
}

export function endsWithTie(measure: Measure | undefined): boolean {
  return tiesOnward(lastEventOf(measure?.items.at(-1)));
}

/** A neighbour's notes matter only when a tie or a spanner joins them to the system. */
function sameNeighbour(a: Measure | undefined, b: Measure | undefined, joined: boolean): boolean {
  if (a === b || !a || !b || joined) return a === b;
  return (
    SETTING_NAMES.every(
      (name) => sameSetting(name, a.settings, b.settings) && a.stated?.[name] === b.stated?.[name],
    ) &&
    a.actualTicks === b.actualTicks &&
    sameEnding(a, b) &&
    isExtra(a) === isExtra(b)
  );
}

export function sameCarry(a: Carry, b: Carry): boolean {
  return (
    a === b ||
    (a.number === b.number &&
      a.open.length === b.open.length &&
      a.open.every(
        (start, index) => sameSpanner(start, b.open[index]!) && start.placement === b.open[index]!.placement,
      ))
  );
}

/** Whether a spanner that follows the notes runs on, whose shape depends on its notes in the neighbour. */
export const carriesNoteLine = ({ open }: Carry): boolean =>
  open.some(({ kind }) => kind === 'slur' || kind === 'glissando');

const sameMarks = (a: Marked | undefined, b: Marked | undefined): boolean =>
  a?.marks === b?.marks && a?.spannerEnds === b?.spannerEnds;

/** Whether an earlier system `a` gives the same picture as `b`, which starts at the same place. */
export function drawsAlike(a: System, b: System): boolean {
  return (
    a.count === b.count &&
    a.measures.length === b.measures.length &&
    a.slice?.end.item === b.slice?.end.item &&
    a.slice?.end.member === b.slice?.end.member &&
    a.measures.every((measure, offset) => measure === b.measures[offset]) &&
    a.shortBeforeMusic === b.shortBeforeMusic &&
    sameCarry(a.carriedIn, b.carriedIn) &&
    (a.carriedOut.open.length === 0 || sameMarks(eventAfter(a), eventAfter(b))) &&
    sameNeighbour(
      a.previous,
      b.previous,
      carriesNoteLine(a.carriedIn) || endsWithTie(a.previous) || endsWithTie(b.previous),
    ) &&
    sameNeighbour(a.next, b.next, carriesNoteLine(a.carriedOut))
  );
}
