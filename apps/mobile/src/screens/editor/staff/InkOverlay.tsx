// A small picture laid over the page: a selected, sounding or previewed note.
import type { Box } from '@shafu/notation/engrave';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

interface InkOverlayProps {
  /** In the system's own points. */
  box: Box;
  systemTop: number;
  children: ReactNode;
  testID: string;
}

export function InkOverlay({ box, systemTop, children, testID }: InkOverlayProps): ReactElement {
  const { x, y, width, height } = box;
  return (
    <View testID={testID} style={[styles.overlay, { left: x, top: systemTop + y, width, height }]}>
      <Svg aria-hidden width={width} height={height} viewBox={`${x} ${y} ${width} ${height}`}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', pointerEvents: 'none' },
});
