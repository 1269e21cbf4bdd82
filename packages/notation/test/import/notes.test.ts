import { describe, expect, it } from 'vitest';
import { eventsOf } from '../support/editing';
import { textOf } from '../support/shorthand';
import {
  attributes,
  importMeasures,
  importText,
  move,
  notations,
  note,
  notes,
  numbered,
  partsFile,
} from './support';

const TRIPLET = { ratio: '3:2' };
const bracket = (type) => notations(`<tuplet type="${type}"/>`);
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

  it('keeps unequal tuplet members', () => {
    const measure = note('C5:4', '', TRIPLET) + note('D5:8', '', TRIPLET) + note('r:2.');
    expect(imported(measure)).toEqual(['(3:4 C5*2 D5) r:2.', {}]);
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
  const voice = (number, text) => notes(text, `<voice>${number}</voice>`);
  const together = (...voices) => voices.join(move('backup', 96));
  const lines = (...measures) =>
    ['upper', 'lower'].map((line) => textOf(importText(partsFile({ Flute: measures }), 0, line).score));

  it("gives a chord's top or bottom note, with that note's tie", () => {
    const chord = note('C4:1', TIE) + note('G4:1', `<chord/>${TIE}`) + note('E4:1', '<chord/>');
    expect(imported(chord, note('G4:1'))).toEqual(['G4:1~ | G4:1', { chordTop: [1] }]);
    expect(lines(chord, note('C4:1'))).toEqual(['G4:1 | C4:1', 'C4:1~ | C4:1']);
  });

  it('gives each of two players their own rests, and both what they play alike', () => {
    const measures = [
      together(voice(1, 'E5:1'), voice(2, 'C5:2 D5:2')),
      together(voice(1, 'r:1'), voice(2, 'G4:1')),
      voice(1, 'C5:1'),
    ];
    expect(lines(...measures)).toEqual(['E5:1 | R | C5:1', 'C5:2 D5:2 | G4:1 | C5:1']);
  });

  it('goes by height, and not by number, for which player is the upper', () => {
    expect(lines(together(voice(1, 'C4:1'), voice(2, 'C5:1')))).toEqual(['C5:1', 'C4:1']);
  });

  it('offers the lower line only where there is one, and names it', () => {
    const file = partsFile({ 'Flute 1, 2': [together(voice(1, 'C5:1'), voice(2, 'C4:1'))] });
    expect(importText(file, 0, 'lower')).toMatchObject({
      hasTwoLines: true,
      score: { partName: 'Flute 1, 2（下）' },
    });
    expect(importMeasures(voice(1, 'C5:1'), voice(2, 'D5:1')).hasTwoLines).toBeUndefined();
  });

  it('joins a melody that a scan scatters over voices', () => {
    const measures = [
      voice(3, 'C5:1'),
      together(voice(1, 'r:2 E5:2'), voice(2, 'D5:2 r:2')),
      together(voice(1, 'r:1'), voice(2, 'F5:1')),
    ];
    expect(imported(...measures)).toEqual(['C5:1 | D5:2 E5:2 | F5:1', { voicesJoined: [2] }]);
  });

  it('keeps the melody where a scan lays a stray note over it', () => {
    const melody = voice(2, 'C5:2 D5:2');
    expect(imported(melody, together(voice(1, 'A5:1'), melody), melody)).toEqual([
      'C5:2 D5:2 | C5:2 D5:2 | C5:2 D5:2',
      { otherVoices: [2] },
    ]);
  });

  it("takes cue notes from another voice in the player's rests, and leaves a piano's left hand out", () => {
    const { score, told } = importMeasures(
      together(voice(1, 'r:1'), notes('G5:2 A5:2', '<cue/><voice>2</voice>')),
      together(voice(1, 'r:1'), note('C3:1', '<voice>5</voice><staff>2</staff>')),
      voice(1, 'C5:1'),
    );
    expect([textOf(score), told]).toEqual(['G5:2 A5:2 | R | C5:1', { otherStaff: [2] }]);
    expect(eventsOf(score)[0].marks).toEqual([{ kind: 'cue' }]);
  });
});

describe('abbreviations', () => {
  const REST = '<note><rest measure="yes"/><duration>96</duration></note>';
  const style = (inner) => attributes(`<measure-style>${inner}</measure-style>`);
  const repeat = (count) => style(`<measure-repeat type="start">${count}</measure-repeat>`);
  const STOP = style('<measure-repeat type="stop"/>');

  it('repeats two measures for as long as the signs go on', () => {
    const [text, told] = imported(note('C5:1'), note('D5:1'), repeat(2) + REST, REST, '', '', STOP + REST);
    expect([text, told]).toEqual([
      'C5:1 | D5:1 | C5:1 | D5:1 | C5:1 | D5:1 | R',
      { measureRepeat: [3, 4, 5, 6] },
    ]);
  });

  it('ends signs that never stop at the next notes', () => {
    expect(imported(note('C5:1'), repeat(1) + REST, note('D5:1'), REST)[0]).toBe('C5:1 | C5:1 | D5:1 | R');
  });

  it('writes out a long rest that a scan gives as one measure', () => {
    const file = numbered(
      partsFile({ Flute: [style('<multiple-rest>3</multiple-rest>') + REST, note('C5:1')] }),
      [1, 4],
    );
    expect(textOf(importText(file).score)).toBe('R | R | R | C5:1');
  });
});

describe('attributes that come late', () => {
  const late = (...measures) => {
    const { score } = importText(
      partsFile({ Clarinet: measures }).replace(attributes('<divisions>24</divisions>'), ''),
    );
    return textOf(score);
  };

  it('transposes the notes that stand before the first attributes', () => {
    const setup =
      '<divisions>24</divisions><transpose><diatonic>-1</diatonic><chromatic>-2</chromatic></transpose>';
    expect(late(note('D5:1') + attributes(setup))).toBe('C5:1');
  });

  it('counts in divisions that only the second measure states', () => {
    expect(
      late(move('forward', 48) + note('D5:2'), attributes('<divisions>24</divisions>') + note('E5:1')),
    ).toBe('r:2 D5:2 | E5:1');
  });
});
