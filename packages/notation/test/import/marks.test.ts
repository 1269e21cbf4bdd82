import { describe, expect, it } from 'vitest';
import { placedCarriers } from '../../src/model';
import { start, stop, textOf } from '../support/shorthand';
import { barline, direction, importMeasures, notations, note, notes, words } from './support';

const slur = (type, number = 1) => notations(`<slur type="${type}" number="${number}"/>`);
const dynamic = (name, after) => direction(`<dynamics><${name}/></dynamics>`, after);
const wedge = (type, after) => direction(`<wedge type="${type}"/>`, after);
const exactly = (divisions) => `<offset sound="yes">${divisions}</offset>`;
const grace = (name, inner = '') => note(`${name}:16`, inner).replace('<note>', '<note><grace slash="yes"/>');
const tie = (type) => `<tie type="${type}"/>`;

/** One field of every note, rest and grace note, and what the user is told. */
function fieldOf(name, ...measures) {
  const { score, told } = importMeasures(...measures);
  return [score.measures.flatMap(placedCarriers).map(({ carrier }) => carrier[name]), told];
}

describe('dynamics and words', () => {
  it('keeps words beside a dynamic, and one typed in a music font', () => {
    const piu = direction('<dynamics><other-dynamics>più </other-dynamics><f/></dynamics>');
    const dolce = direction('<words font-family="Opus Text Std">mp</words><words> dolce</words>');
    expect(fieldOf('marks', piu + note('C5:2') + dolce + note('D5:2'))).toEqual([
      [[{ kind: 'dynamic', text: 'f', before: 'più' }], [{ kind: 'dynamic', text: 'mp', after: 'dolce' }]],
      {},
    ]);
  });

  it('keeps each dynamic of a held note, also one at its barline, in its measure', () => {
    const [[marks, next], told] = fieldOf(
      'marks',
      dynamic('p') + dynamic('f', exactly(48)) + note('C5:1') + dynamic('pp'),
      note('D5:1'),
    );
    expect(marks.map(({ text, offset }) => [text, offset])).toEqual([
      ['p', undefined],
      ['f', 960],
      ['pp', 1800],
    ]);
    expect([next, told]).toEqual([undefined, {}]);
  });

  it('puts a dynamic that was dragged on the page on the note that it stands under', () => {
    const measure =
      dynamic('f', '<offset>-3</offset>') + dynamic('p', '<offset>70</offset>') + notes('C5:2 D5:4 E5:4');
    expect(fieldOf('marks', measure)).toEqual([
      [[{ kind: 'dynamic', text: 'f' }], undefined, [{ kind: 'dynamic', text: 'p' }]],
      {},
    ]);
  });

  it('gives an empty measure a rest to hold its words, and places them by their height', () => {
    expect(fieldOf('marks', direction('<words default-y="-70">tacet</words>'))[0]).toEqual([
      [{ kind: 'words', text: 'tacet', placement: 'below' }],
    ]);
  });
});

describe('spanners', () => {
  it('keeps a swell under one note', () => {
    const swell =
      wedge('crescendo') +
      wedge('diminuendo', exactly(48)) +
      wedge('stop', exactly(48)) +
      note('C5:1') +
      wedge('stop');
    expect(fieldOf('spannerEnds', swell)).toEqual([
      [
        [
          start('crescendo'),
          stop('crescendo', { offset: 960 }),
          start('diminuendo', { offset: 960 }),
          stop('diminuendo'),
        ],
      ],
      {},
    ]);
  });

  it.each([2, 1])('keeps a slur inside another, the inner one numbered %i', (number) => {
    const measure =
      note('C5:4', slur('start')) +
      note('D5:4', slur('start', number)) +
      note('E5:4', slur('stop', number)) +
      note('F5:4', slur('stop'));
    expect(fieldOf('spannerEnds', measure)).toEqual([
      [[start('slur')], [start('slur', { lane: 2 })], [stop('slur', { lane: 2 })], [stop('slur')]],
      {},
    ]);
  });

  it('keeps the slurs after one that never ends', () => {
    const measure = note('C5:4', slur('start', 2)) + note('D5:4', slur('start')) + note('E5:2', slur('stop'));
    expect(fieldOf('spannerEnds', measure)).toEqual([
      [undefined, [start('slur')], [stop('slur')]],
      { slur: [1] },
    ]);
  });

  it('puts an 8va over notes that keep their pitch', () => {
    const shift = (type) => direction(`<octave-shift type="${type}" size="8"/>`);
    const measures = [note('C5:2') + shift('down') + note('C7:2'), shift('stop') + note('C5:1')];
    expect(fieldOf('spannerEnds', ...measures)).toEqual([
      [undefined, [start('octaveUp'), stop('octaveUp')], undefined],
      {},
    ]);
    expect(textOf(importMeasures(...measures).score)).toBe('C5:2 C7:2 | C5:1');
  });
});

