// A walk through every screen, sheet and state that has controls of its own.
import { duet } from '../../apps/mobile/test/storage/support/musicXml';
import { writeMusil } from '../../packages/notation/src/formats/musil';
import { scoreOf } from '../../packages/notation/test/support/shorthand';
import { inEditor } from './editor';
import { dropFile, launchWithFiles } from './files';
import { fillIn, startNewScore } from './sheets';
import { expect } from './test';

const TUNE = 'C4:4 D4:8 E4:8 F4:4 G4:4 | A4:2 G4:2 | R | R | R | C4:4 D4:8 E4:8 F4:4 G4:4 | C4:4 D4:8 | |';
const SCORE = { ...scoreOf(TUNE), title: '長'.repeat(80), instrumentId: 'euphonium-treble' };

/** Calls `look` with the name of each stop, once it is on screen. */
export async function tour(page, look) {
  const shown = (testID) => page.getByTestId(testID).filter({ visible: true }).last();
  const tap = async (...testIDs) => {
    for (const testID of testIDs) await shown(testID).tap();
  };
  const stop = async (name, testID) => {
    await expect(shown(testID)).toBeVisible();
    await look(name);
  };
  const close = async () => {
    const sheet = await shown('sheet-close').elementHandle();
    await tap('sheet-close');
    await sheet.waitForElementState('hidden');
  };
  const visit = async (name, testID, ...openers) => {
    await tap(...openers);
    await stop(name, testID);
    await close();
  };

  await page.goto('/');
  await stop('empty library', 'empty-new');
  await launchWithFiles(page, { 'a.musil': writeMusil(SCORE) });
  await stop('library', 'library-row');
  await tap('library-row-menu');
  await stop('actions of a score', 'choice-rename');
  await tap('choice-rename');
  await stop('rename', 'dialog-input');
  await tap('dialog-cancel');
  await startNewScore(page);
  await fillIn(page, { 'new-time-den': 8, 'new-tempo-beat': 'dottedQuarter' });
  await tap('new-create');
  await stop('new score', 'new-title');
  await tap('sheet-close', 'dialog-confirm', 'library-settings');
  await stop('settings', 'settings-help');
  await visit('help', 'help-search', 'settings-help');
  await visit('licences', 'license', 'settings-licenses');
  await close();
  await dropFile(page, '二重奏.musicxml', duet());
  await stop('import', 'import-part-2');
  await visit('import report', 'import-create', 'import-part-2');

  await tap('library-row');
  const hand = await inEditor(page);
  await expect(shown('suggestion')).toBeEnabled();
  await stop('suggestion', 'staff-suggestion');
  await tap('marks', 'duration-eighth', 'mark-slur');
  await hand.enter(1, 1);
  await stop('marks', 'mark-more');
  await tap('mark-slur');
  await visit('words', 'words-text', 'mark-words');
  await tap('mark-more');
  await stop('all marks', 'more-trill');
  await tap('change-slur');
  await stop('a line', 'detail-done');
  await tap('detail-back', 'more-grace-before');
  await stop('grace notes', 'grace-done');
  await tap('grace-done', 'accidental-1');
  await hand.enter(0, 0);
  await stop('dropped accidental', 'keep-accidental');
  await tap('marks', 'cursor-prev', 'cursor-prev');
  await stop('selected note', 'respell-note');

  const jump = async (number) => {
    await tap('jump');
    await fillIn(page, { 'jump-number': number });
    await tap('jump-go');
    await expect(page.getByTestId('jump-go')).toHaveCount(0);
  };
  await jump(3);
  await stop('long rest', 'rest-count');
  await jump(1);
  await tap('cursor-next', 'delete', 'marks');
  await stop('repairs', 'close-gap');
  await tap('marks');
  await visit('jump', 'jump-number', 'jump');
  await visit('tuplet', 'tuplet-3', 'tuplet');
  await tap('song-menu');
  await stop('song menu', 'menu-help');
  await tap('menu-export');
  await stop('export', 'export-warning');
  await visit('PDF', 'export-preview', 'export-pdf');
  await visit('credits', 'credits-apply', 'song-menu', 'menu-credits');
  await tap('song-menu', 'menu-playback', 'playback-slower');
  await stop('playback settings', 'playback-loop');
  await tap('playback-start');
  await stop('playing', 'playback-practice');
  await tap('play', 'song-menu', 'menu-reading');
  await stop('reading', 'reading-page');
  await tap('reading-close', 'instrument');
  await stop('instruments', 'instrument-search');
  await tap('instrument-piccolo');
  await stop('out of range', 'range-next');
  await tap('measure-settings', 'measure-more');
  await stop('measure settings', 'measure-barline');
  await tap('select-measures');
  await stop('passage', 'passage-copy');
  await visit('transpose', 'transpose-apply', 'passage-transpose');
}

/** The controls that are on screen. Only a key of the Editor and a menu's item have a `caption`. */
export function controlsOn(page) {
  const roles = ['button', 'switch', 'radio', 'menuitem', 'slider'].map((role) => `[role=${role}]`);
  return page.locator(['button', 'select', 'input', 'textarea', ...roles].join()).evaluateAll((controls) =>
    controls.flatMap((control) => {
      const { left, right, width, height } = control.getBoundingClientRect();
      if (width === 0 || control.closest('[aria-hidden=true]')) return [];
      const isKey = control.matches('[role=menuitem], [style*="touch-action: none"][role=button]');
      return {
        testID: control.dataset.testid ?? '',
        name: control.getAttribute('aria-label') || control.textContent,
        caption: isKey
          ? (/[\d\p{sc=Han}\p{scx=Kana}\p{sc=Hira}]+/u.exec(control.textContent)?.[0] ?? '')
          : '',
        width,
        height,
        fits: left >= 0 && right <= innerWidth,
      };
    }),
  );
}
