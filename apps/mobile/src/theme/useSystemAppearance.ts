// Makes what the system draws (pickers, menus, the window behind sheets) follow the chosen theme.
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance, Platform } from 'react-native';
import { useSettingsStore } from '../stores/settings';
import { palettes } from './tokens';
import { useScheme } from './useColors';

export function useSystemAppearance(): void {
  const chosen = useSettingsStore((settings) => settings.theme);
  const scheme = useScheme();

  useEffect(() => {
    if (Platform.OS === 'web') {
      document.documentElement.style.colorScheme = scheme;
      document.querySelector('meta[name=theme-color]')?.setAttribute('content', palettes[scheme].page);
    } else {
      Appearance.setColorScheme(chosen === 'system' ? 'unspecified' : chosen);
    }
    void setBackgroundColorAsync(palettes[scheme].page);
  }, [chosen, scheme]);
}
