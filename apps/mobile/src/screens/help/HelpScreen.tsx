// Help: each control's picture, its name and what it does. Sections are folded, and a search opens them.
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, NothingHere, Row, SearchField, Section, Sheet } from '../../components/common';
import { searched } from '../../components/common/searchText';
import { SearchIcon } from '../../components/icons';
import { helpText } from '../../strings/help';
import { space, useColors } from '../../theme';
import type { HelpSection, HelpTopic } from './helpSection';
import { HELP_SECTIONS } from './sections';

function TopicRow({ title, explanation, pictures }: HelpTopic): ReactElement {
  const colors = useColors();
  return (
    <View accessible style={styles.topic} testID="help-topic">
      <View style={styles.heading}>
        <AppText variant="cardTitle" style={styles.title}>
          {title}
        </AppText>
        <View aria-hidden style={styles.pictures}>
          {pictures.map((picture, index) => (
            <View key={index}>{picture(colors)}</View>
          ))}
        </View>
      </View>
      <AppText color="secondary">{explanation}</AppText>
    </View>
  );
}

const rowsOf = (topics: readonly HelpTopic[]): ReactElement[] =>
  topics.map((topic) => <TopicRow key={topic.title} {...topic} />);

function FoldedSection({ title, topics }: HelpSection): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <Section>
      <Row title={title} expanded={open} onPress={() => setOpen(!open)} testID="help-section" />
      {open && rowsOf(topics)}
    </Section>
  );
}

/** The pad is taught at once, and the rest waits under its headings. */
function Contents(): ReactElement {
  const [first, ...others] = HELP_SECTIONS as [HelpSection, ...HelpSection[]];
  return (
    <View style={styles.contents}>
      <Section>{rowsOf(first.topics.slice(0, 1))}</Section>
      {[{ ...first, topics: first.topics.slice(1) }, ...others].map((section) => (
        <FoldedSection key={section.title} {...section} />
      ))}
    </View>
  );
}

function Matches({ query }: { query: string }): ReactElement | ReactElement[] {
  const sections = HELP_SECTIONS.flatMap(({ title, topics }) => {
    const found = searched(topics, query, (topic) => `${title} ${topic.title} ${topic.explanation}`);
    if (found.length === 0) return [];
    return (
      <Section key={title} title={title}>
        {rowsOf(found)}
      </Section>
    );
  });
  if (sections.length > 0) return sections;
  return <NothingHere icon={SearchIcon} title={helpText.noMatchTitle} message={helpText.noMatchMessage} />;
}

export function HelpScreen(): ReactElement {
  const [query, setQuery] = useState('');
  return (
    <Sheet
      title={helpText.title}
      top={<SearchField label={helpText.search} value={query} onChange={setQuery} testID="help-search" />}
    >
      {query.trim() === '' ? <Contents /> : <Matches query={query} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  contents: { gap: space.sm },
  topic: { gap: 6, paddingHorizontal: space.md, paddingVertical: 12 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  pictures: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
});
