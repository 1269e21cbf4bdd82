// The sheet that moves the cursor to a printed measure number, a short measure or a rehearsal mark.
import { endOfMusic, shortMeasures } from '@shafu/notation/edit';
import { measureNumbers, type Score } from '@shafu/notation/model';
import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { z } from 'zod';
import { Row, Section, Sheet } from '../../components/common';
import { FieldRow, NumberBox } from '../../components/form/fields';
import { useZodForm } from '../../components/form/useZodForm';
import { ArrowLeftToLineIcon, ArrowRightToLineIcon } from '../../components/icons';
import { useStateAtOpening } from '../../hooks/useStateAtOpening';
import { moveCursor } from '../../stores/editor';
import { goToGap, goToMeasure } from '../../stores/editor/moves';
import { integerSchema } from '../../stores/fieldRules';
import { goTo } from '../../stores/routing';
import { editorText, jumpText as words } from '../../strings/editor';
import { Places } from './Places';

function jump(measure: number, move = goToMeasure): void {
  move(measure);
  goTo('Editor');
}

function Jump({ score }: { score: Score }): ReactElement {
  const { measures } = score;
  const [numbers] = useState(() => measureNumbers(measures));
  const range = { min: Math.min(...numbers), max: Math.max(...numbers) };
  const schema = integerSchema(range).refine((number) => numbers.includes(number), words.noSuchNumber);
  const form = useZodForm(() => z.object({ number: schema }), { number: '' });
  const [alike, setAlike] = useState<number[]>([]);
  const jumpToNumber = form.handleSubmit(({ number }) => {
    // The two parts of a measure that a barline divides are one place. Numbering that starts again makes two.
    const found = numbers.flatMap((own, index) =>
      own === number && numbers[index - 1] !== own ? index : [],
    );
    if (found.length === 1) jump(found[0]!);
    else setAlike(found);
  });
  const named = (measure: number): string => editorText.measure(numbers[measure]!);
  const short = shortMeasures(score).map((measure) => ({ measure, title: named(measure) }));
  const marks = measures.flatMap(({ rehearsalMark: title }, measure) =>
    title ? { measure, title, value: named(measure) } : [],
  );

  return (
    <FormProvider {...form}>
      <Sheet title={words.title} action={{ label: words.go, onPress: jumpToNumber, testID: 'jump-go' }}>
        <Section>
          <FieldRow name="number" title={words.number} subtitle={words.within(range.min, range.max)}>
            <NumberBox
              name="number"
              label={words.number}
              enterKeyHint="go"
              onSubmitEditing={() => jumpToNumber()}
              testID="jump-number"
            />
          </FieldRow>
        </Section>
        <Places
          title={words.whichOne}
          places={alike.map((measure) => ({
            measure,
            title: named(measure),
            value: words.position(measure + 1),
          }))}
          onChoose={jump}
          testID="jump-alike"
        />
        <Section>
          <Row
            kind="action"
            icon={ArrowLeftToLineIcon}
            title={words.start}
            onPress={() => jump(0)}
            testID="jump-start"
          />
          <Row
            kind="action"
            icon={ArrowRightToLineIcon}
            title={words.end}
            onPress={() => {
              moveCursor(endOfMusic(score));
              goTo('Editor');
            }}
            testID="jump-end"
          />
        </Section>
        <Places
          title={words.short}
          places={short}
          onChoose={(measure) => jump(measure, goToGap)}
          testID="jump-short"
        />
        <Places title={words.marks} places={marks} onChoose={jump} testID="jump-mark" />
        {marks.length === 0 && (
          <Section title={words.marks}>
            <Row title={words.none} subtitle={words.noMarks} />
          </Section>
        )}
      </Sheet>
    </FormProvider>
  );
}

export function JumpScreen(): ReactElement | null {
  const state = useStateAtOpening();
  return state && <Jump score={state.score} />;
}
