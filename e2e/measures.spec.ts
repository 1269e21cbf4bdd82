import { savedText } from './support/files';
import {
  editMeasure,
  fillIn,
  launchIntoScore,
  openOnlyScore,
  saveAndReadMeasures,
  startNewScore,
  stated,
  toastHasLanded,
} from './support/sheets';
import { expect, test } from './support/test';

const plain = (count) => Array(count).fill('');

test('acceptance 8: a clef change at measure 6 is at measure 8 after inserting 2 before measure 3', async ({
  page,
}) => {
  await page.goto('/');
  await startNewScore(page);
  await fillIn(page, { 'new-title': 'Etude', 'new-measures': 8 });
  await page.getByTestId('new-create').tap();
  await editMeasure(page, 6, { 'measure-clef': 'bass' });
  await editMeasure(page, 3, { 'measure-count': 2 }, 'insert-before');

  const measures = await saveAndReadMeasures(page);
  expect(measures).toHaveLength(10);
  expect(stated(measures, 'clef')[8]).toBe('bass');
  await openOnlyScore(page);
  await page.getByTestId('measure-8').tap();
  await page.getByTestId('measure-settings').tap();
  await expect(page.getByTestId('measure-clef')).toHaveValue('bass');
});

for (const mark of ['segno', 'toCoda', 'dc', 'ds', 'fine']) {
  const saved = mark === 'toCoda' ? 'coda' : mark;
  test(`${mark} stays with its measure through insertion, deletion, undo, saving and reopening`, async ({
    page,
  }) => {
    await launchIntoScore(page, { measures: plain(5) });
    await editMeasure(page, 4, { 'measure-navigation': mark });
    await editMeasure(page, 1, { 'measure-count': 2 }, 'insert-after');
    expect(stated(await saveAndReadMeasures(page), 'navigation')).toEqual({ 6: saved });

    await openOnlyScore(page);
    await editMeasure(page, 2, { 'measure-range-end': 4 }, 'delete-measures');
    await toastHasLanded(page);
    await editMeasure(page, 1, {}, 'delete-measures');
    await toastHasLanded(page);
    await page.getByTestId('undo').tap();
    expect(stated(await saveAndReadMeasures(page), 'navigation')).toEqual({ 3: saved });
  });
}

test('Apply is one undo step, however much it sets', async ({ page }) => {
  await launchIntoScore(page, { measures: plain(3) });
  await editMeasure(page, 2, {
    'measure-time-num': '２',
    'measure-time-den': 2,
    'measure-key': -2,
    'measure-tempo-beat': 'half',
    'measure-tempo': 66,
    'measure-clef': 'tenor',
    'measure-rehearsal': '中間部',
    'measure-repeat-start': true,
    'measure-repeat-end': 3,
    'measure-ending': '1,2',
  });
  await page.getByTestId('undo').tap();
  await expect(page.getByTestId('undo')).toBeDisabled();
  await page.getByTestId('redo').tap();
  expect((await saveAndReadMeasures(page))[1]).toEqual({
    timeSigNum: '2',
    timeSigDen: '2',
    keyFifths: '-2',
    tempoBpm: '132',
    clef: 'tenor',
    rehearsalMark: '中間部',
    repeatStart: 'true',
    repeatEnd: '3',
    ending: '1,2',
  });
});

test('measures inserted before the first take over its key, clef, meter and tempo', async ({ page }) => {
  const opening = { timeSigNum: '2', timeSigDen: '2', keyFifths: '2', tempoBpm: '88', clef: 'bass' };
  const attributes = Object.entries(opening).map(([name, value]) => `${name}="${value}"`);
  await launchIntoScore(page, { measures: [attributes.join(' '), ''] });
  await editMeasure(page, 1, { 'measure-count': 2 }, 'insert-before');
  expect(await saveAndReadMeasures(page)).toEqual([opening, {}, {}, {}]);
});

test("deleting a clarinet part's first measure warns of its mark, and keeps what it set", async ({
  page,
}) => {
  const first = 'keyFifths="-2" tempoBpm="72" rehearsalMark="A"';
  await launchIntoScore(page, { instrumentId: 'clarinet-bb', measures: [first, '', 'clef="bass"'] });
  await editMeasure(page, 1, {}, 'delete-measures');
  await expect(page.getByTestId('dialog')).toContainText('1小節目の練習番号「A」');
  await page.getByTestId('dialog-confirm').tap();

  const measures = await saveAndReadMeasures(page);
  expect(measures).toMatchObject([{ keyFifths: '-2', tempoBpm: '72' }, { clef: 'bass' }]);
  expect(stated(measures, 'rehearsalMark')).toEqual({});
  await openOnlyScore(page);
  await page.getByTestId('measure-1').tap();
  await page.getByTestId('measure-settings').tap();
  await expect(page.getByTestId('measure-key')).toHaveValue('0');
});

test('closing the sheet asks before it discards typed values', async ({ page }) => {
  await launchIntoScore(page, { measures: plain(2) });
  await editMeasure(page, 2, { 'measure-rehearsal': 'B' }, 'sheet-close');
  await page.getByTestId('dialog-cancel').tap();
  await expect(page.getByTestId('measure-rehearsal')).toHaveValue('B');
  await page.getByTestId('sheet-close').tap();
  await page.getByTestId('dialog-confirm').tap();
  expect(stated(await saveAndReadMeasures(page), 'rehearsalMark')).toEqual({});
});

for (const [name, fields, concertMidi] of [
  ['changing the instrument keeps the sound', {}, 72],
  ['correcting the instrument keeps the notation', { 'instrument-correct': true }, 63],
]) {
  test(name, async ({ page }) => {
    await launchIntoScore(page, {});
    await page.getByTestId('instrument').tap();
    await fillIn(page, { ...fields, 'instrument-search': 'さっくす' });
    await expect(page.getByRole('radio')).toHaveCount(4);
    await page.getByTestId('instrument-alto-sax').tap();
    await saveAndReadMeasures(page);
    expect(await savedText(page)).toMatch(new RegExp(`"alto-sax"[^]*concertMidi="${concertMidi}"`));
  });
}
