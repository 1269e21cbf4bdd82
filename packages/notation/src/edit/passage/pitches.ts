// Moving the notes of a passage by octaves or steps, and respelling them.
import {
  comparePositions,
  diatonicOf,
  eventAt,
  instrumentOf,
  pitchAt,
  Refusal,
  spell,
  tiesOnward,
  type Measure,
  type Pitch,
  type Score,
} from '../../model';
import { PASSAGE_TEXT } from '../../strings/passage';
import { setPitch } from '../correction';
import { entryPoint } from '../cursor';
import { chainAt } from '../events';
import { concertIn, keyAlterIn, selectedWrittenPitch, writtenIn } from '../pad';
import type { EditResult, EditState } from '../state';
import { repitch } from '../structure/repitch';
import { carriersOf, holds, type Passage } from './passage';
import { passageResult } from './result';

/** From a concert pitch in a measure to the new one. */
type Move = (pitch: Pitch, measure: number) => Pitch;

/** Tied notes are one sound, so a tie over the passage's edge takes in the notes beyond it. */
export function withTiedNotes(measures: readonly Measure[], { first, last }: Passage): Passage {
  return {
    first: eventAt(measures, first) ? chainAt(measures, first, tiesOnward)[0]! : first,
    last: eventAt(measures, last) ? chainAt(measures, last, tiesOnward).at(-1)! : last,
  };
}

/** `measures` is the edit's own copy, which may have new keys already. */
export function movedNotes(
  state: EditState,
  passage: Passage,
  move: Move,
  measures = state.score.measures.slice(),
): EditResult {
  const moving = withTiedNotes(measures, passage);
  const { first, last } = moving;
  repitch(measures, instrumentOf(state.score.instrumentId), (measure) =>
    measure < first.measure || measure > last.measure
      ? undefined
      : ({ pitch }, place) => ({
          pitch: holds(moving, { measure, ...place }) ? move(pitch, measure) : pitch,
        }),
  );
  const result = passageResult(state, measures, passage);
  const movedAt = (end: keyof Passage): boolean =>
    comparePositions(moving[end], passage[end]) !== 0 &&
    eventAt(measures, moving[end]) !== eventAt(state.score.measures, moving[end]);
  return movedAt('first') || movedAt('last') ? { ...result, notice: PASSAGE_TEXT.tiedNotesMoved } : result;
}

export function shiftPassage(state: EditState, passage: Passage, octaves: number): EditResult {
  return movedNotes(state, passage, (pitch) => ({ ...pitch, midi: pitch.midi + 12 * octaves }));
}

function inWriting(score: Score, move: Move): Move {
  return (pitch, measure) => {
    const written = writtenIn(score, measure, pitch);
    const moved = move(written, measure);
    return moved === written ? pitch : concertIn(score, measure, moved);
  };
}

/** Up or down the scale. A note that was raised or lowered from its key stays so. */
export function stepPassage(state: EditState, passage: Passage, steps: number): EditResult {
  const { score } = state;
  const move: Move = (written, measure) => {
    const [from, to] = [diatonicOf(written), diatonicOf(written) + steps];
    const inflection = written.alter - keyAlterIn(score, measure, from);
    return spell(pitchAt(to, keyAlterIn(score, measure, to)).midi + inflection, to);
  };
  return movedNotes(state, passage, inWriting(score, move));
}

/** The same sound on the neighbouring staff step that needs the plainer accidental. */
export function enharmonicOf(pitch: Pitch): Pitch {
  const own = diatonicOf(pitch);
  return [own - 1, own + 1]
    .map((diatonic) => spell(pitch.midi, diatonic))
    .filter((other) => diatonicOf(other) !== own)
    .reduce((best, other) => (Math.abs(other.alter) < Math.abs(best.alter) ? other : best));
}

/** Respells the sharps and flats outside the key; failing those, all sharps and flats; failing those, a lone note. */
export function respellPassage(state: EditState, passage: Passage): EditResult {
  const { score } = state;
  const notes = [...carriersOf(score.measures, passage)].flatMap(({ carrier, at: { measure } }) =>
    'pitch' in carrier ? [{ written: writtenIn(score, measure, carrier.pitch), measure }] : [],
  );
  const rules: ((written: Pitch, measure: number) => boolean)[] = [
    (written, measure) => ![0, keyAlterIn(score, measure, diatonicOf(written))].includes(written.alter),
    ({ alter }) => alter !== 0,
    ({ midi }) => notes.every(({ written }) => written.midi === midi),
  ];
  const applies = rules.find((rule) => notes.some(({ written, measure }) => rule(written, measure)));
  if (!applies) throw new Refusal(PASSAGE_TEXT.nothingToRespell);
  const move: Move = (written, measure) => (applies(written, measure) ? enharmonicOf(written) : written);
  return movedNotes(state, passage, inWriting(score, move));
}

/** The selected note or grace note, with the notes that it is tied to. */
export function respellNote(state: EditState): EditResult {
  const written = selectedWrittenPitch(state);
  return written
    ? setPitch(state, concertIn(state.score, entryPoint(state).measure, enharmonicOf(written)))
    : state;
}
