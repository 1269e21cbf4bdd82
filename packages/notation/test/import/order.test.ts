import { describe, expect, it } from 'vitest';
import { measureNumbers, signFace } from '../../src/model';
import { playingOrder } from '../../src/perform';
import { textOf } from '../support/shorthand';
import { barline, direction, importMeasures, importText, note, numbered, partsFile, words } from './support';

const W = note('C5:1');
const sound = (attributes) => `<sound ${attributes}/>`;
const inFont = (family, text) => direction(`<words font-family="${family}">${text}</words>`);
const [SEGNO, CODA] = [direction('<segno/>'), direction('<coda/>')];
const FORWARD = barline('left', '<repeat direction="forward"/>');
const back = (more = '', location = 'right') => barline(location, `<repeat direction="backward" ${more}/>`);
const ending = (number, text, inner) =>
  barline('left', `<ending type="start" number="${number}">${text}</ending>`) +
  inner +
  barline('right', `<ending type="stop" number="${number}"/>`);

const orderOf = ({ score }) =>
  playingOrder(score.measures)
    .map((index) => index + 1)
    .join(' ');
const played = (...measures) => orderOf(importMeasures(...measures));

describe('repeats', () => {
  it.each([
    [
      'endings that span measures',
      [FORWARD + W, barline('left', '<ending type="start" number="1, 2"/>') + W, W + back('times="3"'), W],
      '1 2 3 1 2 3 1 4',
    ],
    [
      'a range as the text of an ending',
      [W, ending(1, '1.–3.', W) + back(), ending(2, '4.', W)],
      '1 2 1 2 1 2 1 3',
    ],
    [
      'endings with text and no number',
      [W, ending('', '１番', W) + back(), ending('', '2nd time', W)],
      '1 2 1 3',
    ],
    ['a start that only playback has', [W, sound('forward-repeat="yes"') + W + back()], '1 2 2'],
    [
      'a start on the barline before',
      [W + barline('right', '<repeat direction="forward"/>'), W + back()],
      '1 2 2',
    ],
    ['an end on the barline after', [W, back('', 'left') + W], '1 1 2'],
    ['"con rep." in words', [W + back(), W + words('D.C. con rep.')], '1 1 2 1 1 2'],
    [
      'after-jump after a D.S.',
      [W, SEGNO + FORWARD + W + back('after-jump="yes"'), W + words('D.S.')],
      '1 2 2 3 2 2 3',
    ],
  ])('plays %s', (_, measures, order) => expect(played(...measures)).toBe(order));

  it('divides a measure at a repeat that starts inside it, and counts it once', () => {
    const result = importText(
      numbered(
        partsFile({
          Flute: [
            note('C5:2.') + barline('middle', '<repeat direction="forward"/>') + note('D5:4'),
            W + back(),
          ],
        }),
        [1, 2],
      ),
    );
    expect([textOf(result.score), orderOf(result)]).toEqual(['C5:2. | D5:4 | C5:1', '1 2 3 2 3']);
    expect([measureNumbers(result.score.measures), result.told]).toEqual([
      [1, 1, 2],
      { measureDivided: [1] },
    ]);
  });

  it("divides a resting part where the top part's repeat stands", () => {
    const top = [W, note('C5:2') + back('', 'middle') + note('C5:2')];
    const result = importText(partsFile({ Flute: top, Oboe: [W, note('r:1')] }), 1);
    expect([textOf(result.score), orderOf(result)]).toEqual(['C5:1 | R | R', '1 2 1 2 3']);
  });
});

