import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import { Menu, SelectRow, Sheet } from '../../src/components/common';
import { PlusIcon } from '../../src/components/icons';
import { askText, confirm, showToast } from '../../src/stores/dialogs';
import { titleSchema } from '../../src/stores/fieldRules';
import { goBack } from '../../src/stores/routing';
import { currentRoute, pick, press, renderInApp, settled, showSheet, shown, type } from './harness';

// Jest resolves files as iOS does.
jest.mock('@react-native-picker/picker/dist/commonjs/PickerAndroid', () =>
  jest.requireActual('@react-native-picker/picker/dist/commonjs/PickerAndroid.android'),
);

afterEach(() => jest.restoreAllMocks());

const OPTIONS = [
  { value: 'treble', label: 'ト音記号' },
  { value: 'bass', label: 'ヘ音記号' },
];

function showList() {
  const onChange = jest.fn();
  renderInApp(
    <SelectRow title="音部記号" options={OPTIONS} value="treble" onChange={onChange} testID="clef" />,
  );
  return onChange;
}

test('on iOS a list is a labelled button that opens a wheel', async () => {
  const onChange = showList();
  const button = screen.getByRole('button', { name: '音部記号' });
  expect(button).toHaveAccessibilityValue({ text: 'ト音記号' });
  const [container] = button.findAll(({ props }) => props.pointerEvents === 'box-only');
  expect(StyleSheet.flatten(container.props.style).pointerEvents).toBe('none');
  await pick('clef', 'bass');
  expect(onChange.mock.calls).toEqual([['bass']]);
});

test('on iOS nothing is sent to an open wheel, and closing it gives the last row', async () => {
  const onChange = showList();
  await press('ios_touchable_wrapper');
  const { setNativeProps } = screen.getByTestId('clef').parent.instance;
  setNativeProps.mockClear();
  for (const newIndex of [1, 0, 1]) {
    const nativeEvent = { newValue: OPTIONS[newIndex].value, newIndex };
    await settled(() => fireEvent(screen.getByTestId('clef'), 'change', { nativeEvent }));
    expect(screen.getByTestId('clef').props.selectedIndex).toBe(0);
  }
  expect([setNativeProps.mock.calls, onChange.mock.calls]).toEqual([[], []]);
  await press('ios_modal_top');
  expect(onChange.mock.calls).toEqual([['bass']]);
});

test("on Android the system's list covers the row", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const onChange = showList();
  const list = screen.getByTestId('clef');
  expect(list).toHaveStyle({ position: 'absolute', width: '100%', height: '100%' });
  expect(screen.getByTestId('android_touchable_wrapper')).toHaveStyle({
    position: 'absolute',
    top: 0,
    bottom: 0,
  });
  await settled(() => fireEvent(list, 'select', { nativeEvent: { position: 1 } }));
  expect(onChange.mock.calls).toEqual([['bass']]);
});

test("the system's menu gets each item, and runs the one that is chosen", () => {
  const items = ['a', 'b'].map((id) => ({
    id,
    title: id,
    icon: PlusIcon,
    symbol: 'plus',
    onSelect: jest.fn(),
  }));
  renderInApp(<Menu icon={PlusIcon} label="追加" items={items} testID="menu" />);
  const menu = screen.getByTestId('menu');
  expect(menu.props.actions).toMatchObject([{ id: 'a', image: 'plus' }, { id: 'b' }]);
  fireEvent(menu, 'pressAction', { nativeEvent: { event: 'b' } });
  expect(items.map(({ onSelect }) => onSelect.mock.calls.length)).toEqual([0, 1]);
});

test('questions wait their turn, and a text is checked before it is the answer', async () => {
  renderInApp(null);
  let answers;
  await settled(() => {
    answers = Promise.all([
      askText({ title: '名前を変更', label: '曲名', initial: '', schema: titleSchema }),
      confirm({ title: '削除しますか？', confirmLabel: '削除' }),
    ]);
  });
  await press('dialog-confirm');
  expect([shown('曲名を入力してください'), shown('削除しますか？')]).toEqual([true, false]);
  await type('dialog-input', ' 行進曲 ');
  await press('dialog-confirm');
  await press('dialog-cancel');
  expect(await answers).toEqual(['行進曲', false]);
});

test('a toast raised in a sheet is still shown after the sheet has closed', async () => {
  await showSheet('Help', () => <Sheet title="使い方" />);
  await settled(() => showToast('success', '挿入しました'));
  expect(screen.getAllByTestId('toast')).toHaveLength(1);
  await settled(goBack);
  expect(screen.getByTestId('toast')).toHaveTextContent('挿入しました');
});

test("Android's back button asks before it closes a sheet with typed values", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await showSheet('Help', () => <Sheet title="使い方" dirty />);
  await settled(listen.mock.calls.at(-1)[1]);
  expect(currentRoute()).toBe('Help');
  await press('dialog-confirm');
  expect(currentRoute()).toBe('Editor');
});
