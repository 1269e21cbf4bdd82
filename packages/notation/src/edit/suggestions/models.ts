// Which measures the one at the caret may be a copy of, likeliest first.
import {
  isFull,
  measureTicks,
  spannerEndsIn,
  type Marked,
  type Measure,
  type PlacedEvent,
  type PlaceInMeasure,
} from '../../model';
import { measureAt } from '../cursor';
import { repeatedMarks, type Model } from './continuation';
import { ownFigure, sharedEndings } from './guesses';
import type { MusicMemory } from './memory';
import { outlineOf, stepsOnto } from './outline';

type Measures = readonly Measure[];

/** How many measures before a model are compared with those before the caret. */
const LONGEST_RUN = 4;

/** How many of the measures before `model` came again before `measure`, moved by `steps`. */
function runBefore(measures: Measures, measure: number, model: number, steps: number): number {
  let run = 0;
  for (; run < Math.min(LONGEST_RUN, model); run++) {
    const [then, now] = [outlineOf(measures[model - run - 1]!), outlineOf(measures[measure - run - 1]!)];
    const keys = steps === 0 ? 'pitchKeys' : 'shapeKeys';
    const moved = now.firstStep === undefined ? steps : now.firstStep - then.firstStep!;
    if (now[keys].at(-1) !== then[keys].at(-1) || moved !== steps) break;
  }
  return run;
}

/** Whether a slur of the measure runs on to the event from before it. */
function isSlurredInto(measure: Measure, next: PlacedEvent | undefined): boolean {
  const isAhead = ({ item, member = 0 }: PlaceInMeasure): boolean =>
    next !== undefined && (item - next.item || member - (next.member ?? 0)) >= 0;
  const ends = spannerEndsIn(measure).filter(({ end }) => end.kind === 'slur');
  const ahead = ends.find(({ place }) => isAhead(place));
  return ahead ? ahead.end.edge === 'stop' : ends.at(-1)?.end.edge === 'start';
}

const attackOf = ({ event }: PlacedEvent): string =>
  repeatedMarks((event as Marked).marks)
    .map(({ kind }) => kind)
    .join();

function recalled(memory: MusicMemory, measures: Measures, measure: number): Set<number> {
  const [typed, previous] = [measure, measure - 1].map((index) => outlineOf(measureAt(measures, index)));
  return new Set([
    ...memory.latest(previous!.pitchKeys.at(-1)).map((index) => index + 1),
    ...memory.latest(typed!.pitchKeys.at(-1)),
    ...memory.latest(typed!.shapeKeys.at(-1)),
    measure - 1,
  ]);
}

const byRank = (a: readonly number[], b: readonly number[]): number =>
  a.map((own, index) => b[index]! - own).find((difference) => difference !== 0) ?? 0;

/**
 * At a barline they are what followed the previous measure, and then that measure. Later they are those that began the
 * same way. The latest wins, unless another is marked more alike, was led up to alike, or needs no moving.
 * Two weaker guesses follow them.
 */
export function modelsFor(
  memory: MusicMemory,
  measures: Measures,
  measure: number,
  slurred: boolean,
): Model[] {
  const current = measureAt(measures, measure);
  const typed = outlineOf(current);
  const count = typed.events.length;
  const weighed = [...(measure > 0 ? recalled(memory, measures, measure) : [])].flatMap((index) => {
    const candidate = measures[index];
    if (!candidate || index >= measure || !isFull(candidate)) return [];
    const outline = outlineOf(candidate);
    const steps = stepsOnto(outline, typed);
    if (steps === undefined || measureTicks(candidate) !== measureTicks(current)) return [];
    const run = runBefore(measures, measure, index, steps);
    const sameSlur = !slurred || isSlurredInto(candidate, outline.events[count]);
    const sameAttack = typed.events.every((own, at) => attackOf(own) === attackOf(outline.events[at]!));
    const samePitch = outline.pitchKeys[count - 1] === typed.pitchKeys[count - 1];
    const rank = [sameAttack, sameSlur, run, samePitch, index];
    return [{ model: { measure: candidate, before: measures[index - 1], steps }, rank: rank.map(Number) }];
  });
  const models = weighed.sort((a, b) => byRank(a.rank, b.rank)).map(({ model }) => model);
  return [...models, ...sharedEndings(memory, measures, current), ...ownFigure(current)];
}
