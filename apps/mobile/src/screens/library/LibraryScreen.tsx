// The start screen: the scores on this device.
import type { ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Header } from '../../components/common';
import { common } from '../../strings/common';

export function LibraryScreen(): ReactElement {
  return (
    <SafeAreaView>
      <Header title={common.appName} />
    </SafeAreaView>
  );
}
