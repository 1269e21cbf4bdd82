// A phone's sound for tests: expo-audio's module, the files that it plays, and what a listener would hear.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { uriOf } from '../storage/support/disk';
import { AndroidPlayer, frameNow, IosPlayer, Playlist, RATE } from './players';

const SAMPLES = join(__dirname, '../../assets/samples');

export class Speaker {
  /** The native objects that have not been released. */
  players = new Set();
  /** The sound of each playlist track that has begun. */
  tracks = [];
  /** How often a playlist ran out of tracks and was then given more. */
  underruns = 0;
  /** The calls that, on Android, hold JavaScript until the main thread has run them. */
  blockingCalls = [];
  /** The bundled files that were read. */
  assets = [];
  /** The length of each vibration in ms, or the name of the system's own effect. */
  vibrations = [];
  wakeTags = new Set();
  /** The silent switch on iOS; the ringer on vibrate on Android. */
  silenced = false;
  mode = {};
  /** Names of calls that throw. */
  broken = new Set();
  private hasFocus = false;
  private tape = new Map();

  constructor(
    public os,
    private disk,
  ) {}

  get sounding() {
    return [...this.players].filter((player) => player.playing);
  }

  call(name, object?) {
    if (this.broken.has(name)) throw new Error(`${name} failed`);
    if (object && !this.players.has(object)) throw new Error('The shared object was released');
  }

  blockingCall(name, object?) {
    this.call(name, object);
    this.blockingCalls.push(name);
  }

  /** Whether `play()` makes a sound. On Android it also asks for audio focus, unless it mixes with others. */
  admits() {
    if (this.silenced && !this.mode.playsInSilentMode) return false;
    this.hasFocus = this.mode.interruptionMode !== 'mixWithOthers';
    return true;
  }

  soundOf({ uri }) {
    const { bytes } = this.disk.files.get(decodeURIComponent(new URL(uri).pathname));
    expect(bytes.readUInt32LE(24)).toBe(RATE);
    return new Int16Array(Uint8Array.from(bytes.subarray(44)).buffer);
  }

  record(frame, value) {
    this.tape.set(frame, (this.tape.get(frame) ?? 0) + value);
  }

  /** Notes the time. The result gives the players' sound since then, and `aheadMs` of what would follow. */
  listen() {
    const from = frameNow();
    return (aheadMs = 0) => {
      const until = frameNow() + Math.round((aheadMs * RATE) / 1000);
      const coming = [...this.players].flatMap((player) => [...(player.ahead?.(until) ?? [])]);
      const sound = Array.from({ length: until - from }, (_, frame) => this.tape.get(from + frame) ?? 0);
      for (const [frame, value] of coming) sound[frame - from] += value;
      return sound;
    };
  }

  /** The system pauses what plays, before the app hears of it, and starts it again on the way back. */
  suspend() {
    const paused = this.sounding;
    for (const player of paused) player.halt();
    return () => paused.filter((player) => this.players.has(player)).forEach((player) => player.resume());
  }

  /** Android tells only an app that holds audio focus. The result ends the call. */
  ring() {
    return this.os === 'ios' || this.hasFocus ? this.suspend() : () => {};
  }

  /** Another app takes over for good. Android then pauses even the players that have ended. */
  loseFocus() {
    if (this.os === 'ios' || this.hasFocus) for (const player of this.players) player.halt();
  }

  install() {
    const { os, disk } = this;
    const Player = os === 'ios' ? IosPlayer : AndroidPlayer;
    jest.doMock('expo-audio', () => ({
      setAudioModeAsync: async (mode) => (this.call('setAudioMode'), (this.mode = mode)),
      createAudioPlayer: (source) => new Player(this).load(source),
      createAudioPlaylist: (options) => new Playlist(this, options),
    }));
    jest.doMock('expo-haptics', () => ({
      AndroidHaptics: { Clock_Tick: 'clock-tick' },
      selectionAsync: async () => this.vibrations.push(os === 'ios' ? 'selection' : 50),
      performAndroidHapticsAsync: async (effect) => os === 'android' && this.vibrations.push(effect),
    }));
    jest.doMock('expo-keep-awake', () => ({
      activateKeepAwakeAsync: async (tag) => this.wakeTags.add(tag),
      deactivateKeepAwake: async (tag) => this.wakeTags.delete(tag),
    }));
    // Metro makes each bundled file a number, which here is its name.
    jest.doMock('../../src/platform/audio/sampleFiles', () => ({
      SAMPLE_FILES: new Proxy({}, { get: (_, family) => `${String(family)}.wav` }),
    }));
    jest.doMock('expo-asset', () => ({
      Asset: {
        fromModule: (name) => ({
          downloadAsync: async () => {
            this.call('asset');
            this.assets.push(name);
            disk.put(`${disk.cache}/${name}`, readFileSync(join(SAMPLES, name)));
            return { localUri: uriOf(`${disk.cache}/${name}`) };
          },
        }),
      },
    }));
  }
}
