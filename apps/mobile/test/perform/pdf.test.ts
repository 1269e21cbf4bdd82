import { readFileSync } from 'node:fs';
import {
  checked,
  drawn,
  hasReaders,
  infoOf,
  textsOf,
} from '../../../../packages/notation/test/paper/readers';
import { scoreOf } from '../../../../packages/notation/test/support/shorthand';
import { pass, PHONES } from '../storage/support/phone';
import { musil } from '../storage/support/scores';
import { launchWithSound } from './launch';

jest.useFakeTimers();

// Metro gives each font a number, and `readAsset` copies the file out of the app's package.
jest.mock('../../src/platform/pdf/fonts', () => ({
  FONT_FILES: Object.fromEntries(
    ['roman', 'italic', 'bold', 'gothic', 'gothicBold'].map((face) => [face, face]),
  ),
}));
jest.mock('../../src/platform/audio/readAsset', () => ({ readAsset: (face) => mockReadFont(face) }));

const { FONT_PATHS } = jest.requireActual('../../../../scripts/loadFonts');
const mockReadFont = jest.fn();
const ExpoTextDecoder = globalThis.TextDecoder;
const longMusic = scoreOf(Array(400).fill('G4:8 A4:8 B4:4 C5:4 B4:4').join('|')).measures;

describe.each(PHONES)('a PDF on %s', (os) => {
  let shares, app, toast;
  beforeEach(async () => {
    globalThis.TextDecoder = ExpoTextDecoder;
    ({ shares, app, toast } = await launchWithSound(os, { 'A.musil': musil('A') }));
    await app.openScoreFile('A.musil');
    mockReadFont.mockImplementation(async (face) => new Uint8Array(readFileSync(FONT_PATHS[face])));
  });

  const edit = (fields) => app.applyEdit(({ score, cursor }) => ({ score: { ...score, ...fields }, cursor }));

  async function exportPdf() {
    let done = false;
    const result = app.exportCurrentScore('pdf').finally(() => (done = true));
    while (!done) {
      await pass(10);
      shares.at(-1)?.close();
    }
    return result;
  }

  (hasReaders ? test : test.skip)(
    "is drawn in Japanese, although Expo's decoder reads only UTF-8",
    async () => {
      expect(() => new TextDecoder('ascii')).toThrow();
      edit({ title: '𠮷野の桜', composer: 'Dvořák' });
      expect(await exportPdf()).toBe(true);
      const [{ name, options, bytes }] = shares;
      expect([name, options]).toEqual([
        '𠮷野の桜.pdf',
        os === 'android' ? { mimeType: 'application/pdf' } : {},
      ]);
      expect(checked(bytes)).toContain('No syntax or stream encoding errors');
      expect(infoOf(bytes)).toContain('(A4)');
      expect(textsOf(bytes)[0]).toMatch(/𠮷野の桜.*Dvořák/s);
      expect(drawn(bytes)[0].inkIn({ bottom: 56 })).toBeGreaterThan(300);
    },
  );

  test('is shared although a character is lacking, and then names it', async () => {
    edit({ subtitle: '🎺' });
    expect(await exportPdf()).toBe(true);
    expect([shares.length, toast().detail]).toEqual([1, expect.stringContaining('「🎺」')]);
  });

  test('shows rising progress, is not shared once cancelled, and can be made again', async () => {
    edit({ measures: longMusic });
    // The work pauses by the clock, which stands still under fake timers.
    let now = Date.now();
    const clock = jest.spyOn(Date, 'now').mockImplementation(() => (now += 50));
    const percents = [];
    const unsubscribe = app.useExportStore.subscribe(({ percent }) => {
      if (percent === undefined) return;
      percents.push(percent);
      if (percent > 70) app.cancelExport();
    });
    expect(await exportPdf()).toBe(false);
    expect([shares, toast(), app.useExportStore.getState().busy]).toEqual([[], null, false]);
    expect(percents).toEqual([...percents].sort((a, b) => a - b));
    expect(new Set(percents).size).toBeGreaterThan(20);
    unsubscribe();
    clock.mockRestore();
    expect(await exportPdf()).toBe(true);
  });

  test('whose font cannot be read is reported, and can be tried again', async () => {
    mockReadFont.mockRejectedValueOnce(new Error('No such asset'));
    expect(await exportPdf()).toBe(false);
    expect([shares, toast().title]).toEqual([[], '書き出せませんでした']);
    expect(await exportPdf()).toBe(true);
  });
});
