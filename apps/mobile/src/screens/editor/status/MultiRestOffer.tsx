// What the status line offers while a multi-measure rest is selected.
import { selectedMultiRest } from '@shafu/notation/edit';
import type { ReactElement } from 'react';
import { Chip } from '../../../components/common';
import { useEditState } from '../../../stores/editor';
import { askForRestCount, askForRestMeasure } from '../../../stores/editor/multiRests';
import { multiRestText } from '../../../strings/multiRests';

export function MultiRestOffer(): ReactElement | null {
  const selected = useEditState((state) => selectedMultiRest(state) !== undefined);
  if (!selected) return null;
  return (
    <>
      <Chip
        compact
        label={multiRestText.changeCount}
        onPress={() => void askForRestCount()}
        testID="rest-count"
      />
      <Chip
        compact
        label={multiRestText.chooseMeasure}
        onPress={() => void askForRestMeasure()}
        testID="rest-measure"
      />
    </>
  );
}
