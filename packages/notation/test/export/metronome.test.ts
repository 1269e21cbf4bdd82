import fc from 'fast-check';
import { expect, test } from 'vitest';
import { writeMidi } from '../../src/formats/midi';
import { writeMusicXml } from '../../src/formats/musicxml';
import { writeMusil } from '../../src/formats/musil';
import { EXPLICIT_FORMS, roadMap } from '../perform/roadMap';
import { anyScore } from '../support/arbitraries';
import { anySigns } from '../support/arbitraryMarks';
import { scoreOf, tempo } from '../support/shorthand';
import { barsInMidi, barsInMusicXml, barsInMusil } from './readers/metronome';
import { GOOD_FILES, openFile } from './support';

function isIrregular({ meter, quarters }) {
  const [num, den] = meter.split('/');
  return quarters !== (4 * num) / den;
}

/** Checks that the three formats agree, and gives what they say. */
function agreedBars(score) {
  const native = barsInMusil(writeMusil(score));
  const expected = native.map((bar) => ({
    ...bar,
    seconds: expect.closeTo(bar.seconds, 3),
    tempo: expect.closeTo(bar.tempo, 1),
  }));
  expect(barsInMusicXml(writeMusicXml(score))).toEqual(expected);
  expect(barsInMidi(writeMidi(score))).toEqual(
    expected.map((bar) => (isIrregular(bar) ? { ...bar, meter: expect.any(String) } : bar)),
  );
  return native;
}

test('a metronome follows the clarinet étude through its pickup, 6/8 and D.S. al Coda', () => {
  const bars = agreedBars(openFile('good-clarinet-etude'));
  expect(bars.map(({ seconds, meter, tempo, mark }) => [seconds.toFixed(3), meter, tempo, mark])).toEqual([
    ['0.000', '4/4', 90, undefined],
    ['0.667', '4/4', 90, 'A'],
    ['3.333', '4/4', 90, undefined],
    ['6.000', '6/8', 120, 'サビ'],
    ['7.500', '4/4', 90, 'A'],
    ['10.167', '4/4', 90, undefined],
    ['12.833', '3/4', 120, undefined],
    ['14.333', '3/4', 120, undefined],
  ]);
});

test.each(GOOD_FILES)('all three formats give a metronome the same bars for %s', (name) => {
  expect(agreedBars(openFile(name))).not.toHaveLength(0);
});

test.each(EXPLICIT_FORMS)('a metronome follows %s', (_, marks, order) => {
  expect(
    agreedBars(roadMap(marks))
      .map(({ mark }) => mark)
      .join(' '),
  ).toBe(order);
});

test('a metronome gets quarters a minute from a tempo in any beat, printed or not', () => {
  const marks = {
    1: { tempo: tempo(55, '4.'), tempoHeading: 'Largo' },
    2: { tempo: { ...tempo(108, '2.'), unprinted: true } },
    3: { tempoHeading: 'Trio' },
  };
  expect(agreedBars(scoreOf('||', { marks })).map((bar) => bar.tempo)).toEqual([82.5, 324, 324]);
});

test('all three formats give a metronome the same bars for any score', () => {
  fc.assert(fc.property(anyScore, (score) => void agreedBars(score)));
});

test('the formats agree however densely the repeats, endings and jumps stand', () => {
  const often = (...values) => fc.constantFrom(undefined, undefined, ...values);
  const anyMarks = fc.record({
    signs: fc.option(anySigns, { nil: undefined, freq: 3 }),
    repeatStart: often(undefined, true),
    repeatEnd: often(undefined, undefined, 2, 3),
    ending: often(undefined, undefined, [1], [2], [1, 2], [3]),
  });
  fc.assert(
    fc.property(fc.array(anyMarks, { minLength: 2, maxLength: 10 }), (list) => {
      const marks = list.map((own, index) => [index + 1, { ...own, rehearsalMark: `${index + 1}` }]);
      agreedBars(scoreOf('|'.repeat(list.length - 1), { marks: Object.fromEntries(marks) }));
    }),
    { numRuns: 5 * fc.readConfigureGlobal().numRuns },
  );
});
