import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { paginate, PAPERS, STAFF_SIZES, USUAL_SETUP } from '../../src/engrave/paper';
import { anyScore } from '../support/arbitraries';
import { scoreOf } from '../support/shorthand';
import { faultsOf, pagesOf, turnsAtRests } from './support';

const BAR = 'G4:8 A4:8 B4:4 C5:4 B4:4';
const bars = (count, bar = BAR) => Array(count).fill(bar);
const tune = (measures, options?) => scoreOf(measures.join('|'), options);
const lengths = ({ pages }) => pages.flatMap(({ systems }) => systems.map(({ count }) => count));
const starts = (systems) => systems.map(({ first }) => first + 1);
const spread = (numbers) => Math.max(...numbers) - Math.min(...numbers);

describe('lines', () => {
  test('music of even density has lines within a measure of each other, the last included', () => {
    for (let count = 2; count <= 45; count++)
      expect(spread(lengths(pagesOf(tune(bars(count)))))).toBeLessThanOrEqual(1);
  });

  test('a forced break starts a line or a page, also among rests', () => {
    const marks = { 3: { breakBefore: 'line' }, 12: { breakBefore: 'page' }, 24: { breakBefore: 'line' } };
    const { pages } = pagesOf(tune([...bars(20), ...bars(8, 'R'), ...bars(4)], { marks }));
    expect(pages).toHaveLength(2);
    expect(starts(pages[0].systems)).toContain(3);
    expect(starts(pages[1].systems)[0]).toBe(12);
    expect(starts(pages[1].systems)).toContain(24);
  });

  test('a long tempo heading is not left at the end of a line, where it would be pushed off its measure', () => {
    for (let at = 2; at <= 14; at++) {
      const marks = { [at]: { rehearsalMark: 'K', tempoHeading: 'Allegro molto e con brio' } };
      const [{ systems, texts }] = pagesOf(tune(bars(24), { marks })).pages;
      const { first, count } = systems.findLast((system) => system.first < at);
      expect(texts.map(({ text }) => text)).toContain('K');
      expect(first + count - at).toBeGreaterThan(0);
    }
  });

  test('a break ahead of the first measure leaves no empty page', () => {
    expect(pagesOf(tune(bars(4), { marks: { 1: { breakBefore: 'page' } } })).pages).toHaveLength(1);
  });

  test('a measure that is wider than the paper goes on over several lines and pages', () => {
    const meter = { num: 16, den: 1 };
    const score = tune([bars(1024, 'C5:64').join(' ')], { marks: { 1: { meter } } });
    const pagination = pagesOf(score, { paper: 'B5', staffSize: 'large' });
    const heads = pagination.pages.flatMap(({ systems }) =>
      systems.flatMap(({ shapes }) => shapes.filter(({ name }) => name === 'noteheadBlack')),
    );
    expect(pagination.pages.length).toBeGreaterThan(1);
    expect(heads).toHaveLength(1024);
    expect(faultsOf(score, pagination)).toEqual([]);
  });
});

describe('pages', () => {
  test.each([90, 110, 160, 250])('%i even measures fill their pages evenly', (count) => {
    const { pages } = pagesOf(tune(bars(count)));
    expect(spread(pages.map(({ systems }) => systems.length))).toBeLessThanOrEqual(3);
  });

  test.each([56, 61, 67, 72])(
    'the page turns at a rest in measure %i, and takes no more paper for it',
    (at) => {
      const score = tune([...bars(at - 1), 'R', 'R', ...bars(128 - at)]);
      const pagination = pagesOf(score);
      expect(pagination.pages).toHaveLength(pagesOf(score, {}, () => 1).pages.length);
      expect(pagination.pages[1].systems[0].first).toBe(at + 1);
    },
  );

  test('a rest that is far from the end of the page is passed over', () => {
    const score = tune([...bars(8), 'R', 'R', ...bars(120)]);
    expect(turnsAtRests(score, pagesOf(score))).toEqual([false]);
  });

  test('of two rests, the turn takes the one that lasts', () => {
    const hurried = 'G4:4 A4:4 B4:4 r:4';
    const score = tune([...bars(59), 'R', 'R', ...bars(3), hurried, ...bars(64)]);
    expect(pagesOf(score).pages[1].systems[0].first).toBe(61);
  });

  test('larger staves and smaller paper take more pages', () => {
    const count = (setup) => pagesOf(tune(bars(500)), setup).pages.length;
    expect(count({ staffSize: 'small' })).toBeLessThan(count({}));
    expect(count({ staffSize: 'large' })).toBeGreaterThan(count({}));
    expect(count({ paper: 'B4' })).toBeLessThan(count({}));
    expect(count({ paper: 'B5' })).toBeGreaterThan(count({}));
  });

  test('progress only rises, in small steps', () => {
    const shares = [0, ...paginate(tune(bars(400)), USUAL_SETUP), 1];
    const steps = shares.slice(1).map((share, index) => share - shares[index]);
    expect(Math.min(...steps)).toBeGreaterThanOrEqual(0);
    expect(Math.max(...steps)).toBeLessThan(0.05);
  });

  test('any score has every measure once, in order, inside the margins', () => {
    const setups = fc.record({
      paper: fc.constantFrom(...PAPERS),
      staffSize: fc.constantFrom(...STAFF_SIZES),
    });
    fc.assert(
      fc.property(
        anyScore,
        setups,
        (score, setup) => void expect(faultsOf(score, pagesOf(score, setup))).toEqual([]),
      ),
    );
  });
});
