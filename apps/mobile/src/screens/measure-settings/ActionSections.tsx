// What is done to the measures at once: inserting, selecting, repeating and deleting.
import type { EditState } from '@shafu/notation/edit';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { Row, Section } from '../../components/common';
import { NumberField } from '../../components/form/fields';
import {
  ArrowLeftToLineIcon,
  ArrowRightToLineIcon,
  RepeatIcon,
  SquareDashedTextIcon,
  TrashIcon,
} from '../../components/icons';
import { measureSettings as words } from '../../strings/measureSettings';
import type { MeasureSheet } from './useMeasureSheet';

export function ActionSections({ state, sheet }: { state: EditState; sheet: MeasureSheet }): ReactElement {
  const { scopeForm, first, last, rangeCount } = sheet;
  const place = words.place(first, last);
  const total = state.score.measures.length;
  const isFaintExtra = state.cursor.measure >= total;
  const coversAll = !isFaintExtra && rangeCount === total;

  return (
    <>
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
    </>
  );
}
