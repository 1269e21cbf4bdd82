// Whether something on screen holds typed values, which a file that opens would discard.
import { create } from 'zustand';
import { useDialogStore } from './dialogs';

const useEditedSheets = create(() => ({ count: 0 }));

/** A sheet calls this once it is edited, and the returned function when it has closed. */
export function holdTypedInput(): () => void {
  useEditedSheets.setState(({ count }) => ({ count: count + 1 }));
  return () => useEditedSheets.setState(({ count }) => ({ count: count - 1 }));
}

export function hasTypedInput(): boolean {
  const asksForText = useDialogStore.getState().dialogs.some(({ kind }) => kind === 'text');
  return asksForText || useEditedSheets.getState().count > 0;
}

export function onTypedInputGone(listener: () => void): void {
  let had = hasTypedInput();
  const check = (): void => {
    const isGone = had && !hasTypedInput();
    had = hasTypedInput();
    if (isGone) listener();
  };
  useEditedSheets.subscribe(check);
  useDialogStore.subscribe(check);
}

/** A question is about the screen that asked it, so it is cancelled when another takes its place. */
export function cancelQuestions(): void {
  for (const { answer } of useDialogStore.getState().dialogs) answer(null);
}
