import { notesHeard } from '../../../../packages/notation/test/support/ear';
import { scoreOf, tempo } from '../../../../packages/notation/test/support/shorthand';
import { pass, PHONES } from '../storage/support/phone';
import { launchWithSound } from './launch';

jest.useFakeTimers();

describe.each(PHONES)('on %s', (os) => {
  let phone, speaker, app, toast;
  beforeEach(async () => {
    ({ phone, speaker, app, toast } = await launchWithSound(os));
  });

  const state = () => app.usePlaybackStore.getState();
  const notesPlayed = () =>
    notesHeard(
      speaker.tracks.slice(0, 3).flatMap((track) => [...track]),
      22_050,
    );
  const chunkFiles = () => Object.keys(phone.disk.contentsOf(`${phone.disk.cache}/playback`));

  async function play(score, { cursor = { measure: 0, item: 0 }, ...practice } = {}) {
    app.loadIntoEditor(score, { ...cursor, selected: false });
    app.audio.prepare(score.instrumentId);
    await pass(1000);
    app.setPractice(practice);
    app.togglePlayback();
    await pass();
  }

  describe('playback', () => {
    test('plays the score at concert pitch without a gap, follows it, and stops at its end', async () => {
      const seen = [];
      app.usePlaybackStore.subscribe(
        ({ sounding }) => sounding && seen.push(`${sounding.measure}.${sounding.item}`),
      );
      await play(scoreOf('C4:2. D4:4~ | D4:2 r:4 E4:4 | F4:1 | |', { instrumentId: 'clarinet-bb' }));
      expect(speaker.sounding).toHaveLength(1);
      await pass(5900);
      expect(state().playing).toBe(true);
      await pass(200);
      expect(state()).toMatchObject({ playing: false, sounding: null, stoppedAt: null });
      const heard = notesHeard(
        speaker.tracks.flatMap((track) => [...track]),
        22_050,
      );
      expect(heard.map(({ pitch, onset }) => `${Math.round(pitch)}@${onset.toFixed(2)}`)).toEqual([
        '60@0.00',
        '62@1.50',
        '64@3.50',
        '65@4.00',
      ]);
      expect(seen).toEqual(['0.0', '0.1', '1.0', '1.1', '1.2', '2.0']);
      expect([speaker.underruns, speaker.players.size, chunkFiles()]).toEqual([0, 3, []]);
    });

    test('keeps only a few seconds of a long score at a time', async () => {
      await play(scoreOf(Array(2000).fill('C4:2 D4:2').join('|')));
      for (let second = 0; second < 41; second++) {
        await pass(1000);
        expect(chunkFiles().length).toBeLessThanOrEqual(4);
      }
      expect([speaker.underruns, state().sounding.measure]).toEqual([0, 20]);
    });

    test.each([
      ['Stop', () => app.togglePlayback()],
      ['an edit', () => app.applyEdit(({ score, cursor }) => ({ score: { ...score, title: '別' }, cursor }))],
      ['leaving the editor', () => app.audio.release()],
      [
        'going to the background',
        async () => {
          const resume = speaker.suspend();
          await phone.setAppState('background');
          resume();
          await phone.setAppState('active');
        },
      ],
    ])('stops for good on %s', async (_, interrupt) => {
      await play(scoreOf('C4:1 | D4:1 | E4:1'));
      await pass(1000);
      await interrupt();
      expect([state().playing, speaker.sounding, chunkFiles()]).toEqual([false, [], []]);
      await pass(1000);
      expect([state().sounding, speaker.sounding, speaker.wakeTags.size]).toEqual([null, [], 0]);
    });

    test('goes on when only the cursor moves', async () => {
      await play(scoreOf('C4:1 | D4:1'));
      app.moveCursor({ measure: 1, item: 0, selected: true });
      expect(state().playing).toBe(true);
    });

    test('Play, Stop and Play in one instant plays once', async () => {
      await play(scoreOf('C4:1 | D4:1'));
      for (let tap = 0; tap < 4; tap++) app.togglePlayback();
      await pass(100);
      expect([state().playing, speaker.sounding.length, speaker.players.size]).toEqual([true, 1, 4]);
    });

    test('sounds on a silenced phone', async () => {
      speaker.silenced = true;
      await play(scoreOf('C4:1'));
      expect(speaker.tracks).toHaveLength(1);
    });

    test('a call ends it for good, and the note that was sounding is offered', async () => {
      await play(scoreOf('C4:1 | D4:1 | E4:1'));
      await pass(2500);
      const hangUp = speaker.ring();
      await pass(500);
      hangUp();
      expect([state().playing, state().stoppedAt, speaker.sounding]).toEqual([
        false,
        { measure: 1, item: 0 },
        [],
      ]);
    });

    test('after another app has taken the sound from it, the pad still sounds', async () => {
      await play(scoreOf('C4:1 | D4:1'));
      await pass(1000);
      speaker.loseFocus();
      await pass(500);
      app.audio.previewPitch(72);
      await pass(50);
      expect([state().playing, speaker.sounding.length, speaker.mode.interruptionMode]).toEqual([
        false,
        1,
        'mixWithOthers',
      ]);
    });

    test('keeps the screen awake while it plays, and no longer', async () => {
      await play(scoreOf('C4:1'));
      expect(speaker.wakeTags.size).toBe(1);
      await pass(2100);
      expect(speaker.wakeTags.size).toBe(0);
    });

    test('with a count-in, a click and a loop at half speed, it goes round until Stop and leaves the score alone', async () => {
      app.updateSettings({ click: true, countIn: true });
      const score = scoreOf('C4:1 | r:8 D5:8 r:4 r:2 | E4:1', { marks: { 1: { tempo: tempo(240) } } });
      await play(score, { cursor: { measure: 1, item: 1 }, speed: 50, loops: true });
      await pass(60_000);
      expect([state().playing, state().sounding.measure, speaker.underruns]).toEqual([true, 1, 0]);
      expect(chunkFiles().length).toBeLessThanOrEqual(4);
      const heard = notesPlayed();
      expect(
        heard.map(({ onset, seconds }) => `${seconds > 0.1 ? 'note' : ''}@${onset.toFixed(2)}`).join(' '),
      ).toBe('@0.00 @0.50 @1.00 @1.50 @2.00 note@2.25 @2.50 @3.00 @3.50 @4.00 note@4.25 @4.50');
      app.togglePlayback();
      expect([speaker.sounding, app.useEditorStore.getState().score]).toEqual([[], score]);
      app.loadIntoEditor(scoreOf('C4:1'));
      expect(state()).toMatchObject({ speed: 100, loops: false, stoppedAt: null });
    });

    test('a loop runs over the selected passage, wherever the cursor is', async () => {
      await play(scoreOf('C4:2 D4:2 | E4:2 F4:2 | G4:1'), { loops: true });
      app.togglePlayback();
      app.useEditorStore.setState({
        passage: { first: { measure: 0, item: 1 }, last: { measure: 1, item: 0 } },
      });
      app.togglePlayback();
      await pass(4000);
      expect(notesPlayed().map(({ pitch }) => Math.round(pitch))).toEqual([62, 64, 62, 64, 62]);
    });

    test('a score that is not in the editor plays too, and stops in the background', async () => {
      app.togglePlaybackOf(scoreOf('C4:1 | D4:1'), { measure: 1, item: 0 });
      await pass(500);
      expect(state().sounding).toEqual({ measure: 1, item: 0 });
      await phone.setAppState('background');
      expect([state().playing, state().stoppedAt, speaker.players.size]).toEqual([false, null, 0]);
    });

    test('Stop in a rest offers the note before it, until the cursor moves', async () => {
      await play(scoreOf('C4:2 (3:2 D4 E4 F4) | | G4:1'));
      await pass(3000);
      expect(state().sounding).toEqual({ measure: 1, item: 0 });
      app.togglePlayback();
      app.selectStoppedNote();
      expect(app.useEditorStore.getState().cursor).toEqual({
        measure: 0,
        item: 1,
        member: 2,
        selected: true,
      });
      expect(state().stoppedAt).toBe(null);
    });

    test('says so when there is nothing to play', async () => {
      await play(scoreOf('R |'));
      expect([state().playing, toast().title]).toEqual([false, '再生する音符がありません']);
    });
  });

  test.each(['create', 'play', 'add', 'asset', 'setAudioMode'])(
    'when %s fails, nothing throws and Play says so, and it works once mended',
    async (name) => {
      speaker.broken.add(name);
      await play(scoreOf('C4:1'));
      app.audio.previewPitch(60);
      app.audio.previewPitch(62);
      await pass(100);
      expect([state().playing, toast().title]).toEqual([false, '再生できませんでした']);
      speaker.broken.clear();
      app.togglePlayback();
      await pass(100);
      expect(state().playing).toBe(true);
    },
  );
});
