import { duet } from '../apps/mobile/test/storage/support/musicXml';
import { readMusil } from '../packages/notation/src/formats/musil';
import { barsInMidi, barsInMusicXml } from '../packages/notation/test/export/readers/metronome';
import { textOf } from '../packages/notation/test/support/shorthand';
import { listenTo } from './support/audio';
import { inEditor, leaveEditor } from './support/editor';
import { exportAs, openExportSheet } from './support/exporting';
import { pickFile, savedFiles } from './support/files';
import { editMeasure, fillIn, startNewScore } from './support/sheets';
import { expect, test } from './support/test';
import { complaintsOf } from './support/watching';

test('a whole journey asks only for the app’s own files, and logs no error or warning', async ({
  page,
  baseURL,
}) => {
  const complaints = complaintsOf(page);
  const requests = [];
  page.context().on('request', (request) => requests.push(`${request.method()} ${request.url()}`));
  page.on('websocket', (socket) => requests.push(socket.url()));
  const sound = await listenTo(page);
  const tap = (testID) => page.getByTestId(testID).filter({ visible: true }).tap();
  const rows = page.getByTestId('library-row');
  const files = {};
  let hand;

  await test.step('create', async () => {
    await page.goto('/');
    await startNewScore(page);
    await fillIn(page, {
      'new-title': '行進曲',
      'new-instrument': 'clarinet-bb',
      'new-tempo': 200,
      'new-time-num': 2,
      'new-measures': 2,
    });
    await tap('new-create');
    hand = await inEditor(page);
  });

  await test.step('enter', async () => {
    await hand.enter(2);
    await hand.tap('tuplet');
    await tap('tuplet-3');
    await expect(page.getByTestId('pad')).toBeVisible();
    await hand.enter(1, 1, 1);
    await hand.tap('duration-half', 'accidental-1');
    await hand.enter(1);
  });

  await test.step('measure settings', async () => {
    await editMeasure(page, 2, { 'measure-tempo': 240, 'measure-rehearsal': 'A' });
    await hand.tap('cursor-end');
  });

  await test.step('play', async () => {
    await hand.tap('play');
    await expect
      .poll(async () => (await sound.played()).map(({ midi }) => midi))
      .toEqual([72, 74, 75, 77, 80]);
  });

  await test.step('export in each format', async () => {
    for (const format of ['musil', 'musicxml', 'midi']) {
      await openExportSheet(page);
      files[format] = await exportAs(page, format);
    }
    expect(textOf(readMusil(files.musil.bytes.toString()))).toBe('C5:4 (3:4 D5 Eb5 F5) | G#5:2');
    for (const bars of [barsInMidi(files.midi.bytes), barsInMusicXml(files.musicxml.bytes.toString())])
      expect(bars.map(({ tempo }) => Math.round(tempo))).toEqual([200, 240]);
  });

  await test.step('rename, and read Help', async () => {
    await tap('song-menu');
    await tap('menu-rename');
    await fillIn(page, { 'dialog-input': '序曲' });
    await tap('dialog-confirm');
    await tap('song-menu');
    await tap('menu-help');
    await fillIn(page, { 'help-search': '移調楽器' });
    await expect(page.getByText('譜面どおりに入力')).toBeVisible();
    await tap('sheet-close');
    await leaveEditor(page);
    await expect(rows).toHaveText([/序曲/]);
  });

  await test.step('import both kinds of file', async () => {
    await pickFile(page, files.musil.name, files.musil.bytes);
    await inEditor(page);
    await leaveEditor(page);
    await pickFile(page, '二重奏.musicxml', duet());
    await tap('import-part-1');
    await tap('import-create');
    await inEditor(page);
    await leaveEditor(page);
    await expect(rows).toHaveCount(3);
  });

  await test.step('delete', async () => {
    await page.getByRole('button', { name: '「行進曲」の操作' }).tap();
    await tap('choice-delete');
    await tap('dialog-confirm');
    await expect(rows).toHaveText([/二重奏/, /序曲/]);
    expect(Object.keys(await savedFiles(page))).toHaveLength(2);
  });

  await test.step('settings and licences', async () => {
    await tap('library-settings');
    await fillIn(page, { 'settings-theme': 'dark', 'settings-audio-preview': true });
    await tap('settings-licenses');
    await page.getByRole('button', { name: 'Bravura' }).tap();
    await expect(page.getByText('SIL OPEN FONT LICENSE')).toBeVisible();
  });

  const { origin } = new URL(baseURL);
  const isOwn = (request) => [`GET ${origin}/`, `GET blob:${origin}/`].some((own) => request.startsWith(own));
  expect(requests).toContain(`GET ${origin}/`);
  expect(requests.filter((request) => !isOwn(request))).toEqual([]);
  expect(complaints).toEqual([]);
});
