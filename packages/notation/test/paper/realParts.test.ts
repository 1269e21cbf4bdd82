import { describe, expect, test } from 'vitest';
import { readFont } from '../../../../scripts/loadFonts';
import { NOTHING_OPEN, systemsOfLine } from '../../src/engrave/breaking';
import { engraveAtFullHeight } from '../../src/engrave/engraving';
import { formatOf } from '../../src/engrave/lineFormat';
import { writePdf } from '../../src/formats/pdf';
import { collisions } from '../engrave/support';
import { hasSharedData } from '../support/sharedData';
import { checked, drawn, hasReaders } from './readers';
import { faultsOf, pagesOf, partsOf, realFiles } from './support';

/** A page keeps only ink, so its lines are engraved again to see what each part of them takes up. */
function collisionsOn(score, { sheet: { left, right, staffSpace }, pages }) {
  const format = formatOf(score, { width: right - left + 2 * staffSpace, staffSpace }, true);
  const lines = new Map(
    pages.flatMap(({ systems }) => systems.map(({ first, count }) => [first, first + count])),
  );
  let carriedIn = NOTHING_OPEN;
  return [...lines].flatMap(([first, end]) => {
    const systems = systemsOfLine(score.measures, { first, end, carriedIn, lastMusic: first }, format);
    carriedIn = systems.at(-1).carriedOut;
    return systems
      .flatMap((system) => collisions(engraveAtFullHeight(system)))
      .map(({ pair }) => `${score.partName}, ${first + 1}: ${pair}`);
  });
}

describe.skipIf(!hasSharedData || !hasReaders)('every real part as a PDF', () => {
  test.each(realFiles)('%s is sound and at full size, and nothing collides or is clipped', async (file) => {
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
      expect(collisionsOn(score, pagination)).toEqual([]);
      expect(notice).toBeUndefined();
      expect(checked(bytes)).toContain('No syntax or stream encoding errors');
      expect(pictures.map(({ inkIn }) => inkIn() > 100)).toEqual(pages.map(() => true));
      expect(pictures.flatMap(({ inkIn }) => margins.map(inkIn)).filter(Boolean)).toEqual([]);
    }
  });
});
