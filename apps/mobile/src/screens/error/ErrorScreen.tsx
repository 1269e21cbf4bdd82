// What is shown when a screen fails to draw. It keeps the draft, and leads back to the Library.
import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { WideButton, NothingHere } from '../../components/common';
import { TriangleAlertIcon } from '../../components/icons';
import { flushDraft } from '../../stores/session';
import { setSessionAside } from '../../stores/session/opening';
import { common } from '../../strings/common';

interface ErrorScreenProps {
  onRestart: () => void;
}

const words = common.crash;

export function ErrorScreen({ onRestart }: ErrorScreenProps): ReactElement {
  const [message, setMessage] = useState(words.saving);

  useEffect(() => {
    void flushDraft().then((saved) => setMessage(saved ? words.saved : words.notSaved));
  }, []);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <NothingHere icon={TriangleAlertIcon} title={words.title} message={message}>
        <WideButton
          label={words.restart}
          onPress={() => setSessionAside().then(onRestart)}
          testID="error-restart"
        />
      </NothingHere>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
