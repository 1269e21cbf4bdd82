// Entering one note or rest at the caret, with the length that the keys show.
import {
  corrects,
  entryPoint,
  enterTuplet,
  previewValue,
  selectedValue,
  tupletObstacle,
  type Edit,
  type EditResult,
  type EditState,
} from '@shafu/notation/edit';
import { sameValue, tupletRatio, type NoteValue } from '@shafu/notation/model';
import { create } from 'zustand';
import { tupletText } from '../../strings/editor';
import { editState, useEditorStore } from './document';
import { changeEntry, disarm, pendingValue, useEntryStore, useHoldStore } from './entry';
import { applyWithMarks, useMarksStore } from './marksPending';

type Entering = (state: EditState, value: NoteValue, memberValue?: NoteValue) => EditResult;

export const entersTuplet = (state: EditState): boolean => entryPoint(state).member !== undefined;

/** The length that keys have chosen for a tuplet's next member. Without one, it fills its slot. */
function chosenMemberValue(state: EditState): NoteValue | undefined {
  const { memberBase, dots } = useEntryStore.getState();
  if (!entersTuplet(state) || (!memberBase && dots === 0)) return undefined;
  return { base: memberBase ?? previewValue(state, pendingValue()).base, dots };
}

/** One undo step. In a run of tuplets the next group opens with its first member, so none is ever left empty. */
export function enter(entering: Entering): boolean {
  const run = useEntryStore.getState().tupletRun;
  let runEnds = false;
  const edit: Edit = (state) => {
    const ready = run && !entersTuplet(state) ? enterTuplet(state, run.count, run.value) : state;
    const result = entering(ready, pendingValue(), chosenMemberValue(ready));
    runEnds = run !== undefined && !entersTuplet(result) && tupletObstacle(result, run.value) !== undefined;
    return runEnds ? { ...result, notice: tupletText.runEnded } : result;
  };
  if (!applyWithMarks(edit)) return false;
  disarm();
  if (run && (runEnds || !run.begun))
    changeEntry({ tupletRun: runEnds ? undefined : { ...run, begun: true } });
  return true;
}

function shownValue(): NoteValue {
  const state = editState();
  if (!state) return pendingValue();
  const { grace } = useMarksStore.getState();
  if (grace) return { base: grace.base, dots: 0 };
  if (corrects(state)) return useHoldStore.getState().hold?.correctedValue ?? selectedValue(state)!;
  if (entersTuplet(state)) return previewValue(state, pendingValue(), chosenMemberValue(state));
  const run = useEntryStore.getState().tupletRun;
  return run ? tupletRatio(run.count, run.value).memberValue : pendingValue();
}

/** The length that the lit keys show: the selected note's, or else the next one's. Worked out once for all keys. */
export const useShownValueStore = create<NoteValue>(shownValue);

function refreshShownValue(): void {
  const value = shownValue();
  if (!sameValue(value, useShownValueStore.getState())) useShownValueStore.setState(value);
}

useEditorStore.subscribe(refreshShownValue);
useEntryStore.subscribe(refreshShownValue);
useMarksStore.subscribe(refreshShownValue);
useHoldStore.subscribe(({ hold }, before) => {
  if (hold?.correctedValue !== before.hold?.correctedValue) refreshShownValue();
});
