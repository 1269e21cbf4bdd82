// <multiple-rest>. A reader hides the measures that it covers in every part, so all the parts must rest.
import { continuesRest, type Measure } from '../../model';
import type { Part } from '../ensemble';

function restsOn({ music }: Part, index: number): boolean {
  const [before, after] = [music.get(index - 1), music.get(index)];
  const own = before ?? after;
  if (!own) return true;
  const absent: Measure = { settings: own.settings, items: [] };
  return continuesRest([before ?? absent, after ?? absent], 1, 'finished');
}

/** For each measure, how many are drawn as one from it on. That is 0 for those that an earlier one covers. */
export function restCountsOf(measures: readonly Measure[], parts: readonly Part[]): number[] {
  const counts = measures.map(() => 0);
  let first = 0;
  for (let index = 0; index < measures.length; index++) {
    if (!continuesRest(measures, index, 'finished') || !parts.every((part) => restsOn(part, index)))
      first = index;
    counts[first]!++;
  }
  return counts;
}
