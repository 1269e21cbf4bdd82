// Finds a measure's system on the page.
import { systemOfMeasure, type Layout, type System } from '@shafu/notation/engrave';

export function placeOf(layout: Layout, measure: number): { system: System; top: number } {
  const index = systemOfMeasure(layout, measure);
  return { system: layout.systems[index]!, top: layout.tops[index]! };
}
