// Telling the user which files did not open, and why. No refusal replaces another.
import { storageText } from '../strings/storage';
import { clearToast, showToast, useDialogStore, type ToastMessage } from './dialogs';

export interface RefusedFile {
  /** Empty if the sender gave none. */
  readonly name: string;
  readonly cause: string;
}

/** As many as one message has room for. The others follow when it has gone. */
const FILES_A_MESSAGE = 3;

let untold: RefusedFile[] = [];
let told: { readonly toast: ToastMessage | null; readonly files: readonly RefusedFile[] } | undefined;

function onScreen(): readonly RefusedFile[] {
  return told && told.toast === useDialogStore.getState().toast ? told.files : [];
}

export function showRefusedFiles(refused: readonly RefusedFile[]): void {
  const shown = onScreen();
  // A file that is tried again and again is listed once.
  const isShown = ({ name, cause }: RefusedFile): boolean =>
    name !== '' && shown.some((file) => file.name === name && file.cause === cause);
  untold = [...untold, ...refused.filter((file) => !isShown(file))];
  const files = [...shown, ...untold.splice(0, FILES_A_MESSAGE - shown.length)];
  if (files.length === shown.length) return;
  const title = files.length === 1 ? storageText.cannotOpen : storageText.cannotOpenSeveral(files.length);
  showToast('error', title, files.map(({ name, cause }) => storageText.refusedFile(name, cause)).join('\n'));
  told = { toast: useDialogStore.getState().toast, files };
}

/** Call as a good file opens, so that no refusal seems to be about it. */
export function dismissRefusedFiles(): void {
  untold = [];
  if (onScreen().length > 0) clearToast();
}

useDialogStore.subscribe(({ toast }, before) => {
  if (!toast && before.toast) showRefusedFiles([]);
});
