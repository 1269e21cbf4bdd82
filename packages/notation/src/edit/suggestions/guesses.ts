// Models for a measure that no earlier one began like.
import { filledTicks, lastEventOf, measureTicks, type Measure } from '../../model';
import type { Model } from './continuation';
import type { MusicMemory } from './memory';
import { outlineOf, pitchOf } from './outline';

/** The measure so far, ending as those do that have its last note on the same beat. The latest first. */
export function sharedEndings(memory: MusicMemory, measures: readonly Measure[], current: Measure): Model[] {
  const { events, beatKeys } = outlineOf(current);
  if (events.at(-1)?.event !== lastEventOf(current.items.at(-1))) return [];
  return memory
    .latest(beatKeys.at(-1))
    .reverse()
    .flatMap((index) => {
      const outline = outlineOf(measures[index]!);
      const shared = outline.events[outline.beatKeys.indexOf(beatKeys.at(-1)!)];
      if (!shared) return [];
      const measure = {
        ...current,
        items: [...current.items, ...measures[index]!.items.slice(shared.item + 1)],
      };
      const addsNotes = outline.events.some((own) => own.item > shared.item && pitchOf(own));
      return addsNotes && filledTicks(measure) === measureTicks(current)
        ? [{ measure, before: undefined, steps: 0 }]
        : [];
    });
}

/** The notes so far, over and over, if there are several and they divide the measure evenly. */
export function ownFigure(current: Measure): Model[] {
  const { events, firstStep } = outlineOf(current);
  const times = measureTicks(current) / filledTicks(current);
  const isClosed = events.at(-1)?.event === lastEventOf(current.items.at(-1));
  if (firstStep === undefined || !isClosed || !Number.isInteger(times) || events.length < 2) return [];
  const items = Array.from({ length: times }, () => current.items).flat();
  return [{ measure: { ...current, items }, before: undefined, steps: 0 }];
}
