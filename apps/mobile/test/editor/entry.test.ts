import { selectionAsync } from 'expo-haptics';
import fc from 'fast-check';
import { scoreOf } from '../../../../packages/notation/test/support/shorthand';
import { useDialogStore } from '../../src/stores/dialogs';
import {
  editState,
  loadIntoEditor,
  moveCursor,
  redo,
  retitle,
  undo,
  useEditorStore,
} from '../../src/stores/editor';
import { pressAccidental, pressOctave } from '../../src/stores/editor/accidentals';
import { useEntryStore } from '../../src/stores/editor/entry';
import {
  enterRestMeasures,
  pressDots,
  pressDuration,
  pressRepeatMeasure,
  pressRest,
  pressTie,
} from '../../src/stores/editor/panel';
import { createTuplet } from '../../src/stores/editor/tuplets';
import { useSettingsStore } from '../../src/stores/settings';
import { heard, lock, music, note, select } from './player';

jest.mock('../../src/platform/audio', () => ({ audio: { previewPitch: jest.fn() } }));
jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => undefined) }));

beforeEach(() => {
  jest.clearAllMocks();
  useSettingsStore.setState({ audioPreview: true, accidentalsLast: false });
  loadIntoEditor(scoreOf('| | |'));
});

describe('the panel', () => {
  test('the duration stays; dots, the octave and an unlocked accidental clear after each note', () => {
    pressDuration('eighth');
    pressDots(2);
    pressOctave(-1);
    pressAccidental(-1);
    note();
    note();
    expect(music()).toBe('Bb3:8.. B3:8');
  });

  test('octave taps add up, and every change of the held pitch sounds', () => {
    note(1, () => [pressOctave(1), pressOctave(1), pressAccidental(1)]);
    expect([music(), heard()]).toEqual(['C#7:4', [71, 72, 84, 96, 97]]);
    expect(selectionAsync).toHaveBeenCalledTimes(1);
  });

  test('with the preview sound off, entry is silent', () => {
    useSettingsStore.setState({ audioPreview: false });
    note(2);
    expect([music(), heard()]).toEqual(['D5:4', []]);
  });

  test('Rest makes the held note a rest', () => {
    note(2, pressRest);
    expect(music()).toBe('r:4');
  });

  test('an accidental can last to the barline', () => {
    useSettingsStore.setState({ accidentalsLast: true });
    pressDuration('half');
    note(1, () => pressAccidental(1));
    note();
    note();
    expect(music()).toBe('C#5:2 C#5:2 | C5:2');
  });

  test('the duration selection is what it was after a tuplet', () => {
    pressDuration('eighth');
    createTuplet(3, false);
    [note, pressRest, note, note].forEach((action) => action());
    expect(music()).toBe('(3:8 B4 r B4) B4:8');
  });

  test('a refused edit shows its reason, and is no undo step', () => {
    pressTie();
    expect(useDialogStore.getState().toast.title).toContain('直前にありません');
    expect(useEditorStore.getState().done).toEqual([]);
  });
});

describe('a tuplet', () => {
  test('takes the length that the keys show for a selected note', () => {
    loadIntoEditor(scoreOf('C4:2'));
    select(0);
    createTuplet(3, false);
    expect(music()).toBe('(3:2 _ _ _) C4:2');
  });

  test('run goes on after an undo inside it, and ends when its first group is undone', () => {
    createTuplet(3, true);
    [note, note, note, undo, () => note(1)].forEach((action) => action());
    expect(music()).toBe('(3:4 B4 B4 C5)');
    for (let count = 0; count < 4; count++) undo();
    expect([music(), useEntryStore.getState().tupletRun]).toEqual(['', undefined]);
  });

  test.each([
    [pressRepeatMeasure, '(3:1 B4 B4 B4) | (3:1 B4 B4 B4)'],
    [() => enterRestMeasures(2), '(3:1 B4 B4 B4) | R | R'],
  ])('run ends with whole measures, in one undo step and without an empty group', async (press, expected) => {
    pressDuration('whole');
    createTuplet(3, true);
    [note, note, note].forEach((action) => action());
    await press();
    expect([music(), useEntryStore.getState().tupletRun]).toEqual([expected, undefined]);
    expect(useEditorStore.getState().done).toHaveLength(5);
  });
});

