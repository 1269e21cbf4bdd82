// Changes of key, clef and instrument, and what each does to the stored pitches.
import {
  diatonicOf,
  instrumentOf,
  keyAlter,
  keyFromWritten,
  LIMITS,
  measureNumber,
  MIDDLE_LINE,
  patched,
  pitchAt,
  Refusal,
  tiesOnward,
  toConcert,
  toWritten,
  within,
  writtenFifths,
  type Clef,
  type Instrument,
  type Measure,
  type Note,
  type Pitch,
  type ScoreEvent,
  type Settings,
} from '../../model';
import { STRUCTURE_TEXT } from '../../strings/structure';
import { mapEvents } from '../events';
import { withMeasures, type EditResult, type EditState } from '../state';

/** Gives new settings to the measures from `first` for as long as `holds`, and returns where that ends. */
export function setFrom(
  measures: Measure[],
  first: number,
  holds: (settings: Settings) => boolean,
  changes: Partial<Settings>,
): number {
  let index = first;
  for (; index < measures.length && holds(measures[index]!.settings); index++) {
    const measure = measures[index]!;
    measures[index] = patched(measure, { settings: patched(measure.settings, changes) });
  }
  return index;
}

/** Re-pitches the notes from `first` up to `end`. A tied chain always follows its first note, in or out of the range. */
function repitch(
  measures: Measure[],
  first: number,
  end: number,
  change: (concert: Pitch, measure: number) => Pitch,
): void {
  let tiedFrom: Pitch | undefined;
  for (let index = Math.max(0, first - 1); index < measures.length && (index < end || tiedFrom); index++) {
    measures[index] = mapEvents(measures[index]!, <Event extends ScoreEvent>(event: Event): Event => {
      if (event.kind !== 'note') return event;
      const changed = index >= first && index < end ? change(event.pitch, index) : event.pitch;
      const pitch = tiedFrom && tiedFrom.midi !== changed.midi ? tiedFrom : changed;
      tiedFrom = tiesOnward(event) ? pitch : undefined;
      if (pitch.midi !== event.pitch.midi && !within(pitch.midi, LIMITS.enteredMidi)) {
        throw new Refusal(STRUCTURE_TEXT.outOfRangeIn(measureNumber(measures, index)));
      }
      const same = pitch.midi === event.pitch.midi && pitch.step === event.pitch.step;
      return same ? event : (patched<Note>(event, { pitch }) as Event);
    });
  }
}

/** A note that followed the old key follows the new one; any other keeps its own accidental. */
function following(written: Pitch, oldFifths: number, newFifths: number, steps: number): Pitch {
  const diatonic = diatonicOf(written);
  const followed = written.alter === keyAlter(oldFifths, diatonic);
  return pitchAt(diatonic + steps, followed ? keyAlter(newFifths, diatonic + steps) : written.alter);
}

export interface Reading {
  readonly instrument: Instrument;
  /** Whether the notes move with the key or clef, instead of keeping their sound. */
  readonly notesFollow: boolean;
}

export function changeKey(measures: Measure[], first: number, fifths: number, reading: Reading): void {
  const { instrument, notesFollow } = reading;
  const shown = ({ key }: Settings): number => writtenFifths(key, instrument);
  const old = measures.slice();
  const oldFifths = shown(old[first]!.settings);
  if (oldFifths === fifths) return;
  const previous = old[first - 1]?.settings;
  const key = previous && shown(previous) === fifths ? previous.key : keyFromWritten(fifths, instrument);
  const end = setFrom(measures, first, (settings) => shown(settings) === oldFifths, { key });
  repitch(measures, first, end, (concert, index) => {
    const written = toWritten(concert, old[index]!.settings.key, instrument);
    return toConcert(notesFollow ? following(written, oldFifths, fifths, 0) : written, key, instrument);
  });
}

export function changeClef(measures: Measure[], first: number, clef: Clef, reading: Reading): void {
  const { instrument, notesFollow } = reading;
  const old = measures[first]!.settings.clef;
  if (old === clef) return;
  const end = setFrom(measures, first, (settings) => settings.clef === old, { clef });
  if (!notesFollow) return;
  repitch(measures, first, end, (concert, index) => {
    const { key } = measures[index]!.settings;
    const fifths = writtenFifths(key, instrument);
    const steps = MIDDLE_LINE[clef] - MIDDLE_LINE[old];
    return toConcert(following(toWritten(concert, key, instrument), fifths, fifths, steps), key, instrument);
  });
}

/** Shows the same sounding music for another instrument. */
export function changeInstrument(state: EditState, instrumentId: string): EditResult {
  const { score, cursor } = state;
  if (instrumentId === score.instrumentId) return state;
  const instrument = instrumentOf(instrumentId);
  const measures = score.measures.slice();
  if (measures[0]!.settings.clef === instrumentOf(score.instrumentId).defaultClef) {
    changeClef(measures, 0, instrument.defaultClef, { instrument, notesFollow: false });
  }
  return { score: { ...withMeasures(score, measures), instrumentId }, cursor };
}

/** For a part copied under the wrong instrument: keeps the written notes and keys, and transposes what is stored. */
export function correctInstrument(state: EditState, instrumentId: string): EditResult {
  const { score, cursor } = state;
  if (instrumentId === score.instrumentId) return state;
  const [wrong, right] = [instrumentOf(score.instrumentId), instrumentOf(instrumentId)];
  const measures = score.measures.map((measure) => {
    const key = keyFromWritten(writtenFifths(measure.settings.key, wrong), right);
    return { ...measure, settings: { ...measure.settings, key } };
  });
  repitch(measures, 0, measures.length, (concert, index) =>
    toConcert(
      toWritten(concert, score.measures[index]!.settings.key, wrong),
      measures[index]!.settings.key,
      right,
    ),
  );
  return { score: { ...score, measures, instrumentId }, cursor };
}
