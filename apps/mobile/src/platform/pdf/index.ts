// The PDF writer, which is loaded only here so that launch does not pay for it.
import type { Pdf, PdfOptions } from '@shafu/notation/formats/pdf';
import type { Score } from '@shafu/notation/model';
import type { Pagination } from '@shafu/notation/paper';
import { readAsset } from '../audio/readAsset';
import { FONT_FILES } from './fonts';
import { provideTextDecoder } from './textDecoder';

type PdfWriter = (score: Score, pagination: Pagination, afterPage: PdfOptions['afterPage']) => Promise<Pdf>;

export async function loadPdfWriter(): Promise<PdfWriter> {
  provideTextDecoder();
  const { writePdf } = await import('@shafu/notation/formats/pdf');
  return (score, pagination, afterPage) =>
    writePdf(score, pagination, { readFont: (face) => readAsset(FONT_FILES[face]), afterPage });
}
