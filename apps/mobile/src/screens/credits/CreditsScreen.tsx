// The sheet for what the first page prints: title, subtitle, composer, arranger and the part's name.
import { useNavigation } from '@react-navigation/native';
import { CREDITS, LIMITS, patched, type Score } from '@shafu/notation/model';
import { printedPartName } from '@shafu/notation/paper';
import { useEffect, useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { z } from 'zod';
import { Section, Sheet } from '../../components/common';
import { TextField } from '../../components/form/fields';
import { useZodForm } from '../../components/form/useZodForm';
import { useStateAtOpening } from '../../hooks/useStateAtOpening';
import { applyEdit } from '../../stores/editor';
import { textSchema, titleSchema } from '../../stores/fieldRules';
import { renameOpenScore } from '../../stores/session';
import { creditsText } from '../../strings/credits';
import { fields } from '../../strings/music';

const credit = textSchema(LIMITS.headingLength).transform((text) => text || undefined);
const schema = z.object({
  title: titleSchema,
  subtitle: credit,
  composer: credit,
  arranger: credit,
  partName: credit,
});

function Credits({ score }: { score: Score }): ReactElement {
  const navigation = useNavigation();
  const form = useZodForm(() => schema, {
    title: score.title,
    ...Object.fromEntries(CREDITS.map((name) => [name, score[name] ?? ''])),
  });
  // The sheet closes one render later, when it no longer guards what was typed.
  const [isApplied, setApplied] = useState(false);
  useEffect(() => {
    if (isApplied) navigation.goBack();
  }, [isApplied, navigation]);

  const apply = form.handleSubmit(({ title, ...credits }) => {
    // The credits are one undo step. The title names the file, and is no part of the history.
    applyEdit((state) => ({ ...state, score: patched(state.score, credits) }));
    void renameOpenScore(title);
    setApplied(true);
  });
  const instrumentName = printedPartName({ instrumentId: score.instrumentId });

  return (
    <FormProvider {...form}>
      <Sheet
        title={creditsText.title}
        dirty={form.formState.isDirty && !isApplied}
        action={{ label: creditsText.apply, onPress: apply, disabled: isApplied, testID: 'credits-apply' }}
        testID="credits-sheet"
      >
        <Section footer={creditsText.note}>
          <TextField wide name="title" title={fields.title} placeholder="" testID="credits-title" />
          {CREDITS.map((name) => (
            <TextField
              wide
              key={name}
              name={name}
              title={creditsText.fields[name]}
              placeholder={(name === 'partName' && instrumentName) || creditsText.none}
              testID={`credits-${name}`}
            />
          ))}
        </Section>
      </Sheet>
    </FormProvider>
  );
}

export function CreditsScreen(): ReactElement | null {
  const state = useStateAtOpening();
  return state && <Credits score={state.score} />;
}
