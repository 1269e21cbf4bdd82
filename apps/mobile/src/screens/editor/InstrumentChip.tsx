// The toolbar's chip: the instrument, over the name of the part if it has one.
import { instrumentOf, isKnownInstrument } from '@shafu/notation/model';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Chip } from '../../components/common';
import { useEditorStore } from '../../stores/editor';
import { goTo } from '../../stores/routing';
import { editorText } from '../../strings/editor';

/** A long name is cut before its number, which is what tells the 1st part from the 2nd. */
function PartName({ name }: { name: string }): ReactElement {
  const numberAt = name.search(/\s(?:\d|[IV]+\b)|\d|$/);
  const words = { variant: 'caption', color: 'tintText', numberOfLines: 1, allowFontScaling: false } as const;
  return (
    <View style={styles.part} testID="part-name">
      <AppText {...words} style={styles.instrument}>
        {name.slice(0, numberAt)}
      </AppText>
      <AppText {...words} style={styles.number}>
        {name.slice(numberAt).replace(/^\s/, '\u00a0')}
      </AppText>
    </View>
  );
}

export function InstrumentChip(): ReactElement {
  const id = useEditorStore(({ score }) => score?.instrumentId);
  const partName = useEditorStore(({ score }) => score?.partName);
  const instrument = id === undefined || isKnownInstrument(id) ? instrumentOf(id ?? '') : undefined;
  return (
    <Chip
      fixedSize
      label={instrument?.shortNameJa ?? editorText.unknownInstrumentName}
      detail={partName ? <PartName name={partName} /> : undefined}
      accessibilityLabel={editorText.instrument(
        instrument?.nameJa ?? editorText.unknownInstrumentName,
        partName,
      )}
      onPress={() => goTo('Instrument')}
      testID="instrument"
    />
  );
}

const styles = StyleSheet.create({
  part: { flexDirection: 'row', justifyContent: 'center' },
  instrument: { flexShrink: 1 },
  number: { flexShrink: 0, maxWidth: '70%' },
});
