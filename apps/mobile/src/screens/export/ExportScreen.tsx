// The Export sheet: choose a format, see what to check first, and share the file.
import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, type ReactElement } from 'react';
import { Row, Section, Sheet } from '../../components/common';
import { useEditorStore } from '../../stores/editor';
import {
  cancelExport,
  chooseExportFormat,
  EXPORT_FORMATS,
  exportCurrentScore,
  exportFileName,
  useExportStore,
} from '../../stores/exporting';
import { goBack } from '../../stores/routing';
import { exportText } from '../../strings/exporting';
import { ExportFooter } from './ExportFooter';
import { PdfSections } from './PdfSections';
import { warningsOf } from './warnings';

export function ExportScreen(): ReactElement | null {
  const navigation = useNavigation();
  const score = useEditorStore((state) => state.score);
  const format = useExportStore((state) => state.format);
  const warnings = useMemo(() => (score ? warningsOf(score, format) : []), [score, format]);
  // Closing the sheet, or choosing another format, gives up a file that is still being written.
  useEffect(() => cancelExport, [format]);
  if (!score) return null;

  async function run(): Promise<void> {
    // The sheet may have been closed meanwhile, by the user or by an incoming file.
    if ((await exportCurrentScore(format)) && navigation.isFocused()) goBack();
  }

  return (
    <Sheet
      title={exportText.title}
      testID="export-sheet"
      footer={<ExportFooter warnings={warnings} onExport={run} />}
    >
      <Section title={exportText.format} footer={format === 'pdf' ? undefined : exportText.formatNote}>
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
      {format === 'pdf' && <PdfSections score={score} />}
      {warnings.length > 0 && (
        <Section title={exportText.advice}>
          {warnings.map(({ title, subject, advice }) => (
            <Row
              key={title}
              title={title}
              subtitle={[subject, advice].filter(Boolean).join('\n')}
              testID="export-advice"
            />
          ))}
        </Section>
      )}
      <Section title={exportText.fileName}>
        <Row title={exportFileName(score, format)} />
      </Section>
    </Sheet>
  );
}
