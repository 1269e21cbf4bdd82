import '../storage/support/withoutNodeBuffer';
import { readMusil, writeMusil } from '@shafu/notation/formats/musil';
import { hasSharedData } from '../../../../packages/notation/test/support/sharedData';
import { textOf } from '../../../../packages/notation/test/support/shorthand';
import { copyWithSlips } from './copying';
import { diceFor, seeds } from './dice';
import { printed } from './page';
import { excerptOf, randomPiece, importedParts } from './pieces';

jest.mock('../../src/platform/audio', () => ({ audio: { previewPitch: () => undefined } }));
jest.mock('../../src/platform/haptics', () => ({ tick: () => undefined }));

/** The cases whose copy differs from its page. */
async function spoiltCopies(runs, pieceFrom) {
  const spoilt = [];
  for (const seed of seeds(runs)) {
    const dice = diceFor(seed);
    const source = pieceFrom(dice);
    const log = [`seed ${seed}`, `source: ${textOf(source)}`];
    try {
      const copy = await copyWithSlips(source, dice, log);
      log.push(`copy: ${textOf(copy)}`);
      const [page, reopened] = [printed(source), printed(readMusil(writeMusil(copy)))];
      const line = [...page, ...reopened].findIndex((_, index) => page[index] !== reopened[index]);
      if (line >= 0) spoilt.push([...log, `line ${line + 1}: ${reopened[line]}`, `should be: ${page[line]}`]);
    } catch (error) {
      spoilt.push([...log, error.stack]);
    }
  }
  return spoilt.map((log) => log.join('\n'));
}

test('a random piece that is copied with slips and repaired by the guide equals its page', async () => {
  expect(await spoiltCopies(200, randomPiece)).toEqual([]);
}, 3_600_000);

(hasSharedData ? test : test.skip)(
  'so does an excerpt of a real part',
  async () => {
    const parts = importedParts();
    expect(await spoiltCopies(60, (dice) => excerptOf(dice, parts))).toEqual([]);
  },
  3_600_000,
);
