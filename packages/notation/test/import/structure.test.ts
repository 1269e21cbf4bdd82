import { describe, expect, it } from 'vitest';
import { describeLoss, finish, openMusicXml } from '../../src/formats/musicxml-import';
import { measureNumbers } from '../../src/model';
import { textOf } from '../support/shorthand';
import {
  attributes,
  barline,
  direction,
  importMeasures,
  importOne,
  importText,
  note,
  notes,
  numbered,
  partsFile,
  words,
} from './support';

const WHOLE = note('C5:1');
const transpose = (steps, semitones, octaves = 0) =>
  attributes(
    `<transpose><diatonic>${steps}</diatonic><chromatic>${semitones}</chromatic><octave-change>${octaves}</octave-change></transpose>`,
  );
const key = (fifths) => attributes(`<key><fifths>${fifths}</fifths></key>`);
const time = (beats, type) =>
  attributes(`<time><beats>${beats}</beats><beat-type>${type}</beat-type></time>`);
const BASS_CLEF = attributes('<clef><sign>F</sign><line>4</line></clef>');
const settingOf = ({ score }, name) => score.measures.map(({ settings }) => settings[name]);
const markOf = ({ score }, name) => score.measures.map((measure) => measure[name]);

describe('instrument and pitch', () => {
  it.each([
    ['Clarinet in Bb', transpose(-1, -2), 'clarinet-bb', 'Bb4:1'],
    ['Trumpet 2', transpose(-1, -2), 'trumpet-bb', 'Bb4:1'],
    ['トランペット１', transpose(-1, -2), 'trumpet-bb', 'Bb4:1'],
    ['Tenor Saxophone', transpose(-1, -2, -1), 'tenor-sax', 'Bb3:1'],
    ['Tenor Saxophone', transpose(-8, -14), 'tenor-sax', 'Bb3:1'],
    ['English Horn', transpose(-4, -7), 'english-horn', 'F4:1'],
    ['Horn in F', transpose(-4, -7), 'horn-f', 'F4:1'],
    ['Piccolo', transpose(0, 0, 1), 'piccolo', 'C6:1'],
    ['Bass Trombone', '', 'bass-trombone', 'C5:1'],
    ['バストロンボーン', '', 'bass-trombone', 'C5:1'],
  ])('stores a written C on %s at concert pitch', (name, setup, instrumentId, concert) => {
    const { score, told } = importText(partsFile({ [name]: [setup + WHOLE] }));
    expect([score.instrumentId, textOf(score), told]).toEqual([instrumentId, concert, {}]);
  });

  const forPart = (inner) => attributes(`<for-part>${inner}</for-part>`);
  const partTranspose = (...interval) =>
    transpose(...interval)
      .replace(/<.?attributes>/g, '')
      .replaceAll('transpose', 'part-transpose');
  const octaveClef = (sign, octaves) =>
    attributes(`<clef><sign>${sign}</sign><clef-octave-change>${octaves}</clef-octave-change></clef>`);

  it.each([
    ['Horn in F', forPart(partTranspose(-4, -7)), 'horn-f', 'treble'],
    [
      'Baritone Sax',
      BASS_CLEF.replace('</attributes>', '') +
        forPart(`<part-clef><sign>G</sign></part-clef>${partTranspose(-5, -9, -1)}`).replace(
          '<attributes>',
          '',
        ),
      'baritone-sax',
      'treble',
    ],
    ['Contrabass', octaveClef('F', -1), 'contrabass', 'bass'],
    ['Double Bass', octaveClef('F', -1), 'contrabass', 'bass'],
    ['Piccolo', octaveClef('G', 1), 'piccolo', 'treble'],
  ])('knows %s where the score gives its sounding pitch', (name, setup, instrumentId, clef) => {
    const result = importText(partsFile({ [name]: [setup + WHOLE] }));
    expect([result.score.instrumentId, textOf(result.score), settingOf(result, 'clef')]).toEqual([
      instrumentId,
      'C5:1',
      [clef],
    ]);
  });

  it('shows an unlisted transposition at concert pitch, and says so', () => {
    const { score, told } = importText(partsFile({ 'Db Trumpet': [transpose(1, 1) + key(0) + WHOLE] }));
    expect([score.instrumentId, textOf(score), told]).toEqual([
      'concert',
      'Db5:1',
      { unlistedTransposition: [] },
    ]);
    expect(score.measures[0].settings.key).toEqual({ fifths: -5 });
  });

  it('follows a change of instrument in pitch and key', () => {
    const { score, told } = importText(
      partsFile({ Clarinet: [transpose(-1, -2) + WHOLE, transpose(-2, -3) + WHOLE] }),
    );
    expect([textOf(score), told]).toEqual(['Bb4:1 | A4:1', { transpositionChange: [2] }]);
    expect(settingOf({ score }, 'key')).toEqual([{ fifths: -2 }, { fifths: 3 }]);
  });
});

