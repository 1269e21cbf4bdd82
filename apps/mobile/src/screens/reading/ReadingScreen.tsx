// The reading view: pages of staff that fill the screen, with one slim bar beneath them, or beside them in landscape.
import { layoutScore } from '@shafu/notation/engrave';
import type { Score } from '@shafu/notation/model';
import { screenPageOf, screenPages } from '@shafu/notation/paper';
import { StatusBar } from 'expo-status-bar';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useReadingStore } from '../../stores/reading';
import { useSettingsStore } from '../../stores/settings';
import { useColors } from '../../theme';
import { BAR_THICKNESS, ReadingBar } from './ReadingBar';
import { ReadingPage } from './ReadingPage';
import { usePlaying } from './usePlaying';
import { useStayingAwake } from './useStayingAwake';

function Stand({ score, area }: { score: Score; area: LayoutRectangle }): ReactElement {
  const staffSpace = useSettingsStore(({ readingSpace }) => readingSpace);
  const place = useReadingStore((reading) => reading.place);
  const upright = area.height > area.width;
  const width = Math.floor(area.width) - (upright ? 0 : BAR_THICKNESS);
  const height = Math.floor(area.height) - (upright ? BAR_THICKNESS : 0);
  const layout = useMemo(
    () => layoutScore(score, { width, staffSpace, extraMeasure: false, onPaper: true }),
    [score, width, staffSpace],
  );
  const pages = useMemo(() => screenPages(layout, height), [layout, height]);
  const index = screenPageOf(layout, pages, place);
  usePlaying(layout, pages);

  return (
    <View style={[StyleSheet.absoluteFill, !upright && styles.row]}>
      <ReadingPage layout={layout} pages={pages} index={index} />
      <ReadingBar score={score} pages={pages} index={index} upright={upright} />
    </View>
  );
}

export function ReadingScreen(): ReactElement {
  const colors = useColors();
  const score = useReadingStore((reading) => reading.score);
  const [area, setArea] = useState<LayoutRectangle>();
  useStayingAwake();
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.card }]}>
      <StatusBar hidden />
      <View
        testID="reading"
        // A browser hides the screen beneath a sheet, and reports it as having no size.
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setArea(layout)}
        style={styles.screen}
      >
        {score && area && <Stand score={score} area={area} />}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', userSelect: 'none' },
  row: { flexDirection: 'row' },
});
