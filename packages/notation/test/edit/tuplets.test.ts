import { expect, test } from 'vitest';
import {
  deleteEvent,
  enterNote,
  enterTiedNote,
  enterTuplet,
  removeUntouchedTuplet,
  selectedValue,
  setLength,
  setMeasure,
  tupletCountsFor,
} from '../../src/edit';
import { placedEvents } from '../../src/model';
import { caret, editing, meter, select, shown, type } from '../support/editing';
import { pitch, value } from '../support/shorthand';

const group = (state, count = 3, length = '4') => enterTuplet(state, count, value(length));
const memberTicks = (state) => placedEvents(state.score.measures[0]).map(({ ticks }) => ticks);

test('the selected duration is the length of the group, and members are exact', () => {
  expect(memberTicks(group(editing('')))).toEqual([160, 160, 160]);
  expect(memberTicks(group(editing(''), 5, '8'))).toEqual([48, 48, 48, 48, 48]);
  expect(memberTicks(group(editing(''), 7))[0]).toBe(480 / 7);
});

test('a dotted value offers duplets and quadruplets in place of 3 and 6', () => {
  expect(['4', '4.', '4..'].map((length) => tupletCountsFor(value(length)))).toEqual([
    [3, 5, 6, 7],
    [2, 4, 5, 7],
    [],
  ]);
  expect(() => group(editing(''), 3, '4.')).toThrow('2・4・5・7連符');
  expect(memberTicks(group(editing(''), 2, '4.'))).toEqual([360, 360]);
});

test('the pad, Rest and Tie fill the next slot, and the caret leaves after the last', () => {
  const begun = type(group(editing('')), 'r:1 C4:2');
  expect([shown(begun), begun.cursor.member]).toEqual(['(3:4 r C4 _)', 2]);
  const filled = enterTiedNote(begun, value('2'));
  expect([shown(filled), filled.cursor]).toEqual([
    '(3:4 r C4~ C4)',
    { measure: 0, item: 1, selected: false },
  ]);
});

test('entry before a member moves it towards an empty slot, and is refused without one', () => {
  const state = type(caret(editing('(3:4 C4 E4 _)'), 0, 0, 1), 'D4');
  expect(shown(state)).toBe('(3:4 C4 D4 E4)');
  expect(() => type(caret(state, 0, 0, 1), 'G4')).toThrow('空きがありません');
});

test('a group holds no group', () => {
  expect(() => group(editing('(3:4 C4 _ _)'))).toThrow('連符の中');
});

const member = (state, name, length) => enterNote(state, pitch(name), value('4'), length && value(length));

test('a member is entered with the length that it is drawn in, and the next fills what is left', () => {
  expect(shown(member(member(group(editing('')), 'C4', '4'), 'D4'))).toBe('(3:4 C4*2 D4)');
  const dotted = member(group(editing('')), 'C4', '8.');
  expect(shown(dotted)).toBe('(3:4 C4*1.5 _*0.5 _)');
  expect(memberTicks(type(dotted, 'D4 E4'))).toEqual([240, 80, 160]);
});

test('a length that the group has no room for gives way to that of the slot', () => {
  expect(shown(member(editing('(3:4 C4 D4 _)'), 'E4', '4'))).toBe('(3:4 C4 D4 E4)');
});

test('a member grows from the slots and shrinks into them, and never takes a note away', () => {
  const longer = setLength(select(editing('(3:4 C4 D4 _)'), 0, 0, 0), value('4'));
  expect([shown(longer), selectedValue(longer)]).toEqual(['(3:4 C4*2 D4)', value('4')]);
  expect(shown(setLength(longer, value('16')))).toBe('(3:4 C4*0.5 D4 _*0.5 _)');
  expect(() => setLength(longer, value('4.'))).toThrow('空きが足りません');
});

test('the members after a deleted one move up, so it can be entered again or the last one added', () => {
  const deleted = deleteEvent(select(editing('(3:4 C4 D4 E4)'), 0, 0, 1));
  expect([shown(deleted), shown(type(deleted, 'G4'))]).toEqual(['(3:4 C4 E4 _)', '(3:4 C4 G4 E4)']);
});

test('Delete empties a slot, and removes an empty group', () => {
  let state = editing('D4:4 (3:4 C4 D4 E4)');
  const steps = Array.from({ length: 4 }, () => shown((state = deleteEvent(state))));
  expect(steps).toEqual(['D4:4 (3:4 C4 D4 _)', 'D4:4 (3:4 C4 _ _)', 'D4:4 (3:4 _ _ _)', 'D4:4']);
});

test('a slot waits ahead of a note that is tied out of the group, until that tie is dropped', () => {
  const waiting = deleteEvent(select(editing('(3:4 C4 D4 E4~) E4:4'), 0, 0, 1));
  expect(shown(waiting)).toBe('(3:4 C4 _ E4~) E4:4');
  expect(shown(deleteEvent(select(waiting, 0, 1)))).toBe('(3:4 C4 E4 _)');
});

test('a group that does not fit before the barline is refused', () => {
  expect(() => group(editing('C4:2.'), 3, '2')).toThrow('小節線');
});

test('a pushed group moves whole, leaving a short measure', () => {
  expect(shown(type(caret(editing('C4:2. (3:4 C4 D4 E4)'), 0), 'G4:8'))).toBe('G4:8 C4:2. | (3:4 C4 D4 E4)');
});

test('an edit that leaves a group longer than its measure is refused, naming the measure', () => {
  const state = editing('R | (3:1 C4 D4 E4)');
  expect(() => setMeasure(caret(state, 0), { meter: meter(3, 4) })).toThrow('2小節目');
});

test('an untouched group goes without a trace, also from a measure of rest', () => {
  for (const state of [editing('C4:1'), caret(editing('C4:1 | R'), 1), select(editing('C4:1 | R'), 1, 0)]) {
    expect(shown(removeUntouchedTuplet(group(state)))).toBe(shown(state));
  }
});
