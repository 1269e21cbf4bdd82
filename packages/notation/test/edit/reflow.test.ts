import { describe, expect, test } from 'vitest';
import {
  acceptLength,
  canCloseGap,
  closeGap,
  deleteEvent,
  insertMeasures,
  gapNear,
  setLength,
  normalizeScore,
  shortMeasures,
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
    const marks = [{ kind: 'accent' }, { kind: 'fermata' }, { kind: 'dynamic', text: 'f' }];
    const extras = { attributes: ' x="1"', after: '<b/>' };
    const state = editing('C4:2 D4:2', { events: { 2: { marks, extras } } });
    const pushed = resize(state, 0, 0, '2.');
    expect(eventOf(pushed, 0, 1)).toMatchObject({ marks: [marks[0], marks[2]], extras });
    expect(eventOf(pushed, 1, 0).marks).toEqual([marks[1]]);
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

  test('is a gap only when music comes after it, and so is a blank measure', () => {
    expect(shortMeasures(state.score)).toEqual([0, 2, 4]);
    expect(shortMeasures(scoreOf('C4:1 | | | D4:1 | |'))).toEqual([1]);
    expect([0, 1, 2].map((measure) => gapNear(select(state, measure, 0)))).toEqual([0, undefined, 2]);
  });

  test('is named by the edit that left it, also outside the measure of the cursor', () => {
    const shortened = resize(editing('C4:2. D4:4+ | D4:4 E4:2. | F4:1'), 0, 1, '4');
    expect([shortened.cursor.measure, shortened.gap]).toEqual([0, 1]);
    expect(shown(closeGap(shortened, shortened.gap))).toBe('C4:2. D4:4 | E4:2. F4:4+ | F4:2.');
  });

  test('closes with one press when the edit left it on both sides of a barline', () => {
    const shortened = resize(editing('C4:2 D4:2+ | D4:4 E4:4 F4:2 | G4:2 A4:4'), 0, 1, '4');
    expect(shown(closeGap(shortened, shortened.gap))).toBe('C4:2 D4:4 E4:4 | F4:2 G4:2 | A4:4');
  });

  test('that is blank goes, and the marks on its barlines stay with their music', () => {
    const marks = { 2: { rehearsalMark: 'A', repeatEnd: 2, clef: 'bass' } };
    const closed = closeGap(caret(editing('C4:1 | | D4:1', { marks }), 1));
    expect(closed.score.measures).toMatchObject([
      { repeatEnd: 2 },
      { rehearsalMark: 'A', settings: { clef: 'bass' } },
    ]);
  });

  test('is not closed at the cost of a mark', () => {
    const marks = { 2: { rehearsalMark: 'A' }, 3: { rehearsalMark: 'B' } };
    expect(() => closeGap(caret(editing('C4:1 | | D4:1', { marks }), 1))).toThrow('2小節目');
  });

  test('that is an empty pickup is filled', () => {
    const pickup = editing('| C4:4 D4:2. | D4:4', { marks: { 1: { actualTicks: 480 } } });
    expect(shown(closeGap(caret(pickup, 0)))).toBe('C4:4 | D4:2. D4:4 |');
  });

  test('closing up pulls music as far as the next short measure', () => {
    expect(shown(closeGap(state))).toBe('C4:2. D4:4+ | D4:4 E4:2 F4:4+ | F4:4 | G4:1 | | A4:4');
  });

  test('closing up stops at an empty measure, and the new places are homes', () => {
    const closed = closeGap(caret(state, 2));
    expect(shown(closed)).toBe('C4:2. | D4:2 E4:2 | F4:2 G4:2+ | G4:2 | | A4:4');
    expect(shown(deleteEvent(select(closed, 2, 0)))).toContain('| G4:2+ | G4:2 |');
  });

  test('closing up never parts a tied note', () => {
    expect(shown(closeGap(caret(editing('C4:2 | D4:4+ | D4:4 E4:2.'), 0)))).toBe('C4:2 D4:2 | E4:2.');
  });

  test('closing up is not offered when the next group is longer than the gap', () => {
    const offered = (first) => canCloseGap(caret(editing(`${first} | (3:2 C4 D4 E4)`), 0));
    expect([offered('C4:2'), offered('C4:2.')]).toEqual([true, false]);
  });

  test('accepting its length makes it irregular', () => {
    expect(markOf(acceptLength(state), 'actualTicks')[0]).toBe(1440);
  });
});

test('normalizing a file re-flows overfull measures and drops ties that lead nowhere', () => {
  expect(textOf(normalizeScore(scoreOf('C4:2. D4:2~ | E4:1~')))).toBe('C4:2. D4:4+ | D4:4 E4:2.+ | E4:4');
});
