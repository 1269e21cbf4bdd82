// The sheet that sets, inserts and deletes measures: the selected ones, or else from the cursor's.
import { measureCountOf, startOfMeasure, type EditState } from '@shafu/notation/edit';
import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { Row, Section, Sheet } from '../../components/common';
import { FieldRow, NumberBox, NumberField, Sign } from '../../components/form/fields';
import {
  ArrowLeftToLineIcon,
  ArrowRightToLineIcon,
  RepeatIcon,
  SquareDashedTextIcon,
  TrashIcon,
} from '../../components/icons';
import { useStateAtOpening } from '../../hooks/useStateAtOpening';
import { useEditorStore } from '../../stores/editor';
import { measureSettings as words } from '../../strings/measureSettings';
import { MarksSections } from './MarksSections';
import { RareSection } from './RareSection';
import { SettingsSection } from './SettingsSection';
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
  const place = words.place(first, last);
  const total = state.score.measures.length;
  const isFaintExtra = state.cursor.measure >= total;
  const coversAll = !isFaintExtra && rangeCount === total;

  return (
    <Sheet
      title={words.title(place)}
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
        <SettingsSection state={state} first={first} last={last} />
        <MarksSections first={first} last={last} />
        <RareSection state={state} rangeCount={rangeCount} last={last} />
      </FormProvider>
      <FormProvider {...scopeForm}>
        <Section title={words.insertion}>
          <NumberField name="insertCount" title={words.insertCount} testID="measure-count" />
          <Row
            kind="action"
            icon={ArrowLeftToLineIcon}
            title={words.insertBefore(first)}
            onPress={() => sheet.insert('before')}
            testID="insert-before"
          />
          <Row
            kind="action"
            icon={ArrowRightToLineIcon}
            title={words.insertAfter(last)}
            onPress={() => sheet.insert('after')}
            disabled={isFaintExtra}
            testID="insert-after"
          />
        </Section>
      </FormProvider>
      <Section title={words.copying} footer={words.copyingFooter}>
        <Row
          kind="action"
          icon={SquareDashedTextIcon}
          title={words.select(place)}
          onPress={sheet.select}
          disabled={isFaintExtra}
          testID="select-measures"
        />
        <Row
          kind="action"
          icon={RepeatIcon}
          title={words.repeatPrevious}
          onPress={sheet.repeatPrevious}
          testID="repeat-previous"
        />
      </Section>
      <Section footer={coversAll ? words.keepOneMeasure : undefined}>
        <Row
          kind="destructive"
          icon={TrashIcon}
          title={words.delete(place)}
          onPress={sheet.remove}
          disabled={isFaintExtra || coversAll}
          testID="delete-measures"
        />
      </Section>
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
