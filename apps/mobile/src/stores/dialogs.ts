// Questions and messages to the user, which any store or screen can raise.
import type { ZodType } from 'zod';
import { create } from 'zustand';

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface TextQuestion {
  title: string;
  label: string;
  initial: string;
  /** Checks the typed text. Its output is the answer. */
  schema: ZodType<string, string>;
  message?: string;
  confirmLabel?: string;
  numeric?: boolean;
}

export interface Choice<Id extends string = string> {
  title: string;
  options: readonly { id: Id; label: string; destructive?: boolean }[];
}

type Question =
  ({ kind: 'confirm' } & Confirmation) | ({ kind: 'text' } & TextQuestion) | ({ kind: 'choice' } & Choice);

/** `answer(null)` cancels. */
export type Dialog = Question & { id: number; answer: (value: string | null) => void };

export type ToastKind = 'success' | 'info' | 'warning' | 'error';

export interface ToastMessage {
  kind: ToastKind;
  title: string;
  detail?: string;
}

interface DialogState {
  /** The first is showing; the others wait their turn. */
  dialogs: readonly Dialog[];
  toast: ToastMessage | null;
}

export const useDialogStore = create<DialogState>(() => ({ dialogs: [], toast: null }));

let lastId = 0;

function ask(question: Question): Promise<string | null> {
  return new Promise((resolve) => {
    const id = ++lastId;
    const answer = (value: string | null): void => {
      useDialogStore.setState(({ dialogs }) => ({ dialogs: dialogs.filter((dialog) => dialog.id !== id) }));
      resolve(value);
    };
    useDialogStore.setState(({ dialogs }) => ({ dialogs: [...dialogs, { ...question, id, answer }] }));
  });
}

export async function confirm(confirmation: Confirmation): Promise<boolean> {
  return (await ask({ kind: 'confirm', ...confirmation })) !== null;
}

export function askText(question: TextQuestion): Promise<string | null> {
  return ask({ kind: 'text', ...question });
}

export function choose<Id extends string>(choice: Choice<Id>): Promise<Id | null> {
  return ask({ kind: 'choice', ...choice }) as Promise<Id | null>;
}

export function showToast(kind: ToastKind, title: string, detail?: string): void {
  useDialogStore.setState({ toast: { kind, title, detail } });
}

export function clearToast(): void {
  useDialogStore.setState({ toast: null });
}
