import { describe, expect, it } from 'vitest';
import { quartersPerMinute } from '../../src/model';
import { tempo, value } from '../support/shorthand';
import { direction, importMeasures, note, words } from './support';

const W = note('C5:1');
const unit = (type, dots = 0) => `<beat-unit>${type}</beat-unit>${'<beat-unit-dot/>'.repeat(dots)}`;
const metronome = (inner, sound) => direction(`<metronome>${inner}</metronome>`, sound);
const perMinute = (text) => `<per-minute>${text}</per-minute>`;
const temposOf = ({ score }) => score.measures.map(({ settings }) => settings.tempo);

describe('a metronome mark typed as text', () => {
  it.each([
    ['♩ = 96', 96, undefined],
    ['Allegro q=132', 132, 'Allegro'],
    ['Largo (h = 40)', 80, 'Largo'],
    ['\uECA5\uECB7 = ca. 60', 90, undefined],
    ['\u{1D157}\u{1D165} = 72–80 Alla marcia', 144, 'Alla marcia'],
    ['♪＝１２０', 60, undefined],
    ['M.M. ♩‿♪ = 60', 90, undefined],
    ['M.M. 88', 88, undefined],
    ['Swing 140 bpm', 140, 'Swing'],
    ['dotted quarter = 50', 75, undefined],
    ['Moderato J = 108', 108, 'Moderato'],
  ])('reads "%s"', (text, quarters, heading) => {
    const [{ settings, tempoHeading, items }] = importMeasures(words(text) + W).score.measures;
    expect([quartersPerMinute(settings.tempo), settings.tempo.unprinted]).toEqual([quarters, undefined]);
    expect([tempoHeading, items[0].marks]).toEqual([heading, undefined]);
  });

  it('reads a note given by its SMuFL name', () => {
    const typed = direction(
      '<symbol>metNoteHalfUp</symbol><symbol>metAugmentationDot</symbol><words> = 60</words>',
    );
    expect(temposOf(importMeasures(typed + W))).toEqual([tempo(60, '2.')]);
  });

  it.each(['A = 442', 'Clarinette = 2', 'play 3x'])('leaves "%s" as words', (text) => {
    expect(importMeasures(words(text) + W).score.measures[0].items[0].marks).toMatchObject([{ text }]);
  });
});

describe('a tempo', () => {
  it('keeps its beat, its wording and a tied beat', () => {
    const result = importMeasures(
      metronome(unit('quarter', 1) + perMinute('ca. ６０')) + W,
      metronome(`${unit('quarter')}<beat-unit-tied>${unit('16th')}</beat-unit-tied>${perMinute(80)}`) + W,
      metronome(unit('quarter') + perMinute('120-132'), '<sound tempo="126"/>') + W,
    );
    expect([temposOf(result), result.told]).toEqual([
      [
        { ...tempo(60, '4.'), wording: 'ca. ６０' },
        { ...tempo(80), tiedBeat: value('16') },
        { ...tempo(126), wording: '120-132' },
      ],
      {},
    ]);
  });

  it.each([
    ['as text', words('♪ = ♩'), 160],
    ["in Sibelius's letters", words('q. = q'), 80 / 1.5],
    ['as beat units', metronome(unit('quarter') + unit('half')), 160],
  ])('follows a modulation written %s', (_, modulation, quarters) => {
    const [, second] = temposOf(importMeasures(words('♩ = 80') + W, modulation + W));
    expect([quartersPerMinute(second), second.formerBeat]).toEqual([quarters, expect.anything()]);
  });

  it('keeps the brackets round it', () => {
    const editorial = `<words>Aria. [</words><metronome>${unit('quarter')}${perMinute(84)}</metronome><words>]</words>`;
    const { score } = importMeasures(words('Allegro (♩ = 120)') + W, direction(editorial) + W);
    expect(
      score.measures.map(({ tempoHeading, settings }) => [tempoHeading, settings.tempo.brackets]),
    ).toEqual([
      ['Allegro', 'round'],
      ['Aria.', 'square'],
    ]);
  });

  it('keeps its speed above 300 quarters', () => {
    const result = importMeasures(
      metronome(unit('half', 1) + perMinute(108)) + W,
      `<sound tempo="330"/>${W}`,
      words('♩ = 320') + W,
    );
    expect([temposOf(result).map(quartersPerMinute), result.told]).toEqual([
      [324, 330, 320],
      { tempoBeat: [3] },
    ]);
  });

  it('is not printed where the source only plays it, or has none', () => {
    const hidden = metronome(unit('quarter') + perMinute(60)).replace(
      '<metronome>',
      '<metronome print-object="no">',
    );
    const result = importMeasures(W, words('Adagio', '<sound tempo="70.9998"/>') + W, hidden + W);
    expect(temposOf(result)).toEqual([120, 71, 60].map((number) => ({ ...tempo(number), unprinted: true })));
  });

  it('follows the page where playback disagrees, and says so', () => {
    const result = importMeasures(metronome(unit('half') + perMinute(60), '<sound tempo="60"/>') + W);
    expect([temposOf(result), result.told]).toEqual([[tempo(60, '2')], { tempoDisagrees: [1] }]);
  });

  it('stays as words inside a measure that has one, and sounds from the next', () => {
    const result = importMeasures(words('♩ = 132') + note('C5:2') + words('♩ = 114') + note('C5:2'), W);
    expect(result.score.measures[0].items[1].marks).toMatchObject([{ text: '♩ = 114' }]);
    expect([temposOf(result), result.told]).toEqual([
      [tempo(132), { ...tempo(114), unprinted: true }],
      { tempoMoved: [1] },
    ]);
  });
});
