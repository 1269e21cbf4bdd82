// What belongs to the measure itself: its marks, repeat signs, ending and length.
import { signName } from '@shafu/notation/edit';
import { DURATION_BASES, LIMITS } from '@shafu/notation/model';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Section } from '../../components/common';
import {
  FieldRow,
  NumberBox,
  SelectBox,
  SelectField,
  Sign,
  SwitchField,
  TextField,
} from '../../components/form/fields';
import { numbersIn } from '../../components/form/settingsRules';
import { measureSettings as words } from '../../strings/measureSettings';
import { noteValueName } from '../../strings/music';
import { NAVIGATION_MARKS, NONE, type MeasureValues } from './measureForm';

interface MarksSectionsProps {
  first: number;
  last: number;
}

const NO_MARK = { value: NONE, label: words.none };
const NAVIGATION = [
  NO_MARK,
  ...NAVIGATION_MARKS.map((value) => ({ value, label: signName({ kind: value }) })),
];
const REPEATS = [
  NO_MARK,
  ...numbersIn(LIMITS.repeatTimes).map((times) => ({
    value: String(times),
    label: words.repeatTimes(times),
  })),
];
const USUAL_ENDINGS = ['1', '2', '3', '4', '1,2', '1,2,3'];
const LENGTH_UNITS = DURATION_BASES.map((base) => ({ value: base, label: noteValueName({ base, dots: 0 }) }));

export function MarksSections({ first, last }: MarksSectionsProps): ReactElement {
  const { control, formState } = useFormContext<MeasureValues>();
  const navigation = useWatch({ control, name: 'navigation' });
  // A file may have an ending that the list would not offer.
  const endings = [...new Set([NONE, ...USUAL_ENDINGS, formState.defaultValues?.ending ?? NONE])].map(
    (value) => (value === NONE ? NO_MARK : { value, label: words.endingName(value) }),
  );
  const isRange = last > first;

  return (
    <>
      <Section title={words.marks}>
        <TextField
          name="rehearsalMark"
          title={words.rehearsalMark}
          placeholder={words.none}
          testID="measure-rehearsal"
        />
        <SelectField
          name="navigation"
          title={words.navigation}
          options={NAVIGATION}
          note={navigation === NONE ? undefined : words.navigationPlace(navigation, first)}
          testID="measure-navigation"
        />
        <SwitchField
          name="repeatStart"
          title={words.repeatStart}
          subtitle={isRange ? words.atStartOf(first) : undefined}
          testID="measure-repeat-start"
        />
        <SelectField
          name="repeatEnd"
          title={words.repeatEnd}
          subtitle={isRange ? words.atEndOf(last) : undefined}
          options={REPEATS}
          testID="measure-repeat-end"
        />
        <SelectField
          name="ending"
          title={words.ending}
          subtitle={isRange ? words.place(first, last) : undefined}
          options={endings}
          testID="measure-ending"
        />
      </Section>
      <Section title={words.irregular} footer={words.lengthFooter}>
        <FieldRow name="lengthCount" title={words.length}>
          <SelectBox
            name="lengthUnit"
            label={words.lengthUnit}
            options={LENGTH_UNITS}
            rechecks="lengthCount"
            testID="measure-length-unit"
          />
          <Sign>×</Sign>
          <NumberBox name="lengthCount" label={words.lengthCount} testID="measure-length" />
        </FieldRow>
      </Section>
    </>
  );
}
