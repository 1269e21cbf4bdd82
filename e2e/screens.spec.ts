import { expect, test } from './support/test';
import { controlsOn, tour } from './support/tour';
import { complaintsOf } from './support/watching';

const LAYOUTS = {
  'the smallest phone': { viewport: { width: 320, height: 568 }, colorScheme: 'dark' },
  'the smallest phone in landscape': { viewport: { width: 568, height: 320 }, colorScheme: 'light' },
  'a tablet': { viewport: { width: 820, height: 1180 }, colorScheme: 'dark' },
};

/** These are named by a musical term, a part's own name or a library's. */
const FOREIGN = /^(words-(preset|recent)-|(mark|more)-(cresc|dim)$|import-part-|license$)/;
const JAPANESE = /[\p{sc=Han}\p{sc=Kana}\p{sc=Hira}]/u;

function isSound({ testID, name, width, height, fits }) {
  const isNamed = FOREIGN.test(testID) ? name !== '' : JAPANESE.test(name);
  return isNamed && fits && Math.round(Math.min(width, height)) >= 44;
}

for (const [name, layout] of Object.entries(LAYOUTS)) {
  test.describe(name, () => {
    test.use(layout);

    test('every control is named in Japanese, large and in view, and nothing is logged', async ({ page }) => {
      test.slow();
      const logged = complaintsOf(page);
      await tour(page, async (stop) => {
        const controls = await controlsOn(page);
        expect
          .soft(
            controls.filter((control) => !isSound(control)),
            stop,
          )
          .toEqual([]);
        if (stop === 'export')
          await expect(page.getByTestId('export-warning').last()).toBeInViewport({ ratio: 0.99 });
        if (stop === 'song menu') await expect(page.getByTestId('menu-help')).toBeInViewport({ ratio: 0.99 });
        if (stop !== 'repairs') return;
        for (const testID of ['pad', 'accidental--2', 'play', 'close-gap', 'staff-caret'])
          await expect.soft(page.getByTestId(testID)).toBeInViewport({ ratio: 0.99 });
      });
      expect(logged).toEqual([]);
    });
  });
}
