// Getting into the Editor, and reading what it saved.
import { readMusil, writeMusil } from '../../packages/notation/src/formats/musil';
import { scoreOf, textOf } from '../../packages/notation/test/support/shorthand';
import { launchWithFiles, savedText } from './files';
import { expect } from './test';
import { hands } from './touch';

/** Waits until the Editor has drawn its staff, and gives the hands to play it with. */
export async function inEditor(page) {
  await expect(page.getByTestId('staff')).toBeVisible();
  await expect(page.getByTestId(/^measure-\d+$/).first()).toBeVisible();
  return hands(page);
}

/** Launches the app with one score in the library and opens it. `music` is a Score, or shorthand for `scoreOf`. */
export async function openScore(page, music = '| | | | | | |', options?) {
  const score = typeof music === 'string' ? scoreOf(music, options) : music;
  await launchWithFiles(page, { '練習曲.musil': writeMusil(score) });
  await page.getByTestId('library-row').tap();
  return inEditor(page);
}

export async function leaveEditor(page) {
  await page.getByTestId('back').tap();
  await expect(page.getByTestId('pad')).toHaveCount(0);
}

/** Leaves the Editor, and reads the library's only file. */
export async function savedScore(page) {
  await leaveEditor(page);
  return readMusil(await savedText(page));
}

/** The saved music in shorthand, at concert pitch, without the empty measures at its end. */
export async function savedMusic(page) {
  return textOf(await savedScore(page)).replace(/[ |]+$/, '');
}

/** Taps a measure at a fraction of its width. */
export async function tapMeasure(page, number, fraction = 0.5) {
  const measure = page.getByTestId(`measure-${number}`);
  const { width, height } = await measure.boundingBox();
  await measure.tap({ position: { x: width * fraction, y: height / 2 } });
}
