import { describe, expect, test } from 'vitest';
import {
  arrivalAt,
  cursorAfterTap,
  resizeMultiRest,
  selectRestMeasure,
  steppedCaret,
  steppedCursor,
} from '../../src/edit';
import { caret, editing, eventOf, markOf, select, settingOf, shown, type } from '../support/editing';

const resized = (text, count, options?, at = 1) =>
  resizeMultiRest(select(editing(text, options), at, 0), count);

describe('changing the count of a long rest', () => {
  test('moves the music after it, from whichever of its measures is selected', () => {
    expect(shown(resized('C4:1 | R | R | D4:1 |', 4))).toBe('C4:1 | R | R | R | R | D4:1 |');
    expect(shown(resized('C4:1 | R | R | R | R | D4:1', 2, {}, 4))).toBe('C4:1 | R | R | D4:1');
    expect(resized('C4:1 | R | R | R | R | D4:1', 2, {}, 4).cursor).toEqual({
      measure: 1,
      item: 0,
      selected: true,
    });
  });

  test.each([1, 2, 5])('to %i keeps what opens it and what closes it', (count) => {
    const words = { kind: 'words', text: 'muta in A', placement: 'above' };
    const state = resized('C4:1 | R | R | R | D4:1', count, {
      marks: {
        2: { rehearsalMark: 'A', repeatStart: true, signs: [{ kind: 'segno' }], key: { fifths: 2 } },
        4: { repeatEnd: 2, signs: [{ kind: 'fine' }] },
        5: { rehearsalMark: 'B' },
      },
      events: { 2: { marks: [words] } },
    });
    const placesOf = (name) => markOf(state, name).flatMap((mark, index) => (mark ? index : []));
    expect(placesOf('rehearsalMark')).toEqual([1, count + 1]);
    expect([placesOf('repeatStart'), placesOf('repeatEnd')]).toEqual([[1], [count]]);
    expect(
      markOf(state, 'signs').flatMap((signs = [], index) => signs.map(({ kind }) => `${kind} ${index}`)),
    ).toEqual(['segno 1', `fine ${count}`]);
    expect(settingOf(state, 'key').map(({ fifths }) => fifths)).toEqual([0, ...Array(count + 1).fill(2)]);
    expect(eventOf(state, 1, 0).marks).toEqual([words]);
  });

  test('keeps its bracket over all of an ending', () => {
    const marks = { 2: { ending: [1] }, 3: { ending: [1], repeatEnd: 2 }, 4: { ending: [2] } };
    expect(markOf(resized('C4:1 | R | R | D4:1', 3, { marks }), 'ending')).toEqual([
      undefined,
      [1],
      [1],
      [1],
      [2],
    ]);
  });

  test('leaves a rehearsal mark that was set ahead of the music at its measure', () => {
    for (const count of [2, 4]) {
      const state = resized('C4:1 | R | R | R | | |', count, { marks: { 7: { rehearsalMark: 'A' } } });
      expect(state.score.measures.filter(({ items }) => items.length > 0)).toHaveLength(count + 1);
      expect(markOf(state, 'rehearsalMark').indexOf('A')).toBe(6);
    }
  });

  test('can end the piece, and changes nothing for the same count', () => {
    expect(shown(resized('C4:1 | R | R', 3))).toBe('C4:1 | R | R | R');
    const state = select(editing('R | R'), 0, 0);
    expect(shown(resizeMultiRest(state, 1))).toBe('R');
    expect(resizeMultiRest(state, 2).score).toBe(state.score);
  });
});

describe('writing into a long rest', () => {
  test.each(['R', 'r:1'])('of %s puts an upbeat in its last measure and moves nothing', (rest) => {
    const state = selectRestMeasure(editing(`${rest} | ${rest} | ${rest} | C5:1`), 2);
    expect(shown(type(state, 'r:2 r:4 G4:4'))).toBe(`${rest} | ${rest} | r:2 r:4 G4:4 | C5:1`);
  });

  test('after a jump to a measure inside it writes there', () => {
    const { score } = editing('R | R | R | C5:1');
    expect(shown(type({ score, cursor: arrivalAt(score, 1) }, 'G4:1'))).toBe('R | G4:1 | R | C5:1');
  });
});

describe('the cursor over a long rest', () => {
  const state = editing('C4:1 | r:1 | R | R | D4:1');

  test('stops on it once in either direction', () => {
    const from = (measure, direction) => steppedCursor(select(state, measure, 0), direction).measure;
    expect([from(0, 1), from(1, 1), from(2, 1), from(4, -1), from(1, -1)]).toEqual([1, 4, 4, 1, 0]);
    expect(steppedCaret(caret(state, 1), 1)).toEqual({ measure: 4, item: 0, selected: false });
  });

  test('goes after all of it on a second tap', () => {
    const tapped = { measure: 1, item: 0, selected: true };
    expect(cursorAfterTap(state, tapped)).toEqual(tapped);
    const cursor = cursorAfterTap(select(state, 1, 0), tapped);
    expect(shown(type({ ...state, cursor }, 'G4:1'))).toBe('C4:1 | r:1 | R | R | G4:1 | D4:1');
  });
});
