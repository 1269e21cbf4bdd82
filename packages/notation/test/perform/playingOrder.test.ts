import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DEFAULT_SETTINGS, NAVIGATION_MARKS, Refusal } from '../../src/model';
import { jumpsWithoutTarget, playingOrder } from '../../src/perform';

/** Measures apart by commas: "{" and "}" (or "}3") are repeat signs, and "[12]" is an ending. */
const measuresOf = (text) =>
  text.split(',').map((marks) => ({
    settings: DEFAULT_SETTINGS,
    items: [],
    repeatStart: marks.includes('{') || undefined,
    repeatEnd: marks.includes('}') ? Number(/\}(\d*)/.exec(marks)[1] || 2) : undefined,
    ending: /\[(\d+)\]/.exec(marks)?.[1].split('').map(Number),
    navigation: /[a-z]+/.exec(marks)?.[0],
  }));

describe('playing order', () => {
  test.each([
    ['unmarked measures play straight through', ',,', '1 2 3'],
    ['a repeat goes back to its start sign', ',{,},', '1 2 3 2 3 4'],
    ['a repeat without a start goes back to the top', ',},', '1 2 1 2 3'],
    ['a second repeat without a start goes back to after the first', '},,}', '1 1 2 3 2 3'],
    ['a passage is played as many times as its sign says', '{}3,', '1 1 1 2'],
    ['first and second endings', '{,[1],[1]},[2],', '1 2 3 1 4 5'],
    ['an ending for two passes needs no count on its sign', '{,[12]},[3]', '1 2 1 2 1 3'],
    ['three endings', '{,[1]},[2]},[3]', '1 2 1 3 1 4'],
    ['each sign keeps its own count', '[12]},[2]}3,', '1 1 2 3'],
    ['a first ending without a second', '{,[1]},', '1 2 1 3'],
    ['two passages with endings, back to back', '{,[1]},[2],{,[1]},[2]', '1 2 1 3 4 5 4 6'],
    ['an ending without a repeat is ignored', ',[1],[2],', '1 2 3 4'],
    ['D.S. al Coda', ',segno,coda,ds,coda', '1 2 3 4 2 3 5'],
    ['D.C. al Fine', ',fine,,dc', '1 2 3 4 1 2'],
    ['Fine means nothing before a jump', 'fine,,', '1 2 3'],
    ['a D.C. is taken once', ',dc,', '1 2 1 2 3'],
    ['a jump comes after the repeat on its measure', 'fine,{,}dc', '1 2 3 2 3 1'],
    ['after a jump there are no repeats, and only last endings', '{,[1]},[2]fine,dc', '1 2 1 3 4 1 3'],
    ['repeats count again in the coda', '{}coda,dc,{coda,}', '1 1 2 1 3 4 3 4'],
    ['to Coda is not taken on a repeat', '{coda,},dc,coda', '1 2 1 2 3 1 4'],
    ['a D.S. goes to the nearest segno before it', 'segno,segno,ds', '1 2 3 2 3'],
    ['a D.S. without a segno is ignored', ',ds,', '1 2 3'],
    ['a lone coda mark is ignored', 'coda,dc,', '1 2 1 2 3'],
  ])('%s', (_, marks, order) => {
    expect(
      playingOrder(measuresOf(marks))
        .map((index) => index + 1)
        .join(' '),
    ).toBe(order);
  });

  test('ends for any arrangement of marks, and leaves a measure only as a mark allows', () => {
    const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });
    const anyMarks = fc.record({
      navigation: maybe(fc.constantFrom(...NAVIGATION_MARKS)),
      repeatStart: maybe(fc.constant(true)),
      repeatEnd: maybe(fc.integer({ min: 2, max: 16 })),
      ending: maybe(fc.subarray([1, 2, 3, 4], { minLength: 1 })),
    });
    fc.assert(
      fc.property(fc.array(anyMarks, { minLength: 1, maxLength: 30, size: 'max' }), (measures) => {
        const order = playingOrder(measures);
        const jumps = measures.filter(({ navigation }) => navigation === 'dc' || navigation === 'ds').length;
        expect(order.length).toBeLessThanOrEqual(measures.length * 17 * (jumps + 1));
        const unexplained = order.slice(1).filter((next, step) => {
          const { repeatEnd, navigation } = measures[order[step]];
          if (next <= order[step]) return !repeatEnd && navigation !== 'dc' && navigation !== 'ds';
          const skipped = measures.slice(order[step] + 1, next);
          return !repeatEnd && !navigation && !skipped.every(({ ending }) => ending);
        });
        expect(unexplained).toEqual([]);
      }),
      { numRuns: 1000 },
    );
  });

  test('the longest score can be repeated 16 times, but thousands of jumps are refused', () => {
    expect(playingOrder(measuresOf(`${','.repeat(9999)}}16`))).toHaveLength(160_000);
    expect(() => playingOrder(measuresOf('dc,'.repeat(9999)))).toThrow(Refusal);
  });
});

test.each([
  [',segno,coda,ds,coda', []],
  [',dc', []],
  [',ds', [1]],
  ['ds,segno', [0]],
  ['coda,dc', [0]],
  ['coda,dc,coda,coda', [3]],
])('jumps without a target are found in "%s"', (marks, indices) => {
  expect(jumpsWithoutTarget(measuresOf(marks))).toEqual(indices);
});
