// Work on files happens one task at a time, and tells the user when it fails.
import { Refusal } from '@shafu/notation/model';
import { acrossInstances } from '../platform/storage/instances';
import { isOutOfSpace } from '../platform/storage/space';
import { storageText } from '../strings/storage';
import { showToast } from './dialogs';

let lastTask: Promise<unknown> = Promise.resolve();

/** Runs `task` after every earlier one. A task must wait neither for another such task nor for the user. */
export function inOrder<T>(task: () => Promise<T>): Promise<T> {
  const result = lastTask.then(() => acrossInstances(task));
  lastTask = result.catch(() => {});
  return result;
}

/** Free space is blamed only when it has run out. */
export function causeOf(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  return isOutOfSpace(error) ? storageText.outOfSpace : storageText.unexpected;
}

/** The cause, and what to do. Trying again would not change a refusal, so that gets no `advice`. */
export function explanationOf(error: unknown, advice: string = storageText.tryAgain): string {
  return error instanceof Refusal ? error.message : causeOf(error) + advice;
}

export function showFailure(title: string, error: unknown, advice?: string): void {
  showToast('error', title, explanationOf(error, advice));
}

/** Runs `task` in order. If it throws, gives the error to `report` and resolves to false. */
export function attempt(task: () => Promise<boolean>, report: (error: unknown) => void): Promise<boolean> {
  return inOrder(task).catch((error: unknown) => {
    report(error);
    return false;
  });
}

/** Runs never overlap, and all the calls made during one share the next. `task` must not reject. */
export function coalesced(task: () => Promise<void>): () => Promise<void> {
  let latest: Promise<void> = Promise.resolve();
  let queued = false;
  return () => {
    if (queued) return latest;
    queued = true;
    latest = latest.then(() => {
      queued = false;
      return task();
    });
    return latest;
  };
}
