// The editor's one long page. Its measures are dealt into blocks, and a block is broken into lines only when it is
// asked for, so that opening a score or changing all of it costs no more than what is shown.
import { clamp, endOfRest, isFull, lastMeasureWithMusic, type Measure, type Score } from '../model';
import { brokenRun, carriedThrough, NOTHING_OPEN, type BrokenRun, type Run } from './breaking';
import { formatOf, type LineSize } from './lineFormat';
import { extraMeasureAfter, lineWidth, sameCarry, type Carry, type LineFormat } from './system';

export interface GalleyOptions extends LineSize {
  /** Whether a faint measure follows a full last one. */
  readonly extraMeasure: boolean;
  /** Draws the part as a finished one, as on paper. */
  readonly onPaper?: boolean;
}

export interface Block {
  readonly run: Run;
  readonly carriedOut: Carry;
  /** A rough guess until the block has its lines. */
  readonly height: number;
  readonly broken?: BrokenRun;
}

export interface Galley {
  readonly blocks: readonly Block[];
  /** The top of each block, in points. */
  readonly tops: readonly number[];
  readonly height: number;
  readonly format: LineFormat;
  readonly measures: readonly Measure[];
}

/**
 * A line always breaks after this many measures. In music of even density, one measure pushed to the next line
 * would otherwise move every break to the end of the score. It divides by 2, 3, 4, 6 and 8.
 */
const BLOCK_MEASURES = 24;

/** The room that a measure usually takes on the page, in staff spaces. */
const USUAL_MEASURE = { width: 24, height: 13 };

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

function guessedHeight({ first, end }: Run, format: LineFormat): number {
  const lines = (Math.min(end - first, BLOCK_MEASURES) * USUAL_MEASURE.width) / lineWidth(format);
  return Math.ceil(lines) * Math.ceil(USUAL_MEASURE.height * format.staffSpace);
}

export function blockWithLines(broken: BrokenRun): Block {
  const { run, systems } = broken;
  const height = systems.reduce((sum, system) => sum + system.height, 0);
  return { run, carriedOut: systems[systems.length - 1]!.carriedOut, height, broken };
}

function blocksOf(measures: readonly Measure[], format: LineFormat, previous: Galley | undefined): Block[] {
  const earlier = previous?.format === format ? previous : undefined;
  const olderBlocks = previous?.format.width === format.width ? previous.blocks : [];
  const lastMusic = lastMeasureWithMusic(measures);
  const blocks: Block[] = [];
  let carriedIn = NOTHING_OPEN;
  let changed = -Infinity;
  let older = 0;

  function remade(run: Run, old: Block | undefined): Block {
    // One that has been on the screen keeps the lines that the change has not reached.
    if (earlier && old?.broken?.systems.some(({ fitted }) => fitted))
      return blockWithLines(brokenRun(measures, run, format, { ...old.broken, measures: earlier.measures }));
    // With the height that it had, whatever lies below it stays in place.
    const height = old?.run.first === run.first ? old.height : guessedHeight(run, format);
    return { run, carriedOut: carriedThrough(measures, run), height };
  }

  for (let first = 0; first < measures.length;) {
    while (older < olderBlocks.length && olderBlocks[older]!.run.end <= first) older++;
    const old = olderBlocks[older];
    // A block also depends on the measure at each side of it.
    if (earlier && changed < first - 1)
      changed = firstDifference(measures, earlier.measures, Math.max(0, first - 1));
    const unchanged = old?.run.first === first && changed > old.run.end;
    const end = unchanged ? old.run.end : endOfBlock(measures, first, format);
    const ownLastMusic = clamp(lastMusic, first, end);
    const block =
      unchanged && old.run.lastMusic === ownLastMusic && sameCarry(old.run.carriedIn, carriedIn)
        ? old
        : remade({ first, end, carriedIn, lastMusic: ownLastMusic }, old);
    blocks.push(block);
    carriedIn = block.carriedOut;
    first = end;
  }
  return blocks;
}

export function withBlocks(
  { format, measures }: Pick<Galley, 'format' | 'measures'>,
  blocks: readonly Block[],
): Galley {
  let height = 0;
  const tops = blocks.map((block) => (height += block.height) - block.height);
  return { blocks, tops, height, format, measures };
}

/** A system that has been shown is the same object as in `previous`, unless its picture has changed. */
export function galleyOf(score: Score, options: GalleyOptions, previous?: Galley): Galley {
  const format = formatOf(score, options, options.onPaper ?? false, previous?.format);
  const last = score.measures.at(-1)!;
  const measures =
    options.extraMeasure && isFull(last) ? score.measures.concat(extraMeasureAfter(last)) : score.measures;
  return withBlocks({ format, measures }, blocksOf(measures, format, previous));
}

const brokenOnDemand = new WeakMap<Block, BrokenRun>();

/** The block's lines. Asking for them moves nothing: the galley goes by its guess until it takes them in. */
export function linesOfBlock({ measures, format }: Galley, block: Block): BrokenRun {
  let broken = block.broken ?? brokenOnDemand.get(block);
  if (!broken) brokenOnDemand.set(block, (broken = brokenRun(measures, block.run, format)));
  return broken;
}

export const hasAllLines = ({ blocks }: Galley): boolean => blocks.every(({ broken }) => broken);

/** Takes in the lines of up to `count` more blocks. */
export function withMoreLines(galley: Galley, count: number): Galley {
  const takeIn = (block: Block): Block =>
    block.broken || count-- <= 0 ? block : blockWithLines(linesOfBlock(galley, block));
  return withBlocks(galley, galley.blocks.map(takeIn));
}
