// What few measures need: a special barline, a printed number, a break on paper. Closed unless one is in use.
import { measureAt, type EditState } from '@shafu/notation/edit';
import { BARLINES, BREAKS, usualBarline } from '@shafu/notation/model';
import { useState, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Row, Section } from '../../components/common';
import { NumberField, SelectField, SwitchField } from '../../components/form/fields';
import { NONE } from '../../components/form/settingsRules';
import { measureSettings as words } from '../../strings/measureSettings';
import { statesAtCursor, type MeasureValues } from './measureValues';
import { RestateField } from './InForceSection';

interface RareSectionProps {
  state: EditState;
  rangeCount: number;
  last: number;
}

const BARLINE_OPTIONS = BARLINES.map((value) => ({ value, label: words.barlineName(value) }));
const BREAK_OPTIONS = ([NONE, ...BREAKS] as const).map((value) => ({ value, label: words.breaks[value] }));

export function RareSection({ state, rangeCount, last }: RareSectionProps): ReactElement {
  const { measures } = state.score;
  const { barline, barlineFermata, number, uncounted, breakBefore } = useWatch() as MeasureValues;
  const { errors } = useFormState<MeasureValues>({ name: 'number' });
  const isInUse = barline !== NONE || barlineFermata || number !== '' || uncounted || breakBefore !== NONE;
  const [opened, setOpened] = useState(isInUse);
  const open = opened || errors.number !== undefined;
  const lastIndex = state.cursor.measure + rangeCount - 1;
  const usual = usualBarline(measureAt(measures, lastIndex), measures[lastIndex + 1]);
  const atEnd = rangeCount > 1 ? words.atEndOf(last) : undefined;
  const unstated = (['key', 'meter'] as const).filter((name) => !statesAtCursor(state, name));

  return (
    <Section>
      <Row title={words.more} expanded={open} onPress={() => setOpened(!open)} testID="measure-more" />
      {open && [
        <SelectField
          key="barline"
          name="barline"
          title={words.barline}
          subtitle={atEnd}
          options={[{ value: NONE, label: words.usualBarline(usual) }, ...BARLINE_OPTIONS]}
          testID="measure-barline"
        />,
        <SwitchField
          key="fermata"
          name="barlineFermata"
          title={words.barlineFermata}
          subtitle={atEnd}
          testID="measure-barline-fermata"
        />,
        <NumberField
          key="number"
          name="number"
          title={words.number}
          note={words.numberNote}
          testID="measure-number"
        />,
        <SwitchField key="uncounted" name="uncounted" title={words.uncounted} testID="measure-uncounted" />,
        <SelectField
          key="break"
          name="breakBefore"
          title={words.breakBefore}
          options={BREAK_OPTIONS}
          testID="measure-break"
        />,
        ...unstated.map((name) => <RestateField key={name} name={name} />),
      ]}
    </Section>
  );
}
