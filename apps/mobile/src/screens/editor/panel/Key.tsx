// One button of the panel. It has its own gesture, since no Pressable fires while the pad is held.
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '../../../components/common';
import { dragSurfaceRef } from '../../../platform/dragSurface';
import { DISABLED_OPACITY, radius, TOUCH_TARGET, useColors } from '../../../theme';
import { createKeyTouches, type KeyActions } from './keyTouches';
import { createTapPairs } from './tapPairs';

/** A thumb may rest on a key for as long as it likes. */
const LONGEST_TAP_MS = 600_000;
const TAP_SLOP = 24;

interface KeyProps extends KeyActions {
  /** Read by screen readers. */
  label: string;
  /** The picture, in the colour given. */
  face: (color: string) => ReactNode;
  caption?: string;
  /** Makes the key a toggle. */
  selected?: boolean;
  /** In a filled circle at the key's corner. */
  badge?: ReactNode;
  longPressLabel?: string;
  /** The key means something else when it is tapped twice. */
  pairsTaps?: boolean;
  testID: string;
}

export function Key(props: KeyProps): ReactElement {
  const { label, face, caption, selected, badge, longPressLabel, pairsTaps, disabled, testID } = props;
  const colors = useColors();
  const [pressed, setPressed] = useState(false);
  const [touches] = useState(() => createKeyTouches(props, setPressed));
  useEffect(() => touches.update(props));
  useEffect(() => touches.ended, [touches]);
  const gesture = useMemo(() => {
    const pairs = pairsTaps ? createTapPairs() : undefined;
    const tap = Gesture.Tap()
      .withTestId(testID)
      .runOnJS(true)
      .maxDuration(LONGEST_TAP_MS)
      .maxDistance(TAP_SLOP)
      .onBegin(() => touches.down(pairs?.isSecond() ?? false))
      .onStart(touches.tapped)
      .onFinalize(touches.ended);
    return pairs?.watching(tap, testID) ?? tap;
  }, [touches, testID, pairsTaps]);
  const ground = selected ? colors.tint : pressed ? colors.line : colors.card;

  return (
    <GestureDetector gesture={gesture} touchAction="none">
      <View
        // A browser follows a touch with a click, which would land on the sheet or dialog that the key has opened.
        ref={dragSurfaceRef}
        collapsable={false}
        accessible
        role="button"
        aria-label={label}
        aria-disabled={disabled}
        {...(selected !== undefined && { 'aria-pressed': selected, accessibilityState: { selected } })}
        accessibilityActions={[
          { name: 'activate' },
          ...(longPressLabel ? [{ name: 'longpress', label: longPressLabel }] : []),
        ]}
        onAccessibilityAction={({ nativeEvent }) => touches.perform(nativeEvent.actionName)}
        testID={testID}
        style={[styles.key, { backgroundColor: ground }, disabled && styles.disabled]}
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
      </View>
    </GestureDetector>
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
    borderRadius: radius.field,
  },
  face: { minHeight: 26, justifyContent: 'center', pointerEvents: 'none' },
  caption: { fontSize: 11, lineHeight: 15, letterSpacing: -0.25, pointerEvents: 'none' },
  disabled: { opacity: DISABLED_OPACITY },
  badge: {
    position: 'absolute',
    top: 2,
    right: 2,
    width: 17,
    height: 17,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
