// What orchestral scores and older programs' files hold, each in a few measures.
import { expect, it } from 'vitest';
import { writeMusicXml } from '../../src/formats/musicxml';
import { readMusil, writeMusil } from '../../src/formats/musil';
import { spannersOf } from '../../src/model';
import { playingOrder } from '../../src/perform';
import { marksMissing, printedMarksOf } from '../export/readers/printedMarks';
import { all, parseXml } from '../export/readers/xml';
import {
  attributes,
  barline,
  direction,
  importMeasures,
  notations,
  note,
  notes,
  partsFile,
  words,
} from './support';

const WHOLE = note('C5:1');
const articulated = (inner) => note('C5:2', notations(`<articulations>${inner}</articulations>`));
const style = (name) => barline('right', `<bar-style>${name}</bar-style>`);
const dashes = (type) => direction(`<dashes type="${type}"/>`);
const ending = (number, type) => `<ending number="${number}" type="${type}"/>`;
const BACK = barline('right', '<repeat direction="backward"/>');
const FORTE = direction('<dynamics><f/></dynamics>');
const marksOf = (xml) => printedMarksOf(all(parseXml(xml), 'part')[0]);

it.each([
  ['slides into and out of notes', articulated('<scoop/><falloff/>') + articulated('<plop/><doit/>')],
  [
    'ornaments named by their glyph',
    ['Trill', 'Mordent'].map((name) => articulated(`<other-articulation smufl="ornament${name}"/>`)).join(''),
  ],
  ['a dynamic and words that stand twice', FORTE + FORTE + words('cresc.') + words('cresc.') + WHOLE],
  ['a dashed barline', WHOLE + style('dashed')],
  ['a hidden barline', WHOLE + style('none')],
  [
    '¢ over four halves',
    attributes('<time symbol="cut"><beats>4</beats><beat-type>2</beat-type></time>') + WHOLE + WHOLE,
  ],
  [
    'a triplet of one tremolo note',
    note(
      'C5:1.',
      notations('<tuplet type="start"/><tuplet type="stop"/><ornaments><tremolo>1</tremolo></ornaments>'),
      { ratio: '3:2' },
    ),
  ],
])('keeps %s through saving and export', (_, measure) => {
  const { score, told } = importMeasures(measure);
  const copy = writeMusicXml(readMusil(writeMusil(score)));
  expect([marksMissing(marksOf(partsFile({ Flute: [measure] })), marksOf(copy)), told]).toEqual([[], {}]);
});

it('shows a doubled dynamic once', () => {
  const [{ marks }] = importMeasures(FORTE + FORTE + WHOLE).score.measures[0].items;
  expect(marks).toEqual([{ kind: 'dynamic', text: 'f', copies: 2 }]);
});

const spans = ({ measures }) =>
  spannersOf(measures).map(({ start, stop }) => [start.end.kind, start.at.measure, stop.at.measure]);

it('does not run a line whose stop comes first on to the next stop', () => {
  const { score } = importMeasures(
    WHOLE + dashes('stop'),
    dashes('start') + WHOLE,
    WHOLE,
    WHOLE + dashes('stop'),
  );
  expect(spans(score)).toEqual([['dashes', 1, 1]]);
});

it('makes a slur of a tie that passes over a note', () => {
  const { score, told } = importMeasures(
    note('E4:2', '<tie type="start"/>') + note('F4:2'),
    note('E4:1', '<tie type="stop"/>'),
  );
  expect([spans(score), told]).toEqual([[['slur', 0, 1]], { tieAsSlur: [1, 2] }]);
});

it('skips the whole of a first ending whose bracket is drawn short', () => {
  const first = barline('left', ending(1, 'start')) + WHOLE + barline('right', ending(1, 'discontinue'));
  const second = barline('left', ending(2, 'start')) + WHOLE + barline('right', ending(2, 'discontinue'));
  const { score, told } = importMeasures(WHOLE, first, WHOLE, WHOLE + BACK, second);
  expect([playingOrder(score.measures), told]).toEqual([[0, 1, 2, 3, 0, 4], { endingLengthened: [2, 3, 4] }]);
});

it('takes a da capo at the end of its section, though its words start a measure early', () => {
  const early = note('C5:2') + words('Menuetto da capo') + notes('D5:2');
  const { score, told } = importMeasures(WHOLE + words('Fine'), early, WHOLE + style('light-heavy'));
  expect([playingOrder(score.measures), told]).toEqual([[0, 1, 2, 0], { jumpMoved: [2] }]);
});
