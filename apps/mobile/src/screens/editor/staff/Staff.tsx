// The staff area: measures its space, and shows the open score in it.
import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEditorStore } from '../../../stores/editor';
import { useColors } from '../../../theme';
import { ScrollingStaff } from './ScrollingStaff';

export function Staff(): ReactElement {
  const colors = useColors();
  const paper = useRef<View>(null);
  const [size, setSize] = useState<{ width: number; height: number }>();
  // A browser hides the screen beneath a sheet, and reports it as having no size.
  const resize = (width: number, height: number): void =>
    void (width > 0 && setSize({ width: Math.round(width), height: Math.round(height) }));
  // `onLayout` comes a frame later, and that frame would show no music.
  useLayoutEffect(() => resize(paper.current!.offsetWidth, paper.current!.offsetHeight), []);
  const title = useEditorStore(({ score }) => score?.title);
  const loads = useEditorStore((editor) => editor.loads);
  return (
    <View
      ref={paper}
      onLayout={({ nativeEvent: { layout } }) => resize(layout.width, layout.height)}
      style={[styles.paper, { backgroundColor: colors.card }]}
    >
      {title !== undefined && size && (
        <ScrollingStaff key={loads} title={title} width={size.width} height={size.height} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { flex: 1, overflow: 'hidden' },
});
