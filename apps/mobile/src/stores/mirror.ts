// The folder in which Android users see their scores.
import { Platform } from 'react-native';
import { create } from 'zustand';
import { scoreStore } from '../platform/storage';
import {
  declineMirror,
  isMirrorDeclined,
  mirrorFolderName,
  pickMirrorFolder,
  updateMirror,
} from '../platform/storage/mirror';
import { common } from '../strings/common';
import { storageText } from '../strings/storage';
import { choose, showToast } from './dialogs';
import { coalesced, showFailure } from './fileTasks';

interface MirrorState {
  /** iOS shows the library in Files by itself, and a browser has no such folder. */
  readonly applies: boolean;
  readonly folderName: string | null;
  /** The user has neither picked a folder nor declined for good, so uninstalling would take every score. */
  readonly undecided: boolean;
}

export const useMirrorStore = create<MirrorState>(() => ({
  applies: Platform.OS === 'android',
  folderName: null,
  undecided: false,
}));

let failing = false;

/** A failure is reported once, and never fails the save that led here. */
export const refreshMirror = coalesced(async () => {
  if (!useMirrorStore.getState().applies) return;
  try {
    const folderName = await mirrorFolderName();
    useMirrorStore.setState({ folderName, undecided: !folderName && !(await isMirrorDeclined()) });
    if (folderName) await updateMirror(await scoreStore.list());
    failing = false;
  } catch {
    if (!failing) showToast('warning', storageText.cannotMirror, storageText.cannotMirrorDetail);
    failing = true;
  }
});

export async function chooseMirrorFolder(): Promise<void> {
  failing = false;
  try {
    if (await pickMirrorFolder()) await refreshMirror();
  } catch (error) {
    showFailure(storageText.cannotMirror, error);
  }
}

export async function offerMirror(): Promise<void> {
  const chosen = await choose({
    title: storageText.mirrorOffer,
    options: [
      { id: 'pick', label: storageText.mirrorChoose },
      { id: 'decline', label: storageText.mirrorDecline },
    ],
  });
  if (chosen === 'pick') await chooseMirrorFolder();
  if (chosen !== 'decline') return;
  await declineMirror().catch((error: unknown) => showFailure(common.settingsNotSaved, error));
  await refreshMirror();
}
