// The licences of everything that ships in the app. A row opens to show its text.
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Row, Section, Sheet } from '../../components/common';
import { settings as words } from '../../strings/settings';
import { space } from '../../theme';
import { LICENSES } from './licenses.generated';

export function LicensesScreen(): ReactElement {
  const [opened, setOpened] = useState<number | null>(null);
  return (
    <Sheet title={words.licenses}>
      <Section title={words.licensesIntro}>
        {LICENSES.map(({ names: [first, ...others], text }, index) => (
          <View key={index}>
            <Row
              title={first!}
              subtitle={others.join(', ')}
              expanded={index === opened}
              onPress={() => setOpened(index === opened ? null : index)}
              testID="license"
            />
            {index === opened && (
              <AppText variant="caption" color="secondary" selectable style={styles.text}>
                {text}
              </AppText>
            )}
          </View>
        ))}
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: space.md, paddingBottom: space.md },
});
