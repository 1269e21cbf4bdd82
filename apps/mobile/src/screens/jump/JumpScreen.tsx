// The sheet that moves the cursor to a measure number or a rehearsal mark.
import { endOfMusic, startOfMeasure } from '@shafu/notation/edit';
import { measureNumber, type Cursor, type Score } from '@shafu/notation/model';
import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { z } from 'zod';
import { Row, Section, Sheet } from '../../components/common';
import { FieldRow, NumberBox } from '../../components/form/fields';
import { useZodForm } from '../../components/form/useZodForm';
import { ArrowLeftToLineIcon, ArrowRightToLineIcon } from '../../components/icons';
import { useStateAtOpening } from '../../hooks/useStateAtOpening';
import { moveCursor } from '../../stores/editor';
import { integerSchema } from '../../stores/fieldRules';
import { goTo } from '../../stores/routing';
import { jump as words, measureSettings } from '../../strings/measureSettings';

const MARKS_AT_A_TIME = 60;

function jumpTo(cursor: Cursor): void {
  moveCursor(cursor);
  goTo('Editor');
}

function Jump({ score }: { score: Score }): ReactElement {
  const { measures } = score;
  const numbers = { min: measureNumber(measures, 0), max: measureNumber(measures, measures.length - 1) };
  const form = useZodForm(() => z.object({ number: integerSchema(numbers) }), { number: '' });
  const jumpToNumber = form.handleSubmit(({ number }) => jumpTo(startOfMeasure(number - numbers.min)));
  const marks = measures.flatMap(({ rehearsalMark }, index) =>
    rehearsalMark ? { rehearsalMark, index } : [],
  );
  const [shown, setShown] = useState(MARKS_AT_A_TIME);

  return (
    <FormProvider {...form}>
      <Sheet title={words.title} action={{ label: words.go, onPress: jumpToNumber, testID: 'jump-go' }}>
        <Section>
          <FieldRow name="number" title={words.number} subtitle={words.within(numbers.min, numbers.max)}>
            <NumberBox
              name="number"
              label={words.number}
              enterKeyHint="go"
              onSubmitEditing={() => jumpToNumber()}
              testID="jump-number"
            />
          </FieldRow>
          <Row
            kind="action"
            icon={ArrowLeftToLineIcon}
            title={words.start}
            onPress={() => jumpTo(startOfMeasure(0))}
            testID="jump-start"
          />
          <Row
            kind="action"
            icon={ArrowRightToLineIcon}
            title={words.end}
            onPress={() => jumpTo(endOfMusic(score))}
            testID="jump-end"
          />
        </Section>
        <Section title={words.marks}>
          {marks.length === 0 && <Row title={measureSettings.none} subtitle={words.noMarks} />}
          {marks.slice(0, shown).map(({ rehearsalMark, index }) => (
            <Row
              key={index}
              kind="link"
              title={rehearsalMark}
              value={measureSettings.place(index + numbers.min)}
              onPress={() => jumpTo(startOfMeasure(index))}
              testID="jump-mark"
            />
          ))}
          {marks.length > shown && (
            <Row kind="action" title={words.more} onPress={() => setShown(shown + MARKS_AT_A_TIME)} />
          )}
        </Section>
      </Sheet>
    </FormProvider>
  );
}

export function JumpScreen(): ReactElement | null {
  const state = useStateAtOpening();
  return state && <Jump score={state.score} />;
}
