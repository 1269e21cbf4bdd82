// Places a page's systems under one another, with their staves as equally far apart as their ink allows.
import { clamp } from '../../model';
import type { Projection } from '../paths';
import type { Reach, Shape } from '../plate';
import { gapWidth, stretchToFill } from '../spacing';
import type { Heading } from './headings';
import { letteringOf, type Lettering } from './lettering';
import type { EngravedSystem } from './printedLines';
import type { PaperSheet } from './sheet';

export interface PlacedSystem {
  readonly first: number;
  readonly count: number;
  readonly shapes: readonly Shape[];
  readonly projection: Projection;
  /** Its ink lies between these, in points. */
  readonly top: number;
  readonly bottom: number;
}

export interface Page {
  readonly systems: readonly PlacedSystem[];
  readonly texts: readonly Lettering[];
  /** The printed numbers of its first and last measures. */
  readonly firstNumber: number;
  readonly lastNumber: number;
}

/** In staff spaces: the least that a system takes on each side of its middle line, and the air beyond its ink. */
const LEAST_REACH = 4.6;
const AIR = 0.3;
/** Spare room goes first to every gap alike, up to this. */
const MORE_AIR = 1.5;
/** From one middle line to the next, on a page that is not full. */
const USUAL_PITCH = 14;
/** A page is filled to its foot unless that would take more than this. */
const WIDEST_PITCH = 20;

const padded = (reach: number): number => Math.max(LEAST_REACH, reach + AIR);

/** What a system takes of a page at the least, in staff spaces. */
export const heightOf = ({ above, below }: Reach): number => padded(above) + padded(below);

export const roomUnder = ({ bottom }: Heading, sheet: PaperSheet): number =>
  (sheet.bottom - bottom) / sheet.staffSpace;

export function stackPage(systems: readonly EngravedSystem[], heading: Heading, sheet: PaperSheet): Page {
  const room = roomUnder(heading, sheet);
  const least = systems.reduce((sum, system) => sum + heightOf(system), 0);
  const staffSpace = sheet.staffSpace * Math.min(1, room / least);
  const air = clamp((room - least) / systems.length, 0, MORE_AIR);
  const lead = padded(systems[0]!.above) + air;
  const gaps = systems
    .slice(1)
    .map((system, index) => ({ spring: 1, rod: padded(systems[index]!.below) + air + padded(system.above) }));
  const filling = stretchToFill(gaps, room - lead - padded(systems.at(-1)!.below));
  const pitch = filling <= WIDEST_PITCH ? filling : USUAL_PITCH;

  const texts = [...heading.texts];
  let y = heading.bottom;
  const placed = systems.map(
    ({ first, count, shapes, scale, above, below, texts: runs }, index): PlacedSystem => {
      y += staffSpace * (index === 0 ? lead : gapWidth(gaps[index - 1]!, pitch));
      const space = staffSpace * scale;
      for (const run of runs)
        texts.push(
          letteringOf({
            ...run,
            x: sheet.left + run.x * space,
            y: y + run.y * space,
            size: run.size * space,
          }),
        );
      const projection = { space, x: sheet.left, y };
      return {
        first,
        count,
        shapes,
        projection,
        top: y - above * staffSpace,
        bottom: y + below * staffSpace,
      };
    },
  );
  return {
    systems: placed,
    texts,
    firstNumber: systems[0]!.numbers[0]!,
    lastNumber: systems.at(-1)!.numbers.at(-1)!,
  };
}
