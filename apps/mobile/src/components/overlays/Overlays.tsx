// Where dialogs and toasts appear. A native modal hides what is beneath it, so each sheet has one of these.
import { useEffect, useId, type ReactElement } from 'react';
import { create } from 'zustand';
import { useDialogStore } from '../../stores/dialogs';
import { stackRef } from '../../stores/routing';
import { DialogHost } from './DialogHost';
import { raiseTapShield, TapShield } from './TapShield';
import { ToastHost } from './ToastHost';

const useSheetHosts = create<{ ids: readonly string[] }>(() => ({ ids: [] }));

// Whenever a screen, sheet or dialog comes or goes, something new lies under the finger.
stackRef.addListener('state', raiseTapShield);
useDialogStore.subscribe(({ dialogs }, before) => {
  if (dialogs[0] !== before.dialogs[0]) raiseTapShield();
});

interface OverlaysProps {
  /** The app's own, which serves while no sheet is open. */
  root?: boolean;
}

/** Only the topmost draws, so a message raised as a sheet closes carries on beneath it. */
export function Overlays({ root = false }: OverlaysProps): ReactElement | null {
  const id = useId();
  const topmost = useSheetHosts(({ ids }) => (root ? ids.length === 0 : ids.at(-1) === id));

  useEffect(() => {
    if (root) return;
    useSheetHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useSheetHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id, root]);

  if (!topmost) return null;
  return (
    <>
      <DialogHost />
      <ToastHost />
      <TapShield />
    </>
  );
}
