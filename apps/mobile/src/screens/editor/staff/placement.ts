// Finds the system that a place in the score is drawn in, and where in the view that system should lie.
import { systemOfMeasure, type Layout, type System } from '@shafu/notation/engrave';
import type { Position } from '@shafu/notation/model';

/** Kept in sight above and below the cursor's system, for a preview that goes beyond it. */
export const LEDGER_ROOM = 32;

export function placeOf(
  layout: Layout,
  { measure, item, member }: Position,
): { index: number; system: System; top: number } {
  const index = systemOfMeasure(layout, measure, item, member);
  return { index, system: layout.systems[index]!, top: layout.tops[index]! };
}

const marginIn = (spare: number): number => Math.min(LEDGER_ROOM, spare / 2);

/** Whether a view from `viewTop` shows the system with its margins. */
export function showsWhole(
  { systems, tops }: Layout,
  index: number,
  viewTop: number,
  height: number,
): boolean {
  const spare = height - systems[index]!.height;
  const above = tops[index]! - viewTop;
  return above >= marginIn(spare) && above <= spare - marginIn(spare);
}

/** How much to show above a system: the lines on both sides if they fit, or else the line before. */
export function leadFor({ systems }: Layout, index: number, height: number): number {
  const own = systems[index]!.height;
  const [before, after] = [systems[index - 1]?.height ?? own, systems[index + 1]?.height ?? own];
  const spare = height - own;
  if (before + after <= spare) return (spare + before - after) / 2;
  return Math.max(spare / 2, Math.min(before, spare - marginIn(spare)));
}
