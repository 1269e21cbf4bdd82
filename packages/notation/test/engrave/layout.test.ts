import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { drawSystem, fitSystems, layoutScore, systemAtY, systemOfMeasure } from '../../src/engrave';
import { engravingOf } from '../../src/engrave/engraving';
import { anyInstrumentId, anyScore } from '../support/arbitraries';
import { scoreOf, start, stop } from '../support/shorthand';
import { clipped, collisions, PHONE, systemsOf } from './support';

const EIGHTHS = 'C5:8 D5:8 E5:8 F5:8 G4:8 A4:8 B4:8 C5:8';
const repeated = (bar, count) => scoreOf(Array(count).fill(bar).join('|'));
const withBar = (score, index, bar) => ({
  ...score,
  measures: score.measures.with(index, scoreOf(bar).measures[0]),
});
const fitAll = (layout) => fitSystems(layout, 0, 0, Infinity);
function picture(layout) {
  const { systems, tops, height } = fitAll(layout);
  return {
    tops,
    height,
    systems: systems.map((system) => [system.key, system.count, system.height, drawSystem(system)]),
  };
}

/** The first measures of the systems that an edit makes anew. */
function redrawn(before, after) {
  const earlier = layoutScore(before, PHONE);
  const kept = new Set(earlier.systems);
  return layoutScore(after, PHONE, earlier)
    .systems.filter((system) => !kept.has(system))
    .map(({ first }) => first);
}

describe('laying out again', () => {
  test('gives the same picture as starting afresh, after any edits', () => {
    const anyEdit = fc.record({
      at: fc.nat(),
      removed: fc.nat(2),
      added: fc.array(fc.nat(), { maxLength: 2 }),
      instrumentId: fc.option(anyInstrumentId, { freq: 2 }),
    });
    const anyStart = fc.array(anyScore, { minLength: 1, maxLength: 8, size: 'max' });
    fc.assert(
      fc.property(anyStart, fc.array(anyEdit, { minLength: 1, maxLength: 4 }), (scores, edits) => {
        const stock = scores.flatMap(({ measures }) => measures);
        let score = { ...scores[0], measures: stock };
        let layout = layoutScore(score, PHONE);
        for (const { at, removed, added, instrumentId } of edits) {
          layout = fitSystems(layout, at % layout.systems.length, 200, 600);
          const inserted = added.map((index) => stock[index % stock.length]);
          const measures = score.measures.toSpliced(at % (score.measures.length + 1), removed, ...inserted);
          if (measures.length > 0) score = { ...score, measures };
          if (instrumentId && at % 4 === 0) score = { ...score, instrumentId };
          layout = layoutScore(score, PHONE, layout);
          expect(picture(layout)).toEqual(picture(layoutScore(score, PHONE)));
        }
      }),
      { numRuns: 20 },
    );
  });

  const long = repeated(EIGHTHS, 2000);

  test.each([0, 1, 983, 984, 1999])(
    'redraws one system of 2,000 measures when measure %i is edited',
    (index) => {
      expect(redrawn(long, withBar(long, index, EIGHTHS.replace('D5', 'D6')))).toEqual([index - (index % 2)]);
    },
  );

  test('moves only nearby line breaks when a measure is pushed to the next line', () => {
    const firsts = redrawn(long, withBar(long, 1000, 'C#5:32 C5:32 '.repeat(16)));
    expect(firsts[0]).toBe(1000);
    expect(firsts.at(-1)).toBeLessThan(1024);
  });

  test('redraws the next system too when a tie now enters it', () => {
    expect(redrawn(long, withBar(long, 101, `${EIGHTHS}~`))).toEqual([100, 102]);
  });

  test('redraws one system under a hairpin that runs through the whole score', () => {
    const events = { 1: { spannerEnds: [start('crescendo')] }, 16_000: { spannerEnds: [stop('crescendo')] } };
    const swelling = scoreOf(Array(2000).fill(EIGHTHS).join('|'), { events });
    expect(redrawn(swelling, withBar(swelling, 1000, EIGHTHS.replace('D5', 'D6')))).toEqual([1000]);
  });

  test('redraws nothing for a new title', () => {
    expect(redrawn(long, { ...long, title: '別名' })).toEqual([]);
  });

  test('keeps breaks and heights while quarter notes are entered', () => {
    const frame = (score) => systemsOf(score).map(({ first, height }) => [first, height]);
    const empty = repeated('', 16);
    for (const bar of ['C4:4', 'C4:4 A5:4', 'C4:4 A5:4 C6:4 A3:4']) {
      expect(frame(withBar(empty, 5, bar))).toEqual(frame(empty));
    }
  });
});

