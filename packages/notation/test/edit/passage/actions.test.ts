import { describe, expect, test } from 'vitest';
import * as edit from '../../../src/edit';
import { writeMusicXml } from '../../../src/formats/musicxml';
import { INSTRUMENTS, playableRange, spannersOf } from '../../../src/model';
import { editing, eventOf, eventsOf, markOf, meter, select, settingOf, shown } from '../../support/editing';
import { bars, notes } from '../../support/passages';
import { pitch, start, stop, value } from '../../support/shorthand';

const fifths = (state) => settingOf(state, 'key').map((key) => key.fifths);
const meters = (state) => settingOf(state, 'meter').map(({ num, den }) => `${num}/${den}`);
const inKey = (key, more) => ({ marks: { 1: { key: { fifths: key } }, ...more } });
const kinds = (state) => eventsOf(state.score).map(({ marks = [] }) => marks.map(({ kind }) => kind).join());
const lines = ({ score }) =>
  spannersOf(score.measures).map(
    ({ start, stop }) =>
      `${start.end.kind} ${start.at.measure}.${start.at.item} ${stop.at.measure}.${stop.at.item}`,
  );
const copied = (state, passage) => edit.copyPassage(state.score, passage);
const WHOLE_TONE = { transposeSteps: 1, transposeSemitones: 2, withKeys: true };

describe('the ends of a selection', () => {
  test('step over a cut note as one, through tuplets and blank measures, and never cross', () => {
    const { measures } = editing('C4:2 D4:2+ | D4:2 (3:2 E4 F4 G4) | ').score;
    let passage = notes([0, 0]);
    const ends = Array.from({ length: 6 }, () =>
      Object.values((passage = edit.withEndStepped(measures, passage, 'last', 1)).last).join('.'),
    );
    expect(ends).toEqual(['1.0', '1.1.0', '1.1.1', '1.1.2', '2.0', '2.0']);
    expect(edit.withEndAt(measures, notes([0, 0]), 'first', { measure: 2, item: 0 })).toEqual(notes([0, 0]));
  });
});

describe('pitch', () => {
  test('a step follows the key, and keeps a raised note raised', () => {
    const state = editing('E4:4 F#4:4 G#4:4 B4:4', inKey(2));
    expect(shown(edit.stepPassage(state, bars(state, 0), 1))).toBe('F#4:4 G4:4 A#4:4 C#5:4');
  });

  test('a note that is tied over the edge moves with the passage, and the status line says so', () => {
    const state = editing('C4:2 D4:2~ | D4:2 E4:2 | F4:1');
    const moved = edit.shiftPassage(state, bars(state, 1), 1);
    expect([shown(moved), moved.notice]).toEqual([
      'C4:2 D5:2~ | D5:2 E5:2 | F4:1',
      expect.stringContaining('タイ'),
    ]);
  });

  test('transposed measures take their key along, and the old key resumes', () => {
    const state = editing('F4:1 | Bb4:1 | C5:1', inKey(-1));
    const moved = edit.transposePassage(state, bars(state, 1), WHOLE_TONE);
    expect([shown(moved), fifths(moved)]).toEqual(['F4:1 | C5:1 | C5:1', [-1, 1, -1]]);
    expect(
      edit.transposePassage(moved, bars(state, 1), {
        ...WHOLE_TONE,
        transposeSteps: -1,
        transposeSemitones: -2,
      }).score,
    ).toEqual(state.score);
  });

  test('F sharp major up a tone is A flat major, with its notes in flats', () => {
    const state = editing('F#4:2 E#5:2', inKey(6));
    const moved = edit.transposePassage(state, bars(state, 0), WHOLE_TONE);
    expect([shown(moved), fifths(moved)]).toEqual(['Ab4:2 G5:2', [-4]]);
  });

  test('a key is named as the player reads it', () => {
    const state = editing('Eb4:1', { ...inKey(-3), instrumentId: 'alto-sax' });
    const how = { ...edit.intervalBetweenKeys(0, -1, -1), withKeys: true, opensIn: -1 };
    const moved = edit.transposePassage(state, bars(state, 0), how);
    expect([shown(moved), edit.writtenKeyAt(moved.score, 0)]).toEqual(['Ab3:1', -1]);
  });

  test('respelling swaps the accidentals outside the key, or a lone note', () => {
    const state = editing('F#4:4 G#4:4 A4:4 F4:4', inKey(1));
    expect(shown(edit.respellPassage(state, bars(state, 0)))).toBe('F#4:4 Ab4:4 A4:4 F4:4');
    expect(shown(edit.respellPassage(state, notes([0, 3])))).toBe('F#4:4 G#4:4 A4:4 E#4:4');
    expect(shown(edit.respellNote(select(state, 0, 0)))).toBe('Gb4:4 G#4:4 A4:4 F4:4');
  });
});

