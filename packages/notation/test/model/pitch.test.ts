import { describe, expect, test } from 'vitest';
import { createScore, enterNote, padPitch, selectedWrittenPitch, startOfMeasure } from '../../src/edit';
import {
  DEFAULT_SETTINGS,
  INSTRUMENTS,
  fewestValues,
  instrumentOf,
  keyAlter,
  keyFromWritten,
  spellingAgrees,
  storableText,
  toConcert,
  toWritten,
  tupletRatio,
  valueTicks,
  writtenFifths,
} from '../../src/model';
import { select } from '../support/editing';
import { pitch, pitchText, value } from '../support/shorthand';

const altoSax = instrumentOf('alto-sax');

describe('transposition', () => {
  test("piccolo's written E♭5 is stored as E♭6", () => {
    expect(pitchText(toConcert(pitch('Eb5'), { fifths: 0 }, instrumentOf('piccolo')))).toBe('Eb6');
  });

  test.each([
    ['clarinet-bb', 2],
    ['alto-sax', 3],
    ['horn-f', 1],
    ['clarinet-a', -3],
    ['tenor-sax', 2],
    ['guitar', 0],
  ])('concert C major on %s shows %i fifths', (id, fifths) =>
    expect(writtenFifths({ fifths: 0 }, instrumentOf(id))).toBe(fifths),
  );

  test('concert F♯ major on alto sax shows 3 flats, and its notes are respelled', () => {
    expect(writtenFifths({ fifths: 6 }, altoSax)).toBe(-3);
    expect(pitchText(toWritten(pitch('F#4'), { fifths: 6 }, altoSax))).toBe('Eb5');
  });

  test('5 flats on alto sax is stored as concert E major, and still shows 5 flats', () => {
    const key = keyFromWritten(-5, altoSax);
    expect(key).toEqual({ fifths: 4, writtenFifths: -5 });
    expect(writtenFifths(key, altoSax)).toBe(-5);
    expect(writtenFifths(key, instrumentOf('flute'))).toBe(4);
  });

  test('a spelling that would need a triple accidental takes its enharmonic', () => {
    const clarinet = instrumentOf('clarinet-bb');
    expect(pitchText(toConcert(pitch('Fbb4'), { fifths: 0 }, clarinet))).toBe('Db4');
    expect(pitchText(toWritten(pitch('E##4'), { fifths: 0 }, clarinet))).toBe('G#4');
  });

  test('for every instrument and key, what is typed is what is shown', () => {
    const wrong = [];
    for (const instrument of INSTRUMENTS) {
      for (let fifths = -7; fifths <= 7; fifths++) {
        const score = createScore({
          title: 'a',
          instrumentId: instrument.id,
          clef: 'treble',
          meter: { num: 4, den: 4 },
          writtenFifths: fifths,
          tempo: DEFAULT_SETTINGS.tempo,
          measureCount: 1,
        });
        const { key } = score.measures[0].settings;
        expect(writtenFifths(key, instrument)).toBe(fifths);
        const state = { score, cursor: startOfMeasure(0) };
        for (let diatonic = 28; diatonic < 35; diatonic++) {
          for (const accidental of [undefined, -2, -1, 0, 1, 2]) {
            const { written, concert } = padPitch(state, { diatonic, accidental });
            const seen = selectedWrittenPitch(select(enterNote(state, concert, value('4')), 0, 0));
            // In the concert key the note is as far from its key as in the written one.
            const degreeAlter = written.alter - keyAlter(fifths, diatonic);
            const mayNeedTriple = Math.abs(degreeAlter) >= 2;
            const right =
              written.alter === (accidental ?? keyAlter(fifths, diatonic)) &&
              spellingAgrees(concert) &&
              concert.midi === written.midi - instrument.transposeSemitones &&
              seen.midi === written.midi &&
              (mayNeedTriple || seen.step === written.step);
            if (!right) wrong.push([instrument.id, fifths, pitchText(written)]);
          }
        }
      }
    }
    expect(wrong).toEqual([]);
  });

  test('an unknown instrument is at concert pitch', () => {
    expect(instrumentOf('kazoo').transposeSemitones).toBe(0);
  });
});

describe('time', () => {
  test('a quarter is 480 ticks, and each dot adds half of the last value', () => {
    expect(['4', '4.', '4..', '1', '128'].map((text) => valueTicks(value(text)))).toEqual([
      480, 720, 840, 1920, 15,
    ]);
  });

  test('any length on the grid is written in values that add up to it', () => {
    for (let ticks = 15; ticks <= 3840; ticks += 15) {
      expect(fewestValues(ticks).reduce((sum, part) => sum + valueTicks(part), 0)).toBe(ticks);
    }
    expect(fewestValues(1200)).toEqual([value('2'), value('8')]);
    expect(fewestValues(1680)).toEqual([value('2..')]);
  });

  test.each([
    [3, '4', 2, 'eighth'],
    [5, '4', 4, '16th'],
    [6, '4', 4, '16th'],
    [7, '4', 4, '16th'],
    [5, '4.', 3, 'eighth'],
    [7, '4.', 6, '16th'],
    [2, '4.', 3, 'eighth'],
    [4, '4.', 3, 'eighth'],
  ])('%i members in a "%s" are drawn in the time of %i %s notes', (count, length, normal, base) => {
    expect(tupletRatio(count, value(length))).toEqual({
      actual: count,
      normal,
      memberValue: { base, dots: 0 },
    });
  });
});

test('characters that XML cannot hold are removed from text', () => {
  expect(storableText('a\u0000b\uFFFE\uD800🎵')).toBe('ab🎵');
});
