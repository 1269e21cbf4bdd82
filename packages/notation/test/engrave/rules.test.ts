import { describe, expect, test } from 'vitest';
import { instrumentOf, notatedEvents, ornamentSigns } from '../../src/model';
import { grace, pitch, scoreOf, start, stop } from '../support/shorthand';

function notated(score) {
  const instrument = instrumentOf(score.instrumentId);
  return score.measures.flatMap((measure, index) =>
    notatedEvents(measure, score.measures[index - 1], instrument),
  );
}

const BEAM_SIGNS = { begin: '[', continue: '=', end: ']', 'forward hook': '>', 'backward hook': '<' };

/** Each event's beams from the outermost in, or "." if it has none. */
function beams(meter, music, marks = {}) {
  const [num, den] = meter.split('/').map(Number);
  return notated(scoreOf(music, { marks: { 1: { meter: { num, den }, ...marks } } }))
    .map(({ note }) => note?.beams.map((state) => BEAM_SIGNS[state]).join('') || '.')
    .join(' ');
}

const run = (count, length) => Array(count).fill(`C5:${length}`).join(' ');

describe('beams', () => {
  test.each([
    ['4/4', run(8, 8), '[ = = ] [ = = ]'],
    ['4/4', `C5:4 ${run(4, 8)} C5:4`, '. [ ] [ ] .'],
    ['4/4', `${run(2, 8)} ${run(4, 16)}`, '[ ] [[ == == ]]'],
    ['2/4', run(4, 8), '[ ] [ ]'],
    ['3/4', run(6, 8), '[ = = = = ]'],
    ['3/4', `C5:4. ${run(3, 8)}`, '. . [ ]'],
    ['2/2', run(8, 8), '[ = = ] [ = = ]'],
    ['3/8', run(3, 8), '[ = ]'],
    ['6/8', run(6, 8), '[ = ] [ = ]'],
    ['12/8', run(12, 8), '[ = ] [ = ] [ = ] [ = ]'],
    ['5/8', run(5, 8), '[ = ] [ ]'],
    ['7/8', run(7, 8), '[ ] [ ] [ = ]'],
    ['6/16', run(6, 16), '[[ == ]] [[ == ]]'],
  ])('follow the beats of %s: %s', (meter, music, expected) => {
    expect(beams(meter, music)).toBe(expected);
  });

  test('stop at a rest or an empty slot', () => {
    expect(beams('4/4', 'C5:8 r:8 C5:16 r:16 C5:16 C5:16 (3:4 C5 C5 _)')).toBe('. . . . [[ ]] [ ] .');
  });

  test('have hooks that point at the note which completes them', () => {
    expect(beams('3/4', 'C5:8. C5:16 C5:16 C5:8. C5:16 C5:8 C5:16')).toBe('[ ]< [> ] [> = ]<');
    expect(beams('6/8', 'C5:8. C5:16 C5:8 C5:8 C5:16 C5:8.')).toBe('[ =< ] [ => ]');
  });

  test('show the eighths among 32nds', () => {
    expect(beams('1/4', run(8, 32))).toBe('[[[ === === =]] =[[ === === ]]]');
  });

  test('keep a tuplet together, and join a short one to its beat by one beam', () => {
    expect(beams('4/4', 'C5:8 (3:4 C5 C5 C5) C5:8')).toBe('. [ = ] .');
    expect(beams('4/4', '(3:8 C5 C5 C5) C5:16 C5:16')).toBe('[[ == =] =[ ]]');
  });

  test('count a pickup from its end', () => {
    expect(beams('4/4', run(3, 8), { actualTicks: 720 })).toBe('. [ ]');
  });
});

describe('accidentals', () => {
  const signs = (music, fields) =>
    notated(scoreOf(music, fields))
      .map(({ note }) => ['bb', 'b', 'n', '#', 'x'][note?.accidental + 2] ?? '.')
      .join(' ');

  test('last to the barline, on their own staff position only', () => {
    expect(signs('F#4:4 F#4:4 F#5:4 F4:4 | F#4:2 F##4:4 F#4:4 | F4:1')).toBe('# . # n # x # .');
  });

  test('are measured against the written key', () => {
    expect(signs('F#4:4 F4:4 F#4:4 Bb4:4', { marks: { 1: { key: { fifths: 2 } } } })).toBe('. n # b');
    expect(signs('E4:2 Eb4:2', { instrumentId: 'clarinet-bb' })).toBe('. n');
  });

  test('are left off a tied continuation, and given to the next note', () => {
    expect(signs('r:2. F#4:4~ | F#4:4~ F#4:4 F#4:4 F#4:4')).toBe('. # . . # .');
    expect(signs('r:2. F#4:4+ | F#4:2 F4:2')).toBe('. # . n');
  });

  test('are left off a note that is tied into a later ending', () => {
    expect(signs('C4:1 | F#4:2 F#4:2', { events: { 2: { tiedIn: true } } })).toBe('. . #');
  });

  test('count those of grace notes, and are printed as a courtesy without changing the rest', () => {
    const events = { 1: { gracesBefore: [grace('F#4')] }, 3: { marks: [{ kind: 'courtesy' }] } };
    expect(signs('F#4:4 F4:4 G4:4 G4:4', { events })).toBe('. n n .');
  });

  test('are given again after a clef, and to the octave that an octave line puts in their place', () => {
    expect(signs('F#4:4 F#4:4 F#4:4', { events: { 2: { marks: [{ kind: 'clef', clef: 'alto' }] } } })).toBe(
      '# # .',
    );
    expect(
      signs('F#5:4 F6:4', { events: { 2: { spannerEnds: [start('octaveUp'), stop('octaveUp')] } } }),
    ).toBe('# n');
  });

  test('of an ornament are spelled on the steps beside its note', () => {
    expect(ornamentSigns(pitch('G5'), { semitonesAbove: 1, semitonesBelow: 1 })).toEqual({
      above: -1,
      below: 1,
    });
  });

  test('are shown when a short measure breaks the tie', () => {
    expect(signs('F#4:4~ | F#4:4')).toBe('# #');
  });
});

describe('stems', () => {
  const stems = (score) =>
    notated(score)
      .map(({ note }) => note.stem)
      .join(' ');

  test('point down from the middle line and above, by written pitch and clef', () => {
    expect(stems(scoreOf('A4:4 B4:4 C5:4'))).toBe('up down down');
    expect(stems(scoreOf('G4:4 A4:4', { instrumentId: 'clarinet-bb' }))).toBe('up down');
    expect(stems(scoreOf('C3:4 D3:4', { marks: { 1: { clef: 'bass' } } }))).toBe('up down');
  });

  test('follow the farthest note of a beam', () => {
    expect(stems(scoreOf('C5:8 D4:8'))).toBe('up up');
    expect(stems(scoreOf('A4:8 G5:8'))).toBe('down down');
  });

  test('obey a stored direction, which turns its whole beam', () => {
    const score = scoreOf('E4:4 C5:8 D5:8', { events: { 1: { stemDir: 'down' }, 3: { stemDir: 'up' } } });
    expect(stems(score)).toBe('down up up');
  });
});
