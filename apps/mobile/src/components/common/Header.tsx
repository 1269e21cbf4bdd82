// A centred title between two actions.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET } from '../../theme';
import { AppText } from './AppText';
import { column } from './column';

interface HeaderProps {
  title: string;
  left?: ReactNode;
  right?: ReactNode;
}

export function Header({ title, left, right }: HeaderProps): ReactElement {
  return (
    <View style={[column, styles.header]}>
      <View style={styles.side}>{left}</View>
      <AppText
        variant="header"
        role="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        centered
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={[styles.side, styles.right]}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
  side: { flex: 1, minWidth: 72, minHeight: TOUCH_TARGET, flexDirection: 'row' },
  right: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
