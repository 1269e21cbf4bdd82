// The end of an edit that leaves a passage selected.
import type { Measure } from '../../model';
import { resultOf } from '../flow';
import type { EditResult, EditState } from '../state';
import type { Passage } from './passage';

export function passageResult(state: EditState, measures: readonly Measure[], passage: Passage): EditResult {
  return { ...resultOf(state.score, measures, state.cursor), passage };
}
