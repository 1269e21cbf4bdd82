import { expect, test } from 'vitest';
import {
  continueTuplets,
  deleteEvent,
  enterTiedNote,
  enterTuplet,
  removeUntouchedTuplet,
  setLength,
  setMeasure,
  tupletCountsFor,
} from '../../src/edit';
import { placedEvents } from '../../src/model';
import { caret, editing, meter, select, shown, type } from '../support/editing';
import { value } from '../support/shorthand';

const group = (state, count = 3, length = '4') => enterTuplet(state, count, value(length));
const memberTicks = (state) => placedEvents(state.score.measures[0]).map(({ ticks }) => ticks);

test('the selected duration is the length of the group, and members are exact', () => {
  expect(memberTicks(group(editing('')))).toEqual([160, 160, 160]);
  expect(memberTicks(group(editing(''), 5, '8'))).toEqual([48, 48, 48, 48, 48]);
  expect(memberTicks(group(editing(''), 7))[0]).toBe(480 / 7);
});

test('a dotted value offers 5 and 7 only', () => {
  expect(['4', '4.', '4..'].map((length) => tupletCountsFor(value(length)))).toEqual([
    [3, 5, 6, 7],
    [5, 7],
    [],
  ]);
  expect(() => group(editing(''), 3, '4.')).toThrow('5連符と7連符');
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

test('a member has no length of its own, and a group holds no group', () => {
  const state = editing('(3:4 C4 _ _)');
  expect(() => setLength(select(state, 0, 0, 0), value('2'))).toThrow('変えられません');
  expect(() => group(state)).toThrow('連符の中');
});

test('Delete empties a slot, and removes an empty group', () => {
  let state = editing('D4:4 (3:4 C4 D4 E4)');
  const steps = Array.from({ length: 4 }, () => shown((state = deleteEvent(state))));
  expect(steps).toEqual(['D4:4 (3:4 C4 D4 _)', 'D4:4 (3:4 C4 _ _)', 'D4:4 (3:4 _ _ _)', 'D4:4']);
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

test('a run opens a new group whenever one fills, and an untouched one goes without a trace', () => {
  for (const text of ['C4:2.', 'C4:2. | R']) {
    const filled = type(group(caret(editing(text), 0, 1)), 'C4 D4 E4');
    const opened = continueTuplets(filled, 3, value('4'));
    expect(shown(opened)).toBe('C4:2. (3:4 C4 D4 E4) | (3:4 _ _ _)');
    expect(removeUntouchedTuplet(opened).score).toEqual(filled.score);
  }
});

test('a run ends, with the reason, when the next group would cross the barline', () => {
  const ended = continueTuplets(editing('C4:4 (3:2 C4 D4 E4)'), 3, value('2'));
  expect([shown(ended), ended.notice]).toEqual([
    'C4:4 (3:2 C4 D4 E4)',
    expect.stringContaining('終えました'),
  ]);
});
