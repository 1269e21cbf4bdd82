import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { changeInstrument, correctInstrument, selectedWrittenPitch, setMeasure } from '../../src/edit';
import { Refusal, filledTicks, measureNumber, measureTicks, placedEvents } from '../../src/model';
import { anyInstrumentId, anyMeter, anyScore } from '../support/arbitraries';
import { caret, editing, eventsOf, markOf, meter, select, settingOf, shown } from '../support/editing';
import { pitchText } from '../support/shorthand';

const set = (state, measure, changes, count) => setMeasure(caret(state, measure), changes, count);
const THREE_FOUR = { meter: meter(3, 4) };

describe('settings', () => {
  test('hold from their measure until the next change, and can be removed again', () => {
    const state = editing('| | | |', { marks: { 4: { tempoBpm: 60, clef: 'alto' } } });
    const changed = set(state, 1, { tempoBpm: 90, clef: 'bass', rehearsalMark: 'サビ' });
    expect(settingOf(changed, 'tempoBpm')).toEqual([120, 90, 90, 60, 60]);
    expect(settingOf(changed, 'clef')).toEqual(['treble', 'bass', 'bass', 'alto', 'alto']);
    expect(set(changed, 1, { tempoBpm: null, clef: null, rehearsalMark: null }).score).toEqual(state.score);
  });

  test('setting the values already in force changes nothing', () => {
    const state = editing('C4:1');
    const same = {
      meter: meter(4, 4),
      writtenFifths: 0,
      tempoBpm: 120,
      clef: 'treble',
      navigation: null,
      actualTicks: 1920,
    };
    expect([set(state, 0, same).score, set(state, 1, same).score]).toEqual([state.score, state.score]);
    expect(set(state, 0, same).score).toBe(state.score);
  });

  test('a setting makes the extra measure real', () => {
    expect(markOf(set(editing('C4:1'), 1, { rehearsalMark: 'A' }), 'rehearsalMark')).toEqual([
      undefined,
      'A',
    ]);
  });

  test('an ending goes to the whole range', () => {
    expect(markOf(set(editing('| | |'), 1, { ending: [1] }, 2), 'ending')).toEqual([
      undefined,
      [1],
      [1],
      undefined,
    ]);
  });

  test('an irregular first measure is numbered 0, and passes on what no longer fits', () => {
    const state = set(editing('C4:4 D4:2. |'), 0, { actualTicks: 480 });
    expect([shown(state), measureNumber(state.score.measures, 1)]).toEqual(['C4:4 | D4:2.', 1]);
  });
});

test('a new length or meter says how far it moved notes', () => {
  const state = editing('C4:1 | D4:1 | E4:1 | |');
  expect(set(state, 0, { actualTicks: 480 }).notice).toContain('3小節目まで');
  expect(set(state, 0, THREE_FOUR).notice).toContain('4小節目まで');
  expect(set(editing('C4:1 | |'), 0, THREE_FOUR).notice).toBeUndefined();
});

test('a meter and a length that are applied together re-bar the music once', () => {
  const state = editing('C4:1 | D4:2 E4:2', { marks: { 2: { navigation: 'dc' } } });
  const pickup = set(state, 0, { meter: meter(2, 4), actualTicks: 480 });
  expect(markOf(pickup, 'navigation')).toEqual([undefined, undefined, undefined, undefined, 'dc']);
  expect(shown(set(state, 0, { meter: meter(2, 4), actualTicks: 1920 }))).toBe('C4:1 | D4:2 | E4:2');
});

describe('a change of key or clef', () => {
  test('alters no sounding pitch, and keeps each written spelling', () => {
    const state = set(editing('E4:4', { instrumentId: 'alto-sax' }), 0, { writtenFifths: -5, clef: 'bass' });
    expect(eventsOf(state.score)[0].pitch.midi).toBe(64);
    expect(pitchText(selectedWrittenPitch(select(state, 0, 0)))).toBe('C#5');
  });

  test('with 「音符も合わせる」, notes that followed the old key follow the new one', () => {
    const state = editing('F4:4 Cb5:4 G4:4 C5:4~ | C5:4 F4:4', { marks: { 2: { key: { fifths: -1 } } } });
    expect(shown(set(state, 0, { writtenFifths: 2, notesFollow: true }))).toBe(
      'F#4:4 Cb5:4 G4:4 C#5:4~ | C#5:4 F4:4',
    );
  });

  test('a note tied into the new key keeps its pitch', () => {
    expect(shown(set(editing('F4:1~ | F4:4 F4:4'), 1, { writtenFifths: 1, notesFollow: true }))).toBe(
      'F4:1~ | F4:4 F#4:4',
    );
  });

  test('with 「音符も合わせる」, notes keep their staff positions under a new clef', () => {
    const state = editing('Bb4:4 G4:4 C#5:4', { marks: { 1: { key: { fifths: -1 } } } });
    expect(shown(set(state, 0, { clef: 'bass', notesFollow: true }))).toBe('D3:4 Bb2:4 E#3:4');
    expect(() => set(editing('C1:4'), 0, { clef: 'bass', notesFollow: true })).toThrow('1小節目');
  });
});

