import { scoreOf } from '../../../../packages/notation/test/support/shorthand';
import { JumpScreen } from '../../src/screens/jump/JumpScreen';
import { loadIntoEditor, useEditorStore } from '../../src/stores/editor';
import { goTo } from '../../src/stores/routing';
import { press, settled, showSheet, shown, type } from '../screens/harness';

jest.mock('../../src/platform/audio', () => ({ audio: {} }));

const measure = () => useEditorStore.getState().cursor.measure;

async function jumpTo(number) {
  await type('jump-number', number);
  await press('jump-go');
}

test('Jump counts a pickup as measure 0, and lists the rehearsal marks', async () => {
  loadIntoEditor(scoreOf('C4:4 | | |', { marks: { 1: { actualTicks: 480 }, 4: { rehearsalMark: 'Trio' } } }));
  await showSheet('Jump', JumpScreen);
  await jumpTo('4');
  expect(shown('0〜3の整数で入力してください')).toBe(true);
  await jumpTo('２');
  expect(measure()).toBe(2);
  await settled(() => goTo('Jump'));
  await press('jump-mark');
  expect(measure()).toBe(3);
});

test('a measure that is not counted shares its number, and Jump goes to the first of the two', async () => {
  loadIntoEditor(scoreOf('| | |', { marks: { 1: { number: 91 }, 3: { uncounted: true } } }));
  await showSheet('Jump', JumpScreen);
  await jumpTo('92');
  expect(measure()).toBe(1);
});
