// A wrapping grid of buttons that each put one thing on the note.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Touchable } from '../../components/common';
import { corners, space, TOUCH_TARGET, useColors } from '../../theme';
import type { Face } from '../editor/panel/faces';

interface TileProps {
  label: string;
  face?: Face;
  /** Shows the label under the picture. A tile without a picture always shows it. */
  named?: boolean;
  selected?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
  testID: string;
}

export function Tile({
  label,
  face,
  named,
  selected,
  onPress,
  onLongPress,
  testID,
}: TileProps): ReactElement {
  const colors = useColors();
  const ink = selected ? 'onTint' : 'text';
  return (
    <Touchable
      aria-label={label}
      {...(selected !== undefined && { 'aria-pressed': selected, accessibilityState: { selected } })}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      testID={testID}
      style={[
        styles.tile,
        face ? (named ? styles.named : styles.bare) : styles.worded,
        { backgroundColor: selected ? colors.tint : colors.fill },
      ]}
    >
      {face ? (
        <View style={styles.face}>{face(colors[ink])}</View>
      ) : (
        <AppText color={ink} numberOfLines={1}>
          {label}
        </AppText>
      )}
      {named && (
        <AppText variant="caption" color={selected ? 'onTint' : 'secondary'} centered style={styles.name}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

export function Tiles({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.tiles}>{children}</View>;
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', padding: space.sm, columnGap: '1%', rowGap: space.xs },
  tile: {
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.field,
  },
  bare: { width: '19.1%' },
  named: { width: '32.6%', paddingVertical: space.xs },
  worded: { minWidth: TOUCH_TARGET, maxWidth: '100%', paddingHorizontal: 12 },
  face: { height: 30, justifyContent: 'center' },
  name: { fontSize: 11 },
});
