// How far a long task has come.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, space, useColors } from '../../theme';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  percent: number;
  testID?: string;
}

export function ProgressBar({ label, percent, testID }: ProgressBarProps): ReactElement {
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      testID={testID}
      style={[styles.track, { backgroundColor: colors.fill }]}
    >
      <View style={[styles.done, { width: `${percent}%`, backgroundColor: colors.tint }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: space.sm, borderRadius: corners.pill, overflow: 'hidden' },
  done: { flex: 1 },
});
