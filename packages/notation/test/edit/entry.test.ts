import { describe, expect, test } from 'vitest';
import {
  deleteEvent,
  enterTiedNote,
  selectedValue,
  setAccidental,
  setLength,
  setPitch,
  shiftOctave,
  toggleTie,
  turnIntoRest,
} from '../../src/edit';
import { emptyMeasures } from '../../src/model';
import { caret, editing, inMeter, select, shown, type } from '../support/editing';
import { pitch, value } from '../support/shorthand';

describe('entry', () => {
  test('inserts at the caret, and moves on when the measure fills', () => {
    expect(shown(type(caret(editing('C4:4 E4:4 |'), 0, 1), 'D4'))).toBe('C4:4 D4:4 E4:4 |');
    expect(type(editing('C4:2 |'), 'D4:2').cursor).toEqual({ measure: 1, item: 0, selected: false });
  });

  test('the extra measure after a full last one becomes real when a note is put there', () => {
    const full = type(editing(''), 'C4:1');
    expect([full.score.measures.length, full.cursor.measure]).toEqual([1, 1]);
    expect(shown(type(full, 'D4'))).toBe('C4:1 | D4:4');
  });

  test('a note that overflows is shortened and tied, into an appended measure if need be', () => {
    const state = type(editing('C4:2.'), 'D4:2');
    expect(shown(state)).toBe('C4:2. D4:4+ | D4:4');
    expect(state.cursor).toEqual({ measure: 1, item: 1, selected: false });
  });

  test('a long note runs through several short measures', () => {
    expect(shown(type(editing('', inMeter(3, 8)), 'C4:1'))).toBe('C4:4.+ | C4:4.+ | C4:4');
  });

  test('a cut uses the fewest values, down to a 128th, with the short ones first before the barline', () => {
    expect(shown(type(editing('C4:4.'), 'D4:1'))).toBe('C4:4. D4:8+ D4:2+ | D4:4.');
    expect(shown(type(editing('C4:2.. C4:16.'), 'D4:32..'))).toBe('C4:2.. C4:16. D4:32+ | D4:64.');
  });

  test('entry never lands between the pieces of a cut note', () => {
    expect(shown(type(caret(editing('C4:2. D4:4+ | D4:4'), 0, 2), 'E4'))).toBe('C4:2. D4:4+ | D4:4 E4:4');
  });

  test('an edit that would pass 10,000 measures is refused', () => {
    const { score } = editing('C4:2.');
    const measures = [...emptyMeasures(score.measures[0].settings, 9999), ...score.measures];
    expect(() => type(caret({ score: { ...score, measures } }, 9999, 1), 'D4:2')).toThrow('10000小節まで');
  });
});

describe('a whole rest', () => {
  test.each([
    [3, 4],
    [6, 8],
    [4, 2],
  ])('fills exactly an empty measure of %i/%i', (num, den) => {
    const state = type(editing('|', inMeter(num, den)), 'r:1');
    expect([shown(state), state.cursor.measure]).toEqual(['R |', 1]);
  });
});

describe('Tie', () => {
  test('enters the previous pitch again, tied, at the pending duration', () => {
    expect(shown(enterTiedNote(editing('F#4:1 |'), value('8')))).toBe('F#4:1~ | F#4:8');
  });

  test('needs a note before it', () => {
    expect(() => enterTiedNote(editing('C4:4 r:4'), value('4'))).toThrow('直前にありません');
  });

  test('toggles on a selected note, to a next note of the same pitch only', () => {
    const tied = toggleTie(select(editing('C4:4 C4:4 D4:4'), 0, 0));
    expect([shown(tied), shown(toggleTie(tied))]).toEqual(['C4:4~ C4:4 D4:4', 'C4:4 C4:4 D4:4']);
    expect(() => toggleTie(select(tied, 0, 1))).toThrow('同じ高さではない');
  });

  test('is dropped once the next event is no longer a note of its pitch', () => {
    const state = editing('C4:4~ C4:4 D4:4');
    expect(shown(type(caret(state, 0, 1), 'E4'))).toBe('C4:4 E4:4 C4:4 D4:4');
    expect(shown(deleteEvent(select(state, 0, 1)))).toBe('C4:4 D4:4');
    expect(shown(turnIntoRest(select(state, 0, 1)))).toBe('C4:4 r:4 D4:4');
  });

  test("is kept over a short measure's gap", () => {
    expect(shown(deleteEvent(select(editing('D4:2 C4:2~ | C4:1'), 0, 0)))).toBe('C4:2~ | C4:1');
  });
});

