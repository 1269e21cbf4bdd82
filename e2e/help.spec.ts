import { readdirSync, readFileSync } from 'node:fs';
import { LESSONS, lessonsOn } from './support/lessons';
import { expect, test } from './support/test';
import { controlsOn, tour } from './support/tour';

const SCREENS = 'apps/mobile/src/screens';
/** Help's own controls, and the handles of what only shows something. */
const UNTAUGHT = new RegExp(
  `^(${[
    'help-.+|.+-sheet|.+-progress|staff(-.+)?|pad-.+|status|save-state|part-name|grace-bar|marks-strip',
    'reading(-page|-line|-sounding)?|library-row-(part|file)|export-(advice|warning|preview)|settings-offline',
    'import-(loss|summary|refused)|playback-speed|transpose-result|tuplet-obstacle|error-restart',
  ].join('|')})$`,
);

async function openHelp(page) {
  await page.goto('/');
  await page.getByTestId('library-settings').tap();
  await page.getByTestId('settings-help').tap();
  await expect(page.getByTestId('help-search')).toBeVisible();
}

test('every control on every screen has a topic, which calls a key by its caption', async ({ page }) => {
  test.slow();
  const untaught = new Set();
  await tour(page, async () => {
    for (const { testID, name, caption } of await controlsOn(page)) {
      const named = lessonsOn(testID).some(({ words }) => words.includes(caption));
      if (!named && !testID.startsWith('help-')) untaught.add(`${testID}: ${caption || name}`);
    }
  });
  expect([...untaught]).toEqual([]);
});

test('so has every control that shows too rarely for the tour to meet it', () => {
  const files = readdirSync(SCREENS, { recursive: true }).filter((name) => /\.tsx?$/.test(name));
  const source = files.map((name) => readFileSync(`${SCREENS}/${name}`, 'utf8')).join('');
  const testIDs = [...source.matchAll(/testID(?:=|: )["']([\w-]+)["']/g)].map(([, testID]) => testID);
  expect(testIDs).toContain('unreadable-draft');
  expect(testIDs.filter((testID) => lessonsOn(testID).length === 0 && !UNTAUGHT.test(testID))).toEqual([]);
});

test('Help opens on the pad, and shows every topic under its heading', async ({ page }) => {
  await openHelp(page);
  const topics = page.getByTestId('help-topic');
  await expect(topics).toHaveText([/^パッド/]);
  for (const heading of await page.getByTestId('help-section').all()) await heading.tap();
  const shown = (await topics.allTextContents()).join('');
  expect(LESSONS.filter(({ explanation }) => !shown.includes(explanation))).toEqual([]);
});

test('a search finds a topic however its word is typed, and says when there is none', async ({ page }) => {
  await openHelp(page);
  await page.getByTestId('help-search').fill('ぺーすと');
  await expect(page.getByTestId('help-topic')).toHaveText([/^コピーと貼り付け/]);
  await page.getByTestId('help-search').fill('和音の入力');
  await expect(page.getByText('見つかりませんでした')).toBeVisible();
});
