// Help: each control's picture, its name and what it does.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Section, Sheet } from '../../components/common';
import { helpTitle } from '../../strings/help';
import { radius, space, useColors } from '../../theme';
import type { HelpTopic } from './helpSection';
import { HELP_SECTIONS } from './sections';

const KEY_SIZE = 40;

function TopicRow({ title, explanation, faces }: HelpTopic): ReactElement {
  const colors = useColors();
  return (
    <View accessible style={styles.topic}>
      <View style={styles.heading}>
        <AppText variant="cardTitle" style={styles.title}>
          {title}
        </AppText>
        <View aria-hidden style={styles.keys}>
          {faces.map((face, index) => (
            <View key={index} style={[styles.key, { backgroundColor: colors.fill }]}>
              {face(colors.text)}
            </View>
          ))}
        </View>
      </View>
      <AppText color="secondary">{explanation}</AppText>
    </View>
  );
}

export function HelpScreen(): ReactElement {
  return (
    <Sheet title={helpTitle}>
      {HELP_SECTIONS.map(({ title, topics }) => (
        <Section key={title} title={title}>
          {topics.map((topic) => (
            <TopicRow key={topic.title} {...topic} />
          ))}
        </Section>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  topic: { gap: 6, paddingHorizontal: space.md, paddingVertical: 12 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  keys: { flexDirection: 'row', gap: space.xs },
  key: {
    width: KEY_SIZE,
    height: KEY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
});
