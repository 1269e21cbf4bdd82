import { describe, expect, it } from 'vitest';
import { describeLoss } from '../../src/formats/musicxml-import';
import { settingOf, markOf } from '../support/editing';
import { textOf } from '../support/shorthand';
import { attributes, direction, importMeasures, importText, note, notes, partsFile } from './support';

const WHOLE = note('C5:1');
const transpose = (steps, semitones, octaves = 0) =>
  attributes(
    `<transpose><diatonic>${steps}</diatonic><chromatic>${semitones}</chromatic><octave-change>${octaves}</octave-change></transpose>`,
  );
const key = (fifths) => attributes(`<key><fifths>${fifths}</fifths></key>`);
const time = (beats, type) =>
  attributes(`<time><beats>${beats}</beats><beat-type>${type}</beat-type></time>`);
const BASS_CLEF = attributes('<clef><sign>F</sign><line>4</line></clef>');
const barline = (location, inner) => `<barline location="${location}">${inner}</barline>`;
const words = (text, sound) => direction(`<words>${text}</words>`, sound);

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

  it('shows an unlisted transposition at concert pitch, and says so', () => {
    const { score, told } = importText(partsFile({ 'Db Piccolo': [transpose(1, 1, 1) + key(0) + WHOLE] }));
    expect([score.instrumentId, textOf(score), told]).toEqual([
      'concert',
      'Db6:1',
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
  it('moves a clef inside a measure to the nearer barline', () => {
    const early = importMeasures(WHOLE, note('C4:4') + BASS_CLEF + note('C3:2.'), WHOLE);
    const late = importMeasures(WHOLE, note('C4:2.') + BASS_CLEF + note('C3:4'), WHOLE);
    expect([settingOf(early, 'clef'), early.told]).toEqual([['treble', 'bass', 'bass'], { clefMoved: [2] }]);
    expect([settingOf(late, 'clef'), late.told]).toEqual([['treble', 'treble', 'bass'], { clefMoved: [2] }]);
  });

  it('takes a clef at the end of a measure as the next one’s, without a notice', () => {
    const result = importMeasures(WHOLE + BASS_CLEF, WHOLE);
    expect([settingOf(result, 'clef'), result.told]).toEqual([['treble', 'bass'], {}]);
  });

  it('counts a printed dotted beat in quarters, and reports a tempo that it limits', () => {
    const dotted =
      '<metronome><beat-unit>quarter</beat-unit><beat-unit-dot/><per-minute>ca. ６０</per-minute></metronome>';
    const result = importMeasures(
      direction(dotted) + WHOLE,
      `<sound tempo="79.9998"/>${WHOLE}`,
      `<sound tempo="324"/>${WHOLE}`,
    );
    expect([settingOf(result, 'tempoBpm'), result.told]).toEqual([[90, 80, 300], { tempo: [3] }]);
  });

  it('keeps the length of a meter that it cannot show', () => {
    const result = importMeasures(time('3+2', 8) + notes('C5:4. C5:4'), time(17, 16) + notes('C5:1 C5:16'));
    expect(settingOf(result, 'meter')[0]).toEqual({ num: 5, den: 8 });
    expect([markOf(result, 'actualTicks'), result.told]).toEqual([[undefined, 2040], { meter: [1, 2] }]);
  });

  it('numbers what it reports from 0 after a pickup, as the editor does', () => {
    const result = importMeasures(note('C5:4'), words('dolce') + WHOLE);
    expect([markOf(result, 'actualTicks'), result.told]).toEqual([[480, undefined], { words: [1] }]);
  });
});

describe('repeats and jumps', () => {
  it('reads repeats, and endings that span measures', () => {
    const result = importMeasures(
      barline('left', '<repeat direction="forward"/>') + WHOLE,
      barline('left', '<ending type="start" number="1, 2"/>') + WHOLE,
      WHOLE + barline('right', '<ending type="stop" number="1, 2"/><repeat direction="backward" times="3"/>'),
      WHOLE,
    );
    expect(result.score.measures.map(({ settings, items, ...marks }) => marks)).toEqual([
      { repeatStart: true },
      { ending: [1, 2] },
      { ending: [1, 2], repeatEnd: 3 },
      {},
    ]);
  });

  it('reads jumps that are only printed', () => {
    const measures = [
      direction('<segno/>') + WHOLE,
      WHOLE + words('To Coda'),
      WHOLE + words('D.S. al Coda'),
      direction('<coda/>') + WHOLE,
      words('rit. al fine') + WHOLE,
    ];
    expect(markOf(importMeasures(...measures), 'navigation')).toEqual([
      'segno',
      'coda',
      'ds',
      'coda',
      undefined,
    ]);
  });

  it('keeps a coda sign near the end of its measure there', () => {
    const result = importMeasures(
      note('C5:2.') + direction('<coda/>') + note('C5:4'),
      WHOLE + words('D.C.'),
      direction('<coda/>') + WHOLE,
    );
    expect(markOf(result, 'navigation')).toEqual(['coda', 'dc', 'coda']);
  });

  it('reports a second jump mark in one measure', () => {
    expect(importMeasures(direction('<segno/>') + WHOLE + words('Fine')).told).toEqual({ jump: [1] });
  });
});

describe('other parts', () => {
  it('takes tempo, rehearsal marks and jumps from the part that states them, but not its dynamics or clef', () => {
    const marks = direction('<rehearsal>A</rehearsal><dynamics><f/></dynamics>', '<sound tempo="72"/>');
    const file = partsFile({
      Flute: [WHOLE, BASS_CLEF + marks + WHOLE + words('D.C.')],
      Oboe: [WHOLE, WHOLE],
    });
    const { score, told } = importText(file, 1);
    expect(score.measures[1]).toMatchObject({
      rehearsalMark: 'A',
      navigation: 'dc',
      settings: { tempoBpm: 72, clef: 'treble' },
    });
    expect([score.measures[1].items[0].dynamic, told]).toEqual([undefined, {}]);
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

  it('words a loss with its measures as ranges', () => {
    const loss = { kind: 'grace', measures: [3, 7, 8, 9, 20, 21] };
    expect(describeLoss(loss)).toBe('装飾音符は取り込みません（3、7〜9、20〜21小節目）');
    expect(describeLoss(loss, 2)).toBe('装飾音符は取り込みません（3、7〜9小節目、ほか2小節）');
  });
});
