// A thumb-sized button that shows only an icon.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { iconSize, corners, TOUCH_TARGET, useColors, type ColorName } from '../../theme';
import type { IconComponent } from '../icons';
import { Touchable } from './Touchable';

export interface IconFaceProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
  /** On a round card, as in a screen's header. */
  raised?: boolean;
}

interface IconButtonProps extends IconFaceProps {
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  disabled?: boolean;
  testID?: string;
}

/** The look alone, for a parent that handles the touch, as a menu does. */
export function IconFace({
  icon: Icon,
  color = 'tint',
  size = iconSize.toolbar,
  raised,
}: IconFaceProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.face, raised && { backgroundColor: colors.card }]}>
      <Icon size={size} color={colors[color]} />
    </View>
  );
}

export function IconButton({ label, onPress, disabled, testID, ...face }: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} disabled={disabled} testID={testID}>
      <IconFace {...face} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  face: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: corners.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
