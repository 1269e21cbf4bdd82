import { describe, expect, test } from 'vitest';
import { caretBox, drawEvent, drawSystem, hitTest, layoutForPrint, measureBox } from '../../src/engrave';
import { engravingOf } from '../../src/engrave/engraving';
import { writeMusicXml } from '../../src/formats/musicxml';
import { all, parseXml, textIn } from '../export/readers/xml';
import { scoreOf, start, stop, tempo } from '../support/shorthand';
import { above, dynamic, has } from './samples';
import { clipped, collisions, PHONE, redrawn, systemsOf, words } from './support';

const countsIn = (systems) =>
  systems.flatMap((system) => drawSystem(system).measures.map(({ count }) => count));
const onStaff = (score) => countsIn(systemsOf(score, { extraMeasure: false }));
const onPaper = (score) => countsIn(layoutForPrint(score, PHONE));
const rests = (count) => Array(count).fill('R').join('|');

function inMusicXml(score) {
  const measures = all(parseXml(writeMusicXml(score)), 'measure');
  expect(measures).toHaveLength(score.measures.length);
  const counts = [];
  for (let index = 0; index < measures.length; index += counts.at(-1))
    counts.push(Number(textIn(measures[index], 'multiple-rest') ?? 1));
  return counts;
}

describe('five silent measures, with something in the third', () => {
  test.each([
    ['nothing', {}, {}, [5]],
    ['a rehearsal mark', { rehearsalMark: 'A' }, {}, [2, 3]],
    ['a key', { key: { fifths: 1 } }, {}, [2, 3]],
    ['a meter', { meter: { num: 3, den: 4 } }, {}, [2, 3]],
    ['a clef', { clef: 'bass' }, {}, [2, 3]],
    ['a tempo', { tempo: tempo(60) }, {}, [2, 3]],
    ['a tempo heading', { tempoHeading: 'Vivo' }, {}, [2, 3]],
    ['a new number', { number: 40 }, {}, [2, 3]],
    ['a forced break', { breakBefore: 'line' }, {}, [2, 3]],
    ['a repeat start', { repeatStart: true }, {}, [2, 3]],
    ['a segno', { signs: [{ kind: 'segno' }] }, {}, [2, 3]],
    ['words', {}, has(above('muta in A')), [2, 3]],
    ['a dynamic', {}, has(dynamic('p')), [2, 3]],
    ['a repeat end', { repeatEnd: 2 }, {}, [3, 2]],
    ['a double barline', { barline: 'double' }, {}, [3, 2]],
    ['a fermata on its barline', { barlineFermata: true }, {}, [3, 2]],
    ['a Fine', { signs: [{ kind: 'fine' }] }, {}, [3, 2]],
    ['an ending', { ending: [1] }, {}, [2, 1, 2]],
    ['an irregular length', { actualTicks: 480 }, {}, [2, 1, 2]],
    ['a fermata', {}, has('fermata'), [2, 1, 2]],
    ['words inside it', {}, has({ ...above('rit.'), offset: 960 }), [2, 1, 2]],
    ['a hairpin', {}, has(start('crescendo'), stop('crescendo')), [2, 1, 2]],
  ])('%s: the staff, paper and MusicXML agree', (_name, marks, event, counts) => {
    const score = scoreOf(rests(5), { marks: { 3: marks }, events: { 3: event } });
    expect([onStaff(score), onPaper(score), inMusicXml(score)]).toEqual([counts, counts, counts]);
    for (const system of systemsOf(score)) {
      expect([...collisions(engravingOf(system)), ...clipped(system)]).toEqual([]);
    }
  });
});

test('short rests and what is not entered yet stay in view in the editor, and join once printed', () => {
  const score = scoreOf('R | r:2 r:4 r:4 | r:2 | | | C5:1');
  expect(onStaff(score)).toEqual([1, 1, 1, 1, 1, 1]);
  expect([onPaper(score), inMusicXml(score)]).toEqual([
    [5, 1],
    [5, 1],
  ]);
});

test('a rest of any length is one measure wide, and numbering goes on after it', () => {
  const [system, ...others] = systemsOf(scoreOf(`C5:1 | ${rests(300)} | C5:1`), { width: 600 });
  expect(others).toEqual([]);
  expect(drawSystem(system).measures.map(({ number }) => number)).toEqual([1, 2, 302, 303]);
  expect(words(engravingOf(system))).toContain('2–301');
});

test('a touch selects its first measure, and the cursor and playback move along it', () => {
  const [system] = systemsOf(scoreOf(`C5:1 | ${rests(4)} | C5:1`));
  const { x, width } = measureBox(system, 3);
  for (const share of [0.05, 0.5, 0.95])
    expect(hitTest(system, x + share * width)).toEqual({ measure: 1, item: 0, selected: true });
  const places = [1, 2, 3, 4].map((measure) => ({ measure, item: 0 }));
  const carets = [...places, { measure: 4, item: 1 }].map((at) => caretBox(system, at).x);
  const edges = [x, ...carets, x + width];
  expect(edges).toEqual([...new Set(edges)].sort((a, b) => a - b));
  expect(new Set(places.map((at) => drawEvent(system, at).path)).size).toBe(4);
});

test('one more measure of rest leaves the lines farther on as they are', () => {
  const notes = Array(200).fill('C5:4 D5:4 E5:4 F5:4').join('|');
  const score = scoreOf(`${rests(4)} | | ${notes}`);
  const longer = { ...score, measures: score.measures.with(4, scoreOf('R').measures[0]) };
  expect(redrawn(score, longer).at(-1).first).toBeLessThan(48);
});
