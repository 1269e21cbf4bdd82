// A tinted notice within a screen. With `onPress` the whole of it is a button.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { iconSize, corners, space, useColors } from '../../theme';
import { ChevronRightIcon, InfoIcon, TriangleAlertIcon, type IconComponent } from '../icons';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface BannerProps {
  title: string;
  message?: string;
  tone?: 'tint' | 'warning';
  icon?: IconComponent;
  onPress?: () => void;
  testID?: string;
}

export function Banner({ title, message, tone = 'tint', icon, onPress, testID }: BannerProps): ReactElement {
  const colors = useColors();
  const Icon = icon ?? (tone === 'warning' ? TriangleAlertIcon : InfoIcon);
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      {...(onPress && { onPress: () => onPress() })}
      testID={testID}
      style={[styles.banner, { backgroundColor: colors[`${tone}Faint`] }]}
    >
      <Icon size={iconSize.row} color={colors[tone]} />
      <View style={styles.words}>
        <AppText variant={onPress ? 'cardTitle' : 'body'} color={onPress ? `${tone}Text` : 'text'}>
          {title}
        </AppText>
        {message ? <AppText variant="secondary">{message}</AppText> : null}
      </View>
      {onPress && <ChevronRightIcon size={iconSize.row} color={colors[tone]} />}
    </Frame>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: space.md,
    paddingVertical: 12,
    borderRadius: corners.card,
  },
  words: { flex: 1 },
});
