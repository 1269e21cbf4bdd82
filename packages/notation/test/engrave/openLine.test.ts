import { expect, test } from 'vitest';
import { drawEvent, drawOpenLine, layoutScore } from '../../src/engrave';
import { SPANNER_KINDS } from '../../src/model';
import { scoreOf } from '../support/shorthand';

const [system] = layoutScore(scoreOf('C5:4 r:4 E5:4 F5:4 | R | R | |'), {
  width: 800,
  staffSpace: 8,
  extraMeasure: false,
}).systems;
const at = (item, measure = 0) => ({ measure, item });
const xOf = (item) => drawEvent(system, at(item)).box.x;

test.each(SPANNER_KINDS)('an open %s runs from its first note to just past the last', (kind) => {
  const { box } = drawOpenLine(system, { kind }, { first: at(0), last: at(2) });
  expect(box.x).toBeGreaterThan(xOf(0) - 10);
  expect(box.x).toBeLessThan(xOf(1));
  expect(box.x + box.width).toBeGreaterThan(xOf(2));
  expect(box.x + box.width).toBeLessThan(xOf(3) + 8);
});

test.each(SPANNER_KINDS)(
  'an open %s shows on one note, from or to a rest, and across a whole line',
  (kind) => {
    const spans = [[at(0), at(0)], [at(1), at(3)], [at(3), at(0, 2)], [undefined, at(3)], [at(2)], []];
    for (const [first, last] of spans)
      expect(drawOpenLine(system, { kind }, { first, last }).path).toMatch(/^[^N]+$/);
  },
);
