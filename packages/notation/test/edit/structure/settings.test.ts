import { describe, expect, test } from 'vitest';
import { measureNumber, quartersPerMinute, retypedTempo, usualBeat } from '../../../src/model';
import { editing, markOf, meter, settingOf, shown } from '../../support/editing';
import { tempo, value } from '../../support/shorthand';
import { changesAt, saved, set } from './support';

describe('settings', () => {
  test('hold from their measure until the next change, and can be removed again', () => {
    const state = editing('| | | |', { marks: { 4: { tempo: tempo(60), clef: 'alto' } } });
    const changed = set(state, 1, { tempo: tempo(90), clef: 'bass', rehearsalMark: 'サビ' });
    expect(settingOf(changed, 'tempo')).toEqual([120, 90, 90, 60, 60].map((number) => tempo(number)));
    expect(settingOf(changed, 'clef')).toEqual(['treble', 'bass', 'bass', 'alto', 'alto']);
    expect(set(changed, 1, { tempo: null, clef: null, rehearsalMark: null }).score).toEqual(state.score);
  });

  test('setting the values already in force changes nothing', () => {
    const state = editing('C4:1');
    const same = {
      meter: meter(4, 4),
      writtenFifths: 0,
      tempo: tempo(120),
      clef: 'treble',
      signs: [],
      actualTicks: 1920,
    };
    expect([set(state, 0, same).score, set(state, 1, same).score]).toEqual([state.score, state.score]);
    expect(set(state, 0, same).score).toBe(state.score);
  });

  test('a setting makes the extra measure real', () => {
    expect(markOf(set(editing('C4:1'), 1, { rehearsalMark: 'A' }), 'rehearsalMark')).toEqual([
      undefined,
      'A',
    ]);
  });

  test('an ending goes to the whole range', () => {
    expect(markOf(set(editing('| | |'), 1, { ending: [1] }, 2), 'ending')).toEqual([
      undefined,
      [1],
      [1],
      undefined,
    ]);
  });

  test('an irregular first measure is numbered 0, and passes on what no longer fits', () => {
    const state = set(editing('C4:4 D4:2. |'), 0, { actualTicks: 480 });
    expect([shown(state), measureNumber(state.score.measures, 1)]).toEqual(['C4:4 | D4:2. |', 1]);
  });
});

describe('a stated change', () => {
  const CASES = [
    [
      'key',
      { key: { fifths: -2 } },
      { writtenFifths: -2, notesFollow: true },
      { writtenFifths: -1, notesFollow: true },
    ],
    ['tempo', { tempo: tempo(100) }, { tempo: tempo(100) }, { tempo: tempo(120) }],
    ['clef', { clef: 'bass' }, { clef: 'bass', notesFollow: true }, { clef: 'treble', notesFollow: true }],
    ['meter', { meter: meter(2, 4) }, { meter: meter(2, 4) }, { meter: meter(4, 4) }],
  ];

  test.each(CASES)(
    'of %s stays while it equals the measure before, and through saving',
    (name, trio, same, other) => {
      const state = editing('E4:1 | E4:1 | E4:1 | E4:1 | Eb4:2 | Bb4:2', { marks: { 5: trio } });
      const { measures } = set(saved(set(state, 0, same)), 0, other).score;
      const tail = ({ settings, items }) => [settings[name], items[0].pitch];
      expect(measures.slice(-2).map(tail)).toEqual(state.score.measures.slice(-2).map(tail));
    },
  );

  test.each(CASES)(
    'of %s is made on request although nothing changes, and removed again',
    (name, trio, same) => {
      const state = editing('| |', { marks: { 1: trio } });
      const restated = set(state, 1, { ...same, restate: [name] });
      expect(changesAt(restated, name)).toEqual([1, 2]);
      expect(set(restated, 1, same).score).toEqual(state.score);
    },
  );

  test('of clef is measured against the clef that the measure before ends in', () => {
    const state = editing('C4:2 C3:2 | C4:1', { events: { 2: { marks: [{ kind: 'clef', clef: 'bass' }] } } });
    expect(changesAt(set(state, 1, { clef: 'treble' }), 'clef')).toEqual([1, 2]);
  });
});

describe('a range', () => {
  const EIGHT = Array(8).fill('B4:1').join(' | ');

  test.each([
    ['key', { writtenFifths: -2 }, { fifths: -2 }],
    ['tempo', { tempo: tempo(60) }, tempo(60)],
    ['clef', { clef: 'alto' }, 'alto'],
    ['meter', { meter: meter(2, 2) }, meter(2, 2)],
  ])('takes a %s throughout, and what was in force resumes after it', (name, changes, wanted) => {
    const inner = { key: { fifths: 3 }, tempo: tempo(80), clef: 'bass', meter: meter(8, 8) };
    const state = editing(EIGHT, { marks: { 5: inner } });
    const changed = set(state, 3, changes, 3);
    expect(settingOf(changed, name)).toEqual(settingOf(state, name).fill(wanted, 3, 6));
    expect(changesAt(changed, name)).toEqual([1, 4, 7]);
  });

  test('set back by hand leaves no change at either end', () => {
    const state = editing(EIGHT);
    const changed = set(state, 3, { writtenFifths: -1, notesFollow: true }, 3);
    expect(shown(changed)).toBe('B4:1 | B4:1 | B4:1 | Bb4:1 | Bb4:1 | Bb4:1 | B4:1 | B4:1');
    expect(set(changed, 3, { writtenFifths: 0, notesFollow: true }, 3).score).toEqual(state.score);
  });

  test('takes opening marks on its first measure and closing ones on its last', () => {
    const signs = [{ kind: 'ds', until: 'coda' }, { kind: 'segno' }];
    const state = editing('| |', { marks: { 1: { signs: [{ kind: 'fine' }] } } });
    const changed = set(state, 0, { signs, number: 9, barline: 'double' }, 3);
    expect(changed.score.measures).toMatchObject([
      { signs: [{ kind: 'segno' }, { kind: 'fine' }], number: 9 },
      {},
      { signs: [signs[0]], barline: 'double' },
    ]);
  });
});

describe('a tempo', () => {
  test('is counted in the beat of its meter', () => {
    expect([meter(6, 8), meter(2, 2), meter(3, 8)].map(usualBeat)).toEqual(['4.', '2', '8'].map(value));
    expect(quartersPerMinute(tempo(55, '4.'))).toBe(82.5);
  });

  test('keeps imported wording only while its number stands', () => {
    const old = { ...tempo(120), wording: 'c. 120' };
    expect(retypedTempo(old, { ...tempo(120), unprinted: true })).toEqual({ ...old, unprinted: true });
    expect(retypedTempo(old, tempo(96))).toEqual(tempo(96));
  });
});
