// Listens to what the page hands to Web Audio, and measures the pitches from the sound itself.
import { notesHeard, pitchOf } from '../../packages/notation/test/support/ear';

function tapWebAudio() {
  const log = (window.soundsStarted = []);
  const start = AudioBufferSourceNode.prototype.start;
  AudioBufferSourceNode.prototype.start = function (when, offset) {
    log.push({ buffer: this.buffer, speed: this.playbackRate.value, when });
    return start.call(this, when, offset);
  };
  const connect = GainNode.prototype.connect;
  GainNode.prototype.connect = function (target) {
    window.lastOutput = this;
    return connect.call(this, target);
  };
}

/**
 * Call before `page.goto`. A preview starts at once; playback is scheduled, which tells them apart.
 * Example: `const sound = await listenTo(page); …; expect(await sound.previewed()).toEqual([71, 72, 74]);`
 */
export async function listenTo(page) {
  await page.addInitScript(tapWebAudio);

  /** The scheduled chunks of playback: start and length in seconds of audio time. */
  const chunks = () =>
    page.evaluate(() =>
      window.soundsStarted
        .filter(({ when }) => when !== undefined)
        .map(({ buffer, when }) => ({ when, seconds: buffer.duration })),
    );

  return {
    chunks,

    /** Whether the latest preview or playback is still let through to the speaker. */
    audible: () => page.evaluate(() => window.lastOutput?.gain.value > 0.001),

    /** Forgets what has sounded so far. */
    clear: () => page.evaluate(() => void (window.soundsStarted.length = 0)),

    /** The concert MIDI pitches that the pad has sounded, in order. */
    async previewed() {
      const { previews, recordings } = await page.evaluate(() => {
        const started = window.soundsStarted.filter(({ when }) => when === undefined);
        const buffers = [...new Set(started.map(({ buffer }) => buffer))];
        return {
          previews: started.map(({ buffer, speed }) => ({ recording: buffers.indexOf(buffer), speed })),
          recordings: buffers.map((buffer) => ({
            sound: [...buffer.getChannelData(0).subarray(1000, 5000)],
            rate: buffer.sampleRate,
          })),
        };
      });
      const pitches = recordings.map(({ sound, rate }) => pitchOf(sound, rate));
      return previews.map(({ recording, speed }) => Math.round(pitches[recording] + 12 * Math.log2(speed)));
    },

    /** The notes of playback that have been scheduled, as `{ midi, onset }` in seconds from its start. */
    async played() {
      const { sound, rate } = await page.evaluate(() => {
        const buffers = window.soundsStarted
          .filter(({ when }) => when !== undefined)
          .map(({ buffer }) => buffer);
        return {
          sound: buffers.flatMap((buffer) => [...buffer.getChannelData(0)]),
          rate: buffers[0]?.sampleRate,
        };
      });
      return notesHeard(sound, rate).map(({ pitch, onset }) => ({ midi: Math.round(pitch), onset }));
    },
  };
}
