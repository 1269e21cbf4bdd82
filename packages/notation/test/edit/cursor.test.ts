import { expect, test } from 'vitest';
import { cursorAfterTap, endOfMusic, selectedPositions } from '../../src/edit';
import { caret, editing, select } from '../support/editing';
import { grace } from '../support/shorthand';

const brief = ({ measure, item, member, selected }) =>
  `${selected ? '*' : ''}${[measure, item, member].filter((part) => part !== undefined).join('.')}`;

test('a tap selects, and a second tap puts the caret after the whole note', () => {
  const state = editing('C4:2. D4:4+ | D4:4 E4:4');
  const tapped = select(state, 0, 1).cursor;
  const selected = { ...state, cursor: cursorAfterTap(state, tapped) };
  expect(selectedPositions(selected)).toEqual([
    { measure: 0, item: 1 },
    { measure: 1, item: 0 },
  ]);
  expect(brief(cursorAfterTap(selected, tapped))).toBe('1.1');
});

test('a tap on an empty slot puts the caret in it', () => {
  const state = caret(editing('(3:4 C4 _ _)'), 0);
  expect(brief(cursorAfterTap(state, select(state, 0, 0, 1).cursor))).toBe('0.0.1');
});

test('a second tap on a grace note puts the caret on its side of the note', () => {
  const fields = { gracesBefore: [grace('D4')], gracesAfter: [grace('B3')] };
  const { score } = editing('C4:4 E4:4', { events: { 1: fields } });
  const again = (index) => {
    const cursor = { measure: 0, item: 0, grace: index, selected: true };
    return cursorAfterTap({ score, cursor }, cursor);
  };
  expect([again(-1), again(1)]).toEqual([0, 1].map((item) => ({ measure: 0, item, selected: false })));
});

test.each([
  ['| |', '0.0'],
  ['C4:4 | |', '0.1'],
  ['C4:1 | |', '1.0'],
  ['C4:4 | C4:1', '2.0'],
  ['(3:4 C4 _ _) |', '0.0.1'],
])('the end of the music in "%s" is %s', (text, end) => {
  expect(brief(endOfMusic(editing(text).score))).toBe(end);
});
