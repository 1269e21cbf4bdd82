import { describe, expect, test } from 'vitest';
import {
  acceptLength,
  canCloseGap,
  closeGap,
  deleteEvent,
  insertMeasures,
  isInMarkedShortMeasure,
  setLength,
  settle,
} from '../../src/edit';
import { caret, editing, eventOf, markOf, select, shown, type } from '../support/editing';
import { scoreOf, textOf, value } from '../support/shorthand';

const resize = (state, measure, item, length) => setLength(select(state, measure, item), value(length));
const FOUR = 'C4:4 D4:4 E4:4 F4:4';

describe('acceptance check 7', () => {
  test('C made a half moves F whole into the next measure', () => {
    expect(shown(resize(editing(FOUR), 0, 0, '2'))).toBe('C4:2 D4:4 E4:4 | F4:4');
  });

  test('C made a dotted quarter cuts F into two tied 8ths', () => {
    expect(shown(resize(editing(FOUR), 0, 0, '4.'))).toBe('C4:4. D4:4 E4:4 F4:8+ | F4:8');
  });
});

describe('a push', () => {
  test('goes on until a measure has room, and says how far when that is beyond the next', () => {
    const pushed = resize(editing(`${FOUR} | G4:2 r:2 | A4:4 | B4:1`), 0, 0, '2');
    expect(shown(pushed)).toBe('C4:2 D4:4 E4:4 | F4:4 G4:2 r:4+ | r:4 A4:4 | B4:1');
    expect(pushed.notice).toBe('3小節目まで音符が動きました。');
    expect(resize(editing(FOUR), 0, 0, '2').notice).toBeUndefined();
  });

  test('joins pieces that meet in one measure', () => {
    expect(shown(type(caret(editing('C4:2. D4:4+ | D4:4'), 0), 'E4'))).toBe('E4:4 C4:2. | D4:2');
  });

  test('♩ ♩ turned into ♩. ♪ leaves all later measures as they were', () => {
    const state = editing(`${FOUR} | G4:2. A4:4+ | A4:8 (3:4 C5 D5 E5) r:8 B4:2 | C5:1 | R | D5:1`);
    const repaired = resize(resize(state, 0, 0, '4.'), 0, 1, '8');
    expect(shown(repaired)).toBe(shown(state).replace('C4:4 D4:4', 'C4:4. D4:8'));
    expect(repaired.score.measures.slice(3)).toEqual(state.score.measures.slice(3));
  });

  test('a measure that it appended goes again when it empties', () => {
    expect(shown(resize(resize(editing(FOUR), 0, 0, '2'), 0, 0, '4'))).toBe(FOUR);
  });

  test('keeps the attack marks on the first piece and the release marks on the last', () => {
    const state = editing('C4:2 D4:2');
    const marks = {
      dynamic: 'f',
      articulations: ['accent'],
      fermata: true,
      extras: { attributes: ' x="1"', after: '<b/>' },
    };
    Object.assign(eventOf(state, 0, 1), marks);
    const pushed = resize(state, 0, 0, '2.');
    expect(eventOf(pushed, 0, 1)).toMatchObject({ dynamic: 'f', extras: marks.extras });
    expect(eventOf(pushed, 1, 0)).toMatchObject({ fermata: true });
    expect(eventOf(pushed, 1, 0).dynamic).toBeUndefined();
    expect(resize(pushed, 0, 0, '2').score).toEqual(state.score);
  });

  test('shares every measure that it does not reach', () => {
    const state = editing(`${FOUR} | C4:4 | ${FOUR} | ${FOUR}`);
    const { measures } = resize(state, 0, 0, '2').score;
    expect(measures.map((measure, index) => measure === state.score.measures[index])).toEqual([
      false,
      false,
      true,
      true,
    ]);
  });
});

describe('homes', () => {
  test('deleting a note leaves just its measure short', () => {
    expect(shown(deleteEvent(select(editing(`${FOUR} | ${FOUR}`), 0, 1)))).toBe(`C4:4 E4:4 F4:4 | ${FOUR}`);
  });

  test('only what was pushed comes back, however much room opens', () => {
    const pushed = resize(editing(`${FOUR} | G4:1`), 0, 0, '2');
    expect(shown(deleteEvent(select(pushed, 0, 0)))).toBe('D4:4 E4:4 F4:4 | G4:1');
  });

  test('each piece of a note entered across a barline has its own', () => {
    const pushed = type(caret(type(editing('C4:2. |'), 'D4:2'), 0), 'E4');
    expect(shown(deleteEvent(select(pushed, 0, 1)))).toBe('E4:4 D4:4+ | D4:4');
  });

  test('a measure edit makes the present places the homes', () => {
    const inserted = insertMeasures(caret(resize(editing(FOUR), 0, 0, '2'), 1), 'after', 1);
    expect(shown(resize(inserted, 0, 0, '4'))).toBe('C4:4 D4:4 E4:4 | F4:4 |');
  });
});

describe('a short measure', () => {
  const state = caret(editing('C4:2. | D4:2 E4:2 | F4:2 | G4:1 | | A4:4'), 0);

  test('is marked only when music comes after it', () => {
    expect([0, 1, 2, 4, 5].map((measure) => isInMarkedShortMeasure(caret(state, measure)))).toEqual([
      true,
      false,
      true,
      false,
      false,
    ]);
  });

  test('closing up pulls music as far as the next short measure', () => {
    expect(shown(closeGap(state))).toBe('C4:2. D4:4+ | D4:4 E4:2 F4:4+ | F4:4 | G4:1 | | A4:4');
  });

  test('closing up stops at an empty measure, and the new places are homes', () => {
    const closed = closeGap(caret(state, 2));
    expect(shown(closed)).toBe('C4:2. | D4:2 E4:2 | F4:2 G4:2+ | G4:2 | | A4:4');
    expect(canCloseGap(caret(closed, 3))).toBe(false);
    expect(shown(deleteEvent(select(closed, 2, 0)))).toContain('| G4:2+ | G4:2 |');
  });

  test('closing up never parts a tied note', () => {
    expect(shown(closeGap(caret(editing('C4:2 | D4:4+ | D4:4 E4:2.'), 0)))).toBe('C4:2 D4:2 | E4:2. |');
  });

  test('closing up is not offered when the next group is longer than the gap', () => {
    const offered = (first) => canCloseGap(caret(editing(`${first} | (3:2 C4 D4 E4)`), 0));
    expect([offered('C4:2'), offered('C4:2.')]).toEqual([true, false]);
  });

  test('accepting its length makes it irregular', () => {
    expect(markOf(acceptLength(state), 'actualTicks')[0]).toBe(1440);
  });
});

test('settling a file re-flows overfull measures and drops ties that lead nowhere', () => {
  expect(textOf(settle(scoreOf('C4:2. D4:2~ | E4:1~')))).toBe('C4:2. D4:4+ | D4:4 E4:2.+ | E4:4');
});
