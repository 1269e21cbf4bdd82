import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { writeMidi } from '../../src/formats/midi';
import { anyScore } from '../support/arbitraries';
import { scoreOf, tempo } from '../support/shorthand';
import { eventsOf, notesOf, readMidi } from './readers/midi';
import { meter } from './support';

const midiOf = (...args) => readMidi(writeMidi(scoreOf(...args)));
const notesIn = (...args) => notesOf(midiOf(...args).tracks[1]);
const signaturesIn = (...args) =>
  eventsOf(midiOf(...args).tracks[0], 'timeSignature').map(
    ({ tick, numerator, denominator, metronome }) =>
      `${tick}: ${numerator}/${denominator} click ${metronome}`,
  );

describe('the conductor track', () => {
  test('has the title, marker, tempo, concert key and meter at tick 0 of a format 1 file, and no clef', () => {
    const marks = { 1: { tempo: tempo(90), key: { fifths: -2 }, rehearsalMark: 'サビ🎺' } };
    const { header, tracks } = midiOf('C4:4 |', { title: '練習曲', instrumentId: 'clarinet-bb', marks });
    expect(header).toEqual({ format: 1, numTracks: 2, ticksPerBeat: 480 });
    expect(tracks[0]).toMatchObject([
      { tick: 0, type: 'trackName', text: '練習曲' },
      { tick: 0, type: 'marker', text: 'サビ🎺' },
      { tick: 0, type: 'setTempo', microsecondsPerBeat: 666_667 },
      { tick: 0, type: 'keySignature', key: -2 },
      { tick: 0, type: 'timeSignature', numerator: 4, denominator: 4, metronome: 24 },
      { tick: 3840, type: 'endOfTrack' },
    ]);
    expect(eventsOf(tracks[1], 'programChange')).toMatchObject([{ programNumber: 71 }]);
    expect(writeMidi(scoreOf('C4:4 |', { marks: { 2: { clef: 'bass' } } }))).toEqual(
      writeMidi(scoreOf('C4:4 |')),
    );
  });

  test('states tempo and meter again where a jump changes them', () => {
    const marks = {
      1: { signs: [{ kind: 'fine' }] },
      2: { ...meter(3, 4), tempo: tempo(60), signs: [{ kind: 'dc' }] },
    };
    const tempos = eventsOf(midiOf('|', { marks }).tracks[0], 'setTempo');
    expect(tempos.map(({ tick, microsecondsPerBeat }) => [tick, microsecondsPerBeat])).toEqual([
      [0, 500_000],
      [1920, 1_000_000],
      [3360, 500_000],
    ]);
    expect(signaturesIn('|', { marks })).toEqual([
      '0: 4/4 click 24',
      '1920: 3/4 click 24',
      '3360: 4/4 click 24',
    ]);
  });

  test.each([
    ['6/8 clicks on the dotted quarter', meter(6, 8), ['0: 6/8 click 36']],
    ['2/2 clicks on the half', meter(2, 2), ['0: 2/2 click 48']],
    ['6/1, whose beat fits no byte, clicks on the whole', meter(6, 1), ['0: 6/1 click 96']],
    ['a pickup has its own signature', { actualTicks: 480 }, ['0: 1/4 click 24', '480: 4/4 click 24']],
    ['a pickup shorter than a beat', { actualTicks: 360 }, ['0: 3/16 click 6', '360: 4/4 click 24']],
    [
      'a pickup of one beat in 6/8',
      { ...meter(6, 8), actualTicks: 720 },
      ['0: 3/8 click 36', '720: 6/8 click 36'],
    ],
    ['a 128th pickup', { actualTicks: 15 }, ['0: 1/128 click 24', '15: 4/4 click 24']],
    [
      'a length whose numerator fits no byte takes two signatures',
      { actualTicks: 3855 },
      ['0: 8/4 click 24', '3840: 1/128 click 24', '3855: 4/4 click 24'],
    ],
  ])('%s', (_, marks, signatures) => {
    expect(signaturesIn('|', { marks: { 1: marks } })).toEqual(signatures);
  });

  test('counts a tempo in quarters, whatever its beat, and refuses one that MIDI cannot hold', () => {
    const [{ microsecondsPerBeat }] = eventsOf(
      midiOf('', { marks: { 1: { tempo: tempo(55, '4.') } } }).tracks[0],
      'setTempo',
    );
    expect(6e7 / microsecondsPerBeat).toBeCloseTo(82.5, 3);
    expect(() => midiOf('|', { marks: { 2: { tempo: tempo(20, '32'), number: 91 } } })).toThrow(
      /91小節目のテンポ/,
    );
  });

  test('lasts through a silence longer than one delta time can hold', () => {
    const { tracks } = midiOf('|'.repeat(9999), { marks: { 10_000: { repeatEnd: 16 } } });
    expect(tracks.map((track) => track.at(-1).tick)).toEqual([307_200_000, 307_200_000]);
    expect(Math.max(...tracks[0].map(({ deltaTime }) => deltaTime))).toBeLessThan(2 ** 28);
  });
});

