// The Export sheet: choose a format, see what to check first, and share the file.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, Row, Section, Sheet } from '../../components/common';
import { ShareIcon } from '../../components/icons';
import { useEditorStore } from '../../stores/editor';
import {
  chooseExportFormat,
  EXPORT_FORMATS,
  exportCurrentScore,
  exportFileName,
  useExportStore,
} from '../../stores/exporting';
import { goBack } from '../../stores/routing';
import { exportText } from '../../strings/exporting';
import { ExportWarnings } from './ExportWarnings';

export function ExportScreen(): ReactElement | null {
  const navigation = useNavigation();
  const score = useEditorStore((state) => state.score);
  const { format, busy } = useExportStore();
  if (!score) return null;

  async function run(): Promise<void> {
    // The sheet may have been closed meanwhile, by the user or by an incoming file.
    if ((await exportCurrentScore(format)) && navigation.isFocused()) goBack();
  }

  return (
    <Sheet
      title={exportText.title}
      testID="export-sheet"
      footer={
        <Button label={exportText.run} icon={ShareIcon} busy={busy} onPress={run} testID="export-run" />
      }
    >
      <Section title={exportText.format} footer={exportText.formatNote}>
        {EXPORT_FORMATS.map((option) => (
          <Row
            key={option}
            {...exportText.formats[option]}
            checked={option === format}
            onPress={() => chooseExportFormat(option)}
            testID={`export-${option}`}
          />
        ))}
      </Section>
      <ExportWarnings score={score} keepsEveryPart={format === 'musil'} />
      <Section title={exportText.fileName}>
        <Row title={exportFileName(score.title, format)} />
      </Section>
    </Sheet>
  );
}