test('systems hold every measure once, and are found by measure and by height', () => {
  fc.assert(
    fc.property(anyScore, (score) => {
      const layout = layoutScore(score, { ...PHONE, extraMeasure: false });
      const shown = layout.systems
        .flatMap((system) => drawSystem(system).measures)
        .flatMap(({ index, count, continued }) =>
          continued ? [] : score.measures.slice(index, index + count),
        );
      expect(shown).toEqual(score.measures);
      layout.systems.forEach(({ first, count, slice, height }, index) => {
        const top = layout.tops[index];
        expect(top + height).toBe(layout.tops[index + 1] ?? layout.height);
        expect([
          systemOfMeasure(layout, first, slice?.from.item, slice?.from.member),
          systemOfMeasure(layout, first + count - 1, slice?.end.item, slice && slice.end.member - 1),
        ]).toEqual([index, index]);
        expect([systemAtY(layout, top), systemAtY(layout, top + height - 1)]).toEqual([index, index]);
      });
    }),
  );
});

describe('fitting systems', () => {
  test('leaves none clipped or smaller for its height, and a later layout keeps them', () => {
    fc.assert(
      fc.property(anyScore, (score) => {
        const layout = fitAll(layoutScore(score, { ...PHONE, width: 3000 }));
        layout.systems.forEach((system, index) => {
          expect(clipped(system)).toEqual([]);
          expect(engravingOf(system).projection.space).toBe(PHONE.staffSpace);
          expect(layout.tops[index] + system.height).toBe(layout.tops[index + 1] ?? layout.height);
        });
        const retitled = layoutScore({ ...score, title: '別名' }, { ...PHONE, width: 3000 }, layout);
        expect(retitled.systems.every((system, index) => system === layout.systems[index])).toBe(true);
      }),
      { numRuns: 30 },
    );
  });

  test('engraves only the systems within reach, and changes nothing a second time', () => {
    const layout = fitSystems(layoutScore(repeated(EIGHTHS, 2000), PHONE), 500, 100, 300);
    const fitted = layout.systems.flatMap((system, index) => (system.fitted ? index : []));
    expect(fitted).toEqual([498, 499, 500, 501, 502, 503]);
    expect(fitSystems(layout, 500, 100, 300)).toBe(layout);
  });
});

test('a faint extra measure follows the last one only when that is full', () => {
  const extras = (music, options) =>
    drawSystem(systemsOf(scoreOf(music), options)[0]).measures.map(({ extra }) => extra);
  expect(extras('C4:1')).toEqual([false, true]);
  expect(extras('C4:2')).toEqual([false]);
  expect(extras('C4:1', { extraMeasure: false })).toEqual([false]);
});

test('a measure of 32 32nds goes on over two lines, cut on a beat', () => {
  const systems = systemsOf(scoreOf(`${'C5:32 '.repeat(32)} | C5:1`), { width: 390 });
  expect(systems.map(({ slice }) => slice && [slice.from.item, slice.end.item])).toEqual([
    [0, 16],
    [16, 32],
    undefined,
  ]);
  expect(systems.map((system) => drawSystem(system).measures[0].continued)).toEqual([false, true, false]);
});

test('a tuplet that is wider than a line goes on over two, at full size and with every note', () => {
  const cadenza = 'C#5 Db5 D#5 Eb5 E5 F#5 Gb5 G#5 Ab5 A#5 Bb5 B5 C#6 Db6 D#6 Eb6'
    .replaceAll('#', '##')
    .replace(/b(\d)/g, 'bb$1');
  const layout = fitAll(layoutScore(scoreOf(`(16:2. ${cadenza}) C5:4`), PHONE));
  const lines = layout.systems.filter(({ slice }) => slice).map(engravingOf);
  expect(lines.map(({ projection }) => projection.space)).toEqual([7.5, 7.5]);
  expect(lines.flatMap(({ bars }) => bars[0].columns)).toHaveLength(17);
  expect(lines.flatMap(collisions)).toEqual([]);
  expect([0, 15].map((member) => systemOfMeasure(layout, 0, 0, member))).toEqual([0, 1]);
});

test('a width of 0 and the longest measure of the shortest notes still give a picture', () => {
  const longest = scoreOf('C#4:128 '.repeat(2048), { marks: { 1: { meter: { num: 16, den: 1 } } } });
  expect(clipped(systemsOf(longest)[0])).toEqual([]);
  expect(clipped(systemsOf(scoreOf(EIGHTHS), { width: 0 })[0])).toEqual([]);
});

test('the forced break after 24 measures leaves no measure alone on a line', () => {
  const score = withBar(repeated('C5:4 D5:4 E5:2', 30), 0, 'C5:16 '.repeat(16));
  const counts = systemsOf(score, { width: 720 }).map(({ count }) => count);
  expect(Math.min(...counts.slice(0, -1))).toBeGreaterThan(2);
});
