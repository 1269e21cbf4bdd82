// Every system of a score at once, for what is paged or printed.
import type { Measure, Score } from '../model';
import { brokenRun, NOTHING_OPEN } from './breaking';
import { galleyOf, linesOfBlock, type GalleyOptions } from './galley';
import { formatOf, type LineSize } from './lineFormat';
import type { LineFormat, System } from './system';

export interface Layout {
  readonly systems: readonly System[];
  readonly format: LineFormat;
  readonly measures: readonly Measure[];
}

/** With the editor's line breaks. */
export function layoutScore(score: Score, options: GalleyOptions): Layout {
  const galley = galleyOf(score, options);
  const { format, measures, blocks } = galley;
  return { systems: blocks.flatMap((block) => linesOfBlock(galley, block).systems), format, measures };
}

/** The systems of a score on paper, which will not be edited and so needs no forced breaks. */
export function layoutForPrint(score: Score, size: LineSize): readonly System[] {
  const end = score.measures.length;
  return brokenRun(
    score.measures,
    { first: 0, end, carriedIn: NOTHING_OPEN, lastMusic: end },
    formatOf(score, size, true),
  ).systems;
}
