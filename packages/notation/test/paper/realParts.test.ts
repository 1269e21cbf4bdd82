import { describe, expect, test } from 'vitest';
import { readFont } from '../../../../scripts/loadFonts';
import { writePdf } from '../../src/formats/pdf';
import { hasSharedData } from '../support/sharedData';
import { checked, drawn, hasReaders } from './readers';
import { faultsOf, pagesOf, partsOf, realFiles } from './support';

describe.skipIf(!hasSharedData || !hasReaders)('every real part as a PDF', () => {
  test.each(realFiles)('%s is sound, at full size, and clear of the edges', async (file) => {
    for (const score of partsOf(file)) {
      const pagination = pagesOf(score);
      const { sheet, pages } = pagination;
      const { bytes, notice } = await writePdf(score, pagination, { readFont });
      const smaller = pages.flatMap(({ systems }) =>
        systems.filter(({ projection }) => projection.space < sheet.staffSpace),
      );
      const margins = [{ right: 28 }, { bottom: 28 }, { left: sheet.width - 28 }, { top: sheet.height - 28 }];
      const pictures = drawn(bytes, 36);
      expect(faultsOf(score, pagination)).toEqual([]);
      expect(smaller.map(({ first }) => first)).toEqual([]);
      expect(notice).toBeUndefined();
      expect(checked(bytes)).toContain('No syntax or stream encoding errors');
      expect(pictures.map(({ inkIn }) => inkIn() > 100)).toEqual(pages.map(() => true));
      expect(pictures.flatMap(({ inkIn }) => margins.map(inkIn)).filter(Boolean)).toEqual([]);
    }
  });
});