describe('notes', () => {
  test('positions are rounded, not lengths', () => {
    expect(notesIn('(7:4 C4 C4 C4 C4 C4 C4 C4) C4:4').map(([, start]) => start)).toEqual([
      0, 69, 137, 206, 274, 343, 411, 480,
    ]);
  });

  test('are at concert pitch, and a chain of ties is one note', () => {
    expect(notesIn('r:2 C4:4~ C4:4+ | C4:4 (3:4 D4 _ E4~) E4:4', { instrumentId: 'alto-sax' })).toEqual([
      [60, 960, 2400],
      [62, 2400, 2560],
      [64, 2720, 3360],
    ]);
  });

  test("a tie over a short measure's gap does not sound", () => {
    expect(notesIn('C4:2~ | C4:2')).toEqual([
      [60, 0, 960],
      [60, 1920, 2880],
    ]);
  });

  test('a tie sounds only into a measure that is played next', () => {
    expect(notesIn('C4:1~ | C4:1', { marks: { 1: { repeatEnd: 2 } } })).toEqual([
      [60, 0, 1920],
      [60, 1920, 5760],
    ]);
  });

  test('a tie enters both endings', () => {
    const marks = { 2: { ending: [1], repeatEnd: 2 }, 3: { ending: [2] } };
    expect(notesIn('C4:1~ | C4:1 | C4:1', { marks, events: { 3: { tiedIn: true } } })).toEqual([
      [60, 0, 3840],
      [60, 3840, 7680],
    ]);
  });

  test('a 2nd ending that starts a repeat is tied into only from before it', () => {
    const marks = {
      2: { ending: [1], repeatEnd: 2 },
      3: { ending: [2], repeatStart: true },
      4: { repeatEnd: 2 },
    };
    const notes = notesIn('C4:1~ | C4:1 | C4:1 | C4:1', { marks, events: { 3: { tiedIn: true } } });
    expect(notes.map(([, start]) => start / 1920)).toEqual([0, 2, 4, 5, 6]);
  });

  test('dynamics set the velocity: a level holds, a sforzando does not, and other text changes nothing', () => {
    const dynamics = ['', 'pp', '', 'sfz', '', 'ff', 'constructor', 'fp'];
    const events = Object.fromEntries(
      dynamics.map((text, index) => [index + 1, text && { marks: [{ kind: 'dynamic', text }] }]),
    );
    const score = scoreOf('C4:8 r:8 C4:8 C4:8 C4:8 C4:8 C4:8 C4:8 | C4:8 C4:8', {
      events: { ...events, 10: { marks: [{ kind: 'accent' }] } },
    });
    const velocities = eventsOf(readMidi(writeMidi(score)).tracks[1], 'noteOn').map(
      ({ velocity }) => velocity,
    );
    expect(velocities).toEqual([80, 33, 112, 33, 112, 112, 96, 49, 65]);
  });

  test('in any score, each note ends before the next, and every track ends together', () => {
    fc.assert(
      fc.property(anyScore, (score) => {
        const [conductor, track] = readMidi(writeMidi(score)).tracks;
        const keys = track.filter(({ noteNumber }) => noteNumber !== undefined).map(({ type }) => type);
        expect(keys).toEqual(keys.map((_, index) => (index % 2 ? 'noteOff' : 'noteOn')));
        expect(track.at(-1).tick).toBe(conductor.at(-1).tick);
      }),
    );
  });
});
