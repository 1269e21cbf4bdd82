// Finds the system that a place in the score is drawn in.
import { systemOfMeasure, type Layout, type System } from '@shafu/notation/engrave';
import type { Position } from '@shafu/notation/model';

export function placeOf(layout: Layout, { measure, item }: Position): { system: System; top: number } {
  const index = systemOfMeasure(layout, measure, item);
  return { system: layout.systems[index]!, top: layout.tops[index]! };
}