describe('marks', () => {
  const state = editing('r:4 C4:4 D4:2~ | D4:4 E4:4 r:2');
  const pressed = (before, press) => edit.markPassage(before, bars(state, 0, 1), press);

  test('an articulation goes on every attack, and a second tap takes it off', () => {
    const press = { mark: { kind: 'staccato' } };
    expect(kinds(pressed(state, press))).toEqual(['', 'staccato', 'staccato', '', 'staccato', '']);
    expect(pressed(pressed(state, press), press).score).toEqual(state.score);
  });

  test('a line runs from the first note to the last, and one hairpin replaces the other', () => {
    const slurred = pressed(state, { line: 'slur' });
    expect(lines(slurred)).toEqual(['slur 0.1 1.1']);
    expect(lines(pressed(slurred, { line: 'slur' }))).toEqual([]);
    expect(lines(pressed(pressed(state, { line: 'crescendo' }), { line: 'diminuendo' }))).toEqual([
      'diminuendo 0.1 1.1',
    ]);
  });

  test('a dynamic opens the passage, and a fermata closes it', () => {
    const marked = pressed(pressed(state, { mark: { kind: 'dynamic', text: 'p' } }), {
      mark: { kind: 'fermata' },
    });
    expect(kinds(marked)).toEqual(['', 'dynamic', '', '', '', 'fermata']);
  });
});

describe('clearing', () => {
  const state = editing('C4:2 D4:2~ | D4:2 E4:2 | F4:2 G4:2');

  test('rests keep the time, and whole measures become measures of rest', () => {
    expect(shown(edit.silencePassage(state, notes([1, 0], [2, 0])))).toBe('C4:2 D4:2 | R | r:2 G4:2');
  });

  test('deleted measures go, and deleted notes leave a gap', () => {
    expect(shown(edit.deletePassage(state, bars(state, 1)))).toBe('C4:2 D4:2 | F4:2 G4:2');
    const deleted = edit.deletePassage(state, notes([1, 1], [2, 0]));
    expect([shown(deleted), deleted.gap]).toEqual(['C4:2 D4:2~ | D4:2 | G4:2', 1]);
    expect(shown(edit.deletePassage(state, bars(state, 0, 2)))).toBe('| |');
  });

  test('half a tuplet is not copied or deleted', () => {
    const triplet = editing('(3:1 C4 D4 E4)');
    for (const action of [edit.cutPassage, edit.deletePassage])
      expect(() => action(triplet, notes([0, 0, 0], [0, 0, 1]))).toThrow('連符全体');
  });
});

describe('paste', () => {
  const sections = editing('C4:1 | D4:1 | E4:2. | F4:2.', {
    marks: {
      3: { meter: meter(3, 4), key: { fifths: 2 }, rehearsalMark: 'A', repeatStart: true },
      4: { repeatEnd: 2 },
    },
  });

  test('at the head of a section lands under its mark, in its key and meter', () => {
    const pasted = edit.paste(sections, bars(sections, 2), copied(sections, bars(sections, 3)), 'before');
    expect(shown(pasted)).toBe('C4:1 | D4:1 | F4:2. | E4:2. | F4:2.');
    expect(markOf(pasted, 'rehearsalMark')).toEqual([undefined, undefined, 'A', undefined, undefined]);
    expect(markOf(pasted, 'stated').map((own) => own && Object.keys(own).sort().join())).toEqual([
      undefined,
      undefined,
      'key,meter',
      undefined,
      undefined,
    ]);
    expect([
      fifths(pasted),
      markOf(pasted, 'repeatEnd').indexOf(2),
      markOf(pasted, 'repeatStart').indexOf(true),
    ]).toEqual([[0, 0, 2, 2, 2], 4, 2]);
  });

  test('brings its own meter, after which the old one resumes', () => {
    const pasted = edit.paste(sections, bars(sections, 0), copied(sections, bars(sections, 3)), 'after');
    expect(meters(pasted)).toEqual(['4/4', '3/4', '4/4', '3/4', '3/4']);
    expect(
      meters(edit.paste(sections, bars(sections, 2), copied(sections, bars(sections, 0)), 'before')),
    ).toEqual(['4/4', '4/4', '4/4', '3/4', '3/4']);
  });

  test('into another score and instrument keeps its sound and marks, and uses the blank measures', () => {
    const blank = editing('| | | | |', { instrumentId: 'alto-sax' });
    const pasted = edit.paste(blank, bars(blank, 0), copied(sections, bars(sections, 0, 3)), 'instead');
    expect(shown(pasted)).toBe('C4:1 | D4:1 | E4:2. | F4:2. | |');
    expect([fifths(pasted), markOf(pasted, 'rehearsalMark')[2], markOf(pasted, 'repeatEnd')[3]]).toEqual([
      [0, 0, 2, 2, 0, 0],
      'A',
      2,
    ]);
  });

  test('does not double a rehearsal mark', () => {
    const doubled = edit.duplicateAtEnd(sections, bars(sections, 2, 3));
    expect([
      markOf(doubled, 'rehearsalMark').filter(Boolean),
      doubled.cursor.measure,
      doubled.passage,
    ]).toEqual([['A'], 6, undefined]);
  });

  test('in place of more or fewer measures keeps what closed them', () => {
    const pasted = edit.paste(sections, bars(sections, 2, 3), copied(sections, bars(sections, 3)), 'instead');
    expect([shown(pasted), pasted.score.measures[2]]).toMatchObject([
      'C4:1 | D4:1 | F4:2.',
      { rehearsalMark: 'A', repeatStart: true, repeatEnd: 2 },
    ]);
  });

  test('a figure is duplicated from where the music ends, with its slur', () => {
    const events = { 1: { spannerEnds: [start('slur')] }, 3: { spannerEnds: [stop('slur')] } };
    const state = editing('C4:4 D4:4 E4:4 | |', { events });
    const doubled = edit.duplicateAtEnd(state, bars(state, 0));
    expect([shown(doubled), lines(doubled)]).toEqual([
      'C4:4 D4:4 E4:4 C4:4 | D4:4 E4:4 |',
      ['slur 0.0 0.2', 'slur 0.3 1.1'],
    ]);
    expect(doubled.cursor).toEqual({ measure: 1, item: 2, selected: false });
  });

  test('a phrase with an upbeat keeps its barlines and its measures of rest', () => {
    const state = editing('r:2. G4:4 | C5:1 | R | E5:2. | |');
    expect(shown(edit.duplicateAtEnd(state, notes([0, 1], [3, 0])))).toBe(
      'r:2. G4:4 | C5:1 | R | E5:2. G4:4 | C5:1 | R | E5:2.',
    );
  });

  test('notes in place of notes, or of a measure of rest, move nothing else', () => {
    const state = editing('C4:4 D4:4 E4:2 | R | G4:1');
    const clip = copied(state, notes([0, 0], [0, 1]));
    expect(shown(edit.paste(state, notes([0, 2]), clip, 'instead'))).toBe('C4:4 D4:4 C4:4 D4:4 | R | G4:1');
    expect(shown(edit.paste(state, bars(state, 1), clip, 'instead'))).toBe(
      'C4:4 D4:4 E4:2 | C4:4 D4:4 | G4:1',
    );
  });
});

