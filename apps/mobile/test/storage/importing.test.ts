import { strToU8, zipSync } from 'fflate';
import { duet } from './support/musicXml';
import { pass, Phone, PHONES } from './support/phone';
import { marksIn, musil } from './support/scores';

jest.useFakeTimers();

describe.each(PHONES)('MusicXML on %s', (os) => {
  let phone, app;
  const stage = () => app.useImportStore.getState().stage;
  async function pick(content) {
    phone.choose('二重奏.musicxml', content);
    void app.importFromPicker();
    await pass();
  }
  beforeEach(async () => {
    phone = new Phone(os, { 'A.musil': musil('A') });
    app = await phone.launch();
  });

  test('asks for the part and reports its losses before any score is created', async () => {
    await pick(duet());
    expect([app.screen, app.useImportStore.getState().partNames]).toEqual([
      'Import',
      ['Flute', 'Clarinet in Bb'],
    ]);
    await app.chooseImportPart(1);
    expect(stage().imported.losses).toEqual([{ kind: '<lyric>', weight: 'marks', measures: [2] }]);
    expect(Object.keys(phone.library)).toEqual(['A.musil']);

    await Promise.all([app.createImportedScore(), app.createImportedScore()]);
    expect(app.screen).toBe('Editor');
    expect(Object.keys(phone.library)).toEqual(['A.musil', '二重奏（Clarinet in Bb）.musil']);
    expect(Object.values(phone.library)[1]).toMatch(/instrumentId="clarinet-bb"[^]*concertMidi="72"/);
  });

  test('shared as .mxl while editing, it saves the open score before the new one opens', async () => {
    await app.openScoreFile('A.musil');
    app.mark('new');
    await phone.openUrl(phone.offer(zipSync({ 'score.xml': strToU8(duet()) }), 'SEND'));
    await app.chooseImportPart(0);
    await app.createImportedScore();
    expect([app.score.instrumentId, marksIn(phone.library)['A.musil']]).toEqual(['flute', 'new']);
  });

  test('shows rising progress, and closing the sheet stops the work and lets the next file in', async () => {
    await pick(duet(300));
    await phone.openUrl(phone.offer(musil('B')));
    const percents = [];
    const stop = app.useImportStore.subscribe(({ stage: { percent } }) => {
      percents.push(percent);
      if (percent !== 30) return;
      stop();
      app.endImport();
    });
    await app.chooseImportPart(0);
    await pass();
    expect(percents).toEqual(Array.from({ length: 31 }, (_, percent) => percent));
    expect(stage().kind).not.toBe('report');
    expect([app.score.title, Object.keys(phone.library)]).toEqual(['B', ['A.musil', 'B.musil']]);
  });

  test('a malformed file is refused with its cause', async () => {
    await pick(duet().slice(0, -30));
    expect(stage()).toEqual({ kind: 'refused', cause: 'ファイルが途中で切れています。' });
    expect(Object.keys(phone.library)).toEqual(['A.musil']);
  });

  test('on a full disk the report stays, and creating can be tried again', async () => {
    await pick(duet());
    await app.chooseImportPart(0);
    phone.fillDisk();
    await app.createImportedScore();
    expect([app.screen, stage().creating, app.toasts.at(-1).kind]).toEqual(['Import', false, 'error']);
    phone.mendDisk();
    await app.createImportedScore();
    expect(app.screen).toBe('Editor');
  });
});
