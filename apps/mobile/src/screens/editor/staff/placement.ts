// Which lines a stretch of music takes, and where in the view a line should lie.
import { compareLines, lineBeside, type Galley, type GalleyLine } from '@shafu/notation/engrave';
import { clamp } from '@shafu/notation/model';

/** Kept in sight above and below the cursor's system, for a preview that goes beyond it. */
export const LEDGER_ROOM = 32;

/** Those of `lines` from `first` through `last`. */
export function linesWithin(
  lines: readonly GalleyLine[],
  first: GalleyLine,
  last: GalleyLine,
): (GalleyLine & { isFirst: boolean; isLast: boolean })[] {
  return lines.flatMap((line) => {
    const [afterFirst, beforeLast] = [compareLines(line, first), compareLines(last, line)];
    return afterFirst < 0 || beforeLast < 0
      ? []
      : { ...line, isFirst: afterFirst === 0, isLast: beforeLast === 0 };
  });
}

const marginIn = (spare: number): number => Math.min(LEDGER_ROOM, spare / 2);

/** Whether a view from `viewTop` shows the line with its margins. */
export function showsWhole({ system, top }: GalleyLine, viewTop: number, height: number): boolean {
  const spare = height - system.height;
  const above = top - viewTop;
  return above >= marginIn(spare) && above <= spare - marginIn(spare);
}

/** How much to show above a line: the lines on both sides if they fit, or else the line before. */
export function leadFor(galley: Galley, line: GalleyLine, height: number): number {
  const heightBeside = (step: 1 | -1): number => (lineBeside(galley, line, step) ?? line).system.height;
  const [before, after] = [heightBeside(-1), heightBeside(1)];
  const spare = height - line.system.height;
  if (before + after <= spare) return (spare + before - after) / 2;
  return clamp(before, spare / 2, spare - marginIn(spare));
}
