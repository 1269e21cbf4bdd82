import { listenTo } from './support/audio';
import { leaveEditor, openScore, savedMusic } from './support/editor';
import { tempo } from '../packages/notation/test/support/shorthand';
import { expect, test } from './support/test';
import { complaintsOf } from './support/watching';

const LONG = Array(200).fill('C5:4 D5:4 E5:4 F5:4').join('|');

let sound, problems;
test.beforeEach(async ({ page }) => {
  sound = await listenTo(page);
  problems = complaintsOf(page);
});

const sounding = (page) => page.getByTestId('staff-sounding');
const pitches = async () => (await sound.played()).map(({ midi }) => midi);

test("acceptance check 5: a clarinet's written D plays as C", async ({ page }) => {
  const hand = await openScore(page, '| |', {
    instrumentId: 'clarinet-bb',
    marks: { 1: { key: { fifths: -2 } } },
  });
  await hand.enter(2);
  await hand.tap('play');
  await expect.poll(pitches).toEqual([72]);
  await expect(page.getByTestId('play')).toHaveAccessibleName('再生');
  expect(problems).toEqual([]);
});

test('repeats, ties and tempo changes are played in chunks that join without a gap', async ({ page }) => {
  const marks = { 1: { tempo: tempo(240), repeatEnd: 2 }, 3: { tempo: tempo(120) } };
  const hand = await openScore(page, 'C4:2 E4:2 | G4:2 A4:2~ | A4:2 C5:2', { marks });
  await hand.tap('play');
  await expect
    .poll(async () =>
      (await sound.played()).map(({ midi, onset }) => `${midi}@${onset.toFixed(2)}`).join(' '),
    )
    .toBe('60@0.00 64@0.50 60@1.00 64@1.50 67@2.00 69@2.50 72@4.00');
  const chunks = await sound.chunks();
  expect(chunks.length).toBeGreaterThan(1);
  expect(chunks.slice(1).map(({ when }) => when)).toEqual(
    chunks.slice(0, -1).map(({ when, seconds }) => expect.closeTo(when + seconds, 6)),
  );
});

test('the staff follows the sounding note', async ({ page }) => {
  const hand = await openScore(page, LONG, { marks: { 1: { tempo: tempo(300) } } });
  await expect(page.getByTestId('measure-14')).not.toBeInViewport();
  await hand.tap('play');
  await expect(page.getByTestId('measure-14')).toBeInViewport({ timeout: 60_000 });
  await expect(sounding(page)).toBeInViewport();
});

for (const [name, interrupt] of Object.entries({
  Stop: (_, hand) => hand.tap('play'),
  'an edit': (_, hand) => hand.tap('rest'),
  'leaving the editor': leaveEditor,
  'going to the background': (page) =>
    page.evaluate(() => {
      Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
      document.dispatchEvent(new Event('visibilitychange'));
    }),
})) {
  test(`playback stops on ${name}`, async ({ page }) => {
    const hand = await openScore(page, LONG);
    await hand.tap('play');
    await expect(sounding(page)).toBeVisible();
    await expect.poll(sound.audible).toBe(true);
    await interrupt(page, hand);
    await expect(sounding(page)).toHaveCount(0);
    await expect.poll(sound.audible).toBe(false);
    expect(problems).toEqual([]);
  });
}

test('without its samples the app enters notes silently, and Play says that it cannot sound', async ({
  page,
}) => {
  await page.route('**/*.wav', (route) => route.fulfill({ status: 404 }));
  const hand = await openScore(page);
  await hand.enter(1, 1);
  await hand.tap('play');
  await expect(page.getByText('再生できませんでした')).toBeVisible();
  expect(await sound.previewed()).toEqual([]);
  expect(problems.filter((problem) => !problem.includes('404'))).toEqual([]);
  expect(await savedMusic(page)).toBe('C5:4 D5:4');
});

const option = (page, name) => page.getByTestId(`playback-${name}`).click();

test('a long press on Play opens its options without playing, and the click is remembered', async ({
  page,
}) => {
  const hand = await openScore(page, 'R | R');
  await hand.longPress('play', page.getByTestId('playback-click'));
  expect(await sound.chunks()).toEqual([]);
  await option(page, 'click');
  await option(page, 'start');
  await expect.poll(async () => (await sound.played()).length).toBe(8);
  expect(await page.evaluate(() => JSON.parse(localStorage.settings).click)).toBe(true);
});

test('the measure chip and a mark follow playback through empty measures', async ({ page }) => {
  const hand = await openScore(page, 'C5:4 | | | | | | | | | | | C5:1', {
    marks: { 1: { tempo: tempo(300) } },
  });
  await hand.tap('play');
  await expect(page.getByTestId('jump')).toHaveText(/^[4-9]小節目$/);
  await expect(page.getByTestId('staff-sounding-measure')).toBeInViewport();
  await expect(sounding(page)).toHaveCount(0);
});

test('Stop offers the note that was sounding, and the pad puts it right', async ({ page }) => {
  const marks = { 1: { tempo: tempo(300) }, 2: { tempo: tempo(20) } };
  const hand = await openScore(page, 'C5:1 | F5:1 | E5:1', { marks });
  await hand.tap('play');
  await expect(page.getByTestId('jump')).toHaveText('2小節目');
  await hand.tap('play');
  await expect(page.getByTestId('select-stopped')).toHaveText('2小節目のファを選ぶ');
  await page.getByTestId('select-stopped').click();
  await hand.enter(-2);
  await expect(page.getByTestId('select-stopped')).toHaveCount(0);
  expect(await savedMusic(page)).toBe('C5:1 | D5:1 | E5:1');
});

test('a count-in, a speed and a loop are heard, and leave the score alone', async ({ page }) => {
  const hand = await openScore(page, 'C5:2 D5:2 | E5:1', { marks: { 1: { tempo: tempo(200) } } });
  await page.getByTestId('measure-1').click();
  await page.getByTestId('song-menu').click();
  await page.getByTestId('menu-playback').click();
  for (const name of ['count-in', 'loop', 'faster', 'faster', 'faster', 'faster']) await option(page, name);
  await expect(page.getByTestId('playback-speed')).toHaveText('120%');
  await option(page, 'start');
  await expect.poll(async () => (await sound.played()).length).toBeGreaterThan(8);
  const heard = (await sound.played()).slice(0, 8);
  expect(heard.map(({ onset }) => onset.toFixed(2)).join(' ')).toBe(
    '0.00 0.25 0.50 0.75 1.00 1.50 2.00 2.50',
  );
  expect(heard.slice(4).map(({ midi }) => midi)).toEqual([72, 74, 72, 74]);
  await expect(page.getByTestId('playback-practice')).toHaveText('120%・くり返し');
  await hand.tap('play');
  await expect(page.getByTestId('undo')).toBeDisabled();
  expect(problems).toEqual([]);
});

test("only the instrument's own samples are loaded", async ({ page }) => {
  const files = new Set();
  page.on('request', (request) => files.add(/samples\/([a-z-]+)/.exec(request.url())?.[1]));
  const hand = await openScore(page, 'C4:1', { instrumentId: 'trombone' });
  await hand.tap('play');
  await expect.poll(pitches).toEqual([60]);
  expect([...files].filter(Boolean)).toEqual(['low-brass']);
});
