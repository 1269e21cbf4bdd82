// The open score, its cursor and its undo history.
import { endOfMusic, startOfMeasure, validCursor, type Edit, type EditState } from '@shafu/notation/edit';
import { Refusal, type Cursor, type Score } from '@shafu/notation/model';
import { create } from 'zustand';
import { askText, showToast, type TextQuestion } from '../dialogs';

const UNDO_STEPS = 100;

/** Both ends of a step, so that undo and redo each put the cursor where it was at the time. */
interface Step {
  readonly before: EditState;
  readonly after: EditState;
}

interface EditorState {
  score: Score | null;
  cursor: Cursor;
  /** What the last edit did out of sight, for the status line. */
  notice: string | undefined;
  done: readonly Step[];
  undone: readonly Step[];
  /** Counts the scores loaded, so that state kept for one score can be dropped for the next. */
  loads: number;
}

const FRESH = { cursor: startOfMeasure(0), notice: undefined, done: [], undone: [] };

export const useEditorStore = create<EditorState>(() => ({ ...FRESH, score: null, loads: 0 }));

export function loadIntoEditor(score: Score, cursor: Cursor = endOfMusic(score)): void {
  useEditorStore.setState(({ loads }) => ({
    ...FRESH,
    score,
    cursor: validCursor(score, cursor),
    loads: loads + 1,
  }));
}

export function unloadEditor(): void {
  useEditorStore.setState(({ loads }) => ({ ...FRESH, score: null, loads: loads + 1 }));
}

export function editState(): EditState | null {
  const { score, cursor } = useEditorStore.getState();
  return score && { score, cursor };
}

/** Reads something off the open score. The result must be comparable with `Object.is`. */
export function useEditState<T>(read: (state: EditState) => T): T | undefined {
  return useEditorStore(({ score, cursor }) => (score ? read({ score, cursor }) : undefined));
}

/** Null if the user cancels, or if a shared file has replaced the score while the question waited. */
export async function askAboutOpenScore(question: TextQuestion): Promise<string | null> {
  const { loads } = useEditorStore.getState();
  const answer = await askText(question);
  return loads === useEditorStore.getState().loads ? answer : null;
}

/** Runs `action`, showing a refusal to the user in place of its result. */
export function unlessRefused<T>(action: () => T): T | undefined {
  try {
    return action();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    showToast('warning', error.message);
    return undefined;
  }
}

/** One undo step. False if the edit was refused. */
export function applyEdit(edit: Edit): boolean {
  const before = editState();
  const result = before && unlessRefused(() => edit(before));
  if (!before || !result) return false;
  const { score, cursor, notice } = result;
  if (score === before.score) moveCursor(cursor);
  else {
    const done = [
      ...useEditorStore.getState().done.slice(1 - UNDO_STEPS),
      { before, after: { score, cursor } },
    ];
    useEditorStore.setState({ score, cursor, notice, done, undone: [] });
  }
  return true;
}

export function moveCursor(cursor: Cursor): void {
  const { score } = useEditorStore.getState();
  if (score) useEditorStore.setState({ cursor: validCursor(score, cursor), notice: undefined });
}

/** The title names the file, and is no part of the history. */
function restored({ score, cursor }: EditState): Partial<EditorState> {
  const { title } = useEditorStore.getState().score!;
  return { score: score.title === title ? score : { ...score, title }, cursor, notice: undefined };
}

export function undo(): void {
  const { done, undone } = useEditorStore.getState();
  const step = done.at(-1);
  if (!step) return;
  useEditorStore.setState({
    ...restored(step.before),
    done: done.slice(0, -1),
    undone: [...undone, step],
  });
}

export function redo(): void {
  const { done, undone } = useEditorStore.getState();
  const step = undone.at(-1);
  if (!step) return;
  useEditorStore.setState({
    ...restored(step.after),
    done: [...done, step],
    undone: undone.slice(0, -1),
  });
}

export function retitle(title: string): void {
  useEditorStore.setState(({ score }) => ({ score: score && { ...score, title } }));
}
