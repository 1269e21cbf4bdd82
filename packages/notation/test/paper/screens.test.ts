import { expect, test } from 'vitest';
import { layoutScore } from '../../src/engrave';
import { engravingOf } from '../../src/engrave/engraving';
import { screenPageOf, screenPages } from '../../src/engrave/paper/screens';
import { scoreOf } from '../support/shorthand';

const BUSY = 'C4:8 D4:8 E4:8 F4:8 G5:8 A5:8 B5:8 C6:8';
const layoutOf = (measures, width = 390, staffSpace = 9) =>
  layoutScore(scoreOf(measures.join(' | ')), { width, staffSpace, extraMeasure: false });

test.each([
  [390, 760, 9],
  [800, 350, 6],
  [320, 480, 20],
])(
  'at %i by %i with a staff space of %i, every line is on one page, whole and in order',
  (width, room, space) => {
    const layout = layoutOf(Array(61).fill(BUSY), width, space);
    const pages = screenPages(layout, room);
    expect(pages.flatMap(({ lines }) => lines.map(({ system }) => system.key))).toEqual(
      layout.systems.map(({ key }) => key),
    );
    pages.forEach(({ lines, start }, index) => {
      let bottom = 0;
      for (const { system, top } of lines) {
        expect(top).toBeGreaterThanOrEqual(bottom);
        bottom = top + system.height;
      }
      expect(bottom).toBeLessThanOrEqual(room);
      expect(screenPageOf(layout, pages, start)).toBe(index);
    });
  },
);

test('a line that is higher than the screen is drawn smaller, not cut off', () => {
  const [{ lines }] = screenPages(layoutOf(['C3:4 C7:4 C3:4 C7:4'], 800, 20), 200);
  const { above, below, projection } = engravingOf(lines[0].system);
  expect(projection.y - above * projection.space).toBeGreaterThanOrEqual(-0.001);
  expect(projection.y + below * projection.space).toBeLessThanOrEqual(200.001);
});

test('a page ends a line early to turn at a rest', () => {
  const resting = 'C4:8 D4:8 E4:8 F4:8 r:2';
  const layout = layoutOf([...Array(4).fill(BUSY), resting, ...Array(6).fill(BUSY)], 260);
  const [first] = screenPages(layout, 6.5 * layout.systems[1].height);
  expect(first.lines.at(-1).system.numbers.at(-1)).toBe(5);
});
