// A clef or octave line that comes after its notes were typed: they keep their places on the staff, as on the page.
import { instrumentOf } from '../../model';
import { MARKS_TEXT } from '../../strings/marks';
import type { EditResult, EditState } from '../state';
import { rereadNotes } from '../structure/reread';
import { editMeasures } from './marks';

/** Follows an edit of clefs or octave lines, and gives each note the pitch that its old place on the staff now means. */
export function keepPlaces<Result extends EditResult>(before: EditState, after: Result): Result {
  const reading = { instrument: instrumentOf(after.score.instrumentId), notesFollow: true };
  const result = editMeasures(after, (measures) => rereadNotes(before.score.measures, measures, reading));
  return result.score === after.score ? after : { ...after, ...result, notice: MARKS_TEXT.soundChanged };
}
