// The two keys that finish a measure: with rests, or as suggested. They keep their places when they have nothing to do.
import { restFillPoint, suggestedPitches } from '@shafu/notation/edit';
import { REST_GLYPHS } from '@shafu/notation/engrave';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WandSparklesIcon } from '../../../components/icons';
import { useEditorStore } from '../../../stores/editor';
import { pressRestFill } from '../../../stores/editor/finishing';
import { pressSuggestion, useSuggestionStore } from '../../../stores/editor/suggestion';
import { useNoteNaming } from '../../../stores/noteNaming';
import { useSettingsStore } from '../../../stores/settings';
import { editorText } from '../../../strings/editor';
import { spokenPitch } from '../../../strings/noteNames';
import { space, TOUCH_TARGET, useColors } from '../../../theme';
import { glyphFace, iconFace, type Face } from '../panel/faces';
import { Key } from '../panel/Key';

const RESTS = [REST_GLYPHS.eighth, REST_GLYPHS.quarter].map((name) => glyphFace(name, 7));

export const REST_FILL_FACE: Face = (color) => (
  <View style={styles.rests}>
    {RESTS[0]!(color)}
    {RESTS[1]!(color)}
  </View>
);
export const SUGGESTION_FACE = iconFace(WandSparklesIcon);

function RestFillKey(): ReactElement {
  const hasRoom = useEditorStore(
    ({ score, cursor, passage }) =>
      score !== null && !passage && restFillPoint({ score, cursor }) !== undefined,
  );
  return (
    <Key
      label={editorText.fillRests}
      caption={editorText.fillRestsCaption}
      face={REST_FILL_FACE}
      disabled={!hasRoom}
      onPress={pressRestFill}
      testID="fill-rests"
    />
  );
}

function SuggestionKey(): ReactElement {
  const colors = useColors();
  const naming = useNoteNaming();
  const notes = useSuggestionStore(
    ({ suggestion, score }) =>
      suggestion &&
      suggestedPitches(score!, suggestion)
        .map((written) => (written ? spokenPitch(written, naming) : editorText.rest))
        .join('、'),
  );
  return (
    <Key
      label={notes ? editorText.enterSuggestion(notes) : editorText.noSuggestion}
      caption={editorText.suggestionCaption}
      face={(color) => SUGGESTION_FACE(notes ? colors.tint : color)}
      disabled={!notes}
      onPress={pressSuggestion}
      testID="suggestion"
    />
  );
}

export const FinishKeys = memo(function FinishKeys({ mirrored }: { mirrored: boolean }): ReactElement {
  const suggests = useSettingsStore((settings) => settings.suggestions);
  return (
    <View style={[styles.keys, mirrored && styles.mirrored]}>
      <RestFillKey />
      {suggests && <SuggestionKey />}
    </View>
  );
});

const styles = StyleSheet.create({
  keys: { flexDirection: 'row', gap: space.xs, height: TOUCH_TARGET, alignSelf: 'flex-end' },
  rests: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  mirrored: { flexDirection: 'row-reverse' },
});
