import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  cursorAfterTap,
  endOfMusic,
  selectedEvent,
  selectedPositions,
  startOfMeasure,
  steppedCursor,
} from '../../src/edit';
import { anyScore } from '../support/arbitraries';
import { caret, editing, eventsOf, select } from '../support/editing';

const brief = ({ measure, item, member, selected }) =>
  `${selected ? '*' : ''}${[measure, item, member].filter((part) => part !== undefined).join('.')}`;

function walk(score, from, direction) {
  const stops = [from];
  for (;;) {
    const next = steppedCursor({ score, cursor: stops.at(-1) }, direction);
    if (next === stops.at(-1)) return stops;
    stops.push(next);
  }
}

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

test('arrows reach every event and every gap between two', () => {
  const { score } = editing('(3:2 C4 D4 _) E4:2+ | E4:4 | | R');
  expect(walk(score, startOfMeasure(0), 1).map(brief).join(' ')).toBe(
    '0.0 *0.0.0 0.0.1 *0.0.1 0.0.2 0.1 *0.1 1.1 2.0 3.0 *3.0 4.0',
  );
});

test('arrows select each event once, and pass the same stops in both directions', () => {
  fc.assert(
    fc.property(anyScore, (score) => {
      const stops = walk(score, startOfMeasure(0), 1);
      expect(stops.map((cursor) => selectedEvent({ score, cursor })).filter(Boolean)).toEqual(
        eventsOf(score),
      );
      expect(walk(score, stops.at(-1), -1).reverse()).toEqual(stops);
    }),
  );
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
