// What marks do to the sound, as a MIDI player and a listener get it.
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { writeMidi } from '../../src/formats/midi';
import { createMixer, renditionFrom, SAMPLE_PITCHES, SAMPLE_RATE } from '../../src/perform';
import { notesOf, readMidi } from '../export/readers/midi';
import { anyScore } from '../support/arbitraries';
import { grace, scoreOf, start, stop } from '../support/shorthand';

const dynamic = (text, offset?) => ({ kind: 'dynamic', text, offset });
const words = (text) => ({ kind: 'words', text, placement: 'below' });
const on = (...all) => ({
  marks: all.filter(({ edge }) => !edge),
  spannerEnds: all.filter(({ edge }) => edge),
});
const trackOf = (text, events, marks = {}) => readMidi(writeMidi(scoreOf(text, { events, marks }))).tracks[1];

/** Velocity scaled by expression, on each of the given beats. */
function loudness(track, beats) {
  return beats.map((beat) => {
    const last = (type) => track.findLast((event) => event.type === type && event.tick <= 480 * beat);
    return Math.round((last('noteOn').velocity * (last('controller')?.value ?? 127)) / 127);
  });
}
const near = (levels) => levels.map((level) => expect.closeTo(level, -0.5));
const FOUR = 'C4:4 D4:4 E4:4 F4:4';

describe('loudness', () => {
  test.each([
    [
      'a hairpin climbs to the dynamic after it',
      { 1: on(dynamic('p'), start('crescendo')), 4: on(stop('crescendo')), 5: on(dynamic('f')) },
      [49, 61, 73, 84, 96],
    ],
    [
      'a hairpin that aims at nothing makes one step',
      { 1: on(start('diminuendo')), 4: on(stop('diminuendo')) },
      [80, 76, 72, 68, 64],
    ],
    [
      'a crescendo still grows before a sudden p',
      { 1: on(start('crescendo')), 4: on(stop('crescendo')), 5: on(dynamic('p')) },
      [80, 84, 88, 92, 49],
    ],
    [
      'a hairpin runs on through a dynamic',
      {
        1: on(dynamic('p'), start('crescendo')),
        3: on(dynamic('mf')),
        4: on(stop('crescendo')),
        5: on(dynamic('ff')),
      },
      [49, 65, 80, 96, 112],
    ],
    [
      'cresc. lasts until the next dynamic',
      { 1: on(dynamic('p'), words('poco a poco cresc.')), 5: on(dynamic('f')) },
      [49, 61, 73, 84, 96],
    ],
    ['decresc. falls', { 1: on(words('decresc.')), 5: on(dynamic('p')) }, [80, 72, 65, 57, 49]],
    [
      'dim. lasts as long as its line',
      { 1: on(words('dim.'), start('dashes')), 2: on(stop('dashes')) },
      [80, 72, 64, 64, 64],
    ],
    [
      'other words change nothing',
      { 1: on(words('senza cresc.')), 2: on(words('dolce'), start('dashes')), 3: on(stop('dashes')) },
      [80, 80, 80, 80, 80],
    ],
    [
      'each kind of sforzando strikes one note',
      { 1: on(dynamic('fz')), 2: on(dynamic('sff')), 3: on(dynamic('rf')), 5: on(dynamic('pppp')) },
      [112, 127, 112, 80, 15],
    ],
    [
      'sfp strikes, and then stays soft',
      { 2: on(dynamic('sfp')), 4: on(dynamic('sfpp')) },
      [80, 112, 49, 112, 33],
    ],
  ])('%s', (_, events, levels) => {
    expect(loudness(trackOf(`${FOUR} | G4:4`, events), [0, 1, 2, 3, 4])).toEqual(near(levels));
  });

  const swelling = {
    1: on(
      dynamic('p'),
      dynamic('f', 960),
      start('crescendo'),
      stop('crescendo', { offset: 960 }),
      start('diminuendo', { offset: 960 }),
      stop('diminuendo'),
    ),
    2: on(dynamic('p')),
  };

  test('one held note swells and fades by expression, which is full again for the next', () => {
    const track = trackOf('C4:1 | D4:4', swelling);
    expect(notesOf(track)).toHaveLength(2);
    expect(loudness(track, [0, 1, 2, 3, 4])).toEqual(near([49, 73, 96, 73, 49]));
    expect(track.findLast(({ type }) => type === 'controller')).toMatchObject({
      controllerType: 11,
      value: 127,
    });
  });

  test('a second dynamic or a sforzando inside a held note is heard', () => {
    expect(loudness(trackOf('C4:1', { 1: on(dynamic('f'), dynamic('p', 960)) }), [0, 1.9, 2])).toEqual(
      near([96, 96, 49]),
    );
    expect(
      loudness(trackOf('C4:2~ C4:2', { 1: on(dynamic('p')), 2: on(dynamic('sf')) }), [1.9, 2, 3]),
    ).toEqual(near([49, 112, 49]));
  });

  test('the mixer swells inside a held note, from the top or from its middle', () => {
    const steady = Object.fromEntries(
      SAMPLE_PITCHES.map((pitch) => [pitch, new Int16Array(200_000).fill(20_000)]),
    );
    const heard = (score, item, seconds) => {
      const sound = createMixer(
        renditionFrom(score.measures, { measure: 0, item }).tones,
        steady,
      )(2 * SAMPLE_RATE);
      return seconds.map((second) => 127 * (sound[Math.round(second * SAMPLE_RATE)] / 20_000) ** (2 / 3));
    };
    expect(heard(scoreOf('C4:1 | D4:4', { events: swelling }), 0, [0, 0.5, 1, 1.5])).toEqual(
      near([49, 73, 96, 73]),
    );
    const tied = scoreOf('C4:2~ C4:2', { events: { 1: on(start('crescendo')), 2: on(stop('crescendo')) } });
    expect(heard(tied, 1, [0, 0.5])).toEqual(near([88, 92]));
  });

  test('a long row of diminuendos never fades to nothing, and each is heard', () => {
    const events = Object.fromEntries(
      [1, 2, 3, 4, 5, 6].map((index) => [index, on(start('diminuendo'), stop('diminuendo'))]),
    );
    expect(loudness(trackOf('C4:1 | C4:1 | C4:1 | C4:1 | C4:1 | C4:1', events), [20, 23.95])).toEqual(
      near([64, 48]),
    );
  });

  test('a hairpin whose end is not reached stops at the repeat sign', () => {
    const events = { 1: on(dynamic('p')), 2: on(start('crescendo')), 3: on(stop('crescendo')) };
    expect(loudness(trackOf('C4:1 | D4:1 | E4:1', events, { 2: { repeatEnd: 2 } }), [7.95, 8, 11.9])).toEqual(
      near([65, 49, 49]),
    );
  });
});

