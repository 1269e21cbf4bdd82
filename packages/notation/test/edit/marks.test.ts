import { describe, expect, test } from 'vitest';
import {
  addSlur,
  deleteEvent,
  deleteMeasures,
  removeSlur,
  slurAnchor,
  targetMarks,
  toggleArticulation,
  toggleDynamic,
  toggleFermata,
  toggleStem,
  turnIntoRest,
} from '../../src/edit';
import { caret, editing, eventOf, eventsOf, select } from '../support/editing';

test('marks go to the last-entered note, or the selected one, and a second tap removes them', () => {
  const state = editing('C4:2 D4:2 |');
  expect(eventOf(toggleDynamic(state, 'mf'), 0, 1).dynamic).toBe('mf');
  for (const toggle of [
    (at) => toggleDynamic(at, 'p'),
    (at) => toggleStem(at, 'down'),
    (at) => toggleArticulation(at, 'accent'),
    toggleFermata,
  ]) {
    const marked = toggle(select(state, 0, 0));
    expect(eventOf(marked, 0, 0)).not.toEqual(eventOf(state, 0, 0));
    expect(toggle(marked).score).toEqual(state.score);
  }
});

test('the pieces of a cut note are marked as one', () => {
  const state = toggleFermata(
    toggleArticulation(toggleArticulation(editing('C4:1+ | C4:4'), 'tenuto'), 'staccato'),
  );
  expect(eventsOf(state.score).map(({ articulations, fermata }) => [articulations, fermata])).toEqual([
    [['staccato', 'tenuto'], undefined],
    [undefined, true],
  ]);
  expect(targetMarks(state)).toMatchObject({ fermata: true, articulations: ['staccato', 'tenuto'] });
});

test('a rest takes a fermata but no articulation, and an empty score takes nothing', () => {
  expect(eventOf(toggleFermata(editing('R')), 0, 0).fermata).toBe(true);
  expect(() => toggleArticulation(editing('r:4'), 'accent')).toThrow('休符');
  expect(() => toggleFermata(editing(''))).toThrow('選んでください');
});

describe('slurs', () => {
  const plain = editing('C4:2 D4:2 | E4:2 F4:2 | G4:2 A4:2');
  const note = (state, index) => select(state, index >> 1, index % 2);
  const slur = (state, from, to) => addSlur(note(state, to), slurAnchor(note(state, from)));
  const picture = ({ score }) =>
    eventsOf(score)
      .map((event) => `${event.pitch?.step ?? 'r'}${event.slurStop ? ')' : ''}${event.slurStart ? '(' : ''}`)
      .join('');

  test('join two notes chosen in either order, and may share a note', () => {
    expect(picture(slur(slur(plain, 2, 0), 2, 4))).toBe('C(DE)(FG)A');
    expect(() => slur(plain, 1, 1)).toThrow('別の音');
  });

  test('that overlap become one', () => {
    expect(picture(slur(slur(plain, 0, 2), 1, 4))).toBe('C(DEFG)A');
    expect(picture(slur(slur(plain, 2, 5), 0, 3))).toBe('C(DEFGA)');
  });

  test('are removed from their first note or one that they pass over', () => {
    const slurred = slur(plain, 1, 3);
    expect([0, 1, 2, 3].map((index) => targetMarks(note(slurred, index)).slurred)).toEqual([
      false,
      true,
      true,
      false,
    ]);
    expect(removeSlur(note(slurred, 2)).score).toEqual(plain.score);
  });

  test('never dangle after their notes are deleted', () => {
    const slurred = slur(plain, 1, 3);
    expect(picture(deleteEvent(note(slurred, 1)))).toBe('CE(F)GA');
    expect(picture(turnIntoRest(note(slurred, 3)))).toBe('CD(E)rGA');
    expect(picture(deleteMeasures(caret(slurred, 1), 1))).toBe('CDGA');
    expect(picture(deleteMeasures(caret(slur(slurred, 3, 5), 1), 1))).toBe('CDG(A)');
  });
});
