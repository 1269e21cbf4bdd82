// The rows for meter, key, tempo and clef, which New Score and Measure Settings share.
import { CLEFS, instrumentOf, keyFromWritten, LIMITS, METER_DENOMINATORS } from '@shafu/notation/model';
import { useEffect, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { clefNames, fields, keyName, noteValueName } from '../../strings/music';
import type { Option } from '../common';
import { FieldRow, NumberBox, SelectBox, SelectField, Sign } from './fields';
import { BEATS, numbersIn, printedBeats, tempoSchema, type SettingsValues } from './settingsRules';

interface SettingProps {
  /** Begins the row's testIDs. */
  form: 'new' | 'measure';
}

const DENOMINATORS = METER_DENOMINATORS.map(String).map((value) => ({ value, label: value }));
const CLEF_OPTIONS = CLEFS.map((value) => ({ value, label: clefNames[value] }));
const KEYS = numbersIn(LIMITS.keyFifths)
  .reverse()
  .map((fifths) => ({ value: String(fifths), label: keyName(fifths) }));

export function MeterField({ form }: SettingProps): ReactElement {
  return (
    <FieldRow name="timeNum" title={fields.meter}>
      <NumberBox name="timeNum" label={fields.meterNum} testID={`${form}-time-num`} />
      <Sign>/</Sign>
      <SelectBox name="timeDen" label={fields.meterDen} options={DENOMINATORS} testID={`${form}-time-den`} />
    </FieldRow>
  );
}

export function KeyField({ form, instrumentId }: SettingProps & { instrumentId: string }): ReactElement {
  const written = Number(useWatch<SettingsValues>({ name: 'key' }));
  const concert = keyFromWritten(written, instrumentOf(instrumentId)).fifths;
  return (
    <SelectField
      name="key"
      title={fields.key}
      options={KEYS}
      note={concert === written ? undefined : fields.concertKey(concert)}
      testID={`${form}-key`}
    />
  );
}

export function ClefField({ form, noChange }: SettingProps & { noChange?: Option }): ReactElement {
  return (
    <SelectField
      name="clef"
      title={fields.clef}
      options={noChange ? [noChange, ...CLEF_OPTIONS] : CLEF_OPTIONS}
      testID={`${form}-clef`}
    />
  );
}

export function TempoField({ form, note }: SettingProps & { note?: string }): ReactElement {
  const { control, setValue } = useFormContext<SettingsValues>();
  const [timeDen, beat, tempo] = useWatch({ control, name: ['timeDen', 'beat', 'tempo'] });
  const beats = printedBeats(timeDen);
  const stored = tempoSchema(beat).safeParse(tempo).data;
  const beatOffered = beats.includes(beat);

  // A meter that has no such beat keeps the speed, counted in quarters again.
  useEffect(() => {
    if (beatOffered) return;
    setValue('beat', 'quarter', { shouldDirty: true });
    if (stored) setValue('tempo', String(stored), { shouldDirty: true });
  }, [beatOffered, setValue, stored]);

  return (
    <FieldRow
      name="tempo"
      title={fields.tempo}
      note={beat !== 'quarter' && stored ? fields.storedTempo(stored) : note}
    >
      {beats.length > 1 && beatOffered ? (
        <SelectBox
          name="beat"
          label={fields.tempoBeat}
          options={beats.map((value) => ({ value, label: noteValueName(BEATS[value]) }))}
          rechecks="tempo"
          testID={`${form}-tempo-beat`}
        />
      ) : (
        <Sign>{fields.quarterEquals}</Sign>
      )}
      <NumberBox name="tempo" label={fields.tempo} testID={`${form}-tempo`} />
    </FieldRow>
  );
}
