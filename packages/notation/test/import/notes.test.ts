import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { writeMusicXml } from '../../src/formats/musicxml';
import { playingOrder } from '../../src/perform';
import { anyScore } from '../support/arbitraries';
import { eventsOf } from '../support/editing';
import { readMusicXmlParts } from '../support/musicXmlNotes';
import { textOf } from '../support/shorthand';
import { attributes, direction, importMeasures, importText, move, notations, note, notes } from './support';

const TRIPLET = { ratio: '3:2' };
const bracket = (type) => notations(`<tuplet type="${type}"/>`);
const slur = (type, number = 1) => notations(`<slur type="${type}" number="${number}"/>`);
const dynamic = (name) => direction(`<dynamics><${name}/></dynamics>`);
const grace = (inner = '') => `<note><grace/><pitch><step>A</step><octave>4</octave></pitch>${inner}</note>`;
const TIE = '<tie type="start"/>';

function imported(...measures) {
  const { score, told } = importMeasures(...measures);
  return [textOf(score), told];
}

describe('rhythm', () => {
  it('trusts written values over rounded durations', () => {
    const thirds = [341, 342, 341].map((duration) => note('C5:8', '', { ...TRIPLET, duration })).join('');
    const rest = note('D5:2.', '', { duration: 3072 });
    expect(imported(attributes('<divisions>1024</divisions>') + thirds + rest)).toEqual([
      '(3:4 C5 C5 C5) D5:2.',
      {},
    ]);
  });

  it('keeps the measure regular when rounded durations do not add up', () => {
    const { score, told } = importMeasures(notes('C5:16 '.repeat(28).trim(), '', { ratio: '7:4' }));
    expect([score.measures[0].items.length, score.measures[0].actualTicks, told]).toEqual([4, undefined, {}]);
  });

  it('makes unequal tuplet members tied equal ones, and says so', () => {
    const measure = note('C5:4', '', TRIPLET) + note('D5:8', '', TRIPLET) + note('r:2.');
    expect(imported(measure)).toEqual(['(3:4 C5~ C5 D5) r:2.', { tupletRewritten: [1] }]);
  });

  it('follows a bracket round six notes that could be two triplets', () => {
    const six = { ratio: '6:4' };
    const run =
      note('C5:8', bracket('start'), six) +
      notes('D5:8 E5:8 F5:8 G5:8', '', six) +
      note('A5:8', bracket('stop'), six);
    expect(imported(run + note('r:2'))).toEqual(['(6:2 C5 D5 E5 F5 G5 A5) r:2', {}]);
  });

  it('rounds a tuplet that no group can hold, and says so', () => {
    const { score, told } = importMeasures(notes('C5:16 '.repeat(17).trim(), '', { ratio: '17:16' }));
    expect(eventsOf(score).filter(({ tie }) => !tie)).toHaveLength(17);
    expect(told.rhythmRounded).toEqual([1]);
  });

  it('turns gaps into rests', () => {
    expect(imported(move('forward', 24) + note('C5:4') + move('forward', 48))).toEqual(['r:4 C5:4 r:2', {}]);
  });

  it('takes a whole rest in 3/4 as a measure rest', () => {
    const meter = attributes('<time><beats>3</beats><beat-type>4</beat-type></time>');
    expect(imported(meter + note('r:1', '', { duration: 72 }), '')).toEqual(['R |', {}]);
  });

  it('follows whichever of type and duration fills the measure, and says that they disagree', () => {
    const wrongDurations = notes('C5:2 D5:2', '', { duration: 40 });
    const wrongType = note('C5:2', '', { duration: 72 }) + note('D5:4');
    expect(imported(wrongDurations, wrongType)).toEqual([
      'C5:2 D5:2 | C5:2. D5:4',
      { lengthDisagrees: [1, 2] },
    ]);
  });

  it('keeps an overfull measure at its length', () => {
    const { score, told } = importMeasures(note('C5:1'), notes('D5:1 E5:4'));
    expect([score.measures[1].actualTicks, told]).toEqual([2400, { overfull: [2] }]);
  });
});

describe('one line out of many', () => {
  it("gives a chord's top note, with that note's tie", () => {
    const chord = note('C4:1', TIE) + note('G4:1', `<chord/>${TIE}`) + note('E4:1', '<chord/>');
    expect(imported(chord, note('G4:1'))).toEqual(['G4:1~ | G4:1', { chord: [1] }]);
  });

  it('takes the first voice wherever it stands, and rests where it is absent', () => {
    const [first, second] = [note('C5:1', '<voice>1</voice>'), note('C4:1', '<voice>2</voice>')];
    expect(imported(second, second + move('backup', 96) + first)).toEqual([
      'R | C5:1',
      { otherVoices: [1, 2] },
    ]);
  });

  it('leaves out grace notes, and makes cue notes rests', () => {
    expect(imported(grace() + note('C5:1'), note('D5:1', '<cue/>'))).toEqual([
      'C5:1 | r:1',
      { grace: [1], cue: [2] },
    ]);
  });
});

