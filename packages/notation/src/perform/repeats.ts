// Repeated passages: where each repeat sign goes back to, and which passes play each ending.
import type { Measure } from '../model';

/** The measures from where a repeat starts to its sign, and the endings that run on from there. */
export interface Passage {
  readonly first: number;
  readonly last: number;
  /** How many times it is begun. */
  readonly passes: number;
}

export function playsOnPass({ ending }: Measure, pass: number): boolean {
  return ending?.includes(pass) ?? true;
}

export function sameEnding(a: Measure | undefined, b: Measure | undefined): boolean {
  return a?.ending?.join() === b?.ending?.join();
}

function continuesEndings(previous: Measure, measure: Measure | undefined): boolean {
  if (!previous.ending || !measure?.ending || measure.repeatStart) return false;
  return !measure.ending.includes(1) || (sameEnding(previous, measure) && !previous.repeatEnd);
}

/** Under an ending, a sign goes back as often as the endings need, whatever its own count says. */
function countPasses(passage: readonly Measure[]): number {
  const highestEnding = passage.reduce((highest, { ending }) => Math.max(highest, ending?.at(-1) ?? 0), 0);
  const signs = passage.filter(({ repeatEnd }) => repeatEnd);
  const goesBack = (sign: Measure, pass: number): boolean =>
    playsOnPass(sign, pass) && pass < Math.max(sign.repeatEnd!, sign.ending ? highestEnding : 0);
  let passes = 1;
  while (signs.some((sign) => goesBack(sign, passes))) passes++;
  return passes;
}

/** The passage of each measure that is in one. With no start sign, it starts after the passage before. */
export function passagesByMeasure(measures: readonly Measure[]): (Passage | undefined)[] {
  const passages = new Array<Passage | undefined>(measures.length).fill(undefined);
  let first = 0;
  for (let last = 0; last < measures.length; last++) {
    if (measures[last]!.repeatStart) first = last;
    if (!measures[last]!.repeatEnd) continue;
    while (continuesEndings(measures[last]!, measures[last + 1])) last++;
    passages.fill({ first, last, passes: countPasses(measures.slice(first, last + 1)) }, first, last + 1);
    first = last + 1;
  }
  return passages;
}
