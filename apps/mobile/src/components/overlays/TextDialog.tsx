// A dialog that asks for one line of text, and says beneath it what is wrong.
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TextQuestion } from '../../stores/dialogs';
import { common } from '../../strings/common';
import { space } from '../../theme';
import { AppText } from '../common/AppText';
import { TextEntry } from '../common/TextEntry';
import { DialogFrame } from './DialogFrame';

interface TextDialogProps extends TextQuestion {
  answer: (text: string | null) => void;
}

export function TextDialog({
  title,
  message,
  label,
  initial,
  schema,
  confirmLabel = common.ok,
  numeric,
  answer,
}: TextDialogProps): ReactElement {
  const [text, setText] = useState(initial);
  const [submitted, setSubmitted] = useState(false);
  const checked = schema.safeParse(text);
  const error = submitted ? checked.error?.issues[0]?.message : undefined;
  const submit = (): void => (checked.success ? answer(checked.data) : setSubmitted(true));

  return (
    <DialogFrame
      title={title}
      message={message}
      onCancel={() => answer(null)}
      confirm={{ label: confirmLabel, onPress: submit }}
    >
      <View style={styles.field}>
        <AppText variant="secondary" color="secondary">
          {label}
        </AppText>
        <TextEntry
          label={label}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submit}
          inputMode={numeric ? 'numeric' : 'text'}
          invalid={error !== undefined}
          autoFocus
          selectTextOnFocus
          testID="dialog-input"
        />
        {error && (
          <AppText variant="secondary" color="dangerText" role="alert">
            {error}
          </AppText>
        )}
      </View>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
});
