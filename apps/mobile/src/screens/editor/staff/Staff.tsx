// The staff area: measures its space, and shows the open score in it.
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useEditorStore } from '../../../stores/editor';
import { useColors } from '../../../theme';
import { ScrollingStaff } from './ScrollingStaff';

export function Staff(): ReactElement {
  const colors = useColors();
  const [size, setSize] = useState<LayoutRectangle>();
  const title = useEditorStore(({ score }) => score?.title);
  const loads = useEditorStore((editor) => editor.loads);
  return (
    <View
      // A browser hides the screen beneath a sheet, and reports it as having no size.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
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
