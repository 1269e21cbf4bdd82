// The order in which measures are played. Playback and MIDI both follow it.
import { isJump, Refusal, type Jump, type Measure } from '../model';
import { PERFORM_TEXT } from '../strings/perform';
import { obeys, routesOf, type Route } from './jumps';
import { goesBack, isPlayedOnPass, passagesByMeasure, type Passage } from './repeats';

/** Above the longest score repeated 16 times. Only a file with hundreds of jumps gets here. */
const MAX_PLAYED_MEASURES = 200_000;

function comesAgain(passage: Passage, index: number, pass: number): boolean {
  for (let later = pass + 1; later <= passage.lastPass; later++) {
    if (isPlayedOnPass(passage, index, later)) return true;
  }
  return false;
}

export interface Journey {
  /** Measure indices. */
  readonly order: number[];
  /** The times through its measure, from 1, at which each sign is obeyed. */
  readonly obeyed: Map<Route, number[]>;
  /** Each Fine or To Coda that is passed after a jump, although a plain D.C. or D.S. would obey it. */
  readonly passedOver: Set<Route>;
  /** The measures whose repeat sign is taken again after a jump. */
  readonly repeatedAfterJump: Set<number>;
}

/** It always ends: a passage has a fixed number of passes, and each jump back is taken once. */
export function journeyThrough(measures: readonly Measure[], routes = routesOf(measures)): Journey {
  const passages = passagesByMeasure(measures);
  const journey: Journey = {
    order: [],
    obeyed: new Map(),
    passedOver: new Set(),
    repeatedAfterJump: new Set(),
  };
  const visits = new Uint32Array(measures.length);
  let pass = 1;
  /** In force until its Fine or To Coda. */
  let jump: Jump | undefined;

  /** Where repeats are taken again, a Fine or To Coda waits for the last time through. */
  function routeFrom(index: number, isLastTime: boolean): Route | undefined {
    return routes.get(index)?.find((route) => {
      if (isJump(route.sign)) return !journey.obeyed.has(route);
      if (jump && isLastTime && obeys(jump, route.sign)) return true;
      if (jump) journey.passedOver.add(route);
      return false;
    });
  }

  for (let index = 0; index < measures.length;) {
    const passage = passages[index];
    const takesRepeats = passage && (!jump || jump.repeats);
    let next = index + 1;

    if (!passage || isPlayedOnPass(passage, index, takesRepeats ? pass : passage.lastPass)) {
      if (journey.order.push(index) > MAX_PLAYED_MEASURES)
        throw new Refusal(PERFORM_TEXT.tooManyPlayed(MAX_PLAYED_MEASURES));
      visits[index]!++;
      if (takesRepeats && goesBack(passage, index, pass)) {
        if (jump) journey.repeatedAfterJump.add(index);
        pass++;
        index = passage.first;
        continue;
      }
      const route = routeFrom(index, !takesRepeats || !comesAgain(passage, index, pass));
      if (route) {
        journey.obeyed.set(route, [...(journey.obeyed.get(route) ?? []), visits[index]!]);
        jump = isJump(route.sign) ? route.sign : undefined;
        pass = 1;
        next = route.target;
      }
    }
    if (index === passage?.last) pass = 1;
    index = next;
  }
  return journey;
}

export function playingOrder(measures: readonly Measure[]): number[] {
  return journeyThrough(measures).order;
}
