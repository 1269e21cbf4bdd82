// The quiet line under the staff: where the cursor is, what the music needs, and whether it is saved.
import { measureNumber } from '@shafu/notation/model';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Chip } from '../../../components/common';
import { useEditorStore, useEditState } from '../../../stores/editor';
import { offeredGap, useSuggestionStore } from '../../../stores/editor/repairs';
import { usePlaybackStore } from '../../../stores/playback';
import { goTo } from '../../../stores/routing';
import { useSessionStore } from '../../../stores/session';
import { editorText } from '../../../strings/editor';
import { space, TOUCH_TARGET } from '../../../theme';
import { PlaybackOffer } from '../../playback/PlaybackOffer';
import { Readout } from '../pad/Readout';
import { Message } from './Message';
import { AccidentalOffer, GapOffer } from './Offers';

function MeasureChip(): ReactElement {
  const heard = usePlaybackStore((playback) => playback.sounding?.measure);
  const number =
    useEditState(({ score, cursor }) => measureNumber(score.measures, heard ?? cursor.measure)) ?? 1;
  return (
    <Chip
      label={editorText.measure(number)}
      accessibilityLabel={editorText.jump(number)}
      onPress={() => goTo('Jump')}
      testID="jump"
    />
  );
}

/** Work that is not yet in its file is safe in the draft, unless saving has failed. */
function SaveState(): ReactElement {
  const words = useSessionStore(({ unsaved, saveFailed }) =>
    !unsaved ? editorText.saved : saveFailed ? editorText.unsaved : editorText.autosaved,
  );
  return (
    <AppText variant="caption" color="secondary" maxFontSizeMultiplier={1.2} testID="save-state">
      {words}
    </AppText>
  );
}

interface StatusLineProps {
  /** There is no room for the save state. A failed save is still told by the message. */
  narrow: boolean;
}

export function StatusLine({ narrow }: StatusLineProps): ReactElement {
  const gap = useEditorStore(offeredGap);
  const dropped = useSuggestionStore((suggestion) => suggestion.dropped?.written);
  return (
    <View style={[styles.lines, narrow && styles.narrow]}>
      <View style={styles.line}>
        <MeasureChip />
        <Message gap={gap} accidentalDropped={dropped !== undefined} />
        {!narrow && gap === undefined && !dropped && <SaveState />}
      </View>
      <PlaybackOffer />
      {dropped && <AccidentalOffer written={dropped} />}
      {gap !== undefined && <GapOffer gap={gap} />}
      <Readout />
    </View>
  );
}

const styles = StyleSheet.create({
  // What does not fit beside the message goes above it, so the measure chip never moves.
  lines: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.xs,
    paddingHorizontal: space.sm,
  },
  narrow: { paddingHorizontal: 0 },
  line: {
    flexGrow: 1,
    flexBasis: 170,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
});
