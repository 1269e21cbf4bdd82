import fc from 'fast-check';
import { expect, it } from 'vitest';
import { writeMusicXml } from '../../src/formats/musicxml';
import { playingOrder } from '../../src/perform';
import { anyScore } from '../support/arbitraries';
import { importText } from './support';

const heading = ({ title, subtitle, composer, arranger, partName, instrumentId }) => ({
  title,
  subtitle,
  composer,
  arranger,
  partName,
  instrumentId,
});

const withoutPlainBarlines = (xml) =>
  xml.replace(/\s*<barline location="right"><bar-style>regular<\/bar-style><\/barline>/g, '');

it("imports the app's own export as a score that plays in the same order and exports the same file", () => {
  fc.assert(
    fc.property(anyScore, (original) => {
      const xml = writeMusicXml(original);
      const { score } = importText(xml);
      expect(heading(score)).toEqual(heading(original));
      expect(playingOrder(score.measures)).toEqual(playingOrder(original.measures));
      expect(withoutPlainBarlines(writeMusicXml(score))).toBe(withoutPlainBarlines(xml));
    }),
    { numRuns: Number(process.env.FC_RUNS ?? 200), endOnFailure: true },
  );
});
