// One button of the panel: its picture, caption and badge.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common';
import { corners, TOUCH_TARGET, useColors } from '../../../theme';
import { KeyButton, type KeyBehaviour } from './KeyButton';

interface KeyProps extends KeyBehaviour {
  /** The picture, in the colour given. */
  face: (color: string) => ReactNode;
  caption?: string;
  /** In a filled circle at the key's corner. */
  badge?: ReactNode;
}

export function Key({ face, caption, badge, ...behaviour }: KeyProps): ReactElement {
  const { selected, testID } = behaviour;
  const colors = useColors();
  return (
    <KeyButton
      {...behaviour}
      look={(pressed) => [
        styles.key,
        { backgroundColor: selected ? colors.tint : pressed ? colors.line : colors.card },
      ]}
    >
      <View style={styles.face}>{face(selected ? colors.onTint : colors.text)}</View>
      {caption && (
        <AppText
          variant="caption"
          color={selected ? 'onTint' : 'secondary'}
          allowFontScaling={false}
          numberOfLines={1}
          style={styles.caption}
        >
          {caption}
        </AppText>
      )}
      {badge ? (
        <View testID={`${testID}-badge`} style={[styles.badge, { backgroundColor: colors.text }]}>
          {badge}
        </View>
      ) : null}
    </KeyButton>
  );
}

const styles = StyleSheet.create({
  key: {
    flexGrow: 1,
    flexBasis: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.field,
  },
  // Static, so that a browser paints a key as one piece.
  face: { position: 'static', minHeight: 26, justifyContent: 'center', pointerEvents: 'none' },
  caption: { position: 'static', fontSize: 11, lineHeight: 15, letterSpacing: -0.25, pointerEvents: 'none' },
  badge: {
    position: 'absolute',
    top: 2,
    right: 2,
    width: 17,
    height: 17,
    borderRadius: corners.pill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