describe('marks', () => {
  const marksOf = (name, ...measures) => {
    const { score, told } = importMeasures(...measures);
    return [eventsOf(score).map((event) => event[name]), told];
  };
  const slursOf = (measure) => {
    const { score, told } = importMeasures(measure);
    return [
      eventsOf(score)
        .map(({ slurStart, slurStop }) => (slurStop ? ')' : '') + (slurStart ? '(' : '') || '.')
        .join(''),
      told,
    ];
  };

  it('drops a tie to another pitch, and says so', () => {
    expect(imported(note('C5:1', TIE), note('D5:1'))).toEqual(['C5:1 | D5:1', { tie: [1] }]);
  });

  it('keeps the outer of two nested slurs', () => {
    const measure =
      note('C5:4', slur('start', 2) + slur('start')) +
      note('D5:4', slur('stop', 2)) +
      note('E5:2', slur('stop'));
    expect(slursOf(measure)).toEqual(['(.)', { slur: [1] }]);
  });

  it('keeps the slurs after one that never ends', () => {
    const measure = note('C5:4', slur('start', 2)) + note('D5:4', slur('start')) + note('E5:2', slur('stop'));
    expect(slursOf(measure)).toEqual(['.()', { slur: [1] }]);
  });

  it("starts a grace note's slur at its main note, unless it ends there", () => {
    const from = grace(slur('start'));
    const measure = from + note('C5:4', slur('stop')) + from + note('D5:4') + note('E5:2', slur('stop'));
    expect(slursOf(measure)).toEqual(['.()', { grace: [1] }]);
  });

  it('moves a dynamic with no note of its own to the next, and never over another', () => {
    const measures = [
      dynamic('p') + note('C5:1') + dynamic('f'),
      note('D5:1') + dynamic('ff'),
      dynamic('pp') + note('E5:1'),
    ];
    expect(marksOf('dynamic', ...measures)).toEqual([['p', 'f', 'pp'], { dynamicMoved: [1], dynamic: [2] }]);
  });

  it('puts a dynamic that is printed at an offset on the note that it stands under', () => {
    const shifted = (name, offset) =>
      direction(`<dynamics><${name}/></dynamics>`, `<offset>${offset}</offset>`);
    const measure = shifted('f', -3) + shifted('p', 70) + notes('C5:2 D5:4 E5:4');
    expect(marksOf('dynamic', measure)).toEqual([['f', undefined, 'p'], {}]);
  });

  it('keeps only stems that go against the usual direction', () => {
    expect(marksOf('stemDir', notes('E4:2 G5:2', '<stem>up</stem>'))).toEqual([[undefined, 'up'], {}]);
  });

  it.each([
    ['hairpin', direction('<wedge type="crescendo"/>') + note('C5:1')],
    ['words', direction('<words>dolce</words>') + note('C5:1')],
    ['octaveShift', direction('<octave-shift type="down"/>') + note('C5:1')],
    ['chordSymbol', `<harmony/>${note('C5:1')}`],
    ['lyrics', note('C5:1', '<lyric><text>ら</text></lyric>')],
    ['ornament', note('C5:1', notations('<ornaments><trill-mark/></ornaments>'))],
    ['tremolo', note('C5:1', notations('<ornaments><tremolo>3</tremolo></ornaments>'))],
    ['staccatissimo', note('C5:1', notations('<articulations><staccatissimo/></articulations>'))],
    ['otherMark', note('C5:1', notations('<something-new/>'))],
    ['microtone', note('C5:1').replace('<alter>0', '<alter>0.5')],
    ['outOfRange', note('B9:1')],
  ])('reports %s by measure', (kind, measure) => {
    expect(importMeasures(note('C5:1'), measure).told).toEqual({ [kind]: [2] });
  });
});

it("imports the app's own export with the same sound, marks and structure", () => {
  const noteMarks = (score) =>
    eventsOf(score)
      .filter(({ kind }) => kind === 'note')
      .map(({ id, value, stemDir, tie, pitch, ...marks }) => marks);
  // The export spells out repeats that the score only implies, so those are compared by what they play.
  const frames = ({ measures }) => measures.map(({ items, repeatStart, repeatEnd, ...frame }) => frame);
  fc.assert(
    fc.property(anyScore, (original) => {
      const xml = writeMusicXml(original);
      const { score } = importText(xml);
      expect(readMusicXmlParts(writeMusicXml(score))).toEqual(readMusicXmlParts(xml));
      expect([score.title, score.instrumentId]).toEqual([original.title, original.instrumentId]);
      expect(noteMarks(score)).toEqual(noteMarks(original));
      expect(frames(score)).toEqual(frames(original));
      expect(playingOrder(score.measures)).toEqual(playingOrder(original.measures));
    }),
    { numRuns: 200 },
  );
});
