// A row that is on or off. The whole row is the target.
import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Switch, View } from 'react-native';
import { useColors } from '../../theme';
import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'leading' | 'testID'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, testID, ...row }: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      testID={testID}
      style={({ pressed }) => pressed && { backgroundColor: colors.fill }}
    >
      <Row {...row}>
        <View aria-hidden style={styles.picture} {...(Platform.OS === 'web' && { inert: true })}>
          <Switch
            value={value}
            trackColor={{ false: colors.line, true: colors.tint }}
            thumbColor={colors.onTint}
            {...(Platform.OS === 'web' && { activeThumbColor: colors.onTint })}
          />
        </View>
      </Row>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  picture: { pointerEvents: 'none' },
});
