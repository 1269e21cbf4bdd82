// The Editor: staff above, pad at bottom left and panel at bottom right. In landscape the staff lies between them.
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, useColors } from '../../theme';
import { editorLayout } from './editorLayout';
import { MarksBoard } from './marks';
import { Pad } from './pad/Pad';
import { Panel } from './panel/Panel';
import { Staff } from './staff/Staff';
import { StatusLine } from './status/StatusLine';
import { Toolbar } from './Toolbar';
import { useEditorLifecycle } from './useEditorLifecycle';

export function EditorScreen(): ReactElement {
  const colors = useColors();
  const layout = editorLayout(useWindowDimensions(), useSafeAreaInsets());
  const { sideBySide, marksPlace } = layout;
  const [marksOpen, setMarksOpen] = useState(false);
  const toggleMarks = useCallback(() => setMarksOpen((open) => !open), []);
  useEditorLifecycle();

  const marks = <MarksBoard open={marksOpen} place={marksPlace} />;
  const pad = (
    <View style={layout.pad}>
      <Pad />
    </View>
  );
  const panel = (
    <View style={[styles.panel, { width: layout.panelWidth }, sideBySide && styles.sidePanel]}>
      <Panel marksOpen={marksOpen} onToggleMarks={toggleMarks} />
    </View>
  );

  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.page }]}>
      <View style={[styles.body, sideBySide && styles.row]}>
        <View style={styles.fill}>
          <Toolbar />
          <View style={[styles.fill, styles.row]}>
            {sideBySide && pad}
            <View style={styles.fill}>
              <Staff />
              {/* The status line can grow, so it stays above every key. */}
              <StatusLine narrow={layout.cramped} />
              {marksPlace === 'strip' && <View style={marksOpen && styles.strip}>{marks}</View>}
            </View>
          </View>
        </View>
        {sideBySide ? (
          panel
        ) : (
          <View style={[styles.row, styles.controls, { height: layout.controlsHeight }]}>
            {pad}
            {marksPlace === 'column' && <View style={styles.fill}>{marks}</View>}
            {panel}
          </View>
        )}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, userSelect: 'none' },
  body: { flex: 1, paddingBottom: space.xs },
  fill: { flex: 1 },
  row: { flexDirection: 'row', gap: space.sm },
  controls: { justifyContent: 'space-between' },
  strip: { marginBottom: space.xs },
  panel: { marginRight: space.xs },
  sidePanel: { marginTop: space.xs },
});
