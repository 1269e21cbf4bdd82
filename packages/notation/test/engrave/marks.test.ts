import { describe, expect, test } from 'vitest';
import { layoutForPrint } from '../../src/engrave';
import { engraveAtFullHeight, engravingOf } from '../../src/engrave/engraving';
import { MARK_KINDS, placedCarriers, SPANNER_KINDS } from '../../src/model';
import { grace, scoreOf, start, stop } from '../support/shorthand';
import { above, below, dynamic, has, SAMPLES } from './samples';
import { arcs, boxes, engraved, glyphs, systemsOf, words } from './support';

const sixteenths = (note) => `${note}:16 `.repeat(16).trim();
const textOf = ({ plate }, text) => plate.texts.find((run) => run.text === text);
const heads = (engraving) => glyphs(engraving, /notehead/);

/** The arms of the hairpins, as [left, right, y at left, y at right]. */
const arms = ({ plate }) =>
  plate.shapes
    .filter(({ kind, points }) => kind === 'polygon' && points[3] - points[1] < 0.15)
    .map(({ points }) => [points[0], points[4], (points[1] + points[3]) / 2, (points[5] + points[7]) / 2]);

test('the reference pictures show every kind that is printed', () => {
  const carriers = Object.values(SAMPLES).flatMap(({ measures }) => measures.flatMap(placedCarriers));
  const shown = carriers.flatMap(({ carrier }) => [...(carrier.marks ?? []), ...(carrier.spannerEnds ?? [])]);
  const missing = [...MARK_KINDS, ...SPANNER_KINDS].filter(
    (kind) => !shown.some((mark) => mark.kind === kind),
  );
  expect(missing).toEqual(['shelvedClef']);
});

describe('directions', () => {
  test('share a baseline, which clears the lowest note among them', () => {
    const events = {
      1: has(dynamic('p'), start('crescendo')),
      4: has(stop('crescendo')),
      5: has(dynamic('f')),
      7: has(below('dolce')),
    };
    const engraving = engraved('C5:4 A3:4 C5:4 C5:4 | C5:4 C5:4 C5:2', { events });
    const [piano, forte] = glyphs(engraving, /dynamic/);
    const [[left, right, tip]] = arms(engraving);
    expect([forte.y, textOf(engraving, 'dolce').y, tip + 0.5]).toEqual([
      piano.y,
      piano.y,
      expect.closeTo(piano.y),
    ]);
    expect(piano.y).toBeGreaterThan(6);
    expect(left > piano.x + 1 && right < forte.x).toBe(true);
  });

  test('set words after their note’s dynamic, on its line', () => {
    const engraving = engraved('C5:1', { events: { 1: has(dynamic('p'), below('dolce')) } });
    const [piano] = glyphs(engraving, /dynamic/);
    expect(textOf(engraving, 'dolce')).toMatchObject({ y: piano.y, italic: true });
    expect(textOf(engraving, 'dolce').x).toBeGreaterThan(piano.x + 1);
  });

  test('keep Japanese words upright', () => {
    const engraving = engraved('C5:1', { events: { 1: has(below('歌って'), above('Solo')) } });
    expect(['歌って', 'Solo'].map((text) => !!textOf(engraving, text).italic)).toEqual([false, false]);
  });

  test('widen a held note for a hairpin between its two dynamics', () => {
    const own = has(
      dynamic('pp'),
      dynamic('ff', { offset: 360 }),
      start('crescendo'),
      stop('crescendo', { offset: 360 }),
    );
    const engraving = engravingOf(
      systemsOf(scoreOf(`C5:4 ${'C5:16 '.repeat(12)} |`, { events: { 1: own } }))[0],
    );
    const letters = glyphs(engraving, /dynamic/);
    const [[left, right, tip]] = arms(engraving);
    expect(left > letters[1].x && right < letters[2].x).toBe(true);
    expect(tip + 0.5).toBeCloseTo(letters[0].y);
  });

  test('leave a hairpin open at a line break, where it resumes', () => {
    const events = { 9: has(start('crescendo')), 24: has(stop('crescendo')) };
    const systems = systemsOf(scoreOf(`${sixteenths('C5')} | ${sixteenths('C5')}`, { events })).slice(0, 2);
    const [leaving, resumed] = systems.map((system) => {
      const [upper, lower] = arms(engravingOf(system));
      return [lower[2] - upper[2], lower[3] - upper[3]];
    });
    expect(leaving[0]).toBeCloseTo(0);
    expect(resumed[0]).toBeGreaterThan(0.2);
    expect(resumed[1]).toBeGreaterThan(leaving[1]);
  });

  test.each([has(stop('diminuendo', { offset: 0 })), has(dynamic('p'), stop('diminuendo'))])(
    'close a hairpin at the end of the line when it only reaches the next one’s first note',
    (arrival) => {
      const events = { 9: has(start('diminuendo')), 17: arrival };
      const [first, second] = systemsOf(scoreOf(`${sixteenths('C5')} | ${sixteenths('C5')}`, { events })).map(
        (system) => arms(engravingOf(system)),
      );
      expect(first[0][3]).toBeCloseTo(first[1][3]);
      expect(second).toEqual([]);
    },
  );

  test('wrap long words between their words', () => {
    const text = 'sempre piu tranquillo e poco a poco morendo fino alla fine senza rallentare';
    const lines = words(engravingOf(systemsOf(scoreOf('r:2 C5:2', { events: { 2: has(below(text)) } }))[0]));
    expect(lines.slice(0, 2).join(' ')).toBe(text);
  });
});

