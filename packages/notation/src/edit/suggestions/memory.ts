// An index of the measures before the caret by how they begin, so that a look-up costs the same in any score.
import type { Measure } from '../../model';
import { outlineOf } from './outline';

const MOST_RECALLED = 32;
const MOST_POPPED = 200;

function keysOf(measure: Measure): number[] {
  const { pitchKeys, shapeKeys, beatKeys } = outlineOf(measure);
  return [...pitchKeys, ...shapeKeys, ...beatKeys];
}

/** A stack: copying pushes a measure at a time, and an edit further back pops as far as itself. */
export class MusicMemory {
  private readonly learnt: Measure[] = [];
  private readonly places = new Map<number, number[]>();

  /** Takes in the measures before `end`, but no more than `most` new ones. Tells whether it has them all. */
  learn(measures: readonly Measure[], end: number, most = Infinity): boolean {
    const { learnt, places } = this;
    const limit = Math.min(end, learnt.length);
    let kept = 0;
    while (kept < limit && learnt[kept] === measures[kept]) kept++;
    // Forgetting most of a long score a measure at a time would hold up a frame. Learning is spread over several.
    if (learnt.length - kept > Math.max(kept, MOST_POPPED)) {
      kept = learnt.length = 0;
      places.clear();
    }
    while (learnt.length > kept) {
      for (const key of keysOf(learnt.pop()!)) {
        const list = places.get(key)!;
        list.pop();
        if (list.length === 0) places.delete(key);
      }
    }
    for (let index = kept; index < Math.min(end, kept + most); index++) {
      learnt.push(measures[index]!);
      for (const key of keysOf(measures[index]!)) {
        if (!places.get(key)?.push(index)) places.set(key, [index]);
      }
    }
    return learnt.length === end;
  }

  /** The last few measures that have the key. */
  latest(key: number | undefined): number[] {
    return (key === undefined ? undefined : this.places.get(key)?.slice(-MOST_RECALLED)) ?? [];
  }
}
