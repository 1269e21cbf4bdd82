// Repeated passages: where each repeat sign goes back to, and which passes play each ending.
import { sameEnding, type Measure } from '../model';

/** The measures from where a repeat starts to its sign, and the endings that run on from there. */
export interface Passage {
  readonly first: number;
  readonly last: number;
  /** 0 if it has no endings. */
  readonly highestEnding: number;
  readonly lastPass: number;
}

export function playsOnPass({ ending }: Measure, pass: number): boolean {
  return ending?.includes(pass) ?? true;
}

function continuesEndings(previous: Measure, measure: Measure | undefined): boolean {
  if (!previous.ending || !measure?.ending || measure.repeatStart) return false;
  return !measure.ending.includes(1) || (sameEnding(previous, measure) && !previous.repeatEnd);
}

/** Under an ending, a sign goes back as often as the endings need, whatever its own count says. */
export function goesBack(measure: Measure, pass: number, highestEnding: number): boolean {
  const { repeatEnd, ending } = measure;
  return !!repeatEnd && playsOnPass(measure, pass) && pass < Math.max(repeatEnd, ending ? highestEnding : 0);
}

function passageOf(measures: readonly Measure[], first: number, last: number): Passage {
  const own = measures.slice(first, last + 1);
  const highestEnding = own.reduce((highest, { ending }) => Math.max(highest, ending?.at(-1) ?? 0), 0);
  let lastPass = 1;
  while (own.some((measure) => goesBack(measure, lastPass, highestEnding))) lastPass++;
  return { first, last, highestEnding, lastPass };
}

/** The passage of each measure that is in one. With no start sign, it starts after the passage before. */
export function passagesByMeasure(measures: readonly Measure[]): (Passage | undefined)[] {
  const passages = new Array<Passage | undefined>(measures.length).fill(undefined);
  let first = 0;
  for (let last = 0; last < measures.length; last++) {
    if (measures[last]!.repeatStart) first = last;
    if (!measures[last]!.repeatEnd) continue;
    while (continuesEndings(measures[last]!, measures[last + 1])) last++;
    passages.fill(passageOf(measures, first, last), first, last + 1);
    first = last + 1;
  }
  return passages;
}
