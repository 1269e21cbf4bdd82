import { describe, expect, test } from 'vitest';
import {
  changeInstrument,
  createScore,
  deleteMeasures,
  insertMeasures,
  marksDroppedWith,
} from '../../../src/edit';
import { measureNumber, measureNumbers, SIGN_EDGES, spannersOf } from '../../../src/model';
import { caret, editing, markOf, meter, settingOf, shown } from '../../support/editing';
import { start, stop, tempo } from '../../support/shorthand';
import { changesAt } from './support';

const EIGHT = '| | | | | | |';
const CHANGES = { meter: meter(3, 4), key: { fifths: 2 }, tempo: tempo(90), clef: 'bass' };

describe('inserting', () => {
  test('acceptance check 8: 2 measures before measure 3 move the clef change from 6 to 8', () => {
    const state = insertMeasures(caret(editing(EIGHT, { marks: { 6: { clef: 'bass' } } }), 2), 'before', 2);
    expect(changesAt(state, 'clef')).toEqual([1, 8]);
    expect(state.cursor).toEqual({ measure: 2, item: 0, selected: false });
  });

  test.each(Object.keys(SIGN_EDGES))('%s moves with its measure, and back on deletion', (kind) => {
    const signs = [{ kind }];
    const inserted = insertMeasures(caret(editing(EIGHT, { marks: { 6: { signs } } }), 1), 'after', 2);
    expect(markOf(inserted, 'signs').indexOf(signs)).toBe(7);
    expect(markOf(deleteMeasures(caret(inserted, 0), 3), 'signs').indexOf(signs)).toBe(4);
  });

  test.each(Object.keys(CHANGES))('before measure 1, the new measures take over its %s', (name) => {
    const state = insertMeasures(caret(editing('D3:2.', { marks: { 1: CHANGES } }), 0), 'before', 2);
    expect([settingOf(state, name)[0], changesAt(state, name)]).toEqual([CHANGES[name], [1]]);
  });

  test('before a change, the new measures continue the measure before them', () => {
    const state = insertMeasures(caret(editing('|', { marks: { 2: CHANGES } }), 1), 'before', 1);
    expect(settingOf(state, 'clef')).toEqual(['treble', 'treble', 'bass']);
  });

  test('inside an ending, the new measures belong to it', () => {
    const marks = { 2: { ending: [1] }, 3: { ending: [1], repeatEnd: 2 }, 4: { ending: [2] } };
    const endings = (measure) =>
      markOf(insertMeasures(caret(editing('| | |', { marks }), measure), 'before', 1), 'ending').join('/');
    expect([1, 2, 3].map(endings)).toEqual(['//1/1/2', '/1/1/1/2', '/1/1/2/2']);
  });

  test('a tie across the insertion is cut, with a notice', () => {
    const state = insertMeasures(caret(editing('C4:1~ | C4:1'), 0), 'after', 1);
    expect([shown(state), state.notice]).toEqual(['C4:1 | | C4:1', expect.stringContaining('タイ')]);
  });
});

