// The order in which measures are played. Playback and MIDI both follow it.
import { Refusal, type Measure } from '../model';
import { PERFORM_TEXT } from '../strings/perform';
import { jumpTargets } from './jumps';
import { goesBack, passagesByMeasure, playsOnPass } from './repeats';

/** Above the longest score repeated 16 times. Only a file with hundreds of jumps gets here. */
const MAX_PLAYED_MEASURES = 200_000;

/** Measure indices. It always ends: a passage has a fixed number of passes, and each jump back is taken once. */
export function playingOrder(measures: readonly Measure[]): number[] {
  const passages = passagesByMeasure(measures);
  const targets = jumpTargets(measures);
  const order: number[] = [];
  let pass = 1;
  let afterJump = false;

  for (let index = 0; index < measures.length;) {
    const measure = measures[index]!;
    const passage = passages[index];
    let next = index + 1;

    if (!passage || playsOnPass(measure, afterJump ? passage.lastPass : pass)) {
      if (order.push(index) > MAX_PLAYED_MEASURES)
        throw new Refusal(PERFORM_TEXT.tooManyPlayed(MAX_PLAYED_MEASURES));
      if (passage && !afterJump && goesBack(measure, pass, passage.highestEnding)) {
        pass++;
        index = passage.first;
        continue;
      }
      if (afterJump && measure.navigation === 'fine') break;
      const target = targets.get(index);
      const toCoda = measure.navigation === 'coda';
      if (target !== undefined && (afterJump || !toCoda)) {
        if (!toCoda) targets.delete(index);
        afterJump = !toCoda;
        pass = 1;
        next = target;
      }
    }
    if (index === passage?.last) pass = 1;
    index = next;
  }
  return order;
}