describe('notes move on the staff', () => {
  test('under an octave line, also in the measures that it only passes through', () => {
    const events = { 2: has(start('octaveUp')), 4: has(stop('octaveUp')) };
    const steps = heads(engraved('B5:2 B5:2 | B5:1 | B5:2 B5:2', { events })).map(({ y }) => y + 0);
    expect(steps).toEqual([-3.5, 0, 0, 0, -3.5]);
  });

  test('from a clef inside a measure, which then opens the next line', () => {
    const score = scoreOf(`${sixteenths('C4')} | ${sixteenths('C4')}`, {
      events: { 9: has({ kind: 'clef', clef: 'bass' }) },
    });
    const [first, second] = systemsOf(score).map(engravingOf);
    expect([heads(first)[7].y, heads(first)[8].y, heads(second)[0].y]).toEqual([3, -3, -3]);
    expect([first, second].map((line) => glyphs(line, /Clef/).map(({ name }) => name))).toEqual([
      ['gClef', 'fClefChange'],
      ['fClef'],
    ]);
  });
});

test('grace notes and cue notes are small, and grace notes stand on their own side', () => {
  const events = { 1: { gracesBefore: [grace('D5')], gracesAfter: [grace('E5')] }, 2: has('cue') };
  const drawn = heads(engraved('C5:2 F5:2', { events })).sort((a, b) => a.x - b.x);
  expect(drawn.map(({ y, scale }) => [y, scale < 0.8])).toEqual([
    [-1, true],
    [-0.5, false],
    [-1.5, true],
    [-2, true],
  ]);
});

test('an outer slur passes clear of the one inside it', () => {
  const events = {
    1: has(start('slur'), start('slur', { lane: 2 })),
    3: has(stop('slur', { lane: 2 })),
    4: has(stop('slur')),
  };
  const [inner, outer] = arcs(engraved('C5:4 D5:4 E5:4 F5:4', { events }));
  for (const point of inner) {
    const over = outer.find(({ left }) => left >= point.left);
    expect(over.top).toBeLessThan(point.top - 0.2);
  }
});

test('two slurs with the same ends are drawn as one', () => {
  const events = {
    1: has(start('slur'), start('slur', { lane: 2 })),
    2: has(stop('slur'), stop('slur', { lane: 2 })),
  };
  expect(arcs(engraved('C5:4 D5:4', { events }))).toHaveLength(1);
});

test('a beamed tuplet has its bracket in the editor and only its number on paper', () => {
  const parts = (music) => {
    const score = scoreOf(music);
    const [printed] = layoutForPrint(score, { width: 600, staffSpace: 7 });
    return [engraved(score), engraveAtFullHeight(printed)].map((line) => boxes(line, 'tuplet').length > 1);
  };
  expect(parts('(3:4 C5 D5 E5)')).toEqual([true, false]);
  expect(parts('(3:4 C5*2 E5)')).toEqual([true, true]);
  expect(glyphs(engraved('(3:4 C5*2 E5)'), /tuplet/)[0].name).toBe('tuplet3');
});
