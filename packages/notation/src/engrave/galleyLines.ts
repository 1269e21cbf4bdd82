// Finds the lines of a galley: by a place in the music, by height, and beside each other.
import type { Position } from '../model';
import { linesOfBlock, type Galley } from './galley';
import { isAheadOf, type System } from './system';

/** A system in its place. */
export interface GalleyLine {
  readonly system: System;
  /** In points. */
  readonly top: number;
  readonly block: number;
  /** Within its block. */
  readonly index: number;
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

/** The index of the system that holds a place in a measure, or of the nearest one. */
export function systemOfMeasure(
  { systems }: { readonly systems: readonly System[] },
  measure: number,
  item = 0,
  member = 0,
): number {
  return lastWhere(systems.length, (index) => {
    const { first, slice } = systems[index]!;
    return first < measure || (first === measure && !(slice && isAheadOf({ item, member }, slice.from)));
  });
}

const systemsIn = (galley: Galley, block: number): readonly System[] =>
  linesOfBlock(galley, galley.blocks[block]!).systems;

/** Also finds a line again in a galley whose heights have changed. */
export function lineIn(galley: Galley, { block, index }: Pick<GalleyLine, 'block' | 'index'>): GalleyLine {
  const systems = systemsIn(galley, block);
  let top = galley.tops[block]!;
  for (let above = 0; above < index; above++) top += systems[above]!.height;
  return { system: systems[index]!, top, block, index };
}

/** The line that holds a place, or the nearest one. */
export function lineOf(galley: Galley, { measure, item, member }: Position): GalleyLine {
  const { blocks } = galley;
  const block = lastWhere(blocks.length, (index) => blocks[index]!.run.first <= measure);
  const index = systemOfMeasure({ systems: systemsIn(galley, block) }, measure, item, member);
  return lineIn(galley, { block, index });
}

/** The line at `y`, or the nearest one. */
export function lineAtY(galley: Galley, y: number): GalleyLine {
  const block = lastWhere(galley.tops.length, (index) => galley.tops[index]! <= y);
  const systems = systemsIn(galley, block);
  let index = 0;
  for (let bottom = galley.tops[block]!; index < systems.length - 1; index++) {
    if ((bottom += systems[index]!.height) > y) break;
  }
  return lineIn(galley, { block, index });
}

export function lineBeside(galley: Galley, line: GalleyLine, step: 1 | -1): GalleyLine | undefined {
  const index = line.index + step;
  if (index >= 0 && index < systemsIn(galley, line.block).length)
    return lineIn(galley, { block: line.block, index });
  const block = line.block + step;
  if (block < 0 || block === galley.blocks.length) return undefined;
  return lineIn(galley, { block, index: step > 0 ? 0 : systemsIn(galley, block).length - 1 });
}

export const compareLines = (a: GalleyLine, b: GalleyLine): number => a.block - b.block || a.index - b.index;

export function linesBetween(galley: Galley, top: number, bottom: number): GalleyLine[] {
  const last = lineAtY(galley, bottom);
  let line = lineAtY(galley, top);
  const lines = [line];
  while (compareLines(line, last) < 0) lines.push((line = lineBeside(galley, line, 1)!));
  return lines;
}
