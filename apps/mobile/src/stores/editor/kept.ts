// What a draft keeps of the editor, so that resuming it carries on with the same keys lit.
import { carrierWithId, removeUntouchedTuplet, isTupletOffered, type EditState } from '@shafu/notation/edit';
import { carrierAt, DURATION_BASES, MARK_KINDS, SPANNER_KINDS, type Mark } from '@shafu/notation/model';
import { z } from 'zod';
import { editState } from './document';
import { changeEntry, useEntryStore } from './entry';
import { useMarksStore } from './marksPending';

const baseSchema = z.enum(DURATION_BASES);
const indexSchema = z.int().nonnegative();

/** Ids do not outlast a launch, so a line's first note is kept by its position. */
const openLineSchema = z.object({
  line: z.enum(SPANNER_KINDS),
  placement: z.enum(['above', 'below']).optional(),
  moment: indexSchema.optional(),
  at: z.object({
    measure: indexSchema,
    item: indexSchema,
    member: indexSchema.optional(),
    grace: z.int().optional(),
  }),
});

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
    .refine(({ count, value }) => isTupletOffered(count, value))
    .optional()
    .catch(undefined),
  locked: z
    .array(
      z.object({ kind: z.enum(MARK_KINDS).exclude(['tremolo', 'dynamic', 'words', 'clef', 'shelvedClef']) }),
    )
    .catch([]),
  open: z.array(openLineSchema).catch([]),
});

export type KeptEntry = z.infer<typeof keptSchema>;

export function keptEntry(): KeptEntry {
  const { base, lockedAccidental, tupletRun } = useEntryStore.getState();
  const { locked, open } = useMarksStore.getState();
  const state = keptState();
  return keptSchema.parse({
    base,
    lockedAccidental,
    tupletRun: tupletRun && { ...tupletRun, begun: true },
    locked,
    open: open.map((line) => ({ ...line, at: state && carrierWithId(state, line.from) })),
  });
}

/** Call once the draft's score is loaded. */
export function restoreEntry(stored: unknown): void {
  const { data } = keptSchema.safeParse(stored);
  if (!data) return;
  const { locked, open, ...entry } = data;
  const measures = editState()?.score.measures ?? [];
  changeEntry(entry);
  useMarksStore.setState({
    locked: locked as Mark[],
    open: open.flatMap(({ at, ...line }) => {
      const first = carrierAt(measures, at);
      return first ? { ...line, from: first.id } : [];
    }),
  });
}

export function onKeptEntryChange(listener: () => void): void {
  useEntryStore.subscribe((entry, before) => {
    if ((['base', 'lockedAccidental', 'tupletRun'] as const).some((name) => entry[name] !== before[name]))
      listener();
  });
  useMarksStore.subscribe(({ locked, open }, before) => {
    if (locked !== before.locked || open !== before.open) listener();
  });
}

/** The score and cursor to save: without the group that a run has opened, if nothing is in it. */
export function keptState(): EditState | null {
  const state = editState();
  return state && useEntryStore.getState().tupletRun ? removeUntouchedTuplet(state) : state;
}
