// No touch changes a note that the player did not mean.
import { eventsOf } from '../../../../packages/notation/test/support/editing';
import { grace, pitchText, scoreOf, textOf } from '../../../../packages/notation/test/support/shorthand';
import { useDialogStore } from '../../src/stores/dialogs';
import { applyEdit, editState, loadIntoEditor, redo, undo, useEditorStore } from '../../src/stores/editor';
import { pressAccidental, pressOctave } from '../../src/stores/editor/accidentals';
import { useShownValueStore } from '../../src/stores/editor/entering';
import { useEntryStore } from '../../src/stores/editor/entry';
import { keptEntry, keptState, restoreEntry } from '../../src/stores/editor/kept';
import { armGraces } from '../../src/stores/editor/marksGraces';
import { goToEnd, goToMeasure, stepCursor, stepToGap } from '../../src/stores/editor/moves';
import { beginHold, cancelHold, stepHold } from '../../src/stores/editor/pad';
import { pressDelete, pressDots, pressDuration, pressRest, pressTie } from '../../src/stores/editor/panel';
import { offeredGap, keepDroppedAccidental, useDroppedStore } from '../../src/stores/editor/repairs';
import { createTuplet } from '../../src/stores/editor/tuplets';
import { heard, lock, music, note, select } from './player';

jest.mock('../../src/platform/audio', () => ({ audio: { previewPitch: jest.fn() } }));
jest.mock('expo-haptics', () => ({ selectionAsync: async () => undefined }));

const open = (text, options) => loadIntoEditor(scoreOf(text, options));
const notes = (...steps) => steps.forEach((step) => note(step));
const events = () => eventsOf(editState().score);
const toast = () => useDialogStore.getState().toast;

beforeEach(() => {
  jest.clearAllMocks();
  useDialogStore.setState({ toast: null });
  open('| |');
});

describe('a selected measure of rest', () => {
  test.each([() => select(0, 1), () => goToMeasure(1)])('takes the notes that are entered', (reach) => {
    open('D4:1 | R | C5:1');
    pressDuration('half');
    reach();
    pressDuration('quarter');
    expect(music()).toBe('D4:1 | R | C5:1');
    notes(1, 1, 1);
    expect(music()).toBe('D4:1 | E4:4 F4:4 G4:4 | C5:1');
  });

  test('takes a rest and armed keys as a new note does', () => {
    open('R');
    select(0);
    pressDots(1);
    pressRest();
    note(0, () => pressAccidental(-1));
    expect(music()).toBe('r:4. Bb4:4');
  });
});

test('an error inside an edit leaves the score and the history as they were, and says so', () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  note();
  const before = useEditorStore.getState();
  expect(applyEdit(({ score }) => score.measures[99].items)).toBe(false);
  expect(useEditorStore.getState()).toBe(before);
  expect(toast()).toMatchObject({ kind: 'error', detail: expect.stringContaining('楽譜は変わっていません') });
  logged.mockRestore();
});

test.each([
  ['C4:64', 2],
  ['C4:128', 1],
])('%s refuses %i dots, and entry goes on', (text, dots) => {
  open(text);
  select(0);
  pressDots(dots);
  expect([music(), toast().kind]).toEqual([text, 'warning']);
  goToEnd();
  note(1);
  expect(music()).toBe(`${text} D4:4`);
});

describe('keys that are armed for a new note', () => {
  const arm = () => [pressAccidental(1), pressOctave(1), pressDots(1)];

  test.each([
    ['a tap on a note', () => select(0)],
    ['the arrow key', () => stepCursor(-1)],
  ])('never reach the note selected by %s', (_, reach) => {
    open('E5:4');
    arm();
    reach();
    note();
    goToEnd();
    note();
    expect(music()).toBe('E5:4 E5:4');
  });

  test('clear when the entry is cancelled, while a lock stays', () => {
    lock(-1);
    beginHold();
    arm();
    cancelHold();
    note();
    expect(music()).toBe('Bb4:4');
  });

  test('do not reach a note that undo puts in the place of the selected rest', () => {
    open('E5:4');
    select(0);
    pressRest();
    pressAccidental(1);
    undo();
    note();
    expect(music()).toBe('E5:4');
  });

  test('wait through the Tuplet sheet', () => {
    pressAccidental(-1);
    createTuplet(3, false);
    note();
    expect(music()).toBe('(3:4 Bb4 _ _)');
  });

  test('a held note is dropped when the other hand selects another', () => {
    open('C4:4 G4:4');
    note(3, () => stepCursor(-1));
    note(2, () => stepCursor(-1));
    expect(music()).toBe('C4:4 G4:4');
  });
});

