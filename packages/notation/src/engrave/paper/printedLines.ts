// Engraves the lines that were chosen, and keeps of each system only what a page needs.
import type { Measure } from '../../model';
import { NOTHING_OPEN, systemsOfLine } from '../breaking';
import { engraveAtFullHeight } from '../engraving';
import { staffLines } from '../paths';
import { ABOVE, BELOW, type Reach, type Shape, type TextRun } from '../plate';
import { opensHere, type Carry, type LineFormat, type System } from '../system';
import type { Bar } from './bars';

/** Its ink is in its own staff spaces, and its reach in the sheet's. */
export interface EngravedSystem extends Reach {
  readonly first: number;
  readonly count: number;
  /** The printed number of each measure. */
  readonly numbers: readonly number[];
  /** False where a measure that is too wide for a line goes on. */
  readonly opens: boolean;
  /** Below 1 only if a tuplet, which is never cut, is wider than the line. */
  readonly scale: number;
  readonly shapes: readonly Shape[];
  readonly texts: readonly TextRun[];
  /** Of each of its bars. */
  readonly reaches: readonly Reach[];
}

export interface EngravedLine {
  /** Several only for a measure that is too wide for one. */
  readonly systems: readonly EngravedSystem[];
  readonly carriedOut: Carry;
}

function engraved(system: System): EngravedSystem {
  const { plate, bars, width, above, below, projection } = engraveAtFullHeight(system);
  const scale = projection.space / system.format.staffSpace;
  return {
    first: system.first,
    count: system.count,
    numbers: system.numbers,
    opens: opensHere(system),
    scale,
    above: above * scale,
    below: below * scale,
    shapes: staffLines('staff', 0, width).concat(plate.shapes.filter(({ ink }) => ink !== 'warning')),
    texts: plate.texts,
    reaches: bars.map(({ left, right }) => ({
      above: plate.reach(ABOVE, left, right) * scale,
      below: plate.reach(BELOW, left, right) * scale,
    })),
  };
}

/** Gives the lines between `breaks` one by one. A line that two sets of breaks share is engraved once. */
export function lineEngraver(
  measures: readonly Measure[],
  bars: readonly Bar[],
  format: LineFormat,
): (breaks: readonly number[]) => Generator<EngravedLine> {
  const known = new Map<string, EngravedLine>();
  return function* (breaks) {
    let carriedIn = NOTHING_OPEN;
    for (let index = 1; index < breaks.length; index++) {
      const [first, end] = [bars[breaks[index - 1]!]!.first, bars[breaks[index]! - 1]!.end];
      const key = `${first}-${end}`;
      if (!known.has(key)) {
        const systems = systemsOfLine(measures, { first, end, carriedIn, lastMusic: first }, format);
        known.set(key, { systems: systems.map(engraved), carriedOut: systems.at(-1)!.carriedOut });
      }
      const line = known.get(key)!;
      carriedIn = line.carriedOut;
      yield line;
    }
  };
}
