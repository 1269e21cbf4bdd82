// The modifier panel: five rows of five keys, which never move.
import { deleteEvent, endOfMusic, steppedCursor, type EditState } from '@shafu/notation/edit';
import type { Cursor } from '@shafu/notation/model';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ArrowLeftIcon,
  ArrowRightIcon,
  ArrowRightToLineIcon,
  DeleteIcon,
  RepeatIcon,
} from '../../../components/icons';
import { applyEdit, editState, moveCursor } from '../../../stores/editor';
import { pressRepeatMeasure, pressTie } from '../../../stores/editor/panel';
import { editorText } from '../../../strings/editor';
import { space } from '../../../theme';
import { PlayKey, RestKey, TupletKey } from './ActionKeys';
import { curveFace, glyphFace, iconFace } from './faces';
import { Key } from './Key';
import { DotsKey, DurationKey } from './LengthKeys';
import { AccidentalKey, OctaveKey } from './PitchKeys';

const ALTERS = [-2, -1, 0, 1, 2] as const;

interface PanelProps {
  marksOpen: boolean;
  onToggleMarks: () => void;
}

function moveTo(place: (state: EditState) => Cursor): () => void {
  return () => {
    const state = editState();
    if (state) moveCursor(place(state));
  };
}

function KeyRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

export const Panel = memo(function Panel({ marksOpen, onToggleMarks }: PanelProps): ReactElement {
  return (
    <View style={styles.panel}>
      <KeyRow>
        {ALTERS.map((alter) => (
          <AccidentalKey key={alter} alter={alter} />
        ))}
      </KeyRow>
      <KeyRow>
        <DurationKey base="whole" />
        <DurationKey base="half" />
        <DurationKey base="quarter" />
        <DotsKey dots={1} />
        <OctaveKey direction={1} />
      </KeyRow>
      <KeyRow>
        <DurationKey base="eighth" />
        <DurationKey base="16th" />
        <DurationKey base="32nd" />
        <DotsKey dots={2} />
        <OctaveKey direction={-1} />
      </KeyRow>
      <KeyRow>
        <RestKey />
        <Key
          label={editorText.tie}
          caption={editorText.tie}
          face={curveFace(0)}
          onPress={pressTie}
          testID="tie"
        />
        <TupletKey />
        <Key
          label={editorText.repeatMeasure}
          caption={editorText.repeatMeasureCaption}
          face={iconFace(RepeatIcon)}
          onPress={pressRepeatMeasure}
          testID="repeat-measure"
        />
        <Key
          label={editorText.delete}
          caption={editorText.delete}
          face={iconFace(DeleteIcon)}
          onPress={() => applyEdit(deleteEvent)}
          testID="delete"
        />
      </KeyRow>
      <KeyRow>
        <Key
          label={editorText.previous}
          caption={editorText.previous}
          face={iconFace(ArrowLeftIcon)}
          onPress={moveTo((state) => steppedCursor(state, -1))}
          testID="cursor-prev"
        />
        <Key
          label={editorText.next}
          caption={editorText.next}
          face={iconFace(ArrowRightIcon)}
          onPress={moveTo((state) => steppedCursor(state, 1))}
          testID="cursor-next"
        />
        <Key
          label={editorText.end}
          caption={editorText.endCaption}
          face={iconFace(ArrowRightToLineIcon)}
          onPress={moveTo(({ score }) => endOfMusic(score))}
          testID="cursor-end"
        />
        <Key
          label={editorText.marks}
          caption={editorText.marks}
          face={glyphFace(['dynamicMezzo', 'dynamicForte'])}
          selected={marksOpen}
          onPress={onToggleMarks}
          testID="marks"
        />
        <PlayKey />
      </KeyRow>
    </View>
  );
});

const styles = StyleSheet.create({
  panel: { flex: 1, gap: space.xs },
  row: { flex: 1, flexDirection: 'row', gap: space.xs },
});
