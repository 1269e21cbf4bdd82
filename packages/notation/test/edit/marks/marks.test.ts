import { expect, test } from 'vitest';
import {
  auxiliaryChoices,
  auxiliarySign,
  changeInstrument,
  changeWithDashes,
  marksOn,
  markTarget,
  removeWithDashes,
  setLength,
  waitsForNote,
} from '../../../src/edit';
import { MARK_KINDS, Refusal } from '../../../src/model';
import { caret, type } from '../../support/editing';
import { value } from '../../support/shorthand';
import { carriersOf, dynamic, linesOf, mark, marking, marksOf, on, pitchesOf, tap } from './support';

const CUT = 'r:2 C5:2+ | C5:2 D5:2';
const words = (text, placement = 'above') => mark('words', { text, placement });
const listed = (state) => marksOn(state.score.measures, markTarget(state));

test('marks go to the last-entered note, or the selected one, and a second tap removes them', () => {
  const marked = tap(marking('C5:4 D5:4'), mark('accent'), mark('staccato'), 1, dynamic('p'), dynamic('f'));
  expect(marksOf(marked)).toEqual(['f', 'staccato accent']);
  expect(marksOf(tap(marked, dynamic('f'), 2, mark('accent'), mark('staccatissimo')))).toEqual([
    '',
    'staccatissimo',
  ]);
});

test.each(MARK_KINDS.filter((kind) => kind !== 'shelvedClef'))(
  '%s is listed once on a cut note, and leaves no trace',
  (kind) => {
    const fields = {
      dynamic: { text: 'p' },
      words: { text: 'a', placement: 'above' },
      tremolo: { strokes: 2 },
      clef: { clef: 'bass' },
    };
    const plain = marking(CUT);
    const marked = tap(plain, 3, mark(kind, fields[kind]));
    expect(listed(marked).map((own) => own.mark.kind)).toEqual([kind]);
    expect(removeWithDashes(marked, listed(marked)[0]).score).toEqual(plain.score);
    expect(tap(marked, mark(kind, fields[kind])).score).toEqual(plain.score);
  },
);

test('the pieces of a cut note are marked as one', () => {
  const marked = tap(marking(CUT), 3, mark('accent'), mark('fermata'), mark('cue'), { stem: 'up' });
  expect(marksOf(marked)).toEqual(['', 'accent cue', 'fermata cue', '']);
  expect(carriersOf(marked).map(({ carrier }) => carrier.stemDir)).toEqual([
    undefined,
    'up',
    'up',
    undefined,
  ]);
});

test('a rest takes a fermata but no articulation, which waits for the next note when the caret is there', () => {
  const rest = marking('C5:4 r:4');
  expect(marksOf(tap(rest, mark('fermata')))).toEqual(['', 'fermata']);
  expect(() => tap(rest, 2, mark('accent'))).toThrow('休符');
  expect([mark('accent'), { line: 'slur' }, dynamic('p')].map((press) => waitsForNote(rest, press))).toEqual([
    true,
    true,
    false,
  ]);
  expect(() => tap(marking(''), dynamic('p'))).toThrow(Refusal);
});

test('a held note takes a second dynamic, also past a barline, and keeps both when it is shortened', () => {
  expect(marksOf(tap(marking(CUT), 2, dynamic('f'), { ...dynamic('p'), moment: 6 }))).toEqual([
    '',
    'f',
    'p@480',
    '',
  ]);
  const held = tap(marking('C5:1'), 1, dynamic('f'), { ...dynamic('p'), moment: 4 });
  expect(marksOf(setLength(held, value('4')))).toEqual(['f p@240']);
});

test('words are trimmed, and refused when they are empty or too long', () => {
  const note = marking('C5:1');
  expect(marksOf(tap(note, words(' ミュート\u0000 '), words('dolce', 'below')))).toEqual(['ミュート dolce']);
  for (const text of [' ', 'あ'.repeat(201)]) expect(() => tap(note, words(text))).toThrow('1〜200文字');
});

test('a dashed line follows its words to the other side of the staff, and goes with them', () => {
  const dashed = tap(marking('C5:2 D5:2'), 1, words('cresc.', 'below'), 'dashes', 2, 'dashes', 1);
  const [old] = listed(dashed);
  const moved = changeWithDashes(dashed, old, { ...old, mark: { ...old.mark, placement: 'above' } });
  expect(carriersOf(moved)[0].carrier.spannerEnds).toMatchObject([{ placement: 'above' }]);
  expect(linesOf(removeWithDashes(moved, listed(moved)[0]))).toEqual([]);
});

test("a trill's accidental is typed as written, and follows a change of instrument", () => {
  const clarinet = on(marking('D5:1', { instrumentId: 'clarinet-bb' }), 1);
  const at = markTarget(clarinet);
  const { semitones } = auxiliaryChoices(clarinet.score, at, 'above').find(({ alter }) => alter === 0);
  const trill = { kind: 'trill', semitonesAbove: semitones };
  expect(semitones).toBe(1);
  expect(auxiliarySign(changeInstrument(clarinet, 'flute').score, at, trill, 'above')).toBe(-1);
});

test('a clef goes where the caret is, holds in later measures, and is taken back by the old clef', () => {
  const plain = marking('C4:2 D4:2 | E4:1');
  const changed = tap(caret(plain, 0, 1), mark('clef', { clef: 'bass' }));
  expect(marksOf(changed)).toEqual(['', 'bass', '']);
  expect(changed.score.measures[1].settings.clef).toBe('bass');
  expect(pitchesOf(changed)).toBe('C4 D4 E4');
  expect(tap(changed, mark('clef', { clef: 'treble' })).score).toEqual(plain.score);
  expect(waitsForNote(plain, mark('clef', { clef: 'bass' }))).toBe(true);
});

test('a missed clef can keep the notes where they were typed, up to the next clef', () => {
  const typed = marking('B4:2 B4:2 | F#5:1 | C4:1', {
    marks: { 1: { key: { fifths: 1 } }, 3: { clef: 'alto' } },
  });
  expect(pitchesOf(tap(typed, 2, { ...mark('clef', { clef: 'bass' }), keepsPlaces: true }))).toBe(
    'B4 D3 A3 C4',
  );
});

test('marks stay on their note when earlier music pushes it across a barline', () => {
  const marked = tap(marking('C5:2 D5:2 | '), mark('accent'), mark('breath'), { ...dynamic('p'), moment: 3 });
  expect(marksOf(type(caret(marked, 0, 0), 'G4:4'))).toEqual(['', '', 'accent', 'breath p@240']);
});
