// The quiet line under the staff: where the cursor is, what the music needs, and whether it is saved.
import {
  acceptLength,
  canCloseGap,
  closeGap,
  isInMarkedShortMeasure,
  selectedEvent,
  selectedValue,
  selectedWrittenPitch,
  type EditState,
} from '@shafu/notation/edit';
import { isKnownInstrument, measureNumber } from '@shafu/notation/model';
import { jumpsWithoutTarget } from '@shafu/notation/perform';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Chip } from '../../components/common';
import { applyEdit, useEditorStore, useEditState } from '../../stores/editor';
import { useEntryStore } from '../../stores/editor/entry';
import { goTo } from '../../stores/routing';
import { useSessionStore } from '../../stores/session';
import { editorText, pitchName, signName } from '../../strings/editor';
import { noteValueName } from '../../strings/music';
import { space, TOUCH_TARGET } from '../../theme';
import { Readout } from './pad/Readout';

function selectionText(state: EditState): string | undefined {
  if (!selectedEvent(state)) return undefined;
  const written = selectedWrittenPitch(state);
  const value = selectedValue(state);
  if (!written) return editorText.selected(editorText.rest);
  return editorText.selected(value ? `${pitchName(written)}（${noteValueName(value)}）` : pitchName(written));
}

function scoreText({ score: { measures, instrumentId, sourceExtras } }: EditState): string | undefined {
  const [lost] = jumpsWithoutTarget(measures);
  if (lost !== undefined) {
    return editorText.jumpWithoutTarget(
      measureNumber(measures, lost),
      signName(measures[lost]!.signs!.at(-1)!),
    );
  }
  const notes = [
    !isKnownInstrument(instrumentId) && editorText.unknownInstrument,
    sourceExtras?.hasOtherVoices && editorText.otherVoices,
  ];
  return notes.filter(Boolean).join('');
}

function Message({ short }: { short: boolean }): ReactElement {
  const failure = useSessionStore(({ saveFailed }) => saveFailed && editorText.saveFailed);
  const notice = useEditorStore((editor) => editor.notice);
  const slur = useEntryStore(({ slurFrom }) => slurFrom !== undefined && editorText.slurPending);
  const standing = useEditState((state) =>
    short ? editorText.shortMeasure : (selectionText(state) ?? scoreText(state)),
  );
  return (
    <AppText
      variant="caption"
      color={failure ? 'dangerText' : 'secondary'}
      role="status"
      numberOfLines={2}
      maxFontSizeMultiplier={1.2}
      testID="status"
      style={styles.message}
    >
      {failure || notice || slur || standing}
    </AppText>
  );
}

function MeasureChip(): ReactElement {
  const number = useEditState(({ score, cursor }) => measureNumber(score.measures, cursor.measure)) ?? 1;
  return (
    <Chip
      label={editorText.measure(number)}
      accessibilityLabel={editorText.jump(number)}
      onPress={() => goTo('Jump')}
      testID="jump"
    />
  );
}

function SaveState(): ReactElement {
  const unsaved = useSessionStore((session) => session.unsaved);
  return (
    <AppText variant="caption" color="secondary" maxFontSizeMultiplier={1.2} testID="save-state">
      {unsaved ? editorText.unsaved : editorText.saved}
    </AppText>
  );
}

function Repairs(): ReactElement {
  return (
    <>
      {useEditState(canCloseGap) && (
        <Chip
          tone="warning"
          label={editorText.closeGap}
          onPress={() => applyEdit(closeGap)}
          testID="close-gap"
        />
      )}
      <Chip
        tone="warning"
        label={editorText.acceptLength}
        onPress={() => applyEdit(acceptLength)}
        testID="accept-length"
      />
    </>
  );
}

export function StatusLine(): ReactElement {
  const short = useEditState(isInMarkedShortMeasure) ?? false;
  return (
    <View style={styles.line}>
      {!short && <MeasureChip />}
      <Message short={short} />
      {short ? <Repairs /> : <SaveState />}
      <Readout />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    height: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
  },
  message: { flex: 1 },
});