describe('Tie under a second finger', () => {
  test('ties the held note to the one before, with its accidental, over a barline and despite a lock', () => {
    open('F#4:1 |');
    lock(-1);
    note(0, pressTie);
    expect([music(), useEditorStore.getState().done.length]).toEqual(['F#4:1~ | F#4:4', 1]);
  });

  test('ties a note of another pitch to the next one, if that is on its step', () => {
    open('C4:4');
    note(3, () => [pressTie(), pressAccidental(1)]);
    notes(0, 0);
    note(1, pressTie);
    note(1);
    expect(music()).toBe('C4:4 F#4:4~ F#4:4 F4:4 | G4:4 A4:4');
  });

  test('ties a selected note to the next at the lift, after its new pitch', () => {
    open('C4:4 D4:4');
    select(0);
    note(1, pressTie);
    expect(music()).toBe('D4:4~ D4:4');
  });

  test.each([pressTie, () => note(-2, pressTie)])('ties the first note of a 2nd ending in', (tie) => {
    open('C4:1 | E4:1 |', { marks: { 2: { ending: [1], repeatEnd: 2 }, 3: { ending: [2] } } });
    tie();
    expect(music()).toBe('C4:1 | E4:1 | C4:4');
    expect(events().at(-1).tiedIn).toBe(true);
  });
});

describe('a double tap on an accidental', () => {
  test('unlocks it, and does not arm it again', () => {
    lock(-1);
    lock(-1);
    note();
    expect(music()).toBe('B4:4');
  });

  test.each([() => lock(-1), () => note(0, () => lock(-1))])(
    'locks it and leaves the selected note, undo and redo as they were',
    (doubleTap) => {
      notes(0, 1);
      undo();
      select(0);
      doubleTap();
      expect([music(), useEntryStore.getState().lockedAccidental]).toEqual(['B4:4', -1]);
      redo();
      expect([music(), useEditorStore.getState().done.length]).toEqual(['B4:4 C5:4', 2]);
    },
  );
});

test.each(['C4:4', 'C4:4.', 'C4:2..'])(
  'on %s, the order of a dot key and a duration key does not matter',
  (text) => {
    const keys = [() => pressDots(1), () => pressDuration('eighth')];
    const ways = [keys, keys.toReversed()].flatMap((order) => {
      const press = () => order.forEach((key) => key());
      return [press, () => note(0, press)];
    });
    for (const way of ways) {
      open(text);
      select(0);
      way();
      expect(music()).toBe(text === 'C4:4.' ? 'C4:8' : 'C4:8.');
    }
  },
);

describe('tuplets', () => {
  test('a run never holds an empty group to save, and resumes with the length and the lock', () => {
    pressDuration('eighth');
    lock(-1);
    createTuplet(3, true);
    expect(textOf(keptState().score)).toBe('| |');
    notes(0, 0, 0);
    const [{ score, cursor }, entry] = [keptState(), JSON.parse(JSON.stringify(keptEntry()))];
    expect(textOf(score)).toBe('(3:8 Bb4 Bb4 Bb4) | |');
    loadIntoEditor(score, cursor);
    restoreEntry(entry);
    notes(0, 0, 0);
    pressDuration('quarter');
    note();
    expect(music()).toBe('(3:8 Bb4 Bb4 Bb4) (3:8 Bb4 Bb4 Bb4) Bb4:4');
  });

  test.each([undefined, 7, { base: 'breve', lockedAccidental: 9, tupletRun: { count: 1e9 } }])(
    'a draft that kept %j resumes with the usual keys',
    (stored) => {
      restoreEntry(stored);
      note();
      expect(music()).toBe('B4:4');
    },
  );

  test('a run ends when the cursor goes elsewhere, and when the next group would cross the barline', () => {
    open('C4:2 | D4:4', { marks: { 1: { meter: { num: 2, den: 4 } } } });
    createTuplet(3, true);
    notes(0, 0, 0);
    select(0);
    goToEnd();
    note();
    expect(music()).toBe('C4:2 | D4:4 (3:4 D4 D4 D4) | D4:4');
    open('C4:4');
    pressDuration('half');
    createTuplet(3, true);
    notes(0, 0, 0);
    expect(useEditorStore.getState().notice).toContain('連続入力を終えました');
    expect(useEntryStore.getState().tupletRun).toBeUndefined();
  });

  test('a run that is left before its first note leaves no group, and the tapped note is the one selected', () => {
    open('C4:4 D4:4 E4:4 F4:4 |');
    select(1);
    createTuplet(3, true);
    select(0, 1);
    pressAccidental(1);
    expect(music()).toBe('C4:4 D4:4 E4:4 F#4:4');
  });

  test('length keys make unequal members, and leave the length outside the group alone', () => {
    createTuplet(3, false);
    expect(useShownValueStore.getState().base).toBe('eighth');
    pressDuration('quarter');
    notes(0, 1);
    createTuplet(3, false);
    note();
    pressDuration('16th');
    notes(0, 0, 0, 0, 1);
    expect(music()).toBe('(3:4 B4*2 C5) (3:4 C5 C5*0.5 C5*0.5 C5*0.5 C5*0.5) D5:4');
  });

  test.each([2, 4])('a dotted length takes a group of %i', (count) => {
    pressDots(1);
    createTuplet(count, false);
    notes(...Array(count + 1).fill(0));
    expect(music()).toBe(`(${count}:4.${' B4'.repeat(count)}) B4:4`);
  });
});

