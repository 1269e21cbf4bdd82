import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  deleteEvent,
  enterNote,
  selectedEvent,
  selectedPositions,
  selectedValue,
  setLength,
  normalizeScore,
  validCursor,
} from '../../src/edit';
import { readMusil, writeMusil } from '../../src/formats/musil';
import { carrierAt, Refusal, filledTicks, measureTicks, valueTicks } from '../../src/model';
import { anyPitch, anyScore, anyValue } from '../support/arbitraries';
import { asSaved as saved, eventsOf, wholeEvents } from '../support/editing';
import { anyEdit, anyNoteEdit, applied, placed } from '../support/randomEdits';
import { textOf } from '../support/shorthand';

const edits = (arbitrary) => fc.array(arbitrary, { maxLength: 25, size: 'max' });

test('after any edits no measure is overfull, no tie or slur dangles, and earlier states are untouched', () => {
  fc.assert(
    fc.property(anyScore, edits(anyEdit), (start, steps) => {
      let score = start;
      for (const step of steps) {
        const before = JSON.stringify(score);
        const result = applied(score, step);
        expect(JSON.stringify(score)).toBe(before);
        score = result.score;
        expect(score.measures.filter((measure) => filledTicks(measure) > measureTicks(measure))).toEqual([]);
        expect(saved(normalizeScore(score).measures)).toEqual(saved(score.measures));
        expect(result.cursor).toEqual(validCursor(score, result.cursor));
        const ids = eventsOf(score).flatMap(({ id }) => id ?? []);
        expect(new Set(ids).size).toBe(ids.length);
      }
    }),
  );
});

test('saving and opening after any edits gives the same score, homes aside', () => {
  fc.assert(
    fc.property(anyScore, edits(anyEdit), (start, steps) => {
      const score = steps.reduce((before, step) => applied(before, step).score, start);
      expect(readMusil(writeMusil(score)).measures).toEqual(saved(score.measures));
    }),
  );
});

test('entry and re-flow lose no note, and change no pitch, order or length but the one asked for', () => {
  const notes = (score) => wholeEvents(score).filter(({ kind }) => kind === 'note');
  fc.assert(
    fc.property(anyScore, edits(anyNoteEdit), (start, steps) => {
      let score = start;
      for (const step of steps) {
        const before = notes(score);
        score = applied(score, step).score;
        const after = notes(score).filter(({ id }) => before.some((old) => old.id === id));
        const survivors = before.filter(({ id }) => after.some((kept) => kept.id === id));
        expect(before.length - survivors.length).toBeLessThanOrEqual(step.name === 'deleteEvent' ? 1 : 0);
        expect(after.map(({ id, midi }) => [id, midi])).toEqual(survivors.map(({ id, midi }) => [id, midi]));
        const resized = after.filter(({ ticks }, index) => ticks !== survivors[index].ticks);
        // Entering into the gap between two pieces of one note parts them.
        expect(resized.length).toBeLessThanOrEqual(['deleteEvent', 'closeGap'].includes(step.name) ? 0 : 1);
      }
    }),
  );
});

function orRefused(action) {
  try {
    return action();
  } catch (error) {
    fc.pre(!(error instanceof Refusal));
    throw error;
  }
}

/** The second piece of a cut gets a new id. */
const withoutIds = ({ measures }) =>
  JSON.parse(JSON.stringify(measures, (key, held) => (key === 'id' ? undefined : held)));

test('a change of length that is changed back leaves the score as it was', () => {
  fc.assert(
    fc.property(anyScore, fc.nat(), anyValue, (score, place, value) => {
      const state = placed(score, place);
      const old = selectedValue(state);
      fc.pre(old !== undefined);
      const changed = orRefused(() => setLength(state, value));
      // Three things do not come back: a rest from a measure of rest, a tie over a slot, and a moment past the end.
      const item = score.measures[state.cursor.measure].items[state.cursor.item];
      const pieces = selectedPositions(state).map((at) => carrierAt(score.measures, at));
      fc.pre(
        selectedEvent(changed).kind !== 'measureRest' && !(pieces[0].kind === 'rest' && old.base === 'whole'),
      );
      fc.pre(
        pieces.length === 1 ||
          pieces.reduce((sum, own) => sum + valueTicks(own.value), 0) === valueTicks(old),
      );
      fc.pre(!item.members?.some(({ tie, kind }) => tie || kind === 'slot'));
      fc.pre(valueTicks(value) >= valueTicks(old) || !JSON.stringify(pieces).includes('offset'));
      expect(valueTicks(selectedValue(changed))).toBe(valueTicks(value));
      expect(withoutIds(setLength(changed, old).score)).toEqual(withoutIds(score));
    }),
  );
});

test('a note that is entered and deleted again leaves the later music where it was', () => {
  const untied = (score) =>
    textOf(score)
      .replaceAll('~', '')
      .replace(/[ |]+$/, '');
  fc.assert(
    fc.property(anyScore, fc.nat(), anyPitch, anyValue, (score, place, pitch, value) => {
      const state = placed(score, place);
      const { measure, member } = state.cursor;
      fc.pre(member === undefined && score.measures[measure]?.items[0]?.kind !== 'measureRest');
      expect(untied(deleteEvent(orRefused(() => enterNote(state, pitch, value))).score)).toBe(untied(score));
    }),
  );
});
