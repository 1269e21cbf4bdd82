// Which earlier measures the one at the caret may be a copy of, likeliest first.
import { isFull, measureTicks, type Marked, type Measure, type PlacedEvent } from '../../model';
import { measureAt } from '../cursor';
import { repeatedMarks } from './continuation';
import type { MusicMemory } from './memory';
import { outlineOf, stepsOnto } from './outline';

type Measures = readonly Measure[];

export interface Model {
  readonly measure: number;
  /** The staff steps that its notes are moved by. */
  readonly steps: number;
}

/** How many measures with one opening are weighed, and how many before each are compared. */
const MOST_RECALLED = 16;
const LONGEST_RUN = 4;

/** How many of the measures before `model` came again before `measure`, moved alike. */
function runBefore(measures: Measures, measure: number, { measure: model, steps }: Model): number {
  let run = 0;
  for (; run < Math.min(LONGEST_RUN, model); run++) {
    const [then, now] = [outlineOf(measures[model - run - 1]!), outlineOf(measures[measure - run - 1]!)];
    const keys = steps === 0 ? 'pitchKeys' : 'shapeKeys';
    const moved = now.firstStep === undefined ? steps : now.firstStep - then.firstStep!;
    if (now[keys].at(-1) !== then[keys].at(-1) || moved !== steps) break;
  }
  return run;
}

const attackOf = ({ event }: PlacedEvent): string =>
  repeatedMarks((event as Marked).marks)
    .map(({ kind }) => kind)
    .join();

/**
 * At a barline they are what followed the previous measure, and then that measure. Later they are those that began the
 * same way. The latest wins, unless another is marked more alike, was led up to alike, or needs no moving.
 */
export function modelsFor(memory: MusicMemory, measures: Measures, measure: number): Model[] {
  const current = measureAt(measures, measure);
  const typed = outlineOf(current);
  const count = typed.events.length;
  const previous = measures[measure - 1];
  if (!previous) return [];
  const followers = memory
    .latest(outlineOf(previous).pitchKeys.at(-1), MOST_RECALLED)
    .map((index) => index + 1);
  const recalled = new Set([
    ...followers,
    ...memory.latest(typed.pitchKeys.at(-1), MOST_RECALLED),
    ...memory.latest(typed.shapeKeys.at(-1), MOST_RECALLED),
    measure - 1,
  ]);

  const weighed = [...recalled].flatMap((index) => {
    const candidate = measures[index];
    if (!candidate || index >= measure || !isFull(candidate)) return [];
    const outline = outlineOf(candidate);
    const steps = measureTicks(candidate) === measureTicks(current) ? stepsOnto(outline, typed) : undefined;
    if (steps === undefined) return [];
    const model = { measure: index, steps };
    const samePitch = Number(outline.pitchKeys[count - 1] === typed.pitchKeys[count - 1]);
    const sameAttack = Number(
      typed.events.every((own, at) => attackOf(own) === attackOf(outline.events[at]!)),
    );
    const run = runBefore(measures, measure, model);
    return [{ model, rank: [sameAttack, run, samePitch, index] }];
  });
  const order = (a: number[], b: number[]): number =>
    a.map((own, index) => b[index]! - own).find((difference) => difference !== 0) ?? 0;
  return weighed.sort((a, b) => order(a.rank, b.rank)).map(({ model }) => model);
}
