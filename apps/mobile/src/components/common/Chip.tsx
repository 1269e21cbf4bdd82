// A short tinted label. With `onPress` it is a button, with a thumb's height around it.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, space, TOUCH_TARGET, useColors } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** A second, smaller line. */
  detail?: ReactNode;
  tone?: 'tint' | 'warning';
  onPress?: () => void;
  /** A button for a crowded line. Its target is as tall as any. */
  compact?: boolean;
  /** It keeps its size under large text, where growing would cut its words. */
  fixedSize?: boolean;
  accessibilityLabel?: string;
  testID?: string;
}

export function Chip(props: ChipProps): ReactElement {
  const { label, detail, tone = 'tint', onPress, compact, fixedSize, accessibilityLabel, testID } = props;
  const colors = useColors();
  const chip = (
    <View
      testID={onPress ? undefined : testID}
      style={[
        styles.chip,
        onPress && !detail && (compact ? styles.compact : styles.roomy),
        { backgroundColor: colors[`${tone}Faint`] },
      ]}
    >
      <AppText
        variant={onPress && !compact ? 'label' : 'caption'}
        color={`${tone}Text`}
        numberOfLines={1}
        allowFontScaling={!fixedSize}
        maxFontSizeMultiplier={compact ? 1.2 : 1.5}
        centered
      >
        {label}
      </AppText>
      {detail}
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
  chip: { flexShrink: 1, paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: corners.pill },
  roomy: { paddingHorizontal: 12, paddingVertical: 6 },
  compact: { paddingVertical: 7 },
  target: { flexShrink: 1, minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