describe('settings', () => {
  it('keeps a clef inside a measure on its note, and in force after it', () => {
    const result = importMeasures(note('C4:4') + BASS_CLEF + note('C3:2.'), WHOLE);
    expect(result.score.measures[0].items[1].marks).toEqual([{ kind: 'clef', clef: 'bass' }]);
    expect([settingOf(result, 'clef'), result.told]).toEqual([['treble', 'bass'], {}]);
  });

  it('keeps a clef inside a measure rest in that measure', () => {
    const result = importMeasures(
      WHOLE,
      note('r:1') + '<backup><duration>24</duration></backup>' + BASS_CLEF,
      WHOLE,
    );
    expect([settingOf(result, 'clef'), result.told]).toEqual([
      ['treble', 'bass', 'bass'],
      { settingMoved: [2] },
    ]);
  });

  it('keeps C and ¢, and the barlines that the page prints', () => {
    const symbol = (name, ...meter) => time(...meter).replace('<time>', `<time symbol="${name}">`);
    const style = (name) => barline('right', `<bar-style>${name}</bar-style>`);
    const result = importMeasures(
      symbol('common', 4, 4) + WHOLE + style('light-light'),
      symbol('cut', 2, 2) + WHOLE,
      key(1) + WHOLE + style('light-heavy'),
      WHOLE,
    );
    expect(settingOf(result, 'meter').map(({ symbol }) => symbol)).toEqual(['common', 'cut', 'cut', 'cut']);
    expect([markOf(result, 'barline'), result.told]).toEqual([['double', 'single', 'final', undefined], {}]);
  });

  it('takes no statement or break from settings that a program repeats on every line', () => {
    const setup = key(1) + time(4, 4) + BASS_CLEF + WHOLE;
    expect(importMeasures(setup, `<print new-system="yes"/>${setup}`).score.measures[1]).toEqual({
      settings: expect.anything(),
      items: expect.anything(),
    });
  });

  it('takes a clef at the end of a measure as the next one’s, without a notice', () => {
    const result = importMeasures(WHOLE + BASS_CLEF, WHOLE);
    expect([settingOf(result, 'clef'), result.told]).toEqual([['treble', 'bass'], {}]);
  });

  it('keeps the length of a meter that it cannot show', () => {
    const result = importMeasures(time('3+2', 8) + notes('C5:4. C5:4'), time(17, 16) + notes('C5:1 C5:16'));
    expect(settingOf(result, 'meter')[0]).toEqual({ num: 5, den: 8 });
    expect([markOf(result, 'actualTicks'), result.told]).toEqual([[undefined, 2040], { meter: [1, 2] }]);
  });
});

describe('measure numbers', () => {
  const SUNG = note('C5:1', '<lyric><text>ら</text></lyric>');

  it.each([
    ['an excerpt', [91, 92, 93], [91, 92, 93]],
    ['a measure that is not counted', [7, '(X1)', 8], [7, 7, 8]],
    ['a new movement', [40, 1, 2], [40, 1, 2]],
    ['a file that numbers every measure alike', [0, 0, 0], [1, 2, 3]],
  ])("are the source's in %s, and in the report", (_, labels, expected) => {
    const { score, told } = importText(numbered(partsFile({ Flute: [WHOLE, WHOLE, SUNG] }), labels));
    expect([measureNumbers(score.measures), told]).toEqual([expected, { '<lyric>': [expected[2]] }]);
  });

  it('count from 0 after a pickup that has none', () => {
    const result = importMeasures(note('C5:4'), SUNG);
    expect([markOf(result, 'actualTicks'), result.told]).toEqual([[480, undefined], { '<lyric>': [1] }]);
  });

  it('name the measure of a refusal', () => {
    expect(() => importText(numbered(partsFile({ Flute: [WHOLE, '<note/>'] }), [91, 92]))).toThrow(
      '92小節目',
    );
  });
});

