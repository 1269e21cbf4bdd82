// The music of the reference pictures.
import { grace, scoreOf, start, stop, tempo, value } from '../support/shorthand';

const meter = (num, den, symbol) => ({ num, den, ...(symbol && { symbol }) });

/** An event's fields from a list of marks, mark kinds and spanner ends. */
export function has(...all) {
  const marks = all.filter((one) => !one.edge).map((mark) => (mark.kind ? mark : { kind: mark }));
  const spannerEnds = all.filter((one) => one.edge);
  return { ...(marks.length > 0 && { marks }), ...(spannerEnds.length > 0 && { spannerEnds }) };
}

export const dynamic = (text, fields) => ({ kind: 'dynamic', text, ...fields });
export const below = (text, fields) => ({ kind: 'words', text, placement: 'below', ...fields });
export const above = (text) => ({ kind: 'words', text, placement: 'above' });
const from = start('slur');
const to = stop('slur');
const inner = { lane: 2 };
const run = (names, length) => names.split(' ').map((name) => grace(name, length));

export const SAMPLES = {
  rhythms: scoreOf(
    `C4:8 D4:8 E4:8 F4:8 G4:8. A4:16 B4:16 C5:8. | D5:16 C5:8 B4:16 r:8 G4:8 E5:8.. F5:32 r:16 A5:16 r:8 |
     G4:4. B4:8~ B4:2~ | B4:1 | (3:4 C5 E5 G5) (3:4 F4 r A4) (5:4 C5 _ _ _ _) (3:8 C5 D5 E5) C5:8 |
     E4:8 G4:8 C5:8 D5:8. C5:16 B4:8 | r:4. C5:32 D5:32 E5:32 F5:32 G5:16 F5:16 E5:8 | G4:8. r:16 | R | r:2.`,
    { marks: { 6: { meter: meter(6, 8) } } },
  ),
  rests: scoreOf(
    `${'R | '.repeat(12)} r:2 r:4 G4:4 | C5:1 | R | R | R | R | R | R | R | R | R | R | ${'R | '.repeat(120)} C5:1 | | |`,
    {
      marks: {
        1: { tempoHeading: 'Adagio' },
        15: { repeatStart: true },
        17: { rehearsalMark: 'A' },
        19: { repeatEnd: 2 },
        25: { key: { fifths: 3 } },
      },
      events: { 22: has(above('muta in A')), 26: has('fermata') },
    },
  ),
  pitches: scoreOf(
    `F#4:4 F4:4 F#5:4 F#4:4~ | F#4:4 F#4:4 Bbb4:4 C##5:4 | A0:4 C8:4 Eb6:8 G#3:8 Bb3:8. C#4:16 |
     Db3:2 Ab2:2 | C#4:2. G#3:4 | Cb4:1 | C4:1`,
    {
      marks: {
        1: { key: { fifths: 2 } },
        4: { clef: 'bass', key: { fifths: -4 } },
        5: { clef: 'tenor', key: { fifths: 7 } },
        6: { clef: 'alto', key: { fifths: -7 } },
        7: { key: { fifths: 0 } },
      },
    },
  ),
  structure: scoreOf(
    'G4:4 | C5:2. | E6:2 G5:4~ | G5:2. | G5:2. | E5:2. | G4:2. | R | C5:1 | C5:1 | C5:1 | C5:1',
    {
      title: '行進曲 <A&B>',
      marks: {
        1: {
          meter: meter(3, 4),
          key: { fifths: 1 },
          actualTicks: 480,
          tempo: { ...tempo(96), brackets: 'round' },
          tempoHeading: 'Allegro moderato',
        },
        2: { repeatStart: true, rehearsalMark: 'A', signs: [{ kind: 'segno', number: 1 }] },
        3: { signs: [{ kind: 'toCoda', number: 1 }] },
        4: { ending: [1, 2], repeatEnd: 3 },
        5: { ending: [3], repeatStart: true, signs: [{ kind: 'fine' }] },
        6: { repeatEnd: 2, rehearsalMark: 'サビ', tempo: tempo(55, '4.') },
        7: { repeatStart: true, number: 91, key: { fifths: 1 }, meter: meter(3, 4), clef: 'treble' },
        8: { repeatEnd: 2, signs: [{ kind: 'ds', number: 1, until: 'coda', codaNumber: 1 }] },
        9: {
          meter: meter(4, 4, 'common'),
          signs: [{ kind: 'coda', number: 1 }],
          barline: 'double',
          barlineFermata: true,
        },
        10: {
          meter: meter(2, 2, 'cut'),
          tempo: { ...tempo(96, '2'), formerBeat: value('4') },
          barline: 'final',
        },
        11: { tempo: { ...tempo(60), tiedBeat: value('8'), wording: 'c. 60' } },
        12: {
          tempo: { ...tempo(132), unprinted: true },
          tempoHeading: 'Vivo',
          signs: [{ kind: 'dc', until: 'fine' }],
        },
      },
      events: { 6: { tiedIn: true } },
    },
  ),
  marks: scoreOf(
    `E4:8 F4:8 G4:8 A4:8 C5:4 E5:4 | G5:8 C6:8 A5:8 E5:8 G4:4 D5:4 | (3:4 E5 F5 G5) A5:4 C4:4 E4:4 |
     D4:4 F4:4 B4:4 C5:4 | A4:4 E5:4 G4:2 | r:2 G5:2 | F4:4 D5:4 F4:4 D5:4 | F4:4 D5:4 G4:4 D5:4 |
     C5:4 C5:4 G4:4 C5:4 | C5:4 F#5:4 r:4 G4:4 | F5:4 Bb4:4 B4:2`,
    {
      events: {
        1: has(dynamic('p'), from),
        4: has(to),
        5: has('staccato'),
        6: has('staccato', 'accent', dynamic('sfz')),
        7: has(from),
        11: has('staccato', to),
        12: has(dynamic('mf'), from),
        16: has(to),
        17: has('tenuto', dynamic('ff')),
        18: has(from),
        20: has(to),
        21: { ...has('marcato'), stemDir: 'up' },
        22: has('accent', below('dolce')),
        23: has(from),
        24: has(to),
        25: has('fermata', dynamic('pp')),
        26: has('fermata'),
        27: has('tenuto', 'fermata'),
        28: has('staccatissimo'),
        29: has('staccatissimo'),
        30: has('spiccato'),
        31: has('spiccato', 'breath'),
        32: has('portato'),
        33: has('portato'),
        34: has('softAccent'),
        35: has('stopped', 'caesura'),
        36: has('open'),
        37: has('harmonic'),
        38: has('upBow'),
        39: has('downBow'),
        40: has('cue', above('Ob.')),
        41: has('cue'),
        42: has('cue'),
        43: has('cue'),
        44: has('courtesy'),
        45: has('scoop', 'fall'),
        46: has({ kind: 'courtesy', brackets: true }, 'plop', 'doit'),
      },
    },
  ),
  directions: scoreOf(
    `C5:4 D5:4 E5:4 F5:4 | G5:1 | E5:4 D5:4 C5:4 r:4 | A3:4 C4:4 E4:4 G4:4 | C5:4 D5:4 E5:4 F5:4 | G5:2 E5:2 |
     C5:8 D5:8 E5:8 F5:8 G5:4 r:4 | C5:4 D5:4 E5:4 F5:4 | G5:4 F5:4 E5:4 D5:4 | C5:1 | G4:2 G4:2 | R | G4:1`,
    {
      events: {
        1: has(dynamic('p'), above('Solo'), start('crescendo')),
        4: has(dynamic('f'), stop('crescendo')),
        5: has(
          dynamic('fp'),
          dynamic('ff', { offset: 1440 }),
          start('crescendo'),
          stop('crescendo', { offset: 1440 }),
        ),
        6: has(start('diminuendo')),
        9: has(stop('diminuendo')),
        10: has(dynamic('pp'), below('cresc.'), start('dashes')),
        19: has(dynamic('f', { before: 'più' }), stop('dashes')),
        20: has(dynamic('p'), below('dolce'), above('a tempo')),
        24: has(dynamic('sfp')),
        26: has(start('crescendo')),
        28: has(below('poco a poco')),
        31: has(dynamic('sf')),
        33: has(stop('crescendo'), above('rit.')),
        34: has(
          start('crescendo'),
          stop('crescendo', { offset: 960 }),
          start('diminuendo', { offset: 960 }),
          stop('diminuendo'),
        ),
        35: has(dynamic('p', { after: 'subito' }), start('diminuendo', { placement: 'above' })),
        36: has(stop('diminuendo')),
        37: has(above('ミュートを付ける')),
        38: has(below('ここから先は遠くから聞こえてくるように、できるだけ音量を抑えて、息の音を混ぜて吹く')),
      },
    },
  ),
  ornaments: scoreOf(
    `C5:4 D5:4 E5:4 F5:4 | G5:2 A4:4. B4:8 | D5:1~ | D5:2 C5:2 | G4:4 D5:4 G4:8 G4:8 D5:8 r:8 | C5:1 |
     C4:2 C6:2 | G5:4 Eb4:4 r:2`,
    {
      events: {
        1: has('trill'),
        2: has({ kind: 'trill', semitonesAbove: 1 }),
        3: has('mordent'),
        4: has('invertedMordent'),
        5: has({ kind: 'turn', semitonesAbove: 1, semitonesBelow: 1 }),
        6: has({ kind: 'invertedTurn', delayed: true }),
        8: has('trill', start('trillLine')),
        9: { ...has(stop('trillLine')), gracesAfter: run('C5 D5', '16') },
        11: has({ kind: 'tremolo', strokes: 3 }),
        12: has({ kind: 'tremolo', strokes: 1 }),
        13: has({ kind: 'tremolo', strokes: 2 }),
        15: has({ kind: 'tremolo', strokes: 2 }),
        17: has({ kind: 'tremolo', strokes: 3 }),
        18: has(start('glissando')),
        19: has(stop('glissando')),
        20: has(start('glissando')),
        21: has(stop('glissando')),
      },
    },
  ),
  graces: scoreOf('C5:4 G4:4 E5:4 F#4:4 | D5:8 E5:8 F4:8 G4:8 A5:2 | (3:4 C5*2 D5) (3:4 E5 F5 G5) D5:2', {
    events: {
      1: { ...has(to), gracesBefore: [grace('D5', '8', { slash: true, ...has(from) })] },
      2: { ...has(to), gracesBefore: [grace('A4', '8', has(from))] },
      3: { ...has(to), gracesBefore: [grace('F5', '16', has(from)), ...run('E5 D#5', '16')] },
      4: { gracesBefore: [grace('Bb4', '8', { slash: true }), grace('G4')] },
      6: { gracesBefore: [grace('F5', '16', { slash: true })] },
      8: { gracesBefore: [grace('A4', '8', { slash: true })] },
      9: {
        ...has('trill', from),
        gracesBefore: run('C6 B5', '32'),
        gracesAfter: [grace('G#5', '16'), grace('A5', '16', has(to))],
      },
      15: { gracesBefore: [grace('D5', '4', { tie: true })] },
    },
  }),
  lines: scoreOf(
    `C5:8 D5:8 E5:8 F5:8 G5:8 F5:8 E5:8 D5:8 | C7:4 D7:4 E7:4 G6:4 | A6:4 B6:4 C7:2 | C3:4 E3:4 C7:4 E7:4 |
     C5:4 G4:4 E3:8 G3:8 C3:4 | ${'C3:32 D3:32 E3:32 F#3:32 G3:32 A3:32 Bb3:32 C4:32 '.repeat(4)} | C1:1`,
    {
      events: {
        1: has(from),
        2: has(start('slur', inner)),
        4: has(stop('slur', inner)),
        5: has(start('slur', inner)),
        8: has(stop('slur', inner), to),
        9: has(start('octaveUp')),
        15: has(stop('octaveUp')),
        16: has(start('octaveDown')),
        17: has(stop('octaveDown')),
        18: has(start('twoOctavesUp')),
        19: has(stop('twoOctavesUp')),
        22: has({ kind: 'clef', clef: 'bass' }),
        25: has(from, start('crescendo')),
        56: has(to, stop('crescendo')),
        57: has(start('twoOctavesDown'), stop('twoOctavesDown')),
      },
    },
  ),
};
