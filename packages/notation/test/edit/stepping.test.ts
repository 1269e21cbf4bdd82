import fc from 'fast-check';
import { expect, test } from 'vitest';
import { selectedCarrier, startOfMeasure, steppedCaret, steppedCursor } from '../../src/edit';
import { continuesRest, isSplit, placedCarriers } from '../../src/model';
import { anyScore } from '../support/arbitraries';
import { caret, editing, select, type } from '../support/editing';
import { grace } from '../support/shorthand';

const brief = ({ measure, item, member, grace: index, selected }) =>
  `${selected ? '*' : ''}${[measure, item, member].filter((part) => part !== undefined).join('.')}${index ? `g${index}` : ''}`;

function walk(step, score, from, direction) {
  const stops = [];
  for (let cursor = from, next; (next = step({ score, cursor }, direction)) !== cursor; cursor = next)
    stops.push(next);
  return stops;
}

const stopsOf = (step, { score }) => walk(step, score, startOfMeasure(0), 1).map(brief).join(' ');
const MIXED = editing('(3:2 C4 D4 _) E4:2+ | E4:4 | | R');

test('one press goes to the next note, and the caret stops only where music is missing', () => {
  expect(stopsOf(steppedCursor, MIXED)).toBe('*0.0.0 *0.0.1 0.0.2 *0.1 1.1 2.0 *3.0 4.0');
});

test('the gap keys reach every place where a note can go', () => {
  expect(stopsOf(steppedCaret, MIXED)).toBe('0.0.1 0.0.2 0.1 1.1 2.0 3.0 4.0');
});

test('a note that entry cut at a barline is one stop, from either half', () => {
  const state = type(editing('|'), 'C4:2. D4:2 E4:4');
  expect(stopsOf(steppedCursor, state)).toBe('*0.0 *0.1 *1.1 1.2');
  expect([-1, 1].map((way) => brief(steppedCursor(select(state, 1, 0), way)))).toEqual(['*0.0', '*1.1']);
});

test('from a selected note the gap keys give the places just before and after it', () => {
  const state = select(editing('C4:4 (3:4 D4 E4 F4) G4:2'), 0, 1, 0);
  expect([-1, 1].map((way) => brief(steppedCaret(state, way)))).toEqual(['0.1', '0.1.1']);
});

test('the end of a full measure and the start of the next are one gap', () => {
  expect(brief(steppedCaret(caret(editing('C4:1 | D4:2 E4:2'), 0, 1), 1))).toBe('1.1');
});

test('grace notes are stops, in the order that they are played', () => {
  const fields = { gracesBefore: [grace('A4'), grace('B4')], gracesAfter: [grace('D5')] };
  const state = editing('C5:2 E5:2', { events: { 1: fields } });
  expect(stopsOf(steppedCursor, state)).toBe('*0.0g-2 *0.0g-1 *0.0 *0.0g1 *0.1 1.0');
});

test('every note, rest and grace note is selected once, and the way back passes the same stops', () => {
  fc.assert(
    fc.property(anyScore, (score) => {
      let cut = false;
      const joins = (index) => continuesRest(score.measures, index, 'copying');
      const wholes = score.measures.flatMap((measure, index) => {
        const own = placedCarriers(measure).flatMap(({ carrier }) => {
          if (carrier.kind === 'grace') return carrier;
          const continues = cut;
          cut = isSplit(carrier);
          return continues ? [] : carrier;
        });
        // A multi-measure rest is drawn as one rest.
        return joins(index) ? [] : joins(index + 1) ? own.slice(0, 1) : own;
      });
      const stops = walk(steppedCursor, score, startOfMeasure(0), 1);
      expect(stops.flatMap((cursor) => selectedCarrier({ score, cursor }) ?? [])).toEqual(wholes);
      const back = walk(steppedCursor, score, stops.at(-1) ?? startOfMeasure(0), -1);
      expect(back.slice(0, stops.length - 1)).toEqual(stops.slice(0, -1).reverse());
    }),
    { seed: 13 },
  );
});
