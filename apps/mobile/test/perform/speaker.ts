// expo-audio and expo-asset for tests. The players follow the library's Swift and Kotlin, on Jest's clock.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { uriOf } from '../storage/support/disk';

const SAMPLES = join(__dirname, '../../assets/samples');
const ANDROID_PLAYER_LIMIT = 14;
const SEEK_MS = 20;

export class Speaker {
  /** The native objects that have not been released. */
  players = new Set();
  /** `{ midi, rewound }` for each preview that was heard. */
  previews = [];
  /** The sound of each playlist track that has begun. */
  tracks = [];
  /** How often a playlist ran out of tracks and was then given more. */
  underruns = 0;
  silentSwitch = false;
  mode = {};
  /** Names of calls that throw. */
  broken = new Set();

  constructor(
    private os,
    private disk,
  ) {}

  get sounding() {
    return [...this.players].filter((player) => player.playing);
  }

  /** The system pauses what plays, before the app hears of it, and starts it again on the way back. */
  suspend() {
    const paused = this.sounding;
    for (const player of paused) player.pause();
    return () => paused.filter((player) => this.players.has(player)).forEach((player) => player.play());
  }

  install() {
    const speaker = this;
    const { os, disk } = this;
    const call = (name, object?) => {
      if (speaker.broken.has(name)) throw new Error(`${name} failed`);
      if (object && !speaker.players.has(object)) throw new Error('The shared object was released');
    };
    const audible = () => !speaker.silentSwitch || speaker.mode.playsInSilentMode;

    class Playable {
      playing = false;
      constructor() {
        call('create');
        if (speaker.players.size >= ANDROID_PLAYER_LIMIT) throw new Error('Too many players');
        speaker.players.add(this);
      }
      pause() {
        call('pause', this);
        this.playing = false;
        clearTimeout(this.timer);
      }
      /** These two only take it off the module's list. */
      remove() {}
      destroy() {}
      release() {
        this.pause();
        speaker.players.delete(this);
      }
    }

    class Player extends Playable {
      shouldCorrectPitch = true;
      semitones = 0;
      rewound = true;
      playWhenReady = false;
      replace(source) {
        Object.assign(this, { source, rewound: true });
        // On iOS the pitch algorithm belongs to the item, and only setPlaybackRate sets it.
        if (os === 'ios') this.semitones = 0;
      }
      setPlaybackRate(rate) {
        this.semitones = this.shouldCorrectPitch ? 0 : 12 * Math.log2(Math.min(rate, 2));
      }
      play() {
        call('play', this);
        if (!audible()) return;
        const midi = Number(/preview-(\d+)/.exec(this.source)[1]) + Math.round(this.semitones);
        speaker.previews.push({ midi, rewound: this.rewound });
        Object.assign(this, { playing: true, playWhenReady: true, rewound: false });
        this.timer = setTimeout(() => (this.playing = false), 700);
      }
      pause() {
        super.pause();
        this.playWhenReady = false;
      }
      async seekTo() {
        call('seekTo', this);
        const restarts = os === 'android' && this.playWhenReady;
        await new Promise((done) => setTimeout(done, SEEK_MS));
        this.rewound = true;
        if (restarts) this.play();
      }
    }

    class Playlist extends Playable {
      listeners = new Set();
      uris = [];
      index = 0;
      time = 0;
      add({ uri }) {
        call('add', this);
        if (this.finished) speaker.underruns++;
        this.uris.push(uri);
      }
      remove() {
        throw new Error('On iOS this restarts the current track');
      }
      addListener(name, listener) {
        if (name === 'playlistStatusUpdate') this.listeners.add(listener);
        return { remove: () => this.listeners.delete(listener) };
      }
      play() {
        call('play', this);
        if (!audible()) return;
        this.playing = true;
        this.advance(0);
      }
      advance(seconds) {
        const lengthOf = (index) => {
          const { bytes } = disk.files.get(decodeURIComponent(new URL(this.uris[index]).pathname));
          speaker.tracks[index] = new Int16Array(Uint8Array.from(bytes.subarray(44)).buffer);
          return speaker.tracks[index].length / bytes.readUInt32LE(24);
        };
        this.time += seconds;
        while (this.time >= lengthOf(this.index) && !this.finished) {
          if (this.index + 1 < this.uris.length) this.time -= lengthOf(this.index++);
          else Object.assign(this, { finished: true, playing: false, time: lengthOf(this.index) - 0.001 });
        }
        if (this.playing) this.timer = setTimeout(() => this.advance(this.interval / 1000), this.interval);
        const status = {
          currentIndex: this.index,
          currentTime: this.time,
          didJustFinish: Boolean(this.finished),
        };
        for (const listener of this.listeners) listener(status);
      }
    }

    jest.doMock('expo-audio', () => ({
      setAudioModeAsync: async (mode) => (call('setAudioMode'), (speaker.mode = mode)),
      createAudioPlayer: (source) => Object.assign(new Player(), { source }),
      createAudioPlaylist: ({ sources, updateInterval }) =>
        Object.assign(new Playlist(), { uris: sources.map(({ uri }) => uri), interval: updateInterval }),
    }));
    // Metro makes each bundled file a number, which here is its name.
    const named = (kind) => new Proxy({}, { get: (_, pitch) => `${kind}-${String(pitch)}.wav` });
    jest.doMock('../../src/platform/audio/sampleFiles', () => ({
      NOTE_FILES: named('note'),
      PREVIEW_FILES: named('preview'),
    }));
    jest.doMock('expo-asset', () => ({
      Asset: {
        fromModule: (name) => ({
          async downloadAsync() {
            call('asset');
            disk.put(`${disk.cache}/${name}`, readFileSync(join(SAMPLES, name)));
            return { localUri: uriOf(`${disk.cache}/${name}`) };
          },
        }),
      },
    }));
  }
}