describe('ornaments', () => {
  const pitches = (...args) =>
    notesOf(trackOf(...args))
      .map(([pitch]) => pitch)
      .join(' ');
  const mark = (kind, fields = {}) => on({ kind, ...fields });

  test.each([
    ['a trill, to the note above in the key', 'E4:8 G4:8', { 1: mark('trill') }, '64 65 64 67'],
    ['a trill with an accidental', 'E4:8', { 1: mark('trill', { semitonesAbove: 2 }) }, '64 66 64'],
    ["a trill that follows the measure's accidental", 'F#4:8 E4:8', { 2: mark('trill') }, '66 64 66 64'],
    ['a trill through a tie', 'E4:8~ E4:8', { 1: mark('trill') }, '64 65 64 65 64 65 64'],
    [
      'every note under a trill line',
      'E4:8 G4:8 C4:8',
      { 1: on({ kind: 'trill' }, start('trillLine')), 2: on(stop('trillLine')) },
      '64 65 64 67 69 67 60',
    ],
    ['a turn', 'C5:4', { 1: mark('turn') }, '74 72 71 72'],
    [
      'an inverted turn after its note',
      'C5:4',
      { 1: mark('invertedTurn', { delayed: true }) },
      '72 71 72 74 72',
    ],
    ['both mordents', 'C5:4 C5:4', { 1: mark('mordent'), 2: mark('invertedMordent') }, '72 71 72 72 74 72'],
    [
      'a tremolo, by its strokes and flags',
      'C5:4 D5:8',
      { 1: mark('tremolo', { strokes: 2 }), 2: mark('tremolo', { strokes: 1 }) },
      '72 72 72 72 74 74',
    ],
    ['a glissando', 'C5:4 G#4:4', { 1: on(start('glissando')), 2: on(stop('glissando')) }, '72 71 70 69 68'],
    [
      'grace notes on both sides',
      'C5:4',
      { 1: { gracesBefore: [grace('A4'), grace('B4')], gracesAfter: [grace('D5')] } },
      '69 71 72 74',
    ],
    [
      'a grace note tied to its note',
      'C5:4',
      { 1: { gracesBefore: [grace('A4'), grace('C5', '8', { tie: true })] } },
      '69 72',
    ],
    [
      'no cue note',
      'C5:4 D5:4 E5:4',
      { 2: mark('cue'), 3: { gracesBefore: [grace('A4', '8', mark('cue'))] } },
      '72 76',
    ],
  ])('%s', (_, text, events, played) => expect(pitches(text, events)).toBe(played));

  test('a slashed grace note is quick, a plain one has its value, and the next note is on time', () => {
    const onsets = (fields) =>
      notesOf(trackOf('C5:2 E5:2', { 1: { gracesBefore: [grace('D5', '8', fields)] } })).map(
        ([, onset]) => onset,
      );
    expect(onsets({ slash: true })).toEqual([0, 72, 960]);
    expect(onsets({})).toEqual([0, 240, 960]);
  });

  test('in any score, ornaments and grace notes fill exactly the time of the plain notes', () => {
    const plain = (name, field) => {
      if (name === 'marks') return field?.filter(({ kind }) => kind === 'cue');
      return ['gracesBefore', 'gracesAfter', 'spannerEnds'].includes(name) ? undefined : field;
    };
    const edgesOf = (score) => notesOf(readMidi(writeMidi(score)).tracks[1]).map(([, ...edges]) => edges);
    const sounding = (edges) => edges.reduce((ticks, [from, to]) => ticks + to - from, 0);
    fc.assert(
      fc.property(anyScore, (score) => {
        const [ornate, simple] = [score, JSON.parse(JSON.stringify(score, plain))].map(edgesOf);
        expect(sounding(ornate)).toBe(sounding(simple));
        expect(ornate.map(([onset]) => onset)).toEqual(
          expect.arrayContaining(simple.map(([onset]) => onset)),
        );
      }),
    );
  });
});
