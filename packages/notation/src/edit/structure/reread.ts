// What a change of key or clef does to the notes under it.
import {
  diatonicOf,
  enharmonicSteps,
  keyAlter,
  markOf,
  MIDDLE_LINE,
  pitchAt,
  placedCarriers,
  registerReader,
  sameKey,
  spell,
  stepsMoved,
  toConcert,
  toWritten,
  writtenFifths,
  type Instrument,
  type Measure,
} from '../../model';
import { repitch, type NoteReader } from './repitch';

export interface Reading {
  readonly instrument: Instrument;
  /** Whether the notes keep their places on the staff, instead of their sound. */
  readonly notesFollow: boolean;
}

/** By id: the written step on the middle line, at each note of the measure. */
function middleLines(measure: Measure): Map<string, number> {
  const { next } = registerReader(measure);
  return new Map(placedCarriers(measure).map(({ carrier }) => [carrier.id, MIDDLE_LINE[next(carrier).clef]]));
}

function readerOf(before: Measure, after: Measure, reading: Reading): NoteReader | undefined {
  const { instrument, notesFollow } = reading;
  const [oldKey, key] = [before.settings.key, after.settings.key];
  const sameClefs = before.settings.clef === after.settings.clef && before.items === after.items;
  if (sameKey(oldKey, key) && (sameClefs || !notesFollow)) return undefined;
  const [oldFifths, fifths] = [writtenFifths(oldKey, instrument), writtenFifths(key, instrument)];
  // The enharmonic key is the same key, so there is nothing for the notes to follow: they are respelled.
  const respelling = enharmonicSteps(oldFifths, fifths);
  const steps = stepsMoved(oldKey, instrument) + respelling - stepsMoved(key, instrument);
  const keepingSound: NoteReader = ({ pitch }) => ({ pitch: spell(pitch.midi, diatonicOf(pitch) + steps) });
  if (!notesFollow) return keepingSound;

  const [oldLines, lines] = [middleLines(before), middleLines(after)];
  return (note) => {
    const clefSteps = lines.get(note.id)! - oldLines.get(note.id)!;
    if (clefSteps === 0 && (respelling !== 0 || oldFifths === fifths)) return keepingSound(note);
    const written = toWritten(note.pitch, oldKey, instrument);
    const diatonic = diatonicOf(written) + clefSteps;
    const [wasKeys, alterOfKey] = [
      written.alter === keyAlter(oldFifths, diatonicOf(written)),
      keyAlter(fifths, diatonic),
    ];
    const isPrinted = markOf(note, 'courtesy') !== undefined;
    const follows = wasKeys && !note.ownAccidental && !isPrinted;
    const pitch = toConcert(pitchAt(diatonic, follows ? alterOfKey : written.alter), key, instrument);
    if (follows || isPrinted) return { pitch };
    return { pitch, ownAccidental: written.alter === alterOfKey || undefined };
  };
}

/** Adjusts the notes of `after`, an edit's own copy, wherever its key or clef is not that of `before`. */
export function rereadNotes(before: readonly Measure[], after: Measure[], reading: Reading): void {
  repitch(after, (index) => readerOf(before[index]!, after[index]!, reading));
}
