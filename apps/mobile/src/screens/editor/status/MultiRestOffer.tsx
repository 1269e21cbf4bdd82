// What the status line offers while a multi-measure rest is selected.
import { selectedMultiRest } from '@shafu/notation/edit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/common';
import { useEditState } from '../../../stores/editor';
import { askForRestCount, askForRestMeasure } from '../../../stores/editor/multiRests';
import { multiRestText } from '../../../strings/multiRests';
import { space } from '../../../theme';

export function MultiRestOffer(): ReactElement | null {
  const selected = useEditState((state) => selectedMultiRest(state) !== undefined);
  if (!selected) return null;
  return (
    <View style={styles.offer}>
      <Chip
        compact
        label={multiRestText.changeCount}
        onPress={() => void askForRestCount()}
        testID="rest-count"
      />
      <Chip
        compact
        label={multiRestText.chooseMeasure}
        onPress={() => void askForRestMeasure()}
        testID="rest-measure"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  offer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    maxWidth: '100%',
    columnGap: space.xs,
  },
});
