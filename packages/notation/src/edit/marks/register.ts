// A clef or octave line that comes after its notes were typed: they keep their places on the staff, as on the page.
import {
  diatonicOf,
  instrumentOf,
  isSplit,
  keyAlter,
  LIMITS,
  mapCarriers,
  middleLineOf,
  pitchAt,
  placedCarriers,
  Refusal,
  registerReader,
  toConcert,
  toWritten,
  within,
  writtenFifths,
  type Key,
  type Measure,
  type Note,
  type Pitch,
  type Transposition,
} from '../../model';
import { MARKS_TEXT } from '../../strings/marks';
import type { EditResult, EditState } from '../state';
import { editMeasures } from './marks';
import { isPitched } from './target';

function middleLines(measure: Measure): number[] {
  const reader = registerReader(measure);
  return placedCarriers(measure).map(({ carrier }) => middleLineOf(reader.next(carrier)));
}

/** A note that followed the key follows it on its new step too. */
function moved(note: Note, steps: number, key: Key, instrument: Transposition): Pitch {
  const written = toWritten(note.pitch, key, instrument);
  const [fifths, diatonic] = [writtenFifths(key, instrument), diatonicOf(written)];
  const followsKey = !note.ownAccidental && written.alter === keyAlter(fifths, diatonic);
  const alter = followsKey ? keyAlter(fifths, diatonic + steps) : written.alter;
  const concert = toConcert(pitchAt(diatonic + steps, alter), key, instrument);
  if (!within(concert.midi, LIMITS.enteredMidi)) throw new Refusal(MARKS_TEXT.outOfRange);
  return concert;
}

/**
 * Follows an edit of clefs or octave lines, and gives each note the pitch that its old place on the staff now means.
 * A tied chain follows its first note.
 */
export function keepPlaces<Result extends EditResult>(before: EditState, after: Result): Result {
  const instrument = instrumentOf(after.score.instrumentId);
  const result = editMeasures(after, (measures) => {
    let tied: { was: Pitch; now: Pitch } | undefined;
    measures.forEach((measure, index) => {
      const old = before.score.measures[index]!;
      const nextChanges = measures[index + 1] !== before.score.measures[index + 1];
      if (measure === old && !tied && !nextChanges) return;
      const [from, to] = [middleLines(old), middleLines(measure)];
      let count = 0;
      measures[index] = mapCarriers(measure, (carrier) => {
        const steps = to[count]! - from[count++]!;
        if (!isPitched(carrier)) return carrier;
        const note = carrier as Note;
        const held = tied?.was.midi === note.pitch.midi ? tied.now : undefined;
        const pitch = held ?? (steps ? moved(note, steps, measure.settings.key, instrument) : note.pitch);
        if (note.tie || isSplit(note)) tied = { was: note.pitch, now: pitch };
        else if (held || carrier.kind === 'note') tied = undefined;
        return pitch.midi === note.pitch.midi ? carrier : { ...carrier, pitch };
      });
    });
  });
  return result.score === after.score ? after : { ...after, ...result, notice: MARKS_TEXT.soundChanged };
}
