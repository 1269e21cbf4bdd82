// The pitch pad: drag up or down to choose the note, and lift to enter it.
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { AppState, Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { dragSurfaceRef } from '../../../platform/dragSurface';
import { beginHold, cancelHold, commitHold, stepHold } from '../../../stores/editor/pad';
import { editorText } from '../../../strings/editor';
import { PadFace } from './PadFace';
import { createPadTouches } from './padTouches';

function nudge(steps: number): void {
  beginHold();
  stepHold(steps);
}

/** Without a finger, the note stays held from the first step until it is entered or dropped. */
const ACTIONS: Record<string, (() => void) | undefined> = {
  increment: () => nudge(1),
  decrement: () => nudge(-1),
  activate: () => {
    beginHold();
    commitHold();
  },
  escape: cancelHold,
};
const ACCESSIBILITY_ACTIONS = Object.entries(editorText.padActions).map(([name, label]) => ({ name, label }));
/** VoiceOver's up and down swipes reach only an `adjustable`, which iOS does not make of a `slider`. */
const ROLE: ViewProps = Platform.OS === 'ios' ? { accessibilityRole: 'adjustable' } : { role: 'slider' };
/** Enter and Space reach the gesture as a touch. */
const KEY_ACTIONS: Record<string, string> = {
  ArrowUp: 'increment',
  ArrowDown: 'decrement',
  Escape: 'escape',
};
const KEYBOARD = Platform.OS === 'web' && {
  tabIndex: 0 as const,
  onKeyDown: ({ key }: { key: string }) => ACTIONS[KEY_ACTIONS[key] ?? '']?.(),
};

export function Pad(): ReactElement {
  const [touches] = useState(createPadTouches);
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('pad')
        .runOnJS(true)
        .minDistance(0)
        .onTouchesDown(touches.down)
        .onTouchesMove(touches.move)
        .onTouchesUp(touches.up)
        .onTouchesCancelled(touches.cancelled),
    [touches],
  );

  useEffect(() => {
    const listener = AppState.addEventListener('change', (state) => state !== 'active' && touches.cancel());
    return () => {
      listener.remove();
      touches.cancel();
    };
  }, [touches]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        ref={dragSurfaceRef}
        collapsable={false}
        accessible
        {...ROLE}
        aria-label={editorText.pad}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => ACTIONS[nativeEvent.actionName]?.()}
        {...(KEYBOARD as object)}
        onLayout={({ nativeEvent }) => touches.resize(nativeEvent.layout)}
        testID="pad"
        style={styles.pad}
      >
        <PadFace />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pad: { flex: 1 },
});
