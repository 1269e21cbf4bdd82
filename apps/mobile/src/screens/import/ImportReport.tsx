// The score that an import will create, the line that it takes, and everything that it leaves out or changes.
import {
  describeLoss,
  LINES,
  LOSS_WEIGHTS,
  type ImportedPart,
  type LineChoice,
  type Loss,
} from '@shafu/notation/formats/musicxml-import';
import { instrumentOf } from '@shafu/notation/model';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Row, Section } from '../../components/common';
import { CircleCheckIcon, MusicIcon } from '../../components/icons';
import { chooseImportLine } from '../../stores/importing';
import { importText } from '../../strings/importing';
import { space } from '../../theme';

interface ImportReportProps {
  imported: ImportedPart;
  line: LineChoice;
}

interface LossListProps {
  title: string;
  losses: readonly Loss[];
}

const RANGES_AT_FIRST = 6;

function LossList({ title, losses }: LossListProps): ReactElement {
  const [maxRanges, setMaxRanges] = useState(RANGES_AT_FIRST);
  const shortened = losses.some((loss) => describeLoss(loss) !== describeLoss(loss, maxRanges));
  return (
    <Section title={title}>
      {losses.map((loss) => (
        <AppText
          key={loss.kind}
          variant="body"
          color={loss.weight === 'looks' ? 'secondary' : 'text'}
          style={styles.loss}
          testID="import-loss"
        >
          {describeLoss(loss, maxRanges)}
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
  );
}

export function ImportReport({
  imported: { score, losses, hasTwoLines },
  line,
}: ImportReportProps): ReactElement {
  const summary = importText.summary(
    score.partName,
    instrumentOf(score.instrumentId).nameJa,
    score.measures.length,
  );
  return (
    <>
      <Section title={importText.newScore} footer={importText.sourceUntouched}>
        <Row icon={MusicIcon} title={score.title} subtitle={summary} testID="import-summary" />
        {losses.length === 0 && <Row icon={CircleCheckIcon} title={importText.noLosses} />}
      </Section>
      {hasTwoLines && (
        <Section title={importText.chooseLine} footer={importText.chooseLineNote}>
          {LINES.map((choice) => (
            <Row
              key={choice}
              title={importText.lines[choice]}
              checked={choice === line}
              onPress={() => chooseImportLine(choice)}
              testID={`import-line-${choice}`}
            />
          ))}
        </Section>
      )}
      {LOSS_WEIGHTS.map((weight) => {
        const own = losses.filter((loss) => loss.weight === weight);
        return own.length > 0 && <LossList key={weight} title={importText.losses[weight]} losses={own} />;
      })}
    </>
  );
}

const styles = StyleSheet.create({
  loss: { paddingHorizontal: space.md, paddingVertical: 12 },
});
