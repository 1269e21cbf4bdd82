// Asks before Measure Settings changes a structure that the file's other parts will not follow.
import type { Edit, EditState } from '@shafu/notation/edit';
import { measureSettings } from '../../strings/measureSettings';
import { confirm } from '../dialogs';
import { editState } from './document';
import { alreadyTold } from './otherPartsNotice';

function changesMeasureCount(state: EditState, edit: Edit): boolean {
  try {
    return edit(state).score.measures.length !== state.score.measures.length;
  } catch {
    // A refusal is reported when the edit is applied.
    return false;
  }
}

/** False if the user declines, or if a shared file opened while the question waited. */
export async function acceptsOtherPartsStaying(edit: Edit, changesMeter = false): Promise<boolean> {
  const state = editState();
  const source = state?.score.sourceExtras;
  if (!state || !source?.hasOtherVoices || alreadyTold.has(source)) return true;
  if (!changesMeter && !changesMeasureCount(state, edit)) return true;
  if (!(await confirm(measureSettings.otherParts))) return false;
  alreadyTold.add(source);
  return editState()?.score === state.score;
}
