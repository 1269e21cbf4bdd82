// Shows the current toast beneath the header, clear of the toolbar, the pad and the panel.
import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { clearToast, useDialogStore, type ToastMessage } from '../../stores/dialogs';
import { FLOATING_SHADOW, iconSize, corners, space, useColors } from '../../theme';
import { AppText } from '../common/AppText';
import { CircleAlertIcon, CircleCheckIcon, InfoIcon, TriangleAlertIcon } from '../icons';

const HEADER_HEIGHT = 60;

const KINDS = {
  success: { Icon: CircleCheckIcon, color: 'success' },
  info: { Icon: InfoIcon, color: 'tint' },
  warning: { Icon: TriangleAlertIcon, color: 'warning' },
  error: { Icon: CircleAlertIcon, color: 'danger' },
} as const;

/** Long enough to read, and no longer. */
function readingTimeMs({ title, detail = '' }: ToastMessage): number {
  return Math.min(8000, 1800 + 80 * (title.length + detail.length));
}

function ToastCard({ kind, title, detail }: ToastMessage): ReactElement {
  const colors = useColors();
  const { Icon, color } = KINDS[kind];
  return (
    <Pressable
      role="alert"
      testID="toast"
      onPress={() => Toast.hide()}
      style={[styles.card, { backgroundColor: colors.card, borderColor: colors.line }]}
    >
      <Icon size={iconSize.row} color={colors[color]} />
      <View style={styles.words}>
        <AppText numberOfLines={5}>{title}</AppText>
        {detail ? (
          <AppText variant="secondary" color="secondary" numberOfLines={12}>
            {detail}
          </AppText>
        ) : null}
      </View>
    </Pressable>
  );
}

const config: ToastConfig = { card: ({ isVisible, props }) => (isVisible ? <ToastCard {...props} /> : null) };

function Toasts(): ReactElement {
  const toast = useDialogStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return Toast.hide();
    Toast.show({ props: toast, visibilityTime: readingTimeMs(toast), onHide: clearToast });
    AccessibilityInfo.announceForAccessibility([toast.title, toast.detail].join(' '));
  }, [toast]);

  return <Toast type="card" config={config} topOffset={insets.top + HEADER_HEIGHT} />;
}

/** Mounts with its first toast, since a launch or a sheet seldom has one. */
export function ToastHost(): ReactElement | null {
  const hasToast = useDialogStore((state) => state.toast !== null);
  const [hadToast, setHadToast] = useState(false);
  if (hasToast && !hadToast) setHadToast(true);
  return hasToast || hadToast ? <Toasts /> : null;
}

const styles = StyleSheet.create({
  card: {
    maxWidth: 420,
    marginHorizontal: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: space.md,
    paddingVertical: 12,
    borderRadius: corners.dialog,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: FLOATING_SHADOW,
  },
  words: { flexShrink: 1 },
});
