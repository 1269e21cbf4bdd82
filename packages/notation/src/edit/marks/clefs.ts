// A change of clef inside a measure.
import { carrierAt, Refusal, registerAt, type Clef, type Position } from '../../model';
import { MARKS_TEXT } from '../../strings/marks';
import { entryPoint } from '../cursor';
import type { EditResult, EditState } from '../state';
import { marksOn, removeMark, setMark } from './marks';
import { markTarget } from './target';

/** The selected note or rest, or the one after the caret. */
export function clefTarget(state: EditState): Position | undefined {
  if (state.cursor.selected) return markTarget(state);
  const { measure, item, member } = entryPoint(state);
  const places = [
    { measure, item },
    { measure, item, member: member ?? 0 },
  ];
  return places.find((at) => carrierAt(state.score.measures, at));
}

/** The note's own clef, or the one that would be in force without it, removes the change. */
export function toggleClef(state: EditState, at: Position, clef: Clef): EditResult {
  const { measures } = state.score;
  const own = marksOn(measures, at).find(({ mark }) => mark.kind === 'clef');
  const before = registerAt(measures[at.measure]!, { ...at, selected: false }).clef;
  const now = registerAt(measures[at.measure]!, { ...at, selected: true }).clef;
  if (clef !== before && clef !== now) return setMark(state, at, { kind: 'clef', clef });
  if (!own) throw new Refusal(MARKS_TEXT.sameClef);
  return removeMark(state, own);
}