describe('a change of instrument', () => {
  test('changes no stored pitch, spelling or key', () => {
    fc.assert(
      fc.property(anyScore, anyInstrumentId, (score, id) => {
        const changed = changeInstrument(caret({ score }, 0), id);
        expect([eventsOf(changed.score), settingOf(changed, 'key')]).toEqual([
          eventsOf(score),
          settingOf({ score }, 'key'),
        ]);
      }),
    );
  });

  test("a first clef that was the old instrument's default becomes the new one's", () => {
    const clefs = (marks) => settingOf(changeInstrument(editing('| |', { marks }), 'cello'), 'clef');
    expect(clefs({ 3: { clef: 'tenor' } })).toEqual(['bass', 'bass', 'tenor']);
    expect(clefs({ 1: { clef: 'alto' } })).toEqual(['alto', 'alto', 'alto']);
  });

  test('correcting it keeps the written notes and keys, and transposes what is stored', () => {
    const state = correctInstrument(
      editing('D5:4 F#5:4', { marks: { 1: { key: { fifths: 2 } } } }),
      'clarinet-bb',
    );
    expect([shown(state), settingOf(state, 'key')]).toEqual(['C5:4 E5:4', [{ fifths: 0 }]]);
  });
});

describe('a change of meter', () => {
  test('two empty measures stay two, and measure rests stay measure rests', () => {
    expect(settingOf(set(editing('|'), 0, THREE_FOUR), 'meter')).toEqual([meter(3, 4), meter(3, 4)]);
    expect(shown(set(editing('C4:1 | R | R'), 0, THREE_FOUR))).toBe('C4:2.+ | C4:4 | R | R');
  });

  test('re-bars each run on its own, into the empty measures after it', () => {
    const state = set(editing('C4:1 | D4:2. | | E4:2 |'), 0, THREE_FOUR);
    expect(shown(state)).toBe('C4:2.+ | C4:4 D4:2+ | D4:4 | E4:2 |');
  });

  test('removes no measure when a run shrinks', () => {
    expect(shown(set(editing('C4:1 | D4:1'), 0, { meter: meter(4, 2) }))).toBe('C4:1 D4:1 |');
  });

  test('a tie that enters still joins adjacent notes, and the next meter is untouched', () => {
    const state = editing('C4:1~ | C4:2 D4:2 | E4:2', { marks: { 3: { meter: meter(2, 4) } } });
    const changed = set(state, 1, THREE_FOUR);
    expect(shown(changed)).toBe('C4:1~ | C4:2 D4:4+ | D4:4 | E4:2');
    expect(changed.score.measures[3]).toBe(state.score.measures[2]);
  });

  test('a tie leaving the run over a gap is cut', () => {
    const changed = set(editing('C4:1~ | C4:2', { marks: { 2: { meter: meter(2, 4) } } }), 0, THREE_FOUR);
    expect([shown(changed), changed.notice]).toEqual([
      'C4:2.+ | C4:4 | C4:2',
      expect.stringContaining('タイ'),
    ]);
  });

  test('end-of-measure marks move to the new last measure, and all others stay', () => {
    const marks = { 2: { rehearsalMark: 'A', navigation: 'dc', repeatEnd: 2 }, 3: { navigation: 'segno' } };
    const state = set(editing('C4:1 | D4:1 |', { marks }), 0, THREE_FOUR);
    expect(markOf(state, 'navigation')).toEqual([undefined, undefined, 'dc', 'segno']);
    expect(markOf(state, 'repeatEnd')).toEqual([undefined, undefined, 2, undefined]);
    expect(markOf(state, 'rehearsalMark')[1]).toBe('A');
  });

  test("keeps every note's pitch, order and length, and strands none beyond a closing D.C.", () => {
    const sounds = (score) =>
      score.measures
        .flatMap(placedEvents)
        .filter(({ event }) => event.kind === 'note')
        .reduce((runs, { event, ticks }) => {
          if (runs.at(-1)?.[0] === event.pitch.midi) runs.at(-1)[1] += ticks;
          else runs.push([event.pitch.midi, ticks]);
          return runs;
        }, [])
        .map(([midi, ticks]) => [midi, ticks.toFixed(6)]);
    fc.assert(
      fc.property(anyScore, anyMeter, fc.nat(), (random, newMeter, place) => {
        const score = {
          ...random,
          measures: random.measures.with(-1, { ...random.measures.at(-1), navigation: 'dc' }),
        };
        let changed;
        try {
          changed = set({ score }, place % score.measures.length, { meter: newMeter }).score;
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
          return void expect(error.message).toContain('連符');
        }
        expect(sounds(changed)).toEqual(sounds(score));
        expect(changed.measures.at(-1).navigation).toBe('dc');
        expect(changed.measures.length).toBeGreaterThanOrEqual(score.measures.length);
        expect(changed.measures.filter((measure) => filledTicks(measure) > measureTicks(measure))).toEqual(
          [],
        );
      }),
    );
  });
});
