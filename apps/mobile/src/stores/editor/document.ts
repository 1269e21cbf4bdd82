// The open score, its cursor and its undo history.
import {
  endOfMusic,
  sameCursor,
  startOfMeasure,
  validCursor,
  type Edit,
  type EditState,
  type Passage,
} from '@shafu/notation/edit';
import { Refusal, type Cursor, type Score } from '@shafu/notation/model';
import { create } from 'zustand';
import { editorText } from '../../strings/editor';
import { askText, showToast, type TextQuestion } from '../dialogs';
import { otherPartsNotice } from './otherPartsNotice';

const UNDO_STEPS = 100;

type Moment = EditState & { readonly passage: Passage | undefined };

/** Both ends of a step, so that undo and redo each put the cursor and selection where they were at the time. */
interface Step {
  readonly before: Moment;
  readonly after: Moment;
}

interface EditorState {
  score: Score | null;
  cursor: Cursor;
  /** The selected passage. The cursor waits where it was, and whatever moves it ends the selection. */
  passage: Passage | undefined;
  /** What the last edit did out of sight, for the status line. */
  notice: string | undefined;
  /** The short measure that an edit left. It is remembered until the cursor moves. */
  gap: number | undefined;
  done: readonly Step[];
  undone: readonly Step[];
  /** Counts the scores loaded, so that state kept for one score can be dropped for the next. */
  loads: number;
}

const FRESH = {
  cursor: startOfMeasure(0),
  passage: undefined,
  notice: undefined,
  gap: undefined,
  done: [],
  undone: [],
};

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

/** Runs `action`. Edits are pure, so one that is refused or fails has changed nothing, and the user is told. */
export function unlessRefused<T>(action: () => T): T | undefined {
  try {
    return action();
  } catch (error) {
    if (error instanceof Refusal) showToast('warning', error.message);
    else {
      console.error(error);
      showToast('error', editorText.editFailed, editorText.editFailedDetail);
    }
    return undefined;
  }
}

/** One undo step. False if the edit was refused. */
export function applyEdit(edit: Edit): boolean {
  const before = editState();
  const result = before && unlessRefused(() => edit(before));
  if (!before || !result) return false;
  const { score, cursor, passage } = result;
  if (score === before.score) {
    if (!passage) moveCursor(cursor);
  } else {
    const notice =
      [result.notice, otherPartsNotice(before.score, score)].filter(Boolean).join('') || undefined;
    useEditorStore.setState(({ done, gap, passage: selected }) => ({
      score,
      cursor,
      passage,
      notice,
      gap: result.gap ?? (sameCursor(cursor, before.cursor) ? gap : undefined),
      done: [
        ...done.slice(1 - UNDO_STEPS),
        { before: { ...before, passage: selected }, after: { score, cursor, passage } },
      ],
      undone: [],
    }));
  }
  return true;
}

export function moveCursor(wanted: Cursor): void {
  const { score, cursor: old, gap } = useEditorStore.getState();
  if (!score) return;
  const cursor = validCursor(score, wanted);
  useEditorStore.setState({
    cursor,
    passage: undefined,
    notice: undefined,
    gap: sameCursor(cursor, old) ? gap : undefined,
  });
}

/** Gives a way back to this moment that leaves no trace in the history, for a tap that turns out to be half of two. */
export function checkpoint(): () => void {
  const saved = useEditorStore.getState();
  return () => useEditorStore.setState(saved);
}

/** The title names the file, and is no part of the history. */
function restored({ score, cursor, passage }: Moment): Partial<EditorState> {
  const { title } = useEditorStore.getState().score!;
  return {
    score: score.title === title ? score : { ...score, title },
    cursor,
    passage,
    notice: undefined,
    gap: undefined,
  };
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
