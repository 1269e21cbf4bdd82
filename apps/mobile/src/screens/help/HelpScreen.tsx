// Help: each control's picture, its name and what it does.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Section, Sheet } from '../../components/common';
import { help as words } from '../../strings/help';
import { radius, space, useColors } from '../../theme';
import type { Face } from '../editor/panel/faces';
import { FACES, type HelpSection, type Topic } from './topics';

interface TopicRowProps {
  topic: Topic;
  faces: readonly Face[];
}

const KEY_SIZE = 40;

function TopicRow({ topic, faces }: TopicRowProps): ReactElement {
  const colors = useColors();
  const [title, explanation] = words.topics[topic];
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
    <Sheet title={words.title}>
      {Object.entries(FACES).map(([section, topics]) => (
        <Section key={section} title={words.sections[section as HelpSection]}>
          {Object.entries(topics).map(([topic, faces]) => (
            <TopicRow key={topic} topic={topic as Topic} faces={faces} />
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
