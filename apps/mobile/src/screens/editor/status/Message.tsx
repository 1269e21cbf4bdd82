// The status line's one sentence: the most pressing thing that there is to say.
import {
  selectedCarrier,
  selectedValue,
  selectedWrittenPitch,
  signName,
  type EditState,
} from '@shafu/notation/edit';
import { isKnownInstrument, measureNumber } from '@shafu/notation/model';
import { signsLeadingNowhere } from '@shafu/notation/perform';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common';
import { useEditorStore, useEditState } from '../../../stores/editor';
import { useEntryStore } from '../../../stores/editor/entry';
import { useMarksStatus } from '../../../stores/editor/marksPending';
import { useSessionStore } from '../../../stores/session';
import { editorText, pitchName, tupletText } from '../../../strings/editor';
import { noteValueName } from '../../../strings/music';

function selectionText(state: EditState): string | undefined {
  const kind = selectedCarrier(state)?.kind;
  if (!kind) return undefined;
  if (kind === 'measureRest') return editorText.measureRestSelected;
  const written = selectedWrittenPitch(state);
  if (!written) return editorText.selected(editorText.rest);
  const length = kind === 'grace' ? editorText.grace : noteValueName(selectedValue(state)!);
  return editorText.selected(`${pitchName(written)}（${length}）`);
}

function scoreText({ score: { measures, instrumentId, sourceExtras } }: EditState): string {
  const [lost] = signsLeadingNowhere(measures);
  if (lost) {
    return editorText.signLeadsNowhere(
      measureNumber(measures, lost.measure),
      signName(lost.sign),
      lost.lacks,
    );
  }
  const notes = [
    !isKnownInstrument(instrumentId) && editorText.unknownInstrument,
    sourceExtras?.hasOtherVoices && editorText.otherVoices,
  ];
  return notes.filter(Boolean).join('');
}

interface MessageProps {
  gap: number | undefined;
  accidentalDropped: boolean;
}

export function Message({ gap, accidentalDropped }: MessageProps): ReactElement {
  const failure = useSessionStore(({ saveFailed }) => saveFailed && editorText.saveFailed);
  const notice = useEditorStore((editor) => editor.notice);
  const marks = useMarksStatus();
  const entry = useEntryStore(({ tieWaits, tupletRun }) =>
    tieWaits ? editorText.tieWaits : tupletRun && tupletText.running(tupletRun.count),
  );
  const offer = useEditState(({ score }) =>
    gap === undefined
      ? accidentalDropped && editorText.accidentalDropped
      : editorText.shortMeasure(measureNumber(score.measures, gap)),
  );
  const standing = useEditState((state) => selectionText(state) ?? scoreText(state));
  return (
    <AppText
      variant="caption"
      color={failure ? 'dangerText' : 'secondary'}
      role="status"
      maxFontSizeMultiplier={1.2}
      testID="status"
      style={styles.message}
    >
      {failure || notice || marks || offer || entry || standing}
    </AppText>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1 },
});
