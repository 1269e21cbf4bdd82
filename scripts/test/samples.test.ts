import { statSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { INSTRUMENTS, spell } from '../../packages/notation/src/model';
import { createMixer, FAMILIES, familyOf, renditionFrom } from '../../packages/notation/src/perform';
import { centsOff, notesHeard, pitchOf } from '../../packages/notation/test/support/ear';
import { scoreOf, tempo } from '../../packages/notation/test/support/shorthand';
import { loadSamples, samplesPath } from '../loadSamples';

const RATE = 22_050;
const PLAYERS = {
  flute: 'piccolo',
  clarinet: 'bass-clarinet',
  saxophone: 'alto-sax',
  'double-reed': 'bassoon',
  'high-brass': 'cornet',
  'low-brass': 'horn-f',
  strings: 'contrabass',
  piano: 'marimba',
};

function render(score, samples, options?) {
  const { tones, clicks, seconds } = renditionFrom(score.measures, { measure: 0, item: 0 }, options);
  return createMixer(tones, samples, clicks)(Math.round(seconds * RATE));
}

function noteOf(midi, perMinute, events?) {
  const score = scoreOf('C4:1', { marks: { 1: { tempo: tempo(perMinute) } }, events });
  score.measures[0].items[0].pitch = spell(midi, 28);
  return score;
}

const rms = (sound) => Math.sqrt(sound.reduce((sum, value) => sum + value ** 2, 0) / sound.length);
const between = (sound, from, to) => sound.subarray(Math.round(from * RATE), Math.round(to * RATE));

/** A click is a sudden bend in the wave. */
function sharpestBend(sound) {
  let most = 0;
  for (let at = 2; at < sound.length; at++)
    most = Math.max(most, Math.abs(sound[at] - 2 * sound[at - 1] + sound[at - 2]));
  return most;
}

test('each instrument has its family, and all the samples come to less than 8 MB', () => {
  expect(Object.values(PLAYERS).map(familyOf)).toEqual(Object.keys(PLAYERS));
  const pianos = INSTRUMENTS.filter(({ id }) => familyOf(id) === 'piano');
  expect(pianos.filter(({ musicXmlSound }) => /^(wind|brass|strings)/.test(musicXmlSound))).toEqual([]);
  expect(FAMILIES.reduce((bytes, family) => bytes + statSync(samplesPath(family)).size, 0)).toBeLessThan(8e6);
});

describe.each(Object.entries(PLAYERS))('%s', (_, instrumentId) => {
  test('every pitch of the pad is within 5 cents, at its start and round the loop', async () => {
    const samples = await loadSamples(instrumentId);
    for (let midi = 21; midi <= 108; midi++) {
      const sound = render(noteOf(midi, 100), samples);
      for (const from of [0.02, 1.5])
        expect(Math.abs(centsOff(between(sound, from, from + 0.3), RATE, midi)), `${midi}`).toBeLessThan(5);
    }
  });

  test('a 12 s note speaks at once, keeps its level, and has no click where it loops', async () => {
    const samples = await loadSamples(instrumentId);
    for (const midi of [28, 37, 45, 60, 69, 84, 92, 100]) {
      const sound = render(noteOf(midi, 20), samples);
      const levels = Array.from({ length: 43 }, (__, step) =>
        rms(between(sound, 1 + step / 4, 1.25 + step / 4)),
      );
      expect(Math.max(...levels) / Math.min(...levels), `${midi}`).toBeLessThan(1.12);
      expect(rms(between(sound, 11.8, 11.95))).toBeGreaterThan(1000);
      expect(rms(between(sound, 0.01, 0.06))).toBeGreaterThan(0.7 * levels[0]);
      expect(Math.round(pitchOf(between(sound, 11, 11.2), RATE))).toBe(midi);
      // The first stretch is the recording itself, which has not yet looped.
      const unlooped = sharpestBend(between(sound, 0.6, 1.15));
      expect(sharpestBend(between(sound, 1.15, 11.9)), `${midi}`).toBeLessThan(1.3 * unlooped + 4);
    }
  });

  test('the loudest note and the strongest click together do not overflow', async () => {
    const samples = await loadSamples(instrumentId);
    const loudest = Math.max(
      ...Object.values(samples).map((sound) => sound.reduce((a, b) => Math.max(a, Math.abs(b)))),
    );
    const click = notesHeard([...render(scoreOf('R'), samples, { click: true })], RATE)[0].peak;
    expect(loudest + click).toBeLessThan(2 ** 15);
  });
});

describe('in the rendered sound, clicks fall on the beats', () => {
  /** Each click as its time and its strength: ! for a bar's, : for a group's and . for a beat's. */
  async function clicksIn(score, options = {}) {
    const samples = await loadSamples('flute');
    const heard = notesHeard([...render(score, silent(samples), { click: true, ...options })], RATE);
    return heard
      .map(({ onset, peak }) => onset.toFixed(2) + (peak > 9500 ? '!' : peak > 7500 ? ':' : '.'))
      .join(' ');
  }
  const silent = (samples) =>
    Object.fromEntries(Object.entries(samples).map(([pitch, sound]) => [pitch, sound.map(() => 0)]));
  const dotted = (perMinute) => ({ beat: { base: 'quarter', dots: 1 }, perMinute });

  test('of 6/8, through rests and an empty measure', async () => {
    const marks = { 1: { meter: { num: 6, den: 8 }, tempo: dotted(60) } };
    expect(await clicksIn(scoreOf('C5:4. r:4. | | R', { marks }))).toBe(
      '0.00! 1.00. 2.00! 3.00. 4.00! 5.00.',
    );
  });

  test('of a pickup, which is counted in', async () => {
    const score = scoreOf('C5:8 C5:4 | C5:1', { marks: { 1: { actualTicks: 720 } } });
    expect(await clicksIn(score)).toBe('0.25. 0.75! 1.25. 1.75: 2.25.');
    expect(await clicksIn(score, { countIn: true })).toBe(
      '0.00! 0.50. 1.00: 1.50. 2.00! 2.50. 3.00: 3.50. 4.00! 4.50. 5.00: 5.50.',
    );
  });

  test('of a D.S. that goes back to another meter and tempo, at half speed', async () => {
    const marks = {
      1: { meter: { num: 2, den: 4 } },
      2: { signs: [{ kind: 'segno' }, { kind: 'fine' }] },
      3: { meter: { num: 3, den: 4 }, tempo: tempo(240), signs: [{ kind: 'ds' }] },
    };
    expect(await clicksIn(scoreOf('C5:2 | D5:2 | E5:2.', { marks }), { speed: 0.5 })).toBe(
      '0.00! 1.00. 2.00! 3.00. 4.00! 4.50. 5.00. 5.50! 6.50.',
    );
  });
});
