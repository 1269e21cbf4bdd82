// The pad's part in entry: hold a note, move it by steps, and lift to enter it.
import {
  corrects,
  enterNote,
  enterRest,
  enterTiedNote,
  padOrigin,
  padPitch,
  sameCursor,
  setLength,
  setPitch,
  tieSource,
  toggleTie,
  turnIntoRest,
  type Edit,
  type EditState,
  type PadPitch,
} from '@shafu/notation/edit';
import { diatonicOf } from '@shafu/notation/model';
import { audio } from '../../platform/audio';
import { tick } from '../../platform/haptics';
import { updateSettings, useSettingsStore } from '../settings';
import { editState, useEditorStore } from './document';
import { enter } from './entering';
import { changeEntry, disarm, isHeld, useEntryStore, useHoldStore, type Hold } from './entry';
import { enterArmedGrace, isGraceArmed } from './marksGraces';
import { applyWithMarks, markOrigin } from './marksPending';
import { offerDroppedAccidental } from './repairs';
import { deselect } from './selecting';

export function sound(midi: number): void {
  if (useSettingsStore.getState().audioPreview) audio.previewPitch(midi);
}

function pitchUnderFinger(state: EditState, diatonic: number, tied: boolean): PadPitch {
  const { accidental, lockedAccidental, octaves, tieWaits } = useEntryStore.getState();
  return padPitch(state, {
    diatonic: diatonic + 7 * octaves,
    accidental,
    lockedAccidental,
    tiedFrom: (tied || tieWaits) && !corrects(state) ? tieSource(state)?.pitch : undefined,
    accidentalsLast: useSettingsStore.getState().accidentalsLast,
  });
}

export function beginHold(): void {
  const state = editState();
  if (!state || isHeld()) return;
  deselect();
  const diatonic = markOrigin(state) ?? padOrigin(state);
  const pitch = pitchUnderFinger(state, diatonic, false);
  sound(pitch.concert.midi);
  useHoldStore.setState({ hold: { diatonic, pitch, corrects: corrects(state), asRest: false, tied: false } });
}

/** Works out the held pitch again, after `changes`, and sounds it if it is new. Tells whether it is. */
export function updateHold(changes: Partial<Hold> = {}): boolean {
  const state = editState();
  const old = useHoldStore.getState().hold;
  if (!state || !old) return false;
  const hold = { ...old, ...changes };
  const pitch = pitchUnderFinger(state, hold.diatonic, hold.tied);
  const moved =
    pitch.written.midi !== old.pitch.written.midi || pitch.written.step !== old.pitch.written.step;
  if (moved && !hold.asRest) sound(pitch.concert.midi);
  useHoldStore.setState({ hold: { ...hold, pitch } });
  return moved;
}

/** Steps count from the pitch that is heard, so after a drag past the limit the first step back moves it. */
export function stepHold(steps: number): void {
  const { hold } = useHoldStore.getState();
  if (!hold) return;
  const heard = diatonicOf(hold.pitch.written) - 7 * useEntryStore.getState().octaves;
  if (updateHold({ diatonic: heard + steps })) tick();
}

export function cancelHold(): void {
  if (!isHeld()) return;
  useHoldStore.setState({ hold: null });
  disarm();
}

function correction({ pitch, asRest, tied, correctedValue }: Hold): Edit {
  return (state) => {
    const pitched = asRest ? turnIntoRest(state) : setPitch(state, pitch.concert);
    const changed = tied && !asRest ? toggleTie(pitched) : pitched;
    return correctedValue ? setLength(changed, correctedValue) : changed;
  };
}

/** Tie joins the held note to the one before. If that has another pitch, the tie waits for the next note. */
function enterHeldNote(state: EditState, { pitch: { concert }, tied }: Hold): void {
  const { tieWaits } = useEntryStore.getState();
  const tiesBack = (tied || tieWaits) && tieSource(state)?.pitch.midi === concert.midi;
  const entered = enter(tiesBack ? enterTiedNote : (now, ...length) => enterNote(now, concert, ...length));
  if (entered && tied && (tieWaits || !tiesBack)) changeEntry({ tieWaits: true });
}

/** Enters the pitch last previewed. */
export function commitHold(): void {
  const state = editState();
  const { hold } = useHoldStore.getState();
  if (!state || !hold) return;
  useHoldStore.setState({ hold: null });
  if (!useSettingsStore.getState().padHintSeen) updateSettings({ padHintSeen: true });
  if (hold.corrects) {
    applyWithMarks(correction(hold));
    disarm();
  } else if (hold.asRest) enter(enterRest);
  else if (isGraceArmed()) {
    const { ownAccidental, ...pitch } = hold.pitch.concert;
    if (enterArmedGrace({ pitch, ownAccidental })) disarm();
  } else enterHeldNote(state, hold);
  offerDroppedAccidental(state, hold.pitch.written);
}

// The other hand can delete, undo or move the cursor while a note is held. A new note follows the caret, but a
// lift never reaches a note that the hold did not begin on.
useEditorStore.subscribe(({ score, cursor }, before) => {
  const { hold } = useHoldStore.getState();
  if (!hold || !score || (score === before.score && cursor === before.cursor)) return;
  const stays = hold.corrects ? sameCursor(cursor, before.cursor) : !corrects({ score, cursor });
  if (stays) updateHold();
  else cancelHold();
});