test('holding the pad over a selected measure rest readies a new note', () => {
  loadIntoEditor(scoreOf('R'));
  select(0);
  note(0, () => pressDuration('eighth'));
  expect(music()).toBe('B4:8');
});

describe('the accidental lock', () => {
  test('reaches a rest that the pad turns into a note', () => {
    pressRest();
    lock(-1);
    select(0);
    note();
    expect(music()).toBe('Bb4:4');
  });

  test('another accidental overrides it for one note', () => {
    lock(-1);
    note();
    note(0, () => pressAccidental(0));
    note();
    expect(music()).toBe('Bb4:4 B4:4 Bb4:4');
  });

  test('slow taps, or quick ones with a note between them, do not lock', () => {
    pressAccidental(1);
    pressAccidental(1);
    note();
    for (let count = 0; count < 2; count++) note(0, () => pressAccidental(-1, count > 0));
    note();
    expect(music()).toBe('B4:4 Bb4:4 Bb4:4 B4:4');
  });

  test('does not reach a note that is being corrected, or the next score', () => {
    note();
    lock(1);
    select(0);
    note(-1);
    expect(music()).toBe('A4:4');
    loadIntoEditor(scoreOf(''));
    expect(useEntryStore.getState().lockedAccidental).toBeUndefined();
  });
});

describe('correcting a selected note', () => {
  test('leaves the pending duration alone, with or without a finger on the pad', () => {
    note();
    select(0);
    pressDuration('half');
    expect(music()).toBe('B4:2');
    note(1, () => [pressDuration('eighth'), pressDots(1)]);
    moveCursor({ measure: 0, item: 1, selected: false });
    note();
    expect(music()).toBe('C5:8. C5:4');
  });

  test('sounds the pitch that an accidental or octave button gives it', () => {
    loadIntoEditor(scoreOf('C5:4', { instrumentId: 'clarinet-bb' }));
    select(0);
    pressAccidental(-1);
    pressOctave(-1);
    expect(heard()).toEqual([71, 59]);
  });
});

describe('undo', () => {
  test('holds 100 steps', () => {
    pressDuration('whole');
    for (let count = 0; count < 103; count++) note();
    for (let count = 0; count < 200; count++) undo();
    expect(music()).toBe('B4:1 | B4:1 | B4:1');
  });

  test('keeps a new title', () => {
    note();
    retitle('新しい名前');
    undo();
    expect([music(), editState().score.title]).toEqual(['', '新しい名前']);
  });

  test('returns the exact earlier score and cursor after any taps and lifts, and redo the later ones', () => {
    const actions = [
      () => note(1),
      () => note(-2),
      pressRest,
      pressTie,
      () => pressDuration('half'),
      () => pressDuration('16th'),
      () => pressDots(1),
      () => pressAccidental(1),
      () => select(0),
      () => createTuplet(5, false),
      () => moveCursor({ measure: 0, item: 1, selected: false }),
    ];
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...actions), { maxLength: 40, size: 'max' }), (taken) => {
        loadIntoEditor(scoreOf('C4:2 D4:2 | E4:1'));
        const steps = taken
          .map((action) => [editState(), action(), editState()])
          .filter(([before, , after]) => before.score !== after.score);
        for (const [before] of steps.toReversed()) expect([undo(), editState()][1]).toEqual(before);
        for (const [, , after] of steps) expect([redo(), editState()][1]).toEqual(after);
      }),
      { seed: 440, numRuns: 50 },
    );
  });
});
