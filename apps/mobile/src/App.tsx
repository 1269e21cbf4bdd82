// The root: loads settings and fonts, then shows the navigator with its dialogs and toasts.
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Overlays } from './components/overlays/Overlays';
import { ScreenStack } from './navigation/ScreenStack';
import { ErrorBoundary } from './screens/error/ErrorBoundary';
import { startApp } from './stores/session';
import { restoreSettings } from './stores/settings';
import { useColors, useScheme } from './theme';
import { useBundledFonts } from './theme/useBundledFonts';
import { useSystemAppearance } from './theme/useSystemAppearance';

void SplashScreen.preventAutoHideAsync();

export function App(): ReactElement | null {
  const colors = useColors();
  const scheme = useScheme();
  const [settingsLoaded, setSettingsLoaded] = useState(false);
  const ready = useBundledFonts() && settingsLoaded;
  useSystemAppearance();

  useEffect(() => {
    void startApp();
    void restoreSettings().then(() => setSettingsLoaded(true));
  }, []);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: colors.page }]}>
      <SafeAreaProvider>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <ErrorBoundary>
          <ScreenStack />
        </ErrorBoundary>
        <Overlays root />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
