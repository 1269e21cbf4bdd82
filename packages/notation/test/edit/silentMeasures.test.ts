import { describe, expect, test } from 'vitest';
import {
  closeGap,
  deleteEvent,
  enterMeasureRests,
  enterTuplet,
  repeatPreviousMeasure,
  selectedValue,
  setLength,
  shortMeasures,
  turnIntoRest,
} from '../../src/edit';
import { caret, editing, eventOf, inMeter, markOf, select, shown, type } from '../support/editing';
import { start, stop, value } from '../support/shorthand';

const resize = (state, measure, item, length) => setLength(select(state, measure, item), value(length));
const music = (state) => shown(state).replace(/[ |]+$/, '');
const closed = (state) => closeGap(state, state.gap);
const SOLO = { kind: 'words', text: 'Solo', placement: 'above' };

describe('after a slip', () => {
  test('a whole rest that does not fit is a measure of rest, and the repair gives the page', () => {
    const copy = type(editing('|||||', inMeter(3, 4)), 'C4 D4 E4 F4:2 E4 D4 r:1 G4 A4 B4');
    expect(shortMeasures(copy.score)).toEqual([2]);
    expect(music(closed(resize(copy, 1, 0, '4')))).toBe(
      'C4:4 D4:4 E4:4 | F4:4 E4:4 D4:4 | R | G4:4 A4:4 B4:4',
    );
  });

  test('rests of several measures leave no blank measure, and later marks stay with their music', () => {
    const blank = editing('|||||', { marks: { 5: { rehearsalMark: 'A' } } });
    const repaired = closed(
      resize(type(enterMeasureRests(type(blank, 'C4:2 D4 E4 F4'), 2), 'G4:1'), 0, 0, '4'),
    );
    expect(music(repaired)).toBe('C4:4 D4:4 E4:4 F4:4 | R | R | G4:1');
    expect(markOf(repaired, 'rehearsalMark').indexOf('A')).toBe(3);
  });

  test('a note that was too short grows into the gap before the rest', () => {
    expect(music(resize(type(editing('|||'), 'C4 D4:2 r:1 G4:1'), 0, 0, '2'))).toBe('C4:2 D4:2 | R | G4:1');
  });

  test('a missed measure of rest goes in between two notes', () => {
    expect(shown(type(caret(editing('C4:2 D4:2 | E4:2'), 0, 1), 'r:1'))).toBe('C4:2 | R | D4:2 E4:2');
  });

  test('a missed whole rest goes into a longer measure as an ordinary one', () => {
    expect(shown(type(caret(editing('C4:2', inMeter(3, 2)), 0), 'r:1'))).toBe('r:1 C4:2');
  });

  test('a rest or a whole note becomes a measure of rest, with its marks', () => {
    const state = editing('r:4 C4:2 | D4:4', { ...inMeter(3, 4), events: { 1: { marks: [SOLO] } } });
    const rest = resize(state, 0, 0, '1');
    expect([shown(rest), eventOf(rest, 0, 0).marks]).toEqual(['R | C4:2 D4:4', [SOLO]]);
    expect(shown(turnIntoRest(select(editing('C4:1 | D4:1'), 0, 0)))).toBe('R | D4:1');
  });
});

describe('a push', () => {
  const options = { marks: { 2: { rehearsalMark: 'A' } }, events: { 2: { marks: [SOLO] } } };
  const state = editing('C4:1 | R | G4:1', options);

  test('moves a measure of rest with its marks, and brings it back', () => {
    const pushed = type(caret(state, 0, 1), 'D4:1');
    expect(shown(pushed)).toBe('C4:1 | D4:1 | R | G4:1');
    expect(pushed.score.measures[2]).toBe(state.score.measures[1]);
    expect(deleteEvent(pushed).score).toEqual(state.score);
  });

  test('by a longer note does the same', () => {
    const pushed = resize(state, 0, 0, '1.');
    expect([shown(pushed), pushed.gap]).toEqual(['C4:1+ | C4:2 | R | G4:1', 1]);
    expect(resize(pushed, 0, 0, '1').score).toEqual(state.score);
  });

  test('goes on for as long as notes are entered in front of it', () => {
    expect(shown(type(caret(state, 0, 1), 'D4:2 E4:1 F4:2'))).toBe(
      'C4:1 | D4:2 E4:2+ | E4:2 F4:2 | R | G4:1',
    );
  });

  test('is what 「前と同じ」 makes at a caret', () => {
    expect(shown(repeatPreviousMeasure(caret(state, 1)))).toBe('C4:1 | C4:1 | R | G4:1');
  });
});

describe('a selected measure of rest', () => {
  const rests = (options) => select(editing('R | R | R | G4:1', options), 0, 0);

  test('has no length for the keys to change, and is written over', () => {
    expect(selectedValue(rests())).toBeUndefined();
    expect(shown(type(rests(), 'E4 F4 G4'))).toBe('E4:4 F4:4 G4:4 | R | R | G4:1');
  });

  test('is followed by the next, so that writing runs on without moving later music', () => {
    expect(shown(type(rests(), 'C4:1 D4:2. E4:2 F4:2.'))).toBe('C4:1 | D4:2. E4:4+ | E4:4 F4:2. | G4:1');
  });

  test('passes its marks and spanners to what replaces it', () => {
    const ends = {
      1: { marks: [SOLO], spannerEnds: [start('dashes')] },
      4: { spannerEnds: [stop('dashes')] },
    };
    expect(eventOf(type(rests({ events: ends }), 'E4'), 0, 0)).toMatchObject(ends[1]);
    expect(eventOf(type(enterTuplet(rests({ events: ends }), 3, value('4')), 'E4'), 0, 0, 0).marks).toEqual([
      SOLO,
    ]);
  });

  test('becomes an ordinary whole rest only in a longer measure', () => {
    expect(shown(type(select(editing('R', inMeter(3, 2)), 0, 0), 'r:1 C4:2'))).toBe('r:1 C4:2');
    expect(shown(type(select(editing('R |'), 0, 0), 'r:1 C4:2'))).toBe('R | C4:2');
  });
});
