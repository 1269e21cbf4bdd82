// The rows for meter, key, tempo, clef and length, which New Score and Measure Settings share.
import {
  CLEFS,
  instrumentOf,
  LIMITS,
  METER_DENOMINATORS,
  PLAIN_VALUES,
  printedBeats,
  retypedKey,
  usualBeat,
  keyFromWritten,
  type Key,
  type Meter,
  type NoteValue,
} from '@shafu/notation/model';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useNoteNaming } from '../../stores/noteNaming';
import { clefNames, fields, noteValueName } from '../../strings/music';
import { keyName, tonalities } from '../../strings/noteNames';
import type { Option } from '../common';
import { FieldRow, NumberBox, SelectBox, SelectField, Sign, SwitchField } from './fields';
import { beatOption, numbersIn, typedLengthUnit, typedMeter, type SettingsValues } from './settingsRules';

interface SettingProps {
  /** Begins the row's testIDs. */
  form: 'new' | 'measure';
  subtitle?: string;
}

const DENOMINATORS = METER_DENOMINATORS.map(String).map((value) => ({ value, label: value }));
const CLEF_OPTIONS = CLEFS.map((value) => ({ value, label: clefNames[value] }));
const LENGTH_UNITS = PLAIN_VALUES.map((value) => ({ value: value.base, label: noteValueName(value) }));
const KEYS = numbersIn(LIMITS.keyFifths).reverse();

export function MeterField({ form, subtitle }: SettingProps): ReactElement {
  return (
    <FieldRow name="timeNum" title={fields.meter} subtitle={subtitle}>
      <NumberBox name="timeNum" label={fields.meterNum} testID={`${form}-time-num`} />
      <Sign>/</Sign>
      <SelectBox name="timeDen" label={fields.meterDen} options={DENOMINATORS} testID={`${form}-time-den`} />
    </FieldRow>
  );
}

export function MeterSymbolField({
  form,
  symbol,
}: SettingProps & { symbol: NonNullable<Meter['symbol']> }): ReactElement {
  return <SwitchField name="timeSymbol" title={fields.meterSymbols[symbol]} testID={`${form}-time-symbol`} />;
}

interface KeyFieldProps extends SettingProps {
  instrumentId: string;
  /** The key that is being replaced. */
  standing?: Key;
}

export function KeyField({ form, subtitle, instrumentId, standing }: KeyFieldProps): ReactElement {
  const written = Number(useWatch<SettingsValues>({ name: 'key' }));
  const naming = useNoteNaming();
  const instrument = instrumentOf(instrumentId);
  const concert = (standing ? retypedKey(standing, written, instrument) : keyFromWritten(written, instrument))
    .fifths;
  return (
    <SelectField
      name="key"
      title={fields.key}
      subtitle={subtitle}
      options={KEYS.map((fifths) => ({ value: String(fifths), label: keyName(fifths, naming) }))}
      note={concert === written ? undefined : fields.concertKey(tonalities(concert, naming))}
      testID={`${form}-key`}
    />
  );
}

export function ClefField({ form, subtitle, noChange }: SettingProps & { noChange?: Option }): ReactElement {
  return (
    <SelectField
      name="clef"
      title={fields.clef}
      subtitle={subtitle}
      options={noChange ? [noChange, ...CLEF_OPTIONS] : CLEF_OPTIONS}
      testID={`${form}-clef`}
    />
  );
}

interface TempoFieldProps extends SettingProps {
  /** Shown until the user chooses one. */
  beat: NoteValue;
  note?: string;
}

export function TempoField({ form, subtitle, beat, note }: TempoFieldProps): ReactElement {
  const meter = typedMeter(useWatch() as SettingsValues);
  const beats = printedBeats(beat, usualBeat(meter));
  return (
    <FieldRow name="tempo" title={fields.tempo} subtitle={subtitle} note={note}>
      <SelectBox
        name="beat"
        label={fields.tempoBeat}
        options={beats.map((value) => ({ value: beatOption(value), label: noteValueName(value) }))}
        unchosen={beatOption(beat)}
        testID={`${form}-tempo-beat`}
      />
      <Sign>＝</Sign>
      <NumberBox name="tempo" label={fields.tempo} testID={`${form}-tempo`} />
    </FieldRow>
  );
}

export function LengthField({ title, testID }: { title: string; testID: string }): ReactElement {
  return (
    <FieldRow name="lengthCount" title={title}>
      <SelectBox
        name="lengthUnit"
        label={fields.lengthUnit}
        options={LENGTH_UNITS}
        unchosen={typedLengthUnit(useWatch() as SettingsValues)}
        rechecks="lengthCount"
        testID={`${testID}-unit`}
      />
      <Sign>×</Sign>
      <NumberBox name="lengthCount" label={fields.lengthCount} testID={testID} />
    </FieldRow>
  );
}
