// Drafts: one record for each time a score is opened and edited, made of a line of JSON and then the .musil text.
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Cursor } from '@shafu/notation/model';
import { z } from 'zod';
import { privateStore } from '.';
import { newUuid } from './identity';
import { claimedDrafts } from './instances';
import type { Work } from './scoreFiles';

export interface Draft extends Work {
  readonly id: string;
  readonly cursor?: Cursor;
  /** The editor's keys, as it gave them. */
  readonly entry?: unknown;
  readonly savedAt: string;
}

/** What is left of a draft that is damaged, or from a later version. */
export interface UnreadableDraft {
  readonly id: string;
  readonly file?: undefined;
  readonly title?: string;
  readonly text: string;
}

/** Raise it only for a record that earlier releases would misread. Every lower version is still read. */
const FORMAT_VERSION = 1;
const ID_PREFIX = 'draft-';
const POINTER_KEY = 'draft-pointer';

const index = z.int().nonnegative();
const headerSchema = z.object({
  version: z.int().max(FORMAT_VERSION),
  file: z.object({ name: z.string(), hash: z.string() }),
  title: z.string(),
  unsaved: z.boolean(),
  cursor: z
    .object({
      measure: index,
      item: index,
      member: index.optional(),
      grace: z.int().optional(),
      selected: z.boolean(),
    })
    .optional()
    .catch(undefined),
  entry: z.unknown().optional(),
  savedAt: z.string(),
});

/** Drafts that storage would not take. They last as long as the app runs. */
const inMemory = new Map<string, Draft>();
let pointedAt: string | null = null;

export const newDraftId = (): string => ID_PREFIX + newUuid();

export async function writeDraft(draft: Draft): Promise<void> {
  const { id, text, ...header } = draft;
  inMemory.set(id, draft);
  await privateStore.write(id, `${JSON.stringify({ version: FORMAT_VERSION, ...header })}\n${text}`);
  if (inMemory.get(id) === draft) inMemory.delete(id);
  if (pointedAt === id) return;
  pointedAt = id;
  // The pointer only puts this draft first. Drafts are found without it.
  AsyncStorage.setItem(POINTER_KEY, id).catch(() => {});
}

export const hasUnstoredDraft = (): boolean => inMemory.size > 0;

/** Tries again to store the drafts that are only in memory. Those that fail again stay there. */
export async function storeUnstoredDrafts(): Promise<void> {
  await Promise.allSettled([...inMemory.values()].map(writeDraft));
}

/** Never fails: a draft that stays behind is found to be saved already. */
export async function removeDraft(id: string): Promise<void> {
  inMemory.delete(id);
  await privateStore.remove(id).catch(() => {});
}

function parseHeader(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    return undefined;
  }
}

async function readDraft(id: string): Promise<Draft | UnreadableDraft | null> {
  const record = await privateStore.read(id).catch(() => null);
  if (!record) return null;
  const textStart = record.indexOf('\n') + 1;
  const header = parseHeader(record.slice(0, textStart));
  const text = record.slice(record.startsWith('<', textStart) ? textStart : 0);
  const { data } = headerSchema.safeParse(header);
  if (!data) return { id, text, ...headerSchema.pick({ title: true }).safeParse(header).data };
  const { version: _, ...fields } = data;
  return { ...fields, id, text };
}

/** The drafts that no editor has open, the one last worked on first. */
export async function abandonedDrafts(openId: string | undefined): Promise<(Draft | UnreadableDraft)[]> {
  const stored = (await privateStore.keys()).filter((key) => key.startsWith(ID_PREFIX));
  const inUse = [openId, ...(await claimedDrafts())];
  const pointer = await AsyncStorage.getItem(POINTER_KEY).catch(() => null);
  const ids = [...new Set([...inMemory.keys(), ...stored])].filter((id) => !inUse.includes(id));
  const drafts = await Promise.all(ids.map((id) => inMemory.get(id) ?? readDraft(id)));
  const timeOf = (draft: Draft | UnreadableDraft): string => (draft.file ? draft.savedAt : '');
  return drafts
    .filter((draft) => draft !== null)
    .sort(
      (a, b) => Number(b.id === pointer) - Number(a.id === pointer) || timeOf(b).localeCompare(timeOf(a)),
    );
}
