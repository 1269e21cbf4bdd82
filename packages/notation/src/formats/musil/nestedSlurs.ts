// Version 1 does not number its slurs. Where one starts inside another, a stop ends the one that started last.
import {
  changeCarrier,
  LIMITS,
  patched,
  removeAnchor,
  spannerEndsIn,
  type Anchor,
  type Measure,
} from '../../model';

/** A start that is never stopped takes over the slur after it, which keeps that slur at its longest. */
function spareStarts(anchors: readonly Anchor[]): Set<Anchor> {
  const spare = new Set<Anchor>();
  const laterStarts: Anchor[] = [];
  const unstopped: Anchor[] = [];
  for (const anchor of anchors) {
    if (anchor.end.edge === 'start') unstopped.push(anchor);
    else unstopped.pop();
  }
  for (const anchor of anchors.filter(({ end }) => end.edge === 'start').reverse()) {
    const isUnstopped = anchor === unstopped.at(-1) && unstopped.pop();
    if (isUnstopped) spare.add(laterStarts.pop() ?? anchor);
    if (!spare.has(anchor)) laterStarts.push(anchor);
  }
  return spare;
}

function startsInsideAnother(measures: readonly Measure[]): boolean {
  let isOpen = false;
  for (const measure of measures) {
    for (const { end } of spannerEndsIn(measure)) {
      if (isOpen && end.edge === 'start') return true;
      isOpen = end.edge === 'start';
    }
  }
  return false;
}

/** Gives each inner slur a lane of its own. */
export function nestSlurs(measures: Measure[]): void {
  if (!startsInsideAnother(measures)) return;
  const anchors = measures.flatMap((measure, index) =>
    spannerEndsIn(measure).map(({ end, place }): Anchor => ({ end, at: { measure: index, ...place } })),
  );
  const spare = spareStarts(anchors);
  let depth = 0;
  for (const anchor of anchors) {
    const { end, at } = anchor;
    const isLoose = spare.has(anchor) || (end.edge === 'stop' && depth === 0);
    const lane = isLoose ? Infinity : end.edge === 'start' ? ++depth : depth--;
    if (lane > LIMITS.spannerLane.max) removeAnchor(measures, anchor);
    else if (lane > 1) {
      changeCarrier(measures, at, (note) =>
        patched(note, {
          spannerEnds: note.spannerEnds!.map((own) => (own === end ? { ...end, lane } : own)),
        }),
      );
    }
  }
}
