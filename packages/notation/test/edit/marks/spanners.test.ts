import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  addSpanner,
  changeSpanner,
  deleteEvent,
  isPressed,
  markTarget,
  nextAnchorPlace,
  removeSpanner,
  spannersOver,
  turnIntoRest,
} from '../../../src/edit';
import {
  comparePositions,
  cutCarried,
  joinCarried,
  patched,
  Refusal,
  repairSpanners,
  SPANNER_KINDS,
  spannersOf,
} from '../../../src/model';
import { type } from '../../support/editing';
import { start, stop } from '../../support/shorthand';
import { carriersOf, dynamic, linesOf, marking, marksOf, on, pitchesOf, tap } from './support';

const SCALE = 'C5:4 D5:4 E5:4 F5:4 | G5:4 A5:4 r:4 C6:4';
const scale = (...steps) => tap(marking(SCALE), ...steps);
const ANOTHER = { line: 'slur', adds: true };

describe('slurs', () => {
  test('join two notes chosen in either order, and may share a note', () => {
    expect(linesOf(scale(3, 'slur', 1, 'slur', 3, 'slur', 5, 'slur'))).toEqual(['slur 1-3', 'slur 3-5']);
  });

  test('nest, whether the inner or the outer comes first, or both are drawn while copying', () => {
    const nested = ['slur 1-5', 'slur 2-3'];
    expect(linesOf(scale(2, 'slur', 3, 'slur', 1, 'slur', 5, 'slur'))).toEqual(nested);
    expect(linesOf(scale(1, 'slur', 5, 'slur', 2, ANOTHER, 3, 'slur'))).toEqual(nested);
    expect(linesOf(scale(1, 'slur', 2, ANOTHER, 3, 'slur', 5, 'slur'))).toEqual(nested);
  });

  test('are removed from their first note or one that they pass over, innermost first', () => {
    const nested = scale(2, 'slur', 4, 'slur', 1, 'slur', 6, 'slur');
    expect(linesOf(tap(nested, 3, 'slur'))).toEqual(['slur 1-6']);
    expect(linesOf(tap(nested, 1, 'slur'))).toEqual(['slur 2-4']);
    expect([5, 6].map((note) => isPressed(on(nested, note), { line: 'slur' }))).toEqual([true, false]);
  });

  test('are called off by a second tap on their first note, and end before a rest that was just entered', () => {
    expect(scale(1, 'slur', 'slur')).toMatchObject({ open: [] });
    const opened = tap(marking('C5:4'), 'slur');
    expect(linesOf(tap({ ...opened, ...type(opened, 'D5 r') }, 'slur'))).toEqual(['slur 1-2']);
  });

  test('never dangle after their notes are deleted or become rests', () => {
    const slurred = scale(1, 'slur', 3, 'slur');
    expect(linesOf(turnIntoRest(on(slurred, 3)))).toEqual(['slur 1-2']);
    const once = deleteEvent(on(slurred, 1));
    expect(linesOf(once)).toEqual(['slur 1-2']);
    expect(carriersOf(deleteEvent(on(once, 1))).filter(({ carrier }) => carrier.spannerEnds)).toEqual([]);
  });
});

