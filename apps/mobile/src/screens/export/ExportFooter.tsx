// The Export button, with every warning in brief beside it, so that none can be scrolled out of view.
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, WideButton } from '../../components/common';
import { ProgressBar } from '../../components/common/ProgressBar';
import { ShareIcon, TriangleAlertIcon } from '../../components/icons';
import { cancelExport, useExportStore } from '../../stores/exporting';
import { common } from '../../strings/common';
import { exportText } from '../../strings/exporting';
import { iconSize, corners, space, TOUCH_TARGET, useColors } from '../../theme';
import type { Warning } from './warnings';

interface ExportFooterProps {
  warnings: readonly Warning[];
  onExport: () => void;
}

/** More warnings than this get one line each on a low screen. */
const ROOMY_COUNT = 2;

export function ExportFooter({ warnings, onExport }: ExportFooterProps): ReactElement {
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  const isSideBySide = width > height && warnings.length > 0;
  const { busy, percent } = useExportStore();
  if (percent !== undefined) {
    // Cancel is not where Export was, so that a double tap does not undo itself.
    return (
      <View style={styles.footer}>
        <WideButton label={common.cancel} kind="neutral" onPress={cancelExport} testID="export-cancel" />
        <View style={styles.progress}>
          <AppText variant="secondary" color="secondary" centered>
            {exportText.working}
          </AppText>
          <ProgressBar label={exportText.working} percent={percent} testID="export-progress" />
        </View>
      </View>
    );
  }
  return (
    <View style={[styles.footer, isSideBySide && styles.sideBySide]}>
      {warnings.length > 0 && (
        <View style={[styles.notice, isSideBySide && styles.fill, { backgroundColor: colors.warningFaint }]}>
          <TriangleAlertIcon size={iconSize.row} color={colors.warning} />
          <View style={styles.list}>
            {warnings.map(({ title, subject }) => (
              <AppText
                key={title}
                variant="secondary"
                numberOfLines={warnings.length <= ROOMY_COUNT ? 3 : isSideBySide ? 1 : 2}
                maxFontSizeMultiplier={1.3}
                testID="export-warning"
              >
                {exportText.inBrief(title, subject)}
              </AppText>
            ))}
          </View>
        </View>
      )}
      <WideButton
        label={exportText.run}
        icon={ShareIcon}
        busy={busy}
        onPress={onExport}
        testID="export-run"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: space.sm },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-end' },
  fill: { flex: 1 },
  progress: { minHeight: TOUCH_TARGET + space.xs, justifyContent: 'center', gap: space.sm },
  list: { flex: 1, gap: space.xs },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 12,
    paddingVertical: space.sm,
    borderRadius: corners.card,
  },
});
