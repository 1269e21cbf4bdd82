import { startOfMeasure } from '@shafu/notation/edit';
import { screen } from '@testing-library/react-native';
import { scoreOf, tempo, textOf, value } from '../../../../packages/notation/test/support/shorthand';
import { MeasureSettingsScreen } from '../../src/screens/measure-settings/MeasureSettingsScreen';
import { loadIntoEditor, moveCursor, useEditorStore } from '../../src/stores/editor';
import { goTo } from '../../src/stores/routing';
import { currentRoute, pick, press, settled, showSheet, shown, type } from './harness';

const FOUR = 'C4:1 | D4:1 | E4:1 | F4:1';
const score = () => useEditorStore.getState().score;
const each = (read) => score().measures.map(read);

async function open(loaded, measure) {
  loadIntoEditor(loaded, startOfMeasure(measure - 1));
  await showSheet('MeasureSettings', MeasureSettingsScreen);
}

async function reopen(measure) {
  await settled(() => moveCursor(startOfMeasure(measure - 1)));
  await settled(() => goTo('MeasureSettings'));
}

test('applying an untouched sheet leaves the very same score', async () => {
  const marks = {
    2: {
      key: { fifths: 4, writtenFifths: -5 },
      actualTicks: 1935,
      ending: [2, 5],
      repeatEnd: 3,
      tempo: tempo(77),
    },
  };
  await open(scoreOf(FOUR, { instrumentId: 'alto-sax', marks }), 2);
  const before = score();
  await press('measure-apply');
  expect(score()).toBe(before);
  expect(currentRoute()).toBe('Editor');
});

test('tempo, rehearsal mark and clef can be removed again', async () => {
  await open(scoreOf(FOUR, { marks: { 2: { tempo: tempo(60), clef: 'bass', rehearsalMark: 'A' } } }), 2);
  await type('measure-tempo', '');
  await type('measure-rehearsal', '');
  await pick('measure-clef', 'none');
  await press('measure-apply');
  expect(
    each(({ settings, rehearsalMark }) => [settings.tempo.perMinute, settings.clef, rehearsalMark]),
  ).toEqual(Array(4).fill([120, 'treble', undefined]));
});

test.each([
  ['measure-time-num', '0', 'measure-apply', '1〜16の整数で入力してください'],
  ['measure-tempo', '301', 'measure-apply', '20〜300の整数で入力してください'],
  ['measure-rehearsal', '123456789', 'measure-apply', '8文字以内で入力してください'],
  ['measure-length', '65', 'measure-apply', '1〜64の整数で入力してください'],
  ['measure-count', '51', 'insert-before', '1〜50の整数で入力してください'],
  ['measure-range-end', '5', 'delete-measures', '2〜4の整数で入力してください'],
  ['measure-range-end', '1', 'select-measures', '2〜4の整数で入力してください'],
])('%s refuses %s, and %s changes nothing', async (field, text, button, message) => {
  await open(scoreOf(FOUR), 2);
  const before = score();
  await type(field, text);
  await press(button);
  expect(shown(message)).toBe(true);
  expect(score()).toBe(before);
  expect(currentRoute()).toBe('MeasureSettings');
});

test('a pickup is entered as so many of a note value, and shown that way again', async () => {
  await open(scoreOf('| |'), 1);
  await pick('measure-length-unit', 'eighth');
  await type('measure-length', '３');
  await press('measure-apply');
  expect(score().measures[0].actualTicks).toBe(720);
  await reopen(1);
  expect(shown('0小節目の設定')).toBe(true);
  expect(screen.getByTestId('measure-length').props.value).toBe('3');
});

test('a range takes the ending throughout, and the repeat signs at its two ends', async () => {
  await open(scoreOf(FOUR), 2);
  await pick('measure-repeat-end', '2');
  await type('measure-range-end', '3');
  await press('measure-repeat-start');
  await pick('measure-ending', '1');
  await press('measure-apply');
  expect(each(({ repeatStart, repeatEnd, ending }) => ({ repeatStart, repeatEnd, ending }))).toEqual([
    {},
    { repeatStart: true, ending: [1] },
    { repeatEnd: 2, ending: [1] },
    {},
  ]);
});

