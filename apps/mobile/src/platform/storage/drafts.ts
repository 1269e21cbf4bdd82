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
  readonly cursor: Cursor;
  readonly savedAt: string;
}

const FORMAT_VERSION = 1;
const ID_PREFIX = 'draft-';
const POINTER_KEY = 'draft-pointer';

const index = z.int().nonnegative();
const headerSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  file: z.object({ name: z.string(), hash: z.string() }),
  title: z.string(),
  unsaved: z.boolean(),
  cursor: z.object({ measure: index, item: index, member: index.optional(), selected: z.boolean() }),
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

/** A record that is damaged, or from a later version, is left alone. */
async function readDraft(id: string): Promise<Draft | null> {
  try {
    const record = (await privateStore.read(id)) ?? '';
    const headerEnd = record.indexOf('\n');
    const { version: _, ...header } = headerSchema.parse(JSON.parse(record.slice(0, headerEnd)));
    return { ...header, id, text: record.slice(headerEnd + 1) };
  } catch {
    return null;
  }
}

/** The drafts that no editor has open, the one last worked on first. */
export async function abandonedDrafts(openId: string | undefined): Promise<Draft[]> {
  const stored = (await privateStore.keys()).filter((key) => key.startsWith(ID_PREFIX));
  const inUse = [openId, ...(await claimedDrafts())];
  const pointer = await AsyncStorage.getItem(POINTER_KEY).catch(() => null);
  const ids = [...new Set([...inMemory.keys(), ...stored])].filter((id) => !inUse.includes(id));
  const drafts = await Promise.all(ids.map((id) => inMemory.get(id) ?? readDraft(id)));
  return drafts
    .filter((draft) => draft !== null)
    .sort(
      (a, b) => Number(b.id === pointer) - Number(a.id === pointer) || b.savedAt.localeCompare(a.savedAt),
    );
}