describe('other parts', () => {
  it('takes tempo, rehearsal marks and jumps from the part that states them, but not its dynamics or clef', () => {
    const marks =
      direction('<rehearsal>A</rehearsal>', '<sound tempo="72"/>') + direction('<dynamics><f/></dynamics>');
    const file = partsFile({
      Flute: [WHOLE, BASS_CLEF + marks + WHOLE + words('D.C.')],
      Oboe: [WHOLE, WHOLE],
    });
    const { score, told } = importText(file, 1);
    expect(score.measures[1]).toMatchObject({
      rehearsalMark: 'A',
      signs: [{ kind: 'dc' }],
      settings: { tempo: { perMinute: 72 }, clef: 'treble' },
    });
    expect([score.measures[1].items[0].marks, told]).toEqual([undefined, {}]);
  });

  it("takes the words that concern every player, with their dashed line, but not the top part's own", () => {
    const dashes = (type) => `<dashes type="${type}"/>`;
    const top = [
      words('Allegro') + words('Solo') + direction('<words font-weight="bold">con sord.</words>') + WHOLE,
      direction('<words font-weight="bold">Sehr ruhig</words>') +
        note('C5:2') +
        direction(`<words>rit.</words>${dashes('start')}`) +
        note('C5:2'),
      words('dolce') +
        words('Cadenza').replace('<direction>', '<direction system="only-top">') +
        WHOLE +
        direction(dashes('stop')),
    ];
    const result = importText(partsFile({ Flute: top, Oboe: [WHOLE, WHOLE, WHOLE] }), 1);
    expect([markOf(result, 'tempoHeading'), result.told]).toEqual([['Allegro', 'Sehr ruhig', undefined], {}]);
    expect(
      result.score.measures.map(({ items: [{ marks, spannerEnds }] }) => ({ marks, spannerEnds })),
    ).toMatchObject([
      { marks: undefined },
      {
        marks: [{ text: 'rit.', offset: 960 }],
        spannerEnds: [{ kind: 'dashes', edge: 'start', offset: 960 }],
      },
      { marks: [{ text: 'Cadenza' }], spannerEnds: [{ kind: 'dashes', edge: 'stop' }] },
    ]);
  });

  it('prints words once where the part has them too', () => {
    const measures = [words('Allegro') + note('C5:2') + words('rit.') + note('C5:2')];
    const { score } = importText(partsFile({ Flute: measures, Violin: measures }), 1);
    expect(score.measures[0].items.map(({ marks }) => marks?.length)).toEqual([undefined, 1]);
  });

  it('closes a short measure with rests where another part is full', () => {
    const file = partsFile({ Flute: [note('C5:4'), WHOLE], Oboe: ['', note('C5:2')] });
    const result = importText(file, 1);
    expect([textOf(result.score), markOf(result, 'actualTicks')]).toEqual(['| C5:2 r:2', [480, undefined]]);
    expect(result.told).toEqual({ padded: [1] });
  });

  it('is not stopped by a fault in another part', () => {
    const file = partsFile({ Flute: [WHOLE.replace('>C<', '>H<')], Oboe: [WHOLE] });
    expect(textOf(importText(file, 1).score)).toBe('C5:1');
  });
});

describe('title and report', () => {
  it('joins work and movement, falls back on the given name, and cuts at 80 characters', () => {
    const titled = (header) => importText(partsFile({ Flute: [WHOLE] }, header));
    expect(
      titled('<work><work-title>組曲</work-title></work><movement-title>007</movement-title>').score.title,
    ).toBe('組曲 007');
    expect(titled('').score.title).toBe('ファイル名');
    const long = titled(`<movement-title>${'🎺'.repeat(81)}</movement-title>`);
    expect([long.score.title, long.told]).toEqual(['🎺'.repeat(80), { title: [] }]);
  });

  it('keeps the credits, and what tells long part names apart', () => {
    const header =
      '<identification><creator type="composer">滝廉太郎</creator><creator type="arranger">山田</creator></identification>';
    const long = 'Violino '.repeat(12);
    const { score } = importText(partsFile({ [`${long}1`]: [WHOLE], [`${long}2`]: [WHOLE] }, header), 1);
    expect(score).toMatchObject({
      composer: '滝廉太郎',
      arranger: '山田',
      partName: expect.stringMatching(/^Violino.{60,72}2$/),
    });
  });

  it('lists what changes the sound first and beams last, and names each mark', () => {
    const beamed =
      note('C5:8') + note('C5:8', '<beam>begin</beam>') + note('C5:8', '<beam>end</beam>') + note('C5:8');
    const marked = note('C5:2', '<notations><articulations><stress/><new-mark/></articulations></notations>');
    const file = partsFile({ Flute: [beamed + marked, WHOLE + note('E5:1', '<chord/>')] });
    expect(importOne(finish(openMusicXml(file)), 0).losses.map((loss) => describeLoss(loss))).toEqual([
      '和音はいちばん上の音だけになります（2小節目）',
      '強勢の記号は取り込みません（1小節目）',
      '記号「new-mark」は取り込みません（1小節目）',
      '連桁（音符をつなぐ線）のまとめ方が変わります（1小節目）',
    ]);
  });

  it('words a loss with its measures as ranges, and only a few for a matter of looks', () => {
    const loss = { kind: '<lyric>', weight: 'marks', measures: [3, 7, 8, 9, 20, 21, 30] };
    expect(describeLoss(loss)).toBe('歌詞は取り込みません（3、7〜9、20〜21、30小節目）');
    expect(describeLoss(loss, 2)).toBe('歌詞は取り込みません（3、7〜9小節目、ほか3小節）');
    expect(describeLoss({ ...loss, kind: 'beams', weight: 'looks' })).toContain('20〜21小節目、ほか1小節');
  });
});
