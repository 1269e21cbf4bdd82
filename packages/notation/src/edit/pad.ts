// From steps on the pad to a pitch. The pad works in written staff steps; the score stores concert pitch.
import {
  comparePositions,
  diatonicOf,
  enteredRange,
  eventAt,
  instrumentOf,
  keyAlter,
  middleLineOf,
  pitchAt,
  placedCarriers,
  registerAt,
  tiesOnward,
  toConcert,
  toWritten,
  within,
  writtenFifths,
  type Alter,
  type Cursor,
  type Grace,
  type Note,
  type Pitch,
  type Position,
  type Register,
  type Score,
} from '../model';
import { entryPoint, focusOf, measureAt, selectedCarrier, selecting } from './cursor';
import { adjacentEvent, findNote } from './events';
import type { EditState } from './state';

/** A concert pitch as it was typed: `ownAccidental` goes onto the note. */
export type TypedPitch = Pitch & { readonly ownAccidental?: true };

export interface PadPitch {
  readonly written: Pitch;
  readonly concert: TypedPitch;
}

export interface PadChoice {
  /** Written staff steps above C0. */
  readonly diatonic: number;
  readonly accidental?: Alter;
  /** Lets an earlier accidental on the same staff position hold to the barline. */
  readonly accidentalsLast?: boolean;
  /** The concert pitch that a tie comes from. On its staff position it is the pitch, unless `accidental` differs. */
  readonly tiedFrom?: Pitch;
  /** It reaches new notes only. */
  readonly lockedAccidental?: Alter;
}

export function writtenIn(score: Score, measure: number, concert: Pitch): Pitch {
  return toWritten(
    concert,
    measureAt(score.measures, measure).settings.key,
    instrumentOf(score.instrumentId),
  );
}

export function concertIn(score: Score, measure: number, written: Pitch): Pitch {
  return toConcert(
    written,
    measureAt(score.measures, measure).settings.key,
    instrumentOf(score.instrumentId),
  );
}

/** The accidental that the written key gives to a staff step. */
export function keyAlterIn(score: Score, measure: number, diatonic: number): Alter {
  const { key } = measureAt(score.measures, measure).settings;
  return keyAlter(writtenFifths(key, instrumentOf(score.instrumentId)), diatonic);
}

/** A written pitch whose accidental was typed. If the key gives the same one, the note keeps it as its own. */
export function typedPitch(state: EditState, written: Pitch): TypedPitch {
  const { measure } = entryPoint(state);
  const concert = concertIn(state.score, measure, written);
  const sameAsKey = written.alter === keyAlterIn(state.score, measure, diatonicOf(written));
  return sameAsKey ? { ...concert, ownAccidental: true } : concert;
}

export function selectedNote(state: EditState): Note | Grace | undefined {
  const carrier = selectedCarrier(state);
  return carrier?.kind === 'note' || carrier?.kind === 'grace' ? carrier : undefined;
}

export function selectedWrittenPitch(state: EditState): Pitch | undefined {
  const note = selectedNote(state);
  return note && writtenIn(state.score, entryPoint(state).measure, note.pitch);
}

const registerOf = ({ measures }: Score, at: Cursor): Register =>
  registerAt(measureAt(measures, at.measure), at);

/**
 * Step 0: the selected note, or else the last note before the cursor, or else the middle line. Steps are counted
 * as the notes are drawn, so they read off the page at either end of an octave line too.
 */
export function padOrigin(state: EditState): number {
  const { score } = state;
  const selected = selectedWrittenPitch(state);
  if (selected) return diatonicOf(selected);
  const register = registerOf(score, focusOf(state));
  const last = findNote(score.measures, entryPoint(state), -1);
  if (!last) return middleLineOf(register);
  const octaves = register.octaves - registerOf(score, selecting(last.at)).octaves;
  return diatonicOf(writtenIn(score, last.at.measure, last.note.pitch)) + 7 * octaves;
}

export interface NoteOnStep {
  readonly at: Position;
  readonly note: Note | Grace;
  readonly alter: Alter;
}

/** A measure's notes on one staff step. As in print, one that a tie leads into neither shows nor passes on a sign. */
export function notesOnStep(score: Score, measure: number, diatonic: number): NoteOnStep[] {
  const { measures } = score;
  return placedCarriers(measureAt(measures, measure)).flatMap(({ carrier: note, place }) => {
    if (note.kind !== 'note' && note.kind !== 'grace') return [];
    const written = writtenIn(score, measure, note.pitch);
    if (diatonicOf(written) !== diatonic) return [];
    const at = { measure, ...place };
    const before = adjacentEvent(measures, at, -1);
    const tiedInto =
      note.kind === 'note' && (note.tiedIn || (before && tiesOnward(eventAt(measures, before))));
    return tiedInto ? [] : [{ at, note, alter: written.alter }];
  });
}

function lastingAccidental(state: EditState, diatonic: number): NoteOnStep | undefined {
  const focus = focusOf(state);
  const limit = focus.selected ? focus : { ...focus, grace: Number.MIN_SAFE_INTEGER };
  return notesOnStep(state.score, focus.measure, diatonic).findLast(
    ({ at }) => comparePositions(at, limit) < 0,
  );
}

function pitchOnStep(state: EditState, choice: PadChoice): PadPitch {
  const { diatonic, accidental, accidentalsLast, tiedFrom, lockedAccidental } = choice;
  const { score } = state;
  const { measure } = entryPoint(state);
  const result = (alter: Alter, typed?: true): PadPitch => {
    const written = pitchAt(diatonic, alter);
    return { written, concert: typed ? typedPitch(state, written) : concertIn(score, measure, written) };
  };
  if (accidental !== undefined) return result(accidental, true);
  // Touching the pad to hear a selected note must not take its accidental away.
  const selected = selectedWrittenPitch(state);
  if (selected && (diatonic - diatonicOf(selected)) % 7 === 0) {
    const { written, concert } = result(selected.alter);
    return {
      written,
      concert: selectedNote(state)!.ownAccidental ? { ...concert, ownAccidental: true } : concert,
    };
  }
  const tied = tiedFrom && writtenIn(score, measure, tiedFrom);
  if (tied && diatonicOf(tied) === diatonic) return result(tied.alter);
  if (lockedAccidental !== undefined && !selected) return result(lockedAccidental, true);
  const earlier = accidentalsLast ? lastingAccidental(state, diatonic) : undefined;
  if (earlier) return result(earlier.alter, earlier.note.ownAccidental);
  return result(keyAlterIn(score, measure, diatonic));
}

/** The pitch that a lift would enter. Past the limits of the range, it is the last one inside. */
export function padPitch(state: EditState, choice: PadChoice): PadPitch {
  // A note from a file may lie outside the pad's range, and may stay where it is.
  const ownMidi = selectedNote(state)?.pitch.midi;
  const range = enteredRange(instrumentOf(state.score.instrumentId));
  for (let { diatonic } = choice; ;) {
    const pitch = pitchOnStep(state, { ...choice, diatonic });
    const { midi } = pitch.concert;
    if (within(midi, range) || midi === ownMidi) return pitch;
    diatonic += midi > range.max ? -1 : 1;
  }
}
