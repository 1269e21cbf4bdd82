// From steps on the pad to a pitch. The pad works in written staff steps; the score stores concert pitch.
import {
  diatonicOf,
  eventAt,
  instrumentOf,
  keyAlter,
  LIMITS,
  MIDDLE_LINE,
  pitchAt,
  tiesOnward,
  toConcert,
  toWritten,
  within,
  writtenFifths,
  type Alter,
  type Pitch,
  type Position,
  type Score,
} from '../model';
import { entryPoint, measureAt, selectedEvent } from './cursor';
import { adjacentEvent, findNote } from './events';
import type { EditState } from './state';

export interface PadPitch {
  readonly written: Pitch;
  readonly concert: Pitch;
}

export interface PadChoice {
  /** Written staff steps above C0. */
  readonly diatonic: number;
  readonly accidental?: Alter;
  /** Lets an earlier accidental on the same staff position hold to the barline. */
  readonly accidentalsLast?: boolean;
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

export function selectedWrittenPitch(state: EditState): Pitch | undefined {
  const event = selectedEvent(state);
  return event?.kind === 'note' ? writtenIn(state.score, entryPoint(state).measure, event.pitch) : undefined;
}

/** Step 0: the selected note, or else the last note before the cursor, or else the middle line. */
export function padOrigin(state: EditState): number {
  const { score } = state;
  const at = entryPoint(state);
  const selected = selectedWrittenPitch(state);
  if (selected) return diatonicOf(selected);
  const last = findNote(score.measures, at, -1);
  if (last) return diatonicOf(writtenIn(score, last.at.measure, last.note.pitch));
  return MIDDLE_LINE[measureAt(score.measures, at.measure).settings.clef];
}

/** As in print, a note tied over the barline does not pass its accidental on. */
function alterEarlierInMeasure(score: Score, from: Position, diatonic: number): Alter | undefined {
  const { measures } = score;
  let at = adjacentEvent(measures, from, -1);
  while (at?.measure === from.measure) {
    const event = eventAt(measures, at);
    at = adjacentEvent(measures, at, -1);
    if (event?.kind !== 'note' || (at && tiesOnward(eventAt(measures, at)))) continue;
    const written = writtenIn(score, from.measure, event.pitch);
    if (diatonicOf(written) === diatonic) return written.alter;
  }
  return undefined;
}

/** The pitch that a lift would enter. Past the limits of the range, it is the last one inside. */
export function padPitch(state: EditState, { diatonic, accidental, accidentalsLast }: PadChoice): PadPitch {
  const { score } = state;
  const at = entryPoint(state);
  const fifths = writtenFifths(
    measureAt(score.measures, at.measure).settings.key,
    instrumentOf(score.instrumentId),
  );
  const selected = selectedWrittenPitch(state);
  for (let step = diatonic; ;) {
    // Touching the pad to hear a selected note must not take its accidental away.
    const keepsOwn = selected && (step - diatonicOf(selected)) % 7 === 0;
    const alter =
      accidental ??
      (keepsOwn ? selected.alter : undefined) ??
      (accidentalsLast ? alterEarlierInMeasure(score, at, step) : undefined) ??
      keyAlter(fifths, step);
    const written = pitchAt(step, alter);
    const concert = concertIn(score, at.measure, written);
    if (within(concert.midi, LIMITS.enteredMidi) || concert.midi === heldMidi(state))
      return { written, concert };
    step += concert.midi > LIMITS.enteredMidi.max ? -1 : 1;
  }
}

/** A note from a file may lie outside the pad's range, and may stay where it is. */
function heldMidi(state: EditState): number | undefined {
  const event = selectedEvent(state);
  return event?.kind === 'note' ? event.pitch.midi : undefined;
}
