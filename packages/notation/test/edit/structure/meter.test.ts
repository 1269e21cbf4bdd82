import { describe, expect, test } from 'vitest';
import { measureNumbers } from '../../../src/model';
import { playingOrder } from '../../../src/perform';
import { editing, inMeter, markOf, meter, settingOf, shown } from '../../support/editing';
import { tempo } from '../../support/shorthand';
import { changesAt, set } from './support';

const THREE_FOUR = { meter: meter(3, 4) };
const FOUR_FOUR = { meter: meter(4, 4) };
const DC = [{ kind: 'dc' }];

describe('a change of meter', () => {
  test('moves marks with their music, and leaves no silent measure', () => {
    const marks = {
      1: { meter: meter(2, 4) },
      3: { repeatStart: true, rehearsalMark: 'A', tempo: tempo(90) },
      6: { repeatEnd: 2 },
    };
    const state = editing('C4:2 | D4:2 | E4:2 | F4:2 | G4:2 | A4:2 | B4:2 | C5:2', { marks });
    const changed = set(state, 0, FOUR_FOUR);
    expect(shown(changed)).toBe('C4:2 D4:2 | E4:2 F4:2 | G4:2 A4:2 | B4:2 C5:2');
    expect(playingOrder(changed.score.measures)).toEqual([0, 1, 2, 1, 2, 3]);
    expect([markOf(changed, 'rehearsalMark').indexOf('A'), changesAt(changed, 'tempo')]).toEqual([1, [1, 2]]);
    expect(set(changed, 0, { meter: meter(2, 4) }).score).toEqual(state.score);
  });

  test.each([
    [{ 2: { rehearsalMark: 'A' } }],
    [{ 2: { clef: 'treble' } }],
    [{ 2: { signs: [{ kind: 'segno' }] } }],
    [{ 2: { ending: [1] } }],
    [{ 1: { signs: [{ kind: 'toCoda' }] } }],
    [{ 1: { barline: 'double' } }],
  ])('ends in a marked short measure before %j', (marks) => {
    const changed = set(editing('C4:1 | D4:1', { marks }), 0, THREE_FOUR);
    expect([shown(changed), changed.gap]).toEqual(['C4:2.+ | C4:4 | D4:2.+ | D4:4', 1]);
    expect(changed.notice).toContain('2小節目');
  });

  test('leaves empty measures empty, and measures of rest as they are', () => {
    expect(settingOf(set(editing('|'), 0, THREE_FOUR), 'meter')).toEqual([meter(3, 4), meter(3, 4)]);
    expect(shown(set(editing('C4:1 | R | R'), 0, THREE_FOUR))).toBe('C4:2.+ | C4:4 | R | R');
    expect(shown(set(editing('C4:1 | D4:2. | | E4:2 |'), 0, THREE_FOUR))).toBe(
      'C4:2.+ | C4:4 D4:2+ | D4:4 | | E4:2 |',
    );
    expect(shown(set(editing('C4:1 | D4:1 | | E4:1'), 0, { meter: meter(4, 2) }))).toBe('C4:1 D4:1 | | E4:1');
  });

  test('keeps a pickup, also by way of a meter that it fills', () => {
    const state = editing('C4:2 | D4:1', { marks: { 1: { actualTicks: 960 } } });
    const halved = set(state, 0, { meter: meter(2, 4) });
    expect([shown(halved), measureNumbers(halved.score.measures)]).toEqual([
      'C4:2 | D4:2+ | D4:2',
      [1, 2, 3],
    ]);
    expect(set(halved, 0, FOUR_FOUR).score).toEqual(state.score);
  });

  test('over a range re-bars only that range', () => {
    const changed = set(editing('C4:1 | D4:1 | E4:1 | F4:1'), 1, { meter: meter(2, 4), repeatEnd: 2 }, 2);
    expect(shown(changed)).toBe('C4:1 | D4:2+ | D4:2 | E4:2+ | E4:2 | F4:1');
    expect([changesAt(changed, 'meter'), markOf(changed, 'repeatEnd').indexOf(2)]).toEqual([[1, 2, 6], 4]);
  });

  test('keeps the ties at its two ends, and leaves the next meter untouched', () => {
    const state = editing('C4:1~ | C4:2 D4:2~ | D4:2', { marks: { 3: { meter: meter(2, 4) } } });
    const changed = set(state, 1, THREE_FOUR);
    expect(shown(changed)).toBe('C4:1~ | C4:2 D4:4+ | D4:4~ | D4:2');
    expect(changed.score.measures[3]).toBe(state.score.measures[2]);
  });

  test('closes the gap again that a tuplet forced', () => {
    const state = editing('C4:2 (3:2 D4 E4 F4)');
    expect(set(set(state, 0, THREE_FOUR), 0, FOUR_FOUR).score).toEqual(state.score);
  });

  test('keeps the foreign content of a measure that goes', () => {
    const marks = {
      1: { meter: meter(2, 4), extras: { inside: '<a/>' } },
      2: { extras: { inside: '<b/>' } },
    };
    expect(markOf(set(editing('C4:2 | D4:2', { marks }), 0, FOUR_FOUR), 'extras')).toEqual([
      { inside: '<a/><b/>' },
    ]);
  });

  test('to one of the same length moves nothing', () => {
    const state = editing('C4:4 | D4:2.', inMeter(3, 4));
    expect(markOf(set(state, 0, { meter: meter(6, 8) }), 'items')).toEqual(markOf(state, 'items'));
  });
});

describe('a change of length', () => {
  test('re-bars the music after a forgotten pickup, and taking it away restores the score', () => {
    const state = editing('C4:4 D4:2. | E4:4 F4:2. | G4:1', { marks: { 3: { rehearsalMark: 'A' } } });
    const pickup = set(state, 0, { actualTicks: 480 });
    expect(shown(pickup)).toBe('C4:4 | D4:2. E4:4 | F4:2. | G4:1');
    expect(set(pickup, 0, { actualTicks: null }).score).toEqual(state.score);
  });

  test('leaves added room open when the music after it is in step', () => {
    const state = editing('C4:4 | D4:1 | E4:1');
    expect(set(set(state, 0, { actualTicks: 480 }), 0, { actualTicks: null }).score).toEqual(state.score);
    expect(shown(set(state, 1, { actualTicks: 2400 }))).toBe(shown(state));
  });
});

test('a new length or meter says how far it moved notes', () => {
  const state = editing('C4:1 | D4:1 | E4:1 | |');
  expect(set(state, 0, { actualTicks: 480 }).notice).toContain('3小節目まで');
  expect(set(state, 0, THREE_FOUR).notice).toContain('4小節目まで');
  expect(set(editing('C4:1 | |'), 0, THREE_FOUR).notice).toBeUndefined();
});

test('a meter and a length that are applied together re-bar the music once', () => {
  const state = editing('C4:1 | D4:2 E4:2', { marks: { 2: { signs: DC } } });
  const pickup = set(state, 0, { meter: meter(2, 4), actualTicks: 480 });
  expect(markOf(pickup, 'signs')).toEqual([undefined, undefined, undefined, undefined, DC]);
  expect(shown(set(state, 0, { meter: meter(2, 4), actualTicks: 1920 }))).toBe('C4:1 | D4:2 | E4:2');
});