describe('deleting', () => {
  test.each(Object.keys(CHANGES))('a %s change passes to the next surviving measure', (name) => {
    const state = editing(EIGHT, { marks: { 3: CHANGES } });
    for (const [measure, changedAt] of [
      [2, 3],
      [1, 2],
    ]) {
      const deleted = deleteMeasures(caret(state, measure), 1);
      expect([changesAt(deleted, name), settingOf(deleted, name).at(-1)]).toEqual([
        [1, changedAt],
        CHANGES[name],
      ]);
    }
  });

  test('a change that equals the measure before passes on too, but not one that is taken back', () => {
    const restated = editing(EIGHT, { marks: { 3: { clef: 'treble' } } });
    expect(changesAt(deleteMeasures(caret(restated, 2), 1), 'clef')).toEqual([1, 3]);
    const passing = editing(EIGHT, { marks: { 3: { clef: 'bass' }, 4: { clef: 'treble' } } });
    expect(changesAt(deleteMeasures(caret(passing, 2), 2), 'clef')).toEqual([1]);
  });

  test('a clef inside a deleted measure holds for the music after it', () => {
    const events = { 3: { marks: [{ kind: 'clef', clef: 'bass' }] } };
    const state = deleteMeasures(caret(editing('C4:1 | C4:2 C3:2 | C3:1', { events }), 1), 1);
    expect([settingOf(state, 'clef'), changesAt(state, 'clef')]).toEqual([
      ['treble', 'bass'],
      [1, 2],
    ]);
  });

  test("another instrument's clefs stay with their music", () => {
    const marks = { 1: { clef: 'bass' }, 3: { clef: 'tenor' } };
    const sax = changeInstrument(editing('| | |', { instrumentId: 'bassoon', marks }), 'alto-sax');
    const edited = insertMeasures(caret(deleteMeasures(caret(sax, 2), 1), 0), 'before', 1);
    expect(settingOf(changeInstrument(edited, 'bassoon'), 'clef')).toEqual(['bass', 'bass', 'bass', 'tenor']);
  });

  test('a heading and a printed number pass on, and a heading that cannot is named in the warning', () => {
    const marks = { 1: { tempoHeading: 'Lento', number: 91 }, 3: { tempo: tempo(140) } };
    const state = caret(editing('| |', { marks }), 0);
    expect(deleteMeasures(state, 1).score.measures[0]).toMatchObject(marks[1]);
    expect(marksDroppedWith(state.score, 0, 1)).toEqual([]);
    expect(marksDroppedWith(state.score, 0, 2)).toEqual(['91小節目の速度標語「Lento」']);
  });

  test('a hairpin that ends in a deleted measure ends before it', () => {
    const events = { 1: { spannerEnds: [start('crescendo')] }, 3: { spannerEnds: [stop('crescendo')] } };
    const { score } = deleteMeasures(caret(editing('C4:1 | D4:1 | E4:1 | F4:1', { events }), 2), 1);
    expect(spannersOf(score.measures).map(({ stop: end }) => end.at.measure)).toEqual([1]);
  });

  test('the warning names the marks that would be dropped', () => {
    const marks = {
      2: { rehearsalMark: 'A', repeatStart: true },
      3: { signs: [{ kind: 'ds' }], repeatEnd: 2, ending: [1] },
      4: { rehearsalMark: 'B' },
    };
    expect(marksDroppedWith(editing(EIGHT, { marks }).score, 1, 2)).toEqual([
      '2小節目の練習番号「A」',
      '2小節目のリピート開始',
      '3小節目のD.S.',
      '3小節目のリピート終了',
      '3小節目の1番カッコ',
    ]);
  });

  test('a tie across the deletion is cut, even when the same pitch follows', () => {
    const state = deleteMeasures(caret(editing('C4:1~ | C4:1~ | C4:1'), 1), 1);
    expect([shown(state), state.notice]).toEqual(['C4:1 | C4:1', expect.stringContaining('タイ')]);
  });

  test('the last remaining measure cannot be deleted', () => {
    expect(() => deleteMeasures(caret(editing('C4:1'), 0), 1)).toThrow('1小節は残して');
    expect(() => deleteMeasures(caret(editing('|'), 0), 2)).toThrow('1小節は残して');
  });
});

describe('printed numbers', () => {
  test('count from a given number, and pass over a measure that is not counted', () => {
    const { measures } = editing('| | | |', {
      marks: { 1: { number: 91 }, 3: { uncounted: true }, 5: { number: 1 } },
    }).score;
    expect(measureNumbers(measures)).toEqual([91, 92, 92, 93, 1]);
    expect([0, 2, 3, 5].map((index) => measureNumber(measures, index))).toEqual([91, 92, 93, 2]);
  });

  test("a new score's pickup comes before measure 1", () => {
    const fields = {
      title: '曲',
      instrumentId: 'flute',
      clef: 'treble',
      meter: meter(3, 4),
      writtenFifths: 0,
    };
    const score = createScore({ ...fields, tempo: tempo(90), measureCount: 2, pickupTicks: 480 });
    expect([measureNumbers(score.measures), markOf({ score }, 'actualTicks')]).toEqual([
      [0, 1, 2],
      [480, undefined, undefined],
    ]);
  });
});
