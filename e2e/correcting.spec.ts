import { emptyMeasures } from '../packages/notation/src/model';
import { scoreOf } from '../packages/notation/test/support/shorthand';
import { leaveEditor, openScore, savedMusic, savedScore, tapMeasure } from './support/editor';
import { openOnlyScore } from './support/sheets';
import { expect, test } from './support/test';

test('a tap selects a note for the pad to correct, and a second tap puts the caret after it', async ({
  page,
}) => {
  const hand = await openScore(page, 'G4:1 | A4:2 |');
  await tapMeasure(page, 1, 0.05);
  await expect(page.getByTestId('pad-mode')).toHaveText('修正');
  await hand.enter(-2);
  await hand.tap('accidental--1', 'octave-up');
  await tapMeasure(page, 1, 0.05);
  await expect(page.getByTestId('pad-mode')).toHaveText('入力');
  await hand.tap('cursor-end', 'tie', 'rest');
  expect(await savedMusic(page)).toBe('Eb5:1 | A4:2~ A4:4 r:4');
});

test('undo and redo take one lift at a time', async ({ page }) => {
  const hand = await openScore(page);
  await expect(page.getByTestId('undo')).toBeDisabled();
  await hand.enter(0, 1, 1);
  await hand.tap('undo', 'undo', 'redo');
  await hand.enter(-3);
  await expect(page.getByTestId('redo')).toBeDisabled();
  expect(await savedMusic(page)).toBe('B4:4 C5:4 G4:4');
});

test('the status line offers to close up a short measure, or to accept its length', async ({ page }) => {
  const hand = await openScore(page, 'C4:2 D4:2 | E4:2 F4:2 | G4:1');
  await tapMeasure(page, 1, 0.05);
  await hand.tap('delete');
  await page.getByTestId('close-gap').tap();
  await expect(page.getByTestId('status')).toHaveText('3小節目まで音符が動きました。');
  await page.getByTestId('undo').tap();
  await page.getByTestId('accept-length').tap();
  expect((await savedScore(page)).measures.map(({ actualTicks }) => actualTicks)).toEqual([
    960,
    undefined,
    undefined,
  ]);
});

test('a long press on Rest enters measures of rest, and one key repeats a measure', async ({ page }) => {
  const hand = await openScore(page, 'C4:2 D4:2 |');
  await hand.tap('repeat-measure');
  await hand.longPress('rest', page.getByRole('textbox'));
  await page.getByRole('textbox').fill('３');
  await page.getByTestId('dialog-confirm').tap();
  await expect(page.getByTestId('dialog-confirm')).toHaveCount(0);
  await hand.enter(1);
  expect(await savedMusic(page)).toBe('C4:2 D4:2 | C4:2 D4:2 | R | R | R | E4:4');
});

test('a locked tuplet opens group after group, until a length button ends it', async ({ page }) => {
  const hand = await openScore(page);
  await hand.tap('tuplet');
  await page.getByTestId('tuplet-lock').tap();
  await page.getByTestId('tuplet-3').tap();
  await expect(page.getByTestId('tuplet-badge')).toBeVisible();
  await hand.enter(0, 1, 1, -1, -1, -1);
  await hand.tap('duration-half');
  await hand.enter(0);
  expect(await savedMusic(page)).toBe('(3:4 B4 C5 D5) (3:4 C5 B4 A4) A4:2');
});

test('the Tuplet sheet says why a group does not fit', async ({ page }) => {
  const hand = await openScore(page, 'C4:2.');
  await hand.tap('duration-half', 'tuplet');
  await expect(page.getByTestId('tuplet-obstacle')).toContainText('小節線');
  await expect(page.getByTestId('tuplet-3')).toBeDisabled();
});

test('the status line flags a jump without a target', async ({ page }) => {
  await openScore(page, 'C4:1 | C4:1', { marks: { 2: { signs: [{ kind: 'ds' }] } } });
  await expect(page.getByTestId('status')).toHaveText('2小節目の「D.S.」の行き先（セーニョ）がありません。');
});

test('the status line says when the instrument is unknown, and whether edits are saved', async ({ page }) => {
  const hand = await openScore(page, 'C4:2', { instrumentId: 'serpent' });
  await expect(page.getByTestId('status')).toContainText('実音');
  await expect(page.getByTestId('save-state')).toHaveText('保存済み');
  await hand.enter(1);
  await expect(page.getByTestId('save-state')).toHaveText('自動保存');
  expect((await savedScore(page)).instrumentId).toBe('serpent');
});

test('the pad explains itself until the first note, and never again', async ({ page }) => {
  const hand = await openScore(page);
  await expect(page.getByTestId('pad-hint')).toBeVisible();
  await hand.enter(0);
  await leaveEditor(page);
  await page.reload();
  await openOnlyScore(page);
  await expect(page.getByTestId('pad-mode')).toBeVisible();
  await expect(page.getByTestId('pad-hint')).toHaveCount(0);
});

test('in 2,000 measures, a drag redraws only the preview, and a note only its own system', async ({
  page,
}) => {
  const score = scoreOf(`${'C4:4 E4:4 G4:4 E4:4 | '.repeat(1000)}C4:4`);
  score.measures.push(...emptyMeasures(score.measures[0].settings, 999));
  const hand = await openScore(page, score);
  await expect(page.getByTestId('measure-1001')).toBeInViewport();
  expect(await page.getByTestId(/^measure-\d+$/).count()).toBeLessThan(60);
  await page.getByTestId('staff').evaluate((staff) => {
    window.redrawn = new Set();
    new MutationObserver((changes) => {
      for (const { target, addedNodes } of changes) {
        const drawn = [target.closest('svg'), ...[...addedNodes].map((node) => node.querySelector?.('svg'))];
        for (const svg of drawn)
          if (svg && !svg.closest('[data-testid="staff-preview"], [data-testid="staff-suggestion"]'))
            window.redrawn.add(svg);
      }
    }).observe(staff, { subtree: true, childList: true, attributes: true });
  });
  await hand.hold(4);
  for (const step of [1, 2, 3, 4]) await hand.dragTo(step);
  await expect(page.getByTestId('pad-pitch')).toHaveText('ソ 4');
  expect(await page.evaluate(() => window.redrawn.size)).toBe(0);
  await hand.lift();
  await expect.poll(() => page.evaluate(() => window.redrawn.size)).toBe(1);
});

test('a sheet that opens just as the staff stops scrolling leaves it in its place', async ({ page }) => {
  await openScore(page, Array(200).fill('C4:1').join('|'));
  await page.getByTestId('staff').evaluate((staff) => {
    staff.scrollTop -= 10;
    requestAnimationFrame(() => document.querySelector('[data-testid="jump"]').click());
  });
  await expect(page.getByTestId('jump-go')).toBeVisible();
  // The scroll view reports its place once more, 100 ms after it stops.
  await page.waitForTimeout(500);
  await page.getByTestId('sheet-close').tap();
  await expect(page.getByTestId('measure-200')).toBeInViewport();
});
