import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { isJump, Refusal } from '../../src/model';
import { impliedJumpEnds, playingOrder, signsLeadingNowhere } from '../../src/perform';
import { anySigns } from '../support/arbitraryMarks';
import { EXPLICIT_FORMS, roadMap } from './roadMap';

const measuresOf = (text) => roadMap(text).measures;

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
    ['D.S. al Coda', ',segno,toCoda,ds,coda', '1 2 3 4 2 3 5'],
    ['D.C. al Fine', ',fine,,dc', '1 2 3 4 1 2'],
    ['Fine means nothing before a jump', 'fine,,', '1 2 3'],
    ['a D.C. is taken once', ',dc,', '1 2 1 2 3'],
    ['a jump comes after the repeat on its measure', 'fine,{,}dc', '1 2 3 2 3 1'],
    ['after a jump there are no repeats, and only last endings', '{,[1]},[2]fine,dc', '1 2 1 3 4 1 3'],
    ['repeats count again in the coda', '{}toCoda,dc,{coda,}', '1 1 2 1 3 4 3 4'],
    ['to Coda is not taken on a repeat', '{toCoda,},dc,coda', '1 2 1 2 3 1 4'],
    ['a D.S. goes to the nearest segno before it', 'segno,segno,ds', '1 2 3 2 3'],
    ['a D.S. without a segno is ignored', ',ds,', '1 2 3'],
    ['a To Coda without a coda is ignored', 'toCoda,dc,', '1 2 1 2 3'],
    ...EXPLICIT_FORMS,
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
      signs: maybe(anySigns),
      repeatStart: maybe(fc.constant(true)),
      repeatEnd: maybe(fc.integer({ min: 2, max: 16 })),
      ending: maybe(fc.subarray([1, 2, 3, 4], { minLength: 1 })),
    });
    fc.assert(
      fc.property(fc.array(anyMarks, { minLength: 1, maxLength: 30, size: 'max' }), (measures) => {
        const order = playingOrder(measures);
        const jumps = measures.filter(({ signs }) => signs?.some(isJump)).length;
        expect(order.length).toBeLessThanOrEqual(measures.length * 17 * (jumps + 1));
        const unexplained = order.slice(1).filter((next, step) => {
          const { repeatEnd, signs } = measures[order[step]];
          if (next <= order[step]) return !repeatEnd && !signs?.some(isJump);
          const skipped = measures.slice(order[step] + 1, next);
          return !repeatEnd && !signs && !skipped.every(({ ending }) => ending);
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
  [',segno,toCoda,ds-coda,coda', []],
  [',dc', []],
  [',ds', ['2 segno']],
  ['ds,segno', ['1 segno']],
  ['segno,ds2', ['2 segno']],
  ['toCoda,dc', ['1 coda']],
  ['toCoda2,dc,coda', ['1 coda']],
  ['toCoda,dc-coda2,coda', ['2 toCoda']],
  ['fine,segno,ds-fine', ['3 fine']],
])('signs that lead nowhere are found in "%s"', (marks, lost) => {
  expect(
    signsLeadingNowhere(measuresOf(marks)).map(({ measure, lacks }) => `${measure + 1} ${lacks}`),
  ).toEqual(lost);
});

test('a plain jump ends at the first Fine or To Coda that is played after it', () => {
  expect([...impliedJumpEnds(measuresOf(',[1]fine},[2]toCoda,dc,coda segno,fine,ds'))]).toEqual([
    [3, 'coda'],
    [6, 'fine'],
  ]);
});