test('the gap that an edit leaves in the next measure is offered until the cursor moves', () => {
  open('C4:2. D4:4+ | D4:4 E4:2. | F4:1');
  select(1);
  pressDuration('quarter');
  pressAccidental(1);
  expect(offeredGap()).toBe(1);
  select(0);
  expect(offeredGap()).toBeUndefined();
});

test('Next sounds each note, and a gap key puts a missing one in', () => {
  open('C4:4 r:4 E4:4', { instrumentId: 'clarinet-bb' });
  select(0);
  [1, 1].forEach(stepCursor);
  expect(heard()).toEqual([64]);
  stepToGap(-1);
  note(1);
  expect(music()).toBe('C4:4 r:4 D4:4 E4:4');
});

test('a selected grace note is re-pitched, resized and deleted, and its note is left alone', () => {
  open('C5:4', { events: { 1: { gracesBefore: [grace('A4'), grace('B4')] } } });
  const graces = () =>
    events()[0].gracesBefore.map(({ pitch, value }) => `${pitchText(pitch)} ${value.base}`);
  [-1, -1].forEach(stepCursor);
  note(2);
  pressAccidental(-1);
  pressDuration('16th');
  expect(graces()).toEqual(['A4 eighth', 'Db5 16th']);
  pressRest();
  pressDelete();
  expect([music(), graces()]).toEqual(['C5:4', ['A4 eighth']]);
});

describe('a note that cancels an earlier accidental', () => {
  const offered = () => useDroppedStore.getState().dropped?.written;

  test('is offered it, still after the next notes, and one tap mends all of them', () => {
    open('F#4:8 G4:8');
    pressDuration('eighth');
    notes(-1, 0, 2);
    expect(pitchText(offered())).toBe('F#4');
    keepDroppedAccidental();
    note();
    expect([music(), offered()]).toEqual(['F#4:8 G4:8 F#4:8 F#4:8 A4:8 A4:8', undefined]);
  });

  test('is offered a natural that the key took back, in written pitch', () => {
    open('Eb4:4', { instrumentId: 'clarinet-bb' });
    note();
    expect([music(), pitchText(offered())]).toEqual(['Eb4:4 E4:4', 'F4']);
    keepDroppedAccidental();
    expect(music()).toBe('Eb4:4 Eb4:4');
  });

  test('is offered it as a grace note too, and its main note is left alone', () => {
    open('F#4:4 G4:4');
    armGraces('before');
    note(-1);
    keepDroppedAccidental();
    expect([music(), pitchText(events()[1].gracesBefore[0].pitch)]).toEqual(['F#4:4 G4:4', 'F#4']);
  });

  test('is offered an accidental that a correction puts ahead of it', () => {
    open('F4:4 F4:4');
    select(0);
    pressAccidental(1);
    keepDroppedAccidental();
    expect(music()).toBe('F#4:4 F#4:4');
  });

  test.each([
    ['with the natural key', 'F#4:4', () => [note(0, () => pressAccidental(0)), note()]],
    ['in the next measure', 'F#4:1', () => note()],
    ['in another octave', 'F#4:4', () => note(7)],
    ['that undo took away', 'F#4:4', () => [note(), undo()]],
  ])('is offered nothing %s', (_, text, play) => {
    open(text);
    play();
    expect(offered()).toBeUndefined();
  });
});

test("a typed accidental that equals the key's is the note's own, and hearing the note keeps it so", () => {
  note(0, () => pressAccidental(0));
  notes(0, 0);
  select(2);
  pressAccidental(0);
  select(0);
  note();
  expect(events().map((event) => event.ownAccidental)).toEqual([true, undefined, true]);
});

test('after a drag past the limit, the first step back moves the note', () => {
  open('A7:4');
  note(6, () => stepHold(-1));
  expect(music()).toBe('A7:4 B7:4');
});
