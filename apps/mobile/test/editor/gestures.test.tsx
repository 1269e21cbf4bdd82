// The pad and the panel as a phone runs them, fed the events that gesture-handler's native side sends.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { scoreOf, textOf } from '../../../../packages/notation/test/support/shorthand';
import { Pad } from '../../src/screens/editor/pad/Pad';
import { Readout } from '../../src/screens/editor/pad/Readout';
import { Panel } from '../../src/screens/editor/panel/Panel';
import { loadIntoEditor, useEditorStore } from '../../src/stores/editor';
import { CANCELLED, DOWN, emit, finger, MOVE, tap, touch, UP } from './nativeGestures';

jest.mock('../../src/platform/audio', () => ({ audio: { previewPitch: jest.fn() } }));
jest.mock('expo-haptics', () => ({ selectionAsync: async () => undefined }));

const music = () => textOf(useEditorStore.getState().score);
const shownPitch = () => screen.queryByTestId('pad-pitch');

beforeEach(async () => {
  loadIntoEditor(scoreOf(''));
  render(
    <GestureHandlerRootView>
      <Readout />
      <Pad />
      <Panel marksOpen={false} onToggleMarks={jest.fn()} />
    </GestureHandlerRootView>,
  );
  await act(async () => undefined);
  fireEvent(screen.getByTestId('pad'), 'layout', { nativeEvent: { layout: { width: 110, height: 336 } } });
});

test('a touch without movement enters a note, though the pan itself fails', () => {
  touch(DOWN, finger(200));
  touch(UP, finger(200));
  emit('onGestureHandlerStateChange', 'pad', { state: State.FAILED, oldState: State.BEGAN });
  expect(music()).toBe('B4:4');
});

test.each([
  ['rest', 'C4:4 G4:4 r:4 G4:4'],
  ['tie', 'C4:4 G4:4~ G4:4 G4:4'],
  ['delete', 'C4:4 C4:4'],
])('%s, still down when the pad is touched, acts first and once', (key, expected) => {
  const change = (oldState, state) => emit('onGestureHandlerStateChange', key, { state, oldState });
  act(() => loadIntoEditor(scoreOf('C4:4 G4:4')));
  change(State.UNDETERMINED, State.BEGAN);
  touch(DOWN, finger(200));
  change(State.BEGAN, State.ACTIVE);
  change(State.ACTIVE, State.END);
  touch(UP, finger(200));
  expect(music()).toBe(expected);
});

test('a step is 24 pt, with 3 pt of hysteresis', () => {
  touch(DOWN, finger(200));
  for (const [travel, name] of [
    [14, 'シ 4'],
    [16, 'ド 5'],
    [10, 'ド 5'],
    [8, 'シ 4'],
    [-72, 'ファ 4'],
  ]) {
    touch(MOVE, finger(200 - travel));
    expect(shownPitch()).toHaveTextContent(name);
  }
});

test('the lift enters the pitch last previewed, wherever the finger slips to', () => {
  touch(DOWN, finger(200));
  touch(MOVE, finger(152));
  touch(UP, finger(120));
  expect(music()).toBe('D5:4');
});

test('keys act while the pad is held, each once', () => {
  touch(DOWN, finger(200));
  ['duration-eighth', 'dots-1', 'accidental--1'].forEach(tap);
  touch(UP, finger(200));
  ['tie', 'rest', 'rest', 'delete'].forEach(tap);
  expect(music()).toBe('Bb4:8.~ Bb4:8 r:8');
});

test("a second finger's touch, cancellation or lift is ignored", () => {
  const [first, second] = [finger(200), finger(40, 1)];
  touch(DOWN, first);
  for (const eventType of [DOWN, MOVE, UP, CANCELLED]) touch(eventType, second, [first, second]);
  expect([music(), shownPitch() !== null]).toEqual(['', true]);
});

test.each([
  ['leaving the pad', () => touch(MOVE, finger(-5))],
  ['a system interruption', () => touch(CANCELLED, finger(200))],
  ['going to the background', () => act(() => AppState.addEventListener.mock.calls.at(-1)[1]('background'))],
])('%s cancels, and enters nothing', (_, interrupt) => {
  touch(DOWN, finger(200));
  interrupt();
  expect(shownPitch()).toBeNull();
  touch(UP, finger(200));
  expect(music()).toBe('');
});

describe('a double tap is judged by the native side, however late its events arrive', () => {
  const pairEnds = (state) =>
    emit('onGestureHandlerStateChange', 'accidental--1-pair', { state, oldState: State.BEGAN });
  const twoNotes = () => [DOWN, UP, DOWN, UP].forEach((type) => touch(type, finger(200)));

  afterEach(() => jest.useRealTimers());

  test('quick taps that a stall delivers far apart lock', () => {
    jest.useFakeTimers();
    tap('accidental--1');
    jest.advanceTimersByTime(2000);
    tap('accidental--1');
    twoNotes();
    expect(music()).toBe('Bb4:4 Bb4:4');
  });

  test('slow taps that a stall delivers together do not', () => {
    tap('accidental--1');
    pairEnds(State.FAILED);
    tap('accidental--1');
    twoNotes();
    expect(music()).toBe('B4:4 B4:4');
  });

  test('a screen reader locks by an action of its own', () => {
    fireEvent(screen.getByTestId('accidental--1'), 'accessibilityAction', {
      nativeEvent: { actionName: 'longpress' },
    });
    twoNotes();
    expect(music()).toBe('Bb4:4 Bb4:4');
  });
});

test('Tie under a second finger counts even if the pad is lifted first', () => {
  act(() => loadIntoEditor(scoreOf('G4:4')));
  touch(DOWN, finger(200));
  emit('onGestureHandlerStateChange', 'tie', { state: State.BEGAN, oldState: State.UNDETERMINED });
  touch(UP, finger(200));
  emit('onGestureHandlerStateChange', 'tie', { state: State.ACTIVE, oldState: State.BEGAN });
  expect(music()).toBe('G4:4~ G4:4');
});

test('a screen reader adjusts the pad, presses keys and enters the note', () => {
  const perform = (element, actionName) =>
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  const pad = screen.getByRole('adjustable', { name: '音の高さのパッド' });
  ['increment', 'increment', 'increment', 'decrement'].forEach((action) => perform(pad, action));
  perform(screen.getByRole('button', { name: '2分音符' }), 'activate');
  expect(screen.getByRole('button', { name: '2分音符' })).toBeSelected();
  perform(pad, 'activate');
  expect(music()).toBe('D5:2');
});
