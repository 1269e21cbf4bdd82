import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { drawSystem, fitLines, galleyOf, lineAtY, lineOf, withMoreLines } from '../../src/engrave';
import { engravingOf } from '../../src/engrave/engraving';
import { anyInstrumentId, anyScore } from '../support/arbitraries';
import { scoreOf, start, stop } from '../support/shorthand';
import { allLines, clipped, collisions, fitAll, PHONE, redrawn, systemsOf } from './support';

const EIGHTHS = 'C5:8 D5:8 E5:8 F5:8 G4:8 A4:8 B4:8 C5:8';
const repeated = (bar, count) => scoreOf(Array(count).fill(bar).join('|'));
const withBar = (score, index, bar) => ({
  ...score,
  measures: score.measures.with(index, scoreOf(bar).measures[0]),
});
function picture(galley) {
  const fitted = fitAll(galley);
  return {
    height: fitted.height,
    lines: allLines(fitted).map(({ system, top }) => [
      top,
      system.key,
      system.count,
      system.height,
      drawSystem(system),
    ]),
  };
}

const redrawnAt = (before, after) => redrawn(before, after).map(({ first }) => first);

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
        let galley = galleyOf(score, PHONE);
        for (const { at, removed, added, instrumentId } of edits) {
          galley = withMoreLines(fitLines(galley, lineAtY(galley, at % galley.height), 200, 600), at % 3);
          const inserted = added.map((index) => stock[index % stock.length]);
          const measures = score.measures.toSpliced(at % (score.measures.length + 1), removed, ...inserted);
          if (measures.length > 0) score = { ...score, measures };
          if (instrumentId && at % 4 === 0) score = { ...score, instrumentId };
          galley = galleyOf(score, PHONE, galley);
          expect(picture(galley)).toEqual(picture(galleyOf(score, PHONE)));
        }
      }),
      { numRuns: 20 },
    );
  });

  const long = repeated(EIGHTHS, 2000);

  test.each([0, 1, 983, 984, 1999])(
    'redraws one system of 2,000 measures when measure %i is edited',
    (index) => {
      expect(redrawnAt(long, withBar(long, index, EIGHTHS.replace('D5', 'D6')))).toEqual([
        index - (index % 2),
      ]);
    },
  );

  test('moves only nearby line breaks when a measure is pushed to the next line', () => {
    const firsts = redrawnAt(long, withBar(long, 1000, 'C#5:32 C5:32 '.repeat(16)));
    expect(firsts[0]).toBe(1000);
    expect(firsts.at(-1)).toBeLessThan(1024);
  });

  test('redraws the next system too when a tie now enters it', () => {
    expect(redrawnAt(long, withBar(long, 101, `${EIGHTHS}~`))).toEqual([100, 102]);
  });

  test('redraws one system under a hairpin that runs through the whole score', () => {
    const events = { 1: { spannerEnds: [start('crescendo')] }, 16_000: { spannerEnds: [stop('crescendo')] } };
    const swelling = scoreOf(Array(2000).fill(EIGHTHS).join('|'), { events });
    expect(redrawnAt(swelling, withBar(swelling, 1000, EIGHTHS.replace('D5', 'D6')))).toEqual([1000]);
  });

  test('breaks only the lines that were shown when every measure changes, and leaves them where they were', () => {
    const opened = galleyOf(long, PHONE);
    const place = { measure: 1000, item: 0 };
    const shown = fitLines(opened, lineOf(opened, place), 0, 100);
    const changed = galleyOf({ ...long, measures: long.measures.map((own) => ({ ...own })) }, PHONE, shown);
    expect(changed.blocks.flatMap(({ run, broken }) => (broken ? run.first : []))).toEqual([984]);
    expect(lineOf(changed, place).top).toBe(lineOf(shown, place).top);
  });

  test('a line far from the start has its number and its hairpin, though no line before it was broken', () => {
    const events = { 1: { spannerEnds: [start('crescendo')] }, 800: { spannerEnds: [stop('crescendo')] } };
    const galley = galleyOf(scoreOf(Array(100).fill(EIGHTHS).join('|'), { events }), PHONE);
    const { system } = lineOf(galley, { measure: 90, item: 0 });
    expect(system.numbers).toEqual([91, 92]);
    expect(system.carriedIn.open).toMatchObject([{ kind: 'crescendo' }]);
  });

  test('redraws nothing for a new title', () => {
    expect(redrawnAt(long, { ...long, title: '別名' })).toEqual([]);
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
      const galley = withMoreLines(galleyOf(score, { ...PHONE, extraMeasure: false }), Infinity);
      const lines = allLines(galley);
      const shown = lines
        .flatMap(({ system }) => drawSystem(system).measures)
        .flatMap(({ index, count, continued }) =>
          continued ? [] : score.measures.slice(index, index + count),
        );
      expect(shown).toEqual(score.measures);
      lines.forEach(({ system, top }, index) => {
        const { first, count, slice, height } = system;
        expect(top + height).toBe(lines[index + 1]?.top ?? galley.height);
        const found = [
          lineOf(galley, { measure: first, ...slice?.from }),
          lineOf(galley, {
            measure: first + count - 1,
            item: slice?.end.item,
            member: slice && slice.end.member - 1,
          }),
          lineAtY(galley, top),
          lineAtY(galley, top + height - 1),
        ];
        for (const line of found) expect(line.system).toBe(system);
      });
    }),
  );
});

describe('fitting systems', () => {
  test('leaves none clipped or smaller for its height, and a later layout keeps them', () => {
    fc.assert(
      fc.property(anyScore, (score) => {
        const galley = fitAll(galleyOf(score, { ...PHONE, width: 3000 }));
        const lines = allLines(galley);
        const retitled = allLines(galleyOf({ ...score, title: '別名' }, { ...PHONE, width: 3000 }, galley));
        lines.forEach(({ system, top }, index) => {
          expect(clipped(system)).toEqual([]);
          expect(engravingOf(system).projection.space).toBe(PHONE.staffSpace);
          expect(top + system.height).toBe(lines[index + 1]?.top ?? galley.height);
          expect(retitled[index].system).toBe(system);
        });
      }),
      { numRuns: 30 },
    );
  });

  test('engraves only the systems within reach, and changes nothing a second time', () => {
    const fitRound = (galley) => fitLines(galley, lineOf(galley, { measure: 1006, item: 0 }), 100, 300);
    const galley = fitRound(galleyOf(repeated(EIGHTHS, 2000), PHONE));
    const fitted = allLines(galley).flatMap(({ system }) => (system.fitted ? system.first : []));
    expect(fitted).toEqual([1002, 1004, 1006, 1008, 1010, 1012]);
    expect(fitRound(galley)).toBe(galley);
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
  const galley = fitAll(galleyOf(scoreOf(`(16:2. ${cadenza}) C5:4`), PHONE));
  const lines = allLines(galley).flatMap(({ system }) => (system.slice ? engravingOf(system) : []));
  expect(lines.map(({ projection }) => projection.space)).toEqual([7.5, 7.5]);
  expect(lines.flatMap(({ bars }) => bars[0].columns)).toHaveLength(17);
  expect(lines.flatMap(collisions)).toEqual([]);
  expect([0, 15].map((member) => lineOf(galley, { measure: 0, item: 0, member }).index)).toEqual([0, 1]);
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
