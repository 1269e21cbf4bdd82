// Lays keys out in as many rows or columns as their place allows, so that nothing scrolls.
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space, TOUCH_TARGET } from '../../../theme';

/** Under the staff, or between pad and panel. */
export type BoardPlace = 'strip' | 'column';

interface KeyGridProps {
  place: BoardPlace;
  /** How many keys are wanted. A strip takes a second row for them. */
  least: number;
  /** The keys for a room that holds `room` of them. */
  keysFor: (room: number) => ReactElement[];
  testID: string;
}

/** Keys are at least this far apart, and further where there is room. */
const LEAST_GAP = 1;
/** The narrowest phone takes a row of this many at that gap. */
const TIGHT_ROW = 7;
/** More would hide the staff of a small phone in landscape. */
const MOST_ROWS = 2;
const fitting = (length: number, gap: number): number =>
  Math.max(1, Math.floor((length + gap) / (TOUCH_TARGET + gap)));

export function KeyGrid({ place, least, keysFor, testID }: KeyGridProps): ReactElement {
  const window = useWindowDimensions();
  const isStrip = place === 'strip';
  const [size, setSize] = useState({ width: isStrip ? window.width : 0, height: 0 });
  const width = size.width - (isStrip ? 2 * LEAST_GAP : 0);
  const across = Math.max(fitting(width, space.xs), Math.min(TIGHT_ROW, fitting(width, LEAST_GAP)));
  const down = isStrip ? Math.min(MOST_ROWS, Math.ceil(least / across)) : fitting(size.height, space.xs);
  const keys = size.width > 0 ? keysFor(across * down) : [];
  const lines = isStrip ? down : Math.min(across, Math.ceil(keys.length / down));
  const perLine = Math.ceil(keys.length / lines);
  const spare = Math.min(space.xs, (width - perLine * TOUCH_TARGET) / (perLine + 1));
  const spacing = isStrip ? { gap: Math.max(LEAST_GAP, spare), paddingHorizontal: spare } : undefined;

  return (
    <View
      testID={testID}
      onLayout={({ nativeEvent: { layout } }) => setSize(layout)}
      style={isStrip ? styles.strip : styles.columns}
    >
      {Array.from({ length: lines }, (_, line) => (
        <View key={line} style={isStrip ? [styles.row, spacing] : styles.column}>
          {keys.slice(line * perLine, (line + 1) * perLine)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: space.xs, paddingTop: space.xs },
  row: { flexDirection: 'row' },
  columns: { flex: 1, flexDirection: 'row', gap: space.xs },
  column: { flex: 1, gap: space.xs },
});
