// The whole app as a phone draws it, on the test phone's native modules. Jest runs this as iOS and as Android.
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, ScrollView, StyleSheet } from 'react-native';
import { pitchOf } from '../../../packages/notation/test/support/ear';
import { DOWN, finger, MOVE, tap, touch, UP } from './editor/nativeGestures';
import { RATE } from './perform/players';
import { Speaker } from './perform/speaker';
import { pass, Phone } from './storage/support/phone';

jest.useFakeTimers();
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const phone = new Phone(Platform.OS);
const speaker = new Speaker(Platform.OS, phone.disk);
phone.preferences.set('mirror-offered', 'true');
phone.start();
speaker.install();
// Loaded only now, so that they find the phone's modules.
const { readMusil, writeMusil } = jest.requireActual('@shafu/notation/formats/musil');
const { App } = jest.requireActual('../src/App');
const { Staff } = jest.requireActual('../src/screens/editor/staff/Staff');
const { moveCursor, useEditorStore } = jest.requireActual('../src/stores/editor');
const { readLibraryScore } = jest.requireActual('../src/stores/reading');
const { goTo, stackRef } = jest.requireActual('../src/stores/routing');
const { scoreOf, textOf } = jest.requireActual('../../../packages/notation/test/support/shorthand');

const wait = (ms = 100) => act(() => pass(ms));
const route = () => stackRef.getCurrentRoute().name;
const music = () => textOf(useEditorStore.getState().score);

async function press(testID) {
  fireEvent.press(screen.getByTestId(testID));
  await wait();
}

async function goBack() {
  if (Platform.OS === 'ios') return press('back');
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await wait();
}

async function launch() {
  render(<App />);
  await wait();
  await wait();
}

const size = (width, height) => ({ nativeEvent: { layout: { x: 0, y: 0, width, height } } });

function layOutEditor() {
  fireEvent(screen.UNSAFE_getByType(Staff).children[0], 'layout', size(390, 320));
  fireEvent(screen.getByTestId('pad'), 'layout', size(110, 336));
}

async function startScore(title) {
  await launch();
  act(() => goTo('NewScore'));
  await wait();
  fireEvent.changeText(screen.getByTestId('new-title'), title);
  await press('new-create');
  layOutEditor();
  await wait();
}

let complaints;
beforeEach(() => {
  complaints = [];
  for (const level of ['error', 'warn']) {
    jest.spyOn(console, level).mockImplementation((...words) => complaints.push(words.join(' ')));
  }
});
afterEach(() => expect(complaints).toEqual([]));

test('a first launch leads to a new score, a note, and its file in the library', async () => {
  await launch();
  await press('empty-new');
  fireEvent.changeText(screen.getByTestId('new-title'), 'Etude');
  await press('new-create');
  expect(route()).toBe('Editor');
  layOutEditor();
  await wait();

  touch(DOWN, finger(200));
  touch(MOVE, finger(152));
  tap('duration-eighth');
  expect(screen.getByTestId('staff-preview')).toBeOnTheScreen();
  touch(UP, finger(152));
  expect(music()).toMatch(/^D5:8/);
  await act(() => pass(40));
  expect(Math.round(pitchOf(speaker.listen()(100), RATE))).toBe(74);

  await goBack();
  expect(route()).toBe('Library');
  expect(within(screen.getByTestId('library-row')).getByText('Etude')).toBeOnTheScreen();
  expect(textOf(readMusil(phone.library['Etude.musil']))).toMatch(/^D5:8/);
  expect(speaker.players.size).toBe(0);
});

test('every sheet opens and closes over the editor', async () => {
  await startScore('Sheets');
  for (const sheet of [
    'MeasureSettings',
    'Tuplet',
    'Instrument',
    'Jump',
    'Export',
    'Help',
    'Settings',
    'Licenses',
  ]) {
    act(() => goTo(sheet));
    await wait();
    expect(route()).toBe(sheet);
    await (Platform.OS === 'ios' ? press('sheet-close') : goBack());
    expect(route()).toBe('Editor');
  }
  await goBack();
});

test('no picture is shrunk by the phone cutting its size to whole points', async () => {
  await startScore('Pictures');
  touch(DOWN, finger(200));
  const scaleOf = (picture) => {
    const { style, vbWidth, vbHeight } = picture.props;
    const { width, height } = StyleSheet.flatten(style);
    return [width / vbWidth, height / vbHeight].map((scale) => Number(scale.toFixed(6)));
  };
  const pictureIn = (testID) =>
    screen.getByTestId(testID).find(({ type, props }) => typeof type === 'string' && props.vbWidth);
  expect(scaleOf(pictureIn('staff-preview'))).toEqual([1, 1]);
  expect(scaleOf(pictureIn('tuplet'))).toEqual([11 / 250, 11 / 250]);
  touch(UP, finger(200));
  await goBack();
});

test('the staff follows the cursor, and on Android again once the content has its new size', async () => {
  await startScore('Scrolling');
  const { scrollTo } = ScrollView.prototype;
  scrollTo.mockClear();
  act(() => moveCursor({ measure: 15, item: 0, selected: false }));
  const [[{ y }]] = scrollTo.mock.calls;
  await wait();
  expect(y).toBeGreaterThan(0);
  expect(scrollTo.mock.calls).toEqual(
    Array(Platform.OS === 'android' ? 2 : 1).fill([{ y, animated: false }]),
  );
  await goBack();
});

test('the reading view turns pages, plays, and lets the screen sleep only once it is left', async () => {
  phone.putScore('Stand.musil', writeMusil(scoreOf(Array(80).fill('C5:4 D5:4 E5:4 F5:4').join(' | '))));
  const files = { ...phone.library };
  await launch();
  void readLibraryScore('Stand.musil');
  await wait();
  fireEvent(screen.getByTestId('reading'), 'layout', size(390, 760));
  expect(speaker.wakeTags.size).toBe(1);

  await press('reading-next');
  expect(screen.getByTestId('reading-jump')).toHaveTextContent(/^2\//);
  await press('reading-play');
  await wait(1000);
  expect(screen.getByTestId('reading-sounding')).toBeOnTheScreen();

  await (Platform.OS === 'ios' ? press('reading-close') : goBack());
  expect([route(), speaker.wakeTags.size, speaker.sounding]).toEqual(['Library', 0, []]);
  expect(phone.library).toEqual(files);
});

test('mounted afresh while a score is open, the app returns to the editor', async () => {
  await startScore('Remounted');
  screen.unmount();
  await launch();
  expect([route(), useEditorStore.getState().score.title]).toEqual(['Editor', 'Remounted']);
  await goBack();
  expect(route()).toBe('Library');
});