describe('jumps', () => {
  const withCoda = (segno, toCoda, jump, coda) => played(W, segno + W + toCoda, W + jump, coda + W);

  it.each([
    'To Coda',
    'to 𝄌',
    'al Coda',
    'Alla Coda',
    'To Coda (on D.S.)',
    '2nd time to Coda',
    'On D.S. to Coda',
    'コーダへ',
    'ＴＯ　ＣＯＤＡ',
  ])('leaves at "%s"', (text) => {
    expect(withCoda(SEGNO, words(text), words('D.S. al Coda'), CODA)).toBe('1 2 3 2 4');
  });

  it.each(['D.S.', 'DS al Coda', 'D. S. al 𝄌', 'Dal Segno', 'dal 𝄋 al coda'])('goes back at "%s"', (text) => {
    expect(withCoda(SEGNO, words('To Coda'), words(text), words('Coda'))).toBe('1 2 3 2 4');
  });

  it.each(['Tacet on D.S.', 'D.C. time only', 'rit. al fine', 'cresc. al Coda'])(
    'takes "%s" as words',
    (text) => {
      const [measure] = importMeasures(words(text) + W).score.measures;
      expect([measure.signs, measure.items[0].marks[0].text]).toEqual([undefined, text]);
    },
  );

  it.each([
    ["Finale's font", inFont('Maestro', '%'), inFont('Maestro', 'Þ')],
    ["Sibelius's handwritten font", inFont('Inkpen2 Text Std', '$'), inFont('Inkpen2 Text Std', 'Ø')],
    ['SMuFL characters', inFont('Bravura Text', '\uE047'), inFont('Bravura Text', '\uE048')],
    ['SMuFL names', direction('<symbol>segno</symbol>'), direction('<symbol>coda</symbol>')],
  ])('knows the signs in %s, and the same coda sign for leaving and arriving', (_, segno, coda) => {
    expect(withCoda(segno, coda, words('D.S. al Coda'), coda)).toBe('1 2 3 2 4');
  });

  it.each([
    ['a segno on a right barline', [W + barline('right', '<segno/>'), W, W + words('D.S.')], '1 2 3 2 3'],
    [
      'both coda signs on right barlines',
      [W + barline('right', '<coda/>'), W + words('D.C. al Coda') + barline('right', '<coda/>'), W],
      '1 2 1 3',
    ],
    [
      '"To Coda" beside its symbol',
      [W + words('To Coda') + CODA, W + words('D.C. al Coda'), CODA + W],
      '1 2 1 3',
    ],
    [
      'two segnos by their ids',
      [sound('segno="a"') + W, sound('segno="b"') + W, W + sound('dalsegno="a"'), W + sound('dalsegno="b"')],
      '1 2 3 1 2 3 4 2 3 4',
    ],
    ['two segnos by their doubled symbol', [words('𝄋𝄋') + W, SEGNO + W, W + words('D.S.S.')], '1 2 3 1 2 3'],
    [
      'two codas by their ids alone',
      [
        W + sound('tocoda="x"'),
        W + sound('tocoda="y"'),
        W + sound('dacapo="yes"'),
        sound('coda="x"') + W + sound('dacapo="yes"'),
        sound('coda="y"') + W,
      ],
      '1 2 3 1 4 1 2 5',
    ],
    [
      'two codas by their printed numbers',
      [
        W + words('To Coda 2'),
        W + words('To Coda 1'),
        W + words('D.C. al Coda 1'),
        words('Coda 1') + W + words('D.C. al Coda 2'),
        words('Coda 2') + W,
      ],
      '1 2 3 1 2 4 1 5',
    ],
    [
      'a Fine for the third time only',
      [W + sound('fine="yes" time-only="3"'), W + sound('dacapo="yes"'), W + sound('dacapo="yes"')],
      '1 2 1 2 3 1',
    ],
    [
      'a Fine that the later jump names',
      [W + words('Fine'), W + words('D.C.'), W + words('D.C. al Fine')],
      '1 2 1 2 3 1',
    ],
  ])('plays %s', (_, measures, order) => expect(played(...measures)).toBe(order));

  it('prints the words of the page over what playback is told', () => {
    const result = importMeasures(
      direction('<segno/>', sound('segno="s"')) + W + words('Fine', sound('tocoda="c"')),
      W + words('Menuetto D.C.', sound('dalsegno="s"')),
      direction('<coda/>', sound('coda="c"')) + W,
    );
    const printed = result.score.measures.flatMap(({ signs }) =>
      signs.flatMap((sign) => signFace(sign).before ?? []),
    );
    expect([printed, orderOf(result), result.told]).toEqual([['Fine', 'Menuetto D.C.'], '1 2 1 3', {}]);
  });

  it('keeps a D.C. inside its movement, and goes on to the next', () => {
    const file = partsFile({ Flute: [W, W, W + words('Fine'), W + words('Menuetto D.C.'), W] });
    const result = importText(numbered(file, [1, 2, 1, 2, 1]));
    expect([orderOf(result), result.told.movements]).toEqual(['1 2 3 4 3 5', [2]]);
  });

  it('says so when a jump leads nowhere', () => {
    expect(importMeasures(W, W + words('D.S.')).told).toEqual({ jumpLost: [2] });
  });

  it('refuses a file that is nothing but signs', () => {
    expect(() => importMeasures(SEGNO.repeat(1001) + W)).toThrow('反復記号が多すぎます');
  });
});
