// The keys of marks. Each acts on the selected passage, the selected or last-entered note, or on the held one when it is entered.
import {
  applyPress,
  isPressed,
  isPressedOn,
  markPassage,
  waitsForNote,
  type Press,
} from '@shafu/notation/edit';
import { excludes, spannerRule, type Mark, type Score } from '@shafu/notation/model';
import { updateSettings, useSettingsStore } from '../settings';
import { checkpoint, editState, useEditorStore, useEditState } from './document';
import { isHeld, useHoldStore } from './entry';
import { applyMarking, useMarksStore } from './marksPending';
import { applyToPassage, selectedPassage } from './selecting';

const RECENT_WORDS = 12;

const signOf = (press: Press): string =>
  JSON.stringify('mark' in press ? press.mark : 'line' in press ? press.line : press.stem);

const clash = (a: Press, b: Press): boolean => 'mark' in a && 'mark' in b && excludes(a.mark, b.mark);

/** A clef or an octave line follows the user's choice of what its notes keep. */
export function keepsPlaces(press: Press): boolean {
  const { clefs, octaves } = useMarksStore.getState().keepsPlaces;
  if ('line' in press) return octaves && spannerRule(press.line).octaves !== undefined;
  return clefs && 'mark' in press && press.mark.kind === 'clef';
}

/** Several presses are one undo step. False if they were refused. */
export function pressMarks(...presses: Press[]): boolean {
  const state = editState();
  if (!state) return false;
  if (selectedPassage()) {
    return applyToPassage((before, passage) =>
      presses.reduce(
        (marked, press) => markPassage(marked, passage, { ...press, keepsPlaces: keepsPlaces(press) }),
        before,
      ),
    );
  }
  const { open, waiting } = useMarksStore.getState();
  const callsOff = (press: Press): boolean => waiting.some((other) => signOf(other) === signOf(press));
  if (isHeld() || presses.some((press) => callsOff(press) || waitsForNote({ ...state, open }, press))) {
    const others = waiting.filter(
      (old) => !presses.some((own) => signOf(own) === signOf(old) || clash(own, old)),
    );
    // The held note is previewed in a waiting clef, so it must keep its sound.
    const added = presses
      .filter((press) => !callsOff(press))
      .map((press) => ({ ...press, keepsPlaces: 'line' in press && keepsPlaces(press) }));
    useMarksStore.setState({ waiting: [...others, ...added] });
    return true;
  }
  return applyMarking((before) =>
    presses.reduce(
      (marking, press) => applyPress(marking, { ...press, keepsPlaces: keepsPlaces(press) }),
      before,
    ),
  );
}

export function toggleLock(mark: Mark): true {
  useMarksStore.setState(({ locked }) => {
    const others = locked.filter((other) => !excludes(other, mark));
    return { locked: locked.some(({ kind }) => kind === mark.kind) ? others : [...others, mark] };
  });
  return true;
}

/** The score that the last tap left, and the way back from it. */
let firstTap: { score: Score | undefined; takeBack: () => void } | undefined;

/**
 * One tap acts at once, and a second turns it into a lock. Like an accidental's, the lock is for new notes:
 * the note before the caret is left as it was, and a selected one keeps what the first tap did.
 */
export function pressLockable(mark: Mark, isSecondTap: boolean): void {
  const { locked, waiting } = useMarksStore.getState();
  const first = firstTap;
  firstTap = undefined;
  if (selectedPassage()) return void pressMarks({ mark });
  if (locked.some(({ kind }) => kind === mark.kind)) return void toggleLock(mark);
  // Two quick taps with a note entered between them are two marks.
  if (isSecondTap && first && first.score === editState()?.score) {
    if (!editState()?.cursor.selected) first.takeBack();
    return void toggleLock(mark);
  }
  const restore = checkpoint();
  pressMarks({ mark });
  const takeBack = (): void => {
    restore();
    useMarksStore.setState({ waiting });
  };
  firstTap = { score: editState()?.score, takeBack };
}

export function useIsLocked(press: Press): boolean {
  return useMarksStore(({ locked }) => locked.some((mark) => signOf({ mark }) === signOf(press)));
}

/** Whether its key is lit. While a new note is held, the keys show that note and not the last. */
export function useIsOn(press: Press): boolean {
  const pending = useMarksStore(({ open, waiting }) =>
    [...open, ...waiting].some((own) => signOf(own) === signOf(press)),
  );
  const bearer = useEditState(
    (state) => isPressed(state, press) && (state.cursor.selected ? 'selected' : 'last'),
  );
  const onNote = useHoldStore(({ hold }) => bearer === 'selected' || (bearer === 'last' && !hold));
  const onPassage = useEditorStore(({ score, cursor, passage }) =>
    score && passage ? isPressedOn({ score, cursor }, passage, press) : undefined,
  );
  const locked = useIsLocked(press);
  return onPassage ?? (locked || pending || onNote);
}

export function rememberWords({ text, placement }: Extract<Mark, { kind: 'words' }>): void {
  const others = useSettingsStore.getState().recentWords.filter((old) => old.text !== text);
  updateSettings({ recentWords: [{ text, placement }, ...others].slice(0, RECENT_WORDS) });
}
