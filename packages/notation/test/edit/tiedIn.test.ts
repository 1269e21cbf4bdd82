// A note that is tied over a jump is one sound, wherever its pieces stand.
import { expect, test } from 'vitest';
import { setPitch } from '../../src/edit';
import { editing, eventOf, select, shown } from '../support/editing';
import { pitch } from '../support/shorthand';

const ENDINGS = { 2: { ending: [1], repeatEnd: 2 }, 3: { ending: [2] } };
const CODA = {
  1: { signs: [{ kind: 'toCoda' }] },
  2: { signs: [{ kind: 'dc' }] },
  3: { signs: [{ kind: 'coda' }] },
};

test.each(
  [ENDINGS, CODA].flatMap((marks) =>
    [
      [0, 1],
      [1, 0],
      [2, 0],
      [3, 0],
    ].map((at) => [at, marks]),
  ),
)('corrected at %j, every piece takes the new pitch and keeps its tie', ([measure, item], marks) => {
  const music = (name) => `D4:2 ${name}:2~ | ${name}:2 D4:2 | ${name}:1~ | ${name}:2 D4:2`;
  const slipped = editing(music('D4'), { marks, events: { 5: { tiedIn: true } } });
  const mended = setPitch(select(slipped, measure, item), pitch('E4'));
  expect([shown(mended), eventOf(mended, 2, 0).tiedIn]).toEqual([music('E4'), true]);
});

test('a note that only opens the ending is left alone', () => {
  const state = editing('D4:1~ | D4:1 | D4:1', { marks: ENDINGS });
  expect(shown(setPitch(select(state, 0, 0), pitch('E4')))).toBe('E4:1~ | E4:1 | D4:1');
});
