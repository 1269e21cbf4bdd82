// The score that an import will create, and everything that it leaves out or changes.
import { describeLoss, type ImportedPart } from '@shafu/notation/formats/musicxml-import';
import { instrumentOf } from '@shafu/notation/model';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Row, Section } from '../../components/common';
import { CircleCheckIcon, MusicIcon } from '../../components/icons';
import { importText } from '../../strings/importing';
import { space } from '../../theme';

interface ImportReportProps {
  imported: ImportedPart;
}

const RANGES_AT_FIRST = 6;

export function ImportReport({ imported: { score, losses } }: ImportReportProps): ReactElement {
  const [maxRanges, setMaxRanges] = useState(RANGES_AT_FIRST);
  const lines = losses.map((loss) => describeLoss(loss, maxRanges));
  const shortened = losses.some((loss, index) => describeLoss(loss) !== lines[index]);
  const summary = importText.summary(instrumentOf(score.instrumentId).nameJa, score.measures.length);

  return (
    <>
      <Section title={importText.newScore} footer={importText.sourceUntouched}>
        <Row icon={MusicIcon} title={score.title} subtitle={summary} testID="import-summary" />
      </Section>
      <Section title={importText.losses}>
        {lines.length === 0 && <Row icon={CircleCheckIcon} title={importText.noLosses} />}
        {lines.map((line) => (
          <AppText key={line} variant="body" style={styles.loss} testID="import-loss">
            {line}
          </AppText>
        ))}
        {shortened && (
          <Row
            title={importText.showAllMeasures}
            kind="action"
            onPress={() => setMaxRanges(Infinity)}
            testID="import-all-measures"
          />
        )}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  loss: { paddingHorizontal: space.md, paddingVertical: 12 },
});
