// A day's heading or a score's card, beside its stretch of the timeline.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common';
import { corners, space, useColors } from '../../theme';
import { ScoreCard } from './ScoreCard';
import type { TimelineItem } from './timeline';

interface TimelineRowProps {
  item: TimelineItem;
}

export function TimelineRow({ item }: TimelineRowProps): ReactElement {
  const colors = useColors();
  const isDay = 'day' in item;
  return (
    <View style={styles.row}>
      <View style={[styles.line, { backgroundColor: colors.faintLine }]} />
      <View
        style={[
          styles.dot,
          isDay ? styles.dayDot : styles.scoreDot,
          { backgroundColor: isDay ? colors.tint : colors.line },
        ]}
      />
      {isDay ? (
        <AppText variant="label" color="secondary" role="heading" style={styles.day}>
          {item.day}
        </AppText>
      ) : (
        <ScoreCard entry={item.entry} hasTwin={item.hasTwin} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingLeft: 20, paddingBottom: 10 },
  line: { position: 'absolute', top: 0, bottom: 0, left: 3, width: 2 },
  dot: { position: 'absolute', borderRadius: corners.pill },
  dayDot: { top: 14, left: 0, width: 8, height: 8 },
  scoreDot: { top: 23, left: 1, width: 6, height: 6 },
  day: { paddingTop: space.sm },
});
