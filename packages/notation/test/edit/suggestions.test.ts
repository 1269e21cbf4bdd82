import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  endOfMusic,
  enterSuggestion,
  fillWithRests,
  MusicMemory,
  shownMeasure,
  suggest,
} from '../../src/edit';
import { drawGhost, layoutScore, systemOfMeasure } from '../../src/engrave';
import { readMusil, writeMusil } from '../../src/formats/musil';
import { isFull, repairSpanners, spannersOf } from '../../src/model';
import { anyScore } from '../support/arbitraries';
import { scoreOf, start, stop, textOf } from '../support/shorthand';

const atEnd = (score) => ({ score, cursor: endOfMusic(score), open: [] });
const meter = (text) => ({ marks: { 1: { meter: { num: +text.split('/')[0], den: +text.split('/')[1] } } } });

function accepted(state) {
  const suggestion = suggest(new MusicMemory(), state);
  return suggestion && enterSuggestion(state, suggestion);
}

test.each([
  ['C4:1 | D4:1 | E4:1', 'C4:1 | D4:1 | E4:1 | E4:1'],
  ['C4:1 | D4:1 | C4:1 | E4:1 | C4:1', 'C4:1 | D4:1 | C4:1 | E4:1 | C4:1 | E4:1'],
  ['C4:2 D4:2 | C4:2 G4:2 | R | C4:2', 'C4:2 D4:2 | C4:2 G4:2 | R | C4:2 G4:2'],
  ['C4:4 D4:4 E4:2 | D4:4', 'C4:4 D4:4 E4:2 | D4:4 E4:4 F4:2'],
  ['F4:4 G4:4 F4:2 | F#4:4', 'F4:4 G4:4 F4:2 | F#4:4 G4:4 F#4:2'],
  ['(3:4 C4 D4 E4) F4:2. | (3:4 D4 _ _)', '(3:4 C4 D4 E4) F4:2. | (3:4 D4 E4 F4) G4:2.'],
  ['C4:1~ | C4:1', 'C4:1~ | C4:1~ | C4:1'],
  ['C4:4 E4:4', 'C4:4 E4:4 C4:4 E4:4'],
  ['C4:2 D4:2 | C4:8', undefined],
  ['C4:2 C7:2 | C6:2', undefined],
])('after %s comes %s', (typed, expected) => {
  const result = accepted(atEnd(scoreOf(typed)));
  expect(result && textOf(result.score)).toBe(expected);
});

test('slurs and articulations come again, and dynamics do not', () => {
  const marks = [{ kind: 'accent' }, { kind: 'dynamic', text: 'p' }];
  const events = { 1: { spannerEnds: [start('slur')] }, 2: { marks }, 3: { spannerEnds: [stop('slur')] } };
  const state = atEnd(scoreOf('C4:4 D4:4 E4:2 | G4:4', { events }));
  const open = [{ line: 'slur', from: state.score.measures[1].items[0].id }];
  for (const result of [accepted(state), accepted({ ...state, open })]) {
    expect(result.open).toEqual([]);
    expect(spannersOf(result.score.measures).map((slur) => [slur.start.at.item, slur.stop.at.item])).toEqual([
      [0, 2],
      [0, 2],
    ]);
    expect(result.score.measures[1].items[1].marks).toEqual([{ kind: 'accent' }]);
  }
});

test('a look-up reads as many measures in 2,000 as in 200, and forgets what was changed', () => {
  const reads = (count) => {
    const score = scoreOf(`${'C4:2 D4:2 | '.repeat(count)}C4:2`);
    const memory = new MusicMemory();
    const read = new Set();
    const watched = score.measures.map(
      (measure, index) => new Proxy(measure, { get: (own, field) => (read.add(index), own[field]) }),
    );
    memory.learn(watched, count);
    read.clear();
    expect(suggest(memory, atEnd({ ...score, measures: watched }))).toBeDefined();
    const { size } = read;
    expect(suggest(memory, atEnd(scoreOf('R | C4:2')))).toBeUndefined();
    return size;
  };
  expect(reads(2000)).toBe(reads(200));
});

test('any suggestion is drawn, fills its measure, changes no earlier note and can be saved', () => {
  const cutShort = (whole, cut) => {
    const full = whole.measures.filter((measure) => measure.items.length > 0).at(-1) ?? whole.measures[0];
    const measures = [...whole.measures, { settings: whole.measures.at(-1).settings, items: [] }];
    const items = full.items
      .slice(0, cut)
      .filter(({ kind }) => kind === 'note')
      .slice(0, 1);
    const typed = items.map(({ pitch, value }) => ({ kind: 'note', id: 'typed', pitch, value }));
    measures.push({
      ...measures.pop(),
      items: full === whole.measures.at(-1) && !full.actualTicks ? typed : [],
    });
    repairSpanners(measures);
    return { ...whole, measures };
  };
  let entered = 0;
  fc.assert(
    fc.property(anyScore, fc.nat(1), (whole, cut) => {
      const score = cutShort(whole, cut);
      const at = score.measures.length - 1;
      const state = {
        score,
        cursor: { measure: at, item: score.measures[at].items.length, selected: false },
        open: [],
      };
      const suggestion = suggest(new MusicMemory(), state);
      if (!suggestion) return;
      entered++;
      const layout = layoutScore(score, { width: 320, staffSpace: 8 });
      const system = layout.systems[systemOfMeasure(layout, suggestion.first.measure, suggestion.first.item)];
      expect(drawGhost(system, suggestion.first, shownMeasure(suggestion)).path).toMatch(/^M[^N]*$/);
      const result = enterSuggestion(state, suggestion).score;
      expect(isFull(result.measures[suggestion.first.measure])).toBe(true);
      expect(result.measures.slice(0, Math.max(0, at - 1))).toEqual(
        score.measures.slice(0, Math.max(0, at - 1)),
      );
      expect(textOf(readMusil(writeMusil(result)))).toBe(textOf(result));
    }),
    { seed: 15, numRuns: 100 },
  );
  expect(entered).toBeGreaterThan(10);
});

test.each([
  ['4/4', 'C4:8', 'r:8 r:4 r:2'],
  ['4/4', 'C4:4 C4:8.', 'r:16 r:2'],
  ['3/4', 'C4:4', 'r:4 r:4'],
  ['2/2', 'C4:4', 'r:4 r:2'],
  ['6/8', 'C4:8', 'r:8 r:8 r:4.'],
  ['9/8', 'C4:4.', 'r:4. r:4.'],
  ['12/8', 'C4:4', 'r:8 r:4. r:2.'],
  ['5/8', 'C4:8', 'r:8 r:8 r:4'],
  ['7/8', 'C4:8', 'r:8 r:4 r:4.'],
  ['4/2', 'C4:2', 'r:2 r:1'],
])('in %s, %s is filled with %s', (time, typed, rests) => {
  const { score, cursor } = fillWithRests(atEnd(scoreOf(typed, meter(time))));
  expect([textOf(score), cursor.measure]).toEqual([`${typed} ${rests}`, 1]);
});

test('rests fill an unfinished tuplet first, and a blank measure whole', () => {
  const filled = fillWithRests(atEnd(scoreOf('(3:4 C4 _ _)')));
  expect(textOf(fillWithRests(filled).score)).toBe('(3:4 C4 r r) r:4 r:2 | R');
});
