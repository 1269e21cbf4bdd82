// What notes carry, through the edits that change the notes.
import { describe, expect, test } from 'vitest';
import {
  deleteEvent,
  enterTiedNote,
  repeatPreviousMeasure,
  setAccidental,
  setLength,
  setPitch,
  shiftOctave,
  toggleTie,
  turnIntoRest,
} from '../../src/edit';
import { spannersOf } from '../../src/model';
import { caret, editing, eventOf, select, settingOf, shown, type } from '../support/editing';
import { pastedAfter } from '../support/passages';
import { grace, pitch, start, stop, value } from '../support/shorthand';

const spans = ({ score }) =>
  spannersOf(score.measures).map(({ start: from, stop: to }) =>
    [from.end.kind, ...[from, to].map(({ at }) => `${at.measure}.${at.item}`)].join(' '),
  );
const ends = (...spannerEnds) => ({ spannerEnds });
const BASS = { kind: 'clef', clef: 'bass' };

describe('a clef inside a measure', () => {
  const state = editing('C4:2 D4:4 E4:4 | F4:1 | G4:1', { events: { 2: { marks: [BASS] } } });

  test('stays with its note through a push, and the later measures follow', () => {
    const pushed = setLength(select(state, 0, 0), value('1'));
    expect(eventOf(pushed, 1, 0).marks).toEqual([BASS]);
    expect(settingOf(pushed, 'clef')).toEqual(['treble', 'treble', 'bass', 'bass']);
  });

  test('passes to the next note when its own is deleted', () => {
    const deleted = deleteEvent(select(state, 0, 1));
    expect([eventOf(deleted, 0, 1).marks, settingOf(deleted, 'clef')[2]]).toEqual([[BASS], 'bass']);
  });

  test('outlasts the grace note that it stood on', () => {
    const graced = editing('C4:2 D4:2', {
      events: { 2: { gracesBefore: [grace('E4', '8', { marks: [BASS] })] } },
    });
    expect(eventOf(turnIntoRest(select(graced, 0, 1)), 0, 1).marks).toEqual([BASS]);
  });
});

test('a dynamic inside a note stays at its moment, or inside the note if that gets too short', () => {
  const state = editing('C4:1', { events: { 1: { marks: [{ kind: 'dynamic', text: 'p', offset: 960 }] } } });
  const offsetAs = (length) => eventOf(setLength(select(state, 0, 0), value(length)), 0, 0).marks[0].offset;
  expect([offsetAs('2.'), offsetAs('2')]).toEqual([960, 480]);
});

test('a rest keeps the hairpin and the dynamic of its note, and neither the slur nor the accent', () => {
  const marks = [{ kind: 'accent' }, { kind: 'dynamic', text: 'p' }];
  const events = {
    1: { marks, ...ends(start('slur'), start('crescendo')) },
    3: ends(stop('slur'), stop('crescendo')),
  };
  const rest = turnIntoRest(select(editing('C4:4 D4:4 E4:4', { events }), 0, 0));
  expect([eventOf(rest, 0, 0).marks, spans(rest)]).toEqual([
    [marks[1]],
    ['slur 0.1 0.2', 'crescendo 0.0 0.2'],
  ]);
});

test('the keys change a selected grace note, and never its note', () => {
  const { score } = editing('C4:4', { events: { 1: { gracesBefore: [grace('D4')] } } });
  const state = { score, cursor: { measure: 0, item: 0, grace: -1, selected: true } };
  const changed = setLength(shiftOctave(setAccidental(setPitch(state, pitch('F4')), 1), 1), value('16'));
  expect(eventOf(changed, 0, 0).gracesBefore).toMatchObject([{ pitch: pitch('F#5'), value: value('16') }]);
  expect([shown(changed), shown(deleteEvent(state))]).toEqual(['C4:4', 'C4:4']);
  expect(() => turnIntoRest(state)).toThrow('装飾音符');
});

test('a typed natural stays the own of a note through a cut, a tie and an octave, but not a new pitch', () => {
  const natural = setAccidental(select(editing('C4:2 F4:2'), 0, 1), 0);
  const moved = shiftOctave(select(setLength(select(natural, 0, 0), value('2.')), 0, 1), 1);
  const tied = enterTiedNote(caret(moved, 1, 1), value('4'));
  expect([eventOf(tied, 0, 1), ...tied.score.measures[1].items].map((note) => note.ownAccidental)).toEqual([
    true,
    true,
    true,
  ]);
  expect(eventOf(setPitch(moved, pitch('G4')), 0, 1).ownAccidental).toBeUndefined();
});

describe('pasting', () => {
  test('a slur under a longer one shortens neither', () => {
    const events = {
      1: ends(start('slur')),
      2: ends(stop('slur')),
      3: ends(start('slur')),
      4: ends(stop('slur')),
    };
    const state = editing('C4:2 D4:2 | E4:1 | F4:1', { events });
    const pasted = pastedAfter(state, 0, 1);
    expect(spans(pasted)).toEqual(['slur 0.0 0.1', 'slur 2.0 2.1', 'slur 1.0 3.0']);
  });

  test('takes dynamics and fermatas along, and 「前と同じ」 repeats only notes, slurs and attacks', () => {
    const marks = [{ kind: 'staccato' }, { kind: 'fermata' }, { kind: 'dynamic', text: 'f' }];
    const events = {
      1: { marks, ...ends(start('slur'), start('crescendo')) },
      2: ends(stop('slur'), stop('crescendo')),
    };
    const state = editing('C4:2 D4:2 |', { events });
    expect(eventOf(pastedAfter(state, 0, 0), 1, 0).marks).toEqual(marks);
    const repeated = repeatPreviousMeasure(state);
    expect(eventOf(repeated, 1, 0).marks).toEqual([marks[0]]);
    expect(spans(repeated).slice(2)).toEqual(['slur 1.0 1.1']);
  });
});

describe.each([
  ['a second ending', { 2: { ending: [1], repeatEnd: 2 }, 3: { ending: [2] } }],
  [
    'a coda',
    { 1: { signs: [{ kind: 'toCoda' }] }, 2: { signs: [{ kind: 'dc' }] }, 3: { signs: [{ kind: 'coda' }] } },
  ],
])('a tie into %s', (_, marks) => {
  const tied = enterTiedNote(editing('C4:1 | D4:1 |', { marks }), value('2'));
  const tiesIn = (state) => state.score.measures[2].items.map(({ tiedIn }) => tiedIn ?? false);

  test('is entered from the note before the jump, and toggles', () => {
    expect([shown(tied), tiesIn(tied)]).toEqual(['C4:1 | D4:1 | C4:2', [true]]);
    const untied = toggleTie(select(tied, 2, 0));
    expect([tiesIn(untied), tiesIn(toggleTie(untied))]).toEqual([[false], [true]]);
  });

  test('takes turns with a tie onward', () => {
    let state = select(type(tied, 'C4:2'), 2, 0);
    const presses = Array.from({ length: 4 }, () => {
      const { tiedIn = false, tie = false } = eventOf((state = toggleTie(state)), 2, 0);
      return [tiedIn, tie].map(Number).join('');
    });
    expect(presses).toEqual(['00', '01', '11', '10']);
  });

  test('goes when either note becomes a rest, or when its note no longer opens the measure', () => {
    expect(tiesIn(turnIntoRest(select(tied, 2, 0)))).toEqual([false]);
    expect(tiesIn(turnIntoRest(select(tied, 0, 0)))).toEqual([false]);
    expect(tiesIn(type(caret(tied, 2), 'C4'))).toEqual([false, false]);
  });
});
