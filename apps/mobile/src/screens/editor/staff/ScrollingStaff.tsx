// The scrolling staff under its title. An edit redraws the music on it, and leaves the scroll view and gesture alone.
import { memo, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '../../../components/common';
import { holdableRef } from '../../../platform/scrollHold';
import { editorText } from '../../../strings/editor';
import { space } from '../../../theme';
import { Music } from './Music';
import { LEDGER_ROOM } from './placement';
import { staffGesture } from './selectionGestures';
import { createViewport } from './viewport';

const TITLE_HEIGHT = 32;

interface ScrollingStaffProps {
  title: string;
  width: number;
  height: number;
}

export const ScrollingStaff = memo(function ScrollingStaff({
  title,
  width,
  height,
}: ScrollingStaffProps): ReactElement {
  const [viewport] = useState(() => createViewport(TITLE_HEIGHT));
  const { attach, scrolledTo } = viewport;
  const gesture = useMemo(() => staffGesture(viewport), [viewport]);

  return (
    <ScrollView
      ref={attach}
      // Hidden beneath a sheet in a browser, the view has no size and claims to be at the top.
      onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) =>
        layoutMeasurement.height > 0 && scrolledTo(contentOffset.y)
      }
      scrollEventThrottle={16}
      testID="staff"
      aria-label={editorText.staff}
      style={StyleSheet.absoluteFill}
      contentContainerStyle={styles.content}
    >
      <AppText
        variant="cardTitle"
        role="heading"
        centered
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={styles.title}
      >
        {title}
      </AppText>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View ref={holdableRef} collapsable={false}>
          <Music viewport={viewport} width={width} height={height} />
        </View>
      </GestureDetector>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { paddingBottom: LEDGER_ROOM },
  title: { height: TITLE_HEIGHT, paddingTop: space.sm, paddingHorizontal: space.md },
});
