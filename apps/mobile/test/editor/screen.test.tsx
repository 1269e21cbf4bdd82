// What a browser cannot show of the Editor: a phone's gesture zones, and its shield against a second tap.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Overlays } from '../../src/components/overlays/Overlays';
import { confirm } from '../../src/stores/dialogs';

jest.mock('../../src/platform/audio', () => ({ audio: {} }));

test('a closing dialog leaves a shield that gesture-handler cannot see through, for a moment', () => {
  jest.useFakeTimers();
  const metrics = {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 0, left: 0, right: 0, bottom: 0 },
  };
  render(
    <SafeAreaProvider initialMetrics={metrics}>
      <Overlays root />
    </SafeAreaProvider>,
  );
  const shield = () => screen.queryByTestId('tap-shield', { includeHiddenElements: true });
  act(() => void confirm({ title: '削除しますか', confirmLabel: '削除' }));
  act(() => jest.advanceTimersByTime(1000));
  expect(shield()).toBeNull();
  fireEvent.press(screen.getByTestId('dialog-cancel'));
  act(() => jest.advanceTimersByTime(300));
  expect(shield().props.style.backgroundColor).toBeDefined();
  act(() => jest.advanceTimersByTime(100));
  expect(shield()).toBeNull();
  jest.useRealTimers();
});

test.each([
  ['android', 360, 800, 24, 24],
  ['android', 800, 360, 16, 24],
  ['ios', 390, 844, 34, 0],
  ['ios', 844, 390, 21, 0],
])('on %s at %i×%i the pad is clear of the Back and Home gestures', (os, width, height, bottom, backZone) => {
  jest.isolateModules(() => {
    jest.replaceProperty(jest.requireActual('react-native').Platform, 'OS', os);
    const { editorLayout } = jest.requireActual('../../src/screens/editor/editorLayout');
    const { pad } = editorLayout({ width, height }, { top: 24, left: 0, right: 0, bottom });
    expect(pad.marginLeft).toBeGreaterThanOrEqual(backZone);
    expect(bottom + pad.marginBottom).toBeGreaterThanOrEqual(44);
    expect(pad.width).toBeGreaterThanOrEqual(80);
  });
  jest.restoreAllMocks();
});
