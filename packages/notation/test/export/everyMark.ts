// A short part with each kind of mark and spanner.
import { grace, scoreOf, start, stop, tempo } from '../support/shorthand';

const marked = (...kinds) => ({ marks: kinds.map((kind) => (typeof kind === 'string' ? { kind } : kind)) });
const ends = (...spannerEnds) => ({ spannerEnds });
const dynamic = (text, fields = {}) => ({ kind: 'dynamic', text, ...fields });
const words = (text, placement = 'below') => ({ kind: 'words', text, placement });

/** [a measure, the fields of each of its events, what it prints as "beat: mark"] */
export const MARKED_MEASURES = [
  [
    'C5:4 D5:4 E5:4 F5:4',
    ['staccato', 'staccatissimo', 'spiccato', 'portato'].map((kind) => marked(kind)),
    ['0: staccato', '1: staccatissimo', '2: spiccato', '3: detached-legato'],
  ],
  [
    'C5:4 D5:4 E5:4 F5:4',
    [
      marked('accent', 'tenuto'),
      marked('marcato', 'breath'),
      marked('softAccent', 'caesura'),
      marked('fermata'),
    ],
    [
      '0: accent',
      '0: tenuto',
      '1: strong-accent',
      '1: breath-mark',
      '2: soft-accent',
      '2: caesura',
      '3: fermata',
    ],
  ],
  [
    'C5:4 D5:4 E5:4 F5:4',
    ['scoop', 'plop', 'doit', 'fall'].map((kind) => marked(kind)),
    ['0: scoop', '1: plop', '2: doit', '3: falloff'],
  ],
  [
    'C5:4 D5:4 E5:4 F5:4',
    [marked('stopped'), marked('open'), marked('harmonic', 'upBow'), marked('downBow')],
    ['0: stopped', '1: open-string', '2: harmonic', '2: up-bow', '3: down-bow'],
  ],
  [
    'C5:4 D5:4 E5:4 F5:4',
    [
      marked({ kind: 'turn', semitonesBelow: 1 }),
      marked({ kind: 'invertedTurn', delayed: true }),
      marked('mordent'),
      marked('invertedMordent'),
    ],
    [
      '0: turn',
      '0: accidental-mark natural',
      '1: delayed-inverted-turn',
      '2: mordent',
      '3: inverted-mordent',
    ],
  ],
  [
    'A4:2 A4:4 G4:4',
    [
      { ...marked({ kind: 'trill', semitonesAbove: 1 }), ...ends(start('trillLine')) },
      ends(stop('trillLine')),
      marked({ kind: 'tremolo', strokes: 3 }),
    ],
    [
      '0: trill-mark',
      '0: accidental-mark flat',
      '0: wavy-line start',
      '2: wavy-line stop',
      '3: tremolo single 3',
    ],
  ],
  [
    'G4:1',
    [
      {
        ...marked(dynamic('p'), dynamic('f', { offset: 960 })),
        ...ends(
          start('crescendo'),
          stop('crescendo', { offset: 960 }),
          start('diminuendo', { offset: 960 }),
          stop('diminuendo'),
        ),
      },
    ],
    [
      '0: dynamic p',
      '0: wedge crescendo',
      '2: wedge diminuendo',
      '2: dynamic f',
      '2: wedge stop',
      '4: wedge stop',
    ],
  ],
  [
    'r:4 D5:4 E5:4 F5:4',
    [
      marked(words('ソロ', 'above')),
      { ...marked(words('cresc.')), ...ends(start('dashes')) },
      {},
      ends(stop('dashes')),
    ],
    ['0: word ソロ', '1: word cresc.', '1: dashes start', '4: dashes stop'],
  ],
  [
    'C5:2 D5:4 E5:4',
    [
      marked(dynamic('f', { before: 'più' })),
      marked(dynamic('sfp')),
      marked(dynamic('sff', { placement: 'above' })),
    ],
    ['0: word più', '0: dynamic f', '2: dynamic sfp', '3: dynamic sff'],
  ],
  [
    'C5:4 D5:4 E5:4 F5:4',
    [
      ends(start('slur')),
      ends(start('slur', { lane: 2 })),
      ends(stop('slur', { lane: 2 })),
      ends(stop('slur')),
    ],
    ['0: slur start', '1: slur start', '2: slur stop', '3: slur stop'],
  ],
  [
    'C5:2 D5:2',
    [
      { gracesBefore: [grace('D5', '8', { slash: true, ...ends(start('slur')) })], ...ends(stop('slur')) },
      { gracesAfter: [grace('C5', '16'), grace('D5', '16')] },
    ],
    [
      '0: grace D 5 eighth slashed',
      '0: slur start',
      '0: slur stop',
      '4: grace C 5 16th',
      '4: grace D 5 16th',
    ],
  ],
  [
    'C5:4 G5:4 F5:4 B4:4',
    [
      ends(start('glissando')),
      ends(stop('glissando')),
      marked('courtesy'),
      marked({ kind: 'courtesy', brackets: true }),
    ],
    ['0: glissando start', '1: glissando stop', '2: accidental natural', '3: accidental natural in brackets'],
  ],
  [
    'C6:4 D6:4 C7:4 C4:4',
    [
      ends(start('octaveUp')),
      ends(stop('octaveUp')),
      ends(start('twoOctavesUp'), stop('twoOctavesUp')),
      ends(start('octaveDown'), stop('octaveDown')),
    ],
    [
      '0: octave-shift down 8',
      '2: octave-shift stop',
      '2: octave-shift down 15',
      '3: octave-shift stop',
      '3: octave-shift up 8',
      '4: octave-shift stop',
    ],
  ],
  [
    'C5:4~ C5:4 C3:4 C1:4',
    [
      marked('cue'),
      marked('cue'),
      marked({ kind: 'clef', clef: 'bass' }, { kind: 'shelvedClef', clef: 'tenor', instrumentId: 'cello' }),
      ends(start('twoOctavesDown'), stop('twoOctavesDown')),
    ],
    [
      '0: cue',
      '0: tied start',
      '1: cue',
      '1: tied stop',
      '2: clef F 4',
      '3: octave-shift up 15',
      '4: octave-shift stop',
    ],
  ],
];

export const everyMark = () =>
  scoreOf(['R', ...MARKED_MEASURES.map(([text]) => text), 'R'].join('|'), {
    title: '記号の見本',
    subtitle: '副題',
    composer: '作曲者',
    arranger: '編曲者',
    partName: 'Flute 2',
    marks: {
      1: { tempo: tempo(60, '2'), tempoHeading: 'Allegro', meter: { num: 2, den: 2, symbol: 'cut' } },
    },
    events: Object.fromEntries(
      MARKED_MEASURES.flatMap(([, events]) => events).map((fields, index) => [index + 2, fields]),
    ),
  });
