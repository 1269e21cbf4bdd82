// What the export would leave out, and what in the score would mislead a metronome.
import { ensembleOf } from '@shafu/notation/formats/ensemble';
import { measureNumber, Refusal, type Score } from '@shafu/notation/model';
import { pitfallsOf } from '@shafu/notation/perform';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/common';
import { exportText, measureList } from '../../strings/exporting';
import { space } from '../../theme';

interface ExportWarningsProps {
  score: Score;
  keepsEveryPart: boolean;
}

interface Warning {
  title: string;
  message: string;
}

function partWarnings(score: Score): Warning[] {
  const { leftOut } = ensembleOf(score);
  if (leftOut.length === 0) return [];
  return [{ title: exportText.leftOut, message: [...leftOut, exportText.leftOutRemedy].join('\n') }];
}

function metronomeWarnings({ measures }: Score): Warning[] {
  try {
    return pitfallsOf(measures).map((pitfall) => {
      const { title, effect } = exportText.pitfalls[pitfall.kind];
      const where = measureList(pitfall.measures.map((index) => measureNumber(measures, index)));
      return { title, message: `${where}\n${effect}` };
    });
  } catch (error) {
    if (error instanceof Refusal) return [{ title: exportText.cannotFollow, message: error.message }];
    throw error;
  }
}

export function ExportWarnings({ score, keepsEveryPart }: ExportWarningsProps): ReactElement | null {
  const warnings = useMemo(
    () => [...(keepsEveryPart ? [] : partWarnings(score)), ...metronomeWarnings(score)],
    [score, keepsEveryPart],
  );
  if (warnings.length === 0) return null;
  return (
    <View style={styles.list}>
      {warnings.map(({ title, message }) => (
        <Banner key={title} tone="warning" title={title} message={message} testID="export-warning" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
});
