// The music of the reference pictures.
import { scoreOf } from '../support/shorthand';

const meter = (num, den) => ({ num, den });

/** Adds fields to events, which are counted from 0 through the score, tuplet members included. */
export function marked(score, fieldsByEvent) {
  let count = 0;
  const mark = (item) =>
    item.kind === 'tuplet'
      ? { ...item, members: item.members.map(mark) }
      : { ...item, ...fieldsByEvent[count++] };
  return {
    ...score,
    measures: score.measures.map((measure) => ({ ...measure, items: measure.items.map(mark) })),
  };
}

const from = { slurStart: true };
const to = { slurStop: true };
const staccato = { articulations: ['staccato'] };

export const SAMPLES = {
  rhythms: scoreOf(
    `C4:8 D4:8 E4:8 F4:8 G4:8. A4:16 B4:16 C5:8. | D5:16 C5:8 B4:16 r:8 G4:8 E5:8.. F5:32 r:16 A5:16 r:8 |
     G4:4. B4:8~ B4:2~ | B4:1 | (3:4 C5 E5 G5) (3:4 F4 r A4) (5:4 C5 _ _ _ _) (3:8 C5 D5 E5) C5:8 |
     E4:8 G4:8 C5:8 D5:8. C5:16 B4:8 | r:4. C5:32 D5:32 E5:32 F5:32 G5:16 F5:16 E5:8 | G4:8. r:16 | R | r:2.`,
    { marks: { 6: { meter: meter(6, 8) } } },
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
  structure: scoreOf('G4:4 | C5:2. | E6:2 G6:4 | D5:2. | C5:2. | E5:2. | G4:2. | R | C5:2 | C5:2', {
    title: '行進曲 <A&B>',
    marks: {
      1: { meter: meter(3, 4), actualTicks: 480, tempoBpm: 96 },
      2: { repeatStart: true, rehearsalMark: 'A', navigation: 'segno' },
      3: { navigation: 'coda' },
      4: { ending: [1, 2], repeatEnd: 3 },
      5: { ending: [3], navigation: 'fine' },
      6: { repeatStart: true, repeatEnd: 2, rehearsalMark: 'サビ', tempoBpm: 132 },
      7: { repeatStart: true },
      8: { repeatEnd: 2, navigation: 'ds' },
      9: { meter: meter(2, 4), navigation: 'coda' },
      10: { navigation: 'dc' },
    },
  }),
  marks: marked(
    scoreOf(
      `E4:8 F4:8 G4:8 A4:8 C5:4 E5:4 | G5:8 C6:8 A5:8 E5:8 G4:4 D5:4 | (3:4 E5 F5 G5) A5:4 C4:4 E4:4 |
       D4:4 F4:4 B4:4 C5:4 | A4:4 E5:4 G4:2 | r:2 G5:2`,
    ),
    {
      0: { ...from, dynamic: 'p' },
      3: to,
      4: staccato,
      5: { articulations: ['staccato', 'accent'], dynamic: 'sfz' },
      6: from,
      10: { ...to, ...staccato },
      11: { ...from, dynamic: 'mf' },
      15: to,
      16: { articulations: ['tenuto'], dynamic: 'ff' },
      17: from,
      19: to,
      20: { articulations: ['marcato'], stemDir: 'up' },
      21: { articulations: ['accent'], dynamic: 'dolce' },
      22: from,
      23: to,
      24: { fermata: true, dynamic: 'pp' },
      25: { fermata: true },
      26: { fermata: true, articulations: ['tenuto'] },
    },
  ),
};
