// Meter, key, clef and tempo: what holds from this measure until the next change, or over a range.
import { inheritedSettings, measureAt, type EditState } from '@shafu/notation/edit';
import {
  instrumentOf,
  sameMeter,
  sameTempo,
  symbolFor,
  writtenFifths,
  type SettingName,
} from '@shafu/notation/model';
import { useEffect, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Section } from '../../components/common';
import { SwitchField, TextField } from '../../components/form/fields';
import {
  ClefField,
  KeyField,
  MeterField,
  MeterSymbolField,
  TempoField,
} from '../../components/form/settingsFields';
import { NONE, typedMeter } from '../../components/form/settingsRules';
import { measureSettings as words } from '../../strings/measureSettings';
import { clefNames, tempoInWords } from '../../strings/music';
import { typedTempoSchema } from './measureForm';
import { measureValues, statesAtCursor, typedBeat, type MeasureValues } from './measureValues';

interface InForceSectionProps {
  state: EditState;
  first: number;
  last: number;
}

export function RestateField({ name }: { name: SettingName }): ReactElement {
  return (
    <SwitchField
      name={`restate.${name}`}
      title={words.restate(name)}
      subtitle={words.restateDetail}
      testID={`measure-restate-${name}`}
    />
  );
}

export function InForceSection({ state, first, last }: InForceSectionProps): ReactElement {
  const { score, cursor } = state;
  const { setValue } = useFormContext<MeasureValues>();
  const values = useWatch() as MeasureValues;
  const shown = measureValues(state);
  const isFirst = cursor.measure === 0;
  const inherited = inheritedSettings(score, cursor.measure);
  const meter = typedMeter(values);
  const symbol = symbolFor(meter);
  const tempo = typedTempoSchema(state, values).safeParse(values.tempo).data;

  const isBlank = { meter: false, key: false, clef: values.clef === NONE, tempo: tempo === null };
  const isInherited = {
    meter: sameMeter(meter, inherited.meter),
    key: Number(values.key) === writtenFifths(inherited.key, instrumentOf(score.instrumentId)),
    clef: values.clef === inherited.clef,
    tempo: Boolean(tempo && sameTempo(tempo, inherited.tempo)),
  };
  const states = (name: SettingName): boolean =>
    isFirst || (!isBlank[name] && (!isInherited[name] || values.restate[name]));
  const statusOf = (name: SettingName): string | undefined =>
    isFirst ? undefined : states(name) ? words.stated : words.inherited;
  const restating = (name: SettingName): ReactElement | false =>
    !isFirst && isInherited[name] && statesAtCursor(state, name) && <RestateField name={name} />;

  const musicFollows = score.measures.some(({ items }, index) => index >= cursor.measure && items.length > 0);
  const offersFollowing = musicFollows && (values.key !== shown.key || values.clef !== shown.clef);
  useEffect(() => {
    if (!offersFollowing) setValue('notesFollow', false, { shouldDirty: true });
  }, [offersFollowing, setValue]);

  const isImported = tempo && (tempo.wording ?? tempo.tiedBeat ?? tempo.formerBeat);
  const tempoNote = isImported
    ? words.printedAs(tempoInWords(tempo))
    : isFirst
      ? undefined
      : words.inheritedTempo(tempoInWords(inherited.tempo));
  const isRange = last !== first;

  return (
    <Section
      title={isRange ? words.onlyIn(words.place(first, last)) : words.fromHere(first)}
      footer={isRange ? words.onlyInFooter : isFirst ? undefined : words.fromHereFooter}
    >
      <ClefField
        form="measure"
        subtitle={statusOf('clef')}
        noChange={isFirst ? undefined : { value: NONE, label: words.noClefChange(clefNames[inherited.clef]) }}
      />
      {restating('clef')}
      <KeyField
        form="measure"
        subtitle={statusOf('key')}
        instrumentId={score.instrumentId}
        standing={measureAt(score.measures, cursor.measure).settings.key}
      />
      {restating('key')}
      {offersFollowing && (
        <SwitchField
          name="notesFollow"
          title={words.notesFollow}
          subtitle={words.notesFollowDetail}
          testID="measure-notes-follow"
        />
      )}
      <MeterField form="measure" subtitle={statusOf('meter')} />
      {symbol && (states('meter') || statesAtCursor(state, 'meter')) && (
        <MeterSymbolField form="measure" symbol={symbol} />
      )}
      {restating('meter')}
      <TempoField
        form="measure"
        subtitle={statusOf('tempo')}
        beat={typedBeat(state, values)}
        note={tempoNote}
      />
      {restating('tempo')}
      {!isBlank.tempo && (
        <SwitchField name="tempoPrinted" title={words.tempoPrinted} testID="measure-tempo-printed" />
      )}
      <TextField
        name="tempoHeading"
        title={words.tempoHeading}
        placeholder={words.tempoHeadingPlaceholder}
        wide
        testID="measure-tempo-heading"
      />
    </Section>
  );
}
