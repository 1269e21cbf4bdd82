// In print an accidental lasts to the barline, and on the pad it does not. This finds the notes that lost one.
import { diatonicOf, pitchAt, placedCarriers, type Pitch, type Score } from '../model';
import { setPitch } from './correction';
import { selecting } from './cursor';
import { keyAlterIn, notesOnStep, typedPitch, writtenIn, type NoteOnStep } from './pad';
import type { EditResult, EditState } from './state';

export interface DroppedAccidental {
  /** The written pitch that the notes would have on paper. */
  readonly written: Pitch;
  readonly notes: readonly NoteOnStep[];
}

/**
 * Whether the note with this id cancels an earlier accidental in its measure although no sign was typed for it.
 * The notes on its step share its fate, from that accidental up to the next typed one.
 */
export function droppedAccidental(score: Score, measure: number, id: string): DroppedAccidental | undefined {
  const whole = score.measures[measure];
  const note = whole && placedCarriers(whole).find(({ carrier }) => carrier.id === id)?.carrier;
  if (note?.kind !== 'note' && note?.kind !== 'grace') return undefined;
  const diatonic = diatonicOf(writtenIn(score, measure, note.pitch));
  const ofKey = keyAlterIn(score, measure, diatonic);
  const hasSign = (other: NoteOnStep): boolean => other.alter !== ofKey || other.note.ownAccidental === true;
  const onStep = notesOnStep(score, measure, diatonic);
  const index = onStep.findIndex((other) => other.note === note);
  const source = onStep.findLastIndex((other, at) => at <= index && hasSign(other));
  if (source < 0 || source === index || onStep[source]!.alter === ofKey) return undefined;
  const end = onStep.findIndex((other, at) => at > index && hasSign(other));
  return {
    written: pitchAt(diatonic, onStep[source]!.alter),
    notes: onStep.slice(source + 1, end < 0 ? undefined : end),
  };
}

/** The id of a note on this staff step that an edit has left without an earlier accidental. */
export function newlyDropped(
  before: Score,
  after: Score,
  measure: number,
  diatonic: number,
): string | undefined {
  return notesOnStep(after, measure, diatonic).find(
    ({ note: { id } }) => droppedAccidental(after, measure, id) && !droppedAccidental(before, measure, id),
  )?.note.id;
}

/** Gives those notes the accidental, and leaves the cursor where it is. */
export function keepAccidental(
  { score, cursor }: EditState,
  { written, notes }: DroppedAccidental,
): EditResult {
  for (const { at } of notes) {
    const selected = { score, cursor: selecting(at) };
    score = setPitch(selected, typedPitch(selected, written)).score;
  }
  return { score, cursor };
}
