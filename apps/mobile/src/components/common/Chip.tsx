// A short tinted label. With `onPress` it is a button, with a thumb's height around it.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, TOUCH_TARGET, useColors } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  tone?: 'tint' | 'warning';
  onPress?: () => void;
  accessibilityLabel?: string;
  testID?: string;
}

export function Chip({ label, tone = 'tint', onPress, accessibilityLabel, testID }: ChipProps): ReactElement {
  const colors = useColors();
  const chip = (
    <View
      testID={onPress ? undefined : testID}
      style={[styles.chip, onPress && styles.roomy, { backgroundColor: colors[`${tone}Faint`] }]}
    >
      <AppText
        variant={onPress ? 'label' : 'caption'}
        color={`${tone}Text`}
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        centered
      >
        {label}
      </AppText>
    </View>
  );
  if (!onPress) return chip;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      testID={testID}
      style={styles.target}
    >
      {chip}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1, paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: radius.pill },
  roomy: { paddingHorizontal: 12, paddingVertical: 6 },
  target: { flexShrink: 1, minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
