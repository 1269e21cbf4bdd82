// The Import sheet: progress, the choice of a part, and the report that comes before the score is created.
import { useEffect, type ReactElement } from 'react';
import { Banner, Row, Section, Sheet } from '../../components/common';
import {
  chooseImportPart,
  createImportedScore,
  endImport,
  showImportParts,
  useImportStore,
} from '../../stores/importing';
import { importText } from '../../strings/importing';
import { storageText } from '../../strings/storage';
import { ImportProgress } from './ImportProgress';
import { ImportReport } from './ImportReport';

export function PartImportScreen(): ReactElement {
  const { stage, fileName, partNames } = useImportStore();
  useEffect(() => endImport, []);

  const create =
    stage.kind === 'report'
      ? {
          label: importText.create,
          onPress: createImportedScore,
          disabled: stage.creating,
          testID: 'import-create',
        }
      : undefined;
  const finishedPart = stage.kind === 'refused' || (stage.kind === 'report' && !stage.creating);

  return (
    <Sheet title={importText.title} action={create} testID="import-sheet">
      {stage.kind === 'working' && <ImportProgress percent={stage.percent} />}
      {stage.kind === 'choosing' && (
        <Section title={importText.choosePart} footer={importText.choosePartNote}>
          {partNames.map((name, index) => (
            <Row
              key={index}
              title={name}
              kind="link"
              onPress={() => chooseImportPart(index)}
              testID={`import-part-${index + 1}`}
            />
          ))}
        </Section>
      )}
      {stage.kind === 'report' && <ImportReport imported={stage.imported} line={stage.choice.line} />}
      {stage.kind === 'refused' && (
        <Banner
          tone="warning"
          title={storageText.cannotOpen}
          message={importText.refusal(fileName, stage.cause)}
          testID="import-refused"
        />
      )}
      {finishedPart && partNames.length > 1 && (
        <Section>
          <Row
            title={importText.otherPart}
            kind="action"
            onPress={showImportParts}
            testID="import-other-part"
          />
        </Section>
      )}
    </Sheet>
  );
}
