// The web build as an installed app: whether it works offline, has an update, and may lose its storage.
import { create } from 'zustand';
import { hasUnstoredDraft, storeUnstoredDrafts } from '../platform/storage/drafts';
import { website } from '../platform/website';
import type { OfflineState } from '../platform/website/contract';
import { websiteText } from '../strings/website';
import { showToast } from './dialogs';
import { inOrder } from './fileTasks';
import { useLibraryStore } from './library/listing';
import { openSession } from './session/state';

interface WebsiteState {
  /** Null on a phone. */
  readonly offline: OfflineState | null;
  readonly hasUpdate: boolean;
  /** The browser may delete the scores by itself. */
  readonly storageAtRisk: boolean;
}

export const useWebsiteStore = create<WebsiteState>(() => ({
  offline: website && 'preparing',
  hasUpdate: false,
  storageAtRisk: false,
}));

export function keepOffline(): void {
  void website?.keepOffline({
    state: (offline) => useWebsiteStore.setState({ offline }),
    update: () => useWebsiteStore.setState({ hasUpdate: true }),
  });
}

/** Asks once a launch, and only when there is a score to lose. */
export function watchStorage(): void {
  const stop = useLibraryStore.subscribe(({ entries }) => {
    if (entries.length === 0) return;
    stop();
    if (!website) return;
    const note = (kept: boolean): void => useWebsiteStore.setState({ storageAtRisk: !kept });
    note(website.wasStorageKept());
    // Without an answer, the last one stands.
    website.askToKeepStorage().then(note, () => {});
  });
}

/** Waits for every write, and never restarts over work that is only in memory. */
export function takeUpdate(): Promise<void> {
  return inOrder(async () => {
    await storeUnstoredDrafts();
    if (hasUnstoredDraft() || openSession())
      return showToast('warning', websiteText.updateWaits, websiteText.updateWaitsDetail);
    await website?.restartUpdated();
  });
}