test('widening the range neither moves nor drops a repeat sign that was left alone', async () => {
  await open(scoreOf(FOUR, { marks: { 2: { repeatEnd: 2 }, 4: { repeatEnd: 3 } } }), 2);
  await type('measure-range-end', '4');
  expect(shown('3回演奏')).toBe(true);
  await press('measure-apply');
  expect(each(({ repeatEnd }) => repeatEnd)).toEqual([undefined, 2, undefined, 3]);
});

test.each([
  [false, 'C4:1 | D4:1 | E4:1 | F4:1'],
  [true, 'C4:1 | D4:1 | E4:1 | F#4:1'],
])('with 音符も合わせる %s, a new key gives %s', async (follow, expected) => {
  await open(scoreOf(FOUR), 2);
  expect(screen.queryByTestId('measure-notes-follow')).toBeNull();
  await pick('measure-key', '1');
  if (follow) await press('measure-notes-follow');
  await press('measure-apply');
  expect(textOf(score())).toBe(expected);
});

test('deleting names the marks that would go, and waits for consent', async () => {
  await open(scoreOf(FOUR, { marks: { 2: { rehearsalMark: 'B' }, 3: { signs: [{ kind: 'fine' }] } } }), 2);
  await type('measure-range-end', '3');
  await press('delete-measures');
  expect(shown(/2小節目の練習番号「B」\s3小節目のFine/)).toBe(true);
  await press('dialog-cancel');
  expect(textOf(score())).toBe(FOUR);
  await press('delete-measures');
  await press('dialog-confirm');
  expect(textOf(score())).toBe('C4:1 | F4:1');
});

test('the last remaining measure cannot be deleted', async () => {
  await open(scoreOf('C4:1'), 1);
  expect(screen.getByTestId('delete-measures')).toBeDisabled();
});

test.each([
  ['choice-apply', [undefined, 'A', undefined, undefined, undefined]],
  ['choice-discard', Array(5).fill(undefined)],
  ['dialog-cancel', Array(4).fill(undefined)],
])('inserting with unapplied settings asks first: %s', async (answer, marks) => {
  await open(scoreOf(FOUR), 2);
  await type('measure-rehearsal', 'A');
  await press('insert-after');
  await press(answer);
  expect(each(({ rehearsalMark }) => rehearsalMark)).toEqual(marks);
});

test('a file with other parts says once that they stay as they are', async () => {
  await open(scoreOf(FOUR, { sourceExtras: { hasOtherVoices: true } }), 2);
  await type('measure-rehearsal', 'A');
  await press('measure-apply');
  await reopen(2);
  await press('insert-before');
  expect(shown('ほかのパートはそのままです')).toBe(true);
  await press('dialog-cancel');
  expect(score().measures).toHaveLength(4);
  await press('insert-before');
  await press('dialog-confirm');
  await reopen(2);
  await press('delete-measures');
  expect(textOf(score())).toBe(FOUR);
});

test('a typed range becomes the selection, and the sheet opens on the selection', async () => {
  await open(scoreOf(FOUR), 2);
  await type('measure-range-end', '3');
  await press('select-measures');
  expect(currentRoute()).toBe('Editor');
  await settled(() => goTo('MeasureSettings'));
  expect(screen.getByTestId('measure-range-end').props.value).toBe('3');
  await press('delete-measures');
  expect(textOf(score())).toBe('C4:1 | F4:1');
});

test('the previous measure repeats', async () => {
  await open(scoreOf(FOUR), 2);
  await press('repeat-previous');
  expect(textOf(score())).toBe('C4:1 | C4:1 | D4:1 | E4:1 | F4:1');
});

test('a refused edit leaves the sheet open with its values', async () => {
  await open(scoreOf('(3:1 C4 D4 E4)'), 1);
  await type('measure-time-num', '2');
  await press('measure-apply');
  expect(shown(/連符が1小節目/)).toBe(true);
  expect(screen.getByTestId('measure-time-num').props.value).toBe('2');
});

test('a deletion confirmed after another score has opened touches neither', async () => {
  await open(scoreOf(FOUR, { marks: { 2: { rehearsalMark: 'B' } } }), 2);
  await press('delete-measures');
  await settled(() => loadIntoEditor(scoreOf('G4:1 | A4:1')));
  await press('dialog-confirm');
  expect(textOf(score())).toBe('G4:1 | A4:1');
});

