// A button with its own gesture. A press redraws its ground alone, and neither its face nor the gesture.
import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { dragSurfaceRef } from '../../../platform/dragSurface';
import { DISABLED_OPACITY } from '../../../theme';
import type { KeyActions, KeyTouches } from './keyTouches';
import { useKeyGesture } from './useKeyGesture';

export interface KeyBehaviour extends KeyActions {
  /** Read by screen readers. */
  label: string;
  /** Makes the key a toggle. */
  selected?: boolean;
  longPressLabel?: string;
  /** The key means something else when it is tapped twice. */
  pairsTaps?: boolean;
  testID: string;
}

type Look = (pressed: boolean) => StyleProp<ViewStyle>;

function Ground({ touches, look, ...props }: ViewProps & { touches: KeyTouches; look: Look }): ReactElement {
  const pressed = useStore(touches.pressed);
  // A browser follows a touch with a click, which would land on the sheet or dialog that the key has opened.
  return <View {...props} ref={dragSurfaceRef} style={look(pressed)} />;
}

const DISABLED = { opacity: DISABLED_OPACITY };

export function KeyButton(props: KeyBehaviour & { look: Look; children: ReactNode }): ReactElement {
  const { label, selected, longPressLabel, pairsTaps, disabled, testID, look, children } = props;
  const { gesture, touches } = useKeyGesture(props, testID, pairsTaps);
  return (
    <GestureDetector gesture={gesture} touchAction="none">
      <Ground
        touches={touches}
        look={(pressed) => [look(pressed), disabled && DISABLED]}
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
      >
        {children}
      </Ground>
    </GestureDetector>
  );
}
