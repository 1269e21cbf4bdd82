// Lays a score out as systems, reusing whatever an earlier layout has that is still right.
import { endOfRest, instrumentOf, isFull, lastMeasureWithMusic, type Measure, type Score } from '../model';
import { blockOf, type Block } from './breaking';
import { clamp } from './plate';
import { extraMeasureAfter, isAheadOf, sameCarry, type Carry, type LineFormat, type System } from './system';

interface LineSize {
  /** In points, with a staff space of margin at each side. */
  readonly width: number;
  /** The distance between staff lines. A system that cannot fit is drawn smaller. */
  readonly staffSpace: number;
}

export interface LayoutOptions extends LineSize {
  /** Whether a faint measure follows a full last one. */
  readonly extraMeasure: boolean;
  /** Draws the part as a finished one, as on paper. */
  readonly onPaper?: boolean;
}

export interface Layout {
  /** A system is the same object as in the earlier layout unless its picture has changed. */
  readonly systems: readonly System[];
  /** The top of each system, in points. */
  readonly tops: readonly number[];
  readonly height: number;
  readonly format: LineFormat;
  readonly measures: readonly Measure[];
  readonly blocks: readonly Block[];
}

/**
 * A line always breaks after this many measures. In music of even density, one measure pushed to the next line
 * would otherwise move every break to the end of the score. It divides by 2, 3, 4, 6 and 8.
 */
const BLOCK_MEASURES = 24;

export const NOTHING_OPEN: Carry = { open: [], number: 0 };

/** In staff spaces. A view that is not measured yet reports a width of 0. */
const LEAST_WIDTH = 20;

export function formatOf(
  score: Score,
  options: LineSize,
  onPaper: boolean,
  earlier?: LineFormat,
): LineFormat {
  const { staffSpace } = options;
  const width = Math.max(options.width, LEAST_WIDTH * staffSpace);
  const transposition = instrumentOf(score.instrumentId);
  const format: LineFormat = { width, staffSpace, transposition, onPaper };
  const names = Object.keys(format) as (keyof LineFormat)[];
  return earlier && names.every((name) => earlier[name] === format[name]) ? earlier : format;
}

/** The first index from `start` at which two lists of measures differ, or Infinity. */
function firstDifference(a: readonly Measure[], b: readonly Measure[], start: number): number {
  const shared = Math.min(a.length, b.length);
  for (let index = start; index < shared; index++) {
    if (a[index] !== b[index]) return index;
  }
  return a.length === b.length ? Infinity : Math.max(start, shared);
}

/**
 * A block has at least `BLOCK_MEASURES` drawn measures, and ends where the score's own count reaches a multiple of
 * that. So the blocks after a long rest stay as they are when a measure joins or leaves it.
 */
function endOfBlock(measures: readonly Measure[], first: number, { onPaper }: LineFormat): number {
  let end = first;
  for (let drawn = 1; end < measures.length; drawn++) {
    const multiple = (Math.floor(end / BLOCK_MEASURES) + 1) * BLOCK_MEASURES;
    end = endOfRest(measures, end, onPaper ? 'finished' : 'copying');
    if (drawn >= BLOCK_MEASURES && end >= multiple) break;
  }
  return end;
}

function blocksOf(measures: readonly Measure[], format: LineFormat, earlier: Layout | undefined): Block[] {
  const lastMusic = lastMeasureWithMusic(measures);
  const blocks: Block[] = [];
  let carriedIn = NOTHING_OPEN;
  let changed = -Infinity;
  let older = 0;
  for (let first = 0; first < measures.length; first = blocks.at(-1)!.end) {
    while (earlier?.blocks[older] && earlier.blocks[older]!.end <= first) older++;
    const old = earlier?.blocks[older];
    // A block also depends on the measure at each side of it.
    if (earlier && changed < first - 1)
      changed = firstDifference(measures, earlier.measures, Math.max(0, first - 1));
    const unchanged = old?.first === first && changed > old.end;
    const end = unchanged ? old.end : endOfBlock(measures, first, format);
    const ownLastMusic = clamp(lastMusic, first, end);
    const block =
      unchanged && old.lastMusic === ownLastMusic && sameCarry(old.carriedIn, carriedIn)
        ? old
        : blockOf(
            measures,
            { first, end, carriedIn, lastMusic: ownLastMusic },
            format,
            old && { block: old, measures: earlier!.measures },
          );
    blocks.push(block);
    carriedIn = block.systems[block.systems.length - 1]!.carriedOut;
  }
  return blocks;
}

function sameHeights(block: Block, old: Block): boolean {
  return (
    block === old ||
    (block.systems.length === old.systems.length &&
      block.systems.every(({ height }, index) => height === old.systems[index]!.height))
  );
}

function topsOf(systems: readonly System[]): number[] {
  let bottom = 0;
  return systems.map(({ height }) => (bottom += height) - height);
}

export function layoutScore(score: Score, options: LayoutOptions, previous?: Layout): Layout {
  const format = formatOf(score, options, options.onPaper ?? false, previous?.format);
  const earlier = previous?.format === format ? previous : undefined;
  const last = score.measures.at(-1)!;
  const measures =
    options.extraMeasure && isFull(last) ? score.measures.concat(extraMeasureAfter(last)) : score.measures;
  return layoutOfBlocks(blocksOf(measures, format, earlier), { format, measures }, earlier);
}

export function layoutOfBlocks(
  blocks: readonly Block[],
  { format, measures }: Pick<Layout, 'format' | 'measures'>,
  earlier: Layout | undefined,
): Layout {
  const systems = ([] as System[]).concat(...blocks.map((block) => block.systems));
  const unmoved =
    earlier?.blocks.length === blocks.length &&
    blocks.every((block, index) => sameHeights(block, earlier.blocks[index]!));
  const tops = unmoved ? earlier.tops : topsOf(systems);
  return { systems, tops, height: tops.at(-1)! + systems.at(-1)!.height, format, measures, blocks };
}

/** The systems of a score on paper, which will not be edited and so needs no forced breaks. */
export function layoutForPrint(score: Score, size: LineSize): readonly System[] {
  const end = score.measures.length;
  return blockOf(
    score.measures,
    { first: 0, end, carriedIn: NOTHING_OPEN, lastMusic: end },
    formatOf(score, size, true),
  ).systems;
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

/** The index in `layout.systems` of the system that holds a place in a measure, or of the nearest one. */
export function systemOfMeasure({ systems }: Layout, measure: number, item = 0, member = 0): number {
  return lastWhere(systems.length, (index) => {
    const { first, slice } = systems[index]!;
    return first < measure || (first === measure && !(slice && isAheadOf({ item, member }, slice.from)));
  });
}

/** The index in `layout.systems` of the system at `y`, or of the nearest one. */
export function systemAtY({ tops }: Layout, y: number): number {
  return lastWhere(tops.length, (index) => tops[index]! <= y);
}
