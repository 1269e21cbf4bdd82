// The editor's score and cursor as a sheet found them, so that its own edit does not redraw it while it closes.
import type { EditState } from '@shafu/notation/edit';
import { useState } from 'react';
import { useEditorStore } from '../stores/editor';

export function useStateAtOpening(): EditState | null {
  const [state] = useState(() => {
    const { score, cursor } = useEditorStore.getState();
    return score && { score, cursor };
  });
  return state;
}
