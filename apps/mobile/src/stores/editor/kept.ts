// What a draft keeps of the editor, so that resuming it carries on with the same keys lit.
import { removeUntouchedTuplet, tupletCountsFor, type EditState } from '@shafu/notation/edit';
import { DURATION_BASES } from '@shafu/notation/model';
import { z } from 'zod';
import { editState } from './document';
import { changeEntry, useEntryStore } from './entry';

const baseSchema = z.enum(DURATION_BASES);

/** A value that is missing or damaged takes its default, and leaves the others as they are. */
const keptSchema = z.object({
  base: baseSchema.catch('quarter'),
  lockedAccidental: z.literal([-2, -1, 0, 1, 2]).optional().catch(undefined),
  tupletRun: z
    .object({
      count: z.number(),
      value: z.object({ base: baseSchema, dots: z.literal([0, 1, 2]) }),
      begun: z.boolean(),
    })
    .refine(({ count, value }) => tupletCountsFor(value).includes(count))
    .optional()
    .catch(undefined),
});

export type KeptEntry = z.infer<typeof keptSchema>;

export function keptEntry(): KeptEntry {
  const { base, lockedAccidental, tupletRun } = useEntryStore.getState();
  return { base, lockedAccidental, tupletRun: tupletRun && { ...tupletRun, begun: true } };
}

/** Call once the draft's score is loaded. */
export function restoreEntry(stored: unknown): void {
  const { data } = keptSchema.safeParse(stored);
  if (data) changeEntry(data);
}

export function onKeptEntryChange(listener: () => void): void {
  useEntryStore.subscribe((entry, before) => {
    if (keptSchema.keyof().options.some((name) => entry[name] !== before[name])) listener();
  });
}

/** The score and cursor to save: without the group that a run has opened, if nothing is in it. */
export function keptState(): EditState | null {
  const state = editState();
  return state && useEntryStore.getState().tupletRun ? removeUntouchedTuplet(state) : state;
}
