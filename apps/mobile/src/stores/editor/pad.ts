// The pad's part in entry: hold a note, move it by steps, and lift to enter it.
import {
  enterNote,
  enterRest,
  entryPoint,
  padOrigin,
  padPitch,
  selectedEvent,
  setLength,
  setPitch,
  turnIntoRest,
  type Edit,
  type EditState,
  type PadPitch,
} from '@shafu/notation/edit';
import { audio } from '../../platform/audio';
import { tick } from '../../platform/haptics';
import { updateSettings, useSettingsStore } from '../settings';
import { applyEdit, editState, moveCursor, useEditorStore } from './document';
import { AFTER_A_NOTE, enter, pendingValue, useEntryStore, useHoldStore, type Hold } from './entry';

export function sound(midi: number): void {
  if (useSettingsStore.getState().audioPreview) audio.previewPitch(midi);
}

/** Whether the pad changes the selected event. A measure rest gives way to a new note instead. */
export function corrects(state: EditState): boolean {
  const event = selectedEvent(state);
  return event !== undefined && event.kind !== 'measureRest';
}

function pitchUnderFinger(state: EditState, diatonic: number): PadPitch {
  const { accidental, lockedAccidental, octaves } = useEntryStore.getState();
  return padPitch(state, {
    diatonic: diatonic + 7 * octaves,
    accidental: accidental ?? (selectedEvent(state)?.kind === 'note' ? undefined : lockedAccidental),
    accidentalsLast: useSettingsStore.getState().accidentalsLast,
  });
}

export function beginHold(): void {
  const state = editState();
  if (!state || useHoldStore.getState().hold) return;
  // The panel must show the new note's length, and not that of the measure rest which gives way to it.
  if (state.cursor.selected && !corrects(state)) moveCursor(entryPoint(state));
  const diatonic = padOrigin(state);
  const pitch = pitchUnderFinger(state, diatonic);
  sound(pitch.concert.midi);
  useHoldStore.setState({ hold: { diatonic, pitch, asRest: false } });
}

/** Works out the held pitch again, after `changes`, and sounds it if it is new. Tells whether it is. */
export function updateHold(changes: Partial<Hold> = {}): boolean {
  const state = editState();
  const old = useHoldStore.getState().hold;
  if (!state || !old) return false;
  const hold = { ...old, ...changes };
  const pitch = pitchUnderFinger(state, hold.diatonic);
  const moved =
    pitch.written.midi !== old.pitch.written.midi || pitch.written.step !== old.pitch.written.step;
  if (moved && !hold.asRest) sound(pitch.concert.midi);
  useHoldStore.setState({ hold: { ...hold, pitch } });
  return moved;
}

export function stepHold(steps: number): void {
  const { hold } = useHoldStore.getState();
  if (hold && updateHold({ diatonic: hold.diatonic + steps })) tick();
}

export function cancelHold(): void {
  useHoldStore.setState({ hold: null });
}

function correction({ pitch, asRest, correctedValue }: Hold): Edit {
  return (state) => {
    const changed = asRest ? turnIntoRest(state) : setPitch(state, pitch.concert);
    return correctedValue ? setLength(changed, correctedValue) : changed;
  };
}

/** Enters the pitch last previewed. */
export function commitHold(): void {
  const state = editState();
  const { hold } = useHoldStore.getState();
  if (!state || !hold) return;
  cancelHold();
  if (!useSettingsStore.getState().padHintSeen) updateSettings({ padHintSeen: true });
  if (corrects(state)) {
    if (applyEdit(correction(hold))) useEntryStore.setState({ ...AFTER_A_NOTE, dots: pendingValue().dots });
  } else if (hold.asRest) enter((now) => enterRest(now, pendingValue()));
  else enter((now) => enterNote(now, hold.pitch.concert, pendingValue()));
}

// The other hand can delete, undo or move the cursor into another key while a note is held.
useEditorStore.subscribe(({ cursor }, before) => {
  if (cursor !== before.cursor) updateHold({ correctedValue: undefined });
});
