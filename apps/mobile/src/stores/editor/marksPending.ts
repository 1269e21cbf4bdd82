// Marks that are not in the score yet: open lines, locked articulations, and what waits for the next note.
import {
  applyPress,
  carrierWithId,
  gracesOf,
  isNewAttack,
  markTarget,
  sameCursor,
  writtenPitchAt,
  type EditResult,
  type EditState,
  type GraceSide,
  type Marking,
  type OpenLine,
  type Press,
} from '@shafu/notation/edit';
import {
  carrierAt,
  diatonicOf,
  MIDDLE_LINE,
  Refusal,
  type Clef,
  type DurationBase,
  type Mark,
  type Position,
} from '@shafu/notation/model';
import { create } from 'zustand';
import { graceText, lineNames, marksText, pressName } from '../../strings/marks';
import { applyEdit, useEditorStore } from './document';

export interface GraceEntry {
  /** The note that they are added to. */
  readonly noteId: string;
  readonly side: GraceSide;
  readonly base: DurationBase;
  readonly slash: boolean;
  /** Until a length or the slash is chosen, a second grace note turns the group into plain 16ths. */
  readonly chosen: boolean;
}

interface MarksState {
  open: readonly OpenLine[];
  /** Go on every new note. */
  locked: readonly Mark[];
  /** Pressed while the pad was held, or where there was no note to take them. */
  waiting: readonly Press[];
  /** Set while the pad enters grace notes. */
  grace: GraceEntry | undefined;
  /** Whether notes already typed stay where they are drawn when a clef or an octave line comes or goes. */
  keepsPlaces: { readonly clefs: boolean; readonly octaves: boolean };
}

const INITIAL: MarksState = {
  open: [],
  locked: [],
  waiting: [],
  grace: undefined,
  // An octave line is closed after its notes were typed as printed, but a clef comes before its notes.
  keepsPlaces: { clefs: false, octaves: true },
};

export const useMarksStore = create<MarksState>(() => INITIAL);

/** One undo step, which may also open or close lines. False if it was refused. */
export function applyMarking(change: (state: Marking) => Marking): boolean {
  let { open } = useMarksStore.getState();
  const applied = applyEdit((state) => {
    const { open: after, ...result } = change({ ...state, open });
    open = after;
    return result;
  });
  if (applied) useMarksStore.setState({ open });
  return applied;
}

/**
 * Enters or corrects a note, with the marks that are locked or waiting for it, as one undo step. An edit that
 * enters several names the `first`, which takes the waiting marks, and sees to the locked ones itself.
 */
export function applyWithMarks(edit: (state: Marking) => EditResult, first?: Position): boolean {
  const { locked, waiting } = useMarksStore.getState();
  const stillWaiting: Press[] = [];
  const applied = applyMarking((state) => {
    const entered = edit(state);
    const at = first ?? markTarget(entered);
    let marked: Marking = { open: state.open, ...entered };
    const locks = !first && isNewAttack(state, entered) ? locked.map((mark) => ({ mark, adds: true })) : [];
    for (const press of [...locks, ...waiting]) {
      try {
        marked = { ...marked, ...applyPress(marked, press, at) };
      } catch (error) {
        // The note matters more than its mark, which waits for a note that can take it.
        if (!(error instanceof Refusal)) throw error;
        stillWaiting.push(press);
      }
    }
    return marked;
  });
  if (applied && waiting.length > 0) useMarksStore.setState({ waiting: stillWaiting });
  return applied;
}

function clefAmong(waiting: readonly Press[]): Clef | undefined {
  const [clef] = waiting.flatMap((press) =>
    'mark' in press && press.mark.kind === 'clef' ? press.mark.clef : [],
  );
  return clef;
}

export function useWaitingClef(): Clef | undefined {
  return useMarksStore(({ waiting }) => clefAmong(waiting));
}

/** The pad's step 0, where marks decide it: the last grace note entered, or the middle line of a waiting clef. */
export function markOrigin(state: EditState): number | undefined {
  const { grace, waiting } = useMarksStore.getState();
  const last = grace && gracesOf(state.score.measures, markTarget(state)!, grace.side).at(-1);
  if (last) return diatonicOf(writtenPitchAt(state.score, last));
  const clef = clefAmong(waiting);
  return clef && !state.cursor.selected ? MIDDLE_LINE[clef] : undefined;
}

export function useMarksStatus(): string | undefined {
  return useMarksStore(({ grace, waiting, open }) => {
    if (grace) return graceText.armed(grace.side);
    if (waiting.length > 0) return marksText.waiting(waiting.map(pressName));
    return open.length > 0 ? marksText.open(lineNames[open.at(-1)!.line], open.length) : undefined;
  });
}

// A line goes with its first note. Waiting marks and grace entry belong to the cursor's place, and end when it moves.
useEditorStore.subscribe(({ score, cursor, loads }, before) => {
  if (!score || loads !== before.loads) return useMarksStore.setState(INITIAL);
  const { open, grace, waiting } = useMarksStore.getState();
  const state = { score, cursor };
  const moved = score === before.score && !sameCursor(cursor, before.cursor);
  if (moved && waiting.length > 0) useMarksStore.setState({ waiting: [] });
  const kept = score === before.score ? open : open.filter(({ from }) => carrierWithId(state, from));
  if (kept.length < open.length) useMarksStore.setState({ open: kept });
  if (!grace) return;
  const at = cursor.selected ? undefined : markTarget(state);
  const note = at && carrierAt(score.measures, at);
  if (note?.kind !== 'note' || note.id !== grace.noteId) useMarksStore.setState({ grace: undefined });
});