test('what only an import makes survives a change to another field', async () => {
  const imported = {
    tempo: { ...tempo(72.333), tiedBeat: value('8'), wording: 'c. 72' },
    signs: [{ kind: 'ds', until: 'coda', wording: 'Dal segno e poi la coda' }],
  };
  await open(scoreOf(FOUR, { marks: { 2: imported } }), 2);
  await type('measure-rehearsal', 'A');
  await press('measure-tempo-printed');
  await pick('measure-navigation-2', 'segno');
  await press('measure-apply');
  const { settings, signs } = score().measures[1];
  expect([settings.tempo, signs]).toEqual([
    { ...imported.tempo, unprinted: true },
    [{ kind: 'segno' }, ...imported.signs],
  ]);
});

test('a change that equals the measure before is shown as stated, and can be removed and made again', async () => {
  await open(scoreOf(FOUR, { marks: { 2: { key: { fifths: 0 } } } }), 2);
  expect(screen.getAllByText('ここで指定', { includeHiddenElements: true })).toHaveLength(1);
  await press('measure-restate-key');
  await press('measure-apply');
  expect(score().measures[1].stated).toBeUndefined();
  await reopen(2);
  await press('measure-more');
  await press('measure-restate-meter');
  await type('measure-tempo', '120');
  await press('measure-apply');
  expect(score().measures[1].stated).toEqual({ meter: true, tempo: true });
});

test('a change that is typed back to the value before it is gone', async () => {
  await open(scoreOf('| |', { marks: { 2: { meter: { num: 3, den: 4 }, tempo: tempo(60) } } }), 2);
  await type('measure-time-num', '4');
  await type('measure-tempo', '120');
  await press('measure-apply');
  expect(score().measures).toEqual(scoreOf('| |').measures);
});

test.each([
  ['retyped takes the new beat', '108', tempo(108, '4.')],
  ['left alone stays', '120', tempo(120)],
])('with a new meter, a tempo that is %s', async (_, typed, expected) => {
  await open(scoreOf('|'), 1);
  await type('measure-time-num', '6');
  await pick('measure-time-den', '8');
  await type('measure-tempo', typed);
  await press('measure-apply');
  expect(score().measures[0].settings.tempo).toEqual(expected);
});

test('a tempo over a range that starts in a 1st ending leaves the 2nd alone', async () => {
  await open(scoreOf(FOUR, { marks: { 2: { ending: [1], repeatEnd: 2 }, 3: { ending: [2] } } }), 2);
  await type('measure-range-end', '3');
  await type('measure-tempo', '80');
  await press('measure-apply');
  expect(each(({ ending }) => ending)).toEqual([undefined, [1], [2], undefined]);
  expect(each(({ settings }) => settings.tempo.perMinute)).toEqual([120, 80, 80, 120]);
});

test("a sign chosen before the range is widened joins those at the range's end", async () => {
  await open(
    scoreOf(FOUR, { marks: { 1: { signs: [{ kind: 'fine' }] }, 3: { signs: [{ kind: 'toCoda' }] } } }),
    1,
  );
  await pick('measure-navigation-2', 'dc-fine');
  await type('measure-range-end', '3');
  await press('measure-apply');
  expect(each(({ signs }) => signs?.map(({ kind }) => kind))).toEqual([
    ['fine'],
    undefined,
    ['toCoda', 'dc'],
    undefined,
  ]);
});

test('a range is given in printed numbers', async () => {
  await open(scoreOf(FOUR, { marks: { 1: { number: 91 }, 2: { uncounted: true }, 4: { number: 100 } } }), 1);
  await type('measure-range-end', '95');
  await press('delete-measures');
  expect(shown('その番号の小節はありません')).toBe(true);
  await type('measure-range-end', '92');
  await press('delete-measures');
  expect(textOf(score())).toBe('F4:1');
});

test('the rare settings are a level down, and in view when one is in use', async () => {
  await open(scoreOf(FOUR), 2);
  expect(screen.queryByTestId('measure-barline')).toBeNull();
  await press('measure-more');
  await pick('measure-barline', 'final');
  await pick('measure-break', 'page');
  await type('measure-number', '91');
  await press('measure-barline-fermata');
  await press('measure-apply');
  expect(score().measures[1]).toMatchObject({
    barline: 'final',
    breakBefore: 'page',
    number: 91,
    barlineFermata: true,
  });
  await reopen(2);
  await type('measure-number', '');
  await press('measure-uncounted');
  await press('measure-apply');
  expect([score().measures[1].number, score().measures[1].uncounted]).toEqual([undefined, true]);
});
