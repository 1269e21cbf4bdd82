// One page of staff. A tap on its left third turns back, and a tap anywhere else turns on.
import { drawEvent, systemOfMeasure, type Layout } from '@shafu/notation/engrave';
import type { ScreenPage } from '@shafu/notation/paper';
import type { ReactElement } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import { usePlaybackStore } from '../../stores/playback';
import { turnTo } from '../../stores/reading';
import { readingText } from '../../strings/reading';
import { useColors } from '../../theme';
import { InkOverlay } from '../editor/staff/InkOverlay';
import { SystemPicture } from '../editor/staff/SystemPicture';
import { pageName } from './pageName';

interface ReadingPageProps {
  layout: Layout;
  pages: readonly ScreenPage[];
  index: number;
}

const TURNS = [
  { step: -1, share: 1, label: readingText.previous, testID: 'reading-previous' },
  { step: 1, share: 2, label: readingText.next, testID: 'reading-next' },
];

function SoundingNote({ layout, page }: { layout: Layout; page: ScreenPage }): ReactElement | null {
  const { success } = useColors();
  const at = usePlaybackStore(({ sounding }) => sounding);
  const line = at && page.lines[systemOfMeasure(layout, at.measure, at.item, at.member) - page.firstSystem];
  const ink = line && drawEvent(line.system, at);
  if (!ink) return null;
  return (
    <InkOverlay box={ink.box} systemTop={line.top} testID="reading-sounding">
      <Path d={ink.path} fill={success} stroke={success} strokeWidth={0.6} />
    </InkOverlay>
  );
}

export function ReadingPage({ layout, pages, index }: ReadingPageProps): ReactElement {
  const colors = useColors();
  const page = pages[index]!;

  function turn(to: number): void {
    turnTo(pages[to]!.start);
    AccessibilityInfo.announceForAccessibility(pageName(pages, to));
  }

  return (
    <View testID="reading-page" style={styles.page}>
      {page.lines.map(({ system, top }) => (
        <View key={system.key} testID="reading-line" style={[styles.line, { top }]}>
          <SystemPicture system={system} colors={colors} />
        </View>
      ))}
      <SoundingNote layout={layout} page={page} />
      {TURNS.map(({ step, share, label, testID }) => (
        <Pressable
          key={step}
          role="button"
          aria-label={label}
          disabled={!pages[index + step]}
          onPress={() => turn(index + step)}
          testID={testID}
          style={({ pressed }) => [{ flex: share }, pressed && { backgroundColor: colors.tintFaint }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row' },
  line: { position: 'absolute', left: 0, pointerEvents: 'none' },
});
