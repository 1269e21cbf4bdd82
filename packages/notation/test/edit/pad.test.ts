import { describe, expect, test } from 'vitest';
import { padOrigin, padPitch } from '../../src/edit';
import { diatonicOf } from '../../src/model';
import { caret, editing, select } from '../support/editing';
import { grace, pitch, pitchText, start, stop } from '../support/shorthand';

const at = (state, steps, choice) => padPitch(state, { diatonic: padOrigin(state) + steps, ...choice });
const written = (...args) => pitchText(at(...args).written);

describe('step 0', () => {
  test.each([
    ['treble', 'B4'],
    ['bass', 'D3'],
    ['alto', 'C4'],
    ['tenor', 'A3'],
  ])('is the middle line of the %s clef when no note comes before', (clef, middle) =>
    expect(written(editing('r:4', { marks: { 1: { clef } } }), 0)).toBe(middle),
  );

  test('is the last note before the cursor, past rests, barlines and empty measures', () => {
    const state = editing('C4:4 (3:4 D4 G4 r) r:2 | | R | r:4 E5:4');
    expect(written(caret(state, 3, 1), 0)).toBe('G4');
    expect(written(caret(state, 0, 1), 0)).toBe('C4');
  });

  test('is the middle line of a clef that stands inside the measure', () => {
    const state = editing('r:4 r:4', { events: { 2: { marks: [{ kind: 'clef', clef: 'bass' }] } } });
    expect([written(caret(state, 0, 1), 0), written(state, 0)]).toEqual(['B4', 'D3']);
  });

  test('is where the last note is drawn, on entering and on leaving an 8va line', () => {
    const events = { 2: { spannerEnds: [start('octaveUp')] }, 3: { spannerEnds: [stop('octaveUp')] } };
    const state = editing('G5:4 r:4 A6:4', { events });
    expect([written(caret(state, 0, 2), 0), written(state, 0)]).toEqual(['G6', 'A5']);
  });

  test('is a selected grace note, and not the note that has it', () => {
    const { score } = editing('C5:4', { events: { 1: { gracesBefore: [grace('F#5')] } } });
    expect(written({ score, cursor: { measure: 0, item: 0, grace: -1, selected: true } }, 0)).toBe('F#5');
  });

  test('is the selected note, with its own accidental', () => {
    const state = select(editing('C4:4 F#4:4 A4:4'), 0, 1);
    expect([0, 1, 7].map((steps) => written(state, steps))).toEqual(['F#4', 'G4', 'F#5']);
  });
});

describe('the pitch of a step', () => {
  test("takes the key's accidental, whatever came earlier in the measure", () => {
    expect(written(editing('F#4:4'), 0)).toBe('F4');
    expect(written(editing('F4:4', { marks: { 1: { key: { fifths: 1 } } } }), 0)).toBe('F#4');
  });

  test('takes the key of the next measure when the caret ends a full one', () => {
    expect(written(caret(editing('F4:1 | ', { marks: { 2: { key: { fifths: 1 } } } }), 0, 1), 0)).toBe('F#4');
  });

  test('can keep an accidental to the barline, for that staff position only', () => {
    const lasting = { accidentalsLast: true };
    expect([0, 7].map((steps) => written(editing('F#4:4'), steps, lasting))).toEqual(['F#4', 'F5']);
    expect(written(editing('F#4:1'), 0, lasting)).toBe('F4');
    expect(written(editing('F#4:1~ | F#4:4'), 0, lasting)).toBe('F4');
    expect(written(editing('F#4:4 F4:4'), 0, lasting)).toBe('F4');
  });

  test("a clarinet's written D is stored as C", () => {
    const state = editing('', { instrumentId: 'clarinet-bb' });
    expect(padPitch(state, { diatonic: diatonicOf(pitch('D5')) }).concert).toEqual(pitch('C5'));
  });

  test('stops at MIDI 21 and 108, at concert pitch', () => {
    const state = editing('', { instrumentId: 'clarinet-bb' });
    expect([-99, 99].map((steps) => at(state, steps).concert.midi)).toEqual([21, 108]);
    expect(at(state, -99, { accidental: -1 }).concert.midi).toBeGreaterThanOrEqual(21);
  });
});
