import { describe, expect, test } from 'vitest';
import { changeInstrument, correctInstrument, selectedWrittenPitch } from '../../../src/edit';
import { clefAtEnd, ornamentSigns } from '../../../src/model';
import { editing, eventOf, eventsOf, select, settingOf, shown } from '../../support/editing';
import { grace, pitchText } from '../../support/shorthand';
import { changesAt, saved, set } from './support';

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

  test.each([false, true])(
    'the enharmonic key respells the notes and moves none (following: %s)',
    (notesFollow) => {
      const trumpet = editing('B4:4 D#5:4 D5:4', {
        instrumentId: 'trumpet-bb',
        marks: { 1: { key: { fifths: 5 } } },
      });
      const flats = set(trumpet, 0, { writtenFifths: -5, notesFollow });
      const written = (state) =>
        [0, 1, 2].map((item) => pitchText(selectedWrittenPitch(select(state, 0, item))));
      expect([written(trumpet), written(flats)]).toEqual([
        ['C#5', 'E#5', 'E5'],
        ['Db5', 'F5', 'Fb5'],
      ]);
      expect(shown(flats)).toBe(shown(trumpet));
      expect(set(flats, 0, { writtenFifths: 7, notesFollow }).score).toEqual(trumpet.score);

      const flute = editing('F#4:4 E#5:4', { marks: { 1: { key: { fifths: 6 } } } });
      expect(shown(set(flute, 0, { writtenFifths: -6, notesFollow }))).toBe('Gb4:4 F5:4');
    },
  );

  test('with 「音符も合わせる」, a typed or courtesy accidental stays, there and back', () => {
    const events = { 1: { ownAccidental: true }, 4: { marks: [{ kind: 'courtesy' }] } };
    const state = editing('F4:4 F5:4 F#4:4 F3:4', { events });
    const sharp = set(state, 0, { writtenFifths: 1, notesFollow: true });
    expect(shown(sharp)).toBe('F4:4 F#5:4 F#4:4 F3:4');
    expect(set(sharp, 0, { writtenFifths: 0, notesFollow: true }).score).toEqual(state.score);
  });

  test('with 「音符も合わせる」, grace notes follow, and a clef inside a measure ends the change', () => {
    const events = { 1: { gracesBefore: [grace('C5')] }, 2: { marks: [{ kind: 'clef', clef: 'tenor' }] } };
    const state = set(editing('B4:2 A3:2 | A3:1', { events }), 0, { clef: 'bass', notesFollow: true });
    expect([shown(state), pitchText(eventOf(state, 0, 0).gracesBefore[0].pitch)]).toEqual([
      'D3:2 A3:2 | A3:1',
      'E3',
    ]);
  });

  test('with 「音符も合わせる」, a trill keeps the sharp that is printed over it', () => {
    const state = editing('E4:1', { events: { 1: { marks: [{ kind: 'trill', semitonesAbove: 2 }] } } });
    const { pitch, marks } = eventOf(set(state, 0, { writtenFifths: -2, notesFollow: true }), 0, 0);
    expect([pitchText(pitch), ornamentSigns(pitch, marks[0]).above]).toEqual(['Eb4', 1]);
  });

  test('a note tied into a 2nd ending follows the note that it is tied from', () => {
    const marks = { 2: { ending: [1], repeatEnd: 2 }, 3: { ending: [2], key: { fifths: 0 } } };
    const state = editing('F4:1~ | F4:1 | F4:2 F4:2', { marks, events: { 3: { tiedIn: true } } });
    const changed = set(state, 0, { writtenFifths: 1, notesFollow: true });
    expect([shown(changed), eventOf(changed, 2, 0).tiedIn]).toEqual(['F#4:1~ | F#4:1 | F#4:2 F4:2', true]);
  });
});

describe('a change of instrument', () => {
  const marks = { 1: { clef: 'bass' }, 3: { clef: 'treble' }, 5: { clef: 'bass' } };
  const events = { 7: { marks: [{ kind: 'clef', clef: 'tenor' }] } };
  const bassoon = editing('C3:1 | C3:1 | C5:1 | C5:1 | C3:1 | C3:2 C4:2', {
    instrumentId: 'bassoon',
    marks,
    events,
  });
  const clefs = ({ score }) => score.measures.map(clefAtEnd);
  const through = (state, ...ids) => ids.reduce((before, id) => changeInstrument(before, id), state);

  test('a sax reads treble throughout, and the bassoon part returns whole after a save', () => {
    const sax = saved(through(bassoon, 'alto-sax'));
    expect([clefs(sax), changesAt(sax, 'clef')]).toEqual([Array(6).fill('treble'), [1]]);
    expect(through(sax, 'bassoon').score.measures).toEqual(bassoon.score.measures);
  });

  test("a cello keeps the bassoon's changes, and they return by way of any instrument", () => {
    expect(through(bassoon, 'cello').score.measures).toEqual(bassoon.score.measures);
    expect(through(bassoon, 'cello', 'flute', 'viola', 'bassoon').score).toEqual(bassoon.score);
  });

  test("a horn's bass clef does not reach a sax", () => {
    const horn = editing('| |', { instrumentId: 'horn-f', marks: { 2: { clef: 'bass' } } });
    expect(clefs(through(horn, 'alto-sax'))).toEqual(['treble', 'treble', 'treble']);
  });

  test('clefs that were set for the second instrument return with it too', () => {
    const viola = set(through(bassoon, 'viola'), 1, { clef: 'treble' });
    const back = through(viola, 'bassoon');
    expect([clefs(back), clefs(through(back, 'viola'))]).toEqual([clefs(bassoon), clefs(viola)]);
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
