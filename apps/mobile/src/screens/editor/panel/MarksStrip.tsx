// The strip of marks, which stays open between notes. Each acts on the selected or last-entered note.
import { requireTarget, toggleMark } from '@shafu/notation/edit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { applyEdit } from '../../../stores/editor';
import { glyphFace } from './faces';
import { Key } from './Key';

export function MarksStrip(): ReactElement {
  return (
    <View testID="marks-strip">
      <Key
        label="スタッカート"
        face={glyphFace('articStaccatoAbove', 13)}
        onPress={() => applyEdit((state) => toggleMark(state, requireTarget(state), { kind: 'staccato' }))}
        testID="mark-staccato"
      />
    </View>
  );
}
