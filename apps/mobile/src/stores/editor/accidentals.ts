// The accidental and octave keys. They act on the selected note, or else are armed for the next one.
import {
  selectedNote,
  selectedWrittenPitch,
  setAccidental,
  shiftOctave,
  type Edit,
} from '@shafu/notation/edit';
import type { Alter } from '@shafu/notation/model';
import { applyEdit, checkpoint, editState, useEditorStore } from './document';
import { changeEntry, isHeld, useEntryStore } from './entry';
import { sound, updateHold } from './pad';
import { offerDroppedAccidental } from './repairs';

function actsOnNote(): boolean {
  const state = editState();
  return state !== null && !isHeld() && selectedNote(state) !== undefined;
}

function repitchSelected(edit: Edit): void {
  const before = editState()!;
  if (!applyEdit(edit)) return;
  const after = editState()!;
  sound(selectedNote(after)!.pitch.midi);
  offerDroppedAccidental(before, selectedWrittenPitch(after)!);
}

export function lockAccidental(alter: Alter): void {
  changeEntry({ lockedAccidental: alter, accidental: undefined });
  updateHold();
}

/** Acts as a single tap, and gives what a second tap would then do. */
function tapOnce(alter: Alter): () => void {
  const { accidental, lockedAccidental } = useEntryStore.getState();
  if (lockedAccidental === alter) {
    changeEntry({ lockedAccidental: undefined, accidental: undefined });
    return () => undefined;
  }
  const takeBack = checkpoint();
  if (actsOnNote()) repitchSelected((state) => setAccidental(state, alter));
  else changeEntry({ accidental: accidental === alter ? undefined : alter });
  return () => {
    takeBack();
    lockAccidental(alter);
  };
}

let firstTap: { alter: Alter; onSecondTap: () => void } | undefined;

/** One tap acts at once, so nothing waits to see whether a second comes. If it does, it locks instead. */
export function pressAccidental(alter: Alter, isSecondTap = false): void {
  const first = firstTap;
  firstTap = undefined;
  if (isSecondTap && first?.alter === alter) return first.onSecondTap();
  const onSecondTap = tapOnce(alter);
  firstTap = { alter, onSecondTap };
  updateHold();
}

// With a note or a move between them, two taps are not a pair however quick they are.
useEditorStore.subscribe(() => void (firstTap = undefined));

/** No two notes in the range are further apart. */
const MOST_OCTAVES = 8;

export function pressOctave(direction: 1 | -1): void {
  if (actsOnNote()) return repitchSelected((state) => shiftOctave(state, direction));
  const { octaves } = useEntryStore.getState();
  if (Math.abs(octaves + direction) > MOST_OCTAVES) return;
  changeEntry({ octaves: octaves + direction });
  // A tap at the limit of the range does not count, so that one tap the other way is heard.
  if (isHeld() && !updateHold()) changeEntry({ octaves });
}
