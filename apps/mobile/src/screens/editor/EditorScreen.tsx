// The Editor: staff above, pad at bottom left and panel at bottom right. In landscape the staff lies between them.
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { space, TOUCH_TARGET, useColors } from '../../theme';
import { Pad } from './pad/Pad';
import { STEP_HEIGHT } from './pad/padTouches';
import { MarksStrip } from './panel/MarksStrip';
import { Panel } from './panel/Panel';
import { Staff } from './staff/Staff';
import { StatusLine } from './StatusLine';
import { Toolbar } from './Toolbar';
import { useEditorLifecycle } from './useEditorLifecycle';

/** Five keys and the gaps between them, in either direction. */
const LEAST_PANEL = 5 * TOUCH_TARGET + 4 * space.xs;
const FULL_PAD_HEIGHT = 14 * STEP_HEIGHT;

export function EditorScreen(): ReactElement {
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  const [marksOpen, setMarksOpen] = useState(false);
  const toggleMarks = useCallback(() => setMarksOpen((open) => !open), []);
  useEditorLifecycle();

  const sideBySide = width > height && height < 600;
  const panelWidth = sideBySide ? LEAST_PANEL : Math.min(Math.max(LEAST_PANEL, width * 0.66), 380);
  const controlsHeight = Math.min(Math.max(LEAST_PANEL, height * 0.4), FULL_PAD_HEIGHT);
  const panel = <Panel marksOpen={marksOpen} onToggleMarks={toggleMarks} />;

  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.page }]}>
      <Toolbar />
      <View style={[styles.body, sideBySide && styles.beside]}>
        {sideBySide && (
          <View style={styles.sidePad}>
            <Pad />
          </View>
        )}
        <View style={styles.music}>
          <Staff />
          {marksOpen && <MarksStrip />}
          <StatusLine />
        </View>
        {sideBySide ? (
          <View style={{ width: panelWidth }}>{panel}</View>
        ) : (
          <View style={[styles.controls, { height: controlsHeight }]}>
            <View style={styles.pad}>
              <Pad />
            </View>
            <View style={{ width: panelWidth }}>{panel}</View>
          </View>
        )}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, userSelect: 'none' },
  body: { flex: 1, paddingBottom: space.xs },
  beside: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.xs },
  music: { flex: 1 },
  controls: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: space.xs,
  },
  pad: { flex: 1, maxWidth: 240 },
  sidePad: { width: 100 },
});
