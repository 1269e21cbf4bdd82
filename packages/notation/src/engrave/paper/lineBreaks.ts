// Line breaks for the whole piece at once. A line costs the square of how far it is from natural spacing, so the
// cheapest set of lines is evenly spaced, and its last line is as full as the rest.
import type { Measure } from '../../model';
import type { Bar } from './bars';

/** A possible line, up to the bar `end`. */
export interface LineCandidate {
  readonly end: number;
  readonly cost: number;
}

/** A line that is 10% looser or tighter than natural costs about 1. Every other cost is on this scale. */
const UNEVENNESS = 100;
/** No looser line is considered if it could take another bar. */
const LOOSEST = 2.2;
/** Players find their place more easily when a section starts a line. */
const IN_MID_SECTION = 0.8;
/** Labels that reach past the line's end are pushed back over the wrong measure. For each staff space, and at most. */
const OVERHANG = 3;
const WORST_OVERHANG = 30;

function startsSection(measure: Measure | undefined, previous: Measure): boolean {
  if (!measure) return true;
  const { rehearsalMark, tempoHeading, repeatStart } = measure;
  return !!(
    rehearsalMark ||
    tempoHeading ||
    repeatStart ||
    previous.repeatEnd ||
    (previous.barline ?? 'single') !== 'single'
  );
}

/** The lines that can start at the bar `start`. There is always one, although a single bar may be too wide. */
export function lineChoices(
  measures: readonly Measure[],
  bars: readonly Bar[],
  start: number,
  room: number,
): LineCandidate[] {
  const choices: LineCandidate[] = [];
  let least = bars[start]!.toOpen;
  let natural = least;
  const labelled: { from: number; width: number }[] = [];
  let longest: LineCandidate = { end: start + 1, cost: 0 };
  for (let end = start + 1; end <= bars.length && least <= room; end++) {
    const bar = bars[end - 1]!;
    const next = measures[bar.end];
    if (bar.labels > 0) labelled.push({ from: natural, width: Math.min(bar.labels, room / 2) });
    least += bar.least;
    natural += bar.natural;
    if (least + bar.toClose <= room) {
      const looseness = room / (natural + bar.toClose);
      const place = startsSection(next, measures[bar.end - 1]!) ? 0 : IN_MID_SECTION;
      const reach = labelled.reduce(
        (most, { from, width }) => Math.max(most, from * looseness + width),
        room,
      );
      const pushedBack = Math.min(OVERHANG * (reach - room), WORST_OVERHANG);
      longest = { end, cost: UNEVENNESS * Math.log(looseness) ** 2 + place + pushedBack };
      if (looseness <= LOOSEST) choices.push(longest);
    }
    if (next?.breakBefore) break;
  }
  return choices.length > 0 ? choices : [longest];
}

/** The first bar of each line, and then the number of bars. `choices` has those of each bar. */
export function cheapestLines(choices: readonly (readonly LineCandidate[])[]): number[] {
  const costToEnd = new Float64Array(choices.length + 1);
  const bestEnd = new Int32Array(choices.length);
  for (let start = choices.length - 1; start >= 0; start--) {
    costToEnd[start] = Infinity;
    for (const { end, cost } of choices[start]!) {
      if (cost + costToEnd[end]! >= costToEnd[start]!) continue;
      costToEnd[start] = cost + costToEnd[end]!;
      bestEnd[start] = end;
    }
  }
  const breaks = [0];
  while (breaks.at(-1)! < choices.length) breaks.push(bestEnd[breaks.at(-1)!]!);
  return breaks;
}
