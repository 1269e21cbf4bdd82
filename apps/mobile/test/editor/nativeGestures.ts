// The events that gesture-handler's native side sends.
import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

export const [DOWN, MOVE, UP, CANCELLED] = [1, 2, 3, 4];
const PAD_TOP = 500;

export const emit = (name, testId, event) =>
  act(() => DeviceEventEmitter.emit(name, { handlerTag: getByGestureTestId(testId).handlerTag, ...event }));

export const finger = (y, id = 0) => ({ id, x: 50, y, absoluteX: 54, absoluteY: PAD_TOP + y });
export const touch = (eventType, changed, all = [changed]) =>
  emit('onGestureHandlerEvent', 'pad', {
    eventType,
    state: State.BEGAN,
    changedTouches: [changed],
    allTouches: all,
  });

export function tap(testId) {
  const states = [State.UNDETERMINED, State.BEGAN, State.ACTIVE, State.END];
  states
    .slice(1)
    .forEach((state, at) => emit('onGestureHandlerStateChange', testId, { state, oldState: states[at] }));
}
