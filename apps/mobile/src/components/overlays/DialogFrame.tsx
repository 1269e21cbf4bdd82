// The centred card of a dialog, over a dimmed screen.
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { common } from '../../strings/common';
import { FLOATING_SHADOW, corners, space, useColors } from '../../theme';
import { AppText } from '../common/AppText';
import { WideButton } from '../common/WideButton';
import { TapShield } from './TapShield';

interface DialogFrameProps {
  title: string;
  message?: string;
  cancelLabel?: string;
  onCancel: () => void;
  confirm?: { label: string; destructive?: boolean; onPress: () => void };
  children?: ReactNode;
}

export function DialogFrame({
  title,
  message,
  cancelLabel = common.cancel,
  onCancel,
  confirm,
  children,
}: DialogFrameProps): ReactElement {
  const colors = useColors();
  const dialog = (
    <KeyboardAvoidingView
      behavior="padding"
      accessibilityViewIsModal
      onAccessibilityEscape={onCancel}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.centre}
      >
        <View
          testID="dialog"
          style={[styles.card, { backgroundColor: colors.card, borderColor: colors.faintLine }]}
        >
          <View style={styles.words}>
            <AppText variant="header" role="heading" centered>
              {title}
            </AppText>
            {message ? (
              <AppText color="secondary" centered>
                {message}
              </AppText>
            ) : null}
          </View>
          {children}
          <View style={styles.buttons}>
            <WideButton
              kind="neutral"
              label={cancelLabel}
              onPress={onCancel}
              testID="dialog-cancel"
              style={styles.button}
            />
            {confirm && (
              <WideButton
                kind={confirm.destructive ? 'destructive' : 'filled'}
                label={confirm.label}
                onPress={confirm.onPress}
                testID="dialog-confirm"
                style={styles.button}
              />
            )}
          </View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
  // iOS cannot dismiss one modal while it presents or dismisses another, and an answer often does just that.
  if (Platform.OS === 'ios') return dialog;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onCancel}
    >
      {dialog}
      <TapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  card: {
    width: '100%',
    maxWidth: 340,
    gap: space.md,
    padding: 20,
    borderRadius: corners.dialog,
    borderWidth: 1,
    boxShadow: FLOATING_SHADOW,
  },
  words: { gap: space.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: space.sm },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