describe('correcting a selected event', () => {
  test('re-pitching any tied note re-pitches its whole chain', () => {
    const state = select(editing('C4:2 C4:4~ C4:4+ | C4:4~ (3:4 C4 C4 r)'), 1, 0);
    expect(shown(setPitch(state, pitch('G4')))).toBe('C4:2 G4:4~ G4:4+ | G4:4~ (3:4 G4 C4 r)');
  });

  test('the same pitch again changes nothing', () => {
    const state = select(editing('C4:4'), 0, 0);
    expect(setPitch(state, pitch('C4')).score).toBe(state.score);
  });

  test('the pad turns a rest into a note, and Rest turns it back', () => {
    const note = setPitch(select(editing('C4:2. r:4+ | r:8'), 1, 0), pitch('D4'));
    expect([shown(note), shown(turnIntoRest(note))]).toEqual(['C4:2. D4:4+ | D4:8', 'C4:2. r:4+ | r:8']);
  });

  test('accidentals and octaves act on the written note', () => {
    const state = select(editing('Bb4:4', { instrumentId: 'clarinet-bb' }), 0, 0);
    expect(shown(setAccidental(state, 1))).toBe('B4:4');
    expect(shown(shiftOctave(shiftOctave(state, -1), -1))).toBe('Bb2:4');
  });

  test.each([
    ['64', '64..'],
    ['128', '128.'],
  ])('a %sth takes no dot that is finer than a 128th', (length, dotted) => {
    const state = select(editing(`C4:${length} D4:4`), 0, 0);
    expect(() => setLength(state, value(dotted))).toThrow('128分音符より細かく');
    expect(() => type(editing(''), `C4:${dotted}`)).toThrow('128分音符より細かく');
  });

  test('a pitch past the limits is refused', () => {
    expect(() => setAccidental(select(editing('C8:4'), 0, 0), 1)).toThrow('音域');
  });

  test('the pieces of a cut note have one length', () => {
    const state = select(editing('C4:2. D4:4+ | D4:8 E4:8'), 1, 0);
    expect(selectedValue(state)).toEqual(value('4.'));
    expect(shown(setLength(state, value('4')))).toBe('C4:2. D4:4 | E4:8');
  });
});

describe('Delete', () => {
  test('removes the selected event, or else the one before the cursor', () => {
    const state = editing('C4:4 D4:4 E4:4');
    expect([shown(deleteEvent(select(state, 0, 0))), shown(deleteEvent(state))]).toEqual([
      'D4:4 E4:4',
      'C4:4 D4:4',
    ]);
  });

  test('reaches over a barline, and takes every piece of a cut note', () => {
    expect(shown(deleteEvent(editing('C4:2 D4:2 |')))).toBe('C4:2 |');
    expect(shown(deleteEvent(editing('C4:2. D4:4+ | D4:4')))).toBe('C4:2. |');
  });

  test('after an empty measure it only steps back', () => {
    const state = caret(editing('C4:1 | |'), 2);
    expect(deleteEvent(state)).toEqual(caret(state, 1));
  });

  test('at the very start it does nothing', () => {
    const state = caret(editing('C4:1'), 0);
    expect(deleteEvent(state)).toEqual(state);
  });
});
