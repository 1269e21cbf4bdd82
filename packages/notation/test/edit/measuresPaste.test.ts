import { describe, expect, test } from 'vitest';
import { copyMeasures, enterMeasureRests, pasteMeasures, repeatPreviousMeasure } from '../../src/edit';
import { caret, editing, eventsOf, markOf, meter, shown } from '../support/editing';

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
