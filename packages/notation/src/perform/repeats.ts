// Repeated passages: where each repeat sign goes back to, and which passes play each ending.
import { sameEnding, type Measure } from '../model';

/** The measures from where a repeat starts to its sign, and the endings that run on from there. */
export interface Passage {
  readonly first: number;
  readonly last: number;
  /** Its measures, without the bracket of an ending that closes the passage before. */
  readonly measures: readonly Pick<Measure, 'ending' | 'repeatEnd'>[];
  /** 0 if it has no endings. */
  readonly highestEnding: number;
  readonly lastPass: number;
}

export function isPlayedOnPass({ first, measures }: Passage, index: number, pass: number): boolean {
  return measures[index - first]!.ending?.includes(pass) ?? true;
}

/** Under an ending, a sign goes back as often as the endings need, whatever its own count says. */
export function goesBack(passage: Passage, index: number, pass: number): boolean {
  const { repeatEnd, ending } = passage.measures[index - passage.first]!;
  if (!repeatEnd || !isPlayedOnPass(passage, index, pass)) return false;
  return pass < Math.max(repeatEnd, ending ? passage.highestEnding : 0);
}

const sharesBracket = (previous: Measure, measure: Measure | undefined): boolean =>
  sameEnding(previous, measure) && !previous.repeatEnd;

function continuesEndings(previous: Measure, measure: Measure | undefined): boolean {
  if (!previous.ending || !measure?.ending) return false;
  return !measure.ending.includes(1) || (sharesBracket(previous, measure) && !measure.repeatStart);
}

function passageOf(first: number, measures: Passage['measures'], closingEnding: number): Passage {
  const highestEnding = measures.reduce(
    (highest, { ending }) => Math.max(highest, ending?.at(-1) ?? 0),
    closingEnding,
  );
  const passage = { first, last: first + measures.length - 1, measures, highestEnding, lastPass: 1 };
  while (measures.some((_, offset) => goesBack(passage, first + offset, passage.lastPass)))
    passage.lastPass++;
  return passage;
}

/**
 * The passage of each measure that is in one. With no start sign, it starts after the passage before. A last
 * ending that starts the next repeat counts among the endings of one passage, and is the body of the next.
 */
export function passagesByMeasure(measures: readonly Measure[]): (Passage | undefined)[] {
  const passages = new Array<Passage | undefined>(measures.length).fill(undefined);
  let first = 0;
  let handedOver = -1;
  for (let last = 0; last < measures.length; last++) {
    if (measures[last]!.repeatStart) first = last;
    if (!measures[last]!.repeatEnd) continue;
    const runsOn = (): boolean => continuesEndings(measures[last]!, measures[last + 1]);
    while (runsOn() && !measures[last + 1]!.repeatStart) last++;
    const own = measures
      .slice(first, last + 1)
      .map((measure, offset) => (first + offset > handedOver ? measure : { repeatEnd: measure.repeatEnd }));
    const closingEnding = runsOn() ? measures[last + 1]!.ending!.at(-1)! : 0;
    passages.fill(passageOf(first, own, closingEnding), first, last + 1);
    first = last + 1;
    if (closingEnding === 0) continue;
    for (handedOver = first; sharesBracket(measures[handedOver]!, measures[handedOver + 1]);) handedOver++;
  }
  return passages;
}
