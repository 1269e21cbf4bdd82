// The folder in which Android users see their scores.
import { Platform } from 'react-native';
import { create } from 'zustand';
import { scoreStore } from '../platform/storage';
import {
  mirrorFolderName,
  pickMirrorFolder,
  takeMirrorOffer,
  updateMirror,
} from '../platform/storage/mirror';
import { storageText } from '../strings/storage';
import { confirm, showToast } from './dialogs';
import { coalesced } from './turns';

interface MirrorState {
  /** iOS shows the library in Files by itself, and a browser has no such folder. */
  readonly applies: boolean;
  readonly folderName: string | null;
}

export const useMirrorStore = create<MirrorState>(() => ({
  applies: Platform.OS === 'android',
  folderName: null,
}));

let failing = false;

/** A failure is reported once, and never fails the save that led here. */
export const refreshMirror = coalesced(async () => {
  if (!useMirrorStore.getState().applies) return;
  try {
    const folderName = await mirrorFolderName();
    useMirrorStore.setState({ folderName });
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
  } catch {
    showToast('error', storageText.cannotMirror, storageText.checkSpace);
  }
}

export async function offerMirrorOnce(): Promise<void> {
  if (!useMirrorStore.getState().applies || !(await takeMirrorOffer().catch(() => false))) return;
  const accepted = await confirm({
    title: storageText.mirrorOffer,
    message: storageText.mirrorOfferDetail,
    confirmLabel: storageText.mirrorChoose,
    cancelLabel: storageText.mirrorLater,
  });
  if (accepted) await chooseMirrorFolder();
}
