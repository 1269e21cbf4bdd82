// The one stack: Library, then Editor, with every sheet presented as a modal.
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { EditorScreen } from '../screens/editor/EditorScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { HelpScreen } from '../screens/help/HelpScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { InstrumentScreen } from '../screens/instrument/InstrumentScreen';
import { JumpScreen } from '../screens/jump/JumpScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { MarksScreen } from '../screens/marks/MarksScreen';
import { WordsScreen } from '../screens/marks/WordsScreen';
import { MeasureSettingsScreen } from '../screens/measure-settings/MeasureSettingsScreen';
import { NewScoreScreen } from '../screens/new-score/NewScoreScreen';
import { LicensesScreen } from '../screens/settings/LicensesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TupletScreen } from '../screens/tuplet/TupletScreen';
import { useEditorStore } from '../stores/editor';
import { navigationRef, navigatorReady, type Routes } from '../stores/routing';
import { common } from '../strings/common';
import { useColors, useScheme } from '../theme';

const Stack = createNativeStackNavigator<Routes>();

/** Android mounts the app afresh when the text size or language changes, while the open score lives on. */
const IN_EDITOR = { routes: [{ name: 'Library' }, { name: 'Editor' }] };

export function RootNavigator(): ReactElement {
  const { tint, page, card, text, line } = useColors();
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const theme = {
    ...base,
    colors: { ...base.colors, primary: tint, background: page, card, text, border: line },
  };

  return (
    <NavigationContainer
      ref={navigationRef}
      initialState={useEditorStore.getState().score ? IN_EDITOR : undefined}
      onReady={navigatorReady}
      theme={theme}
      documentTitle={{ formatter: () => common.appName }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {/* A back swipe would take drags from the pad. */}
        <Stack.Group screenOptions={{ gestureEnabled: false }}>
          <Stack.Screen name="Library" component={LibraryScreen} />
          <Stack.Screen name="Editor" component={EditorScreen} />
        </Stack.Group>
        <Stack.Group screenOptions={{ presentation: 'modal' }}>
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="Tuplet" component={TupletScreen} />
          <Stack.Screen name="NewScore" component={NewScoreScreen} />
          <Stack.Screen name="MeasureSettings" component={MeasureSettingsScreen} />
          <Stack.Screen name="Instrument" component={InstrumentScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="Jump" component={JumpScreen} />
          <Stack.Screen name="Marks" component={MarksScreen} />
          <Stack.Screen name="Words" component={WordsScreen} />
          <Stack.Screen name="Help" component={HelpScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Licenses" component={LicensesScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
