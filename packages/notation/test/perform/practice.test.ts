import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { renditionFrom } from '../../src/perform';
import { anyScore } from '../support/arbitraries';
import { scoreOf, tempo } from '../support/shorthand';

const TOP = { measure: 0, item: 0 };
const at = (measure, item, member?) => ({ measure, item, member });
const take = (iterator, count) => Array.from({ length: count }, () => iterator.next().value);
const round = (seconds) => +seconds.toFixed(3);
const notes = (tones) =>
  tones.map(({ midi, start, end }) => `${midi}@${round(start.seconds)}-${round(end.seconds)}`).join(' ');
const accents = (clicks) =>
  [...clicks].map(({ accent }) => ({ bar: '!', group: ':', beat: '.' })[accent]).join('');

describe('the click', () => {
  test.each([
    [2, 4, '!.'],
    [3, 4, '!..'],
    [4, 4, '!.:.'],
    [2, 2, '!.'],
    [3, 8, '!..'],
    [5, 8, '!..:.'],
    [7, 8, '!.:.:..'],
    [9, 8, '!..'],
    [12, 8, '!.:.'],
  ])('in %i/%i is %s', (num, den, pattern) => {
    const { measures } = scoreOf('R', { marks: { 1: { meter: { num, den } } } });
    expect(accents(renditionFrom(measures, TOP, { click: true }).clicks)).toBe(pattern);
  });

  test('gives the eighths of 6/8 when the tempo counts them', () => {
    const marks = {
      1: { meter: { num: 6, den: 8 }, tempo: { beat: { base: 'eighth', dots: 0 }, perMinute: 96 } },
    };
    expect(accents(renditionFrom(scoreOf('R', { marks }).measures, TOP, { click: true }).clicks)).toBe(
      '!..:..',
    );
  });

  test('keeps to the bar from a cursor between two beats', () => {
    const { clicks } = renditionFrom(scoreOf('C4:4. D4:8 E4:2').measures, at(0, 1), { click: true });
    expect([...clicks].map(({ seconds }) => seconds)).toEqual([0.25, 0.75]);
  });

  test('is off unless asked for, and a count-in stops when the music starts', () => {
    const { measures } = scoreOf('C4:4 D4:4 E4:2');
    expect(accents(renditionFrom(measures, TOP).clicks)).toBe('');
    const { clicks, tones, positionAt } = renditionFrom(measures, at(0, 1), { countIn: true });
    expect([accents(clicks), notes([...tones]), positionAt(0)]).toEqual([
      '!.:.!',
      '62@2.5-3 64@3-4',
      at(0, 1),
    ]);
  });
});

describe('a loop', () => {
  const { measures } = scoreOf('C4:2 D4:2~ | D4:4 (3:4 E4 F4 G4) A4:2~ | A4:1 | R |', {
    marks: { 2: { repeatEnd: 2 } },
  });
  const looping = (from, to, options = {}) =>
    renditionFrom(measures, TOP, { loop: { from, to }, ...options });

  test('over a measure cuts the ties at both its ends, and ignores its repeat sign', () => {
    const { tones, seconds } = looping(at(1, 0), at(1, Infinity));
    expect([notes(take(tones, 6)), seconds]).toEqual([
      '62@0-0.5 64@0.5-0.667 65@0.667-0.833 67@0.833-1 69@1-2 62@2-2.5',
      Infinity,
    ]);
  });

  test('runs from note to note, into a tuplet, and its place goes round with it', () => {
    const { tones, positionAt } = looping(at(0, 1), at(1, 1, 0), { speed: 0.5 });
    expect(notes(take(tones, 3))).toBe('62@0-3 64@3-3.333 62@3.333-6.333');
    expect([0, 2.1, 3.1, 3.4].map(positionAt)).toEqual([at(0, 1), at(1, 0), at(1, 1, 0), at(0, 1)]);
  });

  test('is counted in once', () => {
    const { clicks, tones } = looping(at(2, 0), at(2, 0), { countIn: true });
    expect([accents(clicks), notes(take(tones, 2))]).toEqual(['!.:.', '69@2-4 69@4-6']);
  });

  test('over rests has only its click to play', () => {
    expect(looping(at(3, 0), at(4, Infinity))).toBeUndefined();
    const { clicks, tones } = looping(at(3, 0), at(4, Infinity), { click: true });
    expect([take(clicks, 9).at(-1), [...tones]]).toEqual([{ seconds: 4, accent: 'bar' }, []]);
  });

  test('keeps the dynamic that was set before it', () => {
    const quiet = scoreOf('C4:1 | D4:1', { events: { 1: { marks: [{ kind: 'dynamic', text: 'pp' }] } } });
    const { tones } = renditionFrom(quiet.measures, TOP, { loop: { from: at(1, 0), to: at(1, 0) } });
    expect(take(tones, 2).map(({ velocity }) => velocity)).toEqual([33, 33]);
  });
});

test('speed moves every time in proportion, across a tempo change, and no pitch', () => {
  const { measures } = scoreOf('C4:1 | D4:1', { marks: { 2: { tempo: tempo(60) } } });
  const { tones, seconds } = renditionFrom(measures, TOP, { speed: 0.8 });
  expect([notes([...tones]), seconds]).toEqual(['60@0-2.5 62@2.5-7.5', 7.5]);
});

test('a loop over any measures of any score keeps its notes and clicks in order', () => {
  fc.assert(
    fc.property(anyScore, fc.nat(), fc.nat(3), fc.nat(3), ({ measures }, seed, item, more) => {
      const first = seed % measures.length;
      const loop = { from: at(first, item), to: at(first + more, Infinity) };
      const rendition = renditionFrom(measures, TOP, { loop, click: true, countIn: true, speed: 1.5 });
      const tones = take(rendition.tones, 40).filter(Boolean);
      const edges = tones.flatMap(({ start, end }) => [start.seconds, end.seconds]);
      const beats = take(rendition.clicks, 40).flatMap((click) => click?.seconds ?? []);
      for (const times of [edges, beats])
        expect(times.filter((time, i) => time < times[i - 1] - 1e-6)).toEqual([]);
      expect(rendition.positionAt(100).measure).toBeGreaterThanOrEqual(first);
    }),
  );
});
