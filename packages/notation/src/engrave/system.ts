// A system: one line of music, with everything that its picture depends on.
import {
  lastEventOf,
  sameEnding,
  sameSetting,
  SETTING_NAMES,
  tiesOnward,
  type Measure,
  type Settings,
  type Transposition,
} from '../model';

/** What all the systems of a layout share. */
export interface Page {
  readonly width: number;
  readonly staffSpace: number;
  readonly transposition: Transposition;
  /** The printed number of the first measure. */
  readonly firstNumber: number;
}

/** What earlier measures have left open. */
export interface Carry {
  readonly slur: boolean;
}

export interface System {
  /** Stays the same while the system starts at the same measure. */
  readonly key: string;
  readonly first: number;
  readonly count: number;
  /** In points, as is `middleLine`, which is where the staff goes unless its marks need it elsewhere. */
  readonly height: number;
  readonly middleLine: number;
  readonly page: Page;
  readonly measures: readonly Measure[];
  readonly previous: Measure | undefined;
  readonly next: Measure | undefined;
  readonly carriedIn: Carry;
  readonly carriedOut: Carry;
  /** The system has a short measure, and a later system has music. */
  readonly shortBeforeMusic: boolean;
}

const extraMeasures = new WeakMap<Settings, Measure>();

/** The faint measure in which the caret stands after a full last one. */
export function extraMeasureAfter({ settings }: Measure): Measure {
  if (!extraMeasures.has(settings)) extraMeasures.set(settings, { settings, items: [] });
  return extraMeasures.get(settings)!;
}

export function isExtra(measure: Measure): boolean {
  return measure.items.length === 0 && extraMeasures.get(measure.settings) === measure;
}

/** The measure at `offset` from the system's first, which may be a neighbour's. */
export function measureAt({ measures, previous, next }: System, offset: number): Measure | undefined {
  return offset < 0 ? previous : (measures[offset] ?? next);
}

export function endsWithTie(measure: Measure | undefined): boolean {
  return tiesOnward(lastEventOf(measure?.items.at(-1)));
}

/** A neighbour's notes matter only when a tie or slur joins them to the system. */
function sameNeighbour(a: Measure | undefined, b: Measure | undefined, joined: boolean): boolean {
  if (a === b || !a || !b || joined) return a === b;
  return (
    SETTING_NAMES.every((name) => sameSetting(name, a.settings, b.settings)) &&
    a.actualTicks === b.actualTicks &&
    sameEnding(a, b) &&
    isExtra(a) === isExtra(b)
  );
}

export function sameCarry(a: Carry, b: Carry): boolean {
  return a.slur === b.slur;
}

/** Whether two systems of one page that start at the same measure give the same picture. */
export function drawsAlike(a: System, b: System): boolean {
  return (
    a.count === b.count &&
    a.measures.every((measure, offset) => measure === b.measures[offset]) &&
    a.shortBeforeMusic === b.shortBeforeMusic &&
    sameCarry(a.carriedIn, b.carriedIn) &&
    sameNeighbour(
      a.previous,
      b.previous,
      a.carriedIn.slur || endsWithTie(a.previous) || endsWithTie(b.previous),
    ) &&
    sameNeighbour(a.next, b.next, a.carriedOut.slur)
  );
}
