// The Export sheet, and the files that it hands to the browser.
import { readFileSync } from 'node:fs';
import { expect } from './test';

export async function openExportSheet(page) {
  await page.getByTestId('song-menu').tap();
  await page.getByTestId('menu-export').tap();
}

export async function downloadFrom(page, control) {
  const arriving = page.waitForEvent('download');
  await control.tap();
  const download = await arriving;
  return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
}

export async function exportAs(page, format) {
  await page.getByTestId(`export-${format}`).tap();
  const file = await downloadFrom(page, page.getByTestId('export-run'));
  await expect(page.getByTestId('export-sheet')).toBeHidden();
  return file;
}
