// The sheet that sets, inserts, copies and deletes measures, starting from the cursor's.
import type { EditState } from '@shafu/notation/edit';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { Row, Section, Sheet } from '../../components/common';
import { FieldRow, NumberBox, NumberField, Sign } from '../../components/form/fields';
import {
  ArrowLeftToLineIcon,
  ArrowRightToLineIcon,
  ClipboardPasteIcon,
  CopyIcon,
  RepeatIcon,
  TrashIcon,
} from '../../components/icons';
import { useStateAtOpening } from '../../hooks/useStateAtOpening';
import { measureSettings as words } from '../../strings/measureSettings';
import { MarksSections } from './MarksSections';
import { RareSection } from './RareSection';
import { SettingsSection } from './SettingsSection';
import { useMeasureSheet } from './useMeasureSheet';

function MeasureSettings({ state }: { state: EditState }): ReactElement {
  const sheet = useMeasureSheet(state);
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
          icon={CopyIcon}
          title={words.copy(place)}
          onPress={sheet.copy}
          disabled={isFaintExtra}
          testID="copy-measures"
        />
        <Row
          kind="action"
          icon={ClipboardPasteIcon}
          title={words.paste(sheet.clipLength)}
          onPress={sheet.paste}
          disabled={sheet.clipLength === 0}
          testID="paste-measures"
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
  return state && <MeasureSettings state={state} />;
}
