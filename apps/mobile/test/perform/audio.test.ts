import { notesHeard } from '../../../../packages/notation/test/support/ear';
import { scoreOf } from '../../../../packages/notation/test/support/shorthand';
import { pass, PHONES } from '../storage/support/phone';
import { launchWithSound } from './launch';

jest.useFakeTimers();

describe.each(PHONES)('on %s', (os) => {
  let phone, speaker, app, toast;
  beforeEach(async () => {
    ({ phone, speaker, app, toast } = await launchWithSound(os));
  });

  const state = () => app.usePlaybackStore.getState();
  const chunkFiles = () => Object.keys(phone.disk.contentsOf(`${phone.disk.cache}/playback`));

  async function prepare() {
    app.audio.prepare();
    await pass();
  }

  async function play(score) {
    await prepare();
    app.loadIntoEditor(score, { measure: 0, item: 0, selected: false });
    app.togglePlayback();
    await pass();
  }

  describe('the preview', () => {
    test('sounds every pitch of a quick drag from its start, one at a time, on eight players', async () => {
      await prepare();
      const rising = Array.from({ length: 88 }, (_, key) => 21 + key);
      const pitches = [...rising, ...rising.toReversed(), 70, 70, 70, 70];
      for (const midi of pitches) {
        app.audio.previewPitch(midi);
        expect(speaker.sounding).toHaveLength(1);
        await pass(30);
      }
      expect(speaker.previews).toEqual(pitches.map((midi) => ({ midi, rewound: true })));
      expect(speaker.players.size).toBe(8);
    });

    test('does not sound a finished pitch again when its player is rewound', async () => {
      await prepare();
      for (const midi of [60, 72]) {
        app.audio.previewPitch(midi);
        await pass(1000);
      }
      expect(speaker.previews.map(({ midi }) => midi)).toEqual([60, 72]);
    });

    test('frees its players when the editor closes, and does not take them back', async () => {
      await prepare();
      await prepare();
      app.audio.previewPitch(60);
      app.audio.release();
      await phone.setAppState('active');
      app.audio.previewPitch(62);
      expect(speaker.players.size).toBe(0);
    });

    test('is silent on a silenced phone, where Play still sounds', async () => {
      speaker.silentSwitch = true;
      await play(scoreOf('C4:1'));
      expect(speaker.tracks).toHaveLength(1);
      await pass(3000);
      app.audio.previewPitch(60);
      expect(speaker.previews).toEqual([]);
    });
  });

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
      expect(state()).toEqual({ playing: false, sounding: null });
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
      expect([speaker.underruns, speaker.players.size, chunkFiles()]).toEqual([0, 8, []]);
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
      expect([state(), speaker.sounding, chunkFiles()]).toEqual([{ playing: false, sounding: null }, [], []]);
      await pass(1000);
      expect([state().sounding, speaker.sounding]).toEqual([null, []]);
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
      expect([state().playing, speaker.sounding.length, speaker.players.size]).toEqual([true, 1, 9]);
    });

    test('ends when the system has paused the player, as for a call', async () => {
      await play(scoreOf('C4:1 | D4:1 | E4:1'));
      speaker.suspend();
      await pass(3500);
      expect(state().playing).toBe(false);
    });

    test('says so when there is nothing to play', async () => {
      await play(scoreOf('R |'));
      expect([state().playing, toast().title]).toEqual([false, '再生する音符がありません']);
    });

    test('after a return from the background, the preview sounds again', async () => {
      await prepare();
      await phone.setAppState('background');
      await phone.setAppState('active');
      app.audio.previewPitch(65);
      expect(speaker.previews).toEqual([{ midi: 65, rewound: true }]);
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
