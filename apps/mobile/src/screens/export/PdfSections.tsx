// What the Export sheet adds for a PDF: paper, staff size, the credits, and the pages as they will print.
import type { Score } from '@shafu/notation/model';
import { PAPERS, STAFF_MILLIMETRES, STAFF_SIZES, type PageSetup } from '@shafu/notation/paper';
import { useEffect, type ReactElement } from 'react';
import { Row, Section, SelectRow } from '../../components/common';
import { cancelExport } from '../../stores/exporting';
import { dropPages, showPages } from '../../stores/pdf';
import { goTo } from '../../stores/routing';
import { updateSettings, useSettingsStore } from '../../stores/settings';
import { creditsText } from '../../strings/credits';
import { pagesText } from '../../strings/exporting';
import { PagePreview } from './PagePreview';

interface PdfSectionsProps {
  score: Score;
}

const PAPER_OPTIONS = PAPERS.map((value) => ({ value, label: value }));
const SIZE_OPTIONS = STAFF_SIZES.map((value) => ({
  value,
  label: pagesText.withMillimetres(pagesText.staffSizes[value], STAFF_MILLIMETRES[value]),
}));

/** A PDF that is under way would not be the one in the preview. */
function changeSetup(change: Partial<PageSetup>): void {
  cancelExport();
  updateSettings(change);
}

function editCredits(): void {
  cancelExport();
  goTo('Credits');
}

export function PdfSections({ score }: PdfSectionsProps): ReactElement {
  const paper = useSettingsStore((state) => state.paper);
  const staffSize = useSettingsStore((state) => state.staffSize);
  useEffect(() => void showPages(score, { paper, staffSize }), [score, paper, staffSize]);
  useEffect(() => dropPages, []);
  return (
    <>
      <Section title={pagesText.setup}>
        <SelectRow
          title={pagesText.paper}
          options={PAPER_OPTIONS}
          value={paper}
          onChange={(chosen) => changeSetup({ paper: chosen })}
          testID="export-paper"
        />
        <SelectRow
          title={pagesText.staffSize}
          options={SIZE_OPTIONS}
          value={staffSize}
          onChange={(chosen) => changeSetup({ staffSize: chosen })}
          testID="export-staff-size"
        />
        <Row title={creditsText.title} kind="link" onPress={editCredits} testID="export-credits" />
      </Section>
      <PagePreview />
    </>
  );
}
