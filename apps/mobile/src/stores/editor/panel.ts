// The panel's buttons. Each acts on the pending note, or on the selected one when no finger is on the pad.
import {
  enterMeasureRests,
  enterRest,
  enterTiedNote,
  enterTuplet,
  removeUntouchedTuplet,
  repeatPreviousMeasure,
  selectedEvent,
  selectedValue,
  setAccidental,
  setLength,
  shiftOctave,
  toggleTie,
  turnIntoRest,
  type Edit,
} from '@shafu/notation/edit';
import type { Alter, Dots, DurationBase, NoteValue } from '@shafu/notation/model';
import { applyEdit, editState } from './document';
import { AFTER_A_NOTE, enter, pendingValue, useEntryStore, useHoldStore } from './entry';
import { acceptsOtherPartsStaying } from './otherParts';
import { corrects, sound, updateHold } from './pad';

const DOUBLE_TAP_MS = 300;

export const isHeld = (): boolean => useHoldStore.getState().hold !== null;

/** The kind of the selected event, if the buttons act on it. */
function actsOn(): string | undefined {
  const state = editState();
  return state && !isHeld() ? selectedEvent(state)?.kind : undefined;
}

function repitchSelected(edit: Edit): void {
  const note = applyEdit(edit) && selectedEvent(editState()!);
  if (note && note.kind === 'note') sound(note.pitch.midi);
}

/** Changes the selected event's length, at once or at the lift. False if the pending note is meant. */
function resizeSelected(change: (old: NoteValue) => NoteValue): boolean {
  const state = editState();
  const old = state && selectedValue(state);
  const { hold } = useHoldStore.getState();
  if (!old || (hold && !corrects(state))) return false;
  if (hold) updateHold({ correctedValue: change(hold.correctedValue ?? old) });
  else applyEdit((now) => setLength(now, change(old)));
  return true;
}

export function endTupletRun(): void {
  if (!useEntryStore.getState().tupletRun) return;
  useEntryStore.setState({ tupletRun: undefined });
  applyEdit(removeUntouchedTuplet);
}

export function pressDuration(base: DurationBase): void {
  endTupletRun();
  if (!resizeSelected(() => ({ base, dots: 0 }))) useEntryStore.setState({ base });
}

export function pressDots(dots: Dots): void {
  endTupletRun();
  const toggled = (old: NoteValue): NoteValue => ({ base: old.base, dots: old.dots === dots ? 0 : dots });
  if (!resizeSelected(toggled)) useEntryStore.setState(toggled(pendingValue()));
}

/** One tap acts at once. A second soon after adds the lock, so nothing waits to see whether it comes. */
export function pressAccidental(alter: Alter): void {
  const { accidental, lockedAccidental, lastAccidentalTap: last } = useEntryStore.getState();
  const time = performance.now();
  const cleared = { accidental: undefined, lastAccidentalTap: undefined };
  if (last?.alter === alter && time - last.time <= DOUBLE_TAP_MS) {
    // The lock is for new notes, so a held correction keeps the accidental as its own.
    const own = isHeld() && selectedEvent(editState()!)?.kind === 'note' ? alter : undefined;
    useEntryStore.setState({ ...cleared, lockedAccidental: alter, accidental: own });
  } else if (lockedAccidental === alter) {
    useEntryStore.setState({ ...cleared, lockedAccidental: undefined });
  } else if (actsOn() === 'note') {
    useEntryStore.setState({ lastAccidentalTap: { alter, time } });
    repitchSelected((state) => setAccidental(state, alter));
  } else {
    useEntryStore.setState({
      accidental: accidental === alter ? undefined : alter,
      lastAccidentalTap: { alter, time },
    });
  }
  updateHold();
}

/** No two notes in the range are further apart. */
const MOST_OCTAVES = 8;

export function pressOctave(direction: 1 | -1): void {
  if (actsOn() === 'note') return repitchSelected((state) => shiftOctave(state, direction));
  const { octaves } = useEntryStore.getState();
  if (Math.abs(octaves + direction) > MOST_OCTAVES) return;
  useEntryStore.setState({ octaves: octaves + direction });
  // A tap at the limit of the range does not count, so that one tap the other way is heard.
  if (isHeld() && !updateHold()) useEntryStore.setState({ octaves });
}

export function pressRest(): void {
  const { hold } = useHoldStore.getState();
  if (hold) updateHold({ asRest: !hold.asRest });
  else if (actsOn()) applyEdit(turnIntoRest);
  else enter((state) => enterRest(state, pendingValue()));
}

export function pressTie(): void {
  if (editState()?.cursor.selected) applyEdit(toggleTie);
  else enter((state) => enterTiedNote(state, pendingValue()));
}

/** Ends a run of tuplets in the same undo step, so that its empty group is not left behind. */
async function enterMeasures(edit: Edit): Promise<void> {
  const running = useEntryStore.getState().tupletRun !== undefined;
  const afterRun: Edit = (state) => edit(running ? removeUntouchedTuplet(state) : state);
  if ((await acceptsOtherPartsStaying(afterRun)) && applyEdit(afterRun))
    useEntryStore.setState({ ...AFTER_A_NOTE, tupletRun: undefined });
}

export const pressRepeatMeasure = (): Promise<void> => enterMeasures(repeatPreviousMeasure);

export const enterRestMeasures = (count: number): Promise<void> =>
  enterMeasures((state) => enterMeasureRests(state, count));

/** A new group lasts as long as the lit keys say, and they show the selected note's length if there is one. */
export function tupletValue(): NoteValue {
  const state = editState();
  return (state && corrects(state) ? selectedValue(state) : undefined) ?? pendingValue();
}

/** With `keepGoing`, a new group opens whenever one fills. */
export function createTuplet(count: number, keepGoing: boolean): boolean {
  const value = tupletValue();
  if (!applyEdit((state) => enterTuplet(state, count, value))) return false;
  useEntryStore.setState({ dots: 0, tupletRun: keepGoing ? { count, value } : undefined });
  return true;
}
