// The status line's one sentence: the most pressing thing that there is to say.
import {
  selectedCarrier,
  selectedMultiRest,
  selectedValue,
  selectedWrittenPitch,
  signName,
  type EditState,
} from '@shafu/notation/edit';
import { isKnownInstrument, measureNumber, type Score } from '@shafu/notation/model';
import { signsLeadingNowhere } from '@shafu/notation/perform';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common';
import { useEditorStore, useEditState } from '../../../stores/editor';
import { useEntryStore } from '../../../stores/editor/entry';
import { useMarksStatus } from '../../../stores/editor/marksPending';
import { usePassageStatus } from '../../../stores/editor/passageStatus';
import { useNoteNaming } from '../../../stores/noteNaming';
import { useSessionStore } from '../../../stores/session';
import { editorText, tupletText } from '../../../strings/editor';
import { multiRestText } from '../../../strings/multiRests';
import { noteValueName } from '../../../strings/music';
import { pitchName, type NoteNaming } from '../../../strings/noteNames';

function selectionText(state: EditState, naming: NoteNaming): string | undefined {
  const kind = selectedCarrier(state)?.kind;
  if (!kind) return undefined;
  if (selectedMultiRest(state))
    return multiRestText.selected(measureNumber(state.score.measures, state.cursor.measure));
  if (kind === 'measureRest') return editorText.measureRestSelected;
  const written = selectedWrittenPitch(state);
  if (!written) return editorText.selected(editorText.rest);
  const length = kind === 'grace' ? editorText.grace : noteValueName(selectedValue(state)!);
  return editorText.selected(`${pitchName(written, naming)}（${length}）`);
}

function scoreText({ measures, instrumentId, sourceExtras }: Score): string {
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

const scoreTexts = new WeakMap<Score, string>();

/** It reads every measure, and a selector runs several times for each edit. */
function keptScoreText(score: Score): string {
  if (!scoreTexts.has(score)) scoreTexts.set(score, scoreText(score));
  return scoreTexts.get(score)!;
}

interface StatusMessageProps {
  gap: number | undefined;
  accidentalDropped: boolean;
  /** Shown beneath it while it has nothing to say about the moment. */
  children?: ReactNode;
}

export function StatusMessage({ gap, accidentalDropped, children }: StatusMessageProps): ReactElement {
  const failure = useSessionStore(({ saveFailed }) => saveFailed && editorText.saveFailed);
  const notice = useEditorStore((editor) => editor.notice);
  const passage = usePassageStatus();
  const marks = useMarksStatus();
  const entry = useEntryStore(({ tieWaits, tupletRun }) =>
    tieWaits ? editorText.tieWaits : tupletRun && tupletText.running(tupletRun.count),
  );
  const offer = useEditState(({ score }) =>
    gap === undefined
      ? accidentalDropped && editorText.accidentalDropped
      : editorText.shortMeasure(measureNumber(score.measures, gap)),
  );
  const naming = useNoteNaming();
  const standing = useEditState((state) => selectionText(state, naming) ?? keptScoreText(state.score));
  const passing = failure || notice || passage || marks || offer || entry;
  return (
    <View style={styles.message}>
      <AppText
        variant="caption"
        color={failure ? 'dangerText' : 'secondary'}
        role="status"
        maxFontSizeMultiplier={1.2}
        testID="status"
      >
        {passing || standing}
      </AppText>
      {(failure || !passing) && children}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, flexShrink: 1 },
});
