import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { writeMidi } from '../../src/formats/midi';
import { createMixer, pitfallsOf, renditionFrom, SAMPLE_PITCHES } from '../../src/perform';
import { notesOf, readMidi } from '../export/readers/midi';
import { anyScore } from '../support/arbitraries';
import { scoreOf, tempo } from '../support/shorthand';

const TOP = { measure: 0, item: 0 };
const played = (score, cursor) =>
  [...renditionFrom(score.measures, cursor).tones]
    .map(({ midi, start }) => `${midi}@${+start.seconds.toFixed(3)}`)
    .join(' ');

describe('playback starts', () => {
  const score = scoreOf('C4:2 D4:2~ | D4:4 (3:4 E4 F4 G4) | A4:4 | |');
  test.each([
    ['at the cursor', { measure: 0, item: 1 }, '62@0 64@1.5 65@1.667 67@1.833 69@3'],
    ['in the middle of a tie', { measure: 1, item: 0 }, '62@0 64@0.5 65@0.667 67@0.833 69@2'],
    ['inside a tuplet', { measure: 1, item: 1, member: 2 }, '67@0 69@1.167'],
    ["at the next measure, from a short measure's end", { measure: 1, item: 2 }, '69@0'],
  ])('%s', (_, cursor, notes) => expect(played(score, cursor)).toBe(notes));

  test('at the top when no note follows the cursor', () => {
    for (const cursor of [
      { measure: 2, item: 1 },
      { measure: 3, item: 0 },
      { measure: 5, item: 0 },
    ]) {
      expect(played(score, cursor)).toBe(played(score, TOP));
    }
  });

  test('on the first pass of a repeat, which is then taken', () => {
    expect(played(scoreOf('C4:1 | D4:1', { marks: { 2: { repeatEnd: 2 } } }), { measure: 1, item: 0 })).toBe(
      '62@0 60@2 62@4',
    );
  });

  test('in a measure that the marks never reach', () => {
    const marks = { 1: { signs: [{ kind: 'fine' }] }, 2: { signs: [{ kind: 'dc' }] } };
    expect(played(scoreOf('C4:1 | D4:1 | E4:1', { marks }), { measure: 2, item: 0 })).toBe('64@0');
  });

  test('at the dynamic that was set before the cursor', () => {
    const quiet = scoreOf('C4:1 | D4:1', { events: { 1: { marks: [{ kind: 'dynamic', text: 'pp' }] } } });
    expect(renditionFrom(quiet.measures, { measure: 1, item: 0 }).tones.next().value.velocity).toBe(33);
  });

  test('nowhere in a score without notes', () => {
    expect(renditionFrom(scoreOf('R | r:4 |').measures, TOP)).toBeUndefined();
  });
});

test('the position follows notes, rests, tuplet members and empty measures, up to the last measure with a note', () => {
  const { seconds, positionAt } = renditionFrom(
    scoreOf('C4:2 r:4 (3:4 C4 D4 E4) | | C4:4 | |').measures,
    TOP,
  );
  expect([0, 1.2, 1.7, 3, 4.1].map(positionAt)).toEqual([
    TOP,
    { measure: 0, item: 1 },
    { measure: 0, item: 2, member: 1 },
    { measure: 1, item: 0 },
    { measure: 2, item: 0 },
  ]);
  expect(seconds).toBe(6);
});

test('from the top of any score, playback has the notes of its MIDI file', () => {
  fc.assert(
    fc.property(anyScore, (score) => {
      const exported = notesOf(readMidi(writeMidi(score)).tracks[1]);
      fc.pre(exported.length > 0 && !score.measures[0].ending);
      const tones = [...renditionFrom(score.measures, TOP).tones];
      expect(
        tones.map(({ midi, start, end }) => [midi, Math.round(start.tick) + 0, Math.round(end.tick)]),
      ).toEqual(exported);
    }),
  );
});

test('the sound is the same however it is cut into chunks', () => {
  const wave = Int16Array.from({ length: 30_000 }, (_, frame) => 20_000 * Math.sin(frame / 7));
  const samples = Object.fromEntries(SAMPLE_PITCHES.map((pitch) => [pitch, wave]));
  const { measures } = scoreOf('C4:8 r:8 (7:4 C4 D4 E4 F4 G4 A4 B4) C6:2', {
    marks: { 1: { tempo: tempo(283) } },
  });
  const mixer = () => {
    const { tones, clicks } = renditionFrom(measures, TOP, { click: true, speed: 1.5 });
    return createMixer(tones, samples, clicks);
  };
  const whole = Buffer.from(mixer()(20_000).buffer);
  fc.assert(
    fc.property(fc.uniqueArray(fc.integer({ min: 1, max: 19_999 })), (cuts) => {
      const edges = [0, ...cuts.sort((a, b) => a - b), 20_000];
      const mix = mixer();
      const chunks = edges.slice(1).map((edge, index) => Buffer.from(mix(edge - edges[index]).buffer));
      expect(Buffer.concat(chunks).equals(whole)).toBe(true);
    }),
  );
});

test('what would mislead a metronome is found, and a finished score has none', () => {
  const marks = {
    1: { signs: [{ kind: 'ds' }], ending: [1] },
    2: { signs: [{ kind: 'fine' }] },
    3: { signs: [{ kind: 'dc' }] },
  };
  expect(pitfallsOf(scoreOf('C4:4 | | C4:1 | R | |', { marks }).measures)).toEqual([
    { kind: 'short', measures: [0] },
    { kind: 'emptyAtEnd', measures: [4, 5] },
    { kind: 'neverPlayed', measures: [3, 4, 5] },
    { kind: 'jumpWithoutTarget', measures: [0] },
    { kind: 'endingWithoutRepeat', measures: [0] },
  ]);
  expect(pitfallsOf(scoreOf('C4:4 | | R', { marks: { 1: { actualTicks: 480 } } }).measures)).toEqual([]);
});
