// The scrolling page of music. Only the systems in and near the view are drawn.
import { cursorAfterTap, hasExtraMeasure, type EditState } from '@shafu/notation/edit';
import { hitTest, layoutScore, systemAtY, type Layout, type LayoutOptions } from '@shafu/notation/engrave';
import type { Score } from '@shafu/notation/model';
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '../../../components/common';
import { editState, moveCursor } from '../../../stores/editor';
import { editorText } from '../../../strings/editor';
import { space, useColors } from '../../../theme';
import { CursorMark, MeasureTint, SoundingMark } from './CursorMarks';
import { Preview } from './Preview';
import { SystemRow } from './SystemRow';
import { LEDGER_ROOM, useViewport } from './useViewport';

const TITLE_HEIGHT = 32;
const TAP_SLOP = 12;

interface PageProps {
  state: EditState;
  width: number;
  height: number;
}

/** Keeps the last layout, for the next one to build on and for taps to be read against. */
function createPage(): {
  layOut: (score: Score, options: LayoutOptions) => Layout;
  tap: (x: number, y: number) => void;
} {
  let layout: Layout | undefined;
  return {
    layOut: (score, options) => (layout = layoutScore(score, options, layout)),
    tap: (x, y) => {
      const state = editState();
      if (!state || !layout) return;
      moveCursor(cursorAfterTap(state, hitTest(layout.systems[systemAtY(layout, y)]!, x)));
    },
  };
}

export function Page({ state, width, height }: PageProps): ReactElement {
  const { score, cursor } = state;
  const colors = useColors();
  const [page] = useState(createPage);
  const layout = useMemo(
    () =>
      page.layOut(score, { width, staffSpace: width < 600 ? 7.5 : 9, extraMeasure: hasExtraMeasure(score) }),
    [page, score, width],
  );
  const { scrollRef, onScroll, from, to } = useViewport(layout, state, height, TITLE_HEIGHT);
  const tap = useMemo(
    () =>
      Gesture.Tap()
        .runOnJS(true)
        .maxDistance(TAP_SLOP)
        .onStart(({ x, y }) => page.tap(x, y)),
    [page],
  );
  const first = systemAtY(layout, from);

  return (
    <ScrollView
      ref={scrollRef}
      onScroll={onScroll}
      scrollEventThrottle={16}
      testID="staff"
      aria-label={editorText.staff}
      style={StyleSheet.absoluteFill}
      contentContainerStyle={styles.page}
    >
      <AppText
        variant="cardTitle"
        role="heading"
        centered
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={styles.title}
      >
        {score.title}
      </AppText>
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View collapsable={false} style={{ height: layout.height }}>
          <MeasureTint layout={layout} colors={colors} measure={cursor.measure} />
          {layout.systems.slice(first, systemAtY(layout, to) + 1).map((system, index) => (
            <SystemRow key={system.key} system={system} top={layout.tops[first + index]!} colors={colors} />
          ))}
          <CursorMark layout={layout} colors={colors} state={state} />
          <SoundingMark layout={layout} colors={colors} />
          <Preview layout={layout} colors={colors} state={state} />
        </View>
      </GestureDetector>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { paddingBottom: LEDGER_ROOM },
  title: { height: TITLE_HEIGHT, paddingTop: space.sm, paddingHorizontal: space.md },
});
