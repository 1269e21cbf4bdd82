import { launchWithFiles } from './support/files';
import { fillIn, musil, openOnlyScore, startNewScore } from './support/sheets';
import { expect, test } from './support/test';
import { complaintsOf } from './support/watching';

const LAYOUTS = {
  'a small phone': { viewport: { width: 360, height: 640 }, colorScheme: 'dark' },
  'a phone': { viewport: { width: 390, height: 844 }, colorScheme: 'light' },
  landscape: { viewport: { width: 844, height: 390 }, colorScheme: 'light' },
  'a tablet': { viewport: { width: 820, height: 1180 }, colorScheme: 'dark' },
};

/** Runs in the page: the controls that are nameless, too small for a thumb or off the screen's side. */
function faultyControls() {
  const controls = document.querySelectorAll('button, select, input, [role=switch], [role=radio]');
  return [...controls].flatMap((control) => {
    const { left, right, width, height } = control.getBoundingClientRect();
    if (width === 0 || control.closest('[aria-hidden=true]')) return [];
    const name = control.getAttribute('aria-label') || control.textContent;
    const sound = name && width >= 44 && height >= 44 && left >= 0 && right <= innerWidth;
    return sound ? [] : [`${name}: ${width}×${height} at ${left}`];
  });
}

for (const [name, layout] of Object.entries(LAYOUTS)) {
  test.describe(name, () => {
    test.use(layout);

    test('every control of the Library and the sheets is named, large and in view, and nothing is logged', async ({
      page,
    }) => {
      const logged = complaintsOf(page);
      const tap = (testID) => page.getByTestId(testID).filter({ visible: true }).tap();
      const check = async () => expect(await page.evaluate(faultyControls)).toEqual([]);
      const visit = async (opener) => {
        await tap(opener);
        await expect(page.getByTestId('sheet-close').filter({ visible: true })).toBeVisible();
        await check();
        await tap('sheet-close');
      };

      const score = {
        title: '長'.repeat(80),
        instrumentId: 'euphonium-treble',
        measures: ['timeSigNum="12" timeSigDen="8" rehearsalMark="ＷＷＷＷＷＷＷＷ"'],
      };
      await launchWithFiles(page, { 'a.musil': musil(score) });
      await expect(page.getByTestId('library-row')).toBeVisible();
      await check();
      await startNewScore(page);
      await fillIn(page, {
        'new-instrument': 'euphonium-treble',
        'new-time-den': 8,
        'new-tempo-beat': 'dottedQuarter',
      });
      await tap('new-create');
      await check();
      await tap('sheet-close');
      await tap('dialog-confirm');
      await tap('library-settings');
      await check();
      await visit('settings-help');
      await visit('settings-licenses');
      await tap('sheet-close');
      await openOnlyScore(page);
      for (const control of ['pad', 'accidental--2', 'play'])
        await expect(page.getByTestId(control)).toBeInViewport({ ratio: 0.99 });
      for (const opener of ['measure-settings', 'instrument', 'jump', 'tuplet']) await visit(opener);
      await tap('song-menu');
      await visit('menu-export');
      expect(logged).toEqual([]);
    });
  });
}