describe('marks on notes', () => {
  it("gives grace notes to the next note, but a trill's slurred close to the trill", () => {
    const measure =
      grace('B4') +
      note('C5:2', slur('start')) +
      grace('B4') +
      grace('C5', slur('stop')) +
      note('D5:2') +
      grace('E5');
    const [first, second] = importMeasures(measure).score.measures[0].items;
    expect(
      [first, second].map(({ gracesBefore, gracesAfter }) => [gracesBefore?.length, gracesAfter?.length]),
    ).toEqual([
      [1, 2],
      [undefined, 1],
    ]);
  });

  it("keeps an ornament's accidentals as intervals", () => {
    const sign = (name, placement) => `<accidental-mark placement="${placement}">${name}</accidental-mark>`;
    const ornaments = (inner) => notations(`<ornaments>${inner}</ornaments>`);
    const measure =
      note('E5:2', ornaments(`<trill-mark/>${sign('sharp', 'above')}`)) +
      note('G5:2', ornaments(`<turn/>${sign('sharp', 'below')}`));
    expect(fieldOf('marks', measure)[0]).toEqual([
      [{ kind: 'trill', semitonesAbove: 2 }],
      [{ kind: 'turn', semitonesBelow: 1 }],
    ]);
  });

  it('keeps an accidental that the rules do not need, and knows a natural as the note’s own', () => {
    const measure =
      note('F#5:2', '<accidental>sharp</accidental>') + note('C5:2', '<accidental>natural</accidental>');
    expect(fieldOf('marks', measure)).toEqual([[undefined, [{ kind: 'courtesy' }]], {}]);
    expect(fieldOf('ownAccidental', measure)[0]).toEqual([undefined, true]);
  });

  it('ties into both endings, and drops a tie to another pitch', () => {
    const ending = (number) =>
      barline('left', `<ending type="start" number="${number}"/>`) + note('C5:1', tie('stop'));
    const measures = [
      note('C5:1', tie('start')),
      ending(1) + barline('right', '<repeat direction="backward"/>'),
      ending(2),
    ];
    expect(fieldOf('tiedIn', ...measures)).toEqual([[undefined, undefined, true], {}]);
    expect(fieldOf('tie', note('C5:1', tie('start')), note('D5:1'))).toEqual([
      [undefined, undefined],
      { tie: [1] },
    ]);
  });

  it('keeps only stems that go against the usual direction', () => {
    expect(fieldOf('stemDir', notes('E4:2 G5:2', '<stem>up</stem>'))).toEqual([[undefined, 'up'], {}]);
  });

  it.each([
    ['<harmony>', `<harmony/>${note('C5:1')}`],
    ['<pedal>', direction('<pedal type="start"/>') + note('C5:1')],
    ['<something-new>', note('C5:1', notations('<something-new/>'))],
    ['looseLine', wedge('crescendo') + note('C5:1')],
    ['longText', words('la '.repeat(70)) + note('C5:1')],
    ['microtone', note('C5:1').replace('<alter>0', '<alter>0.5')],
    ['accidentalDisagrees', note('C5:1', '<accidental>sharp</accidental>')],
    ['outOfRange', note('B9:1')],
  ])('reports %s by measure', (kind, measure) => {
    expect(importMeasures(note('C5:1'), measure).told).toEqual({ [kind]: [2] });
  });
});
