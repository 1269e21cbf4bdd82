// The Tuplet sheet: creates an empty group, as long as the duration chosen on the panel.
import { useNavigation } from '@react-navigation/native';
import { largeTupletCountsFor, tupletCountsFor, tupletObstacle } from '@shafu/notation/edit';
import type { GlyphName } from '@shafu/notation/engrave';
import { tupletRatio } from '@shafu/notation/model';
import { useState, type ReactElement } from 'react';
import { Row, Section, Sheet, SwitchRow } from '../../components/common';
import { LockIcon, MusicGlyph, TriangleAlertIcon } from '../../components/icons';
import { editState } from '../../stores/editor';
import { createTuplet, tupletValue } from '../../stores/editor/tuplets';
import { goBack } from '../../stores/routing';
import { tupletText } from '../../strings/editor';
import { noteValueName } from '../../strings/music';
import { useColors } from '../../theme';

export function TupletScreen(): ReactElement {
  const colors = useColors();
  const [keepGoing, setKeepGoing] = useState(false);
  // Read once: creating the group changes both while the sheet is still sliding away.
  const [value] = useState(tupletValue);
  const [obstacle] = useState(() => {
    const state = editState();
    return state && tupletObstacle(state, value);
  });
  const offered = tupletCountsFor(value);
  const large = largeTupletCountsFor(value);
  const [showsLarge, setShowsLarge] = useState(false);
  const navigation = useNavigation();

  function create(count: number): void {
    // A second tap can land while the sheet slides away.
    if (navigation.isFocused() && createTuplet(count, keepGoing)) goBack();
  }

  return (
    <Sheet title={tupletText.title} testID="tuplet-sheet">
      {obstacle ? (
        <Section>
          <Row
            icon={TriangleAlertIcon}
            title={tupletText.cannotCreate}
            subtitle={obstacle}
            testID="tuplet-obstacle"
          />
        </Section>
      ) : null}
      <Section
        title={tupletText.length(noteValueName(value))}
        footer={offered.length > 0 ? tupletText.hints[value.dots] : undefined}
      >
        {[...offered, ...(showsLarge ? large : [])].map((count) => {
          const { actual, normal, memberValue } = tupletRatio(count, value);
          return (
            <Row
              key={count}
              kind="action"
              leading={
                <MusicGlyph
                  name={[...String(count)].map((digit) => `tuplet${digit}` as GlyphName)}
                  color={colors.tint}
                  staffSpace={11}
                />
              }
              title={tupletText.count(count)}
              subtitle={tupletText.result(noteValueName(memberValue), actual, normal)}
              disabled={Boolean(obstacle)}
              onPress={() => create(count)}
              testID={`tuplet-${count}`}
            />
          );
        })}
        {!showsLarge && large.length > 0 && (
          <Row
            title={tupletText.large}
            expanded={false}
            onPress={() => setShowsLarge(true)}
            testID="tuplet-more"
          />
        )}
      </Section>
      <Section footer={tupletText.keepGoingHint}>
        <SwitchRow
          icon={LockIcon}
          title={tupletText.keepGoing}
          value={keepGoing}
          onChange={setKeepGoing}
          testID="tuplet-lock"
        />
      </Section>
    </Sheet>
  );
}
