// The one stack: Library, then Editor, with every sheet presented as a modal.
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { useEditorStore } from '../stores/editor';
import { useLibraryStore } from '../stores/library';
import { stackRef, navigatorReady, type Routes } from '../stores/routing';
import { common } from '../strings/common';
import { useColors, useScheme } from '../theme';
import { screenLayout, SHEET_OPTIONS } from './beneathSheets';
import { editorScreen, readingScreen, SHEETS } from './screens';

const Stack = createNativeStackNavigator<Routes>();

/** Android mounts the app afresh when the text size or language changes, while the open score lives on. */
const IN_EDITOR = { routes: [{ name: 'Library' }, { name: 'Editor' }] };

/** Long enough for the Library's rows to be drawn, and shorter than it takes to tap one. */
const EDITOR_READY_MS = 100;

/** The start screen, which gets the Editor's code ready once it has something to show. */
function StartScreen(): ReactElement {
  const loading = useLibraryStore((state) => state.loading);
  useEffect(() => {
    if (loading) return;
    const timer = setTimeout(editorScreen, EDITOR_READY_MS);
    return () => clearTimeout(timer);
  }, [loading]);
  return <LibraryScreen />;
}

export function ScreenStack(): ReactElement {
  const { tint, page, card, text, line } = useColors();
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const theme = {
    ...base,
    colors: { ...base.colors, primary: tint, background: page, card, text, border: line },
  };

  return (
    <NavigationContainer
      ref={stackRef}
      initialState={useEditorStore.getState().score ? IN_EDITOR : undefined}
      onReady={navigatorReady}
      theme={theme}
      documentTitle={{ formatter: () => common.appName }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={screenLayout}>
        {/* A back swipe would take drags from the pad. */}
        <Stack.Group screenOptions={{ gestureEnabled: false }}>
          <Stack.Screen name="Library" component={StartScreen} />
          <Stack.Screen name="Editor" getComponent={editorScreen} />
          <Stack.Screen
            name="Reading"
            getComponent={readingScreen}
            options={{ autoHideHomeIndicator: true }}
          />
        </Stack.Group>
        <Stack.Group screenOptions={SHEET_OPTIONS}>
          {Object.entries(SHEETS).map(([name, screen]) => (
            <Stack.Screen key={name} name={name as keyof Routes} getComponent={screen} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
