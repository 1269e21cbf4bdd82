// The slur button: one tap on the first note and one on the last, or one tap on a slurred note to remove its slur.
import { addSlur, removeSlur, slurAnchor, targetMarks } from '@shafu/notation/edit';
import { applyEdit, editState, unlessRefused } from './document';
import { useEntryStore } from './entry';

export function pressSlur(): void {
  const state = editState();
  if (!state) return;
  const { slurFrom } = useEntryStore.getState();
  const target = targetMarks(state);
  if (slurFrom !== undefined) {
    useEntryStore.setState({ slurFrom: undefined });
    if (target?.id !== slurFrom) applyEdit((now) => addSlur(now, slurFrom));
  } else if (target?.slurred) applyEdit(removeSlur);
  else useEntryStore.setState({ slurFrom: unlessRefused(() => slurAnchor(state)) });
}
