// What belongs to the measure itself: its marks, repeat signs, ending and length.
import { LIMITS } from '@shafu/notation/model';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { Section } from '../../components/common';
import { SelectField, SwitchField, TextField } from '../../components/form/fields';
import { LengthField } from '../../components/form/settingsFields';
import { NONE, numbersIn } from '../../components/form/settingsRules';
import { measureSettings as words } from '../../strings/measureSettings';
import type { MeasureValues } from './measureValues';
import { SignsSection } from './SignsSection';

interface MarksSectionsProps {
  first: number;
  last: number;
}

const NO_MARK = { value: NONE, label: words.none };
const REPEATS = [
  NO_MARK,
  ...numbersIn(LIMITS.repeatTimes).map((times) => ({
    value: String(times),
    label: words.repeatTimes(times),
  })),
];
const USUAL_ENDINGS = ['1', '2', '3', '4', '1,2', '1,2,3'];

export function MarksSections({ first, last }: MarksSectionsProps): ReactElement {
  const { formState } = useFormContext<MeasureValues>();
  // A file may have an ending that the list would not offer.
  const endings = [...new Set([NONE, ...USUAL_ENDINGS, formState.defaultValues?.ending ?? NONE])].map(
    (value) => (value === NONE ? NO_MARK : { value, label: words.endingName(value) }),
  );
  const isRange = last !== first;

  return (
    <>
      <Section title={words.marks}>
        <TextField
          name="rehearsalMark"
          title={words.rehearsalMark}
          placeholder={words.none}
          testID="measure-rehearsal"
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
      <SignsSection first={first} last={last} />
      <Section title={words.irregular} footer={words.lengthFooter}>
        <LengthField title={words.length} testID="measure-length" />
      </Section>
    </>
  );
}
