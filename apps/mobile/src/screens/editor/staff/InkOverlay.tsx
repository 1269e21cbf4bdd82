// A small picture laid over the page: a selected, sounding or previewed note.
import type { Box } from '@shafu/notation/engrave';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Picture } from '../../../components/icons/Picture';

interface InkOverlayProps {
  /** In the system's own points. */
  box: Box;
  systemTop: number;
  children: ReactNode;
  testID: string;
}

export function InkOverlay({ box, systemTop, children, testID }: InkOverlayProps): ReactElement {
  return (
    <View testID={testID} style={[styles.overlay, { left: box.x, top: systemTop + box.y }]}>
      <Picture box={box}>{children}</Picture>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', pointerEvents: 'none' },
});
