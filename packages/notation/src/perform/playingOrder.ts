// The order in which measures are played. Playback and MIDI both follow it.
import { isJump, Refusal, type Jump, type Measure } from '../model';
import { PERFORM_TEXT } from '../strings/perform';
import { obeys, routesOf } from './jumps';
import { goesBack, isPlayedOnPass, passagesByMeasure, type Passage } from './repeats';

/** Above the longest score repeated 16 times. Only a file with hundreds of jumps gets here. */
const MAX_PLAYED_MEASURES = 200_000;

function comesAgain(passage: Passage, index: number, pass: number): boolean {
  for (let later = pass + 1; later <= passage.lastPass; later++) {
    if (isPlayedOnPass(passage, index, later)) return true;
  }
  return false;
}

/** Measure indices. It always ends: a passage has a fixed number of passes, and each jump back is taken once. */
export function playingOrder(measures: readonly Measure[]): number[] {
  const passages = passagesByMeasure(measures);
  const routes = routesOf(measures);
  const jumpedFrom = new Set<number>();
  const order: number[] = [];
  let pass = 1;
  /** In force until its Fine or To Coda. */
  let jump: Jump | undefined;

  for (let index = 0; index < measures.length;) {
    const passage = passages[index];
    const takesRepeats = passage && (!jump || jump.repeats);
    let next = index + 1;

    if (!passage || isPlayedOnPass(passage, index, takesRepeats ? pass : passage.lastPass)) {
      if (order.push(index) > MAX_PLAYED_MEASURES)
        throw new Refusal(PERFORM_TEXT.tooManyPlayed(MAX_PLAYED_MEASURES));
      if (takesRepeats && goesBack(passage, index, pass)) {
        pass++;
        index = passage.first;
        continue;
      }
      const route = routes
        .get(index)
        ?.find(({ sign }) =>
          isJump(sign)
            ? !jumpedFrom.has(index)
            : jump && obeys(jump, sign) && !(takesRepeats && comesAgain(passage, index, pass)),
        );
      if (route) {
        jump = isJump(route.sign) ? route.sign : undefined;
        if (jump) jumpedFrom.add(index);
        pass = 1;
        next = route.target;
      }
    }
    if (index === passage?.last) pass = 1;
    index = next;
  }
  return order;
}
