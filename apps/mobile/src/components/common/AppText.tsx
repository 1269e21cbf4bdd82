// Text in the app's typeface, sizes and colours.
import type { ReactElement } from 'react';
import { Platform, StyleSheet, Text, type TextProps } from 'react-native';
import { typeScale, useColors, type ColorName, type TextVariant } from '../../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  centered,
  style,
  ...props
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      {...props}
      style={[styles.text, variants[variant], { color: colors[color] }, centered && styles.centered, style]}
    />
  );
}

const variants = StyleSheet.create(typeScale);

const styles = StyleSheet.create({
  text: { includeFontPadding: false },
  // A browser can break Japanese between phrases, which keeps a centred line from ending on a stray kana.
  centered: {
    maxWidth: '100%',
    textAlign: 'center',
    ...(Platform.OS === 'web' && { wordBreak: 'auto-phrase' }),
  },
});
