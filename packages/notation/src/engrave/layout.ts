// Lays a score out as systems, reusing whatever an earlier layout has that is still right.
import { instrumentOf, isFull, measureNumber, type Measure, type Score } from '../model';
import { breakRun, type Run } from './breaking';
import { clamp } from './sheet';
import { drawsAlike, extraMeasureAfter, sameCarry, type Carry, type Page, type System } from './system';

export interface LayoutOptions {
  /** In points, with a staff space of margin at each side. */
  readonly width: number;
  /** The distance between staff lines. A system that cannot fit is drawn smaller. */
  readonly staffSpace: number;
  /** Whether a faint measure follows a full last one. */
  readonly extraMeasure: boolean;
}

interface Block extends Run {
  readonly systems: readonly System[];
}

export interface Layout {
  /** A system is the same object as in the earlier layout unless its picture has changed. */
  readonly systems: readonly System[];
  /** The top of each system, in points. */
  readonly tops: readonly number[];
  readonly height: number;
  readonly page: Page;
  readonly measures: readonly Measure[];
  readonly blocks: readonly Block[];
}

/**
 * A line always breaks after this many measures. In music of even density, one measure pushed to the next line
 * would otherwise move every break to the end of the score. It divides by 2, 3, 4, 6 and 8.
 */
const BLOCK_MEASURES = 48;

function pageOf(score: Score, { width, staffSpace }: LayoutOptions, earlier: Page | undefined): Page {
  const transposition = instrumentOf(score.instrumentId);
  const page: Page = { width, staffSpace, transposition, firstNumber: measureNumber(score.measures, 0) };
  const names = Object.keys(page) as (keyof Page)[];
  return earlier && names.every((name) => earlier[name] === page[name]) ? earlier : page;
}

function stillHolds(
  block: Block,
  run: Run,
  measures: readonly Measure[],
  earlier: readonly Measure[],
): boolean {
  if (block.end !== run.end || block.lastMusic !== run.lastMusic) return false;
  for (let index = Math.max(0, run.first - 1); index <= run.end; index++) {
    if (measures[index] !== earlier[index]) return false;
  }
  return sameCarry(block.carriedIn, run.carriedIn);
}

function rebuilt(run: Run, measures: readonly Measure[], page: Page, earlier: readonly System[]): Block {
  let at = 0;
  const systems = breakRun(measures, run, page).map((system) => {
    while (at < earlier.length && earlier[at]!.first < system.first) at++;
    const old = earlier[at];
    return old?.first === system.first && drawsAlike(old, system) ? old : system;
  });
  return { ...run, systems };
}

export function layoutScore(score: Score, options: LayoutOptions, previous?: Layout): Layout {
  const page = pageOf(score, options, previous?.page);
  const earlier = previous?.page === page ? previous : undefined;
  const last = score.measures.at(-1)!;
  const measures =
    options.extraMeasure && isFull(last) ? score.measures.concat(extraMeasureAfter(last)) : score.measures;
  const lastMusic = measures.findLastIndex(({ items }) => items.length > 0);

  const blocks: Block[] = [];
  const systems: System[] = [];
  const tops: number[] = [];
  let height = 0;
  let carriedIn: Carry = { slur: false, coda: false };
  for (let first = 0; first < measures.length; first += BLOCK_MEASURES) {
    const end = Math.min(first + BLOCK_MEASURES, measures.length);
    const run = { first, end, carriedIn, lastMusic: clamp(lastMusic, first, end) };
    const old = earlier?.blocks[blocks.length];
    const block =
      old && stillHolds(old, run, measures, earlier.measures)
        ? old
        : rebuilt(run, measures, page, old?.systems ?? []);
    blocks.push(block);
    for (const system of block.systems) {
      systems.push(system);
      tops.push(height);
      height += system.height;
    }
    carriedIn = systems.at(-1)!.carriedOut;
  }
  return { systems, tops, height, page, measures, blocks };
}

/** The last index of `count` at which `holds`, or 0. */
function lastWhere(count: number, holds: (index: number) => boolean): number {
  let low = 0;
  for (let high = count - 1; low < high;) {
    const middle = Math.ceil((low + high) / 2);
    if (holds(middle)) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** The index in `layout.systems` of the system that holds a measure, or of the nearest one. */
export function systemOfMeasure({ systems }: Layout, measure: number): number {
  return lastWhere(systems.length, (index) => systems[index]!.first <= measure);
}

/** The index in `layout.systems` of the system at `y`, or of the nearest one. */
export function systemAtY({ tops }: Layout, y: number): number {
  return lastWhere(tops.length, (index) => tops[index]! <= y);
}
