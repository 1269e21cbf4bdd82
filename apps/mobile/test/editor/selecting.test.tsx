// Selecting on a phone: by a screen reader's actions, and by the native gestures.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { scoreOf, textOf } from '../../../../packages/notation/test/support/shorthand';
import { Panel } from '../../src/screens/editor/panel/Panel';
import { ScrollingStaff } from '../../src/screens/editor/staff/ScrollingStaff';
import { editState, loadIntoEditor, undo } from '../../src/stores/editor';
import { beginHold, commitHold } from '../../src/stores/editor/pad';
import { selectedPassage, useDraggingStore } from '../../src/stores/editor/selecting';

jest.mock('../../src/platform/audio', () => ({ audio: { previewPitch: () => undefined } }));
jest.mock('../../src/platform/haptics', () => ({ tick: () => undefined }));

function show(music) {
  loadIntoEditor(scoreOf(music));
  render(
    <GestureHandlerRootView>
      <ScrollingStaff title="練習曲" width={700} height={400} />
      <Panel marksOpen={false} onToggleMarks={() => undefined} />
    </GestureHandlerRootView>,
  );
}

const perform = (label, actionName = 'activate') =>
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
const music = () => textOf(editState().score);
const selectedMeasures = () => Object.values(selectedPassage()).map(({ measure }) => measure + 1);

test('a screen reader selects measures, moves an end by a note, and acts on them in one undo step', () => {
  show('C5:2 D5:2 | E5:2 F5:2 | G5:1');
  perform('1小節目', 'longpress');
  perform('2小節目');
  expect(screen.getAllByLabelText(/小節目を選択中/)).toHaveLength(2);
  perform('範囲の終わりを1音前へ');
  fireEvent(screen.getByTestId('octave-down'), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
  expect(music()).toBe('C4:2 D4:2 | E4:2 F5:2 | G5:1');
  perform('選択をやめる');
  act(undo);
  expect([music(), selectedMeasures()]).toEqual(['C5:2 D5:2 | E5:2 F5:2 | G5:1', [1, 2]]);
});

test('a long press that drags on selects by measures, takes a long rest whole, and gives way to the pad', () => {
  show('C5:1 | D5:1 | R | R | R | E5:1 |');
  const middleOf = (position) => {
    const { left, width } = Object.assign({}, ...screen.getByTestId(`measure-${position}`).props.style);
    return { x: left + width / 2, absoluteX: left + width / 2, y: 40, absoluteY: 140 };
  };
  const [from, to] = [middleOf(2), middleOf(3)];
  const touches = [
    { state: State.BEGAN, ...from },
    { state: State.ACTIVE, ...from },
    to,
    { state: State.END, ...to },
  ];
  act(() => fireGestureHandler(getByGestureTestId('staff-press'), touches));
  expect([selectedMeasures(), useDraggingStore.getState()]).toEqual([[2, 5], false]);
  act(() => (beginHold(), commitHold()));
  expect([music(), selectedPassage()]).toEqual(['C5:1 | D5:1 | R | R | R | E5:1 | E5:4', undefined]);
});
