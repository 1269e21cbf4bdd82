// The Export sheet: choose a format, see what to check first, and share the file.
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { Row, Section, Sheet } from '../../components/common';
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
import { ExportFooter } from './ExportFooter';
import { warningsOf } from './warnings';

export function ExportScreen(): ReactElement | null {
  const navigation = useNavigation();
  const score = useEditorStore((state) => state.score);
  const { format, busy } = useExportStore();
  const warnings = useMemo(() => (score ? warningsOf(score, format) : []), [score, format]);
  if (!score) return null;

  async function run(): Promise<void> {
    // The sheet may have been closed meanwhile, by the user or by an incoming file.
    if ((await exportCurrentScore(format)) && navigation.isFocused()) goBack();
  }

  return (
    <Sheet
      title={exportText.title}
      testID="export-sheet"
      footer={<ExportFooter warnings={warnings} busy={busy} onExport={run} />}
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
      {warnings.length > 0 && (
        <Section title={exportText.advice}>
          {warnings.map(({ title, subject, advice }) => (
            <Row key={title} title={title} subtitle={subject} note={advice} testID="export-advice" />
          ))}
        </Section>
      )}
      <Section title={exportText.fileName}>
        <Row title={exportFileName(score, format)} />
      </Section>
    </Sheet>
  );
}
