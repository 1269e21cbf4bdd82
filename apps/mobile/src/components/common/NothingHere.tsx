// What a screen shows when it has nothing to list: a pale icon, a title, one line and what to do next.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { iconSize, space, useColors } from '../../theme';
import type { IconComponent } from '../icons';
import { AppText } from './AppText';

interface NothingHereProps {
  icon: IconComponent;
  title: string;
  message: string;
  /** Its buttons. */
  children?: ReactNode;
}

export function NothingHere({ icon: Icon, title, message, children }: NothingHereProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.frame}>
      <Icon size={iconSize.empty} color={colors.secondary} strokeWidth={1.25} opacity={0.6} />
      <AppText variant="display" role="heading" centered style={styles.title}>
        {title}
      </AppText>
      <AppText color="secondary" centered>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  title: { marginTop: space.md, marginBottom: space.xs },
  actions: { marginTop: space.lg, minWidth: 220, gap: space.xs },
});
