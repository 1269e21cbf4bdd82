// What a change of key or clef does to the notes under it.
import {
  diatonicOf,
  enharmonicSteps,
  keyAlter,
  markOf,
  middleLineOf,
  patched,
  pitchAt,
  placedCarriers,
  registerReader,
  sameKey,
  spell,
  stepsMoved,
  toConcert,
  toWritten,
  writtenFifths,
  type Auxiliaries,
  type Grace,
  type Instrument,
  type Key,
  type Mark,
  type Measure,
  type Note,
  type Pitch,
} from '../../model';
import { repitch, type NoteReader, type Repitched } from './repitch';

export interface Reading {
  readonly instrument: Instrument;
  /** Whether the notes keep their places on the staff, instead of their sound. */
  readonly notesFollow: boolean;
}

/** By id: the written step on the middle line, at each note of the measure. */
function middleLines(measure: Measure): Map<string, number> {
  const { next } = registerReader(measure);
  return new Map(placedCarriers(measure).map(({ carrier }) => [carrier.id, middleLineOf(next(carrier))]));
}

/** An ornament's accidentals are stored as intervals, which change when the signs stay and the note moves. */
function keepingSigns(mark: Mark, from: Pitch, to: Pitch): Mark {
  const { semitonesAbove: above, semitonesBelow: below } = mark as Auxiliaries;
  const toNeighbour = (pitch: Pitch, side: number): number =>
    pitchAt(diatonicOf(pitch) + side, 0).midi - pitch.midi;
  const widening = (side: number): number => side * (toNeighbour(to, side) - toNeighbour(from, side));
  return patched(mark as Auxiliaries, {
    semitonesAbove: above === undefined ? undefined : above + widening(1),
    semitonesBelow: below === undefined ? undefined : below + widening(-1),
  }) as Mark;
}

interface Rereading {
  readonly oldKey: Key;
  readonly key: Key;
  readonly instrument: Instrument;
  readonly clefSteps: number;
}

/** A note that took its accidental from the old key takes the new one's; any other keeps its own. */
function following(note: Note | Grace, { oldKey, key, instrument, clefSteps }: Rereading): Repitched {
  const isIn = (own: Key, pitch: Pitch): boolean =>
    pitch.alter === keyAlter(writtenFifths(own, instrument), diatonicOf(pitch));
  const old = toWritten(note.pitch, oldKey, instrument);
  const diatonic = diatonicOf(old) + clefSteps;
  const isPrinted = markOf(note, 'courtesy') !== undefined;
  const follows = isIn(oldKey, old) && !note.ownAccidental && !isPrinted;
  const alter = follows ? keyAlter(writtenFifths(key, instrument), diatonic) : old.alter;
  const pitch = toConcert(pitchAt(diatonic, alter), key, instrument);
  const written = toWritten(pitch, key, instrument);
  return {
    pitch,
    ...(note.marks && { marks: note.marks.map((mark) => keepingSigns(mark, old, written)) }),
    ...(!follows && !isPrinted && { ownAccidental: isIn(key, written) || undefined }),
  };
}

function readerOf(before: Measure, after: Measure, reading: Reading): NoteReader | undefined {
  const { instrument, notesFollow } = reading;
  const [oldKey, key] = [before.settings.key, after.settings.key];
  const sameClefs =
    before.settings.clef === after.settings.clef &&
    before.openOctaves === after.openOctaves &&
    before.items === after.items;
  if (sameKey(oldKey, key) && (sameClefs || !notesFollow)) return undefined;
  const [oldFifths, fifths] = [writtenFifths(oldKey, instrument), writtenFifths(key, instrument)];
  // The enharmonic key is the same key, so there is nothing for the notes to follow: they are respelled.
  const respelling = enharmonicSteps(oldFifths, fifths);
  const steps = stepsMoved(oldKey, instrument) + respelling - stepsMoved(key, instrument);
  const keepingSound: NoteReader = ({ pitch }) => ({ pitch: spell(pitch.midi, diatonicOf(pitch) + steps) });
  if (!notesFollow) return keepingSound;

  const [oldLines, lines] = sameClefs ? [] : [middleLines(before), middleLines(after)];
  return (note, place) => {
    const clefSteps = lines && oldLines ? lines.get(note.id)! - oldLines.get(note.id)! : 0;
    if (clefSteps === 0 && (respelling !== 0 || oldFifths === fifths)) return keepingSound(note, place);
    return following(note, { oldKey, key, instrument, clefSteps });
  };
}

/** Adjusts the notes of `after`, an edit's own copy, wherever its key or clef is not that of `before`. */
export function rereadNotes(before: readonly Measure[], after: Measure[], reading: Reading): void {
  repitch(after, reading.instrument, (index) => readerOf(before[index]!, after[index]!, reading));
}
