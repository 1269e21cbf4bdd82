import { Text } from 'react-native';
import { ErrorBoundary } from '../../src/screens/error/ErrorBoundary';
import { flushDraft } from '../../src/stores/session';
import { setSessionAside } from '../../src/stores/session/opening';
import { press, renderInApp, settled, shown } from './harness';

jest.mock('../../src/stores/session', () => ({ flushDraft: jest.fn() }));
jest.mock('../../src/stores/session/opening', () => ({ setSessionAside: jest.fn() }));

test.each([
  [true, /下書きに残っています/],
  [false, /下書きを保存できませんでした/],
])('a failing screen writes the draft (success: %s), says so, and leads back', async (written, message) => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let open = true;
  flushDraft.mockResolvedValue(written);
  setSessionAside.mockImplementation(async () => void (open = false));
  function Screen() {
    if (open) throw new Error('cannot draw');
    return <Text>楽譜一覧</Text>;
  }
  renderInApp(
    <ErrorBoundary>
      <Screen />
    </ErrorBoundary>,
  );
  await settled(() => {});
  expect(shown(message)).toBe(true);
  await press('error-restart');
  expect(shown('楽譜一覧')).toBe(true);
});
