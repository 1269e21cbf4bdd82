// Meter, key, clef and tempo: what holds from this measure until the next change.
import type { EditState } from '@shafu/notation/edit';
import { useEffect, type ReactElement } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { Section } from '../../components/common';
import { SwitchField } from '../../components/form/fields';
import { ClefField, KeyField, MeterField, TempoField } from '../../components/form/settingsFields';
import { measureSettings as words } from '../../strings/measureSettings';
import { clefNames } from '../../strings/music';
import { NONE, type MeasureValues } from './measureForm';

interface SettingsSectionProps {
  state: EditState;
  first: number;
}

export function SettingsSection({ state: { score, cursor }, first }: SettingsSectionProps): ReactElement {
  const { control, setValue } = useFormContext<MeasureValues>();
  const { dirtyFields } = useFormState({ control });
  const inherited = score.measures[cursor.measure - 1]?.settings;
  const musicFollows = score.measures.some(({ items }, index) => index >= cursor.measure && items.length > 0);
  const offersFollowing = musicFollows && Boolean(dirtyFields.key || dirtyFields.clef);

  useEffect(() => {
    if (!offersFollowing) setValue('notesFollow', false, { shouldDirty: true });
  }, [offersFollowing, setValue]);

  return (
    <Section title={words.fromHere(first)} footer={inherited && words.fromHereFooter}>
      <ClefField
        form="measure"
        noChange={inherited && { value: NONE, label: words.noClefChange(clefNames[inherited.clef]) }}
      />
      <KeyField form="measure" instrumentId={score.instrumentId} />
      {offersFollowing && (
        <SwitchField
          name="notesFollow"
          title={words.notesFollow}
          subtitle={words.notesFollowDetail}
          testID="measure-notes-follow"
        />
      )}
      <MeterField form="measure" />
      <TempoField form="measure" note={inherited && words.inheritedTempo(inherited.tempo.perMinute)} />
    </Section>
  );
}
