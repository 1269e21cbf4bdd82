// The sheet that sets, inserts and deletes measures: the selected ones, or else from the cursor's.
import { measureCountOf, startOfMeasure, type EditState } from '@shafu/notation/edit';
import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { Section, Sheet } from '../../components/common';
import { FieldRow, NumberBox, Sign } from '../../components/form/fields';
import { useIsFirstFrame } from '../../hooks/useIsFirstFrame';
import { useStateAtOpening } from '../../hooks/useStateAtOpening';
import { useEditorStore } from '../../stores/editor';
import { measureSettings as words } from '../../strings/measureSettings';
import { ActionSections } from './ActionSections';
import { MarksSections } from './MarksSections';
import { RareSection } from './RareSection';
import { InForceSection } from './InForceSection';
import { useMeasureSheet } from './useMeasureSheet';

function MeasureSettings({
  state,
  selectedCount,
}: {
  state: EditState;
  selectedCount: number;
}): ReactElement {
  const sheet = useMeasureSheet(state, selectedCount);
  const { settingsForm, scopeForm, first, last, rangeCount } = sheet;
  const isFirstFrame = useIsFirstFrame();

  return (
    <Sheet
      title={words.title(words.place(first, last))}
      dirty={settingsForm.formState.isDirty}
      action={{ label: words.apply, onPress: sheet.apply, testID: 'measure-apply' }}
    >
      <FormProvider {...scopeForm}>
        <Section footer={words.rangeFooter}>
          <FieldRow name="rangeEnd" title={words.range}>
            <Sign>{words.rangeFrom(first)}</Sign>
            <NumberBox name="rangeEnd" label={words.rangeEnd} testID="measure-range-end" />
            <Sign>{words.rangeUnit}</Sign>
          </FieldRow>
        </Section>
      </FormProvider>
      <FormProvider {...settingsForm}>
        <InForceSection state={state} first={first} last={last} />
        {!isFirstFrame && <MarksSections first={first} last={last} />}
        {!isFirstFrame && <RareSection state={state} rangeCount={rangeCount} last={last} />}
      </FormProvider>
      {!isFirstFrame && <ActionSections state={state} sheet={sheet} />}
    </Sheet>
  );
}

export function MeasureSettingsScreen(): ReactElement | null {
  const state = useStateAtOpening();
  const [opening] = useState(() => {
    const { passage } = useEditorStore.getState();
    if (!state || !passage) return state && { state, selectedCount: 1 };
    const cursor = startOfMeasure(passage.first.measure);
    return { state: { ...state, cursor }, selectedCount: measureCountOf(passage) };
  });
  return opening && <MeasureSettings {...opening} />;
}
