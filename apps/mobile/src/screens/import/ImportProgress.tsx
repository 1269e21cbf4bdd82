// How far an import has come, with a way out.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, WideButton } from '../../components/common';
import { ProgressBar } from '../../components/common/ProgressBar';
import { goBack } from '../../stores/routing';
import { common } from '../../strings/common';
import { importText } from '../../strings/importing';
import { space } from '../../theme';

interface ImportProgressProps {
  percent: number;
}

export function ImportProgress({ percent }: ImportProgressProps): ReactElement {
  return (
    <View style={styles.block}>
      <AppText variant="body" color="secondary" centered>
        {importText.working}
      </AppText>
      <ProgressBar label={importText.working} percent={percent} testID="import-progress" />
      <WideButton label={common.cancel} kind="neutral" onPress={goBack} testID="import-cancel" />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flex: 1, justifyContent: 'center', gap: space.lg, paddingHorizontal: space.lg },
});
