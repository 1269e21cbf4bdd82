// Carries out a copying plan in the browser, with real touches.
import { touchesOf } from './copyistPage';
import { copyingPlanner } from './copyistPlan';
import { newScoreFields } from './copyistStructure';
import { inEditor } from './editor';
import { fillIn, startNewScore } from './sheets';
import { expect } from './test';

/** Opens a sheet and works its controls in order. An action's third part picks one of several with its `testID`. */
export async function throughSheet(page, opener, ...actions) {
  await page.getByTestId(opener).tap();
  for (const [testID, value, index = 0] of actions) {
    if (value === true) await page.getByTestId(testID).nth(index).tap();
    else if (testID === 'dialog-input') await page.getByRole('textbox').last().fill(value);
    else await fillIn(page, { [testID]: value });
  }
  await expect(page.getByTestId('sheet-close')).toHaveCount(0);
}

async function perform(page, hand, step) {
  if (step.sheet) return throughSheet(page, step.sheet, ...step.actions);
  if (step.doubleTap) return hand.doubleTap(step.doubleTap);
  // The board changes its keys, and a suggestion comes a frame late, so these are waited for.
  if (/^(grace-|mark-|suggestion)/.test(step.tap)) return page.getByTestId(step.tap).tap();
  if (step.tap) return hand.tap(step.tap);
  if (step.restMeasures) {
    await hand.longPress('rest', page.getByRole('textbox'));
    await page.getByRole('textbox').fill(`${step.restMeasures}`);
    await page.getByTestId('dialog-confirm').tap();
    return expect(page.getByTestId('dialog-confirm')).toHaveCount(0);
  }
  await hand.hold();
  if (step.pad !== 0) await hand.dragTo(step.pad);
  await hand.tap(...step.keys);
  await hand.lift();
}

/** Creates the score for `part`, with `mistakes` typed into the New Score sheet instead of the right values. */
export async function startCopying(page, part, mistakes = {}, aids?) {
  await page.goto('/');
  await startNewScore(page);
  await fillIn(page, { ...newScoreFields(part), ...mistakes });
  await page.getByTestId('new-create').tap();
  const hand = await inEditor(page);
  await hand.tap('marks');
  const planner = copyingPlanner(part, aids);
  const copyist = {
    hand,
    touches: 1,
    continueAfter: planner.continueAfter,
    async copy(...passage) {
      for (const step of planner.copy(...passage)) {
        copyist.touches += touchesOf(step);
        await perform(page, hand, step);
      }
    },
  };
  return copyist;
}
