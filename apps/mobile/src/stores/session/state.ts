// The score that is open in the editor, and how it stands to its file.
import type { Score } from '@shafu/notation/model';
import { create } from 'zustand';
import type { UnreadableDraft } from '../../platform/storage/drafts';
import type { FileVersion } from '../../platform/storage/scoreFiles';
import type { Identity } from './scores';

interface SessionState {
  readonly fileName: string | null;
  /** The editor's score differs from its file. */
  readonly unsaved: boolean;
  readonly saveFailed: boolean;
  /** The draft that the resume banner offers. */
  readonly draft: { readonly title: string; readonly savedAt: string } | null;
}

export const useSessionStore = create<SessionState>(() => ({
  fileName: null,
  unsaved: false,
  saveFailed: false,
  draft: null,
}));

/** Drafts that do not open. They are kept until the user deletes them. */
export const useUnreadableDraftStore = create<{ readonly drafts: readonly UnreadableDraft[] }>(() => ({
  drafts: [],
}));

export interface Session {
  readonly draftId: string;
  readonly releaseDraft: () => Promise<void>;
  /** Kept apart from the editor's score, as is `editedAt`, so that saving is never an edit or an undo step. */
  readonly identity: Identity;
  file: FileVersion;
  /** The title that the file is named after. */
  fileTitle: string;
  /** What the file holds, or null if the editor has never shown that. */
  savedScore: Score | null;
  /** Null until the first edit. Before it, neither a draft nor the file is written. */
  editedAt: number | null;
}

/** Changes with every edit, so it stays out of the store that screens watch. */
let session: Session | null = null;

export const openSession = (): Session | null => session;

export function setOpenSession(next: Session | null): void {
  session = next;
}
