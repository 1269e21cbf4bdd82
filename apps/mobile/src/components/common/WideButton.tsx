// A labelled button. The filled kind is a screen's main action.
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { iconSize, corners, space, TOUCH_TARGET, useColors, type ColorName } from '../../theme';
import type { IconComponent } from '../icons';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const KINDS = {
  filled: { ground: 'tint', ink: 'onTint' },
  tinted: { ground: 'tintFaint', ink: 'tintText' },
  neutral: { ground: 'fill', ink: 'text' },
  destructive: { ground: 'danger', ink: 'onTint' },
  cautious: { ground: 'dangerFaint', ink: 'dangerText' },
  plain: { ground: undefined, ink: 'tintText' },
} as const satisfies Record<string, { ground: ColorName | undefined; ink: ColorName }>;

interface WideButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: IconComponent;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function WideButton({
  label,
  onPress,
  kind = 'filled',
  icon: Icon,
  disabled,
  busy,
  style,
  testID,
}: WideButtonProps): ReactElement {
  const colors = useColors();
  const { ground, ink } = KINDS[kind];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      testID={testID}
      style={[styles.button, ground && { backgroundColor: colors[ground] }, style]}
    >
      {busy ? (
        <ActivityIndicator color={colors[ink]} />
      ) : (
        Icon && <Icon size={iconSize.row} color={colors[ink]} />
      )}
      <AppText variant="cardTitle" color={ink} centered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corners.card,
  },
  label: { flexShrink: 1 },
});
