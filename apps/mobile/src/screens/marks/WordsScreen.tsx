// The sheet that puts words on a note: one tap for a recent or usual one, or type any.
import { markTarget, momentsIn, type EditState, type Press } from '@shafu/notation/edit';
import type { Placement } from '@shafu/notation/model';
import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { z } from 'zod';
import { Section, SelectRow, Sheet, SwitchRow } from '../../components/common';
import { TextField } from '../../components/form/fields';
import { useZodForm } from '../../components/form/useZodForm';
import { useStateAtOpening } from '../../hooks/useStateAtOpening';
import { pressMarks, rememberWords } from '../../stores/editor/marks';
import { useHasPassage } from '../../stores/editor/selecting';
import { useSettingsStore } from '../../stores/settings';
import { marksText, WORD_PRESETS, wordsText } from '../../strings/marks';
import { MomentRow, PLACEMENTS } from './choiceRows';
import { momentNames } from './places';
import { Tile, Tiles } from './Tiles';
import { useFinish } from './useFinish';
import { requiredWords } from './wordsSchema';

const SIDES = [{ value: 'usual' as const, label: wordsText.usualPlacement }, ...PLACEMENTS];

const PRESETS = (Object.keys(WORD_PRESETS) as (keyof typeof WORD_PRESETS)[]).map((name) => {
  const { placement, words } = WORD_PRESETS[name];
  return { name, title: wordsText.presets[name], words: words.map((text) => ({ text, placement })) };
});

function Words({ state }: { state: EditState }): ReactElement {
  const form = useZodForm(() => z.object({ text: requiredWords }), { text: '' });
  const [side, setSide] = useState<Placement | 'usual'>('usual');
  const [dashed, setDashed] = useState(false);
  const [moment, setMoment] = useState(0);
  const [recent] = useState(() => useSettingsStore.getState().recentWords);
  const finish = useFinish();
  const { measures } = state.score;
  const at = useHasPassage() ? undefined : markTarget(state);
  const moments = at ? momentNames(measures, momentsIn(measures, at)) : [];
  const groups = [{ name: 'recent', title: wordsText.recent, words: recent }, ...PRESETS];

  const add = (text: string, usual: Placement = 'above'): void =>
    finish(() => {
      const placement = side === 'usual' ? usual : side;
      const mark = { kind: 'words', text, placement } as const;
      const line: Press[] = dashed ? [{ line: 'dashes', placement, moment, adds: true }] : [];
      rememberWords(mark);
      return pressMarks({ mark, moment, adds: true }, ...line);
    });
  const addTyped = form.handleSubmit(({ text }) =>
    add(text, groups.flatMap(({ words }) => words).find((known) => known.text === text)?.placement),
  );

  return (
    <FormProvider {...form}>
      <Sheet
        title={wordsText.title}
        dirty={form.formState.isDirty}
        action={{ label: wordsText.add, onPress: addTyped, testID: 'words-add' }}
        testID="words-sheet"
      >
        <Section>
          <TextField
            wide
            name="text"
            title={marksText.text}
            placeholder={wordsText.placeholder}
            testID="words-text"
          />
          <SelectRow
            title={marksText.placement}
            options={SIDES}
            value={side}
            onChange={setSide}
            testID="words-placement"
          />
          {moments.length > 1 && (
            <MomentRow labels={moments} index={moment} onChange={setMoment} testID="words-moment" />
          )}
          <SwitchRow
            title={wordsText.dashed}
            subtitle={dashed ? wordsText.dashedHint : undefined}
            value={dashed}
            onChange={setDashed}
            testID="words-dashes"
          />
        </Section>
        {groups
          .filter(({ words }) => words.length > 0)
          .map(({ name, title, words }) => (
            <Section key={name} title={title}>
              <Tiles>
                {words.map(({ text, placement }) => (
                  <Tile
                    key={text}
                    label={text}
                    onPress={() => add(text, placement)}
                    testID={`words-${name === 'recent' ? name : 'preset'}-${text}`}
                  />
                ))}
              </Tiles>
            </Section>
          ))}
      </Sheet>
    </FormProvider>
  );
}

export function WordsScreen(): ReactElement | null {
  const state = useStateAtOpening();
  return state && <Words state={state} />;
}
