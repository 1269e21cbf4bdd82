// Launch, and what happens as the app comes and goes.
import { AppState, type AppStateStatus } from 'react-native';
import { hasUnstoredDraft, storeUnstoredDrafts } from '../../platform/storage/drafts';
import { warnBeforeClosing } from '../../platform/storage/instances';
import { openWaitingFiles, watchIncomingFiles } from '../incoming';
import { refreshLibrary } from '../library/listing';
import { keepOffline, watchStorage } from '../website';
import { refreshResumableDraft } from './recovery';
import { flushDraft, saveOpenScore } from './saving';
import { useSessionStore } from './state';

/** Other apps and tabs can change the files while this one is away. */
const readFiles = (): Promise<unknown> => Promise.all([refreshLibrary(), refreshResumableDraft()]);

function onAppStateChange(state: AppStateStatus): void {
  if (state === 'active') {
    void readFiles();
    void openWaitingFiles();
    keepOffline();
    return;
  }
  void storeUnstoredDrafts();
  // The draft outlives this save. Only leaving the editor removes it, so a kill from here still offers to resume.
  void flushDraft();
  if (state === 'background') void saveOpenScore();
}

let started = false;

export async function startApp(): Promise<void> {
  if (!started) {
    started = true;
    watchIncomingFiles();
    watchStorage();
    AppState.addEventListener('change', onAppStateChange);
    warnBeforeClosing(() => useSessionStore.getState().saveFailed || hasUnstoredDraft());
  }
  await readFiles();
  keepOffline();
}
