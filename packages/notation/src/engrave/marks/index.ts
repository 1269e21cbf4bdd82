// Draws every mark and spanner of a line, layer by layer, with the notes, ties and tuplet brackets among them.
import type { Marked, Tuplet } from '../../model';
import { isGrace } from '../figures';
import type { Column } from '../line';
import { drawTies } from '../ties';
import { drawTuplet } from '../tuplets';
import { drawDirections } from './directions';
import { markEngraving } from './markTable';
import { LAYERS, type Layer, type Scene, type Segment } from './scene';
import { segmentsOf } from './segments';
import { SPANNER_TABLE } from './spannerTable';

interface Bracket {
  readonly members: readonly Column[];
  readonly outsideSlurs: boolean;
}

/** A slur that passes over a whole tuplet goes outside its bracket; one that ends within it goes inside. */
function bracketsOf(columns: readonly Column[], segments: readonly Segment[]): Bracket[] {
  const brackets: Bracket[] = [];
  const isMember = (index: number, tuplet: Tuplet): boolean =>
    columns[index]!.placed.tuplet === tuplet && !isGrace(columns[index]!.placed);
  columns.forEach(({ placed }, first) => {
    const { tuplet } = placed;
    if (!tuplet || isGrace(placed) || (placed.member! > 0 && brackets.length > 0)) return;
    // A group that is wider than a line has a part of its bracket on each.
    const members: Column[] = [];
    let last = first;
    for (
      let index = first;
      index < columns.length && placed.member! + members.length < tuplet.members.length;
      index++
    ) {
      if (isMember(index, tuplet)) members.push(columns[(last = index)]!);
    }
    const endsWithin = ({ start, from = -1, to = Infinity }: Segment): boolean =>
      start.kind === 'slur' &&
      from <= last &&
      to >= first &&
      (from > first || to < last || to - from === last - first);
    brackets.push({ members, outsideSlurs: segments.some(endsWithin) });
  });
  return brackets;
}

export function drawMarks(stage: Omit<Scene, 'texts' | 'lines'>, drawNotes: () => void): void {
  const { plate, system, bars, columns, width } = stage;
  const scene: Scene = { plate, system, bars, columns, width, texts: [], lines: [] };
  const segments = segmentsOf(system.carriedIn.open, bars, columns);
  const marked = columns.filter(({ placed }) => (placed.event as Marked).marks);
  const brackets = bracketsOf(columns, segments);

  const drawBrackets = (outside: boolean): void => {
    for (const { members, outsideSlurs } of brackets) {
      if (outsideSlurs === outside) drawTuplet(plate, members, system.format.onPaper);
    }
  };
  const afterLayer: Partial<Record<Layer, () => void>> = {
    note() {
      drawNotes();
      drawTies(plate, bars);
    },
    accent: () => drawBrackets(false),
    slur: () => drawBrackets(true),
    direction: () => drawDirections(scene),
  };
  for (const layer of LAYERS) {
    for (const column of marked) {
      for (const mark of (column.placed.event as Marked).marks!) {
        const engraving = markEngraving(mark);
        if (engraving.layer === layer) engraving.draw?.(scene, column, mark);
      }
    }
    for (const segment of segments) {
      const engraving = SPANNER_TABLE[segment.start.kind];
      if (engraving.layer === layer) engraving.draw(scene, segment);
    }
    afterLayer[layer]?.();
  }
}
