// The Editor: staff above, pad and panel below, on the sides that suit the user's hands. In landscape the staff lies between them.
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSettingsStore } from '../../stores/settings';
import { space, useColors } from '../../theme';
import { editorLayout } from './editorLayout';
import { MarksBoard } from './marks';
import { Pad } from './pad/Pad';
import { Panel } from './panel/Panel';
import { Staff } from './staff/Staff';
import { StatusLine } from './status/StatusLine';
import { Toolbar } from './Toolbar';
import { useEditorLifecycle } from './useEditorLifecycle';

/** A component of its own, so that what it watches never redraws the screen. */
function Lifecycle(): null {
  useEditorLifecycle();
  return null;
}

export function EditorScreen(): ReactElement {
  const colors = useColors();
  const padOnRight = useSettingsStore((settings) => settings.padOnRight);
  const layout = editorLayout(useWindowDimensions(), useSafeAreaInsets(), padOnRight);
  const row: ViewStyle = { flexDirection: padOnRight ? 'row-reverse' : 'row', gap: layout.gap };
  const { sideBySide, marksPlace } = layout;
  const [marksOpen, setMarksOpen] = useState(false);
  const toggleMarks = useCallback(() => setMarksOpen((open) => !open), []);

  const marks = <MarksBoard open={marksOpen} place={marksPlace} />;
  const pad = (
    <View style={layout.pad}>
      <Pad />
    </View>
  );
  const panel = (
    <View style={[layout.panel, sideBySide && styles.sidePanel]}>
      <Panel marksOpen={marksOpen} onToggleMarks={toggleMarks} />
    </View>
  );

  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.page }]}>
      <View style={[styles.body, sideBySide && row]}>
        <View style={styles.fill}>
          <Toolbar />
          <View style={[styles.fill, row]}>
            {sideBySide && pad}
            <View style={styles.fill}>
              <Staff />
              {/* The status line can grow, so it stays above every key. */}
              <StatusLine narrow={layout.cramped} low={layout.low && marksOpen} mirrored={padOnRight} />
              {marksPlace === 'strip' && marks}
            </View>
          </View>
        </View>
        {sideBySide ? (
          panel
        ) : (
          <View style={[row, styles.controls, { height: layout.controlsHeight }]}>
            {pad}
            {marksPlace === 'column' && <View style={styles.fill}>{marks}</View>}
            {panel}
          </View>
        )}
      </View>
      <Lifecycle />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, userSelect: 'none' },
  body: { flex: 1, paddingBottom: space.xs },
  fill: { flex: 1 },
  controls: { justifyContent: 'space-between', marginTop: space.xs },
  sidePanel: { marginTop: space.xs },
});
