// The staff area: measures its space, and shows the open score in it.
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useEditorStore } from '../../../stores/editor';
import { useColors } from '../../../theme';
import { Page } from './Page';

export function Staff(): ReactElement {
  const colors = useColors();
  const [size, setSize] = useState<LayoutRectangle>();
  const score = useEditorStore((editor) => editor.score);
  const cursor = useEditorStore((editor) => editor.cursor);
  const loads = useEditorStore((editor) => editor.loads);
  const state = useMemo(() => score && { score, cursor }, [score, cursor]);
  return (
    <View
      // A browser hides the screen beneath a sheet, and reports it as having no size.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
      style={[styles.paper, { backgroundColor: colors.card }]}
    >
      {state && size && <Page key={loads} state={state} width={size.width} height={size.height} />}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { flex: 1, overflow: 'hidden' },
});
