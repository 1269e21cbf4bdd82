// Shows the question that is waiting for an answer.
import { useEffect, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDialogStore } from '../../stores/dialogs';
import { space } from '../../theme';
import { WideButton } from '../common/WideButton';
import { DialogFrame } from './DialogFrame';
import { TextDialog } from './TextDialog';

export function DialogHost(): ReactElement | null {
  const dialog = useDialogStore((state) => state.dialogs[0]);

  useEffect(() => {
    if (dialog && dialog.kind !== 'text') Keyboard.dismiss();
  }, [dialog]);

  if (!dialog) return null;
  if (dialog.kind === 'text') return <TextDialog key={dialog.id} {...dialog} />;

  const cancel = (): void => dialog.answer(null);
  if (dialog.kind === 'confirm') {
    const { confirmLabel: label, destructive } = dialog;
    return (
      <DialogFrame
        title={dialog.title}
        message={dialog.message}
        cancelLabel={dialog.cancelLabel}
        onCancel={cancel}
        confirm={{ label, destructive, onPress: () => dialog.answer(label) }}
      />
    );
  }
  return (
    <DialogFrame title={dialog.title} onCancel={cancel}>
      <View style={styles.options}>
        {dialog.options.map(({ id, label, destructive }) => (
          <WideButton
            key={id}
            kind={destructive ? 'cautious' : 'tinted'}
            label={label}
            onPress={() => dialog.answer(id)}
            testID={`choice-${id}`}
          />
        ))}
      </View>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  options: { gap: space.sm },
});
