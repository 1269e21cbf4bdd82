// How far an import has come, with a way out.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button } from '../../components/common';
import { goBack } from '../../stores/routing';
import { common } from '../../strings/common';
import { importText } from '../../strings/importing';
import { radius, space, useColors } from '../../theme';

interface ImportProgressProps {
  percent: number;
}

export function ImportProgress({ percent }: ImportProgressProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.block}>
      <AppText variant="body" color="secondary" centered>
        {importText.working}
      </AppText>
      <View
        accessible
        role="progressbar"
        aria-label={importText.working}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        testID="import-progress"
        style={[styles.track, { backgroundColor: colors.fill }]}
      >
        <View style={[styles.done, { width: `${percent}%`, backgroundColor: colors.tint }]} />
      </View>
      <Button label={common.cancel} kind="neutral" onPress={goBack} testID="import-cancel" />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flex: 1, justifyContent: 'center', gap: space.lg, paddingHorizontal: space.lg },
  track: { height: space.sm, borderRadius: radius.pill, overflow: 'hidden' },
  done: { flex: 1 },
});
