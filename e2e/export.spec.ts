import { readFileSync } from 'node:fs';
import { barsInMidi, barsInMusicXml } from '../packages/notation/test/export/readers/metronome';
import { notesOf, readMidi } from '../packages/notation/test/export/readers/midi';
import { tempo } from '../packages/notation/test/support/shorthand';
import { inEditor, openScore } from './support/editor';
import { downloadFrom, exportAs, openExportSheet } from './support/exporting';
import { launchWithFiles, savedText } from './support/files';
import { expect, test } from './support/test';

const sample = (name) => readFileSync(`packages/notation/test/musil/files/${name}.musil`, 'utf8');

async function openFile(page, text) {
  await launchWithFiles(page, { 'received.musil': text });
  await page.getByTestId('library-row').tap();
  await inEditor(page);
}

test('acceptance check 9: a score at 90 bpm exports as a .mid file at 90 bpm, without clef data', async ({
  page,
}) => {
  await openScore(page, 'C3:2 E3:2 | G3:1', {
    title: 'Etude',
    marks: { 1: { tempo: tempo(90), clef: 'bass' } },
  });
  await openExportSheet(page);
  await expect(page.getByTestId('export-sheet')).toContainText('MIDI には、音部記号やレイアウトは残りません');
  await expect(page.getByTestId('export-warning')).toHaveCount(0);
  const { name, bytes } = await exportAs(page, 'midi');

  expect(name).toBe('Etude.mid');
  expect(barsInMidi(bytes).map(({ tempo }) => tempo)).toEqual([90, 90]);
  const { tracks } = readMidi(bytes);
  expect(notesOf(tracks[1]).map(([pitch]) => pitch)).toEqual([48, 52, 55]);
  expect(new Set(tracks.flat().map(({ type }) => type))).toEqual(
    new Set([
      'trackName',
      'setTempo',
      'keySignature',
      'timeSignature',
      'programChange',
      'noteOn',
      'noteOff',
      'endOfTrack',
    ]),
  );
});

test('the sheet names short and empty measures, and MusicXML and MIDI give a metronome the same marks', async ({
  page,
}) => {
  await openFile(page, sample('good-clarinet-etude'));
  await openExportSheet(page);
  await expect(page.getByTestId('export-warning')).toHaveText([
    /拍が足りない.*3小節目/s,
    /空の小節.*5小節目/s,
  ]);
  const xml = await exportAs(page, 'musicxml');
  await openExportSheet(page);
  const midi = await exportAs(page, 'midi');

  expect(xml.name).toBe('クラリネット練習曲 & _007_.musicxml');
  for (const bars of [barsInMusicXml(xml.bytes.toString()), barsInMidi(midi.bytes)]) {
    expect(bars.map(({ mark }) => mark ?? '-').join(' ')).toBe('- A - サビ A - - -');
  }
});

test('a part that cannot be exported is named first, and the native export keeps it', async ({ page }) => {
  const file = sample('good-two-parts-crlf').replace("<note spellingStep='G'", '<chord/>$&');
  await openFile(page, file);
  await openExportSheet(page);
  await page.getByTestId('export-midi').tap();
  await expect(page.getByTestId('export-warning')).toHaveText([/パート2（チェロ）は書き出されません/]);
  await page.getByTestId('export-musil').tap();
  await expect(page.getByTestId('export-warning')).toHaveCount(0);
  expect((await exportAs(page, 'musil')).bytes.toString()).toBe(file);
});

test('Share saves the latest edit, and sends the native file', async ({ page }) => {
  const hand = await openScore(page, 'C5:4 |');
  await hand.tap('rest');
  await page.getByTestId('song-menu').tap();
  const { name, bytes } = await downloadFrom(page, page.getByTestId('menu-share'));
  expect(name).toBe('練習曲.musil');
  expect(bytes.toString()).toContain('<rest');
  expect(bytes.toString()).toBe(await savedText(page));
});

for (const [width, height] of [
  [320, 568],
  [568, 320],
  [844, 390],
]) {
  test(`at ${width}×${height}, every warning is in view with the button`, async ({ page }) => {
    const file = sample('good-two-parts-crlf')
      .replace("<note spellingStep='G'", '<chord/>$&')
      .replace('</voice>', '<measure navigation="ds" ending="1"/></voice>');
    await page.setViewportSize({ width, height });
    await openFile(page, file);
    await openExportSheet(page);
    await page.getByTestId('export-midi').tap();
    const warnings = page.getByTestId('export-warning');
    await expect(warnings).toHaveText([/パート2/, /空の小節/, /行き先のない/, /カッコ/]);
    for (const shown of [...(await warnings.all()), page.getByTestId('export-run')])
      await expect(shown).toBeInViewport({ ratio: 1 });
    expect((await exportAs(page, 'musicxml')).name).toMatch(/\.musicxml$/);
  });
}