describe('hairpins', () => {
  test('lie under one note, and start or end on a rest', () => {
    expect(linesOf(scale(1, 'crescendo', 'crescendo', 7, 'diminuendo', 8, 'diminuendo'))).toEqual([
      'crescendo 1-1',
      'diminuendo 7-8',
    ]);
  });

  test('share one long note, even if a barline cuts it', () => {
    const swell = ['crescendo', 'diminuendo', 'diminuendo'];
    expect(linesOf(tap(marking('C5:1'), ...swell))).toEqual(['crescendo 1-1@960', 'diminuendo 1@960-1']);
    expect(linesOf(tap(marking('r:2 C5:2+ | C5:2'), ...swell))).toEqual([
      'crescendo 2-3@0',
      'diminuendo 3-3',
    ]);
  });

  test('end ahead of the next level or the opposite hairpin, but run on through an sf', () => {
    const swell = scale(1, 'crescendo', dynamic('p'), 2, dynamic('sf'), 4, 'diminuendo', 6, dynamic('pp'));
    expect(linesOf(swell)).toEqual(['crescendo 1-3', 'diminuendo 4-5']);
    expect(swell.open).toEqual([]);
  });

  test('have ends that move by notes, and never pass each other', () => {
    const drawn = scale(2, 'crescendo', 3, 'crescendo');
    const move = (state, edge, direction) => {
      const [spanner] = spannersOf(state.score.measures);
      return changeSpanner(state, spanner, {
        [edge]: { at: nextAnchorPlace(state.score.measures, spanner[edge], direction) },
      });
    };
    expect(linesOf(move(move(drawn, 'stop', 1), 'start', -1))).toEqual(['crescendo 1-4']);
    expect(() => move(move(drawn, 'start', 1), 'start', 1)).toThrow('始まりより後');
  });

  test('keep their moments when a note is cut and joined again', () => {
    const whole = {
      spannerEnds: [
        start('crescendo'),
        stop('crescendo', { offset: 480 }),
        start('diminuendo', { offset: 480 }),
        stop('diminuendo'),
      ],
    };
    for (const ticks of [240, 480, 720]) {
      const [head, tail] = cutCarried(whole, ticks).map((patch) => patched(whole, patch));
      expect(patched(head, joinCarried(head, tail, ticks))).toEqual(whole);
    }
  });
});

test("a trill's line brings its sign", () => {
  expect(marksOf(scale(1, 'trillLine', 'trillLine'))[0]).toBe('trill');
});

test('an 8va over notes typed as printed raises them, ties included, and one that overlaps it takes its place', () => {
  const typed = marking('C5:2 D5:2~ | D5:2 E5:2');
  const [up, down] = ['octaveUp', 'octaveDown'].map((line) => ({ line, keepsPlaces: true }));
  const raised = tap(typed, 1, up, 2, up);
  expect(pitchesOf(raised)).toBe('C6 D6 D6 E5');
  expect(tap(raised, 1, up).score).toEqual(typed.score);
  const lowered = tap(raised, 2, down, 4, down);
  expect([pitchesOf(lowered), linesOf(lowered)]).toEqual(['C5 D4 D4 E4', ['octaveDown 2-4']]);
  expect(pitchesOf(tap(typed, 1, 'octaveUp', 4, 'octaveUp'))).toBe('C5 D5 D5 E5');
  expect(() => tap(marking('C8:1'), up, up)).toThrow('音域');
});

test('any lines, drawn in any order, pair as drawn, are found from each note under them, and leave no trace', () => {
  const note = fc.integer({ min: 0, max: 8 });
  const kinds = SPANNER_KINDS.filter((kind) => !/ctave|trill/.test(kind));
  const plain = marking('C5:4 (3:4 D5 E5 F5) r:4 G5:4+ | G5:4 A5:4 B5:2');
  const places = carriersOf(plain).map(({ at }) => at);
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.constantFrom(...kinds), note, note), { maxLength: 12 }), (plans) => {
      let state = plain;
      const drawn = new Set();
      for (const [kind, ...ends] of plans.filter(([own]) => own !== 'diminuendo')) {
        const [first, last] = ends.sort();
        try {
          state = addSpanner(state, { kind, start: { at: places[first] }, stop: { at: places[last] } });
          drawn.add(`${kind} ${first + 1}-${last === 5 ? 7 : last + 1}`);
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
        }
      }
      const exact = (lines) => lines.filter((line) => !line.startsWith('crescendo'));
      expect(exact(linesOf(state))).toEqual(exact([...drawn].sort()));
      const { measures } = state.score;
      const repaired = measures.slice();
      repairSpanners(repaired);
      expect(repaired).toEqual(measures);
      const third = markTarget(on(state, 3));
      const covers = (line) =>
        comparePositions(line.start.at, third) <= 0 && comparePositions(line.stop.at, third) >= 0;
      expect(new Set(spannersOver(measures, third))).toEqual(new Set(spannersOf(measures).filter(covers)));
      expect(spannersOf(measures).reduce(removeSpanner, state).score).toEqual(plain.score);
    }),
    { numRuns: 300 },
  );
});
