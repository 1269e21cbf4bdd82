// A row of the Library, and the index that keeps the rows between launches.
import { shownTitle } from '@shafu/notation/model';
import { z } from 'zod';

const listed = {
  /** The file's name, which identifies the row. */
  name: z.string(),
  stamp: z.string(),
  /** For an unreadable file, its name without the extension. */
  title: z.string().transform(shownTitle),
  /** When it was last edited or brought in, as an ISO time in UTC. */
  modifiedAt: z.string(),
};

const entrySchema = z.discriminatedUnion('readable', [
  z.object({
    ...listed,
    readable: z.literal(true),
    partName: z.string().optional(),
    instrumentId: z.string(),
    measureCount: z.number(),
  }),
  z.object({ ...listed, readable: z.literal(false) }),
]);

export type LibraryEntry = Readonly<z.infer<typeof entrySchema>>;

export const INDEX_KEY = 'library-index-1';

export const encodeIndex = (entries: readonly LibraryEntry[]): string => JSON.stringify(entries);

/** A missing or damaged index is an empty one. */
export function decodeIndex(text: string | null): LibraryEntry[] {
  try {
    return z.array(entrySchema).parse(JSON.parse(text ?? ''));
  } catch {
    return [];
  }
}
