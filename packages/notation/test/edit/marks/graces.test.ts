import { expect, test } from 'vitest';
import { deleteEvent, enterGrace, markTarget, setPitch, toggleGraceSlur } from '../../../src/edit';
import { filledTicks } from '../../../src/model';
import { pitch, value } from '../../support/shorthand';
import { linesOf, mark, marking, marksOf, on, pitchesOf, tap } from './support';

const graces = (state, side, ...names) =>
  names.reduce(
    (before, name) =>
      enterGrace(before, markTarget(before), side, { pitch: pitch(name), value: value('16') }),
    state,
  );
const slur = (state, side) => toggleGraceSlur(state, markTarget(state), side);

test('grace notes gather in the order that they are typed, around a cut note, and take no time', () => {
  const graced = graces(graces(marking('r:2 C5:2+ | C5:2'), 'before', 'A4', 'B4'), 'after', 'D5', 'E5');
  expect(pitchesOf(graced)).toBe('r A4 B4 C5 C5 D5 E5');
  expect(graced.score.measures.map(filledTicks)).toEqual([1920, 960]);
});

test('a rest takes none, and a note no more than its limit', () => {
  expect(() => graces(marking('r:4'), 'before', 'A4')).toThrow('先に入力');
  expect(() => graces(marking('C5:4'), 'before', ...Array(65).fill('A4'))).toThrow('64個');
});

test('their slur takes in those that are added later, and retreats from one that is deleted', () => {
  const leading = graces(slur(graces(marking('C5:4'), 'before', 'A4'), 'before'), 'before', 'B4');
  const closing = graces(slur(graces(marking('C5:4'), 'after', 'B4'), 'after'), 'after', 'C5');
  expect([linesOf(leading), linesOf(closing)]).toEqual([['slur 1-3'], ['slur 1-3']]);
  expect(linesOf(deleteEvent(on(leading, 1)))).toEqual(['slur 1-2']);
  expect(linesOf(slur(closing, 'after'))).toEqual([]);
});

test('a selected one takes marks and a new pitch, and its note is left alone', () => {
  const marked = tap(graces(marking('C5:4'), 'before', 'A4', 'B4'), 2, mark('staccato'));
  expect(marksOf(marked)).toEqual(['', 'staccato', '']);
  expect(pitchesOf(setPitch(marked, pitch('D5')))).toBe('A4 D5 C5');
});

test('a clef stays ahead of them as they come and go, and an octave line takes them in', () => {
  const graced = graces(
    tap(marking('C5:4 C3:4'), 2, mark('clef', { clef: 'bass' }), 'octaveDown', 'octaveDown'),
    'before',
    'B2',
  );
  expect([marksOf(graced), linesOf(graced)]).toEqual([['', 'bass', ''], ['octaveDown 2-3']]);
  const deleted = deleteEvent(on(graced, 2));
  expect([marksOf(deleted), linesOf(deleted)]).toEqual([['', 'bass'], ['octaveDown 2-2']]);
});
