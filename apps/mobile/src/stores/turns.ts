// Work on files happens one task at a time, and tells the user when it fails.
import { Refusal } from '@shafu/notation/model';
import { acrossInstances } from '../platform/storage/instances';
import { storageText } from '../strings/storage';
import { showToast } from './dialogs';

let lastTurn: Promise<unknown> = Promise.resolve();

/** Runs `task` after every earlier one. A task must wait neither for another turn nor for the user. */
export function inTurn<T>(task: () => Promise<T>): Promise<T> {
  const turn = lastTurn.then(() => acrossInstances(task));
  lastTurn = turn.catch(() => {});
  return turn;
}

export function showFailure(title: string, error: unknown, advice: string = storageText.checkSpace): void {
  showToast('error', title, error instanceof Refusal ? error.message : advice);
}

/** Runs `task` in turn. If it throws, shows why under `failureTitle` and resolves to false. */
export function attempt(
  failureTitle: string,
  task: () => Promise<boolean>,
  advice?: string,
): Promise<boolean> {
  return inTurn(task).catch((error: unknown) => {
    showFailure(failureTitle, error, advice);
    return false;
  });
}

/** Runs never overlap, and all the calls made during one share the next. `task` must not reject. */
export function coalesced(task: () => Promise<void>): () => Promise<void> {
  let current: Promise<void> = Promise.resolve();
  let queued = false;
  return () => {
    if (queued) return current;
    queued = true;
    current = current.then(() => {
      queued = false;
      return task();
    });
    return current;
  };
}
