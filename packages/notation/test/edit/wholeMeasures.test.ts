import { describe, expect, test } from 'vitest';
import { enterMeasureRests, repeatPreviousMeasure } from '../../src/edit';
import { caret, editing, markOf, meter, shown } from '../support/editing';
import { start, stop } from '../support/shorthand';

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

  test('repeating into another meter is refused, naming the measure', () => {
    const state = editing('C4:1 |', { marks: { 2: { meter: meter(3, 4) } } });
    expect(() => repeatPreviousMeasure(state)).toThrow('2小節目');
  });

  test('repeating a slurred measure reads no more of a long score than of a short one', () => {
    const reads = (length) => {
      const events = {
        [2 * length + 1]: { spannerEnds: [start('slur')] },
        [2 * length + 2]: { spannerEnds: [stop('slur')] },
      };
      const { score } = editing('C4:2 D4:2 |'.repeat(2 * length + 1), { events });
      const seen = new Set();
      const measures = score.measures.map(
        (own, index) => new Proxy(own, { get: (_, name) => (seen.add(index), own[name]) }),
      );
      repeatPreviousMeasure(caret({ score: { ...score, measures } }, length + 1));
      return seen.size;
    };
    expect(reads(1000)).toBe(reads(8));
  });

  test('the previous measure is repeated in one action', () => {
    expect(shown(repeatPreviousMeasure(repeatPreviousMeasure(editing('C4:2 D4:2 |'))))).toBe(
      'C4:2 D4:2 | C4:2 D4:2 | C4:2 D4:2',
    );
    expect(() => repeatPreviousMeasure(editing(''))).toThrow('前にありません');
  });
});
