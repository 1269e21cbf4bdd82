// Shows one sheet over a blank editor, with the app's real routing and dialogs, as iOS draws it.
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Overlays } from '../../src/components/overlays/Overlays';
import { useDialogStore } from '../../src/stores/dialogs';
import { goTo, stackRef, navigatorReady } from '../../src/stores/routing';

const Stack = createNativeStackNavigator();
const Blank = () => null;
const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, left: 0, right: 0, bottom: 34 },
};

export const settled = (action) => act(async () => void action());

export function renderInApp(children) {
  useDialogStore.setState({ dialogs: [], toast: null });
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      {children}
      <Overlays root />
    </SafeAreaProvider>,
  );
}

export async function showSheet(name, Screen) {
  renderInApp(
    <NavigationContainer ref={stackRef} onReady={navigatorReady}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Library" component={Blank} />
        <Stack.Screen name="Editor" component={Blank} />
        <Stack.Screen name={name} component={Screen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await settled(() => goTo('Editor'));
  await settled(() => goTo(name));
}

export const currentRoute = () => stackRef.getCurrentRoute().name;
export const press = (testID) => settled(() => fireEvent.press(screen.getByTestId(testID)));
export const type = (testID, text) => settled(() => fireEvent.changeText(screen.getByTestId(testID), text));
export const shown = (text) => screen.queryAllByText(text, { includeHiddenElements: true }).length > 0;

/** Opens the wheel behind a list's row, turns it to `value`, and closes it. */
export async function pick(testID, value) {
  const [select] = screen.UNSAFE_root.findAll(({ props }) => props.pickerProps?.testID === testID);
  await settled(() => fireEvent.press(within(select).getByTestId('ios_touchable_wrapper')));
  const wheel = screen.getByTestId(testID);
  const newIndex = wheel.props.items.findIndex((item) => item.value === value);
  expect(newIndex).not.toBe(-1);
  await settled(() => fireEvent(wheel, 'change', { nativeEvent: { newValue: value, newIndex } }));
  await press('done_button');
}
