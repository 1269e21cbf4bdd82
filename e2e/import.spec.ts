import { duet } from '../apps/mobile/test/storage/support/musicXml';
import { move, note, notes, partsFile } from '../packages/notation/test/import/support';
import { textOf } from '../packages/notation/test/support/shorthand';
import { hasSharedData, sharedPath } from '../packages/notation/test/support/sharedData';
import { readFileSync } from 'node:fs';
import { inEditor, savedScore } from './support/editor';
import { dropFile, pickFile, savedFiles } from './support/files';
import { expect, test } from './support/test';

test.beforeEach(({ page }) => page.goto('/'));

test('MusicXML asks for a part, reports its losses, and only then becomes a score at concert pitch', async ({
  page,
}) => {
  await pickFile(page, '二重奏.musicxml', duet());
  await page.getByTestId('import-part-1').tap();
  await expect(page.getByTestId('import-sheet')).toContainText('すべてそのまま取り込めます');
  await page.getByTestId('import-other-part').tap();
  await page.getByTestId('import-part-2').tap();
  await expect(page.getByTestId('import-loss')).toHaveText(['歌詞は取り込みません（2小節目）']);
  expect(await savedFiles(page)).toEqual({});

  await page.getByTestId('import-create').tap();
  await inEditor(page);
  const score = await savedScore(page);
  expect(score).toMatchObject({ title: '二重奏', partName: 'Clarinet in Bb', instrumentId: 'clarinet-bb' });
  expect(textOf(score)).toBe('C5:1 | C5:1 | C5:1');
});

test('two players on one staff give a choice of line, and the report starts with what changes the sound', async ({
  page,
}) => {
  const upper = note('E5:1', '<voice>1</voice><lyric><text>ら</text></lyric>');
  const both = upper + move('backup', 96) + notes('C5:2 D5:2', '<voice>2</voice>');
  await pickFile(
    page,
    '合奏.musicxml',
    partsFile({ 'Flute 1, 2': [both, note('C5:1', '<voice>1</voice>')] }),
  );
  await expect(page.getByTestId('import-line-upper')).toBeChecked();
  await expect(page.getByTestId('import-loss')).toHaveText([/ほかの声部/, /歌詞/]);
  await page.getByTestId('import-line-lower').tap();
  await expect(page.getByTestId('import-line-lower')).toBeChecked();
  await expect(page.getByTestId('import-summary')).toContainText('Flute 1, 2（下）');
  await page.getByTestId('import-create').tap();
  await inEditor(page);
  expect(textOf(await savedScore(page))).toBe('C5:2 D5:2 | C5:1');
});

test('a long import shows progress and can be cancelled, and the next file then gets its turn', async ({
  page,
}) => {
  await dropFile(page, 'long.musicxml', duet(10_000));
  await dropFile(page, 'cut.musicxml', duet().slice(0, -30));
  const part = page.getByTestId('import-part-2');
  await part.waitFor();
  await (await page.context().newCDPSession(page)).send('Emulation.setCPUThrottlingRate', { rate: 20 });
  await part.tap();
  await expect(page.getByTestId('import-progress')).toHaveAttribute('aria-valuenow', /[1-9]/);
  await page.getByTestId('import-cancel').tap();
  await expect(page.getByTestId('import-refused')).toContainText(
    /このファイルは開けません.*途中で切れています/s,
  );
  expect(await savedFiles(page)).toEqual({});
});

test('a real compressed score imports, with every measure of its losses on request', async ({ page }) => {
  test.skip(!hasSharedData);
  await dropFile(page, 'haydn.mxl', readFileSync(sharedPath('real-scores', 'orch-haydn-sym104-1.mxl')));
  await page.getByTestId('import-sheet').getByText('Violin 2').tap();
  const losses = page.getByTestId('import-loss').filter({ hasText: /和音.*ほか\d+小節/ });
  await expect(losses.first()).toBeVisible();
  await page.getByTestId('import-all-measures').first().tap();
  await expect(losses).toHaveCount(0);
  await page.getByTestId('import-create').tap();
  await inEditor(page);
  await expect(page.getByTestId('measure-1')).toBeInViewport();
  expect((await savedScore(page)).instrumentId).toBe('violin');
});
