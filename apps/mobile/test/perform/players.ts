// expo-audio's players for tests. They follow the library's Swift and Kotlin, and media3 beneath it, on Jest's clock.
export const RATE = 22_050;
const ANDROID_PLAYER_LIMIT = 14;
const SEEK_MS = 20;
/** The least that media3 gives an AudioTrack (`DefaultAudioTrackBufferSizeProvider`). */
const ANDROID_BUFFER_FRAMES = RATE / 4;

export const frameNow = () => Math.round((Date.now() * RATE) / 1000);
const after = (ms) => new Promise((done) => setTimeout(done, ms));

class Playable {
  constructor(speaker) {
    this.speaker = speaker;
    speaker.blockingCall('create');
    if (speaker.players.size >= ANDROID_PLAYER_LIMIT) throw new Error('Too many players');
    speaker.players.add(this);
  }
  /** These two only take it off the module's list. */
  remove() {}
  destroy() {}
  release() {
    this.halt();
    this.speaker.players.delete(this);
  }
  play() {
    this.speaker.blockingCall('play', this);
    if (this.speaker.admits(this)) this.resume();
  }
  pause() {
    this.speaker.blockingCall('pause', this);
    this.halt();
  }
}

/** Gives a player's sound frame by frame, moving `head` along. `queued` is the rate of each frame made already. */
function* framesOf(head, until) {
  for (; head.frame < until; head.frame++) {
    if (!head.started || head.place >= head.sound.length - 1) return void (head.frame = until);
    if (head.frame < head.readyAt) continue;
    const whole = Math.floor(head.place);
    yield [
      head.frame,
      head.sound[whole] + (head.sound[whole + 1] - head.sound[whole]) * (head.place - whole),
    ];
    head.place += head.queued.pop() ?? head.rate;
  }
}

class Player extends Playable {
  shouldCorrectPitch = true;
  head = { sound: [], place: 0, rate: 1, queued: [], started: false, readyAt: 0, frame: frameNow() };

  /** Puts what has sounded by now on the speaker's tape. */
  catchUp() {
    for (const [frame, value] of framesOf(this.head, frameNow())) this.speaker.record(frame, value);
    return this.head;
  }
  /** What would sound next, if it were left alone. */
  ahead(until) {
    return framesOf({ ...this.catchUp(), queued: [...this.head.queued] }, until);
  }
  get ended() {
    return this.catchUp().place >= this.head.sound.length - 1;
  }
  get playing() {
    return !this.ended && this.head.started;
  }
  load(source) {
    Object.assign(this.catchUp(), { sound: this.speaker.soundOf(source) });
    this.moveTo(0);
    return this;
  }
  replace(source) {
    this.speaker.blockingCall('replace', this);
    this.load(source);
  }
  moveTo(seconds) {
    Object.assign(this.catchUp(), { place: seconds * RATE, queued: [] });
    this.movedAt = frameNow();
  }
  halt() {
    this.catchUp().started = false;
  }
  resume() {
    this.catchUp().started = true;
  }
  /** With its pitch corrected a player changes speed, which no test here hears. */
  setPlaybackRate(rate) {
    this.speaker.call('setPlaybackRate', this);
    this.catchUp().rate = this.shouldCorrectPitch ? 1 : Math.min(rate, 2);
  }
}

/** ExoPlayer fills its output ahead, paused or not, and stays started at the end of its file. */
export class AndroidPlayer extends Player {
  setPlaybackRate(rate) {
    const { queued, rate: before } = this.catchUp();
    if (this.movedAt < frameNow() && !this.ended)
      this.head.queued = [...Array(ANDROID_BUFFER_FRAMES - queued.length).fill(before), ...queued];
    super.setPlaybackRate(rate);
  }
  /** The promise does not wait for the sound. A seek to the present position flushes nothing. */
  async seekTo(seconds) {
    this.speaker.call('seekTo', this);
    if (!this.ended && Math.floor((1000 * this.head.place) / RATE) === Math.floor(1000 * seconds)) return;
    this.moveTo(seconds);
    this.head.readyAt = frameNow() + (SEEK_MS * RATE) / 1000;
  }
}

/** AVPlayer takes a new rate at once, pauses at the end of its file, and drops a seek that another overtakes. */
export class IosPlayer extends Player {
  seeks = 0;
  catchUp() {
    const head = super.catchUp();
    if (head.place >= head.sound.length - 1) head.started = false;
    return head;
  }
  async seekTo(seconds) {
    this.speaker.call('seekTo', this);
    const own = ++this.seeks;
    await after(SEEK_MS);
    if (own === this.seeks) this.moveTo(seconds);
  }
}

export class Playlist extends Playable {
  listeners = new Set();
  playing = false;
  index = 0;
  time = 0;

  constructor(speaker, { sources, updateInterval }) {
    super(speaker);
    Object.assign(this, { sources: [...sources], interval: updateInterval });
  }
  add(source) {
    this.speaker.blockingCall('add', this);
    if (this.finished) this.speaker.underruns++;
    this.sources.push(source);
  }
  remove() {
    throw new Error('On iOS this restarts the current track');
  }
  addListener(name, listener) {
    if (name === 'playlistStatusUpdate') this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }
  report(more = {}) {
    const status = { currentIndex: this.index, currentTime: this.time, playing: this.playing };
    for (const listener of this.listeners)
      listener({ ...status, isBuffering: false, didJustFinish: false, ...more });
  }
  halt() {
    clearTimeout(this.timer);
    this.playing = false;
    this.report();
  }
  resume() {
    this.playing = true;
    this.advance(0);
  }
  advance(seconds) {
    const { tracks } = this.speaker;
    const lengthOf = (index) => (tracks[index] = this.speaker.soundOf(this.sources[index])).length / RATE;
    this.time += seconds;
    while (this.time >= lengthOf(this.index)) {
      if (this.index + 1 === this.sources.length) return this.finish(lengthOf(this.index));
      this.time -= lengthOf(this.index++);
    }
    this.timer = setTimeout(() => this.advance(this.interval / 1000), this.interval);
    this.report();
  }
  finish(length) {
    Object.assign(this, { finished: true, playing: false, time: length - 0.001 });
    this.report({ didJustFinish: true });
    // AVQueuePlayer then drops its item, which sends one more status.
    if (this.speaker.os === 'ios') this.report({ currentTime: 0 });
  }
}
