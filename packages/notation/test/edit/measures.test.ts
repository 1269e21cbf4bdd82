import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  copyMeasures,
  deleteMeasures,
  enterMeasureRests,
  insertMeasures,
  marksDroppedWith,
  pasteMeasures,
  repeatPreviousMeasure,
} from '../../src/edit';
import { NAVIGATION_MARKS, statesSetting } from '../../src/model';
import { anyScore } from '../support/arbitraries';
import { caret, editing, eventsOf, markOf, meter, settingOf, shown } from '../support/editing';

const EIGHT = '| | | | | | |';
const changesAt = (state, name) =>
  state.score.measures.flatMap((measure, index, all) =>
    statesSetting(name, measure, all[index - 1]) ? [index + 1] : [],
  );
const CHANGES = { meter: meter(3, 4), key: { fifths: 2 }, tempoBpm: 90, clef: 'bass' };

describe('inserting', () => {
  test('acceptance check 8: 2 measures before measure 3 move the clef change from 6 to 8', () => {
    const state = insertMeasures(caret(editing(EIGHT, { marks: { 6: { clef: 'bass' } } }), 2), 'before', 2);
    expect(changesAt(state, 'clef')).toEqual([1, 8]);
    expect(state.cursor).toEqual({ measure: 2, item: 0, selected: false });
  });

  test.each(NAVIGATION_MARKS)('%s moves with its measure, and back on deletion', (navigation) => {
    const inserted = insertMeasures(caret(editing(EIGHT, { marks: { 6: { navigation } } }), 1), 'after', 2);
    expect(markOf(inserted, 'navigation').indexOf(navigation)).toBe(7);
    expect(markOf(deleteMeasures(caret(inserted, 0), 3), 'navigation').indexOf(navigation)).toBe(4);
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

  test('the warning names the marks that would be dropped', () => {
    const marks = {
      2: { rehearsalMark: 'A', repeatStart: true },
      3: { navigation: 'ds', repeatEnd: 2, ending: [1] },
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

describe('on random scores', () => {
  const without = (fields) => (measures) =>
    JSON.parse(JSON.stringify(measures, (key, held) => (fields.includes(key) ? undefined : held)));
  const untied = without(['tie']);
  const unlinked = without(['tie', 'slurStart', 'slurStop']);
  const anyCase = [anyScore, fc.nat(), fc.integer({ min: 1, max: 5 })];

  test('inserting leaves every measure whole, and deleting the same ones changes nothing but a cut tie', () => {
    fc.assert(
      fc.property(...anyCase, (score, place, count) => {
        const index = place % score.measures.length;
        const inserted = insertMeasures(caret({ score }, index), 'before', count);
        expect(untied(inserted.score.measures.toSpliced(index, count))).toEqual(untied(score.measures));
        const restored = deleteMeasures(inserted, count).score.measures;
        expect(restored.toSpliced(index - 1, 1)).toEqual(score.measures.toSpliced(index - 1, 1));
        expect(untied(restored)).toEqual(untied(score.measures));
      }),
    );
  });

  test('deleting leaves every surviving measure its notes, marks and settings', () => {
    fc.assert(
      fc.property(...anyCase, (score, place, count) => {
        const index = place % score.measures.length;
        const surviving = score.measures.toSpliced(index, count);
        fc.pre(surviving.length > 0);
        expect(unlinked(deleteMeasures(caret({ score }, index), count).score.measures)).toEqual(
          unlinked(surviving),
        );
      }),
    );
  });
});

describe('whole measures', () => {
  test('measures of rest fill empty measures, and are appended as needed', () => {
    const state = enterMeasureRests(editing('C4:1 | |'), 3);
    expect([shown(state), state.cursor.measure]).toEqual(['C4:1 | R | R | R', 4]);
  });

  test('measures of rest overwrite nothing', () => {
    expect(shown(enterMeasureRests(caret(editing('C4:1 | | D4:1'), 1), 2))).toBe('C4:1 | R | R | D4:1');
  });

  test('measures of rest go after a measure rest that the caret stands behind', () => {
    const state = enterMeasureRests(
      caret(editing('R | |', { marks: { 1: { rehearsalMark: 'A' } } }), 0, 1),
      2,
    );
    expect([shown(state), markOf(state, 'rehearsalMark')[0]]).toEqual(['R | R | R', 'A']);
  });

  test('pasting fills free measures and inserts the remainder, with new ids and no loose tie', () => {
    const state = editing('(3:1 C4 D4 E4) | F4:1~ | F4:1 | | G4:1');
    const pasted = pasteMeasures(caret(state, 3), copyMeasures(state.score, 0, 2));
    expect(shown(pasted)).toBe('(3:1 C4 D4 E4) | F4:1~ | F4:1 | (3:1 C4 D4 E4) | F4:1 | G4:1');
    const ids = eventsOf(pasted.score).map(({ id }) => id);
    expect(new Set(ids).size).toBe(ids.length);
  });

  test('pasting into another meter is refused, naming the measure', () => {
    const state = editing('C4:1 |', { marks: { 2: { meter: meter(3, 4) } } });
    expect(() => pasteMeasures(state, copyMeasures(state.score, 0, 1))).toThrow('2小節目');
  });

  test('the previous measure is repeated in one action', () => {
    expect(shown(repeatPreviousMeasure(repeatPreviousMeasure(editing('C4:2 D4:2 |'))))).toBe(
      'C4:2 D4:2 | C4:2 D4:2 | C4:2 D4:2',
    );
    expect(() => repeatPreviousMeasure(editing(''))).toThrow('前にありません');
  });
});