describe('range', () => {
  test('every instrument but concert pitch has one', () => {
    expect(INSTRUMENTS.filter((own) => playableRange(own).min === 0).map(({ id }) => id)).toEqual([
      'concert',
    ]);
  });

  test('the offer is the nearest octave that leaves the fewest notes outside', () => {
    const report = (text) => edit.rangeReport(editing(text, { instrumentId: 'alto-sax' }).score);
    expect(report('A5:2 D6:2+ | D6:2 C5:2')).toEqual({
      outside: 1,
      fix: { octaves: -1, remaining: 0 },
    });
    expect(report('D3:2 D6:2').fix).toBeUndefined();
  });

  test('the notes outside are shown one after another, a cut one once, and then from the start again', () => {
    const { score } = editing('A5:2 D6:2+ | D6:2 E6:2', { instrumentId: 'alto-sax' });
    const after = (measure, item) => edit.nextOutOfRange(score, { measure, item });
    expect([after(0, 0), after(1, 0), after(1, 1)]).toEqual([
      { measure: 1, item: 0 },
      { measure: 1, item: 1 },
      { measure: 1, item: 0 },
    ]);
  });

  test('no key or change of instrument makes a note that MusicXML cannot hold', () => {
    const bells = editing('', { instrumentId: 'glockenspiel' });
    const lowest = edit.enterNote(bells, edit.padPitch(bells, { diatonic: -40 }).concert, value('4'));
    expect(writeMusicXml(lowest.score)).toContain('<octave>0</octave>');
    expect(() => edit.shiftOctave(select(lowest, 0, 0), -1)).toThrow('音域');
    expect(() => edit.changeInstrument(editing('C4:1 | A0:1'), 'glockenspiel')).toThrow('2小節目');
    expect(() => edit.changeInstrument(editing('C8:1'), 'contrabass-clarinet')).toThrow('1小節目');
  });
});

test('a tie out of a tuplet outlasts a shorter or deleted member, and its repair', () => {
  const state = editing('(3:2 C4 D4 E4~) E4:2');
  const deleted = edit.deleteEvent(select(state, 0, 0, 0));
  expect(shown(deleted)).toBe('(3:2 D4 _ E4~) E4:2');
  expect(shown(edit.enterNote(deleted, pitch('B3'), value('4')))).toBe('(3:2 B3 D4 E4~) E4:2');
  for (const member of [0, 2]) {
    const shortened = edit.setLength(select(state, 0, 0, member), value('8'));
    expect(eventOf(shortened, 0, 0, 3).tie).toBe(true);
    expect(shown(edit.setLength(shortened, value('4')))).toBe(shown(state));
  }
});

test('the ends on a note come back in their order after a change of meter and back', () => {
  const events = {
    1: { spannerEnds: [start('slur')] },
    2: { spannerEnds: [stop('slur'), start('crescendo')] },
    3: { spannerEnds: [stop('crescendo')] },
  };
  const state = select(editing('C4:2 D4:2 | E4:1', { events }), 0, 0);
  const back = edit.setMeasure(edit.setMeasure(state, { meter: meter(3, 4) }), { meter: meter(4, 4) });
  expect(eventOf(back, 0, 1).spannerEnds).toEqual(events[2].spannerEnds);
});
