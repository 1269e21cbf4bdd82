// The modifier panel: six rows of five keys, which never move.
import { memo, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { DeleteIcon, RepeatIcon } from '../../../components/icons';
import { useIsFirstFrame } from '../../../hooks/useIsFirstFrame';
import { pressDelete, pressRepeatMeasure } from '../../../stores/editor/panel';
import { useHasPassage } from '../../../stores/editor/selecting';
import { editorText } from '../../../strings/editor';
import { space } from '../../../theme';
import { SlurKey, StaccatoKey } from '../marks';
import { PassageKeys } from '../passage/PassageKeys';
import { PlayKey, RestKey, TieKey, TupletKey } from './ActionKeys';
import { glyphFace, iconFace } from './faces';
import { Key } from './Key';
import { KeyRow } from './KeyRow';
import { DotsKey, DurationKey } from './LengthKeys';
import { EndKey, GapKey, StepKey } from './MoveKeys';
import { AccidentalKey, OctaveKey } from './PitchKeys';

const ALTERS = [-2, -1, 0, 1, 2] as const;

interface PanelProps {
  marksOpen: boolean;
  onToggleMarks: () => void;
}

function EntryKeys({ marksKey }: { marksKey: ReactElement }): ReactElement {
  return (
    <>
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
        <TieKey />
        <DurationKey base="64th" />
        <TupletKey />
        <Key
          label={editorText.delete}
          caption={editorText.delete}
          face={iconFace(DeleteIcon)}
          onPress={pressDelete}
          testID="delete"
        />
      </KeyRow>
      <KeyRow>
        <GapKey direction={-1} />
        <GapKey direction={1} />
        <Key
          label={editorText.repeatMeasure}
          caption={editorText.repeatMeasureCaption}
          face={iconFace(RepeatIcon)}
          onPress={pressRepeatMeasure}
          testID="repeat-measure"
        />
        <SlurKey />
        <StaccatoKey />
      </KeyRow>
      <KeyRow>
        <StepKey direction={-1} />
        <StepKey direction={1} />
        <EndKey />
        {marksKey}
        <PlayKey />
      </KeyRow>
    </>
  );
}

export const Panel = memo(function Panel({ marksOpen, onToggleMarks }: PanelProps): ReactElement {
  const Keys = useHasPassage() ? PassageKeys : EntryKeys;
  // The music is shown first. Its thirty keys are there before a finger can be.
  const isFirstFrame = useIsFirstFrame();
  const marksKey = (
    <Key
      label={editorText.marks}
      caption={editorText.marks}
      face={glyphFace(['dynamicMezzo', 'dynamicForte'])}
      selected={marksOpen}
      onPress={onToggleMarks}
      testID="marks"
    />
  );
  return <View style={styles.panel}>{!isFirstFrame && <Keys marksKey={marksKey} />}</View>;
});

const styles = StyleSheet.create({
  // On a layer of its own, a browser does not go over its thirty pictures again for each change on the staff.
  panel: { flex: 1, gap: space.xs, ...(Platform.OS === 'web' && { willChange: 'transform' }) },
});
