// The sheet that starts a score.
import { createScore } from '@shafu/notation/edit';
import { instrumentOf, symbolFor } from '@shafu/notation/model';
import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { Section, Sheet } from '../../components/common';
import { NumberField, SelectField, TextField } from '../../components/form/fields';
import { INSTRUMENT_OPTIONS } from '../../components/form/instrumentOptions';
import {
  ClefField,
  KeyField,
  LengthField,
  MeterField,
  MeterSymbolField,
  TempoField,
} from '../../components/form/settingsFields';
import { typedMeter } from '../../components/form/settingsRules';
import { useZodForm } from '../../components/form/useZodForm';
import { openNewScore } from '../../stores/session';
import { updateSettings, useSettingsStore } from '../../stores/settings';
import { fields, transpositionInWords } from '../../strings/music';
import { newScore as words } from '../../strings/newScore';
import { newScoreBeat, newScoreDefaults, newScoreSchema, type NewScoreValues } from './newScoreForm';

export function NewScoreScreen(): ReactElement {
  const form = useZodForm(newScoreSchema, newScoreDefaults(useSettingsStore.getState().lastInstrumentId));
  const { isDirty, isSubmitting } = form.formState;
  const values = useWatch({ control: form.control }) as NewScoreValues;
  const { instrumentId } = values;
  const symbol = symbolFor(typedMeter(values));

  const create = form.handleSubmit(async (options) => {
    updateSettings({ lastInstrumentId: options.instrumentId });
    await openNewScore(createScore(options));
  });

  return (
    <FormProvider {...form}>
      <Sheet
        title={words.title}
        dirty={isDirty}
        action={{ label: words.create, onPress: create, disabled: isSubmitting, testID: 'new-create' }}
      >
        <Section title={words.part}>
          <TextField
            name="title"
            title={fields.title}
            placeholder={words.titlePlaceholder}
            wide
            testID="new-title"
          />
          <SelectField
            name="instrumentId"
            title={fields.instrument}
            options={INSTRUMENT_OPTIONS}
            note={transpositionInWords(instrumentOf(instrumentId))}
            onChosen={(id) => form.setValue('clef', instrumentOf(id).defaultClef, { shouldDirty: true })}
            testID="new-instrument"
          />
        </Section>
        <Section title={words.opening} footer={words.openingFooter}>
          <ClefField form="new" />
          <KeyField form="new" instrumentId={instrumentId} />
          <MeterField form="new" />
          {symbol && <MeterSymbolField form="new" symbol={symbol} />}
          <TempoField form="new" beat={newScoreBeat(values)} />
        </Section>
        <Section footer={words.measuresFooter}>
          <NumberField name="measureCount" title={words.measures} testID="new-measures" />
          <LengthField title={words.pickup} testID="new-pickup" />
        </Section>
      </Sheet>
    </FormProvider>
  );
}
