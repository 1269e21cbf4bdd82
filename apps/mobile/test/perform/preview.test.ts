import { pitchOf } from '../../../../packages/notation/test/support/ear';
import { pass, PHONES } from '../storage/support/phone';
import { launchWithSound } from './launch';
import { RATE } from './players';

jest.useFakeTimers();

const isSilent = (sound) => sound.every((value) => value === 0);
const range = (from, to) => Array.from({ length: to - from + 1 }, (_, step) => from + step);

describe.each(PHONES)('the pad on %s', (os) => {
  let phone, speaker, app;
  beforeEach(async () => {
    ({ phone, speaker, app } = await launchWithSound(os));
  });

  async function prepare(instrumentId = 'concert') {
    app.audio.prepare(instrumentId);
    await pass(1000);
  }

  /** One step of a drag. Gives the pitch of the first 100 ms that the speaker would play, or null for silence. */
  async function step(midi, ms = 40) {
    const heard = speaker.listen();
    app.audio.previewPitch(midi);
    await pass(ms);
    const sound = heard(140);
    const onset = sound.findIndex((value) => value !== 0);
    if (onset < 0) return null;
    expect(onset / RATE).toBeLessThan(0.03);
    return Math.round(pitchOf(sound.slice(onset, onset + RATE / 10), RATE));
  }

  async function drag(pitches, ms?) {
    const heard = [];
    for (const midi of pitches) heard.push(await step(midi, ms));
    return heard;
  }

  test.each([
    // Lower notes have too few periods in 100 ms to be measured.
    ['concert', [...range(24, 108), 107, 96, 84, 72, 70, 70, 69, 71, 69]],
    ['clarinet-bb', range(50, 91).toReversed()],
  ])('%s: each step of a fast drag starts at its own pitch', async (instrumentId, pitches) => {
    await prepare(instrumentId);
    expect(await drag(pitches)).toEqual(pitches);
  });

  test('of several steps in one instant, the last is heard', async () => {
    await prepare();
    for (const pitches of [[70, 72, 74], [72, 77, 79, 74], [60]]) {
      for (const midi of pitches.slice(0, -1)) app.audio.previewPitch(midi);
      expect(await step(pitches.at(-1))).toBe(pitches.at(-1));
    }
  });

  test('a note ends by itself, and the next touch sounds only its own pitch', async () => {
    await prepare();
    for (const midi of [60, 72, 72, 74]) {
      expect(await step(midi)).toBe(midi);
      await pass(800);
      expect(isSilent(speaker.listen()(2000))).toBe(true);
    }
  });

  test('opening the editor makes no player at once and no sound, and readies the middle of the staff', async () => {
    const heard = speaker.listen();
    app.audio.prepare('tuba');
    await pass();
    expect(speaker.blockingCalls).toEqual([]);
    await pass(1000);
    expect([speaker.players.size, isSilent(heard(1000))]).toEqual([3, true]);
    await drag(range(38, 62));
    expect(speaker.players.size).toBe(3);
  });

  test("only the instrument's family is loaded, and a change of instrument changes the sound", async () => {
    const sounds = [];
    for (const instrumentId of ['flute', 'piccolo', 'alto-sax']) {
      await prepare(instrumentId);
      const heard = speaker.listen();
      expect(await step(72, 1000)).toBe(72);
      sounds.push(heard());
    }
    expect(speaker.assets).toEqual(['flute.wav', 'saxophone.wav']);
    expect(sounds[2]).not.toEqual(sounds[0]);
    expect(speaker.players.size).toBe(3);
  });

  test('its players go when the editor closes, even while they load, and do not come back', async () => {
    for (const ms of [0, 100, 1000]) {
      app.audio.prepare('concert');
      await pass(ms);
      app.audio.previewPitch(60);
      app.audio.release();
      await phone.setAppState('active');
      expect([await step(62, 1000), speaker.players.size]).toEqual([null, 0]);
    }
  });

  test('it sounds again after a return from the background', async () => {
    await prepare();
    await phone.setAppState('background');
    expect(speaker.players.size).toBe(0);
    await phone.setAppState('active');
    expect(await step(65)).toBe(65);
  });

  test("iOS's silent switch silences it, and Android's vibrate mode does not", async () => {
    speaker.silenced = true;
    await prepare();
    expect(await step(60)).toBe(os === 'ios' ? null : 60);
  });

  test("a step's tick is the system's own light one", async () => {
    app.tick();
    expect(speaker.vibrations).toEqual([os === 'ios' ? 'selection' : 'clock-tick']);
  });

  if (os === 'android') {
    test('no step of a drag waits for the main thread', async () => {
      await prepare();
      speaker.blockingCalls.length = 0;
      await drag([...range(60, 84), 72, 60]);
      await drag([67, 69], 1000);
      expect(speaker.blockingCalls).toEqual([]);
    });
  }
});
